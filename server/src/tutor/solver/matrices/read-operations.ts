import type { InversionMethod } from './inverse';
import { GAP } from './read-operands';
import {
  ADJUGATE_METHOD,
  ARITHMETIC_CLAUSES,
  DIAGONAL_METHOD,
  IGNORED_CLAUSE,
  INVERSE_METHOD,
  OPERATION_CLAUSES,
  ROW_METHOD,
  type Operation,
} from './request-words';

export type NamedMethod = InversionMethod | 'diagonals' | 'inverse';

export interface NamedOperations {
  operations: Operation[];
  arithmeticNames: string[];
  /** True for "the sum of 2A and 3B", and false for "the products 2A and 3B". */
  joinsOperands: boolean;
  method: NamedMethod | undefined;
  /** The text with a gap for each operation and each ignored clause. */
  remainder: string;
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
export const ECHELON_OPERATIONS: Operation[] = ['rowReduction', 'reducedForm', 'echelonForm'];
/** "The inverse of the product" applies the operation last, and "the product of the inverses" first. */
const OPERATION_OF_RESULT = /¦ +(?:of|de) +(?:the |la |el )?(?:sum|product|difference|suma)/;

/** These nouns describe an operand elsewhere, but "a column of the inverse" is not the inverse. */
const PART_OF_RESULT =
  /\b(?:column|row|multiple|scalar|vector|method)s? (?:of|on|for) (?:the|its) +¦/;
/** A request may ask for one of these and for the predicate that it decides. */
const TESTED_VALUES: Operation[] = ['determinant', 'dotProduct', 'angle'];
const ECHELON_PROPERTIES: Operation[] = ['rank', 'nullity', 'pivots'];
const MATRIX_VALUED_OPERATIONS: Operation[] = ['inverse', 'transpose', 'adjugate', 'cofactors'];
const REDUCTION_AS_METHOD = /\b(?:use|using|by(?! hand)|via)\b[^.]*(?:reduc|echelon|rref|gauss)/i;
const JOINING_WORDS =
  /\b(?:add|subtract|multiply|suma|resta|multiplica|(?:sum|difference|product|resultant|producto|diferencia)s? (?:of|between|de))\b|\P{ASCII}{2}/iu;

/** Replaces each clause with a gap, and returns the keys that matched in the order of the text. */
export function takeKeys<Key extends string>(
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

/** Drops the operations that only name a method or a given of another one. */
function selectOperations(operations: Operation[], text: string): Operation[] {
  const has = (operation: Operation): boolean => operations.includes(operation);
  const others = operations.filter((operation) => !ECHELON_OPERATIONS.includes(operation));
  // "Row reduce and find the rank" asks for both results.
  const isReductionAsked =
    others.length === 0 ||
    (others.every((other) => ECHELON_PROPERTIES.includes(other)) &&
      !REDUCTION_AS_METHOD.test(text));
  return operations.filter(
    (operation) =>
      (isReductionAsked || !ECHELON_OPERATIONS.includes(operation)) &&
      !(operation === 'rowReduction' && (has('reducedForm') || has('echelonForm'))) &&
      !(operation === 'eigenvalues' && (has('eigenvectors') || has('multiplicities'))) &&
      !(operation === 'isInvertible' && has('isSingular')),
  );
}

/** "The determinant of the inverse" nests two operations, whereas a list names separate results. */
function hasNestedOperations(markedText: string, operations: Operation[]): boolean {
  if (/¦ *(?:of|de|的|का|के|की) *(?:the|its|la|su)? *¦/.test(markedText)) return true;
  return (
    /\bits +¦/.test(markedText) &&
    operations.some((operation) => MATRIX_VALUED_OPERATIONS.includes(operation))
  );
}

function readMethod(text: string, operations: Operation[]): NamedMethod | undefined {
  if (INVERSE_METHOD.test(text)) return 'inverse';
  if (
    operations.some((operation) => ECHELON_OPERATIONS.includes(operation)) ||
    ROW_METHOD.test(text)
  )
    return 'rowReduction';
  if (DIAGONAL_METHOD.test(text)) return 'diagonals';
  return ADJUGATE_METHOD.test(text) ? 'adjugate' : undefined;
}

/** Takes the operations that `text` names. Returns null when their order or their role is unclear. */
export function takeOperations(text: string, isQuestion: boolean): NamedOperations | null {
  const relevantText = takeKeys(text, { ignored: IGNORED_CLAUSE }).text.replaceAll(GAP, ';');
  const named = takeKeys(relevantText, OPERATION_CLAUSES);
  const arithmetic = takeKeys(named.text, ARITHMETIC_CLAUSES);
  const operations = selectOperations(named.keys, text);
  if (operations.length > 1 && hasNestedOperations(named.text, operations)) return null;
  if (PART_OF_RESULT.test(named.text)) return null;
  if (operations.length > 0 && arithmetic.keys.length > 0 && !OPERATION_OF_RESULT.test(named.text))
    return null;
  const fitsSentence = (operation: Operation): boolean =>
    operation === 'kind' ||
    (TESTED_VALUES.includes(operation) && operations.some((other) => PREDICATES.includes(other))) ||
    PREDICATES.includes(operation) === isQuestion;
  if (!operations.every(fitsSentence)) return null;
  return {
    operations,
    arithmeticNames: arithmetic.keys,
    joinsOperands: JOINING_WORDS.test(relevantText),
    method: readMethod(text, named.keys),
    remainder: arithmetic.text,
  };
}
