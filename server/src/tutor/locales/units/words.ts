import type { Localized } from '../../learner';

/** For the units whose symbol is an English word. */
export const PLURAL_UNIT_WORDS: Partial<Record<string, Localized>> = {
  day: { en: 'days', es: 'días', zh: '天', hi: 'दिन' },
  week: { en: 'weeks', es: 'semanas', zh: '周', hi: 'सप्ताह' },
  month: { en: 'months', es: 'meses', zh: '个月', hi: 'महीने' },
  yr: { en: 'years', es: 'años', zh: '年', hi: 'वर्ष' },
  decade: { en: 'decades', es: 'décadas', zh: '个十年', hi: 'दशक' },
  century: { en: 'centuries', es: 'siglos', zh: '个世纪', hi: 'शताब्दियाँ' },
  cup: { en: 'cups', es: 'tazas', zh: '杯', hi: 'कप' },
  ton: { en: 'tons', es: 'toneladas cortas', zh: '短吨', hi: 'शॉर्ट टन' },
  acre: { en: 'acres', es: 'acres', zh: '英亩', hi: 'एकड़' },
  dollar: { en: 'dollars', es: 'dólares', zh: '美元', hi: 'डॉलर' },
  dime: { en: 'dimes', es: 'monedas de 10 centavos', zh: '枚十美分硬币', hi: 'डाइम' },
  nickel: { en: 'nickels', es: 'monedas de 5 centavos', zh: '枚五美分硬币', hi: 'निकल' },
  penny: { en: 'pennies', es: 'monedas de 1 centavo', zh: '枚一美分硬币', hi: 'पेनी' },
  cent: { en: 'cents', es: 'centavos', zh: '分', hi: 'सेंट' },
  euro: { en: 'euros', es: 'euros', zh: '欧元', hi: 'यूरो' },
  rupee: { en: 'rupees', es: 'rupias', zh: '卢比', hi: 'रुपये' },
  paisa: { en: 'paise', es: 'paisas', zh: '派萨', hi: 'पैसे' },
};

export const SINGULAR_UNIT_WORDS: Partial<Record<string, Localized>> = {
  day: { en: 'day', es: 'día', zh: '天', hi: 'दिन' },
  week: { en: 'week', es: 'semana', zh: '周', hi: 'सप्ताह' },
  month: { en: 'month', es: 'mes', zh: '个月', hi: 'महीना' },
  yr: { en: 'year', es: 'año', zh: '年', hi: 'वर्ष' },
  decade: { en: 'decade', es: 'década', zh: '个十年', hi: 'दशक' },
  century: { en: 'century', es: 'siglo', zh: '个世纪', hi: 'शताब्दी' },
  cup: { en: 'cup', es: 'taza', zh: '杯', hi: 'कप' },
  ton: { en: 'ton', es: 'tonelada corta', zh: '短吨', hi: 'शॉर्ट टन' },
  acre: { en: 'acre', es: 'acre', zh: '英亩', hi: 'एकड़' },
  dollar: { en: 'dollar', es: 'dólar', zh: '美元', hi: 'डॉलर' },
  dime: { en: 'dime', es: 'moneda de 10 centavos', zh: '枚十美分硬币', hi: 'डाइम' },
  nickel: { en: 'nickel', es: 'moneda de 5 centavos', zh: '枚五美分硬币', hi: 'निकल' },
  penny: { en: 'penny', es: 'moneda de 1 centavo', zh: '枚一美分硬币', hi: 'पेनी' },
  cent: { en: 'cent', es: 'centavo', zh: '分', hi: 'सेंट' },
  euro: { en: 'euro', es: 'euro', zh: '欧元', hi: 'यूरो' },
  rupee: { en: 'rupee', es: 'rupia', zh: '卢比', hi: 'रुपया' },
  paisa: { en: 'paisa', es: 'paisa', zh: '派萨', hi: 'पैसा' },
};
