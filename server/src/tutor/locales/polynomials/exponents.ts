import type { RuleText } from '../rule-text';

export const EXPONENT_TEXT = {
  firstPower: {
    en: [
      'Drop the exponent 1',
      '{power} is just {base}.',
      'An exponent of 1 means one copy of the base, so we do not need to write it.',
    ],
    es: [
      'Quita el exponente 1',
      '{power} es simplemente {base}.',
      'El exponente 1 indica una sola copia de la base, así que no se escribe.',
    ],
    zh: ['省略指数 1', '{power} 就是 {base}。', '指数是 1 表示底数只有一个，所以不用写。'],
    hi: [
      'घातांक 1 हटाएँ',
      '{power} बस {base} है।',
      'घातांक 1 का अर्थ है आधार एक ही बार, इसलिए इसे नहीं लिखते।',
    ],
  },
  zeroPower: {
    en: [
      'Use the zero exponent',
      'Anything except 0, raised to the power 0, is 1. So {power} is 1.',
      'A power divided by itself is 1, and subtracting its exponents gives 0. That is why an exponent of 0 means 1.',
    ],
    es: [
      'Usa el exponente cero',
      'Todo valor distinto de 0 elevado a 0 da 1. Así que {power} es 1.',
      'Una potencia entre sí misma da 1, y al restar sus exponentes queda 0. Por eso el exponente 0 da 1.',
    ],
    zh: [
      '运用零指数幂',
      '不等于 0 的数的 0 次幂都是 1，所以 {power} 是 1。',
      '一个幂除以它自己得 1，而指数相减得 0，所以 0 次幂等于 1。',
    ],
    hi: [
      'शून्य घातांक का नियम लगाएँ',
      '0 को छोड़कर किसी की भी घात 0 हो तो मान 1 होता है। इसलिए {power} का मान 1 है।',
      'किसी घात को उसी से भाग देने पर 1 मिलता है और घातांक घटाने पर 0। इसलिए घात 0 का मान 1 है।',
    ],
  },
  powerOfPower: {
    en: [
      'Multiply the exponents',
      'For a power of a power, we keep the base and multiply {inner} by {outer}.',
      '(x²)³ is three copies of x², which makes 2 times 3 copies of x. The same works for all exponents.',
    ],
    es: [
      'Multiplica los exponentes',
      'En una potencia de una potencia, dejamos la base y multiplicamos {inner} por {outer}.',
      '(x²)³ son tres copias de x², es decir, 2 por 3 copias de x. Vale igual para otros exponentes.',
    ],
    zh: [
      '指数相乘',
      '幂的乘方，底数不变，把 {inner} 和 {outer} 相乘。',
      '(x²)³ 是三个 x² 相乘，也就是 2 乘 3 个 x 相乘。其他指数也是这样。',
    ],
    hi: [
      'घातांकों को गुणा करें',
      'घात की घात में आधार वही रहता है और {inner} को {outer} से गुणा करते हैं।',
      '(x²)³ में x² तीन बार है, यानी x कुल 2 गुणा 3 बार। दूसरे घातांकों पर भी यही नियम है।',
    ],
  },
  computeExponents: {
    en: [
      'Work out the exponent',
      'We do the arithmetic in the exponent and get {result}.',
      'The base stays as it is. An exponent of 1 is not written, and an exponent of 0 makes the factor 1.',
    ],
    es: [
      'Calcula el exponente',
      'Hacemos la cuenta del exponente y queda {result}.',
      'La base no cambia. El exponente 1 no se escribe, y el exponente 0 convierte el factor en 1.',
    ],
    zh: [
      '算出指数',
      '算出指数，得到 {result}。',
      '底数不变。指数是 1 时不写，指数是 0 时这个因式等于 1。',
    ],
    hi: [
      'घातांक निकालें',
      'घातांक की गणना करने पर {result} मिलता है।',
      'आधार वही रहता है। घातांक 1 नहीं लिखते, और घातांक 0 हो तो वह गुणनखंड 1 बन जाता है।',
    ],
  },
  powerOfProduct: {
    en: [
      'Raise each factor to the power',
      'The exponent {exponent} belongs to every factor in the parentheses.',
      '(a·b)² is ab times ab. Sorting the factors gives a²b². This works for products, but never for sums.',
    ],
    es: [
      'Eleva cada factor',
      'El exponente {exponent} afecta a todos los factores del paréntesis.',
      '(a·b)² es ab por ab. Al ordenar los factores queda a²b². Vale para productos, pero no para sumas.',
    ],
    zh: [
      '每个因式分别乘方',
      '括号里的每个因式都要取 {exponent} 次幂。',
      '(a·b)² 是 ab 乘 ab，整理后是 a²b²。积可以这样算，和不可以。',
    ],
    hi: [
      'हर गुणनखंड पर घात लगाएँ',
      'घातांक {exponent} कोष्ठक के हर गुणनखंड पर लगता है।',
      '(a·b)² यानी ab गुणा ab, जो a²b² है। यह नियम गुणनफल पर चलता है, योग पर नहीं।',
    ],
  },
  powerOfQuotient: {
    en: [
      'Raise the top and bottom to the power',
      'The exponent {exponent} belongs to both the numerator and the denominator.',
      'Multiplying a fraction by itself multiplies the tops together and the bottoms together.',
    ],
    es: [
      'Eleva el numerador y el denominador',
      'El exponente {exponent} afecta al numerador y al denominador.',
      'Al multiplicar una fracción por sí misma se multiplican los numeradores entre sí y los denominadores entre sí.',
    ],
    zh: [
      '分子分母分别乘方',
      '分子和分母都要取 {exponent} 次幂。',
      '分式自乘时，分子乘分子，分母乘分母。',
    ],
    hi: [
      'अंश और हर पर घात लगाएँ',
      'घातांक {exponent} अंश और हर दोनों पर लगता है।',
      'भिन्न को उसी से गुणा करने पर अंश आपस में और हर आपस में गुणा होते हैं।',
    ],
  },
  invertBase: {
    en: [
      'Flip the fraction',
      'A negative exponent asks for the reciprocal. We flip the fraction and make the exponent positive.',
      'A negative exponent means dividing by the base, and dividing by a fraction is multiplying by its reciprocal.',
    ],
    es: [
      'Invierte la fracción',
      'Un exponente negativo pide el recíproco. Invertimos la fracción y el exponente queda positivo.',
      'Un exponente negativo indica dividir entre la base, y dividir entre una fracción es multiplicar por su recíproco.',
    ],
    zh: [
      '把分式颠倒',
      '负指数表示取倒数。把分子分母颠倒，指数就变成正的。',
      '负指数表示除以底数，而除以一个分式等于乘它的倒数。',
    ],
    hi: [
      'भिन्न को उलटें',
      'ऋणात्मक घातांक का अर्थ व्युत्क्रम है। भिन्न को उलटकर घातांक धनात्मक करते हैं।',
      'ऋणात्मक घातांक यानी आधार से भाग, और भिन्न से भाग यानी उसके व्युत्क्रम से गुणा।',
    ],
  },
  multiplyCoefficients: {
    en: [
      'Multiply the numbers',
      '{product} is {result}. We also put matching bases side by side.',
      'Factors can be multiplied in any order, so we gather the numbers in front and keep equal bases together.',
    ],
    es: [
      'Multiplica los números',
      '{product} es {result}. Además, juntamos las bases iguales.',
      'Los factores se multiplican en cualquier orden, así que ponemos los números delante y juntamos las bases iguales.',
    ],
    zh: [
      '系数相乘',
      '{product} 等于 {result}。再把底数相同的幂放在一起。',
      '因式可以按任意顺序相乘，所以把系数放在前面，把同底数幂放在一起。',
    ],
    hi: [
      'संख्याओं को गुणा करें',
      '{product} बराबर {result}। समान आधारों को साथ-साथ रखते हैं।',
      'गुणा किसी भी क्रम में हो सकता है, इसलिए संख्याएँ आगे और समान आधार साथ रखते हैं।',
    ],
  },
  productOfPowers: {
    en: [
      'Add the exponents',
      'To multiply powers of the same base, we keep the base and add the exponents.',
      'x² times x³ is 2 copies of x and then 3 more, so 5 in all. A base with no exponent counts as 1 copy.',
    ],
    es: [
      'Suma los exponentes',
      'Para multiplicar potencias de igual base, dejamos la base y sumamos los exponentes.',
      'x² por x³ son 2 copias de x y 3 más, 5 en total. Una base sin exponente cuenta como 1 copia.',
    ],
    zh: [
      '指数相加',
      '同底数幂相乘，底数不变，指数相加。',
      'x² 乘 x³ 是 2 个 x 再乘 3 个 x，一共 5 个。没写指数的，指数是 1。',
    ],
    hi: [
      'घातांकों को जोड़ें',
      'समान आधार की घातों के गुणा में आधार वही रहता है और घातांक जुड़ते हैं।',
      'x² गुणा x³ में x पहले 2 बार, फिर 3 बार, कुल 5 बार है। घातांक न लिखा हो तो वह 1 होता है।',
    ],
  },
  orderFactors: {
    en: [
      'Write the factors in the usual order',
      'We write this product as {result}.',
      'The order of factors does not change a product. Numbers go first and letters follow alphabetically, so like terms are easy to spot.',
    ],
    es: [
      'Ordena los factores',
      'Escribimos este producto como {result}.',
      'El orden de los factores no altera el producto. Primero van los números y luego las letras en orden alfabético.',
    ],
    zh: [
      '按习惯顺序写因式',
      '把这个积写成 {result}。',
      '交换因式的位置，积不变。数字在前，字母按顺序排，更容易看出同类项。',
    ],
    hi: [
      'गुणनखंडों को क्रम में लिखें',
      'इस गुणनफल को {result} लिखते हैं।',
      'क्रम बदलने से गुणनफल नहीं बदलता। पहले संख्याएँ, फिर अक्षर वर्णक्रम में लिखते हैं।',
    ],
  },
  showFirstPower: {
    en: [
      'Show the hidden exponent',
      '{base} on its own has the exponent 1.',
      'With every factor written as a power of {base}, we can work with the exponents alone.',
    ],
    es: [
      'Muestra el exponente oculto',
      '{base} sin exponente tiene exponente 1.',
      'Con cada factor escrito como potencia de {base}, basta operar con los exponentes.',
    ],
    zh: [
      '写出省略的指数',
      '单独的 {base}，指数是 1。',
      '每个因数都写成 {base} 的幂，就只需要计算指数。',
    ],
    hi: [
      'छिपा घातांक लिखें',
      'अकेले {base} का घातांक 1 है।',
      'हर गुणनखंड {base} की घात में हो तो केवल घातांकों से काम चल जाता है।',
    ],
  },
  joinBases: {
    en: [
      'Join the bases',
      'The powers all have the exponent {exponent}, so their bases can go under one exponent.',
      'This is the rule for a power of a product or quotient, read backwards.',
    ],
    es: [
      'Une las bases',
      'Todas las potencias tienen exponente {exponent}, así que sus bases pueden ir bajo un solo exponente.',
      'Es la regla de la potencia de un producto o cociente, leída al revés.',
    ],
    zh: [
      '合并底数',
      '各个幂的指数都是 {exponent}，所以底数可以写在同一个指数下。',
      '这是积或商的乘方法则的逆用。',
    ],
    hi: [
      'आधारों को मिलाएँ',
      'सभी घातों का घातांक {exponent} है, इसलिए उनके आधार एक ही घातांक के नीचे आ सकते हैं।',
      'यह गुणनफल या भागफल की घात के नियम का उलटा है।',
    ],
  },
} satisfies Record<string, RuleText>;
