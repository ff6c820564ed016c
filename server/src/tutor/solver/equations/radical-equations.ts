import { FORMULA_TEXT } from '../../locales/equations/formulas';
import { RADICAL_EQUATION_TEXT } from '../../locales/equations/radicals';
import { ROOT_TEXT } from '../../locales/equations/roots';
import {
  createEquation,
  createOpposite,
  createPower,
  createQuotient,
  createRational,
  createRoot,
} from '../../math/builders';
import type { Expression, PowerNode, Relation } from '../../math/expression';
import { isInteger } from '../../math/rational';
import {
  containsNode,
  containsVariable,
  getTerms,
  isNumber,
  mapChildren,
  replaceNodes,
} from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { assertSupported, requireValue } from '../core/assert-supported';
import { countOccurrences, getIrrationalParts } from '../core/inspect-line';
import { readNumeral } from '../core/numeral';
import { applyRules, type Rule } from '../core/rewrite';
import { getRelation, swapSides } from '../linear/inverse-operations';
import { isolateTerm } from '../linear/isolate-term';
import { LINEAR_RULES } from '../linear/term-rules';
import { writePower } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { simplifyExpression } from '../symbolic/simplify';
import { concludeImpossible } from './common-steps';
import { solveIsolatedPower } from './power-equations';
import { continueWith, type EquationContext } from './strategy';
import { transposeTerm } from './transpose-terms';

const MAX_RADICAL_COUNT = 3;

/** Leaves one term with an irrational part alone on the left side, and returns the new equation. */
export function isolateIrrationalTerm({
  derivation,
  variable,
}: Pick<EquationContext, 'derivation' | 'variable'>): Relation {
  const [part, ...otherParts] = getIrrationalParts(derivation.line);
  if (
    part &&
    otherParts.length === 0 &&
    countOccurrences(part, variable) === countOccurrences(derivation.line, variable)
  ) {
    isolateTerm(derivation, variable);
    return getRelation(derivation);
  }
  const isIrrational = (node: Expression): boolean => getIrrationalParts(node).length > 0;
  applyRules(derivation, LINEAR_RULES);
  const { left, right } = getRelation(derivation);
  if (!isIrrational(left) || (left.kind === 'sum' && right.kind !== 'sum' && isIrrational(right)))
    swapSides(derivation);
  const terms = getTerms(getRelation(derivation).left);
  const keptTerm = terms.find(isIrrational);
  for (const term of terms.filter((other) => other !== keptTerm))
    transposeTerm(derivation, 'left', term, variable);
  applyRules(derivation, LINEAR_RULES);
  return getRelation(derivation);
}

function rewriteFractionalPower(node: Expression): Expression | null {
  const exponent =
    node.kind === 'power' && containsVariable(node.base) ? readNumeral(node.exponent)?.value : null;
  if (node.kind !== 'power' || !exponent || isInteger(exponent) || exponent.lt(0)) return null;
  return writePower(createRoot(node.base, Number(exponent.d)), Number(exponent.n));
}

export function isNegativePower(node: Expression): node is PowerNode {
  return (
    node.kind === 'power' &&
    containsVariable(node.base) &&
    readNumeral(node.exponent)?.value.lt(0) === true
  );
}

/** Solves an equation whose only variable is in a power with a negative fraction as exponent. */
export function solveNegativePower(
  equation: Relation,
  context: EquationContext,
): Expression[] | null {
  const [power] = getIrrationalParts(equation);
  if (!power || !isNegativePower(power) || countOccurrences(equation, context.variable) !== 1)
    return null;
  const { left, right } = isolateIrrationalTerm(context);
  assertSupported(isNegativePower(left) && !isNumber(right, 0), 'an isolated power that is not 0');
  const reciprocal = simplifyExpression(createQuotient(createRational(1), right));
  return continueWith(context, {
    line: createEquation(createPower(left.base, createOpposite(left.exponent)), reciprocal),
    text: RADICAL_EQUATION_TEXT.takeReciprocals,
  });
}

/** (√a)² becomes a. */
const cancelRoot: Rule = (node) => {
  if (
    node.kind !== 'power' ||
    node.base.kind !== 'root' ||
    !isNumber(node.exponent, node.base.index)
  )
    return null;
  return [
    {
      result: node.base.radicand,
      text: RADICAL_EQUATION_TEXT.cancelRoot,
      parameters: { result: node.base.radicand },
    },
  ];
};

/** Raising a sum to a power makes new radicals, and only square roots then become fewer. */
function canRemoveRadicals(isolated: Relation, index: number): boolean {
  const parts = getIrrationalParts(isolated);
  if (!parts.every((part) => part.kind === 'root' && part.index === index)) return false;
  const hasRadicalInSum =
    isolated.right.kind === 'sum' && getIrrationalParts(isolated.right).length > 0;
  return !hasRadicalInSum || (index === 2 && parts.length <= MAX_RADICAL_COUNT);
}

export function solveRadicalEquation(
  equation: Relation,
  context: EquationContext,
): Expression[] | null {
  if (containsNode(equation, (node) => rewriteFractionalPower(node) !== null)) {
    return continueWith(context, {
      line: replaceNodes(equation, rewriteFractionalPower),
      text: RADICAL_EQUATION_TEXT.writeAsRadical,
    });
  }
  if (!getIrrationalParts(equation).some(({ kind }) => kind === 'root')) return null;
  const { derivation } = context;
  const isolated = isolateIrrationalTerm(context);
  const powerRoots = solveIsolatedPower(isolated, context);
  if (powerRoots) return powerRoots;
  const { index } = requireValue(
    getIrrationalParts(isolated.left).find((part) => part.kind === 'root'),
    'a radical',
  );
  assertSupported(canRemoveRadicals(isolated, index), 'radicals that raising both sides removes');
  if (isolated.left.kind === 'root' && index % 2 === 0 && evaluateNumeric(isolated.right) < 0) {
    return concludeImpossible(derivation, ROOT_TEXT.neverNegative);
  }
  const exponent = createRational(index);
  derivation.addStep({
    line: mapChildren(isolated, (side) => createPower(side, exponent)),
    relation: 'implies',
    changedNodes: [exponent],
    text: FORMULA_TEXT.raiseSides,
    parameters: { exponent },
  });
  applyRules(derivation, [cancelRoot, ...ALGEBRA_RULES]);
  return context.findRoots(context);
}
