import type { RuleText } from '../rule-text';

export const NUMBER_LINE_TEXT = {
  findDistance: {
    en: [
      'Subtract the lesser number',
      'The distance is the greater number, {greater}, minus the lesser one, {lesser}.',
      'A distance counts the units from one point to the other, so it is never negative.',
    ],
    es: [
      'Resta el número menor',
      'La distancia es el número mayor, {greater}, menos el menor, {lesser}.',
      'Una distancia cuenta las unidades de un punto al otro, así que nunca es negativa.',
    ],
    zh: [
      '用大数减小数',
      '距离等于较大的数 {greater} 减去较小的数 {lesser}。',
      '距离是两点之间的单位长度数，不会是负数。',
    ],
    hi: [
      'छोटी संख्या घटाएँ',
      'दूरी के लिए बड़ी संख्या {greater} में से छोटी संख्या {lesser} घटाते हैं।',
      'दूरी एक बिंदु से दूसरे तक की इकाइयाँ गिनती है, इसलिए कभी ऋणात्मक नहीं होती।',
    ],
  },
  listIntegers: {
    en: [
      'Walk along the number line',
      'Moving right from {lower} to {upper}, the numbers that fit are {list}.',
      'An end is included only when the statement allows the number to equal it.',
    ],
    es: [
      'Recorre la recta numérica',
      'De {lower} a {upper}, los números que cumplen la condición son {list}.',
      'Un extremo se incluye solo si el enunciado permite que el número sea igual a él.',
    ],
    zh: [
      '沿数轴从左往右找',
      '从 {lower} 到 {upper}，符合条件的数是 {list}。',
      '只有题目允许取等号时，才包括端点。',
    ],
    hi: [
      'संख्या रेखा पर चलें',
      '{lower} से {upper} तक चलने पर शर्त पूरी करने वाली संख्याएँ {list} हैं।',
      'सिरा तभी शामिल होता है जब कथन संख्या को उसके बराबर होने दे।',
    ],
  },
  findNoIntegers: {
    en: [
      'Walk along the number line',
      'Moving right from {lower} to {upper}, we meet no number that fits.',
      'An end is included only when the statement allows the number to equal it.',
    ],
    es: [
      'Recorre la recta numérica',
      'De {lower} a {upper}, ningún número cumple la condición.',
      'Un extremo se incluye solo si el enunciado permite que el número sea igual a él.',
    ],
    zh: [
      '沿数轴从左往右找',
      '从 {lower} 到 {upper}，没有符合条件的数。',
      '只有题目允许取等号时，才包括端点。',
    ],
    hi: [
      'संख्या रेखा पर चलें',
      '{lower} से {upper} तक कोई संख्या शर्त पूरी नहीं करती।',
      'सिरा तभी शामिल होता है जब कथन संख्या को उसके बराबर होने दे।',
    ],
  },
} satisfies Record<string, RuleText>;
