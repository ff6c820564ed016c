import type { RuleText } from '../rule-text';

export const FACTORIAL_TEXT = {
  expandFactorial: {
    en: [
      'Write out the larger factorial',
      'We list its factors until what is left is {common}.',
      'A factorial is its first factor times the next smaller factorial.',
    ],
    es: [
      'Desarrolla el factorial mayor',
      'Escribimos sus factores hasta que quede {common}.',
      'Un factorial es su primer factor por el factorial anterior.',
    ],
    zh: [
      '展开较大的阶乘',
      '依次写出它的因式，直到剩下 {common}。',
      '一个阶乘等于它的第一个因式乘以小一的阶乘。',
    ],
    hi: [
      'बड़े क्रमगुणित को खोलें',
      'हम इसके गुणनखंड तब तक लिखते हैं जब तक {common} न बचे।',
      'क्रमगुणित अपने पहले गुणनखंड और अगले छोटे क्रमगुणित का गुणनफल है।',
    ],
  },
  cancelFactorial: {
    en: [
      'Cancel the factorial',
      '{common} is above and below the bar, so it cancels.',
      'Any nonzero number divided by itself is 1.',
    ],
    es: [
      'Cancela el factorial',
      '{common} está arriba y abajo, así que se cancela.',
      'Todo número distinto de cero dividido entre sí mismo es 1.',
    ],
    zh: ['约去阶乘', '分子和分母都有 {common}，可以约去。', '任何非零数除以自己都等于 1。'],
    hi: [
      'क्रमगुणित काटें',
      '{common} अंश और हर दोनों में है, इसलिए कट जाता है।',
      'शून्येतर संख्या को उसी से भाग देने पर 1 मिलता है।',
    ],
  },
} satisfies Record<string, RuleText>;
