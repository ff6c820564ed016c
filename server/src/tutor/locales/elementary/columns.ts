import type { RuleText } from '../rule-text';

export const COLUMN_TEXT = {
  lineUp: {
    en: [
      'Line up the digits',
      'We stack the numbers so that ones are under ones and tens are under tens. We start on the right.',
      'Each column holds one kind of thing: ones, tens or hundreds. That lets us work with one small column at a time.',
    ],
    es: [
      'Alinea las cifras',
      'Ponemos unidades debajo de unidades y decenas debajo de decenas. Empezamos por la derecha.',
      'Cada columna tiene un solo tipo: unidades, decenas o centenas. Así trabajamos una columna pequeña cada vez.',
    ],
    zh: [
      '对齐数位',
      '列竖式，个位对个位，十位对十位，从右边算起。',
      '同一列的计数单位相同，这样每次只要算一小列。',
    ],
    hi: [
      'अंकों को सीध में लिखें',
      'इकाई के नीचे इकाई और दहाई के नीचे दहाई लिखते हैं। शुरुआत दाईं ओर से करते हैं।',
      'हर स्तंभ में एक ही तरह की चीज़ है: इकाई, दहाई या सैकड़ा। इससे एक बार में एक छोटा स्तंभ हल होता है।',
    ],
  },
  lineUpDecimals: {
    en: [
      'Line up the decimal points',
      'We stack the numbers with their decimal points in line, and fill any gaps on the right with zeros.',
      'With the points in line, tenths are under tenths and ones under ones. A zero at the end of a decimal does not change it.',
    ],
    es: [
      'Alinea los puntos decimales',
      'Colocamos los números con los puntos alineados y rellenamos con ceros los huecos de la derecha.',
      'Así quedan décimas bajo décimas y unidades bajo unidades. Un cero al final de un decimal no lo cambia.',
    ],
    zh: [
      '对齐小数点',
      '把小数点对齐，右边的空位用 0 补上。',
      '小数点对齐了，相同数位就对齐了。小数末尾添 0，大小不变。',
    ],
    hi: [
      'दशमलव बिंदु सीध में रखें',
      'दशमलव बिंदुओं को एक सीध में रखते हैं और दाईं ओर की खाली जगह में शून्य लिखते हैं।',
      'इससे दशांश के नीचे दशांश और इकाई के नीचे इकाई आती है। दशमलव के अंत में शून्य लगाने से मान नहीं बदलता।',
    ],
  },
  addColumn: {
    en: [
      'Add the {place}',
      'In the {place} column, {fact}. We write {digit} below the line.',
      'Add every digit in this column, and any small carried digit at the top.',
    ],
    es: [
      'Suma las {place}',
      'En la columna de las {place}, {fact}. Escribimos {digit} bajo la raya.',
      'Suma todas las cifras de esta columna, también la que llevabas.',
    ],
    zh: [
      '{place}相加',
      '{place}上，{fact}。在横线下写 {digit}。',
      '把这一列的数字都加起来，别忘了进上来的数。',
    ],
    hi: [
      '{place} जोड़ें',
      '{place} के स्तंभ में {fact}। रेखा के नीचे {digit} लिखते हैं।',
      'इस स्तंभ के सभी अंक जोड़ो, और हासिल हो तो उसे भी।',
    ],
  },
  addAndCarry: {
    en: [
      'Add the {place} and carry',
      'In the {place} column, {fact}. We write {digit} and carry {carry} to the next column.',
      'Only one digit fits in a column. Every ten here makes one in the column to the left.',
    ],
    es: [
      'Suma las {place} y lleva',
      'En la columna de las {place}, {fact}. Escribimos {digit} y llevamos {carry} a la siguiente.',
      'En una columna solo cabe una cifra. Cada diez de aquí forman uno en la columna de la izquierda.',
    ],
    zh: [
      '{place}相加并进位',
      '{place}上，{fact}。写 {digit}，向前一位进 {carry}。',
      '每一位只能写一个数字，满十就要向前一位进一。',
    ],
    hi: [
      '{place} जोड़ें और हासिल लें',
      '{place} के स्तंभ में {fact}। {digit} लिखते हैं और हासिल {carry} अगले स्तंभ में ले जाते हैं।',
      'एक स्तंभ में एक ही अंक आता है। यहाँ के हर दस से बाएँ स्तंभ का एक बनता है।',
    ],
  },
  copyDigit: {
    en: [
      'Bring down the {place}',
      'The {place} column has only {digit}, so we write it below the line.',
      'With nothing to add or take away, the digit stays as it is.',
    ],
    es: [
      'Baja las {place}',
      'En la columna de las {place} solo hay {digit}, así que lo escribimos bajo la raya.',
      'Si no hay nada que sumar ni restar, la cifra queda igual.',
    ],
    zh: [
      '落下{place}',
      '{place}上只有 {digit}，直接写在横线下。',
      '没有数可加减，这个数字就不变。',
    ],
    hi: [
      '{place} का अंक उतारें',
      '{place} के स्तंभ में केवल {digit} है, इसलिए उसे रेखा के नीचे लिखते हैं।',
      'जोड़ने या घटाने को कुछ न हो तो अंक वैसा ही रहता है।',
    ],
  },
  subtractColumn: {
    en: [
      'Subtract the {place}',
      'In the {place} column, {fact}. We write {digit} below the line.',
      'Take the bottom digit away from the top one. If the top one is crossed out, use the new number above it.',
    ],
    es: [
      'Resta las {place}',
      'En la columna de las {place}, {fact}. Escribimos {digit} bajo la raya.',
      'Resta la cifra de abajo a la de arriba. Si está tachada, usa el número nuevo.',
    ],
    zh: [
      '{place}相减',
      '{place}上，{fact}。在横线下写 {digit}。',
      '用上面的数减下面的数。上面的数划掉了，就用新写的数。',
    ],
    hi: [
      '{place} घटाएँ',
      '{place} के स्तंभ में {fact}। रेखा के नीचे {digit} लिखते हैं।',
      'ऊपर के अंक में से नीचे का अंक घटाओ। ऊपर का अंक कटा हो तो नई संख्या लो।',
    ],
  },
  skipLeadingZero: {
    en: [
      'Subtract the {place}',
      'In the {place} column, {fact}. We do not write a zero at the front of a number.',
      'A zero at the front adds nothing: 07 is just 7.',
    ],
    es: [
      'Resta las {place}',
      'En la columna de las {place}, {fact}. El cero al principio de un número no se escribe.',
      'Un cero a la izquierda no añade nada: 07 es 7.',
    ],
    zh: [
      '{place}相减',
      '{place}上，{fact}。最高位的 0 不用写。',
      '数前面的 0 不改变大小，07 就是 7。',
    ],
    hi: [
      '{place} घटाएँ',
      '{place} के स्तंभ में {fact}। संख्या के आगे शून्य नहीं लिखते।',
      'आगे लगा शून्य कुछ नहीं बदलता: 07 यानी 7।',
    ],
  },
  regroup: {
    en: [
      'Regroup from the {donor}',
      'We cannot take {bottom} from {top}, so we trade one of the {donor} for ten {place}. The {donor} go down to {remaining}, and the {place} go up to {received}.',
      'It is like swapping one bundle of ten sticks for ten loose sticks. The whole number stays the same.',
    ],
    es: [
      'Reagrupa desde las {donor}',
      'No podemos quitar {bottom} a {top}, así que cambiamos una de las {donor} por diez {place}. Las {donor} bajan a {remaining} y las {place} suben a {received}.',
      'Es como cambiar un atado de diez palitos por diez sueltos. El número no cambia.',
    ],
    zh: [
      '从{donor}退 1',
      '{top} 减 {bottom} 不够减，从{donor}退 1 当 10。{donor}剩 {remaining}，{place}变成 {received}。',
      '就像把一捆小棒拆成十根，总数不变。',
    ],
    hi: [
      '{donor} से उधार लें',
      '{top} में से {bottom} नहीं घटता, इसलिए 1 {donor} को 10 {place} में बदलते हैं। अब {donor} {remaining} और {place} {received} हैं।',
      'यह दस तीलियों का बंडल खोलने जैसा है। पूरी संख्या वही रहती है।',
    ],
  },
  regroupAcrossZero: {
    en: [
      'Regroup from the {donor}',
      'We cannot take {bottom} from {top}, and there are no {place} to trade. So first we trade one of the {donor} for ten {place}. The {donor} go down to {remaining}.',
      'A zero has nothing to give, so we go further left and pass the trade along, one column at a time.',
    ],
    es: [
      'Reagrupa desde las {donor}',
      'No podemos quitar {bottom} a {top}, y no hay {place} para cambiar. Primero cambiamos una de las {donor} por diez {place}. Las {donor} bajan a {remaining}.',
      'Un cero no puede prestar, así que vamos más a la izquierda y pasamos el cambio columna a columna.',
    ],
    zh: [
      '从{donor}退 1',
      '{top} 减 {bottom} 不够减，而{place}是 0，所以先从{donor}退 1 当 10。{donor}剩 {remaining}。',
      '0 没有可退的，就再往前一位借，一位一位传过来。',
    ],
    hi: [
      '{donor} से उधार लें',
      '{top} में से {bottom} नहीं घटता, और {place} में शून्य है। इसलिए पहले 1 {donor} को 10 {place} में बदलते हैं। {donor} में {remaining} बचता है।',
      'शून्य से उधार नहीं मिलता, इसलिए और बाईं ओर जाकर एक-एक स्तंभ आगे बढ़ाते हैं।',
    ],
  },
  readResult: {
    en: [
      'Read the answer',
      'Every column is done. The number below the line is {result}.',
      'Read the digits below the line from left to right.',
    ],
    es: [
      'Lee la respuesta',
      'Terminamos todas las columnas. El número bajo la raya es {result}.',
      'Lee las cifras bajo la raya de izquierda a derecha.',
    ],
    zh: ['读出得数', '每一位都算完了，横线下的数是 {result}。', '从左往右读横线下的数字。'],
    hi: [
      'उत्तर पढ़ें',
      'सारे स्तंभ पूरे हुए। रेखा के नीचे की संख्या {result} है।',
      'रेखा के नीचे के अंक बाएँ से दाएँ पढ़ो।',
    ],
  },
  checkByAdding: {
    en: [
      'Check by adding',
      'We add back what we took away: {fact}. That is the number we started with.',
      'Adding undoes subtracting, so it must bring us back to the start.',
    ],
    es: [
      'Comprueba sumando',
      'Sumamos lo que quitamos: {fact}. Es el número del principio.',
      'La suma deshace la resta, así que debe llevarnos al inicio.',
    ],
    zh: ['用加法验算', '把减去的数加回来：{fact}，正好是原来的数。', '差加减数应该等于被减数。'],
    hi: [
      'जोड़कर जाँचें',
      'जो घटाया था उसे वापस जोड़ते हैं: {fact}। यही शुरू की संख्या थी।',
      'जोड़ घटाव का उलटा है, इसलिए शुरू की संख्या मिलनी चाहिए।',
    ],
  },
  startOperation: {
    en: [
      'Work out {operation}',
      'We do one operation at a time. Now it is {operation}.',
      'Each result is used in the operation that comes after it.',
    ],
    es: [
      'Calcula {operation}',
      'Hacemos las operaciones de una en una. Ahora toca {operation}.',
      'Cada resultado se usa en la operación que viene después.',
    ],
    zh: [
      '计算 {operation}',
      '一步一步地算，现在算 {operation}。',
      '每一步的得数都要用在后面的计算里。',
    ],
    hi: [
      '{operation} हल करें',
      'हम एक बार में एक संक्रिया करते हैं। अब {operation} की बारी है।',
      'हर परिणाम आगे की संक्रिया में काम आता है।',
    ],
  },
  finishChain: {
    en: [
      'Write the answer',
      'Every operation is done: {fact}.',
      'The result of the last operation is the answer.',
    ],
    es: [
      'Escribe la respuesta',
      'Ya hicimos todas las operaciones: {fact}.',
      'El resultado de la última operación es la respuesta.',
    ],
    zh: ['写出得数', '每一步都算完了：{fact}。', '最后一步的得数就是答案。'],
    hi: ['उत्तर लिखें', 'सभी संक्रियाएँ हो गईं: {fact}।', 'आख़िरी संक्रिया का परिणाम ही उत्तर है।'],
  },
} satisfies Record<string, RuleText>;
