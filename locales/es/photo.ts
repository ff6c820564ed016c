import type { Translation } from '../translation';

export const photo: Translation<'photo'> = {
  takePhoto: 'Toma una foto',
  takePhotoHint: 'Un problema o toda la página.',
  library: 'Elegir una foto',
  denied: 'Pip necesita la cámara para ver tu página. Actívala en Ajustes o escribe el problema.',
  pickerFailed: 'Esa foto no se abrió. Prueba con otra o escribe el problema.',
  title: 'Tu foto',
  uploading: 'Enviando tu foto…',
  reading: 'Pip está leyendo la página…',
  retake: 'Repetir la foto',
  tips: {
    title: 'Para una foto clara',
    light: 'Busca buena luz, sin sombras.',
    flat: 'Pon el teléfono recto sobre la página.',
    frame: 'Que se vea todo el problema.',
  },
  select: {
    title: 'Elige un problema',
    problem: 'Problema {{label}}',
    solvedProblem: 'Problema {{label}}, resuelto',
    foundCount_one: 'Pip encontró {{count}} problema',
    foundCount_other: 'Pip encontró {{count}} problemas',
    pipRead: 'Pip leyó',
    fix: 'Corregir',
    solve: 'Resolver el problema {{label}}',
    review: 'Ver de nuevo el problema {{label}}',
  },
};
