import type { Translation } from '../translation';

export const safety: Translation<'safety'> = {
  call: 'Llamar al {{number}}',
  text: 'Escribir al {{number}}',
  close: 'Cerrar esta tarjeta',
  linkFailed: 'No se pudo abrir aquí. Usa cualquier teléfono para llamar o escribir al {{number}}.',
  helpLink: '¿Necesitas hablar con alguien?',
  help: {
    title: 'Siempre puedes pedir ayuda.',
    body: 'Si sientes tristeza, miedo o peligro, habla ahora con un adulto de confianza, como tu mamá o tu papá, un maestro o un consejero escolar.',
    crisisLineNote:
      'Puedes llamar al 988 y marcar 2, o enviar AYUDA al 988, a cualquier hora. Es gratis.',
    emergencyNote: 'Fuera de EE. UU. y Canadá, llama al número local de emergencias.',
  },
};
