import { EQUATION_TEXT } from '../../locales/linear/equations';
import { createOpposite, createSum, createVariable } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getTerms, isNumber } from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import type { Derivation } from '../core/derivation';
import { getRelation, swapSides } from '../linear/inverse-operations';

/** Moves `term` to the other side in one step. */
export function transposeTerm(
  derivation: Derivation,
  side: 'left' | 'right',
  term: Expression,
  variable: string,
): void {
  const relation = getRelation(derivation);
  const otherSide = side === 'left' ? 'right' : 'left';
  const opposite = createOpposite(term);
  const otherTerms = getTerms(relation[otherSide]).filter((other) => !isNumber(other, 0));
  const terms = getTerms(relation[side]);
  derivation.addStep({
    line: {
      ...relation,
      [side]: createSum(terms.toSpliced(terms.indexOf(term), 1)),
      [otherSide]: createSum([...otherTerms, opposite]),
    },
    changedNodes: [opposite],
    text:
      term.kind === 'negation' ? EQUATION_TEXT.addToBothSides : EQUATION_TEXT.subtractFromBothSides,
    parameters: { term: removeSign(term), variable: createVariable(variable) },
  });
}

/** Moves the terms that satisfy `belongsLeft` to the left side, and all others to the right side. */
export function gatherTerms(
  derivation: Derivation,
  variable: string,
  belongsLeft: (term: Expression) => boolean,
): void {
  if (!belongsLeft(getRelation(derivation).left)) swapSides(derivation);
  for (const side of ['right', 'left'] as const) {
    const misplacedTerms = getTerms(getRelation(derivation)[side]).filter(
      (term) => !isNumber(term, 0) && belongsLeft(term) === (side === 'right'),
    );
    for (const term of misplacedTerms) transposeTerm(derivation, side, term, variable);
  }
}
