import { OPERATION_TEXT } from '../../locales/arithmetic/operations';
import { createProduct, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getFactors, isStatement } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { LineMethod } from '../core/method';
import { readNumeral } from '../core/numeral';
import { getOnlyItem } from '../core/only-item';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { ARITHMETIC_RULES } from './rules';
import { copySign, removeSign } from './signs';
import { addResultStep } from './steps';

const BY_DISTRIBUTION = createInstruction(
  'distributive property, distributive law, distributivity, a shortcut, propiedad distributiva, 乘法分配律',
);

/** 25 × (4 + 8) becomes 25 × 4 + 25 × 8. */
function distributeFactor(line: Line): Expression | null {
  const factors = line.kind === 'product' ? line.factors : [];
  const sum = getOnlyItem(factors.filter((factor) => factor.kind === 'sum'));
  if (sum?.kind !== 'sum' || factors.length !== 2) return null;
  const multiply = (term: Expression): Expression =>
    createOperation(
      '×',
      factors.map((factor) => (factor === sum ? term : factor)),
    );
  return createSum(
    sum.terms.map((term, index) =>
      index === 0 ? multiply(term) : copySign(term, multiply(removeSign(term))),
    ),
  );
}

/** 38 × 99 + 38 becomes 38 × (99 + 1). */
function extractSharedFactor(line: Line): Expression | null {
  const terms = line.kind === 'sum' ? line.terms : [];
  const factorLists = terms.map((term) => getFactors(removeSign(term)));
  const findIndex = (factors: Expression[], factor: Expression): number =>
    factors.findIndex((other) => formatText(other) === formatText(factor));
  const shared = factorLists[0]?.find((factor) =>
    factorLists.every((factors) => findIndex(factors, factor) >= 0),
  );
  if (!shared) return null;
  const rests = terms.map((term, index) => {
    const factors = factorLists[index] ?? [];
    return copySign(term, createProduct(factors.toSpliced(findIndex(factors, shared), 1), 'cross'));
  });
  return createOperation('×', [shared, createSum(rests)]);
}

/** Evaluates a calculation by the distributive law, in the direction that its form allows. */
export const DISTRIBUTIVE_METHOD: LineMethod = {
  instructions: [BY_DISTRIBUTION, ...OPERATION_INSTRUCTIONS],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(BY_DISTRIBUTION) || isStatement(line) || !getExactValue(line)) return null;
    const distributed = distributeFactor(line);
    const result = distributed ?? extractSharedFactor(line);
    if (!result) return null;
    const derivation = new Derivation(learner, line);
    addResultStep(derivation, result, {
      text: distributed ? OPERATION_TEXT.distributeFactor : OPERATION_TEXT.extractSharedFactor,
    });
    applyRules(derivation, ARITHMETIC_RULES);
    const isEvaluated = readNumeral(getCurrentExpression(derivation)) !== null;
    return isEvaluated ? { derivation, topicIds: ['multiplication'] } : null;
  },
};
