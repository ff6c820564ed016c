import { ROOT_TEXT } from '../../../locales/equations/roots';
import { TRIGONOMETRIC_EQUATION_TEXT } from '../../../locales/equations/trigonometric';
import {
  createCall,
  createConstant,
  createEquation,
  createProduct,
  createQuotient,
  createRational,
  createRelation,
  createSum,
  createVariable,
} from '../../../math/builders';
import { getExactValue } from '../../../math/exact-value';
import type { Expression, Relation } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { getVariables, isNumber, isStatement, replaceNodes } from '../../../math/tree';
import { createEstimate } from '../../../verifier/estimate';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { evaluateStatement } from '../../../verifier/evaluate-statement';
import { getRelations, getResidual } from '../../../verifier/line-features';
import { findSignChanges } from '../../../verifier/polynomial';
import { copySign, removeSign } from '../../arithmetic/signs';
import { assertSupported } from '../../core/assert-supported';
import { Derivation } from '../../core/derivation';
import { createLineAnswer } from '../../core/draft-solution';
import { createFunctionGraph } from '../../core/function-graph';
import { isComplexValue } from '../../core/inspect-line';
import { joinAnswers } from '../../core/join-answers';
import type { MethodResult, Problem } from '../../core/method';
import { getOnlyItem } from '../../core/only-item';
import { roundExpression } from '../../core/round-line';
import { createJunction } from '../../core/statements';
import { createBound, createScanGrid, type Interval } from '../../inequalities/intervals';
import { createRadianForm } from '../../symbolic/create-form';
import { simplifyExpression } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { readAngle, type Angle } from '../../trigonometry/angle';
import { approximateRoots } from '../approximate-roots';
import { sortRoots } from '../check-roots';
import {
  writeFamily,
  writeInUnit,
  type AngleFamily,
  type TrigonometricContext,
} from './basic-equations';
import { findFamilies } from './find-families';
import { getTrigonometricCalls } from './identities';

const MAX_SOLUTION_COUNT = 24;
const DEFAULT_DEGREE_PLACES = 2;
const SCAN_STEP_COUNT = 720;
const TOLERANCE = 1e-9;
const GENERAL_THEN_LISTED =
  /\b(?:all|general)\b.*\b(?:then|and) (?:list|find|give|state) (?:those|the)\b/i;
/** Enough periods of a family to meet each position in which the equation can be undefined. */
const TESTED_PERIOD_COUNT = 12;

function isSolution(equation: Relation, variable: string, angle: number): boolean {
  return (
    evaluateStatement(equation, { [variable]: createEstimate(angle, TOLERANCE) }) === true &&
    Math.abs(evaluateNumeric(getResidual(equation), { [variable]: angle + TOLERANCE })) < 1e-3
  );
}

function listMembers({ start, period }: AngleFamily, { lower, upper }: Interval): Expression[] {
  const [origin, length] = [evaluateNumeric(start), evaluateNumeric(period)];
  const firstIndex = Math.ceil(
    (lower.value - origin) / length + (lower.isClosed ? -TOLERANCE : TOLERANCE),
  );
  const lastIndex = Math.floor(
    (upper.value - origin) / length + (upper.isClosed ? TOLERANCE : -TOLERANCE),
  );
  assertSupported(lastIndex - firstIndex < MAX_SOLUTION_COUNT, 'a short list of solutions');
  return Array.from({ length: Math.max(0, lastIndex - firstIndex + 1) }, (_item, index) =>
    simplifyExpression(
      createSum([start, createProduct([createRational(firstIndex + index), period])]),
    ),
  );
}

/** Scans `domain` for a change of sign that is neither a pole nor one of `roots`. */
function hasMissedRoot(
  equation: Relation,
  variable: string,
  domain: Interval,
  roots: Expression[],
): boolean {
  const positions = roots.map((root) => evaluateNumeric(root));
  const stepSize = (domain.upper.value - domain.lower.value) / SCAN_STEP_COUNT;
  const evaluateAt = (position: number): number =>
    evaluateNumeric(getResidual(equation), { [variable]: position });
  return findSignChanges(evaluateAt, createScanGrid(domain, SCAN_STEP_COUNT)).some(
    (position) =>
      isSolution(equation, variable, position) &&
      !positions.some((other) => Math.abs(other - position) < stepSize),
  );
}

/** Writes "variable = angle". Degrees that are not exact, and radians on request, are rounded. */
function writeSolution(
  angle: Expression,
  { variable, unit }: TrigonometricContext,
  decimalPlaces: number | null,
): Relation {
  const unknown = createVariable(variable);
  const isExact = readAngle(angle) !== null;
  if (unit === 'degrees' && !isExact) {
    const degrees = createQuotient(
      createProduct([createRational(180), angle]),
      createConstant('pi'),
    );
    const rounded = roundExpression(degrees, decimalPlaces ?? DEFAULT_DEGREE_PLACES);
    return createRelation(
      unknown,
      '≈',
      copySign(rounded, createCall('degrees', removeSign(rounded))),
    );
  }
  const isRounded = unit === 'radians' && decimalPlaces !== null && evaluateNumeric(angle) !== 0;
  return isRounded
    ? createRelation(unknown, '≈', roundExpression(angle, decimalPlaces))
    : createEquation(unknown, writeInUnit(angle, unit));
}

