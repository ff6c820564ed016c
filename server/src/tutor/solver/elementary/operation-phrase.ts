import { createCall, createNegation, createPower, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { createOperation, type Operator } from '../core/facts';
import { readNumeralText } from '../core/number-list';
import { readNumeral } from '../core/numeral';

/** The search tries every split, so its cost is exponential in the number of separators. */
const MAX_SEPARATOR_COUNT = 12;
const SEPARATOR = /\b(?:of|and|to|from|by|with)\b|[,;] (?!and)/g;

/** Returns null when the phrase does not fit these operands. */
type Combine = (first: Expression, second: Expression) => Expression | null;

function combineWith(operator: Operator): Combine {
  return (first, second) => createOperation(operator, [first, second]);
}

function reverseOperands(combine: Combine): Combine {
  return (first, second) => combine(second, first);
}

const [add, subtract, multiply, divide] = (['+', '−', '×', '÷'] as const).map(combineWith) as [
  Combine,
  Combine,
  Combine,
  Combine,
];

/** With the smaller number first, "the difference between" may be signed or a distance. */
const subtractSmaller: Combine = (first, second) => {
  const difference = createOperation('−', [first, second]);
  return getExactValue(difference)?.gte(0) ? difference : null;
};

/** "3 of 12" counts items, so only a fraction or a decimal takes a part. */
const takePart: Combine = (first, second) =>
  (readNumeral(first)?.form ?? 'integer') === 'integer' ? null : multiply(first, second);

/** "Increase 60 by 1/4" may add 1/4 or a quarter of 60. */
function rejectFractionalChange(combine: Combine): Combine {
  return (amount, change) =>
    readNumeral(change)?.form === 'fraction' ? null : combine(amount, change);
}

/** Each row reads "prefix A separator B". */
type BinaryPhrase = readonly [prefix: RegExp, separator: RegExp, combine: Combine];

const NOUN_PHRASES: BinaryPhrase[] = [
  [/^difference of /, / and /g, subtract],
  [/^difference between /, / and /g, subtractSmaller],
  [/^quotient of /, / and /g, divide],
  [/^/, / of /g, takePart],
];

/** After a noun phrase, as in "the square of 3 increased by 2", an infix has two readings. */
const NUMBER_START = /^(?=[-\d./() ]+ (?!of )[a-z])/;

const RESULT_SEPARATOR = / to (?:get|make|obtain|give) /g;

/** These are read only as the whole request, since nesting them has several readings. */
const CLAUSES: BinaryPhrase[] = [
  [/^add /, / to /g, reverseOperands(add)],
  [/^(?:subtract|take away|take|count back) /, / (?:away )?from /g, reverseOperands(subtract)],
  [/^from /, /,? (?:subtract|take|take away) /g, subtract],
  [/^count on /, / from /g, reverseOperands(add)],
  [/^multiply /, / (?:by|with) /g, multiply],
  [/^(?:share|divide|split) /, / (?:equally |evenly )?(?:among|between) /g, divide],
  [/^how many times (?:is|does) /, / (?:contained in|go into|fit into) /g, reverseOperands(divide)],
  [/^how many /, /'?s (?:are (?:there )?in|make) /g, reverseOperands(divide)],
  [/^how many (?:groups|sets|lots) of /, / (?:are (?:there )?in|make) /g, reverseOperands(divide)],
  [/^(?:by )?how much does /, / exceed /g, subtractSmaller],
  [
    /^what (?:remains|is left) (?:when|if) /,
    / is (?:taken(?: away)?|subtracted) from /g,
    reverseOperands(subtract),
  ],
  [/^dividend is /, / and divisor is /g, divide],
  [/^divide /, / by /g, divide],
  [
    /^divide /,
    / into /g,
    (first, second) =>
      getExactValue(first)?.lt(getExactValue(second) ?? 0) ? divide(second, first) : null,
  ],
  [
    /^(?:what |which )?(?:(?:rational )?number|fraction) (?:that )?(?:is |lies )?(?:exactly )?(?:half|mid)way between /,
    / and /g,
    (first, second) => divide(createOperation('+', [first, second]), createRational(2)),
  ],
  [
    /^what (?:number )?(?:must|should|do) (?:you|we|be) add(?:ed)? to /,
    RESULT_SEPARATOR,
    reverseOperands(subtract),
  ],
  [
    /^what (?:number )?(?:must|should|do) (?:you|we|be) subtract(?:ed)? from /,
    RESULT_SEPARATOR,
    subtract,
  ],
  [
    /^what (?:number )?(?:must|should|do) (?:you|we) multiply /,
    / by to (?:get|make|obtain) /g,
    reverseOperands(divide),
  ],
  [
    /^(?:by )?what (?:number )?(?:must|should) /,
    / be multiplied (?:by )?to (?:get|make|obtain|give) /g,
    reverseOperands(divide),
  ],
  [/^by what (?:number )?(?:must|should) /, / be divided to (?:get|make|obtain|give) /g, divide],
  [/^how many more does /, / need to make /g, reverseOperands(subtractSmaller)],
  [/^how much (?:less|smaller) than /, / is /g, subtractSmaller],
  [/^how much (?:more|greater|larger) than /, / is /g, reverseOperands(subtractSmaller)],
  [/^/, / times as (?:many|much|large) as /g, multiply],
  [/^/, / (?:equal )?(?:groups?|rows?|sets?|lots?) of /g, multiply],
  [/^increase /, / by /g, rejectFractionalChange(add)],
  [/^(?:decrease|reduce) /, / by /g, rejectFractionalChange(subtract)],
  [/^quotient (?:when|if) /, / is divided by /g, divide],
  [/^product (?:when|if) /, / is multiplied by /g, multiply],
  [/^how (?:much|many) (?:bigger|greater|larger|more) is /, / than /g, subtractSmaller],
  [/^by how much is /, / (?:bigger|greater|larger|more) than /g, subtractSmaller],
  [/^how much (?:smaller|less) is /, / than /g, reverseOperands(subtractSmaller)],
  [NUMBER_START, / (?:more than|added to) /g, reverseOperands(add)],
  [NUMBER_START, / (?:less than|fewer than|subtracted from) /g, reverseOperands(subtract)],
  [NUMBER_START, / increased by /g, add],
  [NUMBER_START, / (?:(?:decreased|reduced|diminished) by|less(?! than)) /g, subtract],
  [NUMBER_START, / divided into /g, reverseOperands(divide)],
];

/** Each row reads "prefix A, B and C". */
type ListPhrase = readonly [prefix: RegExp, operator: Operator];

const NOUN_LISTS: ListPhrase[] = [
  [/^(?:sum|total|amount) of (?:(?:given |following )?numbers[.:] )?/, '+'],
  [/^product of (?:(?:given |following )?numbers[.:] )?/, '×'],
];
const CLAUSE_LISTS: ListPhrase[] = [
  [
    /^(?:add up|add together|add|sums?|additions?)(?: (?:numbers|following))?(?: mentally)?[:.]? /,
    '+',
  ],
  [/^multiply:? /, '×'],
];
const LIST_SEPARATOR = /,? and |[,;] /g;

const UNARY_PHRASES: [prefix: RegExp, apply: (operand: Expression) => Expression][] = [
  [/^(?:twice|double)(?: of)? /, (operand) => createOperation('×', [operand, createRational(2)])],
  [/^triple(?: of)? /, (operand) => createOperation('×', [operand, createRational(3)])],
  [/^(?:(?:a )?half of|halve) /, (operand) => createOperation('÷', [operand, createRational(2)])],
  [/^(?:a )?third of /, (operand) => createOperation('÷', [operand, createRational(3)])],
  [/^(?:a )?quarter of /, (operand) => createOperation('÷', [operand, createRational(4)])],
  [/^square of /, (operand) => createPower(operand, createRational(2))],
  [/^cube of /, (operand) => createPower(operand, createRational(3))],
  [/^successor of /, (operand) => createOperation('+', [operand, createRational(1)])],
  [/^predecessor of /, (operand) => createOperation('−', [operand, createRational(1)])],
  [/^absolute value of /, (operand) => createCall('abs', operand)],
  [/^opposite of /, createNegation],
  [/^reciprocal of /, (operand) => createOperation('÷', [createRational(1), operand])],
];

function removePrefix(phrase: string, prefix: RegExp): string | null {
  return prefix.test(phrase) ? phrase.replace(prefix, '') : null;
}

function listSplits(phrase: string, separator: RegExp): [string, string][] {
  return [...phrase.matchAll(separator)].map(({ 0: match, index }) => [
    phrase.slice(0, index),
    phrase.slice(index + match.length),
  ]);
}

function readBinaryPhrases(
  phrase: string,
  rows: BinaryPhrase[],
  readOperand = readOperands,
): Expression[] {
  return rows.flatMap(([prefix, separator, combine]) =>
    listSplits(removePrefix(phrase, prefix) ?? '', separator).flatMap(([left, right]) =>
      readOperand(left).flatMap((first) =>
        readOperand(right).flatMap((second) => combine(first, second) ?? []),
      ),
    ),
  );
}

function readLists(phrase: string): Expression[][] {
  const longerLists = listSplits(phrase, LIST_SEPARATOR).flatMap(([left, right]) =>
    readOperands(left).flatMap((first) => readLists(right).map((rest) => [first, ...rest])),
  );
  return [...readOperands(phrase).map((operand) => [operand]), ...longerLists];
}

function readListPhrases(phrase: string, rows: ListPhrase[]): Expression[] {
  return rows.flatMap(([prefix, operator]) => {
    const rest = removePrefix(phrase, prefix);
    const lists = rest === null ? [] : readLists(rest).filter(({ length }) => length > 1);
    return lists.map((operands) => createOperation(operator, operands));
  });
}

/** Returns every reading of a number or a noun phrase. */
function readOperands(phrase: string): Expression[] {
  if (!/[a-z]/.test(phrase)) {
    const numeral = readNumeralText(phrase);
    return numeral ? [numeral.node] : [];
  }
  return [
    ...readBinaryPhrases(phrase, NOUN_PHRASES),
    ...readListPhrases(phrase, NOUN_LISTS),
    ...UNARY_PHRASES.flatMap(([prefix, apply]) => {
      const rest = removePrefix(phrase, prefix);
      return rest === null ? [] : readOperands(rest).map((operand) => apply(operand));
    }),
  ];
}

const OPERAND_NOUN =
  /\bthe (?:(?:(?:mixed |whole )?numbers?|decimals?|fractions?|integers?) (?=[-\d(]))?/g;
const EQUAL_GROUPS = / into (\d+) (?:equal )?(?:groups|parts)(?: equally)?$/;
const NEXT_CLAUSE = /,? and then |,? then |,? and (?=add|subtract|multiply|divide)/;
const PREVIOUS_RESULT = /^(?:your )?(?:answer|result)$/;

function readClause(phrase: string): Expression | null {
  const [reading = null, ...otherReadings] = [
    ...readOperands(phrase),
    ...readBinaryPhrases(phrase, CLAUSES),
    ...readListPhrases(phrase, CLAUSE_LISTS),
  ];
  return otherReadings.length === 0 ? reading : null;
}

/** Reads "add 5 to answer" or "divide answer by 2", where "answer" stands for `previous`. */
function readFollowingClause(previous: Expression | null, phrase: string): Expression | null {
  const readOperand = (text: string): Expression[] =>
    previous && PREVIOUS_RESULT.test(text) ? [previous] : readOperands(text);
  const [reading = null] = readBinaryPhrases(phrase, CLAUSES, readOperand);
  return /\b(?:answer|result)\b/.test(phrase) ? reading : null;
}

/**
 * Reads an English calculation such as "subtract 5 from the sum of 8 and 9". Returns null unless it
 * has exactly one reading.
 */
export function readOperationPhrase(text: string): Expression | null {
  const phrase = text.toLowerCase().replace(OPERAND_NOUN, '').replace(EQUAL_GROUPS, ' among $1');
  const isShort = (phrase.match(SEPARATOR) ?? []).length <= MAX_SEPARATOR_COUNT;
  if (!isShort || !/[a-z]/.test(phrase)) return null;
  // The instruction trimmer takes a final "the answer" for filler.
  const [first = '', ...following] = phrase
    .replace(/ (?:to|from)$/, '$& answer')
    .split(NEXT_CLAUSE);
  return following.reduce(readFollowingClause, readClause(first));
}
