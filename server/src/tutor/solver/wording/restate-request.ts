/** A pattern of whole words, and the plainer words that replace each of its matches. */
type Rewording = readonly [source: string, replacement: string];

const CLAUSE_START = '(?<=^|[.:,] |and |then )';
const PART_LABEL = String.raw`(?:\([a-c]\) )?`;
const VERB =
  '(?:find|evaluate|calculate|simplify|solve|factor|expand|multiply|divide|add|subtract|perform|write|convert|reduce|combine)';
const OBJECT =
  '(?:equation|expression|inequalit(?:y|ie)|function|integral|limit|system|polynomial|fraction|number|value)s?';
const OPERATION = '(?:addition|subtraction|multiplication|division|operation|calculation)s?';
const MATH_NOUN = `(?:${OBJECT}|${OPERATION}|(?:problem|integer|quantit|sum|difference|product|quotient|conversion|power|root|radical|logarithm|percent|decimal|ratio|proportion|(?:mo|bi|tri)nomial|derivative|matri|determinant|vector|line|formula|statement|unknown|variable|point|angle)[a-z]*)`;
const NOUN_PHRASE = `(?:(?!(?:as|to|in|using|with|without|by|for|and|are|is) )[a-z-]+ ){0,2}${MATH_NOUN}`;
/** Adjectives that only describe math that the solver can see for itself. */
const DESCRIPTOR =
  '(?:algebraic|numerical|arithmetic|mathematical|conditional|literal|linear|quadratic|cubic|polynomial|rational|fractional|radical|square root|exponential|logarithmic|trigonometric|absolute[- ]value|simple|basic|pure|affected|(?:2|3|two|three|four)-(?:part|step|term))';
/** After "find" or "write", the adjective of "the quadratic function" says what is asked for. */
const DESCRIBED_OBJECT_START =
  '(?:solve|simplify|evaluate|factor|expand|multiply|divide|add|subtract|reduce|(?:solution|derivative)s? (?:of|to)) ';
const NUMBER_FORM = '(?:decimal|fraction|percent|percentage|mixed number)s?';
const FORM_NOUN = '(?:representation|notation|form|equivalent)s?';
const REDUCED = String.raw`(?: \((?:reduced to|in) (?:lowest terms|simplest form)\))?`;
const LIST_SEPARATOR = '(?:,? and |,? or |, | )';

/** An equation in letters and squares that a request quotes, such as a^2 - b^2 = (a + b)(a - b). */
const IDENTITY = String.raw`[(abx][-+ ()abx^23]+= [-+ ()abx^23]+?`;

