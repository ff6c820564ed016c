import type { TopicRow } from '../topic-row';

// prettier-ignore
export const GEOMETRY_TOPICS = [
  ['perimeter', 3, 7, ['addition'],
    { en: 'Perimeter and circumference', es: 'Perímetro y circunferencia', zh: '周长', hi: 'परिमाप और परिधि' }],
  ['area', 3, 8, ['multiplication'],
    { en: 'Area', es: 'Área', zh: '面积', hi: 'क्षेत्रफल' }],
  ['volume', 5, 10, ['area'],
    { en: 'Volume and surface area', es: 'Volumen y área de superficie', zh: '体积与表面积', hi: 'आयतन और पृष्ठीय क्षेत्रफल' }],
  ['angles', 4, 10, ['subtraction'],
    { en: 'Angles', es: 'Ángulos', zh: '角', hi: 'कोण' }],
  ['pythagorean-theorem', 8, 10, ['roots'],
    { en: 'Pythagorean theorem', es: 'Teorema de Pitágoras', zh: '勾股定理', hi: 'पाइथागोरस प्रमेय' }],
  ['slope-and-lines', 8, 10, ['linear-equations'],
    { en: 'Slope and lines', es: 'Pendiente y rectas', zh: '斜率与直线', hi: 'ढाल और रेखाएँ' }],
  ['distance-and-midpoint', 8, 10, ['pythagorean-theorem'],
    { en: 'Distance and midpoint', es: 'Distancia y punto medio', zh: '距离与中点', hi: 'दूरी और मध्यबिंदु' }],
  ['trigonometry', 10, 12, ['pythagorean-theorem', 'angles'],
    { en: 'Trigonometry', es: 'Trigonometría', zh: '三角函数', hi: 'त्रिकोणमिति' }],
  ['proofs', 9, 13, ['angles'],
    { en: 'Proofs', es: 'Demostraciones', zh: '证明', hi: 'उपपत्तियाँ' }],
] as const satisfies readonly TopicRow[];
