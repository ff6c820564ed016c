import type { RuleText } from '../rule-text';

export const SPECIAL_PRODUCT_TEXT = {
  writeAsSquares: {
    en: [
      'Look for two squares',
      'This is the square of {a} minus the square of {b}.',
      'One square subtracted from another can always be factored.',
    ],
    es: [
      'Busca dos cuadrados',
      'Es el cuadrado de {a} menos el cuadrado de {b}.',
      'Un cuadrado menos otro siempre se puede factorizar.',
    ],
    zh: ['写成两个平方', '这是 {a} 的平方减去 {b} 的平方。', '两个平方的差总可以分解。'],
    hi: ['दो वर्ग पहचानें', 'यह {a} का वर्ग घटा {b} का वर्ग है।', 'दो वर्गों के अंतर के गुणनखंड हमेशा बनते हैं।'],
  },
  differenceOfSquares: {
    en: [
      'Factor the difference of squares',
      'One factor is {a} minus {b}, and the other is their sum.',
      'a² − b² equals (a − b)(a + b), because the middle products cancel when we multiply back.',
    ],
    es: [
      'Factoriza la diferencia de cuadrados',
      'Un factor es {a} menos {b}, y el otro es su suma.',
      'a² − b² es (a − b)(a + b), porque al multiplicar se cancelan los productos del medio.',
    ],
    zh: [
      '用平方差公式分解',
      '一个因式是 {a} 减 {b}，另一个是它们的和。',
      'a² − b² 等于 (a − b)(a + b)，因为乘回去时中间两项抵消。',
    ],
    hi: [
      'वर्गों के अंतर के गुणनखंड करें',
      'एक गुणनखंड {a} घटा {b} है और दूसरा इनका योग।',
      'a² − b² बराबर (a − b)(a + b), क्योंकि वापस गुणा करने पर बीच के पद कट जाते हैं।',
    ],
  },
  completeSquare: {
    en: [
      'Complete the square',
      'Adding {term} makes a perfect square, so we add it and subtract it again.',
      'Adding and subtracting the same term keeps the value, and turns this into a difference of squares.',
    ],
    es: [
      'Completa el cuadrado',
      'Al sumar {term} se forma un cuadrado perfecto, así que lo sumamos y lo restamos.',
      'Sumar y restar el mismo término conserva el valor y forma una diferencia de cuadrados.',
    ],
    zh: [
      '添项配方',
      '加上 {term} 就是完全平方式，所以先加上它再减去它。',
      '加上再减去同一项，值不变，还能得到平方差。',
    ],
    hi: [
      'वर्ग पूरा करें',
      '{term} जोड़ने से पूर्ण वर्ग बनता है, इसलिए इसे जोड़कर फिर घटाते हैं।',
      'एक ही पद जोड़ने और घटाने से मान नहीं बदलता, और वर्गों का अंतर बन जाता है।',
    ],
  },
  writeAsCubes: {
    en: [
      'Look for two cubes',
      'The terms are the cubes of {a} and {b}.',
      'A cube is three equal factors multiplied together, like 8, 27 or x³.',
    ],
    es: [
      'Busca dos cubos',
      'Los términos son los cubos de {a} y {b}.',
      'Un cubo es el producto de tres factores iguales, como 8, 27 o x³.',
    ],
    zh: [
      '写成两个立方',
      '这两项分别是 {a} 和 {b} 的立方。',
      '立方是三个相同因式的积，例如 8、27、x³。',
    ],
    hi: [
      'दो घन पहचानें',
      'ये पद {a} और {b} के घन हैं।',
      'घन तीन बराबर गुणनखंडों का गुणनफल है, जैसे 8, 27 या x³।',
    ],
  },
  sumOfCubes: {
    en: [
      'Factor the sum of cubes',
      'We put {a} and {b} into the pattern for a sum of cubes.',
      'a³ + b³ equals (a + b)(a² − ab + b²). When we multiply back, all the middle terms cancel.',
    ],
    es: [
      'Factoriza la suma de cubos',
      'Ponemos {a} y {b} en la fórmula de la suma de cubos.',
      'a³ + b³ es (a + b)(a² − ab + b²). Al multiplicar se cancelan todos los términos del medio.',
    ],
    zh: [
      '用立方和公式分解',
      '把 {a} 和 {b} 代入立方和公式。',
      'a³ + b³ 等于 (a + b)(a² − ab + b²)，乘回去时中间各项都抵消。',
    ],
    hi: [
      'घनों के योग के गुणनखंड करें',
      '{a} और {b} को घनों के योग के सूत्र में रखते हैं।',
      'a³ + b³ बराबर (a + b)(a² − ab + b²)। वापस गुणा करने पर बीच के सब पद कट जाते हैं।',
    ],
  },
  differenceOfCubes: {
    en: [
      'Factor the difference of cubes',
      'We put {a} and {b} into the pattern for a difference of cubes.',
      'a³ − b³ equals (a − b)(a² + ab + b²). When we multiply back, all the middle terms cancel.',
    ],
    es: [
      'Factoriza la diferencia de cubos',
      'Ponemos {a} y {b} en la fórmula de la diferencia de cubos.',
      'a³ − b³ es (a − b)(a² + ab + b²). Al multiplicar se cancelan todos los términos del medio.',
    ],
    zh: [
      '用立方差公式分解',
      '把 {a} 和 {b} 代入立方差公式。',
      'a³ − b³ 等于 (a − b)(a² + ab + b²)，乘回去时中间各项都抵消。',
    ],
    hi: [
      'घनों के अंतर के गुणनखंड करें',
      '{a} और {b} को घनों के अंतर के सूत्र में रखते हैं।',
      'a³ − b³ बराबर (a − b)(a² + ab + b²)। वापस गुणा करने पर बीच के सब पद कट जाते हैं।',
    ],
  },
  recognizePerfectSquare: {
    en: [
      'Look for a perfect square',
      'The end terms are the squares of {a} and {b}, and the middle has twice their product.',
      'A trinomial of the form a² + 2ab + b² or a² − 2ab + b² comes from squaring a binomial.',
    ],
    es: [
      'Busca un cuadrado perfecto',
      'Los extremos son los cuadrados de {a} y {b}, y en el medio está el doble de su producto.',
      'Un trinomio de la forma a² + 2ab + b² o a² − 2ab + b² es el cuadrado de un binomio.',
    ],
    zh: [
      '看出完全平方式',
      '首尾两项是 {a} 和 {b} 的平方，中间是它们乘积的 2 倍。',
      '形如 a² + 2ab + b² 或 a² − 2ab + b² 的式子是二项式的平方。',
    ],
    hi: [
      'पूर्ण वर्ग पहचानें',
      'किनारे के पद {a} और {b} के वर्ग हैं, और बीच में इनके गुणनफल का दोगुना है।',
      'a² + 2ab + b² या a² − 2ab + b² रूप का त्रिपद किसी द्विपद का वर्ग होता है।',
    ],
  },
  perfectSquare: {
    en: [
      'Write the square of a binomial',
      'The sign in the parentheses is the sign of the middle term.',
      'a² + 2ab + b² is (a + b)², and a² − 2ab + b² is (a − b)².',
    ],
    es: [
      'Escribe el cuadrado de un binomio',
      'El signo del paréntesis es el del término del medio.',
      'a² + 2ab + b² es (a + b)², y a² − 2ab + b² es (a − b)².',
    ],
    zh: [
      '写成二项式的平方',
      '括号里的符号和中间项的符号相同。',
      'a² + 2ab + b² 是 (a + b)²，a² − 2ab + b² 是 (a − b)²。',
    ],
    hi: [
      'द्विपद के वर्ग में लिखें',
      'कोष्ठक का चिह्न बीच के पद का चिह्न है।',
      'a² + 2ab + b² बराबर (a + b)², और a² − 2ab + b² बराबर (a − b)²।',
    ],
  },
  oddPowers: {
    en: [
      'Factor the sum or difference of powers',
      'Both terms are powers with the odd exponent {exponent}, so {factor} is a factor.',
      'For an odd n, aⁿ − bⁿ has the factor a − b and aⁿ + bⁿ has the factor a + b. Dividing gives the other factor.',
    ],
    es: [
      'Factoriza la suma o diferencia de potencias',
      'Los dos términos son potencias de exponente impar {exponent}, así que {factor} es un factor.',
      'Con n impar, aⁿ − bⁿ tiene el factor a − b y aⁿ + bⁿ tiene el factor a + b. Al dividir sale el otro factor.',
    ],
    zh: [
      '分解奇次幂的和或差',
      '两项都是 {exponent} 次幂，指数是奇数，所以有因式 {factor}。',
      'n 为奇数时，aⁿ − bⁿ 有因式 a − b，aⁿ + bⁿ 有因式 a + b，相除得到另一个因式。',
    ],
    hi: [
      'घातों के योग या अंतर के गुणनखंड करें',
      'दोनों पद विषम घातांक {exponent} वाली घातें हैं, इसलिए {factor} एक गुणनखंड है।',
      'विषम n के लिए aⁿ − bⁿ का गुणनखंड a − b और aⁿ + bⁿ का गुणनखंड a + b होता है। भाग देने पर दूसरा गुणनखंड मिलता है।',
    ],
  },
  squareOfTrinomial: {
    en: [
      'Use the square of a trinomial',
      'The terms are the squares of the terms of {root} and twice each product of two of them.',
      '(a + b + c)² is a² + b² + c² + 2ab + 2bc + 2ca.',
    ],
    es: [
      'Usa el cuadrado de un trinomio',
      'Los términos son los cuadrados de los términos de {root} y el doble de cada producto de dos de ellos.',
      '(a + b + c)² es a² + b² + c² + 2ab + 2bc + 2ca.',
    ],
    zh: [
      '用三项和的平方公式',
      '这些项正好是 {root} 各项的平方，加上每两项之积的 2 倍。',
      '(a + b + c)² 等于 a² + b² + c² + 2ab + 2bc + 2ca。',
    ],
    hi: [
      'त्रिपद के वर्ग का सूत्र लगाएँ',
      'ये पद {root} के पदों के वर्ग और हर दो पदों के गुणनफल के दुगुने हैं।',
      '(a + b + c)² का मान a² + b² + c² + 2ab + 2bc + 2ca होता है।',
    ],
  },
  threeCubes: {
    en: [
      'Use the identity for three cubes',
      'This is a³ + b³ + c³ − 3abc with a = {a}, b = {b} and c = {c}, so one factor is a + b + c.',
      'The other factor is a² + b² + c² − ab − bc − ca.',
    ],
    es: [
      'Usa la identidad de los tres cubos',
      'Esto es a³ + b³ + c³ − 3abc con a = {a}, b = {b} y c = {c}, así que un factor es a + b + c.',
      'El otro factor es a² + b² + c² − ab − bc − ca.',
    ],
    zh: [
      '运用三项立方和公式',
      '这是 a³ + b³ + c³ − 3abc，其中 a = {a}，b = {b}，c = {c}，所以一个因式是 a + b + c。',
      '另一个因式是 a² + b² + c² − ab − bc − ca。',
    ],
    hi: [
      'तीन घनों की सर्वसमिका लगाएँ',
      'यह a³ + b³ + c³ − 3abc है, जहाँ a = {a}, b = {b} और c = {c}, इसलिए एक गुणनखंड a + b + c है।',
      'दूसरा गुणनखंड a² + b² + c² − ab − bc − ca है।',
    ],
  },
  findLastTerm: {
    en: [
      'Use the last term {term}',
      'The first term is the square of {a}, and the middle term is twice {a} times {b}. The square of {b} is {term}.',
      'A perfect square trinomial is a² + 2ab + b² or a² − 2ab + b².',
    ],
    es: [
      'Usa el último término {term}',
      'El primer término es el cuadrado de {a}, y el central es el doble de {a} por {b}. El cuadrado de {b} es {term}.',
      'Un trinomio cuadrado perfecto es a² + 2ab + b² o a² − 2ab + b².',
    ],
    zh: [
      '末项取 {term}',
      '首项是 {a} 的平方，中间项是 {a} 与 {b} 乘积的 2 倍。{b} 的平方是 {term}。',
      '完全平方式是 a² + 2ab + b² 或 a² − 2ab + b²。',
    ],
    hi: [
      'अंतिम पद {term} लें',
      'पहला पद {a} का वर्ग है, और मध्य पद {a} और {b} के गुणनफल का दोगुना है। {b} का वर्ग {term} है।',
      'पूर्ण वर्ग त्रिपद a² + 2ab + b² या a² − 2ab + b² होता है।',
    ],
  },
  findMiddleTerm: {
    en: [
      'Use the middle term {term}',
      'The outer terms are the squares of {a} and {b}. Twice their product is {middle}, so {term} completes a perfect square.',
      'A perfect square trinomial is a² + 2ab + b² or a² − 2ab + b².',
    ],
    es: [
      'Usa el término central {term}',
      'Los extremos son los cuadrados de {a} y {b}. El doble de su producto es {middle}, así que {term} completa un cuadrado perfecto.',
      'Un trinomio cuadrado perfecto es a² + 2ab + b² o a² − 2ab + b².',
    ],
    zh: [
      '中间项取 {term}',
      '首尾两项是 {a} 和 {b} 的平方。它们乘积的 2 倍是 {middle}，所以填 {term} 能配成完全平方式。',
      '完全平方式是 a² + 2ab + b² 或 a² − 2ab + b²。',
    ],
    hi: [
      'मध्य पद {term} लें',
      'बाहरी पद {a} और {b} के वर्ग हैं। उनके गुणनफल का दोगुना {middle} है, इसलिए {term} से पूर्ण वर्ग बनता है।',
      'पूर्ण वर्ग त्रिपद a² + 2ab + b² या a² − 2ab + b² होता है।',
    ],
  },
} satisfies Record<string, RuleText>;
