import type { Localized } from '../../learner';

/** For the units whose symbol is an English word. */
export const PLURAL_UNIT_WORDS: Partial<Record<string, Localized>> = {
  day: { en: 'days', es: 'días', zh: '天', hi: 'दिन' },
  week: { en: 'weeks', es: 'semanas', zh: '周', hi: 'सप्ताह' },
  month: { en: 'months', es: 'meses', zh: '个月', hi: 'महीने' },
  yr: { en: 'years', es: 'años', zh: '年', hi: 'वर्ष' },
  cup: { en: 'cups', es: 'tazas', zh: '杯', hi: 'कप' },
  ton: { en: 'tons', es: 'toneladas cortas', zh: '短吨', hi: 'शॉर्ट टन' },
  acre: { en: 'acres', es: 'acres', zh: '英亩', hi: 'एकड़' },
};
