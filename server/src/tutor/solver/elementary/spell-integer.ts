import type { Language } from '../../learner';
import {
  CHINESE_NUMBER_WORDS,
  ENGLISH_NUMBER_WORDS,
  HINDI_NUMBER_WORDS,
  SPANISH_NUMBER_WORDS,
} from '../../locales/elementary/number-words';
import { MathError } from '../../math/math-error';

/** A named power of ten, such as the million. */
type Period = readonly [exponent: number, name: string];

/** Descending. English groups by three digits, Chinese by four, and Hindi by two above 1,000. */
// prettier-ignore
const PERIODS: Record<Language, readonly Period[]> = {
  en: [[12, 'trillion'], [9, 'billion'], [6, 'million'], [3, 'thousand'], [0, '']],
  es: [[12, 'billones'], [6, 'millones'], [3, 'mil'], [0, '']],
  zh: [[8, '亿'], [4, '万'], [0, '']],
  hi: [[11, 'खरब'], [9, 'अरब'], [7, 'करोड़'], [5, 'लाख'], [3, 'हज़ार'], [2, 'सौ'], [0, '']],
};
const MAX_DIGIT_COUNTS: Record<Language, number> = { en: 15, es: 15, zh: 12, hi: 13 };
const CHINESE_PLACES: readonly Period[] = [
  ...PERIODS.zh.slice(0, 2),
  [3, '千'],
  [2, '百'],
  [1, '十'],
  [0, ''],
];

interface Group {
  count: number;
  exponent: number;
  name: string;
}

/** Returns the non-zero groups of `number`, the largest first. */
function splitGroups(number: number, periods: readonly Period[]): Group[] {
  let rest = number;
  return periods.flatMap(([exponent, name]) => {
    const count = Math.floor(rest / 10 ** exponent);
    rest %= 10 ** exponent;
    return count > 0 ? [{ count, exponent, name }] : [];
  });
}

/** Returns the value of each non-zero period of `number`: 5000, 30 for 5,030 in English. */
export function getPeriodValues(number: number, language: Language): number[] {
  return splitGroups(number, PERIODS[language]).map(
    ({ count, exponent }) => count * 10 ** exponent,
  );
}

function joinWords(words: (string | undefined | false)[], separator = ' '): string {
  return words.filter(Boolean).join(separator);
}

function spellEnglish(number: number): string {
  const { small, tens } = ENGLISH_NUMBER_WORDS;
  if (number < 20) return small[number] ?? '';
  const spellRest = (rest: number): string | false => rest > 0 && spellEnglish(rest);
  if (number < 100)
    return joinWords([tens[Math.floor(number / 10) - 2], spellRest(number % 10)], '-');
  if (number < 1000)
    return joinWords([small[Math.floor(number / 100)], 'hundred', spellRest(number % 100)]);
  return splitGroups(number, PERIODS.en)
    .map(({ count, name }) => joinWords([spellEnglish(count), name]))
    .join(', ');
}

/** "Uno" loses its last letter before a masculine noun: "veintiún mil". */
export function shortenSpanishOne(words: string): string {
  return words.replace(/veintiuno$/, 'veintiún').replace(/uno$/, 'un');
}

function spellSpanish(number: number): string {
  const { small, tens, hundreds } = SPANISH_NUMBER_WORDS;
  if (number < 30) return small[number] ?? '';
  const spellRest = (rest: number): string | false => rest > 0 && spellSpanish(rest);
  if (number < 100)
    return joinWords([tens[Math.floor(number / 10) - 3], spellRest(number % 10)], ' y ');
  if (number === 100) return 'cien';
  if (number < 1000)
    return joinWords([hundreds[Math.floor(number / 100) - 1], spellRest(number % 100)]);
  return splitGroups(number, PERIODS.es)
    .map(({ count, name }) => {
      if (!name) return spellSpanish(count);
      if (count > 1) return `${shortenSpanishOne(spellSpanish(count))} ${name}`;
      return name === 'mil' ? name : `un ${name.replace('ones', 'ón')}`;
    })
    .join(' ');
}

/** Zeros between two digits are read as one 零, unless they only end a period. */
function spellChineseGroups(number: number): string {
  if (number < 10) return CHINESE_NUMBER_WORDS.digits[number] ?? '';
  return splitGroups(number, CHINESE_PLACES)
    .map(({ count, exponent, name }, index, groups) => {
      const hasGap = String(count).length + exponent < (groups[index - 1]?.exponent ?? 0);
      return (hasGap ? '零' : '') + spellChineseGroups(count) + name;
    })
    .join('');
}

function spellHindi(number: number): string {
  if (number < 100) return HINDI_NUMBER_WORDS.small[number] ?? '';
  return splitGroups(number, PERIODS.hi)
    .map(({ count, name }) => joinWords([spellHindi(count), name]))
    .join(' ');
}

const SPELLERS: Record<Language, (number: number) => string> = {
  en: spellEnglish,
  es: spellSpanish,
  zh: (number) => spellChineseGroups(number).replace(/^一十/, '十'),
  hi: spellHindi,
};

/** Spells a non-negative integer. Throws an `unsupported` MathError beyond the named periods. */
export function spellInteger(integer: bigint | number, language: Language): string {
  if (String(integer).length > MAX_DIGIT_COUNTS[language]) {
    throw new MathError('unsupported', `${integer} has no name in "${language}"`);
  }
  return SPELLERS[language](Number(integer));
}
