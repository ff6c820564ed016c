import { createCall, createPower, createRational, createRoot } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { evaluateExpression } from '../arithmetic/evaluate-expression';
import { createDecimalAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { TextMethod } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { createTemplateMethod, parseCapture } from '../core/template';
import { evaluateTranslation } from './word-forms';

const ROOT_METHOD = createTemplateMethod(
  [
    String.raw`(?:to (?<places>\d) decimal places the )?(?:principal |positive )?(?:square|(?<cube>cube)) root(?<plural>s)?(?: of)? {radicand}`,
  ],
  ({ places, cube, plural, radicand }, textProblem) => {
    // "The square roots of 49" are 7 and −7.
    if (plural && !/roots (?:of|for) (?:the following|each|these)/i.test(textProblem.sourceText))
      return null;
    const problem = {
      ...textProblem,
      decimalPlaces: places ? Number(places) : textProblem.decimalPlaces,
    };
    const root = createRoot(parseNumeral(radicand).node, cube ? 3 : 2);
    if (problem.decimalPlaces === null || getExactValue(root))
      return evaluateExpression(root, problem);
    const derivation = new Derivation(problem.learner, root);
    return { derivation, topicIds: ['roots'], answer: createDecimalAnswer(derivation, problem) };
  },
);

const ABSOLUTE_VALUE_METHOD = createTemplateMethod(
  ['absolute values?(?: of)? {operand}'],
  ({ operand = '' }, problem) => {
    // After a heading such as "Find each absolute value", the bars are that absolute value.
    const hasBars = operand.includes('|') && !/value of [^a-z]/i.test(problem.text);
    return evaluateExpression(
      hasBars ? parseCapture(operand) : createCall('abs', parseNumeral(operand).node),
      problem,
    );
  },
);

const POWER_METHOD = createTemplateMethod(
  ['(?:squares|(?<cube>cubes))(?: of)? {base}'],
  ({ cube, base }, problem) =>
    evaluateTranslation(
      createPower(parseNumeral(base).node, createRational(cube ? 3 : 2)),
      problem,
    ),
);

/** Operations that a heading names, before their operand: "Find the cube root of: 512". */
export const NAMED_OPERATION_METHODS: TextMethod[] = [
  ROOT_METHOD,
  POWER_METHOD,
  ABSOLUTE_VALUE_METHOD,
];
