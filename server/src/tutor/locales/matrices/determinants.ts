import type { RuleText } from '../rule-text';

export const DETERMINANT_TEXT = {
  multiplyDiagonals: {
    en: [
      'Multiply the diagonals and subtract',
      'For a 2×2 determinant, we multiply down the main diagonal, then subtract the product of the other diagonal.',
      'For a matrix with rows a, b and c, d, the determinant is ad − bc.',
    ],
    es: [
      'Multiplica las diagonales y resta',
      'En un determinante 2×2, multiplicamos la diagonal principal y restamos el producto de la otra diagonal.',
      'Para una matriz de filas a, b y c, d, el determinante es ad − bc.',
    ],
    zh: [
      '对角线相乘再相减',
      '二阶行列式等于主对角线的乘积减去副对角线的乘积。',
      '两行分别为 a、b 和 c、d 的矩阵，行列式是 ad − bc。',
    ],
    hi: [
      'विकर्णों का गुणा करके घटाएँ',
      '2×2 सारणिक के लिए मुख्य विकर्ण का गुणनफल लेकर उसमें से दूसरे विकर्ण का गुणनफल घटाते हैं।',
      'पंक्तियों a, b और c, d वाले आव्यूह का सारणिक ad − bc है।',
    ],
  },
  expandCofactors: {
    en: [
      'Expand along row {row}',
      'Each entry of row {row} multiplies the determinant left when its row and column are covered. The signs alternate, and zeros add nothing.',
      'The signs follow a checkerboard that starts with + at the top left. Any row gives the same answer, so we pick one with the most zeros.',
    ],
    es: [
      'Desarrolla por la fila {row}',
      'Cada elemento de la fila {row} multiplica al determinante que queda al tapar su fila y su columna. Los signos se alternan y los ceros no aportan nada.',
      'Los signos forman un tablero de ajedrez con + arriba a la izquierda. Cualquier fila da lo mismo, así que elegimos la que tiene más ceros.',
    ],
    zh: [
      '按第 {row} 行展开',
      '第 {row} 行的每个元素乘划去它所在行和列后剩下的行列式，符号正负交替，0 可以略去。',
      '符号从左上角的 + 开始像棋盘一样交替。按哪一行展开结果都一样，所以选 0 最多的一行。',
    ],
    hi: [
      'पंक्ति {row} से प्रसार करें',
      'पंक्ति {row} का हर अवयव उस सारणिक से गुणा होता है जो उसकी पंक्ति और स्तंभ ढकने पर बचता है। चिह्न बारी-बारी बदलते हैं और शून्य छोड़ देते हैं।',
      'चिह्न ऊपर बाएँ + से शुरू होकर शतरंज की तरह बदलते हैं। हर पंक्ति से उत्तर वही आता है, इसलिए सबसे ज़्यादा शून्य वाली चुनते हैं।',
    ],
  },
  findMinor: {
    en: [
      'Work out a 2×2 determinant',
      "The main diagonal's product minus the other diagonal's product is {result}.",
      'This smaller determinant is called a minor. It is ad − bc, like any 2×2 determinant.',
    ],
    es: [
      'Calcula un determinante 2×2',
      'El producto de la diagonal principal menos el de la otra diagonal da {result}.',
      'Este determinante pequeño se llama menor. Vale ad − bc, como cualquier determinante 2×2.',
    ],
    zh: [
      '算二阶行列式',
      '主对角线的乘积减去副对角线的乘积，得 {result}。',
      '这个小行列式叫余子式，按 ad − bc 计算。',
    ],
    hi: [
      '2×2 सारणिक निकालें',
      'मुख्य विकर्ण के गुणनफल में से दूसरे का गुणनफल घटाने पर {result} मिलता है।',
      'इस छोटे सारणिक को उपसारणिक कहते हैं। इसका मान ad − bc है।',
    ],
  },
  combineMinors: {
    en: [
      'Put the smaller determinants back',
      'We replace each smaller determinant in the expansion with its value.',
      'Keep the number and the sign that stood in front of each one.',
    ],
    es: [
      'Sustituye los menores',
      'Reemplazamos cada determinante pequeño del desarrollo por su valor.',
      'Conserva el número y el signo que tenía delante cada uno.',
    ],
    zh: ['代回展开式', '把展开式中的每个小行列式换成它的值。', '每一项前面的数和符号都要保留。'],
    hi: [
      'उपसारणिकों के मान रखें',
      'प्रसार में हर छोटे सारणिक की जगह उसका मान रखते हैं।',
      'हर एक के आगे की संख्या और चिह्न वही रखो।',
    ],
  },
  useInverseFormula: {
    en: [
      'Swap, change signs and divide',
      "We swap the main diagonal's entries, change the signs of the other two, and divide by the determinant, {determinant}.",
      'The inverse of the matrix with rows a, b and c, d has rows d, −b and −c, a, all divided by ad − bc.',
    ],
    es: [
      'Intercambia, cambia signos y divide',
      'Intercambiamos los elementos de la diagonal principal, cambiamos el signo de los otros dos y dividimos entre el determinante, {determinant}.',
      'La inversa de la matriz de filas a, b y c, d tiene filas d, −b y −c, a, todo entre ad − bc.',
    ],
    zh: [
      '对调、变号、再除',
      '主对角线元素对调，另外两个元素变号，再除以行列式 {determinant}。',
      '两行为 a、b 和 c、d 的矩阵，其逆矩阵两行为 d、−b 和 −c、a，再都除以 ad − bc。',
    ],
    hi: [
      'बदलें, चिह्न पलटें और भाग दें',
      'मुख्य विकर्ण के अवयव आपस में बदलते हैं, बाकी दो के चिह्न पलटते हैं और सारणिक {determinant} से भाग देते हैं।',
      'पंक्तियों a, b और c, d वाले आव्यूह के व्युत्क्रम की पंक्तियाँ d, −b और −c, a हैं, सब ad − bc से विभाजित।',
    ],
  },
  checkInverse: {
    en: [
      'Read off and check the inverse',
      'This is the inverse. Multiplying the original matrix by it gives the identity.',
      'An inverse undoes its matrix, so their product has ones on the main diagonal and zeros elsewhere.',
    ],
    es: [
      'Lee y comprueba la inversa',
      'Esta es la inversa. Al multiplicar la matriz original por ella sale la identidad.',
      'La inversa deshace la matriz, así que su producto tiene unos en la diagonal principal y ceros en el resto.',
    ],
    zh: [
      '写出并检验逆矩阵',
      '这就是逆矩阵，原矩阵乘它得到单位矩阵。',
      '矩阵与它的逆矩阵之积，主对角线上是 1，其余是 0。',
    ],
    hi: [
      'व्युत्क्रम लिखें और जाँचें',
      'यही व्युत्क्रम है। मूल आव्यूह को इससे गुणा करने पर तत्समक मिलता है।',
      'आव्यूह और उसके व्युत्क्रम के गुणनफल में मुख्य विकर्ण पर 1 और बाकी जगह 0 होते हैं।',
    ],
  },
  zeroDeterminant: {
    en: [
      'Look at the determinant',
      'The determinant is 0 and we cannot divide by it, so the matrix has no inverse.',
      'A matrix with determinant 0 is called singular. One of its rows is a multiple of the other.',
    ],
    es: [
      'Mira el determinante',
      'El determinante es 0 y no podemos dividir entre él, así que la matriz no tiene inversa.',
      'Una matriz con determinante 0 se llama singular. Una de sus filas es múltiplo de la otra.',
    ],
    zh: [
      '观察行列式',
      '行列式为 0，不能作除数，所以没有逆矩阵。',
      '行列式为 0 的矩阵叫奇异矩阵，它的一行是另一行的倍数。',
    ],
    hi: [
      'सारणिक देखें',
      'सारणिक 0 है और उससे भाग नहीं दे सकते, इसलिए व्युत्क्रम नहीं है।',
      'सारणिक 0 वाला आव्यूह अव्युत्क्रमणीय कहलाता है। उसकी एक पंक्ति दूसरी का गुणज होती है।',
    ],
  },
  readEigenvalues: {
    en: [
      'Set each factor to zero',
      'A product is 0 only when one of its factors is 0. That gives the eigenvalues.',
      'The eigenvalues add up to the sum of the diagonal. A repeated one counts twice.',
    ],
    es: [
      'Iguala cada factor a cero',
      'Un producto es 0 solo si algún factor es 0. Así salen los valores propios.',
      'Los valores propios suman lo mismo que la diagonal. Uno repetido cuenta dos veces.',
    ],
    zh: [
      '令每个因式为零',
      '乘积为 0，必有一个因式为 0，由此得到特征值。',
      '特征值之和等于对角线元素之和，重根算两次。',
    ],
    hi: [
      'हर गुणनखंड को शून्य रखें',
      'गुणनफल तभी 0 होता है जब कोई गुणनखंड 0 हो। इससे आइगेन मान मिलते हैं।',
      'आइगेन मानों का योग विकर्ण के योग के बराबर होता है। दोहराया मान दो बार गिनते हैं।',
    ],
  },
  useQuadraticFormula: {
    en: [
      'Use the quadratic formula',
      'The discriminant b² − 4ac is {discriminant}, which is not a perfect square, so we use the formula.',
      'The roots are (−b ± √(b² − 4ac))/(2a). A negative discriminant gives complex eigenvalues.',
    ],
    es: [
      'Usa la fórmula cuadrática',
      'El discriminante b² − 4ac es {discriminant}, que no es un cuadrado perfecto, así que usamos la fórmula.',
      'Las raíces son (−b ± √(b² − 4ac))/(2a). Un discriminante negativo da valores propios complejos.',
    ],
    zh: [
      '用求根公式',
      '判别式 b² − 4ac 是 {discriminant}，不是完全平方数，所以用求根公式。',
      '根是 (−b ± √(b² − 4ac))/(2a)。判别式为负时，特征值是复数。',
    ],
    hi: [
      'द्विघात सूत्र लगाएँ',
      'विविक्तकर b² − 4ac, {discriminant} है जो पूर्ण वर्ग नहीं है, इसलिए सूत्र लगाते हैं।',
      'मूल (−b ± √(b² − 4ac))/(2a) हैं। विविक्तकर ऋणात्मक हो तो आइगेन मान सम्मिश्र होते हैं।',
    ],
  },
  expandAlongColumn: {
    en: [
      'Expand along column {column}',
      'We multiply each entry of column {column} by its minor, with alternating signs.',
      'The minor of an entry is the determinant left when its row and column are crossed out. Zero entries add nothing.',
    ],
    es: [
      'Desarrolla por la columna {column}',
      'Multiplicamos cada elemento de la columna {column} por su menor, con signos alternos.',
      'El menor de un elemento es el determinante que queda al tachar su fila y su columna. Los ceros no aportan nada.',
    ],
    zh: [
      '按第 {column} 列展开',
      '第 {column} 列的每个元素乘它的余子式，符号正负相间。',
      '划去元素所在的行和列，剩下的行列式就是余子式。等于 0 的元素不用计算。',
    ],
    hi: [
      'स्तंभ {column} के अनुदिश प्रसार करें',
      'स्तंभ {column} के हर अवयव को उसके उपसारणिक से गुणा करते हैं, और चिह्न बारी-बारी बदलते हैं।',
      'किसी अवयव की पंक्ति और स्तंभ काटने पर बचा सारणिक उसका उपसारणिक है। शून्य अवयवों से कुछ नहीं जुड़ता।',
    ],
  },
  testDeterminant: {
    en: [
      'Compare with zero',
      'The determinant is {determinant}. A matrix has an inverse exactly when its determinant is not 0.',
      'A matrix with the determinant 0 is called singular.',
    ],
    es: [
      'Compara con cero',
      'El determinante es {determinant}. Una matriz tiene inversa solo si su determinante no es 0.',
      'Una matriz con determinante 0 se llama singular.',
    ],
    zh: [
      '与 0 比较',
      '行列式是 {determinant}。矩阵可逆，当且仅当行列式不为 0。',
      '行列式为 0 的矩阵叫作奇异矩阵。',
    ],
    hi: [
      'शून्य से तुलना करें',
      'सारणिक {determinant} है। आव्यूह का व्युत्क्रम तभी होता है जब सारणिक 0 न हो।',
      'जिस आव्यूह का सारणिक 0 हो उसे अव्युत्क्रमणीय कहते हैं।',
    ],
  },
  undoRowOperations: {
    en: [
      'Account for the row operations',
      'We multiply the product of the diagonal by −1 for each swap, and by each number that a row was divided by.',
      "A triangular matrix's determinant is the product of its diagonal. Adding a multiple of one row to another does not change a determinant.",
    ],
    es: [
      'Ten en cuenta las operaciones de fila',
      'Multiplicamos el producto de la diagonal por −1 por cada intercambio, y por cada número entre el que se dividió una fila.',
      'El determinante de una matriz triangular es el producto de su diagonal. Sumar a una fila un múltiplo de otra no cambia el determinante.',
    ],
    zh: [
      '计入行变换的影响',
      '把对角线上各数的积乘以每次交换带来的 −1，再乘以各行曾除以的数。',
      '三角矩阵的行列式等于对角线上各数的积。把一行的倍数加到另一行不改变行列式。',
    ],
    hi: [
      'पंक्ति संक्रियाओं का हिसाब लगाएँ',
      'विकर्ण के गुणनफल को हर अदला-बदली के लिए −1 से, और हर उस संख्या से गुणा करते हैं जिससे किसी पंक्ति को भाग दिया गया था।',
      'त्रिभुजीय आव्यूह का सारणिक उसके विकर्ण का गुणनफल होता है। एक पंक्ति का गुणज दूसरी में जोड़ने से सारणिक नहीं बदलता।',
    ],
  },
  listCofactors: {
    en: [
      'Write the matrix of cofactors',
      'We replace each entry with its minor, and change the sign where the row and column numbers have an odd sum.',
      "An entry's minor is the determinant of what is left without its row and its column.",
    ],
    es: [
      'Escribe la matriz de cofactores',
      'Cambiamos cada elemento por su menor, y cambiamos el signo donde los números de fila y columna suman un número impar.',
      'El menor de un elemento es el determinante de lo que queda al quitar su fila y su columna.',
    ],
    zh: [
      '写出代数余子式矩阵',
      '把每个元素换成它的余子式，行号与列号之和为奇数的位置要变号。',
      '一个元素的余子式是划去它所在的行和列后剩下部分的行列式。',
    ],
    hi: [
      'सहखंडों का आव्यूह लिखें',
      'हर अवयव की जगह उसका उपसारणिक रखते हैं, और जहाँ पंक्ति और स्तंभ संख्या का योग विषम है वहाँ चिह्न बदलते हैं।',
      'किसी अवयव का उपसारणिक उसकी पंक्ति और स्तंभ हटाने पर बचे भाग का सारणिक होता है।',
    ],
  },
  divideAdjugate: {
    en: [
      'Divide the adjugate by the determinant',
      'The inverse is the adjugate divided by the determinant, {determinant}.',
      'A matrix times its adjugate is the determinant times the identity.',
    ],
    es: [
      'Divide la adjunta entre el determinante',
      'La inversa es la adjunta dividida entre el determinante, {determinant}.',
      'Una matriz por su adjunta es el determinante por la identidad.',
    ],
    zh: [
      '用伴随矩阵除以行列式',
      '逆矩阵等于伴随矩阵除以行列式 {determinant}。',
      '矩阵乘以它的伴随矩阵，等于行列式乘以单位矩阵。',
    ],
    hi: [
      'सहखंडज को सारणिक से भाग दें',
      'व्युत्क्रम पाने के लिए सहखंडज को सारणिक {determinant} से भाग देते हैं।',
      'किसी आव्यूह और उसके सहखंडज का गुणनफल सारणिक और तत्समक आव्यूह का गुणनफल होता है।',
    ],
  },
  addDiagonals: {
    en: [
      'Multiply along the diagonals',
      'We add the three products that run down to the right, and subtract the three that run down to the left.',
      'Each diagonal wraps around the matrix and takes one entry from every row and column, so the six products cover all permutations.',
    ],
    es: [
      'Multiplica las diagonales',
      'Sumamos los tres productos que bajan hacia la derecha y restamos los tres que bajan hacia la izquierda.',
      'Cada diagonal continúa por el otro lado y toma un elemento de cada fila y columna, así que los seis productos cubren todas las permutaciones.',
    ],
    zh: [
      '沿对角线相乘',
      '把向右下方的三个乘积相加，再减去向左下方的三个乘积。',
      '每条对角线到边后从另一侧接着走，从每行每列各取一个元素，所以六个乘积包含了所有排列。',
    ],
    hi: [
      'विकर्णों के साथ गुणा करें',
      'दाईं ओर नीचे जाते तीन गुणनफल जोड़ते हैं, और बाईं ओर नीचे जाते तीन गुणनफल घटाते हैं।',
      'हर विकर्ण दूसरी ओर से आगे बढ़ता है और हर पंक्ति तथा स्तंभ से एक अवयव लेता है, इसलिए छह गुणनफलों में सभी क्रमचय आ जाते हैं।',
    ],
  },
  requireNonZero: {
    en: [
      'State the condition',
      'The inverse exists only when {determinant} is not 0, so we assume that.',
      'Finding the inverse divides by the determinant.',
    ],
    es: [
      'Indica la condición',
      'La inversa solo existe si {determinant} no es 0, así que lo suponemos.',
      'Para hallar la inversa se divide entre el determinante.',
    ],
    zh: [
      '写出条件',
      '只有 {determinant} 不为 0 时逆矩阵才存在，所以我们作此假设。',
      '求逆矩阵时要除以行列式。',
    ],
    hi: [
      'शर्त लिखें',
      'व्युत्क्रम तभी होता है जब {determinant} शून्य न हो, इसलिए हम यही मानते हैं।',
      'व्युत्क्रम निकालने में सारणिक से भाग दिया जाता है।',
    ],
  },
} satisfies Record<string, RuleText>;
