import type { RuleText } from '../rule-text';

export const MATRIX_METHOD_TEXT = {
  writeAugmentedMatrix: {
    en: [
      'Write the augmented matrix',
      'Each equation becomes a row: its coefficients, then its constant after the bar.',
      'Row operations do to the numbers what we would do to the equations, with less writing.',
    ],
    es: [
      'Escribe la matriz ampliada',
      'Cada ecuación pasa a ser una fila: sus coeficientes y, tras la barra, su constante.',
      'Las operaciones de fila hacen con los números lo que haríamos con las ecuaciones, escribiendo menos.',
    ],
    zh: [
      '写出增广矩阵',
      '每个方程写成一行：先写系数，竖线后面写常数。',
      '行变换对数字做的事，和对方程做的一样，只是写得更少。',
    ],
    hi: [
      'संवर्धित आव्यूह लिखें',
      'हर समीकरण एक पंक्ति बनता है: पहले गुणांक, फिर रेखा के बाद अचर।',
      'पंक्ति संक्रियाएँ संख्याओं के साथ वही करती हैं जो हम समीकरणों के साथ करते, पर लिखना कम पड़ता है।',
    ],
  },
  writeMatrixEquation: {
    en: [
      'Write a matrix equation',
      'The coefficients form the matrix A, and the right sides form the column B.',
      'Multiplying A by the column of unknowns gives back the left sides, so the system says AX = B.',
    ],
    es: [
      'Escribe una ecuación matricial',
      'Los coeficientes forman la matriz A y los lados derechos forman la columna B.',
      'Al multiplicar A por la columna de incógnitas salen los lados izquierdos, así que el sistema dice AX = B.',
    ],
    zh: [
      '写成矩阵方程',
      '系数组成矩阵 A，等号右边的数组成列 B。',
      '用 A 乘未知数组成的列，就得到各方程的左边，所以方程组就是 AX = B。',
    ],
    hi: [
      'आव्यूह समीकरण लिखिए',
      'गुणांकों से आव्यूह A बनता है और दाएँ पक्षों से स्तंभ B।',
      'A को अज्ञात राशियों के स्तंभ से गुणा करने पर बाएँ पक्ष मिलते हैं, इसलिए निकाय AX = B है।',
    ],
  },
  multiplyByInverse: {
    en: [
      'Multiply B by the inverse',
      'The unknowns are the inverse of A times the column B.',
      'Multiplying both sides of AX = B by the inverse, on the left, undoes A and leaves X alone.',
    ],
    es: [
      'Multiplica B por la inversa',
      'Las incógnitas son la inversa de A por la columna B.',
      'Al multiplicar ambos lados de AX = B por la inversa, por la izquierda, A se cancela y queda solo X.',
    ],
    zh: [
      '用逆矩阵乘 B',
      '未知数等于 A 的逆矩阵乘列 B。',
      '在 AX = B 的两边同时左乘逆矩阵，就消去了 A，只剩下 X。',
    ],
    hi: [
      'B को व्युत्क्रम से गुणा कीजिए',
      'अज्ञात राशियाँ A के व्युत्क्रम और स्तंभ B का गुणनफल हैं।',
      'AX = B के दोनों पक्षों को बाईं ओर से व्युत्क्रम से गुणा करने पर A हट जाता है और केवल X बचता है।',
    ],
  },
  writeCoefficientDeterminant: {
    en: [
      'Set up the main determinant',
      'D holds the coefficients of the unknowns, one row for each equation.',
      "Cramer's rule gives each unknown as a quotient of two determinants, as long as D is not 0.",
    ],
    es: [
      'Plantea el determinante principal',
      'D contiene los coeficientes de las incógnitas, una fila por ecuación.',
      'La regla de Cramer da cada incógnita como cociente de dos determinantes, siempre que D no sea 0.',
    ],
    zh: [
      '写出系数行列式',
      'D 由未知数的系数组成，每个方程一行。',
      '只要 D 不为 0，克拉默法则就能把每个未知数写成两个行列式的商。',
    ],
    hi: [
      'मुख्य सारणिक लिखें',
      'D में अज्ञातों के गुणांक हैं, हर समीकरण की एक पंक्ति।',
      'D शून्य न हो, तो क्रैमर का नियम हर अज्ञात को दो सारणिकों के भागफल के रूप में देता है।',
    ],
  },
  writeVariableDeterminant: {
    en: [
      'Set up the determinant for {variable}',
      'We replace the {variable} column with the constants from the right sides.',
      'The other columns stay as they are in D.',
    ],
    es: [
      'Plantea el determinante de {variable}',
      'Cambiamos la columna de {variable} por las constantes del lado derecho.',
      'Las demás columnas quedan como en D.',
    ],
    zh: [
      '写出 {variable} 对应的行列式',
      '把 {variable} 所在的列换成右边的常数。',
      '其余各列与 D 相同。',
    ],
    hi: [
      '{variable} का सारणिक लिखें',
      '{variable} वाले स्तंभ की जगह दाएँ पक्ष के अचर रखते हैं।',
      'बाकी स्तंभ वैसे ही रहते हैं जैसे D में हैं।',
    ],
  },
  divideDeterminants: {
    en: [
      'Divide the determinants',
      '{variable} is its own determinant divided by D.',
      "This is Cramer's rule.",
    ],
    es: [
      'Divide los determinantes',
      '{variable} es su determinante dividido entre D.',
      'Esta es la regla de Cramer.',
    ],
    zh: ['两个行列式相除', '{variable} 等于它对应的行列式除以 D。', '这就是克拉默法则。'],
    hi: [
      'सारणिकों का भाग करें',
      '{variable} का मान उसके सारणिक को D से भाग देने पर मिलता है।',
      'यही क्रैमर का नियम है।',
    ],
  },
  zeroDeterminant: {
    en: [
      'Switch to row reduction',
      'D is 0, so we cannot divide by it. Row reduction will show whether there are any solutions.',
      'With D equal to 0, a system has either no solution or infinitely many.',
    ],
    es: [
      'Pasa a reducir por filas',
      'D es 0, así que no podemos dividir. Reducir por filas mostrará si hay soluciones.',
      'Con D igual a 0, el sistema no tiene solución o tiene infinitas.',
    ],
    zh: [
      '改用行变换',
      'D 等于 0，不能作除数。用行变换来判断有没有解。',
      'D 为 0 时，方程组要么无解，要么有无数个解。',
    ],
    hi: [
      'पंक्ति संक्रियाओं पर जाएँ',
      'D शून्य है, इसलिए उससे भाग नहीं दे सकते। पंक्ति संक्रियाएँ बताएँगी कि हल हैं या नहीं।',
      'D शून्य हो, तो निकाय का या तो कोई हल नहीं होता या अनंत हल होते हैं।',
    ],
  },
  readAugmentedMatrix: {
    en: [
      'Write each row as an equation',
      'Each column belongs to one unknown, and the last column holds the right sides.',
      'An augmented matrix is a system of equations with the letters left out.',
    ],
    es: [
      'Escribe cada fila como una ecuación',
      'Cada columna corresponde a una incógnita, y la última tiene los lados derechos.',
      'Una matriz aumentada es un sistema de ecuaciones sin las letras.',
    ],
    zh: [
      '把每一行写成方程',
      '每一列对应一个未知数，最后一列是等号右边的数。',
      '增广矩阵就是省略了字母的方程组。',
    ],
    hi: [
      'हर पंक्ति को समीकरण में लिखें',
      'हर स्तंभ एक अज्ञात का है, और आख़िरी स्तंभ में दाएँ पक्ष हैं।',
      'संवर्धित आव्यूह अक्षरों के बिना लिखा समीकरण निकाय ही है।',
    ],
  },
} satisfies Record<string, RuleText>;
