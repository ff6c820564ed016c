import type { RuleText } from '../rule-text';

export const ABSOLUTE_INEQUALITY_TEXT = {
  absoluteValueWithin: {
    en: [
      'Write it without the bars',
      'The distance from 0 is limited by {value}, so the inside lies between {value} and its opposite.',
      'Absolute value is distance from 0. A small distance means staying close to 0 on both sides.',
    ],
    es: [
      'Escríbela sin las barras',
      'La distancia al 0 está limitada por {value}, así que el interior está entre {value} y su opuesto.',
      'El valor absoluto es la distancia al 0. Una distancia pequeña significa quedarse cerca del 0 por ambos lados.',
    ],
    zh: [
      '去掉绝对值符号',
      '到 0 的距离受 {value} 限制，所以里面的式子在 {value} 和它的相反数之间。',
      '绝对值是到 0 的距离。距离小，就是在 0 两侧的附近。',
    ],
    hi: [
      'रेखाओं के बिना लिखें',
      '0 से दूरी {value} तक सीमित है, इसलिए अंदर का मान {value} और उसके विपरीत के बीच है।',
      'निरपेक्ष मान 0 से दूरी है। कम दूरी का अर्थ है दोनों ओर 0 के पास रहना।',
    ],
  },
  absoluteValueBeyond: {
    en: [
      'Split into two cases',
      'The inside must be far from 0: out past {value} on the right, or past its opposite on the left.',
      'Absolute value is distance from 0, and we can move away from 0 in two directions.',
    ],
    es: [
      'Separa en dos casos',
      'El interior debe estar lejos del 0: más allá de {value} por la derecha, o de su opuesto por la izquierda.',
      'El valor absoluto es la distancia al 0, y podemos alejarnos del 0 en dos direcciones.',
    ],
    zh: [
      '分两种情况',
      '里面的式子要离 0 较远：在 {value} 的右边，或者在它的相反数的左边。',
      '绝对值是到 0 的距离，远离 0 有两个方向。',
    ],
    hi: [
      'दो स्थितियों में बाँटें',
      'अंदर का मान 0 से दूर होना चाहिए: दाईं ओर {value} से आगे, या बाईं ओर उसके विपरीत से आगे।',
      'निरपेक्ष मान 0 से दूरी है, और 0 से दो दिशाओं में दूर जा सकते हैं।',
    ],
  },
  compareWithNegative: {
    en: [
      'Look at the signs',
      'An absolute value is never negative, so it is always greater than {value}.',
      'Absolute value is a distance, and a distance is 0 or more.',
    ],
    es: [
      'Fíjate en los signos',
      'Un valor absoluto nunca es negativo, así que siempre es mayor que {value}.',
      'El valor absoluto es una distancia, y una distancia vale 0 o más.',
    ],
    zh: [
      '观察符号',
      '绝对值不会是负数，所以它总是大于 {value}。',
      '绝对值是距离，距离总是大于或等于 0。',
    ],
    hi: [
      'चिह्न देखें',
      'निरपेक्ष मान कभी ऋणात्मक नहीं होता, इसलिए वह हमेशा {value} से बड़ा है।',
      'निरपेक्ष मान एक दूरी है, और दूरी 0 या उससे अधिक होती है।',
    ],
  },
  compareWithZero: {
    en: [
      'Look at the signs',
      'An absolute value is a distance, so it is always 0 or more, and never less than 0.',
      'Absolute value is a distance, and a distance is 0 or more.',
    ],
    es: [
      'Fíjate en los signos',
      'Un valor absoluto es una distancia, así que siempre es 0 o más, y nunca menor que 0.',
      'El valor absoluto es una distancia, y una distancia vale 0 o más.',
    ],
    zh: [
      '观察符号',
      '绝对值表示距离，总是大于或等于 0，不会小于 0。',
      '绝对值是距离，距离总是大于或等于 0。',
    ],
    hi: [
      'चिह्न देखें',
      'निरपेक्ष मान एक दूरी है, इसलिए यह हमेशा 0 या अधिक होता है, 0 से कम कभी नहीं।',
      'निरपेक्ष मान एक दूरी है, और दूरी 0 या उससे अधिक होती है।',
    ],
  },
  removeBars: {
    en: [
      'Take the case {condition}',
      'For {condition}, we know the sign inside each absolute value, so we can remove the bars.',
      'An absolute value keeps what is inside when that is not negative, and takes its opposite otherwise.',
    ],
    es: [
      'Toma el caso {condition}',
      'Para {condition} conocemos el signo dentro de cada valor absoluto, así que podemos quitar las barras.',
      'Un valor absoluto conserva lo de dentro si no es negativo, y toma su opuesto si lo es.',
    ],
    zh: [
      '讨论 {condition} 的情况',
      '当 {condition} 时，每个绝对值里式子的符号是确定的，可以去掉绝对值符号。',
      '非负数的绝对值是它本身，负数的绝对值是它的相反数。',
    ],
    hi: [
      'स्थिति {condition} लें',
      '{condition} के लिए हर निरपेक्ष मान के अंदर का चिह्न पता है, इसलिए रेखाएँ हटा सकते हैं।',
      'अंदर की राशि ऋणात्मक न हो तो निरपेक्ष मान वही रहता है, वरना उसका उलटा होता है।',
    ],
  },
  keepCase: {
    en: [
      'Keep what fits the case',
      'Only numbers with {condition} count here. That leaves: {result}.',
      'Outside this interval we removed the bars differently, so this result says nothing there.',
    ],
    es: [
      'Conserva lo que encaja en el caso',
      'Aquí solo cuentan los números con {condition}. Queda: {result}.',
      'Fuera de este intervalo las barras se quitan de otra forma, así que este resultado no vale allí.',
    ],
    zh: [
      '保留符合条件的解',
      '这里只能取满足 {condition} 的数，得到：{result}。',
      '在这个范围以外，去绝对值的方法不同，所以这个结果不适用。',
    ],
    hi: [
      'स्थिति से मेल खाता हल रखें',
      'यहाँ केवल {condition} वाली संख्याएँ मान्य हैं। बचता है: {result}।',
      'इस अंतराल के बाहर रेखाएँ अलग ढंग से हटती हैं, इसलिए यह नतीजा वहाँ लागू नहीं होता।',
    ],
  },
} satisfies Record<string, RuleText>;
