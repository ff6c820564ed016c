import { COUNTING_TEXT } from '../../locales/elementary/counting';
import {
  createCall,
  createEquation,
  createPower,
  createRational,
  createRoot,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { getChildren } from '../../math/tree';
import { evaluateExpression } from '../arithmetic/evaluate-expression';
import { ORDINAL_SOURCE, parseOrdinal } from '../arithmetic/ordinals';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { addResultStep } from '../arithmetic/steps';
import { createDecimalAnswer, getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createOperation } from '../core/facts';
import type { TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { createTemplateMethod, parseCapture } from '../core/template';
import { evaluateTranslation } from './word-forms';

const ROOT_METHOD = createTemplateMethod(
  [
    String.raw`(?:to (?<places>\d) decimal places the )?(?:principal |positive )?(?:square|(?<cube>cube)) root(?<plural>s)?(?: of)? {radicand}`,
  ],
  ({ places, cube, plural, radicand }, textProblem) => {
    // "The square roots of 49" are 7 and −7.
    if (plural && !/roots (?:of|for) (?:the following|each|these)/i.test(textProblem.sourceText))
      return null;
    const problem = {
      ...textProblem,
      decimalPlaces: places ? Number(places) : textProblem.decimalPlaces,
    };
    const root = createRoot(parseNumeral(radicand).node, cube ? 3 : 2);
    if (problem.decimalPlaces === null || getExactValue(root))
      return evaluateExpression(root, problem);
    const derivation = new Derivation(problem.learner, root);
    return { derivation, topicIds: ['roots'], answer: createDecimalAnswer(derivation, problem) };
  },
);

/** Normalization has already written the root of "the positive square root of 0.49" as a sign. */
const PRINCIPAL_ROOT_METHOD = createTemplateMethod(
  ['(?:positive|principal|non-?negative) √{radicand}'],
  ({ radicand }, problem) => evaluateExpression(createRoot(parseNumeral(radicand).node), problem),
);

const ORDINAL_ROOT_METHOD = createTemplateMethod(
  [`(?:principal |positive )?(?<ordinal>${ORDINAL_SOURCE}) root of {radicand}`],
  ({ ordinal = '', radicand }, problem) => {
    const index = parseOrdinal(ordinal);
    return index < 2
      ? null
      : evaluateExpression(createRoot(parseNumeral(radicand).node, index), problem);
  },
);

const ABSOLUTE_VALUE_METHOD = createTemplateMethod(
  ['absolute values?(?: of)? {operand}'],
  ({ operand = '' }, problem) => {
    // After a heading such as "Find each absolute value", the bars are that absolute value.
    const hasBars = operand.includes('|') && !/value of [^a-z]/i.test(problem.text);
    return evaluateExpression(
      hasBars ? parseCapture(operand) : createCall('abs', parseNumeral(operand).node),
      problem,
    );
  },
);

const POWER_METHOD = createTemplateMethod(
  ['(?:squares|(?<cube>cubes))(?: of)? {base}'],
  ({ cube, base }, problem) =>
    evaluateTranslation(
      createPower(parseNumeral(base).node, createRational(cube ? 3 : 2)),
      problem,
    ),
);

const ORDINAL_POWER_METHOD = createTemplateMethod(
  [`(?<ordinal>${ORDINAL_SOURCE}) power of {base}`],
  ({ ordinal = '', base }, problem) =>
    evaluateTranslation(
      createPower(parseNumeral(base).node, createRational(parseOrdinal(ordinal))),
      problem,
    ),
);

const MAX_ADDEND_COUNT = 12;

/** Reads `text` as a sum of equal numbers, or as a count times a number. */
function readRepeatedAddition(text?: string): { count: number; addend: Expression } | null {
  const expression = parseCapture(text);
  const operands = getChildren(expression);
  const [first, second, third] = operands.map(readNumeral);
  if (!first || !second) return null;
  if (expression.kind === 'product' && first.form === 'integer' && !third)
    return operands.length === 2 ? { count: first.value.valueOf(), addend: second.node } : null;
  const isRepeated = operands.every((term) => readNumeral(term)?.value.equals(first.value));
  return expression.kind === 'sum' && isRepeated
    ? { count: operands.length, addend: first.node }
    : null;
}

const OPERATION_FORM =
  'as (?:an? )?(?:(?<toSum>(?:repeated )?addition)|multiplication)(?: (?:sentence|equation|fact|expression))?';

/** Writes 4 + 4 + 4 as 3 × 4 = 12, and the other way round. */
const REPEATED_ADDITION_METHOD = createTemplateMethod(
  [
    `(?:(?:re)?write|express) {expression} ${OPERATION_FORM}`,
    `(?:(?:re)?write|express) (?:(?:the|each|following|repeated|addition|multiplication|sum|product|sentence)s? )*${OPERATION_FORM} {expression}`,
  ],
  ({ expression, toSum }, { learner }) => {
    const repetition = readRepeatedAddition(expression);
    if (!repetition || Boolean(toSum) === expression?.includes('+')) return null;
    const { count, addend } = repetition;
    if (count < 2 || count > MAX_ADDEND_COUNT) return null;
    const sum = createOperation('+', Array<Expression>(count).fill(addend));
    const product = createOperation('×', [createRational(count), addend]);
    const result = toSum ? sum : product;
    const derivation = new Derivation(learner, toSum ? product : sum);
    addResultStep(derivation, result, {
      text: COUNTING_TEXT.repeatAddend,
      parameters: { count, addend },
    });
    applyRules(derivation, ARITHMETIC_RULES);
    const fact = createEquation(result, getCurrentExpression(derivation));
    const answer = createLineAnswer(fact, learner.language);
    return { derivation, topicIds: ['multiplication'], answer };
  },
);

/** Operations that a heading names, before their operand: "Find the cube root of: 512". */
export const NAMED_OPERATION_METHODS: TextMethod[] = [
  ROOT_METHOD,
  PRINCIPAL_ROOT_METHOD,
  ORDINAL_ROOT_METHOD,
  POWER_METHOD,
  ORDINAL_POWER_METHOD,
  REPEATED_ADDITION_METHOD,
  ABSOLUTE_VALUE_METHOD,
];
