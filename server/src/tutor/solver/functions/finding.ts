import type { Localized } from '../../learner';
import type { Expression, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import type { Answer } from '../core/answers';
import type { Derivation } from '../core/derivation';
import type { Instruction } from '../core/method';
import type { Givens } from '../expressions/read-givens';

/** The function that a question is about. */
export interface Subject {
  /** "f(x)" has the name "f". */
  name: string;
  variable: string;
  expression: Expression;
  /** The inputs to which the problem limits the function. */
  restriction: Statement | null;
  /** Set when a domain or a range is requested as "{x | …}" and not as intervals. */
  usesSetBuilder?: boolean;
}

/** One of the things that a problem asks for. */
export interface Finding extends Answer {
  label: string;
}

/** A property of a function that a phrase of `instruction` asks for. */
export interface Question {
  instruction: Instruction;
  label: Localized;
  /** Adds the steps. Returns null, or throws an `unsupported` MathError, when it cannot answer. */
  findAnswer(derivation: Derivation, subject: Subject): Answer | null;
}

export function createWordAnswer(
  value: string | null,
  words: Localized,
  { learner }: Derivation,
): Answer {
  return { values: value === null ? [] : [value], text: words[learner.language], markup: null };
}

/** Joins several findings, each after its label and `separator`. One finding needs no label. */
export function joinFindings(findings: Finding[], separator: ' = ' | ': '): Answer {
  const [first, ...others] = findings;
  if (first && others.length === 0) return first;
  return {
    values: findings.flatMap(({ values }) => values),
    text: findings.map(({ label, text }) => label + separator + text).join('; '),
    markup: null,
    isRounded: findings.every(({ isRounded }) => isRounded),
  };
}

export function formatCallTex(name: string, ...inputs: Expression[]): string {
  return `${name}\\left(${inputs.map((input) => formatTex(input)).join(', ')}\\right)`;
}

export function createGivens({ name, variable, expression, restriction }: Subject): Givens {
  return {
    functions: new Map([
      [name, { parameters: [variable], pieces: [{ body: expression, condition: restriction }] }],
    ]),
    values: new Map(),
    formulas: new Map(),
    targets: [],
  };
}
