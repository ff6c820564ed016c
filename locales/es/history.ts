import type { Translation } from '../translation';

export const history: Translation<'history'> = {
  title: 'Historial',
  subtitle: 'Repasa cualquier lección.',
  search: 'Buscar problemas',
  offline: 'Sin conexión. Las lecciones guardadas sí se abren.',
  olderNeedInternet: 'Las lecciones anteriores necesitan internet.',
  emptyTitle: 'Aún no hay lecciones',
  emptyMessage: 'Cada problema que resuelvas con Pip se guarda aquí, paso a paso.',
  askProblem: 'Preguntar un problema',
  noMatchTitle: 'No hay lecciones así',
  noSavedMatchTitle: 'Ninguna lección guardada coincide',
};
