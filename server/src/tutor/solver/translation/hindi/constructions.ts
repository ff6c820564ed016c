import type { Rewording } from '../glossary';
import { ADVERBIAL, BRACKET_CHARACTERS, NOUN } from './marks';

/** Text with no marked word, inside one sentence. */
const MATH = String.raw`(?:(?!\. )[^${BRACKET_CHARACTERS}:?])+`;
/** Math with the noun that may name it: "बहुपद x + 1". */
const OPERAND = `(?:${NOUN} )?${MATH}`;
const CLAUSE_START = '(?<=^|[.:⟭⦄] )';
const QUESTION = '⟪(?:what is|find|write)⟫';
const WHETHER = '⟪(?:find|check)⟫ ⟬(?:such that|whether)⟭';

const NOUN_GROUPS: Rewording[] = [
  // A term may be repeated in English or abbreviated: "महत्तम समापवर्तक (HCF)".
  [String.raw`⟦([^⟧]+)⟧ \(⟦?\1⟧?\)`, '⟦$1⟧'],
  [`⟦(?:its|their)⟧ (?=${ADVERBIAL})`, ''],
  // In "मूल बराबर हैं" the adjective is the predicate.
  ['(?<!roots)⟧ ⟦', ' '],
  ['(?<=⟦)(?:(?:the|a) )+(?=(?:the|a) )', ''],
  [`(${ADVERBIAL}) (?:⌈(?:instrumental|using)⌉|‹of›)`, '$1'],
  ['(?<=following[a-z ]*⟧) ⌈(?:ablative|locative)⌉ ⟦each[a-z ]*⟧', ''],
  [`(${NOUN}) ‹of› ⟦(?:following )?pairs?⟧`, '$1'],
];

const DIVISION = `(${OPERAND}) ⌈(?:accusative|locative)⌉ (${OPERAND}) ⌈divided⌉`;

const MULTIPLICATIONS_AND_DIVISIONS: Rewording[] = [
  // "A में B का भाग दीजिए" divides A by B.
  [
    `⌈locative⌉ (${OPERAND}) (?:‹of›|⌈instrumental⌉) (⟪(?:divide|multiply)⟫)`,
    '⌈accusative⌉ $1 ⌈instrumental⌉ $2',
  ],
  [`‹of› (${OPERAND} ⌈instrumental⌉ ⟪(?:multiply|compare)⟫)`, '⌈accusative⌉ $1'],
  [`‹of› (${MATH}) ⌈instrumental⌉ (?=⟦product⟧)`, 'and $1 ‹of› '],
  [`⟬that⟭ (${MATH}) ⌈divisible⌉(?: ⟪is⟫)?`, 'divisible by $1'],
  [`⟬that⟭ (${MATH}) ⌈divides⌉`, 'that divides $1'],
  [
    String.raw`(?<=[⟭⟧] \d+)(?:,| ⌈accusative⌉| ⟦number⟧)? (\d+(?:(?:,| and) \d+)*) ⌈divisible⌉(?: ⟪is⟫)?`,
    ' is divisible by $1',
  ],
  [
    `⟬if⟭ ${DIVISION} ⟦remainder⟧ (${MATH}) ⟪is⟫`,
    '⟬if⟭ $1 leaves a remainder of $3 when divided by $2',
  ],
  [`${CLAUSE_START}${DIVISION} ([^⟪]+${QUESTION})`, '$3 when $1 is divided by $2'],
  [`⟬when⟭ ${DIVISION} ⟪is⟫`, '⟬when⟭ $1 is divided by $2'],
];

type Operation = readonly [participle: string, preposition: string, symbol: string];

const OPERATIONS: Operation[] = [
  ['added', 'to', '+'],
  ['subtracted', 'from', '-'],
  ['multiplied', 'by', '×'],
  ['divided', 'by', '÷'],
];

/** "A में B जोड़ने पर" is followed by a question, or by the result of a number sentence. */
function createOperationRewordings([participle, preposition, symbol]: Operation): Rewording[] {
  const operation = `${CLAUSE_START}(⟦a number⟧|${MATH}) ⌈(?:locative|ablative|accusative)⌉ (${MATH}) ⌈${participle}⌉`;
  const [subject, object] = preposition === 'by' ? ['$1', '$2'] : ['$2', '$1'];
  return [
    [`${operation} ⟪what is⟫`, `($1) ${symbol} ($2) ⟪calculate⟫`],
    [
      `${operation} (${MATH}) ⟪is⟫`,
      `when ${subject} is ${participle} ${preposition} ${object}, the result is $3`,
    ],
  ];
}

const STARTING_VALUE = `${CLAUSE_START}(${OPERAND}) ⌈(?:locative|ablative)⌉`;
const RESULT = `⟬such that⟭ (?:${NOUN} )?(${MATH}) ⟪is⟫`;

