import { createProduct, createRoot } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getExactRoot, isNegative } from '../../math/rational';
import { containsVariable, getNodes, replaceNodes } from '../../math/tree';
import { runUnlessUnsupported } from '../core/template';
import { createForm, tryCreateForm } from '../symbolic/create-form';
import {
  areFormsEqual,
  createFactorForm,
  createRationalForm,
  getIntegerExponent,
  getRational,
  getSingleTerm,
  isDivisor,
  scaleForm,
} from '../symbolic/form';
import {
  distributeForms,
  getAbsoluteForm,
  isNonNegative,
  multiplyForms,
  raiseForm,
} from '../symbolic/multiply-forms';
import { expandForm, factorForm } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { compileFormula } from './expressions';

/** Radicands that are squares by an identity, each with its root, in the angle x. */
const SQUARE_RADICANDS = [
  ['1 - sin(x)^2', '|cos(x)|'],
  ['1 - cos(x)^2', '|sin(x)|'],
  ['1 + tan(x)^2', '|sec(x)|'],
  ['1 + cot(x)^2', '|csc(x)|'],
  ['sec(x)^2 - 1', '|tan(x)|'],
  ['csc(x)^2 - 1', '|cot(x)|'],
  ['1 - cos(x)', 'sqrt(2) |sin(x/2)|'],
  ['1 + cos(x)', 'sqrt(2) |cos(x/2)|'],
  ['1 + sinh(x)^2', 'cosh(x)'],
].map((texts) => texts.map(compileFormula));

function findTrigonometricRoot(radicand: Expression): Expression | null {
  const angle = getNodes(radicand).find((node) => node.kind === 'call')?.argument;
  if (!angle) return null;
  const [, root] =
    SQUARE_RADICANDS.find(
      ([square]) => square && areFormsEqual(createForm(square(angle)), createForm(radicand)),
    ) ?? [];
  return root ? writeForm(createForm(root(angle))) : null;
}

/** Returns the root of a squared monomial or binomial. */
function findBinomialRoot(radicand: Expression): Expression | null {
  const form = runUnlessUnsupported(() => expandForm(createForm(radicand))) ?? [];
  if (form.length !== 1 && form.length !== 3) return null;
  const roots = form
    .filter(({ coefficient }) => !isNegative(coefficient) && getExactRoot(coefficient, 2))
    .filter(({ factors }) =>
      factors.every(({ exponent }) => getRational(exponent)?.mod(2).n === 0n),
    )
    .map(({ coefficient, factors }) => ({
      coefficient: getExactRoot(coefficient, 2) ?? coefficient,
      factors: factors.map((factor) => ({ ...factor, exponent: scaleForm(factor.exponent, 0.5) })),
    }));
  const pairs = roots.flatMap((first, index) =>
    roots
      .slice(index + 1)
      .flatMap((second) => [1, -1].map((sign) => [first, ...scaleForm([second], sign)])),
  );
  const root = [roots, ...pairs].find((candidate) =>
    areFormsEqual(distributeForms(candidate, candidate), form),
  );
  return root?.length ? writeForm(getAbsoluteForm(root)) : null;
}

/** √(x⁴ + 9x²) becomes |x|√(x² + 9), when the other factor is never negative. */
function extractSquaredPower(radicand: Expression): Expression | null {
  const term = radicand.kind === 'sum' ? getSingleTerm(factorForm(createForm(radicand))) : null;
  const square = term?.factors.find(
    (factor) =>
      factor.base.kind === 'variable' &&
      (getIntegerExponent(factor) ?? 1) % 2 === 0 &&
      !isDivisor(factor),
  );
  if (!term || !square) return null;
  const rest = multiplyForms([
    { ...term, factors: term.factors.filter((factor) => factor !== square) },
  ]);
  const root = raiseForm(createFactorForm(square), createRationalForm(0.5));
  return isNonNegative(rest) ? createProduct([writeForm(root), createRoot(writeForm(rest))]) : null;
}

/** Writes √(1 − cos²x) as |sin x|, and √(x² − 6x + 9) as |x − 3|. */
export function revealAbsoluteValues(expression: Expression): Expression {
  return replaceNodes(expression, (node) =>
    node.kind === 'root' &&
    node.index === 2 &&
    containsVariable(node) &&
    tryCreateForm(node.radicand)
      ? (findTrigonometricRoot(node.radicand) ??
        findBinomialRoot(node.radicand) ??
        extractSquaredPower(node.radicand))
      : null,
  );
}
