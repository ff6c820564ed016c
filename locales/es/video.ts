import type { Translation } from '../translation';

export const video: Translation<'video'> = {
  watch: 'Para ver',
  title: 'Video',
  cardLabel: '{{title}}. {{channel}} en YouTube',
  note: 'Este video viene de YouTube, que puede mostrar sus propios anuncios. Para salir de la app hace falta un adulto.',
  approveLink: 'Este enlace sale de Chalkstep y abre {{host}}.',
  linkFailed: 'Este dispositivo no pudo abrir el enlace.',
  errorTitle: 'Este video no se reproduce',
  errors: {
    unavailable: 'Se eliminó o no se puede ver en apps. Prueba con otro.',
    playback: 'YouTube no cargó. Revisa tu internet e inténtalo de nuevo.',
  },
};
