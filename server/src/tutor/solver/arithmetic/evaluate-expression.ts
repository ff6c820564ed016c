import { FRACTION_TEXT } from '../../locales/arithmetic/fractions';
import { MIXED_NUMBER_TEXT } from '../../locales/arithmetic/mixed-numbers';
import { SIGN_TEXT } from '../../locales/arithmetic/signs';
import { createMixedNumber } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { containsNode, getNodes, isStatement } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { Derivation } from '../core/derivation';
import { LOWEST_TERMS, OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { isFractionForm, readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { describeMixedNumber } from './fractions';
import { ARITHMETIC_RULES } from './rules';
import { addResultStep } from './steps';
import { asksForValue, STRATEGY_WORDS } from './strategy-words';

const ARITHMETIC_WORDS = createInstruction(
  `order of operations, pemdas, bodmas, fraction, fractions, integers, decimals, numbers, mixed numbers,
   rules for order of operations, whole numbers, signed numbers, rational numbers, real numbers,
   pair, pairs, pair of integers, numerical, exponential expression, arithmetic, power, powers, root, roots, indicated, operation, operations,
   properties of zero, decimal, mixed fractions, for, to its lowest term, to lowest term, cancel, cancel down, cancel as many factors as possible,
   reduce to standard form, reducing the powers of 10, first, cancelling, canceling,
  as much as possible, put, bring, to its simplest form,
 raise, extract, power of 10, by the given power of 10,
   fracción, fracciones, orden de las operaciones, jerarquía de operaciones, 分数, 脱式, भिन्न`,
);

/** The steps do this with every mixed number, and with a decimal beside a fraction. */
export const BY_IMPROPER_FRACTIONS = createInstruction(
  ['converting', 'first converting', 'changing', 'first changing']
    .flatMap((verb) => [
      ...['to', 'into'].flatMap((preposition) => [
        `${verb} the mixed numbers ${preposition} improper fractions`,
        `${verb} each mixed fraction ${preposition} an improper fraction`,
      ]),
      `${verb} the decimal into a fraction`,
    ])
    .join(),
);

type Operation = 'addition' | 'subtraction' | 'multiplication' | 'division';

const FRACTION_TOPICS: Record<Operation, TopicId> = {
  addition: 'adding-fractions',
  subtraction: 'adding-fractions',
  multiplication: 'multiplying-fractions',
  division: 'dividing-fractions',
};

function getOperation(node: Expression): Operation | null {
  if (node.kind === 'sum')
    return node.terms.at(-1)?.kind === 'negation' ? 'subtraction' : 'addition';
  if (node.kind === 'product') return 'multiplication';
  return node.kind === 'quotient' && !readNumeral(node) ? 'division' : null;
}

/** Returns no topic when the steps' own topics, such as decimals, say more than the operation. */
function getMainTopicIds(expression: Expression, derivation: Derivation): TopicId[] {
  const nodes = getNodes(expression);
  const operations = new Set(nodes.flatMap((node) => getOperation(node) ?? []));
  const hasPower = nodes.some(({ kind }) => kind === 'power' || kind === 'root');
  if (operations.size + Number(hasPower) > 1) return ['order-of-operations'];
  const [operation] = operations;
  const hasStepTopic = derivation.steps.some(({ topicId }) => topicId);
  if (!operation) return hasStepTopic ? [] : ['division'];
  if (nodes.some(({ kind }) => kind === 'mixedNumber')) return ['mixed-numbers'];
  const hasFraction = nodes.map(readNumeral).some((numeral) => numeral && isFractionForm(numeral));
  if (hasFraction) return [FRACTION_TOPICS[operation]];
  return hasStepTopic ? [] : [operation];
}

/** Adds a step that writes the current line, when it is an improper fraction, as a mixed number. */
export function writeAsMixedNumber(derivation: Derivation): void {
  const numeral = isStatement(derivation.line) ? null : readNumeral(derivation.line);
  if (numeral?.form !== 'fraction' || numeral.numerator < numeral.denominator) return;
  addResultStep(
    derivation,
    createMixedNumber(numeral.value),
    describeMixedNumber(numeral.numerator, numeral.denominator),
  );
}

/** "-(3)" parses like "-3", so only the text shows that it asks for an opposite. */
const NEGATED_BRACKET = /^- ?\([+\d. ]+\)$/;

/** Evaluates an expression of numerals, or returns null when its value is not rational. */
export function evaluateExpression(expression: Expression, problem: Problem): MethodResult | null {
  if (!getExactValue(expression)) return null;
  const derivation = new Derivation(problem.learner, expression);
  applyRules(derivation, ARITHMETIC_RULES);
  if (isStatement(derivation.line) || !readNumeral(derivation.line)) return null;
  if (containsNode(expression, ({ kind }) => kind === 'mixedNumber'))
    writeAsMixedNumber(derivation);

  const numeral = readNumeral(expression);
  if (derivation.steps.length === 0 && numeral?.form === 'fraction') {
    derivation.addStep({
      line: expression,
      text: FRACTION_TEXT.confirmLowestTerms,
      parameters: { numerator: numeral.numerator, denominator: numeral.denominator },
      topicId: 'simplifying-fractions',
    });
  }
  if (
    derivation.steps.length === 0 &&
    expression.kind === 'negation' &&
    NEGATED_BRACKET.test(problem.text)
  ) {
    addResultStep(derivation, expression, {
      text: SIGN_TEXT.negatePositive,
      parameters: { positive: expression.operand },
      topicId: 'negative-numbers',
    });
  }
  const isReducible = numeral?.form === 'mixed' && numeral.denominator !== numeral.value.d;
  if (isReducible && /simpl|reduc|lowest/i.test(problem.sourceText)) {
    addResultStep(derivation, createMixedNumber(numeral.value), {
      text: MIXED_NUMBER_TEXT.reduceFraction,
      topicId: 'simplifying-fractions',
    });
  }
  return { derivation, topicIds: getMainTopicIds(expression, derivation) };
}

/** Beside a lone number, these words ask for another form of it, and not for its lowest terms. */
const OTHER_FORM =
  /decimal|notation|as an? (?:division|quotient)|\b(?:model|raise|root|(?<!reducing the )power)/i;

export const ARITHMETIC_METHOD: LineMethod = {
  instructions: [
    ...OPERATION_INSTRUCTIONS,
    LOWEST_TERMS,
    BY_IMPROPER_FRACTIONS,
    ARITHMETIC_WORDS,
    STRATEGY_WORDS,
  ],
  solveLine(problem) {
    const { line, sourceText } = problem;
    if (isStatement(line) || !asksForValue(problem)) return null;
    return readNumeral(line) && OTHER_FORM.test(sourceText)
      ? null
      : evaluateExpression(line, problem);
  },
};
