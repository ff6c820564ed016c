import type { Area } from '../core/method';
import { answerFunctionProblem } from './function-method';
import { answerRelationProblem } from './relation-method';

export const FUNCTIONS_AREA: Area = {
  lineMethods: [],
  textMethods: [answerFunctionProblem, answerRelationProblem],
  generators: {},
};
