import type Fraction from 'fraction.js';
import { createDifference, createProduct, createSum, createVariable } from '../../math/builders';
import type { Expression, Line, Relation } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { tryParseLine } from '../../math/parse';
import { containsVariable, getVariables, isStatement } from '../../math/tree';
import { NUMERAL_SOURCE, readNumeralText } from '../core/number-list';
import { isVector } from './matrix';
import { GAP, readOperands, type Operands } from './read-operands';
import {
  ARITHMETIC_CLAUSES,
  FILLER_CLAUSE,
  IGNORED_CLAUSE,
  OPERATION_CLAUSES,
  type Operation,
} from './request-words';

const MAX_TASK_COUNT = 8;

/** One result to find. With no operation, the only operand is worked out. */
export interface MatrixTask {
  operation: Operation | null;
  operands: Expression[];
}

export interface MatrixRequest extends Pick<Operands, 'literals' | 'names'> {
  tasks: MatrixTask[];
  /** Set instead of `tasks` for an equation. */
  equation: Relation | null;
  /** From "λ = 4". */
  eigenvalue: Fraction | null;
  usesRowReduction: boolean;
}

// prettier-ignore
const OPERAND_COUNTS: Partial<Record<Operation, number>> = {
  dotProduct: 2, crossProduct: 2, angle: 2, projection: 2, scalarProjection: 2, relation: 2,
  isOrthogonal: 2, isParallel: 2, parallelogramArea: 2, triangleArea: 2, unitNormal: 2, areInverses: 2,
  tripleProduct: 3, volume: 3,
};

const PREDICATES: Operation[] = ['relation', 'isOrthogonal', 'isParallel', 'areInverses', 'form'];
const YES_NO_QUESTION =
  /^(?:is|are|does|if|son)\b|[.:,] (?:is|are|does) |\bwhether\b|(?:determine|decide|state|check) if|(?:show|verify) that (?!this|it )|是否|互为|हैं$/i;
