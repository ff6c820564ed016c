import type { RuleText } from '../rule-text';

export const QUADRATIC_FORMULA_TEXT = {
  identifyCoefficients: {
    en: [
      'Read off a, b and c',
      'Comparing with ax² + bx + c, a is {a}, b is {b} and c is {c}.',
      'Each number keeps the sign in front of it. A missing term has the coefficient 0.',
    ],
    es: [
      'Identifica a, b y c',
      'Al comparar con ax² + bx + c, a es {a}, b es {b} y c es {c}.',
      'Cada número conserva el signo que lleva delante. Un término que falta tiene coeficiente 0.',
    ],
    zh: [
      '找出 a、b、c',
      '对照 ax² + bx + c，a 是 {a}，b 是 {b}，c 是 {c}。',
      '每个数都要带上前面的符号。缺少的项，系数是 0。',
    ],
    hi: [
      'a, b और c पहचानें',
      'ax² + bx + c से तुलना करने पर a = {a}, b = {b} और c = {c} है।',
      'हर संख्या अपने आगे का चिह्न साथ रखती है। जो पद नहीं है, उसका गुणांक 0 है।',
    ],
  },
  recallFormula: {
    en: [
      'Use the quadratic formula',
      'This formula solves every quadratic equation.',
      'It comes from completing the square on ax² + bx + c = 0.',
    ],
    es: [
      'Usa la fórmula cuadrática',
      'Esta fórmula resuelve cualquier ecuación de segundo grado.',
      'Se obtiene al completar el cuadrado en ax² + bx + c = 0.',
    ],
    zh: [
      '使用求根公式',
      '这个公式可以解任何一元二次方程。',
      '它是对 ax² + bx + c = 0 配方得到的。',
    ],
    hi: [
      'द्विघात सूत्र लगाएँ',
      'यह सूत्र हर द्विघात समीकरण को हल करता है।',
      'यह ax² + bx + c = 0 में पूर्ण वर्ग बनाने से मिलता है।',
    ],
  },
  fillDiscriminant: {
    en: [
      'Set up the discriminant',
      'The discriminant is b² − 4ac. Here b² is {square} and 4ac is {product}.',
      'It is the number under the root in the quadratic formula, so its sign tells how many real solutions there are.',
    ],
    es: [
      'Plantea el discriminante',
      'El discriminante es b² − 4ac. Aquí b² es {square} y 4ac es {product}.',
      'Es el número bajo la raíz en la fórmula cuadrática, y su signo indica cuántas soluciones reales hay.',
    ],
    zh: [
      '列出判别式',
      '判别式是 b² − 4ac。这里 b² 是 {square}，4ac 是 {product}。',
      '它是求根公式中根号下的数，它的符号决定实数解的个数。',
    ],
    hi: [
      'विविक्तकर लिखें',
      'विविक्तकर b² − 4ac है। यहाँ b² का मान {square} और 4ac का मान {product} है।',
      'यह द्विघात सूत्र में मूल के अंदर की संख्या है, इसलिए इसका चिह्न वास्तविक हलों की संख्या बताता है।',
    ],
  },
  computeDiscriminant: {
    en: [
      'Work out the discriminant',
      'We subtract, and the discriminant comes to {discriminant}.',
      'It is the number under the root in the quadratic formula, so its sign tells how many real solutions there are.',
    ],
    es: [
      'Calcula el discriminante',
      'Restamos, y el discriminante da {discriminant}.',
      'Es el número bajo la raíz en la fórmula cuadrática, y su signo indica cuántas soluciones reales hay.',
    ],
    zh: [
      '计算判别式',
      '相减，得判别式的值是 {discriminant}。',
      '它是求根公式中根号下的数，它的符号决定实数解的个数。',
    ],
    hi: [
      'विविक्तकर निकालें',
      'घटाने पर विविक्तकर {discriminant} आता है।',
      'यह द्विघात सूत्र में मूल के अंदर की संख्या है, इसलिए इसका चिह्न वास्तविक हलों की संख्या बताता है।',
    ],
  },
  negativeDiscriminant: {
    en: [
      "Look at the discriminant's sign",
      'It is negative, so there is no real solution here.',
      'No real number squares to a negative number. The parabola never touches the x-axis, and its two roots are complex.',
    ],
    es: [
      'Mira el signo del discriminante',
      'Es negativo, así que aquí no hay solución real.',
      'Ningún número real tiene cuadrado negativo. La parábola no toca el eje x, y sus dos raíces son complejas.',
    ],
    zh: [
      '看判别式的符号',
      '它是负数，所以这里没有实数解。',
      '实数的平方不会是负数。抛物线与 x 轴没有交点，两个根都是虚数。',
    ],
    hi: [
      'विविक्तकर का चिह्न देखें',
      'यह ऋणात्मक है, इसलिए यहाँ कोई वास्तविक हल नहीं है।',
      'किसी वास्तविक संख्या का वर्ग ऋणात्मक नहीं होता। परवलय x-अक्ष को नहीं छूता, और दोनों मूल सम्मिश्र हैं।',
    ],
  },
  zeroDiscriminant: {
    en: [
      "Look at the discriminant's sign",
      'It is 0, so there is exactly one real solution.',
      'Adding or subtracting the root of 0 gives the same number. The parabola just touches the x-axis.',
    ],
    es: [
      'Mira el signo del discriminante',
      'Es 0, así que hay exactamente una solución real.',
      'Sumar o restar la raíz de 0 da el mismo número. La parábola solo toca el eje x.',
    ],
    zh: [
      '看判别式的符号',
      '它等于 0，所以只有一个实数解。',
      '加上或减去 0 的平方根，结果相同。抛物线与 x 轴正好相切。',
    ],
    hi: [
      'विविक्तकर का चिह्न देखें',
      'यह 0 है, इसलिए ठीक एक वास्तविक हल है।',
      '0 का मूल जोड़ने या घटाने से वही संख्या मिलती है। परवलय x-अक्ष को बस छूता है।',
    ],
  },
  positiveDiscriminant: {
    en: [
      "Look at the discriminant's sign",
      'It is positive, so there are two real solutions.',
      'Adding and subtracting its root give two different numbers. The parabola crosses the x-axis twice.',
    ],
    es: [
      'Mira el signo del discriminante',
      'Es positivo, así que hay dos soluciones reales.',
      'Sumar y restar su raíz da dos números distintos. La parábola corta el eje x dos veces.',
    ],
    zh: [
      '看判别式的符号',
      '它是正数，所以有两个实数解。',
      '加上和减去它的平方根，得到两个不同的数。抛物线与 x 轴有两个交点。',
    ],
    hi: [
      'विविक्तकर का चिह्न देखें',
      'यह धनात्मक है, इसलिए दो वास्तविक हल हैं।',
      'इसका मूल जोड़ने और घटाने से दो अलग संख्याएँ मिलती हैं। परवलय x-अक्ष को दो बार काटता है।',
    ],
  },
  fillFormula: {
    en: [
      'Put the numbers into the formula',
      'The opposite of b is {opposite}, the discriminant goes under the root, and 2a is {denominator}.',
      'The plus-or-minus sign stands for two calculations: one that adds and one that subtracts.',
    ],
    es: [
      'Sustituye en la fórmula',
      'El opuesto de b es {opposite}, el discriminante va bajo la raíz y 2a es {denominator}.',
      'El signo más o menos representa dos cálculos: uno que suma y otro que resta.',
    ],
    zh: [
      '代入公式',
      'b 的相反数是 {opposite}，根号下是判别式，2a 是 {denominator}。',
      '正负号表示两次计算：一次相加，一次相减。',
    ],
    hi: [
      'सूत्र में संख्याएँ रखें',
      'b का विपरीत {opposite} है, विविक्तकर मूल के अंदर जाता है, और 2a का मान {denominator} है।',
      'धन-ऋण का चिह्न दो गणनाएँ बताता है: एक जोड़ की और एक घटाव की।',
    ],
  },
  fillComplexFormula: {
    en: [
      'Put the numbers into the formula',
      'The opposite of b is {opposite} and 2a is {denominator}. The discriminant is negative, so its root has the factor i.',
      'The imaginary unit i is the square root of −1. It lets us take the square root of any negative number.',
    ],
    es: [
      'Sustituye en la fórmula',
      'El opuesto de b es {opposite} y 2a es {denominator}. El discriminante es negativo, así que su raíz lleva el factor i.',
      'La unidad imaginaria i es la raíz cuadrada de −1. Permite sacar la raíz de cualquier negativo.',
    ],
    zh: [
      '代入公式',
      'b 的相反数是 {opposite}，2a 是 {denominator}。判别式是负数，所以它的平方根带有 i。',
      '虚数单位 i 的平方是 −1。有了它，负数也能开平方。',
    ],
    hi: [
      'सूत्र में संख्याएँ रखें',
      'b का विपरीत {opposite} है और 2a का मान {denominator} है। विविक्तकर ऋणात्मक है, इसलिए उसके मूल में i आता है।',
      'काल्पनिक इकाई i, −1 का वर्गमूल है। इससे किसी भी ऋणात्मक संख्या का वर्गमूल ले सकते हैं।',
    ],
  },
  separateRoots: {
    en: [
      'Work out each solution',
      'We use the plus sign and the minus sign in turn, and simplify: {result}.',
      'Every term on top is divided by the denominator, so a factor cancels only if all of them have it.',
    ],
    es: [
      'Calcula cada solución',
      'Usamos el signo más y el signo menos por turnos, y simplificamos: {result}.',
      'Todo el numerador se divide entre el denominador, así que un factor se cancela solo si está en todos los términos.',
    ],
    zh: [
      '分别算出每个解',
      '分别取加号和减号，再化简：{result}。',
      '分子的每一项都要除以分母，所以只有各项都有的因数才能约去。',
    ],
    hi: [
      'हर हल निकालें',
      'बारी-बारी से धन और ऋण चिह्न लेकर सरल करते हैं: {result}।',
      'ऊपर का प्रत्येक पद हर से भाग होता है, इसलिए गुणनखंड तभी कटता है जब वह सबमें हो।',
    ],
  },
  listRoots: {
    en: [
      'Write out both solutions',
      'Nothing cancels, so one solution takes the minus sign and the other takes the plus sign.',
      'The plus-or-minus sign is a short way to write two numbers at once.',
    ],
    es: [
      'Escribe las dos soluciones',
      'Nada se cancela, así que una solución lleva el signo menos y la otra el signo más.',
      'El signo más o menos es una forma corta de escribir dos números a la vez.',
    ],
    zh: [
      '分别写出两个解',
      '不能再约分，所以一个解取减号，另一个取加号。',
      '正负号是同时写出两个数的简便写法。',
    ],
    hi: [
      'दोनों हल लिखें',
      'कुछ नहीं कटता, इसलिए एक हल में ऋण चिह्न और दूसरे में धन चिह्न आता है।',
      'धन-ऋण का चिह्न दो संख्याएँ एक साथ लिखने का छोटा तरीका है।',
    ],
  },
  orderByPowers: {
    en: [
      'Order by powers of {variable}',
      'We bring every term to one side and order the terms by their power of {variable}.',
      'The other letters count as numbers, so this is a quadratic equation in {variable}.',
    ],
    es: [
      'Ordena por potencias de {variable}',
      'Pasamos todos los términos a un lado y los ordenamos por su potencia de {variable}.',
      'Las demás letras cuentan como números, así que es una ecuación cuadrática en {variable}.',
    ],
    zh: [
      '按 {variable} 的降幂排列',
      '把所有项移到一边，按 {variable} 的降幂排列。',
      '其他字母看作已知数，这就是关于 {variable} 的一元二次方程。',
    ],
    hi: [
      '{variable} की घातों के क्रम में लिखें',
      'सभी पदों को एक ओर लाकर {variable} की घातों के क्रम में लिखते हैं।',
      'बाकी अक्षरों को संख्या मानते हैं, इसलिए यह {variable} में द्विघात समीकरण है।',
    ],
  },
  findLiteralDiscriminant: {
    en: [
      'Find the discriminant',
      'The coefficients are {a}, {b} and {c}, so the discriminant is {discriminant}.',
      'The discriminant is the middle coefficient squared, minus 4 times the first and the last.',
    ],
    es: [
      'Halla el discriminante',
      'Los coeficientes son {a}, {b} y {c}, así que el discriminante es {discriminant}.',
      'El discriminante es el coeficiente del medio al cuadrado, menos 4 veces el primero por el último.',
    ],
    zh: [
      '求判别式',
      '三个系数是 {a}、{b} 和 {c}，所以判别式是 {discriminant}。',
      '判别式等于一次项系数的平方，减去二次项系数与常数项之积的 4 倍。',
    ],
    hi: [
      'विविक्तकर निकालें',
      'गुणांक {a}, {b} और {c} हैं, इसलिए विविक्तकर {discriminant} है।',
      'बीच के गुणांक के वर्ग में से पहले और आख़िरी गुणांक के गुणनफल का 4 गुना घटाने पर विविक्तकर मिलता है।',
    ],
  },
  requireZeroDiscriminant: {
    en: [
      'Set the discriminant equal to 0',
      'The coefficients are {a}, {b} and {c}. The roots are equal when the discriminant is 0.',
      'With a discriminant of 0, both signs in the quadratic formula give the same root.',
    ],
    es: [
      'Iguala el discriminante a 0',
      'Los coeficientes son {a}, {b} y {c}. Las raíces son iguales cuando el discriminante es 0.',
      'Con discriminante 0, los dos signos de la fórmula dan la misma raíz.',
    ],
    zh: [
      '令判别式等于 0',
      '三个系数是 {a}、{b} 和 {c}。判别式为 0 时两根相等。',
      '判别式为 0 时，求根公式里取正号和取负号得到同一个根。',
    ],
    hi: [
      'विविक्तकर को 0 रखें',
      'गुणांक {a}, {b} और {c} हैं। विविक्तकर 0 होने पर मूल बराबर होते हैं।',
      'विविक्तकर 0 हो तो द्विघात सूत्र के दोनों चिह्नों से एक ही मूल मिलता है।',
    ],
  },
  keepQuadraticValues: {
    en: [
      'Keep the equation quadratic',
      'The first coefficient must not be 0, so the answer is: {result}.',
      'With a first coefficient of 0, the equation would not be quadratic.',
    ],
    es: [
      'Mantén la ecuación cuadrática',
      'El primer coeficiente no puede ser 0, así que la respuesta es: {result}.',
      'Con un primer coeficiente de 0, la ecuación no sería cuadrática.',
    ],
    zh: [
      '二次项系数不为 0',
      '二次项系数不能是 0，所以答案是：{result}。',
      '二次项系数为 0 时，就不是一元二次方程了。',
    ],
    hi: [
      'समीकरण को द्विघात रखें',
      'पहला गुणांक 0 नहीं हो सकता, इसलिए उत्तर है: {result}।',
      'पहला गुणांक 0 होने पर समीकरण द्विघात नहीं रहता।',
    ],
  },
} satisfies Record<string, RuleText>;
