import { ABSOLUTE_INEQUALITY_TEXT } from '../../locales/inequalities/absolute-values';
import { INEQUALITY_TEXT } from '../../locales/inequalities/inequalities';
import {
  createOpposite,
  createProduct,
  createQuotient,
  createRelation,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Between, Expression, Junction, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { isNegative } from '../../math/rational';
import {
  containsNode,
  containsVariable,
  getTerms,
  isAbsoluteValue,
  isNumber,
  mapChildren,
} from '../../math/tree';
import { REVERSED_OPERATORS } from '../../verifier/compare-residuals';
import { removeSign } from '../arithmetic/signs';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { getIrrationalParts } from '../core/inspect-line';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { isSolvedFor } from '../core/statements';
import { splitTerm } from '../core/term';
import { startCase } from '../equations/common-steps';
import { isolateIrrationalTerm } from '../equations/radical-equations';
import { readDifference, requirePolynomial } from '../equations/standard-form';
import { getRelation, removeCoefficient } from '../linear/inverse-operations';
import { isolateTerm } from '../linear/isolate-term';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { needsAbsoluteValueCases, solveByAbsoluteValueCases } from './absolute-value-cases';
import {
  createBound,
  createPointInterval,
  intersectIntervals,
  REAL_LINE,
  splitNumberLine,
  uniteIntervals,
  writeStatement,
  type Interval,
} from './intervals';
import { canUseSignChart, solveBySignChart } from './sign-chart';
import { solveByTestPoints } from './test-points';

type OrderOperator = Between['lowerOperator'];

function reverseOperator(operator: OrderOperator): OrderOperator {
  return REVERSED_OPERATORS[operator] as OrderOperator;
}

/** Returns the values of x for which "x `operator` `value`" holds. */
function createRay(operator: OrderOperator, value: Expression): Interval[] {
  const bound = createBound(value, '≤≥'.includes(operator));
  return [
    '<≤'.includes(operator) ? { ...REAL_LINE, upper: bound } : { ...REAL_LINE, lower: bound },
  ];
}

function getOrderOperator({ operator }: Relation): OrderOperator {
  if (operator === '=' || operator === '≠' || operator === '≈') {
    throw new MathError('unsupported', `"${operator}" is not an order operator`);
  }
  return operator;
}

function solveLinear(derivation: Derivation, variable: string): Interval[] {
  isolateTerm(derivation, variable, ALGEBRA_RULES);
  if (derivation.line.kind === 'truth') return derivation.line.value ? [REAL_LINE] : [];
  const relation = getRelation(derivation);
  return createRay(
    getOrderOperator(relation),
    requireValue(relation.left.kind === 'variable' ? relation.right : null, 'an isolated variable'),
  );
}

/** Tests that the only irrational part is an absolute value that is added, with at most a number as a factor. */
function hasOneAbsoluteValueTerm(relation: Relation): boolean {
  const [part, ...otherParts] = getIrrationalParts(relation);
  const terms = [relation.left, relation.right].flatMap(getTerms).map(splitTerm);
  const isTerm = terms.some(({ factors }) => factors.length === 1 && factors[0] === part);
  return part !== undefined && isAbsoluteValue(part) && otherParts.length === 0 && isTerm;
}

function solveAbsoluteValue(derivation: Derivation, variable: string): Interval[] {
  isolateIrrationalTerm({ derivation, variable });
  removeCoefficient(derivation);
  const relation = getRelation(derivation);
  const { left, right: value } = relation;
  const operator = getOrderOperator(relation);
  const inside = requireValue(
    isAbsoluteValue(left) ? left.argument : null,
    'an isolated absolute value',
  );
  const isWithin = '<≤'.includes(operator);
  const parameters = { value };
  const isSignTest = isNumber(value, 0) && '<≥'.includes(operator);
  if ((isSignTest || getExactValue(value)?.lt(0)) && readPolynomial(inside)) {
    derivation.addStep({
      line: { kind: 'truth', value: !isWithin },
      text: isSignTest
        ? ABSOLUTE_INEQUALITY_TEXT.compareWithZero
        : ABSOLUTE_INEQUALITY_TEXT.compareWithNegative,
      parameters,
    });
    return isWithin ? [] : [REAL_LINE];
  }
  const opposite = getExactValue(value)?.equals(0) ? value : createOpposite(value);
  derivation.addStep(
    isWithin
      ? {
          line: {
            kind: 'between',
            lower: opposite,
            lowerOperator: operator,
            middle: inside,
            upperOperator: operator,
            upper: value,
          },
          text: ABSOLUTE_INEQUALITY_TEXT.absoluteValueWithin,
          parameters,
        }
      : {
          line: {
            kind: 'or',
            parts: [
              createRelation(inside, reverseOperator(operator), opposite),
              createRelation(inside, operator, value),
            ],
          },
          text: ABSOLUTE_INEQUALITY_TEXT.absoluteValueBeyond,
          parameters,
        },
  );
  return findIntervals(derivation, variable);
}

function addConclusion(
  derivation: Derivation,
  variable: string,
  statement: Junction | Between,
  intervals: Interval[],
): Interval[] {
  const line = writeStatement(intervals, variable);
  if (formatText(line) !== formatText(derivation.line) || derivation.line !== statement) {
    const isReordered = statement.kind === 'between' && line.kind === 'between';
    const intersectionText = isReordered
      ? INEQUALITY_TEXT.writeAscending
      : INEQUALITY_TEXT.intersectParts;
    const text = statement.kind === 'or' ? INEQUALITY_TEXT.uniteParts : intersectionText;
    derivation.addStep({ line, comparedLine: statement, text, parameters: { result: line } });
  }
  return intervals;
}

function solveJunction(derivation: Derivation, variable: string, junction: Junction): Interval[] {
  const sets = junction.parts.map((part) => {
    if (part.kind === 'relation' && part.left.kind === 'variable' && readNumeral(part.right)) {
      if (part.operator === '=') return [createPointInterval(part.right)];
      return part.operator === '≠'
        ? splitNumberLine([part.right])
        : createRay(getOrderOperator(part), part.right);
    }
    startCase(derivation, part);
    return findIntervals(derivation, variable);
  });
  return addConclusion(
    derivation,
    variable,
    junction,
    junction.kind === 'or' ? uniteIntervals(sets.flat()) : sets.reduce(intersectIntervals),
  );
}

function getBetween({ line }: Derivation): Between {
  assertSupported(line.kind === 'between', 'a double inequality');
  return line;
}

function simplifyBetween(derivation: Derivation): Between {
  applyRules(derivation, ALGEBRA_RULES);
  return getBetween(derivation);
}

/** Works out all three parts of the current double inequality in one step. */
function computeParts(derivation: Derivation): Between {
  const between = getBetween(derivation);
  const result = mapChildren(between, (part) =>
    writePolynomial(requirePolynomial(part), derivation),
  );
  if (formatText(result) !== formatText(between))
    derivation.addStep({
      line: result,
      text: INEQUALITY_TEXT.computeParts,
      parameters: { result },
    });
  return result;
}

/** Solves "a < linear expression < b" by working on all three parts at once. */
function solveLinearBetween(derivation: Derivation, variable: string): Interval[] {
  let between = simplifyBetween(derivation);
  const constant = getTerms(between.middle).find((term) => !containsVariable(term));
  if (constant) {
    const opposite = { ...createOpposite(constant) };
    derivation.addStep({
      line: mapChildren(between, (part) => createSum([...getTerms(part), opposite])),
      changedNodes: [opposite],
      text:
        constant.kind === 'negation'
          ? INEQUALITY_TEXT.addToAllParts
          : INEQUALITY_TEXT.subtractFromAllParts,
      parameters: { term: removeSign(constant) },
    });
    between = computeParts(derivation);
  }
  const { coefficient, factors } = splitTerm(between.middle);
  if (!coefficient.equals(1)) {
    const number = derivation.createNumeral(coefficient);
    const getOperator = (operator: OrderOperator): OrderOperator =>
      isNegative(coefficient) ? reverseOperator(operator) : operator;
    derivation.addStep({
      line: {
        ...mapChildren(between, (part) =>
          createQuotient(part, number, coefficient.d === 1n ? 'fraction' : 'obelus'),
        ),
        middle: createProduct(factors),
        lowerOperator: getOperator(between.lowerOperator),
        upperOperator: getOperator(between.upperOperator),
      },
      changedNodes: [number],
      text: isNegative(coefficient)
        ? INEQUALITY_TEXT.divideAllPartsAndReverse
        : INEQUALITY_TEXT.divideAllParts,
      parameters: { number },
    });
    between = computeParts(derivation);
  }
  assertSupported(between.middle.kind === 'variable', 'an isolated variable');
  const intervals = intersectIntervals(
    createRay(reverseOperator(between.lowerOperator), between.lower),
    createRay(between.upperOperator, between.upper),
  );
  return addConclusion(derivation, variable, between, intervals);
}

function solveBetween(derivation: Derivation, variable: string, between: Between): Interval[] {
  const { lower, lowerOperator, middle, upperOperator, upper } = between;
  const hasSumInNumerator = containsNode(
    middle,
    (node) =>
      node.kind === 'quotient' && containsNode(node.numerator, ({ kind }) => kind === 'sum'),
  );
  if (
    getExactValue(lower) &&
    getExactValue(upper) &&
    !hasSumInNumerator &&
    getDegree(readPolynomial(middle) ?? []) === 1
  ) {
    return solveLinearBetween(derivation, variable);
  }
  const line: Junction = {
    kind: 'and',
    parts: [
      createRelation(lower, lowerOperator, middle),
      createRelation(middle, upperOperator, upper),
    ],
  };
  derivation.addStep({ line, text: INEQUALITY_TEXT.splitDoubleInequality });
  return solveJunction(derivation, variable, line);
}

/** Solves the current inequality, or compound of inequalities, and leaves its solution as the current line. */
export function findIntervals(derivation: Derivation, variable: string): Interval[] {
  const { line } = derivation;
  if (line.kind === 'and' || line.kind === 'or') return solveJunction(derivation, variable, line);
  if (line.kind === 'between') return solveBetween(derivation, variable, line);
  const relation = getRelation(derivation);
  if (relation.operator === '≠' && isSolvedFor(relation, variable))
    return splitNumberLine([relation.right]);
  getOrderOperator(relation);
  if (hasOneAbsoluteValueTerm(relation)) return solveAbsoluteValue(derivation, variable);
  if (needsAbsoluteValueCases(relation)) return solveByAbsoluteValueCases(derivation, variable);
  const difference = readDifference(relation);
  if (difference && getDegree(difference) <= 1) return solveLinear(derivation, variable);
  return canUseSignChart(relation, variable)
    ? solveBySignChart(derivation, variable)
    : solveByTestPoints(derivation, variable);
}
