import { removeClauses } from './remove-clauses';

/** Words that restrict the answer, operate on it or set its unit or form. Even a hint may not contain them. */
const ANSWER_CHANGES = [
  'only (?:the|natural|whole|integer)',
  '(?:double|triple|halve|square|cube) (?:it|the (?:answer|result|solution))',
  '(?:add|multiply) the (?:answer|solution|root)s',
  'half of the (?:answer|result|solution)',
  '(?:wants?|asks for) (?:twice|the)',
  '[a-z] (?:is|must be) (?:positive|negative|a length|an integer)',
  'answers? (?:must|should)',
  '(?:in|use) (?:radian|degree)s?',
];
const ANSWER_CHANGE = String.raw`\b(?:${ANSWER_CHANGES.join('|')})\b`;
const WITHOUT_ANSWER_CHANGE = `(?![^.]*${ANSWER_CHANGE})`;
/** Words that add a request or a condition, so that a clause with one of them is not commentary. */
const REQUEST_WORD =
  '(?:assum|round|nearest|estimat|approximat|convert|classify|positive|negative|complex|in terms of|(?:and|then) (?:write|express|find|give|state|leave))';
/** Words without math, up to the end of a sentence or of a parenthesis. */
const PROSE = String.raw`${WITHOUT_ANSWER_CHANGE}(?:,? (?!${REQUEST_WORD})(?:[a-z][a-z'/-]+|[a/]|1(?= [a-z]{3})|"[a-z .]+"))*(?=[.:;!)]|$)`;
const SENTENCE_START = String.raw`(?<=^|[.:;!?] |\()`;

const ITEM = '(?:exercise|problem|example|question)s?';
const ITEM_RANGE = String.raw`#?\d+[a-z]?(?:(?: ?- ?| to | through | and |, )\d+[a-z]?)*`;
const WORK =
  '(?:(?:all |each |all of |each of )?(?:your|the) |each |all |every |any )?(?:final )?(?:answer|result|solution|work|working|reasoning|calculation|step|operation|sum|difference|product|quotient)s?';
const REMINDER = "(?:(?:be sure|remember|make sure|do not forget|don't forget) to |always |also )";
const CALCULATOR =
  '(?:a|your|the) (?:graphing |scientific |pocket )?(?:calculator|graph|utility|number line|CAS|computer algebra system)(?: or computer software)?';
const CONFIRM = '(?:check|verify|confirm|ensure)';
const SIMPLEST_FORM =
  '(?:in|to) (?:(?:simplest|simplified|reduced|lowest|exact) form|lowest terms)';
const NO_ANSWER =
  '(?:undefined|not defined|prime|impossible|(?:not |im)possible|not (?:a )?real(?: number)?|diverge(?:s|nt)|(?:does|do) not (?:exist|factor|converge|represent a real number)|not convergent|(?:cannot|can not) be (?:factored|simplified|reduced|done|performed)|no solutions?|not factorable|not conditional(?!, identify))';

/** A curriculum standard such as "3.OA.7" or "A.REI.4", which worksheets quote with its text. */
const STANDARD = String.raw`(?:[K\d]|HS[A-Z]|(?:AI+-)?[A-Z])[.-][A-Z]{2,3}(?:\.[A-D])?\.\d+[a-z]?`;

const ITEM_REFERENCES = [
  String.raw`(?<=\()${STANDARD}[a-z ,&-]*(?=\))`,
  String.raw`^${STANDARD} (?:(?!${REQUEST_WORD}|scientific)[a-z ,-]|(?<=within )\d+|\d(?= [a-z]{3}))*(?=\.| \d[^a-z]*=)`,
  `^${ITEM} \\d+ ?- ?\\d+(?=:)`,
  `(?:see|refer to) ${ITEM} ${ITEM_RANGE}(?=[.:)])`,
  String.raw`(?:in|for) (?:each of )?(?:the )+(?:following|next|last) (?:\d+ )?${ITEM}`,
  `(?:in|for) ${ITEM} ${ITEM_RANGE}(?=[,:.]| [a-z]{2})`,
  `^(?:[a-z]+ ){0,2}(?:practice|review|mental exercise|warm[- ]up|challenge)(?: ${ITEM})?(?=:)`,
  String.raw`(?<=\()review ${ITEM}(?=\))`,
  String.raw`^\[T\]`,
  String.raw`^in \d+ ?- ?\d+(?=,)`,
  String.raw`(?<=[a-z]{3}s )in \d+ ?- ?\d+(?=\. )`,
  'in each case(?: below)?',
  '(?:of|from|in) (?:the|this) (?:section|chapter)(?! [\\d])',
  '(?<=\\()unless (?:indicated|stated) otherwise',
];

