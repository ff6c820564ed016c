import type { RuleText } from '../rule-text';

export const INVERSE_TEXT = {
  nameOutput: {
    en: [
      'Write y for the output',
      'We write y in place of {name}({variable}).',
      'An equation in two letters shows how each input and its output belong together.',
    ],
    es: [
      'Escribe y para la salida',
      'Escribimos y en lugar de {name}({variable}).',
      'Una ecuación con dos letras muestra cómo se relacionan cada entrada y su salida.',
    ],
    zh: [
      '用 y 表示函数值',
      '把 {name}({variable}) 写成 y。',
      '含两个字母的等式表示自变量和函数值的对应关系。',
    ],
    hi: [
      'निर्गम को y लिखें',
      '{name}({variable}) की जगह y लिखते हैं।',
      'दो अक्षरों वाला समीकरण दिखाता है कि हर निवेश और उसका निर्गम कैसे जुड़े हैं।',
    ],
  },
  swapVariables: {
    en: [
      'Swap the letters',
      'We swap {variable} and y, and then solve for y.',
      'The inverse takes each output back to its input, so the two trade places.',
    ],
    es: [
      'Intercambia las letras',
      'Intercambiamos {variable} con y, y luego despejamos y.',
      'La inversa lleva cada salida a su entrada, así que se intercambian.',
    ],
    zh: [
      '交换两个字母',
      '交换 {variable} 和 y，再解出 y。',
      '反函数把函数值变回自变量，所以两者互换位置。',
    ],
    hi: [
      'अक्षरों की अदला-बदली करें',
      '{variable} और y को आपस में बदलते हैं, फिर y के लिए हल करते हैं।',
      'प्रतिलोम हर निर्गम को उसके निवेश पर लौटाता है, इसलिए दोनों जगह बदलते हैं।',
    ],
  },
  chooseBranch: {
    en: [
      'Use the restriction',
      'Because {restriction}, {base} is never negative, so we write the power with it.',
      'A number and its opposite have the same even power. The restriction says which of the two the root gives back.',
    ],
    es: [
      'Usa la restricción',
      'Como {restriction}, {base} nunca es negativo, así que escribimos la potencia con esa base.',
      'Un número y su opuesto tienen la misma potencia par. La restricción dice cuál de los dos devuelve la raíz.',
    ],
    zh: [
      '利用限制条件',
      '因为 {restriction}，{base} 不会是负数，所以用它作底数。',
      '相反数的偶次方相等，限制条件决定开方后取哪一个。',
    ],
    hi: [
      'प्रतिबंध का उपयोग करें',
      'क्योंकि {restriction}, इसलिए {base} कभी ऋणात्मक नहीं है, और घात इसी से लिखते हैं।',
      'किसी संख्या और उसके ऋणात्मक की सम घात समान होती है। प्रतिबंध बताता है कि मूल से कौन सा मिलेगा।',
    ],
  },
  writeInverse: {
    en: [
      'Write the inverse',
      'The rule for y is the inverse function: {name}⁻¹({variable}) = {result}.',
      'Applying {name} and then this rule gives back the starting input.',
    ],
    es: [
      'Escribe la inversa',
      'La regla de y es la función inversa: {name}⁻¹({variable}) = {result}.',
      'Al aplicar {name} y después esta regla se recupera la entrada inicial.',
    ],
    zh: [
      '写出反函数',
      'y 的表达式就是反函数：{name}⁻¹({variable}) = {result}。',
      '先用 {name} 再用这个式子，会回到原来的自变量。',
    ],
    hi: [
      'प्रतिलोम लिखें',
      'y का नियम ही प्रतिलोम फलन है: {name}⁻¹({variable}) = {result}।',
      'पहले {name} और फिर यह नियम लगाने पर शुरुआती निवेश वापस मिलता है।',
    ],
  },
  areInverses: {
    en: [
      'Compare with the input',
      'Both compositions give back {variable}, so the functions are inverses.',
      'Inverse functions undo each other in either order.',
    ],
    es: [
      'Compara con la entrada',
      'Las dos composiciones devuelven {variable}, así que las funciones son inversas.',
      'Las funciones inversas se deshacen una a otra en cualquier orden.',
    ],
    zh: [
      '与自变量比较',
      '两种复合的结果都是 {variable}，所以它们互为反函数。',
      '互为反函数的两个函数，无论先后都互相抵消。',
    ],
    hi: [
      'निवेश से तुलना करें',
      'दोनों संयोजनों से {variable} वापस मिलता है, इसलिए फलन एक-दूसरे के प्रतिलोम हैं।',
      'प्रतिलोम फलन किसी भी क्रम में एक-दूसरे को पलट देते हैं।',
    ],
  },
  areNotInverses: {
    en: [
      'Compare with the input',
      'A composition gives {result} and not {variable}, so the functions are not inverses.',
      'Inverse functions undo each other in either order.',
    ],
    es: [
      'Compara con la entrada',
      'Una composición da {result} y no {variable}, así que las funciones no son inversas.',
      'Las funciones inversas se deshacen una a otra en cualquier orden.',
    ],
    zh: [
      '与自变量比较',
      '复合的结果是 {result}，不是 {variable}，所以它们不互为反函数。',
      '互为反函数的两个函数，无论先后都互相抵消。',
    ],
    hi: [
      'निवेश से तुलना करें',
      'संयोजन से {variable} नहीं, {result} मिलता है, इसलिए फलन एक-दूसरे के प्रतिलोम नहीं हैं।',
      'प्रतिलोम फलन किसी भी क्रम में एक-दूसरे को पलट देते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
