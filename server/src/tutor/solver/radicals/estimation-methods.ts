import type { Learner } from '../../learner';
import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import { createPower, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, LogarithmNode } from '../../math/expression';
import { getFloorRoot } from '../../math/rational';
import { evaluateNumeric } from '../../verifier/evaluate';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { getExactLogarithm } from '../logarithms/exact-logarithm';
import { isLogarithm } from '../logarithms/rules';
import { writePower } from '../polynomials/polynomial-tree';

const MAX_EXPONENT = 100;
const OPEN_BOUNDS = { kind: 'between', lowerOperator: '<', upperOperator: '<' } as const;
const BETWEEN_INTEGERS =
  /(?:between (?:which |what )?2|(?:which |what )?2(?= consecutive)) (?:consecutive )?(?:whole numbers|integers|natural numbers)|entre (?:que )?2 enteros(?: consecutivos)?|在哪2个(?:相邻的?|连续的?)?整数之间|किन 2 (?:क्रमागत )?पूर्णांकों के बीच/i;

const readEstimationProse = createProseReader([
  createInstruction(
    `estimate, bound, locate, between, does, lie, lies, fall, falls, irrational, root, roots,
     square root, square roots, cube root, cube roots, logarithm, está, 估计`,
  ),
]);

function findRootBounds(root: Expression, learner: Learner): MethodResult | null {
  const radicand = root.kind === 'root' ? readNumeral(root.radicand) : null;
  if (root.kind !== 'root' || !radicand?.value.gt(0) || getExactValue(root)) return null;
  const floor = getFloorRoot(radicand.value.floor().n, root.index);
  const [lower, upper] = [createRational(floor), createRational(floor + 1n)];
  const line = { ...OPEN_BOUNDS, lower, middle: root, upper };
  const derivation = new Derivation(learner);
  derivation.addStep({
    claim: {
      ...OPEN_BOUNDS,
      lower: writePower(lower, root.index),
      middle: root.radicand,
      upper: writePower(upper, root.index),
    },
    text: EXPRESSION_TEXT.findNearestPowers,
    parameters: {
      radicand: root.radicand,
      below: floor ** BigInt(root.index),
      above: (floor + 1n) ** BigInt(root.index),
    },
  });
  derivation.addStep({
    line,
    relation: 'start',
    claim: line,
    text: EXPRESSION_TEXT.takeRootsOfBounds,
    parameters: { root, lower, upper },
  });
  return { derivation, topicIds: ['roots'] };
}

function findLogarithmBounds(logarithm: LogarithmNode, learner: Learner): MethodResult | null {
  const { base, argument } = logarithm;
  const value = evaluateNumeric(logarithm);
  if (
    !(evaluateNumeric(base) > 1) ||
    !(Math.abs(value) < MAX_EXPONENT) ||
    getExactLogarithm(logarithm)
  )
    return null;
  const [lower, upper] = [createRational(Math.floor(value)), createRational(Math.floor(value) + 1)];
  const [below, above] = [createPower(base, lower), createPower(base, upper)];
  const line = { ...OPEN_BOUNDS, lower, middle: logarithm, upper };
  const derivation = new Derivation(learner);
  derivation.addStep({
    claim: { ...OPEN_BOUNDS, lower: below, middle: argument, upper: above },
    text: LOGARITHM_TEXT.findNearestPowers,
    parameters: { argument, below, above },
  });
  derivation.addStep({
    line,
    relation: 'start',
    claim: line,
    text: LOGARITHM_TEXT.readExponentBounds,
    parameters: { logarithm, lower, upper },
  });
  return { derivation, topicIds: ['logarithms'] };
}

/** "Between which two consecutive whole numbers does √70 lie?" */
export function findEnclosingIntegers(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!BETWEEN_INTEGERS.test(text)) return null;
  // Normalization writes the words "square root" before a radical as a second radical sign.
  const prose = readEstimationProse(text.replace(BETWEEN_INTEGERS, ';').replace(/√(?=sqrt|√)/, ''));
  const value = parseCapture(getOnlyFragment(prose) ?? undefined);
  return isLogarithm(value)
    ? findLogarithmBounds(value, problem.learner)
    : findRootBounds(value, problem.learner);
}
