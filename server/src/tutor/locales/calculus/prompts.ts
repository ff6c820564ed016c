import type { Localized } from '../../learner';

export const CALCULUS_ANSWERS = {
  noLimit: {
    en: 'The limit does not exist',
    es: 'El límite no existe',
    zh: '极限不存在',
    hi: 'सीमा का अस्तित्व नहीं है',
  },
  sequenceDiverges: {
    en: 'The sequence diverges',
    es: 'La sucesión diverge',
    zh: '数列发散',
    hi: 'अनुक्रम अपसारी है',
  },
  converges: { en: 'Converges', es: 'Converge', zh: '收敛', hi: 'अभिसारी' },
  diverges: {
    en: 'The integral diverges',
    es: 'La integral diverge',
    zh: '积分发散',
    hi: 'समाकल अपसारी है',
  },
} satisfies Record<string, Localized>;
