import type { RuleText } from '../rule-text';

export const COMBINATION_TEXT = {
  cancelInverse: {
    en: [
      'Find the angle in the range',
      'We need the angle from {lower} to {upper} whose {name} equals {value}. It is {result}.',
      'An inverse function only returns angles in its own range, so it may not give back the angle we started with.',
    ],
    es: [
      'Halla el ángulo del rango',
      'Buscamos el ángulo entre {lower} y {upper} cuyo {name} vale {value}. Es {result}.',
      'Una función inversa solo devuelve ángulos de su rango, así que puede no devolver el ángulo inicial.',
    ],
    zh: [
      '在值域内找角',
      '要找 {lower} 到 {upper} 之间、{name} 值等于 {value} 的角，它是 {result}。',
      '反三角函数只给出它值域内的角，所以不一定是原来的角。',
    ],
    hi: [
      'परिसर में कोण खोजें',
      'हमें {lower} से {upper} तक वह कोण चाहिए जिसका {name}, {value} के बराबर है। वह {result} है।',
      'प्रतिलोम फलन केवल अपने परिसर के कोण देता है, इसलिए ज़रूरी नहीं कि शुरुआती कोण ही वापस मिले।',
    ],
  },
  addComplementaryInverses: {
    en: [
      'Add complementary angles',
      'The inverses of two cofunctions at the same number add up to a right angle.',
      'A function of an angle equals its cofunction of the complement.',
    ],
    es: [
      'Suma ángulos complementarios',
      'Las inversas de dos cofunciones en el mismo número suman un ángulo recto.',
      'Una función de un ángulo es igual a su cofunción del complemento.',
    ],
    zh: [
      '互余的角相加',
      '互为余函数的两个函数，其反函数在同一个数处的值之和是直角。',
      '一个角的函数值等于它的余角的余函数值。',
    ],
    hi: [
      'पूरक कोण जोड़ें',
      'एक ही संख्या पर दो सहफलनों के प्रतिलोमों का योग समकोण होता है।',
      'किसी कोण का फलन उसके पूरक कोण के सहफलन के बराबर होता है।',
    ],
  },
  useComplements: {
    en: [
      'Use complementary angles',
      "Where two angles add up to a right angle, we write the larger one's function as the cofunction of the smaller.",
      'With fewer different angles, the functions can cancel or combine.',
    ],
    es: [
      'Usa ángulos complementarios',
      'Si dos ángulos suman un ángulo recto, escribimos la función del mayor como la cofunción del menor.',
      'Con menos ángulos distintos, las funciones se pueden cancelar o combinar.',
    ],
    zh: [
      '利用互余的角',
      '两个角的和是直角时，把较大角的函数写成较小角的余函数。',
      '不同的角变少后，各函数就能约去或合并。',
    ],
    hi: [
      'पूरक कोणों का उपयोग करें',
      'जहाँ दो कोणों का योग समकोण है, वहाँ बड़े कोण के फलन को छोटे कोण के सहफलन के रूप में लिखते हैं।',
      'अलग-अलग कोण कम होने पर फलन कट सकते हैं या जुड़ सकते हैं।',
    ],
  },
  cancelFunctions: {
    en: [
      'Cancel the functions',
      'The trigonometric values cancel, directly or through an identity. That leaves {result}.',
      'The result does not depend on the values of these functions, so we need no calculator.',
    ],
    es: [
      'Cancela las funciones',
      'Los valores trigonométricos se cancelan, directamente o mediante una identidad. Queda {result}.',
      'El resultado no depende de los valores de estas funciones, así que no hace falta calculadora.',
    ],
    zh: [
      '消去三角函数',
      '这些三角函数值直接消去，或借助恒等式消去，得到 {result}。',
      '结果与这些函数的值无关，所以不需要计算器。',
    ],
    hi: [
      'फलनों को काटें',
      'त्रिकोणमितीय मान सीधे या किसी सर्वसमिका से कट जाते हैं। इससे {result} बचता है।',
      'परिणाम इन फलनों के मानों पर निर्भर नहीं है, इसलिए कैलकुलेटर की ज़रूरत नहीं।',
    ],
  },
  takeCase: {
    en: [
      'Take case {number}',
      'The ratio fits two positions of the angle, and we take one at a time.',
      'Without a quadrant, the signs of the other functions are not fixed.',
    ],
    es: [
      'Toma el caso {number}',
      'La razón corresponde a dos posiciones del ángulo, y las vemos una por una.',
      'Sin un cuadrante, los signos de las demás funciones no están fijados.',
    ],
    zh: [
      '第 {number} 种情形',
      '这个比值对应角的两个位置，逐一讨论。',
      '没有给出象限时，其他函数的符号不能确定。',
    ],
    hi: [
      'स्थिति {number} लें',
      'यह अनुपात कोण की दो स्थितियों पर ठीक बैठता है, और हम एक-एक करके उन्हें लेते हैं।',
      'चतुर्थांश के बिना दूसरे फलनों के चिह्न तय नहीं होते।',
    ],
  },
  useGivenSplit: {
    en: [
      'Split the angle',
      'We write {angle} as {parts}.',
      'We know the exact values at both of these angles.',
    ],
    es: [
      'Separa el ángulo',
      'Escribimos {angle} como {parts}.',
      'Conocemos los valores exactos en estos dos ángulos.',
    ],
    zh: ['拆分角', '把 {angle} 写成 {parts}。', '这两个角的三角函数的准确值都是已知的。'],
    hi: ['कोण को बाँटें', '{angle} को {parts} के रूप में लिखते हैं।', 'इन दोनों कोणों पर यथार्थ मान हम जानते हैं।'],
  },
} satisfies Record<string, RuleText>;
