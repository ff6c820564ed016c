import type { RuleText } from '../rule-text';

export const INTEGRAL_TEXT = {
  constant: {
    en: [
      'Integrate the constant',
      'The integral of a constant is that constant times {variable}.',
      'Check by differentiating: a straight line with slope {integrand} has the derivative {integrand}.',
    ],
    es: [
      'Integra la constante',
      'La integral de una constante es esa constante por {variable}.',
      'Compruébalo derivando: una recta de pendiente {integrand} tiene derivada {integrand}.',
    ],
    zh: [
      '常数的积分',
      '常数的积分等于这个常数乘 {variable}。',
      '求导检验：斜率为 {integrand} 的直线，导数就是 {integrand}。',
    ],
    hi: [
      'अचर का समाकलन करें',
      'अचर का समाकल वही अचर गुणा {variable} है।',
      'अवकलन से जाँचो: ढाल {integrand} की रेखा का अवकलज {integrand} है।',
    ],
  },
  variablePower: {
    en: [
      'Use the power rule',
      'For {power}, we raise the exponent by 1 and divide by the new exponent. This holds as long as {raised} is not 0.',
      'With the exponent −1 the rule would divide by 0, and the integral is a logarithm instead.',
    ],
    es: [
      'Usa la regla de la potencia',
      'En {power}, sumamos 1 al exponente y dividimos entre el nuevo exponente. Vale siempre que {raised} no sea 0.',
      'Con el exponente −1 la regla dividiría entre 0, y la integral es un logaritmo.',
    ],
    zh: [
      '用幂函数积分公式',
      '对 {power}，把指数加 1，再除以新的指数。这要求 {raised} 不等于 0。',
      '指数是 −1 时公式的分母为 0，这时积分是对数。',
    ],
    hi: [
      'घात नियम लगाएँ',
      '{power} में घातांक 1 बढ़ाकर नए घातांक से भाग देते हैं। यह तभी सही है जब {raised} शून्य न हो।',
      'घातांक −1 होने पर नियम में 0 से भाग आता, और तब समाकल लघुगणक होता है।',
    ],
  },
  power: {
    en: [
      'Use the power rule',
      'For {power}, we raise the exponent by 1 to {raised}, and divide by that new exponent.',
      'This undoes the power rule for derivatives. It works for every exponent except −1.',
    ],
    es: [
      'Usa la regla de la potencia',
      'En {power}, sumamos 1 al exponente, que queda en {raised}, y dividimos entre él.',
      'Deshace la regla de la potencia de las derivadas. Vale para todo exponente salvo −1.',
    ],
    zh: [
      '幂函数积分',
      '{power} 的指数加 1 得 {raised}，再除以这个新指数。',
      '这是幂函数求导的逆运算，除 −1 以外的指数都适用。',
    ],
    hi: [
      'घात नियम लगाएँ',
      '{power} में घातांक 1 बढ़ाकर {raised} करते हैं और नए घातांक से भाग देते हैं।',
      'यह अवकलन के घात नियम का उलटा है। −1 को छोड़कर हर घातांक पर लगता है।',
    ],
  },
  standardFunction: {
    en: [
      'Use a standard integral',
      'The derivative of {result} is {integrand}, so it is the antiderivative we need.',
      'Integrating undoes differentiating, so a table of derivatives read backwards is a table of integrals.',
    ],
    es: [
      'Usa una integral inmediata',
      'La derivada de {result} es {integrand}, así que esa es la primitiva.',
      'Integrar deshace la derivada: una tabla de derivadas leída al revés es una tabla de integrales.',
    ],
    zh: [
      '用基本积分公式',
      '{result} 的导数是 {integrand}，所以它就是原函数。',
      '积分是求导的逆运算，导数公式反过来就是积分公式。',
    ],
    hi: [
      'मानक समाकल लें',
      '{result} का अवकलज {integrand} है, इसलिए यही प्रतिअवकलज है।',
      'समाकलन अवकलन का उलटा है, इसलिए अवकलजों की सारणी उलटी पढ़ें तो समाकलों की सारणी है।',
    ],
  },
  completeSquare: {
    en: [
      'Complete the square',
      'We write the quadratic as a square plus a constant, to match a standard integral.',
      'Half of the middle coefficient goes inside the square, and the constant makes up the difference.',
    ],
    es: [
      'Completa el cuadrado',
      'Escribimos el trinomio como un cuadrado más una constante, para usar una integral inmediata.',
      'La mitad del coeficiente central va dentro del cuadrado, y la constante compensa la diferencia.',
    ],
    zh: [
      '配方',
      '把二次式配成平方加常数，以便套用积分公式。',
      '一次项系数的一半放进平方里，再用常数补足差额。',
    ],
    hi: [
      'पूर्ण वर्ग बनाएँ',
      'द्विघात को वर्ग और अचर के योग में लिखते हैं, ताकि मानक समाकल लग सके।',
      'बीच के गुणांक का आधा वर्ग के अंदर जाता है और अचर अंतर पूरा करता है।',
    ],
  },
  quadraticFormula: {
    en: [
      'Use a standard integral with squares',
      'This matches a table formula in u² and a², with u = {argument} and a = {radius}.',
      '1/(a² + u²) gives arctan(u/a)/a, and 1/√(a² − u²) gives arcsin(u/a). With √(u² ± a²) a logarithm appears. We also divide by the coefficient in u.',
    ],
    es: [
      'Usa una integral de tabla con cuadrados',
      'Coincide con una fórmula en u² y a², con u = {argument} y a = {radius}.',
      '1/(a² + u²) da arctan(u/a)/a, y 1/√(a² − u²) da arcsin(u/a). Con √(u² ± a²) aparece un logaritmo. Dividimos además entre el coeficiente de u.',
    ],
    zh: [
      '用含平方的积分公式',
      '它符合含 u² 和 a² 的积分公式，其中 u = {argument}，a = {radius}。',
      '1/(a² + u²) 的积分是 arctan(u/a)/a，1/√(a² − u²) 的积分是 arcsin(u/a)，含 √(u² ± a²) 时出现对数。还要除以 u 中的系数。',
    ],
    hi: [
      'वर्गों वाला मानक समाकल लें',
      'यह u² और a² वाले सूत्र से मिलता है, जहाँ u = {argument} और a = {radius}।',
      '1/(a² + u²) से arctan(u/a)/a और 1/√(a² − u²) से arcsin(u/a) मिलता है। √(u² ± a²) में लघुगणक आता है। u के गुणांक से भाग भी देते हैं।',
    ],
  },
  sum: {
    en: [
      'Integrate term by term',
      'The integral of a sum is the sum of the integrals, so we split it up.',
      'This works for sums and differences, but not for products or quotients.',
    ],
    es: [
      'Integra término a término',
      'La integral de una suma es la suma de las integrales, así que la separamos.',
      'Vale para sumas y restas, pero no para productos ni cocientes.',
    ],
    zh: ['逐项积分', '和的积分等于积分的和，所以把它拆开。', '和与差可以拆，积与商不能这样拆。'],
    hi: [
      'हर पद का समाकलन करें',
      'योग का समाकल समाकलों का योग है, इसलिए इसे बाँटते हैं।',
      'यह योग और अंतर पर लगता है, गुणनफल या भागफल पर नहीं।',
    ],
  },
  constantMultiple: {
    en: [
      'Take out the constant',
      'The factor {constant} is a constant, so it moves in front of the integral.',
      'Only constant factors may move outside. Anything with the variable stays inside.',
    ],
    es: [
      'Saca la constante',
      'El factor {constant} es constante, así que sale de la integral.',
      'Solo salen los factores constantes. Lo que tiene la variable se queda dentro.',
    ],
    zh: [
      '提出常数',
      '{constant} 是常数，可以提到积分号外面。',
      '只有常数因子能提出来，含变量的部分要留在里面。',
    ],
    hi: [
      'अचर बाहर निकालें',
      '{constant} अचर है, इसलिए वह समाकल के बाहर आ जाता है।',
      'केवल अचर गुणनखंड बाहर आते हैं। चर वाला भाग अंदर रहता है।',
    ],
  },
  expand: {
    en: [
      'Rewrite the integrand',
      'We multiply or divide out, to get simple terms that we know how to integrate.',
      'Integrals have no product or quotient rule, so a little algebra first often helps.',
    ],
    es: [
      'Reescribe el integrando',
      'Multiplicamos o dividimos para obtener términos sencillos que sabemos integrar.',
      'Las integrales no tienen regla del producto ni del cociente, así que conviene operar antes.',
    ],
    zh: [
      '整理被积函数',
      '先乘开或除开，得到会积分的简单项。',
      '积分没有乘法和除法法则，先做代数变形往往更方便。',
    ],
    hi: [
      'समाकल्य को फिर से लिखें',
      'गुणा या भाग करके ऐसे सरल पद बनाते हैं जिनका समाकलन हमें आता है।',
      'समाकलन में गुणनफल या भागफल नियम नहीं होता, इसलिए पहले बीजगणित से मदद मिलती है।',
    ],
  },
  addConstant: {
    en: [
      'Add the constant',
      'We add C, because adding any constant leaves the derivative the same.',
      'All antiderivatives of a function differ by a constant. Differentiating the answer gives the integrand back.',
    ],
    es: [
      'Suma la constante',
      'Sumamos C, porque añadir cualquier constante no cambia la derivada.',
      'Las primitivas de una función difieren en una constante. Al derivar la respuesta vuelve el integrando.',
    ],
    zh: [
      '加上常数',
      '加上 C，因为加任何常数都不改变导数。',
      '一个函数的所有原函数只差一个常数。对答案求导就回到被积函数。',
    ],
    hi: [
      'अचर जोड़ें',
      'C जोड़ते हैं, क्योंकि कोई भी अचर जोड़ने से अवकलज नहीं बदलता।',
      'किसी फलन के सभी प्रतिअवकलजों में अचर का ही अंतर होता है। उत्तर का अवकलन करने पर समाकल्य वापस मिलता है।',
    ],
  },
  mergeExponentials: {
    en: [
      'Write one exponential',
      'We give the powers the same exponent and multiply their bases.',
      'a^x · b^x = (ab)^x, and a single exponential is a standard integral.',
    ],
    es: [
      'Escribe una sola exponencial',
      'Damos a las potencias el mismo exponente y multiplicamos sus bases.',
      'a^x · b^x = (ab)^x, y una sola exponencial es una integral inmediata.',
    ],
    zh: [
      '合并成一个指数函数',
      '把各个幂化成相同的指数，再把底数相乘。',
      'a^x · b^x = (ab)^x，单个指数函数可以直接用公式积分。',
    ],
    hi: [
      'एक चरघातांकी बनाएँ',
      'घातों का घातांक समान करके उनके आधारों को गुणा करते हैं।',
      'a^x · b^x = (ab)^x, और अकेले चरघातांकी का समाकल मानक है।',
    ],
  },
  absorbConstant: {
    en: [
      'Add the constant',
      'We add C. It stands for any constant, so it also takes in the constant terms.',
      'A constant term does not change the derivative, so it need not be written beside C.',
    ],
    es: [
      'Suma la constante',
      'Sumamos C. Representa cualquier constante, así que también absorbe los términos constantes.',
      'Un término constante no cambia la derivada, por eso no hace falta escribirlo junto a C.',
    ],
    zh: [
      '加上常数',
      '加上 C。它表示任意常数，所以常数项也并入其中。',
      '常数项不影响导数，因此不必写在 C 旁边。',
    ],
    hi: [
      'अचर जोड़ें',
      'C जोड़ते हैं। यह कोई भी अचर हो सकता है, इसलिए अचर पद भी इसी में समा जाते हैं।',
      'अचर पद से अवकलज नहीं बदलता, इसलिए उसे C के साथ अलग से लिखने की ज़रूरत नहीं।',
    ],
  },
  reverseProductRule: {
    en: [
      'Recognize a product rule',
      'The integrand is the derivative of {result}, by the product rule.',
      'An exponential times the sum of a function and its derivative is the derivative of one product.',
    ],
    es: [
      'Reconoce la regla del producto',
      'El integrando es la derivada de {result}, por la regla del producto.',
      'Una exponencial por la suma de una función y su derivada es la derivada de un solo producto.',
    ],
    zh: [
      '逆用乘积法则',
      '由乘积法则，被积函数正是 {result} 的导数。',
      '指数函数乘以一个函数与其导数之和，是一个乘积的导数。',
    ],
    hi: [
      'गुणनफल नियम पहचानें',
      'गुणनफल नियम से समाकल्य {result} का अवकलज है।',
      'चरघातांकी फलन और किसी फलन तथा उसके अवकलज के योग का गुणनफल एक ही गुणनफल का अवकलज होता है।',
    ],
  },
} satisfies Record<string, RuleText>;
