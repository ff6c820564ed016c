import { QUADRATIC_FORMULA_TEXT } from '../../locales/equations/quadratic-formula';
import { ROOT_TEXT } from '../../locales/equations/roots';
import {
  createEquation,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsNode, containsVariable, getNodes, getTerms, isNumber } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getResidual } from '../../verifier/line-features';
import { assertSupported } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createRootLine } from '../core/statements';
import { createTerm, splitTerm } from '../core/term';
import { writePower } from '../polynomials/polynomial-tree';
import { readCoefficients } from '../symbolic/coefficients';
import { tryCreateForm } from '../symbolic/create-form';
import { scaleForm } from '../symbolic/form';
import { simplifyExpression } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { writeDiscriminant } from './quadratic-formula';
import { expandExpression } from './standard-form';
import type { EquationContext } from './strategy';

type Coefficients = Record<'a' | 'b' | 'c', Expression>;

/** Returns null unless `equation` is quadratic in `variable`. The coefficient a has no leading minus sign. */
export function readSymbolicQuadratic(equation: Relation, variable: string): Coefficients | null {
  const form = tryCreateForm(getResidual(equation));
  const forms = (form && readCoefficients(form, variable)) ?? [];
  const sign = forms.at(-1)?.[0]?.coefficient.lt(0) ? -1 : 1;
  const [c, b, a, ...higher] = forms.map((coefficient) => writeForm(scaleForm(coefficient, sign)));
  return a && b && c && higher.length === 0 ? { a, b, c } : null;
}

/** Rewrites the current equation as ax² + bx + c = 0. */
export function addStandardFormStep(
  derivation: Derivation,
  variable: string,
  { a, b, c }: Coefficients,
): void {
  const unknown = createVariable(variable);
  const writeTerm = (coefficient: Expression, exponent: number): Expression =>
    createTerm(splitTerm(createProduct([coefficient, writePower(unknown, exponent)])));
  const terms = [writeTerm(a, 2), writeTerm(b, 1), ...getTerms(c)].filter(
    (term) => !isNumber(term, 0),
  );
  const line = createEquation(createSum(terms), createRational(0));
  if (formatText(line) === formatText(derivation.line)) return;
  derivation.addStep({
    line,
    text: QUADRATIC_FORMULA_TEXT.orderByPowers,
    parameters: { variable: unknown },
  });
}

/** Applies the quadratic formula to coefficients with letters, radicals or constants, and returns the roots. */
export function solveBySymbolicFormula(
  derivation: Derivation,
  variable: string,
  coefficients: Coefficients,
): Expression[] {
  const calculation = writeDiscriminant(coefficients);
  const discriminant = expandExpression(calculation);
  derivation.addStep({
    claim: createEquation(calculation, discriminant),
    changedNodes: [discriminant],
    text: QUADRATIC_FORMULA_TEXT.findLiteralDiscriminant,
    parameters: { ...coefficients, discriminant },
  });
  const nestsRoots =
    discriminant.kind === 'sum' && containsNode(discriminant, ({ kind }) => kind === 'root');
  assertSupported(
    !(evaluateNumeric(discriminant) < 0) && !nestsRoots,
    'a discriminant whose root is real and not nested',
  );

  const opposite = expandExpression(createNegation(coefficients.b));
  const denominator = expandExpression(createProduct([createRational(2), coefficients.a]));
  const root = createRoot(discriminant);
  const offsets = isNumber(discriminant, 0) ? [[]] : [[createNegation(root)], [root]];
  const values = offsets.map((offset) =>
    createQuotient(
      createSum([...getTerms(opposite).filter((term) => !isNumber(term, 0)), ...offset]),
      denominator,
    ),
  );
  derivation.addStep({
    line: createRootLine(variable, values),
    text: QUADRATIC_FORMULA_TEXT.fillFormula,
    parameters: { opposite, denominator },
  });

  // √(k²) would become |k|, which the two signs make needless.
  const simplified = containsVariable(discriminant) ? values : values.map(simplifyExpression);
  const line = createRootLine(variable, simplified);
  if (getNodes(line).length >= getNodes(derivation.line).length) return values;
  derivation.addStep({ line, text: ROOT_TEXT.simplifyValue, parameters: { result: line } });
  return simplified;
}

/** Solves a quadratic equation with an irrational coefficient, such as x² − x = e. */
export function solveIrrationalQuadratic(
  equation: Relation,
  { derivation, variable }: EquationContext,
): Expression[] | null {
  const coefficients = readSymbolicQuadratic(equation, variable);
  if (!coefficients) return null;
  addStandardFormStep(derivation, variable, coefficients);
  return solveBySymbolicFormula(derivation, variable, coefficients);
}
