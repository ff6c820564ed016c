import type { Localized } from '../../learner';

export const PRIMALITY_WORDS = {
  prime: { en: 'Prime', es: 'Primo', zh: '质数', hi: 'अभाज्य' },
  composite: { en: 'Composite', es: 'Compuesto', zh: '合数', hi: 'भाज्य' },
  neither: { en: 'Neither', es: 'Ninguno de los dos', zh: '都不是', hi: 'दोनों में से कोई नहीं' },
} satisfies Record<string, Localized>;

export const PARITY_WORDS = {
  even: { en: 'Even', es: 'Par', zh: '偶数', hi: 'सम' },
  odd: { en: 'Odd', es: 'Impar', zh: '奇数', hi: 'विषम' },
} satisfies Record<string, Localized>;

export const NONE_WORD: Localized = { en: 'None', es: 'Ninguno', zh: '没有', hi: 'कोई नहीं' };

export const COMMON_NUMBER_NAMES = {
  gcf: { en: 'GCF', es: 'mcd', zh: '最大公因数', hi: 'म.स.' },
  lcm: { en: 'LCM', es: 'mcm', zh: '最小公倍数', hi: 'ल.स.' },
} satisfies Record<string, Localized>;
