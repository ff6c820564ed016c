import type { Translation } from '../translation';

export const summary: Translation<'summary'> = {
  title: 'Resumen',
  heading: '¡Lo lograste!',
  answer: 'Respuesta',
  checked: 'Comprobado',
  checkedWith: 'Comprobado: {{check}}',
  unchecked: 'Esta solución no se pudo comprobar. Revísala con un maestro o un adulto.',
  topics: 'Temas',
  addToPath: 'Añadir a mi ruta',
  addedToPath: 'Primero en tu ruta',
  reviewSteps: 'Ver los pasos otra vez',
  stepCount_one: '{{count}} paso pequeño',
  stepCount_other: '{{count}} pasos pequeños',
  nextOnPage: 'Siguiente problema de la página',
  pageProgress: 'Resueltos: {{solved}} de {{total}}',
  trySimilar: 'Uno parecido',
};
