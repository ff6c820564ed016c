import type { RuleText } from '../rule-text';

export const MATRIX_TEXT = {
  add: {
    en: [
      'Add matching entries',
      'We add the numbers that sit in the same position.',
      'Both have the same size, so every entry has exactly one partner, and the sum has that size too.',
    ],
    es: [
      'Suma los elementos correspondientes',
      'Sumamos los números que ocupan la misma posición.',
      'Los dos tienen el mismo tamaño, así que cada elemento tiene su pareja, y la suma conserva ese tamaño.',
    ],
    zh: [
      '对应元素相加',
      '把位置相同的数相加。',
      '两者大小相同，每个元素都有对应的元素，和的大小也不变。',
    ],
    hi: [
      'संगत अवयव जोड़ें',
      'एक ही स्थान की संख्याओं को जोड़ते हैं।',
      'दोनों का आकार समान है, इसलिए हर अवयव का एक साथी है और योग का आकार भी वही रहता है।',
    ],
  },
  subtract: {
    en: [
      'Subtract matching entries',
      'From each entry of the first, we subtract the one in the same position of the second.',
      'The order matters. Subtracting a negative entry is the same as adding its opposite.',
    ],
    es: [
      'Resta los elementos correspondientes',
      'A cada elemento le restamos el que ocupa su misma posición.',
      'El orden importa. Restar un elemento negativo es sumar su opuesto.',
    ],
    zh: [
      '对应元素相减',
      '用前者的每个元素减去后者相同位置的元素。',
      '顺序不能颠倒。减去负数等于加上它的相反数。',
    ],
    hi: [
      'संगत अवयव घटाएँ',
      'पहले के हर अवयव में से दूसरे का उसी स्थान वाला अवयव घटाते हैं।',
      'क्रम ज़रूरी है। ऋणात्मक अवयव घटाना उसके विपरीत को जोड़ने जैसा है।',
    ],
  },
  scale: {
    en: [
      'Multiply every entry',
      'We multiply each entry by {scalar}.',
      'A number in front of a matrix or vector multiplies all of its entries. The size stays the same.',
    ],
    es: [
      'Multiplica cada elemento',
      'Multiplicamos cada elemento por {scalar}.',
      'Un número delante de una matriz o un vector multiplica todos sus elementos. El tamaño no cambia.',
    ],
    zh: [
      '每个元素都乘',
      '把每个元素都乘 {scalar}。',
      '数乘矩阵或向量，就是用这个数乘它的所有元素，大小不变。',
    ],
    hi: [
      'हर अवयव का गुणा करें',
      'हर अवयव को {scalar} से गुणा करते हैं।',
      'आव्यूह या सदिश के आगे की संख्या उसके सभी अवयवों को गुणा करती है। आकार वही रहता है।',
    ],
  },
  calculateEntries: {
    en: [
      'Work out each entry',
      'Now we do the arithmetic in each position.',
      'Each entry is its own small calculation. Keep every result in the position it came from.',
    ],
    es: [
      'Calcula cada elemento',
      'Ahora hacemos la cuenta de cada posición.',
      'Cada elemento es una cuenta aparte. Deja cada resultado en su posición.',
    ],
    zh: ['算出每个元素', '现在算出每个位置上的结果。', '每个元素单独计算，结果留在原来的位置。'],
    hi: [
      'हर अवयव निकालें',
      'अब हर स्थान की गणना करते हैं।',
      'हर अवयव की गणना अलग है। हर नतीजे को उसी के स्थान पर रखो।',
    ],
  },
  sumSizeMismatch: {
    en: [
      'Compare the sizes',
      'One is {leftSize} and the other is {rightSize}, so they cannot be added or subtracted.',
      'Adding pairs up entries in the same position. With different sizes, some entries have no partner.',
    ],
    es: [
      'Compara los tamaños',
      'Los tamaños son {leftSize} y {rightSize}, así que no se pueden sumar ni restar.',
      'Al sumar se emparejan elementos de la misma posición. Con tamaños distintos, algunos quedan sin pareja.',
    ],
    zh: [
      '比较大小',
      '一个是 {leftSize}，另一个是 {rightSize}，所以不能相加减。',
      '加减要把相同位置的元素配对，大小不同就无法配对。',
    ],
    hi: [
      'आकार मिलाएँ',
      'एक {leftSize} है और दूसरा {rightSize}, इसलिए इन्हें जोड़ या घटा नहीं सकते।',
      'जोड़ में एक ही स्थान के अवयवों की जोड़ी बनती है। आकार अलग हों तो कुछ अवयव अकेले रह जाते हैं।',
    ],
  },
  productSizeMismatch: {
    en: [
      'Compare the sizes',
      'The sizes are {leftSize} and {rightSize}. The inner numbers differ, so the product is not defined.',
      'Each row of the first matrix must be as long as each column of the second.',
    ],
    es: [
      'Compara los tamaños',
      'Los tamaños son {leftSize} y {rightSize}. Los números interiores difieren, así que el producto no está definido.',
      'Cada fila de la primera matriz debe ser tan larga como cada columna de la segunda.',
    ],
    zh: [
      '检查行列数',
      '两个矩阵是 {leftSize} 和 {rightSize}，中间两个数不同，所以不能相乘。',
      '第一个矩阵的列数必须等于第二个矩阵的行数。',
    ],
    hi: [
      'आकार मिलाएँ',
      'आकार {leftSize} और {rightSize} हैं। अंदर की संख्याएँ अलग हैं, इसलिए गुणनफल परिभाषित नहीं है।',
      'पहले आव्यूह के स्तंभों की संख्या दूसरे की पंक्तियों के बराबर होनी चाहिए।',
    ],
  },
  checkProductSize: {
    en: [
      'Compare the sizes',
      'The sizes are {leftSize} and {rightSize}. The inner numbers match, so the product exists and is {size}.',
      'Each row of the first matrix must be as long as each column of the second. The outer numbers give the size of the product.',
    ],
    es: [
      'Compara los tamaños',
      'Los tamaños son {leftSize} y {rightSize}. Los números interiores coinciden, así que el producto existe y es {size}.',
      'Cada fila de la primera debe ser tan larga como cada columna de la segunda. Los números exteriores dan el tamaño del producto.',
    ],
    zh: [
      '检查行列数',
      '两个矩阵是 {leftSize} 和 {rightSize}，中间两个数相同，所以能相乘，积是 {size} 矩阵。',
      '第一个矩阵的列数要等于第二个的行数，外侧两个数就是积的行数和列数。',
    ],
    hi: [
      'आकार मिलाएँ',
      'आकार {leftSize} और {rightSize} हैं। अंदर की संख्याएँ बराबर हैं, इसलिए गुणनफल {size} का होगा।',
      'पहले के स्तंभ दूसरे की पंक्तियों जितने होने चाहिए। बाहर की संख्याएँ गुणनफल का आकार बताती हैं।',
    ],
  },
  multiplyRow: {
    en: [
      'Multiply row {row} by each column',
      'We pair row {row} of the first matrix with each column of the second, multiply the pairs and add.',
      'Move along the row and down the column together. Each column gives one entry in row {row} of the product.',
    ],
    es: [
      'Multiplica la fila {row} por cada columna',
      'Emparejamos la fila {row} de la primera matriz con cada columna de la segunda, multiplicamos y sumamos.',
      'Avanza a la vez por la fila y por la columna. Cada columna da un elemento de la fila {row} del producto.',
    ],
    zh: [
      '用第 {row} 行乘每一列',
      '把第一个矩阵的第 {row} 行与第二个矩阵的每一列对应相乘，再相加。',
      '行从左到右，列从上到下。每一列给出积的第 {row} 行中的一个元素。',
    ],
    hi: [
      'पंक्ति {row} को हर स्तंभ से गुणा करें',
      'पहले आव्यूह की पंक्ति {row} को दूसरे के हर स्तंभ से मिलाकर गुणा करते और जोड़ते हैं।',
      'पंक्ति में दाएँ और स्तंभ में नीचे साथ-साथ बढ़ो। हर स्तंभ से गुणनफल की पंक्ति {row} का एक अवयव मिलता है।',
    ],
  },
  assembleProduct: {
    en: [
      'Put the entries in place',
      'We write each result in its row and column.',
      'The row comes from the first matrix and the column from the second.',
    ],
    es: [
      'Coloca los elementos',
      'Escribimos cada resultado en su fila y su columna.',
      'La fila viene de la primera matriz y la columna, de la segunda.',
    ],
    zh: ['写出乘积', '把每个结果填到对应的行和列。', '行号来自第一个矩阵，列号来自第二个矩阵。'],
    hi: [
      'अवयवों को उनकी जगह रखें',
      'हर नतीजे को उसकी पंक्ति और स्तंभ में लिखते हैं।',
      'पंक्ति पहले आव्यूह से आती है और स्तंभ दूसरे से।',
    ],
  },
  transpose: {
    en: [
      'Turn rows into columns',
      'The first row becomes the first column, and so on. The result is {size}.',
      'Transposing reflects the matrix in its main diagonal.',
    ],
    es: [
      'Convierte filas en columnas',
      'La primera fila pasa a ser la primera columna, y así con las demás. El resultado es {size}.',
      'Trasponer refleja la matriz en su diagonal principal.',
    ],
    zh: [
      '把行变成列',
      '第一行变成第一列，依此类推，得到 {size} 矩阵。',
      '转置就是沿主对角线翻转矩阵。',
    ],
    hi: [
      'पंक्तियों को स्तंभ बनाएँ',
      'पहली पंक्ति पहला स्तंभ बनती है, और आगे भी ऐसे ही। नतीजा {size} का है।',
      'परिवर्त में आव्यूह अपने मुख्य विकर्ण पर पलट जाता है।',
    ],
  },
  combineScalars: {
    en: [
      'Combine the numbers',
      'Both results are numbers, so we put them into the expression.',
      'Determinants, magnitudes and dot products are ordinary numbers.',
    ],
    es: [
      'Combina los números',
      'Los dos resultados son números, así que los ponemos en la expresión.',
      'Los determinantes, los módulos y los productos escalares son números corrientes.',
    ],
    zh: ['合并数值', '两个结果都是数，把它们代入式子。', '行列式、模和数量积都是普通的数。'],
    hi: [
      'संख्याओं को मिलाएँ',
      'दोनों परिणाम संख्याएँ हैं, इसलिए उन्हें व्यंजक में रखते हैं।',
      'सारणिक, परिमाण और अदिश गुणनफल साधारण संख्याएँ होते हैं।',
    ],
  },
  splitPower: {
    en: [
      'Build the power {power}',
      'We multiply the matrix to the power {first} by the matrix to the power {second}.',
      'The exponents add, so squaring reaches a high power in few products.',
    ],
    es: [
      'Forma la potencia {power}',
      'Multiplicamos la matriz elevada a {first} por la matriz elevada a {second}.',
      'Los exponentes se suman, así que al elevar al cuadrado hacen falta pocos productos.',
    ],
    zh: [
      '求 {power} 次幂',
      '把矩阵的 {first} 次幂与 {second} 次幂相乘。',
      '指数相加，所以反复平方只需很少几次乘法。',
    ],
    hi: [
      'घात {power} बनाएँ',
      'आव्यूह की घात {first} को उसकी घात {second} से गुणा करते हैं।',
      'घातांक जुड़ते हैं, इसलिए वर्ग करने से बड़ी घात कम गुणनफलों में मिल जाती है।',
    ],
  },
} satisfies Record<string, RuleText>;
