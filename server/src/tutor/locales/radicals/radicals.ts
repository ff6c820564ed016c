import type { RuleText } from '../rule-text';

export const RADICAL_TEXT = {
  findSquareFactor: {
    en: [
      'Find the largest square factor',
      '{perfect} is a perfect square, so we write the inside as {perfect} times {rest}.',
      'Perfect squares are numbers like 4, 9, 16 and 25, and letters with even exponents. Their roots come out exactly.',
    ],
    es: [
      'Busca el mayor factor cuadrado',
      '{perfect} es un cuadrado perfecto, así que escribimos el radicando como {perfect} por {rest}.',
      'Son cuadrados perfectos 4, 9, 16, 25 y las letras con exponente par. Sus raíces son exactas.',
    ],
    zh: [
      '找出最大的平方因数',
      '{perfect} 是完全平方，所以把被开方数写成 {perfect} 乘 {rest}。',
      '4、9、16、25 和指数为偶数的字母都是完全平方，可以开得尽。',
    ],
    hi: [
      'सबसे बड़ा वर्ग गुणनखंड खोजें',
      '{perfect} पूर्ण वर्ग है, इसलिए अंदर की राशि को {perfect} गुणा {rest} लिखते हैं।',
      '4, 9, 16, 25 और सम घातांक वाले अक्षर पूर्ण वर्ग हैं। इनका वर्गमूल पूरा निकलता है।',
    ],
  },
  findPowerFactor: {
    en: [
      'Find the largest perfect power',
      '{perfect} is made of {index} equal factors, so we write the inside as {perfect} times {rest}.',
      'With an index of {index}, every group of {index} equal factors can leave the radical as one factor.',
    ],
    es: [
      'Busca la mayor potencia exacta',
      '{perfect} tiene {index} factores iguales, así que escribimos el radicando como {perfect} por {rest}.',
      'Con índice {index}, cada grupo de {index} factores iguales sale del radical como un solo factor.',
    ],
    zh: [
      '找出能开得尽的因式',
      '{perfect} 是 {index} 个相同因式的积，所以把被开方数写成 {perfect} 乘 {rest}。',
      '根指数是 {index} 时，每 {index} 个相同的因式可以移出一个到根号外。',
    ],
    hi: [
      'सबसे बड़ी पूर्ण घात खोजें',
      '{perfect} में {index} बराबर गुणनखंड हैं, इसलिए अंदर की राशि को {perfect} गुणा {rest} लिखते हैं।',
      'करणी घात {index} हो तो {index} बराबर गुणनखंडों का हर समूह एक बनकर बाहर आता है।',
    ],
  },
  splitProduct: {
    en: [
      'Split the radical',
      'The root of a product is the product of the roots.',
      'Giving each factor its own radical lets us work out the exact one and keep the other.',
    ],
    es: [
      'Separa el radical',
      'La raíz de un producto es el producto de las raíces.',
      'Con un radical para cada factor, calculamos la raíz exacta y dejamos la otra.',
    ],
    zh: ['拆开根号', '积的方根等于方根的积。', '每个因式各带一个根号，就能先算出开得尽的那个。'],
    hi: [
      'करणी को अलग करें',
      'गुणनफल का मूल, मूलों का गुणनफल होता है।',
      'हर गुणनखंड की अलग करणी बनाकर पूरा मूल निकाल लेते हैं और दूसरी रहने देते हैं।',
    ],
  },
  takeRoot: {
    en: [
      'Take the exact root',
      '{root} is {extracted}.',
      '{extracted} raised to the power {index} gives {perfect}. For a letter, we divide its exponent by {index}.',
    ],
    es: [
      'Calcula la raíz exacta',
      '{root} es {extracted}.',
      '{extracted} elevado a {index} da {perfect}. En una letra, dividimos su exponente entre {index}.',
    ],
    zh: [
      '开出方根',
      '{root} 等于 {extracted}。',
      '{extracted} 的 {index} 次方是 {perfect}。对于字母，把指数除以 {index}。',
    ],
    hi: [
      'पूरा मूल निकालें',
      '{root} बराबर {extracted}।',
      '{extracted} की घात {index} से {perfect} मिलता है। अक्षर के घातांक को {index} से भाग देते हैं।',
    ],
  },
  takeRootWithBars: {
    en: [
      'Take the exact root',
      '{root} is {extracted}. An even root is never negative, so we need absolute value bars.',
      'If x is −3, then √(x²) is 3, not −3. The bars can be dropped only when the variables are known not to be negative.',
    ],
    es: [
      'Calcula la raíz exacta',
      '{root} es {extracted}. Una raíz par nunca es negativa, así que usamos valor absoluto.',
      'Si x es −3, √(x²) es 3, no −3. Las barras solo se quitan si sabemos que las variables no son negativas.',
    ],
    zh: [
      '开出方根',
      '{root} 等于 {extracted}。偶次方根不能为负，所以要加绝对值。',
      'x 是 −3 时，√(x²) 是 3 而不是 −3。只有知道字母不为负时才能去掉绝对值。',
    ],
    hi: [
      'पूरा मूल निकालें',
      '{root} बराबर {extracted}। सम मूल कभी ऋणात्मक नहीं होता, इसलिए निरपेक्ष मान लगाते हैं।',
      'x का मान −3 हो तो √(x²) का मान 3 है, −3 नहीं। चर ऋणात्मक न हों, तभी निरपेक्ष मान हटा सकते हैं।',
    ],
  },
  useMagnitude: {
    en: [
      'Use an absolute value',
      '{base} could be negative, but an even power ignores its sign. So we use its absolute value.',
      'An even root is never negative. The bars keep that true after we multiply the exponents.',
    ],
    es: [
      'Usa el valor absoluto',
      '{base} podría ser negativo, pero una potencia par ignora el signo. Por eso usamos su valor absoluto.',
      'Una raíz par nunca es negativa. Las barras lo garantizan al multiplicar los exponentes.',
    ],
    zh: [
      '加上绝对值',
      '{base} 可能是负数，而偶次幂与符号无关，所以用它的绝对值。',
      '偶次方根不能为负，加上绝对值后，指数相乘的结果才正确。',
    ],
    hi: [
      'निरपेक्ष मान लगाएँ',
      '{base} ऋणात्मक हो सकता है, पर सम घात पर चिह्न का असर नहीं होता। इसलिए इसका निरपेक्ष मान लेते हैं।',
      'सम मूल कभी ऋणात्मक नहीं होता। निरपेक्ष मान से घातांक गुणा करने के बाद भी यह सच रहता है।',
    ],
  },
  removeBars: {
    en: [
      'Drop the absolute value bars',
      'An even power is never negative, so the bars are not needed.',
      'A number and its opposite have the same even power.',
    ],
    es: [
      'Quita el valor absoluto',
      'Una potencia par nunca es negativa, así que sobran las barras.',
      'Un número y su opuesto tienen la misma potencia par.',
    ],
    zh: ['去掉绝对值', '偶次幂不会是负数，所以不需要绝对值。', '互为相反数的两个数，偶次幂相同。'],
    hi: [
      'निरपेक्ष मान हटाएँ',
      'सम घात कभी ऋणात्मक नहीं होती, इसलिए निरपेक्ष मान की ज़रूरत नहीं।',
      'किसी संख्या और उसके विपरीत की सम घात बराबर होती है।',
    ],
  },
  moveSign: {
    en: [
      'Move the minus sign outside',
      'An odd root of a negative is negative.',
      'An odd number of negative factors multiplies to a negative, so the sign can leave the radical.',
    ],
    es: [
      'Saca el signo menos',
      'La raíz impar de un negativo es negativa.',
      'Un número impar de factores negativos da un producto negativo, así que el signo sale del radical.',
    ],
    zh: [
      '把负号移到根号外',
      '负数的奇次方根是负数。',
      '奇数个负数相乘得负数，所以负号可以移到根号外。',
    ],
    hi: [
      'ऋण चिह्न बाहर लाएँ',
      'ऋणात्मक का विषम मूल ऋणात्मक होता है।',
      'विषम संख्या में ऋणात्मक गुणनखंडों का गुणनफल ऋणात्मक होता है, इसलिए चिह्न बाहर आ सकता है।',
    ],
  },
  splitQuotient: {
    en: [
      'Take the root of the top and bottom',
      'The root of a fraction is the root of its numerator over the root of its denominator. For an even root, we take both as positive.',
      'A power of a fraction works on the top and bottom separately, and so does a root.',
    ],
    es: [
      'Separa la raíz del numerador y del denominador',
      'La raíz de una fracción es la raíz del numerador entre la del denominador. Si el índice es par, tomamos ambos como positivos.',
      'Una potencia actúa por separado arriba y abajo, y una raíz también.',
    ],
    zh: [
      '分子分母分别开方',
      '商的方根等于分子的方根除以分母的方根。开偶次方时，分子和分母都取正数。',
      '乘方时分子分母分别乘方，开方也一样。',
    ],
    hi: [
      'अंश और हर का मूल लें',
      'भिन्न का मूल, अंश का मूल बटा हर का मूल होता है। सम मूल के लिए हम दोनों को धनात्मक मानते हैं।',
      'घात की तरह मूल भी अंश और हर पर अलग-अलग लगता है।',
    ],
  },
  undoRoot: {
    en: [
      'Undo the root',
      '{power} is {radicand}.',
      'A root and the matching power undo each other, so only what was inside remains.',
    ],
    es: [
      'Cancela la raíz',
      '{power} es {radicand}.',
      'Una raíz y su potencia se deshacen entre sí, y queda solo el radicando.',
    ],
    zh: ['去掉根号', '{power} 等于 {radicand}。', '开方和相应的乘方互为逆运算，只剩下被开方数。'],
    hi: [
      'मूल हटाएँ',
      '{power} बराबर {radicand}।',
      'मूल और उसी की घात एक-दूसरे को काटते हैं, इसलिए अंदर की राशि बचती है।',
    ],
  },
  movePowerInside: {
    en: [
      'Move the exponent inside the radical',
      'We can raise to the power first and take the root afterwards.',
      'Multiplying equal radicals multiplies what is inside them.',
    ],
    es: [
      'Mete el exponente en el radical',
      'Podemos elevar primero y sacar la raíz después.',
      'Al multiplicar radicales iguales se multiplican sus radicandos.',
    ],
    zh: ['把指数移到根号内', '可以先乘方，再开方。', '相同的根式相乘，就是把被开方数相乘。'],
    hi: [
      'घातांक को करणी के अंदर ले जाएँ',
      'पहले घात लगाकर बाद में मूल ले सकते हैं।',
      'बराबर करणियों को गुणा करने पर अंदर की राशियाँ गुणा होती हैं।',
    ],
  },
  splitMagnitude: {
    en: [
      'Take out what is never negative',
      'The absolute value of a product is the product of the absolute values, and {outside} is never negative.',
      'The bars only matter for factors that can be negative.',
    ],
    es: [
      'Saca lo que nunca es negativo',
      'El valor absoluto de un producto es el producto de los valores absolutos, y {outside} nunca es negativo.',
      'Las barras solo importan en los factores que pueden ser negativos.',
    ],
    zh: [
      '把非负的因式移出',
      '积的绝对值等于绝对值的积，而 {outside} 不会是负数。',
      '只有可能为负的因式才需要绝对值符号。',
    ],
    hi: [
      'जो कभी ऋणात्मक नहीं, उसे बाहर लें',
      'गुणनफल का निरपेक्ष मान, निरपेक्ष मानों का गुणनफल है, और {outside} कभी ऋणात्मक नहीं होता।',
      'निरपेक्ष मान केवल उन गुणनखंडों के लिए ज़रूरी है जो ऋणात्मक हो सकते हैं।',
    ],
  },
  keepPositiveValue: {
    en: [
      'Drop the absolute value bars',
      '{operand} is positive, so it equals its absolute value.',
      'A decimal estimate shows the sign of the number inside the bars.',
    ],
    es: [
      'Quita las barras de valor absoluto',
      '{operand} es positivo, así que es igual a su valor absoluto.',
      'Una estimación decimal muestra el signo del número entre las barras.',
    ],
    zh: [
      '去掉绝对值符号',
      '{operand} 是正数，它的绝对值是它本身。',
      '估算一下，就能知道绝对值里的数的符号。',
    ],
    hi: [
      'निरपेक्ष मान के चिह्न हटाएँ',
      '{operand} धनात्मक है, इसलिए यह अपने निरपेक्ष मान के बराबर है।',
      'दशमलव अनुमान से अंदर की संख्या का चिह्न पता चलता है।',
    ],
  },
  negateNegativeValue: {
    en: [
      'Take the opposite',
      '{operand} is negative, so its absolute value is its opposite.',
      'A decimal estimate shows the sign of the number inside the bars.',
    ],
    es: [
      'Toma el opuesto',
      '{operand} es negativo, así que su valor absoluto es su opuesto.',
      'Una estimación decimal muestra el signo del número entre las barras.',
    ],
    zh: [
      '取相反数',
      '{operand} 是负数，它的绝对值是它的相反数。',
      '估算一下，就能知道绝对值里的数的符号。',
    ],
    hi: [
      'विपरीत लें',
      '{operand} ऋणात्मक है, इसलिए इसका निरपेक्ष मान इसका विपरीत है।',
      'दशमलव अनुमान से अंदर की संख्या का चिह्न पता चलता है।',
    ],
  },
} satisfies Record<string, RuleText>;
