import Fraction from 'fraction.js';
import { isInteger } from '../../math/rational';
import { NUMERAL_SOURCE } from '../core/number-list';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createRange } from '../factors/primes';
import { createLabelPattern, extractNumbers } from './labelled-numbers';

const MAX_TRIAL_COUNT = 100;

export interface BinomialRequest {
  trialCount: number;
  probability: Fraction;
  /** The numbers of successes that make up the event, in ascending order. */
  successCounts: number[];
}

const KEYWORD = /binom|probabili|[~∼] ?b|p\(x|概率|二项|प्रायिकता|द्विपद/i;
const COIN = /\b(?:heads?|tails?|caras?)\b|正面|चित/i;
const DISTRIBUTION = new RegExp(String.raw`x ?[~∼] ?b(?:in)?\((\d+), ?(${NUMERAL_SOURCE})\)`, 'i');

const TRIAL_PATTERNS = [
  createLabelPattern('n'),
  /(?<number>\d+) ?(?:independent )?(?:trials|(?:fair )?(?:coin )?(?:flips|tosses)|(?:fair )?coins|times|ensayos|lanzamientos|次试验|परीक्षणों)/i,
];
const PROBABILITY_PATTERN = createLabelPattern(
  'p|(?:probability of success|success probability)(?: p)?|probabilidad de exito',
);

/** Each event captures its bound, and returns the first and last number of successes. */
const EVENTS: [RegExp, (bound: number, trialCount: number) => [number, number]][] = [
  [
    /(?:x ?≥|at least|al menos|至少|कम से कम) ?(?<number>\d+)/i,
    (bound, trialCount) => [bound, trialCount],
  ],
  [/(?:x ?≤|at most|no more than|a lo sumo|至多|अधिकतम) ?(?<number>\d+)/i, (bound) => [0, bound]],
  [/(?:x ?>|more than) ?(?<number>\d+)/i, (bound, trialCount) => [bound + 1, trialCount]],
  [/(?:x ?<|fewer than|less than) ?(?<number>\d+)/i, (bound) => [0, bound - 1]],
  [
    /(?:(?<![a-z])[xkr] ?=|exactly|exactamente|恰好|ठीक) ?(?<number>\d+)/i,
    (bound) => [bound, bound],
  ],
  [/(?<number>\d+) (?:successes|heads|tails)/i, (bound) => [bound, bound]],
];

const readPhrases = createPhraseReader([
  createInstruction(
    `binomial, probability, distribution, experiment, random variable, formula, x, let, suppose, be, a, an, for, in, when,
     where, has, getting, obtaining, success, successes, head, heads, tail, tails, fair, coin, flipped, tossed, flipping,
     tossing, you flip, you toss, probabilidad, distribución, éxitos, caras, obtener, en, con, para, y, una, moneda,
     二项分布, 概率, 次成功, 的, 中, द्विपद, बंटन, प्रायिकता, सफलताओं, में`,
  ),
]);

export function readBinomialRequest(problemText: string): BinomialRequest | null {
  if (!KEYWORD.test(problemText)) return null;
  const text = problemText
    .replace(DISTRIBUTION, 'binomial n = $1, p = $2')
    .replace(/p ?\((x[^()]*)\)/i, ' $1 ');
  const { values, remainder } = extractNumbers(text, [
    ...TRIAL_PATTERNS,
    PROBABILITY_PATTERN,
    ...EVENTS.map(([pattern]) => pattern),
  ]);
  const [labelledCount, countedTrials, givenProbability, ...bounds] = values;
  const trials = labelledCount ?? countedTrials;
  const isCoin = COIN.test(text) && /coin|flip|toss|moneda/i.test(text);
  const probability = givenProbability ?? (isCoin ? new Fraction(1, 2) : undefined);
  const eventIndex = bounds.findIndex(Boolean);
  const [bound, event] = [bounds[eventIndex], EVENTS[eventIndex]];
  const isUnderstood =
    readPhrases(remainder).remainder === '' && bounds.filter(Boolean).length === 1;
  if (
    !trials ||
    !probability ||
    !bound ||
    !event ||
    !isUnderstood ||
    (labelledCount && countedTrials)
  )
    return null;
  if (!isInteger(trials) || trials.lt(1) || trials.gt(MAX_TRIAL_COUNT) || bound.gt(trials))
    return null;
  if (probability.lte(0) || probability.gte(1)) return null;
  const trialCount = trials.valueOf();
  return {
    trialCount,
    probability,
    successCounts: createRange(...event[1](bound.valueOf(), trialCount)),
  };
}
