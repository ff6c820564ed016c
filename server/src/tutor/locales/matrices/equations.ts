import type { RuleText } from '../rule-text';

export const MATRIX_EQUATION_TEXT = {
  isolateUnknown: {
    en: [
      'Get {name} alone',
      'We move the other terms across the equals sign and divide by the coefficient of {name}.',
      'Matrices are added and scaled like numbers, so the same moves solve the equation.',
    ],
    es: [
      'Despeja {name}',
      'Pasamos los demás términos al otro lado y dividimos entre el coeficiente de {name}.',
      'Las matrices se suman y se multiplican por un número igual que los números, así que sirven los mismos pasos.',
    ],
    zh: [
      '解出 {name}',
      '把其他项移到等号另一边，再除以 {name} 的系数。',
      '矩阵的加法和数乘与数的运算规律相同，所以解法也相同。',
    ],
    hi: [
      '{name} को अकेला करें',
      'बाकी पदों को बराबर के चिह्न की दूसरी ओर ले जाकर {name} के गुणांक से भाग देते हैं।',
      'आव्यूहों का जोड़ और अदिश गुणा संख्याओं जैसा होता है, इसलिए वही चरण काम आते हैं।',
    ],
  },
  augment: {
    en: [
      'Write the augmented matrix',
      'We put the known right side beside the coefficients, and row reduce.',
      'Row operations do not change the solutions.',
    ],
    es: [
      'Escribe la matriz ampliada',
      'Ponemos el lado derecho junto a los coeficientes y reducimos por filas.',
      'Las operaciones de fila no cambian las soluciones.',
    ],
    zh: ['写出增广矩阵', '把等号右边写在系数旁边，再作行变换。', '行变换不改变方程的解。'],
    hi: [
      'संवर्धित आव्यूह लिखें',
      'दाएँ पक्ष को गुणांकों के बगल में रखकर पंक्ति समानयन करते हैं।',
      'पंक्ति संक्रियाओं से हल नहीं बदलते।',
    ],
  },
  readSolution: {
    en: [
      'Read the solution',
      'Each unknown has its own pivot, so the solution stands to the right of the bar.',
      'Multiplying back gives the right side of the equation.',
    ],
    es: [
      'Lee la solución',
      'Cada incógnita tiene su pivote, así que la solución está a la derecha de la barra.',
      'Al multiplicar de nuevo se obtiene el lado derecho de la ecuación.',
    ],
    zh: ['读出解', '每个未知量都有主元，所以竖线右边就是解。', '代回去相乘，就得到方程的右边。'],
    hi: [
      'हल पढ़ें',
      'हर अज्ञात की अपनी धुरी है, इसलिए हल रेखा के दाईं ओर है।',
      'वापस गुणा करने पर समीकरण का दायाँ पक्ष मिलता है।',
    ],
  },
  noSolution: {
    en: [
      'Notice the impossible row',
      'One row says that 0 equals a number that is not 0, so there is no solution.',
      'No values of the unknowns can make that row true.',
    ],
    es: [
      'Observa la fila imposible',
      'Una fila dice que 0 es igual a un número distinto de 0, así que no hay solución.',
      'Ningún valor de las incógnitas cumple esa fila.',
    ],
    zh: [
      '注意矛盾的一行',
      '有一行表示 0 等于一个非零的数，所以无解。',
      '未知量取任何值都不能使这一行成立。',
    ],
    hi: [
      'असंभव पंक्ति देखें',
      'एक पंक्ति कहती है कि 0 किसी शून्येतर संख्या के बराबर है, इसलिए कोई हल नहीं है।',
      'अज्ञातों का कोई मान उस पंक्ति को सही नहीं कर सकता।',
    ],
  },
  requireOrthogonal: {
    en: [
      'Set the dot product to 0',
      'The vectors are perpendicular exactly when their dot product is 0.',
      'That gives an equation for the unknown.',
    ],
    es: [
      'Iguala el producto escalar a 0',
      'Los vectores son perpendiculares justo cuando su producto escalar es 0.',
      'Eso da una ecuación para la incógnita.',
    ],
    zh: ['令数量积为 0', '两个向量垂直，当且仅当它们的数量积为 0。', '由此得到关于未知数的方程。'],
    hi: [
      'अदिश गुणनफल को 0 रखें',
      'सदिश तभी लंबवत हैं जब उनका अदिश गुणनफल 0 हो।',
      'इससे अज्ञात के लिए एक समीकरण मिलता है।',
    ],
  },
  requireSingular: {
    en: [
      'Set the determinant to 0',
      'A matrix has no inverse exactly when its determinant is 0.',
      'That gives an equation for the unknown.',
    ],
    es: [
      'Iguala el determinante a 0',
      'Una matriz no tiene inversa justo cuando su determinante es 0.',
      'Eso da una ecuación para la incógnita.',
    ],
    zh: ['令行列式为 0', '矩阵不可逆，当且仅当它的行列式为 0。', '由此得到关于未知数的方程。'],
    hi: [
      'सारणिक को 0 रखें',
      'आव्यूह का व्युत्क्रम तभी नहीं होता जब उसका सारणिक 0 हो।',
      'इससे अज्ञात के लिए एक समीकरण मिलता है।',
    ],
  },
  equateEntries: {
    en: [
      'Compare the entries',
      'The two sides are equal, so the entries in the same position are equal.',
      'Each position gives one equation for the unknowns.',
    ],
    es: [
      'Compara los elementos',
      'Los dos lados son iguales, así que los elementos en la misma posición son iguales.',
      'Cada posición da una ecuación para las incógnitas.',
    ],
    zh: [
      '比较对应元素',
      '两边相等，所以相同位置上的元素相等。',
      '每个位置给出一个关于未知数的方程。',
    ],
    hi: [
      'अवयवों की तुलना करें',
      'दोनों पक्ष बराबर हैं, इसलिए एक ही स्थान के अवयव बराबर हैं।',
      'हर स्थान से अज्ञातों के लिए एक समीकरण मिलता है।',
    ],
  },
  equateValues: {
    en: [
      'Write the equation',
      'We set the two values equal.',
      'What is left is an ordinary equation for the unknown.',
    ],
    es: [
      'Escribe la ecuación',
      'Igualamos los dos valores.',
      'Lo que queda es una ecuación corriente para la incógnita.',
    ],
    zh: ['列出方程', '令两个值相等。', '剩下的是一个关于未知数的普通方程。'],
    hi: ['समीकरण लिखें', 'दोनों मानों को बराबर रखते हैं।', 'अब अज्ञात के लिए एक साधारण समीकरण बचता है।'],
  },
  multiplyByInverses: {
    en: [
      'Get {name} alone',
      'We undo each matrix next to {name} by multiplying both sides by its inverse.',
      'The order of a product matters, so each inverse goes on the side where its matrix stands.',
    ],
    es: [
      'Despeja {name}',
      'Quitamos cada matriz junto a {name} multiplicando ambos lados por su inversa.',
      'El orden de un producto importa, así que cada inversa va del lado en que está su matriz.',
    ],
    zh: [
      '解出 {name}',
      '两边同乘逆矩阵，消去 {name} 旁边的矩阵。',
      '矩阵乘法不能交换顺序，所以矩阵在哪一侧，就在哪一侧乘它的逆。',
    ],
    hi: [
      '{name} को अकेला करें',
      'दोनों पक्षों को व्युत्क्रम से गुणा करके {name} के साथ वाले हर आव्यूह को हटाते हैं।',
      'गुणनफल में क्रम मायने रखता है, इसलिए व्युत्क्रम उसी ओर लगता है जिस ओर उसका आव्यूह है।',
    ],
  },
  compareSides: {
    en: [
      'Compare the two sides',
      'We compare the two results entry by entry.',
      'Two matrices are equal only when they have the same size and the same entries.',
    ],
    es: [
      'Compara los dos lados',
      'Comparamos los dos resultados elemento a elemento.',
      'Dos matrices son iguales solo si tienen el mismo tamaño y los mismos elementos.',
    ],
    zh: ['比较两边', '逐个比较两个结果的元素。', '大小相同且对应元素都相等，两个矩阵才相等。'],
    hi: [
      'दोनों पक्षों की तुलना करें',
      'दोनों परिणामों के अवयवों की एक-एक करके तुलना करते हैं।',
      'दो आव्यूह तभी बराबर हैं जब उनकी कोटि और अवयव समान हों।',
    ],
  },
} satisfies Record<string, RuleText>;
