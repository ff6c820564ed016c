import { COMPARISON_TEXT } from '../../locales/elementary/comparison';
import { TRUTH_WORDS } from '../../locales/elementary/words';
import { createRelation } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { tryParseLine } from '../../math/parse';
import { createListAnswer, formatListTex } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { LineMethod, MethodResult, Problem, TextMethod } from '../core/method';
import { readNumberList, splitList } from '../core/number-list';
import type { Numeral } from '../core/numeral';
import { createPhraseMethod, createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod, parseCapture } from '../core/template';
import {
  addCommonFormSteps,
  addComparisonSteps,
  createPointDiagram,
  evaluateComparables,
} from './comparison';

const NUMBER_WORDS = createInstruction(
  `number, numbers, fraction, fractions, decimal, decimals, integers, pair, pairs, set, sets, for, collection, list, real numbers, whole numbers, mixed numbers, values, data set, in, each of, two numbers, 2 numbers, números,
   número, fracciones, 数, 各数, संख्या, संख्याओं, में, में से`,
);
const COMPARE = createInstruction(
  'compare, compara, comparar, 比较, 比较大小, 比大小, 的大小, तुलना',
);
const ORDER = createInstruction(
  'order, in order, put, place, them, write down, arrange, sort, list, ordena, ordenar, 排列, 排序, 按, 的顺序, लगाइए, व्यवस्थित',
);
const ASCENDING = createInstruction(
  `from least to greatest, least to greatest, from smallest to largest, smallest to largest,
   from smallest to biggest, from the smallest to the largest, from the least to the most, from lowest to highest, ascending order, increasing order, from smallest to greatest, in ascending order, in increasing order,
   de menor a mayor, 从小到大, आरोही क्रम में, बढ़ते क्रम में`,
);
const DESCENDING = createInstruction(
  `from greatest to least, greatest to least, from largest to smallest, largest to smallest,
   from biggest to smallest, from the largest to the smallest, from highest to lowest, descending order, decreasing order, in descending order, in decreasing order, de mayor a menor, 从大到小,
   अवरोही क्रम में, घटते क्रम में`,
);
const WHICH = createInstruction(
  'which, which one, circle, underline, draw a circle round, draw a circle around, cuál, qué, es, 哪个, 哪个数, 谁, कौन सी, कौन सा, कौन-सी, कौन-सा, कौन',
);
const GREATEST = createInstruction(
  'greater, greatest, bigger, biggest, larger, largest, mayor, más grande, 大, 更大, 最大, बड़ी, बड़ा, सबसे बड़ी',
);
const LEAST = createInstruction(
  'less, least, smaller, smallest, menor, más pequeño, 小, 更小, 最小, छोटी, छोटा, सबसे छोटी',
);
const TRUE_OR_FALSE = createInstruction(
  'true or false, true, is it true that, whether, state, indicate, decide, statement, statements, comparison, comparisons, inequality, decide if, is, are, verdadero o falso, 判断, 判断对错, 对吗, 对不对, सही या गलत, सत्य या असत्य',
);

const readComparisonPhrases = createPhraseReader([
  COMPARE,
  ORDER,
  NUMBER_WORDS,
  createInstruction(
    'enter, shaded, in order that, so that, resulting, inequality, is a true statement, fill in, fill in the blank, insert, place, fill in the blanks, replace, correct, appropriate, proper, symbol, symbols, sign, signs, relationship, inequality symbol, either, in place of, between, make the statement true, make a true statement, box, blank, in, to, completa, con, 填上, 填',
  ),
]);

/** "using <, > or =" */
const SYMBOL_LIST =
  /< or the symbol >|\(?["“]?[<>=]["”]?(?:[,;]? ?(?:or |o |或|या )?["“]?[<>=]["”]?){1,2}\)?/;
const RELATION_QUESTION =
  /^(?:decide |determine )?(?:if|whether) [a-z1 ]+ is (?:(?:(?:greater|less) than|equal to),? (?:or )?){3}[a-z ]+/i;