const CHECKS = [
  `${SENTENCE_START}be (?:prepared|ready) to (?:explain|show)(?! if| whether)${PROSE}`,
  `${SENTENCE_START}for (?:extra |more )?practice${PROSE}`,
  `(?:and |then |if you can, |you may )*(?:${REMINDER}?(?:use|using) ${CALCULATOR} to |tables can also be used to |${REMINDER}|(?<!to ))(?:check|verify|confirm|justify|explain) ${WORK}${PROSE}`,
  `(?:and |then )*${REMINDER}?check (?:by|for|with|using)${PROSE}`,
  `(?:and |then |but )*${REMINDER}?(?:show|showing|writ(?:e|ing) down) (?:all )?(?:(?:the |your )?(?:work|working|reasoning|steps|operations|calculations)|how you)${PROSE}`,
  `${SENTENCE_START}(?:then )?(?:use|sketch|draw|graph|show)(?: (?!nearest)[a-z]+)+ to (?:check|verify|confirm|illustrate|help you)${PROSE}`,
  `(?:and|then) (?:use ${CALCULATOR} to )?graph [a-z ,()]+ to ${CONFIRM} (?:${WORK}|[a-z ]+ is correct)(?=[.:]|$)`,
  `${SENTENCE_START}compare your (?:answer|result)s? (?:with|to)${PROSE}`,
  String.raw`${SENTENCE_START}the first \d+ ${ITEM} can be checked${PROSE}`,
];

