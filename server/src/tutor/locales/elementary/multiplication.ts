import type { RuleText } from '../rule-text';

export const MULTIPLICATION_TEXT = {
  splitByPlace: {
    en: [
      'Split the numbers by place value',
      'We break the numbers into friendly parts and write them along the sides of a rectangle.',
      'The area of the big rectangle is the product. Its small rectangles are easier to work out.',
    ],
    es: [
      'Descompón los números',
      'Separamos los números en partes fáciles y las escribimos en los lados de un rectángulo.',
      'El área del rectángulo grande es el producto. Los pequeños son más fáciles de calcular.',
    ],
    zh: [
      '按数位拆分',
      '把两个数拆成好算的几部分，写在长方形的边上。',
      '大长方形的面积就是积，小长方形的面积更好算。',
    ],
    hi: [
      'स्थानीय मान से तोड़ें',
      'संख्याओं को आसान हिस्सों में तोड़कर आयत की भुजाओं पर लिखते हैं।',
      'बड़े आयत का क्षेत्रफल ही गुणनफल है। छोटे आयत निकालना आसान है।',
    ],
  },
  fillRectangle: {
    en: [
      'Multiply {column} by {row}',
      'For this box, {fact}.',
      'Multiply the front digits, then put the zeros of both numbers on the end.',
    ],
    es: [
      'Multiplica {column} por {row}',
      'En esta casilla, {fact}.',
      'Multiplica las primeras cifras y añade los ceros de los dos números.',
    ],
    zh: ['算 {column} 乘 {row}', '这一格是 {fact}。', '先乘 0 前面的数，再添上两个数末尾的 0。'],
    hi: [
      '{column} को {row} से गुणा करें',
      'इस खाने में {fact}।',
      'पहले आगे के अंक गुणा करो, फिर दोनों संख्याओं के शून्य लगा दो।',
    ],
  },
  collectParts: {
    en: [
      'Collect the boxes',
      'Together the boxes make the whole rectangle, so we write them as one sum.',
      'Every part of one number has now been multiplied by every part of the other.',
    ],
    es: [
      'Reúne las casillas',
      'Juntas forman todo el rectángulo, así que las escribimos como una suma.',
      'Ya multiplicamos cada parte de un número por cada parte del otro.',
    ],
    zh: [
      '把各格合起来',
      '这些格子合起来就是整个长方形，写成一个加法算式。',
      '一个数的每一部分都和另一个数的每一部分乘过了。',
    ],
    hi: [
      'सभी खाने इकट्ठा करें',
      'सारे खाने मिलकर पूरा आयत बनाते हैं, इसलिए उन्हें जोड़ के रूप में लिखते हैं।',
      'एक संख्या का हर हिस्सा दूसरी के हर हिस्से से गुणा हो चुका है।',
    ],
  },
  addParts: {
    en: [
      'Add the partial products',
      'We add the parts in columns and get {result}.',
      'Each part is only a piece of the product. Their total is the whole product.',
    ],
    es: [
      'Suma los productos parciales',
      'Sumamos las partes en columnas y obtenemos {result}.',
      'Cada parte es un trozo del producto. Su total es el producto completo.',
    ],
    zh: [
      '把各部分的积相加',
      '对齐数位相加，得到 {result}。',
      '每一部分只是积的一块，加起来才是整个积。',
    ],
    hi: [
      'आंशिक गुणनफल जोड़ें',
      'हिस्सों को स्तंभों में जोड़ने पर {result} मिलता है।',
      'हर हिस्सा गुणनफल का एक टुकड़ा है। सबका योग पूरा गुणनफल है।',
    ],
  },
  stackFactors: {
    en: [
      'Stack the numbers',
      'We write {top} above {bottom}, and multiply by the bottom digits from right to left.',
      'Each digit of the bottom number gives one row of the working.',
    ],
    es: [
      'Coloca los números',
      'Escribimos {top} encima de {bottom} y multiplicamos por las cifras de abajo, de derecha a izquierda.',
      'Cada cifra del número de abajo da una fila.',
    ],
    zh: [
      '列竖式',
      '把 {top} 写在 {bottom} 上面，从右往左用下面的每一位去乘。',
      '下面的数每一位算出一行。',
    ],
    hi: [
      'संख्याएँ ऊपर-नीचे लिखें',
      '{top} के नीचे {bottom} लिखते हैं और नीचे के अंकों से दाएँ से बाएँ गुणा करते हैं।',
      'नीचे की संख्या के हर अंक से एक पंक्ति बनती है।',
    ],
  },
  ignorePoints: {
    en: [
      'Set the decimal points aside',
      'First we multiply the whole numbers {top} and {bottom}. The point comes back at the end.',
      'The digits of the product are the same wherever the points are.',
    ],
    es: [
      'Deja los puntos para después',
      'Primero multiplicamos los enteros {top} y {bottom}. El punto se pone al final.',
      'Las cifras del producto son las mismas, estén donde estén los puntos.',
    ],
    zh: [
      '先不看小数点',
      '先按整数算 {top} 乘 {bottom}，最后再点小数点。',
      '小数点的位置不影响积的各位数字。',
    ],
    hi: [
      'दशमलव बिंदु अभी छोड़ दें',
      'पहले पूर्ण संख्याओं {top} और {bottom} को गुणा करते हैं। बिंदु अंत में लगाएँगे।',
      'बिंदु कहीं भी हो, गुणनफल के अंक वही रहते हैं।',
    ],
  },
  startRow: {
    en: [
      'Start the row for {part}',
      'The bottom digit {digit} stands for {part}, so we first write {zeros} at the right of this row.',
      'The zeros move the row left, into the places where it belongs.',
    ],
    es: [
      'Empieza la fila de {part}',
      'La cifra {digit} de abajo vale {part}, así que primero escribimos {zeros} a la derecha de esta fila.',
      'Los ceros mueven la fila a la izquierda, al lugar que le corresponde.',
    ],
    zh: [
      '开始乘 {part}',
      '下面的 {digit} 表示 {part}，所以先在这一行右边写 {zeros}。',
      '这些 0 用来占位，让得数对齐正确的数位。',
    ],
    hi: [
      '{part} की पंक्ति शुरू करें',
      'नीचे के अंक {digit} का मान {part} है, इसलिए इस पंक्ति में पहले दाईं ओर {zeros} लिखते हैं।',
      'शून्य पंक्ति को बाईं ओर सही स्थान पर खिसका देते हैं।',
    ],
  },
  multiplyDigit: {
    en: [
      'Multiply {digit} by {multiplier}',
      '{fact}. We write {written}.',
      'Multiply first, then add any digit that was carried.',
    ],
    es: [
      'Multiplica {digit} por {multiplier}',
      '{fact}. Escribimos {written}.',
      'Primero multiplica y luego suma lo que llevabas.',
    ],
    zh: ['算 {digit} 乘 {multiplier}', '{fact}，写 {written}。', '先乘，再加上进上来的数。'],
    hi: [
      '{digit} को {multiplier} से गुणा करें',
      '{fact}। हम {written} लिखते हैं।',
      'पहले गुणा करो, फिर हासिल हो तो जोड़ो।',
    ],
  },
  multiplyAndCarry: {
    en: [
      'Multiply {digit} by {multiplier}',
      '{fact}. We write {written} and carry {carry}.',
      'The carried digit waits above the next column. We add it after the next multiplication.',
    ],
    es: [
      'Multiplica {digit} por {multiplier}',
      '{fact}. Escribimos {written} y llevamos {carry}.',
      'Lo que llevamos espera sobre la siguiente columna y se suma después de multiplicar.',
    ],
    zh: [
      '算 {digit} 乘 {multiplier}',
      '{fact}，写 {written}，进 {carry}。',
      '进上去的数要等下一位乘完再加。',
    ],
    hi: [
      '{digit} को {multiplier} से गुणा करें',
      '{fact}। {written} लिखते हैं और हासिल {carry} रखते हैं।',
      'हासिल अगले स्तंभ के ऊपर रहता है और अगले गुणा के बाद जुड़ता है।',
    ],
  },
  multiplyRow: {
    en: [
      'Multiply by {part}',
      'This row is {fact}.',
      'Multiply the top number by the digit, then add the zeros for its place.',
    ],
    es: [
      'Multiplica por {part}',
      'Esta fila es {fact}.',
      'Multiplica el número de arriba por la cifra y añade los ceros de su posición.',
    ],
    zh: ['乘 {part}', '这一行是 {fact}。', '用这一位去乘上面的数，再按数位添 0。'],
    hi: [
      '{part} से गुणा करें',
      'यह पंक्ति है {fact}।',
      'ऊपर की संख्या को अंक से गुणा करो, फिर उसके स्थान के शून्य लगाओ।',
    ],
  },
  restorePoint: {
    en: [
      'Put the decimal point back',
      'We count the digits after the points in both factors: {placeCount} in all. Moving the point that far left in {total} gives {result}.',
      'Each decimal digit we ignored made the product ten times too big, so now we undo that.',
    ],
    es: [
      'Coloca el punto decimal',
      'Contamos las cifras decimales de los dos factores: {placeCount} en total. Al mover el punto esos lugares a la izquierda en {total}, queda {result}.',
      'Cada decimal que ignoramos hizo el producto diez veces mayor, y ahora lo deshacemos.',
    ],
    zh: [
      '点上小数点',
      '两个因数一共有 {placeCount} 位小数，从 {total} 的右边数出这么多位，得到 {result}。',
      '每少看一位小数，积就扩大 10 倍，现在要缩小回去。',
    ],
    hi: [
      'दशमलव बिंदु लगाएँ',
      'दोनों संख्याओं में दशमलव के बाद कुल {placeCount} अंक हैं। {total} में बिंदु उतना बाएँ खिसकाने पर {result} मिलता है।',
      'हर छोड़े गए दशमलव अंक से गुणनफल दस गुना हो गया था, अब उसे ठीक करते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
