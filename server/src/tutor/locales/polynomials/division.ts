import type { RuleText } from '../rule-text';

export const DIVISION_TEXT = {
  splitDividend: {
    en: [
      'Divide each term',
      'Each term on top is divided by {divisor}.',
      'This is adding fractions in reverse: a sum over one denominator splits into one fraction per term.',
    ],
    es: [
      'Divide cada término',
      'Cada término de arriba se divide entre {divisor}.',
      'Es la suma de fracciones al revés: una suma sobre un denominador se separa en una fracción por término.',
    ],
    zh: [
      '每一项分别相除',
      '分子的每一项都除以 {divisor}。',
      '这是同分母分式相加的逆过程：每一项各写成一个分式。',
    ],
    hi: [
      'हर पद को भाग दें',
      'ऊपर के हर पद को {divisor} से भाग देते हैं।',
      'यह भिन्नों के जोड़ का उलटा है: हर पद की अपनी भिन्न बनती है।',
    ],
  },
  divideLeadingTerms: {
    en: [
      'Divide the leading terms',
      '{lead} divided by {divisorLead} is {term}. That goes in the quotient.',
      'As in long division with numbers, we only look at the largest part of what is left.',
    ],
    es: [
      'Divide los términos principales',
      '{lead} entre {divisorLead} es {term}. Eso va al cociente.',
      'Como al dividir números, solo miramos la parte mayor de lo que queda.',
    ],
    zh: [
      '首项相除',
      '{lead} 除以 {divisorLead} 得 {term}，把它写进商里。',
      '和数的竖式除法一样，每次只看剩下部分的最高次项。',
    ],
    hi: [
      'पहले पदों का भाग करें',
      '{lead} को {divisorLead} से भाग देने पर {term} मिलता है। यह भागफल में जाता है।',
      'संख्याओं के लंबे भाग की तरह, बचे हुए का केवल सबसे बड़ा हिस्सा देखते हैं।',
    ],
  },
  multiplyDivisor: {
    en: [
      'Multiply by the divisor',
      '{term} times {divisor} is {product}.',
      'This is how much of the dividend the new term of the quotient accounts for.',
    ],
    es: [
      'Multiplica por el divisor',
      '{term} por {divisor} es {product}.',
      'Es la parte del dividendo que cubre el nuevo término del cociente.',
    ],
    zh: ['乘除式', '{term} 乘 {divisor} 得 {product}。', '这就是商的这一项从被除式里分走的部分。'],
    hi: [
      'भाजक से गुणा करें',
      '{term} गुणा {divisor} बराबर {product}।',
      'भागफल का नया पद भाज्य का इतना हिस्सा पूरा करता है।',
    ],
  },
  subtractProduct: {
    en: [
      'Subtract',
      'We subtract {product}, which leaves {remainder}.',
      'Subtracting changes the sign of every term. The leading terms cancel, and the others are brought down.',
    ],
    es: [
      'Resta',
      'Restamos {product} y queda {remainder}.',
      'Al restar cambia el signo de cada término. Los términos principales se cancelan y los demás se bajan.',
    ],
    zh: [
      '相减',
      '减去 {product}，剩下 {remainder}。',
      '相减时每一项都要变号。首项抵消，其余各项照写下来。',
    ],
    hi: [
      'घटाएँ',
      '{product} घटाने पर {remainder} बचता है।',
      'घटाने में हर पद का चिह्न बदलता है। पहले पद कट जाते हैं और बाकी नीचे उतरते हैं।',
    ],
  },
  writeQuotient: {
    en: [
      'Write the quotient',
      'The remainder is 0, so the quotient is exactly {quotient}.',
      'To check, multiply the quotient by the divisor. You get the dividend back.',
    ],
    es: [
      'Escribe el cociente',
      'El residuo es 0, así que el cociente es exactamente {quotient}.',
      'Para comprobar, multiplica el cociente por el divisor. Obtendrás el dividendo.',
    ],
    zh: ['写出商', '余式是 0，所以商正好是 {quotient}。', '验算时用商乘除式，会得到被除式。'],
    hi: [
      'भागफल लिखें',
      'शेषफल 0 है, इसलिए भागफल ठीक {quotient} है।',
      'जाँच के लिए भागफल को भाजक से गुणा करो। भाज्य वापस मिलेगा।',
    ],
  },
  writeQuotientAndRemainder: {
    en: [
      'Write the quotient and remainder',
      'The quotient is {quotient}. The remainder {remainder} is written over the divisor.',
      "We stop when the divisor's leading term no longer divides what is left.",
    ],
    es: [
      'Escribe el cociente y el residuo',
      'El cociente es {quotient}. El residuo {remainder} se escribe sobre el divisor.',
      'Paramos cuando el término principal del divisor ya no divide lo que queda.',
    ],
    zh: [
      '写出商和余式',
      '商是 {quotient}，余式 {remainder} 写在除式上面。',
      '剩下的部分不能再被除式的首项整除时，就停下来。',
    ],
    hi: [
      'भागफल और शेषफल लिखें',
      'भागफल {quotient} है। शेषफल {remainder} को भाजक के ऊपर लिखते हैं।',
      'जब भाजक का पहला पद बचे हुए को विभाजित न करे, तब रुकते हैं।',
    ],
  },
  scaleDivisor: {
    en: [
      'Make the divisor’s leading coefficient 1',
      'We divide the top and bottom by {leading}.',
      'Synthetic division only works with a divisor of the form x − c.',
    ],
    es: [
      'Haz que el divisor tenga coeficiente principal 1',
      'Dividimos arriba y abajo entre {leading}.',
      'La división sintética solo funciona con divisores de la forma x − c.',
    ],
    zh: [
      '把除式的首项系数化为 1',
      '分子分母同时除以 {leading}。',
      '综合除法只适用于形如 x − c 的除式。',
    ],
    hi: [
      'भाजक का पहला गुणांक 1 बनाएँ',
      'अंश और हर को {leading} से भाग देते हैं।',
      'संश्लिष्ट भाग केवल x − c रूप के भाजक पर चलता है।',
    ],
  },
  setUpTable: {
    en: [
      'Set up the synthetic division',
      '{root} makes the divisor 0, so it goes in the corner. We list the coefficients {coefficients} and bring down the {total}.',
      'Every power needs a column, so a missing power gets the coefficient 0.',
    ],
    es: [
      'Prepara la división sintética',
      '{root} anula el divisor, así que va en la esquina. Anotamos los coeficientes {coefficients} y bajamos el {total}.',
      'Cada potencia necesita una columna, así que si falta una se escribe 0.',
    ],
    zh: [
      '列出综合除法',
      '{root} 使除式等于 0，把它写在角上。列出系数 {coefficients}，再把 {total} 移下来。',
      '每个次数都要占一列，缺项的系数写 0。',
    ],
    hi: [
      'संश्लिष्ट भाग की तालिका बनाएँ',
      '{root} से भाजक 0 होता है, इसलिए इसे कोने में लिखते हैं। गुणांक {coefficients} लिखकर {total} नीचे उतारते हैं।',
      'हर घात का एक स्तंभ चाहिए, इसलिए जो घात नहीं है उसका गुणांक 0 लिखते हैं।',
    ],
  },
  multiplyAndAdd: {
    en: [
      'Multiply, then add',
      '{previous} times {root} is {product}. Adding it to {coefficient} gives {total}.',
      'The bottom row holds the coefficients of the quotient, and its last number is the remainder.',
    ],
    es: [
      'Multiplica y suma',
      '{previous} por {root} es {product}. Al sumarlo a {coefficient} da {total}.',
      'La fila de abajo tiene los coeficientes del cociente, y su último número es el residuo.',
    ],
    zh: [
      '先乘再加',
      '{previous} 乘 {root} 得 {product}，加上 {coefficient} 得 {total}。',
      '最下面一行是商的系数，最后一个数是余数。',
    ],
    hi: [
      'गुणा करें, फिर जोड़ें',
      '{previous} गुणा {root} बराबर {product}। इसे {coefficient} में जोड़ने पर {total} मिलता है।',
      'नीचे की पंक्ति में भागफल के गुणांक हैं, और आखिरी संख्या शेषफल है।',
    ],
  },
  useRemainderTheorem: {
    en: [
      'Use the remainder theorem',
      '{root} makes the divisor 0, so the remainder is the value of the dividend at {root}.',
      'The dividend is the divisor times the quotient, plus the remainder. Where the divisor is 0, only the remainder is left.',
    ],
    es: [
      'Usa el teorema del residuo',
      '{root} anula el divisor, así que el residuo es el valor del dividendo en {root}.',
      'El dividendo es divisor por cociente más residuo. Donde el divisor vale 0, solo queda el residuo.',
    ],
    zh: [
      '运用余数定理',
      '{root} 使除式等于 0，所以把 {root} 代入被除式就得到余数。',
      '被除式等于除式乘商加余数。除式为 0 时，只剩下余数。',
    ],
    hi: [
      'शेषफल प्रमेय लगाएँ',
      '{root} से भाजक 0 होता है, इसलिए {root} पर भाज्य का मान ही शेषफल है।',
      'भाज्य बराबर भाजक गुणा भागफल जोड़ शेषफल। भाजक 0 हो तो केवल शेषफल बचता है।',
    ],
  },
  restoreDivisor: {
    en: [
      'Go back to the original divisor',
      'We multiply the top and bottom of the last fraction by {leading}.',
      'The quotient stays the same. The new numerator is the remainder of the original division.',
    ],
    es: [
      'Vuelve al divisor original',
      'Multiplicamos el numerador y el denominador de la última fracción por {leading}.',
      'El cociente no cambia. El nuevo numerador es el residuo de la división original.',
    ],
    zh: [
      '还原除式',
      '最后一个分式的分子分母同乘 {leading}。',
      '商不变，新的分子就是原来除法的余数。',
    ],
    hi: [
      'मूल भाजक पर लौटें',
      'आखिरी भिन्न के अंश और हर को {leading} से गुणा करते हैं।',
      'भागफल वही रहता है। नया अंश मूल भाग का शेषफल है।',
    ],
  },
  isFactor: {
    en: [
      'Use the factor theorem',
      'The remainder is 0, so {divisor} is a factor.',
      'A divisor is a factor exactly when it leaves no remainder.',
    ],
    es: [
      'Usa el teorema del factor',
      'El resto es 0, así que {divisor} es un factor.',
      'Un divisor es factor justo cuando no deja resto.',
    ],
    zh: ['用因式定理', '余数是 0，所以 {divisor} 是因式。', '除式是因式，当且仅当余数为 0。'],
    hi: [
      'गुणनखंड प्रमेय लगाएँ',
      'शेषफल 0 है, इसलिए {divisor} एक गुणनखंड है।',
      'भाजक तभी गुणनखंड होता है जब कोई शेषफल न बचे।',
    ],
  },
  isNotFactor: {
    en: [
      'Use the factor theorem',
      'The remainder is not 0, so {divisor} is not a factor.',
      'A divisor is a factor exactly when it leaves no remainder.',
    ],
    es: [
      'Usa el teorema del factor',
      'El resto no es 0, así que {divisor} no es un factor.',
      'Un divisor es factor justo cuando no deja resto.',
    ],
    zh: ['用因式定理', '余数不是 0，所以 {divisor} 不是因式。', '除式是因式，当且仅当余数为 0。'],
    hi: [
      'गुणनखंड प्रमेय लगाएँ',
      'शेषफल 0 नहीं है, इसलिए {divisor} गुणनखंड नहीं है।',
      'भाजक तभी गुणनखंड होता है जब कोई शेषफल न बचे।',
    ],
  },
  divideByKnownFactor: {
    en: [
      'Divide by the known factor',
      'The other factor is the product divided by {divisor}.',
      'Division undoes multiplication.',
    ],
    es: [
      'Divide entre el factor conocido',
      'El otro factor es el producto dividido entre {divisor}.',
      'La división deshace la multiplicación.',
    ],
    zh: ['除以已知的因式', '用积除以 {divisor}，就得到另一个因式。', '除法是乘法的逆运算。'],
    hi: [
      'ज्ञात गुणनखंड से भाग दें',
      'गुणनफल को {divisor} से भाग देने पर दूसरा गुणनखंड मिलता है।',
      'भाग, गुणा को पलट देता है।',
    ],
  },
  setRemainderToZero: {
    en: [
      'Set the remainder to 0',
      '{divisor} is a factor, so the remainder must be 0.',
      'By the factor theorem, a divisor is a factor exactly when it leaves no remainder.',
    ],
    es: [
      'Iguala el residuo a 0',
      '{divisor} es un factor, así que el residuo debe ser 0.',
      'Por el teorema del factor, un divisor es factor justo cuando no deja residuo.',
    ],
    zh: [
      '令余数为 0',
      '{divisor} 是因式，所以余数必须是 0。',
      '根据因式定理，除式是因式当且仅当没有余数。',
    ],
    hi: [
      'शेषफल को 0 के बराबर रखें',
      '{divisor} गुणनखंड है, इसलिए शेषफल 0 होना चाहिए।',
      'गुणनखंड प्रमेय के अनुसार, भाजक तभी गुणनखंड है जब कुछ शेष न बचे।',
    ],
  },
  matchRemainder: {
    en: [
      'Use the given remainder',
      'The remainder must be {value}, so we write that as an equation.',
      'The value we found is the remainder of the division by {divisor}.',
    ],
    es: [
      'Usa el residuo dado',
      'El residuo debe ser {value}, así que lo escribimos como una ecuación.',
      'El valor que hallamos es el residuo de la división entre {divisor}.',
    ],
    zh: [
      '利用已知的余数',
      '余数必须是 {value}，据此列出方程。',
      '求出的值就是除以 {divisor} 的余数。',
    ],
    hi: [
      'दिए गए शेषफल का उपयोग करें',
      'शेषफल {value} होना चाहिए, इसलिए हम इसे समीकरण के रूप में लिखते हैं।',
      'हमने जो मान निकाला, वही {divisor} से भाग का शेषफल है।',
    ],
  },
} satisfies Record<string, RuleText>;
