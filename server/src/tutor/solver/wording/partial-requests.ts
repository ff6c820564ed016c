/**
 * Tolerant readers skip words by list, so they can skip one that changes the question by its
 * position: "base" is a description in "Use the same base", and the question in "Find the base of
 * 2^5". These checks find such positions in a request that a method has already answered.
 */

/** A pattern for words that change the question, and the replacement that gives the plain question. */
type Modifier = readonly [source: string, replacement: string];

const ASK = "(?:find|determine|calculate|identify|name|state|give|what(?:'s| is| are)|tell me)";
const CLAUSE_END = String.raw`(?=[.?!)]|$)`;
/** A lookahead for math: the next token is not a word, unless it names a function. */
const BEFORE_MATH = String.raw`(?=[^a-z:(]|\([^a-z]|\(?[a-z](?![a-z]| [a-z]{2})|[a-z]+[(_]|lim )`;

const UNARY_OPERATION =
  '(?:(?:square|cube) root|√|square|cube|absolute value|reciprocal|opposite|(?:natural |common )?log(?:arithm)?)';
const SCALING_VERB = '(?:double|triple|halve|negate|(?:square|cube)(?: root)?)';
const ARITHMETIC_VERB = '(?:add|subtract|multiply|divide)';
const ANSWER = '(?:answer|result|solution)s?';
const ANSWER_REFERENCE = `(?:it|them|[a-z]|(?:the|your) (?:${ANSWER}|value)|that|what you (?:get|got|find|found))`;
/** Results that a method can report side by side, but cannot combine. */
const QUANTITY =
  '(?:area|perimeter|circumference|volume|slope|midpoint|distance|vertex|axis of symmetry|maximum|minimum|domain|range|period|amplitude|mean|median|mode|asymptote|discriminant|determinant|magnitude|(?:dot|cross) product)s?';
const EXPRESSION_PART =
  '(?:power of 10|common base|base|exponent|power|index|radical|radicand|integrand|term|letter|variable|operation|parenthese|bracket|(?:mo|bi|tri)nomial|interval)s?';
/** "The angle of 3 + 4i" is a result, and "the angle in sin(30°)" is a part. */
const CONTAINED_PART = '(?:number|fraction|function|angle|absolute value)s?';
const CONCEPT =
  '(?:rule|law|property|pattern|strategy|formula|definition|order of operations|substitution|test points)';

/** What joins a noun to its math: "of", "in the expression", a punctuation mark, or nothing at the end. */
const NOUN_LINK =
  '(?: (?:in|of|for)(?: the (?:following )?(?:expression|logarithm))?:? |[.:?] |[.?]?$)';
const FOLLOW_UP_LINK = String.raw`(?:[.,;]? and|[.,;]|[.,;]? \(?b\)) (?:then |now |hence )?`;
const AS_POWER = 'as (?:an? |1 )?(?:single )?power';
const VALUE_REQUEST =
  '(?:evaluate|calculate|find(?= (?:its|the) value))(?: (?:its|the) (?:value|result)| it)?';
const FOLLOW_UP_OPERATION = [
  `${SCALING_VERB}(?: ${ANSWER_REFERENCE})?`,
  String.raw`${ARITHMETIC_VERB}(?: the (?:${ANSWER}|terms|roots)|(?=\.?$))`,
  `(?:take|${ASK}) (?:the|its) ${UNARY_OPERATION}(?: of ${ANSWER_REFERENCE})?`,
].join('|');

