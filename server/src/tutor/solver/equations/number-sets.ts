import { ROOT_TEXT } from '../../locales/equations/roots';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Statement } from '../../math/expression';
import { substituteVariable } from '../../math/tree';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import type { Derivation, StepContent } from '../core/derivation';
import { isComplexValue } from '../core/inspect-line';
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

interface RootFilter extends StepContent {
  isKept: (root: Expression) => boolean;
}

const SET_FILTERS: Partial<Record<NumberSet, RootFilter>> = {
  rational: {
    isKept: (root) => getExactValue(root) !== null,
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

/** Returns the `roots` that satisfy `isKept`, and adds a step when that drops any. */
function keepRoots(
  derivation: Derivation,
  variable: string,
  roots: Expression[],
  { isKept, text, parameters }: RootFilter,
): Expression[] {
  const keptRoots = roots.filter(isKept);
  const line = createRootLine(variable, keptRoots);
  if (keptRoots.length < roots.length)
    derivation.addStep({
      line,
      relation: 'start',
      text,
      parameters: { ...parameters, result: line },
    });
  return keptRoots;
}

/** Returns the `roots` that are in `numberSet` and satisfy `conditions`. */
export function keepRequestedRoots(
  derivation: Derivation,
  variable: string,
  roots: Expression[],
  numberSet: NumberSet,
  conditions: Statement[],
): Expression[] {
  const conditionFilters = conditions.map((condition): RootFilter => ({
    isKept: (root) =>
      evaluateClosedStatement(substituteVariable(condition, variable, root)) === true,
    text: ROOT_TEXT.keepRootsInRange,
    parameters: { condition },
  }));
  const setFilter = SET_FILTERS[numberSet];
  return [...(setFilter ? [setFilter] : []), ...conditionFilters].reduce(
    (kept, filter) => keepRoots(derivation, variable, kept, filter),
    roots,
  );
}
