import type { RuleText } from '../rule-text';

export const COORDINATE_TEXT = {
  fillCoordinates: {
    en: [
      'Put in the coordinates',
      'We use the points {first} and {second}.',
      'In each point, the first number is x and the second is y.',
    ],
    es: [
      'Sustituye las coordenadas',
      'Usamos los puntos {first} y {second}.',
      'En cada punto, el primer número es x y el segundo es y.',
    ],
    zh: ['代入坐标', '代入点 {first} 和 {second}。', '每个点的第一个数是 x，第二个数是 y。'],
    hi: ['निर्देशांक रखें', 'बिंदु {first} और {second} लेते हैं।', 'हर बिंदु में पहली संख्या x है और दूसरी y।'],
  },
  startFromEquation: {
    en: [
      'Start from the equation',
      'We work with {equation}.',
      'The equation describes every point of the graph, so it holds all that we need.',
    ],
    es: [
      'Parte de la ecuación',
      'Trabajamos con {equation}.',
      'La ecuación describe todos los puntos de la gráfica, así que tiene todo lo necesario.',
    ],
    zh: ['从方程入手', '来看 {equation}。', '方程描述了图象上的每一个点，需要的信息都在里面。'],
    hi: [
      'समीकरण से शुरू करें',
      'हम {equation} पर काम करते हैं।',
      'समीकरण आलेख के हर बिंदु को बताता है, इसलिए ज़रूरी सब कुछ उसी में है।',
    ],
  },
  findIntercept: {
    en: [
      'Set {zero} to 0 for the {axis}-intercept',
      'Every point on the {axis}-axis has {zero} = 0, so we put that in.',
      'An intercept is where the graph meets an axis.',
    ],
    es: [
      'Haz {zero} = 0 para el corte con el eje {axis}',
      'Todo punto del eje {axis} tiene {zero} = 0, así que lo sustituimos.',
      'Un corte es el punto donde la gráfica toca un eje.',
    ],
    zh: [
      '令 {zero} = 0，求与 {axis} 轴的交点',
      '{axis} 轴上的点都满足 {zero} = 0，把它代入。',
      '截距就是图象与坐标轴相交的位置。',
    ],
    hi: [
      '{axis}-अंतःखंड के लिए {zero} को 0 रखें',
      '{axis}-अक्ष के हर बिंदु पर {zero} = 0 होता है, इसलिए यही रखते हैं।',
      'अंतःखंड वह जगह है जहाँ आलेख किसी अक्ष से मिलता है।',
    ],
  },
  statePoints: {
    en: [
      'Write the answer with coordinates',
      'On the graph, that is {points}.',
      'A point is written with x first and y second.',
    ],
    es: [
      'Escribe la respuesta con coordenadas',
      'En la gráfica, es {points}.',
      'Un punto se escribe con x primero y después y.',
    ],
    zh: ['写出坐标', '在图上就是 {points}。', '点的坐标先写 x，再写 y。'],
    hi: ['उत्तर निर्देशांकों में लिखें', 'आलेख पर यह {points} है।', 'बिंदु में पहले x और फिर y लिखते हैं।'],
  },
  distanceFormula: {
    en: [
      'Use the distance formula',
      'The steps across and up make a right triangle, and the distance is its hypotenuse.',
      'This is the Pythagorean theorem, written with coordinates.',
    ],
    es: [
      'Usa la fórmula de la distancia',
      'El avance y la subida forman un triángulo rectángulo, y la distancia es su hipotenusa.',
      'Es el teorema de Pitágoras escrito con coordenadas.',
    ],
    zh: [
      '使用距离公式',
      '横向和纵向的差构成直角三角形，距离就是斜边。',
      '这就是用坐标写出的勾股定理。',
    ],
    hi: [
      'दूरी का सूत्र लगाएँ',
      'आड़ी और खड़ी दूरी से समकोण त्रिभुज बनता है, और दूरी उसका कर्ण है।',
      'यह निर्देशांकों में लिखी पाइथागोरस प्रमेय है।',
    ],
  },
  spaceDistanceFormula: {
    en: [
      'Use the distance formula',
      'We square the difference along each of the three axes, add the squares and take the square root.',
      'This is the Pythagorean theorem used twice: the distance is the diagonal of a box.',
    ],
    es: [
      'Usa la fórmula de la distancia',
      'Elevamos al cuadrado la diferencia en cada uno de los tres ejes, sumamos y sacamos la raíz cuadrada.',
      'Es el teorema de Pitágoras aplicado dos veces: la distancia es la diagonal de una caja.',
    ],
    zh: [
      '使用距离公式',
      '把三个坐标的差分别平方，相加后再开平方。',
      '这是两次使用勾股定理：距离就是长方体的体对角线。',
    ],
    hi: [
      'दूरी का सूत्र लगाएँ',
      'तीनों अक्षों के अंतरों का वर्ग करके जोड़ते हैं, फिर वर्गमूल लेते हैं।',
      'यहाँ पाइथागोरस प्रमेय दो बार लगती है: दूरी एक घनाभ का विकर्ण है।',
    ],
  },
  fillSpaceCoordinates: {
    en: [
      'Put in the coordinates',
      'We use the points {first} and {second}.',
      'In each point, the numbers are x, y and z, in that order.',
    ],
    es: [
      'Sustituye las coordenadas',
      'Usamos los puntos {first} y {second}.',
      'En cada punto, los números son x, y, z, en ese orden.',
    ],
    zh: ['代入坐标', '代入点 {first} 和 {second}。', '每个点的三个数依次是 x、y、z。'],
    hi: ['निर्देशांक रखें', 'बिंदु {first} और {second} लेते हैं।', 'हर बिंदु में संख्याएँ क्रम से x, y और z हैं।'],
  },
  averageCoordinate: {
    en: [
      'Average the {axis}-coordinates',
      'The midpoint is halfway, so we add the two {axis} values and divide by 2.',
      'The average of two numbers lies exactly between them.',
    ],
    es: [
      'Promedia las coordenadas {axis}',
      'El punto medio está a mitad de camino, así que sumamos los dos valores de {axis} y dividimos entre 2.',
      'El promedio de dos números queda justo entre ellos.',
    ],
    zh: [
      '求 {axis} 坐标的平均数',
      '中点在正中间，所以把两个 {axis} 坐标相加再除以 2。',
      '两个数的平均数正好在它们中间。',
    ],
    hi: [
      '{axis}-निर्देशांकों का औसत लें',
      'मध्यबिंदु ठीक बीच में है, इसलिए दोनों {axis} मान जोड़कर 2 से भाग देते हैं।',
      'दो संख्याओं का औसत ठीक उनके बीच होता है।',
    ],
  },
  choosePoint: {
    en: [
      'Choose a point',
      'When x is {x}, the equation gives y = {y}.',
      'Any value of x gives a point of the line, so we take one that makes the arithmetic easy.',
    ],
    es: [
      'Elige un punto',
      'Cuando x vale {x}, la ecuación da y = {y}.',
      'Cualquier valor de x da un punto de la recta, así que tomamos uno que facilite el cálculo.',
    ],
    zh: [
      '取一个点',
      '当 x 为 {x} 时，由方程得 y = {y}。',
      'x 取任何值都能得到直线上的点，所以取一个便于计算的值。',
    ],
    hi: [
      'एक बिंदु चुनें',
      'जब x का मान {x} है, तो समीकरण से y = {y} मिलता है।',
      'x के किसी भी मान से रेखा का एक बिंदु मिलता है, इसलिए आसान मान लेते हैं।',
    ],
  },
  makeTable: {
    en: [
      'Make a table of points',
      'We choose a few values of x and work out y for each one.',
      'Every pair that fits the equation is a point of its graph.',
    ],
    es: [
      'Haz una tabla de puntos',
      'Elegimos algunos valores de x y calculamos y para cada uno.',
      'Cada par que cumple la ecuación es un punto de su gráfica.',
    ],
    zh: ['列表', '取几个 x 的值，分别算出 y。', '满足方程的每一对数，都是图象上的一个点。'],
    hi: [
      'बिंदुओं की सारणी बनाएँ',
      'x के कुछ मान चुनकर हर एक के लिए y निकालते हैं।',
      'समीकरण को संतुष्ट करने वाला हर युग्म उसके आलेख का बिंदु है।',
    ],
  },
  drawGraph: {
    en: [
      'Plot the points and join them',
      'We mark the points and draw the graph through them.',
      'The graph goes on in both directions, and shows every solution of the equation.',
    ],
    es: [
      'Marca los puntos y únelos',
      'Marcamos los puntos y trazamos la gráfica por ellos.',
      'La gráfica sigue en ambas direcciones y muestra todas las soluciones de la ecuación.',
    ],
    zh: ['描点，连线', '描出这些点，再经过它们画出图象。', '图象向两端延伸，表示方程的所有解。'],
    hi: [
      'बिंदु लगाकर जोड़ें',
      'बिंदु अंकित करके उनसे होकर आलेख खींचते हैं।',
      'आलेख दोनों ओर बढ़ता जाता है और समीकरण के सभी हल दिखाता है।',
    ],
  },
  ruleOutIntercept: {
    en: [
      'Set {zero} to 0 for the {axis}-intercept',
      'With {zero} = 0 the equation cannot be true, so there is no {axis}-intercept.',
      'The graph never meets this axis.',
    ],
    es: [
      'Haz {zero} igual a 0 para el corte con el eje {axis}',
      'Con {zero} = 0 la ecuación no puede cumplirse, así que no hay corte con el eje {axis}.',
      'La gráfica nunca toca este eje.',
    ],
    zh: [
      '令 {zero} = 0，求与 {axis} 轴的交点',
      '{zero} = 0 时方程不可能成立，所以与 {axis} 轴没有交点。',
      '图象不会与这条坐标轴相交。',
    ],
    hi: [
      '{axis}-अंतःखंड के लिए {zero} को 0 रखें',
      '{zero} = 0 पर समीकरण सत्य नहीं हो सकता, इसलिए कोई {axis}-अंतःखंड नहीं है।',
      'आलेख इस अक्ष से कभी नहीं मिलता।',
    ],
  },
  readQuadrant: {
    en: [
      'Look at the signs',
      'The signs of the coordinates place {point}. {result}.',
      'The quadrants are numbered counterclockwise, from the top right. A point with a coordinate of 0 is on an axis.',
    ],
    es: [
      'Mira los signos',
      'Los signos de las coordenadas ubican {point}. {result}.',
      'Los cuadrantes se numeran en sentido antihorario desde arriba a la derecha. Un punto con una coordenada 0 está en un eje.',
    ],
    zh: [
      '看坐标的符号',
      '由坐标的符号可以确定 {point} 的位置：{result}。',
      '象限从右上方开始按逆时针方向编号。有一个坐标是 0 的点在坐标轴上。',
    ],
    hi: [
      'चिह्न देखें',
      'निर्देशांकों के चिह्नों से {point} की जगह पता चलती है: {result}।',
      'चतुर्थांश ऊपर दाईं ओर से वामावर्त गिने जाते हैं। जिस बिंदु का कोई निर्देशांक 0 हो, वह अक्ष पर होता है।',
    ],
  },
  useKnownValue: {
    en: [
      'Write an equation for {variable}',
      'We put the coordinates into the formula, and set it equal to {value}.',
      'The only unknown is {variable}, so we can solve for it.',
    ],
    es: [
      'Escribe una ecuación para {variable}',
      'Ponemos las coordenadas en la fórmula y la igualamos a {value}.',
      'La única incógnita es {variable}, así que podemos despejarla.',
    ],
    zh: [
      '列出关于 {variable} 的方程',
      '把坐标代入公式，令它等于 {value}。',
      '只有 {variable} 是未知数，所以可以解出来。',
    ],
    hi: [
      '{variable} के लिए समीकरण लिखें',
      'सूत्र में निर्देशांक रखकर उसे {value} के बराबर करते हैं।',
      'केवल {variable} अज्ञात है, इसलिए उसे निकाल सकते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
