import { ROOT_TEXT } from '../../locales/equations/roots';
import { createRelation } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Relation, Statement } from '../../math/expression';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getParts, getRelations } from '../../verifier/line-features';
import { assertSupported } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { roundExpression } from '../core/round-line';
import { createJunction } from '../core/statements';

const ROUNDING_PREFIX = '(?:round(?:ed|ing)? (?:(?:your|the) (?:answer|solution)s? )?|correct )';
const FIGURES_NOUN = String.raw`(?:sig(?:nificant|\.)? (?:fig(?:ure)?|digit)s?|s\.? ?f\b\.?)`;
export const SIGNIFICANT_FIGURES = new RegExp(
  `${ROUNDING_PREFIX}?to (?<count>[1-6]) ?${FIGURES_NOUN}`,
  'i',
);

/** Rounds the current line, which lists values of variables, to `digitCount` significant figures. */
export function roundToSignificantFigures(
  derivation: Derivation,
  solved: Statement,
  digitCount: number,
): void {
  const roundValue = (relation: Relation): Relation => {
    const magnitude = Math.abs(evaluateNumeric(relation.right));
    assertSupported(relation.operator === '=' && Number.isFinite(magnitude), 'a real value');
    if (magnitude === 0) return relation;
    // 9.996 has the exponent of 10.0 once it is rounded to 3 figures.
    const exponent = Math.floor(Math.log10(Number(magnitude.toPrecision(digitCount))));
    assertSupported(exponent < digitCount, 'a value whose units digit is significant');
    const right = roundExpression(relation.right, digitCount - 1 - exponent);
    const exactValue = getExactValue(relation.right);
    return createRelation(
      relation.left,
      exactValue && getExactValue(right)?.equals(exactValue) ? '=' : '≈',
      right,
    );
  };
  const line = createJunction(
    'or',
    getParts(solved, 'or').map((part) => createJunction('and', getRelations(part).map(roundValue))),
  );
  derivation.addStep({
    line,
    relation: 'approximates',
    text: ROOT_TEXT.roundToFigures,
    parameters: { count: digitCount, result: line },
  });
}
