import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { getVariables } from '../../math/tree';
import { parseCapture } from '../core/template';
import { FUNCTION_CALL, type FunctionDefinition, type Givens } from '../expressions/read-givens';
import { substituteValues } from '../expressions/substitution';

export interface Call {
  name: string;
  definition: FunctionDefinition;
  /** The input for each parameter. */
  values: Map<string, Expression>;
}

const COMPOSITION = /\s*[∘○◦°o]\s*/;
/** "(f + g)(2)", "(f ∘ g)(x)" and "((f/g))(x)". */
const COMBINATION = /\(+([a-z\d ∘○◦°+*×/()-]+?)\)+ ?\(((?:[^()]|\([^()]*\))+)\)/gi;

/** Applies "f + 2g" or "f ∘ g" to `input`. Returns null when it has anything but function names. */
function applyCombination(
  text: string,
  input: string,
  functions: Givens['functions'],
): string | null {
  const combination = text.replace(/^([a-z])\)? ?\/ ?\(?([a-z])$/i, '$1/$2');
  const chain = combination.split(COMPOSITION);
  if (chain.length > 1 && chain.every((name) => functions.has(name))) {
    return chain.reduceRight((inner, name) => `${name}(${inner})`, input);
  }
  const names = combination.match(/[a-z]/gi) ?? [];
  if (
    names.length < 2 ||
    /[()∘○◦°]/.test(combination) ||
    !names.every((name) => functions.has(name))
  )
    return null;
  const calls = combination
    .replace(/(?<=[a-z]) ?(?=[a-z])/gi, ' * ')
    .replace(/[a-z]/gi, (name) => `${name}(${input})`);
  return `(${calls})`;
}

function expandCombinations(target: string, functions: Givens['functions']): string {
  const parameter = [...functions.values()][0]?.parameters[0] ?? 'x';
  return (
    applyCombination(target.replace(/^\((.*)\)$/, '$1'), parameter, functions) ??
    target.replace(
      COMBINATION,
      (match, combination: string, input: string) =>
        applyCombination(combination, input, functions) ?? match,
    )
  );
}

/** Finds the last function call of `text`, which has no call inside it. */
function findInnermostCall(
  text: string,
  functions: Givens['functions'],
): { name: string; inputs: string[]; start: number; end: number } | null {
  const match = [...text.matchAll(/(?<![a-z])[a-z] ?\(/gi)].findLast(([call]) =>
    functions.has(call.charAt(0)),
  );
  if (!match) return null;
  const inputStart = match.index + match[0].length;
  let depth = 1;
  for (let index = inputStart; index < text.length; index += 1) {
    depth += Number(text[index] === '(') - Number(text[index] === ')');
    if (depth > 0) continue;
    const inputs = text.slice(inputStart, index).split(/,(?![^()]*\))/);
    return { name: match[0].charAt(0), inputs, start: match.index, end: index + 1 };
  }
  return null;
}

/** Parses `text`, in which every call is already replaced, so no function name may remain. */
function parseWithoutCalls(text: string, functions: Givens['functions']): Expression {
  const expression = parseCapture(text);
  // A function named h does not keep h from being the step of a difference quotient.
  const hasName = getVariables(expression).some((name) => name !== 'h' && functions.has(name));
  if (FUNCTION_CALL.test(text) || hasName) {
    throw new MathError('unsupported', 'A function is undefined, or is used without an argument');
  }
  return expression;
}

/**
 * Returns `target` with a new variable in place of each call, and the values of all its variables.
 * `getValue` sees the innermost call first.
 */
export function replaceCalls(
  target: string,
  { functions, values: givenValues }: Givens,
  getValue: (call: Call) => Expression,
): { expression: Expression; values: Map<string, Expression> } {
  const results = new Map(givenValues);
  let text = expandCombinations(target, functions);
  for (
    let call = findInnermostCall(text, functions);
    call;
    call = findInnermostCall(text, functions)
  ) {
    const { name, inputs } = call;
    const definition = functions.get(name);
    if (definition?.parameters.length !== inputs.length) {
      throw new MathError('unsupported', `"${name}" has the wrong number of inputs`);
    }
    const values = new Map(
      definition.parameters.map((parameter, index) => [
        parameter,
        substituteValues(parseWithoutCalls(inputs[index] ?? '', functions), results),
      ]),
    );
    const placeholder = `z_${results.size}`;
    results.set(placeholder, getValue({ name, definition, values }));
    text = `${text.slice(0, call.start)}(${placeholder})${text.slice(call.end)}`;
  }
  if (results.size === givenValues.size || target.includes('z_')) {
    throw new MathError('unsupported', 'The target calls no function');
  }
  return { expression: parseWithoutCalls(text, functions), values: results };
}

/** Writes `target` with the rule of each function in place of its call, and simplifies nothing. */
export function inlineCalls(target: string, givens: Givens): Expression {
  const { expression, values } = replaceCalls(
    target,
    givens,
    ({ name, definition, values: inputs }) => {
      const [{ body, condition }] = definition.pieces;
      if (condition) throw new MathError('unsupported', `"${name}" is restricted or piecewise`);
      return substituteValues(body, inputs);
    },
  );
  return substituteValues(expression, values);
}
