import { createCall, createPower, createProduct, createRational } from '../../math/builders';
import type { Expression, FunctionName } from '../../math/expression';
import { getChildren, replaceNodes } from '../../math/tree';
import { createForm } from '../symbolic/create-form';
import {
  addForms,
  createFactorForm,
  getIntegerExponent,
  getSingleTerm,
  type Form,
  type Monomial,
} from '../symbolic/form';
import { multiplyForms } from '../symbolic/multiply-forms';
import { isWrittenAlike } from '../symbolic/simplify';
import { isTrigonometricCall } from '../symbolic/special-angles';
import { writeForm } from '../symbolic/write-form';
import { convertToSineAndCosine } from '../trigonometry/sine-and-cosine';
import { compileFormula, type Formula } from './expressions';

const EXPONENTIAL_FORMS: Partial<Record<FunctionName, Formula>> = {
  sinh: compileFormula('(e^x - e^(-x))/2'),
  cosh: compileFormula('(e^x + e^(-x))/2'),
  tanh: compileFormula('(e^x - e^(-x))/(e^x + e^(-x))'),
  coth: compileFormula('(e^x + e^(-x))/(e^x - e^(-x))'),
  sech: compileFormula('2/(e^x + e^(-x))'),
  csch: compileFormula('2/(e^x - e^(-x))'),
};

/** Replaces each hyperbolic function with its definition. */
export function convertToExponentials(expression: Expression): Expression {
  return replaceNodes(expression, (node) =>
    node.kind === 'call'
      ? (EXPONENTIAL_FORMS[node.name]?.(convertToExponentials(node.argument)) ?? null)
      : null,
  );
}

/** Writes sinᵐ cosⁿ with no divisor where it can: sin²x/cos³x is tan²x sec x. */
function writeSineCosineProduct(
  angle: Expression,
  sinePower: number,
  cosinePower: number,
): Expression {
  const write = (...powers: [FunctionName, number][]): Expression =>
    createProduct(
      powers.map(([name, power]) => createPower(createCall(name, angle), createRational(power))),
    );
  const total = sinePower + cosinePower;
  if (sinePower >= 0 && cosinePower < 0 && total <= 0)
    return write(['tan', sinePower], ['sec', -total]);
  if (cosinePower >= 0 && sinePower < 0 && total <= 0)
    return write(['cot', cosinePower], ['csc', -total]);
  return write(['sin', sinePower], ['cos', cosinePower]);
}

function normalizeTerm(term: Monomial): Form {
  const calls = term.factors.filter(
    (factor) => isTrigonometricCall(factor.base) && getIntegerExponent(factor) !== null,
  );
  const angles = calls.flatMap(({ base }) => getChildren(base));
  const [angle] = angles;
  if (!angle || angles.some((other) => !isWrittenAlike(other, angle))) return [term];
  const converted = getSingleTerm(
    createForm(convertToSineAndCosine(writeForm(createFactorForm(...calls)))),
  );
  const getPower = (name: FunctionName): number => {
    const factor = converted?.factors.find(
      ({ base }) => base.kind === 'call' && base.name === name,
    );
    return (factor && getIntegerExponent(factor)) ?? 0;
  };
  const rest = { ...term, factors: term.factors.filter((factor) => !calls.includes(factor)) };
  return multiplyForms(
    [rest],
    createForm(writeSineCosineProduct(angle, getPower('sin'), getPower('cos'))),
  );
}

/** Gives each product of trigonometric powers of one angle a single spelling. */
export function normalizeTrigonometricPowers(form: Form): Form {
  return addForms(...form.map(normalizeTerm));
}
