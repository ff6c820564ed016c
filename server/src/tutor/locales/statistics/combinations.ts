import type { RuleText } from '../rule-text';

export const COMBINATION_TEXT = {
  defineSmallFactorial: {
    en: [
      'Use the value of {number}!',
      '{number} factorial is 1.',
      'There is exactly one way to arrange one thing, or no things at all.',
    ],
    es: [
      'Usa el valor de {number}!',
      '{number} factorial es 1.',
      'Hay una sola manera de ordenar una cosa, o ninguna.',
    ],
    zh: ['{number}! 的值', '{number} 的阶乘是 1。', '排列一个或零个物体，只有一种方法。'],
    hi: [
      '{number}! का मान रखें',
      '{number} का क्रमगुणित 1 है।',
      'एक या शून्य चीज़ों को सजाने का एक ही तरीका है।',
    ],
  },
  expandFactorial: {
    en: [
      'Write out the factorial',
      '{number} factorial means we multiply every whole number from {number} down to 1.',
      'It counts the ways to put {number} different things in order.',
    ],
    es: [
      'Desarrolla el factorial',
      '{number} factorial es el producto de los enteros desde {number} hasta 1.',
      'Cuenta las formas de ordenar {number} cosas distintas.',
    ],
    zh: [
      '展开阶乘',
      '{number} 的阶乘就是从 {number} 一直乘到 1。',
      '它是 {number} 个不同物体的排列数。',
    ],
    hi: [
      'क्रमगुणित खोलें',
      '{number} का क्रमगुणित यानी {number} से 1 तक की सभी संख्याओं का गुणनफल।',
      'यह {number} अलग चीज़ों को क्रम में रखने के तरीके गिनता है।',
    ],
  },
  multiplyDown: {
    en: [
      'Multiply down to 1',
      'The product of the numbers from {number} down to 1 is {result}.',
      'Keep a running product, one factor at a time.',
    ],
    es: [
      'Multiplica hasta llegar a 1',
      'El producto de los números de {number} a 1 es {result}.',
      'Multiplica de factor en factor.',
    ],
    zh: ['依次相乘', '从 {number} 乘到 1，得 {result}。', '一个一个地乘下去。'],
    hi: ['1 तक गुणा करें', '{number} से 1 तक का गुणनफल {result} है।', 'एक-एक करके गुणा करते जाओ।'],
  },
  cancelFactorial: {
    en: [
      'Cancel {bottom}!',
      'The factors from {bottom} down to 1 are both above and below the bar, so they cancel.',
      '{top} factorial ends with all the factors of {bottom} factorial. Cancelling first keeps the numbers small.',
    ],
    es: [
      'Cancela {bottom}!',
      'Los factores de {bottom} a 1 están arriba y abajo, así que se cancelan.',
      '{top} factorial contiene todos los factores de {bottom} factorial. Cancelar primero evita números grandes.',
    ],
    zh: [
      '约去 {bottom}!',
      '从 {bottom} 到 1 的因数，分子分母都有，可以约去。',
      '{top} 的阶乘包含 {bottom} 的阶乘，先约分，数就小了。',
    ],
    hi: [
      '{bottom}! काटें',
      '{bottom} से 1 तक के गुणनखंड ऊपर और नीचे दोनों में हैं, इसलिए कट जाते हैं।',
      '{top} के क्रमगुणित में {bottom} का क्रमगुणित शामिल है। पहले काटने से संख्याएँ छोटी रहती हैं।',
    ],
  },
  multiplyRemaining: {
    en: [
      'Multiply what is left',
      'These factors make {result}.',
      'Keep a running product, one factor at a time.',
    ],
    es: [
      'Multiplica lo que queda',
      'Estos factores dan {result}.',
      'Multiplica de factor en factor.',
    ],
    zh: ['把剩下的相乘', '这些因数的积是 {result}。', '一个一个地乘下去。'],
    hi: ['बचे गुणनखंड गुणा करें', 'इनका गुणनफल {result} है।', 'एक-एक करके गुणा करते जाओ।'],
  },
  useCombinations: {
    en: [
      'Use the combination formula',
      'We choose {chosenCount} of {itemCount} and leave {restCount}. Order does not matter, so we divide by the factorials of both groups.',
      'The formula is n! divided by r!(n − r)!. Dividing removes the different orders of the same choice.',
    ],
    es: [
      'Usa la fórmula de combinaciones',
      'Elegimos {chosenCount} de {itemCount} y quedan {restCount}. El orden no importa, así que dividimos entre los factoriales de ambos grupos.',
      'La fórmula es n! entre r!(n − r)!. Al dividir quitamos los órdenes repetidos.',
    ],
    zh: [
      '用组合数公式',
      '从 {itemCount} 个中选 {chosenCount} 个，剩 {restCount} 个。不计顺序，所以除以这两个数的阶乘。',
      '公式是 n! 除以 r!(n − r)!，除法去掉了同一种选法的不同顺序。',
    ],
    hi: [
      'संचय का सूत्र लगाएँ',
      '{itemCount} में से {chosenCount} चुनते हैं और {restCount} बचते हैं। क्रम मायने नहीं रखता, इसलिए दोनों के क्रमगुणित से भाग देते हैं।',
      'सूत्र है n! भाग r!(n − r)!। भाग से एक ही चुनाव के अलग क्रम हट जाते हैं।',
    ],
  },
  usePermutations: {
    en: [
      'Use the permutation formula',
      'We arrange {chosenCount} of {itemCount} in order, so we divide only by the factorial of the {restCount} left over.',
      'The formula is n! divided by (n − r)!. Each position has one choice fewer than the one before.',
    ],
    es: [
      'Usa la fórmula de variaciones',
      'Ordenamos {chosenCount} de {itemCount}, así que solo dividimos entre el factorial de los {restCount} que sobran.',
      'La fórmula es n! entre (n − r)!. Cada puesto tiene una opción menos que el anterior.',
    ],
    zh: [
      '用排列数公式',
      '从 {itemCount} 个中取 {chosenCount} 个排列，只除以剩下 {restCount} 个的阶乘。',
      '公式是 n! 除以 (n − r)!，每个位置都比前一个少一种选择。',
    ],
    hi: [
      'क्रमचय का सूत्र लगाएँ',
      '{itemCount} में से {chosenCount} को क्रम में रखते हैं, इसलिए केवल बचे {restCount} के क्रमगुणित से भाग देते हैं।',
      'सूत्र है n! भाग (n − r)!। हर स्थान पर पिछले से एक विकल्प कम होता है।',
    ],
  },
  arrangeItems: {
    en: [
      'Count the orders',
      'There are {itemCount} choices for the first place, one fewer for the next, and so on. That is {itemCount} factorial.',
      'Each choice leaves one item fewer, and the numbers of choices multiply.',
    ],
    es: [
      'Cuenta los órdenes',
      'Hay {itemCount} opciones para el primer lugar, una menos para el siguiente, y así sucesivamente. Eso es {itemCount} factorial.',
      'Cada elección deja un elemento menos, y los números de opciones se multiplican.',
    ],
    zh: [
      '数排列的种数',
      '第一个位置有 {itemCount} 种选法，下一个少一种，依此类推，共 {itemCount} 的阶乘种。',
      '每选一个就少一个，各步的选法数相乘。',
    ],
    hi: [
      'क्रम गिनें',
      'पहले स्थान के लिए {itemCount} विकल्प हैं, अगले के लिए एक कम, और इसी तरह आगे। यह {itemCount} का क्रमगुणित है।',
      'हर चुनाव के बाद एक वस्तु कम बचती है, और विकल्पों की संख्याएँ गुणा होती हैं।',
    ],
  },
  arrangeRepeatedItems: {
    en: [
      'Divide out the repeats',
      'There are {itemCount} letters. We divide by the orders of each repeated letter: {repeats}.',
      'Swapping two equal letters does not make a new arrangement.',
    ],
    es: [
      'Divide entre las repeticiones',
      'Hay {itemCount} letras. Dividimos entre los órdenes de cada letra repetida: {repeats}.',
      'Intercambiar dos letras iguales no da una ordenación nueva.',
    ],
    zh: [
      '除去重复的排列',
      '共有 {itemCount} 个字母。再除以每个重复字母的排列数：{repeats}。',
      '交换两个相同的字母，不会得到新的排列。',
    ],
    hi: [
      'दोहराव से भाग दें',
      'कुल {itemCount} अक्षर हैं। हर दोहराए अक्षर के क्रमों से भाग देते हैं: {repeats}।',
      'दो एक जैसे अक्षरों को बदलने से नई व्यवस्था नहीं बनती।',
    ],
  },
  countSubsets: {
    en: [
      'Decide for each element',
      'Each element is either in a subset or not. That is 2 choices per element, or 2 to the power {itemCount}.',
      'The count includes the empty set and the whole set.',
    ],
    es: [
      'Decide con cada elemento',
      'Cada uno de los {itemCount} elementos está o no está en el subconjunto, así que multiplicamos esa cantidad de doses.',
      'La cuenta incluye el conjunto vacío y el conjunto completo.',
    ],
    zh: [
      '逐个考虑每个元素',
      '{itemCount} 个元素中的每一个都有取或不取两种可能，所以把这么多个 2 相乘。',
      '其中包括空集和集合本身。',
    ],
    hi: [
      'हर अवयव के लिए तय करें',
      '{itemCount} अवयवों में से हर एक उपसमुच्चय में होता है या नहीं, इसलिए उतनी बार 2 का गुणा करते हैं।',
      'इस गिनती में रिक्त समुच्चय और पूरा समुच्चय भी शामिल हैं।',
    ],
  },
  substituteCounts: {
    en: [
      'Put in the counts',
      'We replace each count by its value and get {expression}.',
      'What is left is ordinary arithmetic.',
    ],
    es: [
      'Sustituye los valores',
      'Sustituimos cada número combinatorio por su valor y obtenemos {expression}.',
      'Lo que queda es aritmética corriente.',
    ],
    zh: [
      '代入各值',
      '把每个排列数或组合数换成它的值，得到 {expression}。',
      '剩下的就是普通的四则运算。',
    ],
    hi: [
      'मान रखें',
      'हर गिनती की जगह उसका मान रखने पर {expression} मिलता है।',
      'अब केवल साधारण अंकगणित बचा है।',
    ],
  },
} satisfies Record<string, RuleText>;
