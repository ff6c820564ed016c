import type Fraction from 'fraction.js';
import type { Instruction } from '../core/method';
import { readNumberList, splitList } from '../core/number-list';
import { removeSharedUnit } from '../units/quantity';
import { MAX_VALUE_COUNT } from './data-set';
import { removeStory } from './data-story';
import { listDescribedNumbers } from './described-numbers';
import {
  POPULATION,
  readStatisticPhrases,
  SAMPLE,
  STATISTIC_KEYWORD,
  STATISTIC_PHRASES,
  type Statistic,
} from './statistic-phrases';

export interface StatisticsRequest {
  values: Fraction[];
  /** In the order in which the text names them. */
  statistics: Statistic[];
  isSample: boolean;
}

const CONJUNCTION = /,|\band\b|\by\b|[和与]|और|तथा/;
const PART_LABEL = String.raw`[ⓐ-ⓔ] |\([a-e]\) `;
const SYMBOL_AFTER_NAME = String.raw`(?<=mean|median|variance|deviation),? (?:[μσs](?: ?\^2)?|\\(?:bar|tilde|overline)\{x\})(?![\w=]| =)`;
const BARE_DEGREE_SIGN = String.raw`(?<=\d)°(?! ?[CF])`;
const ANNOTATION = new RegExp([PART_LABEL, SYMBOL_AFTER_NAME, BARE_DEGREE_SIGN].join('|'), 'g');
/** The name of the data in "x = {2, 4}", and of each value in "x_1 = 2". */
const DATA_NAME = /\b[a-z] ?= ?(?=\{)|\bx_\d+ ?= ?/gi;
const STATED_COUNT = /\b(?:of|with) (?:size )?n ?= ?(\d+)(?= [a-z]|:)/i;
const LIST_WITH_UNITS = /(?:-?[\d.]+ ?[a-z°]+\.?(?:, and |, | and )){2,}-?[\d.]+ ?[a-z°]+/i;

const SYMBOL_NAMES: Record<string, string> = {
  '\\bar{x}': 'mean',
  '\\overline{x}': 'mean',
  μ: 'mean',
  's^2': 'sample variance',
  s: 'sample standard deviation',
  'σ^2': 'population variance',
  σ: 'population standard deviation',
};
const REQUESTED_SYMBOL =
  /(?:\\(?:bar|overline)\{x\}|[μσ](?:\^2)?|(?<![\w'’])(?<!\d )s(?:\^2)?)(?=$|[,.]| (?:for|of|and)\b)/g;
const QUARTILE_RANK = '(?:first|second|third|1st|2nd|3rd|lower|upper)';
const QUARTILE_LIST = new RegExp(
  `((?:${QUARTILE_RANK}(?:,? and |, ))+${QUARTILE_RANK}) quartiles`,
  'i',
);
/** After a number, "min" is a unit. */
const EXTREME_ABBREVIATION = /(?<=^|(?:the|and|,) )(min|max)(?=[,:]| and | of )/gi;
const CENTER_MEASURES = /(?:3 )?measures of (?:central tendency|cent(?:er|re))(?! ?[(:] ?mean)/i;

/** Writes out the symbols and the shortened lists that stand for statistics. */
function nameStatistics(text: string): string {
  const isAboutData = /sample|population|data|measurements/i.test(text);
  return text
    .replace(REQUESTED_SYMBOL, (symbol) => (isAboutData && SYMBOL_NAMES[symbol]) || symbol)
    .replace(/(?<=mean deviation) about the mean/i, '')
    .replace(/using n ?- ?1\b/i, 'sample')
    .replace(EXTREME_ABBREVIATION, '$1imum')
    .replace(CENTER_MEASURES, 'mean, median and mode')
    .replace(QUARTILE_LIST, (_words, ranks: string) =>
      ranks.replace(new RegExp(QUARTILE_RANK, 'gi'), '$& quartile'),
    );
}

function removeListUnit(text: string): string {
  return text.replace(LIST_WITH_UNITS, removeSharedUnit);
}

/** Removes dollar signs, and percent signs when every value has one. */
function removeSigns(list: string): string {
  const isPercents = splitList(list).every((item) => item.endsWith('%'));
  return list.replaceAll(isPercents ? '%' : '$', '');
}

function findPosition(text: string, phrases: Instruction): number {
  // The Spanish "media" is also the start of "median".
  const alternatives = phrases.map((phrase) => phrase.replace(/[().]/g, '\\$&')).join('|');
  return text.search(new RegExp(`(?<![a-z])(?:${alternatives})(?![a-z])`));
}

export function readStatisticsRequest(problemText: string): StatisticsRequest | null {
  const plainText = listDescribedNumbers(
    nameStatistics(problemText.replace(ANNOTATION, '').replace(DATA_NAME, '')),
  );
  if (!STATISTIC_KEYWORD.test(plainText)) return null;
  return readRequest(plainText) ?? readRequest(removeStory(removeListUnit(plainText)));
}

function readRequest(requestText: string): StatisticsRequest | null {
  const statedCount = STATED_COUNT.exec(requestText)?.[1];
  const text = requestText.replace(STATED_COUNT, '').toLowerCase();
  const reading = readStatisticPhrases(text);
  const values = readNumberList(removeSigns(reading.remainder))?.map(({ value }) => value) ?? [];
  const mentions = STATISTIC_PHRASES.filter(([, phrases]) => reading.hasInstruction(phrases))
    .map(([statistic, phrases]) => ({ statistic, index: findPosition(text, phrases) }))
    .sort((first, second) => first.index - second.index);
  const statistics = mentions.map(({ statistic }) => statistic);
  const isSample = reading.hasInstruction(SAMPLE);
  if (isSample && reading.hasInstruction(POPULATION)) return null;
  // "Standard deviation of the mean" and "average range" name one quantity with two phrases.
  const isList = mentions
    .slice(1)
    .every(({ index }, position) => CONJUNCTION.test(text.slice(mentions[position]?.index, index)));
  if (statedCount && Number(statedCount) !== values.length) return null;
  const isValid =
    values.length >= 2 && values.length <= MAX_VALUE_COUNT && statistics.length > 0 && isList;
  return isValid ? { values, statistics, isSample } : null;
}
