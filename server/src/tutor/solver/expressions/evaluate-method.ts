import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { createEquation, createVariable } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsVariable, getVariables } from '../../math/tree';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { parseCapture } from '../core/template';
import { readGivens, type FunctionDefinition, type Givens } from './read-givens';
import { addEvaluation, substituteValues } from './substitution';

const EVALUATION_CUE =
  /evalu|\b(?:when|if|for|at|given|where|use|using|cuando|para|si)\b|当|其中|已知|若|यदि|जब|पर|के लिए/i;
const SOLVING_CUE = /solve|resuelv|解|हल/i;

/** "(f + g)(2)", "(f ∘ g)(x)" and "(fg)(x)". */
const COMBINED_FUNCTIONS = /^\(+([a-z])\)? ?([-+*×/∘○◦°o]?) ?\(?([a-z])\)+ ?\((.+)\)$/i;

/** Returns the one expression to evaluate: a target, or the formula that a target names. */
function getEvaluatedExpression({ targets, formulas }: Givens): Expression | null {
  const [target, ...otherTargets] = targets;
  const [formula, ...otherFormulas] = formulas;
  if (otherTargets.length + otherFormulas.length > 0) return null;
  if (formula) return (target ?? formula[0]) === formula[0] ? formula[1] : null;
  return target ? parseCapture(target) : null;
}

function evaluateAtValues(givens: Givens, { learner }: Problem): MethodResult | null {
  const expression = getEvaluatedExpression(givens);
  const variables = expression ? getVariables(expression) : [];
  if (!expression || variables.length === 0 || !variables.every((name) => givens.values.has(name)))
    return null;
  if (givens.targets.some((target) => /(?<![a-z])[fg]\(/.test(target))) return null;
  const values = new Map([...givens.values].filter(([name]) => variables.includes(name)));
  const assignments = [...values].map(([name, value]) =>
    createEquation(createVariable(name), value),
  );
  const derivation = new Derivation(learner);
  addEvaluation(derivation, {
    expression,
    values,
    text: EXPRESSION_TEXT.substituteValues,
    parameters: {
      assignments: assignments.map((line) => formatText(line, learner.language)).join('; '),
    },
  });
  const problemMarkup = [expression, ...assignments]
    .map((line) => formatTex(line, [], learner.language))
    .join(',\\quad ');
  return { derivation, topicIds: ['evaluating-expressions'], problemMarkup };
}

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

/** Works out each function call, innermost first, and puts a subscripted variable in its place. */
function evaluateFunctions(
  { functions, targets, values, formulas }: Givens,
  { learner }: Problem,
): MethodResult | null {
  const [onlyFunction, ...otherFunctions] = functions;
  const isImplied =
    targets.length === 0 &&
    otherFunctions.length === 0 &&
    onlyFunction &&
    values.has(onlyFunction[1].parameter);
  const [target, ...otherTargets] = isImplied
    ? [`${onlyFunction[0]}(${onlyFunction[1].parameter})`]
    : targets;
  const isRecursive = [...functions.values()].some(({ body }) =>
    getVariables(body).some((name) => functions.has(name)),
  );
  const hasOtherParameter = [...functions.values()].some(({ body, parameter }) =>
    getVariables(body).some((name) => name !== parameter && values.has(name)),
  );
  if (
    !target ||
    otherTargets.length > 0 ||
    formulas.size > 0 ||
    isRecursive ||
    hasOtherParameter ||
    target.includes('_')
  )
    return null;

  const derivation = new Derivation(learner);
  const results = new Map(values);
  let text = expandCombinedFunctions(target, functions);
  for (
    let call = findInnermostCall(text, functions);
    call;
    call = findInnermostCall(text, functions)
  ) {
    const definition = functions.get(call.name);
    const argument = substituteValues(
      parseCapture(text.slice(call.start + 2, call.end - 1)),
      results,
    );
    if (!definition || getVariables(argument).some((name) => functions.has(name))) return null;
    const placeholder = `z_${results.size}`;
    results.set(placeholder, addFunctionValue(derivation, call.name, definition, argument));
    text = `${text.slice(0, call.start)}(${placeholder})${text.slice(call.end)}`;
  }
  const expression = parseCapture(text);
  if (
    results.size === values.size ||
    [...functions.keys()].some((name) => containsVariable(expression, name))
  )
    return null;
  if (expression.kind !== 'variable') {
    addEvaluation(derivation, {
      expression,
      values: results,
      text: EXPRESSION_TEXT.combineFunctionValues,
      parameters: {},
    });
  }
  return derivation.steps.length > 0 ? { derivation, topicIds: ['functions'] } : null;
}

/** Evaluates an expression at given values, or an expression in given functions. */
export function evaluateGivens(problem: Problem): MethodResult | null {
  if (!problem.text.includes('=') || SOLVING_CUE.test(problem.sourceText)) return null;
  const givens = readGivens(problem.text);
  if (!givens) return null;
  if (givens.functions.size > 0) return evaluateFunctions(givens, problem);
  const isSystem = givens.targets.length === 0 && !EVALUATION_CUE.test(problem.sourceText);
  return isSystem ? null : evaluateAtValues(givens, problem);
}
