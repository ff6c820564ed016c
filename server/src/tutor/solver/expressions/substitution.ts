import type { RuleText, TextParameters } from '../../locales/rule-text';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { containsNode, getVariables, replaceNodes } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getCurrentExpression } from '../core/answers';
import { assertDefined } from '../core/assert-defined';
import type { Derivation } from '../core/derivation';
import { assertLogarithmsDefined } from '../logarithms/methods';
import { isNonRealRoot, simplifyAlgebraically } from './simplify-expression';

const RELATIVE_TOLERANCE = 1e-9;
const SAMPLE_VALUE = 1.37;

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
  simplifyAlgebraically(derivation);
  return getCurrentExpression(derivation);
}
