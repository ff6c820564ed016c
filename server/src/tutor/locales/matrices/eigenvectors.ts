import type { RuleText } from '../rule-text';

export const EIGENVECTOR_TEXT = {
  expandDeterminant: {
    en: [
      'Expand the determinant',
      'We expand the determinant along the first row, leaving out the terms that are 0.',
      'Each entry is multiplied by its minor, with alternating signs.',
    ],
    es: [
      'Desarrolla el determinante',
      'Desarrollamos el determinante por la primera fila, sin los términos que valen 0.',
      'Cada elemento se multiplica por su menor, con signos alternos.',
    ],
    zh: [
      '展开行列式',
      '按第一行展开行列式，略去等于 0 的项。',
      '每个元素乘它的余子式，符号正负相间。',
    ],
    hi: [
      'सारणिक का प्रसार करें',
      'पहली पंक्ति के अनुदिश प्रसार करते हैं और 0 वाले पद छोड़ देते हैं।',
      'हर अवयव को उसके उपसारणिक से गुणा करते हैं, और चिह्न बारी-बारी बदलते हैं।',
    ],
  },
  readEigenvalues: {
    en: [
      'Set each factor to zero',
      'A product is 0 only when one of its factors is 0. That gives the eigenvalues.',
      'The eigenvalues add up to the sum of the diagonal. A repeated one counts twice.',
    ],
    es: [
      'Iguala cada factor a cero',
      'Un producto es 0 solo si algún factor es 0. Así salen los valores propios.',
      'Los valores propios suman lo mismo que la diagonal. Uno repetido cuenta dos veces.',
    ],
    zh: [
      '令每个因式为零',
      '乘积为 0，必有一个因式为 0，由此得到特征值。',
      '特征值之和等于对角线元素之和，重根算两次。',
    ],
    hi: [
      'हर गुणनखंड को शून्य रखें',
      'गुणनफल तभी 0 होता है जब कोई गुणनखंड 0 हो। इससे आइगेन मान मिलते हैं।',
      'आइगेन मानों का योग विकर्ण के योग के बराबर होता है। दोहराया मान दो बार गिनते हैं।',
    ],
  },
  useQuadraticFormula: {
    en: [
      'Use the quadratic formula',
      'The discriminant b² − 4ac is {discriminant}, which is not a perfect square, so we use the formula.',
      'The roots are (−b ± √(b² − 4ac))/(2a). A negative discriminant gives complex eigenvalues.',
    ],
    es: [
      'Usa la fórmula cuadrática',
      'El discriminante b² − 4ac es {discriminant}, que no es un cuadrado perfecto, así que usamos la fórmula.',
      'Las raíces son (−b ± √(b² − 4ac))/(2a). Un discriminante negativo da valores propios complejos.',
    ],
    zh: [
      '用求根公式',
      '判别式 b² − 4ac 是 {discriminant}，不是完全平方数，所以用求根公式。',
      '根是 (−b ± √(b² − 4ac))/(2a)。判别式为负时，特征值是复数。',
    ],
    hi: [
      'द्विघात सूत्र लगाएँ',
      'विविक्तकर b² − 4ac, {discriminant} है जो पूर्ण वर्ग नहीं है, इसलिए सूत्र लगाते हैं।',
      'मूल (−b ± √(b² − 4ac))/(2a) हैं। विविक्तकर ऋणात्मक हो तो आइगेन मान सम्मिश्र होते हैं।',
    ],
  },
  subtractEigenvalue: {
    en: [
      'Subtract {eigenvalue} from the diagonal',
      'An eigenvector for {eigenvalue} is a non-zero vector that this matrix sends to zero.',
      'Av = λv says the same as (A − λI)v = 0.',
    ],
    es: [
      'Resta {eigenvalue} a la diagonal',
      'Un vector propio de {eigenvalue} es un vector no nulo que esta matriz convierte en cero.',
      'Av = λv equivale a (A − λI)v = 0.',
    ],
    zh: [
      '对角线上减去 {eigenvalue}',
      '属于 {eigenvalue} 的特征向量，是被这个矩阵变成零的非零向量。',
      'Av = λv 等价于 (A − λI)v = 0。',
    ],
    hi: [
      'विकर्ण में से {eigenvalue} घटाएँ',
      '{eigenvalue} का आइगेन सदिश वह शून्येतर सदिश है जिसे यह आव्यूह शून्य बना देता है।',
      'Av = λv और (A − λI)v = 0 एक ही बात कहते हैं।',
    ],
  },
  readEigenvector: {
    en: [
      'Read off an eigenvector',
      'A column without a pivot is a free variable. We choose a value for it that keeps all components whole, and the rows give the others.',
      'Any non-zero multiple of an eigenvector is an eigenvector too.',
    ],
    es: [
      'Obtén un vector propio',
      'Una columna sin pivote es una variable libre. Le damos un valor que deje enteras todas las componentes, y las filas dan las demás.',
      'Todo múltiplo no nulo de un vector propio también es un vector propio.',
    ],
    zh: [
      '写出特征向量',
      '没有主元的列对应自由变量。给它取一个使各分量都是整数的值，再由各行求出其余分量。',
      '特征向量的非零倍数仍是特征向量。',
    ],
    hi: [
      'आइगेन सदिश लिखें',
      'बिना धुरी वाला स्तंभ मुक्त चर है। उसका ऐसा मान लेते हैं कि सभी घटक पूर्णांक रहें, और पंक्तियाँ बाकी घटक देती हैं।',
      'आइगेन सदिश का हर शून्येतर गुणज भी आइगेन सदिश होता है।',
    ],
  },
  compareWithVector: {
    en: [
      'Compare with the vector',
      'The product is {eigenvalue} times the vector, so {eigenvalue} is its eigenvalue.',
      'A matrix only scales an eigenvector, and the eigenvalue is the scale factor.',
    ],
    es: [
      'Compara con el vector',
      'El producto es {eigenvalue} por el vector, así que su valor propio es {eigenvalue}.',
      'Una matriz solo multiplica un vector propio por un número, que es el valor propio.',
    ],
    zh: [
      '与原向量比较',
      '乘积是原向量的 {eigenvalue} 倍，所以特征值是 {eigenvalue}。',
      '矩阵只把特征向量伸缩，伸缩的倍数就是特征值。',
    ],
    hi: [
      'सदिश से तुलना करें',
      'गुणनफल सदिश का {eigenvalue} गुना है, इसलिए आइगेन मान {eigenvalue} है।',
      'आव्यूह आइगेन सदिश को केवल एक संख्या से गुणा करता है, और वही आइगेन मान है।',
    ],
  },
  subtractLambda: {
    en: [
      'Subtract λ from the diagonal',
      'The determinant of this matrix is the characteristic polynomial. Its zeros are the eigenvalues.',
      'A non-zero vector with Av = λv exists only when A − λI has the determinant 0.',
    ],
    es: [
      'Resta λ a la diagonal',
      'El determinante de esta matriz es el polinomio característico. Sus ceros son los valores propios.',
      'Solo existe un vector no nulo con Av = λv cuando el determinante de A − λI es 0.',
    ],
    zh: [
      '对角线上减去 λ',
      '这个矩阵的行列式是特征多项式，它的根就是特征值。',
      '只有 A − λI 的行列式为 0 时，才有非零向量满足 Av = λv。',
    ],
    hi: [
      'विकर्ण में से λ घटाएँ',
      'इस आव्यूह का सारणिक अभिलाक्षणिक बहुपद है। उसके शून्यक आइगेन मान हैं।',
      'Av = λv वाला शून्येतर सदिश तभी होता है जब A − λI का सारणिक 0 हो।',
    ],
  },
  expandPolynomial: {
    en: [
      'Expand and collect terms',
      'Multiplying out gives a polynomial in λ.',
      'Its degree equals the number of rows of the matrix.',
    ],
    es: [
      'Desarrolla y agrupa términos',
      'Al multiplicar obtenemos un polinomio en λ.',
      'Su grado es igual al número de filas de la matriz.',
    ],
    zh: ['展开并合并同类项', '展开后得到关于 λ 的多项式。', '它的次数等于矩阵的行数。'],
    hi: [
      'प्रसार करके पद जोड़ें',
      'गुणा करने पर λ में एक बहुपद मिलता है।',
      'उसकी घात आव्यूह की पंक्तियों की संख्या के बराबर है।',
    ],
  },
  factorPolynomial: {
    en: [
      'Factor the polynomial',
      'We write the left side as a product.',
      'With whole coefficients, try the divisors of the constant term. Each zero r gives a factor λ − r.',
    ],
    es: [
      'Factoriza el polinomio',
      'Escribimos el lado izquierdo como un producto.',
      'Con coeficientes enteros, prueba los divisores del término independiente. Cada cero r da un factor λ − r.',
    ],
    zh: [
      '分解因式',
      '把左边写成乘积。',
      '系数是整数时，可以试常数项的因数。每个根 r 对应一个因式 λ − r。',
    ],
    hi: [
      'बहुपद के गुणनखंड करें',
      'बाएँ पक्ष को गुणनफल के रूप में लिखते हैं।',
      'पूर्णांक गुणांक हों तो अचर पद के भाजक आज़माओ। हर शून्यक r से गुणनखंड λ − r मिलता है।',
    ],
  },
  listEigenvalues: {
    en: [
      'List the eigenvalues',
      'The solutions of the characteristic equation are the eigenvalues.',
      'Complex eigenvalues of a real matrix come in conjugate pairs.',
    ],
    es: [
      'Escribe los valores propios',
      'Las soluciones de la ecuación característica son los valores propios.',
      'Los valores propios complejos de una matriz real aparecen en pares conjugados.',
    ],
    zh: ['列出特征值', '特征方程的解就是特征值。', '实矩阵的复特征值总是共轭成对出现。'],
    hi: [
      'आइगेन मान लिखें',
      'अभिलाक्षणिक समीकरण के हल ही आइगेन मान हैं।',
      'वास्तविक आव्यूह के सम्मिश्र आइगेन मान संयुग्मी युग्मों में आते हैं।',
    ],
  },
  countMultiplicities: {
    en: [
      'Count the repeats',
      'The multiplicity of an eigenvalue is the number of times that it is a root of the characteristic polynomial.',
      'The multiplicities add up to the number of rows.',
    ],
    es: [
      'Cuenta las repeticiones',
      'La multiplicidad de un valor propio es el número de veces que es raíz del polinomio característico.',
      'Las multiplicidades suman el número de filas.',
    ],
    zh: [
      '数出重数',
      '特征值的重数就是它作为特征多项式的根出现的次数。',
      '各重数之和等于矩阵的行数。',
    ],
    hi: [
      'दोहराव गिनें',
      'आइगेन मान जितनी बार अभिलाक्षणिक बहुपद का मूल है, वही उसकी बहुलता है।',
      'बहुलताओं का योग पंक्तियों की संख्या के बराबर होता है।',
    ],
  },
} satisfies Record<string, RuleText>;
