import type { Localized } from '../../learner';

export const ANSWER_WORDS = {
  multiplicity: { en: 'multiplicity', es: 'multiplicidad', zh: '重数', hi: 'बहुलता' },
  complexSolutions: {
    en: 'complex solutions',
    es: 'soluciones complejas',
    zh: '复数解',
    hi: 'सम्मिश्र हल',
  },
  restrictions: { en: 'Restrictions', es: 'Restricciones', zh: '限制条件', hi: 'प्रतिबंध' },
  extraneous: { en: 'Extraneous', es: 'Soluciones extrañas', zh: '增根', hi: 'बाह्य हल' },
  sum: { en: 'Sum', es: 'Suma', zh: '和', hi: 'योग' },
  product: { en: 'Product', es: 'Producto', zh: '积', hi: 'गुणनफल' },
  otherRoot: { en: 'Other root', es: 'Otra raíz', zh: '另一个根', hi: 'दूसरा मूल' },
  identity: { en: 'an identity', es: 'identidad', zh: '恒等式', hi: 'सर्वसमिका' },
  contradiction: { en: 'a contradiction', es: 'contradicción', zh: '矛盾方程', hi: 'विरोधाभास' },
  conditional: {
    en: 'a conditional equation',
    es: 'ecuación condicional',
    zh: '条件等式',
    hi: 'प्रतिबंधित समीकरण',
  },
  noRealSolution: {
    en: 'No real solution',
    es: 'Sin solución real',
    zh: '没有实数解',
    hi: 'कोई वास्तविक हल नहीं',
  },
  rationalRoots: { en: 'rational', es: 'en los racionales', zh: '有理数', hi: 'परिमेय' },
  irrationalRoots: { en: 'irrational', es: 'en los irracionales', zh: '无理数', hi: 'अपरिमेय' },
  oneRealSolution: {
    en: '1 real solution',
    es: '1 solución real',
    zh: '1 个实数解',
    hi: '1 वास्तविक हल',
  },
  twoRealSolutions: {
    en: '2 real solutions',
    es: '2 soluciones reales',
    zh: '2 个实数解',
    hi: '2 वास्तविक हल',
  },
  twoComplexSolutions: {
    en: 'No real solution (2 complex solutions)',
    es: 'Sin solución real (2 soluciones complejas)',
    zh: '没有实数解（有 2 个虚数解）',
    hi: 'कोई वास्तविक हल नहीं (2 सम्मिश्र हल)',
  },
} satisfies Record<string, Localized>;

export const DEGREE_WORDS = {
  linear: { en: 'linear', es: 'lineal', zh: '一次方程', hi: 'रैखिक' },
  quadratic: { en: 'quadratic', es: 'cuadrática', zh: '二次方程', hi: 'द्विघात' },
  cubic: { en: 'cubic', es: 'cúbica', zh: '三次方程', hi: 'त्रिघात' },
} satisfies Record<string, Localized>;
