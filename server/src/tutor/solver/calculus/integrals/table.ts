import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import { INTEGRAL_TEXT } from '../../../locales/calculus/integrals';
import {
  createEquation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { isNegative, isZero } from '../../../math/rational';
import { containsVariable } from '../../../math/tree';
import { getCoefficients } from '../../polynomials/polynomial';
import { readPolynomial } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import {
  areFormsEqual,
  getFormKey,
  getRational,
  getSingleFactor,
  type Factor,
} from '../../symbolic/form';
import { isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import {
  compileFormula,
  createMultiple,
  createNaturalLogarithm,
  isEulerNumber,
  isVariable,
  ONE,
  TWO,
  type Formula,
} from '../expressions';
import { createWorking, type Technique, type Working } from './technique';

const STANDARD_INTEGRALS: [integrand: string, antiderivative: string][] = [
  ['1/x', 'ln|x|'],
  ['sin(x)', '-cos(x)'],
  ['cos(x)', 'sin(x)'],
  ['tan(x)', '-ln|cos(x)|'],
  ['cot(x)', 'ln|sin(x)|'],
  ['sec(x)', 'ln|sec(x) + tan(x)|'],
  ['csc(x)', '-ln|csc(x) + cot(x)|'],
  ['sec(x)^2', 'tan(x)'],
  ['1/cos(x)^2', 'tan(x)'],
  ['csc(x)^2', '-cot(x)'],
  ['1/sin(x)^2', '-cot(x)'],
  ['sec(x) tan(x)', 'sec(x)'],
  ['csc(x) cot(x)', '-csc(x)'],
  ['sec(x)^3', '(sec(x) tan(x) + ln|sec(x) + tan(x)|)/2'],
  ['sinh(x)', 'cosh(x)'],
  ['cosh(x)', 'sinh(x)'],
  ['tanh(x)', 'ln(cosh(x))'],
  ['coth(x)', 'ln|sinh(x)|'],
  ['sech(x)^2', 'tanh(x)'],
  ['csch(x)^2', '-coth(x)'],
  ['sech(x) tanh(x)', '-sech(x)'],
  ['csch(x) coth(x)', '-csch(x)'],
  ['1/(x sqrt(x^2 - 1))', 'arcsec|x|'],
];

const tablesByVariable = new Map<string, Map<string, Expression>>();

/** Returns the antiderivatives by the form keys of their integrands. */
function getTable(variable: string): Map<string, Expression> {
  const writeFormula = (text: string): Expression => compileFormula(text)(createVariable(variable));
  const table =
    tablesByVariable.get(variable) ??
    new Map(
      STANDARD_INTEGRALS.map(([integrand, antiderivative]) => [
        getFormKey(createForm(writeFormula(integrand))),
        writeFormula(antiderivative),
      ]),
    );
  tablesByVariable.set(variable, table);
  return table;
}

function applyPowerRule(integral: IntegralNode, { base, exponent }: Factor): Working {
  const written = writeForm(exponent);
  const raised = simplifyExpression(createSum([written, ONE]));
  const power = getRational(exponent)?.equals(1) ? base : createPower(base, written);
  const rewriting = {
    result: { ...integral, integrand: power },
    changedNodes: [power],
    text: DERIVATIVE_TEXT.rewriteAsPower,
    parameters: { operand: integral.integrand, power },
  };
  return createWorking(
    {
      result: createQuotient(createPower(base, raised), raised),
      text: INTEGRAL_TEXT.power,
      parameters: { power, raised },
    },
    ...(isWrittenAlike(power, integral.integrand) ? [] : [rewriting]),
  );
}

/** The integrals of (a² + x²)ⁿ, (x² - a²)ⁿ and (a² - x²)ⁿ, by the signs and the exponent n. */
const QUADRATIC_FORMULAS: Record<string, Formula> = {
  '++ -1': compileFormula('arctan(x/a)/a'),
  '++ -2': compileFormula('x/(2a^2 (x^2 + a^2)) + arctan(x/a)/(2a^3)'),
  '++ -3/2': compileFormula('x/(a^2 sqrt(x^2 + a^2))'),
  '+- -3/2': compileFormula('x/(a^2 sqrt(a^2 - x^2))'),
  '-+ -3/2': compileFormula('-x/(a^2 sqrt(x^2 - a^2))'),
  '+- -1/2': compileFormula('arcsin(x/a)'),
  '++ -1/2': compileFormula('ln|x + sqrt(x^2 + a^2)|'),
  '-+ -1/2': compileFormula('ln|x + sqrt(x^2 - a^2)|'),
  '+- 1/2': compileFormula('(x sqrt(a^2 - x^2) + a^2 arcsin(x/a))/2'),
  '++ 1/2': compileFormula('(x sqrt(x^2 + a^2) + a^2 ln|x + sqrt(x^2 + a^2)|)/2'),
  '-+ 1/2': compileFormula('(x sqrt(x^2 - a^2) - a^2 ln|x + sqrt(x^2 - a^2)|)/2'),
};

/** Integrates a power of px² + q, completing the square first when there is a linear term. */
function applyQuadraticFormula(integral: IntegralNode, factor: Factor): Working | null {
  const polynomial = factor.inner && readPolynomial(factor.base);
  const [constant, linear, leading, ...higher] = (polynomial && getCoefficients(polynomial)) ?? [];
  if (!constant || !linear || !leading || higher.length > 0) return null;
  const shift = linear.div(leading.mul(2));
  const offset = constant.sub(leading.mul(shift).mul(shift));
  const signs = [offset, leading].map((value) => (isNegative(value) ? '-' : '+')).join('');
  const formula = QUADRATIC_FORMULAS[`${signs} ${getRational(factor.exponent)?.toFraction()}`];
  if (!formula || isZero(offset)) return null;

  const scale = createRoot(createRational(leading.abs()));
  const shifted = simplifyExpression(
    createSum([createVariable(integral.variable), createRational(shift)]),
  );
  const argument = simplifyExpression(createProduct([scale, shifted]));
  const radius = simplifyExpression(createRoot(createRational(offset.abs())));
  const result = simplifyExpression(createQuotient(formula(argument, radius), scale));
  const completed = createSum([
    createMultiple(createRational(leading), createPower(shifted, TWO)),
    createRational(offset),
  ]);
  const completing = {
    text: INTEGRAL_TEXT.completeSquare,
    claim: createEquation(factor.base, completed),
  };
  return createWorking(
    { result, text: INTEGRAL_TEXT.quadraticFormula, parameters: { argument, radius } },
    ...(isZero(shift) ? [] : [completing]),
  );
}

export const integrateByTable: Technique = (integral) => {
  const { integrand, variable } = integral;
  const form = createForm(integrand);
  const unknown = createVariable(variable);
  if (!containsVariable(integrand, variable)) {
    const result = createMultiple(integrand, unknown);
    return createWorking({
      result,
      text: INTEGRAL_TEXT.constant,
      parameters: { integrand, variable },
    });
  }
  const createStandardWorking = (result: Expression): Working =>
    createWorking({
      result,
      text: INTEGRAL_TEXT.standardFunction,
      parameters: { integrand, result },
    });
  const antiderivative = getTable(variable).get(getFormKey(form));
  if (antiderivative) return createStandardWorking(antiderivative);

  const factor = getSingleFactor(form);
  if (!factor) return null;
  const { base, exponent } = factor;
  if (isVariable(base, variable) && !containsVariable(writeForm(exponent), variable))
    return applyPowerRule(integral, factor);
  if (!containsVariable(base, variable) && areFormsEqual(exponent, createForm(unknown))) {
    const power = createPower(base, unknown);
    return createStandardWorking(
      isEulerNumber(base) ? power : createQuotient(power, createNaturalLogarithm(base)),
    );
  }
  return applyQuadraticFormula(integral, factor);
};
