import Fraction from 'fraction.js';
import { TRIGONOMETRIC_EQUATION_TEXT } from '../../../locales/equations/trigonometric';
import type { RuleText } from '../../../locales/rule-text';
import {
  createCall,
  createDifference,
  createNegation,
  createOpposite,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../../math/builders';
import type { Expression, Line } from '../../../math/expression';
import { formatText } from '../../../math/format-text';
import {
  containsNode,
  containsVariable,
  getNodes,
  getTerms,
  isNumber,
  replaceNodes,
} from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { verifyStep } from '../../../verifier/verify-step';
import { createTerm, splitTerm } from '../../core/term';
import { createRadianForm } from '../../symbolic/create-form';
import { isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import {
  createRatio,
  isTrigonometricCall,
  type TrigonometricName,
} from '../../symbolic/special-angles';
import { writeForm } from '../../symbolic/write-form';
import type { TrigonometricCall } from './basic-equations';

/** Rewrites an expression that equals 0, given its distinct calls, or returns null when it does not apply. */
type Identity = (expression: Expression, calls: TrigonometricCall[]) => Expression | null;

const [ONE, TWO] = [createRational(1), createRational(2)];

/** The square of each function is the constant plus the sign times the square of its partner. */
const PYTHAGOREAN_PARTNERS: Record<
  TrigonometricName,
  [partner: TrigonometricName, constant: number, sign: number]
> = {
  sin: ['cos', 1, -1],
  cos: ['sin', 1, -1],
  tan: ['sec', -1, 1],
  sec: ['tan', 1, 1],
  cot: ['csc', -1, 1],
  csc: ['cot', 1, 1],
};

/** Returns the distinct trigonometric functions of the variable in `line`. */
export function getTrigonometricCalls(line: Line): TrigonometricCall[] {
  const calls = getNodes(line)
    .filter(isTrigonometricCall)
    .filter((call) => containsVariable(call));
  return [...new Map(calls.map((call) => [formatText(call), call])).values()];
}

function isSameAngle(first: Expression, second: Expression): boolean {
  return isNumber(simplifyExpression(createDifference(first, second)), 0);
}

function replaceCall(
  expression: Expression,
  call: Expression,
  replacement: Expression,
): Expression {
  return replaceNodes(expression, (node) => (isWrittenAlike(node, call) ? replacement : null));
}

function writeSquare(
  name: TrigonometricName,
  argument: Expression,
  coefficient: number,
): Expression {
  return createTerm({
    coefficient: new Fraction(coefficient),
    factors: [createPower(createCall(name, argument), TWO)],
  });
}

const removeNegativeAngle: Identity = (expression, calls) => {
  const call = calls.find(({ argument }) => argument.kind === 'negation');
  if (!call) return null;
  const positive = createCall(call.name, createOpposite(call.argument));
  return replaceCall(
    expression,
    call,
    ['cos', 'sec'].includes(call.name) ? positive : createNegation(positive),
  );
};

/** sin A cos B + cos A sin B becomes sin(A + B), and likewise for differences and for cosine. */
const joinAngles: Identity = (expression, calls) => {
  const [first, second, ...others] = new Map(
    calls.map(({ argument }) => [formatText(argument), argument]),
  ).values();
  const terms = getTerms(expression);
  const products = terms.filter((term) => containsVariable(term));
  if (!first || !second || others.length > 0 || calls.length !== 4 || products.length !== 2)
    return null;
  const candidates = [createSum([first, second]), createDifference(first, second)]
    .map(simplifyExpression)
    .flatMap((angle) => [createCall('sin', angle), createCall('cos', angle)])
    .flatMap((call) => [call, createNegation(call)]);
  const joined = candidates.find(
    (candidate) => verifyStep(createSum(products), candidate, 'equivalent') === 'verified',
  );
  return joined ? createSum([joined, ...terms.filter((term) => !products.includes(term))]) : null;
};

const expandDoubleAngle: Identity = (expression, calls) => {
  for (const call of calls.filter(({ name }) => name === 'sin' || name === 'cos')) {
    const halves = calls.filter(({ argument }) =>
      isSameAngle(createProduct([TWO, argument]), call.argument),
    );
    const angle = halves[0]?.argument;
    if (!angle) continue;
    if (call.name === 'sin')
      return replaceCall(
        expression,
        call,
        createProduct([TWO, createCall('sin', angle), createCall('cos', angle)]),
      );
    const usesSine = halves.every(({ name }) => name === 'sin' || name === 'csc');
    const terms = usesSine
      ? [ONE, writeSquare('sin', angle, -2)]
      : [writeSquare('cos', angle, 2), createNegation(ONE)];
    return replaceCall(expression, call, createSum(terms));
  }
  return null;
};

const replaceSquare: Identity = (expression, calls) => {
  for (const call of calls) {
    const [partner, constant, sign] = PYTHAGOREAN_PARTNERS[call.name];
    if (
      !calls.some(
        ({ name, argument }) => name === partner && isWrittenAlike(argument, call.argument),
      )
    )
      continue;
    const replacement = createSum([
      createRational(constant),
      writeSquare(partner, call.argument, sign),
    ]);
    const result = replaceCall(expression, createPower(call, TWO), replacement);
    if (!containsNode(result, (node) => isWrittenAlike(node, call))) return result;
  }
  return null;
};

const useSineAndCosine: Identity = (expression, calls) => {
  if (calls.every(({ name }) => name === 'sin' || name === 'cos')) return null;
  return replaceNodes(expression, (node) =>
    isTrigonometricCall(node)
      ? createRatio(node.name, {
          sine: createCall('sin', node.argument),
          cosine: createCall('cos', node.argument),
        })
      : null,
  );
};

/** Reads a·first + b·second + c with constant a, b and c, for exactly two calls. */
function readLinearCombination(
  expression: Expression,
  calls: TrigonometricCall[],
): Expression[] | null {
  const evaluateWith = (values: number[]): Expression =>
    simplifyExpression(
      calls.reduce(
        (result, call, index) => replaceCall(result, call, createRational(values[index] ?? 0)),
        expression,
      ),
    );
  const isLinear = getTerms(expression).every((term) => {
    const factors = splitTerm(term).factors.filter((factor) => containsVariable(factor));
    return factors.length <= 1 && factors.every(isTrigonometricCall);
  });
  if (calls.length !== 2 || !isLinear) return null;
  const constant = evaluateWith([0, 0]);
  return [
    ...[
      [1, 0],
      [0, 1],
    ].map((values) => simplifyExpression(createDifference(evaluateWith(values), constant))),
    constant,
  ];
}

function readSineAndCosine(
  expression: Expression,
  calls: TrigonometricCall[],
): { angle: Expression; coefficients: Expression[] } | null {
  const [sine, cosine] = ['sin', 'cos'].map((name) => calls.find((call) => call.name === name));
  if (!sine || !cosine || calls.length !== 2 || !isWrittenAlike(sine.argument, cosine.argument))
    return null;
  const coefficients = readLinearCombination(expression, [sine, cosine]);
  return coefficients && { angle: sine.argument, coefficients };
}

/** a·sin x + b·cos x becomes a·tan x + b. */
const divideByCosine: Identity = (expression, calls) => {
  const { angle, coefficients: [a, b, c] = [] } = readSineAndCosine(expression, calls) ?? {};
  if (!angle || !a || !b || !c || !isNumber(c, 0)) return null;
  return createSum([createTerm(splitTerm(createProduct([a, createCall('tan', angle)]))), b]);
};

/** a·sin x + b·cos x + c becomes R·sin(x + φ) + c, when φ is a special angle. */
const combineSineAndCosine: Identity = (expression, calls) => {
  const { angle, coefficients: [a, b, c] = [] } = readSineAndCosine(expression, calls) ?? {};
  if (!angle || !a || !b || !c) return null;
  const degrees = (Math.atan2(evaluateNumeric(b), evaluateNumeric(a)) * 180) / Math.PI;
  if (Math.abs(degrees - Math.round(degrees)) > 1e-9) return null;
  const amplitude = simplifyExpression(
    createRoot(createSum([createPower(a, TWO), createPower(b, TWO)])),
  );
  const phase = writeForm(createRadianForm(Math.round(degrees)));
  return createSum([
    createProduct([amplitude, createCall('sin', createSum([...getTerms(angle), phase]))]),
    c,
  ]);
};

/** sin A ± sin B and cos A ± cos B become products. */
const convertSumToProduct: Identity = (expression, calls) => {
  const [first, second] = calls;
  const [a, b, c] = readLinearCombination(expression, calls) ?? [];
  if (!first || first.name !== second?.name || !a || !b || !c || !isNumber(c, 0)) return null;
  const ratio = evaluateNumeric(b) / evaluateNumeric(a);
  if (Math.abs(ratio) !== 1) return null;
  const [mean, offset] = [
    createSum([first.argument, second.argument]),
    createDifference(first.argument, second.argument),
  ].map((angle) => simplifyExpression(createQuotient(angle, TWO)));
  if (!mean || !offset) return null;
  const isSine = first.name === 'sin';
  const factors = [
    createCall(isSine === ratio > 0 ? 'sin' : 'cos', mean),
    createCall(ratio > 0 ? 'cos' : 'sin', offset),
  ];
  const coefficient = simplifyExpression(
    createProduct([createRational(isSine || ratio > 0 ? 2 : -2), a]),
  );
  return createTerm(splitTerm(createProduct([coefficient, ...factors])));
};

/** The first identity that applies is used. Each one leads towards one function of one angle, or a product. */
export const IDENTITIES: readonly { apply: Identity; text: RuleText }[] = [
  { apply: removeNegativeAngle, text: TRIGONOMETRIC_EQUATION_TEXT.removeNegativeAngle },
  { apply: joinAngles, text: TRIGONOMETRIC_EQUATION_TEXT.joinAngles },
  { apply: expandDoubleAngle, text: TRIGONOMETRIC_EQUATION_TEXT.expandDoubleAngle },
  { apply: replaceSquare, text: TRIGONOMETRIC_EQUATION_TEXT.replaceSquare },
  { apply: useSineAndCosine, text: TRIGONOMETRIC_EQUATION_TEXT.useSineAndCosine },
  { apply: divideByCosine, text: TRIGONOMETRIC_EQUATION_TEXT.divideByCosine },
  { apply: combineSineAndCosine, text: TRIGONOMETRIC_EQUATION_TEXT.combineSineAndCosine },
  { apply: convertSumToProduct, text: TRIGONOMETRIC_EQUATION_TEXT.convertSumToProduct },
];
