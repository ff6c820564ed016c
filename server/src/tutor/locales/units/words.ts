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
};
