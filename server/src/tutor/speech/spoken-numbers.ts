import type { Language } from '../learner';
import { formatPhrase, PHRASES } from './phrases';

const CHINESE_DIGITS = '零一二三四五六七八九';
const CHINESE_PLACE_UNITS = ['', '十', '百', '千'];
const CHINESE_SECTION_UNITS = ['', '万', '亿'];
const MAX_CHINESE_DIGIT_COUNT = 12;

/** Names of the denominators 2 to 10. Larger ones are read with "over". */
const DENOMINATOR_NAMES: Partial<Record<Language, string[]>> = {
  en: ['half', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'],
  es: ['medio', 'tercio', 'cuarto', 'quinto', 'sexto', 'séptimo', 'octavo', 'noveno', 'décimo'],
};

function formatChineseDigits(digits: string): string {
  return digits.replace(/\d/g, (digit) => CHINESE_DIGITS.charAt(Number(digit)));
}

function formatChineseInteger(digits: string): string {
  if (digits.startsWith('0') || digits.length > MAX_CHINESE_DIGIT_COUNT) {
    return formatChineseDigits(digits);
  }
  const parts = [...digits].map((digit, index) => {
    const power = digits.length - 1 - index;
    const part = formatChineseDigits(digit) + (digit === '0' ? '' : CHINESE_PLACE_UNITS[power % 4]);
    const section = digits.slice(Math.max(0, index - 3), index + 1);
    const endsSection = power % 4 === 0 && Number(section) > 0;
    return endsSection ? part + CHINESE_SECTION_UNITS[power / 4] : part;
  });
  return parts
    .join('')
    .replace(/零+(?=[万亿]|$)/g, '')
    .replace(/零+/g, '零')
    .replace(/^一十/, '十');
}

/**
 * Spells the numbers in `text` that espeak-ng misreads. Its Chinese voice drops the decimal point
 * and reads 105 as 一百五, which means 150. Its Spanish voice reads "1.728" as thousands.
 */
export function spellNumbers(text: string, language: Language): string {
  if (language === 'es') {
    return text.replace(
      /(?<=\d)\.(\d+)/g,
      (_, digits: string) => ` punto ${[...digits].join(' ')}`,
    );
  }
  if (language !== 'zh') return text;
  return text
    .replace(/(?<![\d.]|第 ?)2(?= ?[个份位组倍])/g, '两')
    .replace(/(\d+)(?:\.(\d+))?/g, (_, integer: string, decimals?: string) =>
      formatChineseInteger(integer).concat(decimals ? `点${formatChineseDigits(decimals)}` : ''),
    );
}

/** Joins a spoken numerator and denominator: "3 fourths", "x over 2", "4 分之 3". */
export function formatSpokenFraction(
  numerator: string,
  denominator: string,
  language: Language,
): string {
  const isNumeric = /^\d{1,2}$/.test(numerator) && /^\d+$/.test(denominator);
  const name = isNumeric ? DENOMINATOR_NAMES[language]?.[Number(denominator) - 2] : undefined;
  if (!name) return formatPhrase(PHRASES.fraction, language, numerator, denominator);
  if (numerator === '1') return `${language === 'es' ? 'un' : '1'} ${name}`;
  return `${numerator} ${name === 'half' ? 'halves' : `${name}s`}`;
}
