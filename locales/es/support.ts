import type { Translation } from '../translation';

export const support: Translation<'support'> = {
  title: 'Soporte',
  heading: 'Te responde una persona real',
  note: 'Una persona lee y responde cada correo de soporte. Sin bots ni respuestas automáticas.',
  compose: 'Escríbenos',
  subject: 'Soporte de Chalkstep (versión {{version}})',
  copy: 'Copiar dirección',
  copied: 'Copiada',
  noMailApp:
    'Aquí no hay una app de correo configurada. Copia la dirección y escribe desde cualquier correo.',
  privacyTip: 'No incluyas contraseñas ni PIN en tu mensaje.',
};
