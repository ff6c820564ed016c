import type { Localized } from '../../learner';

export const CHANGE_WORDS = {
  increase: { en: 'increase', es: 'aumento', zh: '增加', hi: 'वृद्धि' },
  decrease: { en: 'decrease', es: 'disminución', zh: '减少', hi: 'कमी' },
} satisfies Record<string, Localized>;

export const PER_WORD: Localized = { en: 'per', es: 'por', zh: '每', hi: 'प्रति' };
export const ITEM_WORD: Localized = { en: 'item', es: 'unidad', zh: '个', hi: 'वस्तु' };
export const BETTER_BUY_WORD: Localized = {
  en: 'better buy',
  es: 'mejor compra',
  zh: '更合算',
  hi: 'बेहतर खरीद',
};
