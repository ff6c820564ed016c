import { WORD_FORM_TEXT } from '../../locales/elementary/word-forms';
import { createDifference, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsVariable } from '../../math/tree';
import { assertDefined } from '../core/assert-defined';
import { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { createTemplateMethod } from '../core/template';
import { evaluateForGrade } from '../elementary/written-methods';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { readPhrase } from './read-phrase';

const TRANSLATE =
  'translate (?:(?:the|each|following|given|english|word|phrases?) )*(?:in)?to (?:an )?(?:algebraic )?expressions?(?: and (?:then )?simplify)?';
/** After a comma, "increased by" applies to the whole phrase before it. */
const FINAL_CHANGE = /^([^,]+), (increased|decreased) by ([^\s,]+)$/;
/** "3 times x more than 2" is 2 + 3x or 3(2 + x). */
const AMBIGUOUS_COMPARISON = /\S \S.* (?:\w+ than|added to|subtracted from) /;

function readExpressionPhrase(phrase: string): Expression | null {
  // "A number" is written as n, which the phrase may already use for another value.
  const hasNameConflict = phrase.includes('number') && /(?<![a-z])n(?![a-z])/.test(phrase);
  if (hasNameConflict || AMBIGUOUS_COMPARISON.test(phrase)) return null;
  const [, basePhrase, direction, changePhrase = ''] = FINAL_CHANGE.exec(phrase) ?? [];
  if (!basePhrase) return readPhrase(phrase);
  const [base, change] = [readPhrase(basePhrase), readPhrase(changePhrase)];
  if (!base || !change) return null;
  return direction === 'increased' ? createSum([base, change]) : createDifference(base, change);
}

/** Writes an English phrase such as "5 more than x" in symbols, and simplifies it on request. */
export const TRANSLATE_PHRASE_METHOD = createTemplateMethod(
  [
    `${TRANSLATE} (?<phrase>.{1,160})`,
    '(?<phrase>(?:sum|difference|product|quotient) of .{1,80},.{1,40})',
  ],
  ({ phrase = '' }, problem) => {
    // Single letters keep their case, since they are variables.
    const expression = readExpressionPhrase(
      phrase.replace(/[a-z]{2,}/gi, (word) => word.toLowerCase()),
    );
    if (!expression || expression.kind === 'variable' || readNumeral(expression)) return null;
    assertDefined(expression);
    const translationStep = {
      line: expression,
      relation: 'start',
      text: WORD_FORM_TEXT.translate,
      parameters: { expression },
    } as const;
    const isTranslationOnly =
      /translate/i.test(problem.sourceText) && !/simplify|evaluate/i.test(problem.sourceText);
    if (!isTranslationOnly && !containsVariable(expression)) {
      const result = evaluateForGrade(expression, problem);
      result?.derivation.steps.unshift(translationStep);
      return result;
    }
    const derivation = new Derivation(problem.learner);
    derivation.addStep(translationStep);
    if (!isTranslationOnly) simplifyAlgebraically(derivation);
    return { derivation, topicIds: ['like-terms'] };
  },
);
