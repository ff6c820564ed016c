import type { RuleText } from '../rule-text';

export const ROOT_TEXT = {
  solveCase: {
    en: [
      'Solve {statement}',
      'Now we take {statement} on its own.',
      'A problem that splits into parts is solved one part at a time. We gather the results at the end.',
    ],
    es: [
      'Resuelve {statement}',
      'Ahora tomamos {statement} por separado.',
      'Un problema que se divide en partes se resuelve parte por parte. Al final reunimos los resultados.',
    ],
    zh: [
      '解 {statement}',
      '现在单独来看 {statement}。',
      '问题分成几种情况时，一种一种地解，最后把结果合起来。',
    ],
    hi: [
      '{statement} हल करें',
      'अब {statement} को अलग से लेते हैं।',
      'जो सवाल हिस्सों में बँटता है, उसे एक-एक हिस्सा करके हल करते हैं। अंत में नतीजे इकट्ठे करते हैं।',
    ],
  },
  simplifyValue: {
    en: [
      'Simplify the result',
      'Working this out gives {result}.',
      'The value stays exactly the same. We only write it in its simplest form.',
    ],
    es: [
      'Simplifica el resultado',
      'Al calcularlo obtenemos {result}.',
      'El valor sigue siendo exactamente el mismo. Solo lo escribimos de la forma más simple.',
    ],
    zh: ['化简结果', '算出来是 {result}。', '数值完全不变，只是写成最简形式。'],
    hi: [
      'नतीजे को सरल करें',
      'इसे हल करने पर {result} मिलता है।',
      'मान बिल्कुल वही रहता है। हम उसे बस सबसे सरल रूप में लिखते हैं।',
    ],
  },
  rejectUnequal: {
    en: [
      'Check {value}',
      'With {value} in the original equation, the two sides are not equal. So we reject it.',
      'This is an extraneous solution: one of our steps let it in, but it never solved the original equation.',
    ],
    es: [
      'Comprueba {value}',
      'Con {value} en la ecuación original, los dos lados no son iguales. Así que lo descartamos.',
      'Es una solución extraña: uno de los pasos la introdujo, pero nunca cumplió la ecuación original.',
    ],
    zh: [
      '检验 {value}',
      '把 {value} 代入原方程，两边不相等，所以舍去。',
      '这是增根：它是变形时带进来的，并不满足原方程。',
    ],
    hi: [
      '{value} जाँचें',
      'मूल समीकरण में {value} रखने पर दोनों पक्ष बराबर नहीं आते। इसलिए इसे छोड़ देते हैं।',
      'यह बाह्य हल है: यह किसी चरण से आ गया, पर मूल समीकरण को संतुष्ट नहीं करता।',
    ],
  },
  rejectUndefined: {
    en: [
      'Check {value}',
      'With {value}, part of the original equation is undefined. So we reject it.',
      'We cannot divide by 0 or take an even root of a negative number. A logarithm needs a positive number and a positive base other than 1.',
    ],
    es: [
      'Comprueba {value}',
      'Con {value}, una parte de la ecuación original no está definida. Así que lo descartamos.',
      'No se puede dividir entre 0 ni sacar una raíz par de un negativo. Un logaritmo necesita un número positivo y una base positiva distinta de 1.',
    ],
    zh: [
      '检验 {value}',
      '代入 {value} 后，原方程有一部分没有意义，所以舍去。',
      '分母不能为 0，负数不能开偶次方。对数的真数必须为正，底数必须为正且不等于 1。',
    ],
    hi: [
      '{value} जाँचें',
      '{value} रखने पर मूल समीकरण का एक भाग अपरिभाषित हो जाता है। इसलिए इसे छोड़ देते हैं।',
      '0 से भाग नहीं दे सकते और ऋणात्मक संख्या का सम मूल नहीं ले सकते। लघुगणक के लिए संख्या धनात्मक और आधार 1 से अलग धनात्मक होना चाहिए।',
    ],
  },
  stateSolutions: {
    en: [
      'Write the solution',
      'Putting it all together, we have {result}.',
      'These are all the values that make the original problem true.',
    ],
    es: [
      'Escribe la solución',
      'Al reunirlo todo, tenemos {result}.',
      'Estos son todos los valores que cumplen el problema original.',
    ],
    zh: ['写出解', '合起来，得到 {result}。', '这些就是使原题成立的全部的值。'],
    hi: ['हल लिखें', 'सब मिलाकर हमें {result} मिलता है।', 'ये वे सभी मान हैं जिनसे मूल सवाल सही होता है।'],
  },
  stateNoSolution: {
    en: [
      'Draw the conclusion',
      'No number is left that works, so there is no solution.',
      'Some problems have no solution, and saying so is the full answer.',
    ],
    es: [
      'Saca la conclusión',
      'No queda ningún número que sirva, así que no hay solución.',
      'Algunos problemas no tienen solución, y decirlo es la respuesta completa.',
    ],
    zh: ['得出结论', '没有符合条件的数，所以无解。', '有些题目没有解，说明无解就是完整的答案。'],
    hi: [
      'निष्कर्ष निकालें',
      'कोई संख्या नहीं बची जो सही बैठे, इसलिए कोई हल नहीं है।',
      'कुछ सवालों का कोई हल नहीं होता, और यही बताना पूरा उत्तर है।',
    ],
  },
  neverNegative: {
    en: [
      'Look at the signs',
      'For real numbers, {expression} is never negative, so it cannot equal {value}.',
      'Squares, even roots and absolute values are always 0 or more.',
    ],
    es: [
      'Fíjate en los signos',
      'Con números reales, {expression} nunca es negativo, así que no puede valer {value}.',
      'Los cuadrados, las raíces pares y los valores absolutos siempre valen 0 o más.',
    ],
    zh: [
      '观察符号',
      '在实数范围内，{expression} 不会是负数，所以不可能等于 {value}。',
      '平方、偶次方根和绝对值总是大于或等于 0。',
    ],
    hi: [
      'चिह्न देखें',
      'वास्तविक संख्याओं में {expression} कभी ऋणात्मक नहीं होता, इसलिए यह {value} नहीं हो सकता।',
      'वर्ग, सम मूल और निरपेक्ष मान हमेशा 0 या उससे अधिक होते हैं।',
    ],
  },
  onlyZero: {
    en: [
      'Set the inside equal to 0',
      'The result can only be 0 when {expression} is 0.',
      'Zero is its own opposite, so there is just one case.',
    ],
    es: [
      'Iguala el interior a 0',
      'El resultado solo puede ser 0 cuando {expression} es 0.',
      'El cero es su propio opuesto, así que solo hay un caso.',
    ],
    zh: [
      '令里面的式子等于 0',
      '只有 {expression} 等于 0，结果才是 0。',
      '0 的相反数还是 0，所以只有一种情况。',
    ],
    hi: [
      'अंदर के भाग को 0 रखें',
      'नतीजा तभी 0 होगा जब {expression} 0 हो।',
      'शून्य का विपरीत शून्य ही है, इसलिए एक ही स्थिति है।',
    ],
  },
  translateSentence: {
    en: [
      'Write the sentence as an equation',
      'We call the unknown {variable} and turn the words into symbols.',
      '"Is" becomes the equals sign. Take care with "less than": 3 less than a number is the number minus 3.',
    ],
    es: [
      'Escribe la frase como ecuación',
      'Llamamos {variable} a la incógnita y pasamos las palabras a símbolos.',
      '"Es" se convierte en el signo igual. Ojo con "menos que": 3 menos que un número es el número menos 3.',
    ],
    zh: [
      '把句子写成方程',
      '设未知数为 {variable}，把文字写成符号。',
      '“是”写成等号。注意“比一个数少 3”是这个数减 3。',
    ],
    hi: [
      'वाक्य को समीकरण में लिखें',
      'अज्ञात को {variable} मानकर शब्दों को चिह्नों में बदलते हैं।',
      '"है" बराबर का चिह्न बनता है। ध्यान दें: किसी संख्या से 3 कम का अर्थ है संख्या घटा 3।',
    ],
  },
  showRootsOnGraph: {
    en: [
      'See the solutions on a graph',
      'With everything on one side, the graph meets the horizontal axis exactly at {result}.',
      'On the x-axis the height is 0, which is just what the equation asks for.',
    ],
    es: [
      'Mira las soluciones en la gráfica',
      'Con todo en un lado, la gráfica toca el eje horizontal justo en {result}.',
      'En el eje x la altura es 0, que es justo lo que pide la ecuación.',
    ],
    zh: [
      '在图上看解',
      '把各项移到一边后，图像与横轴正好相交于 {result}。',
      'x 轴上的高度是 0，这正是方程的要求。',
    ],
    hi: [
      'आलेख पर हल देखें',
      'सब कुछ एक ओर रखने पर आलेख क्षैतिज अक्ष से ठीक {result} पर मिलता है।',
      'x-अक्ष पर ऊँचाई 0 होती है, और समीकरण यही माँगता है।',
    ],
  },
  classifyEquation: {
    en: [
      'Name the kind of equation',
      'This kind of equation is called: {kind}.',
      'A conditional equation is true for some numbers, an identity for all of them, and a contradiction for none.',
    ],
    es: [
      'Di qué tipo de ecuación es',
      'Este tipo de ecuación se llama: {kind}.',
      'Una ecuación condicional se cumple para algunos números, una identidad para todos y una contradicción para ninguno.',
    ],
    zh: [
      '判断方程的类型',
      '这种方程叫作：{kind}。',
      '条件等式只对某些数成立，恒等式对所有数成立，矛盾方程对任何数都不成立。',
    ],
    hi: [
      'समीकरण का प्रकार बताएँ',
      'इस तरह के समीकरण को कहते हैं: {kind}।',
      'प्रतिबंधित समीकरण कुछ संख्याओं के लिए सही होता है, सर्वसमिका सबके लिए, और विरोधाभास किसी के लिए नहीं।',
    ],
  },
  takeCommonFactor: {
    en: [
      'Take out the common factor',
      'We write the left side as a product.',
      'Dividing by a factor with the variable could lose solutions, so we factor instead.',
    ],
    es: [
      'Saca el factor común',
      'Escribimos el lado izquierdo como un producto.',
      'Dividir entre un factor con la variable podría hacernos perder soluciones, por eso factorizamos.',
    ],
    zh: ['提取公因式', '把左边写成乘积。', '除以含未知数的因式可能会丢根，所以要提取公因式。'],
    hi: [
      'उभयनिष्ठ गुणनखंड निकालें',
      'बाएँ पक्ष को गुणनफल के रूप में लिखते हैं।',
      'चर वाले गुणनखंड से भाग देने पर हल छूट सकते हैं, इसलिए गुणनखंड करते हैं।',
    ],
  },
  approximateRoots: {
    en: [
      'Approximate with a calculator',
      'As a decimal, that is about {result}.',
      'The exact form is the answer. The decimal shows how large it is.',
    ],
    es: [
      'Aproxima con la calculadora',
      'En decimal, es aproximadamente {result}.',
      'La forma exacta es la respuesta. El decimal muestra su tamaño.',
    ],
    zh: ['用计算器求近似值', '写成小数约是 {result}。', '准确值才是答案，小数能看出它有多大。'],
    hi: [
      'कैलकुलेटर से अनुमान लगाएँ',
      'दशमलव में यह लगभग {result} है।',
      'सटीक रूप ही उत्तर है। दशमलव से उसका आकार पता चलता है।',
    ],
  },
  readDegree: {
    en: [
      'Find the highest degree',
      'No term has a higher degree than {term}, so the degree is {degree}.',
      'The degree of a term is the sum of the exponents of its variables.',
    ],
    es: [
      'Busca el mayor grado',
      'Ningún término tiene mayor grado que {term}, así que el grado es {degree}.',
      'El grado de un término es la suma de los exponentes de sus variables.',
    ],
    zh: [
      '找最高次数',
      '{term} 的次数最高，所以方程的次数是 {degree}。',
      '一项的次数是它所有未知数的指数之和。',
    ],
    hi: [
      'सबसे बड़ी घात देखें',
      'किसी पद की घात {term} से अधिक नहीं है, इसलिए घात {degree} है।',
      'किसी पद की घात उसके चरों के घातांकों का योग है।',
    ],
  },
  writeInRequestedForm: {
    en: [
      'Write the answer in the form asked for',
      'In the form that the problem asks for, this is {result}.',
      'The value stays the same. Only the way we write it changes.',
    ],
    es: [
      'Escribe la respuesta en la forma pedida',
      'En la forma que pide el problema, es {result}.',
      'El valor es el mismo. Solo cambia la forma de escribirlo.',
    ],
    zh: ['按要求的形式写答案', '写成题目要求的形式是 {result}。', '数值不变，只是写法不同。'],
    hi: [
      'उत्तर माँगे गए रूप में लिखें',
      'सवाल में माँगे गए रूप में यह {result} है।',
      'मान वही रहता है। केवल लिखने का तरीका बदलता है।',
    ],
  },
  keepRationalRoots: {
    en: [
      'Keep the rational solutions',
      'The problem asks only for rational solutions. That leaves: {result}.',
      'A rational number is an integer or a fraction of two integers.',
    ],
    es: [
      'Quédate con las soluciones racionales',
      'El problema pide solo las soluciones racionales. Queda: {result}.',
      'Un número racional es un entero o una fracción de dos enteros.',
    ],
    zh: ['保留有理数解', '题目只要求有理数解，剩下：{result}。', '有理数是整数或两个整数的比。'],
    hi: [
      'परिमेय हल रखें',
      'सवाल में केवल परिमेय हल पूछे गए हैं। बचता है: {result}।',
      'परिमेय संख्या कोई पूर्णांक या दो पूर्णांकों की भिन्न होती है।',
    ],
  },
  keepNonRealRoots: {
    en: [
      'Keep the solutions that are not real',
      'The problem asks only for solutions that are not real. That leaves: {result}.',
      'A number that is not real has a part with i.',
    ],
    es: [
      'Quédate con las soluciones no reales',
      'El problema pide solo las soluciones no reales. Queda: {result}.',
      'Un número no real tiene una parte con i.',
    ],
    zh: ['保留虚数解', '题目只要求虚数解，剩下：{result}。', '虚数含有带 i 的部分。'],
    hi: [
      'अवास्तविक हल रखें',
      'सवाल में केवल अवास्तविक हल पूछे गए हैं। बचता है: {result}।',
      'अवास्तविक संख्या में i वाला भाग होता है।',
    ],
  },
  keepRootsInRange: {
    en: [
      'Apply the condition',
      'Only solutions with {condition} count. That leaves: {result}.',
      'The equation can have more solutions than the problem allows.',
    ],
    es: [
      'Aplica la condición',
      'Solo cuentan las soluciones con {condition}. Queda: {result}.',
      'La ecuación puede tener más soluciones de las que permite el problema.',
    ],
    zh: [
      '按条件取舍',
      '只有满足 {condition} 的解才符合题意，剩下：{result}。',
      '方程的解可能比题目允许的多。',
    ],
    hi: [
      'शर्त लगाएँ',
      'केवल {condition} वाले हल गिने जाते हैं। बचता है: {result}।',
      'समीकरण के हल उससे ज़्यादा हो सकते हैं जितने सवाल में मान्य हैं।',
    ],
  },
  roundToFigures: {
    en: [
      'Round the answer',
      'To {count}-figure accuracy, we have {result}.',
      'Significant figures are counted from the first digit that is not 0.',
    ],
    es: [
      'Redondea la respuesta',
      'Contando las cifras significativas hasta {count}, tenemos {result}.',
      'Las cifras significativas se cuentan desde el primer dígito distinto de 0.',
    ],
    zh: [
      '取近似值',
      '保留 {count} 位有效数字，得到 {result}。',
      '有效数字从第一个不是 0 的数字数起。',
    ],
    hi: [
      'उत्तर का सन्निकटन करें',
      '{count} सार्थक अंकों तक हमें {result} मिलता है।',
      'सार्थक अंक पहले शून्येतर अंक से गिने जाते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
