import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import type { RuleText } from '../../../locales/rule-text';
import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
} from '../../../math/builders';
import type { Expression, FunctionName } from '../../../math/expression';
import { containsVariable, isAbsoluteValue, isNumber } from '../../../math/tree';
import { simplifyExpression } from '../../symbolic/simplify';
import {
  ONE,
  compileFormula,
  createMultiple,
  createNaturalLogarithm,
  isEulerNumber,
  type Formula,
} from '../expressions';

const FUNCTION_DERIVATIVES: Partial<Record<FunctionName, Formula>> = {
  sin: compileFormula('cos(x)'),
  cos: compileFormula('-sin(x)'),
  tan: compileFormula('sec(x)^2'),
  sec: compileFormula('sec(x) tan(x)'),
  csc: compileFormula('-csc(x) cot(x)'),
  cot: compileFormula('-csc(x)^2'),
  arcsin: compileFormula('1/sqrt(1 - x^2)'),
  arccos: compileFormula('-1/sqrt(1 - x^2)'),
  arctan: compileFormula('1/(1 + x^2)'),
  sinh: compileFormula('cosh(x)'),
  cosh: compileFormula('sinh(x)'),
  tanh: compileFormula('sech(x)^2'),
  arcsec: compileFormula('1/(|x| sqrt(x^2 - 1))'),
  arccsc: compileFormula('-1/(|x| sqrt(x^2 - 1))'),
  arccot: compileFormula('-1/(1 + x^2)'),
  sech: compileFormula('-sech(x) tanh(x)'),
  csch: compileFormula('-csch(x) coth(x)'),
  coth: compileFormula('-csch(x)^2'),
  arcsinh: compileFormula('1/sqrt(x^2 + 1)'),
  arccosh: compileFormula('1/sqrt(x^2 - 1)'),
  arctanh: compileFormula('1/(1 - x^2)'),
  abs: compileFormula('x/|x|'),
};

interface OuterFunction {
  inner: Expression;
  text: RuleText;
  applyFunction(argument: Expression): Expression;
  applyDerivative(argument: Expression): Expression;
}

function readPowerFunction(
  base: Expression,
  exponent: Expression,
  variable: string,
): OuterFunction {
  if (containsVariable(base, variable)) {
    const lowered = simplifyExpression(createDifference(exponent, ONE));
    return {
      inner: base,
      text: DERIVATIVE_TEXT.power,
      applyFunction: (argument) => createPower(argument, exponent),
      applyDerivative: (argument) =>
        createMultiple(exponent, isNumber(lowered, 1) ? argument : createPower(argument, lowered)),
    };
  }
  const scale = isEulerNumber(base) ? [] : [createNaturalLogarithm(base)];
  return {
    inner: exponent,
    text: DERIVATIVE_TEXT.exponential,
    applyFunction: (argument) => createPower(base, argument),
    applyDerivative: (argument) => createProduct([createPower(base, argument), ...scale]),
  };
}

/** Splits `node` into a function of one argument and that argument. */
export function readOuterFunction(node: Expression, variable: string): OuterFunction | null {
  if (node.kind === 'power') return readPowerFunction(node.base, node.exponent, variable);
  if (node.kind === 'logarithm' && !containsVariable(node.base, variable)) {
    const scale = isEulerNumber(node.base) ? [] : [createNaturalLogarithm(node.base)];
    const { argument: typed } = node;
    const hasBars = isAbsoluteValue(typed);
    return {
      inner: hasBars ? typed.argument : typed,
      text: DERIVATIVE_TEXT.logarithm,
      applyFunction: (argument) => ({
        ...node,
        argument: hasBars ? { ...typed, argument } : argument,
      }),
      applyDerivative: (argument) => createQuotient(ONE, createProduct([argument, ...scale])),
    };
  }
  const applyDerivative = node.kind === 'call' && FUNCTION_DERIVATIVES[node.name];
  if (!applyDerivative) return null;
  const applyFunction = (argument: Expression): Expression => ({ ...node, argument });
  return {
    inner: node.argument,
    text: DERIVATIVE_TEXT.standardFunction,
    applyFunction,
    applyDerivative,
  };
}