const FOLLOW_UP_OPERATIONS: Modifier[] = [
  // The power alone and the value alone are each half of the answer.
  [`(${AS_POWER}.*?)${FOLLOW_UP_LINK}${VALUE_REQUEST}`, '$1'],
  [`^(?:write|express)(.*) ${AS_POWER}(.*?)${FOLLOW_UP_LINK}${VALUE_REQUEST}`, 'evaluate$1$2'],
  [`[.,] (?:add|subtract|do the (?:addition|subtraction)) first(?<=[*×÷].*)${CLAUSE_END}`, ''],
  [` and (?<!(?:solv|classif).*)(?:then |also )?${ASK} the (?:solution|root)s?${CLAUSE_END}`, ''],
  [
    `[.,] (?:and |then |now |also )+(?:${ASK} )?the [a-z]+ of (?:that|the ${ANSWER})${CLAUSE_END}`,
    '',
  ],
  [
    String.raw`${FOLLOW_UP_LINK}(?:solve(?: it)?|evaluate it)\.?$(?<=^(?:\(?a\) )?(?:factor(?:i[sz]e)?|expand|find the derivative):? [^=]*)`,
    '',
  ],
  [`(?:[.,;]? (?:and then|and|then)|[.,;]) (?:${FOLLOW_UP_OPERATION})${CLAUSE_END}`, ''],
  [
    `^solve(?: by [a-z]+)?(?!.* for [a-z] )(?= .* and ${ASK} the (?:slope|intercepts?)${CLAUSE_END})`,
    '',
  ],
];

const OPERATIONS_ON_RESULTS: Modifier[] = [
  // A heading that names one index does not describe a radical with another.
  [
    String.raw`(?:the|each) (?:cube|fourth) root${NOUN_LINK}(?=.*(?:sqrt|√))(?!.*(?:cbrt|[∛∜]|root|\^\())`,
    '',
  ],
  [`(?:the|each) square root${NOUN_LINK}(?=.*(?:cbrt|[∛∜]|root))(?!.*(?:sqrt|√))`, ''],
  [
    `^(?:${ASK} )?(?:${SCALING_VERB}|${ARITHMETIC_VERB}) (?=the (?:${ANSWER}|${QUANTITY})\\b)`,
    'find ',
  ],
  [`the ${UNARY_OPERATION} of (?=(?:the|your) (?:${ANSWER}|${QUANTITY}|inverse)\\b|\\[\\[)`, ''],
  [`(?<=${ASK} )(?:the ${UNARY_OPERATION} of|double|twice) (?=[a-z] (?:if|when|where) )`, ''],
  [`(?<=${ASK} the )(?:angle|fraction|[a-z]+ part|boundary points?) of the (?=${ANSWER})`, ''],
  [`(?<=${ASK} the )(?:sum|total|difference|ratio) (?:of|between) the (?=${QUANTITY}|factors)`, ''],
  [`(?<=${ASK} the )number of (?=(?:factor|mode|asymptote)s)`, ''],
  [
    `(?<=${ASK} )the (?:number of )?(?:value|number)s (?:above|below) (?=the (?:${ANSWER}|${QUANTITY}))`,
    '',
  ],
  [`(?<=${ASK} the ${QUANTITY}) (?:of|from) (?=the ${QUANTITY})`, ' and '],
  [String.raw`the (inverse|transpose|integral) of (?=the \1 of )`, ''],
  [String.raw`(?<=${ASK} )the sum of (?=[\d.]+ ?[*×÷] ?[\d.]+${CLAUSE_END})`, ''],
  ['(?<=的[解根]|特征值|[均位众]数|方差)的[和积差]', ''],
];

