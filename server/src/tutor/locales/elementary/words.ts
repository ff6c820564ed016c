import type { Localized } from '../../learner';

export const REMAINDER_LABEL: Localized = { en: 'R', es: 'resto', zh: '余', hi: 'शेष' };

export const TRUTH_WORDS: Record<'true' | 'false', Localized> = {
  true: { en: 'True', es: 'Verdadero', zh: '正确', hi: 'सही' },
  false: { en: 'False', es: 'Falso', zh: '错误', hi: 'गलत' },
};

export const COMPARISON_WORDS: Record<'<' | '=' | '>', Localized> = {
  '<': { en: 'less than', es: 'menor que', zh: '小于', hi: 'से छोटा' },
  '=': { en: 'equal to', es: 'igual a', zh: '等于', hi: 'के बराबर' },
  '>': { en: 'greater than', es: 'mayor que', zh: '大于', hi: 'से बड़ा' },
};

export const ESTIMATE_LABELS = {
  estimate: { en: 'Estimate', es: 'Estimación', zh: '估算值', hi: 'आकलन' },
  exact: { en: 'Exact value', es: 'Valor exacto', zh: '准确值', hi: 'सही मान' },
} satisfies Record<string, Localized>;
