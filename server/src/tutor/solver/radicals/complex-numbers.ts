import { TERM_TEXT } from '../../locales/linear/terms';
import { COMPLEX_TEXT } from '../../locales/radicals/complex-numbers';
import {
  createConstant,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative } from '../../math/rational';
import { containsVariable, getTerms, isStatement } from '../../math/tree';
import { copySign, removeSign } from '../arithmetic/signs';
import { readNumeral } from '../core/numeral';
import type { Rewrite, RuleContext, RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { writePower } from '../polynomials/polynomial-tree';
import { areIdentical } from '../polynomials/powers';
import { containsImaginaryUnit, isImaginaryUnit } from './radicand';

const topicId = 'complex-numbers';
const UNIT = createConstant('i');
const POWER_CYCLE = [createRational(1), UNIT, createRational(-1), createNegation(UNIT)];

/** √(-12) becomes √12·i. */
export function extractImaginaryUnit(node: Expression): RuleSteps | null {
  if (node.kind !== 'root' || node.index !== 2) return null;
  const radicand = readNumeral(node.radicand);
  if (!radicand || !isNegative(radicand.value)) return null;
  const result = createProduct([createRoot(removeSign(node.radicand)), { ...UNIT }]);
  return [{ result, text: COMPLEX_TEXT.extractUnit, parameters: { root: node, result }, topicId }];
}

/** i³ becomes -i, and a higher power is first reduced by multiples of i⁴. */
export function reduceImaginaryPower(node: Expression): RuleSteps | null {
  const exponent =
    node.kind === 'power' && isImaginaryUnit(node.base) ? readNumeral(node.exponent) : null;
  if (exponent?.form !== 'integer') return null;
  const cycleCount = exponent.value.div(4).floor();
  const remainder = exponent.value.sub(cycleCount.mul(4)).valueOf();
  const result = { ...(POWER_CYCLE[remainder] ?? UNIT) };
  const lastStep = {
    result,
    text: COMPLEX_TEXT.usePowerCycle,
    parameters: { result },
    topicId,
  } as const;
  if (exponent.value.gte(0) && exponent.value.lte(4)) return [lastStep];
  const cycles = createPower(createPower(UNIT, createRational(4)), createRational(cycleCount));
  return [
    {
      result: createProduct(
        remainder === 0 ? [cycles] : [cycles, writePower(UNIT, remainder)],
        'dot',
      ),
      text: COMPLEX_TEXT.splitFourthPowers,
      parameters: { exponent: exponent.value, cycleCount, remainder },
    },
    lastStep,
  ];
}

/** A term such as -6i² becomes -6(-1), then 6. */
export function replaceImaginarySquare(
  node: Expression,
  { parent, derivation }: RuleContext,
): RuleSteps | null {
  if (parent?.kind === 'product' || parent?.kind === 'negation') return null;
  const { coefficient, factors } = splitTerm(node);
  const square = factors.find((factor) => areIdentical(factor, writePower(UNIT, 2)));
  if (!square) return null;
  const minusOne = createRational(-1);
  const others = factors.filter((factor) => factor !== square);
  const result = createTerm({ coefficient: coefficient.neg(), factors: others }, derivation);
  const replaced = createTerm({ coefficient, factors: [...others, minusOne] }, derivation);
  const replacement: Rewrite = {
    result: replaced,
    changedNodes: [minusOne],
    text: COMPLEX_TEXT.squareUnit,
    topicId,
  };
  return square === node
    ? [replacement]
    : [
        replacement,
        { result, text: TERM_TEXT.simplifyCoefficient, parameters: { term: replaced, result } },
      ];
}

/** 2i·3i becomes 6i². */
export function multiplyImaginaryUnits(
  node: Expression,
  { parent, derivation }: RuleContext,
): RuleSteps | null {
  if (node.kind !== 'product' || parent?.kind === 'product') return null;
  const { coefficient, factors } = splitTerm(node);
  const unitCount = factors.filter(isImaginaryUnit).length;
  if (unitCount < 2) return null;
  const others = factors.filter((factor) => !isImaginaryUnit(factor));
  const result = createTerm(
    { coefficient, factors: [...others, writePower(UNIT, unitCount)] },
    derivation,
  );
  return [{ result, text: COMPLEX_TEXT.multiplyUnits, parameters: { result }, topicId }];
}

/** (3 + 4i)/5 becomes 3/5 + 4i/5. */
export function splitComplexFraction(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || node.numerator.kind !== 'sum') return null;
  if (!readNumeral(node.denominator) || !containsImaginaryUnit(node.numerator)) return null;
  const result = createSum(
    node.numerator.terms.map((term) =>
      copySign(term, createQuotient(removeSign(term), node.denominator)),
    ),
  );
  return [{ result, text: COMPLEX_TEXT.splitFraction, topicId }];
}

/** 2i + 3 becomes 3 + 2i, when it is a whole line or side. */
export function putRealPartFirst(node: Expression, { parent }: RuleContext): RuleSteps | null {
  if (node.kind !== 'sum' || (parent && !isStatement(parent)) || containsVariable(node))
    return null;
  const terms = node.terms.toSorted(
    (first, second) => Number(containsImaginaryUnit(first)) - Number(containsImaginaryUnit(second)),
  );
  if (terms.every((term, index) => term === node.terms[index])) return null;
  return [{ result: createSum(terms), text: COMPLEX_TEXT.putRealPartFirst, topicId }];
}

/** |3 + 4i| becomes √(3² + 4²). */
export function writeModulus(node: Expression): RuleSteps | null {
  if (
    node.kind !== 'call' ||
    node.name !== 'abs' ||
    !containsImaginaryUnit(node) ||
    containsVariable(node)
  )
    return null;
  const terms = getTerms(node.argument).map(splitTerm);
  const imaginaryCount = terms.filter(({ factors }) => factors.some(isImaginaryUnit)).length;
  if (imaginaryCount !== 1 || terms.length > 2) return null;
  const parts = terms.map((term) =>
    createTerm({ ...term, factors: term.factors.filter((factor) => !isImaginaryUnit(factor)) }),
  );
  if (parts.some(containsImaginaryUnit)) return null;
  return [
    {
      result: createRoot(createSum(parts.map((part) => writePower(part, 2)))),
      text: COMPLEX_TEXT.writeModulus,
      topicId,
    },
  ];
}
