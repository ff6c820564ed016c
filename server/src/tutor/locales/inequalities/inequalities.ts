import type { RuleText } from '../rule-text';

export const INEQUALITY_TEXT = {
  addToAllParts: {
    en: [
      'Add {term} to all three parts',
      'We want the unknown alone in the middle, so we add {term} to every part.',
      'A double inequality stays true when all three parts change in the same way.',
    ],
    es: [
      'Suma {term} en las tres partes',
      'Queremos la incógnita sola en el centro, así que sumamos {term} en cada parte.',
      'Una desigualdad doble se mantiene si las tres partes cambian de la misma forma.',
    ],
    zh: [
      '三部分同时加上 {term}',
      '要让中间只剩未知数，所以每一部分都加上 {term}。',
      '三部分做同样的变化，连不等式仍然成立。',
    ],
    hi: [
      'तीनों भागों में {term} जोड़ें',
      'बीच में केवल अज्ञात चाहिए, इसलिए हर भाग में {term} जोड़ते हैं।',
      'तीनों भाग एक जैसे बदलें, तो दोहरी असमिका सही रहती है।',
    ],
  },
  subtractFromAllParts: {
    en: [
      'Subtract {term} from all three parts',
      'We want the unknown alone in the middle, so we take {term} from every part.',
      'A double inequality stays true when all three parts change in the same way.',
    ],
    es: [
      'Resta {term} en las tres partes',
      'Queremos la incógnita sola en el centro, así que restamos {term} en cada parte.',
      'Una desigualdad doble se mantiene si las tres partes cambian de la misma forma.',
    ],
    zh: [
      '三部分同时减去 {term}',
      '要让中间只剩未知数，所以每一部分都减去 {term}。',
      '三部分做同样的变化，连不等式仍然成立。',
    ],
    hi: [
      'तीनों भागों से {term} घटाएँ',
      'बीच में केवल अज्ञात चाहिए, इसलिए हर भाग से {term} घटाते हैं।',
      'तीनों भाग एक जैसे बदलें, तो दोहरी असमिका सही रहती है।',
    ],
  },
  divideAllParts: {
    en: [
      'Divide all three parts by {number}',
      'Dividing every part by {number} leaves the unknown alone in the middle.',
      'Dividing by a positive number keeps the order of numbers, so the signs stay.',
    ],
    es: [
      'Divide las tres partes entre {number}',
      'Al dividir cada parte entre {number}, la incógnita queda sola en el centro.',
      'Dividir entre un positivo conserva el orden, así que los signos no cambian.',
    ],
    zh: [
      '三部分同时除以 {number}',
      '每一部分都除以 {number}，中间就只剩未知数。',
      '除以正数不改变大小顺序，所以不等号方向不变。',
    ],
    hi: [
      'तीनों भागों को {number} से भाग दें',
      'हर भाग को {number} से भाग देने पर बीच में केवल अज्ञात बचता है।',
      'धनात्मक संख्या से भाग देने पर क्रम नहीं बदलता, इसलिए चिह्न वही रहते हैं।',
    ],
  },
  divideAllPartsAndReverse: {
    en: [
      'Divide by {number} and flip the signs',
      'We divide every part by {number}. It is negative, so both signs flip.',
      '2 is less than 3, but −2 is greater than −3. A negative number reverses the order.',
    ],
    es: [
      'Divide entre {number} e invierte los signos',
      'Dividimos cada parte entre {number}. Es negativo, así que los dos signos se invierten.',
      '2 es menor que 3, pero −2 es mayor que −3. Un negativo invierte el orden.',
    ],
    zh: [
      '除以 {number}，不等号变向',
      '每一部分都除以 {number}。它是负数，所以两个不等号都要变向。',
      '2 小于 3，但 −2 大于 −3。负数会颠倒大小顺序。',
    ],
    hi: [
      '{number} से भाग दें और चिह्न पलटें',
      'हर भाग को {number} से भाग देते हैं। यह ऋणात्मक है, इसलिए दोनों चिह्न पलट जाते हैं।',
      '2, 3 से छोटा है, पर −2, −3 से बड़ा है। ऋणात्मक संख्या क्रम उलट देती है।',
    ],
  },
  splitDoubleInequality: {
    en: [
      'Write it as two inequalities',
      'A double inequality says two things at once, and both must be true.',
      'We solve each one, and keep the numbers that work for both.',
    ],
    es: [
      'Escríbela como dos inecuaciones',
      'Una desigualdad doble dice dos cosas a la vez, y ambas deben cumplirse.',
      'Resolvemos cada una y nos quedamos con los números que cumplen las dos.',
    ],
    zh: [
      '拆成两个不等式',
      '连不等式同时说了两件事，两个都要成立。',
      '分别求解，再取同时满足两个不等式的数。',
    ],
    hi: [
      'इसे दो असमिकाओं में लिखें',
      'दोहरी असमिका एक साथ दो बातें कहती है, और दोनों सही होनी चाहिए।',
      'दोनों को हल करके वे संख्याएँ रखते हैं जो दोनों में सही बैठें।',
    ],
  },
  intersectParts: {
    en: [
      'Keep what the parts share',
      'A number must work for every part. That leaves: {result}.',
      'On a number line, this is where the shaded pieces overlap.',
    ],
    es: [
      'Quédate con lo común',
      'Un número debe cumplir todas las partes. Queda: {result}.',
      'En la recta numérica, es donde se superponen los tramos sombreados.',
    ],
    zh: [
      '取公共部分',
      '一个数要同时满足每一部分，结果是：{result}。',
      '在数轴上，就是各部分重叠的地方。',
    ],
    hi: [
      'साझा भाग रखें',
      'संख्या को हर भाग में सही बैठना चाहिए। इससे बचता है: {result}।',
      'संख्या रेखा पर यह वह जगह है जहाँ छायांकित हिस्से एक-दूसरे पर आते हैं।',
    ],
  },
  uniteParts: {
    en: [
      'Join the parts',
      'A number only has to work for one part. Together they give: {result}.',
      'On a number line, this is everything that is shaded at least once.',
    ],
    es: [
      'Une las partes',
      'A un número le basta cumplir una parte. Juntas dan: {result}.',
      'En la recta numérica, es todo lo sombreado al menos una vez.',
    ],
    zh: [
      '把各部分合起来',
      '一个数只要满足其中一部分就行，合起来是：{result}。',
      '在数轴上，就是至少被涂过一次的所有地方。',
    ],
    hi: [
      'भागों को मिलाएँ',
      'संख्या का किसी एक भाग में सही बैठना काफ़ी है। मिलाकर मिलता है: {result}।',
      'संख्या रेखा पर यह वह सब है जो कम से कम एक बार छायांकित है।',
    ],
  },
  drawNumberLine: {
    en: [
      'Show it on a number line',
      'The shaded part holds every solution. A filled dot is included, and an open dot is not.',
      'An inequality usually has endlessly many solutions, so a picture shows them best.',
    ],
    es: [
      'Represéntalo en la recta numérica',
      'La parte sombreada tiene todas las soluciones. Un punto relleno se incluye y uno hueco no.',
      'Una inecuación suele tener infinitas soluciones, y un dibujo las muestra mejor.',
    ],
    zh: [
      '在数轴上表示',
      '涂色部分就是所有的解。实心点包括在内，空心点不包括。',
      '不等式通常有无数个解，画图最清楚。',
    ],
    hi: [
      'संख्या रेखा पर दिखाएँ',
      'छायांकित भाग में सभी हल हैं। भरा बिंदु शामिल है, खाली बिंदु नहीं।',
      'असमिका के अक्सर अनगिनत हल होते हैं, इसलिए चित्र से वे सबसे साफ़ दिखते हैं।',
    ],
  },
  writeIntervals: {
    en: [
      'Write it in interval notation',
      'A square bracket includes its end point, and a round one leaves it out.',
      'Infinity is not a number that we can reach, so it always gets a round bracket.',
    ],
    es: [
      'Escríbelo como intervalo',
      'Un corchete incluye el extremo y un paréntesis lo deja fuera.',
      'El infinito no es un número que se alcance, así que siempre lleva paréntesis.',
    ],
    zh: [
      '用区间表示',
      '方括号表示包括端点，圆括号表示不包括。',
      '无穷大不是能取到的数，所以总是用圆括号。',
    ],
    hi: [
      'अंतराल संकेतन में लिखें',
      'बड़ा कोष्ठक सिरे को शामिल करता है, और छोटा कोष्ठक नहीं।',
      'अनंत कोई पहुँचने योग्य संख्या नहीं है, इसलिए उसके साथ हमेशा छोटा कोष्ठक आता है।',
    ],
  },
  computeParts: {
    en: [
      'Work out each part',
      'That leaves {result}.',
      'We do the arithmetic on the left, in the middle and on the right.',
    ],
    es: [
      'Calcula cada parte',
      'Queda {result}.',
      'Hacemos las cuentas a la izquierda, en el centro y a la derecha.',
    ],
    zh: ['算出每一部分', '得到 {result}。', '左边、中间、右边分别计算。'],
    hi: ['हर भाग हल करें', 'इससे {result} बचता है।', 'बाएँ, बीच में और दाएँ, तीनों जगह गणना करते हैं।'],
  },
  writeAscending: {
    en: [
      'Write it from small to large',
      'Read from the other end, this is {result}.',
      'Putting the smaller number first matches the order on a number line.',
    ],
    es: [
      'Escríbelo de menor a mayor',
      'Leído desde el otro extremo, es {result}.',
      'Poner primero el número menor sigue el orden de la recta numérica.',
    ],
    zh: ['从小到大写', '从另一头读，就是 {result}。', '把较小的数写在前面，和数轴上的顺序一致。'],
    hi: [
      'छोटे से बड़े क्रम में लिखें',
      'दूसरे सिरे से पढ़ने पर यह {result} है।',
      'छोटी संख्या पहले लिखना संख्या रेखा के क्रम से मेल खाता है।',
    ],
  },
  roundEndpoints: {
    en: [
      'Round the endpoints',
      'Rounding gives {result}.',
      'Rounded endpoints are easier to place on a number line, but only the exact ones decide which numbers are solutions.',
    ],
    es: [
      'Redondea los extremos',
      'Al redondear obtenemos {result}.',
      'Los extremos redondeados son más fáciles de ubicar en la recta numérica, pero solo los exactos deciden qué números son soluciones.',
    ],
    zh: [
      '端点取近似值',
      '取近似值得 {result}。',
      '近似值更容易在数轴上标出，但哪些数是解要由准确的端点决定。',
    ],
    hi: [
      'सिरों को पूर्णांकित करें',
      'पूर्णांकित करने पर {result} मिलता है।',
      'पूर्णांकित सिरे संख्या रेखा पर दिखाना आसान है, पर कौन-सी संख्याएँ हल हैं, यह सटीक सिरों से ही तय होता है।',
    ],
  },
  readIntervals: {
    en: [
      'Write each interval as an inequality',
      'A square bracket includes its endpoint, and a round one leaves it out.',
      'An interval is the set of numbers between its endpoints. Infinity is never included.',
    ],
    es: [
      'Escribe cada intervalo como desigualdad',
      'Un corchete incluye su extremo y un paréntesis lo excluye.',
      'Un intervalo es el conjunto de los números entre sus extremos. El infinito nunca se incluye.',
    ],
    zh: [
      '把区间写成不等式',
      '方括号包含端点，圆括号不包含端点。',
      '区间是两个端点之间所有数的集合。无穷大不包含在内。',
    ],
    hi: [
      'हर अंतराल को असमिका में लिखें',
      'बड़ा कोष्ठक अपने सिरे को शामिल करता है, और छोटा कोष्ठक नहीं करता।',
      'अंतराल उसके सिरों के बीच की संख्याओं का समुच्चय है। अनंत कभी शामिल नहीं होता।',
    ],
  },
  listIntegers: {
    en: [
      'Pick the integers',
      'Of these numbers, the problem asks for: {result}.',
      'An inequality has many solutions. Here only certain integers among them count.',
    ],
    es: [
      'Elige los enteros',
      'De estos números, el problema pide: {result}.',
      'Una desigualdad tiene muchas soluciones. Aquí solo cuentan ciertos enteros.',
    ],
    zh: [
      '找出整数',
      '在这些数中，题目要的是：{result}。',
      '不等式有很多解，这里只取其中符合要求的整数。',
    ],
    hi: [
      'पूर्णांक चुनें',
      'इन संख्याओं में से सवाल में ये माँगी गई हैं: {result}।',
      'असमिका के कई हल होते हैं। यहाँ उनमें से कुछ पूर्णांक ही गिने जाते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
