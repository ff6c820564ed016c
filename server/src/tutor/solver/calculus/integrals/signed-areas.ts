import { SIGNED_AREA_TEXT } from '../../../locales/calculus/signed-areas';
import type { RuleText } from '../../../locales/rule-text';
import {
  createCall,
  createConstant,
  createDifference,
  createEquation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import {
  containsNode,
  containsVariable,
  getTerms,
  isAbsoluteValue,
  isNumber,
  substituteVariable,
} from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { assertSupported } from '../../core/assert-supported';
import { Derivation } from '../../core/derivation';
import { createFunctionGraph } from '../../core/function-graph';
import type { MethodResult } from '../../core/method';
import { stackLines } from '../../core/stack-lines';
import { readCoefficients } from '../../symbolic/coefficients';
import { createForm } from '../../symbolic/create-form';
import { getRational } from '../../symbolic/form';
import { isWrittenAlike, simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { ONE, TWO, createMultiple, splitConstant } from '../expressions';
import { readSquareSum } from './quadratic';
import { splitAtCorners, type DefiniteIntegral } from './split-interval';

/** A figure between a graph and the horizontal axis. Its area is negative below the axis. */
interface Figure {
  integral: DefiniteIntegral;
  area: Expression;
  text: RuleText;
}

function evaluateAtBounds({
  integrand,
  variable,
  bounds,
}: DefiniteIntegral): [Expression, Expression] {
  const evaluateAt = (bound: Expression): Expression =>
    simplifyExpression(substituteVariable(integrand, variable, bound));
  return [evaluateAt(bounds.lower), evaluateAt(bounds.upper)];
}

/** `integral` has a linear integrand that keeps its sign between the bounds. */
function createPolygon(integral: DefiniteIntegral): Figure {
  const width = simplifyExpression(createDifference(integral.bounds.upper, integral.bounds.lower));
  const [first, second] = evaluateAtBounds(integral);
  if (isWrittenAlike(first, second))
    return {
      integral,
      area: createProduct([width, first], 'dot'),
      text: SIGNED_AREA_TEXT.rectangle,
    };
  const heights = [first, second].filter((height) => !isNumber(height, 0));
  return {
    integral,
    area: createProduct([createQuotient(ONE, TWO), width, createSum(heights)], 'dot'),
    text: heights.length === 1 ? SIGNED_AREA_TEXT.triangle : SIGNED_AREA_TEXT.trapezoid,
  };
}

/** Cuts a graph of line segments at its corners and zeros. Throws when a piece is not straight. */
function listPolygons(integral: DefiniteIntegral): Figure[] {
  const segments = containsNode(integral.integrand, isAbsoluteValue)
    ? splitAtCorners(integral)
    : [integral];
  return segments.flatMap((segment) => {
    const { integrand, variable } = segment;
    const coefficients = readCoefficients(createForm(integrand), variable);
    assertSupported(coefficients !== null && coefficients.length <= 2, 'a linear integrand');
    return splitAtCorners({ ...segment, integrand: createCall('abs', integrand) }).map(
      ({ bounds }) => createPolygon({ ...segment, bounds }),
    );
  });
}

/** Reads c·√(r² − (x − h)²) between the ends or the center of its diameter. */
function readCircularFigure(integral: DefiniteIntegral): Figure {
  const { integrand, variable, bounds } = integral;
  const { constant, rest } = splitConstant(integrand, variable) ?? {
    constant: ONE,
    rest: integrand,
  };
  const squares =
    rest.kind === 'root' && rest.index === 2 ? readSquareSum(rest.radicand, variable) : null;
  assertSupported(
    squares?.signs === '+-' && isNumber(squares.scale, 1),
    'the upper half of a circle',
  );
  const [start = NaN, end = NaN] = [bounds.lower, bounds.upper].map((bound) =>
    getRational(
      createForm(createQuotient(createSum([bound, squares.shift]), squares.radius)),
    )?.valueOf(),
  );
  assertSupported(
    [start, end].every((position) => [-1, 0, 1].includes(position)),
    'a half or a quarter of a circle',
  );
  const isHalf = end - start === 2;
  const area = createProduct(
    [
      createQuotient(ONE, createRational(isHalf ? 2 : 4)),
      createConstant('pi'),
      createPower(squares.radius, TWO),
    ],
    'dot',
  );
  return {
    integral,
    area: createMultiple(constant, area),
    text: isHalf ? SIGNED_AREA_TEXT.semicircle : SIGNED_AREA_TEXT.quarterCircle,
  };
}

function listFigures(integral: DefiniteIntegral): Figure[] {
  const terms = getTerms(integral.integrand);
  const arcs = terms.filter((term) =>
    containsNode(term, (node) => node.kind === 'root' && containsVariable(node)),
  );
  const segments = terms.filter((term) => !arcs.includes(term));
  return [
    ...(segments.length > 0 ? listPolygons({ ...integral, integrand: createSum(segments) }) : []),
    ...arcs.map((integrand) => readCircularFigure({ ...integral, integrand })),
  ];
}

/** Evaluates `integral`, the current line, as a sum of the signed areas of polygons and parts of circles. */
export function evaluateByGeometry(
  derivation: Derivation,
  integral: DefiniteIntegral,
): MethodResult {
  const { integrand, variable, bounds } = integral;
  const [from, to] = [evaluateNumeric(bounds.lower), evaluateNumeric(bounds.upper)];
  assertSupported(from < to && Number.isFinite(to - from), 'finite bounds in ascending order');
  const figures = listFigures(integral);
  derivation.addStep({
    text: SIGNED_AREA_TEXT.drawRegion,
    markup: formatTex(integral),
    diagram: createFunctionGraph({
      variable,
      curves: [{ expression: integrand }],
      shadedArea: { from, to },
    }),
  });
  const values = figures.map(({ integral: part, area, text }) => {
    const value = simplifyExpression(area);
    derivation.addStep({
      text,
      parameters: { ...part.bounds, value },
      markup: stackLines([formatTex(part), `= ${formatTex(createEquation(area, value), [value])}`]),
      claim: createEquation(part, value),
    });
    return value;
  });
  const text = values.length > 1 ? SIGNED_AREA_TEXT.addAreas : SIGNED_AREA_TEXT.readArea;
  derivation.addStep({ line: createSum(values), text });
  simplifyLine(derivation);
  return { derivation, topicIds: ['definite-integrals'], problemMarkup: formatTex(integral) };
}
