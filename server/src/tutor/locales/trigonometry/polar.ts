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
  multiplyNumbers: {
    en: [
      'Multiply in polar form',
      'We multiply the moduli and add the angles.',
      'Multiplying by a complex number stretches and turns. Full turns change nothing.',
    ],
    es: [
      'Multiplica en forma polar',
      'Multiplicamos los módulos y sumamos los ángulos.',
      'Multiplicar por un número complejo estira y gira. Las vueltas completas no cambian nada.',
    ],
    zh: ['用三角形式相乘', '模相乘，辐角相加。', '乘一个复数就是伸缩再旋转。整圈不改变结果。'],
    hi: [
      'ध्रुवीय रूप में गुणा करें',
      'हम मापांकों का गुणा करते हैं और कोण जोड़ते हैं।',
      'सम्मिश्र संख्या से गुणा करने पर खिंचाव और घुमाव होता है। पूरे चक्कर से कुछ नहीं बदलता।',
    ],
  },
  divideNumbers: {
    en: [
      'Divide in polar form',
      'We divide the moduli and subtract the angles.',
      'Dividing undoes multiplying, which multiplies the moduli and adds the angles.',
    ],
    es: [
      'Divide en forma polar',
      'Dividimos los módulos y restamos los ángulos.',
      'Dividir deshace la multiplicación, que multiplica los módulos y suma los ángulos.',
    ],
    zh: ['用三角形式相除', '模相除，辐角相减。', '除法是乘法的逆运算，而乘法是模相乘、辐角相加。'],
    hi: [
      'ध्रुवीय रूप में भाग दें',
      'हम मापांकों का भाग देते हैं और कोण घटाते हैं।',
      'भाग गुणा को उलटता है, जिसमें मापांकों का गुणा और कोणों का योग होता है।',
    ],
  },
  raiseNumber: {
    en: [
      'Use De Moivre’s theorem',
      'We raise the modulus to the power and multiply the angle by the exponent.',
      'A power repeats a multiplication, and each one adds the angle again.',
    ],
    es: [
      'Usa el teorema de De Moivre',
      'Elevamos el módulo a la potencia y multiplicamos el ángulo por el exponente.',
      'Una potencia repite una multiplicación, y cada una vuelve a sumar el ángulo.',
    ],
    zh: ['用棣莫弗定理', '模取乘方，辐角乘以指数。', '乘方是重复相乘，每乘一次就再加一次辐角。'],
    hi: [
      'द मॉयवर प्रमेय लगाएँ',
      'हम मापांक की घात लेते हैं और कोण को घातांक से गुणा करते हैं।',
      'घात में गुणा दोहराया जाता है, और हर बार कोण फिर जुड़ता है।',
    ],
  },
  listRoots: {
    en: [
      'List the roots',
      'Each root has the modulus {radius}. We add full turns to the angle and divide by {index}.',
      'The roots are evenly spaced around a circle.',
    ],
    es: [
      'Escribe las raíces',
      'Cada raíz tiene módulo {radius}. Sumamos vueltas completas al ángulo y dividimos entre {index}.',
      'Las raíces están igualmente espaciadas en una circunferencia.',
    ],
    zh: [
      '列出所有的根',
      '每个根的模都是 {radius}。把辐角加上整圈，再除以 {index}。',
      '这些根均匀分布在一个圆上。',
    ],
    hi: [
      'सभी मूल लिखें',
      'हर मूल का मापांक {radius} है। हम कोण में पूरे चक्कर जोड़कर {index} से भाग देते हैं।',
      'मूल एक वृत्त पर बराबर दूरी पर होते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
