import Complex from 'complex.js';
import { getExactValue } from '../math/exact-value';
import type { Expression, Line } from '../math/expression';
import { containsNode, containsVariable, getNodes } from '../math/tree';
import type { Verification } from '../solution';
import { compareEstimates, isEstimate, type Comparison } from './estimate';
import { evaluateNode, type Scope } from './evaluate';
import { compareComplex, evaluateComplex, isComplex } from './evaluate-complex';
import {
  assumesPositiveVariables,
  getFreeVariables,
  hasOverlongNumber,
  introducesVariable,
  isIndefiniteIntegral,
} from './line-features';
import {
  MIN_MATCH_COUNT,
  createExtremeSamples,
  createFallbackSamples,
  createSamples,
  createScaledSample,
  type Sample,
} from './sampling';
import { combineVerifications, convertToVerification, softenRefutation } from './verdicts';

const INTEGRATION_CONSTANT = 'C';

/** Checks that two expressions have the same value wherever both are defined. */
export function compareExpressions(previous: Expression, current: Expression): Verification {
  const variables = getFreeVariables(previous, current);
  if (isAntiderivative(previous) || isAntiderivative(current)) {
    return compareAntiderivatives(previous, current);
  }
  if (variables.length === 0) return compareClosedExpressions(previous, current);
  if (hasOverlongNumber(previous) || hasOverlongNumber(current)) return 'unchecked';

  const verification =
    isComplex(previous) || isComplex(current)
      ? compareComplexSamples(previous, current, variables)
      : compareRealSamples(previous, current, variables);
  // A new variable may be a substitution, and "d/dx (y²)" may treat y as a function of x.
  const isOpenToInterpretation =
    verification === 'refuted' &&
    (introducesVariable(previous, current) || containsNode(previous, isImplicitDerivative));
  return isOpenToInterpretation ? 'unchecked' : verification;
}

function compareClosedExpressions(previous: Expression, current: Expression): Verification {
  const previousExact = getExactValue(previous);
  const currentExact = previousExact && getExactValue(current);
  if (previousExact && currentExact) {
    return previousExact.equals(currentExact) ? 'verified' : 'refuted';
  }
  if (isComplex(previous) || isComplex(current)) {
    return compareComplexSamples(previous, current, []);
  }
  const previousValue = evaluateNode(previous, {});
  const currentValue = evaluateNode(current, {});
  if (!isEstimate(previousValue) || currentValue === 'unknown') return 'unchecked';
  if (currentValue === 'undefined') {
    // Direct substitution into a limit, for one, may give 0/0 on purpose.
    return containsNode(previous, isCalculusOperation) ? 'unchecked' : 'refuted';
  }
  return convertToVerification(compareEstimates(previousValue, currentValue));
}

function compareRealSamples(
  previous: Expression,
  current: Expression,
  variables: string[],
): Verification {
  const compareAt = (scope: Scope): Comparison => {
    const previousValue = evaluateNode(previous, scope);
    const currentValue = evaluateNode(current, scope);
    if (!isEstimate(previousValue) || !isEstimate(currentValue)) return 'unknown';
    return compareEstimates(previousValue, currentValue);
  };
  const differences: Sample[] = [];
  const countMatches = (samples: Sample[]): number =>
    samples.filter((sample) => {
      const comparison = compareAt(sample.scope);
      if (comparison === 'different') differences.push(sample);
      return comparison === 'equal';
    }).length;

  let matchCount = countMatches(createSamples(variables, [previous, current]));
  if (matchCount < MIN_MATCH_COUNT) matchCount += countMatches(createFallbackSamples(variables));
  // The samples of a numeric limit are too far apart for an extreme parameter.
  const hasLimit = [previous, current].some((line) =>
    containsNode(line, ({ kind }) => kind === 'limit'),
  );
  if (!hasLimit) countMatches(createExtremeSamples(variables));

  if (differences.length === 0) return matchCount >= MIN_MATCH_COUNT ? 'verified' : 'unchecked';
  const holdsForPositiveVariables =
    matchCount > 0 &&
    differences.every((sample) => !sample.isPositive) &&
    [previous, current].some(assumesPositiveVariables);
  return holdsForPositiveVariables ? 'unchecked' : 'refuted';
}

function compareComplexSamples(
  previous: Expression,
  current: Expression,
  variables: string[],
): Verification {
  const verifications = [0, 1, 2].map((sampleIndex) => {
    const entries = Object.entries(createScaledSample(variables, sampleIndex).scope).map(
      ([name, sample]) => [name, new Complex(isEstimate(sample) ? sample.value : NaN, 0)] as const,
    );
    const scope = Object.fromEntries(entries);
    return convertToVerification(
      compareComplex(evaluateComplex(previous, scope), evaluateComplex(current, scope)),
    );
  });
  return combineVerifications(verifications);
}

function isCalculusOperation({ kind }: Expression): boolean {
  return kind === 'limit' || kind === 'derivative' || kind === 'integral';
}

function isImplicitDerivative(node: Line): boolean {
  return (
    node.kind === 'derivative' && getFreeVariables(node).some((name) => name !== node.variable)
  );
}

/** True for an indefinite integral, and for a function of one variable that ends in "+ C". */
function isAntiderivative(expression: Expression): boolean {
  if (containsNode(expression, isIndefiniteIntegral)) return true;
  const lastTerm = expression.kind === 'sum' ? expression.terms.at(-1) : undefined;
  if (lastTerm?.kind !== 'variable' || lastTerm.name !== INTEGRATION_CONSTANT) return false;
  const variables = getFreeVariables(expression).filter((name) => name !== INTEGRATION_CONSTANT);
  return variables.length === 1 && variables.every((name) => name === name.toLowerCase());
}

/** Two expressions differ by a constant when their derivatives are equal. */
function compareAntiderivatives(previous: Expression, current: Expression): Verification {
  const integrationVariables = new Set(
    [previous, current]
      .flatMap(getNodes)
      .flatMap((node) => (node.kind === 'integral' && !node.bounds ? [node.variable] : [])),
  );
  const variables = getFreeVariables(previous, current).filter(
    (name) => name !== INTEGRATION_CONSTANT,
  );
  const [variable, ...others] = integrationVariables.size > 0 ? integrationVariables : variables;
  if (variable === undefined || others.length > 0) return 'unchecked';

  const verification = compareRealSamples(
    { kind: 'derivative', operand: previous, variable },
    { kind: 'derivative', operand: current, variable },
    [...new Set([variable, ...getFreeVariables(previous, current)])],
  );
  const hasNewVariable = variables.some(
    (name) => name !== variable && !containsVariable(previous, name),
  );
  return hasNewVariable ? softenRefutation(verification) : verification;
}
