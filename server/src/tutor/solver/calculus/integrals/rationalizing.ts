import Fraction from 'fraction.js';
import { METHOD_TEXT } from '../../../locales/calculus/integration-methods';
import { TRIGONOMETRIC_TEXT } from '../../../locales/calculus/trigonometric-integrals';
import {
  createCall,
  createDifference,
  createEquation,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createVariable,
} from '../../../math/builders';
import { getExactValue } from '../../../math/exact-value';
import type { Expression, IntegralNode } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { isInteger } from '../../../math/rational';
import { containsVariable, getNodes, replaceNodes, substituteVariable } from '../../../math/tree';
import { stackLines } from '../../core/stack-lines';
import { readCoefficients } from '../../symbolic/coefficients';
import { createForm } from '../../symbolic/create-form';
import { areFormsEqual, getIntegerExponent, isDivisor, listFactors } from '../../symbolic/form';
import { factorBrackets, isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { createRatio, isTrigonometricCall } from '../../symbolic/special-angles';
import { writeForm } from '../../symbolic/write-form';
import { computeDerivative } from '../derivatives/rules';
import {
  ONE,
  TWO,
  compileFormula,
  createDerivative,
  isVariable,
  type Formula,
} from '../expressions';
import {
  applyInverseSubstitution,
  chooseNewVariable,
  createDefinitionStep,
  formatDifferential,
} from './change-variable';
import { readUnivariateFraction } from './rational-functions';
import type { Technique } from './technique';

const MAX_ROOT_INDEX = 12n;

/** The factor of dt after the substitution t = tan(aθ), with t written x. */
const TANGENT_DIFFERENTIAL = compileFormula('1/(a (1 + x^2))');

interface FractionalPower {
  radicand: Expression;
  exponent: Fraction;
}

function readFractionalPower(node: Expression): FractionalPower | null {
  if (node.kind === 'root')
    return { radicand: node.radicand, exponent: new Fraction(1, node.index) };
  const exponent = node.kind === 'power' && getExactValue(node.exponent);
  return exponent && !isInteger(exponent) ? { radicand: node.base, exponent } : null;
}

function listFractionalPowers({ integrand, variable }: IntegralNode): FractionalPower[] {
  return getNodes(integrand)
    .flatMap((node) => readFractionalPower(node) ?? [])
    .filter(({ radicand }) => containsVariable(radicand, variable));
}

/** Solves `radicand` = `power` for the variable, when `radicand` is (ax + b)/(cx + d) or ax + b. */
function solveForVariable(
  radicand: Expression,
  power: Expression,
  variable: string,
): Expression | null {
  const sides =
    radicand.kind === 'quotient' ? [radicand.numerator, radicand.denominator] : [radicand, ONE];
  const [top, bottom] = sides.map((side) => readCoefficients(createForm(side), variable));
  if (!top || !bottom || top.length > 2 || bottom.length > 2) return null;
  const getCoefficient = (degree: number): Expression =>
    createDifference(
      writeForm(top[degree] ?? []),
      createProduct([writeForm(bottom[degree] ?? []), power]),
    );
  return simplifyExpression(createQuotient(createNegation(getCoefficient(0)), getCoefficient(1)));
}

/** 1/(√x + ∛x) becomes a rational function with x = u⁶. */
export const substituteRoot: Technique = (integral, search) => {
  const { integrand, variable } = integral;
  const powers = listFractionalPowers(integral);
  // The last radicand is the innermost one.
  const radicand = powers.at(-1)?.radicand;
  const name = chooseNewVariable(integral, search);
  if (!radicand || !name) return null;
  const hasRadicand = (power: FractionalPower): boolean =>
    areFormsEqual(createForm(power.radicand), createForm(radicand));
  const index = powers
    .filter(hasRadicand)
    .reduce((multiple, { exponent }) => multiple.lcm(exponent.d), new Fraction(1));
  const unknown = createVariable(name);
  const value =
    index.n <= MAX_ROOT_INDEX &&
    solveForVariable(radicand, createPower(unknown, createRational(index)), variable);
  if (!value) return null;

  const replaced = replaceNodes(integrand, (node) => {
    const power = readFractionalPower(node);
    if (!power || !hasRadicand(power)) return null;
    const exponent = power.exponent.mul(index);
    return exponent.equals(1) ? unknown : createPower(unknown, createRational(exponent));
  });
  const inner = createRoot(radicand, index.valueOf());
  const derivative = computeDerivative(value, name);
  const parameters = { name, inner, variable, value };
  return applyInverseSubstitution(
    integral,
    {
      name,
      derivative,
      integrand: substituteVariable(replaced, variable, value),
      steps: [
        createDefinitionStep({ text: METHOD_TEXT.chooseRoot, parameters }, variable, {
          name,
          value,
          derivative,
        }),
      ],
      restore: (expression) => substituteVariable(expression, name, inner),
      restoreContent: { text: METHOD_TEXT.substituteBack, parameters },
    },
    search,
  );
};

/** With roots of several indexes, substituting for one of them would leave the others. */
export const substituteCommonRoot: Technique = (integral, search) =>
  new Set(listFractionalPowers(integral).map(({ exponent }) => exponent.d)).size > 1
    ? substituteRoot(integral, search)
    : null;

/** In √(x + 1)/x, the substitution u = x + 1 would leave the root over a sum. */
export const substituteRootInFraction: Technique = (integral, search) =>
  listFactors(createForm(integral.integrand)).some(
    (factor) => (getIntegerExponent(factor) ?? 0) < 0,
  )
    ? substituteRoot(integral, search)
    : null;

/** `sine` and `cosine` are those of the angle, in terms of x, the tangent of the angle over `divisor`. */
function createTangentSubstitution(divisor: Expression, sine: Formula, cosine: Formula): Technique {
  return (integral, search) => {
    const { integrand, variable } = integral;
    const angle = getNodes(integrand).find(isTrigonometricCall)?.argument;
    const name = chooseNewVariable(integral, search, ['t', 'w', 'v']);
    const hasSumDivisor = listFactors(createForm(integrand)).some(
      (factor) => factor.inner && isDivisor(factor),
    );
    if (!angle || !name || !hasSumDivisor) return null;
    const unknown = createVariable(name);
    const point = { sine: sine(unknown), cosine: cosine(unknown) };
    const replaced = replaceNodes(integrand, (node) =>
      isTrigonometricCall(node) && isWrittenAlike(node.argument, angle)
        ? writeForm(createForm(createRatio(node.name, point)))
        : null,
    );
    const innerAngle = simplifyExpression(createQuotient(angle, divisor));
    const inner = createCall('tan', innerAngle);
    const slope = computeDerivative(innerAngle, variable);
    if (containsVariable(replaced, variable) || containsVariable(slope, variable)) return null;
    if (!readUnivariateFraction(writeForm(factorBrackets(createForm(replaced))))) return null;

    const derivative = writeForm(createForm(TANGENT_DIFFERENTIAL(unknown, slope)));
    const restore = (expression: Expression): Expression =>
      replaceNodes(expression, (node) => {
        // On each branch, arctan(tan x) differs from x by a constant.
        if (node.kind === 'call' && node.name === 'arctan' && isVariable(node.argument, name))
          return innerAngle;
        return isVariable(node, name) ? inner : null;
      });
    const parameters = { name, inner, variable, ...point };
    const defining = {
      text: TRIGONOMETRIC_TEXT.chooseTangent,
      parameters,
      markup: stackLines([
        `${name} = ${formatTex(inner, [inner])}`,
        formatDifferential(variable, derivative, name),
      ]),
      claim: createEquation(
        createDerivative(inner, variable),
        createQuotient(ONE, restore(derivative)),
      ),
    };
    const restoreContent = { text: METHOD_TEXT.substituteBack, parameters };
    return applyInverseSubstitution(
      integral,
      { name, derivative, integrand: replaced, steps: [defining], restore, restoreContent },
      search,
    );
  };
}

/** 1/(1 + cos²x) becomes a rational function with t = tan x. */
export const substituteTangent = createTangentSubstitution(
  ONE,
  compileFormula('x/sqrt(1 + x^2)'),
  compileFormula('1/sqrt(1 + x^2)'),
);

/** 1/(2 + cos x) becomes a rational function with t = tan(x/2). */
export const substituteHalfAngleTangent = createTangentSubstitution(
  TWO,
  compileFormula('2x/(1 + x^2)'),
  compileFormula('(1 - x^2)/(1 + x^2)'),
);