const PARTS_AND_CONCEPTS: Modifier[] = [
  // "Find the power: 2^5" asks for the value.
  [
    `^(?!.*=)(.*)${ASK} the (?:value of the )?(?!powers?[.:])(?:${EXPRESSION_PART}|${CONCEPT}|constant of integration)(?: and (?:the )?${EXPRESSION_PART})?${NOUN_LINK}`,
    '$1evaluate ',
  ],
  // In an equation, the part may be the unknown: "Find the exponent in 2^x = 8".
  [
    `(?<=(?:${ASK}|evaluate|simplify) )(?:only )?the (?:${EXPRESSION_PART} (?:in|of)|${CONTAINED_PART} in|fraction(?:al)? part of) (?:the logarithm )?${BEFORE_MATH}(?!(?:(?! if | when )[^=])*=)`,
    '',
  ],
  [`(?<=(?:${ASK}|evaluate|simplify) )the (?:numerator|denominator) (?:in|of) `, ''],
  [`(?<=${ASK} )the (?:exponent|power|base)s? (?:in|of) (?=the prime factori)`, ''],
  [`${ASK} the (?:exponent|power) of (?=[\\d.]+ in scientific)`, 'write '],
  [
    `(?<!(?:simplify|solve|evaluate) .*)(?:${ASK} the|what|which) ${CONCEPT} (?:is used|used|can you use|do you use) (?:to|in) `,
    '',
  ],
  [`(?<=${ASK} )the (?:vector|matrix) with (?=magnitude|determinant)`, 'the '],
];

const OPERATION_NOUN = 'an? (?:sum|addition|subtraction|multiplication|division)';

const OTHER_OBJECTS: Modifier[] = [
  [`[.,] (?:only |just )?(?:re)?write (?:it|this) as ${OPERATION_NOUN}(?: only)?${CLAUSE_END}`, ''],
  [String.raw`^.*\bthe division (.+) is exact\b.*`, '$1'],
  ['the derivative and (?=the (?:second|third) derivative)', ''],
  // One solution of an inequality is not its solution set.
  [
    `(?:${ASK}|write) (?:an?|any) (integer )?solution (?:of|to|for)(?=.*[<>≤≥])`,
    'find the $1solutions of',
  ],
  ['(?<=的)一个(?=[正负]?(?:整数)?解(?:是多少|是_|[.?:]|$))(?<=不等式.*)', ''],
  [`^(?:re)?write ([^a-z]+) as ${OPERATION_NOUN}${CLAUSE_END}`, '$1'],
  [
    `^(?:(?:re)?write (?:as )?${OPERATION_NOUN}|use the [a-z]+ property to rewrite|escribe en forma de producto):? (?=[^a-z]+$)`,
    '',
  ],
  [`\\. expand the (?:numerator|denominator)${CLAUSE_END}`, ''],
  [`(?:complete|continue|extend) the pattern:? ${BEFORE_MATH}`, ''],
  [`(?<=${ASK} )the (?:next|previous) (?:term|number|value)(?: to |${NOUN_LINK})`, ''],
  [`(?<=${ASK} )(?:a number (?:above|below)|about) ${BEFORE_MATH}`, ''],
  [
    `(?:${ASK}|write) (?:(?:a )?different|another|an example of an?|an(?= equation with)) (?:fraction|expression|equation|number)s? (?:for|equal to|equivalent to|with the (?:same )?solution(?: as)?) `,
    '',
  ],
  [
    `(?:${ASK}|write) (?:(?:a|an|several) (?:equivalent fractions? (?:for|to|of)|fractions? equivalent to)) (?=\\d+/\\d+[.?]?$)`,
    '',
  ],
  [
    `(?<=${ASK} (?:the|any) )(?:other|previous|next|double|fractional|decimal|extraneous) (?=(?:solution|root)s?(?: of| to|:) [^,;]*$)(?!.*(?:given| if | is ))`,
    '',
  ],
];

const MODIFIERS = [FOLLOW_UP_OPERATIONS, OPERATIONS_ON_RESULTS, PARTS_AND_CONCEPTS, OTHER_OBJECTS]
  .flat()
  .map(([source, replacement]) => ({ pattern: new RegExp(source, 'i'), replacement }));

/**
 * Tests whether `answerText` ignores a part of the normalized request `text`, because
 * `getAnswerText` gives the same answer for the request without a modifier.
 */
export function isPartialAnswer(
  text: string,
  answerText: string,
  getAnswerText: (plainText: string) => string | null,
): boolean {
  return MODIFIERS.some(
    ({ pattern, replacement }) =>
      pattern.test(text) && getAnswerText(text.replace(pattern, replacement).trim()) === answerText,
  );
}
