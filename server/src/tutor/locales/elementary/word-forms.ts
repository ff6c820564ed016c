import type { RuleText } from '../rule-text';

export const WORD_FORM_TEXT = {
  translate: {
    en: [
      'Write it with symbols',
      'In math symbols, this is {expression}.',
      'Sum means add, difference means subtract, product and "of" mean multiply, and quotient means divide. "From" and "less than" name the starting number last.',
    ],
    es: [
      'Escríbelo con símbolos',
      'Con símbolos, es {expression}.',
      'Suma es sumar, diferencia es restar, producto y «de» es multiplicar, y cociente es dividir.',
    ],
    zh: [
      '列出算式',
      '写成算式是 {expression}。',
      '求和用加法，求差用减法，求积或一个数的几分之几用乘法，求商用除法。',
    ],
    hi: [
      'चिह्नों में लिखें',
      'गणित के चिह्नों में यह {expression} है।',
      'योग यानी जोड़, अंतर यानी घटाव, गुणनफल और "का" यानी गुणा, और भागफल यानी भाग।',
    ],
  },
  changeSign: {
    en: [
      'Change the sign',
      'The opposite of {number} is {result}, the same distance from zero on the other side.',
      'A number and its opposite always add up to zero.',
    ],
    es: [
      'Cambia el signo',
      'El opuesto de {number} es {result}: a la misma distancia del cero, al otro lado.',
      'Un número y su opuesto siempre suman cero.',
    ],
    zh: [
      '改变符号',
      '{number} 的相反数是 {result}，它在 0 的另一侧，距离相同。',
      '互为相反数的两个数，和是 0。',
    ],
    hi: [
      'चिह्न बदलें',
      '{number} का योज्य प्रतिलोम {result} है, शून्य से उतनी ही दूर पर दूसरी ओर।',
      'संख्या और उसके योज्य प्रतिलोम का योग शून्य होता है।',
    ],
  },
  flipFraction: {
    en: [
      'Flip the fraction',
      'We swap the top and bottom of {number} and get {result}. Their product is 1.',
      'A number times its reciprocal is always 1. The sign does not change.',
    ],
    es: [
      'Invierte la fracción',
      'Intercambiamos numerador y denominador de {number} y queda {result}. Su producto es 1.',
      'Un número por su recíproco siempre da 1. El signo no cambia.',
    ],
    zh: [
      '交换分子和分母',
      '把 {number} 的分子分母交换，得到 {result}，它们的积是 1。',
      '乘积是 1 的两个数互为倒数，符号不变。',
    ],
    hi: [
      'भिन्न को उलटें',
      '{number} के अंश और हर बदलने पर {result} मिलता है। इनका गुणनफल 1 है।',
      'संख्या गुणा उसका व्युत्क्रम हमेशा 1 होता है। चिह्न नहीं बदलता।',
    ],
  },
} satisfies Record<string, RuleText>;
