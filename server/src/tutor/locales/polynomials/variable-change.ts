import type { RuleText } from '../rule-text';

export const VARIABLE_CHANGE_TEXT = {
  splitPowers: {
    en: [
      'Rewrite the powers',
      'We use the exponent rules to show the same power in each term.',
      'A sum in an exponent splits into a product of powers, and a multiple in an exponent is a power of a power.',
    ],
    es: [
      'Reescribe las potencias',
      'Usamos las leyes de los exponentes para ver la misma potencia en cada término.',
      'Una suma en el exponente se separa en un producto de potencias, y un múltiplo es una potencia de una potencia.',
    ],
    zh: [
      '改写各个幂',
      '用幂的运算法则，让每一项都出现同一个幂。',
      '指数相加可以拆成幂相乘，指数的倍数可以写成幂的乘方。',
    ],
    hi: [
      'घातों को फिर से लिखें',
      'घातांक के नियमों से हर पद में एक ही घात दिखाते हैं।',
      'घातांक का योग घातों के गुणनफल में बँटता है, और घातांक का गुणज घात की घात होता है।',
    ],
  },
  introduceVariable: {
    en: [
      'Use a new letter',
      'We let {definitions}.',
      'With one letter for the repeated part, the expression has a familiar form.',
    ],
    es: [
      'Usa una letra nueva',
      'Hacemos {definitions}.',
      'Con una letra en lugar de la parte repetida, la expresión tiene una forma conocida.',
    ],
    zh: ['换元', '设 {definitions}。', '用一个字母代替重复的部分，式子就变成熟悉的形式。'],
    hi: [
      'नया अक्षर लें',
      'मान लेते हैं {definitions}।',
      'दोहराए गए भाग की जगह एक अक्षर रखने से व्यंजक जाना-पहचाना बन जाता है।',
    ],
  },
  restoreVariable: {
    en: [
      'Substitute back',
      'We go back to the original letters with {definitions}.',
      'The new letter was only a shorthand, so the answer must not contain it.',
    ],
    es: [
      'Deshaz el cambio',
      'Volvemos a las letras originales con {definitions}.',
      'La letra nueva era solo una abreviatura, así que no debe quedar en la respuesta.',
    ],
    zh: ['换回原来的字母', '把 {definitions} 代回去。', '新字母只是简写，答案里不能留下它。'],
    hi: [
      'वापस मान रखें',
      '{definitions} रखकर मूल अक्षरों पर लौटते हैं।',
      'नया अक्षर केवल संक्षेप था, इसलिए उत्तर में वह नहीं रहना चाहिए।',
    ],
  },
} satisfies Record<string, RuleText>;
