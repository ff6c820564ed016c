import type Fraction from 'fraction.js';
import { createVariable } from '../../math/builders';
import type { Expression, Line, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { tryParseLine } from '../../math/parse';
import { containsVariable, getVariables, isStatement } from '../../math/tree';
import { NUMERAL_SOURCE, readNumeralText } from '../core/number-list';
import type { InversionMethod } from './inverse';
import { GAP, readOperands, type Operands } from './read-operands';
import {
  ADJUGATE_METHOD,
  ARITHMETIC_CLAUSES,
  DIAGONAL_METHOD,
  FILLER_CLAUSE,
  IGNORED_CLAUSE,
  OPERATION_CLAUSES,
  ROW_METHOD,
  type Operation,
} from './request-words';
import {
  createTasks,
  joinOperands,
  readNotation,
  removeDuplicates,
  type MatrixTask,
} from './tasks';

const MAX_TASK_COUNT = 8;

type NamedMethod = InversionMethod | 'diagonals';

export interface MatrixRequest extends Pick<Operands, 'literals' | 'names'> {
  tasks: MatrixTask[];
  /** Set instead of `tasks` for an equation. */
  equation: Relation | null;
  /** From "λ = 4". */
  eigenvalue: Fraction | null;
  /** The method that the request names for an inverse or a determinant. */
  method: NamedMethod | undefined;
}

const PREDICATES: Operation[] = [
  'relation',
  'isOrthogonal',
  'isParallel',
  'areInverses',
  'areRowEquivalent',
  'form',
  'isInvertible',
  'isSingular',
];
const ECHELON_OPERATIONS: Operation[] = ['rowReduction', 'reducedForm', 'echelonForm'];
const YES_NO_QUESTION =
  /^singular or non-?singular|^(?:is|are|does|if|son)\b|[.:,] (?:is|are|does) |\bwhether\b|(?:determine|decide|state|check) if|(?:show|verify) that (?!this|it )|是否|互为|हैं$/i;
/** "The inverse of the product" applies the operation last, and "the product of the inverses" first. */
const OPERATION_OF_RESULT = /¦ +(?:of|de) +(?:the |la |el )?(?:sum|product|difference|suma)/;

/** These nouns describe an operand elsewhere, but "a column of the inverse" is not the inverse. */
const PART_OF_RESULT =
  /\b(?:column|row|multiple|scalar|vector|method)s? (?:of|on|for) (?:the|its) +¦/;
/** The steps for the inverse answer both parts of this request. */
const INVERSE_IF_INVERTIBLE =
  /(?:whether|if|show that) (?<operand>the matrix|[a-z]|§?m_\d+|\[\[.*\]\]) is (?:invertible|non-?singular)(?:[.,;]|,? and,?)(?: if (?:it is|so),?)? find (?:its|the) inverse/i;
const PART_LABEL = /[ⓐ-ⓗ]|(?<=^|[\w:.,;] )\([a-h]\)(?= )/g;
const NAME = String.raw`(§?m_\d+|[a-z])`;
const PROJECTION_NOTATION = /(proj|comp)_\(?([a-z])\)? ?\(?([a-z])\)?(?![a-z])/gi;
const PROJECTION_OPERANDS = new RegExp(
  String.raw`(?:of|de) (?:the )?(?:vector )?${NAME} (?:onto|on|along|sobre) (?:the )?(?:vector )?${NAME}|${NAME} ?在 ?${NAME} ?上`,
  'i',
);
const EIGENVALUE = new RegExp(String.raw`λ ?= ?(${NUMERAL_SOURCE})`);
const SUBTRACTION = new RegExp(
  String.raw`subtract (?:matrix )?${NAME} from (?:matrix )?${NAME}`,
  'i',
);
const NAMED_PRODUCT = /(?<=\b[a-z]|m_\d) (dot|cross) (?=[a-z]\b|m_\d)/g;
const CHARACTERISTIC_ROOTS =
  /(?:values? of )?λ (?:for which|such that) det ?\(([A-Z]) ?- ?λ ?(?:I|m_\d+) ?\) ?= ?0/;
/** The period in "u.v". */
const PRODUCT_PERIOD = /(?<=\b[a-z])\.(?=[a-z]\b)/g;
const SQUARING = new RegExp(String.raw`^square (?:of )?the matrix ${NAME}$`, 'i');
const SCALING = new RegExp(
  String.raw`(?:multiply|scale) (?:the )?(?:matrix |vector )?${NAME} by (${NUMERAL_SOURCE})(?![\d/])`,
  'i',
);
/** "a" is an article before a word or a removed clause, and "y" a conjunction between operands. */
const SHORT_WORD = /(?<![\w^])(?:a(?= +(?:¦|[a-z]{2}))|un(?= )|(?<=[\w¦] +)y(?= +[§\w¦]))/gi;
const SEPARATOR = /[¦,;:?•]|\.(?!\d)|§m_\d+/;

/** Replaces each clause with a gap, and returns the keys that matched in the order of the text. */
function takeKeys<Key extends string>(
  text: string,
  clauses: Record<Key, RegExp>,
): { text: string; keys: Key[] } {
  const indexes = new Map<Key, number>();
  let remainder = text;
  for (const key of Object.keys(clauses) as Key[]) {
    for (let match; (match = clauses[key].exec(remainder));) {
      indexes.set(key, indexes.get(key) ?? match.index);
      remainder =
        remainder.slice(0, match.index) +
        GAP.padEnd(match[0].length) +
        remainder.slice(match.index + match[0].length);
    }
  }
  return {
    text: remainder,
    keys: [...indexes].sort(([, first], [, second]) => first - second).map(([key]) => key),
  };
}

/** Spells out "AB" as a product of operands, and "det(A)" and "‖v‖" with bars. */
function parseFragment(fragment: string, names: Map<string, string>): Line | null {
  const text = fragment
    .replace(/det(?= ?det)/, '')
    .replace(/‖|\|\|/g, '|')
    .replace(/det\s*(\([^()]*\)|\w+)/g, '(|$1|)')
    .replace(/(?<= )x(?= )/g, (letter) =>
      names.has(letter) || fragment.includes('=') ? letter : '×',
    )
    .replace(/m_\d+|(?<!\^\(?)[a-z](?:_\d)?/gi, (name) =>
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

/** Drops the operations that only name a method or a given of another one. */
function selectOperations(operations: Operation[]): Operation[] {
  const has = (operation: Operation): boolean => operations.includes(operation);
  return operations.filter(
    (operation) =>
      !(operation === 'rowReduction' && operations.length > 1) &&
      !(operation === 'echelonForm' && has('determinant')) &&
      !(
        operation === 'reducedForm' &&
        operations.some((other) => !ECHELON_OPERATIONS.includes(other))
      ) &&
      !(operation === 'eigenvalues' && has('eigenvectors')) &&
      !(operation === 'isInvertible' && has('isSingular')),
  );
}

/** "The determinant of the inverse" nests two operations, whereas a list names separate results. */
function hasNestedOperations(markedText: string): boolean {
  return /¦ *(?:of|de|的|का|के|की) *(?:the|its|la|su)? *¦|\bits +¦/.test(markedText);
}

/** Rewrites "proj_v u" and "tr(A)" in words, and scaling and subtraction in symbols. */
function rewordOperations(text: string): string {
  return text
    .replace(PART_LABEL, ';')
    .replace(/angle,? (in (?:degrees|radians)),? between/i, '; $1 ; angle between')
    .replace(
      PROJECTION_NOTATION,
      (_match, kind: string, base: string, name: string) =>
        `${kind === 'comp' ? 'scalar ' : ''}projection of ${name} onto ${base}`,
    )
    .replace(/component of (\S+) (?:in the direction of|along) /i, 'scalar projection of $1 onto ')
    .replace(/; use a calculator if necessary to find the angle$/i, '; angle between')
    .replace(/\btr ?\((\w+)\)/gi, 'trace of $1')
    .replace(NAMED_PRODUCT, (_match, name: string) => (name === 'dot' ? ' * ' : ' × '))
    .replace(SQUARING, '$1^2')
    .replace(CHARACTERISTIC_ROOTS, 'eigenvalues of $1')
    .replace(PRODUCT_PERIOD, '*')
    .replace(
      SCALING,
      (_match, name: string, factor: string) => `${factor} ${name.replace('§', '')}`,
    )
    .replace(SUBTRACTION, (_match, first: string, second: string) =>
      `${second} - ${first}`.replaceAll('§', ''),
    );
}

interface NamedOperations {
  operations: Operation[];
  arithmeticNames: string[];
  method: NamedMethod | undefined;
  /** The text with a gap for each operation and each ignored clause. */
  remainder: string;
}

function readMethod(text: string, operations: Operation[]): NamedMethod | undefined {
  if (
    operations.some((operation) => ECHELON_OPERATIONS.includes(operation)) ||
    ROW_METHOD.test(text)
  )
    return 'rowReduction';
  if (DIAGONAL_METHOD.test(text)) return 'diagonals';
  return ADJUGATE_METHOD.test(text) ? 'adjugate' : undefined;
}

/** Takes the operations that `text` names. Returns null when their order or their role is unclear. */
function takeOperations(text: string, isQuestion: boolean): NamedOperations | null {
  const relevantText = takeKeys(text, { ignored: IGNORED_CLAUSE }).text.replaceAll(GAP, ';');
  const named = takeKeys(relevantText, OPERATION_CLAUSES);
  const arithmetic = takeKeys(named.text, ARITHMETIC_CLAUSES);
  const operations = selectOperations(named.keys);
  if (operations.length > 1 && hasNestedOperations(named.text)) return null;
  if (PART_OF_RESULT.test(named.text)) return null;
  if (operations.length > 0 && arithmetic.keys.length > 0 && !OPERATION_OF_RESULT.test(named.text))
    return null;
  const fitsSentence = (operation: Operation): boolean =>
    operation === 'kind' || PREDICATES.includes(operation) === isQuestion;
  if (!operations.every(fitsSentence)) return null;
  return {
    operations,
    arithmeticNames: arithmetic.keys,
    method: readMethod(text, named.keys),
    remainder: arithmetic.text,
  };
}

/** Returns the pieces of math between the neutral words of `text`. An unknown word stays in one. */
function splitFragments(text: string, { names }: Operands): string[] {
  const withoutArticles = text.replace(SHORT_WORD, (word) =>
    names.has(word) || word === 'A' ? word : GAP,
  );
  return takeKeys(withoutArticles, { filler: FILLER_CLAUSE })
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

/** Returns the only statement of `lines` when it is an equation and the other lines are names. */
function readEquation(lines: Line[]): Relation | null {
  const [line, ...others] = lines.filter(({ kind }) => kind !== 'variable');
  return line?.kind === 'relation' && line.operator === '=' && others.length === 0 ? line : null;
}

function isProductOfNames(expression: Expression): boolean {
  return (
    expression.kind === 'product' && expression.factors.every(({ kind }) => kind === 'variable')
  );
}

function readTasks(
  lines: Line[],
  { operations, arithmeticNames }: NamedOperations,
  literals: Operands['literals'],
): MatrixTask[] | null {
  const isKnown = (name: string): boolean => literals.has(name) || name === 'T';
  const isOperand = (line: Line): line is Expression =>
    !isStatement(line) && containsVariable(line) && getVariables(line).every(isKnown);
  if (!lines.every(isOperand)) return null;
  const expressions = removeDuplicates(lines, (line) => formatText(line));
  const compound = expressions.filter(({ kind }) => kind !== 'variable');
  const plain =
    expressions.length > 0
      ? expressions.filter(({ kind }) => kind === 'variable')
      : [...literals.keys()].reverse().map((name) => createVariable(name));
  const readNotations = (items: Expression[]): MatrixTask[] =>
    items.map((item) => readNotation(item, literals));
  if (arithmeticNames.length === 0) return createTasks(operations, plain, readNotations(compound));
  if (compound.length === 0) {
    const joined = joinOperands(plain, arithmeticNames);
    return joined && createTasks(operations, [], readNotations([joined]));
  }
  // "The products AB and BA" only describes its expressions, whereas "the sum of 2A and 3B" joins them.
  const isDescription =
    plain.length === 0 &&
    (compound.length === 1 ||
      (arithmeticNames.join() === 'product' && compound.every(isProductOfNames)));
  return isDescription ? createTasks(operations, [], readNotations(compound)) : null;
}

/** Returns the equation of `text`, which has the literals of `operands`, unless the text has other math or words. */
export function readMatrixEquation(text: string, operands: Operands): Relation | null {
  const lines = splitFragments(text, operands).map((fragment) =>
    parseFragment(fragment, operands.names),
  );
  return lines.every((line) => line !== null) ? readEquation(lines) : null;
}

export function readMatrixRequest(problemText: string): MatrixRequest | null {
  const operands = readOperands(problemText);
  if (!operands) return null;
  const { literals } = operands;
  const text = rewordOperations(
    operands.text.replace(INVERSE_IF_INVERTIBLE, 'inverse of $<operand>'),
  );
  const eigenvalue = readNumeralText(EIGENVALUE.exec(text)?.[1])?.value ?? null;
  const named = takeOperations(
    text.replace(EIGENVALUE, ';'),
    YES_NO_QUESTION.test(problemText.replace(INVERSE_IF_INVERTIBLE, '')),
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
  const lines = fragments.map((fragment) => parseFragment(fragment, names));
  if (!lines.every((line) => line !== null)) return null;
  const request = { literals, names, eigenvalue, method };
  const equation = operations.length === 0 ? readEquation(lines) : null;
  if (equation) return { ...request, tasks: [], equation };

  const tasks = readTasks(lines, named, literals) ?? [];
  // Results for several operands need the operands' names as labels.
  const isUnlabelled = tasks.length > Math.max(1, operations.length) && literals.size > names.size;
  return tasks.length === 0 || tasks.length > MAX_TASK_COUNT || isUnlabelled
    ? null
    : { ...request, tasks, equation: null };
}
