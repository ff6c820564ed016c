export const voice = {
  holdToTalk: 'Hold to talk',
  sayProblem: 'Say your problem out loud.',
  startLabel: 'Start recording',
  stopLabel: 'Stop and send',
  cancelLabel: 'Cancel recording',
  slideToCancel: 'Slide left to cancel',
  releaseToCancel: 'Let go to cancel',
  transcribing: 'Pip is writing that down…',
  tooShort: 'Keep holding while you talk, then let go.',
  denied: 'Pip needs the microphone to hear you. Turn it on in Settings, or type instead.',
  unavailable: 'Talking to Pip isn’t set up here yet. You can type instead.',
  recorderFailed: 'The microphone didn’t work. Try again, or type instead.',
};
