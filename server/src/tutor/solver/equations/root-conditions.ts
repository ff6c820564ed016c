import { COEFFICIENT_TEXT } from '../../locales/equations/coefficients';
import { QUADRATIC_FORMULA_TEXT } from '../../locales/equations/quadratic-formula';
import { createRational, createRelation, createVariable } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { containsVariable, getVariables } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getResidual } from '../../verifier/line-features';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { createRootLine, isEquation } from '../core/statements';
import { solveInequality } from '../inequalities/solve-inequality';
import { collectPowers } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { sortRoots } from './check-roots';
import { findCandidateRoots } from './find-roots';
import { createTokenReader } from './prose/read-tokens';
import { SOLVING_WORDS } from './prose/solving-words';
import { writeDiscriminant } from './quadratic-formula';
import { requirePolynomial } from './standard-form';

const ROOTS = '(root|solution|zero)[s]';
const DISCRIMINANT_SIGNS = { equal: '=', distinct: '>', real: '≥', none: '<' } as const;
const REQUEST_CUE = /root|solution|zero|ra[ií]|根|मूल/i;

const readRequest = createTokenReader<keyof typeof DISCRIMINANT_SIGNS>({
  filler: `${SOLVING_WORDS.filler}, ${SOLVING_WORDS.discriminant}, will, constant, real value[s], possible values, range`,
  equal: `[2 ](equal|real and equal|equal real|identical|coincident|repeated) ${ROOTS}, a (repeated|double|single)[ real] ${ROOTS},
    (has|have|exactly|only) 1[ real] ${ROOTS}, (roots are|are|be)[ real and] equal, raíces iguales, una raíz doble,
    有两个相等的实数根, मूल बराबर`,
  distinct: `[2 ](distinct|different|unequal)[ real] ${ROOTS}, [2 ]real[ and] (distinct|unequal|different) ${ROOTS},
    2 real solutions, (roots |)are real and (distinct|unequal)`,
  real: `(has|have)[ at least 1] real ${ROOTS}, (roots |)are real`,
  none: `(no|not have|not have any) real ${ROOTS}, [2 ](non-real|nonreal|imaginary) ${ROOTS}`,
});

/** Finds the values of the other letter for which a quadratic equation has equal, distinct, real or no roots. */
export function findRootCondition(problem: Problem): MethodResult | null {
  const request = REQUEST_CUE.test(problem.sourceText) ? readRequest(problem) : null;
  const kind = getOnlyItem(request?.keywords ?? []);
  if (!kind || !request?.hasOnly([kind], ['statement', 'variable'])) return null;
  const equation = getOnlyItem(request.statements);
  const parameter = getOnlyItem([
    ...new Set(request.getOperands('variable').map(({ name }) => name)),
  ]);
  if (!isEquation(equation) || !parameter) return null;
  const variable = getOnlyItem(getVariables(equation).filter((name) => name !== parameter));
  const [c, b, a, ...higher] = variable
    ? collectPowers(requirePolynomial(getResidual(equation)), variable)
    : [];
  if (!a || !b || !c || higher.length > 0) return null;

  const coefficients = { a: writePolynomial(a), b: writePolynomial(b), c: writePolynomial(c) };
  // When the first coefficient is 0 the equation is linear, and it then has one solution too.
  const countsLinearCase =
    kind !== 'equal' || /\b(?:1|single) (?:real )?(?:root|sol|zero)/i.test(problem.sourceText);
  if (containsVariable(coefficients.a) && countsLinearCase) return null;
  const compareToZero = (side: Expression): Relation =>
    createRelation(side, DISCRIMINANT_SIGNS[kind], createRational(0));
  const condition = compareToZero(writeDiscriminant(coefficients));
  const derivation = new Derivation(problem.learner, equation);
  if (kind !== 'equal') {
    derivation.addStep({
      line: condition,
      relation: 'start',
      text: COEFFICIENT_TEXT.requireDiscriminantSign,
      parameters: { ...coefficients, condition: compareToZero(createVariable('D')) },
    });
    return solveInequality(condition, problem, false, derivation);
  }
  derivation.addStep({
    line: condition,
    relation: 'start',
    text: QUADRATIC_FORMULA_TEXT.requireZeroDiscriminant,
    parameters: coefficients,
  });
  const candidates = sortRoots(findCandidateRoots(derivation, parameter));
  const values = candidates.filter(
    (value) => evaluateNumeric(coefficients.a, { [parameter]: evaluateNumeric(value) }) !== 0,
  );
  const line = createRootLine(parameter, values);
  const conclusion = containsVariable(coefficients.a)
    ? QUADRATIC_FORMULA_TEXT.keepQuadraticValues
    : COEFFICIENT_TEXT.concludeEqualRoots;
  derivation.addStep({ line, relation: 'start', text: conclusion, parameters: { result: line } });
  return { derivation, topicIds: ['quadratic-equations'] };
}
