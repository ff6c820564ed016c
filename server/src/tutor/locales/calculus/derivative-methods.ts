import type { RuleText } from '../rule-text';

export const DERIVATIVE_METHOD_TEXT = {
  useDefinition: {
    en: [
      'Use the definition of the derivative',
      'The derivative is the limit of the change in the function divided by the step h, as h shrinks to 0.',
      'The fraction is the slope of the line through two nearby points of the graph. As they meet, it becomes the slope of the tangent.',
    ],
    es: [
      'Usa la definición de derivada',
      'La derivada es el límite del cambio de la función entre el paso h, cuando h tiende a 0.',
      'La fracción es la pendiente de la recta por dos puntos cercanos de la gráfica. Al juntarse, es la pendiente de la tangente.',
    ],
    zh: [
      '用导数的定义',
      '导数是函数的增量与步长 h 之比在 h 趋于 0 时的极限。',
      '这个分式是过图像上两个邻近点的割线的斜率，两点重合时就成了切线的斜率。',
    ],
    hi: [
      'अवकलज की परिभाषा लगाएँ',
      'h के 0 की ओर जाने पर फलन के बदलाव बटा h की सीमा ही अवकलज है।',
      'यह भिन्न आलेख के दो पास के बिंदुओं से जाती रेखा की ढाल है। दोनों के मिलने पर यह स्पर्श रेखा की ढाल बनती है।',
    ],
  },
  differentiateAgain: {
    en: [
      'Differentiate again',
      'To get the derivative of order {order}, we differentiate the result we just found.',
      'Each higher derivative tells how fast the one before it changes, as acceleration does for velocity.',
    ],
    es: [
      'Deriva otra vez',
      'Para obtener la derivada de orden {order}, derivamos el resultado anterior.',
      'Cada derivada indica la rapidez con que cambia la anterior, como la aceleración con la velocidad.',
    ],
    zh: [
      '再求一次导',
      '对刚才的结果再求导，得到 {order} 阶导数。',
      '高阶导数表示前一阶导数的变化率，就像加速度之于速度。',
    ],
    hi: [
      'फिर से अवकलन करें',
      'कोटि {order} का अवकलज पाने के लिए अभी मिले नतीजे का अवकलन करते हैं।',
      'हर अगला अवकलज पिछले के बदलने की दर बताता है, जैसे त्वरण वेग की।',
    ],
  },
  substitutePoint: {
    en: [
      'Substitute the point',
      'We put {assignments} into the derivative.',
      'Differentiate first and substitute afterwards. Substituting first would leave a constant, whose derivative is always 0.',
    ],
    es: [
      'Sustituye el punto',
      'Ponemos {assignments} en la derivada.',
      'Primero se deriva y después se sustituye. Al revés quedaría una constante, cuya derivada es siempre 0.',
    ],
    zh: [
      '代入这一点',
      '把 {assignments} 代入导数。',
      '要先求导再代入。先代入只剩常数，导数总是 0。',
    ],
    hi: [
      'बिंदु का मान रखें',
      'अवकलज में {assignments} रखते हैं।',
      'पहले अवकलन करो, फिर मान रखो। पहले मान रखने पर अचर बचेगा, जिसका अवकलज हमेशा 0 है।',
    ],
  },
  composeFunctions: {
    en: [
      'Put the functions together',
      'We replace u with its expression, so y is written with one variable.',
      'y depends on u, and u depends on that variable. So u is the inner function.',
    ],
    es: [
      'Compón las funciones',
      'Sustituimos u por su expresión, y así y queda con una sola variable.',
      'y depende de u, y u depende de esa variable. Por eso u es la función interior.',
    ],
    zh: [
      '写出复合函数',
      '把 u 换成它的表达式，y 就只含一个自变量。',
      'y 随 u 变化，u 又随这个自变量变化，所以 u 是内层函数。',
    ],
    hi: [
      'फलनों का संयोजन करें',
      'u की जगह उसका व्यंजक रखते हैं, ताकि y एक ही चर में लिखा जाए।',
      'y का मान u पर निर्भर है और u उस चर पर। इसलिए u भीतरी फलन है।',
    ],
  },
  takeLogarithm: {
    en: [
      'Differentiate the logarithm',
      'The derivative is the function times the derivative of its logarithm. In the logarithm, factors become terms and exponents come down in front.',
      'By the chain rule, the derivative of ln|y| is the derivative of y divided by y. We multiply by y to undo that division.',
    ],
    es: [
      'Deriva el logaritmo',
      'La derivada es la función por la derivada de su logaritmo. En el logaritmo, los factores pasan a ser términos y los exponentes bajan al frente.',
      'Por la regla de la cadena, la derivada de ln|y| es la derivada de y dividida entre y. Multiplicamos por y para deshacer esa división.',
    ],
    zh: [
      '先取对数再求导',
      '导数等于函数乘以它的对数的导数。取对数后，因式变成项，指数移到前面。',
      '由链式法则，ln|y| 的导数等于 y 的导数除以 y，所以再乘以 y。',
    ],
    hi: [
      'लघुगणक का अवकलन करें',
      'अवकलज, फलन और उसके लघुगणक के अवकलज का गुणनफल है। लघुगणक में गुणनखंड पद बन जाते हैं और घातांक आगे आ जाते हैं।',
      'शृंखला नियम से ln|y| का अवकलज, y के अवकलज को y से भाग देने पर मिलता है। इसलिए फिर y से गुणा करते हैं।',
    ],
  },
  writeDifferential: {
    en: [
      'Write the differential',
      'The differential is the derivative times the change in the variable, {increment}.',
      'It is the rise of the tangent line, which is close to the change in the function for a small step.',
    ],
    es: [
      'Escribe el diferencial',
      'El diferencial es la derivada por el cambio de la variable, {increment}.',
      'Es lo que sube la recta tangente, casi igual al cambio de la función si el paso es pequeño.',
    ],
    zh: [
      '写出微分',
      '微分等于导数乘以自变量的改变量 {increment}。',
      '它是切线的增量。改变量很小时，它近似等于函数的增量。',
    ],
    hi: [
      'अवकल लिखें',
      'अवकलज को चर के बदलाव {increment} से गुणा करने पर अवकल मिलता है।',
      'यह स्पर्श रेखा की चढ़ाई है, जो छोटे बदलाव के लिए फलन के बदलाव के लगभग बराबर है।',
    ],
  },
  stayAtZero: {
    en: [
      'Continue from 0',
      'The derivative of 0 is 0, so every later derivative is 0, including that of order {order}.',
      'Each derivative lowers the degree of a polynomial by 1, until nothing is left.',
    ],
    es: [
      'Sigue desde 0',
      'La derivada de 0 es 0, así que todas las siguientes son 0, también la de orden {order}.',
      'Cada derivada baja en 1 el grado de un polinomio, hasta que no queda nada.',
    ],
    zh: [
      '从 0 继续',
      '0 的导数是 0，所以之后的各阶导数都是 0，{order} 阶导数也是。',
      '每求一次导，多项式的次数就降低 1，最后变成 0。',
    ],
    hi: [
      '0 से आगे बढ़ें',
      '0 का अवकलज 0 है, इसलिए आगे के सभी अवकलज 0 हैं, कोटि {order} का भी।',
      'हर अवकलज बहुपद की घात को 1 घटाता है, जब तक कुछ न बचे।',
    ],
  },
  repeatCycle: {
    en: [
      'Use the pattern',
      'Going up by {period} in order multiplies the result by {ratio}. From order {startOrder} to order {order}, the number of such rounds is {cycleCount}.',
      'A constant factor passes through every later derivative, so the same pattern repeats for ever.',
    ],
    es: [
      'Usa el patrón',
      'Subir el orden en {period} multiplica el resultado por {ratio}. Del orden {startOrder} al orden {order}, el número de esas vueltas es {cycleCount}.',
      'Un factor constante se conserva en las derivadas siguientes, así que el patrón se repite siempre.',
    ],
    zh: [
      '利用规律',
      '阶数每增加 {period}，结果就乘以 {ratio}。从 {startOrder} 阶到 {order} 阶，共有 {cycleCount} 轮。',
      '常数因子在以后求导时保持不变，所以这个规律会一直重复。',
    ],
    hi: [
      'प्रतिरूप का उपयोग करें',
      'कोटि {period} बढ़ने पर परिणाम {ratio} से गुणा हो जाता है। कोटि {startOrder} से कोटि {order} तक ऐसे चक्रों की संख्या {cycleCount} है।',
      'अचर गुणक आगे के हर अवकलज में बना रहता है, इसलिए यही प्रतिरूप दोहराता रहता है।',
    ],
  },
  splitQuotient: {
    en: [
      'Split the fraction',
      'We give each term of the function its own fraction. Constant terms cancel.',
      'The limit of a sum is the sum of the limits, and each fraction can be simplified in its own way.',
    ],
    es: [
      'Separa la fracción',
      'Damos a cada término de la función su propia fracción. Los términos constantes se cancelan.',
      'El límite de una suma es la suma de los límites, y cada fracción se simplifica a su manera.',
    ],
    zh: [
      '拆开分式',
      '函数的每一项各写成一个分式，常数项互相抵消。',
      '和的极限等于极限的和，每个分式可以用各自的方法化简。',
    ],
    hi: [
      'भिन्न को बाँटें',
      'फलन के हर पद की अलग भिन्न बनाते हैं। अचर पद कट जाते हैं।',
      'योग की सीमा, सीमाओं का योग है, और हर भिन्न अपने ढंग से सरल हो सकती है।',
    ],
  },
  differentiateUnknown: {
    en: [
      'Differentiate in general',
      'We apply the rules, and write the derivative of each unknown function with a prime.',
      'The sum, product, quotient and chain rules need no formula for the functions, only their values and slopes.',
    ],
    es: [
      'Deriva en general',
      'Aplicamos las reglas y escribimos con una prima la derivada de cada función desconocida.',
      'Las reglas de la suma, el producto, el cociente y la cadena no necesitan fórmulas, solo valores y pendientes.',
    ],
    zh: [
      '先求出导函数',
      '运用求导法则，未知函数的导数用撇号表示。',
      '加法、乘法、除法和链式法则不需要解析式，只需要函数值和导数值。',
    ],
    hi: [
      'सामान्य रूप में अवकलन करें',
      'हम नियम लगाते हैं, और हर अज्ञात फलन के अवकलज को डैश से लिखते हैं।',
      'योग, गुणनफल, भागफल और श्रृंखला नियम को सूत्र नहीं, केवल मान और ढाल चाहिए।',
    ],
  },
  useGivenValues: {
    en: [
      'Put in the given values',
      'We set {variable} = {position} and replace each function and derivative with its given value.',
      'In a composition, work from the inside: the value of the inner function is the input of the outer one.',
    ],
    es: [
      'Sustituye los valores dados',
      'Ponemos {variable} = {position} y cambiamos cada función y derivada por su valor dado.',
      'En una composición, empieza por dentro: el valor de la función interior es la entrada de la exterior.',
    ],
    zh: [
      '代入已知的值',
      '令 {variable} = {position}，把每个函数和导数换成已知的值。',
      '复合函数要由内向外算：内层函数的值是外层函数的自变量。',
    ],
    hi: [
      'दिए गए मान रखें',
      'हम {variable} = {position} लेकर हर फलन और अवकलज की जगह उसका दिया मान रखते हैं।',
      'संयोजन में भीतर से चलें: भीतरी फलन का मान बाहरी फलन का निवेश है।',
    ],
  },
  invertSlope: {
    en: [
      'Use the inverse function rule',
      'The function takes {input} to {output}. So the slope of its inverse at {output} is the reciprocal of its own slope at {input}.',
      'The graph of the inverse is the mirror image in the line y = x, which swaps the rise and the run.',
    ],
    es: [
      'Usa la regla de la función inversa',
      'La función lleva {input} a {output}. Así que la pendiente de su inversa en {output} es el recíproco de su propia pendiente en {input}.',
      'La gráfica de la inversa es el reflejo en la recta y = x, que intercambia la subida y el avance.',
    ],
    zh: [
      '利用反函数求导法则',
      '函数把 {input} 对应到 {output}，所以反函数在 {output} 处的斜率，是原函数在 {input} 处斜率的倒数。',
      '反函数的图像与原图像关于直线 y = x 对称，横、纵的改变量正好互换。',
    ],
    hi: [
      'प्रतिलोम फलन का नियम लगाएँ',
      'फलन {input} को {output} पर ले जाता है। इसलिए {output} पर प्रतिलोम की ढाल, {input} पर फलन की ढाल का व्युत्क्रम है।',
      'प्रतिलोम का ग्राफ़ रेखा y = x में प्रतिबिंब है, जिससे ऊर्ध्व और क्षैतिज बदलाव आपस में बदल जाते हैं।',
    ],
  },
  expandFirst: {
    en: [
      'Rewrite as a sum',
      'We multiply or divide out first, to get separate terms.',
      'Each term can then be differentiated on its own, with no product or quotient rule.',
    ],
    es: [
      'Escribe como suma',
      'Primero multiplicamos o dividimos, para obtener términos separados.',
      'Así cada término se deriva por separado, sin la regla del producto ni la del cociente.',
    ],
    zh: [
      '化为和式',
      '先把式子乘开或除开，得到各个单独的项。',
      '这样每一项都可以单独求导，不必用乘积法则或商的法则。',
    ],
    hi: [
      'योग के रूप में लिखें',
      'पहले गुणा या भाग करके अलग-अलग पद पाते हैं।',
      'तब हर पद का अवकलन अलग से हो सकता है, गुणनफल या भागफल नियम के बिना।',
    ],
  },
  factorResult: {
    en: [
      'Take out the common factor',
      'We take out the factor that all terms share, over one denominator if there is any.',
      'A single product or fraction shows where the derivative is 0.',
    ],
    es: [
      'Saca el factor común',
      'Sacamos el factor que comparten todos los términos, sobre un solo denominador si lo hay.',
      'Un solo producto o una sola fracción muestra dónde la derivada vale 0.',
    ],
    zh: [
      '提取公因式',
      '提取各项的公因式；有分母时先通分。',
      '写成一个乘积或分式后，容易看出导数何时为 0。',
    ],
    hi: [
      'उभयनिष्ठ गुणनखंड निकालें',
      'सभी पदों का उभयनिष्ठ गुणनखंड निकालते हैं, और हर हो तो उसे एक ही बनाते हैं।',
      'एक ही गुणनफल या भिन्न से दिखता है कि अवकलज कहाँ 0 है।',
    ],
  },
} satisfies Record<string, RuleText>;
