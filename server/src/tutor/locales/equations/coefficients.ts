import type { RuleText } from '../rule-text';

export const COEFFICIENT_TEXT = {
  substituteSolutions: {
    en: [
      'Put in the given values',
      'The given values make the equation true, so we put them in.',
      'A root, a point of a graph or a function value gives a true equation when it is substituted.',
    ],
    es: [
      'Sustituye los valores dados',
      'Los valores dados cumplen la ecuación, así que los sustituimos.',
      'Una raíz, un punto de la gráfica o un valor de la función da una igualdad verdadera al sustituirlo.',
    ],
    zh: [
      '代入已知的值',
      '已知的值使方程成立，把它们代入。',
      '把根、图象上的点或函数值代入，等式一定成立。',
    ],
    hi: [
      'दिए गए मान रखें',
      'दिए गए मान समीकरण को संतुष्ट करते हैं, इसलिए हम उन्हें रखते हैं।',
      'मूल, आलेख का बिंदु या फलन का मान रखने पर समीकरण सत्य होता है।',
    ],
  },
  returnToEquation: {
    en: [
      'Go back to the equation',
      'The given root fits. The coefficients will give us the other one.',
      'The coefficients of a quadratic fix the sum of its two roots.',
    ],
    es: [
      'Vuelve a la ecuación',
      'La raíz dada cumple la ecuación. Los coeficientes nos darán la otra.',
      'Los coeficientes de una cuadrática determinan la suma de sus dos raíces.',
    ],
    zh: [
      '回到原方程',
      '已知的根满足方程。利用系数可以求出另一个根。',
      '一元二次方程的系数决定两根之和。',
    ],
    hi: [
      'समीकरण पर लौटें',
      'दिया गया मूल सही है। गुणांकों से दूसरा मूल मिलेगा।',
      'द्विघात के गुणांक उसके दोनों मूलों का योग तय करते हैं।',
    ],
  },
  findRootSum: {
    en: [
      'Find the sum of the roots',
      'The two roots add up to −b/a.',
      'Multiplying out a(x − r)(x − s) gives −a(r + s) as the coefficient of x.',
    ],
    es: [
      'Halla la suma de las raíces',
      'Las dos raíces suman −b/a.',
      'Al desarrollar a(x − r)(x − s), el coeficiente de x es −a(r + s).',
    ],
    zh: ['求两根之和', '两根之和等于 −b/a。', '展开 a(x − r)(x − s)，一次项系数是 −a(r + s)。'],
    hi: [
      'मूलों का योग निकालें',
      'दोनों मूलों का योग −b/a होता है।',
      'a(x − r)(x − s) का प्रसार करने पर x का गुणांक −a(r + s) मिलता है।',
    ],
  },
  findRootProduct: {
    en: [
      'Find the product of the roots',
      'The two roots multiply to c/a.',
      'Multiplying out a(x − r)(x − s) gives a · r · s as the constant term.',
    ],
    es: [
      'Halla el producto de las raíces',
      'El producto de las dos raíces es c/a.',
      'Al desarrollar a(x − r)(x − s), el término constante es a · r · s.',
    ],
    zh: ['求两根之积', '两根之积等于 c/a。', '展开 a(x − r)(x − s)，常数项是 a · r · s。'],
    hi: [
      'मूलों का गुणनफल निकालें',
      'दोनों मूलों का गुणनफल c/a होता है।',
      'a(x − r)(x − s) का प्रसार करने पर अचर पद a · r · s मिलता है।',
    ],
  },
  subtractGivenRoot: {
    en: [
      'Subtract the root we know',
      'The roots add up to {sum} and one of them is {root}, so we subtract to get the other.',
      'Taking one part from a sum leaves the other part.',
    ],
    es: [
      'Resta la raíz conocida',
      'Las raíces suman {sum} y una de ellas es {root}, así que restamos para obtener la otra.',
      'Al quitar un sumando de una suma queda el otro.',
    ],
    zh: [
      '减去已知的根',
      '两根之和是 {sum}，其中一个根是 {root}，相减就得到另一个根。',
      '和减去一个加数，等于另一个加数。',
    ],
    hi: [
      'ज्ञात मूल घटाएँ',
      'मूलों का योग {sum} है और एक मूल {root} है, इसलिए घटाने पर दूसरा मिलता है।',
      'योग में से एक भाग घटाने पर दूसरा भाग बचता है।',
    ],
  },
  requireDiscriminantSign: {
    en: [
      'Use the sign of the discriminant',
      'The coefficients are {a}, {b} and {c}. The roots are of the kind we want when the discriminant D satisfies {condition}.',
      'A positive discriminant gives two different real roots, 0 gives one, and a negative one gives none.',
    ],
    es: [
      'Usa el signo del discriminante',
      'Los coeficientes son {a}, {b} y {c}. Las raíces son del tipo pedido cuando el discriminante D cumple {condition}.',
      'Un discriminante positivo da dos raíces reales distintas, 0 da una y uno negativo no da ninguna.',
    ],
    zh: [
      '利用判别式的符号',
      '三个系数是 {a}、{b} 和 {c}。当判别式 D 满足 {condition} 时，根的情况符合要求。',
      '判别式为正有两个不相等的实数根，为 0 有两个相等的实数根，为负没有实数根。',
    ],
    hi: [
      'विविक्तकर के चिह्न का उपयोग करें',
      'गुणांक {a}, {b} और {c} हैं। विविक्तकर D के लिए {condition} होने पर मूल माँगे गए प्रकार के होते हैं।',
      'धनात्मक विविक्तकर से दो भिन्न वास्तविक मूल मिलते हैं, 0 से एक, और ऋणात्मक से कोई नहीं।',
    ],
  },
  concludeEqualRoots: {
    en: [
      'Write the answer',
      'We keep every value that makes the discriminant 0: {result}.',
      'With a discriminant of 0, the two roots are the same number.',
    ],
    es: [
      'Escribe la respuesta',
      'Nos quedamos con cada valor que anula el discriminante: {result}.',
      'Si el discriminante es 0, las dos raíces son el mismo número.',
    ],
    zh: ['写出答案', '写出使判别式为 0 的所有值：{result}。', '判别式为 0 时，两个根相等。'],
    hi: [
      'उत्तर लिखें',
      'विविक्तकर को 0 बनाने वाला हर मान लेते हैं: {result}।',
      'विविक्तकर 0 होने पर दोनों मूल बराबर होते हैं।',
    ],
  },
  writeFromSumAndProduct: {
    en: [
      'Use the sum and the product',
      'The pattern is x², minus the sum times x, plus the product. Here the sum is {sum} and the product is {product}.',
      'Multiplying out (x − r)(x − s) gives x² − (r + s)x + r · s.',
    ],
    es: [
      'Usa la suma y el producto',
      'El patrón es x², menos la suma por x, más el producto. Aquí la suma es {sum} y el producto es {product}.',
      'Al desarrollar (x − r)(x − s) se obtiene x² − (r + s)x + r · s.',
    ],
    zh: [
      '利用两根的和与积',
      '用 x² 减去两根之和 {sum} 乘 x，再加上两根之积 {product}。',
      '展开 (x − r)(x − s) 得 x² − (r + s)x + r · s。',
    ],
    hi: [
      'योग और गुणनफल का उपयोग करें',
      'हम x² में से योग {sum} गुणा x घटाते हैं, और गुणनफल {product} जोड़ते हैं।',
      '(x − r)(x − s) का प्रसार x² − (r + s)x + r · s है।',
    ],
  },
} satisfies Record<string, RuleText>;
