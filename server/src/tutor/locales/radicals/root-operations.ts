import type { RuleText } from '../rule-text';

export const ROOT_OPERATION_TEXT = {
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
  rationalizeNumerator: {
    en: [
      'Multiply the top and bottom',
      'We multiply the numerator and the denominator by {multiplier}, which clears the root from the numerator.',
      'Multiplying both by the same amount keeps the value of the fraction.',
    ],
    es: [
      'Multiplica arriba y abajo',
      'Multiplicamos numerador y denominador por {multiplier}, lo que quita la raíz del numerador.',
      'Multiplicar ambos por lo mismo conserva el valor de la fracción.',
    ],
    zh: [
      '分子分母同乘',
      '分子和分母同乘 {multiplier}，去掉分子中的根号。',
      '分子分母同乘一个式子，分数的值不变。',
    ],
    hi: [
      'अंश और हर को गुणा करें',
      'अंश और हर को {multiplier} से गुणा करते हैं, जिससे अंश का मूल हट जाता है।',
      'दोनों को एक ही राशि से गुणा करने पर भिन्न का मान नहीं बदलता।',
    ],
  },
  recognizePower: {
    en: [
      'Spot a perfect power',
      'What is under the root equals {power}.',
      'Multiply the power out to check it.',
    ],
    es: [
      'Reconoce una potencia perfecta',
      'Lo que hay bajo la raíz es igual a {power}.',
      'Desarrolla la potencia para comprobarlo.',
    ],
    zh: ['认出完全乘方', '根号下的式子等于 {power}。', '把这个乘方展开就可以验证。'],
    hi: ['पूर्ण घात पहचानें', 'मूल के अंदर का व्यंजक {power} के बराबर है।', 'जाँचने के लिए घात का प्रसार करें।'],
  },
  takePositiveBase: {
    en: [
      'Take the root',
      '{base} is positive, so it is the square root of its own square.',
      'A square root undoes the square of a positive number.',
    ],
    es: [
      'Saca la raíz',
      '{base} es positivo, así que es la raíz cuadrada de su propio cuadrado.',
      'La raíz cuadrada deshace el cuadrado de un número positivo.',
    ],
    zh: [
      '开平方',
      '{base} 是正数，所以它就是自己平方的算术平方根。',
      '对正数先平方再开平方，得到原来的数。',
    ],
    hi: [
      'वर्गमूल लें',
      '{base} धनात्मक है, इसलिए यह अपने वर्ग का वर्गमूल है।',
      'वर्गमूल किसी धनात्मक संख्या के वर्ग को उलट देता है।',
    ],
  },
  completeCubes: {
    en: [
      'Multiply to make cubes',
      'With a = {a} and b = {b}, we multiply the top and the bottom by a² − ab + b², which is {multiplier}.',
      'A conjugate only removes square roots. Cube roots need the pattern for a sum or difference of cubes.',
    ],
    es: [
      'Multiplica para formar cubos',
      'Con a = {a} y b = {b}, multiplicamos arriba y abajo por a² − ab + b², que es {multiplier}.',
      'El conjugado solo quita raíces cuadradas. Las raíces cúbicas necesitan la suma o diferencia de cubos.',
    ],
    zh: [
      '凑成立方和或立方差',
      '令 a = {a}，b = {b}，分子和分母同乘 a² − ab + b²，即 {multiplier}。',
      '共轭式只能去掉平方根，立方根要用立方和或立方差公式。',
    ],
    hi: [
      'घन बनाने के लिए गुणा करें',
      'a = {a} और b = {b} लेकर अंश और हर को a² − ab + b², यानी {multiplier} से गुणा करते हैं।',
      'संयुग्मी से केवल वर्गमूल हटते हैं। घनमूल के लिए घनों के योग या अंतर का सूत्र चाहिए।',
    ],
  },
  multiplyToCubes: {
    en: [
      'Use the pattern for cubes',
      'In the denominator the middle products cancel, and only the two cubes remain.',
      'For any a and b, (a + b)(a² − ab + b²) = a³ + b³.',
    ],
    es: [
      'Usa el patrón de los cubos',
      'En el denominador se cancelan los productos intermedios y solo quedan los dos cubos.',
      'Para cualesquiera a y b, (a + b)(a² − ab + b²) = a³ + b³.',
    ],
    zh: [
      '运用立方公式',
      '分母中间的各项互相抵消，只剩下两个立方。',
      '对任意 a 和 b，都有 (a + b)(a² − ab + b²) = a³ + b³。',
    ],
    hi: [
      'घनों का सूत्र लगाएँ',
      'हर में बीच के गुणनफल कट जाते हैं और केवल दोनों घन बचते हैं।',
      'किसी भी a और b के लिए (a + b)(a² − ab + b²) = a³ + b³।',
    ],
  },
} satisfies Record<string, RuleText>;
