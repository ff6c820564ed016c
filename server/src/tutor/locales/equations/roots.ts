import type { Localized } from '../../learner';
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
  alwaysPositive: {
    en: [
      'Look at the signs',
      '{expression} is always positive, so it cannot equal {value}.',
      'A positive base gives a positive result with any exponent.',
    ],
    es: [
      'Fíjate en los signos',
      '{expression} siempre es positivo, así que no puede valer {value}.',
      'Una base positiva da un resultado positivo con cualquier exponente.',
    ],
    zh: ['观察符号', '{expression} 总是正数，所以不可能等于 {value}。', '正数的任何次方都是正数。'],
    hi: [
      'चिह्न देखें',
      '{expression} हमेशा धनात्मक होता है, इसलिए यह {value} नहीं हो सकता।',
      'धनात्मक आधार किसी भी घातांक के साथ धनात्मक नतीजा देता है।',
    ],
  },
  splitAbsoluteValue: {
    en: [
      'Split into two cases',
      'What is inside the bars can be {value} or its opposite, so there are two cases.',
      'Absolute value is distance from 0. Both 3 and −3 are 3 away from 0.',
    ],
    es: [
      'Separa en dos casos',
      'Lo que hay entre las barras puede ser {value} o su opuesto, así que hay dos casos.',
      'El valor absoluto es la distancia al 0. Tanto 3 como −3 están a 3 del 0.',
    ],
    zh: [
      '分两种情况',
      '绝对值里面的式子可以是 {value}，也可以是它的相反数，所以有两种情况。',
      '绝对值是到 0 的距离。3 和 −3 到 0 的距离都是 3。',
    ],
    hi: [
      'दो स्थितियों में बाँटें',
      'रेखाओं के अंदर का मान {value} या उसका विपरीत हो सकता है, इसलिए दो स्थितियाँ हैं।',
      'निरपेक्ष मान 0 से दूरी है। 3 और −3 दोनों 0 से 3 दूर हैं।',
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
  cancelRoot: {
    en: [
      'Remove the root',
      'The power undoes the root and leaves {result}.',
      'The square root of 9 is 3, and 3 squared is 9 again. The same happens with any root and its power.',
    ],
    es: [
      'Quita la raíz',
      'La potencia deshace la raíz y deja {result}.',
      'La raíz cuadrada de 9 es 3, y 3 al cuadrado vuelve a ser 9. Pasa lo mismo con cualquier raíz y su potencia.',
    ],
    zh: [
      '去掉根号',
      '乘方抵消了开方，剩下 {result}。',
      '9 的算术平方根是 3，3 的平方又回到 9。其他方根也是这样。',
    ],
    hi: [
      'मूल हटाएँ',
      'घात मूल को काट देती है और {result} बचता है।',
      '9 का वर्गमूल 3 है, और 3 का वर्ग फिर 9 है। हर मूल और उसकी घात के साथ यही होता है।',
    ],
  },
  writeAsRadical: {
    en: [
      'Rewrite the exponent as a root',
      'The bottom of a fractional exponent names a root, and the top names a power.',
      'For example, 8 to the power 2/3 is the cube root of 8, squared, which is 4.',
    ],
    es: [
      'Escribe el exponente como raíz',
      'El denominador de un exponente fraccionario indica la raíz, y el numerador, la potencia.',
      'Por ejemplo, 8 elevado a 2/3 es la raíz cúbica de 8 al cuadrado, que es 4.',
    ],
    zh: [
      '把分数指数写成根式',
      '分数指数的分母表示开几次方，分子表示几次方。',
      '例如 8 的 2/3 次方，就是 8 的立方根再平方，等于 4。',
    ],
    hi: [
      'घातांक को मूल के रूप में लिखें',
      'भिन्न घातांक का हर मूल बताता है और अंश घात।',
      'जैसे 8 की घात 2/3 का अर्थ है 8 के घनमूल का वर्ग, यानी 4।',
    ],
  },
  writeAsFraction: {
    en: [
      'Rewrite the negative exponents',
      'A negative exponent means one over the power.',
      'For example, 2 to the power −3 is 1/8.',
    ],
    es: [
      'Reescribe los exponentes negativos',
      'Un exponente negativo significa uno entre la potencia.',
      'Por ejemplo, 2 elevado a −3 es 1/8.',
    ],
    zh: ['改写负指数', '负指数表示这个幂的倒数。', '例如 2 的 −3 次方是 1/8。'],
    hi: [
      'ऋणात्मक घातांक बदलकर लिखें',
      'ऋणात्मक घातांक का अर्थ है उस घात का व्युत्क्रम।',
      'जैसे 2 की घात −3 का मान 1/8 है।',
    ],
  },
  noteRestrictions: {
    en: [
      'Note the values that are not allowed',
      'A denominator cannot be 0, so {variable} cannot be {values}.',
      'Dividing by 0 has no meaning. If one of these values turns up as an answer, we must reject it.',
    ],
    es: [
      'Anota los valores no permitidos',
      'Un denominador no puede ser 0, así que {variable} no puede valer {values}.',
      'Dividir entre 0 no tiene sentido. Si uno de estos valores sale como respuesta, hay que descartarlo.',
    ],
    zh: [
      '记下不能取的值',
      '分母不能为 0，所以 {variable} 不能取 {values}。',
      '除以 0 没有意义。如果解出这些值，必须舍去。',
    ],
    hi: [
      'वर्जित मान लिखें',
      'हर 0 नहीं हो सकता, इसलिए {variable} का मान {values} नहीं हो सकता।',
      '0 से भाग का कोई अर्थ नहीं। इनमें से कोई मान उत्तर में आए, तो उसे छोड़ना होगा।',
    ],
  },
  factorDenominators: {
    en: [
      'Factor the denominators',
      'Factoring shows which pieces the denominators share.',
      'The least common denominator takes each factor as often as any one denominator has it.',
    ],
    es: [
      'Factoriza los denominadores',
      'Al factorizar vemos qué factores comparten los denominadores.',
      'El mínimo común denominador toma cada factor con su mayor exponente.',
    ],
    zh: [
      '把分母分解因式',
      '分解因式后，就能看出分母有哪些公共部分。',
      '最简公分母取每个因式的最高次幂。',
    ],
    hi: [
      'हरों के गुणनखंड करें',
      'गुणनखंड करने से दिखता है कि हरों में क्या साझा है।',
      'लघुत्तम समान हर में हर गुणनखंड अपनी सबसे बड़ी घात के साथ आता है।',
    ],
  },
  multiplyByDenominator: {
    en: [
      'Multiply every term by {multiplier}',
      '{multiplier} is the common denominator. In each term, the denominator cancels and the remaining factors stay.',
      'Every denominator goes into the common one, so no fraction is left.',
    ],
    es: [
      'Multiplica cada término por {multiplier}',
      '{multiplier} es el común denominador. En cada término se cancela el denominador y quedan los demás factores.',
      'Cada denominador divide al común, así que no queda ninguna fracción.',
    ],
    zh: [
      '每一项都乘 {multiplier}',
      '{multiplier} 是公分母。每一项约去分母，留下其余的因式。',
      '公分母能被每个分母整除，所以不再有分式。',
    ],
    hi: [
      'हर पद को {multiplier} से गुणा करें',
      '{multiplier} समान हर है। प्रत्येक पद में हर कट जाता है और बाकी गुणनखंड बचते हैं।',
      'प्रत्येक हर समान हर को पूरा विभाजित करता है, इसलिए कोई भिन्न नहीं बचती।',
    ],
  },
  crossMultiply: {
    en: [
      'Cross-multiply',
      'The two fractions are equal, so each numerator times the other denominator gives the same product.',
      'This is the same as multiplying both sides by both denominators.',
    ],
    es: [
      'Multiplica en cruz',
      'Las dos fracciones son iguales, así que cada numerador por el otro denominador da el mismo producto.',
      'Es lo mismo que multiplicar ambos lados por los dos denominadores.',
    ],
    zh: ['交叉相乘', '两个分式相等，所以交叉相乘的积也相等。', '这相当于两边同时乘两个分母。'],
    hi: [
      'वज्र गुणा करें',
      'दोनों भिन्न बराबर हैं, इसलिए एक के अंश और दूसरी के हर का गुणनफल बराबर आता है।',
      'यह दोनों पक्षों को दोनों हरों से गुणा करने जैसा है।',
    ],
  },
  writeCommonBase: {
    en: [
      'Write both sides with the same base',
      'Both sides are powers of {base}, so we write them that way.',
      'A power of a power multiplies the exponents, and a product of powers adds them.',
    ],
    es: [
      'Escribe ambos lados con la misma base',
      'Los dos lados son potencias de {base}, así que los escribimos así.',
      'En la potencia de una potencia se multiplican los exponentes, y en un producto se suman.',
    ],
    zh: [
      '两边化为同底数',
      '两边都是 {base} 的幂，把它们写成这种形式。',
      '幂的乘方，指数相乘；同底数幂相乘，指数相加。',
    ],
    hi: [
      'दोनों पक्ष एक ही आधार में लिखें',
      'दोनों पक्ष {base} की घातें हैं, इसलिए उन्हें ऐसे ही लिखते हैं।',
      'घात की घात में घातांक गुणा होते हैं, और घातों के गुणनफल में जुड़ते हैं।',
    ],
  },
  equateExponents: {
    en: [
      'Set the exponents equal',
      'The bases are the same, so the exponents must be equal.',
      'Different exponents on the same base give different results.',
    ],
    es: [
      'Iguala los exponentes',
      'Las bases son iguales, así que los exponentes también deben serlo.',
      'Exponentes distintos con la misma base dan resultados distintos.',
    ],
    zh: ['令指数相等', '底数相同，所以指数一定相等。', '同一个底数，指数不同，结果就不同。'],
    hi: [
      'घातांक बराबर रखें',
      'आधार समान हैं, इसलिए घातांक भी बराबर होंगे।',
      'एक ही आधार पर अलग घातांक अलग नतीजे देते हैं।',
    ],
  },
  bringDownExponents: {
    en: [
      'Bring the exponents down',
      'The logarithm of a power is the exponent times the logarithm of the base.',
      'Also, the logarithm of a product is a sum of logarithms, and the logarithm of its own base is 1.',
    ],
    es: [
      'Baja los exponentes',
      'El logaritmo de una potencia es el exponente por el logaritmo de la base.',
      'Además, el logaritmo de un producto es una suma de logaritmos, y el de su propia base es 1.',
    ],
    zh: [
      '把指数移到前面',
      '幂的对数等于指数乘底数的对数。',
      '另外，积的对数等于对数的和，底数本身的对数是 1。',
    ],
    hi: [
      'घातांक नीचे लाएँ',
      'घात का लघुगणक, घातांक गुणा आधार का लघुगणक होता है।',
      'साथ ही, गुणनफल का लघुगणक लघुगणकों का योग है, और अपने आधार का लघुगणक 1 है।',
    ],
  },
  combineLogarithms: {
    en: [
      'Combine the logarithms',
      'Added logarithms multiply their arguments, subtracted ones divide them, and a number in front becomes an exponent.',
      'Logarithms are exponents, so they follow the exponent rules.',
    ],
    es: [
      'Combina los logaritmos',
      'Al sumar logaritmos se multiplican los argumentos, al restar se dividen, y el número de delante pasa a ser exponente.',
      'Los logaritmos son exponentes, así que siguen las reglas de los exponentes.',
    ],
    zh: [
      '合并对数',
      '对数相加，真数相乘；对数相减，真数相除；前面的系数变成指数。',
      '对数就是指数，所以遵循指数的运算法则。',
    ],
    hi: [
      'लघुगणकों को मिलाएँ',
      'लघुगणक जुड़ें तो संख्याएँ गुणा होती हैं, घटें तो भाग, और आगे की संख्या घातांक बन जाती है।',
      'लघुगणक घातांक ही हैं, इसलिए वे घातांक के नियम मानते हैं।',
    ],
  },
  equateArguments: {
    en: [
      'Set the arguments equal',
      'The logarithms are equal and have the same base, so what is inside them is equal.',
      'Different numbers always have different logarithms.',
    ],
    es: [
      'Iguala los argumentos',
      'Los logaritmos son iguales y tienen la misma base, así que sus argumentos son iguales.',
      'Números distintos siempre tienen logaritmos distintos.',
    ],
    zh: ['令真数相等', '同底的对数相等，所以真数相等。', '不同的数，对数一定不同。'],
    hi: [
      'अंदर के व्यंजक बराबर रखें',
      'लघुगणक बराबर हैं और आधार समान है, इसलिए उनके अंदर के व्यंजक बराबर हैं।',
      'अलग संख्याओं के लघुगणक हमेशा अलग होते हैं।',
    ],
  },
  substituteVariable: {
    en: [
      'Let {name} stand for {expression}',
      'With {name} in place of {expression}, this becomes an equation that we know how to solve.',
      'We solve for the new letter first, and then go back to the original one.',
    ],
    es: [
      'Llama {name} a {expression}',
      'Con {name} en lugar de {expression}, queda una ecuación que sabemos resolver.',
      'Primero hallamos la letra nueva y después volvemos a la original.',
    ],
    zh: [
      '设 {name} 等于 {expression}',
      '用 {name} 代替 {expression}，就变成了我们会解的方程。',
      '先求出新的未知数，再换回原来的未知数。',
    ],
    hi: [
      '{expression} को {name} मानें',
      '{expression} की जगह {name} रखने पर ऐसा समीकरण बनता है जिसे हम हल करना जानते हैं।',
      'पहले नए अक्षर का मान निकालते हैं, फिर मूल चर पर लौटते हैं।',
    ],
  },
  substituteBack: {
    en: [
      'Go back to {variable}',
      '{name} stood for {expression}, so we put that back.',
      'The question asks for the original unknown, so each value gives one more equation to solve.',
    ],
    es: [
      'Vuelve a {variable}',
      '{name} representaba {expression}, así que lo volvemos a poner.',
      'La pregunta pide la incógnita original, así que cada valor da otra ecuación por resolver.',
    ],
    zh: [
      '换回 {variable}',
      '{name} 代表的是 {expression}，现在把它换回来。',
      '题目求的是原来的未知数，所以每个值还要再解一个方程。',
    ],
    hi: [
      '{variable} पर लौटें',
      '{name} का अर्थ {expression} था, इसलिए उसे वापस रखते हैं।',
      'सवाल मूल अज्ञात पूछता है, इसलिए हर मान से एक और समीकरण मिलता है।',
    ],
  },
  substituteValues: {
    en: [
      'Put in the known values',
      'We replace each letter with its value: {values}.',
      'A letter holds the place of a number. Once we know the number, we can write it there.',
    ],
    es: [
      'Sustituye los valores conocidos',
      'Cambiamos cada letra por su valor: {values}.',
      'Una letra guarda el lugar de un número. Cuando lo conocemos, lo escribimos ahí.',
    ],
    zh: [
      '代入已知的值',
      '把字母换成它的值：{values}。',
      '字母代表一个数。知道了这个数，就可以把它写进去。',
    ],
    hi: [
      'ज्ञात मान रखें',
      'हर अक्षर की जगह उसका मान रखते हैं: {values}।',
      'अक्षर किसी संख्या की जगह होता है। संख्या पता हो, तो उसे वहाँ लिख सकते हैं।',
    ],
  },
  isSolution: {
    en: [
      'Compare the sides',
      'This is true, so yes, it is a solution.',
      'A solution is a value that makes every statement of the problem true.',
    ],
    es: [
      'Compara los lados',
      'Esto es verdadero, así que sí es una solución.',
      'Una solución es un valor que hace verdadero cada enunciado del problema.',
    ],
    zh: ['比较两边', '式子成立，所以它是解。', '能使题目中每个式子都成立的值，才是解。'],
    hi: [
      'पक्षों की तुलना करें',
      'यह सही है, इसलिए हाँ, यह हल है।',
      'हल वह मान है जिससे सवाल का हर कथन सही हो जाए।',
    ],
  },
  isNotSolution: {
    en: [
      'Compare the sides',
      '{statement} is false, so no, it is not a solution.',
      'A solution must make every statement of the problem true.',
    ],
    es: [
      'Compara los lados',
      '{statement} es falso, así que no es una solución.',
      'Una solución debe hacer verdadero cada enunciado del problema.',
    ],
    zh: ['比较两边', '{statement} 不成立，所以它不是解。', '解必须使题目中每个式子都成立。'],
    hi: [
      'पक्षों की तुलना करें',
      '{statement} गलत है, इसलिए यह हल नहीं है।',
      'हल से सवाल का हर कथन सही होना चाहिए।',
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
} satisfies Record<string, RuleText>;

export const ANSWER_WORDS = {
  yes: { en: 'Yes', es: 'Sí', zh: '是', hi: 'हाँ' },
  no: { en: 'No', es: 'No', zh: '不是', hi: 'नहीं' },
  identity: { en: 'an identity', es: 'identidad', zh: '恒等式', hi: 'सर्वसमिका' },
  contradiction: { en: 'a contradiction', es: 'contradicción', zh: '矛盾方程', hi: 'विरोधाभास' },
  conditional: {
    en: 'a conditional equation',
    es: 'ecuación condicional',
    zh: '条件等式',
    hi: 'प्रतिबंधित समीकरण',
  },
  noRealSolution: {
    en: 'No real solution',
    es: 'Sin solución real',
    zh: '没有实数解',
    hi: 'कोई वास्तविक हल नहीं',
  },
  oneRealSolution: {
    en: '1 real solution',
    es: '1 solución real',
    zh: '1 个实数解',
    hi: '1 वास्तविक हल',
  },
  twoRealSolutions: {
    en: '2 real solutions',
    es: '2 soluciones reales',
    zh: '2 个实数解',
    hi: '2 वास्तविक हल',
  },
  twoComplexSolutions: {
    en: 'No real solution (2 complex solutions)',
    es: 'Sin solución real (2 soluciones complejas)',
    zh: '没有实数解（有 2 个虚数解）',
    hi: 'कोई वास्तविक हल नहीं (2 सम्मिश्र हल)',
  },
} satisfies Record<string, Localized>;
