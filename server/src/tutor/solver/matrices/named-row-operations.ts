import type Fraction from 'fraction.js';
import { ROW_TEXT } from '../../locales/matrices/row-reduction';
import { isZero } from '../../math/rational';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { NUMERAL_SOURCE, parseNumeral } from '../core/number-list';
import { parseCapture } from '../core/template';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { createArrayAnswer } from './answers';
import { requireRationalCells, writeCells } from './cells';
import { formatMatrixTex } from './matrix';
import { GAP, hasOnlyOperands, readOperands } from './read-operands';
import { addOperationSteps, type RowOperation } from './row-reduction';

const MAX_OPERATION_COUNT = 6;

const ROW = String.raw`(?:row |r_?|fila )(\d)`;
const FACTOR = String.raw`\(?(${NUMERAL_SOURCE})\)?`;
const TERM = String.raw`(?:\(?-?\d[\d./]*\)? ?[*×·]? ?)?r_?\d`;
const COMBINATION = String.raw`(-?${TERM}(?: ?[-+] ?(?:\(-)?${TERM}\)?)?)`;

type Reader = (...captures: string[]) => RowOperation[];

const parseRowIndex = (digit: string): number => Number(digit) - 1;

function createScaling(target: number, multiplier: Fraction): RowOperation[] {
  assertSupported(!isZero(multiplier), 'a non-zero row multiplier');
  return multiplier.equals(1) ? [] : [{ kind: 'scale', target, multiplier }];
}

function createAddition(target: string, source: string, factor: string): RowOperation[] {
  assertSupported(target !== source, 'two different rows');
  return [
    {
      kind: 'add',
      target: parseRowIndex(target),
      source: parseRowIndex(source),
      multiplier: parseNumeral(factor).value,
    },
  ];
}

/** Reads "2R1 + R2" as the new row `target`, which must be one of its rows. */
function readCombination(text: string, target: string): RowOperation[] {
  const polynomial = readPolynomial(parseCapture(text.replace(/r_?(\d)/gi, ' R_$1'))) ?? [];
  const terms = polynomial.map(({ coefficient, exponents }) => ({
    coefficient,
    digit: Object.keys(exponents).join().slice(2),
  }));
  const own = requireValue(
    terms.find(({ digit }) => digit === target),
    'the replaced row in the combination',
  );
  return [
    ...createScaling(parseRowIndex(target), own.coefficient),
    ...terms
      .filter((term) => term !== own)
      .flatMap(({ digit, coefficient }) => createAddition(target, digit, coefficient.toFraction())),
  ];
}

const readSwap: Reader = (target = '', source = '') => [
  { kind: 'swap', target: parseRowIndex(target), source: parseRowIndex(source) },
];

const CLAUSES: [source: string, read: Reader][] = [
  [
    String.raw`(?:interchange|swap|switch|intercambia las) (?:rows|filas) (\d) (?:and|y) (\d)`,
    readSwap,
  ],
  [`(?:interchange|swap|switch) ${ROW} (?:and|with) ${ROW}`, readSwap],
  [`${ROW} ?(?:↔|<->) ?${ROW}(?! ?[-+])`, readSwap],
  [String.raw`交换第 ?(\d) ?行[和与]第 ?(\d) ?行`, readSwap],
  [
    `${COMBINATION} ?(?:->|→) ?${ROW}(?! ?[-+])`,
    (text = '', target = '') => readCombination(text, target),
  ],
  [
    `${ROW} ?(?:←|<-|=|->|→) ?${COMBINATION}`,
    (target = '', text = '') => readCombination(text, target),
  ],
  [
    `replace ${ROW} (?:with|by) ${COMBINATION}`,
    (target = '', text = '') => readCombination(text, target),
  ],
  [
    `multiply ${ROW} by ${FACTOR} and add (?:it |the result )?to ${ROW}`,
    (source = '', factor = '', target = '') => createAddition(target, source, factor),
  ],
  [
    `multiply ${ROW} by ${FACTOR} and add ${ROW} to it`,
    (target = '', factor = '', source = '') => [
      ...createScaling(parseRowIndex(target), parseNumeral(factor).value),
      ...createAddition(target, source, '1'),
    ],
  ],
  [
    `add (?:${FACTOR} (?:times|×) )?${ROW} to ${ROW}`,
    (factor = '1', source = '', target = '') => createAddition(target, source, factor),
  ],
  [
    `(?:multiply|multiplica la) ${ROW} (?:by|por|×) ${FACTOR}`,
    (target = '', factor = '') => createScaling(parseRowIndex(target), parseNumeral(factor).value),
  ],
];
const PATTERNS = CLAUSES.map(([source, read]) => ({
  pattern: new RegExp(String.raw`(?<![\w/.])${source}`, 'gi'),
  read,
}));
const METHOD_WORDS =
  /\([a-h]\)|\b(?:row operations?|sequentially|in order|apply|aplica)\b|第|行变换|संक्रिया|लगाइए/gi;

/** Applies the row operations that the text names, in their order, to its only matrix. */
export function applyNamedRowOperations({ text, learner }: Problem): MethodResult | null {
  const operands = /rows? \d|\br_?\d|\dr_?\d|filas? \d|第 ?\d/i.test(text)
    ? readOperands(text)
    : null;
  const [matrix, ...otherLiterals] = operands?.literals.values() ?? [];
  if (!operands || matrix?.kind !== 'matrix' || otherLiterals.length > 0) return null;

  const found: { index: number; operations: RowOperation[] }[] = [];
  let remainder = operands.text;
  for (const { pattern, read } of PATTERNS) {
    for (const match of [...remainder.matchAll(pattern)]) {
      found.push({ index: match.index, operations: read(...match.slice(1)) });
      remainder = remainder.replace(match[0], GAP.padEnd(match[0].length));
    }
  }
  const operations = found
    .sort((first, second) => first.index - second.index)
    .flatMap((item) => item.operations);
  const rowIndexes = operations.flatMap((operation) => [
    operation.target,
    'source' in operation ? operation.source : 0,
  ]);
  if (
    !hasOnlyOperands(remainder.replace(METHOD_WORDS, GAP), operands) ||
    operations.length > MAX_OPERATION_COUNT
  )
    return null;
  if (
    operations.length === 0 ||
    rowIndexes.some((index) => index < 0 || index >= matrix.rows.length)
  )
    return null;

  const derivation = new Derivation(learner);
  const texts = {
    swap: ROW_TEXT.swapNamedRows,
    scale: ROW_TEXT.scaleNamedRow,
    add: ROW_TEXT.addNamedRow,
  };
  const result = addOperationSteps(derivation, requireRationalCells(matrix.rows), operations, {
    texts,
  });
  return {
    derivation,
    topicIds: ['row-reduction'],
    answer: createArrayAnswer('matrix', writeCells(result)),
    problemMarkup: formatMatrixTex(matrix.rows),
  };
}
