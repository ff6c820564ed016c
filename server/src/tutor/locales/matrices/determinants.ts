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
} satisfies Record<string, RuleText>;
