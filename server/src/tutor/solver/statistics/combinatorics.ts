import { COMBINATION_TEXT } from '../../locales/statistics/combinations';
import { createCall, createProduct, createQuotient, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { containsNode, getFactors, isStatement } from '../../math/tree';
import { addNumbers } from '../arithmetic/addition';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { LineMethod, MethodResult, Problem, TextMethod } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { applyRules, type RuleSteps } from '../core/rewrite';
import { createTemplateMethod, type Captures } from '../core/template';
import { createFactorProduct, createRange } from '../factors/primes';

const MAX_WRITTEN_FACTOR_COUNT = 12;
export const MAX_ITEM_COUNT = 200;

function isFactorial(node: Expression): node is Expression & { kind: 'call' } {
  return node.kind === 'call' && node.name === 'factorial';
}

export function createFactorial(number: number): Expression {
  return createCall('factorial', createRational(number));
}

/** Writes `first` × (`first` − 1) × … with `count` factors. */
function createFallingProduct(first: number, count: number): Expression {
  return createFactorProduct(createRange(first - count + 1, first).reverse());
}

function createValue(expression: Expression): Expression {
  const value = getExactValue(expression);
  if (!value) throw new MathError('too_large', 'The factorials exceed the size limit');
  return createRational(value);
}

export function expandFactorial(node: Expression): RuleSteps | null {
  if (!isFactorial(node) || node.argument.kind !== 'number') return null;
  const number = node.argument.value.valueOf();
  const result = createValue(node);
  if (number <= 1)
    return [{ result, text: COMBINATION_TEXT.defineSmallFactorial, parameters: { number } }];
  const evaluation = {
    result,
    text: COMBINATION_TEXT.multiplyDown,
    parameters: { number, result },
  };
  if (number > MAX_WRITTEN_FACTOR_COUNT) return [evaluation];
  return [
    {
      result: createFallingProduct(number, number),
      text: COMBINATION_TEXT.expandFactorial,
      parameters: { number },
    },
    evaluation,
  ];
}

/** 10!/7! is 10 × 9 × 8. */
function cancelFactorials(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient') return null;
  const readArgument = (part: Expression): number =>
    isFactorial(part) && part.argument.kind === 'number' ? part.argument.value.valueOf() : 0;
  const top = readArgument(node.numerator);
  const divisors = getFactors(node.denominator);
  const bottom = Math.max(...divisors.map(readArgument));
  if (bottom === 0 || top < bottom || top - bottom > MAX_WRITTEN_FACTOR_COUNT) return null;
  const others = divisors.toSpliced(divisors.map(readArgument).indexOf(bottom), 1);
  const divide = (numerator: Expression): Expression =>
    others.length > 0 ? createQuotient(numerator, createProduct(others, 'cross')) : numerator;
  const product = createFallingProduct(top, top - bottom);
  const value = createValue(product);
  const cancellation = {
    result: divide(product),
    changedNodes: [product],
    text: COMBINATION_TEXT.cancelFactorial,
    parameters: { top, bottom },
  };
  if (top - bottom < 2) return [cancellation];
  return [
    cancellation,
    {
      result: divide(value),
      changedNodes: [value],
      text: COMBINATION_TEXT.multiplyRemaining,
      parameters: { result: value },
    },
  ];
}

/** Cancelling must see a quotient before its parts are expanded, so it runs in a pass of its own. */
export function evaluateFactorials(derivation: Derivation): void {
  applyRules(derivation, [cancelFactorials, addNumbers]);
  applyRules(derivation, [expandFactorial, ...ARITHMETIC_RULES]);
}

export const FACTORIAL_METHOD: LineMethod = {
  instructions: [createInstruction('factorial, factorials')],
  solveLine({ line, learner }) {
    if (isStatement(line) || !containsNode(line, isFactorial) || !getExactValue(line)) return null;
    const derivation = new Derivation(learner, line);
    evaluateFactorials(derivation);
    return readNumeral(getCurrentExpression(derivation))
      ? { derivation, topicIds: ['combinations'] }
      : null;
  },
};

/** Adds the steps for the number of ways to pick `chosenCount` of `itemCount`, and returns it. */
export function addSelectionSteps(
  derivation: Derivation,
  itemCount: number,
  chosenCount: number,
  isOrdered: boolean,
): Expression {
  const rest = createFactorial(itemCount - chosenCount);
  const divisor = isOrdered ? rest : createProduct([createFactorial(chosenCount), rest], 'cross');
  const line = createQuotient(createFactorial(itemCount), divisor);
  derivation.addStep({
    line,
    relation: 'start',
    markup: `${isOrdered ? 'P' : 'C'}(${itemCount}, ${chosenCount}) = ${formatTex(line)}`,
    text: isOrdered ? COMBINATION_TEXT.usePermutations : COMBINATION_TEXT.useCombinations,
    parameters: { itemCount, chosenCount, restCount: itemCount - chosenCount },
  });
  evaluateFactorials(derivation);
  return getCurrentExpression(derivation);
}

function countSelections(
  captures: Captures,
  isOrdered: boolean,
  { learner }: Problem,
): MethodResult | null {
  const [itemCount, chosenCount] = [Number(captures.items), Number(captures.chosen)];
  if (chosenCount > itemCount || itemCount > MAX_ITEM_COUNT) return null;
  const derivation = new Derivation(learner);
  addSelectionSteps(derivation, itemCount, chosenCount, isOrdered);
  return { derivation, topicIds: ['combinations'] };
}

const ITEMS = String.raw`(?<items>\d+)`;
const CHOSEN = String.raw`(?<chosen>\d+)`;
/** Nouns such as "officers" or "digits" are absent, since they suggest an order or repetition. */
const NOUNS =
  'items|objects|things|elements|people|persons|members|students|children|friends|employees|candidates|players|books|cards|flavors|songs|movies|toppings|colors|questions|elementos|objetos';
const ITEM_NOUN = `(?: (?:distinct |different )?(?:${NOUNS}))?`;
/** The members of these have no order. */
const GROUP = '(?:committee|team|group|subset|sample|panel)';
const WAYS = '(?:(?:in )?how many|number of) (?:different )?ways';
const FROM_ITEMS = `(?:from|out of) (?:a (?:group|set|class|club) of )?${ITEMS}${ITEM_NOUN}`;

function createNotationTemplates(letter: string): string[] {
  const prefix = String.raw`(?:(?:combination|permutation)s? |use the formula for [_^]?n\s?${letter}_?r to evaluate )?`;
  return [
    String.raw`${prefix}${letter}\s?\(${ITEMS}[,;]\s?${CHOSEN}\)`,
    String.raw`${prefix}${ITEMS}\s?${letter}\s?_?${CHOSEN}`,
    String.raw`[_^]?n\s?${letter}_?r (?:for |when |with )?n\s?=\s?${ITEMS} (?:and )?r\s?=\s?${CHOSEN}`,
  ];
}

export const SELECTION_METHODS: TextMethod[] = [
  createTemplateMethod(
    [
      ...createNotationTemplates('C'),
      String.raw`binomial coefficients? C\(${ITEMS},\s?${CHOSEN}\)`,
      String.raw`binomial coefficients? \[\[${ITEMS}\],\s\[${CHOSEN}\]\]`,
      `(?:binomial coefficient )?${ITEMS} choose ${CHOSEN}`,
      `(?:number of |how many )?combinations of ${ITEMS}${ITEM_NOUN} taken ${CHOSEN} at a time(?: are there)?`,
      `${WAYS} (?:are there )?(?:to|can (?:you|we|I)) (?:choose|select) (?:a ${GROUP} of )?${CHOSEN}${ITEM_NOUN} ${FROM_ITEMS}`,
      `${WAYS} can (?:a ${GROUP} of )?${CHOSEN}${ITEM_NOUN} be (?:chosen|selected) ${FROM_ITEMS}`,
      `how many (?:different )?${GROUP}s of ${CHOSEN}${ITEM_NOUN} can be (?:chosen|selected|formed) ${FROM_ITEMS}`,
      ...[
        `combinations of ${CHOSEN}${ITEM_NOUN}`,
        `${CHOSEN}-(?:person|member|element) ${GROUP}s`,
      ].map(
        (groups) =>
          `how many (?:different )?${groups} can be (?:chosen|selected|formed|made) ${FROM_ITEMS}`,
      ),
      `combinaciones de ${ITEMS}${ITEM_NOUN} en ${CHOSEN}`,
      `从${ITEMS}个中选${CHOSEN}个的组合数`,
      `${ITEMS} में से ${CHOSEN} के संचय`,
    ],
    (captures, problem) => countSelections(captures, false, problem),
  ),
  createTemplateMethod(
    [
      ...createNotationTemplates('P'),
      `${ITEMS} permute ${CHOSEN}`,
      `(?:number of |how many )?permutations of ${ITEMS}${ITEM_NOUN} taken ${CHOSEN} at a time(?: are there)?`,
      `(?:variaciones|permutaciones) de ${ITEMS}${ITEM_NOUN} en ${CHOSEN}`,
      `从${ITEMS}个中选${CHOSEN}个的排列数`,
      `${ITEMS} में से ${CHOSEN} के क्रमचय`,
    ],
    (captures, problem) => countSelections(captures, true, problem),
  ),
];
