import type { Expression } from '../../math/expression';
import { containsVariable } from '../../math/tree';
import { createInstruction } from '../core/phrases';
import { parseCapture } from '../core/template';

export interface FunctionDefinition {
  parameter: string;
  body: Expression;
}

/** What a problem such as "If f(x) = 2x and a = 3, find f(a)" states, and what it asks for. */
export interface Givens {
  values: Map<string, Expression>;
  /** Equations such as "y = 2x + 1", whose right side has a variable. */
  formulas: Map<string, Expression>;
  functions: Map<string, FunctionDefinition>;
  /** The remaining clauses of math, as text. */
  targets: string[];
}

/** Words that introduce the givens or the target without changing either. */
const LATIN_WORDS = createInstruction(
  `evaluate, calculate, compute, determine, simplify, find, what is, suppose, let, given that,
   given, when, where, with, using, use, then, and, for, the, if, at, of, to, each pair, each set,
   each, both, following, indicated, values, value, answers, answer, your, polynomial, rational,
   algebraic, exponential, in simplest form, as indicated, evaluate or find, necessary,
   remainder theorem, absolute, variables, variable, expressions, expression, functions, function,
   formula, composite, composition, divide, multiply, evalúa, evalúe, calcula, halla, encuentra,
   el valor numérico, el valor, valor numérico, numérico, substitute, into, de, las funciones,
   la función, la expresión, dadas, dada, sean, sea, cuando, para, si, con`,
)
  .toSorted((first, second) => second.length - first.length)
  .join('|');
const OTHER_WORDS =
  '先化简|再求值|已知|函数|代数式|其中|的值|计算|当|时|若|设|求|则|和|且|यदि|अगर|जब|और|तथा|हो|है|तो|पर|के लिए|का मान|ज्ञात|कीजिए';
const SEPARATOR = new RegExp(
  String.raw`(?<![a-z])(?:${LATIN_WORDS})(?![a-z])|${OTHER_WORDS}|[;:。]|\.(?!\d)|,(?![^()]*\))`,
  'gi',
);
/** The Spanish "and" between two equations, and the space before an equation that follows an operand. */
const EQUATION_START = /(?: y|(?<=[\w)|])) (?=[a-z](?:\([a-z]\))? ?=)/gi;

export const FUNCTION_CALL = /(?<![a-z])[fg]\(/;
const EQUATION = /^([a-zθ](?:_\w)?)(?:\(([a-z])\))? ?=([^=]+)$/i;

/** Splits `text` at connecting words. Throws an `unsupported` MathError at any other word. */
export function readGivens(text: string): Givens | null {
  const givens: Givens = {
    values: new Map(),
    formulas: new Map(),
    functions: new Map(),
    targets: [],
  };
  const clauses = text
    .replace(SEPARATOR, ';')
    .replace(EQUATION_START, ';')
    .split(';')
    .map((clause) => clause.trim());
  const names = new Set<string>();
  for (const clause of clauses.filter(Boolean)) {
    const [, name, parameter, rightSide = ''] = EQUATION.exec(clause) ?? [];
    if (!name) {
      givens.targets.push(clause);
      continue;
    }
    if (names.has(name)) return null;
    names.add(name);
    if (parameter && FUNCTION_CALL.test(rightSide)) {
      // In "Find R(x) = f(x)/g(x)" the right side is what is asked for.
      givens.targets.push(rightSide.trim());
      continue;
    }
    const body = parseCapture(rightSide);
    if (parameter) givens.functions.set(name, { parameter, body });
    else (containsVariable(body) ? givens.formulas : givens.values).set(name, body);
  }
  return givens;
}
