import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import { INTEGRAL_TEXT } from '../../../locales/calculus/integrals';
import { createPower, createQuotient, createSum, createVariable } from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { containsVariable, isAbsoluteValue, isNumber, replaceNodes } from '../../../math/tree';
import { createForm } from '../../symbolic/create-form';
import {
  areFormsEqual,
  getFormKey,
  getIntegerExponent,
  getRational,
  getSingleFactor,
  getSingleTerm,
  type Factor,
} from '../../symbolic/form';
import {
  expandForm,
  factorForm,
  isWrittenAlike,
  simplifyExpression,
} from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import {
  ONE,
  compileFormula,
  createMultiple,
  createNaturalLogarithm,
  isEulerNumber,
  isVariable,
  type Formula,
} from '../expressions';
import { readSquareSum } from './quadratic';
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
  ['sinh(x)', 'cosh(x)'],
  ['cosh(x)', 'sinh(x)'],
  ['tanh(x)', 'ln(cosh(x))'],
  ['coth(x)', 'ln|sinh(x)|'],
  ['sech(x)^2', 'tanh(x)'],
  ['csch(x)^2', '-coth(x)'],
  ['sech(x) tanh(x)', '-sech(x)'],
  ['csch(x) coth(x)', '-csch(x)'],
  ['sech(x)', 'arctan(sinh(x))'],
  ['csch(x)', 'ln|tanh(x/2)|'],
  ['1/cosh(x)^2', 'tanh(x)'],
  ['1/sinh(x)^2', '-coth(x)'],
  ['|x|', 'x|x|/2'],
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
      text: containsVariable(raised) ? INTEGRAL_TEXT.variablePower : INTEGRAL_TEXT.power,
      parameters: { power, raised },
    },
    ...(isWrittenAlike(power, integral.integrand) ? [] : [rewriting]),
  );
}

/** The integrals of (a² + x²)ⁿ, (x² - a²)ⁿ and (a² - x²)ⁿ, by the signs and the exponent n. */
const QUADRATIC_FORMULAS: Record<string, Formula> = {
  '++ -1': compileFormula('arctan(x/a)/a'),
  '+- -1': compileFormula('ln|(x + a)/(x - a)|/(2a)'),
  '-+ -1': compileFormula('ln|(x - a)/(x + a)|/(2a)'),
  '1/x -+ -1/2': compileFormula('arcsec(|x|/a)/a'),
  '1/|x| -+ -1/2': compileFormula('arcsec(x/a)/a'),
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

/** Integrates a power of a quadratic, completing the square first when there is a linear term. */
function applyQuadraticFormula(
  { variable }: IntegralNode,
  factor: Factor,
  prefix = '',
): Working | null {
  const squares = factor.inner && readSquareSum(factor.base, variable);
  if (!squares) return null;
  const { signs, argument, scale, radius, steps } = squares;
  const exponent = getRational(factor.exponent)?.toFraction();
  const formula = QUADRATIC_FORMULAS[`${prefix}${signs} ${exponent}`];
  const hasRationalRoots =
    signs !== '++' &&
    exponent === '-1' &&
    getRational(createForm(createQuotient(radius, scale))) !== null;
  // Rational roots are left to partial fractions.
  if (!formula || hasRationalRoots || (prefix && !isNumber(squares.shift, 0))) return null;
  const quadratic = expandForm(createForm(factor.base));
  const restored = replaceNodes(formula(argument, radius), (node) => {
    if (node.kind === 'call' && /^arc(?:sin|tan)$/.test(node.name))
      return { ...node, argument: writeForm(factorForm(expandForm(createForm(node.argument)))) };
    return node.kind === 'sum' && areFormsEqual(expandForm(createForm(node)), quadratic)
      ? factor.base
      : null;
  });
  const result = simplifyExpression(createQuotient(restored, prefix ? ONE : scale));
  return createWorking(
    { result, text: INTEGRAL_TEXT.quadraticFormula, parameters: { argument, radius } },
    ...steps,
  );
}

/** Integrates 1/(x√(x² − a²)), with or without bars around the first x. */
function applyArcsecantFormula(integral: IntegralNode): Working | null {
  const term = getSingleTerm(createForm(integral.integrand));
  const root = term?.factors.find(({ inner }) => inner);
  const divisor = term?.factors.find(
    (factor) => !factor.inner && getIntegerExponent(factor) === -1,
  )?.base;
  if (!term?.coefficient.equals(1) || term.factors.length !== 2 || !root || !divisor) return null;
  const hasBars = isAbsoluteValue(divisor);
  return isVariable(hasBars ? divisor.argument : divisor, integral.variable)
    ? applyQuadraticFormula(integral, root, hasBars ? '1/|x| ' : '1/x ')
    : null;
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
  if (!factor) return applyArcsecantFormula(integral);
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
