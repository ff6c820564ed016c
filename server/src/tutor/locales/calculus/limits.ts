import type { RuleText } from '../rule-text';

export const LIMIT_TEXT = {
  substitute: {
    en: [
      'Substitute the value',
      'The expression is continuous at {target}, so we can put in {variable} = {target}.',
      'A continuous function has no hole or jump, so its limit is simply its value there.',
    ],
    es: [
      'Sustituye el valor',
      'La expresión es continua en {target}, así que podemos poner {variable} = {target}.',
      'Una función continua no tiene huecos ni saltos, así que su límite es su valor en ese punto.',
    ],
    zh: [
      '直接代入',
      '这个式子在 {target} 处连续，可以直接代入 {variable} = {target}。',
      '连续函数没有空点或跳跃，极限就等于函数值。',
    ],
    hi: [
      'मान रखें',
      'व्यंजक {target} पर संतत है, इसलिए {variable} = {target} रख सकते हैं।',
      'संतत फलन में छेद या छलाँग नहीं होती, इसलिए सीमा वहाँ का मान ही है।',
    ],
  },
  indeterminate: {
    en: [
      'Try the direct approach',
      'As {variable} approaches {target}, we get the form {form}. That does not tell us the limit yet, so we need more work.',
      'This is an indeterminate form. The limit depends on how fast the top and the bottom change compared with each other.',
    ],
    es: [
      'Prueba directamente',
      'Cuando {variable} tiende a {target}, sale la forma {form}. Eso aún no nos dice el límite, así que hay que seguir.',
      'Es una indeterminación. El límite depende de la rapidez con que cambian numerador y denominador.',
    ],
    zh: [
      '先直接试一试',
      '{variable} 趋于 {target} 时得到 {form} 型，还不能确定极限，需要变形。',
      '这是未定式，极限取决于分子、分母变化的相对快慢。',
    ],
    hi: [
      'पहले सीधे आज़माएँ',
      '{variable} के {target} की ओर जाने पर {form} रूप मिलता है। इससे सीमा पता नहीं चलती, इसलिए आगे काम करना होगा।',
      'यह अनिर्धार्य रूप है। सीमा इस पर निर्भर है कि अंश और हर कितनी तेज़ी से बदलते हैं।',
    ],
  },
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
  pairWithAngle: {
    en: [
      'Pair each function with its angle',
      'We write each sine or tangent in a ratio with its own angle, and adjust the rest to keep the value.',
      'The standard limit needs exactly the same expression in the angle and in the other half of the fraction.',
    ],
    es: [
      'Empareja cada función con su ángulo',
      'Escribimos cada seno o tangente en una razón con su ángulo y ajustamos el resto para conservar el valor.',
      'El límite notable exige la misma expresión en el ángulo y en la otra parte de la fracción.',
    ],
    zh: [
      '凑出重要极限',
      '把每个正弦或正切与它的角配成比，再调整其余部分使值不变。',
      '重要极限要求角与分式的另一部分完全相同。',
    ],
    hi: [
      'हर फलन को उसके कोण से जोड़ें',
      'हर sin या tan को उसके कोण के अनुपात में लिखते हैं और बाकी भाग से मान बराबर रखते हैं।',
      'मानक सीमा के लिए कोण और भिन्न का दूसरा भाग बिल्कुल एक जैसे होने चाहिए।',
    ],
  },
  useSineLimit: {
    en: [
      'Use the standard trigonometric limit',
      'As an angle shrinks to 0, the ratio of its sine or tangent to the angle approaches 1.',
      'For a tiny angle in radians, the sine, the tangent and the arc are almost the same length.',
    ],
    es: [
      'Usa el límite trigonométrico notable',
      'Cuando un ángulo tiende a 0, la razón entre su seno o su tangente y el ángulo tiende a 1.',
      'En un ángulo muy pequeño en radianes, el seno, la tangente y el arco miden casi lo mismo.',
    ],
    zh: [
      '用重要极限',
      '角趋于 0 时，它的正弦或正切与角之比趋于 1。',
      '弧度很小时，正弦、正切和弧长几乎相等。',
    ],
    hi: [
      'मानक त्रिकोणमितीय सीमा लगाएँ',
      'कोण 0 की ओर जाए तो उसके sin या tan और कोण का अनुपात 1 की ओर जाता है।',
      'रेडियन में बहुत छोटे कोण के sin, tan और चाप लगभग बराबर होते हैं।',
    ],
  },
  lHopital: {
    en: [
      "Use L'Hôpital's rule",
      'The form is {form}, so we may differentiate the top and the bottom separately.',
      'The rule compares how fast the two parts change. It holds only for 0/0 and ∞/∞, and it is not the quotient rule.',
    ],
    es: [
      "Usa la regla de L'Hôpital",
      'La forma es {form}, así que podemos derivar numerador y denominador por separado.',
      'La regla compara la rapidez de cambio de las dos partes. Solo vale para 0/0 e ∞/∞, y no es la regla del cociente.',
    ],
    zh: [
      '洛必达法则',
      '这是 {form} 型，可以对分子、分母分别求导。',
      '这个法则比较两者变化的快慢，只适用于 0/0 和 ∞/∞ 型，与除法法则不同。',
    ],
    hi: [
      'लोपिटल नियम लगाएँ',
      'रूप {form} है, इसलिए अंश और हर का अलग-अलग अवकलन कर सकते हैं।',
      'यह नियम दोनों के बदलने की दर की तुलना करता है। यह केवल 0/0 और ∞/∞ पर लगता है और भागफल नियम नहीं है।',
    ],
  },
  differentiateSides: {
    en: [
      'Differentiate the top and bottom',
      "The top's derivative is {top}, and the bottom's is {bottom}.",
      'Use the usual derivative rules on each part by itself, then try the limit again.',
    ],
    es: [
      'Deriva arriba y abajo',
      'La derivada del numerador es {top}, y la del denominador, {bottom}.',
      'Aplica las reglas de derivación a cada parte y vuelve a intentar el límite.',
    ],
    zh: [
      '分别求导',
      '分子的导数是 {top}，分母的导数是 {bottom}。',
      '对两部分各自求导，然后再求极限。',
    ],
    hi: [
      'अंश और हर का अवकलन करें',
      'अंश का अवकलज {top} है और हर का {bottom}।',
      'हर भाग पर अवकलन के नियम लगाओ, फिर सीमा दोबारा आज़माओ।',
    ],
  },
  rewriteAsQuotient: {
    en: [
      'Turn the product into a quotient',
      'One factor shrinks to 0 while another grows without bound. We move one to the denominator as its reciprocal.',
      "0 · ∞ is indeterminate. As a quotient it becomes 0/0 or ∞/∞, where L'Hôpital's rule applies.",
    ],
    es: [
      'Convierte el producto en cociente',
      'Un factor tiende a 0 y otro crece sin límite. Pasamos uno al denominador como su inverso.',
      "0 · ∞ es una indeterminación. Como cociente queda 0/0 o ∞/∞, y ahí sirve la regla de L'Hôpital.",
    ],
    zh: [
      '把积化成商',
      '一个因式趋于 0，另一个趋于无穷。把其中一个取倒数放到分母。',
      '0 · ∞ 是未定式，化成 0/0 或 ∞/∞ 型后就能用洛必达法则。',
    ],
    hi: [
      'गुणनफल को भागफल बनाएँ',
      'एक गुणनखंड 0 की ओर जाता है और दूसरा असीम बढ़ता है। एक को व्युत्क्रम बनाकर हर में रखते हैं।',
      '0 · ∞ अनिर्धार्य है। भागफल बनने पर यह 0/0 या ∞/∞ हो जाता है, जहाँ लोपिटल नियम लगता है।',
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
  takeLimitsOfParts: {
    en: [
      'Take the limit of each part',
      'As {variable} approaches {target}, we replace each part with the value it settles to.',
      'The limit laws let us work part by part. A fixed number divided by something that grows without bound shrinks to 0.',
    ],
    es: [
      'Toma el límite de cada parte',
      'Cuando {variable} tiende a {target}, cambiamos cada parte por el valor al que tiende.',
      'Las propiedades de los límites permiten ir por partes. Un número fijo entre algo que crece sin límite tiende a 0.',
    ],
    zh: [
      '各部分分别取极限',
      '{variable} 趋于 {target} 时，把每一部分换成它的极限。',
      '由极限的运算法则可以逐项计算。常数除以无穷大量趋于 0。',
    ],
    hi: [
      'हर भाग की सीमा लें',
      '{variable} के {target} की ओर जाने पर हर भाग की जगह उसकी सीमा रखते हैं।',
      'सीमा के नियमों से हर भाग अलग ले सकते हैं। किसी अचर को असीम बढ़ती राशि से भाग दें तो वह 0 की ओर जाता है।',
    ],
  },
  squeeze: {
    en: [
      'Use the squeeze theorem',
      'Sine and cosine stay between −1 and 1. Scaled by something that shrinks to 0, they are squeezed to 0.',
      'A function trapped between two others with the same limit must have that limit too.',
    ],
    es: [
      'Usa el teorema del sándwich',
      'El seno y el coseno están entre −1 y 1. Multiplicados por algo que tiende a 0, tienden a 0.',
      'Una función atrapada entre otras dos con el mismo límite tiene también ese límite.',
    ],
    zh: [
      '夹逼定理',
      '正弦和余弦总在 −1 与 1 之间，乘一个趋于 0 的量，就趋于 0。',
      '夹在两个极限相同的函数之间的函数，极限也相同。',
    ],
    hi: [
      'सैंडविच प्रमेय लगाएँ',
      'sin और cos, −1 और 1 के बीच रहते हैं। 0 की ओर जाती राशि से गुणा होकर वे 0 की ओर जाते हैं।',
      'समान सीमा वाले दो फलनों के बीच फँसे फलन की सीमा भी वही होती है।',
    ],
  },
  divideByVanishing: {
    en: [
      'Check the signs',
      'The bottom shrinks to 0 but the top does not, so the fraction grows without bound. Their signs give {result}.',
      'Try a value very close to {target}. If top and bottom have the same sign the limit is ∞, and otherwise it is −∞.',
    ],
    es: [
      'Mira los signos',
      'El denominador tiende a 0 y el numerador no, así que la fracción crece sin límite. Los signos dan {result}.',
      'Prueba un valor muy cercano a {target}. Con signos iguales el límite es ∞, y con signos distintos, −∞.',
    ],
    zh: [
      '判断符号',
      '分母趋于 0 而分子不趋于 0，分式的绝对值无限增大，由符号得 {result}。',
      '取一个很接近 {target} 的值试试：分子分母同号是 ∞，异号是 −∞。',
    ],
    hi: [
      'चिह्न जाँचें',
      'हर 0 की ओर जाता है पर अंश नहीं, इसलिए भिन्न असीम बढ़ती है। चिह्नों से {result} मिलता है।',
      '{target} के बहुत पास का मान आज़माओ। चिह्न समान हों तो सीमा ∞ है, वरना −∞।',
    ],
  },
  growWithoutBound: {
    en: [
      'See which way it grows',
      'As {variable} approaches {target}, the size of the expression passes every bound, so the limit is {result}.',
      'Infinity is not a number. It describes values that keep growing, and its sign tells the direction.',
    ],
    es: [
      'Mira hacia dónde crece',
      'Cuando {variable} tiende a {target}, la expresión supera cualquier cota, así que el límite es {result}.',
      'El infinito no es un número. Describe valores que no dejan de crecer, y su signo indica el sentido.',
    ],
    zh: [
      '看变化趋势',
      '{variable} 趋于 {target} 时，式子的绝对值无限增大，极限是 {result}。',
      '无穷不是一个数，它表示数值无限增大，符号表示方向。',
    ],
    hi: [
      'बढ़ने की दिशा देखें',
      '{variable} के {target} की ओर जाने पर व्यंजक का परिमाण असीम बढ़ता है, इसलिए सीमा {result} है।',
      'अनंत कोई संख्या नहीं है। वह लगातार बढ़ते मान बताता है और उसका चिह्न दिशा।',
    ],
  },
  approachFromLeft: {
    en: [
      'Approach from the left',
      'The two sides may behave differently, so we start with {variable} just below {target}.',
      'A limit exists only when the limits from the left and from the right agree.',
    ],
    es: [
      'Acércate por la izquierda',
      'Los dos lados pueden comportarse distinto, así que empezamos con {variable} justo por debajo de {target}.',
      'El límite existe solo si coinciden los límites por la izquierda y por la derecha.',
    ],
    zh: [
      '求左极限',
      '两侧的情况可能不同，先看 {variable} 略小于 {target} 时。',
      '左、右极限相等时，极限才存在。',
    ],
    hi: [
      'बाईं ओर से जाएँ',
      'दोनों ओर व्यवहार अलग हो सकता है, इसलिए पहले {variable} को {target} से थोड़ा कम लेते हैं।',
      'सीमा तभी होती है जब बाईं और दाईं सीमाएँ बराबर हों।',
    ],
  },
  approachFromRight: {
    en: [
      'Approach from the right',
      'Now we take {variable} just above {target}.',
      'The small plus sign means that we use only values greater than the target.',
    ],
    es: [
      'Acércate por la derecha',
      'Ahora tomamos {variable} justo por encima de {target}.',
      'El pequeño signo más indica que solo usamos valores mayores.',
    ],
    zh: ['求右极限', '再看 {variable} 略大于 {target} 时。', '右上角的加号表示只取比它大的值。'],
    hi: [
      'दाईं ओर से जाएँ',
      'अब {variable} को {target} से थोड़ा ज़्यादा लेते हैं।',
      'छोटे धन चिह्न का मतलब है कि केवल बड़े मान लिए जाते हैं।',
    ],
  },
  sidesAgree: {
    en: [
      'Compare the two sides',
      'Both sides give {result}, so that is the limit.',
      'A two-sided limit is the common value of the two one-sided limits.',
    ],
    es: [
      'Compara los dos lados',
      'Los dos lados dan {result}, así que ese es el límite.',
      'El límite es el valor común de los dos límites laterales.',
    ],
    zh: ['比较左右极限', '两侧都是 {result}，这就是极限。', '极限就是左、右极限的公共值。'],
    hi: [
      'दोनों ओर की तुलना करें',
      'दोनों ओर से {result} मिलता है, इसलिए यही सीमा है।',
      'सीमा दोनों एकपक्षीय सीमाओं का साझा मान है।',
    ],
  },
  sidesDiffer: {
    en: [
      'Compare the two sides',
      'From the left we get {left}, and from the right {right}. They differ, so the limit does not exist.',
      'The function does not head for one single value, although each side has its own limit.',
    ],
    es: [
      'Compara los dos lados',
      'Por la izquierda da {left} y por la derecha {right}. Son distintos, así que el límite no existe.',
      'La función no tiende a un único valor, aunque cada lado tenga su límite.',
    ],
    zh: [
      '比较左右极限',
      '左极限是 {left}，右极限是 {right}，两者不同，所以极限不存在。',
      '虽然两侧各有趋势，但函数不趋于同一个值。',
    ],
    hi: [
      'दोनों ओर की तुलना करें',
      'बाईं ओर से {left} और दाईं ओर से {right} मिलता है। ये अलग हैं, इसलिए सीमा नहीं है।',
      'हर ओर की अपनी सीमा है, पर फलन किसी एक मान की ओर नहीं जाता।',
    ],
  },
  oscillate: {
    en: [
      'Look at the angle',
      'The angle grows without bound, so the function keeps swinging between −1 and 1. The limit does not exist.',
      'A limit needs the values to settle near one number. These never do.',
    ],
    es: [
      'Mira el ángulo',
      'El ángulo crece sin límite y la función oscila entre −1 y 1. El límite no existe.',
      'Para que haya límite, los valores deben acercarse a un solo número. Estos nunca lo hacen.',
    ],
    zh: [
      '观察角的变化',
      '角无限增大，函数在 −1 与 1 之间不停振荡，极限不存在。',
      '有极限要求函数值趋于一个数，而这里不是。',
    ],
    hi: [
      'कोण को देखें',
      'कोण असीम बढ़ता है, इसलिए फलन −1 और 1 के बीच झूलता रहता है। सीमा नहीं है।',
      'सीमा के लिए मानों को एक संख्या के पास ठहरना चाहिए। ये नहीं ठहरते।',
    ],
  },
  findInnerLimit: {
    en: [
      'Take one part first',
      'We first find the limit of {inner}.',
      'The rest of the expression depends continuously on this part, so we can put its limit in afterwards.',
    ],
    es: [
      'Empieza por una parte',
      'Primero hallamos el límite de {inner}.',
      'El resto depende de esta parte de forma continua, así que luego podemos sustituir su límite.',
    ],
    zh: ['先求一部分的极限', '先求 {inner} 的极限。', '其余部分随它连续变化，求出后再代回去即可。'],
    hi: [
      'पहले एक भाग लें',
      'पहले {inner} की सीमा निकालते हैं।',
      'बाकी व्यंजक इस भाग पर संतत रूप से निर्भर है, इसलिए इसकी सीमा बाद में रख सकते हैं।',
    ],
  },
  useInnerLimit: {
    en: [
      'Put the parts together',
      'Using the limits of the parts in the whole expression gives {result}.',
      'The limit of a continuous function of something is that function of its limit.',
    ],
    es: [
      'Junta las partes',
      'Al usar los límites de las partes en la expresión completa queda {result}.',
      'El límite de una función continua de algo es esa función aplicada a su límite.',
    ],
    zh: [
      '合并各部分',
      '把各部分的极限代回整个式子，得到 {result}。',
      '连续函数与极限可以交换次序。',
    ],
    hi: [
      'भागों को मिलाएँ',
      'भागों की सीमाओं को पूरे व्यंजक में रखने पर {result} मिलता है।',
      'संतत फलन की सीमा, अंदर की सीमा पर उस फलन का मान होती है।',
    ],
  },
} satisfies Record<string, RuleText>;
