import Fraction from 'fraction.js';
import { EXPONENTIAL_TEXT } from '../../locales/equations/exponentials';
import { FORMULA_TEXT } from '../../locales/equations/formulas';
import { createEquation, createPower, createProduct, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, LogarithmNode, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import {
  containsNode,
  containsVariable,
  getChildren,
  getNodes,
  getTerms,
  isNumber,
  replaceNodes,
} from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import { getIrrationalParts } from '../core/inspect-line';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { runUnlessUnsupported } from '../core/template';
import { createTerm, splitTerm } from '../core/term';
import { getRelation } from '../linear/inverse-operations';
import { LINEAR_RULES } from '../linear/term-rules';
import { writeFraction } from '../polynomials/monomial-fractions';
import { isWrittenAlike } from '../symbolic/simplify';
import { simplifyRightSide } from './common-steps';
import { getRationalLogarithm } from './exponential-equations';
import { isolateIrrationalTerm } from './radical-equations';
import { continueWith, type EquationContext } from './strategy';
import { solveForIrrationalPart } from './substitution';
import { gatherTerms } from './transpose-terms';

function hasLogarithm(node: Expression): boolean {
  return containsNode(node, ({ kind }) => kind === 'logarithm');
}

/** Writes a sum of multiples of logarithms in `base` as one logarithm. */
function condenseLogarithms(side: Expression, base: Expression): LogarithmNode {
  const [numerator, denominator]: [Expression[], Expression[]] = [[], []];
  for (const { coefficient, factors } of getTerms(side).map(splitTerm)) {
    const [factor, ...otherFactors] = factors;
    const isLogarithm =
      factor?.kind === 'logarithm' &&
      otherFactors.length === 0 &&
      isWrittenAlike(factor.base, base);
    const { argument } = requireValue(isLogarithm ? factor : null, 'logarithms with one base');
    const exponent = coefficient.abs();
    (coefficient.gt(0) ? numerator : denominator).push(
      exponent.equals(1) ? argument : createPower(argument, createRational(exponent)),
    );
  }
  return {
    kind: 'logarithm',
    base,
    argument: writeFraction(createProduct(numerator), createProduct(denominator)),
  };
}

function gatherLogarithms({ derivation, variable }: EquationContext): void {
  gatherTerms(derivation, variable, hasLogarithm);
  applyRules(derivation, LINEAR_RULES);
}

/** Applies the power rule to log(aⁿ) when log(a) also occurs, which makes a positive. */
function bringDownPowers(equation: Relation): Relation | null {
  const logarithms = getNodes(equation).filter((node) => node.kind === 'logarithm');
  const rewrite = (node: Expression): Expression | null => {
    if (node.kind !== 'logarithm' || !containsVariable(node.argument)) return null;
    const { argument } = node;
    const [base, exponent] =
      argument.kind === 'root'
        ? [argument.radicand, createRational(new Fraction(1, argument.index))]
        : argument.kind === 'power'
          ? [argument.base, argument.exponent]
          : [];
    const plain =
      base && logarithms.find((other) => isWrittenAlike(other, { ...node, argument: base }));
    return plain && exponent && readNumeral(exponent)
      ? createProduct([exponent, { ...plain }])
      : null;
  };
  return logarithms.some(rewrite) ? replaceNodes(equation, rewrite) : null;
}

/** Writes every logarithm in `base`, when the other bases are rational powers of it. */
function changeBases(equation: Relation, base: Expression): Relation | null {
  const rewrite = (node: Expression): Expression | null => {
    if (
      node.kind !== 'logarithm' ||
      !containsVariable(node.argument) ||
      isWrittenAlike(node.base, base)
    )
      return null;
    const exponent = getExactValue(getRationalLogarithm(base, node.base));
    return (
      exponent && createTerm({ coefficient: exponent.inverse(), factors: [{ ...node, base }] })
    );
  };
  const line = runUnlessUnsupported(() => replaceNodes(equation, rewrite));
  return line && formatText(line) !== formatText(equation) ? line : null;
}

export function solveLogarithmicEquation(
  equation: Relation,
  context: EquationContext,
): Expression[] | null {
  const base = getIrrationalParts(equation).find((part) => part.kind === 'logarithm')?.base;
  if (!base) return null;
  const changed = changeBases(equation, base);
  if (changed)
    return continueWith(context, {
      line: changed,
      text: EXPONENTIAL_TEXT.changeBase,
      parameters: { base },
    });
  const line = bringDownPowers(equation);
  if (line) return continueWith(context, { line, text: EXPONENTIAL_TEXT.applyPowerRule });
  const substitutedRoots =
    getIrrationalParts(equation).length > 1 ? solveForIrrationalPart(equation, context) : null;
  if (substitutedRoots) return substitutedRoots;
  const { derivation } = context;
  const terms = getChildren(equation).flatMap(getTerms);
  const hasOnlyLogarithms = terms.every(hasLogarithm);
  if (terms.filter(hasLogarithm).length === 1) isolateIrrationalTerm(context);
  else if (!hasOnlyLogarithms) gatherLogarithms(context);

  const { left, right } = getRelation(derivation);
  const logarithm = condenseLogarithms(left, base);
  const other = hasOnlyLogarithms ? condenseLogarithms(right, base) : right;
  if (left.kind !== 'logarithm' || (hasOnlyLogarithms && right.kind !== 'logarithm')) {
    derivation.addStep({
      line: createEquation(logarithm, other),
      relation: 'implies',
      text: EXPONENTIAL_TEXT.combineLogarithms,
    });
  }
  const { argument } = logarithm;
  if (other.kind === 'logarithm') {
    return continueWith(context, {
      line: createEquation(argument, other.argument),
      relation: 'implies',
      text: EXPONENTIAL_TEXT.equateArguments,
    });
  }
  derivation.addStep({
    line: createEquation(argument, createPower(base, right)),
    relation: 'implies',
    text: FORMULA_TEXT.writeAsPower,
    parameters: { base, argument, exponent: right },
  });
  if (base.kind === 'constant' && isNumber(right, 0)) simplifyRightSide(derivation);
  return context.findRoots(context);
}
