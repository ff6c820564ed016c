import type Fraction from 'fraction.js';
import { STATISTIC_NAMES } from '../../locales/statistics/words';
import type { Instruction } from '../core/method';
import { NUMERAL_SOURCE, readNumberList, splitList } from '../core/number-list';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { removeYears } from '../elementary/stated-number';
import { MAX_VALUE_COUNT } from './data-set';

export type Statistic = keyof typeof STATISTIC_NAMES;

export interface StatisticsRequest {
  values: Fraction[];
  /** In the order in which the text names them. */
  statistics: Statistic[];
  isSample: boolean;
}

const STATISTIC_PHRASES: [Statistic, Instruction][] = [
  [
    'mean',
    createInstruction(
      'mean, average, arithmetic mean, arithmetic average, arithmetical average, media, promedio, media aritmética, 平均数, 平均值, माध्य, औसत',
    ),
  ],
  ['median', createInstruction('median, second quartile, q2, mediana, 中位数, माध्यिका, माध्यक')],
  ['mode', createInstruction('mode, modes, mode(s), modal, moda, 众数, बहुलक')],
  ['range', createInstruction('range, rango, recorrido, 极差, परास, परिसर')],
  ['midrange', createInstruction('midrange, mid-range, rango medio, 中列数, मध्य-परास')],
  [
    'lowerQuartile',
    createInstruction(
      'first quartile, lower quartile, 1st quartile, q1, primer cuartil, 下四分位数, प्रथम चतुर्थक',
    ),
  ],
  [
    'upperQuartile',
    createInstruction(
      'third quartile, upper quartile, 3rd quartile, q3, tercer cuartil, 上四分位数, तृतीय चतुर्थक',
    ),
  ],
  ['quartiles', createInstruction('quartiles, cuartiles, 四分位数, चतुर्थक')],
  [
    'summary',
    createInstruction(
      'five-number summary, five number summary, 5-number summary, 5 number summary',
    ),
  ],
  [
    'interquartileRange',
    createInstruction(
      'interquartile range, iqr, interquartile range (iqr), rango intercuartílico, rango intercuartil, 四分位距, अंतरचतुर्थक परास',
    ),
  ],
  [
    'absoluteDeviation',
    createInstruction(
      'mean absolute deviation, mean deviation, mean absolute deviation (mad), desviación media, 平均绝对偏差, माध्य विचलन',
    ),
  ],
  ['variance', createInstruction('variance, varianza, 方差, प्रसरण')],
  [
    'standardDeviation',
    createInstruction(
      'standard deviation, std dev, desviación estándar, desviación típica, 标准差, मानक विचलन',
    ),
  ],
];
const SAMPLE = createInstruction('sample, muestra, muestral, 样本, प्रतिदर्श');
const POPULATION = createInstruction('population, población, poblacional, 总体, समष्टि');
const DATA_WORDS = createInstruction(
  `identify, for, from, in, each of, data, data set, data sets, dataset, set, sets, collection, their, a, list, numbers, number, observations, measurements, quiz, test, exam,
   score, scores, marks, grade, grades, age, ages, height, heights, weight, weights, temperature, temperatures, price,
   prices, time, times, length, lengths, salary, salaries, points, amount, cost, are, y, para, datos, conjunto, estos,
   números, valores, notas, edades, calificaciones, 数据, 1组数据, 一组数据, 这组数据, 的, 和, 与, आँकड़ों, आंकड़ों, संख्याओं, इन, तथा`,
);

const readPhrases = createPhraseReader([
  SAMPLE,
  POPULATION,
  DATA_WORDS,
  ...STATISTIC_PHRASES.map(([, phrases]) => phrases),
]);
const KEYWORD = new RegExp(
  STATISTIC_PHRASES.flatMap(([, phrases]) => phrases)
    .join('|')
    .replace(/[()]/g, '\\$&'),
  'i',
);

/** In a story, these words make the list more than plain data. */
const QUALIFIER =
  /sample|population|frequenc|weighted|probabilit|square|between|except|missing|total|\bsum|\bnew\b|each of|outlier|remov|drop|add|increas|decreas|lowest|highest|percent|%|speed|rate|\bif\b|\bnot\b|next|grouped|interval|below|above|deviat|differen|doubl|twice|half|times as/i;
const NUMBER_LIST = new RegExp(
  String.raw`\$?${NUMERAL_SOURCE}(?:(?:[,;] ?(?:and )?| and )\$?${NUMERAL_SOURCE}){2,}`,
);
/** The list ends the story, apart from its unit. */
const STORY_END = /§\.(?: +[a-z]+){0,2}[. ]*$/;

function getStems(text: string): string[] {
  return (text.toLowerCase().match(/[a-z]+/g) ?? []).map((word) => word.replace(/s$/, ''));
}

/**
 * Reduces "The ages of 4 players are 9, 8, 9, 7. Find the mean age of the players" to its request
 * and its list. Words of the request that repeat the story are dropped.
 */
function removeStory(text: string): string {
  const list = NUMBER_LIST.exec(text)?.[0];
  if (!list) return text;
  const sentences = text.replace(list, '§. ').split(/(?<=[.?:]) +/);
  const request = sentences.filter((sentence) => KEYWORD.test(sentence)).join(' ');
  const story = sentences.filter((sentence) => !KEYWORD.test(sentence)).join(' ');
  // A number in the story may only count the values, or be the "one" of "in one week".
  const valueCount = splitList(list).length;
  const hasOtherNumber = (removeYears(story).match(/\d+/g) ?? []).some(
    (number) => ![1, valueCount].includes(Number(number)),
  );
  const isPlain = /[a-z]{2}/i.test(story) && !QUALIFIER.test(story) && !/find|what|\?/i.test(story);
  if (!isPlain || hasOtherNumber || !STORY_END.test(story)) return text;
  const stems = new Set([...getStems(story), 'how', 'much', 'each']);
  const remainder = readPhrases(request.toLowerCase()).remainder;
  const words = getStems(remainder).filter(
    (stem) => !stems.has(stem) && readPhrases(stem).remainder !== '',
  );
  const repeatsStory = words.length === 0 && !/\d/.test(remainder) && !KEYWORD.test(remainder);
  return repeatsStory ? `${request.toLowerCase().replace(remainder, '')}: ${list}` : text;
}

function findPosition(text: string, phrases: Instruction): number {
  return Math.min(...phrases.map((phrase) => text.indexOf(phrase)).filter((index) => index >= 0));
}

export function readStatisticsRequest(problemText: string): StatisticsRequest | null {
  if (!KEYWORD.test(problemText)) return null;
  const text = removeStory(problemText).toLowerCase();
  const reading = readPhrases(text);
  const values =
    readNumberList(reading.remainder.replaceAll('$', ''))?.map(({ value }) => value) ?? [];
  const statistics = STATISTIC_PHRASES.filter(([, phrases]) => reading.hasInstruction(phrases))
    .sort(([, first], [, second]) => findPosition(text, first) - findPosition(text, second))
    .map(([statistic]) => statistic);
  const isSample = reading.hasInstruction(SAMPLE);
  if (isSample && reading.hasInstruction(POPULATION)) return null;
  // "Standard deviation of the mean" and "average range" name one quantity with two phrases.
  const isList =
    statistics.length === 1 ||
    /,|\band\b|\by\b|[和与]|और|तथा/.test(text.replace(reading.remainder, ''));
  const isValid =
    values.length >= 2 && values.length <= MAX_VALUE_COUNT && statistics.length > 0 && isList;
  return isValid ? { values, statistics, isSample } : null;
}
