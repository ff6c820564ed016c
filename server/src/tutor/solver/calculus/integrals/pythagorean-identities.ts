import Fraction from 'fraction.js';
import { INTEGRAL_TEXT } from '../../../locales/calculus/integrals';
import { TRIGONOMETRIC_TEXT } from '../../../locales/calculus/trigonometric-integrals';
import {
  createCall,
  createEquation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../../math/builders';
import type { FunctionName } from '../../../math/expression';
import { containsNode, getNodes, isNumber, replaceNodes } from '../../../math/tree';
import { writePower } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import { areFormsEqual, getIntegerExponent, getSingleTerm, scaleForm } from '../../symbolic/form';
import { distributeForms, multiplyForms } from '../../symbolic/multiply-forms';
import { expandForm, isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { isTrigonometricCall } from '../../symbolic/special-angles';
import { writeForm } from '../../symbolic/write-form';
import { reduceToOneTerm } from '../../trigonometry/sine-cosine-fraction';
import {
  ONE,
  TWO,
  compileFormula,
  createIntegral,
  createMultiple,
  isVariable,
  type Formula,
} from '../expressions';
import { createWorking, rewriteIntegrand, type Technique } from './technique';
import {
  MAX_POWER,
  PYTHAGOREAN_SQUARES,
  readPowers,
  type TrigonometricPower,
} from './trigonometric-powers';

/** The integral of the a-th power is the first formula plus (a − 2)/(a − 1) times that of the power a − 2. */
const REDUCTION_TERMS: Partial<Record<FunctionName, Formula>> = {
  sec: compileFormula('sec(x)^(a - 2) tan(x)/(a - 1)'),
  csc: compileFormula('-csc(x)^(a - 2) cot(x)/(a - 1)'),
};

/** Returns the power to rewrite and how many squares of it, so that a derivative is left over. */
function chooseSquares(
  powers: TrigonometricPower[],
): [target: TrigonometricPower, squareCount: number] | null {
  const findPower = (
    names: RegExp,
    parity: number,
    minimum: number,
  ): TrigonometricPower | undefined =>
    powers
      .filter(
        ({ name, power }) =>
          names.test(name) && power % 2 === parity && power >= minimum && power <= MAX_POWER,
      )
      .sort((first, second) => first.power - second.power)[0];
  const oddTangent = findPower(/^(?:tan|cot)/, 1, 3);
  const evenTangent = findPower(/^(?:tan|cot)/, 0, 2);
  const tangent = oddTangent ?? evenTangent;
  if (tangent && powers.length === 1) return [tangent, 1];
  const kept = findPower(/^(?:sin|cos)/, 1, 3) ?? findPower(/^(?:sec|csc)/, 0, 4) ?? oddTangent;
  if (kept) return [kept, Math.floor((kept.power - 1) / 2)];
  const hasDivisor = powers.some(({ power }) => power < 0);
  const even = evenTangent ?? (hasDivisor ? findPower(/^(?:sin|cos)/, 0, 2) : undefined);
  return even ? [even, even.power / 2] : null;
}

/** sin³x becomes (1 - cos²x) sin x, which leaves the derivative that a substitution needs. */
export const usePythagoreanIdentity: Technique = (integral) => {
  const { powers, others } = readPowers(integral);
  const [target, squareCount = 0] = chooseSquares(powers) ?? [];
  const square = target && PYTHAGOREAN_SQUARES[target.name]?.(target.angle);
  if (!square) return null;
  const restPower = target.power - 2 * squareCount;
  const replacement = [
    writePower(square, squareCount),
    ...(restPower ? [writePower(target.call, restPower)] : []),
  ];
  const factors = powers.flatMap((power) => (power === target ? replacement : [power.factor]));
  return rewriteIntegrand(integral, createProduct([...others, ...factors]), {
    text: TRIGONOMETRIC_TEXT.pythagoreanIdentity,
    parameters: { identity: createEquation(createPower(target.call, TWO), square) },
  });
};

/** ∫sec⁵x dx becomes sec³x tan x/4 + 3/4 ∫sec³x dx. */
export const applyReductionFormula: Technique = (integral) => {
  const {
    powers: [target, ...rest],
    others,
  } = readPowers(integral);
  const formula = target && REDUCTION_TERMS[target.name];
  if (!formula || rest.length + others.length > 0 || !isVariable(target.angle, integral.variable))
    return null;
  const { call, angle, power } = target;
  if (!(power >= 3 && power <= MAX_POWER)) return null;
  const lowered = createIntegral(writePower(call, power - 2), integral.variable);
  const result = createSum([
    simplifyExpression(formula(angle, createRational(power))),
    createMultiple(createRational(new Fraction(power - 2, power - 1)), lowered),
  ]);
  return createWorking({
    result,
    text: TRIGONOMETRIC_TEXT.reductionFormula,
    parameters: { power, lowered: power - 2 },
  });
};

/** 1/(sin x cos x) becomes (sin²x + cos²x)/(sin x cos x), which splits into simpler terms. */
export const insertPythagoreanSum: Technique = (integral) => {
  const { powers, others } = readPowers(integral);
  const isDivisor = ({ name, power }: TrigonometricPower): boolean =>
    power < 0 && (name === 'sin' || name === 'cos');
  if (powers.length !== 2 || others.length > 0 || !powers.every(isDivisor)) return null;
  const [first, second] = powers;
  if (!first || !second || !isWrittenAlike(first.angle, second.angle)) return null;
  const numerator = createSum(powers.map(({ call }) => createPower(call, TWO)));
  const denominator = createProduct(powers.map(({ call, power }) => writePower(call, -power)));
  const rewriting = {
    result: { ...integral, integrand: createQuotient(numerator, denominator) },
    text: TRIGONOMETRIC_TEXT.pythagoreanIdentity,
    parameters: { identity: createEquation(ONE, numerator) },
  };
  const integrand = writeForm(expandForm(createForm(rewriting.result.integrand)));
  return createWorking(
    { result: { ...integral, integrand }, text: INTEGRAL_TEXT.expand },
    rewriting,
  );
};

/** 1/(1 + sin x) becomes (1 − sin x)/cos²x. */
export const multiplyByTrigonometricConjugate: Technique = (integral) => {
  const divisor = getSingleTerm(createForm(integral.integrand))?.factors.find(
    (factor) => factor.inner?.length === 2 && getIntegerExponent(factor) === -1,
  );
  const [first, second] = divisor?.inner ?? [];
  const angle = divisor && getNodes(divisor.base).find(isTrigonometricCall)?.argument;
  if (!divisor?.inner || !first || !second || !angle) return null;
  const conjugate = [first, ...scaleForm([second], -1)];
  const product = distributeForms(divisor.inner, conjugate);
  for (const [name, square] of Object.entries(PYTHAGOREAN_SQUARES) as [FunctionName, Formula][]) {
    const sign = [1, -1].find((value) =>
      areFormsEqual(scaleForm(createForm(square(angle)), value), product),
    );
    if (!sign) continue;
    const numerator = writeForm(
      multiplyForms(createForm(integral.integrand), divisor.inner, scaleForm(conjugate, sign)),
    );
    const denominator = createPower(createCall(name, angle), TWO);
    return rewriteIntegrand(integral, createQuotient(numerator, denominator), {
      text: TRIGONOMETRIC_TEXT.multiplyByConjugate,
      parameters: { conjugate: writeForm(scaleForm(conjugate, sign)), denominator },
    });
  }
  return null;
};

/** In cos²x + 3 sin x the square becomes 1 − sin²x, so that the sum has one function. */
export const unifyFunctionsInSum: Technique = (integral) => {
  for (const sum of getNodes(integral.integrand).filter(({ kind }) => kind === 'sum')) {
    const calls = getNodes(sum).filter((node) => node.kind === 'call');
    for (const node of getNodes(sum)) {
      if (node.kind !== 'power' || node.base.kind !== 'call' || !isNumber(node.exponent, 2))
        continue;
      const square = PYTHAGOREAN_SQUARES[node.base.name]?.(node.base.argument);
      const partner = square && getNodes(square).find(({ kind }) => kind === 'call');
      if (
        !partner ||
        !calls.every((call) => call === node.base || isWrittenAlike(call, partner)) ||
        calls.length < 2
      )
        continue;
      const integrand = replaceNodes(integral.integrand, (part) => (part === node ? square : null));
      return rewriteIntegrand(integral, integrand, {
        text: TRIGONOMETRIC_TEXT.pythagoreanIdentity,
        parameters: { identity: createEquation(node, square) },
      });
    }
  }
  return null;
};

/** (sin x + sin x tan²x)/sec²x becomes sin x. */
export const collapseTrigonometricSum: Technique = (integral) => {
  const hasSum = containsNode(integral.integrand, ({ kind }) => kind === 'sum');
  const term = hasSum && reduceToOneTerm(integral.integrand);
  return term ? rewriteIntegrand(integral, term, { text: TRIGONOMETRIC_TEXT.collapseSum }) : null;
};
