import type { Localized } from '../../learner';

export const CALCULUS_ANSWERS = {
  noLimit: {
    en: 'The limit does not exist',
    es: 'El límite no existe',
    zh: '极限不存在',
    hi: 'सीमा का अस्तित्व नहीं है',
  },
  leftLimit: { en: 'From the left', es: 'Por la izquierda', zh: '左极限', hi: 'बाईं ओर से' },
  rightLimit: { en: 'From the right', es: 'Por la derecha', zh: '右极限', hi: 'दाईं ओर से' },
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
