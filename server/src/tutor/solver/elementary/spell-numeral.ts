import type { Language, Localized } from '../../learner';
import { ENGLISH_NUMBER_WORDS, SPANISH_NUMBER_WORDS } from '../../locales/elementary/number-words';
import type { NumberNode } from '../../math/expression';
import { countDecimalPlaces, formatDecimal } from '../../math/rational';
import { removeSign } from '../arithmetic/signs';
import type { Numeral } from '../core/numeral';
import { getPlaceName } from './place-value';
import { shortenSpanishOne, spellInteger } from './spell-integer';

const NEGATIVE_PREFIXES: Localized = { en: 'negative ', es: 'menos ', zh: '负', hi: 'ऋण ' };
const MIXED_NUMBER_LINKS: Localized = { en: ' and ', es: ' y ', zh: '又', hi: ' सही ' };

export function spellEnglishDenominator(denominator: bigint, isPlural: boolean): string {
  if (denominator === 2n) return isPlural ? 'halves' : 'half';
  const ordinal = spellInteger(denominator, 'en')
    .replaceAll(',', '')
    .replace(/^one (?=\w+$)/, '')
    .replace(
      /\w+$/,
      (word) => ENGLISH_NUMBER_WORDS.irregularOrdinals[word] ?? `${word.replace(/y$/, 'ie')}th`,
    );
  return isPlural ? `${ordinal}s` : ordinal;
}

function spellFraction(numerator: bigint, denominator: bigint, language: Language): string {
  const [top, bottom] = [spellInteger(numerator, language), spellInteger(denominator, language)];
  if (language === 'zh') return `${bottom}分之${top}`;
  if (language === 'hi') return `${top} बटा ${bottom}`;
  if (language === 'en') {
    if (denominator === 1n) return `${top} over ${bottom}`;
    return `${top} ${spellEnglishDenominator(denominator, numerator !== 1n)}`;
  }
  const noun = SPANISH_NUMBER_WORDS.denominators[Number(denominator) - 2];
  if (!noun) return `${top} sobre ${bottom}`;
  return `${shortenSpanishOne(top)} ${noun}${numerator === 1n ? '' : 's'}`;
}

/** English and Spanish name the last place. Chinese and Hindi read digit by digit. */
function spellDecimal(whole: bigint, decimals: string, language: Language): string {
  const wholeName = spellInteger(whole, language);
  if (language === 'zh' || language === 'hi') {
    const digits = [...decimals].map((digit) => spellInteger(Number(digit), language));
    return language === 'zh'
      ? `${wholeName}点${digits.join('')}`
      : `${wholeName} दशमलव ${digits.join(' ')}`;
  }
  const count = BigInt(decimals);
  const places = getPlaceName(-decimals.length)[language];
  const place = count === 1n ? places.slice(0, -1) : places;
  const countName = spellInteger(count, language).replaceAll(',', '');
  if (language === 'en') return `${whole > 0n ? `${wholeName} and ` : ''}${countName} ${place}`;
  const feminineName = countName.replace(/uno$/, 'una').replaceAll('ientos', 'ientas');
  const wholePart = `${shortenSpanishOne(wholeName)} entero${whole === 1n ? '' : 's'} y `;
  return `${whole > 0n ? wholePart : ''}${feminineName} ${place}`;
}

/** Returns the digits of `number` before and after the point, with the trailing zeros it shows. */
export function splitDigits({ value, decimalPlaces }: NumberNode): {
  whole: bigint;
  decimals: string;
} {
  const placeCount = Math.max(decimalPlaces ?? 0, countDecimalPlaces(value) ?? 0);
  const [whole = '', decimals = ''] = formatDecimal(value, placeCount).split('.');
  return { whole: BigInt(whole), decimals };
}

/** Spells `numeral` as it is written, so a fraction is not reduced. */
export function spellNumeral(
  { node, numerator, denominator }: Numeral,
  language: Language,
): string {
  const prefix = node.kind === 'negation' ? NEGATIVE_PREFIXES[language] : '';
  const magnitude = removeSign(node);
  if (magnitude.kind === 'number') {
    const { whole, decimals } = splitDigits(magnitude);
    return (
      prefix + (decimals ? spellDecimal(whole, decimals, language) : spellInteger(whole, language))
    );
  }
  if (magnitude.kind !== 'mixedNumber')
    return prefix + spellFraction(numerator, denominator, language);
  return (
    prefix +
    spellInteger(magnitude.whole, language) +
    MIXED_NUMBER_LINKS[language] +
    spellFraction(magnitude.numerator, denominator, language)
  );
}
