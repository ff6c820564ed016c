import { isComplexValue } from '../core/inspect-line';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import type { Derivation } from '../core/derivation';
import type { Instruction } from '../core/method';
import { createRootLine } from '../core/statements';
import { COMPLEX_ROOTS, NON_REAL_ROOTS, RATIONAL_ROOTS, REAL_ROOTS } from './instructions';

/** The numbers among which a problem asks for roots. */
export type NumberSet = 'rational' | 'real' | 'nonReal' | 'complex';

export const NUMBER_SETS: Record<NumberSet, Instruction> = {
  rational: RATIONAL_ROOTS,
  real: REAL_ROOTS,
  nonReal: NON_REAL_ROOTS,
  complex: COMPLEX_ROOTS,
};

const ROOT_FILTERS = {
  rational: {
    isKept: (root: Expression): boolean => getExactValue(root) !== null,
    text: ROOT_TEXT.keepRationalRoots,
  },
  nonReal: { isKept: isComplexValue, text: ROOT_TEXT.keepNonRealRoots },
};

/** Returns the smallest set that contains every named one. */
export function readNumberSet(isNamed: (name: NumberSet) => boolean): NumberSet | undefined {
  const realSet = (['real', 'rational'] as const).find(isNamed);
  if (isNamed('complex')) return 'complex';
  if (isNamed('nonReal')) return realSet ? 'complex' : 'nonReal';
  return realSet;
}

/** Returns the `roots` in `numberSet`, and adds a step when that drops any. */
export function keepRootsInSet(
  derivation: Derivation,
  variable: string,
  roots: Expression[],
  numberSet: NumberSet,
): Expression[] {
  if (numberSet === 'real' || numberSet === 'complex') return roots;
  const { isKept, text } = ROOT_FILTERS[numberSet];
  const keptRoots = roots.filter(isKept);
  const line = createRootLine(variable, keptRoots);
  if (keptRoots.length < roots.length)
    derivation.addStep({ line, relation: 'start', text, parameters: { result: line } });
  return keptRoots;
}
