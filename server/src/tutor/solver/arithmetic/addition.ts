import { getGradeLevel } from '../../learner';
import { OPERATION_TEXT } from '../../locales/arithmetic/operations';
import { SIGN_TEXT } from '../../locales/arithmetic/signs';
import { createDecimal, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative } from '../../math/rational';
import { containsVariable, getTerms, isNumber } from '../../math/tree';
import { isFractionForm, type Numeral } from '../core/numeral';
import { embedSteps, type Rewrite, type RuleContext, type RuleSteps } from '../core/rewrite';
import { addFractions } from './add-fractions';
import { createNumberLineJump } from './diagrams';
import { convertDecimalOperand, findNumeralPair } from './numeral-pair';
import { removeSign } from './signs';

const MAX_COUNTED_VALUE = 20;
/** From this grade on, a sum inside algebra or without negatives needs no number line. */
const FLUENT_GRADE_LEVEL = 7;

function addPlainNumbers(
  first: Numeral,
  second: Numeral,
  { learner, line }: RuleContext['derivation'],
): Rewrite {
  const total = first.value.add(second.value);
  const result = createDecimal(total);
  const isSubtraction = second.node.kind === 'negation';
  const parameters = { first: first.node, second: removeSign(second.node), result };
  const diagram = createNumberLineJump(first.value, second.value);
  const isFluent = getGradeLevel(learner.grade) >= FLUENT_GRADE_LEVEL;
  const briefRewrite = {
    result,
    text: isSubtraction ? OPERATION_TEXT.subtractBriefly : OPERATION_TEXT.addBriefly,
    parameters: { ...parameters, calculation: createSum([first.node, second.node]) },
  };
  if (isNegative(first.value) || isNegative(total)) {
    if (isFluent && containsVariable(line)) return briefRewrite;
    const text = isSubtraction ? SIGN_TEXT.moveLeft : SIGN_TEXT.moveRight;
    return { result, text, parameters, diagram, topicId: 'negative-numbers' };
  }
  if (first.form === 'decimal' || second.form === 'decimal') {
    const text = isSubtraction ? OPERATION_TEXT.subtractDecimals : OPERATION_TEXT.addDecimals;
    return { result, text, parameters, topicId: 'decimals' };
  }
  if (isFluent) return briefRewrite;
  const isCounted = first.value.lte(MAX_COUNTED_VALUE) && total.lte(MAX_COUNTED_VALUE);
  return {
    result,
    text: isSubtraction ? OPERATION_TEXT.subtract : OPERATION_TEXT.add,
    parameters,
    diagram: isCounted ? diagram : undefined,
  };
}

/** Drops a 0 beside a fraction or a variable. Between plain numbers it is added like any other. */
export function removeZeroTerm(node: Expression): RuleSteps | null {
  if (node.kind !== 'sum') return null;
  const terms = node.terms.filter((term) => !isNumber(removeSign(term), 0));
  const areAllPlainNumbers = terms.every((term) => removeSign(term).kind === 'number');
  if (terms.length === node.terms.length || areAllPlainNumbers) return null;
  return [{ result: createSum(terms), changedNodes: [], text: OPERATION_TEXT.removeZero }];
}

/** Adds or subtracts the first two numerals of a sum. */
export function addNumbers(node: Expression, { derivation }: RuleContext): RuleSteps | null {
  const pair = node.kind === 'sum' ? findNumeralPair(node.terms) : null;
  if (!pair) return null;
  const { first, second } = pair;
  const steps =
    convertDecimalOperand(first, second, (...terms) => createSum(terms)) ??
    (isFractionForm(first) || isFractionForm(second)
      ? addFractions(first, second, derivation.learner.language)
      : [addPlainNumbers(first, second, derivation)]);
  return embedSteps(steps, (result) => createSum(pair.replacePair(getTerms(result))));
}