const VERB_REWORDINGS: Rewording[] = [
  [
    `${CLAUSE_START}(?:now(?! that)|first|next|also|can you(?: also)?|try to|try and),? (?=[a-z]{3})`,
    '',
  ],
  ...['solve', 'evaluate', 'calculate', 'compute', 'differentiate', 'integrate', 'divide'].map(
    (verb): Rewording => [`^${verb.slice(0, -1)}ing`, verb],
  ),
  ['^(simplify|factor|expand|find|add|subtract|multiply|convert|round)ing', '$1'],
  ['make use of|apply', 'use'],
  ['making use of|by (?:using|applying|means of|use of)|applying|according to', 'using'],
  [`(?<=^|[.:,] |and |then |to )(?:determine|compute|obtain|work out)(?= )`, 'find'],
  [`${CLAUSE_START}(?:state|specify|give|required)(?= the )`, 'find'],
  ['write (?:down )?the (?:answer|value)s? (?:to|of|for)', 'find'],
  [
    're-?write|express(?= )|write (?:down|out)|provide(?= your)|put(?= (?:the|each|your) )',
    'write',
  ],
  ['suppos(?:e|ing)(?: that)?(?= [a-z] ?=)|if it is given that', 'if'],
  ['(?<= [a-z] )stands for(?= -?\\d)', '='],
  [
    `carry out|(?:do|complete)(?= (?:the|each|these|all) (?:following|(?:[a-z]+ )?(?:${OPERATION}|problems?)))`,
    'perform',
  ],
  ['factori[sz]e|resolve into (?:2 |its )?factors', 'factor'],
  ['(?:tidy up|cancel down)(?= )', 'simplify'],
  ['(add|multiply) together', '$1'],
  ['(add|subtract|multiply|divide) as (?:indicated|directed|shown)', '$1'],
  ['(?:find|what is) the result of (add|subtract|multiply)ing', '$1'],
  ['(?:find|what is) the result of dividing', 'divide'],
  ['extract(?= the)', 'find'],
  ['gather', 'collect'],
  ['for(?<=solve .*) [a-z] or (?:for )?[a-z](?=[.:,])', ''],
  ['(?<=(?:solve|simplify|evaluate|write) )a given', 'the'],
  [
    `${CLAUSE_START}([a-z](?:(?:, |,? and )[a-z])*|(?:all )?(?:the )?variables) (is|are) (?:assumed|taken|understood) to be`,
    'assume $1 $2',
  ],
  ['as single powers', 'as a single power'],
  ['(?<=like terms) in (?:each|the) expression', ''],
  ['for(?<=solve .*) the (?:variable|unknown)(?=[.:])', ''],
  ['shorten(?= the)|write a simpler expression for', 'simplify'],
  [
    '^(?:put|bring|change|turn|recast)(?= .* (?:in|into|to) (?:its )?(?:simplest|lowest|scientific|standard))',
    'write',
  ],
  ['(?:into|to(?: its)?)(?= (?:simplest|lowest|scientific|standard))(?<=^write .*)', 'in'],
  ['^write (.+) as simply as possible', 'simplify $1'],
  [
    '^(?:select|choose|pick|show)(?= the (?:largest|smallest|greatest|least|quotient|product|sum|difference))',
    'find',
  ],
  [
    '^(?:write|name|tell)(?= the (?:place )?value of)|^which (?:value|number) is(?= the (?:mode|median|mean))',
    'find',
  ],
  ['what do you get (?:when|if) you|show that you can', ''],
  [
    '(?:separate|resolve|break|split|decompose) (\\d+) (?:down |up )?into (?:its )?prime factors',
    'find the prime factorization of $1',
  ],
  [
    '(?:remove|eliminate|clear) the (?:radical|surd|root)s? (?:from|in) the denominator',
    'rationalize the denominator',
  ],
  ['take (\\S+%) off(?: of)?', 'find $1 off'],
  ['copy and complete(?: the statement)?', 'complete'],
  ['gaussian reduction', 'gaussian elimination'],
  ['largest common', 'greatest common'],
];

const NOUN_REWORDINGS: Rewording[] = [
  ['(?:each|all) (?:1 )?of (?:the following|these)', 'the following'],
  [`(?:(?:each|all) of the|each|every|these|this|all the)(?= ${NOUN_PHRASE})`, 'the'],
  [
    `the (?:(?:the|following|given|indicated|specified|designated|requested) )+(?=${NOUN_PHRASE})`,
    'the ',
  ],
  ['(?<!are |is |are given |is given )(?:given |shown |listed )?below(?=[.:,])', ''],
  ['the (?:quantit(?:y|ies)|problems?|sums(?= below))', 'the expression'],
  ['the number sentences?', 'the equation'],
  ['(?:the|each) pair of expressions', 'the expression'],
  ['(?<=fractions? )(?=lowest terms)lowest', 'to lowest'],
  ['(?<=fractions? )(?:and|or) complex decimal(?:s| number)', ''],
  [
    // Without its sign, a percent is known only by its noun.
    `(?<=convert |write )the (?!percent[a-z]* (?:to|as|into) [^%]*$)${NUMBER_FORM}(?: (?:and|or) ${NUMBER_FORM})?(?= (?:to|as|into) )`,
    'the number',
  ],
  ['(?<=factori[sz]ation of )the integers?', 'the number'],
  ['rate of change(?= between the 2 (?:given )?points)', 'slope'],
  ['((?:sum|difference|product|quotient) (?:of|between)):(?= [^a-z]+ and )', '$1'],
  ['([a-z])-(values?)(?= (?:such that|for which|where|so that) )', '$2 of $1'],
  ['inequations?', 'inequality'],
  ['per cent', 'percent'],
  ['numeral(?= \\d)|(?<=the )(?:mixed )?decimal(?= \\d)', 'number'],
  ['(?:every|each|all the) divisors? of', 'the factors of'],
  ['(?:the )?most (?:frequent|common) (?:value|number)', 'the mode'],
  ['(?<=the )(?:general(?= indefinite)|canonical )', ''],
  ['(?<=product of \\S+ )by', 'and'],
  ['modulus(?= equation| inequalit)', 'absolute value'],
  ['indicial', 'exponential'],
  ['similar terms', 'like terms'],
  ['top-heavy', 'improper'],
  ['mixed numerals?', 'mixed number'],
  ['arithmetical', 'arithmetic'],
  ['fractions? \\(or (?:a )?mixed numbers?\\)', 'fraction'],
  ['ordinary notation', 'standard notation'],
  [`(?<=${DESCRIBED_OBJECT_START})the (?:${DESCRIPTOR}${LIST_SEPARATOR})+(${OBJECT})`, 'the $1'],
  ['the (?:equation|inequality)s? (?:or|and) (?:equation|inequalit(?:y|ies))s?', 'the equation'],
  ['(?:the )?(?:method|technique|process) of (?=[a-z])', ''],
];

