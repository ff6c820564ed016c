import Fraction from 'fraction.js';
import { IDENTITY_TEXT } from '../../locales/trigonometry/identities';
import {
  createCall,
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getNodes, getVariables, replaceNodes } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { removeSign } from '../arithmetic/signs';
import type { Rewrite, RuleContext, RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { writePower } from '../polynomials/polynomial-tree';
import { areIdentical } from '../polynomials/powers';
import { simplifyExpression } from '../symbolic/simplify';
import { isTrigonometricCall } from '../symbolic/special-angles';
import { readAngle, writeAngle } from './angle';
import { createSineAndCosine, isSineOrCosine } from './sine-and-cosine';

const [ONE, TWO] = [createRational(1), createRational(2)];
const MAX_MULTIPLIER_DENOMINATOR = 12n;
const TOLERANCE = 1e-9;

function simplifyAngle(angle: Expression): Expression {
  const known = readAngle(angle);
  return known ? writeAngle(known) : simplifyExpression(angle);
}

/** Returns `first` and a step that works out its angles. */
function appendAngleStep(first: Rewrite): RuleSteps {
  const result = replaceNodes(first.result, (node) =>
    isTrigonometricCall(node) ? createCall(node.name, simplifyAngle(node.argument)) : null,
  );
  return areIdentical(result, first.result)
    ? [first]
    : [first, { result, text: IDENTITY_TEXT.simplifyAngles }];
}

export function listAngles(expression: Expression): Expression[] {
  const angles = getNodes(expression)
    .filter(isTrigonometricCall)
    .map(({ argument }) => argument);
  return angles.filter(
    (angle, index) => angles.findIndex((other) => areIdentical(other, angle)) === index,
  );
}

/** Lists each formula with the two angles, or with the one, as its expanded and its joined side. */
function listFormulas(
  first: Expression,
  second: Expression | undefined,
): [expanded: Expression, joined: Expression][] {
  const a = { ...createSineAndCosine(first), tangent: createCall('tan', first) };
  if (!second) {
    const double = createProduct([TWO, first], 'dot');
    const [sineSquare, cosineSquare] = [writePower(a.sine, 2), writePower(a.cosine, 2)];
    return [
      [createProduct([TWO, a.sine, a.cosine]), createCall('sin', double)],
      [createDifference(cosineSquare, sineSquare), createCall('cos', double)],
      [
        createQuotient(
          createProduct([TWO, a.tangent]),
          createDifference(ONE, writePower(a.tangent, 2)),
        ),
        createCall('tan', double),
      ],
    ];
  }
  const b = { ...createSineAndCosine(second), tangent: createCall('tan', second) };
  const [sum, difference] = [createSum([first, second]), createDifference(first, second)];
  const [sines, cosines, tangents] = [
    createProduct([a.sine, b.sine]),
    createProduct([a.cosine, b.cosine]),
    createProduct([a.tangent, b.tangent]),
  ];
  const [sineCosine, cosineSine] = [
    createProduct([a.sine, b.cosine]),
    createProduct([a.cosine, b.sine]),
  ];
  return [
    [createSum([sineCosine, cosineSine]), createCall('sin', sum)],
    [createDifference(sineCosine, cosineSine), createCall('sin', difference)],
    [createSum([cosines, sines]), createCall('cos', difference)],
    [createDifference(cosines, sines), createCall('cos', sum)],
    [
      createQuotient(createSum([a.tangent, b.tangent]), createDifference(ONE, tangents)),
      createCall('tan', sum),
    ],
    [
      createQuotient(createDifference(a.tangent, b.tangent), createSum([ONE, tangents])),
      createCall('tan', difference),
    ],
  ];
}

/** Returns the constant by which `expanded` must be multiplied to give `node`, whatever the angles are. */
function findMultiplier(
  node: Expression,
  expanded: Expression,
  angles: Expression[],
): Fraction | null {
  const [first = NaN, ...others] = [0.3, 0.7, 1.1].map((sample) => {
    const evaluate = (expression: Expression): number =>
      evaluateNumeric(
        replaceNodes(expression, (part) =>
          isTrigonometricCall(part)
            ? createCall(
                part.name,
                createRational(
                  sample + 0.17 * angles.findIndex((angle) => areIdentical(angle, part.argument)),
                ),
              )
            : null,
        ),
      );
    return evaluate(node) / evaluate(expanded);
  });
  const isConstant =
    Math.abs(first) > TOLERANCE && others.every((ratio) => Math.abs(ratio - first) < TOLERANCE);
  const multiplier = isConstant ? new Fraction(first).simplify(TOLERANCE) : null;
  return multiplier && multiplier.d <= MAX_MULTIPLIER_DENOMINATOR ? multiplier : null;
}

/** sin 70° cos 25° - cos 70° sin 25° becomes sin 45°, and 1 - 2sin²x becomes cos 2x. It takes a whole line. */
export function joinAngles(node: Expression, { parent }: RuleContext): RuleSteps | null {
  const angles = parent ? [] : listAngles(node);
  const [first, second, ...others] = angles;
  if (!first || others.length > 0) return null;
  for (const [expanded, joined] of listFormulas(first, second)) {
    const coefficient = findMultiplier(node, expanded, angles);
    const result = coefficient && createTerm({ coefficient, factors: [joined] });
    if (result)
      return appendAngleStep({ result, text: IDENTITY_TEXT.contract, parameters: { result } });
  }
  return null;
}

function readSineOrCosine(
  node: Expression | undefined,
): { name: 'sin' | 'cos'; angle: Expression } | null {
  return node && isSineOrCosine(node) ? { name: node.name, angle: node.argument } : null;
}

/** Puts the call with the larger angle first, which keeps the difference of the angles positive. */
function compareAngles(first: Expression, second: Expression): number {
  const measure = (term: Expression): number => {
    const [angle = term] = listAngles(term);
    return evaluateNumeric(angle, Object.fromEntries(getVariables(angle).map((name) => [name, 1])));
  };
  return measure(second) - measure(first) || 0;
}

/** 2 sin(A)cos(B) becomes sin(A + B) + sin(A - B). */
export function convertProductToSum(node: Expression): RuleSteps | null {
  const { coefficient, factors } = splitTerm(node);
  const [a, b] = factors.toSorted(compareAngles).map(readSineOrCosine);
  if (!a || !b || factors.length > 2) return null;
  const name = a.name === b.name ? 'cos' : 'sin';
  const atSum = createCall(name, createSum([a.angle, b.angle]));
  const atDifference = createCall(name, createDifference(a.angle, b.angle));
  const [left, right] = name === 'cos' ? [atDifference, atSum] : [atSum, atDifference];
  const terms = b.name === 'sin' ? createDifference(left, right) : createSum([left, right]);
  const result = createTerm({ coefficient: coefficient.div(2), factors: [terms] });
  return appendAngleStep({
    result,
    text: IDENTITY_TEXT.productToSum,
    parameters: { first: a.angle, second: b.angle },
  });
}

/** sin(A) + sin(B) becomes 2 sin((A + B)/2)cos((A - B)/2). */
export function convertSumToProduct(node: Expression): RuleSteps | null {
  const [first, second, ...others] = node.kind === 'sum' ? node.terms.toSorted(compareAngles) : [];
  const [a, b] = [first, second].map((term) => readSineOrCosine(term && removeSign(term)));
  if (!a || a.name !== b?.name || others.length > 0) return null;
  const isNegated = first?.kind === 'negation';
  const isDifference = (second?.kind === 'negation') !== isNegated;
  const halfSum = createQuotient(createSum([a.angle, b.angle]), TWO);
  const halfDifference = createQuotient(createDifference(a.angle, b.angle), TWO);
  const product = createProduct([
    TWO,
    createCall((a.name === 'sin') === isDifference ? 'cos' : 'sin', halfSum),
    createCall(isDifference ? 'sin' : 'cos', halfDifference),
  ]);
  const result =
    (a.name === 'cos' && isDifference) !== isNegated ? createNegation(product) : product;
  return appendAngleStep({
    result,
    text: IDENTITY_TEXT.sumToProduct,
    parameters: { first: a.angle, second: b.angle },
  });
}
