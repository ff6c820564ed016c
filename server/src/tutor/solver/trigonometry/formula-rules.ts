import { IDENTITY_TEXT } from '../../locales/trigonometry/identities';
import {
  createCall,
  createConstant,
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression, FunctionName } from '../../math/expression';
import { containsNode } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { removeSign } from '../arithmetic/signs';
import type { Rule, RuleSteps } from '../core/rewrite';
import { createTerm, scaleTerm, splitTerm } from '../core/term';
import { writePower } from '../polynomials/polynomial-tree';
import { simplifyExpression } from '../symbolic/simplify';
import { createRatio, isTrigonometricCall } from '../symbolic/special-angles';
import { createSineAndCosine, isSineOrCosine } from './sine-and-cosine';

const [ONE, TWO] = [createRational(1), createRational(2)];
const AXIS_TOLERANCE = 1e-9;
const RECIPROCAL_INVERSES: Partial<Record<FunctionName, FunctionName>> = {
  arcsec: 'arccos',
  arccsc: 'arcsin',
  arccot: 'arctan',
};

export function isInverseCall(node: Expression): boolean {
  return node.kind === 'call' && /^arc...$/.test(node.name);
}

/** Tests for an angle that is not a known number of degrees: it has a letter or an inverse function. */
function isSymbolicAngle(angle: Expression): boolean {
  return containsNode(angle, (node) => node.kind === 'variable' || isInverseCall(node));
}

/** arcsec(2) becomes arccos(1/2), and arccot(-1) becomes π + arctan(-1). */
export function useReciprocalInverse(node: Expression): RuleSteps | null {
  const name = node.kind === 'call' && RECIPROCAL_INVERSES[node.name];
  const value = name ? evaluateNumeric(node.argument) : NaN;
  if (!name || Number.isNaN(value) || (value === 0 && name !== 'arctan')) return null;
  const pi = createConstant('pi');
  const angle =
    value === 0
      ? createQuotient(pi, TWO)
      : createCall(name, simplifyExpression(createQuotient(ONE, node.argument)));
  const result = name === 'arctan' && value < 0 ? createSum([pi, angle]) : angle;
  return [{ result, text: IDENTITY_TEXT.useReciprocalInverse, parameters: { call: node, result } }];
}

/** sin(-x) becomes -sin(x), and cos(-x) becomes cos(x). */
export function reflectAngle(node: Expression): RuleSteps | null {
  if (
    !isTrigonometricCall(node) ||
    node.argument.kind !== 'negation' ||
    !isSymbolicAngle(node.argument)
  )
    return null;
  const call = createCall(node.name, node.argument.operand);
  const result = node.name === 'cos' || node.name === 'sec' ? call : createNegation(call);
  return [{ result, text: IDENTITY_TEXT.reflectAngle, parameters: { call: node, result } }];
}

function readMultiple(angle: Expression, multiplier: number): Expression | null {
  const term = splitTerm(angle);
  const isMultiple = term.coefficient.equals(multiplier) && isSymbolicAngle(angle);
  return isMultiple ? createTerm(scaleTerm(term, 1 / multiplier)) : null;
}

/** tan(x + y) becomes sin(x + y)/cos(x + y), to which the other formulas apply. */
function splitCompoundRatio(node: Expression): RuleSteps | null {
  if (!isTrigonometricCall(node) || isSineOrCosine(node)) return null;
  const { argument } = node;
  const isCompound =
    argument.kind === 'sum' || readMultiple(argument, 2) || readMultiple(argument, 1 / 2);
  if (!isCompound) return null;
  return [
    {
      result: createRatio(node.name, createSineAndCosine(argument)),
      text: IDENTITY_TEXT.useSineAndCosine,
    },
  ];
}

/** sin(x + y) becomes sin(x)cos(y) + cos(x)sin(y). */
function expandAngleSum(node: Expression): RuleSteps | null {
  if (!isSineOrCosine(node)) return null;
  const [first, signed, ...others] = node.argument.kind === 'sum' ? node.argument.terms : [];
  if (!first || !signed || others.length > 0) return null;
  const second = removeSign(signed);
  const [a, b] = [createSineAndCosine(first), createSineAndCosine(second)];
  const isSine = node.name === 'sin';
  const left = createProduct([isSine ? a.sine : a.cosine, b.cosine]);
  const right = createProduct([isSine ? a.cosine : a.sine, b.sine]);
  const result =
    isSine === (second === signed) ? createSum([left, right]) : createDifference(left, right);
  return [
    { result, text: IDENTITY_TEXT.expandSum, parameters: { name: node.name, first, second } },
  ];
}

/** sin(2x) becomes 2sin(x)cos(x). */
function expandDoubleAngle(node: Expression): RuleSteps | null {
  if (!isSineOrCosine(node)) return null;
  const angle = readMultiple(node.argument, 2);
  if (!angle) return null;
  const { sine, cosine } = createSineAndCosine(angle);
  const result =
    node.name === 'sin'
      ? createProduct([TWO, sine, cosine])
      : createDifference(writePower(cosine, 2), writePower(sine, 2));
  return [{ result, text: IDENTITY_TEXT.expandDouble, parameters: { angle } }];
}

/** Returns the quadrant from 1 to 4 of an angle in `radians`, or 0 on an axis. */
function getRadianQuadrant(radians: number): number {
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  if (Math.abs(sine * cosine) < AXIS_TOLERANCE) return 0;
  if (sine > 0) return cosine > 0 ? 1 : 2;
  return cosine < 0 ? 3 : 4;
}

/** Creates the rule by which sin(x/2) becomes ±√((1 - cos x)/2), with its sign at the angles of `scope`. */
export function createHalfAngleRule(scope: Record<string, number>): Rule {
  return (node) => {
    if (!isSineOrCosine(node)) return null;
    const angle = readMultiple(node.argument, 1 / 2);
    const value = angle ? evaluateNumeric(node, scope) : NaN;
    if (!angle || Number.isNaN(value)) return null;
    const cosine = createCall('cos', angle);
    const root = createRoot(
      createQuotient(
        node.name === 'sin' ? createDifference(ONE, cosine) : createSum([ONE, cosine]),
        TWO,
      ),
    );
    const quadrant = getRadianQuadrant(evaluateNumeric(node.argument, scope));
    return [
      {
        result: value < 0 ? createNegation(root) : root,
        text: quadrant ? IDENTITY_TEXT.expandHalf : IDENTITY_TEXT.expandHalfOnAxis,
        parameters: { half: node.argument, quadrant, sign: value < 0 ? '−' : '+' },
      },
    ];
  };
}

export const ANGLE_SUM_RULES: readonly Rule[] = [splitCompoundRatio, expandAngleSum];

/** Writes functions of sums, doubles and opposites with functions of the single angles. A sum of known angles is left to be added. */
export const COMPOUND_ANGLE_RULES: readonly Rule[] = [
  reflectAngle,
  ...ANGLE_SUM_RULES.map(
    (rule): Rule =>
      (node, context) =>
        node.kind === 'call' && isSymbolicAngle(node.argument) ? rule(node, context) : null,
  ),
  expandDoubleAngle,
];
