import { createCall, createRational } from '../../../math/builders';
import { containsVariable, getTerms } from '../../../math/tree';
import { isPeriodic } from '../../../verifier/line-features';
import type { MethodResult, Problem } from '../../core/method';
import { readNumeral } from '../../core/numeral';
import { createBound, type Bound, type Interval } from '../../inequalities/intervals';
import { hasDegreeSign } from '../../trigonometry/angle';
import type { ProseToken } from '../prose/prose-request';
import {
  asksForSolutions,
  getNamedUnknowns,
  readSolvingRequest,
  SOLVING_KEYWORDS,
  STATEMENT_OPERANDS,
  type SolvingKeyword,
} from '../prose/solving-request';
import { assertSupported, isEquation, requireValue } from '../strategy';
import { getTrigonometricCalls } from './identities';
import { solveTrigonometricEquation } from './solve-trigonometric';

const FUNCTION_NAME = /sin|sen|cos|tan|sec|csc|cot/i;
const KEYWORDS = [
  ...SOLVING_KEYWORDS,
  'degrees',
  'radians',
  'acute',
  'factoring',
  'formula',
  'graphing',
  'substitution',
] as const;
/** A whole bound of at least this size is in degrees, even with no sign. */
const MIN_DEGREE_BOUND = 90;

/** Reads "[0, 2π)", "(0, π)" or "0 ≤ θ < 2π". */
function readDomain(token: ProseToken<SolvingKeyword>): Interval[] {
  if (token.kind === 'interval') return [token.interval];
  if (token.kind === 'tuple') {
    const [lower, upper, ...others] = token.coordinates.map((bound) => createBound(bound, false));
    return [
      requireValue(lower && upper && others.length === 0 ? { lower, upper } : null, 'an interval'),
    ];
  }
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

export function solveTrigonometricRequest(problem: Problem): MethodResult | null {
  const request = FUNCTION_NAME.test(problem.sourceText) ? readSolvingRequest(problem) : null;
  if (!request?.hasOnly(KEYWORDS, [...STATEMENT_OPERANDS, 'interval', 'tuple'])) return null;
  const [equation, ...others] = request.statements.filter(({ kind }) => kind !== 'between');
  if (!isEquation(equation) || others.length > 0 || !isPeriodic(equation)) return null;
  const unknowns = getNamedUnknowns(request);
  const isRequested =
    asksForSolutions(problem) || unknowns.length > 0 || request.keywords.length === 0;
  if (!isRequested || !unknowns.every((name) => containsVariable(equation, name))) return null;

  const domains = request.tokens.flatMap(readDomain).map(markDegrees);
  if (request.hasKeyword('acute')) {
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
  return solveTrigonometricEquation(
    equation,
    problem,
    domain,
    usesDegrees && !request.hasKeyword('radians') ? 'degrees' : 'radians',
  );
}
