import type { RuleText } from '../rule-text';

export const EQUATION_TEXT = {
  swapSides: {
    en: [
      'Swap the sides',
      'Both sides are equal, so we can swap them and have the unknown on the left.',
      'An equation reads the same in both directions, as a level scale stays level when you turn it around.',
    ],
    es: [
      'Intercambia los lados',
      'Los dos lados son iguales, así que podemos cambiarlos y dejar la incógnita a la izquierda.',
      'Una ecuación se lee igual en los dos sentidos, como una balanza que sigue equilibrada al girarla.',
    ],
    zh: [
      '交换两边',
      '两边相等，所以可以交换位置，把未知数放在左边。',
      '等式从哪边读都一样，就像平衡的天平转个方向仍然平衡。',
    ],
    hi: [
      'पक्ष बदलें',
      'दोनों पक्ष बराबर हैं, इसलिए उन्हें बदलकर अज्ञात को बाईं ओर रख सकते हैं।',
      'समीकरण दोनों ओर से एक जैसा पढ़ा जाता है, जैसे संतुलित तराज़ू घुमाने पर भी संतुलित रहता है।',
    ],
  },
  swapInequalitySides: {
    en: [
      'Swap the sides',
      'We put the unknown on the left. The sign turns around with the sides.',
      'Saying that 2 is less than 5 is the same as saying that 5 is greater than 2. The open end still faces the bigger side.',
    ],
    es: [
      'Intercambia los lados',
      'Ponemos la incógnita a la izquierda. El signo gira junto con los lados.',
      'Decir que 2 es menor que 5 es lo mismo que decir que 5 es mayor que 2. La parte abierta sigue mirando al lado mayor.',
    ],
    zh: [
      '交换两边',
      '把未知数放到左边，不等号也跟着调转方向。',
      '说 2 小于 5，和说 5 大于 2 是一样的。开口仍然朝向较大的一边。',
    ],
    hi: [
      'पक्ष बदलें',
      'अज्ञात को बाईं ओर रखते हैं। पक्षों के साथ चिह्न भी पलट जाता है।',
      '2, 5 से छोटा है, यह कहना और 5, 2 से बड़ा है कहना एक ही बात है। खुला सिरा अब भी बड़े पक्ष की ओर है।',
    ],
  },
  subtractFromBothSides: {
    en: [
      'Subtract {term} from both sides',
      'We want {variable} by itself on one side. Take {term} away from both sides, so they keep their balance.',
      'Subtracting {term} undoes adding {term}. Think of a scale: if we take the same amount off both pans, it does not move.',
    ],
    es: [
      'Resta {term} en ambos lados',
      'Queremos dejar {variable} a solas en un lado. Quitamos {term} de los dos lados para mantener el equilibrio.',
      'Restar {term} deshace sumar {term}. Piensa en una balanza: si quitamos lo mismo de los dos platos, no se mueve.',
    ],
    zh: [
      '两边同时减去 {term}',
      '我们想让 {variable} 单独在一边。两边都减去 {term}，关系保持不变。',
      '减去 {term} 正好抵消加上的 {term}。就像天平，两边拿走同样多，它不会动。',
    ],
    hi: [
      'दोनों पक्षों से {term} घटाएँ',
      'हमें {variable} को एक ओर अकेला करना है। दोनों पक्षों से {term} घटाते हैं, ताकि संतुलन बना रहे।',
      '{term} घटाने से {term} का जोड़ उलट जाता है। तराज़ू के दोनों पलड़ों से बराबर निकालें तो वह नहीं हिलता।',
    ],
  },
  addToBothSides: {
    en: [
      'Add {term} to both sides',
      'We want {variable} by itself on one side. Add {term} to both sides, so they keep their balance.',
      'Adding {term} undoes subtracting {term}. Think of a scale: if we put the same amount on both pans, it does not move.',
    ],
    es: [
      'Suma {term} en ambos lados',
      'Queremos dejar {variable} a solas en un lado. Sumamos {term} en los dos lados para mantener el equilibrio.',
      'Sumar {term} deshace restar {term}. Piensa en una balanza: si ponemos lo mismo en los dos platos, no se mueve.',
    ],
    zh: [
      '两边同时加上 {term}',
      '我们想让 {variable} 单独在一边。两边都加上 {term}，关系保持不变。',
      '加上 {term} 正好抵消减去的 {term}。就像天平，两边放上同样多，它不会动。',
    ],
    hi: [
      'दोनों पक्षों में {term} जोड़ें',
      'हमें {variable} को एक ओर अकेला करना है। दोनों पक्षों में {term} जोड़ते हैं, ताकि संतुलन बना रहे।',
      '{term} जोड़ने से {term} का घटाव उलट जाता है। तराज़ू के दोनों पलड़ों में बराबर रखें तो वह नहीं हिलता।',
    ],
  },
  cancelTerm: {
    en: [
      'Cancel the opposites',
      '{zeroPair} is 0, so that term is gone from this side.',
      'A term and its opposite always add up to 0. That is why we chose it.',
    ],
    es: [
      'Cancela los opuestos',
      '{zeroPair} es 0, así que ese término desaparece de este lado.',
      'Un término y su opuesto siempre suman 0. Por eso lo elegimos.',
    ],
    zh: [
      '相反的项抵消',
      '{zeroPair} 等于 0，所以这一边的这一项消去了。',
      '一项和它的相反数相加总是 0，这正是我们这样做的原因。',
    ],
    hi: [
      'विपरीत पद काटें',
      '{zeroPair} होता है 0, इसलिए यह पद इस पक्ष से हट गया।',
      'कोई पद और उसका विपरीत मिलकर हमेशा 0 देते हैं। इसीलिए हमने इसे चुना।',
    ],
  },
  cancelTermAndCompute: {
    en: [
      'Work out both sides',
      '{zeroPair} is 0, so it is gone. On the other side, {calculation} is {result}.',
      'A number and its opposite add up to 0. We did the same thing on the other side, so the two sides still compare the same way.',
    ],
    es: [
      'Calcula los dos lados',
      '{zeroPair} es 0, así que desaparece. En el otro lado, {calculation} es {result}.',
      'Un número y su opuesto suman 0. Hicimos lo mismo en el otro lado, así que la relación entre los dos no cambia.',
    ],
    zh: [
      '算出两边',
      '{zeroPair} 等于 0，消去了。另一边 {calculation} 得 {result}。',
      '一个数和它的相反数相加得 0。另一边也做了同样的运算，所以两边的关系不变。',
    ],
    hi: [
      'दोनों पक्ष हल करें',
      '{zeroPair} होता है 0, इसलिए यह हट गया। दूसरी ओर {calculation} होता है {result}।',
      'संख्या और उसका विपरीत मिलकर 0 देते हैं। दूसरी ओर भी यही किया, इसलिए दोनों पक्षों का संबंध वही है।',
    ],
  },
  divideBothSides: {
    en: [
      'Divide both sides by {number}',
      '{isolated} is multiplied by {number}. To undo that, we divide both sides by {number}.',
      'Dividing undoes multiplying. We do it to both sides, so they keep their balance.',
    ],
    es: [
      'Divide ambos lados entre {number}',
      'A {isolated} lo multiplica {number}. Para deshacerlo, dividimos los dos lados entre {number}.',
      'Dividir deshace multiplicar. Lo hacemos en los dos lados para mantener el equilibrio.',
    ],
    zh: [
      '两边同时除以 {number}',
      '{isolated} 乘了 {number}。要还原它，就把两边都除以 {number}。',
      '除法是乘法的逆运算。两边同时做，关系才保持不变。',
    ],
    hi: [
      'दोनों पक्षों को {number} से भाग दें',
      '{isolated} में {number} का गुणा है। इसे उलटने के लिए दोनों पक्षों को {number} से भाग देते हैं।',
      'भाग, गुणा को उलट देता है। इसे दोनों पक्षों पर करते हैं, ताकि संतुलन बना रहे।',
    ],
  },
  multiplyBothSides: {
    en: [
      'Multiply both sides by {number}',
      'We have {term}, and we want just {isolated}. Multiplying both sides by {number} does that.',
      '{number} is the reciprocal of the number in front of {isolated}, and a number times its reciprocal is 1.',
    ],
    es: [
      'Multiplica ambos lados por {number}',
      'Tenemos {term} y queremos solo {isolated}. Lo logramos multiplicando los dos lados por {number}.',
      '{number} es el recíproco del número que acompaña a {isolated}, y un número por su recíproco es 1.',
    ],
    zh: [
      '两边同时乘 {number}',
      '现在是 {term}，我们只想要 {isolated}。两边都乘 {number} 就可以了。',
      '{number} 是 {isolated} 的系数的倒数，一个数乘它的倒数得 1。',
    ],
    hi: [
      'दोनों पक्षों को {number} से गुणा करें',
      'हमारे पास {term} है और हमें केवल {isolated} चाहिए। दोनों पक्षों को {number} से गुणा करने पर यही होगा।',
      '{number}, {isolated} के गुणांक का व्युत्क्रम है, और संख्या गुणा उसका व्युत्क्रम 1 होता है।',
    ],
  },
  divideAndReverse: {
    en: [
      'Divide by {number} and flip the sign',
      'We divide both sides by {number}. It is negative, so the inequality sign flips.',
      'Negatives reverse the order: 2 is less than 5, but −2 is greater than −5. So the sign must turn around.',
    ],
    es: [
      'Divide entre {number} e invierte el signo',
      'Dividimos los dos lados entre {number}. Como es negativo, el signo de desigualdad se invierte.',
      'Los negativos invierten el orden: 2 es menor que 5, pero −2 es mayor que −5. Por eso el signo gira.',
    ],
    zh: [
      '除以 {number}，不等号变向',
      '两边都除以 {number}。它是负数，所以不等号要改变方向。',
      '负数会让大小顺序反过来：2 小于 5，但 −2 大于 −5。所以不等号必须变向。',
    ],
    hi: [
      '{number} से भाग दें और चिह्न पलटें',
      'दोनों पक्षों को {number} से भाग देते हैं। यह ऋणात्मक है, इसलिए असमिका का चिह्न पलट जाता है।',
      'ऋणात्मक संख्याएँ क्रम उलट देती हैं: 2, 5 से छोटा है, पर −2, −5 से बड़ा है। इसलिए चिह्न पलटना पड़ता है।',
    ],
  },
  multiplyAndReverse: {
    en: [
      'Multiply by {number} and flip the sign',
      'We multiply both sides by {number}. It is negative, so the inequality sign flips.',
      'Negatives reverse the order: 2 is less than 5, but −2 is greater than −5. So the sign must turn around.',
    ],
    es: [
      'Multiplica por {number} e invierte el signo',
      'Multiplicamos los dos lados por {number}. Como es negativo, el signo de desigualdad se invierte.',
      'Los negativos invierten el orden: 2 es menor que 5, pero −2 es mayor que −5. Por eso el signo gira.',
    ],
    zh: [
      '乘 {number}，不等号变向',
      '两边都乘 {number}。它是负数，所以不等号要改变方向。',
      '负数会让大小顺序反过来：2 小于 5，但 −2 大于 −5。所以不等号必须变向。',
    ],
    hi: [
      '{number} से गुणा करें और चिह्न पलटें',
      'दोनों पक्षों को {number} से गुणा करते हैं। यह ऋणात्मक है, इसलिए असमिका का चिह्न पलट जाता है।',
      'ऋणात्मक संख्याएँ क्रम उलट देती हैं: 2, 5 से छोटा है, पर −2, −5 से बड़ा है। इसलिए चिह्न पलटना पड़ता है।',
    ],
  },
  cancelCoefficient: {
    en: [
      'Cancel on the left',
      'The numbers on the left undo each other, and just {isolated} is left.',
      'Together those numbers make 1, and 1 times {isolated} is {isolated}.',
    ],
    es: [
      'Cancela a la izquierda',
      'Los números de la izquierda se cancelan y queda solo {isolated}.',
      'Juntos, esos números dan 1, y 1 por {isolated} es {isolated}.',
    ],
    zh: [
      '左边约去系数',
      '左边的数互相抵消，只剩下 {isolated}。',
      '这些数合起来是 1，而 1 乘 {isolated} 还是 {isolated}。',
    ],
    hi: [
      'बाईं ओर काटें',
      'बाईं ओर की संख्याएँ आपस में कट जाती हैं और केवल {isolated} बचता है।',
      'ये संख्याएँ मिलकर 1 देती हैं, और 1 गुणा {isolated} होता है {isolated}।',
    ],
  },
  cancelCoefficientAndCompute: {
    en: [
      'Work out both sides',
      'On the left, just {isolated} is left. On the right, {calculation} is {result}.',
      'The numbers on the left make 1 together, and 1 times {isolated} is {isolated}.',
    ],
    es: [
      'Calcula los dos lados',
      'A la izquierda queda solo {isolated}. A la derecha, {calculation} es {result}.',
      'Los números de la izquierda juntos dan 1, y 1 por {isolated} es {isolated}.',
    ],
    zh: [
      '算出两边',
      '左边只剩下 {isolated}，右边 {calculation} 得 {result}。',
      '左边的数合起来是 1，而 1 乘 {isolated} 还是 {isolated}。',
    ],
    hi: [
      'दोनों पक्ष हल करें',
      'बाईं ओर केवल {isolated} बचता है। दाईं ओर {calculation} होता है {result}।',
      'बाईं ओर की संख्याएँ मिलकर 1 देती हैं, और 1 गुणा {isolated} होता है {isolated}।',
    ],
  },
  multiplyByCommonDenominator: {
    en: [
      'Multiply every term by {multiplier}',
      'Every denominator goes into {multiplier}, so multiplying each term by it will clear the fractions.',
      'Multiplying both sides by the same positive number keeps their balance. Every term must be multiplied, even one that is not a fraction.',
    ],
    es: [
      'Multiplica cada término por {multiplier}',
      'Todos los denominadores dividen a {multiplier}, así que al multiplicar cada término por él desaparecen las fracciones.',
      'Multiplicar los dos lados por el mismo número positivo mantiene el equilibrio. Hay que multiplicar todos los términos, también los que no son fracciones.',
    ],
    zh: [
      '每一项都乘 {multiplier}',
      '{multiplier} 是所有分母的公倍数，每一项都乘它就能去掉分母。',
      '两边同乘一个正数，关系不变。每一项都要乘，没有分母的项也不能漏。',
    ],
    hi: [
      'हर पद को {multiplier} से गुणा करें',
      '{multiplier} में सभी हरों का भाग जाता है, इसलिए हर पद को इससे गुणा करने पर भिन्नें हट जाएँगी।',
      'दोनों पक्षों को एक ही धनात्मक संख्या से गुणा करने पर संतुलन बना रहता है। हर पद को गुणा करना है, चाहे वह भिन्न न हो।',
    ],
  },
  cancelDenominators: {
    en: [
      'Clear the fractions',
      'In each term, we divide {multiplier} by the denominator and multiply by what is left. That gives {result}.',
      'Each denominator goes into {multiplier} exactly, so no fraction bar remains. A top with several terms keeps its parentheses.',
    ],
    es: [
      'Elimina las fracciones',
      'En cada término dividimos {multiplier} entre el denominador y multiplicamos por lo que queda. Obtenemos {result}.',
      'Cada denominador divide exactamente a {multiplier}, así que no quedan fracciones. Un numerador con varios términos conserva sus paréntesis.',
    ],
    zh: [
      '去分母',
      '每一项里先用 {multiplier} 除以分母，再乘剩下的部分，得到 {result}。',
      '每个分母都能整除 {multiplier}，所以分数线都去掉了。分子有几项时要加上括号。',
    ],
    hi: [
      'भिन्नें हटाएँ',
      'हर पद में {multiplier} को हर से भाग देकर बचे भाग से गुणा करते हैं। इससे {result} मिलता है।',
      'हर एक हर का {multiplier} में पूरा भाग जाता है, इसलिए कोई भिन्न नहीं बचती। कई पदों वाला अंश कोष्ठक में रहता है।',
    ],
  },
  alwaysTrue: {
    en: [
      'Every number works',
      '{variable} has dropped out, and {relation} is always true. So every number is a solution.',
      'What is left is true and does not depend on {variable}. Try any number in the problem, and it will work.',
    ],
    es: [
      'Todos los números sirven',
      '{variable} ha desaparecido y {relation} siempre se cumple. Así que todo número es solución.',
      'Lo que queda es cierto y no depende de {variable}. Prueba cualquier número en el problema y funcionará.',
    ],
    zh: [
      '任何数都成立',
      '{variable} 消去了，而 {relation} 总是成立，所以任何数都是解。',
      '剩下的式子是对的，而且与 {variable} 无关。把任何数代入原题都成立。',
    ],
    hi: [
      'हर संख्या हल है',
      '{variable} हट गया है, और {relation} हमेशा सही है। इसलिए हर संख्या इसका हल है।',
      'जो बचा वह सही है और {variable} पर निर्भर नहीं है। सवाल में कोई भी संख्या रखो, वह सही बैठेगी।',
    ],
  },
  neverTrue: {
    en: [
      'There is no solution',
      '{variable} has dropped out, and {relation} is never true. So no number is a solution.',
      'What is left is false, and no choice of {variable} can change that. It is fine for a problem to have no solution.',
    ],
    es: [
      'No hay solución',
      '{variable} ha desaparecido y {relation} nunca se cumple. Así que ningún número es solución.',
      'Lo que queda es falso, y ningún valor de {variable} puede cambiarlo. Es normal que un problema no tenga solución.',
    ],
    zh: [
      '无解',
      '{variable} 消去了，而 {relation} 不可能成立，所以没有解。',
      '剩下的式子是错的，无论 {variable} 取什么值都改变不了。有的题目就是没有解。',
    ],
    hi: [
      'कोई हल नहीं है',
      '{variable} हट गया है, और {relation} कभी सही नहीं होता। इसलिए कोई संख्या हल नहीं है।',
      'जो बचा वह गलत है, और {variable} का कोई मान इसे नहीं बदल सकता। किसी सवाल का हल न होना भी ठीक है।',
    ],
  },
  checkBySubstitution: {
    en: [
      'Check the answer',
      'Put {value} back in for {variable}. Both sides come to {sideValue}, so our answer is right.',
      'A solution is a number that makes the original equation true. Putting it back in is how you can always check your own work.',
    ],
    es: [
      'Comprueba la respuesta',
      'Ponemos {value} en lugar de {variable}. Los dos lados dan {sideValue}, así que la respuesta es correcta.',
      'Una solución es un número que cumple la ecuación original. Sustituirlo es la forma de comprobar siempre tu trabajo.',
    ],
    zh: [
      '检验答案',
      '把 {variable} 换成 {value}，两边都等于 {sideValue}，所以答案正确。',
      '解就是能使原方程成立的数。代回去算一算，你随时都能自己检验。',
    ],
    hi: [
      'उत्तर जाँचें',
      '{variable} की जगह {value} रखते हैं। दोनों पक्ष {sideValue} आते हैं, इसलिए हमारा उत्तर सही है।',
      'हल वह संख्या है जो मूल समीकरण को सही बनाती है। उसे वापस रखकर तुम हमेशा अपना काम जाँच सकते हो।',
    ],
  },
  checkIrrationalSides: {
    en: [
      'Check the answer',
      'Put {value} back in for {variable}. The two sides have the same value, so our answer is right.',
      'A solution is a number that makes the original equation true. Putting it back in is how you can always check your own work.',
    ],
    es: [
      'Comprueba la respuesta',
      'Ponemos {value} en lugar de {variable}. Los dos lados valen lo mismo, así que la respuesta es correcta.',
      'Una solución es un número que cumple la ecuación original. Sustituirlo es la forma de comprobar siempre tu trabajo.',
    ],
    zh: [
      '检验答案',
      '把 {value} 代回 {variable}，两边的值相等，答案正确。',
      '解就是能使原方程成立的数。代回去算一算，你随时都能自己检验。',
    ],
    hi: [
      'उत्तर जाँचें',
      '{variable} की जगह {value} रखते हैं। दोनों पक्षों का मान बराबर है, इसलिए हमारा उत्तर सही है।',
      'हल वह संख्या है जो मूल समीकरण को सही बनाती है। उसे वापस रखकर तुम हमेशा अपना काम जाँच सकते हो।',
    ],
  },
} satisfies Record<string, RuleText>;
