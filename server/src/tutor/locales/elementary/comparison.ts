import type { RuleText } from '../rule-text';

export const COMPARISON_TEXT = {
  evaluateSide: {
    en: [
      'Work out {expression}',
      'Before we can compare, we need the value of {expression}.',
      'Once each side is a single number, comparing is easy.',
    ],
    es: [
      'Calcula {expression}',
      'Antes de comparar necesitamos el valor de {expression}.',
      'Cuando cada lado es un solo número, comparar es fácil.',
    ],
    zh: [
      '先算 {expression}',
      '比较之前，先算出 {expression} 的值。',
      '两边都变成一个数，就好比较了。',
    ],
    hi: [
      '{expression} हल करें',
      'तुलना से पहले {expression} का मान चाहिए।',
      'दोनों ओर एक-एक संख्या हो तो तुलना आसान है।',
    ],
  },
  writeAsDecimal: {
    en: [
      'Write {number} as a decimal',
      'Dividing the top by the bottom, {number} is {result}.',
      'Numbers are easier to compare when they are all decimals.',
    ],
    es: [
      'Escribe {number} como decimal',
      'Al dividir numerador entre denominador, {number} es {result}.',
      'Es más fácil comparar si todos son decimales.',
    ],
    zh: [
      '把 {number} 化成小数',
      '用分子除以分母，{number} 就是 {result}。',
      '都化成小数更好比较。',
    ],
    hi: [
      '{number} को दशमलव में लिखें',
      'अंश को हर से भाग देने पर {number} बराबर {result} है।',
      'सब दशमलव में हों तो तुलना आसान है।',
    ],
  },
  renameFraction: {
    en: [
      'Use the denominator {denominator}',
      'With the common denominator {denominator}, {number} is {result}.',
      'When the pieces are the same size, we only need to compare the numerators.',
    ],
    es: [
      'Usa el denominador {denominator}',
      'Con el denominador común {denominator}, {number} es {result}.',
      'Si los trozos son del mismo tamaño, basta comparar los numeradores.',
    ],
    zh: [
      '通分成分母 {denominator}',
      '用公分母 {denominator}，{number} 就是 {result}。',
      '分母相同，只要比较分子。',
    ],
    hi: [
      'हर {denominator} बनाएँ',
      'समान हर {denominator} के साथ {number} बराबर {result} है।',
      'टुकड़े बराबर हों तो केवल अंशों की तुलना करनी होती है।',
    ],
  },
  findFirstDifference: {
    en: [
      'Compare place by place',
      'Going from the left, the first place that differs is the {place}: {firstDigit} against {secondDigit}.',
      'The biggest place that differs decides. An empty place counts as zero.',
    ],
    es: [
      'Compara lugar por lugar',
      'Desde la izquierda, la primera diferencia está en las {place}: {firstDigit} frente a {secondDigit}.',
      'Decide el lugar mayor en que difieren. Un lugar vacío cuenta como cero.',
    ],
    zh: [
      '一位一位地比',
      '从左往右，第一个不同的是{place}：{firstDigit} 和 {secondDigit}。',
      '最高的不同数位决定大小，空位当作 0。',
    ],
    hi: [
      'स्थान-दर-स्थान तुलना करें',
      'बाईं ओर से पहला अंतर {place} में है: {firstDigit} और {secondDigit}।',
      'सबसे बड़ा अलग स्थान फ़ैसला करता है। खाली स्थान शून्य माना जाता है।',
    ],
  },
  compare: {
    en: [
      'Choose the sign',
      '{first} is {comparison} {second}.',
      'On a number line, the greater number is further right. The open side of the sign faces the greater number.',
    ],
    es: [
      'Elige el signo',
      '{first} es {comparison} {second}.',
      'En la recta, el mayor está más a la derecha. El lado abierto del signo mira al mayor.',
    ],
    zh: ['选择符号', '{first} {comparison} {second}。', '数轴上右边的数大。符号的开口朝着大的数。'],
    hi: [
      'चिह्न चुनें',
      '{first}, {second} {comparison} है।',
      'संख्या रेखा पर बड़ी संख्या दाईं ओर होती है। चिह्न का खुला मुँह बड़ी संख्या की ओर रहता है।',
    ],
  },
  sortAscending: {
    en: [
      'Order from least to greatest',
      'We pick the smallest number, then the next smallest, and so on: {list}.',
      'This is their order on a number line, from left to right.',
    ],
    es: [
      'Ordena de menor a mayor',
      'Tomamos el menor, luego el siguiente, y así: {list}.',
      'Es su orden en la recta, de izquierda a derecha.',
    ],
    zh: [
      '从小到大排列',
      '先找最小的，再依次找下去：{list}。',
      '这就是它们在数轴上从左到右的顺序。',
    ],
    hi: [
      'छोटे से बड़े क्रम में रखें',
      'पहले सबसे छोटी संख्या, फिर उससे अगली, और इसी तरह: {list}।',
      'संख्या रेखा पर बाएँ से दाएँ यही क्रम है।',
    ],
  },
  sortDescending: {
    en: [
      'Order from greatest to least',
      'We pick the biggest number, then the next biggest, and so on: {list}.',
      'This is their order on a number line, from right to left.',
    ],
    es: [
      'Ordena de mayor a menor',
      'Tomamos el mayor, luego el siguiente, y así: {list}.',
      'Es su orden en la recta, de derecha a izquierda.',
    ],
    zh: [
      '从大到小排列',
      '先找最大的，再依次找下去：{list}。',
      '这就是它们在数轴上从右到左的顺序。',
    ],
    hi: [
      'बड़े से छोटे क्रम में रखें',
      'पहले सबसे बड़ी संख्या, फिर उससे अगली, और इसी तरह: {list}।',
      'संख्या रेखा पर दाएँ से बाएँ यही क्रम है।',
    ],
  },
  concludeTrue: {
    en: [
      'Decide',
      'That matches the statement, so {statement} is true.',
      'A statement is true when its sign fits the values of its two sides.',
    ],
    es: [
      'Decide',
      'Coincide con el enunciado, así que {statement} es verdadero.',
      'Es verdadero cuando el signo corresponde a los valores de los dos lados.',
    ],
    zh: [
      '下结论',
      '这和题目一致，所以 {statement} 是对的。',
      '符号和两边的大小关系一致，式子就成立。',
    ],
    hi: [
      'निष्कर्ष निकालें',
      'यह कथन से मेल खाता है, इसलिए {statement} सही है।',
      'चिह्न दोनों ओर के मानों से मेल खाए तो कथन सही होता है।',
    ],
  },
  concludeFalse: {
    en: [
      'Decide',
      'That does not match the statement, so {statement} is false.',
      'A statement is true only when its sign fits the values of its two sides.',
    ],
    es: [
      'Decide',
      'No coincide con el enunciado, así que {statement} es falso.',
      'Solo es verdadero si el signo corresponde a los valores de los dos lados.',
    ],
    zh: [
      '下结论',
      '这和题目不一致，所以 {statement} 是错的。',
      '符号和两边的大小关系一致，式子才成立。',
    ],
    hi: [
      'निष्कर्ष निकालें',
      'यह कथन से मेल नहीं खाता, इसलिए {statement} गलत है।',
      'कथन तभी सही होता है जब चिह्न दोनों ओर के मानों से मेल खाए।',
    ],
  },
  approximate: {
    en: [
      'Estimate {expression}',
      '{expression} is about {result}.',
      'A decimal that is close to it is easier to compare.',
    ],
    es: [
      'Aproxima {expression}',
      '{expression} es aproximadamente {result}.',
      'Un decimal cercano es más fácil de comparar.',
    ],
    zh: ['估算 {expression}', '{expression} 约等于 {result}。', '换成接近的小数就好比较了。'],
    hi: [
      '{expression} का निकट मान लें',
      '{expression} लगभग {result} है।',
      'निकट के दशमलव से तुलना आसान होती है।',
    ],
  },
} satisfies Record<string, RuleText>;
