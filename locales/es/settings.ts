import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  language: 'Idioma',
  languageHint: 'Pip escribe y habla en este idioma en las lecciones nuevas.',
  switchProfile: 'Cambiar de perfil',
  switchProfileHint: 'Deja el turno a otra persona',
  offline: 'No tienes conexión. Cambiar de perfil o de idioma necesita internet.',
  version: 'Chalkstep {{version}}',
};
