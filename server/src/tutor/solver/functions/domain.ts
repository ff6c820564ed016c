import Fraction from 'fraction.js';
import { DOMAIN_TEXT } from '../../locales/functions/domains';
import { createRational, createRelation, createVariable } from '../../math/builders';
import type { Expression, Statement } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import {
  containsVariable,
  getFactors,
  getNodes,
  getVariables,
  substituteVariable,
} from '../../math/tree';
import { evaluateNode, evaluateNumeric } from '../../verifier/evaluate';
import { removeSign } from '../arithmetic/signs';
import type { Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { findCandidateRoots } from '../equations/find-roots';
import { writeSetBuilder } from '../equations/solution-sets';
import { getEvenRadicand } from '../expressions/assumptions';
import type { Piece } from '../expressions/read-givens';
import { findIntervals } from '../inequalities/find-intervals';
import {
  createBound,
  createNumberLine,
  formatIntervals,
  intersectIntervals,
  REAL_LINE,
  uniteIntervals,
  writeStatement,
  type Interval,
} from '../inequalities/intervals';
import { areIdentical, splitPower } from '../polynomials/powers';
import type { Subject } from './finding';

const UNRESTRICTED_CALLS = ['abs', 'sin', 'cos', 'arctan', 'arccot', 'sinh', 'cosh', 'tanh'];
const ZERO_TOLERANCE = 1e-9;
const ZERO = createRational(0);

interface Requirement {
  kind: 'divisor' | 'radicand' | 'dividingRadicand' | 'logarithm' | 'inverseSine';
  part: Expression;
}

/** A product or a root is 0 only where one of its factors or its radicand is. */
function readDivisorRequirements(divisor: Expression): Requirement[] {
  return getFactors(removeSign(divisor)).flatMap((factor): Requirement[] => {
    const radicand = getEvenRadicand(factor);
    if (radicand) return [{ kind: 'dividingRadicand', part: radicand }];
    const part = factor.kind === 'root' ? factor.radicand : splitPower(factor).base;
    return [{ kind: 'divisor', part }];
  });
}

function readRequirements(node: Expression): Requirement[] {
  if (!containsVariable(node)) return [];
  const radicand = getEvenRadicand(node);
  if (node.kind === 'quotient') return readDivisorRequirements(node.denominator);
  if (node.kind === 'logarithm') return [{ kind: 'logarithm', part: node.argument }];
  if (node.kind === 'power' && readNumeral(node.exponent)?.value.lte(0))
    return readDivisorRequirements(node);
  if (radicand) return [{ kind: 'radicand', part: radicand }];
  if (node.kind === 'call' && ['arcsin', 'arccos'].includes(node.name)) {
    return [{ kind: 'inverseSine', part: node.argument }];
  }
  const isUnknown =
    node.kind === 'power'
      ? !readNumeral(node.exponent) && !(evaluateNumeric(node.base) > 0)
      : (node.kind === 'call' && !UNRESTRICTED_CALLS.includes(node.name)) || 'variable' in node;
  if (isUnknown) throw new MathError('unsupported', `The domain of a ${node.kind} node is unknown`);
  return [];
}

function listRequirements(expression: Expression): Requirement[] {
  const all = getNodes(expression)
    .flatMap(readRequirements)
    .filter(({ part }) => containsVariable(part));
  const isCoveredBy = (requirement: Requirement, other: Requirement): boolean =>
    areIdentical(requirement.part, other.part) &&
    (requirement.kind === other.kind ||
      (requirement.kind === 'radicand' && other.kind === 'dividingRadicand'));
  return all.filter(
    (requirement, index) => all.findIndex((other) => isCoveredBy(requirement, other)) === index,
  );
}

function excludePoints(points: Expression[]): Interval[] {
  return points.reduce(
    (intervals, point) =>
      intersectIntervals(intervals, [
        { ...REAL_LINE, upper: createBound(point, false) },
        { ...REAL_LINE, lower: createBound(point, false) },
      ]),
    [REAL_LINE],
  );
}

function solveRequirement(
  derivation: Derivation,
  { kind, part }: Requirement,
  variable: string,
): Interval[] {
  const line: Statement =
    kind === 'inverseSine'
      ? {
          kind: 'between',
          lower: createRational(-1),
          lowerOperator: '≤',
          middle: part,
          upperOperator: '≤',
          upper: createRational(1),
        }
      : createRelation(
          part,
          ({ divisor: '=', radicand: '≥', dividingRadicand: '>', logarithm: '>' } as const)[kind],
          ZERO,
        );
  derivation.addStep({ line, relation: 'start', text: DOMAIN_TEXT[kind], parameters: { part } });
  if (kind !== 'divisor') return findIntervals(derivation, variable);
  const isZeroOfPart = (root: Expression): boolean =>
    Math.abs(evaluateNumeric(substituteVariable(part, variable, root))) < ZERO_TOLERANCE;
  return excludePoints(
    part.kind === 'variable'
      ? [ZERO]
      : findCandidateRoots(derivation, variable).filter(isZeroOfPart),
  );
}

/** Returns the inputs that `condition` allows, without steps. */
function readConditionIntervals(
  condition: Statement | null,
  variable: string,
  { learner }: Derivation,
): Interval[] {
  if (!condition || condition.kind === 'truth') return [REAL_LINE];
  if (condition.kind === 'relation' && condition.left.kind === 'variable') {
    const bound = createBound(condition.right, true);
    if (condition.operator === '≠') return excludePoints([condition.right]);
    if (condition.operator === '=') return [{ lower: bound, upper: bound }];
  }
  return findIntervals(new Derivation(learner, condition), variable);
}

export function containsValue(intervals: Interval[], value: number): boolean {
  return intervals.some(
    ({ lower, upper }) =>
      (value > lower.value || (value === lower.value && lower.isClosed)) &&
      (value < upper.value || (value === upper.value && upper.isClosed)),
  );
}

/** Evaluates `expression` at each bound, near it and on a grid, and compares with `intervals`. */
function checkDomain(expression: Expression, variable: string, intervals: Interval[]): boolean {
  const bounds = intervals.flatMap(({ lower, upper }) => [lower, upper]).filter(({ node }) => node);
  const inputs = [
    ...bounds.flatMap(({ value }) => [value - 0.01, value + 0.01]),
    ...Array.from({ length: 41 }, (_item, index) => index / 2 - 10),
  ].map((value) => createBound(createRational(new Fraction(Math.round(value * 1e4), 1e4)), true));
  return [...bounds, ...inputs].every(({ node, value }) => {
    const output = evaluateNode(substituteVariable(expression, variable, node ?? ZERO), {});
    return output === 'unknown' || (output !== 'undefined') === containsValue(intervals, value);
  });
}

/** Finds where `expression` has a real value. With a restriction, only the allowed inputs count. */
export function findDomain(
  derivation: Derivation,
  { expression, variable, restriction }: Subject,
): Interval[] {
  if (getVariables(expression).some((name) => name !== variable)) {
    throw new MathError('unsupported', 'The function has a second variable');
  }
  const requirements = listRequirements(expression);
  const natural = requirements
    .map((requirement) => solveRequirement(derivation, requirement, variable))
    .reduce(intersectIntervals, [REAL_LINE]);
  if (!checkDomain(expression, variable, natural)) {
    throw new MathError('unsupported', 'The domain disagrees with sampled values');
  }
  if (requirements.length === 0) {
    derivation.addStep({ line: expression, relation: 'start', text: DOMAIN_TEXT.noRestriction });
  }
  return intersectIntervals(natural, readConditionIntervals(restriction, variable, derivation));
}

/** Writes a line that only lacks points as "x ≠ 2 and x ≠ 3". */
function writeSetStatement(intervals: Interval[], variable: string): Statement {
  const gaps = intervals
    .slice(1)
    .flatMap(({ lower }, index) =>
      lower.node && lower.value === intervals[index]?.upper.value
        ? [createRelation(createVariable(variable), '≠', lower.node)]
        : [],
    );
  const isUnbounded = !intervals[0]?.lower.node && !intervals.at(-1)?.upper.node;
  return isUnbounded && gaps.length > 0 && gaps.length === intervals.length - 1
    ? { kind: 'and', parts: gaps }
    : writeStatement(intervals, variable);
}

/** Answers in interval notation, followed by the same set as a statement. */
export function createSetAnswer(
  intervals: Interval[],
  variable: string,
  { learner }: Derivation,
  usesSetBuilder = false,
): Answer {
  if (intervals.length === 0) throw new MathError('unsupported', 'The set is empty');
  const statement = writeSetStatement(intervals, variable);
  const values = [formatAscii(statement)];
  if (usesSetBuilder) return { values, ...writeSetBuilder(variable, statement, learner.language) };
  const { text, markup } = formatIntervals(intervals);
  const isList = statement.kind === 'and' || statement.kind === 'truth';
  return {
    values,
    text: isList ? `${text} (${formatText(statement, learner.language)})` : text,
    markup,
  };
}

function concludeDomain(
  derivation: Derivation,
  intervals: Interval[],
  { variable, usesSetBuilder }: Pick<Subject, 'variable' | 'usesSetBuilder'>,
): Answer {
  const answer = createSetAnswer(intervals, variable, derivation, usesSetBuilder);
  const { text, markup } = formatIntervals(intervals);
  derivation.addStep({
    markup,
    // findDomain has compared the set with sampled values.
    claim: true,
    diagram: createNumberLine(intervals),
    text: DOMAIN_TEXT.writeDomain,
    parameters: { intervals: text },
  });
  return answer;
}

export function answerDomain(derivation: Derivation, subject: Subject): Answer {
  return concludeDomain(derivation, findDomain(derivation, subject), subject);
}

export function answerPiecewiseDomain(
  derivation: Derivation,
  pieces: Piece[],
  variable: string,
): Answer {
  const parts = pieces.map(({ body, condition }) => {
    const subject = { name: 'f', variable, expression: body, restriction: condition };
    return findDomain(new Derivation(derivation.learner), subject);
  });
  derivation.addStep({
    markup: parts.map((part) => formatIntervals(part).markup).join(' \\cup '),
    text: DOMAIN_TEXT.joinPieces,
  });
  return concludeDomain(derivation, uniteIntervals(parts.flat()), { variable });
}
