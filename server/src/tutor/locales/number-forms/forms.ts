import type { RuleText } from '../rule-text';

export const NUMBER_FORM_TEXT = {
  percentToDecimal: {
    en: [
      'Write the percent as a decimal',
      'Percent means out of 100, so we move the point two places left. {percent} is {result}.',
      'Dividing by 100 moves every digit two places. Fill empty places with zeros.',
    ],
    es: [
      'Escribe el porcentaje como decimal',
      'Por ciento es de cada 100, así que movemos el punto dos lugares a la izquierda. {percent} es {result}.',
      'Dividir entre 100 mueve cada cifra dos lugares. Rellena con ceros.',
    ],
    zh: [
      '把百分数化成小数',
      '去掉百分号，小数点向左移两位，{percent} 就是 {result}。',
      '这相当于除以 100，位数不够用 0 补。',
    ],
    hi: [
      'प्रतिशत को दशमलव में लिखें',
      'प्रतिशत यानी सौ में से, इसलिए बिंदु दो स्थान बाएँ खिसकाते हैं। {percent} यानी {result}।',
      'यह 100 से भाग देना है। खाली स्थान में शून्य लिखो।',
    ],
  },
  percentToFraction: {
    en: [
      'Write the percent out of 100',
      'Percent means out of 100, so {percent} is {result}.',
      'The percent sign is a short way to write "divided by 100".',
    ],
    es: [
      'Escribe el porcentaje sobre 100',
      'Por ciento es de cada 100, así que {percent} es {result}.',
      'El signo de porcentaje abrevia «dividido entre 100».',
    ],
    zh: [
      '把百分数写成分数',
      '百分数表示百分之几，所以 {percent} 就是 {result}。',
      '百分号就是“除以 100”的意思。',
    ],
    hi: [
      'प्रतिशत को सौ में से लिखें',
      'प्रतिशत यानी सौ में से, इसलिए {percent} यानी {result}।',
      'प्रतिशत चिह्न का मतलब "100 से भाग" है।',
    ],
  },
  divideFraction: {
    en: [
      'Write the fraction as a decimal',
      'Dividing the top by the bottom, {fraction} is {result}.',
      'A fraction bar means divide.',
    ],
    es: [
      'Escribe la fracción como decimal',
      'Al dividir numerador entre denominador, {fraction} es {result}.',
      'La raya de fracción significa dividir.',
    ],
    zh: ['把分数化成小数', '用分子除以分母，{fraction} 就是 {result}。', '分数线就是除号。'],
    hi: [
      'भिन्न को दशमलव में लिखें',
      'अंश को हर से भाग देने पर {fraction} बराबर {result} है।',
      'भिन्न की रेखा का मतलब भाग है।',
    ],
  },
  decimalToPercent: {
    en: [
      'Write it as a percent',
      'We move the point two places right and add the percent sign: {percent}.',
      'A percent counts hundredths, and one whole is 100 hundredths.',
    ],
    es: [
      'Escríbelo como porcentaje',
      'Movemos el punto dos lugares a la derecha y añadimos el signo: {percent}.',
      'Un porcentaje cuenta centésimas, y un entero son 100 centésimas.',
    ],
    zh: [
      '化成百分数',
      '小数点向右移两位，添上百分号：{percent}。',
      '百分数表示有多少个百分之一，1 就是 100%。',
    ],
    hi: [
      'प्रतिशत में लिखें',
      'बिंदु दो स्थान दाएँ खिसकाकर प्रतिशत चिह्न लगाते हैं: {percent}।',
      'प्रतिशत शतांश गिनता है, और एक पूरे में 100 शतांश होते हैं।',
    ],
  },
  fractionToPercent: {
    en: [
      'Write it as a percent',
      '{fraction} times 100 is {points}, so we have {percent}.',
      'One whole is 100%. The decimal never ends here, so a mixed number keeps the answer exact.',
    ],
    es: [
      'Escríbelo como porcentaje',
      '{fraction} por 100 es {points}, así que tenemos {percent}.',
      'Un entero es el 100%. Aquí el decimal no termina, y el número mixto da el valor exacto.',
    ],
    zh: [
      '化成百分数',
      '{fraction} 乘 100 得 {points}，也就是 {percent}。',
      '1 就是 100%。这里除不尽，用带分数表示准确值。',
    ],
    hi: [
      'प्रतिशत में लिखें',
      '{fraction} गुणा 100 बराबर {points}, यानी {percent}।',
      'एक पूरा 100% है। यहाँ दशमलव खत्म नहीं होता, इसलिए मिश्रित भिन्न सटीक मान देती है।',
    ],
  },
  roundPercent: {
    en: [
      'Round the percent',
      'That is about {result}.',
      'Look at the first digit we drop. If it is 5 or more, round up.',
    ],
    es: [
      'Redondea el porcentaje',
      'Es aproximadamente {result}.',
      'Mira la primera cifra que quitamos. Si es 5 o más, redondea hacia arriba.',
    ],
    zh: ['取近似值', '约是 {result}。', '舍去的第一位满 5 就进 1。'],
    hi: [
      'प्रतिशत का सन्निकटन करें',
      'यह लगभग {result} है।',
      'छोड़ा जाने वाला पहला अंक 5 या ज़्यादा हो तो एक बढ़ाओ।',
    ],
  },
  readBarAsDivision: {
    en: [
      'Read the fraction as a division',
      'The fraction bar means divide, so we divide {dividend} by {divisor}.',
      'The top number is the one being shared.',
    ],
    es: [
      'Lee la fracción como división',
      'La raya significa dividir, así que dividimos {dividend} entre {divisor}.',
      'El numerador es lo que se reparte.',
    ],
    zh: [
      '把分数看成除法',
      '分数线就是除号，用 {dividend} 除以 {divisor}。',
      '分子是被除数，分母是除数。',
    ],
    hi: [
      'भिन्न को भाग की तरह पढ़ें',
      'रेखा का मतलब भाग है, इसलिए {dividend} को {divisor} से भाग देते हैं।',
      'अंश वह संख्या है जो बाँटी जाती है।',
    ],
  },
  writeOverOne: {
    en: [
      'Write it over 1',
      'Any integer is a fraction with the denominator 1.',
      'Dividing by 1 changes nothing.',
    ],
    es: [
      'Escríbelo sobre 1',
      'Todo entero es una fracción con denominador 1.',
      'Dividir entre 1 no cambia nada.',
    ],
    zh: ['写成分母是 1 的分数', '整数都可以写成分母是 1 的分数。', '除以 1 大小不变。'],
    hi: ['हर में 1 लिखें', 'हर पूर्णांक ऐसी भिन्न है जिसका हर 1 है।', '1 से भाग देने पर कुछ नहीं बदलता।'],
  },
  nameRepeating: {
    en: [
      'Name the number',
      'We call the number x. The block {cycle} repeats forever.',
      'We will make two copies with the same endless tail, so that subtracting removes it.',
    ],
    es: [
      'Da nombre al número',
      'Llamamos x al número. El período {cycle} se repite sin fin.',
      'Haremos dos copias con la misma cola infinita, para quitarla al restar.',
    ],
    zh: [
      '设这个数为 x',
      '设这个数为 x，循环节是 {cycle}。',
      '构造两个小数部分相同的数，相减就能消去循环部分。',
    ],
    hi: [
      'संख्या को नाम दें',
      'संख्या को x मानते हैं। {cycle} हमेशा दोहराता है।',
      'हम एक जैसे अनंत भाग वाली दो संख्याएँ बनाएँगे, ताकि घटाने पर वह हट जाए।',
    ],
  },
  shiftRepeating: {
    en: [
      'Multiply by {scale}',
      'Multiplying by {scale} moves the point, and leaves only the repeating {cycle} after it.',
      'The tail is endless, so it looks the same after the move.',
    ],
    es: [
      'Multiplica por {scale}',
      'Al multiplicar por {scale} se mueve el punto y tras él solo queda el período {cycle}.',
      'La cola es infinita, así que sigue igual.',
    ],
    zh: [
      '乘 {scale}',
      '乘 {scale} 后，小数点后面只剩循环的 {cycle}。',
      '循环部分无穷无尽，移动后仍然一样。',
    ],
    hi: [
      '{scale} से गुणा करें',
      '{scale} से गुणा करने पर बिंदु के बाद केवल दोहराता {cycle} बचता है।',
      'यह भाग अनंत है, इसलिए खिसकाने पर भी वैसा ही दिखता है।',
    ],
  },
  subtractRepeating: {
    en: [
      'Subtract the equations',
      'The repeating tails cancel, leaving {largeValue} minus {smallValue}, which is {constant}.',
      'We subtract left side from left side and right side from right side.',
    ],
    es: [
      'Resta las ecuaciones',
      'Los períodos se cancelan y queda {largeValue} menos {smallValue}, que es {constant}.',
      'Restamos miembro a miembro.',
    ],
    zh: [
      '两式相减',
      '循环部分抵消了，剩下 {largeValue} 减 {smallValue}，得 {constant}。',
      '左边减左边，右边减右边。',
    ],
    hi: [
      'समीकरण घटाएँ',
      'दोहराते भाग कट जाते हैं और {largeValue} घटा {smallValue}, यानी {constant} बचता है।',
      'बाएँ पक्ष से बायाँ और दाएँ से दायाँ घटाते हैं।',
    ],
  },
  findMultiplier: {
    en: [
      'Find the multiplier',
      'To get from {source} to {target}, we multiply by {factor}.',
      'Whatever we multiply one part of a fraction by, we must multiply the other by too.',
    ],
    es: [
      'Halla el multiplicador',
      'Para ir de {source} a {target} multiplicamos por {factor}.',
      'El numerador y el denominador se multiplican por el mismo número.',
    ],
    zh: ['找出要乘的数', '从 {source} 变成 {target}，要乘 {factor}。', '分子和分母要乘同一个数。'],
    hi: [
      'गुणक ज्ञात करें',
      '{source} से {target} बनाने के लिए {factor} से गुणा करते हैं।',
      'अंश और हर को एक ही संख्या से गुणा करना होता है।',
    ],
  },
  divideParts: {
    en: [
      'Divide top and bottom by {factor}',
      'That gives {result}, the same amount in larger pieces.',
      'Joining the pieces in groups of {factor} changes the count of pieces, not how much we have.',
    ],
    es: [
      'Divide arriba y abajo entre {factor}',
      'Queda {result}, la misma cantidad en partes más grandes.',
      'Juntar las partes en grupos de {factor} cambia el número de partes, no la cantidad.',
    ],
    zh: [
      '分子分母同除以 {factor}',
      '得到 {result}，大小不变，每一份变大了。',
      '每 {factor} 份合成一份，份数变了，总量不变。',
    ],
    hi: [
      'अंश और हर को {factor} से भाग दें',
      'इससे {result} मिलता है, वही मात्रा बड़े हिस्सों में।',
      'हर {factor} हिस्सों को मिलाने से हिस्सों की गिनती बदलती है, मात्रा नहीं।',
    ],
  },
  scaleFraction: {
    en: [
      'Multiply top and bottom by {factor}',
      'That gives {result}, the same amount in smaller pieces.',
      'Cutting every piece into {factor} changes the count of pieces, not how much we have.',
    ],
    es: [
      'Multiplica arriba y abajo por {factor}',
      'Queda {result}: la misma cantidad en trozos más pequeños.',
      'Partir cada trozo en {factor} cambia el número de trozos, no la cantidad.',
    ],
    zh: [
      '分子分母同乘 {factor}',
      '得到 {result}，份数变多，大小不变。',
      '把每份再分成 {factor} 小份，总量不变。',
    ],
    hi: [
      'अंश और हर को {factor} से गुणा करें',
      'इससे {result} मिलता है: वही मात्रा, छोटे टुकड़ों में।',
      'हर टुकड़े के {factor} भाग करने से गिनती बदलती है, मात्रा नहीं।',
    ],
  },
  readDecimalFraction: {
    en: [
      'Use place value',
      'The denominator is {denominator}, so the last digit goes in the {place} place: {result}.',
      'The number of zeros in the denominator is the number of places after the point.',
    ],
    es: [
      'Usa el valor posicional',
      'El denominador es {denominator}, así que la última cifra va en las {place}: {result}.',
      'Hay tantos decimales como ceros tiene el denominador.',
    ],
    zh: [
      '按数位写小数',
      '分母是 {denominator}，所以最后一位写在{place}上：{result}。',
      '分母有几个 0，就有几位小数。',
    ],
    hi: [
      'स्थानीय मान से लिखें',
      'हर {denominator} है, इसलिए आख़िरी अंक {place} के स्थान पर आता है: {result}।',
      'हर में जितने शून्य हैं, बिंदु के बाद उतने ही स्थान होते हैं।',
    ],
  },
  startConversion: {
    en: [
      'Start from {number}',
      'We convert {number} next.',
      'A fraction, a decimal and a percent can all name the same number.',
    ],
    es: [
      'Parte de {number}',
      'Ahora convertimos {number}.',
      'Una fracción, un decimal y un porcentaje pueden representar el mismo número.',
    ],
    zh: ['从 {number} 开始', '接下来转化 {number}。', '分数、小数和百分数可以表示同一个数。'],
    hi: [
      '{number} से शुरू करें',
      'अब {number} को बदलते हैं।',
      'भिन्न, दशमलव और प्रतिशत एक ही संख्या को दर्शा सकते हैं।',
    ],
  },
  substituteFractions: {
    en: [
      'Use the fractions',
      'With a fraction for each repeating decimal, we have {expression}.',
      'A fraction holds the exact value, which no finite list of digits does.',
    ],
    es: [
      'Usa las fracciones',
      'Con una fracción en lugar de cada decimal periódico tenemos {expression}.',
      'La fracción da el valor exacto, cosa que ninguna lista finita de cifras consigue.',
    ],
    zh: [
      '换成分数',
      '把每个循环小数换成分数，得到 {expression}。',
      '分数表示的是准确值，而有限的几位小数做不到。',
    ],
    hi: [
      'भिन्नें रखें',
      'हर आवर्ती दशमलव की जगह भिन्न रखने पर {expression} मिलता है।',
      'भिन्न सही मान देती है, जो सीमित अंकों से नहीं मिलता।',
    ],
  },
  countUnitFractions: {
    en: [
      'Count the equal parts',
      'Each part is {unit}, and we have {numerator}. That is {result}.',
      'The denominator gives the size of one part, and the numerator counts the parts.',
    ],
    es: [
      'Cuenta las partes iguales',
      'Cada parte es {unit} y tenemos {numerator}. Eso es {result}.',
      'El denominador da el tamaño de cada parte y el numerador las cuenta.',
    ],
    zh: [
      '数一数分数单位',
      '分数单位是 {unit}，一共有 {numerator} 个，也就是 {result}。',
      '分母表示每份的大小，分子表示有几份。',
    ],
    hi: [
      'बराबर भाग गिनें',
      'हर भाग {unit} है और भागों की संख्या {numerator} है। यानी {result}।',
      'हर से एक भाग का आकार पता चलता है और अंश भागों को गिनता है।',
    ],
  },
} satisfies Record<string, RuleText>;
