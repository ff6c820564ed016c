import type { RuleText } from '../rule-text';

export const COMPLEX_TEXT = {
  extractUnit: {
    en: [
      'Write the root with i',
      'No real number has a negative square. With i, the square root of −1, {root} is {result}.',
      'The imaginary unit i is defined by i² = −1. We take it out before doing anything else with the root.',
    ],
    es: [
      'Escribe la raíz con i',
      'Ningún número real tiene cuadrado negativo. Con i, la raíz cuadrada de −1, {root} es {result}.',
      'La unidad imaginaria i cumple i² = −1. La sacamos antes de operar con la raíz.',
    ],
    zh: [
      '用 i 表示',
      '实数的平方不会是负数。用 −1 的平方根 i 来表示，{root} 就是 {result}。',
      '虚数单位 i 满足 i² = −1。要先把它提出来，再做其他运算。',
    ],
    hi: [
      'मूल को i के साथ लिखें',
      'किसी वास्तविक संख्या का वर्ग ऋणात्मक नहीं होता। −1 के वर्गमूल i से {root} बराबर {result}।',
      'काल्पनिक इकाई i की परिभाषा i² = −1 है। मूल पर कोई और क्रिया करने से पहले इसे बाहर निकालते हैं।',
    ],
  },
  squareUnit: {
    en: [
      'Replace i² with −1',
      'By definition, i² is −1.',
      'i is the square root of −1, so multiplying it by itself gives a real number.',
    ],
    es: [
      'Cambia i² por −1',
      'Por definición, i² es −1.',
      'i es la raíz cuadrada de −1, así que al multiplicarla por sí misma da un número real.',
    ],
    zh: ['把 i² 换成 −1', '根据定义，i² 等于 −1。', 'i 是 −1 的平方根，所以它自乘得到实数。'],
    hi: [
      'i² की जगह −1 रखें',
      'परिभाषा से i² बराबर −1।',
      'i, −1 का वर्गमूल है, इसलिए इसे इसी से गुणा करने पर वास्तविक संख्या मिलती है।',
    ],
  },
  usePowerCycle: {
    en: [
      'Use the powers of i',
      'i² is −1, i³ is −i and i⁴ is 1. So this is {result}.',
      'The powers of i repeat in a cycle of four: i, −1, −i, 1.',
    ],
    es: [
      'Usa las potencias de i',
      'i² es −1, i³ es −i e i⁴ es 1. Así que esto es {result}.',
      'Las potencias de i se repiten cada cuatro: i, −1, −i, 1.',
    ],
    zh: [
      '运用 i 的幂',
      'i² 是 −1，i³ 是 −i，i⁴ 是 1，所以结果是 {result}。',
      'i 的幂每四个一循环：i、−1、−i、1。',
    ],
    hi: [
      'i की घातें लगाएँ',
      'i² बराबर −1, i³ बराबर −i और i⁴ बराबर 1। इसलिए यह {result} है।',
      'i की घातें हर चार के बाद दोहराती हैं: i, −1, −i, 1।',
    ],
  },
  splitFourthPowers: {
    en: [
      'Divide the exponent by 4',
      '{exponent} is 4 times {cycleCount}, plus {remainder}.',
      'Every i⁴ equals 1, so only the remainder matters.',
    ],
    es: [
      'Divide el exponente entre 4',
      '{exponent} es 4 por {cycleCount}, más {remainder}.',
      'Cada i⁴ vale 1, así que solo importa el residuo.',
    ],
    zh: [
      '把指数除以 4',
      '{exponent} 等于 4 乘 {cycleCount}，再加 {remainder}。',
      '每个 i⁴ 都等于 1，所以只看余数。',
    ],
    hi: [
      'घातांक को 4 से भाग दें',
      '{exponent} बराबर 4 गुणा {cycleCount} जोड़ {remainder}।',
      'हर i⁴ का मान 1 है, इसलिए केवल शेषफल मायने रखता है।',
    ],
  },
  multiplyUnits: {
    en: [
      'Multiply the imaginary factors',
      'We multiply the numbers and count the factors of i. That gives {result}.',
      'In a product, i behaves like a letter until we replace its powers.',
    ],
    es: [
      'Multiplica los factores imaginarios',
      'Multiplicamos los números y contamos los factores i. Queda {result}.',
      'En un producto, i se trata como una letra hasta sustituir sus potencias.',
    ],
    zh: [
      '虚数相乘',
      '系数相乘，再数一数 i 的个数，得到 {result}。',
      '相乘时先把 i 当作字母，再换掉它的幂。',
    ],
    hi: [
      'काल्पनिक गुणनखंडों को गुणा करें',
      'संख्याएँ गुणा करके i की गिनती करते हैं। {result} मिलता है।',
      'गुणा में i अक्षर की तरह चलता है, फिर उसकी घातों का मान रखते हैं।',
    ],
  },
  splitFraction: {
    en: [
      'Separate the real and imaginary parts',
      'We divide each term on top by the denominator.',
      'Standard form is a + bi, with the real part and the imaginary part written separately.',
    ],
    es: [
      'Separa la parte real y la imaginaria',
      'Dividimos cada término de arriba entre el denominador.',
      'La forma estándar es a + bi, con la parte real y la imaginaria por separado.',
    ],
    zh: ['分开实部和虚部', '分子的每一项分别除以分母。', '标准形式是 a + bi，实部和虚部分开写。'],
    hi: [
      'वास्तविक और काल्पनिक भाग अलग करें',
      'ऊपर के हर पद को नीचे की संख्या से भाग देते हैं।',
      'मानक रूप a + bi है, जिसमें दोनों भाग अलग लिखे जाते हैं।',
    ],
  },
  putRealPartFirst: {
    en: [
      'Write it in standard form',
      'The real part goes first, then the part with i.',
      'Complex numbers are written as a + bi, which makes them easy to compare.',
    ],
    es: [
      'Escríbelo en forma estándar',
      'Primero va la parte real y después la parte con i.',
      'Los números complejos se escriben como a + bi, para compararlos fácilmente.',
    ],
    zh: ['写成标准形式', '实部写在前，含 i 的部分写在后。', '复数写成 a + bi，便于比较。'],
    hi: [
      'मानक रूप में लिखें',
      'पहले वास्तविक भाग, फिर i वाला भाग लिखते हैं।',
      'सम्मिश्र संख्याएँ a + bi के रूप में लिखी जाती हैं, जिससे तुलना आसान होती है।',
    ],
  },
  writeModulus: {
    en: [
      'Use the distance from 0',
      'We square the real part and the imaginary part, add them, and take the square root.',
      'A complex number is a point in a plane, and the Pythagorean theorem gives its distance from 0.',
    ],
    es: [
      'Usa la distancia al 0',
      'Elevamos al cuadrado la parte real y la imaginaria, las sumamos y sacamos la raíz.',
      'Un número complejo es un punto del plano, y el teorema de Pitágoras da su distancia al 0.',
    ],
    zh: [
      '求到原点的距离',
      '把实部和虚部分别平方，相加后再开方。',
      '复数是平面上的一个点，用勾股定理可以求出它到原点的距离。',
    ],
    hi: [
      '0 से दूरी निकालें',
      'वास्तविक और काल्पनिक भाग के वर्ग जोड़कर वर्गमूल लेते हैं।',
      'सम्मिश्र संख्या तल का एक बिंदु है, और पाइथागोरस प्रमेय 0 से उसकी दूरी देता है।',
    ],
  },
  conjugate: {
    en: [
      'Change the sign of the imaginary part',
      'The conjugate keeps the real part and takes the opposite imaginary part.',
      'The conjugate of a + bi is a − bi, its mirror image in the real axis.',
    ],
    es: [
      'Cambia el signo de la parte imaginaria',
      'El conjugado conserva la parte real y toma la parte imaginaria opuesta.',
      'El conjugado de a + bi es a − bi, su reflejo en el eje real.',
    ],
    zh: [
      '改变虚部的符号',
      '共轭复数的实部不变，虚部取相反数。',
      'a + bi 的共轭复数是 a − bi，两者关于实轴对称。',
    ],
    hi: [
      'काल्पनिक भाग का चिह्न बदलें',
      'संयुग्मी में वास्तविक भाग वही रहता है और काल्पनिक भाग का चिह्न बदलता है।',
      'a + bi का संयुग्मी a − bi है, जो वास्तविक अक्ष में उसका प्रतिबिंब है।',
    ],
  },
  readParts: {
    en: [
      'Read the two parts',
      'The real part is {real}, and the imaginary part is {imaginary}.',
      'In a + bi, the real part is a and the imaginary part is the real number b.',
    ],
    es: [
      'Lee las dos partes',
      'La parte real es {real} y la parte imaginaria es {imaginary}.',
      'En a + bi, la parte real es a y la parte imaginaria es el número real b.',
    ],
    zh: [
      '读出实部和虚部',
      '实部是 {real}，虚部是 {imaginary}。',
      '在 a + bi 中，实部是 a，虚部是实数 b。',
    ],
    hi: [
      'दोनों भाग पढ़ें',
      'वास्तविक भाग {real} है और काल्पनिक भाग {imaginary} है।',
      'a + bi में वास्तविक भाग a और काल्पनिक भाग वास्तविक संख्या b है।',
    ],
  },
} satisfies Record<string, RuleText>;
