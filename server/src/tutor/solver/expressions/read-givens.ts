import type { Expression, Statement } from '../../math/expression';
import { containsVariable } from '../../math/tree';
import { createInstruction } from '../core/phrases';
import { parseCapture } from '../core/template';
import { parseCondition, readPairPieces } from '../functions/pieces';

export interface Piece {
  body: Expression;
  /** The inputs to which `body` applies. Null stands for all that no earlier piece takes. */
  condition: Statement | null;
}

export interface FunctionDefinition {
  parameters: [string, ...string[]];
  pieces: [Piece, ...Piece[]];
}

/** What a problem such as "If f(x) = 2x and a = 3, find f(a)" states, and what it asks for. */
export interface Givens {
  values: Map<string, Expression>;
  /** Equations such as "y = 2x + 1", whose right side has a variable. */
  formulas: Map<string, Expression>;
  functions: Map<string, FunctionDefinition>;
  /** The remaining fragments of math, as text. */
  targets: string[];
}

/** Words that introduce the givens or the target without changing either. */
export const GIVEN_WORDS = createInstruction(
  `replacement, replacement values, taking, putting, setting, letting, as a polynomial, in standard form,
   answer the following questions, answer the questions, questions, statement, without, the two, stands for,
   substitute, substituting, substitution, replace, plug in, input, inputs, output, assume, assuming,
   defined by, as follows, x-values, composite, composition, compositions, compose, divide, multiply, add, subtract,
   remainder theorem, synthetic division, synthetic substitution, absolute, piecewise, piecewise-defined,
   as common fractions, as a fraction, as fractions, complex number, complex numbers, in the form a+bi,
   in the form a + bi, standard, being sure to follow, calculator, root, square root, cube root, logarithm, trigonometric,
   el valor numérico, valor numérico, numérico, compuesta, composición, definida por, a trozos,
   代数式, 分段函数, 复合函数`,
);

/** A Latin or Greek letter other than π. */
const LETTER = '[a-zα-ορ-ω]';
const NAME = String.raw`${LETTER}(?:_\w)?`;
const PARAMETERS = String.raw`\((${LETTER}(?:, ?${LETTER})*)\)`;
const EQUATION = new RegExp(`^(${NAME})(?: ?${PARAMETERS})? ?=([^=]+)$`, 'i');
/** The Spanish "and" between two equations, and the space before an equation that follows an operand. */
const EQUATION_START = /(?: y|(?<=[\w)|}])) (?=[a-z](?:\([a-z]\))? ?=)/i;
/** "x = 3 2x + 1" and "f(x) = 2x f(3)" have lost the line break before their target. */
const VALUE_BEFORE_TARGET =
  /(?<=^[a-z] ?= ?(?:-?[\d.]+|-?\(-?\d+\/\d+\))) (?=[\w(|]|-\w)(?!\(?\d+\/\d+\)?$)/i;
const DEFINITION_BEFORE_CALL = /^([a-z])\([a-z]\) ?=.*?[\w)|] (?=\1\()/i;
const RESTRICTION = /[<≤>≥≠]|^[[(][^,]+,[^,]+[\])]$/;

export const FUNCTION_CALL = /(?<![a-z])[fg] ?\(/;

function splitClauses(fragment: string): string[] {
  return fragment.split(EQUATION_START).flatMap((clause) => {
    const end = DEFINITION_BEFORE_CALL.exec(clause)?.[0].length;
    return end ? [clause.slice(0, end - 1), clause.slice(end)] : [clause];
  });
}

/** Without a second "y", "y = 3 x²" is a formula. */
function splitValueFromTarget(clause: string): string[] {
  const parts = clause.split(VALUE_BEFORE_TARGET);
  return parts[1]?.includes(clause.charAt(0)) ? parts : [clause];
}

/** Limits the last function to the inputs of `text`. A restriction of another letter, "h ≠ 0", is dropped. */
function addRestriction({ functions, targets }: Givens, text: string): void {
  const definition = [...functions.values()].at(-1);
  const [piece, ...otherPieces] = definition?.pieces ?? [];
  const condition = definition && parseCondition(text, definition.parameters[0]);
  if (piece && condition && !piece.condition && otherPieces.length === 0)
    piece.condition = condition;
  else if (!text.includes('≠') || condition) targets.push(text);
}

/** Returns false when `clause` defines a name again. */
function addClause(givens: Givens, clause: string): boolean {
  const { values, formulas, functions, targets } = givens;
  const [, name, parameterList, rightSide = ''] = EQUATION.exec(clause) ?? [];
  const [parameter, ...otherParameters] = parameterList?.split(/, ?/) ?? [];
  const pieces = name ? readPairPieces(rightSide.trim()) : null;
  if (!name && RESTRICTION.test(clause)) addRestriction(givens, clause);
  else if (!name) targets.push(clause);
  else if ([values, formulas, functions].some((map) => map.has(name))) return false;
  else if (pieces) functions.set(name, { parameters: ['x'], pieces });
  // In "Find R(x) = f(x)/g(x)" the right side is what is asked for.
  else if (parameter && FUNCTION_CALL.test(rightSide)) targets.push(rightSide.trim());
  else {
    const body = parseCapture(rightSide);
    if (parameter) {
      functions.set(name, {
        parameters: [parameter, ...otherParameters],
        pieces: [{ body, condition: null }],
      });
    } else (containsVariable(body) ? formulas : values).set(name, body);
  }
  return true;
}

/** Sorts the math of a problem. Throws an `unsupported` MathError when a definition has a word. */
export function readGivens(
  fragments: string[],
  functions = new Map<string, FunctionDefinition>(),
): Givens | null {
  const givens: Givens = { values: new Map(), formulas: new Map(), functions, targets: [] };
  const clauses = fragments.flatMap(splitClauses);
  const hasTarget = clauses.some((clause) => !clause.includes('='));
  const parts = hasTarget ? clauses : clauses.flatMap(splitValueFromTarget);
  return parts.every((clause) => addClause(givens, clause)) ? givens : null;
}
