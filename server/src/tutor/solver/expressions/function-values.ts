import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { getVariables } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { parseCapture } from '../core/template';
import { FUNCTION_CALL, type FunctionDefinition, type Givens } from './read-givens';
import { addEvaluation, substituteValues } from './substitution';

/** "(f + g)(2)", "(f ∘ g)(x)" and "(fg)(x)". */
const COMBINED_FUNCTIONS = /^\(+([a-z])\)? ?([-+*×/∘○◦°o]?) ?\(?([a-z])\)+ ?\((.+)\)$/i;

function expandCombinedFunctions(target: string, functions: Givens['functions']): string {
  const [, first = '', operator = '', second = '', argument] =
    COMBINED_FUNCTIONS.exec(target) ?? [];
  if (!functions.has(first) || !functions.has(second)) return target;
  if ('∘○◦°o'.includes(operator) && operator) return `${first}(${second}(${argument}))`;
  return `${first}(${argument}) ${operator || '*'} ${second}(${argument})`;
}

/** Finds the last function call of `text`, which has no call inside it. */
function findInnermostCall(
  text: string,
  functions: Givens['functions'],
): { name: string; start: number; end: number } | null {
  const start = [...text.matchAll(/(?<![a-z])[a-z]\(/gi)].findLast(([call]) =>
    functions.has(call.charAt(0)),
  )?.index;
  if (start === undefined) return null;
  let depth = 0;
  for (let index = start + 1; index < text.length; index += 1) {
    depth += Number(text[index] === '(') - Number(text[index] === ')');
    if (depth === 0) return { name: text.charAt(start), start, end: index + 1 };
  }
  return null;
}

function addFunctionValue(
  derivation: Derivation,
  name: string,
  { parameter, body }: FunctionDefinition,
  argument: Expression,
): Expression {
  if (argument.kind === 'variable' && argument.name === parameter) return body;
  return addEvaluation(derivation, {
    expression: body,
    values: new Map([[parameter, argument]]),
    label: `${name}\\left(${formatTex(argument)}\\right)`,
    text: EXPRESSION_TEXT.applyFunction,
    parameters: { name, parameter, argument },
  });
}

/** Parses `text`, in which every call is already replaced, so no function name may remain. */
function parseWithoutCalls(text: string, functions: Givens['functions']): Expression {
  const expression = parseCapture(text);
  if (FUNCTION_CALL.test(text) || getVariables(expression).some((name) => functions.has(name))) {
    throw new MathError('unsupported', 'A function is undefined, or is used without an argument');
  }
  return expression;
}

/** Works out each call of `target`, innermost first, with a subscripted variable in its place. */
function addTargetValue(
  derivation: Derivation,
  target: string,
  { functions, values }: Givens,
): Expression | null {
  const results = new Map(values);
  let text = expandCombinedFunctions(target, functions);
  for (
    let call = findInnermostCall(text, functions);
    call;
    call = findInnermostCall(text, functions)
  ) {
    const definition = functions.get(call.name);
    if (!definition) return null;
    const argument = parseWithoutCalls(text.slice(call.start + 2, call.end - 1), functions);
    const placeholder = `z_${results.size}`;
    results.set(
      placeholder,
      addFunctionValue(derivation, call.name, definition, substituteValues(argument, results)),
    );
    text = `${text.slice(0, call.start)}(${placeholder})${text.slice(call.end)}`;
  }
  if (results.size === values.size) return null;
  const expression = parseWithoutCalls(text, functions);
  if (expression.kind === 'variable') return substituteValues(expression, results);
  return addEvaluation(derivation, {
    expression,
    values: results,
    text: EXPRESSION_TEXT.combineFunctionValues,
    parameters: {},
  });
}

/** "f(x) = x² at x = 3" asks for f(x). The bare name of a function or its parameter asks for nothing. */
function getTargets({ functions, targets, values }: Givens): string[] {
  const names = [...functions].flatMap(([name, { parameter }]) => [name, parameter]);
  const written = targets.filter((target) => !names.includes(target));
  const [definition, ...otherDefinitions] = functions;
  if (written.length > 0 || !definition || otherDefinitions.length > 0) return written;
  const [name, { parameter }] = definition;
  return values.has(parameter) ? [`${name}(${parameter})`] : [];
}

/** Evaluates each target, an expression in the given functions. */
export function evaluateFunctions(givens: Givens, { learner }: Problem): MethodResult | null {
  const { functions, values, formulas } = givens;
  const targets = getTargets(givens);
  const dependsOnGivens = [...functions.values()].some(({ body, parameter }) =>
    getVariables(body).some(
      (name) => name !== parameter && (functions.has(name) || values.has(name)),
    ),
  );
  const hasUnusedValue = [...values.keys()].some(
    (name) => !targets.some((target) => target.includes(name)),
  );
  if (
    formulas.size > 0 ||
    values.has('e') ||
    values.has('i') ||
    dependsOnGivens ||
    hasUnusedValue ||
    targets.some((target) => target.includes('_'))
  )
    return null;

  const derivation = new Derivation(learner);
  const results = targets.map((target) => addTargetValue(derivation, target, givens));
  if (derivation.steps.length === 0 || !results.every((result) => result !== null)) return null;
  if (results.length === 1) return { derivation, topicIds: ['functions'] };
  const answer = {
    values: results.flatMap((result) => createLineAnswer(result, learner.language).values),
    text: results
      .map((result, index) => `${targets[index]} = ${formatText(result, learner.language)}`)
      .join('; '),
    markup: null,
  };
  return { derivation, topicIds: ['functions'], answer };
}
