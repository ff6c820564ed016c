import type { STATISTIC_NAMES } from '../../locales/statistics/words';
import type { Instruction } from '../core/method';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';

export type Statistic = keyof typeof STATISTIC_NAMES;

export const STATISTIC_PHRASES: [Statistic, Instruction][] = [
  [
    'mean',
    createInstruction(
      'mean, average, mean (average), average (mean), arithmetic mean, arithmetic average, arithmetical average, media, promedio, media aritmética, 平均数, 平均值, माध्य, औसत',
    ),
  ],
  [
    'median',
    createInstruction(
      'median, second quartile, 2nd quartile, q2, q_2, mediana, 中位数, माध्यिका, माध्यक',
    ),
  ],
  ['mode', createInstruction('mode, modes, mode(s), modal, moda, 众数, बहुलक')],
  ['range', createInstruction('range, rango, recorrido, 极差, परास, परिसर')],
  ['minimum', createInstruction('minimum, lowest, smallest, least, mínimo, 最小值, न्यूनतम')],
  ['maximum', createInstruction('maximum, highest, largest, greatest, máximo, 最大值, अधिकतम')],
  ['midrange', createInstruction('midrange, mid-range, rango medio, 中列数, मध्य-परास')],
  [
    'lowerQuartile',
    createInstruction(
      'first quartile, lower quartile, 1st quartile, q1, q_1, primer cuartil, 下四分位数, प्रथम चतुर्थक',
    ),
  ],
  [
    'upperQuartile',
    createInstruction(
      'third quartile, upper quartile, 3rd quartile, q3, q_3, tercer cuartil, 上四分位数, तृतीय चतुर्थक',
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
      'mean absolute deviation, mad, average deviation, mean deviation, mean absolute deviation (mad), desviación media, 平均绝对偏差, माध्य विचलन',
    ),
  ],
  ['variance', createInstruction('variance, varianza, 方差, प्रसरण')],
  [
    'standardDeviation',
    createInstruction(
      'standard deviation, standard deviation (sd), std dev, desviación estándar, desviación típica, 标准差, मानक विचलन',
    ),
  ],
];
export const SAMPLE = createInstruction('sample, muestra, muestral, 样本, प्रतिदर्श');
export const POPULATION = createInstruction('population, población, poblacional, 总体, समष्टि');
const DATA_WORDS = createInstruction(
  `assume, treat, treating, as, represent, represents, come, comes, that, listed,
  distribution, series, group, ungrouped, raw, data values, computational formula, shortcut formula,
  formula, definition, identify, state, consider, on, to, for, from, in, each of, data, data set, data sets, dataset, set, sets, collection, their, a, list, numbers, number, observations, measurements, quiz, test, exam,
   score, scores, marks, grade, grades, age, ages, height, heights, weight, weights, temperature, temperatures, price,
   prices, time, times, length, lengths, salary, salaries, points, amount, cost, are, y, para, datos, conjunto, estos,
   números, valores, notas, edades, calificaciones, 数据, 1组数据, 一组数据, 这组数据, 的, 和, 与, आँकड़ों, आंकड़ों, संख्याओं, इन, तथा`,
);

export const readStatisticPhrases = createPhraseReader([
  SAMPLE,
  POPULATION,
  DATA_WORDS,
  ...STATISTIC_PHRASES.map(([, phrases]) => phrases),
]);
/** An abbreviation such as "mad" must be a whole word. */
export const STATISTIC_KEYWORD = new RegExp(
  STATISTIC_PHRASES.flatMap(([, phrases]) => phrases)
    .map((phrase) => phrase.replace(/^[a-z]{3}$/, String.raw`\b$&\b`))
    .join('|')
    .replace(/[()]/g, '\\$&'),
  'i',
);
