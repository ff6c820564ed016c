import { MAPPING_TEXT, MAPPING_WORDS } from '../../locales/functions/mappings';
import { evaluateNumeric } from '../../verifier/evaluate';
import type { Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import type { Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { parseCapture } from '../core/template';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { createGivens, joinFindings, type Subject } from './finding';
import { findTargetValues } from './function-values';

export const INTERMEDIATE_VALUE = createInstruction(
  'intermediate value theorem, teorema del valor intermedio',
);
export const ZERO_CLAIM = createInstruction(
  `confirm that, has at least 1 zero, has at least one zero, has a real zero, has a zero, has at least 1 real zero,
   within the given interval, in the given interval, between the given integers, between the given numbers`,
);

/** Shows a zero of a polynomial by the signs of its values at both ends of `interval`. */
export function answerSignChange(
  derivation: Derivation,
  subject: Subject,
  interval: [start: string, end: string],
  problem: Problem,
): Answer | null {
  const { name, variable, expression } = subject;
  const [start, end] = [parseCapture(interval[0]), parseCapture(interval[1])];
  const product = [start, end].reduce(
    (value, input) => value * evaluateNumeric(expression, { [variable]: evaluateNumeric(input) }),
    1,
  );
  if (!readPolynomial(expression) || !(product < 0)) return null;
  const findings = findTargetValues(
    derivation,
    interval.map((input) => `${name}(${input})`),
    createGivens(subject),
    problem,
  );
  const [first = '', second = ''] = findings.map(({ text }) => text);
  derivation.addStep({
    text: MAPPING_TEXT.showSignChange,
    parameters: { first, second, start, end },
  });
  const answer = joinFindings(findings, ' = ');
  return {
    ...answer,
    text: `${answer.text}. ${MAPPING_WORDS.signChange[problem.learner.language]}`,
  };
}
