import type { RuleText } from '../rule-text';

export const DERIVATIVE_TEXT = {
  constant: {
    en: [
      'Use the constant rule',
      '{operand} never changes, so its derivative is 0.',
      'A derivative measures how fast something changes. The graph of a constant is a flat line with slope 0.',
    ],
    es: [
      'Usa la regla de la constante',
      '{operand} no cambia nunca, así que su derivada es 0.',
      'La derivada mide la rapidez del cambio. La gráfica de una constante es una recta horizontal de pendiente 0.',
    ],
    zh: [
      '常数求导',
      '{operand} 是常数，导数为 0。',
      '导数表示变化的快慢。常数的图像是水平线，斜率为 0。',
    ],
    hi: [
      'अचर का नियम लगाएँ',
      '{operand} बदलता नहीं, इसलिए इसका अवकलज 0 है।',
      'अवकलज बदलाव की दर बताता है। अचर का आलेख क्षैतिज रेखा है जिसकी ढाल 0 है।',
    ],
  },
  variable: {
    en: [
      'Differentiate {variable}',
      '{variable} changes exactly as fast as itself, so its derivative is 1.',
      'This is the power rule with the exponent 1. The graph is a straight line with slope 1.',
    ],
    es: [
      'Deriva {variable}',
      '{variable} cambia al mismo ritmo que ella misma, así que su derivada es 1.',
      'Es la regla de la potencia con exponente 1. La gráfica es una recta de pendiente 1.',
    ],
    zh: [
      '对 {variable} 求导',
      '{variable} 对它自己的导数是 1。',
      '这是指数为 1 的幂函数求导，图像是斜率为 1 的直线。',
    ],
    hi: [
      '{variable} का अवकलन करें',
      '{variable} का अपने ही सापेक्ष अवकलज 1 है।',
      'यह घातांक 1 वाला घात नियम है। आलेख ढाल 1 की सीधी रेखा है।',
    ],
  },
  linear: {
    en: [
      'Differentiate the linear part',
      '{operand} is linear, so its derivative is its slope, {slope}.',
      'The derivative of ax + b is a: the term ax gives a, and the constant b gives 0.',
    ],
    es: [
      'Deriva la parte lineal',
      '{operand} es lineal, así que su derivada es su pendiente, {slope}.',
      'La derivada de ax + b es a: el término ax da a, y la constante b da 0.',
    ],
    zh: [
      '对一次式求导',
      '{operand} 是一次式，导数就是它的斜率 {slope}。',
      'ax + b 的导数是 a：ax 的导数是 a，常数 b 的导数是 0。',
    ],
    hi: [
      'रैखिक भाग का अवकलन करें',
      '{operand} रैखिक है, इसलिए इसका अवकलज इसकी ढाल {slope} है।',
      'ax + b का अवकलज a है: ax से a और अचर b से 0 मिलता है।',
    ],
  },
  sum: {
    en: [
      'Use the sum rule',
      'We can differentiate each term on its own and keep the signs between them.',
      'Rates of change add up: (u + v)′ = u′ + v′, and the same goes for a difference.',
    ],
    es: [
      'Usa la regla de la suma',
      'Podemos derivar cada término por separado y conservar los signos.',
      'Las tasas de cambio se suman: (u + v)′ = u′ + v′, y lo mismo vale para una resta.',
    ],
    zh: [
      '和差求导法则',
      '每一项分别求导，中间的符号不变。',
      '变化率可以相加：(u + v)′ = u′ + v′，差也一样。',
    ],
    hi: [
      'योग नियम लगाएँ',
      'हर पद का अलग अवकलन करते हैं और बीच के चिह्न वही रखते हैं।',
      'बदलाव की दरें जुड़ती हैं: (u + v)′ = u′ + v′, और अंतर के लिए भी यही सही है।',
    ],
  },
  constantMultiple: {
    en: [
      'Use the constant multiple rule',
      'The factor {constant} is a constant, so it moves in front of the derivative.',
      'Multiplying a function by a constant multiplies its slope by that constant: (c·u)′ = cu′.',
    ],
    es: [
      'Saca el factor constante',
      'El factor {constant} es constante, así que sale delante de la derivada.',
      'Multiplicar una función por una constante multiplica su pendiente por ella: (c·u)′ = cu′.',
    ],
    zh: [
      '提出常数因子',
      '{constant} 是常数，可以提到导数符号外面。',
      '函数乘一个常数，斜率也乘这个常数：(c·u)′ = cu′。',
    ],
    hi: [
      'अचर गुणज नियम लगाएँ',
      '{constant} अचर है, इसलिए वह अवकलज के बाहर आ जाता है।',
      'फलन को अचर से गुणा करने पर ढाल भी उसी से गुणा होती है: (c·u)′ = cu′।',
    ],
  },
  constantMultiples: {
    en: [
      'Use the constant multiple rule',
      'Each constant factor moves in front of its derivative.',
      'Multiplying a function by a constant multiplies its slope by that constant: (c·u)′ = cu′.',
    ],
    es: [
      'Saca los factores constantes',
      'Cada factor constante sale delante de su derivada.',
      'Multiplicar una función por una constante multiplica su pendiente por ella: (c·u)′ = cu′.',
    ],
    zh: [
      '提出常数因子',
      '把每一项的常数因子提到导数符号外面。',
      '函数乘一个常数，斜率也乘这个常数：(c·u)′ = cu′。',
    ],
    hi: [
      'अचर गुणज नियम लगाएँ',
      'हर अचर गुणनखंड अपने अवकलज के बाहर आ जाता है।',
      'फलन को अचर से गुणा करने पर ढाल भी उसी से गुणा होती है: (c·u)′ = cu′।',
    ],
  },
  product: {
    en: [
      'Use the product rule',
      'Here {first} multiplies {second}. We differentiate one factor at a time, keep the other, and add the results.',
      '(u·v)′ = v·u′ + u·v′. Both factors change, so each adds its own share. It is not the product of the two derivatives.',
    ],
    es: [
      'Usa la regla del producto',
      'Aquí {first} multiplica a {second}. Derivamos un factor cada vez, dejamos el otro y sumamos.',
      '(u·v)′ = v·u′ + u·v′. Los dos factores cambian y cada uno aporta su parte. No es el producto de las derivadas.',
    ],
    zh: [
      '乘法法则',
      '这是 {first} 与 {second} 的积。每次对一个因式求导，另一个不动，再相加。',
      '(u·v)′ = v·u′ + u·v′。两个因式都在变化，各贡献一项，并不是两个导数相乘。',
    ],
    hi: [
      'गुणनफल नियम लगाएँ',
      'यहाँ {first} और {second} का गुणा है। बारी-बारी से एक का अवकलन करते हैं, दूसरे को रखते हैं और जोड़ते हैं।',
      '(u·v)′ = v·u′ + u·v′। दोनों गुणनखंड बदलते हैं, इसलिए दोनों का हिस्सा जुड़ता है। यह अवकलजों का गुणनफल नहीं है।',
    ],
  },
  quotient: {
    en: [
      'Use the quotient rule',
      "The top is {numerator} and the bottom is {denominator}. We take bottom times the top's derivative, minus top times the bottom's derivative, over the bottom squared.",
      '(u/v)′ = (v·u′ − u·v′)/v². The order matters because of the minus sign.',
    ],
    es: [
      'Usa la regla del cociente',
      'Arriba está {numerator} y abajo {denominator}. Tomamos el de abajo por la derivada del de arriba, menos el de arriba por la derivada del de abajo, entre el de abajo al cuadrado.',
      '(u/v)′ = (v·u′ − u·v′)/v². El orden importa por el signo menos.',
    ],
    zh: [
      '除法法则',
      '分子是 {numerator}，分母是 {denominator}。分母乘分子的导数，减去分子乘分母的导数，再除以分母的平方。',
      '(u/v)′ = (v·u′ − u·v′)/v²。中间是减号，顺序不能颠倒。',
    ],
    hi: [
      'भागफल नियम लगाएँ',
      'अंश {numerator} और हर {denominator} है। हर गुणा अंश का अवकलज, घटा अंश गुणा हर का अवकलज, बटा हर का वर्ग लेते हैं।',
      '(u/v)′ = (v·u′ − u·v′)/v²। ऋण चिह्न के कारण क्रम ज़रूरी है।',
    ],
  },
  rewriteAsPower: {
    en: [
      'Write it as a power',
      '{operand} is the same as {power}, which lets us use the power rule.',
      'A root is a fractional exponent, and dividing by a power makes its exponent negative.',
    ],
    es: [
      'Escríbelo como potencia',
      '{operand} es lo mismo que {power}, y así podemos usar la regla de la potencia.',
      'Una raíz es un exponente fraccionario, y dividir entre una potencia vuelve negativo su exponente.',
    ],
    zh: [
      '写成幂的形式',
      '{operand} 就是 {power}，这样就能用幂函数的公式。',
      '根式是分数指数幂，分母中的幂是负指数幂。',
    ],
    hi: [
      'घात के रूप में लिखें',
      '{operand} और {power} एक ही हैं, जिससे घात नियम लग सकता है।',
      'मूल भिन्नात्मक घातांक है, और घात से भाग देने पर घातांक ऋणात्मक हो जाता है।',
    ],
  },
  rewriteWithBaseE: {
    en: [
      'Write the power with base e',
      'The base and the exponent both change, so we write the power with base e.',
      'For a positive u, u^v = e^(v ln u). The logarithm turns the exponent into an ordinary factor.',
    ],
    es: [
      'Escribe la potencia con base e',
      'Cambian tanto la base como el exponente, así que escribimos la potencia con base e.',
      'Para u positivo, u^v = e^(v ln u). El logaritmo convierte el exponente en un factor.',
    ],
    zh: [
      '化成以 e 为底',
      '底数和指数都在变化，所以化成以 e 为底的幂。',
      'u 为正数时，u^v = e^(v ln u)。对数把指数变成了普通的因式。',
    ],
    hi: [
      'घात को आधार e में लिखें',
      'आधार और घातांक दोनों बदलते हैं, इसलिए घात को आधार e में लिखते हैं।',
      'धनात्मक u के लिए u^v = e^(v ln u)। लघुगणक घातांक को साधारण गुणनखंड बना देता है।',
    ],
  },
  power: {
    en: [
      'Use the power rule',
      'We bring the exponent down in front and lower it by 1, so {operand} gives {result}.',
      'The derivative of x^n is n·x^(n − 1). It works for negative and fractional exponents too.',
    ],
    es: [
      'Usa la regla de la potencia',
      'Bajamos el exponente delante y le restamos 1, así que {operand} da {result}.',
      'La derivada de x^n es n·x^(n − 1). Vale también con exponentes negativos y fraccionarios.',
    ],
    zh: [
      '幂函数求导',
      '指数移到前面作系数，指数再减 1，{operand} 的导数是 {result}。',
      'x^n 的导数是 n·x^(n − 1)，负指数和分数指数也适用。',
    ],
    hi: [
      'घात नियम लगाएँ',
      'घातांक को आगे लाकर उसे 1 कम करते हैं, इसलिए {operand} से {result} मिलता है।',
      'x^n का अवकलज n·x^(n − 1) है। यह ऋणात्मक और भिन्नात्मक घातांकों पर भी लागू होता है।',
    ],
  },
  exponential: {
    en: [
      'Use the exponential rule',
      'The derivative of {operand} is {result}.',
      'e^x is its own derivative. Any other base a brings an extra factor, ln a.',
    ],
    es: [
      'Deriva la exponencial',
      'La derivada de {operand} es {result}.',
      'e^x es su propia derivada. Cualquier otra base a añade el factor ln a.',
    ],
    zh: [
      '指数函数求导',
      '{operand} 的导数是 {result}。',
      'e^x 的导数是它本身。底数为 a 时还要乘 ln a。',
    ],
    hi: [
      'चरघातांकी नियम लगाएँ',
      '{operand} का अवकलज {result} है।',
      'e^x अपना ही अवकलज है। कोई और आधार a हो तो ln a से गुणा भी होता है।',
    ],
  },
  logarithm: {
    en: [
      'Use the logarithm rule',
      'The derivative of {operand} is {result}.',
      'The derivative of ln x is 1/x. For another base a, we also divide by ln a.',
    ],
    es: [
      'Deriva el logaritmo',
      'La derivada de {operand} es {result}.',
      'La derivada de ln x es 1/x. Con otra base a, dividimos además entre ln a.',
    ],
    zh: [
      '对数函数求导',
      '{operand} 的导数是 {result}。',
      'ln x 的导数是 1/x。底数为 a 时还要除以 ln a。',
    ],
    hi: [
      'लघुगणक नियम लगाएँ',
      '{operand} का अवकलज {result} है।',
      'ln x का अवकलज 1/x है। आधार a हो तो ln a से भाग भी देते हैं।',
    ],
  },
  standardFunction: {
    en: [
      'Use the derivative of {operand}',
      'This is one of the standard derivatives: {operand} gives {result}.',
      'Each standard derivative is proved once from the limit definition and then reused. Angles are in radians.',
    ],
    es: [
      'Usa la derivada de {operand}',
      'Es una de las derivadas básicas: {operand} da {result}.',
      'Cada derivada básica se demuestra una vez con la definición y luego se reutiliza. Los ángulos van en radianes.',
    ],
    zh: [
      '用 {operand} 的导数公式',
      '这是基本导数公式：{operand} 的导数是 {result}。',
      '基本导数公式由导数的定义证明，之后可以直接使用。角用弧度制。',
    ],
    hi: [
      '{operand} का अवकलज लें',
      'यह एक मानक अवकलज है: {operand} से {result} मिलता है।',
      'हर मानक अवकलज परिभाषा से एक बार सिद्ध होता है, फिर सीधे काम आता है। कोण रेडियन में होते हैं।',
    ],
  },
  chain: {
    en: [
      'Use the chain rule',
      'Call the inside {name} = {inner}. The outside, {outer}, has the derivative {derivative}. We multiply that by the derivative of the inside.',
      "When one function is inside another, their rates multiply. Differentiate the outside, leave the inside as it is, then multiply by the inside's derivative.",
    ],
    es: [
      'Usa la regla de la cadena',
      'Llamamos {name} = {inner} a lo de dentro. Lo de fuera, {outer}, tiene derivada {derivative}. La multiplicamos por la derivada de lo de dentro.',
      'Cuando una función está dentro de otra, sus tasas se multiplican. Deriva la exterior sin tocar la interior y multiplica por la derivada de la interior.',
    ],
    zh: [
      '链式法则',
      '设内层 {name} = {inner}。外层 {outer} 的导数是 {derivative}，再乘内层的导数。',
      '复合函数的变化率是各层变化率之积：先对外层求导，内层不动，再乘内层的导数。',
    ],
    hi: [
      'शृंखला नियम लगाएँ',
      'अंदर का भाग {name} = {inner} मानो। बाहर के फलन {outer} का अवकलज {derivative} है। इसे अंदर के अवकलज से गुणा करते हैं।',
      'एक फलन दूसरे के अंदर हो तो दरें गुणा होती हैं। अंदर वाले को वैसा ही रखकर बाहर वाले का अवकलन करो, फिर अंदर के अवकलज से गुणा करो।',
    ],
  },
  fundamentalTheorem: {
    en: [
      'Use the fundamental theorem of calculus',
      "Differentiating undoes the integral. We put each moving bound into the integrand and multiply by that bound's derivative.",
      'The area grows at a rate equal to the height of the curve at its edge. A moving lower bound takes area away, so it gets a minus sign.',
    ],
    es: [
      'Usa el teorema fundamental del cálculo',
      'Derivar deshace la integral. Sustituimos cada límite variable en el integrando y multiplicamos por su derivada.',
      'El área crece a un ritmo igual a la altura de la curva en su borde. Un límite inferior variable quita área, así que lleva signo menos.',
    ],
    zh: [
      '微积分基本定理',
      '求导与积分互逆。把变动的积分限代入被积函数，再乘这个积分限的导数。',
      '面积的变化率等于边界处曲线的高度。下限变动使面积减少，所以带负号。',
    ],
    hi: [
      'कलन की आधारभूत प्रमेय लगाएँ',
      'अवकलन समाकलन को उलट देता है। हर चर सीमा को समाकल्य में रखकर उसके अवकलज से गुणा करते हैं।',
      'क्षेत्रफल किनारे पर वक्र की ऊँचाई की दर से बढ़ता है। निचली सीमा क्षेत्रफल घटाती है, इसलिए उसका चिह्न ऋण है।',
    ],
  },
  changeBase: {
    en: [
      'Change the base',
      'The base contains the variable, so we write the logarithm as a quotient of natural logarithms.',
      "The rule for a logarithm's derivative needs a constant base.",
    ],
    es: [
      'Cambia de base',
      'La base contiene la variable, así que escribimos el logaritmo como cociente de logaritmos naturales.',
      'La regla para derivar un logaritmo necesita una base constante.',
    ],
    zh: [
      '换底',
      '底数含有变量，所以把对数写成两个自然对数的商。',
      '对数的求导法则要求底数是常数。',
    ],
    hi: [
      'आधार बदलें',
      'आधार में चर है, इसलिए लघुगणक को प्राकृतिक लघुगणकों के भागफल के रूप में लिखते हैं।',
      'लघुगणक के अवकलज के नियम में आधार अचर होना चाहिए।',
    ],
  },
} satisfies Record<string, RuleText>;
