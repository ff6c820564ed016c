import type { RuleText } from '../rule-text';

export const SIGN_TEXT = {
  subtractNegative: {
    en: [
      'Subtracting a negative is adding',
      'Taking away {negative} is the same as adding {positive}.',
      'Think of a negative as money you owe. When a debt is taken away, you are better off by that much.',
    ],
    es: [
      'Restar un negativo es sumar',
      'Quitar {negative} es lo mismo que sumar {positive}.',
      'Piensa en un negativo como una deuda. Si te quitan una deuda, ganas esa cantidad.',
    ],
    zh: [
      '减去负数等于加上正数',
      '减去 {negative}，就等于加上 {positive}。',
      '可以把负数想成欠的钱。免掉一笔欠款，就相当于多了这么多钱。',
    ],
    hi: [
      'ऋणात्मक घटाना यानी जोड़ना',
      '{negative} घटाना और {positive} जोड़ना एक ही बात है।',
      'ऋणात्मक संख्या को उधार समझो। उधार हट जाए तो उतना ही फ़ायदा होता है।',
    ],
  },
  negatePositive: {
    en: [
      'Take the opposite',
      'The opposite of {positive} is {result}.',
      'A minus sign flips a number to the other side of 0.',
    ],
    es: [
      'Toma el opuesto',
      'El opuesto de {positive} es {result}.',
      'El signo menos lleva un número al otro lado del 0.',
    ],
    zh: ['求相反数', '{positive} 的相反数是 {result}。', '负号把一个数变到 0 的另一边。'],
    hi: [
      'विपरीत संख्या लें',
      '{positive} का विपरीत {result} है।',
      'ऋण चिह्न संख्या को 0 के दूसरी ओर ले जाता है।',
    ],
  },
  negateNegative: {
    en: [
      'Two minus signs cancel',
      'The opposite of {negative} is {positive}.',
      'A minus sign flips a number to the other side of 0. Flipping twice brings it back.',
    ],
    es: [
      'Dos signos menos se cancelan',
      'El opuesto de {negative} es {positive}.',
      'El signo menos lleva un número al otro lado del 0. Al hacerlo dos veces, vuelve a su lugar.',
    ],
    zh: [
      '负负得正',
      '{negative} 的相反数是 {positive}。',
      '负号把一个数翻到 0 的另一边，翻两次就回到原处。',
    ],
    hi: [
      'दो ऋण चिह्न कट जाते हैं',
      '{negative} का विपरीत {positive} है।',
      'ऋण चिह्न संख्या को 0 के दूसरी ओर ले जाता है। दो बार ऐसा करने पर वह वापस आ जाती है।',
    ],
  },
  addNegative: {
    en: [
      'Adding a negative is subtracting',
      'Adding {negative} is the same as taking away {positive}.',
      'On the number line, adding a negative moves us left, just as subtracting does.',
    ],
    es: [
      'Sumar un negativo es restar',
      'Sumar {negative} es lo mismo que restar {positive}.',
      'En la recta numérica, sumar un negativo nos mueve a la izquierda, igual que restar.',
    ],
    zh: [
      '加上负数等于减去正数',
      '加上 {negative}，就等于减去 {positive}。',
      '在数轴上，加一个负数是向左移动，和做减法一样。',
    ],
    hi: [
      'ऋणात्मक जोड़ना यानी घटाना',
      '{negative} जोड़ना और {positive} घटाना एक ही बात है।',
      'संख्या रेखा पर ऋणात्मक जोड़ने से हम बाईं ओर जाते हैं, ठीक घटाने की तरह।',
    ],
  },
  signOfZero: {
    en: [
      'Zero has no sign',
      'The opposite of 0 is still 0.',
      'Zero sits in the middle of the number line, so it is neither positive nor negative.',
    ],
    es: [
      'El cero no tiene signo',
      'El opuesto de 0 sigue siendo 0.',
      'El cero está en el centro de la recta numérica: no es positivo ni negativo.',
    ],
    zh: ['0 没有正负', '0 的相反数还是 0。', '0 在数轴的正中间，既不是正数也不是负数。'],
    hi: [
      'शून्य का कोई चिह्न नहीं',
      '0 का विपरीत भी 0 ही है।',
      'शून्य संख्या रेखा के बीच में है। वह न धनात्मक है, न ऋणात्मक।',
    ],
  },
  oneNegativeInFraction: {
    en: [
      'Move the minus sign to the front',
      'Only one part of the fraction is negative, so the whole fraction is negative.',
      'A fraction is a division, and dividing numbers with different signs gives a negative result.',
    ],
    es: [
      'Pasa el signo menos al frente',
      'Solo una parte de la fracción es negativa, así que toda la fracción es negativa.',
      'Una fracción es una división, y al dividir números de distinto signo el resultado es negativo.',
    ],
    zh: [
      '把负号移到前面',
      '分子和分母中只有一个是负数，所以整个分数是负的。',
      '分数就是除法，异号两数相除得负。',
    ],
    hi: [
      'ऋण चिह्न आगे लाएँ',
      'भिन्न का केवल एक भाग ऋणात्मक है, इसलिए पूरी भिन्न ऋणात्मक है।',
      'भिन्न एक भाग ही है, और अलग चिह्नों वाली संख्याओं का भागफल ऋणात्मक होता है।',
    ],
  },
  twoNegativesInFraction: {
    en: [
      'Cancel the minus signs',
      'The top and bottom are both negative, so the fraction is positive.',
      'A fraction is a division, and a negative divided by a negative is positive.',
    ],
    es: [
      'Cancela los signos menos',
      'Arriba y abajo son negativos, así que la fracción es positiva.',
      'Una fracción es una división, y negativo entre negativo da positivo.',
    ],
    zh: ['消去负号', '分子和分母都是负数，所以分数是正的。', '分数就是除法，两个负数相除得正。'],
    hi: [
      'ऋण चिह्न काटें',
      'अंश और हर दोनों ऋणात्मक हैं, इसलिए भिन्न धनात्मक है।',
      'भिन्न एक भाग ही है, और ऋणात्मक को ऋणात्मक से भाग देने पर धनात्मक मिलता है।',
    ],
  },
  moveLeft: {
    en: [
      'Subtract {second}',
      'Start at {first} on the number line and move {second} to the left. We land on {result}.',
      'Subtracting always moves left. Left of 0 the numbers are negative, and they get lower the further we go.',
    ],
    es: [
      'Resta {second}',
      'Empieza en {first} en la recta numérica y muévete {second} a la izquierda. Llegamos a {result}.',
      'Restar siempre nos mueve a la izquierda. A la izquierda del 0 los números son negativos y cada vez menores.',
    ],
    zh: [
      '减去 {second}',
      '在数轴上从 {first} 出发，向左移动 {second}，到达 {result}。',
      '做减法就是向左移动。0 的左边是负数，越往左越小。',
    ],
    hi: [
      '{second} घटाएँ',
      'संख्या रेखा पर {first} से {second} बाईं ओर चलो। हम {result} पर पहुँचते हैं।',
      'घटाने पर हम बाईं ओर जाते हैं। 0 के बाईं ओर संख्याएँ ऋणात्मक हैं और घटती जाती हैं।',
    ],
  },
  moveRight: {
    en: [
      'Add {second}',
      'Start at {first} on the number line and move {second} to the right. We land on {result}.',
      'Adding a positive number always moves right. From a negative number, that takes us toward 0 and maybe past it.',
    ],
    es: [
      'Suma {second}',
      'Empieza en {first} en la recta numérica y muévete {second} a la derecha. Llegamos a {result}.',
      'Sumar un positivo siempre nos mueve a la derecha. Desde un negativo, nos acerca al 0 y quizá lo pasamos.',
    ],
    zh: [
      '加上 {second}',
      '在数轴上从 {first} 出发，向右移动 {second}，到达 {result}。',
      '加正数就是向右移动。从负数出发，会先靠近 0，也可能越过 0。',
    ],
    hi: [
      '{second} जोड़ें',
      'संख्या रेखा पर {first} से {second} दाईं ओर चलो। हम {result} पर पहुँचते हैं।',
      'धनात्मक संख्या जोड़ने पर हम दाईं ओर जाते हैं। ऋणात्मक संख्या से यह हमें 0 की ओर, या उससे आगे ले जाता है।',
    ],
  },
  multiplyUnlikeSigns: {
    en: [
      'Multiply with different signs',
      'One number is negative, so the product is negative. {first} times {second} is {result}.',
      'Multiply the numbers without their signs first. Then one minus sign makes the result negative.',
    ],
    es: [
      'Multiplica con signos distintos',
      'Un número es negativo, así que el producto es negativo. {first} por {second} es {result}.',
      'Primero multiplica los números sin signo. Después, un solo signo menos hace negativo el resultado.',
    ],
    zh: [
      '异号相乘',
      '只有一个数是负的，所以积是负的。{first} 乘 {second} 得 {result}。',
      '先把绝对值相乘。只有一个负号，结果就是负的。',
    ],
    hi: [
      'अलग चिह्नों का गुणा',
      'एक संख्या ऋणात्मक है, इसलिए गुणनफल ऋणात्मक है। {first} गुणा {second} होता है {result}।',
      'पहले चिह्न छोड़कर गुणा करो। फिर एक ऋण चिह्न परिणाम को ऋणात्मक बना देता है।',
    ],
  },
  multiplyNegatives: {
    en: [
      'Multiply two negatives',
      'A negative times a negative is positive. {first} times {second} is {result}.',
      'Each minus sign flips the result to the other side of 0. Two flips bring it back to positive.',
    ],
    es: [
      'Multiplica dos negativos',
      'Negativo por negativo da positivo. {first} por {second} es {result}.',
      'Cada signo menos lleva el resultado al otro lado del 0. Con dos, vuelve a ser positivo.',
    ],
    zh: [
      '两个负数相乘',
      '负负得正。{first} 乘 {second} 得 {result}。',
      '每个负号都把结果翻到 0 的另一边，翻两次又变回正数。',
    ],
    hi: [
      'दो ऋणात्मक संख्याओं का गुणा',
      'ऋणात्मक गुणा ऋणात्मक धनात्मक होता है। {first} गुणा {second} होता है {result}।',
      'हर ऋण चिह्न परिणाम को 0 के दूसरी ओर पलटता है। दो बार पलटने पर वह फिर धनात्मक हो जाता है।',
    ],
  },
  divideUnlikeSigns: {
    en: [
      'Divide with different signs',
      'One number is negative, so the result is negative. {first} divided by {second} is {result}.',
      'Divide the numbers without their signs first. Then one minus sign makes the result negative.',
    ],
    es: [
      'Divide con signos distintos',
      'Un número es negativo, así que el resultado es negativo. {first} entre {second} es {result}.',
      'Primero divide los números sin signo. Después, un solo signo menos hace negativo el resultado.',
    ],
    zh: [
      '异号相除',
      '只有一个数是负的，所以商是负的。{first} 除以 {second} 得 {result}。',
      '先把绝对值相除。只有一个负号，结果就是负的。',
    ],
    hi: [
      'अलग चिह्नों का भाग',
      'एक संख्या ऋणात्मक है, इसलिए भागफल ऋणात्मक है। {first} भाग {second} होता है {result}।',
      'पहले चिह्न छोड़कर भाग दो। फिर एक ऋण चिह्न परिणाम को ऋणात्मक बना देता है।',
    ],
  },
  divideNegatives: {
    en: [
      'Divide two negatives',
      'A negative divided by a negative is positive. {first} divided by {second} is {result}.',
      'You can check by multiplying: {result} times {second} gives {first}.',
    ],
    es: [
      'Divide dos negativos',
      'Negativo entre negativo da positivo. {first} entre {second} es {result}.',
      'Puedes comprobarlo multiplicando: {result} por {second} da {first}.',
    ],
    zh: [
      '两个负数相除',
      '两个负数相除得正。{first} 除以 {second} 得 {result}。',
      '可以用乘法验算：{result} 乘 {second} 得 {first}。',
    ],
    hi: [
      'दो ऋणात्मक संख्याओं का भाग',
      'ऋणात्मक भाग ऋणात्मक धनात्मक होता है। {first} भाग {second} होता है {result}।',
      'गुणा करके जाँचो: {result} गुणा {second} होता है {first}।',
    ],
  },
  productIsNegative: {
    en: [
      'Find the sign first',
      'One number is negative, so the product is negative. We put the minus sign in front.',
      'With the sign settled, we can multiply the fractions as if both were positive.',
    ],
    es: [
      'Primero el signo',
      'Un número es negativo, así que el producto es negativo. Ponemos el signo menos delante.',
      'Con el signo resuelto, multiplicamos las fracciones como si las dos fueran positivas.',
    ],
    zh: [
      '先定符号',
      '只有一个数是负的，所以积是负的。把负号写在最前面。',
      '符号定好以后，就可以当作两个正数来相乘。',
    ],
    hi: [
      'पहले चिह्न तय करें',
      'एक संख्या ऋणात्मक है, इसलिए गुणनफल ऋणात्मक है। ऋण चिह्न आगे लिखते हैं।',
      'चिह्न तय हो जाने पर भिन्नों को धनात्मक मानकर गुणा कर सकते हैं।',
    ],
  },
  productIsPositive: {
    en: [
      'Find the sign first',
      'Both numbers are negative, so the product is positive. The minus signs cancel.',
      'With the sign settled, we can multiply the fractions as if both were positive.',
    ],
    es: [
      'Primero el signo',
      'Los dos números son negativos, así que el producto es positivo. Los signos menos se cancelan.',
      'Con el signo resuelto, multiplicamos las fracciones como si las dos fueran positivas.',
    ],
    zh: [
      '先定符号',
      '两个数都是负的，负负得正，负号可以消去。',
      '符号定好以后，就可以当作两个正数来相乘。',
    ],
    hi: [
      'पहले चिह्न तय करें',
      'दोनों संख्याएँ ऋणात्मक हैं, इसलिए गुणनफल धनात्मक है। ऋण चिह्न कट जाते हैं।',
      'चिह्न तय हो जाने पर भिन्नों को धनात्मक मानकर गुणा कर सकते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
