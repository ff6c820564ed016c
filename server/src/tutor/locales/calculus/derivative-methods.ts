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
      'We put {variable} = {position} into the derivative.',
      'Differentiate first and substitute afterwards. Substituting first would leave a constant, whose derivative is always 0.',
    ],
    es: [
      'Sustituye el punto',
      'Ponemos {variable} = {position} en la derivada.',
      'Primero se deriva y después se sustituye. Al revés quedaría una constante, cuya derivada es siempre 0.',
    ],
    zh: [
      '代入这一点',
      '把 {variable} = {position} 代入导数。',
      '要先求导再代入。先代入只剩常数，导数总是 0。',
    ],
    hi: [
      'बिंदु का मान रखें',
      'अवकलज में {variable} = {position} रखते हैं।',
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
} satisfies Record<string, RuleText>;
