import type { RuleText, TextParameters } from '../../locales/rule-text';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { containsNode, containsVariable, getVariables, replaceNodes } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { createDecimalAnswer, getCurrentExpression, type Answer } from '../core/answers';
import { assertDefined } from '../core/assert-defined';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { assertLogarithmsDefined } from '../logarithms/methods';
import { containsImaginaryUnit } from '../radicals/radicand';
import { simplifyLine } from '../symbolic/simplify';
import { evaluateSpecialAngles } from '../trigonometry/evaluate-trigonometry';
import { isAlgebraic, isNonRealRoot, simplifyAlgebraically } from './simplify-expression';

const RELATIVE_TOLERANCE = 1e-9;
const SAMPLE_VALUE = 1.37;
const MIN_SHOWN_PLACES = 4;
const MAX_SHOWN_PLACES = 10;
const MAX_APPROXIMATED_VALUE = 1e8;

/** Evaluates the values first and the expression after, and compares with `substituted`. */
function checkSubstitution(
  expression: Expression,
  values: Map<string, Expression>,
  substituted: Expression,
): boolean | undefined {
  const sample = Object.fromEntries(
    getVariables(substituted).map((name, index) => [name, SAMPLE_VALUE + index]),
  );
  const scope = Object.fromEntries(
    [...values].map(([name, value]) => [name, evaluateNumeric(value, sample)]),
  );
  const [expected, actual] = [
    evaluateNumeric(expression, { ...sample, ...scope }),
    evaluateNumeric(substituted, sample),
  ];
  if (!Number.isFinite(expected)) return undefined;
  return Math.abs(expected - actual) <= RELATIVE_TOLERANCE * Math.max(1, Math.abs(expected));
}

export function substituteValues(
  expression: Expression,
  values: Map<string, Expression>,
): Expression {
  return replaceNodes(expression, (node) =>
    node.kind === 'variable' ? (values.get(node.name) ?? null) : null,
  );
}

function simplifySubstituted(derivation: Derivation): void {
  const line = getCurrentExpression(derivation);
  const hasDecimal = containsNode(line, (node) => readNumeral(node)?.form === 'decimal');
  const isIrrationalDecimal = hasDecimal && !containsVariable(line) && !getExactValue(line);
  if (isIrrationalDecimal && Number.isFinite(evaluateNumeric(line)))
    applyRules(derivation, ARITHMETIC_RULES);
  else if (isAlgebraic(line)) simplifyAlgebraically(derivation);
  else if (containsVariable(line)) simplifyLine(derivation);
  else evaluateSpecialAngles(derivation);
}

export interface Substitution {
  expression: Expression;
  values: Map<string, Expression>;
  text: RuleText;
  parameters: TextParameters;
  /** TeX to show before the substituted expression, such as "f(3)". */
  label?: string;
}

/** Adds a step that substitutes the values and the steps that simplify it. Returns the result. */
export function addEvaluation(
  derivation: Derivation,
  { expression, values, text, parameters, label }: Substitution,
): Expression {
  const line = substituteValues(expression, values);
  assertDefined(line);
  assertLogarithmsDefined(line);
  if (containsNode(line, isNonRealRoot)) {
    throw new MathError('undefined_value', 'An even root has a negative radicand');
  }
  const changedNodes = [...values.values()];
  derivation.addStep({
    line,
    relation: 'start',
    claim: checkSubstitution(expression, values, line),
    changedNodes,
    markup: label && `${label} = ${formatTex(line, changedNodes, derivation.learner.language)}`,
    text,
    parameters,
  });
  simplifySubstituted(derivation);
  return getCurrentExpression(derivation);
}

/** Keeps at least three significant digits of a small value. */
function countShownPlaces(value: number): number {
  const leadingDecimalIndex = -Math.floor(Math.log10(Math.abs(value)));
  return leadingDecimalIndex < MAX_SHOWN_PLACES
    ? Math.max(MIN_SHOWN_PLACES, leadingDecimalIndex + 2)
    : MIN_SHOWN_PLACES;
}

/** Answers with the current line: rounded on request, and with a decimal beside an irrational number. */
export function createValueAnswer(derivation: Derivation, problem: Problem): Answer {
  const line = getCurrentExpression(derivation);
  const isRealNumber = !containsVariable(line) && !containsImaginaryUnit(line);
  const isIrrational =
    isRealNumber &&
    !getExactValue(line) &&
    Math.abs(evaluateNumeric(line)) < MAX_APPROXIMATED_VALUE;
  return isIrrational || problem.decimalPlaces !== null
    ? createDecimalAnswer(derivation, problem, undefined, countShownPlaces(evaluateNumeric(line)))
    : createLineAnswer(line, problem.learner.language);
}
