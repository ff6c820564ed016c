import type { RuleText } from '../rule-text';

export const PARTIAL_FRACTION_TEXT = {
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
  splitLinearFactors: {
    en: [
      'Split into two fractions',
      'We write the fraction as a difference with one linear factor in each denominator, divided by {divisor}.',
      'Over a common denominator the difference has the constant numerator {divisor}, which we take to be different from 0.',
    ],
    es: [
      'Separa en dos fracciones',
      'Escribimos la fracción como una diferencia con un factor lineal en cada denominador, dividida entre {divisor}.',
      'Con denominador común, la diferencia tiene el numerador constante {divisor}, que suponemos distinto de 0.',
    ],
    zh: [
      '拆成两个分式',
      '把分式写成两个分式的差再除以 {divisor}，每个分母只有一个一次因式。',
      '通分后这个差的分子是常数 {divisor}，这里设它不为 0。',
    ],
    hi: [
      'दो भिन्नों में बाँटें',
      'भिन्न को ऐसे अंतर के रूप में लिखते हैं जिसके प्रत्येक हर में एक रैखिक गुणनखंड है, और उसे {divisor} से भाग देते हैं।',
      'हर समान करने पर अंतर का अंश अचर {divisor} आता है, जिसे हम 0 से अलग मानते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