const ADVICE = [
  // A reminder states a known fact, unless it gives a constant or a sign.
  String.raw`${SENTENCE_START}(?:recall|remember) (?:that|the) ${WITHOUT_ANSWER_CHANGE}(?:(?!positive|negative)[^.<>≤≥])*(?=\. [A-Z])`,
  String.raw`(?<=\d, )recall ${WITHOUT_ANSWER_CHANGE}[a-z ()]*(?:0[a-z ()]*)*(?=\. [A-Z])`,
  String.raw`${SENTENCE_START}note that the leading coefficient [a-z ]+ \d(?=\.)`,
  `${SENTENCE_START}if you get stuck,[a-z ,]*(?=\\.)`,
  `${SENTENCE_START}exploit that [a-z ]+, and`,
  String.raw`(?<=\()(?:see|i\.e\.,? (?:find|determine) the value of) [a-z ]+(?=\))`,
  `us(?:e|ing) what you know about${PROSE}`,
  `${SENTENCE_START}these are examples of${PROSE}`,
  `${SENTENCE_START}before attempting this ${ITEM}${PROSE}(?:: ?${PROSE})?`,
  `(?<=(?:simplify|solve|evaluate) (?:the|each) (?:following |given )?(?:expression|equation)s? )(?:that (?:has|have|involves?)|involving)(?: negative)?${PROSE}`,
  String.raw`given that i\^2 ?= ?-1`,
  'whichever is appropriate',
  `${SENTENCE_START}you (?:may|might|can|could|will|need not) (?:use|check|want|wish|need|have need|find it|also use|change|convert(?= [a-z ]+ easier))${PROSE}`,
  `${SENTENCE_START}(?:some(?: of these| of the)?(?: [a-z]+)?|(?:results?|answers?)|${CALCULATOR}|it) (?:may|might)${PROSE}`,
  `${SENTENCE_START}(?:not all ${ITEM}|note:? (?:that )?(?:some|each) of the|take care|be careful|work neatly|make sure your calculator|see if you can|no sketch is|answer in complete sentences)${PROSE}`,
  // A decimal in a hint is usually a constant that the answer depends on.
  String.raw`(?<=\()hint\b${WITHOUT_ANSWER_CHANGE}(?:[^().]|\.(?!\d)|\((?:[^()]|\([^()]*\))*\))*(?=\))`,
  String.raw`${SENTENCE_START}hint:${WITHOUT_ANSWER_CHANGE}[^.]*(?=\. |\.$)`,
  String.raw`(?<=[\d)] )hint:${WITHOUT_ANSWER_CHANGE}(?!.*\d\.\d).*$`,
  String.raw`\[hint:${WITHOUT_ANSWER_CHANGE}[^[\]\d]*\]`,
  String.raw`(?<=\()look (?:closely|carefully)${PROSE}`,
  `${SENTENCE_START}(?:then )?compare your answers with a (?:friend|partner)${PROSE}`,
  '(?:with)?in \\d+ minutes(?=[?:!])(?<=test (?:with)?in \\d+ minutes)',
  `${SENTENCE_START}your answers? will (?:involve|contain) [^.]*(?=\\. )`,
  "(?:and |but )?(?:do not|don't|without) (?:use |using |the use of |the aid of |help from )(?:a|your) calculator",
  'without graphing',
  'on (?:a|your) calculator(?=[.:,]|$)(?<!(?:find|evaluate|calculate) .*)',
  '(?<=(?:use|using|with) a )graphing(?= calculator)',
  String.raw`(?<=evaluate [^.]+)(?:using|with) a calculator(?=\. round)`,
  'by (?:inspection(?! or)|reasoning geometrically)',
  'work (?:on your own|with a (?:friend|partner)) (?:and|to)|(?<=[a-z] )on your own',
  `to develop (?:an|your) understanding${PROSE}`,
  `${SENTENCE_START}you (?:may|must) not use a calculator`,
  'using (?:your knowledge of [a-z]+|what you (?:have )?learn(?:ed|t))',
  '(?:and )?give (?:a reason|reasons) for your answers?',
  '(?:without using|do not use) (?:pencil|paper)(?:,? (?:or |and )?(?:pencil|paper|(?:a )?calculator))+',
  `${SENTENCE_START}do not forget to (?:indicate|include|write) (?:the|your) units?`,
  'as (?:indicated|directed|required)(?=[.:,])',
];

/** Any choice of method includes the solver's. */
const FREE_CHOICES = [
  '(?:and |by )?us(?:e|ing) (?:any|either|the|whichever|whatever) method(?: that)?(?: you (?:like|prefer|choose|wish)(?: best)?)?(?=[.:,]|$)',
  '(?:by using|using|use|by|with) (?:whatever method you (?:choose|like)|(?:a|the|any) method of your choice|(?:an|any|the most) (?:appropriate|convenient) method)',
  'by (?:any|either) method',
  '(?<=solve )any way (?:that seems easiest|you (?:like|want(?: to)?))',
  'by using methods of factoring, the (?:square root|√) ?principle, or the quadratic formula',
  '(?<=multiply (?:[a-z]+ ){0,3})using:? ⓐ the distributive property;?(?: [ⓑⓒ] the (?:foil|vertical) method;?)+',
];

/** The solver says so by itself when there is no answer. */
const FALLBACK_ANSWERS = [
  `(?<=\\. )distinguish between (?:[a-z]+ ){1,10}${NO_ANSWER}(?=\\.)`,
  'or explain why (?:it|the [a-z]+) does not apply',
  `or (?:state|say|write) ["']${NO_ANSWER}\\.?["']`,
  `if (?:[a-z]+ ){0,4}${NO_ANSWER},? (?:then )?(?:so )?(?:state|say|write|answer|indicate|explain|identify)(?: "${NO_ANSWER}\\."|${PROSE})`,
  `(?:or|otherwise,?) (?:state|say|show|indicate|explain|determine|write) (?:that |why )?(?:[a-z]+ ){0,4}${NO_ANSWER}`,
  '(?:if|when|where|provided) (?:it|they|1|any|the [a-z]+) (?:exists?|(?:is|are) defined(?=[.:,]))',
  'write ["“]undefined["”] for expressions that are undefined',
  'indicate if the operation is undefined',
  '(?:if|when|whenever|where|wherever) (?:possible|necessary|needed|(?:an approximation is )?appropriate)(?=[,.:)]|$)',
  'if (?:any(?: should)?(?: appear)?|you can)(?=[,.:)])',
];

