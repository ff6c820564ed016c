import { getGcd } from '../../math/rational';
import { isStatement } from '../../math/tree';
import { evaluateExpression } from '../arithmetic/evaluate-expression';
import { YES_NO_QUESTION } from '../arithmetic/yes-no-question';
import { createYesNoAnswer } from '../core/answers';
import { LOWEST_TERMS, SIMPLIFY } from '../core/instructions';
import type { LineMethod } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';

const QUESTION_WORDS = createInstruction('can, be, whether, fraction, already, further');

/** Answers "Is 6/8 in lowest terms?" and "Can 6/8 be reduced?". */
export const LOWEST_TERMS_TEST_METHOD: LineMethod = {
  instructions: [LOWEST_TERMS, QUESTION_WORDS],
  solveLine(problem) {
    const { line, sourceText, learner, hasInstruction } = problem;
    const numeral = isStatement(line) ? null : readNumeral(line);
    if (
      numeral?.form !== 'fraction' ||
      !YES_NO_QUESTION.test(sourceText) ||
      ![LOWEST_TERMS, SIMPLIFY].some(hasInstruction)
    )
      return null;
    const result = evaluateExpression(numeral.node, problem);
    const isReducible = getGcd(numeral.numerator, numeral.denominator) > 1n;
    const answer = createYesNoAnswer(isReducible === /\bcan\b/i.test(sourceText), learner.language);
    return result && { ...result, answer };
  },
};
