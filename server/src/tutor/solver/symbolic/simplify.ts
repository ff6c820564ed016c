import Fraction from 'fraction.js';
import { SYMBOLIC_TEXT } from '../../locales/core/symbolic';
import { createDifference, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { isInteger } from '../../math/rational';
import {
  containsNode,
  containsVariable,
  getNodes,
  isNumber,
  isStatement,
  replaceNodes,
} from '../../math/tree';
import { copySign, removeSign } from '../arithmetic/signs';
import { Derivation } from '../core/derivation';
import { runUnlessUnsupported } from '../core/template';
import { dividePolynomials, getPolynomialGcd } from '../polynomials/divisibility';
import { getDegree, type Polynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { createForm } from './create-form';
import {
  addForms,
  areFormsEqual,
  createFactorForm,
  createRationalForm,
  getIntegerExponent,
  getRational,
  getSingleTerm,
  isDivisor,
  scaleForm,
  type Factor,
  type Form,
  type Monomial,
} from './form';
import {
  convertToMonomial,
  distributeForms,
  divideForms,
  multiplyForms,
  multiplyMonomials,
  raiseForm,
} from './multiply-forms';
import { writeForm } from './write-form';

const MAX_EXPANDED_POWER = 4;

function getTermDegree({ factors }: Monomial): number {
  return factors.reduce(
    (degree, { base, exponent }) =>
      degree + (base.kind === 'variable' ? (getRational(exponent)?.valueOf() ?? NaN) : NaN),
    0,
  );
}

/** Multiplies out brackets with whole exponents up to `maxPower`. Powers end in descending order. */
export function expandForm(form: Form, maxPower = MAX_EXPANDED_POWER): Form {
  const expandTerm = ({ coefficient, factors }: Monomial): Form =>
    factors.reduce((product, factor) => {
      const power = getIntegerExponent(factor) ?? 0;
      if (!factor.inner || power < 1 || power > maxPower) {
        return distributeForms(product, createFactorForm(factor));
      }
      return Array<Form>(power)
        .fill(expandForm(factor.inner, maxPower))
        .reduce(distributeForms, product);
    }, createRationalForm(coefficient));
  const expanded = addForms(...form.map(expandTerm));
  return expanded.map(getTermDegree).some(Number.isNaN)
    ? expanded
    : expanded.toSorted((first, second) => getTermDegree(second) - getTermDegree(first));
}

/** Returns the lowest power of the base of `factor` in `form`; a term without it has the power 0. */
function getCommonExponent(form: Form, factor: Factor): Form {
  const exponents = form.map(
    ({ factors }) => factors.find(({ key }) => key === factor.key)?.exponent ?? [],
  );
  const values = exponents.flatMap((exponent) => getRational(exponent) ?? []);
  if (values.length === exponents.length) {
    return createRationalForm(values.reduce((min, value) => (value.lt(min) ? value : min)));
  }
  return exponents.every((exponent) => areFormsEqual(exponent, factor.exponent))
    ? factor.exponent
    : [];
}

/** Takes out the common factor, which also puts the terms over a common denominator. */
export function factorForm(form: Form): Form {
  if (form.length < 2) return form;
  const bases = new Map(
    form.flatMap(({ factors }) => factors).map((factor) => [factor.key, factor]),
  );
  const common = [...bases.values()]
    .map((factor) => ({ ...factor, exponent: getCommonExponent(form, factor) }))
    .filter(({ exponent }) => exponent.length > 0);
  const reciprocal = {
    coefficient: new Fraction(1),
    factors: common.map((factor) => ({ ...factor, exponent: scaleForm(factor.exponent, -1) })),
  };
  const rest = expandForm(form.map((term) => multiplyMonomials(term, reciprocal)));
  const [leadingTerm] = rest;
  if (!leadingTerm) return [];
  const content = rest
    .reduce((divisor, { coefficient }) => divisor.gcd(coefficient), leadingTerm.coefficient.abs())
    .mul(leadingTerm.coefficient.s);
  const product = multiplyForms(createFactorForm(...common), scaleForm(rest, content.inverse()));
  return product.length > 1
    ? [multiplyMonomials({ coefficient: content, factors: [] }, convertToMonomial(product))]
    : scaleForm(product, content);
}

/** Takes the common factor out of each bracket with a whole exponent, so that brackets can cancel. */
export function factorBrackets(form: Form): Form {
  const factorTerm = ({ coefficient, factors }: Monomial): Form =>
    multiplyForms(
      createRationalForm(coefficient),
      ...factors.map((factor) =>
        factor.inner && getIntegerExponent(factor) !== null
          ? raiseForm(factorForm(factor.inner), factor.exponent)
          : createFactorForm(factor),
      ),
    );
  return addForms(...form.map(factorTerm));
}

function hasFactor(form: Form, predicate: (factor: Factor) => boolean): boolean {
  return form.some(({ factors }) => factors.some(predicate));
}

const isBracket = ({ inner }: Factor): boolean => inner !== null;

export interface PolynomialFraction {
  numerator: Polynomial;
  denominator: Polynomial;
}

export function readPolynomialFraction(form: Form): PolynomialFraction | null {
  const term = getSingleTerm(factorForm(form));
  if (!term) return null;
  const divisors = term.factors
    .filter(isDivisor)
    .map((factor) => ({ ...factor, exponent: scaleForm(factor.exponent, -1) }));
  const numerator = readPolynomial(
    writeForm([{ ...term, factors: term.factors.filter((factor) => !isDivisor(factor)) }]),
  );
  const denominator = readPolynomial(writeForm(createFactorForm(...divisors)));
  return numerator && denominator && { numerator, denominator };
}

/** (x² - 1)/(x - 1) becomes x + 1. */
function cancelPolynomials(form: Form): Form {
  const fraction = hasFactor(form, isDivisor) && readPolynomialFraction(form);
  if (!fraction) return form;
  const divisor = getPolynomialGcd(fraction.numerator, fraction.denominator);
  if (getDegree(divisor) < 1) return form;
  const reduce = (side: Polynomial): Form =>
    createForm(writePolynomial(dividePolynomials(side, divisor).quotient));
  return divideForms(reduce(fraction.numerator), reduce(fraction.denominator));
}

/** Replaces cos² by 1 - sin² where both squares occur, if that cancels the squared sines. */
function listPythagoreanForms(form: Form): Form[] {
  const written = writeForm(form);
  const getSquaredName = (node: Expression): string | null =>
    node.kind === 'power' && node.base.kind === 'call' && isNumber(node.exponent, 2)
      ? node.base.name
      : null;
  const names = getNodes(written).map(getSquaredName);
  if (!names.includes('sin') || !names.includes('cos')) return [];
  const replaced = replaceNodes(written, (node) =>
    node.kind === 'power' && node.base.kind === 'call' && getSquaredName(node) === 'cos'
      ? createDifference(createRational(1), { ...node, base: { ...node.base, name: 'sin' } })
      : null,
  );
  return listCandidates(createForm(replaced)).filter(
    (candidate) => !getNodes(writeForm(candidate)).map(getSquaredName).includes('sin'),
  );
}

function listCandidates(form: Form): Form[] {
  if (!hasFactor(form, isBracket)) return [form];
  const expanded = runUnlessUnsupported(() => expandForm(form, 1)) ?? form;
  if (!hasFactor(expanded, (factor) => isBracket(factor) || isDivisor(factor))) return [expanded];
  const transforms = [
    () => factorForm(form),
    () => factorForm(expanded),
    () => factorBrackets(factorForm(expanded)),
    () => expandForm(form),
    () => cancelPolynomials(expanded),
  ];
  const transformed = transforms.map((transform) => runUnlessUnsupported(transform) ?? form);
  return [form, expanded, ...transformed];
}

export function usesDecimals(expression: Expression): boolean {
  return containsNode(expression, (node) => node.kind === 'number' && !isInteger(node.value));
}

/** Returns the shortest of the expanded and factored forms. Throws as `createForm` does. */
export function simplifyExpression(expression: Expression): Expression {
  const isDecimal = usesDecimals(expression);
  return listCandidates(createForm(expression))
    .flatMap((form) => [form, ...listPythagoreanForms(form)])
    .map((form) => writeForm(addForms(...form.map((term) => multiplyForms([term]))), isDecimal))
    .reduce((best, written) => (getNodes(written).length < getNodes(best).length ? written : best));
}

export function isWrittenAlike(first: Expression, second: Expression): boolean {
  return formatText(first) === formatText(second);
}

/** Simplifies each term of a sum or of a numerator. Returns null unless several terms change. */
function simplifyEachTerm(expression: Expression): Expression | null {
  if (expression.kind === 'quotient') {
    const numerator = simplifyEachTerm(expression.numerator);
    return numerator && { ...expression, numerator };
  }
  if (expression.kind !== 'sum') return null;
  const pairs = expression.terms.map((term) => ({
    term,
    simplified: copySign(term, simplifyExpression(removeSign(term))),
  }));
  const changeCount = pairs.filter(
    ({ term, simplified }) => !isWrittenAlike(term, simplified),
  ).length;
  return changeCount > 1 ? createSum(pairs.map(({ simplified }) => simplified)) : null;
}

/** Simplifies the current line, first term by term and then as a whole, and returns the result. */
export function simplifyLine(derivation: Derivation): Expression {
  const { line } = derivation;
  if (isStatement(line)) throw new Error('The current line is a statement');
  const result = simplifyExpression(line);
  if (isWrittenAlike(result, line)) return line;
  const intermediate = simplifyEachTerm(line);
  if (intermediate && !isWrittenAlike(intermediate, result)) {
    derivation.addStep({
      line: intermediate,
      changedNodes: [intermediate],
      text: SYMBOLIC_TEXT.simplifyTerms,
    });
  }
  const text = containsVariable(line) ? SYMBOLIC_TEXT.simplify : SYMBOLIC_TEXT.calculate;
  derivation.addStep({ line: result, changedNodes: [result], text, parameters: { result } });
  return result;
}
