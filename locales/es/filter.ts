import type { Translation } from '../translation';

export const filter: Translation<'filter'> = {
  subjectLabel: 'Materia',
  allSubjects: 'Todo',
  clearSearch: 'Borrar búsqueda',
  noMatchMessage: 'Prueba con otra palabra u otra materia.',
  showAll: 'Ver todo',
};
