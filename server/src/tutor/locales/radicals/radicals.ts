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
      'The root of a fraction is the root of its numerator over the root of its denominator.',
      'A power of a fraction works on the top and bottom separately, and so does a root.',
    ],
    es: [
      'Separa la raíz del numerador y del denominador',
      'La raíz de una fracción es la raíz del numerador entre la del denominador.',
      'Una potencia actúa por separado arriba y abajo, y una raíz también.',
    ],
    zh: [
      '分子分母分别开方',
      '商的方根等于分子的方根除以分母的方根。',
      '乘方时分子分母分别乘方，开方也一样。',
    ],
    hi: [
      'अंश और हर का मूल लें',
      'भिन्न का मूल, अंश का मूल बटा हर का मूल होता है।',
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
  multiplyRoots: {
    en: [
      'Multiply under one radical',
      'The roots have the same index, so they join under one radical. Numbers outside multiply outside.',
      'The product of two roots is the root of the product.',
    ],
    es: [
      'Multiplica en un solo radical',
      'Las raíces tienen el mismo índice, así que se unen en un radical. Los números de fuera se multiplican fuera.',
      'El producto de dos raíces es la raíz del producto.',
    ],
    zh: [
      '合并到一个根号下',
      '根指数相同，可以写在一个根号下。根号外的系数在外面相乘。',
      '方根的积等于积的方根。',
    ],
    hi: [
      'एक करणी में गुणा करें',
      'दोनों मूलों की घात समान है, इसलिए एक करणी में आते हैं। बाहर की संख्याएँ बाहर गुणा होती हैं।',
      'दो मूलों का गुणनफल, गुणनफल का मूल होता है।',
    ],
  },
  multiplyRadicands: {
    en: [
      'Multiply inside the radical',
      'The product inside is {product}.',
      'We multiply the numbers and add the exponents of matching letters. The radical sign stays.',
    ],
    es: [
      'Multiplica dentro del radical',
      'El producto de dentro es {product}.',
      'Multiplicamos los números y sumamos los exponentes de las letras iguales. El radical se queda.',
    ],
    zh: ['算出根号内的积', '根号内的积是 {product}。', '系数相乘，相同字母的指数相加，根号不变。'],
    hi: [
      'करणी के अंदर गुणा करें',
      'अंदर का गुणनफल {product} है।',
      'संख्याएँ गुणा करते हैं और समान अक्षरों के घातांक जोड़ते हैं। करणी बनी रहती है।',
    ],
  },
  divideRoots: {
    en: [
      'Divide under one radical',
      'The two radicands share a factor, so we write them as one fraction under one radical.',
      'The quotient of two roots is the root of the quotient, and that fraction can be reduced.',
    ],
    es: [
      'Divide en un solo radical',
      'Los radicandos comparten un factor, así que los escribimos como una fracción en un solo radical.',
      'El cociente de dos raíces es la raíz del cociente, y esa fracción se puede simplificar.',
    ],
    zh: [
      '合并到一个根号下相除',
      '两个被开方数有公因式，把它们写成一个根号下的分式。',
      '方根的商等于商的方根，这样就可以约分。',
    ],
    hi: [
      'एक करणी में भाग दें',
      'अंदर की दोनों राशियों में साझा गुणनखंड है, इसलिए इन्हें एक करणी में भिन्न बनाकर लिखते हैं।',
      'दो मूलों का भागफल, भागफल का मूल है, और वह भिन्न सरल हो सकती है।',
    ],
  },
  rationalize: {
    en: [
      'Rationalize the denominator',
      'We multiply the top and bottom by {multiplier}, so the root below will come out exactly.',
      'Multiplying the top and bottom by the same amount is multiplying by 1. Simplest form has no radical in the denominator.',
    ],
    es: [
      'Racionaliza el denominador',
      'Multiplicamos arriba y abajo por {multiplier}, para que la raíz de abajo sea exacta.',
      'Multiplicar arriba y abajo por lo mismo es multiplicar por 1. La forma más simple no tiene radicales en el denominador.',
    ],
    zh: [
      '分母有理化',
      '分子分母同乘 {multiplier}，分母就能开得尽。',
      '分子分母同乘一个式子，相当于乘 1。最简形式的分母里不含根号。',
    ],
    hi: [
      'हर का परिमेयकरण करें',
      'अंश और हर को {multiplier} से गुणा करते हैं, ताकि नीचे का मूल पूरा निकले।',
      'अंश और हर को एक ही राशि से गुणा करना 1 से गुणा करना है। सरलतम रूप में हर में करणी नहीं होती।',
    ],
  },
  multiplyByImaginaryUnit: {
    en: [
      'Multiply the top and bottom by i',
      'This puts i² in the denominator, which is a real number.',
      'Standard form has no i in the denominator. Multiplying the top and bottom by the same amount keeps the value.',
    ],
    es: [
      'Multiplica arriba y abajo por i',
      'Así queda i² en el denominador, que es un número real.',
      'La forma estándar no tiene i en el denominador. Multiplicar arriba y abajo por lo mismo conserva el valor.',
    ],
    zh: [
      '分子分母同乘 i',
      '这样分母里出现 i²，它是实数。',
      '标准形式的分母里不含 i。分子分母同乘一个数，值不变。',
    ],
    hi: [
      'अंश और हर को i से गुणा करें',
      'इससे हर में i² आता है, जो वास्तविक संख्या है।',
      'मानक रूप में हर में i नहीं होता। अंश और हर को एक ही राशि से गुणा करने पर मान नहीं बदलता।',
    ],
  },
  multiplyByConjugate: {
    en: [
      'Multiply by the conjugate',
      'We multiply the top and bottom by {conjugate}, which is the denominator with its middle sign changed.',
      'The denominator becomes a difference of squares, and squaring removes a square root or an i.',
    ],
    es: [
      'Multiplica por el conjugado',
      'Multiplicamos arriba y abajo por {conjugate}, que es el denominador con el signo del medio cambiado.',
      'El denominador pasa a ser una diferencia de cuadrados, y el cuadrado elimina la raíz o la i.',
    ],
    zh: [
      '同乘共轭式',
      '分子分母同乘 {conjugate}，也就是把分母中间的符号变一下。',
      '分母变成平方差，平方以后根号或 i 就消失了。',
    ],
    hi: [
      'संयुग्मी से गुणा करें',
      'अंश और हर को {conjugate} से गुणा करते हैं, जो हर का बीच का चिह्न बदलकर मिलता है।',
      'हर वर्गों का अंतर बन जाता है, और वर्ग करने से वर्गमूल या i हट जाता है।',
    ],
  },
  factorNumerator: {
    en: [
      'Factor the numerator',
      'We take {factor} out of every term on top, since the denominator has that factor too.',
      'Only factors can cancel, so the whole numerator has to be written as a product first.',
    ],
    es: [
      'Factoriza el numerador',
      'Sacamos {factor} de todos los términos de arriba, porque el denominador también tiene ese factor.',
      'Solo se cancelan factores, así que primero hay que escribir el numerador como producto.',
    ],
    zh: [
      '分子提公因数',
      '分子各项都提出 {factor}，因为分母也有这个因数。',
      '只有因式才能约分，所以要先把分子写成积。',
    ],
    hi: [
      'अंश से गुणनखंड निकालें',
      'ऊपर के हर पद से {factor} बाहर निकालते हैं, क्योंकि नीचे भी यही गुणनखंड है।',
      'केवल गुणनखंड कटते हैं, इसलिए पहले पूरे अंश को गुणनफल में लिखना होता है।',
    ],
  },
  negateBothParts: {
    en: [
      'Make the denominator positive',
      'We multiply the top and bottom by −1, so every sign flips.',
      'Multiplying the top and bottom by the same number keeps the value of a fraction.',
    ],
    es: [
      'Haz positivo el denominador',
      'Multiplicamos arriba y abajo por −1, así que cambian todos los signos.',
      'Multiplicar arriba y abajo por el mismo número no cambia el valor de una fracción.',
    ],
    zh: [
      '把分母化为正数',
      '分子、分母同乘 −1，各项都变号。',
      '分子和分母同乘一个不为 0 的数，分数的值不变。',
    ],
    hi: [
      'हर को धनात्मक बनाएँ',
      'अंश और हर को −1 से गुणा करते हैं, इसलिए हर चिह्न बदल जाता है।',
      'अंश और हर को एक ही संख्या से गुणा करने पर भिन्न का मान नहीं बदलता।',
    ],
  },
  reduceIndex: {
    en: [
      'Reduce the index',
      '{radicand} is {power}, so we divide that exponent and the index by {factor}.',
      'A root is a fractional exponent, and that fraction can be reduced like any other.',
    ],
    es: [
      'Simplifica el índice',
      '{radicand} es {power}, así que dividimos ese exponente y el índice entre {factor}.',
      'Una raíz es un exponente fraccionario, y esa fracción se simplifica como cualquier otra.',
    ],
    zh: [
      '约简根指数',
      '{radicand} 就是 {power}，把这个指数和根指数同时除以 {factor}。',
      '方根就是分数指数，这个分数也可以约分。',
    ],
    hi: [
      'करणी घात को सरल करें',
      '{radicand} बराबर {power}, इसलिए उस घातांक और करणी घात को {factor} से भाग देते हैं।',
      'मूल एक भिन्न घातांक है, और वह भिन्न भी सरल हो सकती है।',
    ],
  },
  squareTerms: {
    en: [
      'Work out the squares',
      '{firstSquare} is {first}, and {secondSquare} is {second}.',
      'Squaring undoes a square root, and i² is −1. That is why the conjugate works.',
    ],
    es: [
      'Calcula los cuadrados',
      '{firstSquare} es {first}, y {secondSquare} es {second}.',
      'El cuadrado deshace la raíz cuadrada, e i² es −1. Por eso sirve el conjugado.',
    ],
    zh: [
      '算出平方',
      '{firstSquare} 得 {first}，{secondSquare} 得 {second}。',
      '平方能去掉二次根号，而 i² 等于 −1，所以要乘共轭式。',
    ],
    hi: [
      'वर्ग निकालें',
      '{firstSquare} होता है {first}, और {secondSquare} होता है {second}।',
      'वर्ग करने से वर्गमूल हटता है, और i² बराबर −1। इसीलिए संयुग्मी काम आता है।',
    ],
  },
} satisfies Record<string, RuleText>;
