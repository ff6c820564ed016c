import { WORD_FORM_TEXT } from '../../locales/elementary/word-forms';
import { createEquation, createQuotient, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { countOccurrences } from '../core/inspect-line';
import type { TextMethod } from '../core/method';
import { readNumeralText } from '../core/number-list';
import { createTemplateMethod, parseCapture } from '../core/template';
import { addEvaluationSteps } from '../percents/percent-steps';
import { MISSING_NUMBER_EQUATION_METHOD, MISSING_NUMBER_METHOD } from './missing-number';
import { evaluateTranslation } from './word-forms';

const UNKNOWN = '(?:[_?]|what(?: number)?|which number|how many)';
const TERM = String.raw`${UNKNOWN}|[\d./]+`;
const SCALE = 'times (?:as (?:many|much|large|big|great) as|the (?:size|value) of)';

/** "35 is _ times as many as 7" and "_ is 10 more than 56" are equations with one blank. */
const MISSING_TERM_METHOD = createTemplateMethod(
  [
    `(?<result>${TERM}) is (?<change>${TERM}) (?<relation>more than|(?:less|fewer) than|${SCALE}) (?<base>${TERM})`,
    `(?<change>${TERM}) (?<relation>more than|(?:less|fewer) than|${SCALE}) (?<base>${TERM}) is (?<result>${TERM})`,
  ],
  (captures, problem) => {
    const [result, change, base] = [captures.result, captures.change, captures.base].map(
      (term) => readNumeralText(term)?.node ?? createVariable('?'),
    ) as [Expression, Expression, Expression];
    const additiveOperator = /more/i.test(captures.relation ?? '') ? '+' : '−';
    const operation = /times/i.test(captures.relation ?? '')
      ? createOperation('×', [change, base])
      : createOperation(additiveOperator, [base, change]);
    const line = createEquation(operation, result);
    if (countOccurrences(line, '?') !== 1) return null;
    if (result.kind === 'variable') return evaluateTranslation(operation, problem);
    const lineProblem = { ...problem, line, targetVariable: null, hasInstruction: () => true };
    const solution =
      MISSING_NUMBER_METHOD.solveLine(lineProblem) ??
      MISSING_NUMBER_EQUATION_METHOD.solveLine(lineProblem);
    solution?.derivation.steps.unshift({
      line,
      relation: 'start',
      text: WORD_FORM_TEXT.translate,
      parameters: { expression: line },
    });
    return solution;
  },
);

const LARGER = '(?:larger|bigger|greater|as (?:large|big|great|much|many))';

const SCALE_FACTOR_METHOD = createTemplateMethod(
  [
    `how many times ${LARGER} is {larger} (?:than|as) {smaller}`,
    `how many times ${LARGER} (?:than|as) {smaller} is {larger}`,
    `{larger} is how many times ${LARGER} (?:than|as) {smaller}`,
  ],
  ({ larger, smaller }, { learner }) => {
    const expression = createQuotient(parseCapture(larger), parseCapture(smaller));
    if (!getExactValue(expression)?.gt(1)) return null;
    const derivation = new Derivation(learner);
    addEvaluationSteps(derivation, expression, {
      text: WORD_FORM_TEXT.translate,
      parameters: { expression },
    });
    return { derivation, topicIds: ['division'] };
  },
);

export const COMPARISON_SENTENCE_METHODS: TextMethod[] = [MISSING_TERM_METHOD, SCALE_FACTOR_METHOD];
