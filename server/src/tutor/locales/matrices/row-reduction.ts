import type { RuleText } from '../rule-text';

export const ROW_TEXT = {
  swapRows: {
    en: [
      'Swap two rows',
      'We swap rows {target} and {source} to bring a better pivot into place.',
      'A pivot cannot be 0, and a pivot of 1 saves us from fractions.',
    ],
    es: [
      'Intercambia dos filas',
      'Intercambiamos las filas {target} y {source} para tener un mejor pivote.',
      'Un pivote no puede ser 0, y un pivote 1 nos ahorra fracciones.',
    ],
    zh: [
      '交换两行',
      '交换第 {target} 行和第 {source} 行，换上更合适的主元。',
      '主元不能是 0；主元是 1 就可以避免分数。',
    ],
    hi: [
      'दो पंक्तियाँ बदलें',
      'बेहतर धुरी अवयव पाने के लिए पंक्ति {target} और {source} आपस में बदलते हैं।',
      'धुरी अवयव 0 नहीं हो सकता, और 1 हो तो भिन्न नहीं बनतीं।',
    ],
  },
  scaleRow: {
    en: [
      'Make the pivot 1',
      'We multiply row {target} by {multiplier}, so that its leading entry becomes 1.',
      'Multiply every entry of the row by the reciprocal of its leading entry.',
    ],
    es: [
      'Haz que el pivote sea 1',
      'Multiplicamos la fila {target} por {multiplier} para que su primer elemento no nulo sea 1.',
      'Multiplica toda la fila por el inverso de su primer elemento no nulo.',
    ],
    zh: [
      '把主元化为 1',
      '第 {target} 行乘 {multiplier}，使首个非零元素变成 1。',
      '整行都乘首个非零元素的倒数。',
    ],
    hi: [
      'धुरी अवयव को 1 बनाएँ',
      'पंक्ति {target} को {multiplier} से गुणा करते हैं, ताकि उसका पहला अशून्य अवयव 1 हो जाए।',
      'पूरी पंक्ति को उसके पहले अशून्य अवयव के व्युत्क्रम से गुणा करो।',
    ],
  },
  addRowMultiple: {
    en: [
      'Make a zero in row {target}',
      "We add {multiplier} times row {source} to row {target}. That clears its entry in the pivot's column.",
      'The pivot is 1, so the multiplier is the opposite of the entry we want to clear. Row {source} itself does not change.',
    ],
    es: [
      'Haz un cero en la fila {target}',
      'Sumamos {multiplier} veces la fila {source} a la fila {target}. Así se anula su elemento en la columna del pivote.',
      'El pivote es 1, así que el multiplicador es el opuesto del elemento que queremos anular. La fila {source} no cambia.',
    ],
    zh: [
      '在第 {target} 行消元',
      '把第 {source} 行的 {multiplier} 倍加到第 {target} 行，消去主元所在列的元素。',
      '主元是 1，所以倍数就是要消去的元素的相反数。第 {source} 行本身不变。',
    ],
    hi: [
      'पंक्ति {target} में शून्य बनाएँ',
      'पंक्ति {source} का {multiplier} गुना पंक्ति {target} में जोड़ते हैं। इससे धुरी वाले स्तंभ में शून्य बनता है।',
      'धुरी अवयव 1 है, इसलिए गुणक उस अवयव का विपरीत है जिसे शून्य करना है। पंक्ति {source} नहीं बदलती।',
    ],
  },
  alreadyReduced: {
    en: [
      'Look at the pivots',
      'The pivots are already 1 with the zeros in place, so no row operation is needed.',
      'Each leading 1 is to the right of the one above it, and rows of zeros are at the bottom.',
    ],
    es: [
      'Mira los pivotes',
      'Los pivotes ya son 1 y los ceros están en su lugar, así que no hace falta ninguna operación.',
      'Cada 1 principal está a la derecha del de arriba, y las filas de ceros quedan abajo.',
    ],
    zh: [
      '观察主元',
      '主元已经是 1，该是 0 的位置也都是 0，不需要行变换。',
      '每个主元都在上一行主元的右边，全零行在最下面。',
    ],
    hi: [
      'धुरी अवयव देखें',
      'धुरी अवयव पहले से 1 हैं और शून्य सही जगह हैं, इसलिए कोई संक्रिया नहीं चाहिए।',
      'हर अग्र 1 अपने ऊपर वाले के दाईं ओर है, और शून्य पंक्तियाँ सबसे नीचे हैं।',
    ],
  },
  augment: {
    en: [
      'Write the identity beside the matrix',
      'We put the identity matrix on the right, then use row operations to make the left half the identity.',
      'The operations that turn the matrix into the identity also turn the identity into the inverse.',
    ],
    es: [
      'Escribe la identidad al lado',
      'Ponemos la identidad a la derecha y operamos con filas hasta que la mitad izquierda sea la identidad.',
      'Las operaciones que convierten la matriz en la identidad convierten la identidad en la inversa.',
    ],
    zh: [
      '在右边写上单位矩阵',
      '右边添上单位矩阵，再用行变换把左半边化成单位矩阵。',
      '把原矩阵化成单位矩阵的变换，同时把单位矩阵化成逆矩阵。',
    ],
    hi: [
      'बगल में तत्समक आव्यूह लिखें',
      'दाईं ओर तत्समक आव्यूह रखते हैं, फिर पंक्ति संक्रियाओं से बाएँ भाग को तत्समक बनाते हैं।',
      'जो संक्रियाएँ आव्यूह को तत्समक बनाती हैं, वही तत्समक को व्युत्क्रम बना देती हैं।',
    ],
  },
  zeroRow: {
    en: [
      'Notice the row of zeros',
      'The left half has a row of zeros, so it can never become the identity. The matrix has no inverse.',
      'A row of zeros means the determinant is 0. Such a matrix is called singular.',
    ],
    es: [
      'Observa la fila de ceros',
      'La mitad izquierda tiene una fila de ceros y no puede ser la identidad. La matriz no tiene inversa.',
      'Una fila de ceros indica que el determinante es 0. Esa matriz se llama singular.',
    ],
    zh: [
      '注意全零行',
      '左半边出现全零行，不可能化成单位矩阵，所以没有逆矩阵。',
      '出现全零行说明行列式为 0，这样的矩阵叫奇异矩阵。',
    ],
    hi: [
      'शून्य पंक्ति देखें',
      'बाएँ भाग में एक शून्य पंक्ति है, इसलिए वह तत्समक नहीं बन सकता। व्युत्क्रम नहीं है।',
      'शून्य पंक्ति का मतलब है कि सारणिक 0 है। ऐसे आव्यूह को अव्युत्क्रमणीय कहते हैं।',
    ],
  },
  swapNamedRows: {
    en: [
      'Swap two rows',
      'Rows {target} and {source} change places.',
      'The other rows stay as they are.',
    ],
    es: [
      'Intercambia dos filas',
      'Las filas {target} y {source} cambian de lugar.',
      'Las demás filas quedan igual.',
    ],
    zh: ['交换两行', '第 {target} 行和第 {source} 行互换位置。', '其余各行不变。'],
    hi: [
      'दो पंक्तियाँ बदलें',
      'पंक्ति {target} और {source} आपस में जगह बदलती हैं।',
      'बाकी पंक्तियाँ वैसी ही रहती हैं।',
    ],
  },
  scaleNamedRow: {
    en: [
      'Multiply row {target}',
      'We multiply every entry of row {target} by {multiplier}.',
      'The other rows stay as they are.',
    ],
    es: [
      'Multiplica la fila {target}',
      'Multiplicamos cada elemento de la fila {target} por {multiplier}.',
      'Las demás filas quedan igual.',
    ],
    zh: ['用数乘第 {target} 行', '第 {target} 行的每个元素都乘 {multiplier}。', '其余各行不变。'],
    hi: [
      'पंक्ति {target} को गुणा करें',
      'पंक्ति {target} के हर अवयव को {multiplier} से गुणा करते हैं।',
      'बाकी पंक्तियाँ वैसी ही रहती हैं।',
    ],
  },
  addNamedRow: {
    en: [
      'Add to row {target}',
      'We add {multiplier} times row {source} to row {target}, entry by entry.',
      'Only row {target} changes. Row {source} stays as it is.',
    ],
    es: [
      'Suma a la fila {target}',
      'Sumamos {multiplier} por la fila {source} a la fila {target}, elemento a elemento.',
      'Solo cambia la fila {target}. La fila {source} queda igual.',
    ],
    zh: [
      '加到第 {target} 行',
      '把第 {source} 行的 {multiplier} 倍逐个加到第 {target} 行。',
      '只有第 {target} 行改变，第 {source} 行不变。',
    ],
    hi: [
      'पंक्ति {target} में जोड़ें',
      'पंक्ति {source} का {multiplier} गुना पंक्ति {target} के संगत अवयवों में जोड़ते हैं।',
      'केवल पंक्ति {target} बदलती है। पंक्ति {source} वैसी ही रहती है।',
    ],
  },
  locatePivots: {
    en: [
      'Locate the pivots',
      'In each row, the pivot is the first entry that is not 0.',
      'Every echelon form of a matrix has its pivots in the same positions.',
    ],
    es: [
      'Localiza los pivotes',
      'En cada fila, el pivote es el primer elemento distinto de 0.',
      'Todas las formas escalonadas de una matriz tienen los pivotes en las mismas posiciones.',
    ],
    zh: ['找出主元', '每一行第一个非零元素就是主元。', '同一矩阵的各个行阶梯形，主元位置都相同。'],
    hi: [
      'धुरियाँ पहचानें',
      'हर पंक्ति का पहला शून्येतर अवयव उसकी धुरी है।',
      'किसी आव्यूह के हर सोपानक रूप में धुरियाँ उन्हीं स्थानों पर होती हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
