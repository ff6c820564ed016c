import type { Expression, FunctionName, IntegralNode } from '../../../math/expression';
import { createForm } from '../../symbolic/create-form';
import { createFactorForm, getIntegerExponent, getSingleTerm } from '../../symbolic/form';
import { writeForm } from '../../symbolic/write-form';
import { compileFormula, type Formula } from '../expressions';

export interface TrigonometricPower {
  call: Expression;
  name: FunctionName;
  angle: Expression;
  /** NaN for an exponent that is not an integer. */
  power: number;
  factor: Expression;
}

export const PYTHAGOREAN_SQUARES: Partial<Record<FunctionName, Formula>> = {
  sin: compileFormula('1 - cos(x)^2'),
  cos: compileFormula('1 - sin(x)^2'),
  tan: compileFormula('sec(x)^2 - 1'),
  cot: compileFormula('csc(x)^2 - 1'),
  sec: compileFormula('1 + tan(x)^2'),
  csc: compileFormula('1 + cot(x)^2'),
  sinh: compileFormula('cosh(x)^2 - 1'),
  cosh: compileFormula('1 + sinh(x)^2'),
  tanh: compileFormula('1 - sech(x)^2'),
  coth: compileFormula('1 + csch(x)^2'),
  sech: compileFormula('1 - tanh(x)^2'),
  csch: compileFormula('coth(x)^2 - 1'),
};

/** Each step of a rewrite lowers a power by 2, so a high power would exhaust the step limit. */
export const MAX_POWER = 12;

/** Splits an integrand that is one product into its trigonometric powers and its other factors. */
export function readPowers({ integrand }: IntegralNode): {
  powers: TrigonometricPower[];
  others: Expression[];
} {
  const term = getSingleTerm(createForm(integrand));
  const powers: TrigonometricPower[] = [];
  const others: Expression[] = [];
  for (const part of term?.coefficient.equals(1) ? term.factors : []) {
    const [call, factor] = [part.base, writeForm(createFactorForm(part))];
    if (call.kind === 'call' && call.name in PYTHAGOREAN_SQUARES) {
      powers.push({
        call,
        factor,
        name: call.name,
        angle: call.argument,
        power: getIntegerExponent(part) ?? NaN,
      });
    } else others.push(factor);
  }
  return { powers, others };
}
