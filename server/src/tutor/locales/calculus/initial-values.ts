import type { RuleText } from '../rule-text';

export const INITIAL_VALUE_TEXT = {
  integrateDerivative: {
    en: [
      'Integrate the derivative',
      'We know the derivative, so we integrate it to go back one order.',
      'Integrating undoes differentiating, except for a constant that differentiating removed.',
    ],
    es: [
      'Integra la derivada',
      'Conocemos la derivada, así que la integramos para bajar un orden.',
      'Integrar deshace la derivación, salvo por una constante que se perdió al derivar.',
    ],
    zh: [
      '对导数积分',
      '已知导数，对它积分就能降低一阶。',
      '积分是求导的逆运算，只是求导时消去的常数还不能确定。',
    ],
    hi: [
      'अवकलज का समाकलन करें',
      'अवकलज ज्ञात है, इसलिए एक कोटि पीछे जाने के लिए उसका समाकलन करते हैं।',
      'समाकलन अवकलन को उलट देता है, बस अवकलन में हटा अचर अज्ञात रहता है।',
    ],
  },
  addUnknownConstant: {
    en: [
      'Add the constant',
      'We add the constant {constant}, because every choice of it gives the same derivative.',
      'The graphs of these functions are copies of one curve, moved up or down.',
    ],
    es: [
      'Añade la constante',
      'Añadimos la constante {constant}, porque con cualquier valor la derivada es la misma.',
      'Las gráficas de estas funciones son copias de una curva, desplazadas hacia arriba o hacia abajo.',
    ],
    zh: [
      '加上常数',
      '加上常数 {constant}，因为它取任何值，导数都一样。',
      '这些函数的图像是同一条曲线上下平移得到的。',
    ],
    hi: [
      'अचर जोड़ें',
      'हम अचर {constant} जोड़ते हैं, क्योंकि उसके हर मान से वही अवकलज मिलता है।',
      'इन फलनों के ग्राफ़ एक ही वक्र को ऊपर या नीचे खिसकाने से बनते हैं।',
    ],
  },
  useCondition: {
    en: [
      'Use the given value',
      'At {variable} = {position} the value must be {value}. That gives an equation for {constant}.',
      'Only one curve of the family passes through the given point.',
    ],
    es: [
      'Usa el valor dado',
      'En {variable} = {position} el valor debe ser {value}. Eso da una ecuación para {constant}.',
      'Solo una curva de la familia pasa por el punto dado.',
    ],
    zh: [
      '代入已知条件',
      '当 {variable} = {position} 时，值应为 {value}，由此得到关于 {constant} 的方程。',
      '这一族曲线中只有一条经过已知点。',
    ],
    hi: [
      'दिया गया मान रखें',
      '{variable} = {position} पर मान {value} होना चाहिए। इससे {constant} का समीकरण मिलता है।',
      'इस कुल का केवल एक वक्र दिए गए बिंदु से गुज़रता है।',
    ],
  },
  solveForConstant: {
    en: [
      'Solve for the constant',
      'We work out the numbers and solve, which gives {constant} = {result}.',
      'This is a linear equation in the constant.',
    ],
    es: [
      'Despeja la constante',
      'Calculamos los números y despejamos, lo que da {constant} = {result}.',
      'Es una ecuación lineal en la constante.',
    ],
    zh: [
      '求出常数',
      '算出各项再解方程，得 {constant} = {result}。',
      '这是关于这个常数的一次方程。',
    ],
    hi: [
      'अचर ज्ञात करें',
      'संख्याओं का मान निकालकर हल करने पर {constant} = {result} मिलता है।',
      'यह अचर में रैखिक समीकरण है।',
    ],
  },
  writeFunction: {
    en: [
      'Put in the constant',
      'We replace {constant} with its value.',
      'To check, differentiate the result, and put in the given point.',
    ],
    es: [
      'Sustituye la constante',
      'Cambiamos {constant} por su valor.',
      'Para comprobarlo, deriva el resultado y sustituye el punto dado.',
    ],
    zh: ['代入常数', '把 {constant} 换成它的值。', '检验时，对结果求导，再代入已知点。'],
    hi: [
      'अचर का मान रखें',
      'हम {constant} की जगह उसका मान रखते हैं।',
      'जाँच के लिए परिणाम का अवकलन करें और दिया गया बिंदु रखें।',
    ],
  },
} satisfies Record<string, RuleText>;
