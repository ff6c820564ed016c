import type { RuleText } from '../rule-text';

export const BALANCE_TEXT = {
  countAtoms: {
    en: [
      'Count the atoms on each side',
      'We count each element on the left and on the right, with one of every substance.',
      'A reaction only rearranges atoms. We may change the numbers in front of formulas, but never the small numbers inside them.',
    ],
    es: [
      'Cuenta los átomos de cada lado',
      'Contamos cada elemento a la izquierda y a la derecha, con una unidad de cada sustancia.',
      'Una reacción solo reordena átomos. Podemos cambiar los coeficientes, pero nunca los subíndices.',
    ],
    zh: [
      '数出两边的原子',
      '每种物质先按 1 个算，数出左右两边各元素的原子个数。',
      '化学反应只是原子的重新组合。可以改化学计量数，不能改化学式里的下标。',
    ],
    hi: [
      'दोनों ओर परमाणु गिनें',
      'हर पदार्थ को एक मानकर बाईं और दाईं ओर हर तत्व के परमाणु गिनते हैं।',
      'अभिक्रिया में परमाणु केवल जगह बदलते हैं। सूत्र के आगे की संख्या बदल सकते हैं, अंदर के छोटे अंक नहीं।',
    ],
  },
  startWithLargest: {
    en: [
      'Start with the most complex substance',
      'We give {substance} the coefficient 1 and fit the others to it.',
      'The most complex formula fixes the most atoms at once, so it is the best place to start.',
    ],
    es: [
      'Empieza por la sustancia más compleja',
      'Damos a {substance} el coeficiente 1 y ajustamos las demás a ella.',
      'La fórmula más compleja fija más átomos a la vez, por eso conviene empezar por ella.',
    ],
    zh: [
      '从最复杂的物质入手',
      '先把 {substance} 的化学计量数定为 1，再配其他物质。',
      '最复杂的化学式一次确定的原子最多，最适合作为起点。',
    ],
    hi: [
      'सबसे जटिल पदार्थ से शुरू करें',
      '{substance} का गुणांक 1 रखते हैं और बाकी को उसके अनुसार मिलाते हैं।',
      'सबसे जटिल सूत्र एक साथ सबसे अधिक परमाणु तय करता है, इसलिए वहीं से शुरू करते हैं।',
    ],
  },
  balanceElement: {
    en: [
      'Balance {element}',
      'With {coefficient} in front of {substance}, the count of {element} is {count} on both sides.',
      'Only one substance with {element} had no coefficient yet, so the count decides it. A fraction is fine for now.',
    ],
    es: [
      'Ajusta {element}',
      'Con {coefficient} delante de {substance}, la cuenta de {element} es {count} en ambos lados.',
      'Solo a una sustancia con {element} le faltaba el coeficiente, así que la cuenta lo decide. Por ahora vale una fracción.',
    ],
    zh: [
      '配平 {element}',
      '在 {substance} 前写 {coefficient}，两边的 {element} 原子都是 {count} 个。',
      '含 {element} 的物质只剩一种没有配，它的计量数由原子个数决定。暂时可以用分数。',
    ],
    hi: [
      '{element} को संतुलित करें',
      '{substance} के आगे {coefficient} रखने पर दोनों ओर {element} की गिनती {count} है।',
      '{element} वाले केवल एक पदार्थ का गुणांक बाकी था, इसलिए गिनती उसे तय करती है। अभी भिन्न भी चलेगी।',
    ],
  },
  nameCoefficients: {
    en: [
      'Name the missing coefficients',
      'Each remaining element is in several substances, so we use letters for their coefficients.',
      'When no single count decides a coefficient, algebra finds them all together.',
    ],
    es: [
      'Nombra los coeficientes que faltan',
      'Cada elemento restante está en varias sustancias, así que usamos letras para sus coeficientes.',
      'Si ninguna cuenta decide un coeficiente por sí sola, el álgebra los halla todos juntos.',
    ],
    zh: [
      '设出未知的计量数',
      '剩下的元素都出现在几种物质里，用字母表示它们的计量数。',
      '单看一种元素定不下来时，可以用待定系数法一起求。',
    ],
    hi: [
      'बाकी गुणांकों को नाम दें',
      'बचा हुआ हर तत्व कई पदार्थों में है, इसलिए उनके गुणांकों के लिए अक्षर लेते हैं।',
      'जब एक गिनती से गुणांक तय न हो, तो बीजगणित से सब साथ मिलते हैं।',
    ],
  },
  writeEquations: {
    en: [
      'Write an equation for each element',
      'Each element has as many atoms on the left as on the right.',
      'The atoms from one substance are its coefficient times the count in its formula.',
    ],
    es: [
      'Escribe una ecuación por elemento',
      'Cada elemento tiene tantos átomos a la izquierda como a la derecha.',
      'Los átomos de una sustancia son su coeficiente por el subíndice de su fórmula.',
    ],
    zh: [
      '为每种元素列方程',
      '每种元素左右两边的原子个数相等。',
      '一种物质提供的原子数，等于计量数乘化学式中的个数。',
    ],
    hi: [
      'हर तत्व का समीकरण लिखें',
      'हर तत्व के परमाणु बाईं और दाईं ओर बराबर हैं।',
      'किसी पदार्थ के परमाणु, उसके गुणांक और सूत्र की गिनती का गुणनफल हैं।',
    ],
  },
  solveEquations: {
    en: [
      'Solve the equations',
      'Together they give {values}.',
      'Write one letter in terms of another and substitute, until one letter is left.',
    ],
    es: [
      'Resuelve las ecuaciones',
      'Juntas dan {values}.',
      'Despeja una letra y sustitúyela en las demás, hasta que quede una sola.',
    ],
    zh: ['解方程组', '解得 {values}。', '用一个字母表示另一个再代入，直到只剩一个字母。'],
    hi: [
      'समीकरण हल करें',
      'इनसे {values} मिलता है।',
      'एक अक्षर को दूसरे के रूप में लिखकर रखते जाएँ, जब तक एक ही अक्षर न बचे।',
    ],
  },
  clearFractions: {
    en: [
      'Clear the fractions',
      'We multiply every coefficient by {scale} to get whole numbers.',
      'Multiplying all the coefficients by the same number keeps the atoms balanced.',
    ],
    es: [
      'Quita las fracciones',
      'Multiplicamos todos los coeficientes por {scale} para tener enteros.',
      'Multiplicar todos los coeficientes por el mismo número mantiene el equilibrio.',
    ],
    zh: [
      '化去分数',
      '把所有计量数都乘 {scale}，化成整数。',
      '所有计量数同乘一个数，原子仍然守恒。',
    ],
    hi: [
      'भिन्न हटाएँ',
      'पूर्ण संख्याएँ पाने के लिए हर गुणांक को {scale} से गुणा करते हैं।',
      'सभी गुणांकों को एक ही संख्या से गुणा करने पर संतुलन बना रहता है।',
    ],
  },
  checkAtoms: {
    en: [
      'Check every element',
      'Each element has the same count on both sides, so the equation is balanced.',
      'Atoms are neither made nor destroyed in a reaction. A coefficient of 1 is not written.',
    ],
    es: [
      'Comprueba cada elemento',
      'Cada elemento tiene la misma cuenta en ambos lados: la ecuación está balanceada.',
      'En una reacción los átomos no se crean ni se destruyen. El coeficiente 1 no se escribe.',
    ],
    zh: [
      '检查每种元素',
      '每种元素两边的原子个数都相等，方程式已配平。',
      '反应中原子不会产生也不会消失。计量数 1 省略不写。',
    ],
    hi: [
      'हर तत्व जाँचें',
      'हर तत्व की गिनती दोनों ओर बराबर है, इसलिए समीकरण संतुलित है।',
      'अभिक्रिया में परमाणु न बनते हैं, न नष्ट होते हैं। गुणांक 1 नहीं लिखते।',
    ],
  },
} satisfies Record<string, RuleText>;

