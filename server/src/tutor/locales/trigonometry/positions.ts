import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const POSITION_TEXT = {
  locateAngle: {
    en: [
      'Find the quadrant',
      '{angle} is between {lower} and {upper}, so it ends in quadrant {quadrant}.',
      'Each quadrant is a quarter turn, counted counterclockwise from the positive x-axis.',
    ],
    es: [
      'Halla el cuadrante',
      '{angle} está entre {lower} y {upper}, así que termina en el cuadrante {quadrant}.',
      'Cada cuadrante es un cuarto de vuelta, contado desde el eje x positivo en sentido antihorario.',
    ],
    zh: [
      '确定象限',
      '{angle} 在 {lower} 和 {upper} 之间，所以终边在第 {quadrant} 象限。',
      '从 x 轴正半轴起逆时针数，每个象限是四分之一圈。',
    ],
    hi: [
      'चतुर्थांश पहचानें',
      '{angle} का मान {lower} और {upper} के बीच है, इसलिए यह चतुर्थांश {quadrant} में है।',
      'धनात्मक x-अक्ष से वामावर्त गिनने पर हर चतुर्थांश एक चौथाई चक्कर है।',
    ],
  },
  listQuadrants: {
    en: [
      'Use the sign',
      '{condition} holds in quadrants {first} and {second}.',
      'Cosine has the sign of x, and sine has the sign of y.',
    ],
    es: [
      'Usa el signo',
      '{condition} se cumple en los cuadrantes {first} y {second}.',
      'El coseno tiene el signo de x, y el seno tiene el signo de y.',
    ],
    zh: [
      '看符号',
      '{condition} 在第 {first} 和第 {second} 象限成立。',
      '余弦与 x 同号，正弦与 y 同号。',
    ],
    hi: [
      'चिह्न देखें',
      '{condition} चतुर्थांश {first} और {second} में सही है।',
      'कोज्या का चिह्न x जैसा और ज्या का चिह्न y जैसा होता है।',
    ],
  },
  pickCommonQuadrant: {
    en: [
      'Find the shared quadrant',
      'Only quadrant {quadrant} meets every condition.',
      'The angle must meet all the conditions at once.',
    ],
    es: [
      'Halla el cuadrante común',
      'Solo el cuadrante {quadrant} cumple todas las condiciones.',
      'El ángulo debe cumplir todas las condiciones a la vez.',
    ],
    zh: ['找出共同的象限', '只有第 {quadrant} 象限满足所有条件。', '这个角必须同时满足所有条件。'],
    hi: [
      'साझा चतुर्थांश चुनें',
      'केवल चतुर्थांश {quadrant} सभी शर्तें पूरी करता है।',
      'कोण को सभी शर्तें एक साथ पूरी करनी हैं।',
    ],
  },
  useCofunction: {
    en: [
      'Use the complement',
      '{angle} and {complement} add up to a right angle, so we switch to the cofunction.',
      'In a right triangle, the side opposite one acute angle is next to the other.',
    ],
    es: [
      'Usa el complemento',
      '{angle} y {complement} suman un ángulo recto, así que pasamos a la cofunción.',
      'En un triángulo rectángulo, el cateto opuesto a un ángulo agudo es el adyacente al otro.',
    ],
    zh: [
      '利用余角',
      '{angle} 与 {complement} 的和是直角，所以换成余函数。',
      '在直角三角形中，一个锐角的对边是另一个锐角的邻边。',
    ],
    hi: [
      'पूरक कोण लें',
      '{angle} और {complement} का योग समकोण है, इसलिए हम सह-फलन लेते हैं।',
      'समकोण त्रिभुज में एक न्यून कोण की सम्मुख भुजा दूसरे की आसन्न भुजा होती है।',
    ],
  },
} satisfies Record<string, RuleText>;

export const POSITION_WORDS = {
  quadrant: { en: 'Quadrant', es: 'Cuadrante', zh: '象限', hi: 'चतुर्थांश' },
  referenceAngle: {
    en: 'Reference angle',
    es: 'Ángulo de referencia',
    zh: '参考角',
    hi: 'संदर्भ कोण',
  },
} satisfies Record<string, Localized>;
