import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { getFloorRoot } from '../../math/rational';
import { containsVariable } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { TextMethod } from '../core/method';
import { readNumeral } from '../core/numeral';
import { roundLine } from '../core/round-line';
import { extractRoundingRequest } from '../core/rounding-request';
import { createTemplateMethod, parseCapture } from '../core/template';
import { isAlgebraic } from '../expressions/simplify-expression';
import { writePower } from '../polynomials/polynomial-tree';

const BETWEEN_INTEGERS = 'between (?:2|two) consecutive (?:whole numbers|integers)';

/** "Approximate √17 to two decimal places". */
const approximateValue = createTemplateMethod(
  [
    '(?:(?:use a calculator to )?(?:approximate|estimate|round|evaluate) )?(?:y\\s?=\\s?)?{value} (?<precision>(?:correct )?to .+?)(?: using a calculator)?',
  ],
  ({ value, precision }, problem) => {
    const { remainder, decimalPlaces } = extractRoundingRequest(`round ${precision}`);
    if (decimalPlaces === null || remainder.trim()) return null;
    const expression = parseCapture(value);
    if (containsVariable(expression) || getExactValue(expression) || !isAlgebraic(expression))
      return null;
    const derivation = new Derivation(problem.learner, expression);
    roundLine(derivation, decimalPlaces);
    const answer = {
      ...createLineAnswer(derivation.line, problem.learner.language),
      isRounded: true,
    };
    return { derivation, topicIds: ['roots'], answer };
  },
);

/** "Estimate √70 between two consecutive whole numbers". */
const bracketRoot = createTemplateMethod(
  [
    `estimate (?:(?:each|the) (?:square )?root )?{value} ${BETWEEN_INTEGERS}`,
    // Normalization writes the words "square root" before a radical as a second radical sign.
    `estimate the √(?=sqrt|√){value} ${BETWEEN_INTEGERS}`,
    `estimate each (?:square )?root ${BETWEEN_INTEGERS} {value}`,
    `between (?:which|what) (?:2|two) (?:consecutive )?(?:whole numbers|integers) (?:is|does) {value}(?: lie| fall)?`,
    'between (?:which|what) (?:2|two) (?:consecutive )?(?:whole numbers|integers) (?:does )?(?:the|each) (?:following )?(?:irrational )?(?:number|root|square root)s? (?:lies?|falls?)(?: without using a calculator)? {value}',
  ],
  ({ value }, { learner }) => {
    const root = parseCapture(value);
    const radicand = root.kind === 'root' ? readNumeral(root.radicand) : null;
    if (root.kind !== 'root' || !radicand?.value.gt(0) || getExactValue(root)) return null;
    const floor = getFloorRoot(radicand.value.floor().n, root.index);
    const [lower, upper] = [createRational(floor), createRational(floor + 1n)];
    const operators = { kind: 'between', lowerOperator: '<', upperOperator: '<' } as const;
    const line = { ...operators, lower, middle: root, upper };
    const derivation = new Derivation(learner);
    derivation.addStep({
      claim: {
        ...operators,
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
  },
);

export const ESTIMATION_METHODS: readonly TextMethod[] = [approximateValue, bracketRoot];