export function listSolutions(
  equation: Relation,
  variable: string,
  families: AngleFamily[],
  domain: Interval,
): Expression[] {
  const members = sortRoots(families.flatMap((family) => listMembers(family, domain)));
  return members.filter((root) => isSolution(equation, variable, evaluateNumeric(root)));
}

function stateSolutionsInDomain(
  equation: Relation,
  families: AngleFamily[],
  domain: Interval,
  context: TrigonometricContext,
  decimalPlaces: number | null,
): void {
  const { derivation, variable } = context;
  const roots = listSolutions(equation, variable, families, domain);
  const line = createJunction(
    'or',
    roots.map((root) => writeSolution(root, context, decimalPlaces)),
  );
  const markers = roots.map((root) => ({
    x: evaluateNumeric(root),
    y: 0,
    label: '',
    isOpen: false,
  }));
  const isDrawn =
    context.unit === 'radians' &&
    getTrigonometricCalls(equation).every(({ name }) => name === 'sin' || name === 'cos');
  const curves = [
    { expression: isNumber(equation.right, 0) ? equation.left : getResidual(equation) },
  ];
  derivation.addStep({
    line,
    relation: 'start',
    claim: !hasMissedRoot(equation, variable, domain, roots),
    diagram: isDrawn
      ? createFunctionGraph({
          variable,
          curves,
          markers,
          domain: { from: domain.lower.value, to: domain.upper.value },
        })
      : undefined,
    text: roots.length > 0 ? TRIGONOMETRIC_EQUATION_TEXT.keepInterval : ROOT_TEXT.stateNoSolution,
    parameters: { result: line },
  });
}

function stateGeneralSolution(
  equation: Relation,
  families: AngleFamily[],
  context: TrigonometricContext,
  decimalPlaces: number | null,
): void {
  const { derivation, variable, unit } = context;
  const validFamilies = families.filter(({ start, period }) => {
    const results = Array.from({ length: TESTED_PERIOD_COUNT }, (_item, index) =>
      isSolution(equation, variable, evaluateNumeric(start) + index * evaluateNumeric(period)),
    );
    assertSupported(
      new Set(results).size === 1,
      'a family that is wholly inside or outside the domain',
    );
    return results[0];
  });
  const parts = validFamilies.map(({ start, period }) => {
    const solution = writeSolution(start, context, decimalPlaces);
    return { ...solution, right: writeFamily({ start: solution.right, period }, variable, unit) };
  });
  const line = createJunction('or', parts);
  const turn = {
    lower: createBound(createRational(0), true),
    upper: createBound(writeForm(createRadianForm(360)), true),
  };
  derivation.addStep({
    line,
    relation: 'start',
    claim: !hasMissedRoot(
      equation,
      variable,
      turn,
      validFamilies.flatMap((family) => listMembers(family, turn)),
    ),
    text: parts.length > 0 ? ROOT_TEXT.stateSolutions : ROOT_TEXT.stateNoSolution,
    parameters: { result: line },
  });
}

/** Gives the solutions in `domain`, whose bounds are in radians, or the general solution with no domain. */
export function solveTrigonometricEquation(
  equation: Relation,
  { learner, decimalPlaces, sourceText }: Problem,
  domain: Interval | null,
  unit: Angle['unit'],
): MethodResult | null {
  const variable = getOnlyItem(getVariables(equation));
  if (!variable || isComplexValue(equation)) return null;
  const context = { derivation: new Derivation(learner, equation), variable, unit };
  const families = findFamilies(context);
  const { derivation } = context;
  const asksForBoth = domain !== null && GENERAL_THEN_LISTED.test(sourceText);
  if (!domain || asksForBoth) stateGeneralSolution(equation, families, context, decimalPlaces);
  const generalAnswers = asksForBoth ? [createLineAnswer(derivation.line, learner.language)] : [];
  if (domain) stateSolutionsInDomain(equation, families, domain, context, decimalPlaces);
  const removeDegreeSign = (node: Expression): Expression | null =>
    node.kind === 'call' && node.name === 'degrees' ? node.argument : null;
  const angles = isStatement(derivation.line)
    ? getRelations(derivation.line).map(({ right }) => right)
    : [];
  const hasInverseFunction =
    domain !== null &&
    decimalPlaces === null &&
    !angles.every((angle) => readAngle(angle) ?? getExactValue(angle));
  const approximation = hasInverseFunction ? approximateRoots(derivation, angles) : undefined;
  const { values } = createLineAnswer(
    replaceNodes(derivation.line, removeDegreeSign),
    learner.language,
  );
  return {
    derivation,
    topicIds: ['trigonometry'],
    problemMarkup: formatTex(equation),
    answer: {
      ...joinAnswers([
        ...generalAnswers,
        approximation ?? createLineAnswer(derivation.line, learner.language),
      ]),
      values,
      isRounded: true,
    },
  };
}
