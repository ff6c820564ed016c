import type { LegalText, Operator } from '../legal-text';

export function createSpanishText({ name, address, email }: Operator): LegalText {
  return {
    updatedLabel: 'Última actualización:',
    linkLabels: {
      youtubeTerms: 'Condiciones del Servicio de YouTube',
      googlePrivacy: 'Política de Privacidad de Google',
      accountDeletion: 'Solicitar la eliminación de la cuenta',
    },
    privacy: {
      title: 'Política de privacidad',
      sections: [
        {
          heading: 'Quiénes somos',
          paragraphs: [
            `Chalkstep es un servicio de ${name}, ${address}. Escribe a ${email} si tienes alguna pregunta. Una persona lee y contesta cada mensaje.`,
            'Solo recopilamos lo necesario para dar tutoría. No vendemos datos, no mostramos anuncios propios ni usamos rastreadores de análisis. No hay chat entre usuarios ni funciones sociales.',
          ],
        },
        {
          heading: 'Qué recopilamos',
          paragraphs: [
            'De ti: tu correo, idioma y zona horaria, un hash de tu contraseña, y la tienda, el producto y el estado de tu suscripción. Nunca vemos tu tarjeta. Para limitar abusos, guardamos un hash de tu dirección IP o de tu correo hasta 2 horas.',
            'De cada estudiante: nombre de pila, grado, idioma y un hash del PIN; los problemas y las fotos que envía; sus lecciones, prácticas y ruta de aprendizaje; y los pasos que reporta. Un perfil no contiene apellidos, fecha de nacimiento, retrato ni ubicación.',
            'Las fotos se guardan sin sus metadatos, como la ubicación. Una foto muestra todo lo que hay en la página, que puede incluir un nombre. Las grabaciones de voz se convierten en texto y nunca se guardan.',
          ],
        },
        {
          heading: 'Consentimiento parental',
          paragraphs: [
            'El perfil de un menor no se puede abrir hasta que lo confirmes con un enlace que te enviamos por correo. Un día después te escribimos de nuevo para explicarte cómo retirar el consentimiento.',
          ],
        },
        {
          heading: 'Tarjetas de apoyo',
          paragraphs: [
            'Lo que un estudiante escribe, dice o fotografía se revisa automáticamente en busca de señales de angustia o peligro. Si las hay, una tarjeta de apoyo le anima a hablar con un adulto de confianza, y no guardamos el mensaje ni la foto.',
            'Registramos cuándo se mostró la tarjeta, su tipo y cómo se cerró. Tú solo ves la fecha. Nadie supervisa estos mensajes y no contactamos con los servicios de emergencia.',
          ],
        },
        {
          heading: 'Quién más recibe datos',
          paragraphs: [
            'Muchos problemas se resuelven en nuestro propio servidor. Cuando usamos un proveedor de modelos de IA, este recibe los demás problemas, las fotos, los mensajes de los estudiantes para la revisión de seguridad y las preguntas sobre un paso, junto con el grado y el idioma. Nunca recibe el nombre ni el identificador de un perfil. Un proveedor de voz puede recibir grabaciones para convertirlas en texto y el texto de las lecciones para leerlo en voz alta.',
            'Nuestro proveedor de correo te entrega nuestros mensajes. Apple o Google gestiona el pago y recibe un identificador de cuenta aleatorio.',
            'Los videos recomendados usan los Servicios de la API de YouTube. A YouTube solo le enviamos nombres de temas. Cuando se carga la imagen o el reproductor de un video, YouTube recibe información del dispositivo, como la dirección IP, puede guardar datos en él y puede mostrar sus propios anuncios.',
          ],
          linkNames: ['googlePrivacy'],
        },
        {
          heading: 'Cuánto tiempo los guardamos',
          paragraphs: [
            'Fotos: 30 días. Perfiles que nunca se confirman: 30 días. Audio de las lecciones: alrededor de un día. Enlaces por correo: 30 días después de vencer.',
            'Las lecciones, las prácticas, la ruta de aprendizaje y los registros de tarjetas de apoyo se conservan para que tú y el estudiante puedan repasarlos, hasta que elimines el perfil o la cuenta. La app guarda en el dispositivo una copia del historial y de la ruta para usarla sin conexión, y la borra al cerrar sesión.',
          ],
        },
        {
          heading: 'Tus opciones',
          paragraphs: [
            'En el panel familiar puedes revisar cada lección, exportar los datos de tu familia, editar un perfil, eliminarlo para retirar tu consentimiento o eliminar la cuenta. La eliminación es inmediata y no se puede deshacer. También puedes eliminar la cuenta sin la app, con un enlace que te enviamos por correo.',
          ],
          linkNames: ['accountDeletion'],
        },
      ],
    },
    terms: {
      title: 'Términos de uso',
      sections: [
        {
          heading: 'Tu cuenta',
          paragraphs: [
            `Estos términos se acuerdan entre tú y ${name}, ${address}. Debes ser mayor de edad para crear una cuenta, y ser madre, padre o tutor de cada menor que añadas. Una cuenta admite hasta 10 perfiles. No compartas tu contraseña.`,
          ],
        },
        {
          heading: 'Qué hace Chalkstep',
          paragraphs: [
            'Chalkstep explica las tareas paso a paso. Una marca de verificación indica que nuestro software comprobó ese paso. Un paso sin marca no se comprobó, puede venir de un modelo de IA y puede ser incorrecto. Una foto o grabación puede leerse mal, así que compara el problema de la pizarra con el tuyo. Algunos problemas no se pueden resolver.',
            'Chalkstep no es un servicio de orientación ni de emergencias, y su revisión de seguridad puede pasar cosas por alto. Si alguien está en peligro, llama al número de emergencias local. En Estados Unidos puedes llamar o enviar un mensaje al 988.',
          ],
        },
        {
          heading: 'Uso gratuito y suscripción',
          paragraphs: [
            'Una cuenta gratuita puede resolver 3 problemas al día, compartidos entre sus perfiles, que se renuevan a medianoche en la zona horaria de la cuenta. La suscripción elimina este límite diario.',
            'Apple o Google cobra la suscripción al precio que se muestra antes de comprar. Se renueva hasta que la canceles en la tienda, que también gestiona los reembolsos. Eliminar tu cuenta no la cancela.',
          ],
        },
        {
          heading: 'Uso adecuado',
          paragraphs: [
            'Usa Chalkstep para el aprendizaje de tu familia. No envíes contenido ilegal ni información privada de otras personas, no uses herramientas automáticas ni interrumpas el servicio. Limitamos las solicitudes muy frecuentes y podemos cerrar una cuenta que incumpla estos términos. Lo que envías sigue siendo tuyo; solo lo usamos para prestar el servicio.',
          ],
        },
        {
          heading: 'Videos',
          paragraphs: [
            'Los videos proceden de canales de YouTube seleccionados. Al verlos, aceptas las Condiciones del Servicio de YouTube. YouTube puede mostrar sus propios anuncios en el reproductor.',
          ],
          linkNames: ['youtubeTerms'],
        },
        {
          heading: 'Baja y contacto',
          paragraphs: [
            `Puedes eliminar tu cuenta cuando quieras. El servicio se ofrece tal cual, en la medida en que la ley lo permita, y estos términos no limitan tus derechos como consumidor. Envía tus preguntas a ${email}.`,
          ],
          linkNames: ['accountDeletion'],
        },
      ],
    },
  };
}
