import type { Translation } from '../translation';

export const path: Translation<'path'> = {
  title: 'Tu ruta',
  masteredCount_one: '{{mastered}} de {{count}} tema dominado',
  masteredCount_other: '{{mastered}} de {{count}} temas dominados',
  states: {
    not_started: 'Sin empezar',
    in_progress: 'En curso',
    mastered: 'Dominado',
  },
  practice: 'Practicar',
  offline: 'Sin conexión. Para practicar necesitas internet.',
  offlinePractice:
    'Pip necesita internet para crear un problema nuevo. Conéctate y vuelve a tocar este tema.',
  noPractice: 'Aún sin práctica',
  noPracticeMessage:
    'Pip todavía no puede inventar problemas de este tema. Puedes preguntar uno de tu tarea.',
  askProblem: 'Preguntar un problema',
  allMasteredTitle: '¡Dominaste todos los temas!',
  allMasteredMessage: 'Añade uno nuevo para seguir.',
  emptyTitle: 'Tu ruta empieza aquí',
  emptyMessage: 'Elige un tema, o resuelve un problema y sus temas aparecerán aquí.',
  addTopics: 'Añadir temas',
  browser: {
    search: 'Buscar temas',
    atGradeLevel: 'Para tu nivel',
    otherTopics: 'Más temas',
    add: 'Añadir',
    addTopic: 'Añadir {{name}}',
    onPath: 'En tu ruta',
    noMatchTitle: 'No hay temas así',
  },
};
