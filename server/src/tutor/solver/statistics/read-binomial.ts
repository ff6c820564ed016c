import Fraction from 'fraction.js';
import { applyReplacements, type Replacement } from '../../input/replacements';
import { isInteger } from '../../math/rational';
import { NUMERAL_SOURCE } from '../core/number-list';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createRange } from '../factors/primes';
import { createLabelPattern, extractNumbers } from './labelled-numbers';

const MAX_TRIAL_COUNT = 100;

interface BinomialDistribution {
  trialCount: number;
  probability: Fraction;
}

export interface BinomialRequest extends BinomialDistribution {
  /** The numbers of successes that make up the event, in ascending order. */
  successCounts: number[];
}

const KEYWORD = /binom|\bb\(\d+;|probabili|coin|[~∼] ?b|p\(x|概率|二项|प्रायिकता|द्विपद/i;
const COIN = /\b(?:heads?|tails?|caras?)\b|正面|चित/i;
const DISTRIBUTION = new RegExp(
  String.raw`x ?[~∼] ?b(?:in(?:omial)?)?\((\d+), ?(${NUMERAL_SOURCE})\)`,
  'i',
);

const TRIAL_PATTERNS = [
  createLabelPattern('n'),
  /(?<number>\d+) ?(?:independent )?(?:trials|(?:fair )?(?:coin )?(?:flips|tosses)|(?:fair )?coins|times|ensayos|lanzamientos|次试验|परीक्षणों)/i,
];
const FAILURE_PATTERN = createLabelPattern('q');
const PROBABILITY_PATTERN = createLabelPattern(
  'p|π|(?:probability of (?:a )?success(?: on (?:each|a single) trial)?|success probability)(?: p)?|probabilidad de exito',
);

/** "Let H be the number of heads" renames X for the rest of the text. */
const COUNT_VARIABLE =
  /[Ll]et ([A-OQ-Z]) (?:be|represent|denote) the number of (heads|tails|successes)[a-z ]*(\..*)/;
const NAMED_VARIABLE = /\b([A-OQ-Z])(?= ?[~∼]| (?:be|is|has|follows) (?:an? )?binomial)/;
/** Other notations and wordings, with the form that the patterns below read. */
const NOTATIONS: readonly Replacement[] = [
  [DISTRIBUTION, 'binomial n = $1, p = $2'],
  [
    new RegExp(String.raw`\bb\((\d+); ?(\d+), ?(${NUMERAL_SOURCE})\)`, 'i'),
    'binomial n = $2, p = $3, x = $1',
  ],
  [
    new RegExp(String.raw`binompdf\((\d+), ?(${NUMERAL_SOURCE}), ?(\d+)\)`, 'i'),
    'binomial n = $1, p = $2, x = $3',
  ],
  [
    new RegExp(String.raw`binomcdf\((\d+), ?(${NUMERAL_SOURCE}), ?(\d+)\)`, 'i'),
    'binomial n = $1, p = $2, x ≤ $3',
  ],
  [/\b[pf] ?\((\d+)\)/gi, 'P(X = $1)'],
  [/\bp ?\(x\)/gi, 'probability'],
  [/\bp ?\(((?:\d+ ?[<≤] ?)?x[^()]*|(?:at|exactly|more|fewer|less) [^()]*)\)/gi, ' $1 '],
  [/(\d+) or more\b/gi, 'at least $1'],
  [/(\d+) or (?:fewer|less)\b/gi, 'at most $1'],
  [/\bno (?=success|head|tail)/gi, 'exactly 0 '],
  [/between (\d+) and (\d+)( [a-z]+)?,? \(?inclusive\)?/gi, '$1 ≤ x ≤ $2$3'],
];
const INTERVAL = /(?<lower>\d+) ?(?<lowerSign>[<≤]) ?x ?(?<upperSign>[<≤]) ?(?<upper>\d+)/i;
/** Each event captures its bound, and returns the first and last number of successes. */
const EVENTS: [RegExp, (bound: number, trialCount: number) => [number, number]][] = [
  [
    /(?:x ?≥|at least|no (?:fewer|less) than|al menos|至少|कम से कम) ?(?<number>\d+)/i,
    (bound, trialCount) => [bound, trialCount],
  ],
  [/(?:x ?≤|at most|not? more than|a lo sumo|至多|अधिकतम) ?(?<number>\d+)/i, (bound) => [0, bound]],
  [
    /(?:x ?>|(?:more|greater) than) ?(?<number>\d+)/i,
    (bound, trialCount) => [bound + 1, trialCount],
  ],
  [/(?:x ?<|fewer than|less than) ?(?<number>\d+)/i, (bound) => [0, bound - 1]],
  [
    /(?:(?<![a-z])[xkr] ?=|exactly|exactamente|恰好|ठीक) ?(?<number>\d+)/i,
    (bound) => [bound, bound],
  ],
  [/(?<number>\d+) (?:successes|heads|tails)/i, (bound) => [bound, bound]],
];

const readPhrases = createPhraseReader([
  createInstruction(
    `consider, situation, conducted, independent, n, p, probabilities, table, tables, calculator, number,
    observing, having, distributed, binomially, as, on, binomial, probability, distribution, experiment, random variable, parameters, indicated, assume, that, follows,
     procedure, yields, technology, about to, to, roll, rolled, rolling, thrown, throwing, trials, flip, toss, we, there, are, formula, x, let, suppose, be, a, an, for, in, when,
     where, has, getting, obtaining, success, successes, head, heads, tail, tails, fair, coin, flipped, tossed, flipping,
     tossing, you flip, you toss, probabilidad, distribución, éxitos, caras, obtener, en, con, para, y, una, moneda,
     二项分布, 概率, 次成功, 的, 中, द्विपद, बंटन, प्रायिकता, सफलताओं, में`,
  ),
]);

/** Returns the numbers of successes in the one event of `text`, and the text without that event. */
function readEvent(
  text: string,
  trialCount: number,
): { successCounts: number[]; remainder: string } | null {
  const { lower, lowerSign, upperSign, upper } = INTERVAL.exec(text)?.groups ?? {};
  if (lower && upper) {
    const last = Number(upper) - Number(upperSign === '<');
    const successCounts = createRange(
      Number(lower) + Number(lowerSign === '<'),
      Math.min(last, trialCount),
    );
    return { successCounts, remainder: text.replace(INTERVAL, ' ') };
  }
  const { values: bounds, remainder } = extractNumbers(
    text,
    EVENTS.map(([pattern]) => pattern),
  );
  const index = bounds.findIndex(Boolean);
  const [bound, getRange] = [bounds[index], EVENTS[index]?.[1]];
  if (!bound || !getRange || bound.gt(trialCount) || bounds.filter(Boolean).length > 1) return null;
  return { successCounts: createRange(...getRange(bound.valueOf(), trialCount)), remainder };
}

const DIE = /\b(?:(?:fair|standard|unbiased|6-sided) )*die\b/i;
const DIE_FACE = /(?<=\d) (?:ones|twos|threes|fours|fives|sixes|[1-6]'?s)\b/i;

/** Counting one face of a die makes the probability of success 1/6. */
function describeDie(text: string): string {
  if (!DIE.test(text) || !DIE_FACE.test(text)) return text;
  return text.replace(DIE, 'p = 1/6').replace(DIE_FACE, ' successes');
}

/** Names the random variable X, and writes n, p and the event with their labels. */
function standardizeNotation(text: string): string {
  const renameVariable = (part: string, name: string): string =>
    part.replaceAll(new RegExp(`\\b${name}\\b`, 'g'), 'X');
  const described = describeDie(text).replace(
    COUNT_VARIABLE,
    (_match, name: string, side: string, rest: string) => side + renameVariable(rest, name),
  );
  return applyReplacements(
    renameVariable(described, NAMED_VARIABLE.exec(described)?.[1] ?? 'X'),
    NOTATIONS,
  );
}

/** Returns n and p, and the text without them. A coin with no stated probability is fair. */
export function readDistribution(
  problemText: string,
): (BinomialDistribution & { remainder: string }) | null {
  const namesBothSides = /head/i.test(problemText) && /tail/i.test(problemText);
  if (!KEYWORD.test(problemText) || namesBothSides) return null;
  const text = standardizeNotation(problemText);
  const { values, remainder } = extractNumbers(text, [
    ...TRIAL_PATTERNS,
    PROBABILITY_PATTERN,
    FAILURE_PATTERN,
  ]);
  const [labelledCount, countedTrials, givenProbability, failure] = values;
  const trials = labelledCount ?? countedTrials;
  const isCoin = COIN.test(text) && /coin|flip|toss|moneda/i.test(text);
  const probability =
    givenProbability ?? failure?.neg().add(1) ?? (isCoin ? new Fraction(1, 2) : undefined);
  if (!trials || !probability || (labelledCount && countedTrials)) return null;
  if (!isInteger(trials) || trials.lt(1) || probability.lte(0) || probability.gte(1)) return null;
  if (failure && !failure.add(probability).equals(1)) return null;
  return { trialCount: trials.valueOf(), probability, remainder };
}

export function hasOnlyBinomialWords(text: string): boolean {
  return readPhrases(text).remainder === '';
}

export function readBinomialRequest(problemText: string): BinomialRequest | null {
  const distribution = readDistribution(problemText);
  if (!distribution || distribution.trialCount > MAX_TRIAL_COUNT) return null;
  const { trialCount, probability, remainder } = distribution;
  const event = readEvent(remainder, trialCount);
  if (!event || !hasOnlyBinomialWords(event.remainder)) return null;
  return { trialCount, probability, successCounts: event.successCounts };
}
