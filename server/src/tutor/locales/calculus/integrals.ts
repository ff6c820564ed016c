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
  divide: {
    en: [
      'Divide the polynomials',
      "The top's degree is not below the bottom's, so we divide. The quotient is {quotient} and the remainder is {remainder}.",
      'Long division leaves a polynomial and a proper fraction, and each is easier to integrate.',
    ],
    es: [
      'Divide los polinomios',
      'El grado de arriba no es menor que el de abajo, así que dividimos. El cociente es {quotient} y el resto, {remainder}.',
      'La división deja un polinomio y una fracción propia, más fáciles de integrar.',
    ],
    zh: [
      '做多项式除法',
      '分子的次数不低于分母，先做除法：商是 {quotient}，余式是 {remainder}。',
      '除完得到多项式加真分式，都更容易积分。',
    ],
    hi: [
      'बहुपदों का भाग करें',
      'अंश की घात हर से कम नहीं है, इसलिए भाग देते हैं। भागफल {quotient} और शेषफल {remainder} है।',
      'भाग से एक बहुपद और एक उचित भिन्न मिलती है, जिनका समाकलन आसान है।',
    ],
  },
  partialFractions: {
    en: [
      'Split into partial fractions',
      'The denominator is {factors}. We write a simpler fraction for each factor, with letters for the unknown numbers.',
      'Give each fraction an unknown numerator, multiply by the whole denominator, and match the coefficients of each power to find the unknowns.',
    ],
    es: [
      'Descompón en fracciones parciales',
      'El denominador es {factors}. Escribimos una fracción más simple por cada factor, con letras para los números desconocidos.',
      'Pon una incógnita en cada numerador, multiplica por el denominador completo e iguala los coeficientes de cada potencia.',
    ],
    zh: [
      '分解成部分分式',
      '分母是 {factors}。每个因式对应一个简单分式，未知的系数用字母表示。',
      '给每个分式设待定系数，两边乘分母，再比较同次项系数。',
    ],
    hi: [
      'आंशिक भिन्नों में बाँटें',
      'हर {factors} है। हर गुणनखंड के लिए एक सरल भिन्न लिखते हैं, और अज्ञात संख्याओं के लिए अक्षर।',
      'हर भिन्न का अंश अज्ञात मानो, पूरे हर से गुणा करो और समान घातों के गुणांक बराबर रखो।',
    ],
  },
  clearDenominators: {
    en: [
      'Clear the denominators',
      'We multiply both sides by the whole denominator.',
      'In each fraction its own denominator cancels, and the other factors stay.',
    ],
    es: [
      'Quita los denominadores',
      'Multiplicamos los dos lados por todo el denominador.',
      'En cada fracción se cancela su propio denominador y quedan los demás factores.',
    ],
    zh: ['去分母', '两边同乘整个分母。', '每个分式约去自己的分母，留下其余的因式。'],
    hi: [
      'हर हटाएँ',
      'दोनों पक्षों को पूरे हर से गुणा करते हैं।',
      'हर भिन्न में उसका अपना हर कट जाता है और बाकी गुणनखंड रह जाते हैं।',
    ],
  },
  matchCoefficients: {
    en: [
      'Match the coefficients',
      'Each power of {variable} must have the same coefficient on both sides.',
      'Two polynomials are equal for every {variable} only when their coefficients agree, power by power.',
    ],
    es: [
      'Iguala los coeficientes',
      'Cada potencia de {variable} debe tener el mismo coeficiente en los dos lados.',
      'Dos polinomios son iguales para todo {variable} solo si sus coeficientes coinciden, potencia a potencia.',
    ],
    zh: [
      '比较系数',
      '两边 {variable} 的同次幂的系数必须相等。',
      '两个多项式恒等，当且仅当同次项的系数都相等。',
    ],
    hi: [
      'गुणांकों की तुलना करें',
      'दोनों पक्षों में {variable} की हर घात का गुणांक बराबर होना चाहिए।',
      'दो बहुपद हर {variable} के लिए तभी बराबर होते हैं जब हर घात के गुणांक बराबर हों।',
    ],
  },
  solveCoefficients: {
    en: [
      'Solve for the letters',
      'Solving those equations together gives {solution}.',
      'These are linear equations, so substitution or elimination solves them. The values make every equation true.',
    ],
    es: [
      'Halla las letras',
      'Al resolver esas ecuaciones juntas sale {solution}.',
      'Son ecuaciones lineales, que se resuelven por sustitución o reducción. Los valores cumplen todas las ecuaciones.',
    ],
    zh: [
      '解出待定系数',
      '解这个方程组，得 {solution}。',
      '这是一次方程组，可用代入法或消元法求解。这些值使每个方程都成立。',
    ],
    hi: [
      'अक्षरों के मान निकालें',
      'इन समीकरणों को साथ हल करने पर {solution} मिलता है।',
      'ये रैखिक समीकरण हैं, जो प्रतिस्थापन या विलोपन से हल होते हैं। ये मान हर समीकरण को सही बनाते हैं।',
    ],
  },
  fillCoefficients: {
    en: [
      'Write the partial fractions',
      'We put those numbers in place of the letters.',
      'Give each fraction an unknown numerator, multiply by the whole denominator, and match the coefficients of each power to find the unknowns.',
    ],
    es: [
      'Escribe las fracciones simples',
      'Ponemos esos números en lugar de las letras.',
      'Pon una incógnita en cada numerador, multiplica por el denominador completo e iguala los coeficientes de cada potencia.',
    ],
    zh: [
      '写出部分分式',
      '把求出的数代回各个字母。',
      '给每个分式设待定系数，两边乘分母，再比较同次项系数。',
    ],
    hi: [
      'आंशिक भिन्न लिखें',
      'अक्षरों की जगह ये संख्याएँ रखते हैं।',
      'हर भिन्न का अंश अज्ञात मानो, पूरे हर से गुणा करो और समान घातों के गुणांक बराबर रखो।',
    ],
  },
  splitNumerator: {
    en: [
      'Split the numerator',
      "We split the top into a multiple of the bottom's derivative and a constant.",
      'The first fraction gives a logarithm by substitution, and the second is a standard integral.',
    ],
    es: [
      'Separa el numerador',
      'Separamos el numerador en un múltiplo de la derivada del denominador y una constante.',
      'La primera fracción da un logaritmo por sustitución, y la segunda es una integral de tabla.',
    ],
    zh: [
      '拆分分子',
      '把分子拆成分母导数的倍数加一个常数。',
      '第一个分式换元后得到对数，第二个可以套用公式。',
    ],
    hi: [
      'अंश को बाँटें',
      'अंश को हर के अवकलज के गुणज और एक अचर में बाँटते हैं।',
      'पहली भिन्न प्रतिस्थापन से लघुगणक देती है और दूसरी मानक समाकल है।',
    ],
  },
  startWithAntiderivative: {
    en: [
      'Find an antiderivative first',
      'We set the bounds aside for now and find an antiderivative.',
      'By the fundamental theorem of calculus, a definite integral is the change in an antiderivative between the bounds.',
    ],
    es: [
      'Halla primero una primitiva',
      'Dejamos los límites para después y buscamos una primitiva.',
      'Por el teorema fundamental del cálculo, la integral definida es el cambio de una primitiva entre los límites.',
    ],
    zh: [
      '先求原函数',
      '先不管上下限，求出一个原函数。',
      '由微积分基本定理，定积分等于原函数在上、下限处的值之差。',
    ],
    hi: [
      'पहले प्रतिअवकलज निकालें',
      'सीमाओं को अभी छोड़कर एक प्रतिअवकलज निकालते हैं।',
      'कलन की आधारभूत प्रमेय से निश्चित समाकल, सीमाओं के बीच प्रतिअवकलज का बदलाव है।',
    ],
  },
  subtractAtBounds: {
    en: [
      'Put in the bounds',
      'We take the antiderivative at {upper} and subtract its value at {lower}.',
      'The result is the area between the curve and the axis, with parts below the axis counted as negative. A constant C would cancel, so we leave it out.',
    ],
    es: [
      'Sustituye los límites',
      'Tomamos la primitiva en {upper} y restamos su valor en {lower}.',
      'El resultado es el área entre la curva y el eje, con signo negativo por debajo. La constante C se cancelaría, así que se omite.',
    ],
    zh: [
      '代入上下限',
      '用原函数在 {upper} 处的值减去在 {lower} 处的值。',
      '结果是曲线与坐标轴之间的面积，轴下方的部分算负值。常数 C 会抵消，不必写。',
    ],
    hi: [
      'सीमाएँ रखें',
      '{upper} पर प्रतिअवकलज के मान में से {lower} पर का मान घटाते हैं।',
      'नतीजा वक्र और अक्ष के बीच का क्षेत्रफल है, जिसमें अक्ष के नीचे का भाग ऋणात्मक गिना जाता है। अचर C कट जाता, इसलिए नहीं लिखते।',
    ],
  },
  subtractAtInfiniteBound: {
    en: [
      'Put in the bounds',
      'At the infinite bound we use the limit we found. Then we subtract the lower value from the upper one.',
      'The result is the area between the curve and the axis, with parts below the axis counted as negative. A constant C would cancel, so we leave it out.',
    ],
    es: [
      'Sustituye los límites',
      'En el extremo infinito usamos el límite que hallamos. Luego restamos el valor inferior del superior.',
      'El resultado es el área entre la curva y el eje, con signo negativo por debajo. La constante C se cancelaría, así que se omite.',
    ],
    zh: [
      '代入上下限',
      '在无穷的一端用刚求出的极限，再用上限处的值减去下限处的值。',
      '结果是曲线与坐标轴之间的面积，轴下方的部分算负值。常数 C 会抵消，不必写。',
    ],
    hi: [
      'सीमाएँ रखें',
      'अनंत वाले सिरे पर अभी निकाली सीमा लेते हैं। फिर ऊपरी मान में से निचला मान घटाते हैं।',
      'नतीजा वक्र और अक्ष के बीच का क्षेत्रफल है, जिसमें अक्ष के नीचे का भाग ऋणात्मक गिना जाता है। अचर C कट जाता, इसलिए नहीं लिखते।',
    ],
  },
  splitAtSingularity: {
    en: [
      'Split at the break',
      'The function is undefined at {position}, between the bounds. We split the integral there and test the left part.',
      'We cannot subtract values of the antiderivative across a break. The integral converges only if both parts do.',
    ],
    es: [
      'Separa en la discontinuidad',
      'La función no está definida en {position}, entre los extremos. Separamos ahí la integral y probamos la parte izquierda.',
      'No podemos restar valores de la antiderivada a través de una discontinuidad. La integral converge solo si convergen las dos partes.',
    ],
    zh: [
      '在间断点处分段',
      '函数在上下限之间的 {position} 处没有定义。在这里把积分分段，先看左边一段。',
      '不能跨过间断点直接把原函数的值相减。两段都收敛，积分才收敛。',
    ],
    hi: [
      'असंतत बिंदु पर बाँटें',
      'फलन सिरों के बीच {position} पर परिभाषित नहीं है। समाकल को वहीं बाँटकर बायाँ भाग जाँचते हैं।',
      'असंतत बिंदु के आर-पार प्रतिअवकलज के मान नहीं घटा सकते। दोनों भाग अभिसारी हों तभी समाकल अभिसारी होता है।',
    ],
  },
  takeLimitAtBound: {
    en: [
      'Use a limit at the bound',
      'We cannot simply put in {bound}, so we find the limit of the antiderivative there.',
      'This is an improper integral. It converges only if that limit is a finite number.',
    ],
    es: [
      'Usa un límite en el extremo',
      'No podemos sustituir {bound} sin más, así que hallamos ahí el límite de la primitiva.',
      'Es una integral impropia. Converge solo si ese límite es finito.',
    ],
    zh: [
      '在端点取极限',
      '不能直接代入 {bound}，所以求原函数在那里的极限。',
      '这是反常积分，这个极限有限时才收敛。',
    ],
    hi: [
      'सिरे पर सीमा लें',
      '{bound} सीधे नहीं रख सकते, इसलिए वहाँ प्रतिअवकलज की सीमा निकालते हैं।',
      'यह अनंत समाकल है। सीमा परिमित हो तभी यह अभिसारी होता है।',
    ],
  },
  diverge: {
    en: [
      'Decide whether it converges',
      'The limit is infinite, so the area has no finite value. The integral diverges.',
      'An improper integral has a value only when the limit at each bound is finite.',
    ],
    es: [
      'Decide si converge',
      'El límite es infinito, así que el área no es finita. La integral diverge.',
      'Una integral impropia tiene valor solo si el límite en cada extremo es finito.',
    ],
    zh: [
      '判断敛散性',
      '极限是无穷，面积不是有限值，积分发散。',
      '每个端点的极限都有限时，反常积分才有值。',
    ],
    hi: [
      'अभिसरण जाँचें',
      'सीमा अनंत है, इसलिए क्षेत्रफल परिमित नहीं है। समाकल अपसारी है।',
      'हर सिरे पर सीमा परिमित हो तभी ऐसे समाकल का मान होता है।',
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
} satisfies Record<string, RuleText>;
