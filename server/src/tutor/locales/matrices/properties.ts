import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const MATRIX_PROPERTY_TEXT = {
  addDiagonal: {
    en: [
      'Add the main diagonal',
      'The trace is the sum of the entries from the top left to the bottom right.',
      'Only a square matrix has a trace.',
    ],
    es: [
      'Suma la diagonal principal',
      'La traza es la suma de los elementos que van de arriba a la izquierda hasta abajo a la derecha.',
      'Solo una matriz cuadrada tiene traza.',
    ],
    zh: ['把主对角线上的元素相加', '迹是从左上角到右下角各元素的和。', '只有方阵才有迹。'],
    hi: [
      'मुख्य विकर्ण जोड़ें',
      'अनुरेख ऊपर बाएँ से नीचे दाएँ तक के अवयवों का योग है।',
      'अनुरेख केवल वर्ग आव्यूह का होता है।',
    ],
  },
  noTrace: {
    en: [
      'Look at the size',
      'The matrix is {size}, so it is not square and has no trace.',
      'The trace needs a main diagonal that runs from corner to corner.',
    ],
    es: [
      'Mira el tamaño',
      'La matriz es de {size}, así que no es cuadrada y no tiene traza.',
      'La traza necesita una diagonal principal que vaya de esquina a esquina.',
    ],
    zh: [
      '看矩阵的大小',
      '这个矩阵是 {size} 的，不是方阵，所以没有迹。',
      '只有方阵才有从一角到对角的主对角线。',
    ],
    hi: [
      'कोटि देखें',
      'आव्यूह की कोटि {size} है, इसलिए यह वर्ग आव्यूह नहीं है और इसका अनुरेख नहीं होता।',
      'अनुरेख के लिए कोने से कोने तक जाने वाला मुख्य विकर्ण चाहिए।',
    ],
  },
  countPivots: {
    en: [
      'Count the pivots',
      'The number of rows that are not all zeros is {rank}, so that is the rank.',
      'Row operations do not change the rank.',
    ],
    es: [
      'Cuenta los pivotes',
      'El número de filas no nulas es {rank}, y ese es el rango.',
      'Las operaciones de fila no cambian el rango.',
    ],
    zh: ['数主元', '非零行有 {rank} 行，这就是矩阵的秩。', '行变换不改变矩阵的秩。'],
    hi: [
      'धुरियाँ गिनें',
      'शून्येतर पंक्तियों की संख्या {rank} है, यही आव्यूह की जाति है।',
      'पंक्ति संक्रियाओं से जाति नहीं बदलती।',
    ],
  },
  countRowsAndColumns: {
    en: [
      'Count rows and columns',
      'Counting the rows and then the columns gives {size}.',
      'Rows go across and columns go down. The number of rows is always named first.',
    ],
    es: [
      'Cuenta filas y columnas',
      'Al contar las filas y luego las columnas obtenemos {size}.',
      'Las filas son horizontales y las columnas verticales. Primero se dice el número de filas.',
    ],
    zh: ['数行数和列数', '先数行，再数列，得到 {size}。', '横的是行，竖的是列，总是先说行数。'],
    hi: [
      'पंक्तियाँ और स्तंभ गिनें',
      'पहले पंक्तियाँ और फिर स्तंभ गिनने पर {size} मिलता है।',
      'पंक्तियाँ आड़ी और स्तंभ खड़े होते हैं। पंक्तियों की संख्या पहले बताते हैं।',
    ],
  },
  deleteRowAndColumn: {
    en: [
      'Cross out a row and a column',
      'We cross out row {row} and column {column}. The minor is the determinant of what is left.',
      'Each entry of a square matrix has a minor of its own.',
    ],
    es: [
      'Tacha una fila y una columna',
      'Tachamos la fila {row} y la columna {column}. El menor es el determinante de lo que queda.',
      'Cada elemento de una matriz cuadrada tiene su propio menor.',
    ],
    zh: [
      '划去一行一列',
      '划去第 {row} 行和第 {column} 列，剩下部分的行列式就是余子式。',
      '方阵的每个元素都有自己的余子式。',
    ],
    hi: [
      'एक पंक्ति और एक स्तंभ काटें',
      'पंक्ति {row} और स्तंभ {column} काटते हैं। बचे भाग का सारणिक उपसारणिक है।',
      'वर्ग आव्यूह के हर अवयव का अपना उपसारणिक होता है।',
    ],
  },
  applyCofactorSign: {
    en: [
      'Apply the sign',
      'The cofactor is the minor times −1 to the power {row} + {column}.',
      'The signs alternate like a checkerboard, with plus in the top left corner.',
    ],
    es: [
      'Aplica el signo',
      'El cofactor es el menor por −1 elevado a {row} + {column}.',
      'Los signos se alternan como en un tablero de ajedrez, con un más arriba a la izquierda.',
    ],
    zh: [
      '加上符号',
      '代数余子式等于余子式乘 −1 的 {row} + {column} 次方。',
      '符号像棋盘一样正负相间，左上角为正。',
    ],
    hi: [
      'चिह्न लगाएँ',
      'सहखंड के लिए उपसारणिक को −1 की घात {row} + {column} से गुणा करते हैं।',
      'चिह्न शतरंज के खानों की तरह बदलते हैं, और ऊपर बाएँ कोने में धन होता है।',
    ],
  },
  inspectForm: {
    en: [
      'Look at the leading entries',
      'We check the first non-zero entry of each row. Result: {form}.',
      'In row echelon form, each leading entry is 1 and lies to the right of the one above, with rows of zeros last. In reduced form, it is also alone in its column.',
    ],
    es: [
      'Mira los elementos principales',
      'Revisamos el primer elemento no nulo de cada fila. Resultado: {form}.',
      'En la forma escalonada, cada elemento principal es 1 y queda a la derecha del anterior, con las filas nulas al final. En la reducida, además es el único no nulo de su columna.',
    ],
    zh: [
      '看每行的首个非零元',
      '检查每一行的第一个非零元素。结论：{form}。',
      '这里的行阶梯形中，每行首个非零元是 1，且在上一行首元的右边，零行在最下面。行最简形中，它还是所在列唯一的非零元。',
    ],
    hi: [
      'अग्रणी अवयव देखें',
      'हर पंक्ति का पहला शून्येतर अवयव जाँचते हैं। परिणाम: {form}।',
      'सोपानक रूप में हर अग्रणी अवयव 1 होता है और ऊपर वाले से दाईं ओर होता है, तथा शून्य पंक्तियाँ अंत में आती हैं। समानीत रूप में वह अपने स्तंभ का अकेला शून्येतर अवयव भी होता है।',
    ],
  },
  inspectShape: {
    en: [
      'Compare the two sides of the diagonal',
      'We compare the entries above the main diagonal with those below it. Result: {kinds}.',
      'A triangular matrix has only zeros on one side, and a diagonal matrix on both. A symmetric matrix equals its transpose, and a skew-symmetric one equals the opposite of its transpose.',
    ],
    es: [
      'Compara los dos lados de la diagonal',
      'Comparamos los elementos de encima de la diagonal principal con los de debajo. Resultado: {kinds}.',
      'Una matriz triangular solo tiene ceros a un lado, y una diagonal a ambos. Una simétrica es igual a su transpuesta, y una antisimétrica a la opuesta de su transpuesta.',
    ],
    zh: [
      '比较对角线两侧',
      '比较主对角线上方和下方的元素。结论：{kinds}。',
      '三角矩阵一侧全是 0，对角矩阵两侧全是 0。对称矩阵等于它的转置，反对称矩阵等于它的转置的相反矩阵。',
    ],
    hi: [
      'विकर्ण के दोनों ओर की तुलना करें',
      'मुख्य विकर्ण के ऊपर और नीचे के अवयवों की तुलना करते हैं। परिणाम: {kinds}।',
      'त्रिभुजीय आव्यूह में एक ओर और विकर्ण आव्यूह में दोनों ओर केवल शून्य होते हैं। सममित आव्यूह अपने परिवर्त के बराबर और विषम-सममित आव्यूह उसके ऋणात्मक के बराबर होता है।',
    ],
  },
  compareWithIdentity: {
    en: [
      'Compare with the identity',
      'The matrices are inverses exactly when their product is the identity matrix.',
      'The identity matrix has 1 on the main diagonal and 0 everywhere else. For square matrices, one order of the product is enough.',
    ],
    es: [
      'Compara con la identidad',
      'Las matrices son inversas solo si su producto es la matriz identidad.',
      'La identidad tiene 1 en la diagonal principal y 0 en el resto. Con matrices cuadradas basta un orden del producto.',
    ],
    zh: [
      '与单位矩阵比较',
      '两个矩阵互逆，当且仅当它们的积是单位矩阵。',
      '单位矩阵的主对角线上是 1，其余都是 0。对方阵只需验证一种相乘顺序。',
    ],
    hi: [
      'तत्समक से तुलना करें',
      'आव्यूह तभी एक-दूसरे के व्युत्क्रम हैं जब उनका गुणनफल तत्समक आव्यूह हो।',
      'तत्समक आव्यूह के मुख्य विकर्ण पर 1 और बाकी जगह 0 होता है। वर्ग आव्यूहों के लिए गुणा का एक क्रम काफ़ी है।',
    ],
  },
  subtractRank: {
    en: [
      'Subtract the rank',
      'The nullity is the number of columns minus the rank.',
      'Each column without a pivot gives one free variable.',
    ],
    es: [
      'Resta el rango',
      'La nulidad es el número de columnas menos el rango.',
      'Cada columna sin pivote da una variable libre.',
    ],
    zh: ['用列数减秩', '零度等于列数减去秩。', '每个没有主元的列对应一个自由变量。'],
    hi: [
      'जाति घटाएँ',
      'शून्यता के लिए स्तंभों की संख्या में से जाति घटाते हैं।',
      'बिना धुरी वाला हर स्तंभ एक मुक्त चर देता है।',
    ],
  },
  takeMatrix: {
    en: [
      'Take one matrix',
      'We bring this matrix to reduced row echelon form.',
      'Every matrix has exactly one reduced form.',
    ],
    es: [
      'Toma una matriz',
      'Llevamos esta matriz a su forma escalonada reducida.',
      'Cada matriz tiene una sola forma reducida.',
    ],
    zh: ['先处理一个矩阵', '把这个矩阵化为行最简形。', '每个矩阵的行最简形是唯一的。'],
    hi: [
      'एक आव्यूह लें',
      'इस आव्यूह को समानीत पंक्ति सोपानक रूप में लाते हैं।',
      'हर आव्यूह का ठीक एक समानीत रूप होता है।',
    ],
  },
  compareReducedForms: {
    en: [
      'Compare the reduced forms',
      'The matrices are row equivalent exactly when their reduced forms are equal.',
      'Row operations can be undone, so they lead from one matrix to the other through that form.',
    ],
    es: [
      'Compara las formas reducidas',
      'Las matrices son equivalentes por filas justo cuando sus formas reducidas son iguales.',
      'Las operaciones de fila se pueden deshacer, así que llevan de una matriz a la otra pasando por esa forma.',
    ],
    zh: [
      '比较行最简形',
      '两个矩阵行等价，当且仅当它们的行最简形相同。',
      '行变换是可逆的，所以可以经过这个形式把一个矩阵变成另一个。',
    ],
    hi: [
      'समानीत रूपों की तुलना करें',
      'आव्यूह तभी पंक्ति-तुल्य हैं जब उनके समानीत रूप बराबर हों।',
      'पंक्ति संक्रियाएँ उलटी जा सकती हैं, इसलिए वे उसी रूप से होकर एक आव्यूह से दूसरे तक ले जाती हैं।',
    ],
  },
  readEntry: {
    en: [
      'Read the entry',
      'The entry in row {row} and column {column} is {entry}.',
      'A position names the row first and the column second.',
    ],
    es: [
      'Lee el elemento',
      'El elemento de la fila {row} y la columna {column} es {entry}.',
      'Una posición indica primero la fila y después la columna.',
    ],
    zh: ['读出元素', '第 {row} 行第 {column} 列的元素是 {entry}。', '位置先写行，再写列。'],
    hi: [
      'अवयव पढ़ें',
      'पंक्ति {row} और स्तंभ {column} का अवयव {entry} है।',
      'स्थान में पहले पंक्ति और फिर स्तंभ बताया जाता है।',
    ],
  },
} satisfies Record<string, RuleText>;

