import type { Translation } from '../translation';

export const voice: Translation<'voice'> = {
  holdToTalk: 'Mantén para hablar',
  sayProblem: 'Di tu problema en voz alta.',
  startLabel: 'Empezar a grabar',
  stopLabel: 'Parar y enviar',
  cancelLabel: 'Cancelar la grabación',
  slideToCancel: 'Desliza a la izquierda para cancelar',
  releaseToCancel: 'Suelta para cancelar',
  transcribing: 'Pip lo está anotando…',
  tooShort: 'Mantén pulsado mientras hablas y luego suelta.',
  denied: 'Pip necesita el micrófono para oírte. Actívalo en Ajustes o escribe.',
  unavailable: 'Todavía no se puede hablar con Pip aquí. Puedes escribir.',
  recorderFailed: 'El micrófono no funcionó. Inténtalo otra vez o escribe.',
};
