import type { Messages } from './en';

export const es: Messages = {
  footer: { privacy: 'Política de privacidad', terms: 'Términos', support: 'Ayuda' },
  serverError: { title: 'Algo salió mal', message: 'Inténtalo de nuevo en un momento.' },
  rateLimited: { title: 'Demasiados intentos', message: 'Espera una hora y vuelve a intentarlo.' },
  unknownLink: {
    title: 'Enlace no encontrado',
    message: 'Este enlace está incompleto o ya no existe. Abre el último correo de Chalkstep.',
  },
  usedLinkTitle: 'Enlace ya utilizado',
  expiredLinkTitle: 'Enlace vencido',

  confirmation: {
    mail: (firstName) => ({
      subject: `Confirma el perfil de ${firstName} en Chalkstep`,
      paragraphs: [
        `Se añadió un perfil para ${firstName} a tu cuenta de Chalkstep. Para poder usarlo, necesitamos el consentimiento de su madre, padre o tutor.`,
        'Recopilamos su nombre de pila, grado e idioma, los problemas y las fotos que envía, sus lecciones y su progreso, y un registro de cuándo se muestra una tarjeta de apoyo. Las grabaciones de voz se convierten en texto y nunca se guardan.',
        'Solo usamos estos datos para darle tutoría y mostrarte su progreso. Nuestros proveedores de servicios pueden procesar problemas, fotos y grabaciones con ese fin. Los videos recomendados vienen de YouTube, que recibe información del dispositivo cuando se muestra uno. No vendemos datos ni mostramos anuncios propios.',
      ],
      buttonLabel: 'Revisar y confirmar',
      notes: [
        'Este enlace funciona una sola vez y vence en 24 horas.',
        'Si no confirmas, no recopilamos nada más y eliminamos el perfil a los 30 días.',
      ],
    }),
    form: (firstName) => ({
      title: `Confirma el perfil de ${firstName}`,
      message: 'Un toque y podrá empezar a aprender.',
    }),
    consent:
      'Al confirmar, declaras que eres su madre, padre o tutor y aceptas que Chalkstep recopile su nombre de pila, grado, idioma, problemas, fotos y progreso, como describe la Política de privacidad. Puedes retirar el consentimiento cuando quieras eliminando el perfil.',
    buttonLabel: 'Confirmar perfil',
    done: (firstName) => ({
      title: 'Perfil confirmado',
      message: `${firstName} ya puede abrir Chalkstep, tocar su nombre y escribir su PIN.`,
    }),
    usedMessage: 'Este perfil ya está confirmado. No tienes que hacer nada más.',
    expiredMessage:
      'Cada enlace dura 24 horas y solo funciona el más reciente. En Chalkstep, toca el perfil y elige Reenviar.',
    followUpMail: (firstName) => ({
      subject: `Confirmaste el perfil de ${firstName} en Chalkstep`,
      paragraphs: [
        `Ayer diste tu consentimiento para que ${firstName} use Chalkstep. Si fuiste tú, no tienes que hacer nada.`,
        'Puedes retirar tu consentimiento cuando quieras: abre el panel familiar en la app y elimina el perfil. Así se borran sus problemas, fotos, lecciones y progreso. También puedes eliminar toda la cuenta con el botón de abajo.',
      ],
      buttonLabel: 'Solicitar la eliminación de la cuenta',
      notes: ['Si no fuiste tú, responde a este correo. Una persona lee y contesta cada mensaje.'],
    }),
  },

  passwordReset: {
    mail: {
      subject: 'Restablece tu contraseña de Chalkstep',
      paragraphs: ['Recibimos una solicitud para restablecer la contraseña de tu cuenta.'],
      buttonLabel: 'Elegir una contraseña nueva',
      notes: [
        'Este enlace funciona una sola vez y vence en 1 hora.',
        'Si no lo pediste, ignora este correo. Tu contraseña seguirá igual.',
      ],
    },
    form: {
      title: 'Elige una contraseña nueva',
      message: 'Usa 8 caracteres o más. Se cerrará la sesión en todos los dispositivos.',
    },
    fieldLabel: 'Contraseña nueva',
    fieldError: 'Usa entre 8 y 128 caracteres.',
    buttonLabel: 'Guardar contraseña',
    done: { title: 'Contraseña cambiada', message: 'Abre Chalkstep e inicia sesión con ella.' },
    usedMessage: 'La contraseña ya se cambió con este enlace. Abre Chalkstep para iniciar sesión.',
    expiredMessage:
      'Cada enlace dura 1 hora y solo funciona el más reciente. Pide otro en la pantalla de inicio de sesión.',
  },

  accountDeletion: {
    requestForm: {
      title: 'Elimina tu cuenta',
      message:
        'Escribe el correo de tu cuenta de Chalkstep. Te enviaremos un enlace para confirmar.',
    },
    fieldLabel: 'Correo de la madre o el padre',
    fieldError: 'Escribe una dirección como nombre@example.com.',
    requestButtonLabel: 'Enviarme el enlace',
    requested: {
      title: 'Revisa tu correo',
      message:
        'Si esa dirección tiene una cuenta, el enlace va en camino. Mira también en Spam y Promociones.',
    },
    mail: {
      subject: 'Confirma la eliminación de tu cuenta de Chalkstep',
      paragraphs: ['Recibimos una solicitud para eliminar tu cuenta y todos sus datos.'],
      buttonLabel: 'Revisar y eliminar',
      notes: [
        'Este enlace funciona una sola vez y vence en 1 hora.',
        'Si no lo pediste, ignora este correo. No se eliminará nada.',
      ],
    },
    form: (email) => ({
      title: '¿Eliminar todo?',
      message: `Se borrará la cuenta ${email} con todos sus perfiles, fotos, lecciones y rutas de aprendizaje. No se puede deshacer.`,
    }),
    storeNote:
      'Eliminar la cuenta no cancela la suscripción. Cancélala en el App Store o en Google Play.',
    buttonLabel: 'Eliminar mi cuenta',
    done: { title: 'Cuenta eliminada', message: 'Gracias por aprender con Chalkstep.' },
    usedMessage: 'Esta solicitud ya se completó.',
    expiredMessage:
      'Cada enlace dura 1 hora y solo funciona el más reciente. No se eliminó nada. Puedes pedir otro enlace.',
  },
};
