import type { RuleText } from '../rule-text';

export const OPERATION_TEXT = {
  add: {
    en: [
      'Add {first} and {second}',
      'We put {first} and {second} together. That makes {result}.',
      'Adding tells us how many there are in all. Start at {first} and count on {second} more, and you reach {result}.',
    ],
    es: [
      'Suma {first} y {second}',
      'Juntamos {first} y {second}. En total son {result}.',
      'Sumar nos dice cuántos hay en total. Empieza en {first}, cuenta {second} más y llegas a {result}.',
    ],
    zh: [
      '计算 {first} 加 {second}',
      '把 {first} 和 {second} 合起来，一共是 {result}。',
      '加法是求一共有多少。从 {first} 开始再往后数 {second}，就到了 {result}。',
    ],
    hi: [
      '{first} और {second} जोड़ें',
      'हम {first} और {second} को मिलाते हैं। कुल {result} हुए।',
      'जोड़ से पता चलता है कि कुल कितने हैं। {first} से {second} आगे गिनो, तो {result} पर पहुँचते हैं।',
    ],
  },
  addBriefly: {
    en: [
      'Add {first} and {second}',
      '{calculation} is {result}.',
      'Adding means finding the total of two numbers. The order in which we add them does not matter.',
    ],
    es: [
      'Suma {first} y {second}',
      '{calculation} es {result}.',
      'Sumar es hallar el total de dos números. El orden en que los sumamos no importa.',
    ],
    zh: [
      '计算 {first} 加 {second}',
      '{calculation} 得 {result}。',
      '加法就是求两个数的和，交换顺序结果不变。',
    ],
    hi: [
      '{first} और {second} जोड़ें',
      '{calculation} होता है {result}।',
      'जोड़ने का मतलब है दो संख्याओं का योग निकालना। क्रम बदलने से योग नहीं बदलता।',
    ],
  },
  subtract: {
    en: [
      'Take {second} from {first}',
      'We start with {first} and take away {second}. That leaves {result}.',
      'Subtracting tells us how many are left. You can check by adding back: {result} + {second} = {first}.',
    ],
    es: [
      'Resta {second} a {first}',
      'Tenemos {first} y quitamos {second}. Nos queda {result}.',
      'Restar nos dice cuánto queda. Puedes comprobarlo sumando: {result} + {second} = {first}.',
    ],
    zh: [
      '计算 {first} 减 {second}',
      '从 {first} 里去掉 {second}，还剩 {result}。',
      '减法是求还剩多少。可以用加法验算：{result} + {second} = {first}。',
    ],
    hi: [
      '{first} में से {second} घटाएँ',
      'हम {first} में से {second} निकालते हैं। बाकी {result} रहा।',
      'घटाने से पता चलता है कि कितना बचा। जोड़कर जाँच सकते हो: {result} + {second} = {first}।',
    ],
  },
  subtractBriefly: {
    en: [
      'Take {second} from {first}',
      '{calculation} is {result}.',
      'Subtracting undoes adding: if we add {second} to {result}, we are back at {first}.',
    ],
    es: [
      'Resta {second} a {first}',
      '{calculation} es {result}.',
      'Restar deshace la suma: si sumamos {second} a {result}, volvemos a {first}.',
    ],
    zh: [
      '计算 {first} 减 {second}',
      '{calculation} 得 {result}。',
      '减法是加法的逆运算：{result} 加上 {second} 又回到 {first}。',
    ],
    hi: [
      '{first} में से {second} घटाएँ',
      '{calculation} होता है {result}।',
      'घटाना जोड़ने का उलटा है: {result} में {second} जोड़ें तो फिर {first} मिलता है।',
    ],
  },
  addDecimals: {
    en: [
      'Add the decimals',
      'We line up the decimal points and add. {first} + {second} is {result}.',
      'Lining up the points keeps tenths with tenths and hundredths with hundredths. Then we add just as with whole numbers.',
    ],
    es: [
      'Suma los decimales',
      'Alineamos los puntos decimales y sumamos. {first} + {second} es {result}.',
      'Al alinear los puntos, las décimas quedan con las décimas y las centésimas con las centésimas. Luego sumamos como con enteros.',
    ],
    zh: [
      '小数相加',
      '把小数点对齐再相加，{first} + {second} 得 {result}。',
      '小数点对齐，十分位就和十分位对齐，百分位和百分位对齐，然后像整数一样相加。',
    ],
    hi: [
      'दशमलव जोड़ें',
      'दशमलव बिंदु एक सीध में रखकर जोड़ते हैं। {first} + {second} होता है {result}।',
      'बिंदु एक सीध में हों तो दशांश, दशांश के साथ और शतांश, शतांश के साथ आते हैं। फिर पूर्ण संख्याओं की तरह जोड़ते हैं।',
    ],
  },
  subtractDecimals: {
    en: [
      'Subtract the decimals',
      'We line up the decimal points and subtract. {first} − {second} is {result}.',
      'Lining up the points keeps tenths with tenths and hundredths with hundredths. An empty place counts as 0.',
    ],
    es: [
      'Resta los decimales',
      'Alineamos los puntos decimales y restamos. {first} − {second} es {result}.',
      'Al alinear los puntos, las décimas quedan con las décimas y las centésimas con las centésimas. Un lugar vacío cuenta como 0.',
    ],
    zh: [
      '小数相减',
      '把小数点对齐再相减，{first} − {second} 得 {result}。',
      '小数点对齐，相同的数位就对齐了。空着的数位看作 0。',
    ],
    hi: [
      'दशमलव घटाएँ',
      'दशमलव बिंदु एक सीध में रखकर घटाते हैं। {first} − {second} होता है {result}।',
      'बिंदु एक सीध में हों तो एक जैसे स्थान साथ आते हैं। खाली स्थान को 0 मानते हैं।',
    ],
  },
  multiply: {
    en: [
      'Multiply {first} by {second}',
      'Now we multiply. {first} × {second} is {result}.',
      'Multiplying is a quick way to add equal groups. With {first} groups of {second}, we have {result} in all. We multiply and divide before we add or subtract.',
    ],
    es: [
      'Multiplica {first} por {second}',
      'Ahora multiplicamos. {first} × {second} es {result}.',
      'Multiplicar es sumar grupos iguales más rápido. Con {first} grupos de {second} tenemos {result}. Multiplicamos y dividimos antes de sumar o restar.',
    ],
    zh: [
      '计算 {first} 乘 {second}',
      '现在算乘法，{first} × {second} 得 {result}。',
      '乘法是求几个相同数的和。{first} 个 {second} 合起来是 {result}。要先算乘除，再算加减。',
    ],
    hi: [
      '{first} को {second} से गुणा करें',
      'अब गुणा करते हैं। {first} × {second} होता है {result}।',
      'गुणा बराबर समूहों को जल्दी जोड़ने का तरीका है। {second} के {first} समूहों में कुल {result} होते हैं। गुणा और भाग, जोड़ और घटाव से पहले करते हैं।',
    ],
  },
  multiplyByZero: {
    en: [
      'Multiply by zero',
      'Any number times 0 is 0.',
      'Zero groups, or groups with nothing in them, hold nothing at all.',
    ],
    es: [
      'Multiplica por cero',
      'Cualquier número por 0 es 0.',
      'Si hay cero grupos, o los grupos están vacíos, no tenemos nada.',
    ],
    zh: ['乘 0', '任何数乘 0 都得 0。', '一组也没有，或者每组都是空的，合起来当然是 0。'],
    hi: [
      'शून्य से गुणा करें',
      'किसी भी संख्या को 0 से गुणा करने पर 0 मिलता है।',
      'कोई समूह न हो, या हर समूह खाली हो, तो कुल कुछ भी नहीं होता।',
    ],
  },
  multiplyDecimals: {
    en: [
      'Multiply the decimals',
      'Without the points, {firstDigits} × {secondDigits} is {digitProduct}. The count of decimal places is {placeCount} in all, so we get {result}.',
      'Dropping a decimal place makes a number ten times bigger. We dropped {placeCount} in all, so we move the point back left by the same count.',
    ],
    es: [
      'Multiplica los decimales',
      'Sin los puntos, {firstDigits} × {secondDigits} es {digitProduct}. El total de cifras decimales es {placeCount}, así que queda {result}.',
      'Quitar una cifra decimal hace el número diez veces mayor. Quitamos {placeCount} en total, así que movemos el punto esa misma cantidad a la izquierda.',
    ],
    zh: [
      '小数相乘',
      '先不看小数点，{firstDigits} × {secondDigits} 得 {digitProduct}。因数一共有 {placeCount} 位小数，所以结果是 {result}。',
      '每去掉一位小数，数就扩大到 10 倍。一共去掉了 {placeCount} 位，所以要把积的小数点向左移同样的位数。',
    ],
    hi: [
      'दशमलव गुणा करें',
      'बिंदु हटाकर {firstDigits} × {secondDigits} होता है {digitProduct}। दशमलव स्थान कुल {placeCount} हैं, इसलिए {result} मिलता है।',
      'एक दशमलव स्थान हटाने से संख्या दस गुना हो जाती है। हमने कुल {placeCount} हटाए, इसलिए बिंदु को उतना ही बाईं ओर ले जाते हैं।',
    ],
  },
  divide: {
    en: [
      'Divide {first} by {second}',
      'Now we divide. {first} ÷ {second} is {result}.',
      'Dividing shares an amount equally. You can check by multiplying: {result} × {second} = {first}.',
    ],
    es: [
      'Divide {first} entre {second}',
      'Ahora dividimos. {first} ÷ {second} es {result}.',
      'Dividir es repartir en partes iguales. Puedes comprobarlo multiplicando: {result} × {second} = {first}.',
    ],
    zh: [
      '计算 {first} 除以 {second}',
      '现在算除法，{first} ÷ {second} 得 {result}。',
      '除法就是平均分。可以用乘法验算：{result} × {second} = {first}。',
    ],
    hi: [
      '{first} को {second} से भाग दें',
      'अब भाग देते हैं। {first} ÷ {second} होता है {result}।',
      'भाग का मतलब है बराबर बाँटना। गुणा करके जाँच सकते हो: {result} × {second} = {first}।',
    ],
  },
  shiftDecimalPoints: {
    en: [
      'Move both decimal points',
      'We multiply both numbers by {multiplier}, so {decimal} becomes a whole number. Now we have {result}.',
      'When both numbers grow by the same factor, the answer to the division stays the same, and whole numbers are easier to work with.',
    ],
    es: [
      'Mueve los dos puntos decimales',
      'Multiplicamos los dos números por {multiplier} para que {decimal} sea entero. Ahora tenemos {result}.',
      'Si los dos números se multiplican por lo mismo, el resultado de la división no cambia, y con enteros es más fácil.',
    ],
    zh: [
      '同时移动小数点',
      '把两个数都乘 {multiplier}，{decimal} 就变成了整数。现在是 {result}。',
      '被除数和除数同时乘同一个数，商不变，而整数算起来更方便。',
    ],
    hi: [
      'दोनों दशमलव बिंदु खिसकाएँ',
      'दोनों संख्याओं को {multiplier} से गुणा करते हैं, ताकि {decimal} पूर्ण संख्या बन जाए। अब हमारे पास {result} है।',
      'दोनों संख्याओं को एक ही संख्या से गुणा करने पर भागफल नहीं बदलता, और पूर्ण संख्याओं से काम आसान होता है।',
    ],
  },
  writeDivisionAsFraction: {
    en: [
      'Write it as a fraction',
      '{second} does not go into {first} evenly, so we write the division as a fraction.',
      'A fraction bar means "divided by". Writing a fraction keeps the value exact.',
    ],
    es: [
      'Escríbelo como fracción',
      '{first} entre {second} no es exacto, así que escribimos la división como fracción.',
      'La raya de fracción significa «entre». Con una fracción el valor sigue siendo exacto.',
    ],
    zh: [
      '写成分数',
      '{first} 不能被 {second} 整除，所以把除法写成分数。',
      '分数线就表示“除以”。写成分数，结果仍然是精确的。',
    ],
    hi: [
      'भिन्न के रूप में लिखें',
      '{first} में {second} का भाग पूरा नहीं जाता, इसलिए इसे भिन्न के रूप में लिखते हैं।',
      'भिन्न की रेखा का मतलब भाग है। भिन्न लिखने से मान एकदम सही रहता है।',
    ],
  },
  removeZero: {
    en: [
      'Drop the zero',
      'Adding or taking away 0 changes nothing, so we leave it out.',
      'Zero is the only number that we can add to anything without changing it.',
    ],
    es: [
      'Quita el cero',
      'Sumar o restar 0 no cambia nada, así que lo quitamos.',
      'El cero es el único número que podemos sumar a cualquier cosa sin cambiarla.',
    ],
    zh: ['去掉 0', '加 0 或减 0 都不改变结果，可以不写。', '任何数加上 0 都还是它本身。'],
    hi: [
      'शून्य हटाएँ',
      '0 जोड़ने या घटाने से कुछ नहीं बदलता, इसलिए इसे छोड़ देते हैं।',
      'शून्य ही ऐसी संख्या है जिसे जोड़ने पर कुछ नहीं बदलता।',
    ],
  },
  distributeFactor: {
    en: [
      'Multiply each term',
      'We multiply each term in the brackets by the other factor: {result}.',
      'Multiplying a sum gives the same as multiplying each part and then adding.',
    ],
    es: [
      'Multiplica cada término',
      'Multiplicamos cada término del paréntesis por el otro factor: {result}.',
      'Multiplicar una suma da lo mismo que multiplicar cada parte y luego sumar.',
    ],
    zh: [
      '分别相乘',
      '用另一个因数分别去乘括号里的每一项：{result}。',
      '一个数乘几个数的和，等于先分别相乘再相加。',
    ],
    hi: [
      'हर पद को गुणा करें',
      'कोष्ठक के हर पद को दूसरे गुणनखंड से गुणा करते हैं: {result}।',
      'योग को गुणा करना, हर भाग को गुणा करके जोड़ने के बराबर है।',
    ],
  },
  extractSharedFactor: {
    en: [
      'Take out the shared factor',
      'Every term has the same factor, so we write it once: {result}.',
      'This is the distributive property read from right to left.',
    ],
    es: [
      'Saca el factor común',
      'Todos los términos tienen el mismo factor, así que lo escribimos una vez: {result}.',
      'Es la propiedad distributiva leída de derecha a izquierda.',
    ],
    zh: [
      '提出相同的因数',
      '每一项都有相同的因数，把它提出来：{result}。',
      '这是反过来用乘法分配律。',
    ],
    hi: [
      'साझा गुणनखंड बाहर निकालें',
      'हर पद में एक ही गुणनखंड है, इसलिए उसे एक बार लिखते हैं: {result}।',
      'यह वितरण गुण का उलटी दिशा में प्रयोग है।',
    ],
  },
} satisfies Record<string, RuleText>;
