import type { RuleText } from '../rule-text';

export const VERTEX_TEXT = {
  readSides: {
    en: [
      'Read the base and the height',
      'Subtracting coordinates gives a base of {bases} and a height of {height}.',
      'A base lies along a grid line, so its length is a difference of two coordinates.',
    ],
    es: [
      'Lee la base y la altura',
      'Al restar coordenadas, la base mide {bases} y la altura {height}.',
      'Una base sigue una línea de la cuadrícula, así que su longitud es la diferencia de dos coordenadas.',
    ],
    zh: [
      '读出底和高',
      '坐标相减，得底是 {bases}，高是 {height}。',
      '底边在网格线上，它的长就是两个坐标的差。',
    ],
    hi: [
      'आधार और ऊँचाई पढ़ें',
      'निर्देशांक घटाने पर आधार {bases} और ऊँचाई {height} है।',
      'आधार ग्रिड की रेखा पर है, इसलिए उसकी लंबाई दो निर्देशांकों का अंतर है।',
    ],
  },
  fillAreaFormula: {
    en: [
      'Use the area formula',
      'We put the numbers into the formula for the area: {fact}.',
      'The area counts the unit squares inside the shape.',
    ],
    es: [
      'Usa la fórmula del área',
      'Ponemos los números en la fórmula del área: {fact}.',
      'El área cuenta los cuadrados unitarios dentro de la figura.',
    ],
    zh: ['代入面积公式', '把数代入面积公式：{fact}。', '面积就是图形里单位正方形的个数。'],
    hi: [
      'क्षेत्रफल का सूत्र लगाएँ',
      'क्षेत्रफल के सूत्र में संख्याएँ रखते हैं: {fact}।',
      'क्षेत्रफल आकृति के भीतर के इकाई वर्गों की गिनती है।',
    ],
  },
  addSides: {
    en: [
      'Add the sides',
      'The perimeter is the sum of the sides: {fact}.',
      'The perimeter is the distance all the way around.',
    ],
    es: [
      'Suma los lados',
      'El perímetro es la suma de los lados: {fact}.',
      'El perímetro es la distancia alrededor de la figura.',
    ],
    zh: ['把各边相加', '周长是各边的和：{fact}。', '周长就是绕图形一周的长度。'],
    hi: ['भुजाएँ जोड़ें', 'परिमाप भुजाओं का योग है: {fact}।', 'परिमाप आकृति के चारों ओर की दूरी है।'],
  },
} satisfies Record<string, RuleText>;
