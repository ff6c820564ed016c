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
  absoluteValueWithin: {
    en: [
      'Write it without the bars',
      'The distance from 0 is limited by {value}, so the inside lies between {value} and its opposite.',
      'Absolute value is distance from 0. A small distance means staying close to 0 on both sides.',
    ],
    es: [
      'Escríbela sin las barras',
      'La distancia al 0 está limitada por {value}, así que el interior está entre {value} y su opuesto.',
      'El valor absoluto es la distancia al 0. Una distancia pequeña significa quedarse cerca del 0 por ambos lados.',
    ],
    zh: [
      '去掉绝对值符号',
      '到 0 的距离受 {value} 限制，所以里面的式子在 {value} 和它的相反数之间。',
      '绝对值是到 0 的距离。距离小，就是在 0 两侧的附近。',
    ],
    hi: [
      'रेखाओं के बिना लिखें',
      '0 से दूरी {value} तक सीमित है, इसलिए अंदर का मान {value} और उसके विपरीत के बीच है।',
      'निरपेक्ष मान 0 से दूरी है। कम दूरी का अर्थ है दोनों ओर 0 के पास रहना।',
    ],
  },
  absoluteValueBeyond: {
    en: [
      'Split into two cases',
      'The inside must be far from 0: out past {value} on the right, or past its opposite on the left.',
      'Absolute value is distance from 0, and we can move away from 0 in two directions.',
    ],
    es: [
      'Separa en dos casos',
      'El interior debe estar lejos del 0: más allá de {value} por la derecha, o de su opuesto por la izquierda.',
      'El valor absoluto es la distancia al 0, y podemos alejarnos del 0 en dos direcciones.',
    ],
    zh: [
      '分两种情况',
      '里面的式子要离 0 较远：在 {value} 的右边，或者在它的相反数的左边。',
      '绝对值是到 0 的距离，远离 0 有两个方向。',
    ],
    hi: [
      'दो स्थितियों में बाँटें',
      'अंदर का मान 0 से दूर होना चाहिए: दाईं ओर {value} से आगे, या बाईं ओर उसके विपरीत से आगे।',
      'निरपेक्ष मान 0 से दूरी है, और 0 से दो दिशाओं में दूर जा सकते हैं।',
    ],
  },
  compareWithNegative: {
    en: [
      'Look at the signs',
      'An absolute value is never negative, so it is always greater than {value}.',
      'Absolute value is a distance, and a distance is 0 or more.',
    ],
    es: [
      'Fíjate en los signos',
      'Un valor absoluto nunca es negativo, así que siempre es mayor que {value}.',
      'El valor absoluto es una distancia, y una distancia vale 0 o más.',
    ],
    zh: [
      '观察符号',
      '绝对值不会是负数，所以它总是大于 {value}。',
      '绝对值是距离，距离总是大于或等于 0。',
    ],
    hi: [
      'चिह्न देखें',
      'निरपेक्ष मान कभी ऋणात्मक नहीं होता, इसलिए वह हमेशा {value} से बड़ा है।',
      'निरपेक्ष मान एक दूरी है, और दूरी 0 या उससे अधिक होती है।',
    ],
  },
  compareWithZero: {
    en: [
      'Look at the signs',
      'An absolute value is a distance, so it is always 0 or more, and never less than 0.',
      'Absolute value is a distance, and a distance is 0 or more.',
    ],
    es: [
      'Fíjate en los signos',
      'Un valor absoluto es una distancia, así que siempre es 0 o más, y nunca menor que 0.',
      'El valor absoluto es una distancia, y una distancia vale 0 o más.',
    ],
    zh: [
      '观察符号',
      '绝对值表示距离，总是大于或等于 0，不会小于 0。',
      '绝对值是距离，距离总是大于或等于 0。',
    ],
    hi: [
      'चिह्न देखें',
      'निरपेक्ष मान एक दूरी है, इसलिए यह हमेशा 0 या अधिक होता है, 0 से कम कभी नहीं।',
      'निरपेक्ष मान एक दूरी है, और दूरी 0 या उससे अधिक होती है।',
    ],
  },
  combineFractions: {
    en: [
      'Write the left side as one fraction',
      'We use a common denominator and combine the numerators.',
      'We do not multiply by the denominator: it might be negative, and that would flip the sign.',
    ],
    es: [
      'Escribe el lado izquierdo como una fracción',
      'Usamos un común denominador y juntamos los numeradores.',
      'No multiplicamos por el denominador: podría ser negativo e invertiría el signo.',
    ],
    zh: [
      '把左边合成一个分式',
      '先通分，再合并分子。',
      '不能直接乘分母：它可能是负数，会改变不等号的方向。',
    ],
    hi: [
      'बाएँ पक्ष को एक भिन्न बनाएँ',
      'समान हर लेकर अंशों को मिलाते हैं।',
      'हर से गुणा नहीं करते: वह ऋणात्मक हो सकता है, जिससे चिह्न पलट जाएगा।',
    ],
  },
  factorFraction: {
    en: [
      'Factor the top and the bottom',
      'The factors show where the fraction is 0 or undefined.',
      'The sign of the whole fraction follows from the signs of its factors.',
    ],
    es: [
      'Factoriza arriba y abajo',
      'Los factores muestran dónde la fracción vale 0 o no está definida.',
      'El signo de toda la fracción depende de los signos de sus factores.',
    ],
    zh: [
      '分子、分母分解因式',
      '从因式可以看出分式在哪里等于 0 或没有意义。',
      '整个分式的符号由各因式的符号决定。',
    ],
    hi: [
      'अंश और हर के गुणनखंड करें',
      'गुणनखंडों से दिखता है कि भिन्न कहाँ 0 या अपरिभाषित है।',
      'पूरी भिन्न का चिह्न उसके गुणनखंडों के चिह्नों से तय होता है।',
    ],
  },
  findCriticalPoints: {
    en: [
      'Find where the sign can change',
      'The left side is 0 or undefined at {values}. These points cut the number line into intervals.',
      'Between two of these points, the expression keeps the same sign. For a quadratic that does not factor, the quadratic formula gives them.',
    ],
    es: [
      'Halla dónde puede cambiar el signo',
      'El lado izquierdo vale 0 o no está definido en {values}. Estos puntos dividen la recta en intervalos.',
      'Entre dos de estos puntos, la expresión conserva el signo. Si una cuadrática no se factoriza, los da la fórmula cuadrática.',
    ],
    zh: [
      '找出可能变号的点',
      '左边在 {values} 处等于 0 或没有意义。这些点把数轴分成几段。',
      '在相邻两点之间，式子的符号不变。不能分解的二次式用求根公式求这些点。',
    ],
    hi: [
      'चिह्न बदलने के बिंदु खोजें',
      '{values} पर बायाँ पक्ष 0 या अपरिभाषित है। ये बिंदु संख्या रेखा को अंतरालों में बाँटते हैं।',
      'ऐसे दो बिंदुओं के बीच व्यंजक का चिह्न नहीं बदलता। गुणनखंड न होने पर ये बिंदु द्विघात सूत्र से मिलते हैं।',
    ],
  },
  testIntervals: {
    en: [
      'Test a number in each interval',
      'We try one number from each interval and note the sign of the left side.',
      'The sign is the same across a whole interval, so one test is enough for it.',
    ],
    es: [
      'Prueba un número en cada intervalo',
      'Probamos un número de cada intervalo y anotamos el signo del lado izquierdo.',
      'El signo es el mismo en todo el intervalo, así que basta una prueba.',
    ],
    zh: [
      '在每一段取一个数试一试',
      '在每一段里取一个数，记下左边的符号。',
      '同一段内符号相同，所以试一个数就够了。',
    ],
    hi: [
      'हर अंतराल में एक संख्या जाँचें',
      'हर अंतराल से एक संख्या लेकर बाएँ पक्ष का चिह्न लिखते हैं।',
      'पूरे अंतराल में चिह्न एक ही रहता है, इसलिए एक जाँच काफ़ी है।',
    ],
  },
  testAnyNumber: {
    en: [
      'Test one number',
      'The left side is never 0, so its sign never changes. One test tells us the sign everywhere.',
      'A quadratic with a negative discriminant has no real root, so its graph stays on one side of the x-axis.',
    ],
    es: [
      'Prueba un número',
      'El lado izquierdo nunca vale 0, así que su signo no cambia. Una prueba nos da el signo en todas partes.',
      'Una cuadrática con discriminante negativo no tiene raíces reales, y su gráfica queda a un lado del eje x.',
    ],
    zh: [
      '取一个数试一试',
      '左边永远不等于 0，所以符号不会变。试一个数就知道了。',
      '判别式为负的二次式没有实数根，图象始终在 x 轴的同一侧。',
    ],
    hi: [
      'एक संख्या जाँचें',
      'बायाँ पक्ष कभी 0 नहीं होता, इसलिए उसका चिह्न नहीं बदलता। एक जाँच से हर जगह का चिह्न पता चल जाता है।',
      'ऋणात्मक विविक्तकर वाले द्विघात का कोई वास्तविक मूल नहीं होता, इसलिए उसका आलेख x-अक्ष के एक ही ओर रहता है।',
    ],
  },
  selectIntervals: {
    en: [
      'Keep the intervals with the right sign',
      'The sign that we need gives: {result}.',
      'A point where the expression is 0 counts only with "or equal to". A point where it is undefined never counts.',
    ],
    es: [
      'Elige los intervalos con el signo pedido',
      'El signo que buscamos da: {result}.',
      'Un punto donde la expresión vale 0 solo cuenta con "o igual". Un punto donde no está definida nunca cuenta.',
    ],
    zh: [
      '选出符号符合的区间',
      '符号符合要求的是：{result}。',
      '式子等于 0 的点，只有带等号时才取；没有意义的点一律不取。',
    ],
    hi: [
      'सही चिह्न वाले अंतराल चुनें',
      'ज़रूरी चिह्न से मिलता है: {result}।',
      'जहाँ व्यंजक 0 है, वह बिंदु केवल "या बराबर" होने पर गिना जाता है। अपरिभाषित बिंदु कभी नहीं गिना जाता।',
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
} satisfies Record<string, RuleText>;
