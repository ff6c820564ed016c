import type { RuleText } from '../rule-text';

export const MATRIX_INVERSE_TEXT = {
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
