import Fraction from 'fraction.js';
import { createCall, createConstant, createLogarithm, createRational } from '../../math/builders';
import { computeExactValue } from '../../math/exact-value';
import type { CallNode, Expression, FunctionName, LogarithmNode } from '../../math/expression';
import { isNaturalLogarithm } from '../../math/format-line';
import { MathError } from '../../math/math-error';
import { getExactRoot, isInteger, isNegative } from '../../math/rational';
import { containsVariable, getFactors } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getExactLogarithm } from '../logarithms/exact-logarithm';
import {
  addForms,
  areFormsEqual,
  createRationalForm,
  getFormKey,
  getIntegerExponent,
  getRational,
  getSingleFactor,
  getSingleTerm,
  ONE_FORM,
  scaleForm,
  type Form,
} from './form';
import {
  createAtomForm,
  distributeForms,
  divideForms,
  getAbsoluteForm,
  multiplyForms,
  raiseForm,
} from './multiply-forms';
import {
  createRatio,
  getInversePoint,
  getSpecialPoint,
  INVERSE_FUNCTIONS,
  isTrigonometricCall,
  type TrigonometricName,
} from './special-angles';
import { writeForm } from './write-form';

const EULER_NUMBER = createConstant('e');
const PI_FORM = createAtomForm('pi', createConstant('pi'));
const EULER_FORM = createAtomForm('e', EULER_NUMBER);
const EVEN_FUNCTIONS: FunctionName[] = ['cos', 'sec', 'cosh', 'sech'];
const ASYMMETRIC_FUNCTIONS: FunctionName[] = ['arccos', 'arcsec', 'arccot', 'arccosh'];
const VALUES_AT_ZERO: Partial<Record<FunctionName, number>> = {
  sinh: 0,
  cosh: 1,
  tanh: 0,
  sech: 1,
  arcsinh: 0,
  arctanh: 0,
};
const RECIPROCAL_INVERSES: Partial<Record<FunctionName, FunctionName>> = {
  arcsec: 'arccos',
  arccsc: 'arcsin',
  arccot: 'arctan',
};
/** Each hyperbolic function is the same ratio of sinh and cosh as its circular namesake. */
const CIRCULAR_NAMES: Partial<Record<FunctionName, TrigonometricName>> = {
  sinh: 'sin',
  cosh: 'cos',
  tanh: 'tan',
  sech: 'sec',
  csch: 'csc',
  coth: 'cot',
};

const ROOT_INDEXES = [7, 5, 3, 2];

const forms = new WeakMap<Expression, Form>();

/** Returns the angle in degrees when `form` is a rational multiple of π. */
export function getDegrees(form: Form): Fraction | null {
  return getRational(divideForms(form, PI_FORM))?.mul(180) ?? null;
}

export function createRadianForm(degrees: Fraction | number): Form {
  return scaleForm(PI_FORM, new Fraction(degrees).div(180));
}

function getBareBase(form: Form): Expression | null {
  const factor = getSingleFactor(form);
  return factor && getIntegerExponent(factor) === 1 ? factor.base : null;
}

/** Evaluates arcsec 2 as arccos(1/2) where that is a special angle, and sinh(ln 2) by its definition. */
function rewriteClosedCall(node: CallNode, argument: Form): Form | null {
  const { name } = node;
  const value =
    argument.length > 0 && !containsVariable(node) ? evaluateNumeric(node.argument) : NaN;
  if (Number.isNaN(value)) return null;
  if (name === 'arccosh' && value === 1) return [];
  const reciprocalName = RECIPROCAL_INVERSES[name];
  if (reciprocalName && (name !== 'arccot' || value > 0)) {
    const reciprocal = divideForms(ONE_FORM, argument);
    return findSpecialValue(
      { ...node, name: reciprocalName, argument: writeForm(reciprocal) },
      reciprocal,
    );
  }
  const circularName = CIRCULAR_NAMES[name];
  const growth = circularName && getRational(createExponentialForm(argument));
  if (!growth) return null;
  const sine = createRational(growth.sub(growth.inverse()).div(2));
  const cosine = createRational(growth.add(growth.inverse()).div(2));
  return createForm(createRatio(circularName, { sine, cosine }));
}

function findSpecialValue(node: CallNode, argument: Form): Form | null {
  if (isTrigonometricCall(node)) {
    const degrees = getDegrees(argument)?.mod(360);
    const angle = getBareBase(argument);
    const point = degrees ? getSpecialPoint(degrees.valueOf()) : angle && getInversePoint(angle);
    return point && createForm(createRatio(node.name, point));
  }
  const rewritten = rewriteClosedCall(node, argument);
  if (rewritten) return rewritten;
  const inverse = INVERSE_FUNCTIONS[node.name];
  const valueAtZero = VALUES_AT_ZERO[node.name];
  if (argument.length === 0 && valueAtZero !== undefined) return createRationalForm(valueAtZero);
  if (!inverse) return null;
  const value = evaluateNumeric(writeForm(argument));
  if (Number.isNaN(value)) return null;
  if (node.name !== 'arctan' && Math.abs(value) > 1) {
    throw new MathError('undefined_value', `The argument of ${node.name} is outside -1 to 1`);
  }
  const degrees = inverse.angles.find((angle) => {
    const point = getSpecialPoint(angle);
    return point && areFormsEqual(createForm(createRatio(inverse.name, point)), argument);
  });
  return degrees === undefined ? null : createRadianForm(degrees);
}