const REQUEST_REWORDINGS: Rewording[] = [
  // The first part is a step of the second, which the solver shows anyway.
  [
    `${PART_LABEL}find the (?:lowest|least) common denominator (?:for|of) the fractions[.,] (?:then |${PART_LABEL})(?=add|subtract)`,
    '',
  ],
  [
    `${PART_LABEL}factor the [a-z ]+[.,] (?:then |${PART_LABEL})solve the (?:quadratic )?equation`,
    'solve by factoring',
  ],
  [`${PART_LABEL}give an exact answer, ${PART_LABEL}(?=round)`, ''],
  [
    'write (?:an|the (?:shortest|simplest)(?: possible)?) (?:equivalent expression|expression equivalent to the (?:1|one) given)',
    'simplify',
  ],
  ['(?:use a calculator to )?find the value of the unknown(?=:)', 'solve'],
  ['then(?<==.*) the value of ([a-z]) is(?: equal to)?$', 'find $1'],
  ['write the prime factors of the following(?=:.*[a-z])', 'factor'],
  ['either (?=evaluate|find|solve)', ''],
  [`(?:use|using) (?:the identity )?${IDENTITY}(?:,| to)(?= ${VERB})`, 'use an identity to'],
  ['^raise(?= \\()', 'simplify'],
  [
    '(simplify|reduce) the fractions? by factor(?:i[sz])?ing(?: the numerator(?: and the denominator)?)?(?=[.:])',
    '$1',
  ],
  ['find a value of [a-z] that makes the expressions (?:equivalent|equal)', 'solve'],
  ['without (?:using )?(?:0 or |zero or )?negative exponents', 'with positive exponents'],
  [
    'find the exact answer in simpl(?:ified|est) form|simplify or solve(?:, whichever is appropriate)?',
    'solve',
  ],
  [`use this to (?=${VERB})`, ''],
  [
    'practice clearing the (?:denominator|fraction)(?:s|\\(s\\))?(?: as a first step)?|clear the fractions by first multiplying both sides by the LCD',
    'by clearing the fractions',
  ],
  ['solve or factor(?=.*=)', 'solve'],
  ['solve or factor', 'factor'],
  ['use an? (?:u-)?substitution to solve', 'solve using substitution'],
  ['raise to the (?:indicated )?power(?=[.:])', 'simplify'],
  [
    'fill in the missing (?:answer|number|quantit(?:y|ie))s?|(?:complete|perform) the (?:following )?statements? to make (?:it|them) true',
    'solve',
  ],
  [
    `(?:by performing|perform) (?:the|any|all)(?: indicated)? ${OPERATION}(?: (?:or|and) ${OPERATION})?`,
    'simplify',
  ],
  ['perform the (?:following|expression)', 'simplify'],
  [
    'use (?:a|your) calculator to (?=simplify|multiply|divide|add|subtract|find the (?:sum|difference|product))',
    '',
  ],
  ['write the (?:following|sums?|expressions?) as (?:1|a single) (?:real )?number', 'simplify'],
  [
    'write the (?:following|expressions?|polynomials?) in (?:its |their )?(?:simplest |fully |completely )?factori?[sz]?ed form',
    'factor',
  ],
  [
    'find the values? of the (?:unknown|variable)s? (?:that|which) (?:will )?(?:makes?|satisf(?:y|ies)) the (?:equation|statement)s?(?: true)?',
    'solve',
  ],
  [
    `(?:find|what is|write) the (?:decimal ${FORM_NOUN}|equivalent decimal(?: value| ${FORM_NOUN})?) (?:of|for)(?: the (?:following|quotient|fraction|number)s?)?`,
    'write as a decimal',
  ],
  [
    `(?:find|what is|write) the (?:equivalent )?fraction(?:al)?(?: value| ${FORM_NOUN})?${REDUCED} (?:of|for) the decimals?${REDUCED}`,
    'write as a fraction',
  ],
  [
    '^(?:start(?:ing)? with|given) the fractions?:? ([-\\d/(), ]+(?:and [-\\d/()]+)?)[.,;]? (?:and )?(?:build|write|find|make) (?=(?:an )?equivalent fraction)',
    'write $1 as ',
  ],
  ['^make the conversions?[.:] (?=convert)', ''],
  ['make the (?:unit )?conversions?(?: using unit fractions)?', 'convert'],
];

