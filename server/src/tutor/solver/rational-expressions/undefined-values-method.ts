import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import {
  createEquation,
  createQuotient,
  createRational,
  createVariable,
} from '../../math/builders';
import { formatText } from '../../math/format-text';
import { getVariables } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { SIMPLIFY } from '../core/instructions';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { factorSide } from '../factoring/factorization';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { findExclusions } from './excluded-values';

const UNDEFINED_VALUES = createInstruction(
  `undefined, is undefined, not defined, excluded values, excluded value, restricted values,
   values that must be excluded, restrictions, non-permissible values, valores excluidos,
   no está definida, 无意义, अपरिभाषित`,
);
const RESTRICTIONS = createInstruction('restrictions');

const QUESTION_WORDS = createInstruction(
  'for which, for what, state, identify, list, make, makes, on the variable, to the domain, on the domain',
);

export const UNDEFINED_VALUES_METHOD: LineMethod = {
  instructions: [UNDEFINED_VALUES, QUESTION_WORDS, TEXTBOOK_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    if (
      !hasInstruction(UNDEFINED_VALUES) ||
      hasInstruction(SIMPLIFY) ||
      line.kind !== 'quotient' ||
      !readPolynomial(line.numerator)
    )
      return null;
    const exclusions = findExclusions(createQuotient(createRational(1), line.denominator));
    const [variable] = getVariables(line.denominator);
    if (!exclusions || !variable) return null;
    const equation = createEquation(line.denominator, createRational(0));
    const derivation = new Derivation(learner, line);
    derivation.addStep({
      line: equation,
      relation: 'start',
      text: EXPRESSION_TEXT.setDenominatorToZero,
    });
    factorSide(derivation, 'left');
    const parts = exclusions.values.map((value) =>
      createEquation(createVariable(variable), createRational(value)),
    );
    derivation.addStep({
      line: parts.length === 1 && parts[0] ? parts[0] : { kind: 'or', parts },
      text: EXPRESSION_TEXT.solveEachFactor,
    });
    const { language } = learner;
    const answer = createLineAnswer(derivation.line, language);
    // A restriction is the condition "x ≠ 2", and an excluded value is the number itself.
    const conditions = {
      text: formatText(exclusions.conditions, language),
      markup: exclusions.step.markup ?? null,
    };
    return {
      derivation,
      topicIds: ['rational-expressions'],
      answer: hasInstruction(RESTRICTIONS) ? { ...answer, ...conditions } : answer,
    };
  },
};
