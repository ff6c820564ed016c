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
  readOpening: {
    en: [
      'Look at the sign of the square',
      'The coefficient of the square is {a}. {result}.',
      'A positive coefficient opens the parabola towards positive values, and a negative one towards negative values.',
    ],
    es: [
      'Mira el signo del cuadrado',
      'El coeficiente del cuadrado es {a}. {result}.',
      'Un coeficiente positivo abre la parábola hacia los valores positivos, y uno negativo, hacia los negativos.',
    ],
    zh: [
      '看二次项系数的符号',
      '二次项系数是 {a}，所以{result}。',
      '系数为正，开口朝正方向；系数为负，开口朝负方向。',
    ],
    hi: [
      'वर्ग के गुणांक का चिह्न देखें',
      'वर्ग का गुणांक {a} है। परवलय {result}।',
      'धनात्मक गुणांक से परवलय धन दिशा में खुलता है, और ऋणात्मक से ऋण दिशा में।',
    ],
  },
  readDomain: {
    en: [
      'State the domain',
      'A quadratic function takes every real number.',
      'It has no denominator, root or logarithm that could rule a number out.',
    ],
    es: [
      'Indica el dominio',
      'Una función cuadrática admite todos los números reales.',
      'No tiene denominador, raíz ni logaritmo que excluya algún número.',
    ],
    zh: [
      '写出定义域',
      '二次函数的自变量可以取任何实数。',
      '它没有分母、根号或对数，所以没有不能取的数。',
    ],
    hi: [
      'प्रांत लिखें',
      'द्विघात फलन में हर वास्तविक संख्या रख सकते हैं।',
      'इसमें कोई हर, मूल या लघुगणक नहीं है जो किसी संख्या को रोके।',
    ],
  },
  readRange: {
    en: [
      'State the range',
      'The values start at the height of the vertex, and go on in the direction in which the parabola opens.',
      'The vertex is the lowest or the highest point, and it belongs to the graph.',
    ],
    es: [
      'Indica el rango',
      'Los valores empiezan en la altura del vértice y siguen hacia donde abre la parábola.',
      'El vértice es el punto más bajo o más alto, y pertenece a la gráfica.',
    ],
    zh: [
      '写出值域',
      '函数值从顶点的纵坐标开始，沿开口方向一直延伸。',
      '顶点是图象的最低点或最高点，它也在图象上。',
    ],
    hi: [
      'परिसर लिखें',
      'मान शीर्ष की ऊँचाई से शुरू होकर उस ओर बढ़ते हैं जिधर परवलय खुलता है।',
      'शीर्ष सबसे नीचा या सबसे ऊँचा बिंदु है, और वह आलेख पर ही है।',
    ],
  },
  startFromVertex: {
    en: [
      'Start from the vertex form',
      'With the vertex {point}, only the coefficient a is unknown.',
      'One more point of the parabola fixes a.',
    ],
    es: [
      'Parte de la forma de vértice',
      'Con el vértice {point}, solo falta el coeficiente a.',
      'Otro punto de la parábola determina a.',
    ],
    zh: ['设顶点式', '顶点是 {point}，只有系数 a 未知。', '再用抛物线上的一个点就能求出 a。'],
    hi: [
      'शीर्ष रूप से शुरू करें',
      'शीर्ष {point} रखने पर केवल गुणांक a अज्ञात है।',
      'परवलय के एक और बिंदु से a तय होता है।',
    ],
  },
} satisfies Record<string, RuleText>;
