import type Fraction from 'fraction.js';
import { IDENTITY_VALUE_TEXT } from '../../locales/equations/identity-values';
import {
  createDifference,
  createProduct,
  createQuotient,
  createRational,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getTerms } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { parseCapture } from '../core/template';
import { createTerm } from '../core/term';
import { tryCreateForm } from '../symbolic/create-form';
import { getRational } from '../symbolic/form';
import { expandForm } from '../symbolic/simplify';
import { substituteAssignments } from './assignments';

/** a² + b², (a − b)², a³ + b³ and a⁴ + b⁴ in terms of s = a + b and p = ab. */
const IDENTITIES = ['s^2 - 2*p', 's^2 - 4*p', 's^3 - 3*p*s', '(s^2 - 2*p)^2 - 2*p^2'];

/** Returns the value of `expression` when it is a rational constant for all values of its variables. */
function getConstantValue(expression: Expression): Fraction | null {
  const form = tryCreateForm(expression);
  return form && getRational(expandForm(form));
}

/** Writes the product of the terms of `sum` as a constant, or as a multiple of the left side of `given`. */
function findTermProduct(
  sum: Expression,
  given: Relation | undefined,
): { product: Expression; productValue: Expression } | null {
  const termProduct = createProduct([...getTerms(sum)], 'dot');
  const coefficient = getConstantValue(
    given ? createQuotient(termProduct, given.left) : termProduct,
  );
  const givenValue = given ? readNumeral(given.right)?.value : 1;
  if (!coefficient || givenValue === undefined) return null;
  return {
    product: createTerm({ coefficient, factors: given ? [given.left] : [] }),
    productValue: createRational(coefficient.mul(givenValue)),
  };
}

/** Evaluates a² + b² and its like from a + b and ab. For x + 1/x, the product needs no equation. */
export function evaluateByIdentity(
  equations: Relation[],
  expression: Expression,
  { learner }: Problem,
): MethodResult | null {
  const sum = equations.find(({ left }) => getTerms(left).length === 2);
  if (!sum || !readNumeral(sum.right) || equations.length > 2) return null;
  const givenProduct = equations.find((equation) => equation !== sum);
  const termProduct = findTermProduct(sum.left, givenProduct);
  if (!termProduct) return null;
  const { product, productValue } = termProduct;

  const writeIdentity = (identity: string, s: Expression, p: Expression): Expression =>
    substituteAssignments(parseCapture(identity), new Map(Object.entries({ s, p })));
  const identity = IDENTITIES.find((candidate) =>
    getConstantValue(
      createDifference(expression, writeIdentity(candidate, sum.left, product)),
    )?.equals(0),
  );
  if (!identity) return null;

  const derivation = new Derivation(learner, expression);
  derivation.addStep({
    line: writeIdentity(identity, sum.left, product),
    text: IDENTITY_VALUE_TEXT.writeWithSumAndProduct,
    parameters: { sum: sum.left, product },
  });
  derivation.addStep({
    line: writeIdentity(identity, sum.right, productValue),
    relation: 'start',
    changedNodes: [sum.right, productValue],
    text: IDENTITY_VALUE_TEXT.substituteGivens,
    parameters: { values: equations.map((equation) => formatText(equation)).join(', ') },
  });
  applyRules(derivation, ARITHMETIC_RULES);
  return { derivation, topicIds: ['evaluating-expressions'] };
}
