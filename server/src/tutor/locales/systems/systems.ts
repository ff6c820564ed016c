import type { RuleText } from '../rule-text';

export const SYSTEM_TEXT = {
  chooseEquation: {
    en: [
      'Get {variable} alone in one equation',
      'We start with {equation}, where {variable} is easy to get by itself.',
      'Once we know what one unknown equals, we can replace it in the other equations.',
    ],
    es: [
      'Despeja {variable} en una ecuación',
      'Empezamos con {equation}, donde es fácil despejar {variable}.',
      'Cuando sabemos a qué es igual una incógnita, podemos sustituirla en las demás ecuaciones.',
    ],
    zh: [
      '用一个方程表示 {variable}',
      '从 {equation} 入手，这里最容易把 {variable} 单独表示出来。',
      '知道一个未知数等于什么，就能把它代入其他方程。',
    ],
    hi: [
      'एक समीकरण में {variable} को अकेला करें',
      '{equation} से शुरू करते हैं, जहाँ {variable} को अकेला करना आसान है।',
      'एक अज्ञात किसके बराबर है, यह पता हो तो उसे बाकी समीकरणों में रख सकते हैं।',
    ],
  },
  substituteExpression: {
    en: [
      'Substitute for {variable}',
      '{variable} equals {value}, so we write that in its place in {equation}.',
      'Equal things can replace each other. Now the equation has one unknown fewer.',
    ],
    es: [
      'Sustituye {variable}',
      '{variable} es igual a {value}, así que lo escribimos en su lugar en {equation}.',
      'Las cosas iguales se pueden intercambiar. Ahora la ecuación tiene una incógnita menos.',
    ],
    zh: [
      '代入消去 {variable}',
      '{variable} 等于 {value}，把它代入 {equation}。',
      '相等的量可以互相代换。这样方程就少了一个未知数。',
    ],
    hi: [
      '{variable} का मान रखें',
      '{variable} का मान {value} है, इसलिए {equation} में उसकी जगह यही लिखते हैं।',
      'बराबर चीज़ें एक-दूसरे की जगह ले सकती हैं। अब समीकरण में एक अज्ञात कम है।',
    ],
  },
  alignEquations: {
    en: [
      'Line up the equations',
      'We write each equation with the unknowns on the left, in the same order, and whole numbers throughout.',
      'With like terms above each other, the equations are easy to add.',
    ],
    es: [
      'Ordena las ecuaciones',
      'Escribimos cada ecuación con las incógnitas a la izquierda, en el mismo orden y con números enteros.',
      'Con los términos semejantes alineados, es fácil sumar las ecuaciones.',
    ],
    zh: [
      '整理方程',
      '把每个方程的未知数按相同顺序写在左边，并把系数化为整数。',
      '同类项上下对齐，方程就容易相加。',
    ],
    hi: [
      'समीकरणों को एक क्रम में लिखें',
      'हर समीकरण में अज्ञात बाईं ओर, एक ही क्रम में और पूर्णांकों के साथ लिखते हैं।',
      'समान पद एक-दूसरे के ऊपर हों, तो समीकरण जोड़ना आसान होता है।',
    ],
  },
  scaleOneEquation: {
    en: [
      'Make the {variable} terms opposites',
      'We multiply {equation} by {number}, so the {variable} terms become opposites.',
      'Opposite terms add up to 0. Every term on both sides is multiplied, so the equation stays true.',
    ],
    es: [
      'Haz opuestos los términos con {variable}',
      'Multiplicamos {equation} por {number} para que los términos con {variable} sean opuestos.',
      'Los términos opuestos suman 0. Se multiplican todos los términos de ambos lados, así que la ecuación se mantiene.',
    ],
    zh: [
      '使 {variable} 的系数互为相反数',
      '把 {equation} 乘 {number}，{variable} 的系数就互为相反数。',
      '相反的项相加得 0。两边每一项都要乘，方程才仍然成立。',
    ],
    hi: [
      '{variable} के पद विपरीत बनाएँ',
      '{equation} को {number} से गुणा करते हैं, ताकि {variable} के पद विपरीत हो जाएँ।',
      'विपरीत पदों का योग 0 होता है। दोनों पक्षों का हर पद गुणा होता है, इसलिए समीकरण सही रहता है।',
    ],
  },
  scaleBothEquations: {
    en: [
      'Make the {variable} terms opposites',
      'We multiply {first} by {firstNumber}, and {second} by {secondNumber}.',
      'Opposite terms add up to 0. Every term on both sides is multiplied, so the equations stay true.',
    ],
    es: [
      'Haz opuestos los términos con {variable}',
      'Multiplicamos {first} por {firstNumber}, y {second} por {secondNumber}.',
      'Los términos opuestos suman 0. Se multiplican todos los términos de ambos lados, así que las ecuaciones se mantienen.',
    ],
    zh: [
      '使 {variable} 的系数互为相反数',
      '把 {first} 乘 {firstNumber}，把 {second} 乘 {secondNumber}。',
      '相反的项相加得 0。两边每一项都要乘，方程才仍然成立。',
    ],
    hi: [
      '{variable} के पद विपरीत बनाएँ',
      '{first} को {firstNumber} से और {second} को {secondNumber} से गुणा करते हैं।',
      'विपरीत पदों का योग 0 होता है। दोनों पक्षों का हर पद गुणा होता है, इसलिए समीकरण सही रहते हैं।',
    ],
  },
  addEquations: {
    en: [
      'Add the equations',
      'We add {first} and {second}, side by side. The {variable} terms cancel.',
      'Adding equal amounts to equal amounts gives equal totals.',
    ],
    es: [
      'Suma las ecuaciones',
      'Sumamos {first} y {second}, lado a lado. Los términos con {variable} se cancelan.',
      'Si a cantidades iguales sumamos cantidades iguales, los totales son iguales.',
    ],
    zh: [
      '两个方程相加',
      '把 {first} 和 {second} 两边分别相加，含 {variable} 的项就消去了。',
      '等量加等量，和相等。',
    ],
    hi: [
      'समीकरण जोड़ें',
      '{first} और {second} के पक्षों को जोड़ते हैं। {variable} के पद कट जाते हैं।',
      'बराबर में बराबर जोड़ने से योग बराबर रहते हैं।',
    ],
  },
  substituteBack: {
    en: [
      'Put the result back to find {variable}',
      'We use {values} in {equation}.',
      'With the other values known, this equation has just one unknown left.',
    ],
    es: [
      'Sustituye para hallar {variable}',
      'Usamos {values} en {equation}.',
      'Conocidos los demás valores, a esta ecuación solo le queda una incógnita.',
    ],
    zh: [
      '代回求 {variable}',
      '把 {values} 代入 {equation}。',
      '其他的值都知道了，这个方程就只剩一个未知数。',
    ],
    hi: [
      'मान वापस रखकर {variable} निकालें',
      '{equation} में {values} रखते हैं।',
      'बाकी मान पता होने पर इस समीकरण में एक ही अज्ञात बचता है।',
    ],
  },
  prepareGraph: {
    en: [
      'Get {equation} ready to graph',
      'We solve it for {variable}, to see its slope and where it starts.',
      'In y = mx + b, the line crosses the y-axis at b and rises by m with each step to the right.',
    ],
    es: [
      'Prepara {equation} para graficarla',
      'Despejamos {variable} para ver su pendiente y dónde empieza.',
      'En y = mx + b, la recta corta el eje y en b y sube m por cada paso a la derecha.',
    ],
    zh: [
      '整理 {equation}，准备画图',
      '解出 {variable}，就能看出斜率和截距。',
      '在 y = mx + b 中，直线与 y 轴交于 b，每向右一格上升 m。',
    ],
    hi: [
      '{equation} को आलेख के लिए तैयार करें',
      'इसे {variable} के लिए हल करते हैं, ताकि ढाल और अंतःखंड दिखें।',
      'y = mx + b में रेखा y-अक्ष को b पर काटती है और दाईं ओर हर कदम पर m ऊपर जाती है।',
    ],
  },
  dropIdentity: {
    en: [
      'Drop the true equation',
      '{relation} is always true, so it tells us nothing new.',
      'An equation that follows from the others can be left out.',
    ],
    es: [
      'Descarta la ecuación verdadera',
      '{relation} siempre se cumple, así que no aporta nada nuevo.',
      'Una ecuación que se deduce de las demás se puede omitir.',
    ],
    zh: [
      '去掉恒成立的方程',
      '{relation} 总是成立，没有提供新的条件。',
      '能由其他方程推出的方程可以去掉。',
    ],
    hi: [
      'सदा सत्य समीकरण हटाएँ',
      '{relation} हमेशा सत्य है, इसलिए इससे कुछ नया पता नहीं चलता।',
      'जो समीकरण बाकी समीकरणों से निकलता है, उसे छोड़ सकते हैं।',
    ],
  },
  solveForLeadingVariable: {
    en: [
      'Solve for {variable}',
      'With {variable} alone on one side, we have {result}.',
      'The other variables stay as letters, because no equation fixes them.',
    ],
    es: [
      'Despeja {variable}',
      'Con {variable} sola en un lado, tenemos {result}.',
      'Las demás variables quedan como letras, porque ninguna ecuación las fija.',
    ],
    zh: [
      '解出 {variable}',
      '把 {variable} 单独放在一边，得到 {result}。',
      '没有方程能确定其他未知数，所以它们仍用字母表示。',
    ],
    hi: [
      '{variable} के लिए हल करें',
      '{variable} को एक ओर अकेला करने पर {result} मिलता है।',
      'बाकी चर अक्षर ही रहते हैं, क्योंकि कोई समीकरण उन्हें तय नहीं करता।',
    ],
  },
  eliminateWithLetters: {
    en: [
      'Eliminate {variable}',
      'We multiply the first equation by {first} and the second by {second}, and subtract.',
      'Both equations then have the same {variable} term, so it cancels. The other letters count as numbers.',
    ],
    es: [
      'Elimina {variable}',
      'Multiplicamos la primera ecuación por {first} y la segunda por {second}, y restamos.',
      'Así ambas ecuaciones tienen el mismo término en {variable} y se cancela. Las demás letras cuentan como números.',
    ],
    zh: [
      '消去 {variable}',
      '第一个方程乘 {first}，第二个方程乘 {second}，再相减。',
      '这样两个方程中含 {variable} 的项相同，相减就消去了。其他字母看作已知数。',
    ],
    hi: [
      '{variable} का विलोपन करें',
      'पहले समीकरण को {first} से और दूसरे को {second} से गुणा करके घटाते हैं।',
      'तब दोनों समीकरणों में {variable} वाला पद एक जैसा होता है और कट जाता है। बाकी अक्षरों को संख्या मानते हैं।',
    ],
  },
  cancelSquares: {
    en: [
      'Cancel the squares',
      'We subtract {multiplier} times the first equation from the second.',
      'The squared terms cancel, and a linear equation is left.',
    ],
    es: [
      'Cancela los cuadrados',
      'A la segunda ecuación le restamos {multiplier} por la primera.',
      'Los términos cuadráticos se cancelan y queda una ecuación lineal.',
    ],
    zh: [
      '消去二次项',
      '用第二个方程减去第一个方程的 {multiplier} 倍。',
      '二次项消去后，剩下一个一次方程。',
    ],
    hi: [
      'वर्ग वाले पद हटाएँ',
      'दूसरे समीकरण में से पहले का {multiplier} गुना घटाते हैं।',
      'वर्ग वाले पद कट जाते हैं और एक रैखिक समीकरण बचता है।',
    ],
  },
  nameReciprocals: {
    en: [
      'Name the reciprocals',
      'With {values}, the system is linear.',
      'The unknowns occur only in denominators, so we first solve for their reciprocals.',
    ],
    es: [
      'Nombra los recíprocos',
      'Con {values}, el sistema es lineal.',
      'Las incógnitas solo están en los denominadores, así que primero hallamos sus recíprocos.',
    ],
    zh: ['换元', '设 {values}，方程组就成了一次方程组。', '未知数只在分母中，所以先求它们的倒数。'],
    hi: [
      'व्युत्क्रमों को नाम दें',
      '{values} लेने पर निकाय रैखिक हो जाता है।',
      'अज्ञात केवल हरों में हैं, इसलिए पहले उनके व्युत्क्रम निकालते हैं।',
    ],
  },
  takeReciprocals: {
    en: [
      'Take the reciprocals',
      'Each denominator is the reciprocal of the value that we found.',
      'If 1 over a number is known, flipping that value gives the number.',
    ],
    es: [
      'Toma los recíprocos',
      'Cada denominador es el recíproco del valor que hallamos.',
      'Si se conoce 1 entre un número, al invertir ese valor se obtiene el número.',
    ],
    zh: ['取倒数', '每个分母都是所求值的倒数。', '知道一个数的倒数，再取一次倒数就得到这个数。'],
    hi: [
      'व्युत्क्रम लें',
      'हर एक हर, निकाले गए मान का व्युत्क्रम है।',
      'किसी संख्या का व्युत्क्रम पता हो, तो उसे पलटने से वह संख्या मिलती है।',
    ],
  },
} satisfies Record<string, RuleText>;
