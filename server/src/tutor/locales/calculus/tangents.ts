import type { RuleText } from '../rule-text';

export const TANGENT_TEXT = {
  planTangent: {
    en: [
      'Differentiate to get the slope',
      'The slope of the tangent is the derivative at the point, so we differentiate first.',
      'A line needs a point and a slope. The function gives the point, and its derivative gives the slope.',
    ],
    es: [
      'Deriva para hallar la pendiente',
      'La pendiente de la tangente es la derivada en el punto, así que primero derivamos.',
      'Una recta necesita un punto y una pendiente. La función da el punto y su derivada da la pendiente.',
    ],
    zh: [
      '求导得斜率',
      '切线的斜率就是该点的导数，所以先求导。',
      '确定直线需要一个点和斜率。函数给出点，导数给出斜率。',
    ],
    hi: [
      'ढाल के लिए अवकलन करें',
      'स्पर्श रेखा की ढाल उस बिंदु पर अवकलज है, इसलिए पहले अवकलन करते हैं।',
      'रेखा के लिए एक बिंदु और ढाल चाहिए। बिंदु फलन से मिलता है और ढाल उसके अवकलज से।',
    ],
  },
  findPoint: {
    en: [
      'Find the point on the curve',
      'We put the given value into the curve itself, which gives the point ({position}, {height}).',
      'The derivative gives the slope of the tangent, but the point comes from the original function.',
    ],
    es: [
      'Halla el punto de la curva',
      'Sustituimos el valor dado en la curva misma, y obtenemos el punto ({position}, {height}).',
      'La derivada da la pendiente de la tangente, pero el punto sale de la función original.',
    ],
    zh: [
      '求曲线上的点',
      '把已知的值代入曲线本身，得到点 ({position}, {height})。',
      '导数给出切线的斜率，点的坐标要用原来的函数求。',
    ],
    hi: [
      'वक्र पर बिंदु ज्ञात करें',
      'दिया गया मान वक्र में ही रखने पर बिंदु ({position}, {height}) मिलता है।',
      'अवकलज से स्पर्श रेखा की ढाल मिलती है, पर बिंदु मूल फलन से मिलता है।',
    ],
  },
  usePointSlope: {
    en: [
      'Use the point-slope form',
      'The line passes through ({position}, {height}) with slope {slope}.',
      'The line through (a, b) with slope m is y − b = m(x − a).',
    ],
    es: [
      'Usa la forma punto-pendiente',
      'La recta pasa por ({position}, {height}) con pendiente {slope}.',
      'La recta que pasa por (a, b) con pendiente m es y − b = m(x − a).',
    ],
    zh: [
      '写出点斜式',
      '直线经过点 ({position}, {height})，斜率是 {slope}。',
      '过点 (a, b)、斜率为 m 的直线是 y − b = m(x − a)。',
    ],
    hi: [
      'बिंदु-ढाल रूप लिखें',
      'रेखा ({position}, {height}) से गुज़रती है और उसकी ढाल {slope} है।',
      '(a, b) से गुज़रने वाली, ढाल m की रेखा y − b = m(x − a) है।',
    ],
  },
  linearize: {
    en: [
      'Write the linear approximation',
      'We start from the value {height} and add the slope {slope} times the change from {position}.',
      'The linear approximation is the tangent line. Close to the point, the curve and its tangent are almost the same.',
    ],
    es: [
      'Escribe la aproximación lineal',
      'Partimos del valor {height} y sumamos la pendiente {slope} por el cambio desde {position}.',
      'La aproximación lineal es la recta tangente. Cerca del punto, la curva y su tangente casi coinciden.',
    ],
    zh: [
      '写出线性近似',
      '从函数值 {height} 出发，加上斜率 {slope} 乘以相对于 {position} 的改变量。',
      '线性近似就是切线。在这一点附近，曲线和切线几乎重合。',
    ],
    hi: [
      'रैखिक सन्निकटन लिखें',
      'मान {height} में हम ढाल {slope} और {position} से हुए बदलाव का गुणनफल जोड़ते हैं।',
      'रैखिक सन्निकटन स्पर्श रेखा ही है। बिंदु के पास वक्र और स्पर्श रेखा लगभग एक जैसे होते हैं।',
    ],
  },
  solveForY: {
    en: [
      'Solve for y',
      'We multiply out, collect the numbers and keep y on its own.',
      'In this form, the number that multiplies the variable is the slope, and the other is the y-intercept.',
    ],
    es: [
      'Despeja y',
      'Multiplicamos, agrupamos los números y dejamos y sola.',
      'En esta forma, el número que multiplica a la variable es la pendiente, y el otro es la ordenada en el origen.',
    ],
    zh: [
      '整理出 y',
      '去括号，合并常数，把 y 单独放在一边。',
      '在这种形式中，自变量的系数是斜率，常数项是纵截距。',
    ],
    hi: [
      'y के लिए हल करें',
      'कोष्ठक खोलकर संख्याएँ जोड़ते हैं और y को अकेला रखते हैं।',
      'इस रूप में चर का गुणांक ढाल है, और दूसरी संख्या y-अंतःखंड है।',
    ],
  },
  findNormalSlope: {
    en: [
      'Find the slope of the normal',
      'The normal is perpendicular to the tangent, so its slope is the negative reciprocal of {slope}, which is {result}.',
      'The slopes of two perpendicular lines multiply to −1.',
    ],
    es: [
      'Halla la pendiente de la normal',
      'La normal es perpendicular a la tangente, así que su pendiente es el opuesto del recíproco de {slope}, es decir, {result}.',
      'El producto de las pendientes de dos rectas perpendiculares es −1.',
    ],
    zh: [
      '求法线的斜率',
      '法线与切线垂直，斜率是 {slope} 的负倒数，即 {result}。',
      '两条互相垂直的直线，斜率之积是 −1。',
    ],
    hi: [
      'अभिलंब की ढाल ज्ञात करें',
      'अभिलंब स्पर्श रेखा पर लंब है, इसलिए उसकी ढाल {slope} का ऋणात्मक व्युत्क्रम, यानी {result} है।',
      'दो लंब रेखाओं की ढालों का गुणनफल −1 होता है।',
    ],
  },
  verticalNormal: {
    en: [
      'Find the direction of the normal',
      'The tangent has slope 0, so it is horizontal and the normal is vertical.',
      'A vertical line has no slope, so the point-slope form does not apply.',
    ],
    es: [
      'Halla la dirección de la normal',
      'La tangente tiene pendiente 0, así que es horizontal y la normal es vertical.',
      'Una recta vertical no tiene pendiente, así que no sirve la forma punto-pendiente.',
    ],
    zh: [
      '确定法线的方向',
      '切线的斜率是 0，是水平的，所以法线是竖直的。',
      '竖直的直线没有斜率，不能用点斜式。',
    ],
    hi: [
      'अभिलंब की दिशा ज्ञात करें',
      'स्पर्श रेखा की ढाल 0 है, इसलिए वह क्षैतिज है और अभिलंब ऊर्ध्वाधर।',
      'ऊर्ध्वाधर रेखा की ढाल नहीं होती, इसलिए बिंदु-ढाल रूप लागू नहीं होता।',
    ],
  },
  horizontalNormal: {
    en: [
      'Find the direction of the normal',
      'The tangent is vertical, so the normal is horizontal and has slope 0.',
      'The normal is always perpendicular to the tangent.',
    ],
    es: [
      'Halla la dirección de la normal',
      'La tangente es vertical, así que la normal es horizontal y tiene pendiente 0.',
      'La normal siempre es perpendicular a la tangente.',
    ],
    zh: ['确定法线的方向', '切线是竖直的，所以法线是水平的，斜率是 0。', '法线总是与切线垂直。'],
    hi: [
      'अभिलंब की दिशा ज्ञात करें',
      'स्पर्श रेखा ऊर्ध्वाधर है, इसलिए अभिलंब क्षैतिज है और उसकी ढाल 0 है।',
      'अभिलंब हमेशा स्पर्श रेखा पर लंब होता है।',
    ],
  },
  findVerticalTangent: {
    en: [
      'Substitute the point',
      'With {assignments}, the derivative divides a number that is not 0 by 0. So the tangent is vertical.',
      'Near the point, the curve gets steeper than any line that has a slope.',
    ],
    es: [
      'Sustituye el punto',
      'Con {assignments}, la derivada divide entre 0 un número distinto de 0. Así que la tangente es vertical.',
      'Cerca del punto, la curva es más empinada que cualquier recta con pendiente.',
    ],
    zh: [
      '代入这个点',
      '代入 {assignments}，导数的分母是 0 而分子不是，所以切线是竖直的。',
      '在这一点附近，曲线比任何有斜率的直线都陡。',
    ],
    hi: [
      'बिंदु रखें',
      '{assignments} रखने पर अवकलज का हर 0 है, पर अंश नहीं। इसलिए स्पर्श रेखा ऊर्ध्वाधर है।',
      'बिंदु के पास वक्र किसी भी ढाल वाली रेखा से अधिक खड़ा हो जाता है।',
    ],
  },
  writeVerticalLine: {
    en: [
      'Write the vertical line',
      'Every point of this line has {variable} = {position}.',
      'A vertical line fixes the first coordinate and leaves the second one free.',
    ],
    es: [
      'Escribe la recta vertical',
      'Todos los puntos de esta recta cumplen {variable} = {position}.',
      'Una recta vertical fija la primera coordenada y deja libre la segunda.',
    ],
    zh: [
      '写出竖直直线',
      '这条直线上的每一点都满足 {variable} = {position}。',
      '竖直直线的横坐标固定，纵坐标可以任取。',
    ],
    hi: [
      'ऊर्ध्वाधर रेखा लिखें',
      'इस रेखा के हर बिंदु पर {variable} = {position} है।',
      'ऊर्ध्वाधर रेखा में पहला निर्देशांक स्थिर रहता है और दूसरा कुछ भी हो सकता है।',
    ],
  },
  setToZero: {
    en: [
      'Set the derivative to 0',
      'The tangent is horizontal where its slope, the derivative, is 0.',
      'These are the critical points of a smooth function. Its peaks and valleys are among them.',
    ],
    es: [
      'Iguala la derivada a 0',
      'La tangente es horizontal donde su pendiente, la derivada, vale 0.',
      'Son los puntos críticos de una función suave. Entre ellos están sus máximos y mínimos.',
    ],
    zh: [
      '令导数等于 0',
      '切线水平时，它的斜率，也就是导数，等于 0。',
      '这些点是函数的驻点，光滑函数的极值点都在其中。',
    ],
    hi: [
      'अवकलज को 0 के बराबर रखें',
      'स्पर्श रेखा वहाँ क्षैतिज होती है जहाँ उसकी ढाल, यानी अवकलज, 0 हो।',
      'ये चिकने फलन के क्रांतिक बिंदु हैं। उसके उच्चिष्ठ और निम्निष्ठ इन्हीं में होते हैं।',
    ],
  },
  keepVanishingFactors: {
    en: [
      'Keep the factors that can be 0',
      'A denominator or an exponential cannot make the derivative 0, so we solve for the other factors.',
      'A product is 0 only when one of its factors is, and a fraction only when its numerator is.',
    ],
    es: [
      'Conserva los factores que pueden ser 0',
      'Un denominador o una exponencial no pueden anular la derivada, así que resolvemos con los demás factores.',
      'Un producto es 0 solo si lo es un factor, y una fracción solo si lo es su numerador.',
    ],
    zh: [
      '只留下可能为 0 的因式',
      '分母和指数函数不会使导数为 0，只需让其余的因式等于 0。',
      '有因式为 0，积才是 0；分子为 0，分式才是 0。',
    ],
    hi: [
      'जो गुणनखंड 0 हो सकते हैं, उन्हें रखें',
      'हर या चरघातांकी अवकलज को 0 नहीं बना सकते, इसलिए बाकी गुणनखंडों के लिए हल करते हैं।',
      'गुणनफल तभी 0 है जब कोई गुणनखंड 0 हो, और भिन्न तभी जब अंश 0 हो।',
    ],
  },
  chooseEasyInput: {
    en: [
      'Choose an easy point nearby',
      'We use the function {operand} at x = {position}, which is close to {input}. First we differentiate it.',
      'A good point is close to the input and has a value that we know without a calculator.',
    ],
    es: [
      'Elige un punto fácil cercano',
      'Usamos la función {operand} en x = {position}, que está cerca de {input}. Primero la derivamos.',
      'Un buen punto está cerca del dato y tiene un valor que conocemos sin calculadora.',
    ],
    zh: [
      '选一个附近好算的点',
      '考虑函数 {operand} 在 x = {position} 处的情况，它接近 {input}。先求导。',
      '好的点既接近所给的数，函数值又不用计算器就能知道。',
    ],
    hi: [
      'पास का आसान बिंदु चुनें',
      'हम फलन {operand} को x = {position} पर लेते हैं, जो {input} के पास है। पहले उसका अवकलन करते हैं।',
      'अच्छा बिंदु दी गई संख्या के पास होता है, और वहाँ का मान बिना कैलकुलेटर के पता होता है।',
    ],
  },
  evaluateAtEasyInput: {
    en: [
      'Find the value and the slope',
      'At x = {position} the function has the value {height} and the slope {slope}.',
      'These two numbers fix the tangent line at that point.',
    ],
    es: [
      'Halla el valor y la pendiente',
      'En x = {position} la función vale {height} y su pendiente es {slope}.',
      'Estos dos números determinan la recta tangente en ese punto.',
    ],
    zh: [
      '求函数值和斜率',
      '在 x = {position} 处，函数值是 {height}，斜率是 {slope}。',
      '这两个数确定了该点的切线。',
    ],
    hi: [
      'मान और ढाल ज्ञात करें',
      'x = {position} पर फलन का मान {height} और ढाल {slope} है।',
      'इन दो संख्याओं से उस बिंदु की स्पर्श रेखा तय होती है।',
    ],
  },
} satisfies Record<string, RuleText>;