const BLANK = / ?[_○◯] ?| \? /;

function compareExpressions(
  first: Expression,
  second: Expression,
  problem: Problem,
): [Derivation, Relation] {
  const derivation = new Derivation(problem.learner);
  const sides = evaluateComparables(derivation, [first, second]) as [Numeral, Numeral];
  const { operator } = addComparisonSteps(derivation, ...sides);
  return [derivation, createRelation(first, operator, second)];
}

/** "5 _ 7" and "Compare 3/4 and 2/3". */
function compareNumbers(problem: Problem): MethodResult | null {
  if (!/[_○◯?]|compar|比|तुलना/i.test(problem.text)) return null;
  const reading = readComparisonPhrases(
    problem.text
      .replace(SYMBOL_LIST, ' ')
      .replace(RELATION_QUESTION, 'compare')
      .replace(/_ ?[({]_+[)}]/, '_')
      .replace(/(?:in place of|replace) (?:the|each) _/i, ''),
  );
  const { remainder } = reading;
  const hasBlank = BLANK.test(remainder);
  if (!hasBlank && !reading.hasInstruction(COMPARE)) return null;
  const sides = hasBlank ? remainder.split(BLANK) : splitList(remainder);
  // In "3 + _ - 2" the blank is an operand, and "101_2" is a number with its base.
  const isOperand = /[-+×*÷/^(] ?[_○◯?]|[_○◯?] ?[+×*÷/^)]|_ - /.test(remainder);
  const isSubscript = /^\d+_\d+$/.test(remainder) && remainder === problem.text;
  if (sides.length !== 2 || isOperand || isSubscript) return null;
  const [derivation, relation] = compareExpressions(
    parseCapture(sides[0]),
    parseCapture(sides[1]),
    problem,
  );
  return {
    derivation,
    topicIds: ['comparing-numbers'],
    answer: createLineAnswer(relation, problem.learner.language),
  };
}

function sortNumerals(
  derivation: Derivation,
  numerals: Numeral[],
  isDescending: boolean,
): Numeral[] {
  addCommonFormSteps(derivation, numerals);
  const sorted = numerals.toSorted((a, b) => a.value.compare(b.value) * (isDescending ? -1 : 1));
  const nodes = sorted.map(({ node }) => node);
  const parts = nodes.flatMap((node, index) => {
    const next = nodes[index + 1];
    return next ? [createRelation(node, isDescending ? '≥' : '≤', next)] : [];
  });
  derivation.addStep({
    claim: { kind: 'and', parts },
    markup: formatListTex(nodes),
    text: isDescending ? COMPARISON_TEXT.sortDescending : COMPARISON_TEXT.sortAscending,
    parameters: { list: nodes.map((node) => formatText(node)).join(', ') },
    diagram: createPointDiagram(sorted),
  });
  return sorted;
}

/** The comma of "root(8, 3)" does not end an item. */
function splitExpressions(text: string): string[] {
  const isSpaceSeparated = !/[,;]| and |\d \d+\/|[-+*×÷^] | [+*×÷^]/.test(text);
  if (isSpaceSeparated) return text.split(/ +/);
  return /[a-z]\(/.test(text) ? text.split(/ ?[,;](?![^()]*\)) ?| and /) : splitList(text);
}

const ANSWER_EXAMPLE = /for example, your answer might look like [-\d <>]+\./i;
const ORDER_SYMBOL = /^use the [<>] symbol to /i;

const ORDER_METHOD = createPhraseMethod(
  { required: [ASCENDING, DESCENDING], optional: [ORDER, NUMBER_WORDS] },
  (reading, problem) => {
    const expressions = splitExpressions(reading.remainder).map(parseCapture);
    const isDescending = reading.hasInstruction(DESCENDING);
    if (expressions.length < 2 || isDescending === reading.hasInstruction(ASCENDING)) return null;
    const derivation = new Derivation(problem.learner);
    const numerals = evaluateComparables(derivation, expressions);
    const answer = createListAnswer(
      sortNumerals(derivation, numerals, isDescending).flatMap(
        (numeral) => expressions[numerals.indexOf(numeral)] ?? [],
      ),
      problem.learner.language,
    );
    return { derivation, topicIds: ['comparing-numbers'], answer };
  },
);

