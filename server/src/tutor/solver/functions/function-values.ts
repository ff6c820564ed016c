import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { FUNCTION_VALUE_TEXT } from '../../locales/functions/values';
import { UNDEFINED_ANSWER } from '../../locales/trigonometry/values';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { containsVariable, getVariables, substituteVariable } from '../../math/tree';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { getCurrentExpression } from '../core/answers';
import type { Derivation } from '../core/derivation';
import type { Problem } from '../core/method';
import type { Givens } from '../expressions/read-givens';
import { isAlgebraic, simplifyAlgebraically } from '../expressions/simplify-expression';
import { addEvaluation, createValueAnswer, substituteValues } from '../expressions/substitution';
import { rationalizeNumerator } from '../radicals/numerator-method';
import { replaceCalls, type Call } from './calls';
import { formatCallTex, type Finding } from './finding';

/** Returns the rule that applies to `input`, after a step that says why when there is a choice. */
function choosePiece(
  derivation: Derivation,
  { name, definition }: Call,
  input: Expression,
): Expression {
  const { pieces, parameters } = definition;
  if (pieces.length === 1 && (!pieces[0].condition || containsVariable(input)))
    return pieces[0].body;
  for (const { body, condition } of pieces) {
    const claim = condition ? substituteVariable(condition, parameters[0], input) : undefined;
    const holds = !claim || (!containsVariable(input) && evaluateClosedStatement(claim));
    if (containsVariable(input) || holds === 'unknown') {
      throw new MathError('unsupported', `The piece of "${name}" cannot be chosen`);
    }
    if (holds !== true) continue;
    derivation.addStep({
      claim,
      text: condition ? FUNCTION_VALUE_TEXT.choosePiece : FUNCTION_VALUE_TEXT.chooseRemainingPiece,
      parameters: { name, body, argument: input, condition: condition ?? '' },
    });
    return body;
  }
  throw new MathError('undefined_value', `The input is outside the domain of "${name}"`);
}

function addFunctionValue(derivation: Derivation, call: Call): Expression {
  const { name, definition, values } = call;
  const inputs = [...values.values()];
  const body = choosePiece(derivation, call, inputs[0] ?? definition.pieces[0].body);
  const isUnchanged = [...values].every(([parameter, input]) => formatText(input) === parameter);
  if (isUnchanged) return body;
  return addEvaluation(derivation, {
    expression: body,
    values,
    label: formatCallTex(name, ...inputs),
    text: EXPRESSION_TEXT.applyFunction,
    parameters: {
      name,
      parameter: definition.parameters.join(', '),
      argument: inputs.map((input) => formatText(input)).join(', '),
    },
  });
}

/** Works out each call of `target`, innermost first, and then the expression around them. */
export function addTargetValue(derivation: Derivation, target: string, givens: Givens): Expression {
  const { expression, values } = replaceCalls(target, givens, (call) =>
    addFunctionValue(derivation, call),
  );
  if (expression.kind === 'variable') return substituteValues(expression, values);
  const result = addEvaluation(derivation, {
    expression,
    values,
    text: EXPRESSION_TEXT.combineFunctionValues,
    parameters: {},
  });
  const isDifferenceQuotient =
    expression.kind === 'quotient' &&
    expression.numerator.kind === 'sum' &&
    containsVariable(result) &&
    !getVariables(expression.denominator).some((name) => values.has(name));
  if (isDifferenceQuotient) rationalizeNumerator(derivation);
  return getCurrentExpression(derivation);
}

function isCurrentLine({ steps }: Derivation, value: Expression): boolean {
  return steps.findLast((step) => 'line' in step)?.line === value;
}

const SPACE_BESIDE_BRACKET = /(?<=\() | (?=\))|(?<=\b[a-z]) (?=\()/gi;
const DOUBLED_BRACKETS = /\(\(([^()]+)\)\)/g;

/** Removes the spaces and the doubled brackets that converting LaTeX leaves, as in "f((3/2) )". */
export function formatTarget(target: string): string {
  return target.replace(SPACE_BESIDE_BRACKET, '').replace(DOUBLED_BRACKETS, '($1)');
}

/** Finds the value of each target. Among several targets, an undefined one is not an error. */
export function findTargetValues(
  derivation: Derivation,
  targets: string[],
  givens: Givens,
  problem: Problem,
): Finding[] {
  return targets.map((target) => {
    const label = formatTarget(target);
    try {
      const value = addTargetValue(derivation, target, givens);
      if (!isCurrentLine(derivation, value)) {
        derivation.addStep({
          line: value,
          relation: 'start',
          text: EXPRESSION_TEXT.combineFunctionValues,
        });
        if (value.kind === 'quotient' && isAlgebraic(value)) simplifyAlgebraically(derivation);
      }
      return { label, ...createValueAnswer(derivation, problem) };
    } catch (error) {
      const isUndefined =
        error instanceof MathError &&
        ['undefined_value', 'division_by_zero'].includes(error.reason);
      if (!isUndefined || targets.length === 1) throw error;
      derivation.addStep({
        text: FUNCTION_VALUE_TEXT.undefinedValue,
        parameters: { target: label },
      });
      const text = UNDEFINED_ANSWER[problem.learner.language];
      return { label, values: [], text, markup: null, isRounded: true };
    }
  });
}
