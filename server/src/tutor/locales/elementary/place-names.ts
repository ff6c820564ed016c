import type { Localized } from '../../learner';

export const MIN_PLACE_EXPONENT = -6;

/** The names of the places from millionths up to trillions. */
// prettier-ignore
export const PLACE_NAMES: readonly Localized[] = [
  { en: 'millionths', es: 'millonésimas', zh: '百万分位', hi: 'दस-लक्षांश' },
  { en: 'hundred-thousandths', es: 'cienmilésimas', zh: '十万分位', hi: 'लक्षांश' },
  { en: 'ten-thousandths', es: 'diezmilésimas', zh: '万分位', hi: 'दस-सहस्रांश' },
  { en: 'thousandths', es: 'milésimas', zh: '千分位', hi: 'सहस्रांश' },
  { en: 'hundredths', es: 'centésimas', zh: '百分位', hi: 'शतांश' },
  { en: 'tenths', es: 'décimas', zh: '十分位', hi: 'दशांश' },
  { en: 'ones', es: 'unidades', zh: '个位', hi: 'इकाई' },
  { en: 'tens', es: 'decenas', zh: '十位', hi: 'दहाई' },
  { en: 'hundreds', es: 'centenas', zh: '百位', hi: 'सैकड़ा' },
  { en: 'thousands', es: 'unidades de millar', zh: '千位', hi: 'हज़ार' },
  { en: 'ten thousands', es: 'decenas de millar', zh: '万位', hi: 'दस हज़ार' },
  { en: 'hundred thousands', es: 'centenas de millar', zh: '十万位', hi: 'लाख' },
  { en: 'millions', es: 'unidades de millón', zh: '百万位', hi: 'दस लाख' },
  { en: 'ten millions', es: 'decenas de millón', zh: '千万位', hi: 'करोड़' },
  { en: 'hundred millions', es: 'centenas de millón', zh: '亿位', hi: 'दस करोड़' },
  { en: 'billions', es: 'unidades de millar de millón', zh: '十亿位', hi: 'अरब' },
  { en: 'ten billions', es: 'decenas de millar de millón', zh: '百亿位', hi: 'दस अरब' },
  { en: 'hundred billions', es: 'centenas de millar de millón', zh: '千亿位', hi: 'खरब' },
  { en: 'trillions', es: 'unidades de billón', zh: '万亿位', hi: 'दस खरब' },
];
