import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { tryParseLine } from '../../math/parse';
import { isStatement } from '../../math/tree';
import { assertDefined } from './assert-defined';
import type { MethodResult, Problem, TextMethod } from './method';
import { foldAccents } from './phrases';

/** Symbols and whole runs of Latin letters; the parser then rejects any word among them. */
const MATH_TEXT = String.raw`(?:[^a-zñ\u0900-\u097f\u3400-\u9fff]|[a-z]+(?![a-z]))+?`;
const SEPARATOR = String.raw`(?:[\s,:;]|\.\s)+`;

export type Captures = Record<string, string | undefined>;

/**
 * Compiles a case-insensitive pattern for a whole text. `{name}` captures math, and a space matches
 * spaces and punctuation. Everything else is regular-expression syntax.
 */
function compileTemplate(template: string): RegExp {
  const source = foldAccents(template)
    .replaceAll(' ', SEPARATOR)
    .replace(/\{([a-z]\w*)\}/gi, `(?<$1>${MATH_TEXT})`);
  return new RegExp(`^(?:${source})$`, 'i');
}

/** Creates a method that offers the captures of each template matching `Problem.text` to `solve`. */
export function createTemplateMethod(
  templates: string[],
  solve: (captures: Captures, problem: Problem) => MethodResult | null,
): TextMethod {
  const patterns = templates.map(compileTemplate);
  return (problem) => {
    for (const pattern of patterns) {
      const match = pattern.exec(problem.text);
      const result = match && runUnlessUnsupported(() => solve({ ...match.groups }, problem));
      if (result) return result;
    }
    return null;
  };
}

export function runUnlessUnsupported<Result>(run: () => Result): Result | null {
  try {
    return run();
  } catch (error) {
    if (error instanceof MathError && error.reason === 'unsupported') return null;
    throw error;
  }
}

/** Parses a capture. A capture that is not an expression means that the template does not fit. */
export function parseCapture(capture: string | undefined): Expression {
  const line = capture === undefined ? null : tryParseLine(capture);
  if (!line || isStatement(line))
    throw new MathError('unsupported', 'A capture is not an expression');
  assertDefined(line);
  return line;
}
