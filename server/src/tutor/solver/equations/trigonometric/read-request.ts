import { getGradeLevel } from '../../../learner';
import { TRIGONOMETRIC_EQUATION_TEXT } from '../../../locales/equations/trigonometric';
import { createCall, createRational } from '../../../math/builders';
import type { Relation } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { formatText } from '../../../math/format-text';
import { containsVariable, getTerms } from '../../../math/tree';
import { isPeriodic } from '../../../verifier/line-features';
import { assertSupported, requireValue } from '../../core/assert-supported';
import type { MethodResult, Problem } from '../../core/method';
import { readNumeral } from '../../core/numeral';
import { createProblem } from '../../core/read-problem';
import { isEquation } from '../../core/statements';
import { readInterval } from '../../inequalities/interval-sets';
import { createBound, type Bound, type Interval } from '../../inequalities/intervals';
import { solveTrigonometricInequality } from '../../inequalities/trigonometric-inequalities';
import { hasDegreeSign } from '../../trigonometry/angle';
import type { ProseToken } from '../prose/prose-request';
import {
  asksForSolutions,
  getNamedUnknowns,
  readSolvingRequest,
  SOLVING_KEYWORDS,
  STATEMENT_OPERANDS,
  type SolvingKeyword,
  type SolvingRequest,
} from '../prose/solving-request';
import { getTrigonometricCalls } from './identities';
import { solveTrigonometricEquation } from './solve-trigonometric';

const FUNCTION_NAME = /sin|sen|cos|tan|sec|csc|cot/i;
const ALL_SOLUTIONS = /\ball\b|general|todas|所有|全部|सभी/i;
const ANGLE_ROUNDINGS: [RegExp, string][] = [
  [/(?<=solutions) (?=to \d decimal)/i, ' and round '],
  [/(?<=round(?:ing)? )(?:the |your |all )?angles /i, ''],
  [/(?<=to the nearest )degree/i, 'whole number in degrees'],
  [/(?<=to the nearest )(?:0\.1°|tenth of a degree)/i, 'tenth in degrees'],
];
const RADIAN_GRADE_LEVEL = 11;
const KEYWORDS = [
  ...SOLVING_KEYWORDS,
  'degrees',
  'radians',
  'acute',
  'factoring',
  'formula',
  'graphing',
  'substitution',
  'intervalNotation',
] as const;
/** A whole bound of at least this size is in degrees, even with no sign. */
const MIN_DEGREE_BOUND = 90;

/** Reads "[0, 2π)", "(0, π)" or "0 ≤ θ < 2π". */
function readDomain(token: ProseToken<SolvingKeyword>): Interval[] {
  if (token.kind === 'interval' || token.kind === 'tuple')
    return [requireValue(readInterval(token), 'an interval')];
  if (token.kind !== 'statement' || token.statement.kind !== 'between') return [];
  const { lower, lowerOperator, middle, upperOperator, upper } = token.statement;
  assertSupported(
    middle.kind === 'variable' && '<≤'.includes(lowerOperator),
    'an ascending interval',
  );
  return [
    {
      lower: createBound(lower, lowerOperator === '≤'),
      upper: createBound(upper, upperOperator === '≤'),
    },
  ];
}

function markDegrees({ lower, upper }: Interval): Interval {
  const isUnmarked = upper.node?.kind === 'number' && upper.value >= MIN_DEGREE_BOUND;
  const mark = (bound: Bound): Bound =>
    isUnmarked && bound.node
      ? createBound(createCall('degrees', bound.node), bound.isClosed)
      : bound;
  return { lower: mark(lower), upper: mark(upper) };
}

/** Before radians are taught, and when "the angle" is asked for, the angle is that of a right triangle. */
function assumesAcuteAngle(
  equation: Relation,
  { sourceText, learner }: Problem,
  request: SolvingRequest,
): boolean {
  if (
    ALL_SOLUTIONS.test(sourceText) ||
    request.hasKeyword('radians') ||
    formatText(equation).includes('π')
  )
    return false;
  return getGradeLevel(learner.grade) < RADIAN_GRADE_LEVEL || /\bthe angle\b/i.test(sourceText);
}

/** Rewords a request to round angles as one to round the answer, which `Problem` understands. */
function rewordAngleRounding(problem: Problem): Problem {
  const text = ANGLE_ROUNDINGS.reduce(
    (result, [pattern, words]) => result.replace(pattern, words),
    problem.sourceText,
  );
  return text === problem.sourceText ? problem : createProblem(text, problem.learner);
}

export function solveTrigonometricRequest(givenProblem: Problem): MethodResult | null {
  if (!FUNCTION_NAME.test(givenProblem.sourceText)) return null;
  const problem = rewordAngleRounding(givenProblem);
  const request = readSolvingRequest(problem);
  if (!request?.hasOnly(KEYWORDS, [...STATEMENT_OPERANDS, 'interval', 'tuple'])) return null;
  const [equation, ...others] = request.statements.filter(({ kind }) => kind !== 'between');
  if (equation?.kind !== 'relation' || others.length > 0 || !isPeriodic(equation)) return null;
  const unknowns = getNamedUnknowns(request);
  const isRequested =
    asksForSolutions(problem) || unknowns.length > 0 || request.keywords.length === 0;
  if (!isRequested || !unknowns.every((name) => containsVariable(equation, name))) return null;

  const domains = request.tokens.flatMap(readDomain).map(markDegrees);
  const isAcuteAssumed = domains.length === 0 && assumesAcuteAngle(equation, problem, request);
  if (request.hasKeyword('acute') || isAcuteAssumed) {
    domains.push(
      markDegrees({
        lower: createBound(createRational(0), false),
        upper: createBound(createRational(90), false),
      }),
    );
  }
  const [domain = null, ...otherDomains] = domains;
  const isBounded =
    !domain ||
    (domain.lower.value < domain.upper.value &&
      Number.isFinite(domain.upper.value - domain.lower.value));
  if (otherDomains.length > 0 || !isBounded) return null;
  const usesDegrees =
    request.hasKeyword('degrees') ||
    [equation.left, equation.right, domain?.upper.node].some((node) => node && hasDegreeSign(node));
  // In "sin(x + 30) = 0.5" with degrees, the 30 has lost its sign.
  const hasUnmarkedOffset = getTrigonometricCalls(equation).some(({ argument }) =>
    getTerms(argument).some(readNumeral),
  );
  if (usesDegrees && hasUnmarkedOffset) return null;
  const unit = usesDegrees && !request.hasKeyword('radians') ? 'degrees' : 'radians';
  if (!isEquation(equation))
    return domain && !usesDegrees ? solveTrigonometricInequality(equation, problem, domain) : null;
  const result = solveTrigonometricEquation(equation, problem, domain, unit);
  if (!isAcuteAssumed) return result;
  result?.derivation.steps.unshift({
    markup: formatTex(equation),
    text: TRIGONOMETRIC_EQUATION_TEXT.assumeAcuteAngle,
  });
  return result?.answer?.values.length ? result : null;
}
