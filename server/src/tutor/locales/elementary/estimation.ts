import type { RuleText } from '../rule-text';

export const ESTIMATION_TEXT = {
  roundOperands: {
    en: [
      'Round each number',
      'We round each number to one that is easy to work with, and get {expression}.',
      'An estimate is close to the exact answer and quick to find. Another way of rounding may give a slightly different one.',
    ],
    es: [
      'Redondea cada número',
      'Redondeamos cada número a uno fácil de usar y obtenemos {expression}.',
      'Una estimación se acerca al resultado exacto y se halla rápido. Otra forma de redondear puede dar un valor algo distinto.',
    ],
    zh: [
      '把每个数取近似值',
      '把每个数看成接近的、容易计算的数，得到 {expression}。',
      '估算的结果接近准确值，而且算得快。取近似值的方法不同，结果可能略有不同。',
    ],
    hi: [
      'हर संख्या का सन्निकटन करें',
      'हर संख्या की जगह पास की आसान संख्या लेने पर {expression} मिलता है।',
      'आकलन सही उत्तर के पास होता है और जल्दी निकलता है। दूसरे ढंग से सन्निकटन करने पर मान थोड़ा अलग आ सकता है।',
    ],
  },
  findExactValue: {
    en: [
      'Now find the exact value',
      'We work out {expression} without rounding.',
      'The exact value should be close to the estimate. If it is not, look for a mistake.',
    ],
    es: [
      'Ahora halla el valor exacto',
      'Calculamos {expression} sin redondear.',
      'El valor exacto debe quedar cerca de la estimación. Si no, busca un error.',
    ],
    zh: [
      '再求准确值',
      '不取近似值，直接计算 {expression}。',
      '准确值应当接近估算的结果，否则就要检查有没有算错。',
    ],
    hi: [
      'अब सही मान निकालें',
      'बिना सन्निकटन के {expression} हल करते हैं।',
      'सही मान आकलन के पास होना चाहिए। ऐसा न हो तो गलती ढूँढो।',
    ],
  },
  groupClusters: {
    en: [
      'Group the equal numbers',
      'Numbers that round to the same value form a cluster, so we multiply instead of adding them one by one.',
      'Adding the same number several times is multiplying it.',
    ],
    es: [
      'Agrupa los números iguales',
      'Los números que se redondean al mismo valor forman un grupo, así que multiplicamos en vez de sumarlos uno a uno.',
      'Sumar varias veces el mismo número es multiplicarlo.',
    ],
    zh: [
      '把相同的数归为一组',
      '近似值相同的数归为一组，用乘法代替逐个相加。',
      '几个相同的数相加，可以用乘法计算。',
    ],
    hi: [
      'बराबर संख्याओं के समूह बनाएँ',
      'जिन संख्याओं का सन्निकट मान एक है उनका समूह बनता है, इसलिए एक-एक जोड़ने की जगह गुणा करते हैं।',
      'एक ही संख्या को कई बार जोड़ना उसका गुणा करना है।',
    ],
  },
} satisfies Record<string, RuleText>;
