import type Fraction from 'fraction.js';
import { createVariable } from '../../math/builders';
import type { Expression, Line, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { tryParseLine } from '../../math/parse';
import { getVariables, isStatement } from '../../math/tree';
import { joinPatterns } from '../core/join-patterns';
import { NUMERAL_SOURCE, readNumeralText } from '../core/number-list';
import { SCALAR_LETTER } from './evaluate-arrays';
import { GAP, hasLiteral, readOperands, type Operands } from './read-operands';
import { takeEntryPositions, type EntryPosition } from './entries';
import {
  takeKeys,
  takeOperations,
  type NamedMethod,
  type NamedOperations,
} from './read-operations';
import { FILLER_CLAUSE, type Operation } from './request-words';
import { NAME, rewordOperations, rewordRequest } from './reword-request';
import {
  createTasks,
  joinOperands,
  readNotation,
  removeDuplicates,
  type MatrixTask,
} from './tasks';

const MAX_TASK_COUNT = 10;

export interface MatrixRequest extends Pick<Operands, 'literals' | 'names'> {
  tasks: MatrixTask[];
  /** Set instead of `tasks` for an equation. */
  equation: Relation | null;
  /** From "λ = 4". */
  eigenvalue: Fraction | null;
  /** The entries that the request names. */
  positions: EntryPosition[];
  /** The method that the request names for an inverse, a determinant or an equation. */
  method: NamedMethod | undefined;
}

const YES_NO_QUESTION = joinPatterns(
  /^singular or non-?singular/,
  /^(?:is|are|does|that|son)\b/,
  /^if\b(?!.*\b(?:find|compute|calculate|evaluate|what)\b)/,
  /[.:,] (?:is|are|does) /,
  /\bwhether\b/,
  /(?:determine|decide|state|check) if/,
  /(?:show|verify) that (?!this|it )/,
  /是否|互为|हैं$/,
);
const PROJECTION_OPERANDS = new RegExp(
  String.raw`(?:of|de) (?:the )?(?:vector )?${NAME} (?:onto|on|along|sobre) (?:the )?(?:vector )?${NAME}|${NAME} ?在 ?${NAME} ?上`,
  'i',
);
const EIGENVALUE = new RegExp(String.raw`λ ?= ?(${NUMERAL_SOURCE})`);
/** "a" is an article before a word or a removed clause, and "y" a conjunction between operands. */
const SHORT_WORD = /(?<![\w^])(?:a(?= +(?:[¦;]|[a-z]{2}))|un(?= )|(?<=[\w¦] +)y(?= +[§\w¦]))/gi;
/** A number with a name, as in "k = 3". */
const SCALAR_DEFINITION = new RegExp(
  String.raw`(?<=^|[.,;:] |[a-z]{2} )([ckrstα-δ](?:_\d)?) ?= ?(\(?${NUMERAL_SOURCE}\)?)(?=$|[.,;:]| and )`,
  'g',
);
const SEPARATOR = /[¦,;:?•]|\.(?!\d)|§m_\d+/;

/** Spells out "AB" as a product of operands, and "det(A)" and "‖v‖" with bars. */
function parseFragment(fragment: string, names: Map<string, string>): Line | null {
  const text = fragment
    .replace(/det(?= ?det)/, '')
    .replace(/‖|\|\|/g, '|')
    .replace(/det\s*(\((?:[^()]|\([^()]*\))*\)|\w+)/g, '(|$1|)')
    .replace(/(?<= )x(?= )/g, (letter) =>
      names.has(letter) || fragment.includes('=') ? letter : '×',
    )
    .replace(/m_\d+|(?<!\^\(?)[a-zα-ω](?:_\d)?/gi, (name) =>
      ` ${names.get(name) ?? name} `.replace(/^ ([a-z]) $/, '$1'),
    );
  // "A^2 A - B" is two list items that lost their separator.
  return /(m_\d+) +\^\d +\1/.test(text) ? null : tryParseLine(text);
}

/** In "A matrix A is given. Find A^T. [[1, 2]]" the name stands for the only literal. */
function bindOnlyName(fragments: string[], { literals, names }: Operands): Map<string, string> {
  const letters = new Set(
    fragments
      .join(' ')
      .replace(/m_\d+|\^\(?T|det/g, '')
      .match(/[a-z]/gi),
  );
  const [letter] = letters;
  const isBound =
    letter &&
    letters.size === 1 &&
    literals.size === 1 &&
    names.size === 0 &&
    fragments.includes('m_0');
  return isBound ? new Map([[letter, 'm_0']]) : names;
}

/** Returns the pieces of math between the neutral words of `text`. An unknown word stays in one. */
function splitFragments(text: string, { names }: Operands): string[] {
  const withoutArticles = text.replace(SHORT_WORD, (word) =>
    names.has(word) || word === 'A' ? word : GAP,
  );
  // The product "DE" is spelled out, so that it is not taken for a word.
  const spelledText = withoutArticles.replace(/\b[A-Z]{2,3}\b/g, (word) =>
    [...word].every((letter) => names.has(letter)) ? [...word].join(' ') : word,
  );
  return takeKeys(spelledText, { filler: FILLER_CLAUSE })
    .text.split(SEPARATOR)
    .map((fragment) => fragment.trim())
    .filter((fragment) => !/^[() ]*$/.test(fragment));
}

/** Returns the projected vector and then its base, no names for another operation, or null. */
function readProjectionNames(text: string, operations: Operation[]): string[] | null {
  if (!operations.includes('projection') && !operations.includes('scalarProjection')) return [];
  const names = PROJECTION_OPERANDS.exec(text)?.slice(1).filter(Boolean);
  return names?.map((name) => name.replace('§', '')) ?? null;
}

/** Returns the only statement of `lines` when it has = or ≠, and the other lines are names. */
function readEquation(lines: Line[]): Relation | null {
  const [line, ...others] = lines.filter(({ kind }) => kind !== 'variable');
  return line?.kind === 'relation' && '=≠'.includes(line.operator) && others.length === 0
    ? line
    : null;
}

function readTasks(
  lines: Line[],
  { operations, arithmeticNames, joinsOperands }: NamedOperations,
  { literals, names }: Operands,
): MatrixTask[] | null {
  const isKnown = (name: string): boolean =>
    literals.has(name) || /^t$/i.test(name) || SCALAR_LETTER.test(name);
  const isOperand = (line: Line): line is Expression =>
    !isStatement(line) &&
    getVariables(line).some((name) => literals.has(name)) &&
    getVariables(line).every(isKnown);
  if (!lines.every(isOperand)) return null;
  const expressions = removeDuplicates(lines, (line) => formatText(line));
  const compound = expressions.filter(({ kind }) => kind !== 'variable');
  const plain =
    expressions.length > 0
      ? expressions.filter(({ kind }) => kind === 'variable')
      : [...literals.keys()]
          .filter((name) => name !== names.get('I'))
          .reverse()
          .map((name) => createVariable(name));
  const readNotations = (items: Expression[]): MatrixTask[] =>
    items.map((item) => readNotation(item, literals));
  if (arithmeticNames.length === 0) return createTasks(operations, plain, readNotations(compound));
  if (compound.length === 0) {
    const joined = joinOperands(plain, arithmeticNames);
    return joined && createTasks(operations, [], readNotations([joined]));
  }
  const isDescription = !joinsOperands || (plain.length === 0 && compound.length === 1);
  return isDescription ? createTasks(operations, [], readNotations(compound)) : null;
}

/** Returns the equation of `text`, which has the literals of `operands`, unless the text has other math or words. */
export function readMatrixEquation(text: string, operands: Operands): Relation | null {
  const lines = splitFragments(text, operands).map((fragment) =>
    parseFragment(fragment, operands.names),
  );
  const equation = lines.every((line) => line !== null) ? readEquation(lines) : null;
  return equation?.operator === '=' ? equation : null;
}

/** Returns the text of the value of each named scalar, such as "(3)" for "k = 3". */
function readScalars(text: string): Map<string, string> {
  return new Map(
    [...text.matchAll(SCALAR_DEFINITION)].map(([, name = '', value]) => [name, `(${value})`]),
  );
}

export function readMatrixRequest(problemText: string): MatrixRequest | null {
  if (!hasLiteral(problemText)) return null;
  const { remainder, positions } = takeEntryPositions(rewordRequest(problemText));
  const operands = readOperands(remainder);
  if (!operands) return null;
  const { literals } = operands;
  const text = rewordOperations(operands.text);
  const eigenvalue = readNumeralText(EIGENVALUE.exec(text)?.[1])?.value ?? null;
  const scalars = readScalars(text);
  const isQuestion = YES_NO_QUESTION.test(remainder);
  const named = takeOperations(
    text.replace(EIGENVALUE, ';').replace(SCALAR_DEFINITION, ';'),
    isQuestion,
  );
  const projectionNames = named && readProjectionNames(text, named.operations);
  if (!named || !projectionNames) return null;
  const { operations, method } = named;
  if (eigenvalue && operations.join() !== 'eigenvectors') return null;
  // Without a name or an operation, "3(2,5)" may be a product with a decimal comma.
  const isNamed = operations.length > 0 || operands.names.size > 0 || /vector/i.test(problemText);
  if (!isNamed && /\(-?\d+,\d+\)/.test(problemText)) return null;

  const fragments = [...projectionNames, ...splitFragments(named.remainder, operands)];
  const names = bindOnlyName(fragments, operands);
  // The value of a scalar is not put into the entries.
  const entries = [...literals.values()].flatMap(({ rows }) => rows.flat());
  if (entries.flatMap(getVariables).some((name) => scalars.has(name))) return null;
  const lines = fragments.map((fragment) =>
    parseFragment(fragment, new Map([...names, ...scalars])),
  );
  if (!lines.every((line) => line !== null)) return null;
  const request = { literals, names, eigenvalue, positions, method };
  const equation = operations.length === 0 ? readEquation(lines) : null;
  if (equation) return { ...request, tasks: [], equation };

  const tasks = readTasks(lines, named, operands) ?? [];
  // Results for several operands need the operands' names as labels.
  const isUnlabelled = tasks.length > Math.max(1, operations.length) && literals.size > names.size;
  return tasks.length === 0 || tasks.length > MAX_TASK_COUNT || isUnlabelled
    ? null
    : { ...request, tasks, equation: null };
}
