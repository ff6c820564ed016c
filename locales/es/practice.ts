import type { Translation } from '../translation';

export const practice: Translation<'practice'> = {
  title: 'Práctica',
  prompt: 'Inténtalo tú primero. Pide una pista si te atascas.',
  answerLabel: 'Tu respuesta',
  check: 'Comprobar',
  hint: 'Pista',
  hintNumber: 'Pista {{number}}',
  showSteps: 'Ver los pasos',
  stepsLocked: 'Los pasos se abren tras un intento o tras la última pista.',
  nextProblem: 'Siguiente problema',
  progress: 'Correctas: {{correct}} de {{target}}',
  notCounted: '¡Correcto! Este ya lo habías visto, así que prueba uno nuevo para avanzar.',
  grades: {
    correct: '¡Correcto! Muy bien.',
    incorrect: 'Todavía no. Míralo otra vez o pide una pista.',
    wrong_form:
      'El valor es correcto, pero falta terminar. Escríbelo en la forma que pide el problema.',
    unreadable: 'No pude leerlo. Escribe solo la respuesta, con números y signos.',
  },
  mastered: {
    title: '¡Tema dominado!',
    message: 'Los resolviste por tu cuenta.',
    keepGoing: 'Seguir practicando',
  },
};
