import type { Localized } from '../../learner';

export const CALCULUS_ANSWERS = {
  noLimit: {
    en: 'The limit does not exist',
    es: 'El límite no existe',
    zh: '极限不存在',
    hi: 'सीमा का अस्तित्व नहीं है',
  },
  diverges: {
    en: 'The integral diverges',
    es: 'La integral diverge',
    zh: '积分发散',
    hi: 'समाकल अपसारी है',
  },
} satisfies Record<string, Localized>;
