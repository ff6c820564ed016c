import { getGradeLevel } from '../../learner';
import { EXPRESSION_TEXT, NOT_REAL_ANSWERS } from '../../locales/expressions/expressions';
import { fillPlaceholders } from '../../locales/rule-text';
import { createRational, createRelation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { removeSign } from '../arithmetic/signs';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { getEvenRadicand } from '../expressions/assumptions';
import { simplifyAlgebraically } from '../expressions/simplify-expression';

/** From this grade on, the imaginary value is mentioned. */
const IMAGINARY_GRADE_LEVEL = 9;
/** From this grade on, the imaginary value is the answer. */
const COMPLEX_GRADE_LEVEL = 11;

/** Answers for `expression`, an even root of a negative number, when no number set is named. */
export function explainNonRealRoot(
  expression: Expression,
  { learner, sourceText, decimalPlaces }: Problem,
): MethodResult {
  const { language } = learner;
  const root = removeSign(expression);
  const radicand = getEvenRadicand(root) ?? root;
  const derivation = new Derivation(learner, expression);
  derivation.addStep({
    claim: createRelation(radicand, '<', createRational(0)),
    text: EXPRESSION_TEXT.notReal,
    parameters: { radicand },
  });
  const answer = {
    values: [],
    text: NOT_REAL_ANSWERS.real[language],
    markup: null,
    isRounded: true,
  };
  const gradeLevel = getGradeLevel(learner.grade);
  const isSquareRoot = root.kind === 'root' && root.index === 2;
  const isRealOnly = /\breal/i.test(sourceText) || decimalPlaces !== null;
  if (!isSquareRoot || isRealOnly || gradeLevel < IMAGINARY_GRADE_LEVEL) {
    return { derivation, topicIds: ['roots'], answer };
  }
  simplifyAlgebraically(derivation);
  const value = derivation.line;
  const isComplexAnswer = gradeLevel >= COMPLEX_GRADE_LEVEL;
  const template = isComplexAnswer ? NOT_REAL_ANSWERS.complex : NOT_REAL_ANSWERS.realWithNote;
  return {
    derivation,
    topicIds: [isComplexAnswer ? 'complex-numbers' : 'roots'],
    answer: {
      values: isComplexAnswer ? createLineAnswer(value, language).values : [],
      text: fillPlaceholders(template[language], { value }, language),
      markup: null,
    },
  };
}
