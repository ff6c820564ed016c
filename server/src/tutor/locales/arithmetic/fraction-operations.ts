import type { RuleText } from '../rule-text';

export const FRACTION_OPERATION_TEXT = {
  findCommonDenominator: {
    en: [
      'Find a common denominator',
      'The pieces are different sizes. The smallest number that both {first} and {second} go into is {common}, so we will use that.',
      'We can only add or subtract pieces of the same size. Count by {first} and count by {second}: the first number in both lists is {common}.',
    ],
    es: [
      'Busca un denominador común',
      'Las partes tienen distinto tamaño. El menor múltiplo de {first} y de {second} es {common}, así que usaremos ese.',
      'Solo podemos sumar o restar partes del mismo tamaño. Cuenta de {first} en {first} y de {second} en {second}: el primer número en las dos listas es {common}.',
    ],
    zh: [
      '找公分母',
      '两个分数每份的大小不同。{first} 和 {second} 的最小公倍数是 {common}，就用它作公分母。',
      '每份一样大才能相加减。分别列出 {first} 和 {second} 的倍数，第一个相同的数是 {common}。',
    ],
    hi: [
      'समान हर खोजें',
      'टुकड़े अलग आकार के हैं। {first} और {second} का सबसे छोटा साझा गुणज {common} है, इसलिए हम यही लेंगे।',
      'बराबर आकार के टुकड़े ही जोड़े या घटाए जा सकते हैं। {first} और {second} के पहाड़ों में पहली साझा संख्या {common} है।',
    ],
  },
  renameFractions: {
    en: [
      'Make the denominator {common}',
      'We cut each whole into {common} equal parts. To do that, we multiply the top and bottom of a fraction by the same number.',
      'Multiplying the top and bottom by the same number is multiplying by 1. There are more pieces, but they are smaller, so the amount is the same.',
    ],
    es: [
      'Lleva el denominador a {common}',
      'Cortamos cada entero en {common} partes iguales. Para eso multiplicamos arriba y abajo por el mismo número.',
      'Multiplicar arriba y abajo por el mismo número es multiplicar por 1. Hay más partes, pero más pequeñas: la cantidad es la misma.',
    ],
    zh: [
      '把分母变成 {common}',
      '把每个整体都平均分成 {common} 份，也就是把分子和分母同乘一个数。',
      '分子分母同乘一个数，等于乘 1。份数变多，每份变小，大小不变。',
    ],
    hi: [
      'हर को {common} बनाएँ',
      'हर पूर्ण को {common} बराबर हिस्सों में काटते हैं। इसके लिए अंश और हर को एक ही संख्या से गुणा करते हैं।',
      'अंश और हर को एक ही संख्या से गुणा करना, 1 से गुणा करना है। टुकड़े ज़्यादा पर छोटे हो जाते हैं, मात्रा वही रहती है।',
    ],
  },
  renameWholeNumber: {
    en: [
      'Write the whole number as a fraction',
      'A whole number is a fraction over 1. We multiply its top and bottom by {common}, so the pieces match.',
      'Each whole is {common} equal parts. Once both numbers count parts of the same size, we can put them together.',
    ],
    es: [
      'Escribe el entero como fracción',
      'Un entero es una fracción sobre 1. Multiplicamos arriba y abajo por {common} para que las partes sean iguales.',
      'Cada entero son {common} partes iguales. Cuando los dos números cuentan partes del mismo tamaño, podemos juntarlos.',
    ],
    zh: [
      '把整数写成分数',
      '整数可以看成分母是 1 的分数。分子分母同乘 {common}，每份就一样大了。',
      '每个 1 有 {common} 份。两个数的每份一样大，就可以合在一起算了。',
    ],
    hi: [
      'पूर्ण संख्या को भिन्न में लिखें',
      'पूर्ण संख्या का हर 1 होता है। अंश और हर को {common} से गुणा करते हैं, ताकि टुकड़े बराबर हों।',
      'हर पूर्ण में {common} बराबर हिस्से हैं। जब दोनों संख्याएँ एक जैसे हिस्से गिनें, तब उन्हें मिला सकते हैं।',
    ],
  },
  multiplyParts: {
    en: [
      'Multiply tops and bottoms',
      'We work out those products and get {result}. Now the pieces are the same size.',
      'Both fractions now have {common} on the bottom, so their top numbers count the same kind of piece.',
    ],
    es: [
      'Multiplica arriba y abajo',
      'Hacemos esas multiplicaciones y queda {result}. Ahora las partes son del mismo tamaño.',
      'Las dos fracciones tienen {common} abajo, así que los números de arriba cuentan el mismo tipo de parte.',
    ],
    zh: [
      '算出分子和分母',
      '算出这些乘积，得到 {result}。现在每份一样大了。',
      '两个分数的分母都是 {common}，分子数的就是同样大小的份。',
    ],
    hi: [
      'अंश और हर का गुणा करें',
      'गुणा करने पर {result} मिलता है। अब टुकड़े बराबर आकार के हैं।',
      'दोनों भिन्नों का हर अब {common} है, इसलिए उनके अंश एक जैसे टुकड़े गिनते हैं।',
    ],
  },
  joinNumerators: {
    en: [
      'Put the tops together',
      'The bottoms match, so we write both top numbers over one {common}.',
      'The bottom number only names the size of the pieces, so it stays {common}. The top numbers say how many pieces we have.',
    ],
    es: [
      'Junta los numeradores',
      'Los denominadores son iguales, así que escribimos los dos numeradores sobre un solo {common}.',
      'El denominador solo dice el tamaño de las partes, por eso sigue siendo {common}. Los numeradores dicen cuántas partes hay.',
    ],
    zh: [
      '合并分子',
      '分母相同，所以把两个分子写在同一个分母 {common} 上。',
      '分母只表示每份的大小，所以还是 {common}。分子表示有几份。',
    ],
    hi: [
      'अंशों को साथ लिखें',
      'हर बराबर हैं, इसलिए दोनों अंशों को एक ही {common} के ऊपर लिखते हैं।',
      'हर केवल टुकड़ों का आकार बताता है, इसलिए वह {common} ही रहता है। अंश बताते हैं कि टुकड़े कितने हैं।',
    ],
  },
  computeNumerator: {
    en: [
      'Work out the top',
      '{numerators} is {total}, so we have {result}.',
      'We only count the pieces. Their size, the bottom number, does not change.',
    ],
    es: [
      'Calcula el numerador',
      '{numerators} es {total}, así que tenemos {result}.',
      'Solo contamos las partes. Su tamaño, el denominador, no cambia.',
    ],
    zh: [
      '算出分子',
      '{numerators} 得 {total}，所以是 {result}。',
      '我们只是在数份数，每份的大小，也就是分母，不变。',
    ],
    hi: [
      'अंश निकालें',
      '{numerators} होता है {total}, इसलिए {result} मिलता है।',
      'हम केवल टुकड़े गिनते हैं। उनका आकार, यानी हर, नहीं बदलता।',
    ],
  },
  multiplyAcross: {
    en: [
      'Multiply straight across',
      'To multiply fractions, we multiply top by top and bottom by bottom.',
      'We are taking a part of a part. The bottoms multiply because each piece is cut again, and the tops multiply to count the pieces we keep.',
    ],
    es: [
      'Multiplica en línea',
      'Para multiplicar fracciones, multiplicamos arriba por arriba y abajo por abajo.',
      'Tomamos una parte de otra parte. Los denominadores se multiplican porque cada parte se vuelve a cortar, y los numeradores cuentan las que tomamos.',
    ],
    zh: [
      '分子乘分子，分母乘分母',
      '分数相乘，用分子乘分子，分母乘分母。',
      '这是在求一部分的几分之几。每份又被再分，所以分母相乘；分子相乘得到取出的份数。',
    ],
    hi: [
      'अंश से अंश, हर से हर गुणा करें',
      'भिन्नों का गुणा करने के लिए अंश को अंश से और हर को हर से गुणा करते हैं।',
      'हम एक हिस्से का हिस्सा ले रहे हैं। हर टुकड़ा फिर कटता है, इसलिए हरों का गुणा होता है, और अंशों का गुणा लिए गए टुकड़े गिनता है।',
    ],
  },
  multiplyByWholeNumber: {
    en: [
      'Multiply the top',
      'The whole number multiplies the top of the fraction. The bottom stays the same.',
      'We have more pieces, but each piece is still the same size, so only the top number changes.',
    ],
    es: [
      'Multiplica el numerador',
      'El entero multiplica al numerador. El denominador se queda igual.',
      'Tenemos más partes, pero cada una mide lo mismo, así que solo cambia el numerador.',
    ],
    zh: [
      '整数乘分子',
      '用整数去乘分子，分母不变。',
      '份数变多了，每份的大小没变，所以只有分子变化。',
    ],
    hi: [
      'अंश को गुणा करें',
      'पूर्ण संख्या का गुणा अंश से होता है। हर वही रहता है।',
      'टुकड़े बढ़ते हैं, पर उनका आकार वही है, इसलिए केवल अंश बदलता है।',
    ],
  },
  computeProducts: {
    en: [
      'Work out the products',
      'The top is {numerator} and the bottom is {denominator}. That gives {result}.',
      'Next we look for a number that goes into both the top and the bottom, to see if the fraction can be simpler.',
    ],
    es: [
      'Calcula los productos',
      'Arriba queda {numerator} y abajo {denominator}. Tenemos {result}.',
      'Después buscamos un número que divida al de arriba y al de abajo, para ver si se puede simplificar.',
    ],
    zh: [
      '算出乘积',
      '分子是 {numerator}，分母是 {denominator}，得到 {result}。',
      '接下来看分子和分母有没有公因数，能不能约分。',
    ],
    hi: [
      'गुणनफल निकालें',
      'अंश {numerator} और हर {denominator} है। इससे {result} मिलता है।',
      'फिर देखते हैं कि कोई संख्या अंश और हर दोनों को बाँटती है या नहीं, ताकि भिन्न सरल हो सके।',
    ],
  },
  multiplyByReciprocal: {
    en: [
      'Flip and multiply',
      'Dividing by {divisor} is the same as multiplying by its flip, {reciprocal}.',
      'The flipped fraction is called the reciprocal. For example, dividing by a half asks how many halves fit, and that is the same as multiplying by 2.',
    ],
    es: [
      'Invierte y multiplica',
      'Dividir entre {divisor} es lo mismo que multiplicar por su inverso, {reciprocal}.',
      'La fracción invertida se llama recíproco. Por ejemplo, dividir entre un medio es ver cuántas mitades caben, y eso es multiplicar por 2.',
    ],
    zh: [
      '乘它的倒数',
      '除以 {divisor}，等于乘它的倒数 {reciprocal}。',
      '把分子分母交换位置就得到倒数。比如除以二分之一，是问里面有几个一半，也就是乘 2。',
    ],
    hi: [
      'पलटें और गुणा करें',
      '{divisor} से भाग देना, उसके उलटे {reciprocal} से गुणा करने के बराबर है।',
      'उलटी भिन्न को व्युत्क्रम कहते हैं। जैसे आधे से भाग देना यानी कितने आधे समाते हैं, और यह 2 से गुणा करना ही है।',
    ],
  },
} satisfies Record<string, RuleText>;
