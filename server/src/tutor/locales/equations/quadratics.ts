import type { RuleText } from '../rule-text';

export const QUADRATIC_TEXT = {
  moveAllTerms: {
    en: [
      'Get 0 on one side',
      'We take {terms} away from both sides, so the right side is 0.',
      'With 0 on one side, we only need to study one expression.',
    ],
    es: [
      'Deja 0 en un lado',
      'Restamos {terms} en ambos lados para que el lado derecho sea 0.',
      'Con 0 en un lado, solo hay que estudiar una expresión.',
    ],
    zh: ['把一边化为 0', '两边同时减去 {terms}，右边就是 0。', '一边是 0 时，只需要研究一个式子。'],
    hi: [
      'एक पक्ष को 0 बनाएँ',
      'दोनों पक्षों से {terms} घटाते हैं, ताकि दायाँ पक्ष 0 हो जाए।',
      'एक ओर 0 हो, तो केवल एक व्यंजक को देखना पड़ता है।',
    ],
  },
  scaleByMultiplying: {
    en: [
      'Multiply both sides by {number}',
      'Multiplying every term by {number} gives numbers that are easier to work with.',
      'Doing the same to both sides never changes the solutions.',
    ],
    es: [
      'Multiplica ambos lados por {number}',
      'Al multiplicar cada término por {number} quedan números más cómodos.',
      'Hacer lo mismo en los dos lados no cambia las soluciones.',
    ],
    zh: [
      '两边同时乘 {number}',
      '每一项都乘 {number}，数字就更好算了。',
      '两边做同样的运算，解不会改变。',
    ],
    hi: [
      'दोनों पक्षों को {number} से गुणा करें',
      'हर पद को {number} से गुणा करने पर आसान संख्याएँ मिलती हैं।',
      'दोनों पक्षों पर एक ही क्रिया करने से हल नहीं बदलते।',
    ],
  },
  scaleByDividing: {
    en: [
      'Divide both sides by {number}',
      'Dividing every term by {number} gives a simpler first term.',
      'Doing the same to both sides never changes the solutions.',
    ],
    es: [
      'Divide ambos lados entre {number}',
      'Al dividir cada término entre {number}, el primer término queda más simple.',
      'Hacer lo mismo en los dos lados no cambia las soluciones.',
    ],
    zh: [
      '两边同时除以 {number}',
      '每一项都除以 {number}，首项就更简单了。',
      '两边做同样的运算，解不会改变。',
    ],
    hi: [
      'दोनों पक्षों को {number} से भाग दें',
      'हर पद को {number} से भाग देने पर पहला पद सरल हो जाता है।',
      'दोनों पक्षों पर एक ही क्रिया करने से हल नहीं बदलते।',
    ],
  },
  applyZeroProduct: {
    en: [
      'Set each factor equal to 0',
      'A product is 0 only when one of its factors is 0.',
      'This is the zero product property. Numbers that are not 0 can never multiply to 0.',
    ],
    es: [
      'Iguala cada factor a 0',
      'Un producto es 0 solo cuando uno de sus factores es 0.',
      'Es la propiedad del producto cero. Números distintos de 0 nunca dan 0 al multiplicarse.',
    ],
    zh: [
      '令每个因式等于 0',
      '只有某个因式等于 0，乘积才是 0。',
      '不为 0 的数相乘，结果不可能是 0。',
    ],
    hi: [
      'हर गुणनखंड को 0 रखें',
      'गुणनफल तभी 0 होता है जब कोई गुणनखंड 0 हो।',
      'यह शून्य गुणनफल नियम है। शून्येतर संख्याओं का गुणनफल कभी 0 नहीं होता।',
    ],
  },
  takeBothRoots: {
    en: [
      'Take the root, with both signs',
      'An even power hides the sign, so {base} can be the positive or the negative root.',
      'Both 3² and (−3)² are 9. That is why we write plus or minus.',
    ],
    es: [
      'Saca la raíz con los dos signos',
      'Una potencia par oculta el signo, así que {base} puede ser la raíz positiva o la negativa.',
      'Tanto 3² como (−3)² dan 9. Por eso escribimos más o menos.',
    ],
    zh: [
      '开方，取正负两个值',
      '偶次方会隐藏符号，所以 {base} 可以取正的方根，也可以取负的方根。',
      '3² 和 (−3)² 都等于 9，所以要写正负号。',
    ],
    hi: [
      'दोनों चिह्नों के साथ मूल लें',
      'सम घात चिह्न छिपा देती है, इसलिए {base} धनात्मक या ऋणात्मक मूल हो सकता है।',
      '3² और (−3)² दोनों 9 हैं। इसीलिए धन-ऋण लिखते हैं।',
    ],
  },
  simplifyRoot: {
    en: [
      'Simplify the root',
      '{root} is {result}.',
      'We take perfect powers out of the root. Under a square root, a factor of −1 comes out as i.',
    ],
    es: [
      'Simplifica la raíz',
      '{root} es {result}.',
      'Sacamos de la raíz las potencias exactas. En una raíz cuadrada, el factor −1 sale como i.',
    ],
    zh: [
      '化简根式',
      '{root} 等于 {result}。',
      '把能开得尽的因数移到根号外。平方根里的因数 −1 开出来是 i。',
    ],
    hi: [
      'मूल को सरल करें',
      '{root} का मान {result} है।',
      'पूर्ण घातों को मूल से बाहर निकालते हैं। वर्गमूल में −1 का गुणनखंड i बनकर बाहर आता है।',
    ],
  },
  simplifyLiteralRoot: {
    en: [
      'Simplify the root',
      'With both signs in front, {root} gives the same two values as {result}.',
      'An even root is never negative, but a letter may be. Taking both signs covers either case.',
    ],
    es: [
      'Simplifica la raíz',
      'Con los dos signos delante, {root} da los mismos dos valores que {result}.',
      'Una raíz par nunca es negativa, pero una letra puede serlo. Los dos signos cubren ambos casos.',
    ],
    zh: [
      '化简根式',
      '前面带上正负号后，{root} 与 {result} 给出相同的两个值。',
      '偶次根式不会是负数，但字母可能是负数。取正负两个符号就包括了两种情况。',
    ],
    hi: [
      'मूल को सरल करें',
      'आगे दोनों चिह्न लगाने पर {root} वही दो मान देता है जो {result} देता है।',
      'सम मूल कभी ऋणात्मक नहीं होता, पर अक्षर का मान हो सकता है। दोनों चिह्न लेने से दोनों स्थितियाँ आ जाती हैं।',
    ],
  },
  findSquareTerm: {
    en: [
      'Find the number that completes the square',
      'Half of {b} is {half}, and its square is {square}.',
      '(x + h)² is x² + 2hx + h². So the last term is the square of half the middle coefficient.',
    ],
    es: [
      'Halla el número que completa el cuadrado',
      'La mitad de {b} es {half}, y su cuadrado es {square}.',
      '(x + h)² es x² + 2hx + h². Así que el último término es el cuadrado de la mitad del coeficiente central.',
    ],
    zh: [
      '求配方所需的数',
      '{b} 的一半是 {half}，它的平方是 {square}。',
      '(x + h)² 等于 x² + 2hx + h²，所以常数项是一次项系数一半的平方。',
    ],
    hi: [
      'वर्ग पूरा करने वाली संख्या निकालें',
      '{b} का आधा {half} है, और उसका वर्ग {square} है।',
      '(x + h)² = x² + 2hx + h² होता है। इसलिए अंतिम पद बीच के गुणांक के आधे का वर्ग है।',
    ],
  },
  addSquareTerm: {
    en: [
      'Add {square} to both sides',
      'Adding {square} makes the left side a perfect square. We add it on the right too.',
      'Both sides grow by the same amount, so they stay equal.',
    ],
    es: [
      'Suma {square} en ambos lados',
      'Al sumar {square}, el lado izquierdo es un cuadrado perfecto. También lo sumamos a la derecha.',
      'Los dos lados crecen lo mismo, así que siguen iguales.',
    ],
    zh: [
      '两边同时加上 {square}',
      '加上 {square}，左边就成了完全平方式。右边也要加上它。',
      '两边增加同样的数，仍然相等。',
    ],
    hi: [
      'दोनों पक्षों में {square} जोड़ें',
      '{square} जोड़ने से बायाँ पक्ष पूर्ण वर्ग बन जाता है। इसे दाईं ओर भी जोड़ते हैं।',
      'दोनों पक्ष बराबर बढ़ते हैं, इसलिए बराबर रहते हैं।',
    ],
  },
  writeSquare: {
    en: [
      'Write the trinomial as a square',
      'The three terms are exactly {square} multiplied out.',
      'The number in the bracket is half the middle coefficient.',
    ],
    es: [
      'Escribe el trinomio como cuadrado',
      'Los tres términos son justo el desarrollo de {square}.',
      'El número del paréntesis es la mitad del coeficiente central.',
    ],
    zh: ['写成完全平方', '这三项正好是 {square} 展开的结果。', '括号里的数是一次项系数的一半。'],
    hi: [
      'त्रिपद को वर्ग के रूप में लिखें',
      'ये तीन पद ठीक {square} का विस्तार हैं।',
      'कोष्ठक की संख्या बीच के गुणांक की आधी है।',
    ],
  },
  takeComplexRoots: {
    en: [
      'Take the root, using i',
      'The right side is negative, so its square roots are imaginary: plus or minus {result}.',
      'The imaginary unit i is the square root of −1. For example, both 3i and −3i square to −9.',
    ],
    es: [
      'Saca la raíz usando i',
      'El lado derecho es negativo, así que sus raíces son imaginarias: más o menos {result}.',
      'La unidad imaginaria i es la raíz cuadrada de −1. Por ejemplo, 3i y −3i al cuadrado dan −9.',
    ],
    zh: [
      '用 i 开平方',
      '右边是负数，所以它的平方根是虚数：正负 {result}。',
      '虚数单位 i 的平方是 −1。例如 3i 和 −3i 的平方都是 −9。',
    ],
    hi: [
      'i की मदद से मूल लें',
      'दायाँ पक्ष ऋणात्मक है, इसलिए उसके वर्गमूल काल्पनिक हैं: धन-ऋण {result}।',
      'काल्पनिक इकाई i, −1 का वर्गमूल है। जैसे 3i और −3i दोनों का वर्ग −9 है।',
    ],
  },
  solveBothSigns: {
    en: [
      'Get {variable} by itself',
      'We undo what is done to {variable}, once for each sign: {result}.',
      'The plus-or-minus sign stands for two equations, and the same moves solve both.',
    ],
    es: [
      'Despeja {variable}',
      'Deshacemos lo que acompaña a {variable}, una vez con cada signo: {result}.',
      'El signo más o menos representa dos ecuaciones, y los mismos pasos resuelven ambas.',
    ],
    zh: [
      '求出 {variable}',
      '对正负两种情况分别移项，求出 {variable}：{result}。',
      '正负号代表两个方程，用同样的步骤都能解出。',
    ],
    hi: [
      '{variable} को अकेला करें',
      'दोनों चिह्नों के लिए {variable} पर हुई क्रियाएँ उलटते हैं: {result}।',
      'धन-ऋण का चिह्न दो समीकरण बताता है, और वही कदम दोनों को हल करते हैं।',
    ],
  },
  appendSquareTerm: {
    en: [
      'Add the last term',
      'With {square} added, we have a perfect square trinomial.',
      'A perfect square trinomial is a binomial squared, multiplied out.',
    ],
    es: [
      'Añade el último término',
      'Al sumar {square} tenemos un trinomio cuadrado perfecto.',
      'Un trinomio cuadrado perfecto es el desarrollo de un binomio al cuadrado.',
    ],
    zh: [
      '加上常数项',
      '加上 {square}，就得到完全平方式。',
      '完全平方式是一个二项式的平方展开后的结果。',
    ],
    hi: [
      'अंतिम पद जोड़ें',
      '{square} जोड़ने पर पूर्ण वर्ग त्रिपद बन जाता है।',
      'पूर्ण वर्ग त्रिपद किसी द्विपद के वर्ग का विस्तार होता है।',
    ],
  },
  writeLiteralFactors: {
    en: [
      'Factor the left side',
      'With the other letters treated as numbers, it factors as {result}.',
      'A product is 0 only when one of its factors is 0, so we solve each factor.',
    ],
    es: [
      'Factoriza el lado izquierdo',
      'Tratando las demás letras como números, queda {result}.',
      'Un producto es 0 solo si uno de sus factores es 0, así que resolvemos cada factor.',
    ],
    zh: [
      '把左边分解因式',
      '把其他字母看作已知数，可以分解成 {result}。',
      '只有某个因式为 0，乘积才是 0，所以分别解每个因式。',
    ],
    hi: [
      'बाएँ पक्ष के गुणनखंड करें',
      'बाकी अक्षरों को संख्या मानने पर गुणनखंड {result} हैं।',
      'गुणनफल तभी 0 होता है जब कोई गुणनखंड 0 हो, इसलिए हर गुणनखंड को हल करते हैं।',
    ],
  },
  factorLeadingCoefficient: {
    en: [
      'Factor out the first coefficient',
      'We take {a} out of the terms with the variable.',
      'Completing the square needs a squared term whose coefficient is 1.',
    ],
    es: [
      'Saca el primer coeficiente',
      'Sacamos {a} de los términos con la variable.',
      'Para completar el cuadrado, el término al cuadrado debe tener coeficiente 1.',
    ],
    zh: ['提出二次项系数', '从含未知数的项中提出 {a}。', '配方时，二次项的系数要是 1。'],
    hi: [
      'पहला गुणांक बाहर निकालें',
      'चर वाले पदों में से {a} बाहर निकालते हैं।',
      'वर्ग पूरा करने के लिए वर्ग वाले पद का गुणांक 1 होना चाहिए।',
    ],
  },
  addAndSubtractTerm: {
    en: [
      'Add and subtract it',
      'We add {square} and take it away again, so the value stays the same.',
      'An expression has no other side, so whatever we add must also be subtracted.',
    ],
    es: [
      'Súmalo y réstalo',
      'Sumamos {square} y lo restamos de nuevo, así que el valor no cambia.',
      'Una expresión no tiene otro lado, así que lo que se suma también se resta.',
    ],
    zh: [
      '加上再减去',
      '加上 {square} 再减去它，式子的值不变。',
      '式子没有另一边，所以加上的数还要减去。',
    ],
    hi: [
      'जोड़ें और घटाएँ',
      '{square} जोड़कर फिर घटा देते हैं, इसलिए मान वही रहता है।',
      'व्यंजक का कोई दूसरा पक्ष नहीं होता, इसलिए जो जोड़ें उसे घटाना भी पड़ता है।',
    ],
  },
} satisfies Record<string, RuleText>;
