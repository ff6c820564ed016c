import type { Translation } from '../translation';

export const safety: Translation<'safety'> = {
  call: 'Llamar al {{number}}',
  text: 'Escribir al {{number}}',
  close: 'Cerrar esta tarjeta',
  linkFailed: 'No se pudo abrir aquí. Usa cualquier teléfono para llamar o escribir al {{number}}.',
  helpLink: '¿Necesitas hablar con alguien?',
  help: {
    title: 'Siempre puedes pedir ayuda.',
    body: 'Si sientes tristeza, miedo o peligro, habla ahora con un adulto de confianza, como un familiar, un maestro o un consejero escolar.',
    crisisLineNote:
      'Puedes llamar al 988 a cualquier hora, y es gratis. En Estados Unidos, marca 2 para hablar en español o envía un mensaje con la palabra AYUDA al 988.',
    emergencyNote: 'Fuera de Estados Unidos y Canadá, llama al número de emergencias de tu país.',
  },
};
