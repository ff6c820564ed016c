import type { RuleText } from '../rule-text';

export const COUNTING_TEXT = {
  showCounters: {
    en: [
      'Lay out the counters',
      "We start with {start}. Let's put that many counters in the frame.",
      'Each counter stands for one. A full frame holds ten.',
    ],
    es: [
      'Coloca las fichas',
      'Empezamos con {start}. Pongamos esas fichas en el marco.',
      'Cada ficha vale uno. En un marco lleno hay diez.',
    ],
    zh: [
      '摆出圆片',
      '我们从 {start} 开始，在格子里摆这么多圆片。',
      '一个圆片表示 1，摆满一框是 10。',
    ],
    hi: [
      'गोटियाँ रखें',
      'हम {start} से शुरू करते हैं। चलो उतनी गोटियाँ खानों में रखें।',
      'हर गोटी का मतलब एक है। पूरे फ़्रेम में दस आती हैं।',
    ],
  },
  startWithLarger: {
    en: [
      'Start with the bigger number',
      "The bigger number is {start}. Let's put that many counters in the frame.",
      'We can add in any order. Starting with the bigger number leaves less to count.',
    ],
    es: [
      'Empieza por el número mayor',
      'El número mayor es {start}. Pongamos esas fichas en el marco.',
      'Se puede sumar en cualquier orden. Si empiezas por el mayor, cuentas menos.',
    ],
    zh: [
      '从大数开始',
      '大的数是 {start}，在格子里摆这么多圆片。',
      '交换两个加数，和不变。从大数开始，要数的就少。',
    ],
    hi: [
      'बड़ी संख्या से शुरू करें',
      'बड़ी संख्या {start} है। चलो उतनी गोटियाँ खानों में रखें।',
      'किसी भी क्रम में जोड़ सकते हैं। बड़ी संख्या से शुरू करने पर कम गिनना पड़ता है।',
    ],
  },
  countOn: {
    en: [
      'Count on {added} more',
      'Say {start}, then count each new counter: {counts}. We have {result} in all!',
      'Put up one finger for each number you say. Stop when your fingers show {added}.',
    ],
    es: [
      'Cuenta {added} más',
      'Di {start} y cuenta cada ficha nueva: {counts}. ¡Hay {result} en total!',
      'Levanta un dedo por cada número. Para cuando tus dedos muestren {added}.',
    ],
    zh: [
      '接着数 {added} 个',
      '从 {start} 往后，一个一个数：{counts}。一共是 {result}！',
      '每数一个就伸一根手指，数够 {added} 个就停。',
    ],
    hi: [
      '{added} और आगे गिनें',
      '{start} बोलो, फिर हर नई गोटी गिनो: {counts}। कुल {result} हुए!',
      'हर संख्या पर एक उंगली उठाओ। {added} होने पर रुक जाओ।',
    ],
  },
  countBack: {
    en: [
      'Take away {removed}',
      'We take counters away and count back from {start}: {counts}. That leaves {result}!',
      'You can check by counting the counters that are still there.',
    ],
    es: [
      'Quita {removed}',
      'Quitamos fichas y contamos hacia atrás desde {start}: {counts}. ¡Nos quedamos con {result}!',
      'Para comprobarlo, cuenta las fichas que quedan.',
    ],
    zh: [
      '拿走 {removed} 个',
      '一边拿，一边从 {start} 倒着数：{counts}。还剩 {result}！',
      '数一数剩下的圆片就能检查。',
    ],
    hi: [
      '{removed} हटाएँ',
      'गोटियाँ हटाते हुए {start} से उलटा गिनते हैं: {counts}। बचे {result}!',
      'बची हुई गोटियाँ गिनकर जाँच सकते हो।',
    ],
  },
  makeRows: {
    en: [
      'Make equal rows',
      'We make {groupCount} rows with {size} counters in each row.',
      'Multiplying is a quick way to add the same number again and again.',
    ],
    es: [
      'Forma filas iguales',
      'Hacemos {groupCount} filas de {size} fichas cada una.',
      'Multiplicar es sumar el mismo número varias veces.',
    ],
    zh: [
      '摆成同样多的几行',
      '摆 {groupCount} 行，每行 {size} 个。',
      '乘法就是求几个相同加数的和。',
    ],
    hi: [
      'बराबर पंक्तियाँ बनाएँ',
      '{groupCount} पंक्तियाँ बनाते हैं, हर एक में {size} गोटियाँ।',
      'गुणा एक ही संख्या को बार-बार जोड़ने का तेज़ तरीका है।',
    ],
  },
  skipCount: {
    en: [
      'Count by {size}s',
      'We count one row at a time: {counts}. There are {result} in all.',
      'Each row adds {size} more.',
    ],
    es: [
      'Cuenta de {size} en {size}',
      'Contamos fila por fila: {counts}. Hay {result} en total.',
      'Cada fila añade {size}.',
    ],
    zh: [
      '{size} 个 {size} 个地数',
      '一行一行地数：{counts}。一共 {result} 个。',
      '每多一行就多 {size} 个。',
    ],
    hi: [
      '{size}-{size} करके गिनें',
      'एक-एक पंक्ति गिनते हैं: {counts}। कुल {result} हैं।',
      'हर पंक्ति से {size} और जुड़ते हैं।',
    ],
  },
  share: {
    en: [
      'Share equally',
      'We deal {total} counters into {groupCount} equal groups. Each group gets {result}.',
      'You can also ask: {groupCount} times what makes {total}?',
    ],
    es: [
      'Reparte por igual',
      'Repartimos {total} fichas en {groupCount} grupos iguales. A cada grupo le tocan {result}.',
      'También puedes preguntar: ¿{groupCount} por cuánto da {total}?',
    ],
    zh: [
      '平均分',
      '把 {total} 个圆片平均分成 {groupCount} 份，每份 {result} 个。',
      '也可以想：{groupCount} 乘几得 {total}？',
    ],
    hi: [
      'बराबर बाँटें',
      '{total} गोटियों को {groupCount} बराबर समूहों में बाँटते हैं। हर समूह में {result} आती हैं।',
      'ऐसे भी सोचो: {groupCount} गुणा कितना {total} होता है?',
    ],
  },
  findNext: {
    en: [
      'Count one more',
      'Start at {start} and hop forward once. We land on {result}.',
      'The next number is always one more.',
    ],
    es: [
      'Cuenta uno más',
      'Empieza en {start} y da un salto adelante. Llegamos a {result}.',
      'El siguiente número siempre es uno más.',
    ],
    zh: ['往后数一个', '从 {start} 往后跳一格，就到了 {result}。', '后一个数总是多 1。'],
    hi: [
      'एक आगे गिनें',
      '{start} से एक कदम आगे कूदो। हम {result} पर पहुँचते हैं।',
      'अगली संख्या हमेशा एक ज़्यादा होती है।',
    ],
  },
  findPrevious: {
    en: [
      'Count one back',
      'Start at {start} and hop back once. We land on {result}.',
      'The number just before is always one less.',
    ],
    es: [
      'Cuenta uno menos',
      'Empieza en {start} y da un salto atrás. Llegamos a {result}.',
      'El número anterior siempre es uno menos.',
    ],
    zh: ['往前数一个', '从 {start} 往回跳一格，就到了 {result}。', '前一个数总是少 1。'],
    hi: [
      'एक पीछे गिनें',
      '{start} से एक कदम पीछे कूदो। हम {result} पर पहुँचते हैं।',
      'पिछली संख्या हमेशा एक कम होती है।',
    ],
  },
  findAddend: {
    en: [
      'Take away the part we know',
      'The whole is {total} and one part is {known}. Taking that part away leaves the missing part.',
      'You can also count up from {known} to {total} and see how many hops it takes.',
    ],
    es: [
      'Quita la parte conocida',
      'El total es {total} y una parte es {known}. Al quitarla queda la parte que falta.',
      'También puedes contar desde {known} hasta {total} y ver cuántos saltos das.',
    ],
    zh: [
      '减去已知的部分',
      '总数是 {total}，一部分是 {known}，减去它就得到另一部分。',
      '也可以从 {known} 数到 {total}，看看数了几个。',
    ],
    hi: [
      'पता हिस्सा घटाएँ',
      'कुल {total} है और एक हिस्सा {known} है। उसे घटाने पर छूटा हिस्सा मिलता है।',
      '{known} से {total} तक गिनकर भी देख सकते हो कि कितने कदम लगे।',
    ],
  },
  findMinuend: {
    en: [
      'Put back what was taken',
      'After taking away {known}, we have {total}. Adding them gives the number we started with.',
      'Adding undoes taking away.',
    ],
    es: [
      'Devuelve lo que se quitó',
      'Tras quitar {known} tenemos {total}. Al sumarlos sale el número inicial.',
      'Sumar deshace la resta.',
    ],
    zh: [
      '把减去的加回来',
      '减去 {known} 后还剩 {total}，把它们相加就是原来的数。',
      '被减数等于差加减数。',
    ],
    hi: [
      'घटाया हुआ वापस जोड़ें',
      '{known} घटाने पर {total} बचा। दोनों को जोड़ने पर शुरू की संख्या मिलती है।',
      'जोड़ घटाव का उलटा है।',
    ],
  },
  findSubtrahend: {
    en: [
      'Find how much was taken',
      'We started with {known} and ended with {total}. The gap between them is what was taken.',
      'The part taken and the part left make up the whole.',
    ],
    es: [
      'Halla cuánto se quitó',
      'Empezamos con {known} y terminamos con {total}. La diferencia es lo que se quitó.',
      'Lo que se quita y lo que queda forman el total.',
    ],
    zh: [
      '求减去了多少',
      '原来是 {known}，现在是 {total}，相差的就是减去的数。',
      '减数等于被减数减差。',
    ],
    hi: [
      'कितना घटाया, पता करें',
      'शुरू में {known} था और अंत में {total}। इनका अंतर ही घटाई गई संख्या है।',
      'घटाया और बचा हिस्सा मिलकर पूरा बनाते हैं।',
    ],
  },
  findFactor: {
    en: [
      'Divide to undo multiplying',
      '{known} times the missing number makes {total}, so we divide {total} by {known}.',
      'Multiplying and dividing belong to the same fact family.',
    ],
    es: [
      'Divide para deshacer el producto',
      '{known} por el número que falta da {total}, así que dividimos {total} entre {known}.',
      'Multiplicar y dividir son operaciones inversas.',
    ],
    zh: [
      '用除法求因数',
      '{known} 乘这个数得 {total}，所以用 {total} 除以 {known}。',
      '一个因数等于积除以另一个因数。',
    ],
    hi: [
      'गुणा का उलटा, भाग करें',
      '{known} गुणा छूटी संख्या {total} है, इसलिए {total} को {known} से भाग देते हैं।',
      'गुणा और भाग एक-दूसरे के उलटे हैं।',
    ],
  },
  findDividend: {
    en: [
      'Multiply to undo dividing',
      'Dividing by {known} left {total} in each group, so we multiply to get the whole back.',
      'Multiplying puts the equal groups back together.',
    ],
    es: [
      'Multiplica para deshacer la división',
      'Al dividir entre {known}, a cada grupo le toca {total}. Multiplicamos para recuperar el total.',
      'Multiplicar vuelve a juntar los grupos iguales.',
    ],
    zh: ['用乘法求被除数', '分成 {known} 份，每份 {total}，相乘就是总数。', '被除数等于商乘除数。'],
    hi: [
      'भाग का उलटा, गुणा करें',
      '{known} समूह हैं और हर एक में {total}, इसलिए गुणा करके कुल निकालते हैं।',
      'गुणा बराबर समूहों को फिर से मिला देता है।',
    ],
  },
  findDivisor: {
    en: [
      'Find the number of groups',
      '{known} is shared so that each group gets {total}. Dividing tells us how many groups there are.',
      'The number of groups times the size of a group makes the whole.',
    ],
    es: [
      'Halla el número de grupos',
      'Se reparte {known} y cada grupo recibe {total}. Al dividir sabemos cuántos grupos hay.',
      'Los grupos por el tamaño de cada uno dan el total.',
    ],
    zh: ['求分成几份', '把 {known} 平均分，每份 {total}，用除法求份数。', '除数等于被除数除以商。'],
    hi: [
      'समूहों की संख्या निकालें',
      '{known} को बाँटने पर हर समूह को {total} मिले। भाग से समूहों की संख्या मिलती है।',
      'समूहों की संख्या गुणा एक समूह का आकार, कुल के बराबर है।',
    ],
  },
  computeMissing: {
    en: [
      'Work it out',
      '{fact}, so the missing number is {result}.',
      'Next we put it in the box to make sure that it fits.',
    ],
    es: [
      'Calcula',
      '{fact}, así que el número que falta es {result}.',
      'Después lo ponemos en el hueco para comprobarlo.',
    ],
    zh: ['算出来', '{fact}，所以要填的数是 {result}。', '接下来把它填进去检查一下。'],
    hi: ['हल करें', '{fact}, इसलिए छूटी संख्या {result} है।', 'अब इसे खाने में रखकर जाँचेंगे।'],
  },
  repeatAddend: {
    en: [
      'Count the equal groups',
      'We have {count} groups of {addend}. That is {result}.',
      'Multiplying is a short way to add the same number again and again.',
    ],
    es: [
      'Cuenta los grupos iguales',
      'Tenemos {count} grupos de {addend}. Eso es {result}.',
      'Multiplicar es una forma corta de sumar el mismo número varias veces.',
    ],
    zh: [
      '数一数有几个相同的加数',
      '有 {count} 个 {addend}，也就是 {result}。',
      '乘法是求几个相同加数的和的简便运算。',
    ],
    hi: [
      'बराबर समूह गिनें',
      '{addend} के {count} समूह हैं। यानी {result}।',
      'एक ही संख्या को बार-बार जोड़ने का छोटा तरीका गुणा है।',
    ],
  },
} satisfies Record<string, RuleText>;
