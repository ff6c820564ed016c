import type { RuleText } from '../rule-text';

export const DIVISION_TEXT = {
  setUp: {
    en: [
      'Set up the long division',
      'We write {dividend} inside and {divisor} outside. We start on the left, with just enough digits for {divisor} to fit.',
      'Long division repeats the same moves: divide, multiply, subtract and bring down.',
    ],
    es: [
      'Prepara la división',
      'Escribimos {dividend} dentro y {divisor} fuera. Empezamos por la izquierda, con las cifras justas para que quepa {divisor}.',
      'La división repite lo mismo: dividir, multiplicar, restar y bajar.',
    ],
    zh: [
      '列除法竖式',
      '把 {dividend} 写在里面，{divisor} 写在外面。从最高位起，取到够 {divisor} 除为止。',
      '竖式除法反复做四件事：商、乘、减、落。',
    ],
    hi: [
      'भाग को लिखें',
      '{dividend} अंदर और {divisor} बाहर लिखते हैं। बाईं ओर से उतने अंक लेते हैं जिनमें {divisor} समा जाए।',
      'लंबे भाग में यही दोहराते हैं: भाग, गुणा, घटाव और अंक उतारना।',
    ],
  },
  setUpDecimal: {
    en: [
      'Set up the long division',
      'We divide {dividend} by {divisor}, adding zeros after the point as needed. The point in the answer goes right above the one inside.',
      'Zeros at the end of a decimal do not change it, but they give us digits to bring down.',
    ],
    es: [
      'Prepara la división',
      'Dividimos {dividend} entre {divisor} y añadimos ceros tras el punto si hace falta. El punto del cociente va justo encima.',
      'Los ceros al final de un decimal no lo cambian, pero nos dan cifras para bajar.',
    ],
    zh: [
      '列除法竖式',
      '用 {dividend} 除以 {divisor}，不够就在小数末尾添 0。商的小数点要和被除数的对齐。',
      '小数末尾添 0 大小不变，却能让我们继续除。',
    ],
    hi: [
      'भाग को लिखें',
      '{dividend} को {divisor} से भाग देते हैं और ज़रूरत हो तो बिंदु के बाद शून्य लगाते हैं। उत्तर का बिंदु ठीक ऊपर आता है।',
      'दशमलव के अंत में शून्य से मान नहीं बदलता, पर उतारने को अंक मिल जाते हैं।',
    ],
  },
  divide: {
    en: [
      'Divide {current} by {divisor}',
      'How many times does {divisor} fit into {current}? The most is {count}, which makes {product}. We write {count} on top and {product} below.',
      'Look for the biggest multiple of {divisor} that does not go past {current}.',
    ],
    es: [
      'Divide {current} entre {divisor}',
      '¿Cuántas veces cabe {divisor} en {current}? Como mucho {count}, que da {product}. Escribimos {count} arriba y {product} debajo.',
      'Busca el mayor múltiplo de {divisor} que no pase de {current}.',
    ],
    zh: [
      '{current} 除以 {divisor}',
      '{current} 里最多有 {count} 个 {divisor}，是 {product}。上面商 {count}，下面写 {product}。',
      '找不超过 {current} 的最大的 {divisor} 的倍数。',
    ],
    hi: [
      '{current} को {divisor} से भाग दें',
      '{current} में {divisor} अधिक से अधिक {count} बार आता है, यानी {product}। ऊपर {count} और नीचे {product} लिखते हैं।',
      '{divisor} का वह सबसे बड़ा गुणज ढूँढो जो {current} से बड़ा न हो।',
    ],
  },
  writeZero: {
    en: [
      'Divide {current} by {divisor}',
      '{divisor} does not fit into {current}, so we write 0 on top.',
      'The zero holds this place, so that the other digits keep their value.',
    ],
    es: [
      'Divide {current} entre {divisor}',
      '{divisor} no cabe en {current}, así que escribimos 0 arriba.',
      'El cero guarda este lugar para que las demás cifras conserven su valor.',
    ],
    zh: [
      '{current} 除以 {divisor}',
      '{current} 不够 {divisor} 除，就商 0。',
      '用 0 占位，其他数字的位置才不会错。',
    ],
    hi: [
      '{current} को {divisor} से भाग दें',
      '{current} में {divisor} नहीं आता, इसलिए ऊपर 0 लिखते हैं।',
      'शून्य यह स्थान भरता है ताकि बाकी अंकों का मान सही रहे।',
    ],
  },
  subtract: {
    en: [
      'Subtract',
      'We see what is left over: {fact}.',
      'What is left must be less than {divisor}. If it is not, {divisor} fits once more.',
    ],
    es: [
      'Resta',
      'Vemos cuánto sobra: {fact}.',
      'Lo que sobra debe ser menor que {divisor}. Si no, cabe una vez más.',
    ],
    zh: ['相减', '看看还剩多少：{fact}。', '余下的数必须比 {divisor} 小，否则就是商小了。'],
    hi: [
      'घटाएँ',
      'देखते हैं कितना बचा: {fact}।',
      'बचा हुआ {divisor} से कम होना चाहिए, वरना वह एक बार और आ सकता है।',
    ],
  },
  bringDown: {
    en: [
      'Bring down the next digit',
      'We bring down the {digit}. Now we have {current}.',
      'What was left over joins the next digit, so that nothing is lost.',
    ],
    es: [
      'Baja la siguiente cifra',
      'Bajamos el {digit}. Ahora tenemos {current}.',
      'Lo que sobró se junta con la siguiente cifra, así no se pierde nada.',
    ],
    zh: ['落下一位', '把 {digit} 落下来，现在是 {current}。', '余下的数和下一位合起来继续除。'],
    hi: [
      'अगला अंक उतारें',
      '{digit} को नीचे उतारते हैं। अब हमारे पास {current} है।',
      'बचा हुआ अगले अंक से मिल जाता है, ताकि कुछ छूटे नहीं।',
    ],
  },
  readQuotient: {
    en: [
      'Read the answer',
      'Nothing is left over. The answer on top is {quotient}.',
      'The answer to a division is called the quotient.',
    ],
    es: [
      'Lee la respuesta',
      'No sobra nada. La respuesta de arriba es {quotient}.',
      'El resultado de una división se llama cociente.',
    ],
    zh: ['读出商', '正好除尽，上面的商是 {quotient}。', '除法的得数叫作商。'],
    hi: ['उत्तर पढ़ें', 'कुछ नहीं बचा। ऊपर लिखा उत्तर {quotient} है।', 'भाग के उत्तर को भागफल कहते हैं।'],
  },
  readNegativeQuotient: {
    en: [
      'Read the answer',
      'Nothing is left over. The number was negative, so we keep the minus sign: {quotient}.',
      'We divided without the sign. A negative divided by a positive is negative.',
    ],
    es: [
      'Lee la respuesta',
      'No sobra nada. El número era negativo, así que conservamos el signo: {quotient}.',
      'Dividimos sin el signo. Negativo entre positivo da negativo.',
    ],
    zh: [
      '读出商',
      '正好除尽。原来是负数，所以添上负号：{quotient}。',
      '刚才没有带符号计算，负数除以正数得负数。',
    ],
    hi: [
      'उत्तर पढ़ें',
      'कुछ नहीं बचा। संख्या ऋणात्मक थी, इसलिए ऋण चिह्न रखते हैं: {quotient}।',
      'हमने बिना चिह्न के भाग दिया था। ऋणात्मक को धनात्मक से भाग देने पर ऋणात्मक मिलता है।',
    ],
  },
  readRemainder: {
    en: [
      'Read the answer',
      'There are no more digits to bring down. The answer is {quotient}, with a remainder of {remainder}.',
      'The remainder is the part that is too small to make one more full group.',
    ],
    es: [
      'Lee la respuesta',
      'No quedan cifras que bajar. El cociente es {quotient} y el resto es {remainder}.',
      'El resto es lo que no alcanza para formar otro grupo completo.',
    ],
    zh: [
      '读出商和余数',
      '没有数可落了。商是 {quotient}，余数是 {remainder}。',
      '余数就是不够再分一份的部分。',
    ],
    hi: [
      'उत्तर पढ़ें',
      'उतारने को कोई अंक नहीं बचा। भागफल {quotient} और शेषफल {remainder} है।',
      'शेषफल वह हिस्सा है जिससे एक और पूरा समूह नहीं बनता।',
    ],
  },
  check: {
    en: [
      'Check by multiplying',
      '{fact}. That is the number we started with.',
      'The quotient times the divisor, plus any remainder, must give the dividend.',
    ],
    es: [
      'Comprueba multiplicando',
      '{fact}. Es el número del principio.',
      'Cociente por divisor, más el resto, debe dar el dividendo.',
    ],
    zh: ['用乘法验算', '{fact}，正好是被除数。', '商乘除数，再加余数，应该等于被除数。'],
    hi: [
      'गुणा करके जाँचें',
      '{fact}। यही शुरू की संख्या थी।',
      'भागफल गुणा भाजक, जमा शेषफल, भाज्य के बराबर होना चाहिए।',
    ],
  },
  markRepeating: {
    en: [
      'Mark the repeating digits',
      'We have had this remainder before, so {block} repeats forever: {decimal} We draw a bar over the part that repeats.',
      'The same remainder always leads to the same next digits, so the division never ends.',
    ],
    es: [
      'Marca el período',
      'Este resto ya salió antes, así que {block} se repite sin fin: {decimal} Ponemos una raya sobre el período.',
      'El mismo resto siempre da las mismas cifras, así que la división no termina.',
    ],
    zh: [
      '标出循环节',
      '这个余数出现过，所以 {block} 会不断重复：{decimal} 在循环的部分上面画一条线。',
      '余数相同，后面的商也相同，所以永远除不尽。',
    ],
    hi: [
      'दोहराते अंक चिह्नित करें',
      'यह शेषफल पहले आ चुका है, इसलिए {block} हमेशा दोहराएगा: {decimal} दोहराते हिस्से पर रेखा लगाते हैं।',
      'एक ही शेषफल से आगे वही अंक मिलते हैं, इसलिए भाग कभी खत्म नहीं होता।',
    ],
  },
  roundQuotient: {
    en: [
      'Stop and round',
      'We have one digit more than we need, so we use it to round. The answer is about {result}.',
      'If the extra digit is 5 or more, the digit before it goes up by one.',
    ],
    es: [
      'Para y redondea',
      'Tenemos una cifra más de las necesarias y la usamos para redondear. Da aproximadamente {result}.',
      'Si la cifra extra es 5 o más, la anterior sube en uno.',
    ],
    zh: [
      '取近似值',
      '已经多算了一位，用它来四舍五入，约是 {result}。',
      '多算的那一位满 5 就向前进 1。',
    ],
    hi: [
      'रुककर सन्निकटन करें',
      'ज़रूरत से एक अंक ज़्यादा मिल गया है, उससे सन्निकटन करते हैं। उत्तर लगभग {result} है।',
      'अतिरिक्त अंक 5 या ज़्यादा हो तो उससे पहले का अंक एक बढ़ता है।',
    ],
  },
  includeDigit: {
    en: [
      'Take in the next digit',
      'We take in the next digit, {digit}. Now we have {current}.',
      'When the divisor does not fit, we look at one more digit.',
    ],
    es: [
      'Toma la siguiente cifra',
      'Tomamos la siguiente cifra, {digit}. Ahora tenemos {current}.',
      'Si el divisor no cabe, miramos una cifra más.',
    ],
    zh: ['再看一位', '再看下一位 {digit}，现在是 {current}。', '不够除就多看一位。'],
    hi: [
      'अगला अंक साथ लें',
      'अगला अंक {digit} साथ लेते हैं। अब हमारे पास {current} है।',
      'भाजक न समाए तो एक अंक और लेते हैं।',
    ],
  },
  findMissingPart: {
    en: [
      'Undo the division',
      'The dividend is the divisor times the quotient, plus the remainder. So the missing number is {expression}.',
      'This is the same fact that we use to check a division.',
    ],
    es: [
      'Deshaz la división',
      'El dividendo es el divisor por el cociente, más el resto. Así que el número que falta es {expression}.',
      'Es la misma relación con la que comprobamos una división.',
    ],
    zh: [
      '倒过来想',
      '被除数等于除数乘商再加余数，所以要填的数是 {expression}。',
      '验算除法用的也是这个关系。',
    ],
    hi: [
      'भाग को उलटें',
      'भाजक और भागफल के गुणनफल में शेषफल जोड़ने पर भाज्य मिलता है। इसलिए लुप्त संख्या {expression} है।',
      'भाग की जाँच भी इसी संबंध से होती है।',
    ],
  },
  pairDigits: {
    en: [
      'Pair the digits',
      'We mark off the digits in pairs, working outwards from the decimal point, or from the right end if there is none.',
      'Each pair gives one digit of the square root. The first group may have just one digit.',
    ],
    es: [
      'Separa las cifras de dos en dos',
      'Agrupamos las cifras en parejas a partir del punto decimal, o desde la derecha si no lo hay.',
      'Cada pareja da una cifra de la raíz. El primer grupo puede tener una sola cifra.',
    ],
    zh: [
      '两位一段',
      '从小数点的位置起，向两边每两位分成一段。',
      '每一段对应平方根的一位数字，第一段可以只有一位。',
    ],
    hi: [
      'अंकों के जोड़े बनाएँ',
      'दशमलव बिंदु से, या वह न हो तो दाएँ छोर से शुरू करके अंकों के जोड़े बनाते हैं।',
      'हर जोड़े से वर्गमूल का एक अंक मिलता है। पहले समूह में एक ही अंक हो सकता है।',
    ],
  },
  findFirstRootDigit: {
    en: [
      'Find the first digit',
      'The largest digit whose square fits into {current} is {digit}: {fact}.',
      'The square of the next digit up would be too large.',
    ],
    es: [
      'Halla la primera cifra',
      'La mayor cifra cuyo cuadrado cabe en {current} es {digit}: {fact}.',
      'El cuadrado del número siguiente sería demasiado grande.',
    ],
    zh: [
      '求第一位',
      '平方不超过 {current} 的最大数字是 {digit}：{fact}。',
      '再大 1，平方就超过了。',
    ],
    hi: [
      'पहला अंक निकालें',
      'जिसका वर्ग {current} से अधिक न हो, ऐसा सबसे बड़ा अंक {digit} है: {fact}।',
      'इससे अगली संख्या का वर्ग बहुत बड़ा हो जाएगा।',
    ],
  },
  findNextRootDigit: {
    en: [
      'Find the next digit',
      'We bring down the next pair to make {current}, and double {found} to get {double}. We write a digit after {double} and multiply by that same digit. The largest one that fits is {digit}: {fact}.',
      'The product must not be more than {current}.',
    ],
    es: [
      'Halla la cifra siguiente',
      'Bajamos la pareja siguiente y tenemos {current}. El doble de {found} es {double}. Escribimos una cifra detrás de {double} y multiplicamos por esa misma cifra. La mayor que cabe es {digit}: {fact}.',
      'El producto no puede ser mayor que {current}.',
    ],
    zh: [
      '求下一位',
      '落下下一段得 {current}。{found} 的 2 倍是 {double}，在它后面添一位再乘这一位，最大可以添 {digit}：{fact}。',
      '积不能超过 {current}。',
    ],
    hi: [
      'अगला अंक निकालें',
      'अगला जोड़ा उतारने पर {current} मिलता है। {found} का दोगुना {double} है। इसके दाईं ओर एक अंक लिखकर उसी अंक से गुणा करते हैं। ऐसा सबसे बड़ा अंक {digit} है: {fact}।',
      'गुणनफल {current} से अधिक नहीं होना चाहिए।',
    ],
  },
  subtractFromPairs: {
    en: [
      'Subtract',
      'We see what is left over: {fact}.',
      'What is left goes in front of the next pair, if there is one.',
    ],
    es: [
      'Resta',
      'Vemos cuánto sobra: {fact}.',
      'Lo que sobra se pone delante de la pareja siguiente, si la hay.',
    ],
    zh: ['相减', '看看还剩多少：{fact}。', '如果还有下一段，就把它接在余数后面。'],
    hi: ['घटाएँ', 'देखते हैं कितना बचा: {fact}।', 'अगला जोड़ा हो तो उसे शेष के दाईं ओर लिखते हैं।'],
  },
  readRoot: {
    en: [
      'Read the root',
      'Nothing is left over, so {fact}.',
      'The root has half as many decimal places as the number.',
    ],
    es: [
      'Lee la raíz',
      'No sobra nada, así que {fact}.',
      'La raíz tiene la mitad de decimales que el número.',
    ],
    zh: ['写出平方根', '正好没有余数，所以 {fact}。', '平方根的小数位数是原数的一半。'],
    hi: ['वर्गमूल पढ़ें', 'कुछ नहीं बचा, इसलिए {fact}।', 'वर्गमूल में दशमलव स्थान संख्या से आधे होते हैं।'],
  },
} satisfies Record<string, RuleText>;
