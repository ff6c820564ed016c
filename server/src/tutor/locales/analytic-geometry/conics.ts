import type { RuleText } from '../rule-text';

export const CONIC_TEXT = {
  groupTerms: {
    en: [
      'Group the terms of each square',
      'We group each square with its linear term, and move the rest to the right.',
      'Inside each group the square needs the coefficient 1, so that we can complete it.',
    ],
    es: [
      'Agrupa los términos de cada cuadrado',
      'Agrupamos cada cuadrado con su término lineal y pasamos el resto a la derecha.',
      'En cada grupo el cuadrado necesita coeficiente 1 para poder completarlo.',
    ],
    zh: [
      '分组',
      '把每个二次项和对应的一次项放在一组，其余的移到右边。',
      '每组里二次项的系数要化成 1，才好配方。',
    ],
    hi: [
      'हर वर्ग के पद इकट्ठे करें',
      'हर वर्ग को उसके रैखिक पद के साथ रखते हैं और बाकी को दाईं ओर ले जाते हैं।',
      'वर्ग पूरा करने के लिए हर समूह में वर्ग का गुणांक 1 होना चाहिए।',
    ],
  },
  completeSquares: {
    en: [
      'Complete each square',
      'We add the same amount to both sides, and write each group as a square.',
      'A number added inside a group is multiplied by the factor in front of that group.',
    ],
    es: [
      'Completa cada cuadrado',
      'Sumamos lo mismo en ambos lados y escribimos cada grupo como un cuadrado.',
      'Un número que se suma dentro de un grupo queda multiplicado por el factor de ese grupo.',
    ],
    zh: ['配方', '两边加上同样的数，把每一组写成完全平方。', '括号里加的数，要乘括号前面的系数。'],
    hi: [
      'हर वर्ग पूरा करें',
      'दोनों पक्षों में बराबर राशि जोड़कर हर समूह को वर्ग के रूप में लिखते हैं।',
      'समूह के अंदर जोड़ी गई संख्या उसके आगे के गुणक से गुणा होती है।',
    ],
  },
  writeStandardForm: {
    en: [
      'Write the standard form',
      'This is the standard form of the curve: {kind}.',
      'One square makes a parabola. A sum of two makes a circle or an ellipse, and a difference makes a hyperbola.',
    ],
    es: [
      'Escribe la forma estándar',
      'Esta es la forma estándar de la curva: {kind}.',
      'Un solo cuadrado da una parábola. Una suma de dos da una circunferencia o una elipse, y una resta, una hipérbola.',
    ],
    zh: [
      '写成标准方程',
      '这是{kind}的标准方程。',
      '只有一个平方项是抛物线；两个平方项相加是圆或椭圆，相减是双曲线。',
    ],
    hi: [
      'मानक रूप लिखें',
      'यह इस वक्र का मानक रूप है: {kind}।',
      'एक वर्ग से परवलय बनता है। दो वर्गों के योग से वृत्त या दीर्घवृत्त, और अंतर से अतिपरवलय।',
    ],
  },
  readCenter: {
    en: [
      'Read the shift',
      'The shifted x and y are both 0 at {points}.',
      'Watch the signs: x + 3 is 0 when x is −3. This point is the center, or the vertex of a parabola.',
    ],
    es: [
      'Lee el desplazamiento',
      'La x y la y desplazadas valen 0 en {points}.',
      'Cuidado con los signos: x + 3 es 0 cuando x es −3. Ese punto es el centro, o el vértice de una parábola.',
    ],
    zh: [
      '看平移的量',
      '在 {points} 处，含 x 和含 y 的式子都是 0。',
      '注意符号：x 是 −3 时 x + 3 才是 0。这个点就是中心，或抛物线的顶点。',
    ],
    hi: [
      'खिसकाव पढ़ें',
      '{points} पर x वाला और y वाला, दोनों भाग 0 होते हैं।',
      'चिह्नों का ध्यान रखें: x के −3 होने पर x + 3 शून्य होता है। यही बिंदु केंद्र है, या परवलय का शीर्ष।',
    ],
  },
  readRadius: {
    en: [
      'Read the radius',
      'The radius is the square root of the right side: {radius}.',
      'The right side of the standard form is the radius squared.',
    ],
    es: [
      'Lee el radio',
      'El radio es la raíz cuadrada del lado derecho: {radius}.',
      'El lado derecho de la forma estándar es el radio al cuadrado.',
    ],
    zh: ['求半径', '半径是右边的算术平方根：{radius}。', '标准方程的右边是半径的平方。'],
    hi: [
      'त्रिज्या पढ़ें',
      'त्रिज्या दाएँ पक्ष का वर्गमूल है: {radius}।',
      'मानक रूप का दायाँ पक्ष त्रिज्या का वर्ग होता है।',
    ],
  },
  readAxis: {
    en: [
      'Read the axis of symmetry',
      'The axis is {result}.',
      'It goes through the vertex, where the square is 0.',
    ],
    es: [
      'Lee el eje de simetría',
      'El eje es {result}.',
      'Pasa por el vértice, donde el cuadrado es 0.',
    ],
    zh: ['写出对称轴', '对称轴是 {result}。', '它经过顶点，那里平方项为 0。'],
    hi: ['सममिति अक्ष पढ़ें', 'अक्ष {result} है।', 'यह शीर्ष से गुज़रता है, जहाँ वर्ग 0 होता है।'],
  },
  findFocus: {
    en: [
      'Find the focus',
      'The factor on the right is 4p, so p is {distance}. Moving by p from the vertex gives {points}.',
      'The focus is inside the parabola, on its axis.',
    ],
    es: [
      'Halla el foco',
      'El factor de la derecha es 4p, así que p es {distance}. Al movernos p desde el vértice llegamos a {points}.',
      'El foco está dentro de la parábola, sobre su eje.',
    ],
    zh: [
      '求焦点',
      '右边系数的四分之一是 {distance}。从顶点沿对称轴移动这么多，得到 {points}。',
      '焦点在抛物线内部的对称轴上。',
    ],
    hi: [
      'नाभि निकालें',
      'दाईं ओर का गुणक 4p है, इसलिए p {distance} है। शीर्ष से p चलने पर {points} मिलता है।',
      'नाभि परवलय के अंदर, उसके अक्ष पर होती है।',
    ],
  },
  findDirectrix: {
    en: [
      'Find the directrix',
      'Moving from the vertex away from the focus gives the line {result}.',
      'The vertex is halfway between the focus and the directrix. That distance is a quarter of the factor on the right.',
    ],
    es: [
      'Halla la directriz',
      'Al alejarnos del foco desde el vértice obtenemos la recta {result}.',
      'El vértice está a mitad de camino entre el foco y la directriz. Esa distancia es un cuarto del factor de la derecha.',
    ],
    zh: [
      '求准线',
      '从顶点向焦点的反方向移动，得到直线 {result}。',
      '顶点到焦点和到准线的距离相等，都是右边系数绝对值的四分之一。',
    ],
    hi: [
      'नियता निकालें',
      'शीर्ष से नाभि की उलटी ओर चलने पर रेखा {result} मिलती है।',
      'शीर्ष नाभि और नियता के ठीक बीच में है। यह दूरी दाईं ओर के गुणक की एक चौथाई है।',
    ],
  },
  findVertices: {
    en: [
      'Find the vertices',
      'They are a = {distance} from the center: {points}.',
      'In an ellipse, a² is the larger denominator. In a hyperbola, it is under the positive term.',
    ],
    es: [
      'Halla los vértices',
      'Están a a = {distance} del centro: {points}.',
      'En una elipse, a² es el denominador mayor. En una hipérbola, está bajo el término positivo.',
    ],
    zh: [
      '求顶点',
      '顶点到中心的距离是 a = {distance}：{points}。',
      '椭圆中 a² 是较大的分母；双曲线中 a² 是正项的分母。',
    ],
    hi: [
      'शीर्ष निकालें',
      'ये केंद्र से a = {distance} दूर हैं: {points}।',
      'दीर्घवृत्त में a² बड़ा हर है। अतिपरवलय में यह धनात्मक पद का हर है।',
    ],
  },
  findCoVertices: {
    en: [
      'Find the co-vertices',
      'They are b = {distance} from the center: {points}.',
      'They lie on the other axis, and b² is the other denominator.',
    ],
    es: [
      'Halla los covértices',
      'Están a b = {distance} del centro: {points}.',
      'Están sobre el otro eje, y b² es el otro denominador.',
    ],
    zh: [
      '求另一条轴的端点',
      '它们到中心的距离是 b = {distance}：{points}。',
      '它们在另一条轴上，b² 是另一个分母。',
    ],
    hi: [
      'सह-शीर्ष निकालें',
      'ये केंद्र से b = {distance} दूर हैं: {points}।',
      'ये दूसरे अक्ष पर हैं, और b² दूसरा हर है।',
    ],
  },
  findFocalDistance: {
    en: [
      'Find c²',
      'From the two denominators, c² is {square}.',
      'For an ellipse, c² = a² − b². For a hyperbola, c² = a² + b².',
    ],
    es: [
      'Halla c²',
      'A partir de los dos denominadores, c² es {square}.',
      'En una elipse, c² = a² − b². En una hipérbola, c² = a² + b².',
    ],
    zh: [
      '求 c²',
      '由两个分母得到 c² 是 {square}。',
      '椭圆中 c² = a² − b²；双曲线中 c² = a² + b²。',
    ],
    hi: [
      'c² निकालें',
      'दोनों हरों से c² {square} आता है।',
      'दीर्घवृत्त में c² = a² − b² और अतिपरवलय में c² = a² + b² होता है।',
    ],
  },
  findFoci: {
    en: [
      'Find the foci',
      'They are c = {distance} from the center: {points}.',
      'The foci lie on the same axis as the vertices.',
    ],
    es: [
      'Halla los focos',
      'Están a c = {distance} del centro: {points}.',
      'Los focos están sobre el mismo eje que los vértices.',
    ],
    zh: [
      '求焦点',
      '焦点到中心的距离是 c = {distance}：{points}。',
      '焦点在长轴或实轴所在的直线上。',
    ],
    hi: [
      'नाभियाँ निकालें',
      'ये केंद्र से c = {distance} दूर हैं: {points}।',
      'नाभियाँ उसी अक्ष पर होती हैं जिस पर शीर्ष हैं।',
    ],
  },
  findEccentricity: {
    en: [
      'Find the eccentricity',
      'We divide c by a: {result}.',
      'It is below 1 for an ellipse and above 1 for a hyperbola.',
    ],
    es: [
      'Halla la excentricidad',
      'Dividimos c entre a: {result}.',
      'Es menor que 1 en una elipse y mayor que 1 en una hipérbola.',
    ],
    zh: ['求离心率', '用 c 除以 a：{result}。', '椭圆的离心率小于 1，双曲线的大于 1。'],
    hi: [
      'उत्केंद्रता निकालें',
      'c को a से भाग देते हैं: {result}।',
      'दीर्घवृत्त में यह 1 से कम और अतिपरवलय में 1 से अधिक होती है।',
    ],
  },
  findAsymptotes: {
    en: [
      'Find the asymptotes',
      'They go through the center: {result}.',
      'Their slopes are plus and minus the root of the y denominator over the root of the x denominator.',
    ],
    es: [
      'Halla las asíntotas',
      'Pasan por el centro: {result}.',
      'Sus pendientes son más y menos la raíz del denominador de y entre la raíz del denominador de x.',
    ],
    zh: [
      '求渐近线',
      '渐近线经过中心：{result}。',
      '斜率是 y 项分母的算术平方根除以 x 项分母的算术平方根，再取正负。',
    ],
    hi: [
      'अनंतस्पर्शी निकालें',
      'ये केंद्र से गुज़रती हैं: {result}।',
      'इनकी ढालें y वाले हर के वर्गमूल को x वाले हर के वर्गमूल से भाग देकर, दोनों चिह्नों के साथ मिलती हैं।',
    ],
  },
  measureAxes: {
    en: [
      'Measure from the center',
      'The center is {point}. Two distances from it are given, and they fix the third.',
      'A vertex is a away, a co-vertex b and a focus c. For an ellipse, c² = a² − b². For a hyperbola, c² = a² + b².',
    ],
    es: [
      'Mide desde el centro',
      'El centro es {point}. Conocemos dos distancias desde él, y determinan la tercera.',
      'Un vértice está a distancia a, un covértice a b y un foco a c. En una elipse, c² = a² − b². En una hipérbola, c² = a² + b².',
    ],
    zh: [
      '从中心量距离',
      '中心是 {point}。已知两个距离，就能求出第三个。',
      '长半轴或实半轴是 a，另一条半轴是 b，半焦距是 c。椭圆中 c² = a² − b²；双曲线中 c² = a² + b²。',
    ],
    hi: [
      'केंद्र से दूरियाँ मापें',
      'केंद्र {point} है। उससे दो दूरियाँ दी गई हैं, जिनसे तीसरी तय होती है।',
      'शीर्ष a, सह-शीर्ष b और नाभि c दूरी पर है। दीर्घवृत्त में c² = a² − b² और अतिपरवलय में c² = a² + b²।',
    ],
  },
  measureFocalLength: {
    en: [
      'Find the vertex and p',
      'The vertex is {point}, and the step from it to the focus is p = {distance}.',
      'The vertex is halfway between the focus and the directrix. The standard form has the factor 4p.',
    ],
    es: [
      'Halla el vértice y p',
      'El vértice es {point}, y el paso de él al foco es p = {distance}.',
      'El vértice está a mitad de camino entre el foco y la directriz. La forma estándar lleva el factor 4p.',
    ],
    zh: [
      '求顶点和焦点的位置',
      '顶点是 {point}，从顶点到焦点要移动 {distance}。',
      '顶点到焦点和到准线的距离相等。标准方程的系数是这个移动量的 4 倍。',
    ],
    hi: [
      'शीर्ष और p निकालें',
      'शीर्ष {point} है, और उससे नाभि तक का खिसकाव p = {distance} है।',
      'शीर्ष नाभि और नियता के ठीक बीच में है। मानक रूप में गुणक 4p होता है।',
    ],
  },
  readAxisLines: {
    en: [
      'Read the axes',
      'Both go through the center: {result}.',
      'The first line holds the vertices and the foci. The second is perpendicular to it.',
    ],
    es: [
      'Lee los ejes',
      'Los dos pasan por el centro: {result}.',
      'La primera recta contiene los vértices y los focos. La segunda es perpendicular a ella.',
    ],
    zh: ['写出两条对称轴', '两条轴都经过中心：{result}。', '焦点在第一条直线上，第二条与它垂直。'],
    hi: [
      'अक्ष पढ़ें',
      'दोनों केंद्र से गुज़रते हैं: {result}।',
      'शीर्ष और नाभियाँ पहली रेखा पर हैं। दूसरी उस पर लंब है।',
    ],
  },
  solveForX: {
    en: [
      'Solve for x',
      'We divide by the factor on the right, and get x alone.',
      'This is the vertex form of a parabola that opens sideways.',
    ],
    es: [
      'Despeja x',
      'Dividimos entre el factor de la derecha y dejamos x sola.',
      'Esta es la forma de vértice de una parábola que abre hacia un lado.',
    ],
    zh: [
      '解出 x',
      '两边除以右边的系数，再把 x 单独放在一边。',
      '这就是开口向左或向右的抛物线的顶点式。',
    ],
    hi: [
      'x के लिए हल करें',
      'दाईं ओर के गुणक से भाग देकर x को अकेला करते हैं।',
      'यह बगल की ओर खुलने वाले परवलय का शीर्ष रूप है।',
    ],
  },
} satisfies Record<string, RuleText>;
