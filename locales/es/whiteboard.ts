import type { Translation } from '../translation';

export const whiteboard: Translation<'whiteboard'> = {
  title: 'Pizarra',
  stepOfCount: 'Paso {{number}} de {{total}}',
  returnToStep: 'Paso {{number}}: {{description}}',
  solving: 'Déjame pensarlo…',
  next: 'Siguiente',
  previous: 'Paso anterior',
  finish: 'Terminar',
  replay: 'Repetir',
  mute: 'Silenciar la voz',
  unmute: 'Activar la voz',
  explainMore: 'Explícame más',
  checked: 'Comprobado',
  thinking: 'Pip está pensando…',
  question: {
    placeholder: 'Pregunta sobre este paso',
    shortPlaceholder: 'Pregunta a Pip',
    send: 'Enviar la pregunta',
  },
  diagram: {
    title: 'Diagrama',
    enlarge: 'Amplía el diagrama',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
  },
  code: {
    currentLine: 'Línea actual: {{code}}',
    trace: 'Variables',
  },
  attempt: {
    start: 'Déjame intentarlo',
    prompt: '¡Te toca! ¿Cuál podría ser la siguiente línea?',
    label: 'Tu siguiente línea',
    check: 'Comprobar',
    verdicts: {
      follows: '¡Sí, es correcto! Pasa al siguiente paso para compararlo con el mío.',
      does_not_follow: 'Casi. Revisa cada número y cada signo, y vuelve a intentarlo.',
      unchanged: 'Es la misma línea. Intenta cambiar una cosa.',
      unchecked: 'No puedo comprobar esa línea. Pasa al siguiente paso y compara.',
      unreadable: 'No pude leerlo. Escribe una línea de matemáticas, como la de la pizarra.',
    },
  },
  report: {
    title: 'Reportar este paso',
    reasons: {
      incorrect: 'Parece incorrecto',
      confusing: 'Es confuso',
      inappropriate: 'No es apropiado para niños',
    },
    thanks: 'Gracias. Tu reporte se envió.',
  },
  failure: {
    editProblem: 'Editar el problema',
    askAnother: 'Preguntar otra cosa',
    noSolveUsed: 'Esto no gastó ninguna solución.',
    titles: {
      retryable: 'Pip se atascó',
      unsupported: 'Aún no sé resolver problemas así',
      declined: 'Sigamos con la tarea',
      replaced: 'Este problema se editó',
      invalid: 'Revisemos el problema',
    },
    messages: {
      timeout: 'Tardó demasiado. Intentémoslo otra vez.',
      tutor_error: 'No encontré pasos de los que esté seguro. Intentémoslo otra vez.',
      unsupported: 'Prefiero decírtelo que adivinar. Escribe solo la operación o elige un ejemplo.',
      declined: 'Ayudo con problemas de matemáticas, ciencias, ingeniería y programación.',
      replaced: 'La nueva versión está en tu Historial.',
      division_by_zero: 'Aquí se divide entre cero, y eso no tiene respuesta.',
      unclosed_bracket: 'A un paréntesis le falta su pareja.',
      unfinished_expression: 'El problema está incompleto. Puede que falte un número.',
      ambiguous_number:
        'Un número se puede leer de dos formas. Revisa sus comas, puntos y espacios.',
      ambiguous_expression: 'Esto se puede leer de dos formas. Añade paréntesis para aclararlo.',
      undefined_value: 'Una parte no tiene valor, como la raíz cuadrada de un número negativo.',
      too_large:
        'Es demasiado grande para mi pizarra. Prueba con números más pequeños o un problema más corto.',
    },
  },
};
