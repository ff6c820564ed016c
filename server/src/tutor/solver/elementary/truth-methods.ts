import { COMPARISON_TEXT } from '../../locales/elementary/comparison';
import { TRUTH_WORDS } from '../../locales/elementary/words';
import { createRelation } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { tryParseLine } from '../../math/parse';
import { createYesNoAnswer } from '../core/answers';
import { createLineAnswer } from '../core/draft-solution';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod, parseCapture } from '../core/template';
import { compareExpressions } from './comparison';

const TRUE_OR_FALSE = createInstruction(
  'true or false, true, is it true that, whether, state, indicate, decide, statement, statements, comparison, comparisons, inequality, decide if, is, are, verdadero o falso, 判断, 判断对错, 对吗, 对不对, सही या गलत, सत्य या असत्य',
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

const GREATER = 'greater|larger|bigger|more';
const RELATION = `(?:(?:${GREATER}|less|smaller)(?: than)?|equal to)`;
/** "Greater than or equal to" is one relation. A choice names both directions. */
const OPEN_CHOICE = [new RegExp(GREATER, 'i'), /less|smaller/i];

/** "Is 3/4 greater than 2/3?" and "Is 3/4 more or less than 2/3?" */
export const COMPARISON_QUESTION_METHOD = createTemplateMethod(
  [
    `is {first} (?:(?<greater>${GREATER})|less|smaller) than {second}`,
    `is {first} (?<choices>(?:${RELATION} (?:or )?){1,2}or ${RELATION}) {second}`,
  ],
  ({ first, greater, choices, second }, problem) => {
    const [derivation, relation] = compareExpressions(
      parseCapture(first),
      parseCapture(second),
      problem,
    );
    const { language } = problem.learner;
    if (choices && !OPEN_CHOICE.every((word) => word.test(choices))) return null;
    const answer = choices
      ? createLineAnswer(relation, language)
      : createYesNoAnswer(relation.operator === (greater ? '>' : '<'), language);
    return { derivation, topicIds: ['comparing-numbers'], answer };
  },
);

/** "Which statement is true? 3 < 5 or 3 > 5". */
export const TRUE_STATEMENT_METHOD = createTemplateMethod(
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
