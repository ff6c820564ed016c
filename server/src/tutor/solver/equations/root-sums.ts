import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { COEFFICIENT_TEXT } from '../../locales/equations/coefficients';
import {
  createEquation,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsVariable } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { applyRules } from '../core/rewrite';
import { isEquation } from '../core/statements';
import { writePower } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { createTokenReader } from './prose/read-tokens';
import { readFunctionBody } from './prose/solving-request';
import { addCoefficientStep } from './quadratic-formula';
import { getDiscriminant, readQuadratic, type Quadratic } from './quadratic-roots';
import { readDifference, writeStandardForm } from './standard-form';

const ROOTS = 'of[ the| its][ 2] (roots|zeros|zeroes|solutions)';
const REQUEST_WORD = /\b(?:sum|product) of (?:the |its )?(?:2 )?(?:roots|zero|solutions)/i;

const readRequest = createTokenReader<'sum' | 'product'>({
  filler: "without[ actually] solving[ it], vieta's (formulas|theorem), do not solve",
  sum: `sum ${ROOTS}, sum and[ the] product ${ROOTS}`,
  product: `product ${ROOTS}, sum and[ the] product ${ROOTS}`,
});

/** Adds the steps that find the sum or the product of the roots of `quadratic` from its coefficients. */
export function addRootRelation(
  derivation: Derivation,
  { a, b, c }: Quadratic,
  relation: 'sum' | 'product',
): void {
  const divideByLeading = (numerator: Expression): Expression =>
    a.equals(1) ? numerator : createQuotient(numerator, createRational(a));
  derivation.addStep({
    line:
      relation === 'sum'
        ? createNegation(divideByLeading(createRational(b)))
        : divideByLeading(createRational(c)),
    relation: 'start',
    text: relation === 'sum' ? COEFFICIENT_TEXT.findRootSum : COEFFICIENT_TEXT.findRootProduct,
  });
  applyRules(derivation, ARITHMETIC_RULES);
}

/** Finds the sum of the roots of a quadratic, their product, or both. */
export function findRootSumOrProduct(problem: Problem): MethodResult | null {
  const { sourceText, learner } = problem;
  const request = REQUEST_WORD.test(sourceText) ? readRequest(problem) : null;
  const operand = getOnlyItem(request?.tokens.filter((token) => token.kind !== 'keyword') ?? []);
  if (!request?.hasKeyword('sum', 'product') || !operand) return null;
  const body = readFunctionBody(operand);
  const equation = body ? createEquation(body, createRational(0)) : request.statements[0];
  const written = isEquation(equation) ? readQuadratic(readDifference(equation) ?? []) : null;
  // Unlike roots, solutions are usually real and counted once.
  if (!written || (/solutions/i.test(sourceText) && !getDiscriminant(written).gt(0))) return null;

  const derivation = new Derivation(learner, equation);
  const quadratic = requireValue(readQuadratic(writeStandardForm(derivation)), 'a quadratic');
  addCoefficientStep(derivation, quadratic);
  const answers = [...new Set(request.keywords)].map((relation) => {
    addRootRelation(derivation, quadratic, relation);
    const answer = createLineAnswer(derivation.line, learner.language);
    return labelAnswer(ANSWER_WORDS[relation][learner.language], answer);
  });
  return { derivation, topicIds: ['quadratic-equations'], answer: joinAnswers(answers) };
}

const readConstruction = createTokenReader<'sum' | 'product' | 'polynomial' | 'equation'>({
  filler: 'roots, zeros, zeroes, form, construct, (the |)given numbers, equal to',
  sum: 'sum',
  product: 'product',
  polynomial: 'quadratic[ polynomial| function]',
  equation: 'quadratic equation',
});

/** Writes x² - sx + p from the sum s and the product p of its roots, which the text gives in the order of their names. */
export function writeQuadraticFromSums(problem: Problem): MethodResult | null {
  const request = /\bquadratic\b.*\bproduct\b/i.test(problem.sourceText)
    ? readConstruction(problem)
    : null;
  if (!request?.hasOnly(['sum', 'product', 'polynomial', 'equation'], ['expression'])) return null;
  const names = request.keywords.filter((name) => name === 'sum' || name === 'product');
  const values = request.getOperands('expression').map(({ expression }) => expression);
  const [sum, product] = (['sum', 'product'] as const).map((name) => values[names.indexOf(name)]);
  if (!sum || !product || names.length !== 2 || values.length !== 2) return null;
  if (values.some((value) => containsVariable(value))) return null;
  const x = createVariable('x');
  const polynomial = createSum([
    writePower(x, 2),
    createNegation(createProduct([sum, x], 'dot')),
    product,
  ]);
  const derivation = new Derivation(problem.learner);
  derivation.addStep({
    line: request.hasKeyword('equation')
      ? createEquation(polynomial, createRational(0))
      : polynomial,
    relation: 'start',
    changedNodes: values,
    text: COEFFICIENT_TEXT.writeFromSumAndProduct,
    parameters: { sum, product },
  });
  applyRules(derivation, ALGEBRA_RULES);
  return { derivation, topicIds: ['quadratic-equations'] };
}
