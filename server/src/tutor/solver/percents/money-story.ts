import { createQuotient, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { Lexicon } from '../core/lexicon';
import type { Problem } from '../core/method';
import { NUMERAL_SOURCE, parseNumeral } from '../core/number-list';
import type { Numeral } from '../core/numeral';
import { foldAccents } from '../core/phrases';
import { extractRoundingRequest } from '../core/rounding-request';
import { CURRENCY_SIGN } from './amounts';

/** Stands for an amount of money in `MoneyStory.outline`. */
export const MONEY_MARK = '¤';

export interface MoneyStory {
  /** Lowercase, with a mark for each amount of money, "%" for the rate and "⌛" for the time. */
  outline: string;
  amounts: Numeral[];
  /** In percentage points. */
  rate: Numeral | null;
  years: Expression | null;
}

const MONEY = new RegExp(
  String.raw`(?:${CURRENCY_SIGN.source}) ?(\d+(?:\.\d+)?)|(\d+(?:\.\d+)?) ?(?:dollars|euros|pesos|rupees|dolares|元|रुपये|€)|(?<=\b[PIA] ?= ?)(\d+(?:\.\d+)?)`,
  'g',
);
const RATE = new RegExp(`(${NUMERAL_SOURCE}) ?%`, 'g');
const TIME = new RegExp(
  String.raw`(${NUMERAL_SOURCE}|\ba(?= year(?<=(?:for|after) a year)))[ -]?(?:(?:years?|yrs?|años?|年|वर्षों|वर्ष|साल)|(months?|meses|个月|महीनों|महीने))`,
  'gi',
);
const PERSON = /(?<=^|[.:?] |\b(?:did|does|will|would|should|if|and) )\p{Lu}\p{Ll}+(?:['’]s)?/gu;
/** Goods are named as a subject, or after a verb of trade or a preposition such as "on". */
const NOUN_PHRASE =
  /(?<=(?:^|[.:?] |\b(?:bought|buys?|sold|sells?|on|of|for|from) )(?:an?|the|his|her|their|that|this|un|una) (?:¤ )?)(?:[a-z]{2,}(?: |(?=[.,?:]|$))){1,3}/g;
/** As part of a noun phrase, these words change the calculation. */
const ALTERING_WORD =
  /half|double|twice|third|quarter|second|additional|extra|further|another|other|\beach|coupon|fee|rebate|down|split|shar|monthly|weekly|daily|payment|install?ment|annuit|effective|difference|profit|loss|salary|remain|\brest\b|change|before|after|includ|exclud|\bnot\b|only|\bpart\b|average|same|last|first|present|year|month|\bday|week|\bnet\b|gross|reduc|rais|increas|decreas/;

/** A last sentence with no amount, rate or time. */
const CLOSING_QUESTION = /(?<=[.?] )[^.?¤%⌛]+[.?]?$/;

/**
 * Drops up to three unknown words after an article, such as the goods in "a new beach chair". Goods
 * that only the closing question names, as in "the price of a dozen", have no given price, so they stay.
 */
function removeNouns(text: string, lexicon: Lexicon<string>): string {
  const statements = text.replace(CLOSING_QUESTION, '');
  const isIgnorableNoun = (word: string): boolean =>
    statements.includes(word) && !lexicon.readTags(word) && !ALTERING_WORD.test(word);
  return text.replace(NOUN_PHRASE, (phrase) =>
    phrase.replace(/[a-z]+/g, (word) => (isIgnorableNoun(word) ? '' : word)),
  );
}

/** Reads the numbers of a one-step story. Returns null unless `lexicon` knows its other words. */
export function readMoneyStory(
  { sourceText }: Problem,
  lexicon: Lexicon<string>,
): MoneyStory | null {
  const text = extractRoundingRequest(foldAccents(sourceText)).remainder;
  const [rate, ...otherRates] = [...text.matchAll(RATE)];
  const [time, ...otherTimes] = [...text.matchAll(TIME)];
  if (otherRates.length > 0 || otherTimes.length > 0 || /[¤⌛]/.test(text)) return null;
  const outline = removeNouns(
    text
      .replace(MONEY, MONEY_MARK)
      .replace(RATE, '%')
      .replace(TIME, '⌛')
      .replace(PERSON, (word) =>
        lexicon.readTags(word) || ALTERING_WORD.test(word.toLowerCase()) ? word : 'he',
      )
      .toLowerCase(),
    lexicon,
  ).replace(/ +/g, ' ');
  if (!lexicon.readTags(outline.replace(/[¤%⌛=ⓐ-ⓒ。।]/g, ' '))) return null;

  const amounts = [...text.matchAll(MONEY)].map((match) =>
    parseNumeral(match.slice(1).find(Boolean)),
  );
  const duration = time && parseNumeral(time[1]?.replace(/^a$/i, '1'));
  const isInMonths = Boolean(time?.[2]);
  const points = rate ? parseNumeral(rate[1]) : null;
  if ([...amounts, points, duration].some((numeral) => numeral?.value.lte(0))) return null;
  return {
    outline,
    amounts,
    rate: points,
    years:
      duration && isInMonths
        ? createQuotient(duration.node, createRational(12))
        : (duration?.node ?? null),
  };
}

/**
 * Gives each amount the first role whose cue matches around it, where "¤" is that amount, and
 * `defaultRole` otherwise. Returns null when two amounts have the same role.
 */
export function assignRoles<Role extends string>(
  { outline, amounts }: MoneyStory,
  cues: [Role, RegExp][],
  defaultRole: Role,
): Partial<Record<Role, Numeral>> | null {
  const parts = outline.split(MONEY_MARK);
  const entries = amounts.map((amount, index) => {
    const context = `${parts[index]}${MONEY_MARK}${parts[index + 1]}`;
    return [cues.find(([, cue]) => cue.test(context))?.[0] ?? defaultRole, amount] as const;
  });
  const roles = Object.fromEntries(entries) as Partial<Record<Role, Numeral>>;
  return Object.keys(roles).length === amounts.length ? roles : null;
}

const QUESTION_START = String.raw`\b(?:find|calculate|compute|determine|what (?:is|was|will be|would be)|halla|calcula|cual es)`;
const ARTICLES = '(?:ⓐ |ⓑ |the |his |her |their |el |la )*';

/**
 * Returns the requested targets in their order. `nouns` follow a word such as "find", alone or in a
 * list, and `questions` are complete by themselves.
 */
export function findTargets<Target extends string>(
  outline: string,
  targets: [target: Target, nouns: string, questions: string][],
): Target[] {
  const anyNoun = targets.map(([, nouns]) => nouns).join('|');
  return targets
    .map(([target, nouns, questions]) => {
      const pattern = `(?<=${QUESTION_START} ${ARTICLES}(?:(?:${anyNoun})(?:,? and|,| y) ${ARTICLES})*)(?:${nouns})(?![a-z])|${questions}`;
      return { target, index: outline.search(new RegExp(pattern)) };
    })
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(({ target }) => target);
}
