import { TANGENT_TEXT } from '../../../locales/calculus/tangents';
import { createEquation, createSum } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import {
  containsVariable,
  getVariables,
  isAbsoluteValue,
  substituteVariable,
} from '../../../math/tree';
import { createPointAnswer } from '../../analytic-geometry/points';
import { Derivation } from '../../core/derivation';
import type { MethodResult, Problem } from '../../core/method';
import { compileClause } from '../../core/request-text';
import { createForm, tryCreateForm } from '../../symbolic/create-form';
import { ONE_FORM, getRational, getSingleTerm, isDivisor, listFactors } from '../../symbolic/form';
import { multiplyForms } from '../../symbolic/multiply-forms';
import { factorForm, simplifyExpression } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { ZERO, createDerivative, hasCalculusOperation } from '../expressions';
import { Statements, createRequest } from '../reader/statements';
import { solveForRoots } from '../solve-for-roots';
import { differentiateLine } from './explicit';
import { readCurve } from './read-curve';

const HAS_KEYWORD = /horizontal|critical|stationary|criticos|水平|驻点|क्षैतिज|क्रांतिक/i;
const HORIZONTAL_TANGENT = compileClause(
  '(?:is |are )?horizontal(?=[.?]|$)|(?:is|are) horizontal|(?:has |have )?(?:an? )?horizontal(?= tangent)',
  'es horizontal|(?<=tangente )horizontal|水平(?:的)?(?=切线)|(?<=切线)水平|क्षैतिज',
);

const CRITICAL_POINTS = compileClause(
  '(?:critical|stationary) (?:points?|numbers?)|(?:puntos|números) críticos|驻点|क्रांतिक बिंदु',
);

const POSITION_QUESTION = compileClause(
  String.raw`(?:what|which) (?:x-)?values?(?: of x)?|x-coordinates?|values?\(s\)|points?\(s\)|does|locate|if any|domains?(?= of)`,
);

const TANGENT = compileClause('tangents?|(?:recta )?tangente|切线|स्पर्श ?रेखा');
const ASKS_FOR_POINTS = /\bpoints?\b|puntos?|的点|बिंदु/i;
const STATIONARY_POINTS = /(?<!x-(?:coordinate|value)s? of (?:the )?)stationary points?/i;
const ASKS_FOR_OTHER = /\bequations? (?:of|for) |ecuacion|方程|समीकरण/i;

/** A root, a fractional power or an absolute value may give a critical point with no derivative. */
function hasCorner(expression: Expression): boolean {
  return listFactors(createForm(expression)).some(
    ({ base, exponent }) =>
      containsVariable(base) && (isAbsoluteValue(base) || getRational(exponent)?.d !== 1n),
  );
}

/** Returns the factors of `derivative` that can be 0: no denominator, exponential or constant. */
function getVanishingPart(derivative: Expression): Expression {
  const factors = getSingleTerm(factorForm(createForm(derivative)))?.factors ?? [];
  const kept = factors.filter((factor) => !isDivisor(factor) && containsVariable(factor.base));
  const isAllKept = factors.every((factor) => kept.includes(factor));
  return isAllKept
    ? derivative
    : writeForm(multiplyForms(ONE_FORM, ...kept.map(({ base }) => createForm(base))));
}

/** Finds where the derivative of one function is 0. */
export function solveStationaryProblem(problem: Problem): MethodResult | null {
  const { text, sourceText, learner } = problem;
  if (!HAS_KEYWORD.test(text) || ASKS_FOR_OTHER.test(sourceText)) return null;
  const request = createRequest(text);
  const isCritical = request.takeClauses(CRITICAL_POINTS);
  if (!isCritical && !(request.takeClauses(HORIZONTAL_TANGENT) && request.takeClauses(TANGENT)))
    return null;
  request.takeClauses(POSITION_QUESTION);
  const statements = new Statements(request);
  statements.takeMentions();
  statements.takeAll(/^x$/);
  const reading = readCurve(statements.takeRest(), {
    name: undefined,
    variable: undefined,
    hasOperator: false,
  });
  if (reading?.curve.kind !== 'explicit') return null;
  const {
    variable,
    curve: { operand },
  } = reading;
  if (
    hasCalculusOperation(operand) ||
    getVariables(operand).length !== 1 ||
    (isCritical && hasCorner(operand))
  )
    return null;

  const derivation = new Derivation(learner, createDerivative(operand, variable));
  const derivative = differentiateLine(derivation);
  const vanishingPart = getVanishingPart(derivative);
  if (!containsVariable(vanishingPart)) return null;
  derivation.addStep({
    line: createEquation(derivative, ZERO),
    relation: 'start',
    text: TANGENT_TEXT.setToZero,
  });
  const equation = createEquation(vanishingPart, ZERO);
  if (vanishingPart !== derivative)
    derivation.addStep({
      line: equation,
      relation: 'implies',
      text: TANGENT_TEXT.keepVanishingFactors,
    });
  const roots = solveForRoots(derivation, equation, problem);
  const evaluateAt = (expression: Expression, root: Expression): Expression =>
    substituteVariable(expression, variable, root);
  if (
    roots.length === 0 ||
    !roots.every((root) => tryCreateForm(evaluateAt(createSum([operand, derivative]), root)))
  )
    return null;
  // A critical point is a value of the variable, and a stationary point is a point of the graph.
  if (!(isCritical ? STATIONARY_POINTS : ASKS_FOR_POINTS).test(text))
    return { derivation, topicIds: ['derivatives'], problemMarkup: null };

  const points = roots.map((position) => {
    const height = simplifyExpression(evaluateAt(operand, position));
    derivation.addStep({
      text: TANGENT_TEXT.findPoint,
      parameters: { position, height },
      claim: createEquation(evaluateAt(operand, position), height),
    });
    return { x: position, y: height };
  });
  return {
    derivation,
    topicIds: ['derivatives'],
    problemMarkup: null,
    answer: createPointAnswer(points),
  };
}