const EXTREME_METHOD = createPhraseMethod(
  { required: [GREATEST, LEAST], optional: [WHICH, NUMBER_WORDS] },
  (reading, problem) => {
    const numerals = readNumberList(reading.remainder.replace(/,? (?:or|o|या) |还是/, ', ')) ?? [];
    const [first, second, third] = numerals;
    const isGreatest = reading.hasInstruction(GREATEST);
    if (!first || !second || isGreatest === reading.hasInstruction(LEAST)) return null;
    const sortingDerivation = new Derivation(problem.learner);
    const [extreme, runnerUp] = sortNumerals(sortingDerivation, numerals, isGreatest);
    if (!extreme || runnerUp?.value.equals(extreme.value)) return null;
    return {
      derivation: third
        ? sortingDerivation
        : compareExpressions(first.node, second.node, problem)[0],
      topicIds: ['comparing-numbers'],
      answer: createLineAnswer(extreme.node, problem.learner.language),
    };
  },
);

const SATISFYING_OPERATORS: Partial<Record<Relation['operator'], string>> = {
  '=': '=',
  '≠': '<>',
  '<': '<',
  '≤': '<=',
  '>': '>',
  '≥': '>=',
};

/** Decides a relation between numbers, such as "3 + 4 = 8". */
export const TRUTH_METHOD: LineMethod = {
  instructions: [TRUE_OR_FALSE],
  solveLine(problem) {
    const { line, learner } = problem;
    if (line.kind !== 'relation' || !getExactValue(line.left) || !getExactValue(line.right))
      return null;
    const satisfyingOperators = SATISFYING_OPERATORS[line.operator];
    if (!satisfyingOperators) return null;
    const [derivation, { operator }] = compareExpressions(line.left, line.right, problem);
    const verdict = `${satisfyingOperators.includes(operator)}` as const;
    const { left, right } = line;
    derivation.addStep({
      claim:
        verdict === 'true'
          ? line
          : createRelation(left, line.operator === '=' ? '≠' : operator, right),
      text: verdict === 'true' ? COMPARISON_TEXT.concludeTrue : COMPARISON_TEXT.concludeFalse,
      parameters: { statement: line },
    });
    return {
      derivation,
      topicIds: ['comparing-numbers'],
      answer: { values: [verdict], text: TRUTH_WORDS[verdict][learner.language], markup: null },
    };
  },
};

/** "Which statement is true? 3 < 5 or 3 > 5". */
const TRUE_STATEMENT_METHOD = createTemplateMethod(
  [String.raw`which (?:(?:of|the|2|given|following) )*statements? is true\?? {first} or {second}`],
  (captures, problem) => {
    const [first, second] = [captures.first, captures.second].map((text) =>
      tryParseLine(text ?? ''),
    );
    if (first?.kind !== 'relation' || second?.kind !== 'relation') return null;
    const [derivation, relation] = compareExpressions(first.left, first.right, problem);
    const isListed = [first, second].some(
      (statement) => formatText(statement) === formatText(relation),
    );
    const hasSameSides = formatText({ ...second, operator: first.operator }) === formatText(first);
    if (!isListed || !hasSameSides) return null;
    return {
      derivation,
      topicIds: ['comparing-numbers'],
      answer: createLineAnswer(relation, problem.learner.language),
    };
  },
);

export const COMPARISON_METHODS: TextMethod[] = [
  TRUE_STATEMENT_METHOD,
  compareNumbers,
  (problem) =>
    ORDER_METHOD({
      ...problem,
      text: problem.text.replace(ORDER_SYMBOL, '').replace(ANSWER_EXAMPLE, ''),
    }),
  EXTREME_METHOD,
];
