import type { Area } from '../core/method';
import { ARITHMETIC_METHOD } from './evaluate-expression';
import { ARITHMETIC_GENERATORS } from './generators';

export const ARITHMETIC_AREA: Area = {
  lineMethods: [ARITHMETIC_METHOD],
  textMethods: [],
  generators: ARITHMETIC_GENERATORS,
};
