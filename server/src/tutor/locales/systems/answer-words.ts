import type { Localized } from '../../learner';

export const SYSTEM_CLASSES = {
  inconsistent: {
    en: 'No solution: inconsistent',
    es: 'Sin solución: incompatible',
    zh: '无解：方程组不相容',
    hi: 'कोई हल नहीं: असंगत',
  },
  independent: {
    en: 'One solution: consistent and independent',
    es: 'Una solución: compatible determinado',
    zh: '有唯一解：方程组相容且独立',
    hi: 'एक हल: संगत और स्वतंत्र',
  },
  dependent: {
    en: 'Infinitely many solutions: consistent and dependent',
    es: 'Infinitas soluciones: compatible indeterminado',
    zh: '有无数个解：方程组相容且相关',
    hi: 'अनंत हल: संगत और आश्रित',
  },
} satisfies Record<string, Localized>;

export const INFINITELY_MANY_SOLUTIONS: Localized = {
  en: 'Infinitely many solutions',
  es: 'Infinitas soluciones',
  zh: '有无数个解',
  hi: 'अनंत हल',
};
