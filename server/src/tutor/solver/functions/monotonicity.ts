import { MAPPING_TEXT, MAPPING_WORDS } from '../../locales/functions/mappings';
import { createRational, createRelation } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import type { Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import {
  getDegree,
  getLeadingCoefficient,
  getPolynomialVariables,
} from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { createWordAnswer, type Subject } from './finding';

/** Tells whether a linear function is increasing or decreasing. Returns null for any other function. */
export function answerMonotonicity(
  derivation: Derivation,
  { expression, variable }: Subject,
): Answer | null {
  const polynomial = readPolynomial(expression) ?? [];
  if (getDegree(polynomial) !== 1 || getPolynomialVariables(polynomial).join() !== variable)
    return null;
  const slope = createRational(getLeadingCoefficient(polynomial));
  const isIncreasing = getLeadingCoefficient(polynomial).gt(0);
  const direction = isIncreasing ? 'increasing' : 'decreasing';
  derivation.addStep({
    markup: `m = ${formatTex(slope)}`,
    claim: createRelation(slope, isIncreasing ? '>' : '<', createRational(0)),
    text: MAPPING_TEXT[direction],
    parameters: { slope },
  });
  return createWordAnswer(direction, MAPPING_WORDS[direction], derivation);
}
