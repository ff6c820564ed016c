import type { RuleText } from '../rule-text';

export const VARIATION_TEXT = {
  writeVariation: {
    en: [
      'Write the variation',
      'We call the constant of variation k.',
      'A quantity of direct variation multiplies k, and a quantity of inverse variation divides it.',
    ],
    es: [
      'Escribe la variación',
      'Llamamos k a la constante de proporcionalidad.',
      'Una cantidad directamente proporcional multiplica a k, y una inversamente proporcional la divide.',
    ],
    zh: ['设关系式', '设比例系数为 k。', '成正比的量与 k 相乘，成反比的量作除数。'],
    hi: [
      'विचरण का समीकरण लिखें',
      'विचरण के स्थिरांक को k कहते हैं।',
      'समानुपाती राशि से k को गुणा करते हैं, और व्युत्क्रमानुपाती राशि से भाग देते हैं।',
    ],
  },
  fillConstant: {
    en: [
      'Put the constant back',
      'With k = {constant}, the equation is complete.',
      'The constant is the same for all values, so the equation works for any of them.',
    ],
    es: [
      'Sustituye la constante',
      'Con k = {constant}, la ecuación está completa.',
      'La constante es la misma para todos los valores, así que la ecuación sirve para cualquiera.',
    ],
    zh: [
      '代回比例系数',
      '把 k = {constant} 代回去，就得到关系式。',
      '比例系数不变，所以这个关系式对任何一组值都成立。',
    ],
    hi: [
      'स्थिरांक वापस रखें',
      'k = {constant} रखने पर समीकरण पूरा हो जाता है।',
      'स्थिरांक सभी मानों के लिए वही रहता है, इसलिए समीकरण हर मान पर लागू होता है।',
    ],
  },
} satisfies Record<string, RuleText>;
