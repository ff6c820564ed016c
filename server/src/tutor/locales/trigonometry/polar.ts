import type { RuleText } from '../rule-text';

export const POLAR_TEXT = {
  findRadius: {
    en: [
      'Find the distance from the origin',
      'r is the square root of the sum of the squares of {x} and {y}.',
      'This is the Pythagorean theorem. For a complex number, r is the modulus.',
    ],
    es: [
      'Halla la distancia al origen',
      'r es la raíz cuadrada de la suma de los cuadrados de {x} y {y}.',
      'Es el teorema de Pitágoras. En un número complejo, r es el módulo.',
    ],
    zh: [
      '求到原点的距离',
      'r 是 {x} 和 {y} 的平方和的算术平方根。',
      '这就是勾股定理。对于复数，r 就是模。',
    ],
    hi: [
      'मूल बिंदु से दूरी निकालें',
      'r का मान {x} और {y} के वर्गों के योग का वर्गमूल है।',
      'यह पाइथागोरस प्रमेय है। सम्मिश्र संख्या के लिए r मापांक है।',
    ],
  },
  findAngle: {
    en: [
      'Find the angle',
      'The angle {angle} has the cosine x/r and the sine y/r.',
      'We measure counterclockwise from the positive x-axis, from 0 up to one full turn.',
    ],
    es: [
      'Halla el ángulo',
      'El ángulo {angle} tiene coseno x/r y seno y/r.',
      'Medimos en sentido antihorario desde el semieje x positivo, de 0 a una vuelta completa.',
    ],
    zh: [
      '求角',
      '角 {angle} 的余弦是 x/r，正弦是 y/r。',
      '从 x 轴正方向逆时针量，取 0 到一整周之间的角。',
    ],
    hi: [
      'कोण निकालें',
      'कोण {angle} की कोज्या x/r और ज्या y/r है।',
      'हम धनात्मक x-अक्ष से वामावर्त, 0 से एक पूरे चक्कर तक नापते हैं।',
    ],
  },
  findHorizontal: {
    en: [
      'Find the horizontal part',
      'x is r times the cosine of the angle.',
      'For a complex number, this is the real part.',
    ],
    es: [
      'Halla la parte horizontal',
      'x es r por el coseno del ángulo.',
      'En un número complejo, es la parte real.',
    ],
    zh: ['求水平分量', 'x 等于 r 乘这个角的余弦。', '对于复数，它就是实部。'],
    hi: ['क्षैतिज भाग निकालें', 'x का मान r गुणा कोण की कोज्या है।', 'सम्मिश्र संख्या में यह वास्तविक भाग है।'],
  },
  findVertical: {
    en: [
      'Find the vertical part',
      'y is r times the sine of the angle.',
      'For a complex number, this is the imaginary part.',
    ],
    es: [
      'Halla la parte vertical',
      'y es r por el seno del ángulo.',
      'En un número complejo, es la parte imaginaria.',
    ],
    zh: ['求竖直分量', 'y 等于 r 乘这个角的正弦。', '对于复数，它就是虚部。'],
    hi: ['ऊर्ध्वाधर भाग निकालें', 'y का मान r गुणा कोण की ज्या है।', 'सम्मिश्र संख्या में यह काल्पनिक भाग है।'],
  },
} satisfies Record<string, RuleText>;