// prettier-ignore
export const MATRIX_FORM_NAMES = {
  reduced: { en: 'Reduced row echelon form', es: 'Forma escalonada reducida', zh: '行最简形', hi: 'समानीत सोपानक रूप' },
  echelon: { en: 'Row echelon form, not reduced', es: 'Forma escalonada, no reducida', zh: '行阶梯形，但不是行最简形', hi: 'सोपानक रूप, पर समानीत नहीं' },
  neither: { en: 'Not in row echelon form', es: 'No está en forma escalonada', zh: '不是行阶梯形', hi: 'सोपानक रूप में नहीं' },
} satisfies Record<string, Localized>;

// prettier-ignore
export const MATRIX_KIND_NAMES = {
  upperTriangular: { en: 'upper triangular', es: 'triangular superior', zh: '上三角', hi: 'ऊपरी त्रिभुजीय' },
  lowerTriangular: { en: 'lower triangular', es: 'triangular inferior', zh: '下三角', hi: 'निचला त्रिभुजीय' },
  diagonal: { en: 'diagonal', es: 'diagonal', zh: '对角', hi: 'विकर्ण' },
  symmetric: { en: 'symmetric', es: 'simétrica', zh: '对称', hi: 'सममित' },
  skewSymmetric: { en: 'skew-symmetric', es: 'antisimétrica', zh: '反对称', hi: 'विषम-सममित' },
  none: { en: 'not triangular, symmetric or skew-symmetric', es: 'ni triangular, ni simétrica, ni antisimétrica', zh: '不是三角、对称或反对称矩阵', hi: 'न त्रिभुजीय, न सममित, न विषम-सममित' },
} satisfies Record<string, Localized>;