const NUMBER_SENTENCES: Rewording[] = [
  ...OPERATIONS.flatMap(createOperationRewordings),
  [`${STARTING_VALUE} ⟪(what should be added)⟫ ${RESULT}`, '$2 to $1 to get $3'],
  [`${STARTING_VALUE} ⟪(what should be subtracted)⟫ ${RESULT}`, '$2 from $1 to get $3'],
  [String.raw`(?<=number⟧ ⟪find⟫ )⟬with⟭ (${NOUN}|\S+?),? (\S+) ⟪is⟫`, 'whose $1 is $2'],
  [
    String.raw`⟦whole quantity⟧ ⟪find⟫ ⟬if⟭ ⟦its⟧ (\S+?),? (${MATH}) ⟪is⟫`,
    '$2 is $1 of what number',
  ],
  [
    `${CLAUSE_START}(${MATH}) ⌈instrumental⌉ (${MATH}) ⌈(more|less)⌉(?= (?:⟦number⟧ )?${QUESTION})`,
    '$2 $3 than $1',
  ],
];

/** Nouns and questions that relate two operands. */
const RELATIONS: Rewording[] = [
  [
    `(?<=[⟭⟫] )(${OPERAND})(?:, | (?=⟦))(${OPERAND}) ‹of› ⟦(?:a )?(factor|multiple|solution|root|zero)s?⟧ ⟪is⟫`,
    '$1 is a $3 of $2',
  ],
  [`${CLAUSE_START}(${OPERAND}) ‹of› (${OPERAND}) ⌈instrumental⌉ ⟦ratio⟧`, '$1 to $2 ‹of› ⟦ratio⟧'],
  [
    `${CLAUSE_START}(${MATH}) and (${MATH}) (?:‹of›|⌈locative⌉) ⟦ratio⟧(?! ⌈locative)`,
    '$1 to $2 ‹of› ⟦ratio⟧',
  ],
  [`(?<=ratio⟧ ⟪find⟫ ?: )(${MATH}) ‹of› (${MATH}) ⌈instrumental⌉`, '$1 to $2'],
  [`‹of› (${OPERAND}) ⌈instrumental⌉ (?=⟦distance)`, 'and $1 ‹between› '],
  ['⌈instrumental⌉ ⌈less⌉(?= ⟦)', '‹less than›'],
  ['«at»(?= ⟦scalar projection)', '«on»'],
  [
    String.raw`(?<!\S)((?:[a-z] = )?\S+) ⌈instrumental⌉ ((?:[a-z] = )?\S+) «to»(?: ‹of›)?`,
    '⦃from $1 to $2⦄',
  ],
  [`${CLAUSE_START}(${OPERAND}) which quadrant ⌈locative⌉ ⟪is⟫`, 'in which quadrant is $1'],
  [`${CLAUSE_START}(${MATH}) how many (${MATH}) (?:‹of› ⟦equal⟧ )?⟪is⟫`, 'convert $1 to $2'],
  ['‹of› (?:2 )?⟦([a-z ]*roots)⟧ ⟪is⟫', 'has $1'],
  ['‹of› ⟦roots⟧ (?:⟦real⟧ and )?⟦(equal|real)⟧ ⟪is⟫', 'has $1 roots'],
  [
    `^(?:${WHETHER} )?(${OPERAND}) ‹of› how many ⟦solution⟧ ⟪is⟫`,
    'how many solutions does $1 have',
  ],
];

const CLAUSE_JOINS: Rewording[] = [
  [`^(${ADVERBIAL}),? (${WHETHER}.*?)[.?]?$`, '$2 $1'],
  [`(?<=^|[.:?] |and |⟬then⟭ )${WHETHER}`, '⟬whether⟭'],
  ['⟬that⟭(?=[^⟪]+«(?:through|parallel to|perpendicular to)»)', ''],
  // A participle and the next verb are two instructions: "सरल करके मान ज्ञात कीजिए".
  ['(?<!⟪is)⟫ (?!and )(?=[^:.?,⟬⟪]*⟪(?!is⟫))', '⟫ and '],
  ['⟪decrease⟫(?<=⌈ablative⌉ [^⟪]+⟪decrease⟫)', '⟪subtract⟫'],
  // "मीटर में लिखिए" is a conversion.
  ['(?<=(?:[^⟧]|measure⟧) ⌈locative⌉ )⟪write⟫', '⟪convert⟫'],
];

/** Rewordings of marked words in Hindi order, for what the order of a plain clause does not cover. */
export const CONSTRUCTIONS: readonly Rewording[] = [
  ...NOUN_GROUPS,
  ...MULTIPLICATIONS_AND_DIVISIONS,
  ...NUMBER_SENTENCES,
  ...RELATIONS,
  ...CLAUSE_JOINS,
];
