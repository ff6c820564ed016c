import type { Translation } from '../translation';

export const auth: Translation<'auth'> = {
  tagline: 'Ayuda con la tarea, pasito a pasito.',
  createAccount: 'Crear cuenta',
  signIn: 'Iniciar sesión',
  email: 'Correo del adulto',
  password: 'Contraseña',
  passwordHint: '8 caracteres o más.',
  emailInvalid: 'Escribe un correo como sam@example.com.',
  passwordMissing: 'Escribe tu contraseña.',
  passwordTooShort: 'Usa 8 caracteres o más.',
  passwordTooLong: 'Usa {{maximum}} caracteres o menos.',
  forgotPassword: '¿Olvidaste la contraseña?',
  noAds: 'Sin anuncios',
  noChat: 'Sin chat',
  parentDashboard: 'Panel familiar',
  agreement: 'Al continuar, aceptas lo siguiente:',
  reset: {
    title: 'Restablece tu contraseña',
    message: 'Te enviaremos un enlace para elegir una nueva.',
    send: 'Enviar enlace',
    sentTitle: 'Revisa tu correo',
    sentMessage:
      'Si {{email}} tiene una cuenta, el enlace va en camino. Mira también en Spam y Promociones.',
    support: 'Contactar con soporte',
  },
  gate: {
    title: 'Solo para adultos',
    message: 'Escribe la contraseña de tu cuenta para continuar.',
    password: 'Contraseña del adulto',
  },
  legal: {
    updatedOn: 'Última actualización: {{date}}',
    linkApproval: 'Este enlace se abre fuera de Chalkstep.',
  },
};