const NONZERO_SUBJECT =
  '(?:all |the |each |every |no )*(?:base|denominator|variable|(?:variable )?expression)s?(?: (?:used as|in the) denominators?)?';
const NONZERO =
  '(?:non-?zero|not (?:equal to )?(?:0|zero)|defined|(?<=no [a-z]+ [a-z]+ )(?:0|zero))(?: (?:real )?numbers)?';
/** A nonzero variable rules out a root of an equation, and a nonzero denominator does not. */
const NONZERO_UNKNOWN = '(?:you may )?assum[^.]*variable(?![^.]*denominator)(?:.*=|(?<==.*))';

/** The solver's answers are exact and simplified, and take every expression as defined. */
const DEFAULTS = [
  `(?!${NONZERO_UNKNOWN})(?:you may )?assum(?:e|ing) (?:that )*${NONZERO_SUBJECT} (?:is|are|represents?) ${NONZERO}(?: and (?:that )?all (?:variable )?exponents are (?:whole numbers|natural numbers|integers))?`,
  `(?:and |then |be sure to )?(?:express|write|give|leave|state|reduce) ${WORK} ${SIMPLEST_FORM}(?!,? and (?:also )?(?:round|approx|as |to ))(?:, using improper fractions)?`,
  'do not convert any improper fractions to mixed numbers',
  String.raw`(?<=complex (?:solutions|zeros|roots) )\(real and non-?real\)`,
  'for each inequality, also graph the solution and write the solution in interval notation',
  '(?<=systems? )for x, ?y,? and z',
  String.raw`where f\(x\) and g\(x\) are given`,
  'round (?:monetary answers|dollar amounts) to the nearest (?:cent|hundredth)(?!.*[$€£₹¥])',
  'if an equation has more than 1 variable, solve for the variable stated',
  '(?<=solve .{0,60})for the (?:appropriate variable|variable in the equation)',
  String.raw`(?<=exact(?:ly| value)[a-z ]*\()(?:not decimals|using radicals)(?=\))`,
  '^perform the (?:given |indicated )?(?:[a-z]+ )?calculations(?: indicated)?(?: in each exercise)?(?=\\..* (?:find|change|convert|write|increase|decrease) )',
  'in which no proper fractions appear',
  `${SENTENCE_START}(?:then |try to )?${REMINDER}?(?:simplify|reduce)(?: ${WORK})?(?: completely| fully| as much as possible)?(?<!^[a-z ]+|assum[^.]*\\. [a-z ]+)(?=[.)])`,
  `${SENTENCE_START}(?:give|write|find|leave|express) (?:the |an |your )?exact (?:answer|value|solution)s?(?: for your answers?)?(?=[.)])(?<!^[a-z ]+)`,
  `(?:and )?(?:give|write|leave|express) ${WORK} (?:in exact form|exactly|as integers or (?:common )?fractions|in terms of the (?:original )?variable(?: x)?)(?=[.;:)])`,
];

/** A word, a bracket or a standard's code. Testing this first keeps the search fast in math. */
const CLAUSE_START = String.raw`(?<![a-z])(?=[a-z]{2}|\[|\w[.-][a-z]{2})`;

const COMMENTARY = new RegExp(
  `${CLAUSE_START}(?:${[ITEM_REFERENCES, CHECKS, ADVICE, FREE_CHOICES, FALLBACK_ANSWERS, DEFAULTS].flat().join('|')})(?![a-z])`,
  'gi',
);

const OPTIONAL_PLURAL = /(?<=\b(?:operation|solution|value|equation|answer|root|zero))\(s\)/gi;

/** Removes what an English textbook says about an exercise without changing its question. */
export function removeCommentary(text: string): string {
  return removeClauses(text.replace(OPTIONAL_PLURAL, 's'), COMMENTARY);
}
