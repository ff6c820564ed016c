import type { Area } from '../core/method';
import { decomposeFunction } from './decomposition-method';
import { decideFunctionEquation } from './equation-method';
import { answerFunctionProblem } from './function-method';
import { answerRelationProblem } from './relation-method';

export const FUNCTIONS_AREA: Area = {
  lineMethods: [],
  textMethods: [
    decomposeFunction,
    answerFunctionProblem,
    answerRelationProblem,
    decideFunctionEquation,
  ],
  generators: {},
};
