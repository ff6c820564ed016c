import type { RuleText } from '../rule-text';

export const PLACE_TEXT = {
  findRoundingDigit: {
    en: [
      'Find the {place} digit',
      'We are rounding to the {place} place. The digit there is {digit}.',
      'This digit will either stay the same or go up by one.',
    ],
    es: [
      'Busca la cifra de las {place}',
      'Redondeamos a las {place}. La cifra de ese lugar es {digit}.',
      'Esta cifra se quedará igual o subirá en uno.',
    ],
    zh: ['找到{place}', '要精确到{place}，这一位上是 {digit}。', '这一位要么不变，要么加 1。'],
    hi: [
      '{place} का अंक ढूँढें',
      'हमें {place} तक सन्निकटन करना है। वहाँ का अंक {digit} है।',
      'यह अंक या तो वही रहेगा या एक बढ़ेगा।',
    ],
  },
  keepSignificantDigits: {
    en: [
      'Round to significant figures',
      'We keep {digitCount} of them, counting from the first digit that is not 0. That gives {result}.',
      'The next digit decides: from 5 on, the last kept digit goes up by 1.',
    ],
    es: [
      'Redondea a cifras significativas',
      'Conservamos {digitCount}, contando desde la primera cifra distinta de 0. Queda {result}.',
      'La cifra siguiente decide: a partir de 5, la última cifra conservada sube 1.',
    ],
    zh: [
      '保留有效数字',
      '从第一个不是 0 的数字起保留 {digitCount} 位，得到 {result}。',
      '看下一位：满 5 就向前一位进 1。',
    ],
    hi: [
      'सार्थक अंकों तक पूर्णांकित करें',
      'पहले अशून्य अंक से गिनकर {digitCount} अंक रखते हैं। इससे {result} मिलता है।',
      'अगला अंक तय करता है: वह 5 या अधिक हो तो अंतिम रखा अंक 1 बढ़ता है।',
    ],
  },
  findSignificantDigit: {
    en: [
      'Count the significant figures',
      'We count from the first digit that is not zero. Figure number {digitCount} is the {digit}, in the {place} place.',
      'Zeros at the front only show how small a number is, so they are not counted as significant.',
    ],
    es: [
      'Cuenta las cifras significativas',
      'Contamos desde la primera cifra que no es cero. La cifra número {digitCount} es el {digit}.',
      'Los ceros del principio solo indican lo pequeño que es el número, así que no cuentan como significativos.',
    ],
    zh: [
      '数有效数字',
      '从第一个不是 0 的数字数起，第 {digitCount} 个是{place}上的 {digit}。',
      '前面的 0 只表示数的大小，不算有效数字。',
    ],
    hi: [
      'सार्थक अंक गिनें',
      'पहले अशून्य अंक से गिनते हैं। अंक क्रमांक {digitCount} पर {digit} है।',
      'शुरू के शून्य केवल बताते हैं कि संख्या कितनी छोटी है, इसलिए वे सार्थक नहीं गिने जाते।',
    ],
  },
  decideUp: {
    en: [
      'Look at the next digit',
      'The digit to its right is {nextDigit}. That is 5 or more, so {digit} goes up by one.',
      'From halfway on, we round up. If a 9 goes up, it becomes 0 and we carry one to the left.',
    ],
    es: [
      'Mira la cifra siguiente',
      'La cifra de su derecha es {nextDigit}. Es 5 o más, así que {digit} sube en uno.',
      'Desde la mitad redondeamos hacia arriba. Si sube un 9, pasa a 0 y llevamos uno.',
    ],
    zh: [
      '看下一位',
      '它右边一位是 {nextDigit}，满 5，所以 {digit} 要加 1。',
      '到了一半就进位。如果是 9，加 1 后写 0，再向前进 1。',
    ],
    hi: [
      'अगला अंक देखें',
      'उसके दाएँ {nextDigit} है। यह 5 या ज़्यादा है, इसलिए {digit} एक बढ़ेगा।',
      'आधे या उससे आगे होने पर बढ़ाते हैं। 9 बढ़े तो 0 बनता है और हासिल बाएँ जाता है।',
    ],
  },
  decideUpAndCarry: {
    en: [
      'Look at the next digit',
      'The digit to its right is {nextDigit}. That is 5 or more, so the 9 goes up to 10. We write 0 and carry 1 to the left.',
      'From halfway on, we round up. If a 9 goes up, it becomes 0 and we carry one to the left.',
    ],
    es: [
      'Mira la cifra siguiente',
      'La cifra de su derecha es {nextDigit}. Es 5 o más, así que el 9 sube a 10. Escribimos 0 y llevamos 1 a la izquierda.',
      'Desde la mitad redondeamos hacia arriba. Si sube un 9, pasa a 0 y llevamos uno.',
    ],
    zh: [
      '看下一位',
      '它右边的数字是 {nextDigit}，满 5 要进 1。9 加 1 得 10，写 0，再向左进 1。',
      '到了一半就进位。如果是 9，加 1 后写 0，再向前进 1。',
    ],
    hi: [
      'अगला अंक देखें',
      'इसके दाईं ओर का अंक {nextDigit} है। यह 5 या अधिक है, इसलिए 9 बढ़कर 10 हो जाता है। 0 लिखते हैं और 1 हासिल बाईं ओर ले जाते हैं।',
      'आधे या उससे आगे होने पर बढ़ाते हैं। 9 बढ़े तो 0 बनता है और हासिल बाएँ जाता है।',
    ],
  },
  decideDown: {
    en: [
      'Look at the next digit',
      'The digit to its right is {nextDigit}. That is less than 5, so {digit} stays the same.',
      'The number has not reached halfway to the next round number.',
    ],
    es: [
      'Mira la cifra siguiente',
      'La cifra de su derecha es {nextDigit}. Es menor que 5, así que {digit} se queda igual.',
      'El número no llega a la mitad del camino hacia el siguiente.',
    ],
    zh: [
      '看下一位',
      '它右边一位是 {nextDigit}，不满 5，所以 {digit} 不变。',
      '还没到一半，就舍去。',
    ],
    hi: [
      'अगला अंक देखें',
      'उसके दाएँ {nextDigit} है। यह 5 से कम है, इसलिए {digit} वही रहेगा।',
      'संख्या अगली गोल संख्या के आधे रास्ते तक नहीं पहुँची।',
    ],
  },
  fillWithZeros: {
    en: [
      'Write the rounded number',
      'Every whole-number place to the right of the {place} becomes 0. We get {result}.',
      'The zeros keep the other digits in their places.',
    ],
    es: [
      'Escribe el número redondeado',
      'Los lugares tras las {place} pasan a ser ceros, hasta las unidades. Queda {result}.',
      'Los ceros mantienen las demás cifras en su lugar.',
    ],
    zh: ['写出近似数', '{place}后面直到个位都写 0，得到 {result}。', '这些 0 用来占位。'],
    hi: [
      'सन्निकट संख्या लिखें',
      '{place} के बाद इकाई तक शून्य लिखते हैं। इससे {result} मिलता है।',
      'शून्य बाकी अंकों को उनके स्थान पर रखते हैं।',
    ],
  },
  dropDigits: {
    en: [
      'Write the rounded number',
      'We drop the digits after the {place}. We get {result}.',
      'The last digit we keep shows how exact the rounded number is, even when it is a zero.',
    ],
    es: [
      'Escribe el número redondeado',
      'Quitamos las cifras tras las {place}. Queda {result}.',
      'La última cifra que conservamos indica la precisión, aunque sea un cero.',
    ],
    zh: [
      '写出近似数',
      '去掉{place}后面的数字，得到 {result}。',
      '保留的最后一位表示精确度，是 0 也不能去掉。',
    ],
    hi: [
      'सन्निकट संख्या लिखें',
      '{place} के बाद के अंक हटा देते हैं। इससे {result} मिलता है।',
      'रखा गया आख़िरी अंक सटीकता बताता है, चाहे वह शून्य हो।',
    ],
  },
  locateDigit: {
    en: [
      'Find the place',
      'We count places from the ones. The digit {digit} is in the {place} place.',
      'Each place is worth ten times the place to its right.',
    ],
    es: [
      'Busca la posición',
      'Contamos lugares desde las unidades. La cifra {digit} está en las {place}.',
      'Cada lugar vale diez veces el de su derecha.',
    ],
    zh: ['找到数位', '从个位数起，数字 {digit} 在{place}上。', '每一位都是它右边一位的 10 倍。'],
    hi: [
      'स्थान पहचानें',
      'इकाई से स्थान गिनते हैं। अंक {digit} {place} के स्थान पर है।',
      'हर स्थान अपने दाएँ स्थान का दस गुना है।',
    ],
  },
  findDigitValue: {
    en: [
      'Multiply the digit by its place',
      'In the {place} place, {digit} is worth {worth}.',
      'The same digit is worth different amounts in different places.',
    ],
    es: [
      'Multiplica la cifra por su posición',
      'En las {place}, el {digit} vale {worth}.',
      'La misma cifra vale distinto según su lugar.',
    ],
    zh: [
      '数字乘计数单位',
      '{place}上的 {digit} 表示 {worth}。',
      '同一个数字在不同数位上表示的大小不同。',
    ],
    hi: [
      'अंक को स्थान से गुणा करें',
      '{place} के स्थान पर {digit} का मान {worth} है।',
      'एक ही अंक का मान अलग स्थानों पर अलग होता है।',
    ],
  },
  pairDigits: {
    en: [
      'Match each digit with its place',
      'Each digit tells how many we have of its place.',
      'A place with a zero adds nothing, so it can be left out.',
    ],
    es: [
      'Une cada cifra con su posición',
      'Cada cifra dice cuántas hay de su posición.',
      'Un lugar con cero no añade nada y se puede omitir.',
    ],
    zh: ['把数字和数位对应', '每个数字表示有几个这样的计数单位。', '是 0 的数位可以不写。'],
    hi: [
      'हर अंक को उसके स्थान से मिलाएँ',
      'हर अंक बताता है कि उस स्थान के कितने हैं।',
      'शून्य वाला स्थान कुछ नहीं जोड़ता, उसे छोड़ सकते हैं।',
    ],
  },
  writeExpanded: {
    en: [
      'Write what each digit is worth',
      'In expanded form, the number is {result}.',
      'Expanded form shows a number as the sum of the values of its digits.',
    ],
    es: [
      'Escribe el valor de cada cifra',
      'En forma desarrollada, el número es {result}.',
      'La forma desarrollada muestra el número como suma de los valores de sus cifras.',
    ],
    zh: ['写出每一位的值', '展开后是 {result}。', '展开式把一个数写成各位数值的和。'],
    hi: [
      'हर अंक का मान लिखें',
      'विस्तारित रूप में संख्या {result} है।',
      'विस्तारित रूप संख्या को अंकों के मानों के योग में दिखाता है।',
    ],
  },
  joinParts: {
    en: [
      'Put the parts together',
      'Together they make {result}.',
      'Each part fills its own place in the number.',
    ],
    es: ['Junta las partes', 'Juntas forman {result}.', 'Cada parte ocupa su lugar en el número.'],
    zh: ['合起来', '合起来是 {result}。', '每一部分写在自己的数位上。'],
    hi: ['हिस्से मिलाएँ', 'सब मिलकर {result} बनाते हैं।', 'हर हिस्सा संख्या में अपना स्थान भरता है।'],
  },
  findNeighbourMultiples: {
    en: [
      'Find the multiples on both sides',
      '{number} is from {lower} up to {upper}.',
      'These are neighbouring multiples of the number we round to.',
    ],
    es: [
      'Halla los múltiplos vecinos',
      '{number} está entre {lower} y {upper}.',
      'Son múltiplos consecutivos del número al que redondeamos.',
    ],
    zh: ['找出两边的倍数', '{number} 在 {lower} 和 {upper} 之间。', '它们是相邻的两个倍数。'],
    hi: [
      'दोनों ओर के गुणज खोजें',
      '{number}, {lower} और {upper} के बीच है।',
      'ये उस संख्या के क्रमागत गुणज हैं जिस तक सन्निकटन करना है।',
    ],
  },
  pickNearerMultiple: {
    en: [
      'Pick the nearer one',
      'We round to {result}.',
      'Take the multiple that is closer. Exactly halfway, round up.',
    ],
    es: [
      'Elige el más cercano',
      'Redondeamos a {result}.',
      'Toma el múltiplo más cercano. Justo a la mitad, redondea hacia arriba.',
    ],
    zh: ['取较近的一个', '近似数是 {result}。', '取较近的倍数，正好在中间时取较大的。'],
    hi: ['पास वाला चुनें', 'सन्निकट मान {result} है।', 'पास वाला गुणज लो। ठीक बीच में हो तो बड़ा लो।'],
  },
  countUnits: {
    en: [
      'Count the {place}',
      'We count the {place}. Each is worth {unit}, and we can make {count}: {fact}.',
      'We make as many as we can. What is left goes to the smaller places.',
    ],
    es: [
      'Cuenta las {place}',
      'Contamos las {place}. Cada una vale {unit} y podemos formar {count}: {fact}.',
      'Formamos todas las que podamos. Lo que sobra pasa a las posiciones menores.',
    ],
    zh: [
      '看{place}',
      '{place}的计数单位是 {unit}，可以分出 {count} 个：{fact}。',
      '能分出几个就分几个，剩下的留给更低的数位。',
    ],
    hi: [
      '{place} गिनें',
      '{place} गिनते हैं। हर एक का मान {unit} है, और हम {count} बना सकते हैं: {fact}।',
      'जितने बन सकें उतने बनाते हैं। बचा हुआ छोटे स्थानों में जाता है।',
    ],
  },
  arrangeGreatest: {
    en: [
      'Start with the biggest digit',
      'We write the digits from biggest to smallest and get {result}.',
      'The places on the left are worth the most, so they get the biggest digits.',
    ],
    es: [
      'Empieza por la cifra mayor',
      'Escribimos las cifras de mayor a menor y obtenemos {result}.',
      'Las posiciones de la izquierda valen más, así que llevan las cifras mayores.',
    ],
    zh: [
      '大的数字放在前面',
      '把数字从大到小排列，得到 {result}。',
      '越靠左的数位越大，所以要放较大的数字。',
    ],
    hi: [
      'सबसे बड़े अंक से शुरू करें',
      'अंकों को बड़े से छोटे क्रम में लिखने पर {result} मिलता है।',
      'बाईं ओर के स्थानों का मान सबसे अधिक होता है, इसलिए वहाँ बड़े अंक रखते हैं।',
    ],
  },
  arrangeSmallest: {
    en: [
      'Start with the smallest digit',
      'The smallest digit that is not 0 goes first. The others follow from smallest to biggest: {result}.',
      'The places on the left are worth the most, and a number cannot start with 0.',
    ],
    es: [
      'Empieza por la cifra menor',
      'Primero va la menor cifra distinta de 0. Las demás siguen de menor a mayor: {result}.',
      'Las posiciones de la izquierda valen más, y un número no puede empezar por 0.',
    ],
    zh: [
      '小的数字放在前面',
      '把不是 0 的最小数字放在最高位，其余从小到大排列：{result}。',
      '越靠左的数位越大，而且最高位不能是 0。',
    ],
    hi: [
      'सबसे छोटे अंक से शुरू करें',
      '0 को छोड़कर सबसे छोटा अंक पहले आता है। बाकी छोटे से बड़े क्रम में आते हैं: {result}।',
      'बाईं ओर के स्थानों का मान सबसे अधिक होता है, और संख्या 0 से शुरू नहीं हो सकती।',
    ],
  },
} satisfies Record<string, RuleText>;
