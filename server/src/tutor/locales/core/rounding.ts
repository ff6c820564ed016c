import type { RuleText } from '../rule-text';

export const ROUNDING_TEXT = {
  roundToPlaces: {
    en: [
      'Round the answer',
      'The problem asks for a rounded answer, so we keep {decimalPlaces} of the digits after the point. That gives {result}.',
      'Look at the first digit we are dropping. If it is 5 or more, the last digit we keep goes up by one. Otherwise it stays the same.',
    ],
    es: [
      'Redondea la respuesta',
      'El problema pide redondear, así que conservamos {decimalPlaces} de las cifras después del punto. Queda {result}.',
      'Mira la primera cifra que quitamos. Si es 5 o más, la última que conservamos sube en uno. Si no, se queda igual.',
    ],
    zh: [
      '取近似值',
      '题目要求取近似值，所以保留 {decimalPlaces} 位小数，得到 {result}。',
      '看舍去部分的第一位：满 5 就向前一位进 1，不满 5 就直接舍去。',
    ],
    hi: [
      'उत्तर का सन्निकटन करें',
      'सवाल में सन्निकट उत्तर माँगा है, इसलिए दशमलव के बाद {decimalPlaces} अंक रखते हैं। इससे {result} मिलता है।',
      'छोड़े जाने वाले पहले अंक को देखो। वह 5 या ज़्यादा हो तो रखा गया आख़िरी अंक एक बढ़ता है, वरना वही रहता है।',
    ],
  },
  roundToInteger: {
    en: [
      'Round to a whole number',
      'We pick the closest whole number. That gives {result}.',
      'Look at the tenths digit. If it is 5 or more, we round up. Otherwise we keep the whole number as it is.',
    ],
    es: [
      'Redondea a un entero',
      'Elegimos el entero más cercano. Queda {result}.',
      'Mira la cifra de las décimas. Si es 5 o más, redondeamos hacia arriba. Si no, dejamos el entero como está.',
    ],
    zh: ['保留整数', '取最接近的整数，得到 {result}。', '看十分位：满 5 就进 1，不满 5 就舍去。'],
    hi: [
      'निकटतम पूर्णांक लें',
      'हम सबसे पास वाला पूर्णांक चुनते हैं। इससे {result} मिलता है।',
      'दशांश का अंक देखो। वह 5 या ज़्यादा हो तो एक बढ़ाते हैं, वरना पूर्णांक वही रहता है।',
    ],
  },
} satisfies Record<string, RuleText>;