/** "The inverse of the product" applies the operation last, and "the product of the inverses" first. */
const OPERATION_OF_RESULT = /¦ +(?:of|de) +(?:the |la |el )?(?:sum|product|difference|suma)/;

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
const SCALING = new RegExp(
  String.raw`multiply (?:the )?(?:matrix |vector )?${NAME} by (${NUMERAL_SOURCE})(?![\d/])`,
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
    .replace(/det\s*(\([^()]*\)|\w+)/g, '|$1|')
    .replace(/‖|\|\|/g, '|')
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

/** Reads outer bars as a determinant or a magnitude, and an outer power as an inverse or a transpose. */
function readNotation(expression: Expression, literals: Operands['literals']): MatrixTask {
  if (expression.kind === 'call' && expression.name === 'abs') {
    const hasVector = getVariables(expression).some((name) => isVector(literals.get(name)));
    return { operation: hasVector ? 'magnitude' : 'determinant', operands: [expression.argument] };
  }
  const exponent = expression.kind === 'power' ? formatAscii(expression.exponent) : '';
  if (expression.kind !== 'power' || !/^(?:-1|T)$/.test(exponent))
    return { operation: null, operands: [expression] };
  return { operation: exponent === '-1' ? 'inverse' : 'transpose', operands: [expression.base] };
}

function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

function getTaskKey({ operation, operands }: MatrixTask): string {
  return [operation, ...operands.map((operand) => formatAscii(operand))].join();
}

/** Joins two listed operands, as in "the product of A and B", by the operation that is named. */
function joinOperands(
  [first, second, third]: Expression[],
  [name, otherName]: string[],
): Expression | null {
  if (!first || !second || third || !name || otherName) return null;
  if (name === 'sum') return createSum([first, second]);
  return name === 'difference' ? createDifference(first, second) : createProduct([first, second]);
}

function createTasks(
  operations: Operation[],
  plain: Expression[],
  compound: MatrixTask[],
): MatrixTask[] | null {
  // An operation in words applies to the only expression, unless its notation repeats the words.
  const subjects = removeDuplicates(
    compound.map(({ operands }) => operands),
    (operands) => getTaskKey({ operation: null, operands }),
  );
  const [subject] = subjects;
  const expression = compound.find(({ operation }) => operation === null)?.operands[0];
  if (operations.length === 0) return compound;
  const namedProduct =
    operations.join() === `${expression?.kind === 'product' ? expression.notation : ''}Product`;
  if (namedProduct) return compound;
  if (subjects.length > 1 || (expression && plain.length > 0)) return null;

  const operands = subject ?? plain;
  // "The determinant of A⁻¹" nests the notation, whereas "A⁻¹ and its determinant" is unclear.
  const isNested = compound.some(
    ({ operation }) => operation && !operations.includes(operation) && !operations.includes('kind'),
  );
  if (isNested) return null;
  const tasks = operations.flatMap((operation): (MatrixTask | null)[] => {
    const count = OPERAND_COUNTS[operation] ?? 1;
    if (count > 1) return [operands.length === count ? { operation, operands } : null];
    return operands.map((operand) => ({ operation, operands: [operand] }));
  });
  if (!tasks.every((task) => task !== null)) return null;
  return removeDuplicates([...compound.filter(({ operation }) => operation), ...tasks], getTaskKey);
}

/** Drops the operations that only name a method or a given of another one. */
function selectOperations(operations: Operation[]): Operation[] {
  const has = (operation: Operation): boolean => operations.includes(operation);
  return operations.filter(
    (operation) =>
      !(operation === 'reducedForm' && operations.length > 1) &&
      !(operation === 'eigenvalues' && has('eigenvectors')),
  );
}

/** "The determinant of the inverse" nests two operations, whereas a list names separate results. */
function hasNestedOperations(markedText: string): boolean {
  return /¦ *(?:of|de|的|का|के|की) *(?:the|its|la|su)? *¦|\bits +¦/.test(markedText);
}

export function readMatrixRequest(problemText: string): MatrixRequest | null {
  const operands = readOperands(problemText);
  if (!operands) return null;
  const { literals } = operands;
  const spelledText = operands.text
    .replace(
      PROJECTION_NOTATION,
      (_match, kind: string, base: string, name: string) =>
        `${kind === 'comp' ? 'scalar ' : ''}projection of ${name} onto ${base}`,
    )
    .replace(/\btr ?\((\w+)\)/gi, 'trace of $1')
    .replace(
      SCALING,
      (_match, name: string, factor: string) => `${factor} ${name.replace('§', '')}`,
    )
    .replace(SUBTRACTION, (_match, first: string, second: string) =>
      `${second} - ${first}`.replaceAll('§', ''),
    );
  const eigenvalue = readNumeralText(EIGENVALUE.exec(spelledText)?.[1])?.value ?? null;
  const relevant = takeKeys(spelledText.replace(EIGENVALUE, ';'), {
    ignored: IGNORED_CLAUSE,
  }).text.replaceAll(GAP, ';');
  const named = takeKeys(relevant, OPERATION_CLAUSES);
  const operations = selectOperations(named.keys);
  if (operations.length > 1 && hasNestedOperations(named.text)) return null;
  if (eigenvalue && operations.join() !== 'eigenvectors') return null;
  // Without a name or an operation, "3(2,5)" may be a product with a decimal comma.
  const isNamed = operations.length > 0 || operands.names.size > 0 || /vector/i.test(problemText);
  if (!isNamed && /\(-?\d+,\d+\)/.test(problemText)) return null;

  const arithmetic = takeKeys(named.text, ARITHMETIC_CLAUSES);
  if (operations.length > 0 && arithmetic.keys.length > 0 && !OPERATION_OF_RESULT.test(named.text))
    return null;
  const isQuestion = YES_NO_QUESTION.test(problemText);
  if (
    operations.some(
      (operation) => PREDICATES.includes(operation) !== isQuestion && operation !== 'kind',
    )
  )
    return null;
  const removeShortWord = (word: string): string =>
    operands.names.has(word) || word === 'A' ? word : GAP;
  const isProjection = operations.some((operation) => /projection/i.test(operation));
  const projectionNames = isProjection
    ? PROJECTION_OPERANDS.exec(spelledText)?.slice(1).filter(Boolean)
    : [];
  if (!projectionNames) return null;
  const fragments = [
    ...projectionNames.map((name) => name.replace('§', '')),
    ...takeKeys(arithmetic.text.replace(SHORT_WORD, removeShortWord), {
      filler: FILLER_CLAUSE,
    }).text.split(SEPARATOR),
  ]
    .map((fragment) => fragment.trim())
    .filter((fragment) => !/^[() ]*$/.test(fragment));
  const names = bindOnlyName(fragments, operands);
  const lines = fragments.map((fragment) => parseFragment(fragment, names));
  if (!lines.every((line) => line !== null)) return null;
  const request = {
    literals,
    names,
    eigenvalue,
    usesRowReduction: named.keys.includes('reducedForm'),
  };

  const [equation, ...otherStatements] = lines.filter(isStatement);
  const expressions = removeDuplicates(
    lines.flatMap((line) => (isStatement(line) ? [] : [line])),
    (line) => formatAscii(line),
  );
  const variables = expressions.filter(({ kind }) => kind === 'variable');
  if (equation) {
    const isAlone =
      otherStatements.length === 0 &&
      operations.length === 0 &&
      variables.length === expressions.length;
    return isAlone && equation.kind === 'relation' && equation.operator === '='
      ? { ...request, tasks: [], equation }
      : null;
  }
  const isKnown = (name: string): boolean => literals.has(name) || name === 'T';
  if (
    !expressions.every(
      (expression) => containsVariable(expression) && getVariables(expression).every(isKnown),
    )
  )
    return null;

  const plain =
    expressions.length > 0
      ? variables
      : [...literals.keys()].reverse().map((name) => createVariable(name));
  const compound = expressions.filter(({ kind }) => kind !== 'variable');
  const joined = compound.length === 0 ? joinOperands(plain, arithmetic.keys) : null;
  if (arithmetic.keys.length > 0 && compound.length === 0 && !joined) return null;
  if (
    arithmetic.keys.length > 0 &&
    compound.length > 0 &&
    (plain.length > 0 || (compound.length > 1 && arithmetic.keys.join() !== 'product'))
  )
    return null;
  const tasks = createTasks(
    operations,
    joined ? [] : plain,
    (joined ? [joined] : compound).map((expression) => readNotation(expression, literals)),
  );
  // Results for several operands need the operands' names as labels.
  const isUnlabelled =
    tasks && tasks.length > Math.max(1, operations.length) && literals.size > names.size;
  return tasks?.length && tasks.length <= MAX_TASK_COUNT && !isUnlabelled
    ? { ...request, tasks, equation: null }
    : null;
}
