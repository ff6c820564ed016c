import type { RuleText } from '../rule-text';

export const POWER_TEXT = {
  expandPower: {
    en: [
      'Write out the power',
      '{power} means {exponent} copies of {base} multiplied together.',
      'The small raised number is the exponent. It counts the factors, so it does not mean {base} times {exponent}.',
    ],
    es: [
      'Desarrolla la potencia',
      '{power} significa multiplicar {exponent} copias de {base}.',
      'El número pequeño de arriba es el exponente. Cuenta los factores: no significa {base} por {exponent}.',
    ],
    zh: [
      '把乘方展开',
      '{power} 表示 {exponent} 个 {base} 相乘。',
      '右上角的小数字叫指数，表示因数的个数，并不是 {base} 乘 {exponent}。',
    ],
    hi: [
      'घात को फैलाकर लिखें',
      '{power} का मतलब है {base} को {exponent} बार लिखकर गुणा करना।',
      'ऊपर की छोटी संख्या घातांक है। वह गुणनखंड गिनती है; इसका मतलब {base} गुणा {exponent} नहीं है।',
    ],
  },
  multiplyFactors: {
    en: [
      'Multiply the factors',
      '{product} is {result}.',
      'Multiply the first two, then multiply what you get by the next one, until none are left. Each pair of minus signs cancels.',
    ],
    es: [
      'Multiplica los factores',
      '{product} es {result}.',
      'Multiplica los dos primeros, y lo que obtengas por el siguiente, hasta terminar. Cada par de signos menos se cancela.',
    ],
    zh: [
      '把因数乘起来',
      '{product} 得 {result}。',
      '先乘前两个，再用结果乘下一个，直到乘完。每两个负号互相抵消。',
    ],
    hi: [
      'गुणनखंडों का गुणा करें',
      '{product} होता है {result}।',
      'पहले दो का गुणा करो, फिर परिणाम को अगले से, जब तक सब पूरे न हों। ऋण चिह्नों का हर जोड़ा कट जाता है।',
    ],
  },
  computePower: {
    en: [
      'Work out the power',
      'We multiply {exponent} copies of {base} together: {power} is {result}.',
      'The exponent counts the factors. Powers come before multiplying, dividing, adding and subtracting.',
    ],
    es: [
      'Calcula la potencia',
      'Multiplicamos {exponent} factores iguales a {base}: {power} es {result}.',
      'El exponente cuenta los factores. Las potencias van antes de multiplicar, dividir, sumar y restar.',
    ],
    zh: [
      '计算乘方',
      '{exponent} 个 {base} 相乘：{power} 得 {result}。',
      '指数表示因数的个数。要先算乘方，再算乘除和加减。',
    ],
    hi: [
      'घात का मान निकालें',
      '{base} को {exponent} बार लेकर गुणा करते हैं: {power} होता है {result}।',
      'घातांक गुणनखंड गिनता है। घात को गुणा, भाग, जोड़ और घटाव से पहले हल करते हैं।',
    ],
  },
  zeroExponent: {
    en: [
      'A zero exponent gives 1',
      'Any number except 0, raised to the power 0, is 1.',
      'Each time the exponent drops by one, we divide by {base}. From exponent 1 to exponent 0, we divide {base} by itself and get 1.',
    ],
    es: [
      'El exponente cero da 1',
      'Cualquier número distinto de 0, elevado a 0, es 1.',
      'Cada vez que el exponente baja en uno, dividimos entre {base}. Del exponente 1 al 0, dividimos {base} entre sí mismo y da 1.',
    ],
    zh: [
      '零次方等于 1',
      '除 0 以外，任何数的 0 次方都是 1。',
      '指数每减少 1，就除以一次 {base}。从 1 次方到 0 次方，是 {base} 除以它自己，得 1。',
    ],
    hi: [
      'शून्य घात का मान 1 है',
      '0 को छोड़कर किसी भी संख्या की घात 0 हो तो मान 1 होता है।',
      'घातांक एक घटने पर हम {base} से भाग देते हैं। घात 1 से 0 पर आते समय {base} को उसी से भाग देते हैं और 1 मिलता है।',
    ],
  },
  firstPower: {
    en: [
      'An exponent of 1 changes nothing',
      '{power} is just {base}.',
      'The exponent counts the factors, and here there is only one.',
    ],
    es: [
      'El exponente 1 no cambia nada',
      '{power} es simplemente {base}.',
      'El exponente cuenta los factores, y aquí solo hay uno.',
    ],
    zh: ['一次方是它本身', '{power} 就是 {base}。', '指数表示因数的个数，这里只有一个。'],
    hi: [
      'घात 1 से कुछ नहीं बदलता',
      '{power} बस {base} ही है।',
      'घातांक गुणनखंड गिनता है, और यहाँ केवल एक है।',
    ],
  },
  negativeExponent: {
    en: [
      'Use the negative exponent',
      'A negative exponent means divide. {power} is 1 divided by {positivePower}.',
      'Each time the exponent drops by one, we divide by the base. Going below 0 keeps dividing, so the power moves under a fraction bar.',
    ],
    es: [
      'Usa el exponente negativo',
      'Un exponente negativo significa dividir. {power} es 1 entre {positivePower}.',
      'Cada vez que el exponente baja en uno, dividimos entre la base. Por debajo de 0 seguimos dividiendo, y la potencia pasa al denominador.',
    ],
    zh: [
      '处理负指数',
      '负指数表示取倒数，{power} 等于 1 除以 {positivePower}。',
      '指数每减少 1 就除以一次底数。小于 0 以后继续除，乘方就到了分母上。',
    ],
    hi: [
      'ऋणात्मक घात हल करें',
      'ऋणात्मक घात का मतलब भाग है। {power} यानी 1 भाग {positivePower}।',
      'घातांक एक घटने पर हम आधार से भाग देते हैं। 0 से नीचे भी भाग चलता रहता है, इसलिए घात हर में चली जाती है।',
    ],
  },
  rationalExponent: {
    en: [
      'Write the exponent as a root',
      'The bottom of the exponent, {index}, is the root to take. The top, {power}, is the power.',
      'An exponent of 1/{index} undoes the power {index}, and that is what a root does. Taking the root first keeps the numbers small.',
    ],
    es: [
      'Escribe el exponente como raíz',
      'El denominador del exponente, {index}, es el índice de la raíz. El numerador, {power}, es la potencia.',
      'El exponente 1/{index} deshace la potencia {index}, igual que una raíz. Si sacamos primero la raíz, los números son más pequeños.',
    ],
    zh: [
      '把分数指数写成根式',
      '指数的分母 {index} 是根指数，分子 {power} 是乘方的次数。',
      '指数 1/{index} 正好抵消 {index} 次方，这就是开方。先开方，数字会比较小。',
    ],
    hi: [
      'घात को मूल के रूप में लिखें',
      'घातांक का हर, {index}, बताता है कि कौन सा मूल लेना है। अंश, {power}, घात है।',
      'घात 1/{index}, घात {index} को उलट देती है, और मूल यही करता है। पहले मूल लेने से संख्याएँ छोटी रहती हैं।',
    ],
  },
  squareRoot: {
    en: [
      'Take the square root',
      '{power} is {radicand}, so the square root of {radicand} is {result}.',
      'A square root asks which number, times itself, makes {radicand}. The root sign means the answer that is not negative.',
    ],
    es: [
      'Saca la raíz cuadrada',
      '{power} es {radicand}, así que la raíz cuadrada de {radicand} es {result}.',
      'La raíz cuadrada pregunta qué número, por sí mismo, da {radicand}. El signo de raíz indica la respuesta que no es negativa.',
    ],
    zh: [
      '开平方',
      '因为 {power} 等于 {radicand}，所以 {radicand} 的算术平方根是 {result}。',
      '开平方就是找哪个数自己乘自己得 {radicand}。根号表示不是负数的那一个。',
    ],
    hi: [
      'वर्गमूल लें',
      '{power} होता है {radicand}, इसलिए {radicand} का वर्गमूल {result} है।',
      'वर्गमूल पूछता है कि किस संख्या को उसी से गुणा करने पर {radicand} मिलता है। मूल चिह्न वह उत्तर देता है जो ऋणात्मक नहीं है।',
    ],
  },
  higherRoot: {
    en: [
      'Take the root',
      '{power} is {radicand}, so this root is {result}.',
      'This root asks which number makes {radicand} when {index} copies of it are multiplied together.',
    ],
    es: [
      'Saca la raíz',
      '{power} es {radicand}, así que esta raíz es {result}.',
      'Esta raíz pregunta qué número da {radicand} al multiplicar {index} copias de él.',
    ],
    zh: [
      '开方',
      '因为 {power} 等于 {radicand}，所以这个方根是 {result}。',
      '开方就是找哪个数连乘 {index} 个得 {radicand}。',
    ],
    hi: [
      'मूल लें',
      '{power} होता है {radicand}, इसलिए यह मूल {result} है।',
      'यह मूल पूछता है कि किस संख्या को {index} बार लिखकर गुणा करने पर {radicand} मिलता है।',
    ],
  },
  absoluteValue: {
    en: [
      'Take the absolute value',
      'The bars ask how far {argument} is from 0. That distance is {result}.',
      'A distance is never negative, so absolute value keeps the size of a number and drops its sign.',
    ],
    es: [
      'Calcula el valor absoluto',
      'Las barras preguntan a qué distancia está {argument} del 0. Esa distancia es {result}.',
      'Una distancia nunca es negativa: el valor absoluto conserva el tamaño del número y quita el signo.',
    ],
    zh: [
      '求绝对值',
      '绝对值表示 {argument} 到 0 的距离，这个距离是 {result}。',
      '距离不会是负的，所以绝对值只保留数的大小，去掉符号。',
    ],
    hi: [
      'निरपेक्ष मान लें',
      'ये रेखाएँ पूछती हैं कि {argument}, 0 से कितनी दूर है। वह दूरी {result} है।',
      'दूरी कभी ऋणात्मक नहीं होती, इसलिए निरपेक्ष मान संख्या का आकार रखता है और चिह्न हटा देता है।',
    ],
  },
} satisfies Record<string, RuleText>;
