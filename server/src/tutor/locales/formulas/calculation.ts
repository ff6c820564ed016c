import type { RuleText } from '../rule-text';

export const CALCULATION_TEXT = {
  substitute: {
    en: [
      'Put in the numbers',
      'We replace each symbol with its value.',
      'The units already fit together, so we can work with the numbers and add the unit at the end.',
    ],
    es: [
      'Sustituye los valores',
      'Cambiamos cada símbolo por su valor.',
      'Las unidades ya encajan, así que operamos con los números y ponemos la unidad al final.',
    ],
    zh: ['代入数值', '把每个符号换成它的数值。', '单位已经统一，可以先算数字，最后再写单位。'],
    hi: [
      'मान रखें',
      'हर प्रतीक की जगह उसका मान रखते हैं।',
      'मात्रक पहले से मेल खाते हैं, इसलिए संख्याओं से हिसाब करके अंत में मात्रक लिखेंगे।',
    ],
  },
  computePower: {
    en: [
      'Work out the power',
      '{operation} is {result}.',
      'Powers come before multiplying and dividing.',
    ],
    es: [
      'Calcula la potencia',
      '{operation} es {result}.',
      'Las potencias van antes que multiplicar y dividir.',
    ],
    zh: ['计算乘方', '{operation} 等于 {result}。', '先算乘方，再算乘除。'],
    hi: ['घात निकालें', '{operation} का मान {result} है।', 'घात, गुणा और भाग से पहले निकालते हैं।'],
  },
  multiply: {
    en: [
      'Multiply',
      '{operation} is {result}.',
      'We work out one part at a time and leave the rest as it is.',
    ],
    es: [
      'Multiplica',
      '{operation} es {result}.',
      'Calculamos una parte cada vez y dejamos igual el resto.',
    ],
    zh: ['相乘', '{operation} 等于 {result}。', '每次只算一部分，其余照抄。'],
    hi: [
      'गुणा करें',
      '{operation} का मान {result} है।',
      'एक बार में एक हिस्सा हल करते हैं और बाकी वैसा ही रखते हैं।',
    ],
  },
  divide: {
    en: [
      'Divide',
      '{operation} is {result}.',
      'A fraction bar means divide the top by the bottom.',
    ],
    es: [
      'Divide',
      '{operation} es {result}.',
      'La raya de fracción significa dividir lo de arriba entre lo de abajo.',
    ],
    zh: ['相除', '{operation} 等于 {result}。', '分数线表示分子除以分母。'],
    hi: ['भाग दें', '{operation} का मान {result} है।', 'भिन्न की रेखा का अर्थ है अंश को हर से भाग देना।'],
  },
  combineTerms: {
    en: [
      'Combine the terms',
      '{operation} is {result}.',
      'Brackets, a root and a fraction bar each hold their terms together, so these come first.',
    ],
    es: [
      'Combina los términos',
      '{operation} es {result}.',
      'Los paréntesis, la raíz y la raya de fracción agrupan sus términos, así que van primero.',
    ],
    zh: [
      '先算加减',
      '{operation} 等于 {result}。',
      '括号、根号和分数线里的式子是一个整体，要先算。',
    ],
    hi: [
      'पदों को मिलाएँ',
      '{operation} का मान {result} है।',
      'कोष्ठक, मूल और भिन्न की रेखा अपने पदों को साथ रखते हैं, इसलिए ये पहले हल होते हैं।',
    ],
  },
  computeExact: {
    en: [
      'Calculate the result',
      'That gives {result}.',
      'A measurement needs its unit as well as its number. Only a pure ratio has none.',
    ],
    es: [
      'Calcula el resultado',
      'Eso da {result}.',
      'Una medida necesita su unidad además del número. Solo una razón pura no la lleva.',
    ],
    zh: ['算出结果', '结果是 {result}。', '物理量要同时写出数值和单位，只有纯比值没有单位。'],
    hi: [
      'परिणाम निकालें',
      'इससे {result} मिलता है।',
      'माप में संख्या के साथ मात्रक भी चाहिए। केवल शुद्ध अनुपात का मात्रक नहीं होता।',
    ],
  },
  computeRounded: {
    en: [
      'Calculate and round',
      'That gives about {result}.',
      'A calculator shows more digits than the measurements can support, so we round at the end.',
    ],
    es: [
      'Calcula y redondea',
      'Eso da aproximadamente {result}.',
      'La calculadora muestra más cifras de las que permiten las medidas, así que redondeamos al final.',
    ],
    zh: [
      '计算并取近似值',
      '结果约为 {result}。',
      '计算器显示的位数比测量的精度多，所以最后取近似值。',
    ],
    hi: [
      'हिसाब करके सन्निकट करें',
      'इससे लगभग {result} मिलता है।',
      'कैलकुलेटर माप की शुद्धता से अधिक अंक दिखाता है, इसलिए अंत में सन्निकट करते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
