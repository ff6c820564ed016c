import { isStatement } from '../../math/tree';
import { createQuotient, createRational } from '../../math/builders';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { addRuleSteps, createRuleSteps, getLastResult } from '../polynomials/add-steps';
import {
  dividePowers,
  moveQuotientSign,
  reduceCoefficients,
} from '../polynomials/monomial-fractions';
import { createNumeratorSteps } from './rationalize';
import { RADICAL_RULES } from './rules';

const RATIONALIZE_NUMERATOR = createInstruction(
  `rationalize the numerator, rationalize each numerator, rationalize the numerators,
   rationalise the numerator, rationalizing the numerator, racionaliza el numerador, 分子有理化,
   अंश का परिमेयकरण`,
);

/** Clears the roots from the numerator of the current line. Returns false when it has none to clear. */
export function rationalizeNumerator(derivation: Derivation): boolean {
  const line = getCurrentExpression(derivation);
  const fraction = line.kind === 'quotient' ? line : createQuotient(line, createRational(1));
  const steps = createNumeratorSteps(fraction, { parent: null, derivation }) ?? [];
  const scaled = getLastResult(steps, line);
  if (steps.length === 0 || scaled.kind !== 'quotient') return false;
  addRuleSteps(derivation, steps);
  addRuleSteps(
    derivation,
    createRuleSteps(scaled.numerator, RADICAL_RULES, derivation.learner),
    (result) => createQuotient(result, scaled.denominator),
  );
  applyRules(derivation, [moveQuotientSign, reduceCoefficients, dividePowers]);
  return true;
}

export const RATIONALIZE_NUMERATOR_METHOD: LineMethod = {
  instructions: [RATIONALIZE_NUMERATOR, TEXTBOOK_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(RATIONALIZE_NUMERATOR) || isStatement(line)) return null;
    const derivation = new Derivation(learner, line);
    return rationalizeNumerator(derivation)
      ? { derivation, topicIds: ['radical-expressions'] }
      : null;
  },
};
