import type Fraction from 'fraction.js';
import type { STATISTIC_NAMES } from '../../locales/statistics/words';
import type { Instruction } from '../core/method';
import { readNumberList } from '../core/number-list';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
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
      'mean, average, arithmetic mean, media, promedio, media aritmética, 平均数, 平均值, माध्य, औसत',
    ),
  ],
  ['median', createInstruction('median, second quartile, q2, mediana, 中位数, माध्यिका, माध्यक')],
  ['mode', createInstruction('mode, modes, mode(s), moda, 众数, बहुलक')],
  ['range', createInstruction('range, rango, recorrido, 极差, परास, परिसर')],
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
  `identify, for, from, data, data set, dataset, set, list, numbers, number, observations, measurements, quiz, test, exam,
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

/** "The ages of the players are" before a list. It has no number and does not qualify the data. */
const INTRODUCTION = /^[a-z' ’]+?(?: (?:are|were|was|is)(?: as follows)?:?|:) (?=[-$\d])/i;
const QUALIFIER =
  /sample|population|frequenc|weighted|probabilit|square|between|except|missing|total|sum|first|last|new|each of/i;

function removeIntroduction(text: string): string {
  const introduction = INTRODUCTION.exec(text)?.[0] ?? '';
  const isPlain = !KEYWORD.test(introduction) && !QUALIFIER.test(introduction);
  if (!isPlain) return text;
  // "... of the players" may repeat a noun of the introduction.
  return text
    .slice(introduction.length)
    .replace(/ of the (\w+)$/, (ending, noun: string) =>
      introduction.includes(noun) ? '' : ending,
    );
}

/** In "Find the mode. Pets in each home: 1, 2, 2" the label follows the request. */
const DATA_LABEL = /(?<=\. )[a-z](?:[a-z' ’,]|\b1 )*: (?=[-$\d])/i;

function removeDataLabel(text: string): string {
  return text.replace(DATA_LABEL, (label) =>
    KEYWORD.test(label) || QUALIFIER.test(label) ? label : '',
  );
}

function findPosition(text: string, phrases: Instruction): number {
  return Math.min(...phrases.map((phrase) => text.indexOf(phrase)).filter((index) => index >= 0));
}

export function readStatisticsRequest(problemText: string): StatisticsRequest | null {
  if (!KEYWORD.test(problemText)) return null;
  const text = removeDataLabel(removeIntroduction(problemText)).toLowerCase();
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