function createCallForm(node: CallNode): Form {
  const argument = createForm(node.argument);
  const { name } = node;
  if (name === 'abs') return getAbsoluteForm(argument);
  if (name === 'degrees') return multiplyForms(argument, createRadianForm(1));
  if (name === 'percent' || name === 'factorial') {
    const value = computeExactValue(node);
    if (!value) throw new MathError('unsupported', `The ${name} has no rational value`);
    return createRationalForm(value);
  }
  const specialValue = findSpecialValue(node, argument);
  if (specialValue) return specialValue;
  const term = getSingleTerm(argument);
  if (term && isNegative(term.coefficient) && !ASYMMETRIC_FUNCTIONS.includes(name)) {
    const mirrored = createForm(createCall(name, writeForm(scaleForm(argument, -1))));
    return EVEN_FUNCTIONS.includes(name) ? mirrored : scaleForm(mirrored, -1);
  }
  return createAtomForm(name + getFormKey(argument), createCall(name, writeForm(argument)));
}

/** Brings down the exponent of a constant: ln 8 is 3 ln 2, and ln eˣ is x. */
function createNaturalLogarithmForm(argument: Form): Form {
  const written = writeForm(argument);
  if (evaluateNumeric(written) <= 0) {
    throw new MathError('undefined_value', 'The argument of a logarithm is not positive');
  }
  const factor = getSingleFactor(argument);
  if (factor?.key === 'e') return factor.exponent;
  if (factor?.base.kind === 'number') {
    return distributeForms(factor.exponent, createNaturalLogarithmForm(createForm(factor.base)));
  }
  const value = getRational(argument);
  if (value?.equals(1)) return [];
  if (value?.n === 1n)
    return scaleForm(createNaturalLogarithmForm(createRationalForm(value.d)), -1);
  for (const index of ROOT_INDEXES) {
    const root = value && isInteger(value) && getExactRoot(value, index);
    if (root) return scaleForm(createNaturalLogarithmForm(createRationalForm(root)), index);
  }
  return createAtomForm(`ln${getFormKey(argument)}`, createLogarithm(EULER_NUMBER, written));
}

function createLogarithmForm(node: LogarithmNode): Form {
  const [base, argument] = [createForm(node.base), createForm(node.argument)];
  const naturalLogarithm = createNaturalLogarithmForm(argument);
  if (isNaturalLogarithm(node)) return naturalLogarithm;
  const ratio = divideForms(naturalLogarithm, createNaturalLogarithmForm(base));
  if (getRational(ratio)) return ratio;
  const exactValue = containsVariable(node) ? null : getExactLogarithm(node);
  if (exactValue) return createRationalForm(exactValue);
  const key = `log${getFormKey(base)}${getFormKey(argument)}`;
  return createAtomForm(key, createLogarithm(writeForm(base), writeForm(argument)));
}

/** A term k·ln u of the exponent becomes the factor uᵏ. */
function createExponentialForm(exponent: Form): Form {
  const powers = exponent.map((term) => {
    const logarithm = term.factors.find(
      (factor) => factor.key.startsWith('ln(') && getIntegerExponent(factor) === 1,
    );
    if (logarithm?.base.kind !== 'logarithm') return raiseForm(EULER_FORM, [term]);
    const factors = term.factors.filter((factor) => factor !== logarithm);
    return raiseForm(createForm(logarithm.base.argument), [{ ...term, factors }]);
  });
  return multiplyForms(ONE_FORM, ...powers);
}

function convertNode(node: Expression): Form {
  switch (node.kind) {
    case 'number':
      return createRationalForm(node.value);
    case 'mixedNumber':
      return createRationalForm(new Fraction(node.numerator, node.denominator).add(node.whole));
    case 'variable':
      return createAtomForm(`$${node.name}`, node);
    case 'negation':
      return scaleForm(createForm(node.operand), -1);
    case 'sum':
      return addForms(...node.terms.map(createForm));
    case 'product':
      return multiplyForms(...node.factors.map(createForm));
    case 'quotient':
      // A number divides last, so that it is not distributed over a sum in the numerator.
      return getFactors(node.denominator)
        .map(createForm)
        .sort(
          (first, second) =>
            Number(getRational(first) !== null) - Number(getRational(second) !== null),
        )
        .reduce(divideForms, createForm(node.numerator));
    case 'power': {
      const [base, exponent] = [createForm(node.base), createForm(node.exponent)];
      return areFormsEqual(base, EULER_FORM)
        ? createExponentialForm(exponent)
        : raiseForm(base, exponent);
    }
    case 'root':
      return raiseForm(createForm(node.radicand), createRationalForm(new Fraction(1, node.index)));
    case 'logarithm':
      return createLogarithmForm(node);
    case 'call':
      return createCallForm(node);
    default:
      if (node.kind === 'constant' && node.name === 'pi') return PI_FORM;
      if (node.kind === 'constant' && node.name === 'e') return EULER_FORM;
      throw new MathError('unsupported', `A ${node.kind} node has no normal form`);
  }
}

/** Throws `MathError` when `expression` is undefined, is not real, or has a calculus operation. */
export function createForm(expression: Expression): Form {
  const form = forms.get(expression) ?? convertNode(expression);
  forms.set(expression, form);
  return form;
}

/** Returns null where `createForm` throws. */
export function tryCreateForm(expression: Expression): Form | null {
  try {
    return createForm(expression);
  } catch (error) {
    if (error instanceof MathError) return null;
    throw error;
  }
}
