import type { RuleText } from '../rule-text';

export const LIMIT_REWRITE_TEXT = {
  factor: {
    en: [
      'Factor the top and bottom',
      'Both have the factor {factor}, which is what makes them 0.',
      'A polynomial that is 0 at a has the factor x − a. Divide by it to find the other factor.',
    ],
    es: [
      'Factoriza arriba y abajo',
      'Los dos tienen el factor {factor}, que es el que los anula.',
      'Un polinomio que vale 0 en a tiene el factor x − a. Divide entre él para hallar el otro.',
    ],
    zh: [
      '分子分母因式分解',
      '分子分母都含因式 {factor}，正是它使两者为 0。',
      '在 a 处为 0 的多项式含因式 x − a，除以它就得到另一个因式。',
    ],
    hi: [
      'अंश और हर के गुणनखंड करें',
      'दोनों में गुणनखंड {factor} है, जिसके कारण वे 0 होते हैं।',
      'जो बहुपद a पर 0 हो, उसका गुणनखंड x − a होता है। उससे भाग देकर दूसरा गुणनखंड मिलता है।',
    ],
  },
  cancel: {
    en: [
      'Cancel the common factor',
      '{variable} gets close to {target} but never equals it, so {factor} is not 0 and we can cancel it.',
      'The new expression matches the old one everywhere except at the hole, and a limit ignores that one point.',
    ],
    es: [
      'Cancela el factor común',
      '{variable} se acerca a {target} sin llegar, así que {factor} no es 0 y podemos cancelarlo.',
      'La nueva expresión coincide con la anterior salvo en el hueco, y el límite no depende de ese punto.',
    ],
    zh: [
      '约去公因式',
      '{variable} 趋近 {target} 但不等于它，所以 {factor} 不为 0，可以约去。',
      '新式子与原式只在一个点不同，而极限与这一点无关。',
    ],
    hi: [
      'साझा गुणनखंड काटें',
      '{variable}, {target} के पास जाता है पर बराबर नहीं होता, इसलिए {factor} शून्य नहीं है और कट सकता है।',
      'नया व्यंजक केवल एक बिंदु पर पुराने से अलग है, और सीमा उस बिंदु पर निर्भर नहीं करती।',
    ],
  },
  combineFractions: {
    en: [
      'Write one simple fraction',
      'We put everything over a common denominator and cancel what we can.',
      'Dividing by a fraction is multiplying by its reciprocal. In one simple fraction, common factors are easy to see.',
    ],
    es: [
      'Escribe una sola fracción',
      'Ponemos todo con denominador común y cancelamos lo que se pueda.',
      'Dividir entre una fracción es multiplicar por su inversa. En una sola fracción se ven los factores comunes.',
    ],
    zh: [
      '化成一个简单分式',
      '通分，并约去能约的因式。',
      '除以分式等于乘它的倒数。化成一个分式后，公因式就容易看出来。',
    ],
    hi: [
      'एक सरल भिन्न बनाएँ',
      'सबका हर समान करके जो कट सके उसे काटते हैं।',
      'भिन्न से भाग देना उसके व्युत्क्रम से गुणा करना है। एक ही भिन्न में साझा गुणनखंड साफ़ दिखते हैं।',
    ],
  },
  combineLogarithms: {
    en: [
      'Combine the logarithms',
      'Each logarithm grows without bound, so we join them into one before taking the limit.',
      'ln a − ln b = ln(a/b), and a number in front of a logarithm becomes an exponent.',
    ],
    es: [
      'Junta los logaritmos',
      'Cada logaritmo crece sin límite, así que los unimos en uno antes de tomar el límite.',
      'ln a − ln b = ln(a/b), y un número delante de un logaritmo pasa a ser exponente.',
    ],
    zh: [
      '合并对数',
      '每个对数都趋于无穷，所以先合并成一个再求极限。',
      'ln a − ln b = ln(a/b)，对数前的系数可以变成指数。',
    ],
    hi: [
      'लघुगणक मिलाएँ',
      'हर लघुगणक असीम बढ़ता है, इसलिए सीमा से पहले उन्हें एक में मिलाते हैं।',
      'ln a − ln b = ln(a/b), और लघुगणक के आगे की संख्या घातांक बन जाती है।',
    ],
  },
  multiplyByConjugate: {
    en: [
      'Multiply by the conjugate',
      'We multiply the top and the bottom by {conjugate}, to get rid of the square root that causes the trouble.',
      'The conjugate has the same two parts with the opposite sign between them. Multiplying top and bottom by it keeps the value.',
    ],
    es: [
      'Multiplica por el conjugado',
      'Multiplicamos arriba y abajo por {conjugate} para quitar la raíz que estorba.',
      'El conjugado tiene las mismas dos partes con el signo contrario. Multiplicar arriba y abajo por él conserva el valor.',
    ],
    zh: [
      '乘共轭式',
      '分子分母同乘 {conjugate}，去掉碍事的根号。',
      '共轭式的两部分相同，中间符号相反。分子分母同乘它，值不变。',
    ],
    hi: [
      'संयुग्मी से गुणा करें',
      'अड़चन वाले वर्गमूल को हटाने के लिए अंश और हर को {conjugate} से गुणा करते हैं।',
      'संयुग्मी में वही दो भाग उलटे चिह्न के साथ होते हैं। अंश और हर दोनों को गुणा करने से मान नहीं बदलता।',
    ],
  },
  subtractSquares: {
    en: [
      'Use the difference of squares',
      'The two conjugates multiply to {squares}.',
      '(a − b)(a + b) = a² − b², and squaring removes a square root.',
    ],
    es: [
      'Usa la diferencia de cuadrados',
      'El producto de los conjugados es {squares}.',
      '(a − b)(a + b) = a² − b², y el cuadrado elimina la raíz.',
    ],
    zh: [
      '用平方差公式',
      '两个共轭式的积是 {squares}。',
      '(a − b)(a + b) = a² − b²，平方后根号就没有了。',
    ],
    hi: [
      'वर्गों का अंतर लें',
      'दोनों संयुग्मियों का गुणनफल {squares} है।',
      '(a − b)(a + b) = a² − b², और वर्ग करने से वर्गमूल हट जाता है।',
    ],
  },
  removeAbsoluteValue: {
    en: [
      'Remove the absolute value',
      'On this side, what is inside the bars keeps one sign, so we can write it without them.',
      'An absolute value leaves a positive quantity as it is, and puts a minus sign in front of a negative one.',
    ],
    es: [
      'Quita el valor absoluto',
      'De este lado, lo que hay entre barras no cambia de signo, así que podemos quitarlas.',
      'El valor absoluto deja igual una cantidad positiva y antepone un menos a una negativa.',
    ],
    zh: [
      '去掉绝对值',
      '在这一侧，绝对值里的式子符号不变，可以去掉绝对值。',
      '正数的绝对值是它本身，负数的绝对值是它的相反数。',
    ],
    hi: [
      'निरपेक्ष मान हटाएँ',
      'इस ओर अंदर के व्यंजक का चिह्न एक ही रहता है, इसलिए निरपेक्ष मान हटा सकते हैं।',
      'निरपेक्ष मान धनात्मक राशि को वैसा ही रखता है और ऋणात्मक के आगे ऋण चिह्न लगाता है।',
    ],
  },
  divideByHighestPower: {
    en: [
      'Divide by the highest power',
      'We divide every term of the top and the bottom by {bottom}.',
      'Far out, the highest power outweighs the rest, and the other terms shrink to 0. Towards −∞, remember that √(x²) is −x.',
    ],
    es: [
      'Divide entre la mayor potencia',
      'Dividimos cada término de arriba y de abajo entre {bottom}.',
      'A lo lejos domina la mayor potencia y los demás términos tienden a 0. Hacia −∞, recuerda que √(x²) es −x.',
    ],
    zh: [
      '同除以最高次幂',
      '分子分母的每一项都除以 {bottom}。',
      '趋于无穷时最高次项起主要作用，其余各项趋于 0。趋于 −∞ 时，√(x²) 等于 −x。',
    ],
    hi: [
      'सबसे बड़ी घात से भाग दें',
      'अंश और हर के हर पद को {bottom} से भाग देते हैं।',
      'बहुत दूर सबसे बड़ी घात हावी होती है और बाकी पद 0 की ओर जाते हैं। −∞ की ओर √(x²) का मान −x है।',
    ],
  },
  compareHighestPowers: {
    en: [
      'Factor out the highest powers',
      'We take {top} out of the top and {bottom} out of the bottom, and divide those two powers.',
      'What stays in the fraction settles to a number, so the power in front decides the limit.',
    ],
    es: [
      'Saca las mayores potencias',
      'Sacamos {top} del numerador y {bottom} del denominador, y dividimos esas dos potencias.',
      'Lo que queda en la fracción tiende a un número, así que la potencia de delante decide el límite.',
    ],
    zh: [
      '提出最高次幂',
      '分子提出 {top}，分母提出 {bottom}，再把这两个幂相除。',
      '剩下的分式趋于一个常数，所以极限由前面的幂决定。',
    ],
    hi: [
      'सबसे बड़ी घातें बाहर निकालें',
      'अंश से {top} और हर से {bottom} बाहर निकालकर दोनों का भाग करते हैं।',
      'बची हुई भिन्न एक संख्या की ओर जाती है, इसलिए आगे की घात सीमा तय करती है।',
    ],
  },
  extractHighestPower: {
    en: [
      'Factor out the highest power',
      'We take {top} out of every term.',
      'What stays in the brackets settles to a number, so the highest power decides the limit.',
    ],
    es: [
      'Saca la mayor potencia',
      'Sacamos {top} de todos los términos.',
      'Lo que queda en el paréntesis tiende a un número, así que la mayor potencia decide el límite.',
    ],
    zh: [
      '提出最高次幂',
      '从每一项中提出 {top}。',
      '括号里的部分趋于一个常数，所以极限由最高次幂决定。',
    ],
    hi: [
      'सबसे बड़ी घात बाहर निकालें',
      'हर पद से {top} बाहर निकालते हैं।',
      'कोष्ठक का भाग एक संख्या की ओर जाता है, इसलिए सबसे बड़ी घात सीमा तय करती है।',
    ],
  },
  invertVariable: {
    en: [
      'Change the variable',
      'Let {name} = 1/{variable}. As {variable} shrinks to 0 on this side, {name} approaches {target}.',
      'With the reciprocal out of the exponent, differentiating makes the expression simpler.',
    ],
    es: [
      'Cambia de variable',
      'Sea {name} = 1/{variable}. Cuando {variable} tiende a 0 por este lado, {name} tiende a {target}.',
      'Sin el recíproco en el exponente, derivar simplifica la expresión.',
    ],
    zh: [
      '换元',
      '令 {name} = 1/{variable}。当 {variable} 从这一侧趋近于 0 时，{name} 趋近于 {target}。',
      '指数里没有倒数后，求导就能让式子变简单。',
    ],
    hi: [
      'चर बदलें',
      'मान लें {name} = 1/{variable}। जब {variable} इस ओर से 0 की ओर जाता है, तब {name}, {target} की ओर जाता है।',
      'घातांक से व्युत्क्रम हटने पर अवकलन व्यंजक को सरल बनाता है।',
    ],
  },
  divideByExponential: {
    en: [
      'Divide by the largest exponential',
      'We divide every term of the top and the bottom by {power}.',
      'As the exponent grows, a power with a base between 0 and 1 shrinks to 0, and one with a larger base grows without bound.',
    ],
    es: [
      'Divide entre la mayor exponencial',
      'Dividimos cada término del numerador y del denominador entre {power}.',
      'Al crecer el exponente, una potencia de base entre 0 y 1 tiende a 0, y una de base mayor crece sin límite.',
    ],
    zh: [
      '除以最大的指数项',
      '分子和分母的每一项都除以 {power}。',
      '指数增大时，底数在 0 和 1 之间的幂趋近于 0，底数大于 1 的幂无限增大。',
    ],
    hi: [
      'सबसे बड़े चरघातांकी से भाग दें',
      'अंश और हर के हर पद को {power} से भाग देते हैं।',
      'घातांक बढ़ने पर 0 और 1 के बीच के आधार की घात 0 की ओर जाती है, और बड़े आधार की घात असीमित बढ़ती है।',
    ],
  },
  extractCommonFactor: {
    en: [
      'Collect the factors',
      'We take out the factors that the terms share, and cancel what we can.',
      'As a product or a quotient, the expression shows which part makes the limit hard.',
    ],
    es: [
      'Agrupa los factores',
      'Sacamos los factores comunes de los términos y cancelamos lo que se pueda.',
      'Como producto o cociente, la expresión muestra qué parte complica el límite.',
    ],
    zh: [
      '整理因式',
      '提出各项的公因式，能约分的就约分。',
      '写成积或商以后，就能看出是哪一部分使极限难求。',
    ],
    hi: [
      'गुणनखंड इकट्ठे करें',
      'पदों के उभयनिष्ठ गुणनखंड बाहर निकालते हैं, और जो कट सके उसे काटते हैं।',
      'गुणनफल या भागफल के रूप में दिखता है कि सीमा किस भाग से कठिन है।',
    ],
  },
  extractInnerPowers: {
    en: [
      'Use the highest powers inside',
      'In each inner polynomial or fraction, we take out the highest power and cancel what we can.',
      'Far out, the highest power outweighs the rest, and the other terms shrink to 0.',
    ],
    es: [
      'Usa las mayores potencias de dentro',
      'En cada polinomio o fracción interior, sacamos la mayor potencia y cancelamos lo que se pueda.',
      'Muy lejos, la mayor potencia domina y los demás términos tienden a 0.',
    ],
    zh: [
      '在内层提出最高次幂',
      '对内层的每个多项式或分式，提出最高次幂，能约分的就约分。',
      '趋向无穷时，最高次幂起主要作用，其余各项趋近于 0。',
    ],
    hi: [
      'भीतर की उच्चतम घातें लें',
      'हर भीतरी बहुपद या भिन्न में से उच्चतम घात बाहर निकालकर जो कट सके उसे काटते हैं।',
      'बहुत दूर जाने पर उच्चतम घात हावी रहती है, और बाकी पद 0 की ओर जाते हैं।',
    ],
  },
  convertDifferenceToProduct: {
    en: [
      'Write the difference as a product',
      'A trigonometric identity turns the difference of the two values into a product.',
      'The product contains the sine of an angle that tends to 0, whose limit we know.',
    ],
    es: [
      'Escribe la diferencia como producto',
      'Una identidad trigonométrica convierte la diferencia de los dos valores en un producto.',
      'El producto contiene el seno de un ángulo que tiende a 0, cuyo límite conocemos.',
    ],
    zh: [
      '把差化为积',
      '用三角恒等式把两个函数值的差化为积。',
      '积中含有一个趋于 0 的角的正弦，它的极限是已知的。',
    ],
    hi: [
      'अंतर को गुणनफल में बदलें',
      'त्रिकोणमितीय सर्वसमिका दोनों मानों के अंतर को गुणनफल में बदल देती है।',
      'गुणनफल में 0 की ओर जाते कोण की ज्या है, जिसकी सीमा हम जानते हैं।',
    ],
  },
  useHalfAngleSine: {
    en: [
      'Use a half-angle identity',
      '1 minus the cosine of an angle is twice the squared sine of half that angle.',
      "We know the limit of a small angle's sine divided by the angle.",
    ],
    es: [
      'Usa una identidad del ángulo mitad',
      '1 menos el coseno de un ángulo es el doble del cuadrado del seno de su mitad.',
      'Conocemos el límite del seno de un ángulo pequeño dividido entre el ángulo.',
    ],
    zh: [
      '利用半角公式',
      '1 减去一个角的余弦，等于它的半角正弦平方的 2 倍。',
      '小角的正弦与该角之比的极限是已知的。',
    ],
    hi: [
      'अर्ध-कोण सर्वसमिका लगाएँ',
      '1 में से किसी कोण की कोज्या घटाने पर उसके आधे कोण की ज्या के वर्ग का दोगुना मिलता है।',
      'छोटे कोण की ज्या और उसी कोण के अनुपात की सीमा हम जानते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
