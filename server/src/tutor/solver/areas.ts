import { ARITHMETIC_AREA } from './arithmetic/area';
import type { Area } from './core/method';
import { LINEAR_AREA } from './linear/area';

/** The first method that takes a problem solves it, so specialized areas come first. */
export const AREAS: readonly Area[] = [ARITHMETIC_AREA, LINEAR_AREA];
