import { EQUATION_TEXT } from '../../locales/linear/equations';
import {
  createDecimal,
  createOpposite,
  createProduct,
  createQuotient,
  createRational,
  createRelation,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { isInteger, isNegative } from '../../math/rational';
import { containsNode, getTerms, mapChildren } from '../../math/tree';
import { REVERSED_OPERATORS } from '../../verifier/compare-residuals';
import { removeSign } from '../arithmetic/signs';
import type { Derivation } from '../core/derivation';
import { isFractionForm, readNumeral } from '../core/numeral';
import { splitTerm } from '../core/term';
import { createBalanceScale } from './balance-scale';

export function getRelation({ line }: Derivation): Relation {
  if (line.kind !== 'relation')
    throw new MathError('unsupported', `A ${line.kind} line is not a relation`);
  return line;
}

export function swapSides(derivation: Derivation): void {
  const { left, operator, right } = getRelation(derivation);
  derivation.addStep({
    line: createRelation(right, REVERSED_OPERATORS[operator], left),
    text: operator === '=' ? EQUATION_TEXT.swapSides : EQUATION_TEXT.swapInequalitySides,
  });
}

/** Undoes `term`, which is one of the terms of `side`, on both sides of the current relation. */
export function moveTerm(
  derivation: Derivation,
  side: 'left' | 'right',
  term: Expression,
  variable: string,
): void {
  const relation = getRelation(derivation);
  const opposite = { ...createOpposite(term) };
  const isSubtracted = term.kind !== 'negation';
  const parameters = { term: removeSign(term), variable: createVariable(variable) };
  const extended = mapChildren(relation, (child) => createSum([...getTerms(child), opposite]));
  derivation.addStep({
    line: extended,
    changedNodes: [opposite],
    text: isSubtracted ? EQUATION_TEXT.subtractFromBothSides : EQUATION_TEXT.addToBothSides,
    parameters,
    diagram: createBalanceScale(relation, variable, term),
  });

  const otherSide = side === 'left' ? 'right' : 'left';
  const cancelled = createSum(
    getTerms(relation[side]).toSpliced(getTerms(relation[side]).indexOf(term), 1),
  );
  const zeroPair = createSum([term, opposite]);
  const [moved, existing] = [readNumeral(term), readNumeral(relation[otherSide])];
  if (!moved || !existing || isFractionForm(moved) || isFractionForm(existing)) {
    derivation.addStep({
      line: { ...extended, [side]: cancelled },
      changedNodes: [cancelled],
      text: EQUATION_TEXT.cancelTerm,
      parameters: { zeroPair },
    });
    return;
  }
  const result = createDecimal(existing.value.sub(moved.value));
  const line = { ...relation, [side]: cancelled, [otherSide]: result };
  derivation.addStep({
    line,
    changedNodes: [result],
    text: EQUATION_TEXT.cancelTermAndCompute,
    parameters: { zeroPair, calculation: extended[otherSide], result },
    diagram: createBalanceScale(line, variable, createRational(0)),
  });
}

function hasFractionBar(term: Expression): boolean {
  return containsNode(term, ({ kind }) => kind === 'quotient');
}

/** Undoes the coefficient of the left side, which is one term. A negative one reverses an inequality. */
export function removeCoefficient(derivation: Derivation): void {
  const relation = getRelation(derivation);
  const { coefficient, factors } = splitTerm(relation.left);
  if (coefficient.equals(1)) return;

  const isMultiplied =
    coefficient.equals(-1) || (!isInteger(coefficient) && hasFractionBar(relation.left));
  const number = isMultiplied
    ? derivation.createNumeral(coefficient.inverse())
    : createDecimal(coefficient);
  const applyInverse = (side: Expression): Expression =>
    isMultiplied ? createProduct([number, side], 'dot') : createQuotient(side, number);
  const operator = isNegative(coefficient)
    ? REVERSED_OPERATORS[relation.operator]
    : relation.operator;
  const isolated = createProduct(factors);
  const texts =
    operator === relation.operator
      ? { multiply: EQUATION_TEXT.multiplyBothSides, divide: EQUATION_TEXT.divideBothSides }
      : { multiply: EQUATION_TEXT.multiplyAndReverse, divide: EQUATION_TEXT.divideAndReverse };
  const right = applyInverse(relation.right);
  derivation.addStep({
    line: createRelation(applyInverse(relation.left), operator, right),
    changedNodes: [number],
    text: isMultiplied ? texts.multiply : texts.divide,
    parameters: { number, isolated, term: relation.left },
  });

  const value = readNumeral(relation.right);
  const quotient =
    value?.form === 'integer' && readNumeral(number)?.form === 'integer'
      ? value.value.div(coefficient)
      : null;
  const result = quotient && isInteger(quotient) ? createRational(quotient) : null;
  derivation.addStep({
    line: createRelation(isolated, operator, result ?? right),
    changedNodes: [result ?? isolated],
    text: result ? EQUATION_TEXT.cancelCoefficientAndCompute : EQUATION_TEXT.cancelCoefficient,
    parameters: {
      isolated,
      calculation: isMultiplied ? right : createQuotient(relation.right, number, 'obelus'),
      result: result ?? right,
    },
  });
}
