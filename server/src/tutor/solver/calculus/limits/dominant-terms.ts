import { INDETERMINATE_TEXT } from '../../../locales/calculus/indeterminate-forms';
import { LIMIT_REWRITE_TEXT } from '../../../locales/calculus/limit-rewrites';
import {
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { getTerms, isNumber } from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { removeSign } from '../../arithmetic/signs';
import { isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { readExponentialTerms, type ExponentialTerm } from '../exponential-terms';
import {
  ONE,
  createMultiple,
  readQuotient,
  convertToQuotient,
  transformTerm,
} from '../expressions';
import {
  getBehavior,
  getInfinitySign,
  getNearbyPosition,
  isInfinite,
  type Approach,
} from './behavior';
import { divideUnlessByOne, type LimitRule } from './limit-rule';

/** Near enough to rank terms by growth, and far enough for eˣ to stay finite. */
const DOMINANCE_DISTANCE = 0.005;

/** Returns the term of `sum` that is largest near the target, without its sign. */
function findDominantTerm(sum: Expression, approach: Approach): Expression {
  const scope = { [approach.variable]: getNearbyPosition(approach, DOMINANCE_DISTANCE) };
  const getMagnitude = (term: Expression): number => Math.abs(evaluateNumeric(term, scope));
  return getTerms(sum)
    .map(removeSign)
    .reduce((largest, term) => (getMagnitude(term) > getMagnitude(largest) ? term : largest));
}

function divideTerms(sum: Expression, divisor: Expression): Expression {
  const divideTerm = (term: Expression): Expression =>
    isWrittenAlike(term, divisor) ? ONE : createQuotient(term, divisor);
  return createSum(getTerms(sum).map((term) => transformTerm(term, divideTerm)));
}

/** (eˣ − x²)/(eˣ + x) becomes (1 − x²/eˣ)/(1 + x/eˣ). */
export const divideByDominantTerm: LimitRule = (operand, approach) => {
  const { numerator, denominator } = convertToQuotient(operand);
  if (
    !getInfinitySign(approach.target) ||
    numerator.kind !== 'sum' ||
    getBehavior(numerator, approach) ||
    !isInfinite(getBehavior(denominator, approach))
  )
    return null;
  const dominant = findDominantTerm(denominator, approach);
  const result = divideUnlessByOne(
    divideTerms(numerator, dominant),
    divideTerms(denominator, dominant),
  );
  return [{ result, text: INDETERMINATE_TEXT.divideByDominantTerm, parameters: { dominant } }];
};

/** Returns the radicand of a square root of a sum, or null for any other `side`. */
function getSumRadicand(side: Expression): Expression | null {
  const isSquareRoot = side.kind === 'root' && side.index === 2;
  return isSquareRoot && side.radicand.kind === 'sum' ? side.radicand : null;
}

/** √(x + e⁴ˣ)/(e²ˣ + x) becomes √(x/e⁴ˣ + 1)/(1 + x/e²ˣ). */
export const divideRootByDominantTerm: LimitRule = (operand, approach) => {
  const { numerator, denominator } = convertToQuotient(operand);
  const sides = [numerator, denominator];
  if (
    !getInfinitySign(approach.target) ||
    !sides.some(getSumRadicand) ||
    !sides.every((side) => isInfinite(getBehavior(side, approach)))
  )
    return null;
  const lowerRadicand = getSumRadicand(denominator);
  const term = findDominantTerm(lowerRadicand ?? denominator, approach);
  // Only a positive divisor keeps its sign when it is squared under a root.
  if (term.kind !== 'power' || !(evaluateNumeric(term.base) > 0)) return null;
  const dominant = lowerRadicand ? simplifyExpression(createRoot(term)) : term;
  const square = simplifyExpression(createPower(dominant, createRational(2)));
  const divideSide = (side: Expression): Expression => {
    const radicand = getSumRadicand(side);
    return radicand ? createRoot(divideTerms(radicand, square)) : divideTerms(side, dominant);
  };
  const result = divideUnlessByOne(divideSide(numerator), divideSide(denominator));
  return [{ result, text: INDETERMINATE_TEXT.divideByDominantTerm, parameters: { dominant } }];
};

/** x − eˣ, of the form ∞ − ∞, becomes eˣ(x/eˣ − 1). */
export const extractDominantTerm: LimitRule = (operand, approach) => {
  const terms = getTerms(operand).map(removeSign);
  if (terms.length < 2 || !terms.every((term) => getBehavior(term, approach))) return null;
  const dominant = findDominantTerm(operand, approach);
  return [
    {
      result: createProduct([dominant, divideTerms(operand, dominant)]),
      text: INDETERMINATE_TEXT.extractDominantTerm,
      parameters: { dominant },
    },
  ];
};

/** (2ˣ + 1)/3ˣ becomes (2/3)ˣ + (1/3)ˣ, and (eˣ + 1)/(eˣ − 1) becomes (1 + e⁻ˣ)/(1 − e⁻ˣ). */
export const divideByLargestExponential: LimitRule = (operand, approach) => {
  const quotient = readQuotient(operand);
  if (!quotient || !getInfinitySign(approach.target)) return null;
  const unknown = createVariable(approach.variable);
  const [top, bottom] = [quotient.numerator, quotient.denominator].map((side) =>
    readExponentialTerms(side, approach.variable),
  );
  const largest = bottom
    ?.map(({ base }) => base)
    .sort(
      (first, second) =>
        getInfinitySign(approach.target) * (evaluateNumeric(second) - evaluateNumeric(first)),
    )[0];
  if (!top || !bottom || !largest) return null;
  const writeSide = (terms: ExponentialTerm[]): Expression =>
    createSum(
      terms.map(({ constant, base }) => {
        const ratio = simplifyExpression(createQuotient(base, largest));
        return isNumber(ratio, 1)
          ? constant
          : createMultiple(constant, createPower(ratio, unknown));
      }),
    );
  const result = divideUnlessByOne(writeSide(top), writeSide(bottom));
  const parameters = { power: createPower(largest, unknown) };
  return getBehavior(result, approach)
    ? [{ result, text: LIMIT_REWRITE_TEXT.divideByExponential, parameters }]
    : null;
};
