import type { RuleText } from '../rule-text';

export const PARABOLA_TEXT = {
  findAxis: {
    en: [
      'Find the axis of symmetry',
      'The axis of a parabola is at x = −b/(2a). Here a is {a} and b is {b}.',
      'The parabola is a mirror image across this vertical line, and the vertex lies on it.',
    ],
    es: [
      'Halla el eje de simetría',
      'El eje de una parábola está en x = −b/(2a). Aquí a es {a} y b es {b}.',
      'La parábola es simétrica respecto a esta recta vertical, y el vértice está en ella.',
    ],
    zh: [
      '求对称轴',
      '抛物线的对称轴是 x = −b/(2a)。这里 a 是 {a}，b 是 {b}。',
      '抛物线关于这条竖直的直线对称，顶点就在它上面。',
    ],
    hi: [
      'सममिति अक्ष निकालें',
      'परवलय का अक्ष x = −b/(2a) पर होता है। यहाँ a = {a} और b = {b} है।',
      'परवलय इस खड़ी रेखा के दोनों ओर दर्पण जैसा है, और शीर्ष इसी पर होता है।',
    ],
  },
  readMinimum: {
    en: [
      'Read the minimum',
      'The parabola opens up, so its minimum value is {value}, at the vertex.',
      'When a is positive, the vertex is the lowest point, and there is no maximum.',
    ],
    es: [
      'Lee el mínimo',
      'La parábola abre hacia arriba, así que su valor mínimo es {value}, en el vértice.',
      'Si a es positivo, el vértice es el punto más bajo y no hay máximo.',
    ],
    zh: [
      '读出最小值',
      '抛物线开口向上，所以在顶点处取得最小值 {value}。',
      'a 为正数时，顶点是最低点，没有最大值。',
    ],
    hi: [
      'न्यूनतम मान पढ़ें',
      'परवलय ऊपर खुलता है, इसलिए न्यूनतम मान शीर्ष पर {value} है।',
      'a धनात्मक हो तो शीर्ष सबसे नीचा बिंदु होता है और कोई अधिकतम मान नहीं होता।',
    ],
  },
  readMaximum: {
    en: [
      'Read the maximum',
      'The parabola opens down, so its maximum value is {value}, at the vertex.',
      'When a is negative, the vertex is the highest point, and there is no minimum.',
    ],
    es: [
      'Lee el máximo',
      'La parábola abre hacia abajo, así que su valor máximo es {value}, en el vértice.',
      'Si a es negativo, el vértice es el punto más alto y no hay mínimo.',
    ],
    zh: [
      '读出最大值',
      '抛物线开口向下，所以在顶点处取得最大值 {value}。',
      'a 为负数时，顶点是最高点，没有最小值。',
    ],
    hi: [
      'अधिकतम मान पढ़ें',
      'परवलय नीचे खुलता है, इसलिए अधिकतम मान शीर्ष पर {value} है।',
      'a ऋणात्मक हो तो शीर्ष सबसे ऊँचा बिंदु होता है और कोई न्यूनतम मान नहीं होता।',
    ],
  },
  expandQuadratic: {
    en: [
      'Write it as y = ax² + bx + c',
      'We multiply out and put the terms in order, to see a and b.',
      'The sign of a tells whether the parabola opens up or down.',
    ],
    es: [
      'Escríbela como y = ax² + bx + c',
      'Desarrollamos y ordenamos los términos para ver a y b.',
      'El signo de a indica si la parábola abre hacia arriba o hacia abajo.',
    ],
    zh: [
      '写成 y = ax² + bx + c 的形式',
      '展开并按次数排列，就能看出 a 和 b。',
      'a 的符号决定抛物线开口向上还是向下。',
    ],
    hi: [
      'इसे y = ax² + bx + c रूप में लिखें',
      'विस्तार करके पदों को क्रम में रखते हैं, ताकि a और b दिखें।',
      'a का चिह्न बताता है कि परवलय ऊपर खुलता है या नीचे।',
    ],
  },
  vertexForm: {
    en: [
      'Write the vertex form',
      'We put a and the vertex {point} into y = a(x − h)² + k.',
      'In this form, h and k are the coordinates of the vertex, and a is the same as before.',
    ],
    es: [
      'Escribe la forma de vértice',
      'Sustituimos a y el vértice {point} en y = a(x − h)² + k.',
      'En esta forma, h y k son las coordenadas del vértice, y a es la misma de antes.',
    ],
    zh: [
      '写成顶点式',
      '把 a 和顶点 {point} 代入 y = a(x − h)² + k。',
      '在这种形式中，h 和 k 是顶点的坐标，a 不变。',
    ],
    hi: [
      'शीर्ष रूप लिखें',
      'a और शीर्ष {point} को y = a(x − h)² + k में रखते हैं।',
      'इस रूप में h और k शीर्ष के निर्देशांक हैं, और a पहले जैसा ही है।',
    ],
  },
} satisfies Record<string, RuleText>;
