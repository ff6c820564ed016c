import type Fraction from 'fraction.js';
import { SYSTEM_TEXT } from '../../locales/systems/systems';
import {
  createEquation,
  createProduct,
  createQuotient,
  createRational,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Statement } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import { containsVariable, getNodes, getVariables, replaceNodes } from '../../math/tree';
import { getRelations } from '../../verifier/line-features';
import { assertSupported, requireValue } from '../core/assert-supported';
import { createTerm, splitTerm } from '../core/term';
import { formatAssignments, separateAssignments } from '../equations/assignments';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { isWrittenAlike } from '../symbolic/simplify';
import {
  addConsequence,
  isLinearEquation,
  type Solutions,
  type SystemContext,
} from './reduce-system';
import { solveByRemovingVariables } from './remove-variables';

const SUBSTITUTE_NAMES = [
  ['u', 'v'],
  ['p', 'q'],
] as const;

/** Reads `node` as a number over a multiple of one expression, as in 3/(2x). */
function readReciprocal(
  node: Expression,
): { coefficient: Fraction; denominator: Expression } | null {
  if (node.kind !== 'quotient' || !containsVariable(node.denominator)) return null;
  const numerator = getExactValue(node.numerator);
  if (!numerator) return null;
  const { coefficient, factors } = splitTerm(node.denominator);
  return isZero(coefficient)
    ? null
    : { coefficient: numerator.div(coefficient), denominator: createProduct(factors) };
}

/** Solves two equations that are linear in the reciprocals of two linear expressions, or returns null with no step. */
export function solveForReciprocals(context: SystemContext, variables: string[]): Solutions | null {
  const { derivation, system } = context;
  const names =
    SUBSTITUTE_NAMES.find((pair) => pair.every((name) => !variables.includes(name))) ?? [];
  const reciprocals = getNodes(system).flatMap((node) => readReciprocal(node) ?? []);
  const denominators = [
    ...new Map(
      reciprocals.map(({ denominator }) => [formatText(denominator), denominator]),
    ).values(),
  ];
  if (
    denominators.length !== 2 ||
    denominators.some((node) => getDegree(readPolynomial(node) ?? []) !== 1)
  )
    return null;
  const substituted = replaceNodes(system, (node) => {
    const reciprocal = readReciprocal(node);
    const name =
      reciprocal &&
      names[denominators.findIndex((other) => isWrittenAlike(other, reciprocal.denominator))];
    return name
      ? createTerm({ coefficient: reciprocal.coefficient, factors: [createVariable(name)] })
      : null;
  });
  if (
    getVariables(substituted).join() !== names.join() ||
    !getRelations(substituted).every(isLinearEquation)
  )
    return null;

  const definitions = new Map(
    names.map((name, index) => [
      name,
      createQuotient(createRational(1), requireValue(denominators[index], 'a denominator')),
    ]),
  );
  derivation.addStep({
    line: substituted,
    relation: 'start',
    text: SYSTEM_TEXT.nameReciprocals,
    parameters: { values: formatAssignments(definitions) },
  });
  const [point] = solveByRemovingVariables(
    { derivation, system: substituted },
    getRelations(substituted),
    true,
  );
  const parts = denominators.map((denominator, index) => {
    const name = names[index] ?? '';
    const value = getExactValue(requireValue(point?.get(name), `a value of ${name}`));
    assertSupported(value !== null && !isZero(value), 'a reciprocal that is not 0');
    return createEquation(denominator, createRational(value.inverse()));
  });
  const line: Statement = { kind: 'and', parts };
  addConsequence(context, { line, text: SYSTEM_TEXT.takeReciprocals });
  const { assignments } = separateAssignments(parts);
  return assignments.length === 2
    ? [new Map(assignments)]
    : solveByRemovingVariables({ derivation, system: line }, parts, true);
}