export const STOICHIOMETRY_TEXT = {
  convertToMoles: {
    en: [
      'Turn the mass of {substance} into moles',
      'We divide the mass by the molar mass.',
      'An equation counts particles, not grams, so we compare amounts in moles.',
    ],
    es: [
      'Pasa la masa de {substance} a moles',
      'Dividimos la masa entre la masa molar.',
      'Una ecuación cuenta partículas, no gramos, así que comparamos moles.',
    ],
    zh: [
      '把 {substance} 的质量换成物质的量',
      '用质量除以摩尔质量。',
      '方程式表示的是粒子个数之比，不是质量之比，所以先换成物质的量。',
    ],
    hi: [
      '{substance} के द्रव्यमान को मोल में बदलें',
      'द्रव्यमान को मोलर द्रव्यमान से भाग देते हैं।',
      'समीकरण कण गिनता है, ग्राम नहीं, इसलिए मोल में तुलना करते हैं।',
    ],
  },
  applyMoleRatio: {
    en: [
      'Use the mole ratio',
      'The equation pairs {givenCount} mol of {given} with {askedCount} mol of {asked}.',
      'The coefficients give the ratio of moles. We take it that there is enough of every other reactant.',
    ],
    es: [
      'Usa la razón molar',
      'La ecuación relaciona {givenCount} mol de {given} con {askedCount} mol de {asked}.',
      'Los coeficientes dan la razón de moles. Suponemos que hay bastante de los demás reactivos.',
    ],
    zh: [
      '利用物质的量之比',
      '方程式中 {givenCount} mol {given} 对应 {askedCount} mol {asked}。',
      '化学计量数之比就是物质的量之比。这里认为其他反应物足量。',
    ],
    hi: [
      'मोल अनुपात लगाएँ',
      'समीकरण में {given} के {givenCount} मोल के साथ {asked} के {askedCount} मोल हैं।',
      'गुणांक मोलों का अनुपात देते हैं। मानते हैं कि बाकी अभिकारक पर्याप्त हैं।',
    ],
  },
  convertToMass: {
    en: [
      'Turn the moles of {substance} into mass',
      'We multiply the moles by the molar mass.',
      'The molar mass is the mass of one mole.',
    ],
    es: [
      'Pasa los moles de {substance} a masa',
      'Multiplicamos los moles por la masa molar.',
      'La masa molar es la masa de un mol.',
    ],
    zh: [
      '把 {substance} 的物质的量换成质量',
      '用物质的量乘摩尔质量。',
      '摩尔质量是 1 摩尔物质的质量。',
    ],
    hi: [
      '{substance} के मोल को द्रव्यमान में बदलें',
      'मोलों को मोलर द्रव्यमान से गुणा करते हैं।',
      'मोलर द्रव्यमान एक मोल का द्रव्यमान है।',
    ],
  },
} satisfies Record<string, RuleText>;