const ROUNDED =
  '(?:(?:all |each |each of )?(?:your |the )?(?:final )?(?:answer|result|solution|dollar amount|approximation|quotient|product|decimal|value)s? )?';
const ROUNDING_REWORDINGS: Rewording[] = [
  [
    '^(?:round off|approximate|reduce|what is) (\\S+) (?:correct |rounded )?(?=to (?:the nearest|\\d (?:decimal|significant)))',
    'round $1 ',
  ],
  ['(?<=nearest [a-z]+) of a unit', ''],
  ['(?<=\\d )(?:d\\. ?p\\.|places of decimals|decimals(?=[.:,)]|$))', 'decimal places'],
  ['(?:giv|leav)ing (your answers?)', 'give $1'],
  [
    '(solve|evaluate|calculate|find),? (?:correct |accurate )?(to (?:the nearest [a-z-]+|\\d decimal places?)),?',
    '$1 round $2',
  ],
  [
    '\\(round off,? (?:if necessary, )?to (\\d) (?:decimal )?(?:digits|places)\\)',
    '. round to $1 decimal places',
  ],
  [
    '(?<!(?:round|rounded|correct|accurate|answers?|off|it) )to(?= (?:the nearest (?:tenth|hundredth|thousandth)|\\d decimal places?)(?:[.:]|$))(?<=(?:solve|evaluate|calculate|find) .*)(?<!round.*)',
    'round to',
  ],
  ['giv(?:e|ing) an exact answer as well as an approximation to', 'round to'],
  ['(\\d) (?:places?|digits?) after the decimal(?: point)?', '$1 decimal places'],
  [`(?:unless (?:indicated|stated) otherwise, )?round (?:off )?${ROUNDED}(?:off )?to`, 'round to'],
  ['round the decimal (?:answer|percent(?<=to a decimal percent.+)) to', 'round to'],
  ['round to (\\d) places?', 'round to $1 decimal places'],
  ['(round(?:ed)?) to ((?:ten[- ])?(?:tenth|hundredth|thousandth))s', '$1 to the nearest $2'],
  [
    'round (to (?:the nearest [a-z-]+|\\d decimal places)) any answers (?:that|which) are irrational(?: numbers)?',
    'if the answer is irrational, round $1',
  ],
  ['give a decimal approximation rounded', 'evaluate and round'],
  ['if (?:a )?fractions? occurs?, convert (?:it|them) to (?:a )?decimals? rounded to', 'round to'],
  [
    '(?:(?:then )?use a calculator to |and then |and )?(?:write|approximate|find)(?: it| the (?:answer|variable|solution)s?| answers?) (?=to (?:the nearest|\\d decimal))',
    'round ',
  ],
];

const REWORDINGS = [VERB_REWORDINGS, NOUN_REWORDINGS, REQUEST_REWORDINGS, ROUNDING_REWORDINGS]
  .flat()
  .map(([source, replacement]) => ({
    pattern: new RegExp(`(?<![a-z])(?:${source})(?:(?<= )|(?![a-z]))`, 'gi'),
    replacement,
  }));

const EMPTY_RIGHT_SIDE = /=(?: ?_)?$/;
/** A worksheet repeats the expression before its answer line: "Reduce 6/8. 6/8 = _". */
const ANSWER_LINE = /( (\S.{0,40}?)(?= |[.?]).*[.?]) \2 ?=(?: ?_)?$/;
/** In "How much is the following? 2 + 2" the question mark is not a blank. */
const INNER_QUESTION_MARK = /(?<=[a-z]{3})\? (?=[^A-Z])/g;
const EXTRA_SPACES = / +(?=[ .,:](?![\d.]))/g;

function removeAnswerLine(text: string): string {
  // `ANSWER_LINE` takes quadratic time to fail, so its ending is tested first.
  return EMPTY_RIGHT_SIDE.test(text) ? text.replace(ANSWER_LINE, '$1') : text;
}

/**
 * Returns an English request in its plainest words, so that a method
 * needs to know only one of the ways in which books ask for it. The math is unchanged.
 */
export function restateRequest(text: string): string {
  const reworded = REWORDINGS.reduce(
    (result, { pattern, replacement }) => result.replace(pattern, replacement),
    removeAnswerLine(text),
  );
  return reworded.replace(INNER_QUESTION_MARK, ': ').replace(EXTRA_SPACES, '').trim();
}
