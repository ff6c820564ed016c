import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const COORDINATE_TEXT = {
  slopeFormula: {
    en: [
      'Use the slope formula',
      'Slope is rise over run: the change in y divided by the change in x.',
      'It tells how far the line goes up for each step to the right. Take the points in the same order on top and bottom.',
    ],
    es: [
      'Usa la fórmula de la pendiente',
      'La pendiente es el cambio en y dividido entre el cambio en x.',
      'Dice cuánto sube la recta por cada paso a la derecha. Toma los puntos en el mismo orden arriba y abajo.',
    ],
    zh: [
      '使用斜率公式',
      '斜率等于 y 的变化量除以 x 的变化量。',
      '它表示每向右一格，直线上升多少。分子、分母中两点的顺序要一致。',
    ],
    hi: [
      'ढाल का सूत्र लगाएँ',
      'ढाल, y के बदलाव को x के बदलाव से भाग देने पर मिलती है।',
      'यह बताती है कि दाईं ओर हर कदम पर रेखा कितनी चढ़ती है। ऊपर और नीचे बिंदुओं का क्रम एक ही रखें।',
    ],
  },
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
  verticalSlope: {
    en: [
      'Notice that the line is vertical',
      'x is {x} at every point, so the line is vertical and its slope is undefined.',
      'The change in x is 0, and we cannot divide by 0.',
    ],
    es: [
      'Observa que la recta es vertical',
      'x vale {x} en todos los puntos, así que la recta es vertical y su pendiente no está definida.',
      'El cambio en x es 0, y no se puede dividir entre 0.',
    ],
    zh: [
      '这是一条竖直的直线',
      '每个点的 x 都是 {x}，所以直线是竖直的，斜率不存在。',
      'x 的变化量是 0，而 0 不能作除数。',
    ],
    hi: [
      'देखें कि रेखा ऊर्ध्वाधर है',
      'हर बिंदु पर x का मान {x} है, इसलिए रेखा ऊर्ध्वाधर है और उसकी ढाल अपरिभाषित है।',
      'x का बदलाव 0 है, और 0 से भाग नहीं दे सकते।',
    ],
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
  slopeInterceptForm: {
    en: [
      'Write it as y = mx + b',
      'We put the x term first and the constant last.',
      'In this form, m is the slope and b is where the line crosses the y-axis.',
    ],
    es: [
      'Escríbela como y = mx + b',
      'Ponemos primero el término con x y al final la constante.',
      'En esta forma, m es la pendiente y b es donde la recta corta el eje y.',
    ],
    zh: [
      '写成 y = mx + b 的形式',
      '把含 x 的项写在前面，常数项写在后面。',
      '在这种形式中，m 是斜率，b 是直线与 y 轴交点的纵坐标。',
    ],
    hi: [
      'इसे y = mx + b रूप में लिखें',
      'x वाला पद पहले और अचर अंत में रखते हैं।',
      'इस रूप में m ढाल है और b वह जगह है जहाँ रेखा y-अक्ष को काटती है।',
    ],
  },
  standardForm: {
    en: [
      'Write it in standard form',
      'We bring x and y to the left and make every number whole.',
      'Standard form is Ax + By = C, with a positive first coefficient.',
    ],
    es: [
      'Escríbela en forma estándar',
      'Llevamos x e y a la izquierda y dejamos todos los números enteros.',
      'La forma estándar es Ax + By = C, con el primer coeficiente positivo.',
    ],
    zh: [
      '写成标准形式',
      '把 x 和 y 移到左边，并把系数化为整数。',
      '标准形式是 Ax + By = C，第一个系数为正。',
    ],
    hi: [
      'इसे मानक रूप में लिखें',
      'x और y को बाईं ओर लाकर सब संख्याएँ पूर्णांक बनाते हैं।',
      'मानक रूप Ax + By = C है, जिसमें पहला गुणांक धनात्मक होता है।',
    ],
  },
  readSlope: {
    en: [
      'Read the slope',
      'The slope is the number that multiplies x, which is {slope}.',
      'When x grows by 1, y changes by exactly this number. With no x term, the slope is 0.',
    ],
    es: [
      'Lee la pendiente',
      'La pendiente es el número que multiplica a x, es decir, {slope}.',
      'Cuando x aumenta en 1, y cambia justo ese número. Sin término con x, la pendiente es 0.',
    ],
    zh: [
      '读出斜率',
      '斜率就是 x 的系数，也就是 {slope}。',
      'x 每增加 1，y 就变化这么多。没有含 x 的项时，斜率是 0。',
    ],
    hi: [
      'ढाल पढ़ें',
      'ढाल x का गुणांक है, यानी {slope}।',
      'x के 1 बढ़ने पर y ठीक इतना बदलता है। x का पद न हो, तो ढाल 0 है।',
    ],
  },
  parallelSlope: {
    en: [
      'Use the same slope',
      'Parallel lines have the same slope, so ours is {slope} too.',
      'Lines that rise at the same rate never meet.',
    ],
    es: [
      'Usa la misma pendiente',
      'Las rectas paralelas tienen la misma pendiente, así que la nuestra también es {slope}.',
      'Las rectas que suben al mismo ritmo nunca se cortan.',
    ],
    zh: [
      '取相同的斜率',
      '平行线的斜率相等，所以所求直线的斜率也是 {slope}。',
      '上升快慢相同的直线永不相交。',
    ],
    hi: [
      'वही ढाल लें',
      'समांतर रेखाओं की ढाल समान होती है, इसलिए हमारी ढाल भी {slope} है।',
      'एक ही दर से चढ़ने वाली रेखाएँ कभी नहीं मिलतीं।',
    ],
  },
  perpendicularSlope: {
    en: [
      'Take the negative reciprocal',
      'Slopes of perpendicular lines multiply to −1, so ours is {slope}.',
      'A quarter turn swaps rise and run, and changes one sign.',
    ],
    es: [
      'Toma el recíproco negativo',
      'Las pendientes de rectas perpendiculares se multiplican para dar −1, así que la nuestra es {slope}.',
      'Un cuarto de vuelta intercambia subida y avance, y cambia un signo.',
    ],
    zh: [
      '取负倒数',
      '互相垂直的直线，斜率之积是 −1，所以所求斜率是 {slope}。',
      '转过直角后，横向和纵向的变化互换，并且变一个符号。',
    ],
    hi: [
      'ऋणात्मक व्युत्क्रम लें',
      'लंब रेखाओं की ढालों का गुणनफल −1 होता है, इसलिए हमारी ढाल {slope} है।',
      'चौथाई घुमाव से चढ़ाव और फैलाव आपस में बदल जाते हैं, और एक चिह्न पलट जाता है।',
    ],
  },
  verticalLine: {
    en: [
      'Write the vertical line',
      'Our line must be vertical, so x is the same at every point as at {point}.',
      'A vertical line has no slope. A line at right angles to a horizontal line is vertical.',
    ],
    es: [
      'Escribe la recta vertical',
      'Nuestra recta debe ser vertical, así que x vale en todos los puntos lo mismo que en {point}.',
      'Una recta vertical no tiene pendiente. La perpendicular a una horizontal es vertical.',
    ],
    zh: [
      '写出竖直的直线',
      '所求直线是竖直的，所以每个点的 x 都和 {point} 相同。',
      '竖直的直线没有斜率。与水平线垂直的直线是竖直的。',
    ],
    hi: [
      'ऊर्ध्वाधर रेखा लिखें',
      'हमारी रेखा ऊर्ध्वाधर होगी, इसलिए हर बिंदु पर x वही है जो {point} पर है।',
      'ऊर्ध्वाधर रेखा की ढाल नहीं होती। क्षैतिज रेखा पर लंब रेखा ऊर्ध्वाधर होती है।',
    ],
  },
  horizontalLine: {
    en: [
      'Write the horizontal line',
      'Our line must be horizontal, so y is the same at every point as at {point}.',
      'A horizontal line has slope 0. A line at right angles to a vertical line is horizontal.',
    ],
    es: [
      'Escribe la recta horizontal',
      'Nuestra recta debe ser horizontal, así que y vale en todos los puntos lo mismo que en {point}.',
      'Una recta horizontal tiene pendiente 0. La perpendicular a una vertical es horizontal.',
    ],
    zh: [
      '写出水平的直线',
      '所求直线是水平的，所以每个点的 y 都和 {point} 相同。',
      '水平线的斜率是 0。与竖直线垂直的直线是水平的。',
    ],
    hi: [
      'क्षैतिज रेखा लिखें',
      'हमारी रेखा क्षैतिज होगी, इसलिए हर बिंदु पर y वही है जो {point} पर है।',
      'क्षैतिज रेखा की ढाल 0 होती है। ऊर्ध्वाधर रेखा पर लंब रेखा क्षैतिज होती है।',
    ],
  },
  pointSlopeForm: {
    en: [
      'Use the point-slope form',
      'We put the slope {slope} and the point {point} into y − y₁ = m(x − x₁).',
      'It says that the slope from our point to any other point of the line is always m.',
    ],
    es: [
      'Usa la forma punto-pendiente',
      'Sustituimos la pendiente {slope} y el punto {point} en y − y₁ = m(x − x₁).',
      'Dice que la pendiente desde nuestro punto a cualquier otro de la recta siempre es m.',
    ],
    zh: [
      '使用点斜式',
      '把斜率 {slope} 和点 {point} 代入 y − y₁ = m(x − x₁)。',
      '它表示从这个点到直线上任何一点，斜率都是 m。',
    ],
    hi: [
      'बिंदु-ढाल रूप लगाएँ',
      'ढाल {slope} और बिंदु {point} को y − y₁ = m(x − x₁) में रखते हैं।',
      'इसका अर्थ है कि हमारे बिंदु से रेखा के किसी भी बिंदु तक ढाल हमेशा m है।',
    ],
  },
  fillSlopeIntercept: {
    en: [
      'Use the slope-intercept form',
      'We put the slope {slope} and the y-intercept {intercept} into y = mx + b.',
      'The line starts at b on the y-axis and changes by m with each step to the right.',
    ],
    es: [
      'Usa la forma pendiente-ordenada',
      'Sustituimos la pendiente {slope} y la ordenada al origen {intercept} en y = mx + b.',
      'La recta parte de b en el eje y y cambia m con cada paso a la derecha.',
    ],
    zh: [
      '使用斜截式',
      '把斜率 {slope} 和截距 {intercept} 代入 y = mx + b。',
      '直线从 y 轴上的 b 出发，每向右一格变化 m。',
    ],
    hi: [
      'ढाल-अंतःखंड रूप लगाएँ',
      'ढाल {slope} और y-अंतःखंड {intercept} को y = mx + b में रखते हैं।',
      'रेखा y-अक्ष पर b से शुरू होकर दाईं ओर हर कदम पर m बदलती है।',
    ],
  },
  checkPoint: {
    en: [
      'Check the point {point}',
      'Its coordinates make the equation true, so the line goes through it.',
      "A point is on a line exactly when it fits the line's equation.",
    ],
    es: [
      'Comprueba el punto {point}',
      'Sus coordenadas cumplen la ecuación, así que la recta pasa por él.',
      'Un punto está en una recta justo cuando cumple su ecuación.',
    ],
    zh: [
      '检验点 {point}',
      '它的坐标满足方程，所以直线经过这个点。',
      '点在直线上，就是它的坐标满足直线的方程。',
    ],
    hi: [
      'बिंदु {point} जाँचें',
      'इसके निर्देशांक समीकरण को सही करते हैं, इसलिए रेखा इससे गुज़रती है।',
      'बिंदु रेखा पर तभी होता है जब वह उसके समीकरण को संतुष्ट करे।',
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
  compareSlopes: {
    en: [
      'Compare the slopes',
      'The slopes are {first} and {second}. So the lines are: {result}.',
      'Different lines with equal slopes are parallel. Slopes that multiply to −1 make a right angle, and so do a vertical and a horizontal line.',
    ],
    es: [
      'Compara las pendientes',
      'Las pendientes son {first} y {second}. Así que las rectas son: {result}.',
      'Rectas distintas con igual pendiente son paralelas. Si el producto de las pendientes es −1, o una es vertical y otra horizontal, son perpendiculares.',
    ],
    zh: [
      '比较斜率',
      '两个斜率是 {first} 和 {second}，所以两条直线：{result}。',
      '斜率相等的不同直线互相平行。斜率之积为 −1，或一条竖直一条水平时，互相垂直。',
    ],
    hi: [
      'ढालों की तुलना करें',
      'ढालें {first} और {second} हैं। इसलिए रेखाएँ हैं: {result}।',
      'समान ढाल वाली अलग रेखाएँ समांतर होती हैं। ढालों का गुणनफल −1 हो, या एक खड़ी और एक आड़ी हो, तो वे लंब होती हैं।',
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
  circleEquation: {
    en: [
      'Use the equation of a circle',
      'We put the center {point} and the radius {radius} into (x − h)² + (y − k)² = r².',
      'It says that every point of the circle is the same distance r from the center.',
    ],
    es: [
      'Usa la ecuación de la circunferencia',
      'Sustituimos el centro {point} y el radio {radius} en (x − h)² + (y − k)² = r².',
      'Dice que todos los puntos están a la misma distancia r del centro.',
    ],
    zh: [
      '使用圆的标准方程',
      '把圆心 {point} 和半径 {radius} 代入 (x − h)² + (y − k)² = r²。',
      '它表示圆上每一点到圆心的距离都是 r。',
    ],
    hi: [
      'वृत्त का समीकरण लगाएँ',
      'केंद्र {point} और त्रिज्या {radius} को (x − h)² + (y − k)² = r² में रखते हैं।',
      'इसका अर्थ है कि वृत्त का हर बिंदु केंद्र से समान दूरी r पर है।',
    ],
  },
  groupCircleTerms: {
    en: [
      'Group the x terms and the y terms',
      'We make the coefficients of the squares 1 and keep the constant on the right.',
      'This prepares the equation for completing both squares.',
    ],
    es: [
      'Agrupa los términos con x y con y',
      'Dejamos en 1 los coeficientes de los cuadrados y la constante a la derecha.',
      'Así la ecuación queda lista para completar los dos cuadrados.',
    ],
    zh: ['把含 x、含 y 的项分组', '把平方项的系数化为 1，常数放在右边。', '这样就可以分别配方了。'],
    hi: [
      'x और y के पदों के समूह बनाएँ',
      'वर्गों के गुणांक 1 करते हैं और अचर को दाईं ओर रखते हैं।',
      'इससे समीकरण दोनों वर्ग पूरे करने के लिए तैयार हो जाता है।',
    ],
  },
  completeCircleSquares: {
    en: [
      'Complete the squares',
      'We add those numbers to both sides and write each group as a square.',
      'Now the equation has the form (x − h)² + (y − k)² = r².',
    ],
    es: [
      'Completa los cuadrados',
      'Sumamos esos números en ambos lados y escribimos cada grupo como cuadrado.',
      'Ahora la ecuación tiene la forma (x − h)² + (y − k)² = r².',
    ],
    zh: [
      '配方',
      '两边同时加上这些数，再把每一组写成平方。',
      '现在方程就是 (x − h)² + (y − k)² = r² 的形式了。',
    ],
    hi: [
      'वर्ग पूरे करें',
      'वे संख्याएँ दोनों पक्षों में जोड़कर हर समूह को वर्ग के रूप में लिखते हैं।',
      'अब समीकरण (x − h)² + (y − k)² = r² के रूप में है।',
    ],
  },
  readCircle: {
    en: [
      'Read the center and the radius',
      'The center {point} makes both squares 0. The radius is the root of the right side, {radius}.',
      'Watch the signs: (x + 3)² is 0 when x is −3.',
    ],
    es: [
      'Lee el centro y el radio',
      'El centro {point} anula los dos cuadrados. El radio es la raíz del lado derecho, {radius}.',
      'Ojo con los signos: (x + 3)² vale 0 cuando x es −3.',
    ],
    zh: [
      '读出圆心和半径',
      '圆心 {point} 使两个平方都为 0。半径是右边的算术平方根，即 {radius}。',
      '注意符号：x 是 −3 时，(x + 3)² 才等于 0。',
    ],
    hi: [
      'केंद्र और त्रिज्या पढ़ें',
      'केंद्र {point} पर दोनों वर्ग 0 होते हैं। त्रिज्या दाएँ पक्ष का वर्गमूल है, यानी {radius}।',
      'चिह्नों पर ध्यान दें: (x + 3)² तब 0 होता है जब x = −3 हो।',
    ],
  },
} satisfies Record<string, RuleText>;

export const COORDINATE_WORDS = {
  undefinedSlope: { en: 'Undefined', es: 'No definida', zh: '不存在', hi: 'अपरिभाषित' },
  noIntercept: { en: 'No intercept', es: 'No hay corte', zh: '没有交点', hi: 'कोई अंतःखंड नहीं' },
  parallel: { en: 'Parallel', es: 'Paralelas', zh: '平行', hi: 'समांतर' },
  perpendicular: { en: 'Perpendicular', es: 'Perpendiculares', zh: '垂直', hi: 'लंब' },
  neither: {
    en: 'Neither parallel nor perpendicular',
    es: 'Ni paralelas ni perpendiculares',
    zh: '既不平行也不垂直',
    hi: 'न समांतर, न लंब',
  },
  identical: { en: 'The same line', es: 'La misma recta', zh: '重合', hi: 'एक ही रेखा' },
} satisfies Record<string, Localized>;
