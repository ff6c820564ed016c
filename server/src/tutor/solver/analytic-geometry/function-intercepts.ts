import { createEquation, createRational, createVariable } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getNodes, getVariables, replaceNodes } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createTemplateMethod, parseCapture } from '../core/template';
import { solveEquation } from '../equations/solve-equation';
import { countOccurrences } from '../equations/strategy';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { findIntercepts } from './special-points';

const DEFINITION = String.raw`(?:of|for)(?: (?:the|each|graphs? of|polynomial|absolute value|functions?))* (?:[a-z]\((?<variable>[a-z])\)|y)\s*={expression}`;

function getAbsoluteValueArgument(node: Expression): Expression | null {
  return node.kind === 'call' && node.name === 'abs' ? node.argument : null;
}

/** Tests for a|mx + b| + c, whose equation has no extraneous root. */
function isAbsoluteValueFunction(expression: Expression): boolean {
  const withoutBars = replaceNodes(expression, getAbsoluteValueArgument);
  return (
    getNodes(expression).filter(getAbsoluteValueArgument).length === 1 &&
    countOccurrences(createEquation(expression, createRational(0)), 'x') === 1 &&
    readPolynomial(withoutBars) !== null
  );
}

/** "The x- and y-intercepts of f(x) = |x - 1| - 4". */
const ABSOLUTE_VALUE_INTERCEPTS_METHOD = createTemplateMethod(
  [`(?:x-? and y-|(?<axis>[xy])-)?intercepts? ${DEFINITION}`],
  (captures, { learner }) => {
    const expression = parseCapture(captures.expression);
    if (getVariables(expression).join() !== 'x' || !isAbsoluteValueFunction(expression))
      return null;
    const axes = (['x', 'y'] as const).filter(
      (axis) => axis === (captures.axis?.toLowerCase() ?? axis),
    );
    const equation = createEquation(createVariable('y'), expression);
    return findIntercepts(new Derivation(learner), equation, axes);
  },
);

/** "The t-intercepts of h(t) = t² - 4t" are the real zeros. */
const HORIZONTAL_INTERCEPTS_METHOD = createTemplateMethod(
  [`(?:(?:x- or )?t-|horizontal )intercepts? ${DEFINITION}`],
  ({ expression, variable = 'x' }, problem) => {
    const equation = createEquation(parseCapture(expression), createRational(0));
    return getVariables(equation).join() === variable
      ? solveEquation(equation, problem, { numberSet: 'real' })
      : null;
  },
);

export const FUNCTION_INTERCEPT_METHODS = [
  ABSOLUTE_VALUE_INTERCEPTS_METHOD,
  HORIZONTAL_INTERCEPTS_METHOD,
];
