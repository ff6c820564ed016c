import type { Rewording } from '../glossary';
import { ADJECTIVES } from './adjectives';
import { pluralizeEnglish } from './inflect';
import { NOUNS } from './nouns';
import { joinAlternatives } from './patterns';

const NOUN = joinAlternatives(
  Object.keys(NOUNS).flatMap((noun) => [pluralizeEnglish(noun), noun]),
  'sums sum data zeros',
);
const ADJECTIVE = joinAlternatives(Object.keys(ADJECTIVES), [
  'nonlinear',
  'nonzero',
  'nonnegative',
  'nonrepeating',
  'radical',
  'most general',
  'single',
]);
/** An adjective with a complement stays behind its noun: "line parallel to". */
const NO_COMPLEMENT = String.raw`(?!(?<=parallel|perpendicular|equivalent|divisible|given|correct) (?:to|by)\b)`;

const VERB =
  '(?:find|solve|calculate|compare|simplify|write|factor|evaluate|convert|complete|estimate|multiply|divide|add|subtract|decide|expand|differentiate|integrate|rationalize|round|order)';
const SENTENCE_START = '(?<=^|[.:] )';
const LENGTH_UNIT =
  '(?:(?:milli|centi|deci|deka|hecto|kilo)?meters?|inch(?:es)?|foot|feet|yards?|miles?|units?)';
/** Nouns that stand for the math after the instruction. */
const GIVEN_ITEMS =
  '(?:the|each) (?:following )?(?:number|quantit(?:y|ie)|measure|length|weight|mass|capacit(?:y|ie)|area|volume|temperature|time|unit)(?:e?s)?';

/** Turns Spanish grammar into English grammar, whatever the topic. */
export const GRAMMAR_REWORDINGS: Rewording[] = [
  [
    `(?!mean (?:absolute|proportional))(${NOUN}) (${ADJECTIVE}(?: (?:and |or )?${ADJECTIVE})*${NO_COMPLEMENT})`,
    '$2 $1',
  ],
  ['(?<=write as a fraction )(?=repeating decimal)', 'the '],
  [`(?<=the )(${NOUN}) (great|small)er(?! than)`, '$2est $1'],
  ['real (positive|negative)', '$1 real'],
  [`(${LENGTH_UNIT}) squares?`, 'square $1'],
  [String.raw`(\d+) first`, 'first $1'],
  ['axis ([xy])', '$1-axis'],
  ['(?:the|a) (?=the )', ''],
  // Spanish puts an article before a number: "el 20 %", "los 3/4 de".
  [String.raw`the (?=\d[\d./]*(?:%| of ))|a (?=[\d.]+%)`, ''],
  [String.raw`(?<=(?:of|is|by) )the (?=-?[\d.]+(?![\d.]| [a-z]))`, ''],
  ['sin(?= (?!sqrt|root|theta|arc)[a-z]{3})(?! (?:sin|cos|tan|log))', 'without'],
  [
    '(?<=without )(calculat|graph|expand|us|solv|simplify|multiply|divid|factor|evaluat|find|perform|convert|round)e?',
    '$1ing',
  ],
  ['a(?= [aeio][a-z]{3})', 'an'],
  ['(?:the )?method (?:of the|of) ', ''],
  ['(?<=(?:rules?|laws?|propert(?:y|ies)) of )the (?=[a-z]+s\\b)', ''],
  // A test item ends with its verb: "Al simplificar 6/8 se obtiene:".
  [`^to the (${VERB} .*) is(?= ?:?$)`, '$1'],
  ['^(the (?:result|value) of .*) is(?= ?:?$)', 'find $1'],
  [`for(?= ${VERB}\\b)`, 'to'],
  ['(?<=is )that(?= percent| number)', 'what'],
  // "Sea" is "let" at the start of a sentence, and the subjunctive of "to be" elsewhere.
  ['(?<=(?:whose|so that) [a-z ]+ )let', 'are'],
  ['(?<=(?:whose|so that) [^.]*)let', 'is'],
  ['(?<=if .* and )that', ''],
  ['what(?= (?:number|fraction|quantity) is (?:great|small)er)', 'which'],
  [`${SENTENCE_START}(?:find|write)(?= if )`, 'determine'],
  [String.raw`^(?:the number )?(-?[\d./]+) is (?!what)(?=.*\?$)`, 'is $1 '],
  ['(?:what is|find|calculate) the result of (?=add|subtract|multiply|divide)', ''],
  ['(?<!and )write,? the result of', 'calculate'],
  [
    'write(?= the (?:value|place value|slope|degree|domain|reciprocal|opposite|[a-z]+cessor))',
    'find',
  ],
  ['identify(?= the [a-z]+est )', 'find'],
  ['after (?=solve)|(?:perform|calculate) and (?=simplify)', ''],
  // Spanish names the form before the object: "expresa en metros estas medidas".
  [
    `(?<=(?:write|convert|round|approximate) (?:in|to) (?:[a-z-]+ ){1,3})${GIVEN_ITEMS}(?=[.:])`,
    '',
  ],
];
