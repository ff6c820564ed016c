import type { RuleText } from '../rule-text';

export const UNIT_CIRCLE_TEXT = {
  findCoordinate: {
    en: [
      'Find the {coordinate}-coordinate',
      'On the unit circle, the {coordinate}-coordinate is {value}.',
      'The point at an angle has the cosine of the angle as x and the sine as y.',
    ],
    es: [
      'Halla la coordenada {coordinate}',
      'En la circunferencia unitaria, la coordenada {coordinate} es {value}.',
      'El punto de un ángulo tiene el coseno como x y el seno como y.',
    ],
    zh: [
      '求 {coordinate} 坐标',
      '在单位圆上，{coordinate} 坐标是 {value}。',
      '角的终边与单位圆的交点，x 是余弦，y 是正弦。',
    ],
    hi: [
      '{coordinate}-निर्देशांक निकालें',
      'इकाई वृत्त पर {coordinate}-निर्देशांक {value} है।',
      'किसी कोण के बिंदु का x उसकी कोज्या और y उसकी ज्या होती है।',
    ],
  },
} satisfies Record<string, RuleText>;
