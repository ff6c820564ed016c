import { createVariable } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { formatText } from '../../../math/format-text';
import { MathError } from '../../../math/math-error';
import { createEstimate } from '../../../verifier/estimate';
import { evaluateStatement } from '../../../verifier/evaluate-statement';
import { assertSupported } from '../../core/assert-supported';
import { parseCapture } from '../../core/template';
import type { FunctionDefinition, Piece } from '../../expressions/read-givens';
import { substituteValues } from '../../expressions/substitution';
import { replaceCalls } from '../../functions/calls';
import { ZERO, isVariable } from '../expressions';
import { parseFunction } from './read-function';
import { Statements } from './statements';

export type NamedFunctions = Map<string, FunctionDefinition>;

/** A call of a piecewise or unknown function, which stands in an expression as one variable. */
export interface OpaqueCall {
  /** The call as written, such as "f(x)". It is also the name of the variable. */
  key: string;
  name: string;
  argument: Expression;
  /** Empty for an unknown function. */
  pieces: Piece[];
}

const DEFINITION = /^[fghpqFG] ?\([a-zθ]\) ?=/;

/** Adds each of `texts`, such as "f(x) = x²", to `functions`. */
export function addDefinitions(texts: string[], functions: NamedFunctions): void {
  for (const text of texts) {
    const { name, parameter, expression } = parseFunction(text);
    assertSupported(
      name !== undefined && parameter !== undefined && !functions.has(name),
      `a new function in "${text}"`,
    );
    functions.set(name, {
      parameters: [parameter],
      pieces: [{ body: expression, condition: null }],
    });
  }
}

/** Takes definitions such as "f(x) = x²" into `functions`, and returns their texts. */
export function takeDefinitions(statements: Statements, functions: NamedFunctions): string[] {
  const texts = statements
    .takeAll(DEFINITION, ({ text = '' }) => !text.includes('∫'))
    .map(({ text = '' }) => text);
  addDefinitions(texts, functions);
  return texts;
}

/** Parses `text` with each formula of `functions` inlined, and every other call kept as a variable. */
export function parseWithCalls(
  text: string,
  functions: NamedFunctions,
  unknownNames: string[] = [],
): { expression: Expression; calls: OpaqueCall[] } {
  const unknown: FunctionDefinition = {
    parameters: ['x'],
    pieces: [{ body: ZERO, condition: null }],
  };
  const allFunctions = new Map([
    ...unknownNames.map((name) => [name, unknown] as const),
    ...functions,
  ]);
  if (allFunctions.size === 0) return { expression: parseCapture(text), calls: [] };
  const calls = new Map<string, OpaqueCall>();
  const givens = { functions: allFunctions, values: new Map(), formulas: new Map(), targets: [] };
  const spaced = text.replace(/(?<![a-z])([a-dxt])(?=[fgh]\()/g, '$1 ');
  const { expression, values } = replaceCalls(
    spaced,
    givens,
    ({ name, definition, values: inputs }) => {
      const [piece, ...otherPieces] = definition.pieces;
      if (definition !== unknown && otherPieces.length === 0)
        return substituteValues(piece.body, inputs);
      const [argument = ZERO] = inputs.values();
      const key = `${name}(${formatText(argument)})`;
      // A condition is in the parameter, so a piecewise function must be called with that letter.
      if (definition !== unknown && !isVariable(argument, definition.parameters[0])) {
        throw new MathError(
          'unsupported',
          `The argument of the piecewise "${name}" is not its parameter`,
        );
      }
      calls.set(key, {
        key,
        name,
        argument,
        pieces: definition === unknown ? [] : definition.pieces,
      });
      return createVariable(key);
    },
  );
  return { expression: substituteValues(expression, values), calls: [...calls.values()] };
}

/** Returns the first of `pieces` that applies at `position`. Throws when none does. */
export function findPiece(pieces: Piece[], variable: string, position: number): Piece {
  const scope = { [variable]: createEstimate(position) };
  const piece = pieces.find(
    ({ condition }) => !condition || evaluateStatement(condition, scope) === true,
  );
  if (!piece) throw new MathError('unsupported', `No piece applies at ${variable} = ${position}`);
  return piece;
}
