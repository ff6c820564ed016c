import type { RuleText } from '../rule-text';

export const FACTORING_TEXT = {
  arrangeTerms: {
    en: [
      'Write it in standard form',
      'Single-term factors go in front, and each sum runs from its highest power down.',
      'Terms can be added in any order, as long as each keeps its sign.',
    ],
    es: [
      'Escríbelo en forma estándar',
      'Los factores de un solo término van delante, y cada suma va de mayor a menor potencia.',
      'Los términos se suman en cualquier orden, siempre que cada uno conserve su signo.',
    ],
    zh: [
      '整理成标准形式',
      '单项式因式写在前面，多项式按降幂排列。',
      '各项可以交换位置，但要带着自己的符号。',
    ],
    hi: [
      'मानक रूप में लिखें',
      'एकपदी गुणनखंड आगे लिखते हैं, और हर योग को बड़ी से छोटी घात के क्रम में।',
      'पद किसी भी क्रम में जुड़ सकते हैं, बस हर पद अपना चिह्न साथ रखे।',
    ],
  },
  collectTerms: {
    en: [
      'Simplify before factoring',
      'We multiply out any inner parentheses and combine like terms.',
      'The factoring patterns only show when each power appears once.',
    ],
    es: [
      'Simplifica antes de factorizar',
      'Quitamos los paréntesis interiores y reducimos los términos semejantes.',
      'Los patrones de factorización solo se ven cuando cada potencia aparece una vez.',
    ],
    zh: [
      '先化简再分解',
      '先去掉里面的括号，再合并同类项。',
      '每种项只出现一次时，才容易看出分解的方法。',
    ],
    hi: [
      'पहले सरल करें',
      'अंदर के कोष्ठक खोलकर समान पद जोड़ते हैं।',
      'गुणनखंड के पैटर्न तभी दिखते हैं जब हर घात एक ही बार आए।',
    ],
  },
  factorCommonMonomial: {
    en: [
      'Factor out the greatest common factor',
      'Every term has the factor {factor}. Dividing each term by it leaves {rest}.',
      'This is the distributive property in reverse. Take the largest number that divides every coefficient, and the lowest power of each shared letter.',
    ],
    es: [
      'Saca el factor común',
      'Todos los términos tienen el factor {factor}. Al dividirlos entre él queda {rest}.',
      'Es la propiedad distributiva al revés. Toma el mayor número que divide a todos los coeficientes y la menor potencia de cada letra común.',
    ],
    zh: [
      '提取公因式',
      '每一项都有因式 {factor}，各项除以它后剩下 {rest}。',
      '这是逆用分配律。系数取最大公因数，相同字母取最低次幂。',
    ],
    hi: [
      'सार्व गुणनखंड बाहर निकालें',
      'हर पद में गुणनखंड {factor} है। हर पद को इससे भाग देने पर {rest} बचता है।',
      'यह वितरण गुण का उलटा है। गुणांकों का महत्तम समापवर्तक और हर साझा अक्षर की सबसे छोटी घात लो।',
    ],
  },
  factorNegative: {
    en: [
      'Factor out a negative',
      'The leading term is negative, so we take out {factor}. Every sign inside flips, leaving {rest}.',
      'Dividing a term by a negative changes its sign. A positive leading term makes patterns easier to see.',
    ],
    es: [
      'Saca un factor negativo',
      'El primer término es negativo, así que sacamos {factor}. Cambian todos los signos y queda {rest}.',
      'Dividir entre un negativo cambia el signo. Con el primer término positivo se ven mejor los patrones.',
    ],
    zh: [
      '提出负的公因式',
      '首项是负的，所以提出 {factor}。括号里各项都变号，剩下 {rest}。',
      '除以负数要变号。首项为正时更容易看出规律。',
    ],
    hi: [
      'ऋणात्मक गुणनखंड बाहर निकालें',
      'पहला पद ऋणात्मक है, इसलिए {factor} बाहर निकालते हैं। अंदर के सब चिह्न बदलकर {rest} बचता है।',
      'ऋणात्मक से भाग देने पर चिह्न बदलता है। पहला पद धनात्मक हो तो पैटर्न आसानी से दिखते हैं।',
    ],
  },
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
  groupTerms: {
    en: [
      'Group the terms',
      'We put terms that share a factor into groups.',
      'The whole polynomial has no common factor, but each group may have its own.',
    ],
    es: [
      'Agrupa los términos',
      'Agrupamos los términos que comparten un factor.',
      'El polinomio entero no tiene factor común, pero cada grupo puede tener el suyo.',
    ],
    zh: ['分组', '把有公因式的项分在一组。', '整个多项式没有公因式，但每一组可以有自己的公因式。'],
    hi: [
      'पदों के समूह बनाएँ',
      'साझा गुणनखंड वाले पदों को एक समूह में रखते हैं।',
      'पूरे बहुपद में सार्व गुणनखंड नहीं है, पर हर समूह में हो सकता है।',
    ],
  },
  factorEachGroup: {
    en: [
      'Factor each group',
      'We take the greatest common factor out of each group. The parentheses now match.',
      'When a group starts with a minus sign, we take out a negative factor. When nothing is shared, the factor is 1.',
    ],
    es: [
      'Factoriza cada grupo',
      'Sacamos el factor común de cada grupo. Ahora los paréntesis son iguales.',
      'Si un grupo empieza con menos, sacamos un factor negativo. Si no hay nada en común, el factor es 1.',
    ],
    zh: [
      '每组提公因式',
      '每一组分别提取公因式，现在括号里的式子相同了。',
      '一组以负号开头时提出负的因式；没有公因式时就提出 1。',
    ],
    hi: [
      'हर समूह के गुणनखंड करें',
      'हर समूह से सार्व गुणनखंड निकालते हैं। अब कोष्ठक एक जैसे हैं।',
      'समूह ऋण से शुरू हो तो ऋणात्मक गुणनखंड निकालते हैं। कुछ साझा न हो तो गुणनखंड 1 है।',
    ],
  },
  factorCommonSum: {
    en: [
      'Factor out the common parentheses',
      'Every part has the factor {common}. We take it out, and what is left makes the other factor.',
      'A whole bracket can be a common factor, just like a number or a letter.',
    ],
    es: [
      'Saca el paréntesis común',
      'Todas las partes tienen el factor {common}. Lo sacamos, y lo que queda forma el otro factor.',
      'Un paréntesis entero puede ser factor común, igual que un número o una letra.',
    ],
    zh: [
      '提出相同的括号',
      '每一部分都有因式 {common}。把它提出来，剩下的组成另一个因式。',
      '整个括号也可以是公因式，和数字、字母一样。',
    ],
    hi: [
      'साझा कोष्ठक बाहर निकालें',
      'हर भाग में गुणनखंड {common} है। इसे बाहर निकालने पर जो बचता है वह दूसरा गुणनखंड है।',
      'संख्या या अक्षर की तरह पूरा कोष्ठक भी सार्व गुणनखंड हो सकता है।',
    ],
  },
  recognizeQuadraticForm: {
    en: [
      'Treat it as a quadratic',
      'The highest power is the square of {unit}, so we can treat {unit} like a single letter.',
      'If we wrote one letter for {unit}, this would be an ordinary quadratic trinomial, so it factors the same way.',
    ],
    es: [
      'Trátalo como un trinomio cuadrático',
      'La mayor potencia es el cuadrado de {unit}, así que tratamos {unit} como una sola letra.',
      'Si cambiáramos {unit} por una letra, sería un trinomio cuadrático normal, y se factoriza igual.',
    ],
    zh: [
      '看作二次三项式',
      '最高次幂是 {unit} 的平方，所以把 {unit} 看作一个整体。',
      '用一个字母代替 {unit}，它就是普通的二次三项式，分解方法相同。',
    ],
    hi: [
      'द्विघात की तरह देखें',
      'सबसे बड़ी घात {unit} का वर्ग है, इसलिए {unit} को एक अक्षर मान सकते हैं।',
      '{unit} की जगह एक अक्षर लिखें तो यह साधारण द्विघात त्रिपद है, इसलिए तरीका वही है।',
    ],
  },
  findNumberPair: {
    en: [
      'Find two numbers that multiply to {product} and add to {sum}',
      'We try the factor pairs of {product}. The pair {first} and {second} adds up to {sum}.',
      '(x + m)(x + n) is x² + (m + n)x + mn. So the numbers multiply to the last coefficient and add to the middle one.',
    ],
    es: [
      'Busca dos números con producto {product} y suma {sum}',
      'Probamos las parejas de factores de {product}. {first} y {second} suman {sum}.',
      '(x + m)(x + n) es x² + (m + n)x + mn. Su producto es el último coeficiente y su suma es el del medio.',
    ],
    zh: [
      '找积为 {product}、和为 {sum} 的两个数',
      '试一试 {product} 的各对因数，{first} 和 {second} 的和正好是 {sum}。',
      '(x + m)(x + n) 等于 x² + (m + n)x + mn，所以两数之积是末项系数，和是中间项系数。',
    ],
    hi: [
      'दो संख्याएँ खोजें जिनका गुणनफल {product} और योग {sum} हो',
      '{product} के गुणनखंडों के जोड़े आज़माते हैं। {first} और {second} का योग {sum} है।',
      '(x + m)(x + n) बराबर x² + (m + n)x + mn। इसलिए गुणनफल आखिरी गुणांक और योग बीच का गुणांक होता है।',
    ],
  },
  findNumberPairForProduct: {
    en: [
      'Find two numbers that multiply to {product} and add to {sum}',
      'The outer coefficients {a} and {c} multiply to {product}. Its factors {first} and {second} add up to {sum}.',
      'This is the ac method. The two numbers tell us how to split the middle term so that grouping works.',
    ],
    es: [
      'Busca dos números con producto {product} y suma {sum}',
      'Los coeficientes de los extremos, {a} y {c}, dan el producto {product}. Sus factores {first} y {second} suman {sum}.',
      'Es el método ac. Los dos números indican cómo partir el término del medio para poder agrupar.',
    ],
    zh: [
      '找积为 {product}、和为 {sum} 的两个数',
      '首尾系数 {a} 和 {c} 的积是 {product}，它的因数 {first} 和 {second} 的和是 {sum}。',
      '这两个数告诉我们怎样拆开中间项，才能分组分解。',
    ],
    hi: [
      'दो संख्याएँ खोजें जिनका गुणनफल {product} और योग {sum} हो',
      'किनारे के गुणांक {a} और {c} का गुणनफल {product} है। इसके गुणनखंड {first} और {second} का योग {sum} है।',
      'ये दो संख्याएँ बताती हैं कि बीच के पद को कैसे बाँटें ताकि समूह बन सकें।',
    ],
  },
  writeBinomials: {
    en: [
      'Write the two factors',
      'We put {first} in one binomial and {second} in the other.',
      'Multiplying back shows why it works: the two middle products add up to the middle term.',
    ],
    es: [
      'Escribe los dos factores',
      'Ponemos {first} en un binomio y {second} en el otro.',
      'Al multiplicar se ve por qué funciona: los dos productos del medio suman el término central.',
    ],
    zh: [
      '写出两个因式',
      '把 {first} 和 {second} 分别写进两个括号。',
      '乘回去就能验证：中间两个积的和正好是中间项。',
    ],
    hi: [
      'दोनों गुणनखंड लिखें',
      'एक द्विपद में {first} और दूसरे में {second} रखते हैं।',
      'वापस गुणा करके देखो: बीच के दोनों गुणनफल जुड़कर बीच का पद बनाते हैं।',
    ],
  },
  splitMiddleTerm: {
    en: [
      'Split the middle term',
      'We use our two numbers to write {middle} as {parts}.',
      'The value stays the same, and now there are four terms that can be grouped in pairs.',
    ],
    es: [
      'Parte el término del medio',
      'Con esos dos números escribimos {middle} como {parts}.',
      'El valor no cambia, y ahora hay cuatro términos que se agrupan en parejas.',
    ],
    zh: [
      '拆开中间项',
      '用这两个数把 {middle} 写成 {parts}。',
      '值没有变，现在有四项，可以两两分组。',
    ],
    hi: [
      'बीच के पद को बाँटें',
      'इन दो संख्याओं से {middle} को {parts} लिखते हैं।',
      'मान वही रहता है, और अब चार पदों के जोड़े बन सकते हैं।',
    ],
  },
  findRationalRoot: {
    en: [
      'Look for a root',
      'We try factors of the constant term over factors of the leading coefficient. {root} makes the polynomial 0, so {factor} is a factor.',
      'By the factor theorem, each value of {variable} that makes a polynomial 0 gives one of its factors.',
    ],
    es: [
      'Busca una raíz',
      'Probamos divisores del término independiente entre divisores del coeficiente principal. Con {root} el polinomio vale 0, así que {factor} es un factor.',
      'Por el teorema del factor, cada valor de {variable} que anula el polinomio da uno de sus factores.',
    ],
    zh: [
      '试根',
      '用常数项的因数除以首项系数的因数来试。代入 {root} 得 0，所以 {factor} 是一个因式。',
      '根据因式定理，使多项式等于 0 的每个 {variable} 值都对应一个因式。',
    ],
    hi: [
      'एक शून्यक खोजें',
      'अचर पद के गुणनखंड बटा पहले गुणांक के गुणनखंड आज़माते हैं। {root} रखने पर बहुपद 0 होता है, इसलिए {factor} एक गुणनखंड है।',
      'गुणनखंड प्रमेय से, {variable} का हर मान जो बहुपद को 0 करे, एक गुणनखंड देता है।',
    ],
  },
  divideByFactor: {
    en: [
      'Divide to find the other factor',
      'Dividing by {factor} gives {quotient}, with no remainder.',
      'A polynomial equals its divisor times the quotient when the remainder is 0.',
    ],
    es: [
      'Divide para hallar el otro factor',
      'Al dividir entre {factor} queda {quotient}, sin residuo.',
      'Si el residuo es 0, el polinomio es el divisor por el cociente.',
    ],
    zh: [
      '相除求另一个因式',
      '除以 {factor} 得 {quotient}，没有余数。',
      '余式为 0 时，多项式等于除式乘商式。',
    ],
    hi: [
      'भाग देकर दूसरा गुणनखंड निकालें',
      '{factor} से भाग देने पर {quotient} मिलता है और शेष कुछ नहीं बचता।',
      'शेषफल 0 हो तो बहुपद भाजक गुणा भागफल के बराबर होता है।',
    ],
  },
  mergeFactors: {
    en: [
      'Write repeated factors as a power',
      'The same factor appears more than once, so we use an exponent.',
      'The exponent counts how many times the factor appears.',
    ],
    es: [
      'Escribe los factores repetidos como potencia',
      'El mismo factor aparece más de una vez, así que usamos un exponente.',
      'El exponente cuenta las veces que aparece el factor.',
    ],
    zh: [
      '相同因式写成幂',
      '同一个因式出现了不止一次，用指数来表示。',
      '指数表示这个因式出现的次数。',
    ],
    hi: [
      'दोहराए गुणनखंड को घात में लिखें',
      'एक ही गुणनखंड कई बार आया है, इसलिए घातांक लगाते हैं।',
      'घातांक बताता है कि गुणनखंड कितनी बार आया है।',
    ],
  },
} satisfies Record<string, RuleText>;
