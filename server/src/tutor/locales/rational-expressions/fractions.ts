import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const RATIONAL_TEXT = {
  combineNumerators: {
    en: [
      'Combine the numerators',
      'The denominators match, so we keep the denominator and combine the tops.',
      'A minus sign before a fraction applies to its whole numerator, so that numerator stays in parentheses.',
    ],
    es: [
      'Junta los numeradores',
      'Los denominadores son iguales, así que dejamos el denominador y operamos los numeradores.',
      'Un menos delante de una fracción afecta a todo su numerador, por eso va entre paréntesis.',
    ],
    zh: [
      '合并分子',
      '分母相同，分母不变，把分子相加减。',
      '分式前的负号作用于整个分子，所以分子要加括号。',
    ],
    hi: [
      'अंशों को मिलाएँ',
      'हर समान हैं, इसलिए हर वही रखकर अंशों को जोड़ते या घटाते हैं।',
      'भिन्न के आगे का ऋण चिह्न पूरे अंश पर लगता है, इसलिए अंश कोष्ठक में रहता है।',
    ],
  },
  useCommonDenominator: {
    en: [
      'Use the least common denominator',
      'The least common denominator is {denominator}. We multiply each top and bottom by the factors that its denominator is missing.',
      'The least common denominator has every factor of every denominator, each at its highest power.',
    ],
    es: [
      'Usa el mínimo común denominador',
      'El mínimo común denominador es {denominator}. Multiplicamos arriba y abajo por los factores que le faltan a cada denominador.',
      'El mínimo común denominador tiene todos los factores de los denominadores, cada uno con su mayor exponente.',
    ],
    zh: [
      '通分',
      '最简公分母是 {denominator}。每个分式的分子分母同乘它缺少的因式。',
      '最简公分母包含各分母的所有因式，每个因式取最高次幂。',
    ],
    hi: [
      'लघुत्तम सार्व हर बनाएँ',
      'लघुत्तम सार्व हर {denominator} है। हर भिन्न में ऊपर और नीचे छूटे हुए गुणनखंडों से गुणा करते हैं।',
      'लघुत्तम सार्व हर में सभी हरों के सभी गुणनखंड अपनी सबसे बड़ी घात के साथ होते हैं।',
    ],
  },
  multiplyByCommonDenominator: {
    en: [
      'Multiply by the least common denominator',
      'All the small fractions have the common denominator {denominator}. We multiply the whole top and bottom by it.',
      'Multiplying the top and bottom by the same amount keeps the value, and this amount cancels every small denominator.',
    ],
    es: [
      'Multiplica por el mínimo común denominador',
      'Las fracciones pequeñas tienen el denominador común {denominator}. Multiplicamos por él todo el numerador y todo el denominador.',
      'Multiplicar arriba y abajo por lo mismo conserva el valor, y así se cancelan los denominadores pequeños.',
    ],
    zh: [
      '同乘最简公分母',
      '各个小分式的最简公分母是 {denominator}，整个分子和分母都乘它。',
      '分子分母同乘一个式子，值不变，而且小分母都能约去。',
    ],
    hi: [
      'लघुत्तम सार्व हर से गुणा करें',
      'सभी छोटी भिन्नों का सार्व हर {denominator} है। पूरे अंश और पूरे हर को इससे गुणा करते हैं।',
      'ऊपर और नीचे एक ही राशि से गुणा करने पर मान वही रहता है, और सभी छोटे हर कट जाते हैं।',
    ],
  },
  clearInnerFractions: {
    en: [
      'Distribute and cancel',
      'In each term, the small denominator cancels and the other factors remain.',
      'Every small denominator is a factor of the common denominator, so no inner fraction is left.',
    ],
    es: [
      'Distribuye y cancela',
      'En cada término se cancela el denominador pequeño y quedan los otros factores.',
      'Cada denominador pequeño es factor del denominador común, así que no queda ninguna fracción interior.',
    ],
    zh: [
      '逐项相乘并约分',
      '每一项里的小分母被约去，留下其余的因式。',
      '每个小分母都是公分母的因式，所以不再有小分式。',
    ],
    hi: [
      'गुणा करके काटें',
      'हर पद में छोटा हर कट जाता है और बाकी गुणनखंड बचते हैं।',
      'हर छोटा हर सार्व हर का गुणनखंड है, इसलिए अंदर कोई भिन्न नहीं बचती।',
    ],
  },
  excludeValues: {
    en: [
      'Find the excluded values',
      'We can never divide by 0, so {variable} cannot be {values}.',
      'Set each factor that we divide by equal to 0 and solve. These values stay excluded even if the factor cancels later.',
    ],
    es: [
      'Halla los valores excluidos',
      'No se puede dividir entre 0, así que {variable} no puede valer {values}.',
      'Iguala a 0 cada factor que divide y resuelve. Esos valores siguen excluidos aunque el factor se cancele después.',
    ],
    zh: [
      '找出不能取的值',
      '除数不能为 0，所以 {variable} 不能取 {values}。',
      '令作除数的每个因式等于 0 再求解。即使这个因式后来被约去，这些值仍然不能取。',
    ],
    hi: [
      'वर्जित मान खोजें',
      '0 से भाग नहीं दे सकते, इसलिए {variable} का मान {values} नहीं हो सकता।',
      'भाग देने वाले हर गुणनखंड को 0 के बराबर रखकर हल करो। गुणनखंड बाद में कट जाए, तब भी ये मान वर्जित रहते हैं।',
    ],
  },
  factorDenominator: {
    en: [
      'Factor the denominator',
      '{operand} factors as {result}.',
      'Factoring shows which factors the denominators share.',
    ],
    es: [
      'Factoriza el denominador',
      '{operand} se factoriza como {result}.',
      'Al factorizar se ve qué factores comparten los denominadores.',
    ],
    zh: ['分解分母', '{operand} 分解为 {result}。', '分解以后才能看出各分母有哪些相同的因式。'],
    hi: ['हर के गुणनखंड करें', '{operand} के गुणनखंड {result} हैं।', 'गुणनखंडों से दिखता है कि हरों में क्या साझा है।'],
  },
  listFactors: {
    en: [
      'Multiply all the different factors',
      'We take each factor as many times as any one denominator has it.',
      'Every denominator divides this product, and no factor could be left out.',
    ],
    es: [
      'Multiplica todos los factores distintos',
      'Tomamos cada factor con el mayor exponente con que aparece.',
      'Todos los denominadores dividen este producto, y no sobra ningún factor.',
    ],
    zh: [
      '把所有不同的因式相乘',
      '每个因式都取它在各分母中的最高次幂。',
      '每个分母都能整除这个积，而且没有多余的因式。',
    ],
    hi: [
      'सभी अलग गुणनखंडों को गुणा करें',
      'हर गुणनखंड को उसकी सबसे बड़ी घात के साथ लेते हैं।',
      'सभी हर इस गुणनफल को विभाजित करते हैं, और कोई गुणनखंड फ़ालतू नहीं है।',
    ],
  },
  buildFraction: {
    en: [
      'Build up the fraction',
      'The denominator lacks the factor {multiplier}, so we multiply the top and the bottom by it.',
      'Multiplying both by the same amount keeps the value of the fraction.',
    ],
    es: [
      'Amplifica la fracción',
      'Al denominador le falta el factor {multiplier}, así que multiplicamos arriba y abajo por él.',
      'Multiplicar ambos por lo mismo conserva el valor de la fracción.',
    ],
    zh: [
      '把分式扩大',
      '分母缺少因式 {multiplier}，所以分子分母同乘它。',
      '分子分母同乘一个式子，分式的值不变。',
    ],
    hi: [
      'भिन्न को बढ़ाएँ',
      'हर में गुणनखंड {multiplier} नहीं है, इसलिए अंश और हर को इससे गुणा करते हैं।',
      'दोनों को एक ही राशि से गुणा करने पर भिन्न का मान नहीं बदलता।',
    ],
  },
  keepDenominator: {
    en: [
      'Keep the denominator',
      'This fraction already has the denominator we need. Any sign in front goes into the numerator.',
      'A minus sign before a fraction applies to its whole numerator.',
    ],
    es: [
      'Conserva el denominador',
      'Esta fracción ya tiene el denominador buscado. Si lleva signo delante, pasa al numerador.',
      'Un signo menos delante de una fracción afecta a todo su numerador.',
    ],
    zh: [
      '分母不变',
      '这个分式的分母已经符合要求，前面如果有负号就移到分子上。',
      '分式前面的负号作用于整个分子。',
    ],
    hi: [
      'हर वही रखें',
      'इस भिन्न का हर पहले से वही है जो चाहिए। आगे कोई चिह्न हो तो वह अंश में जाता है।',
      'भिन्न के आगे का ऋण चिह्न उसके पूरे अंश पर लगता है।',
    ],
  },
  returnToSum: {
    en: [
      'Go back to the problem',
      'Now we combine the fractions over that denominator.',
      'Fractions can be added or subtracted once their denominators match.',
    ],
    es: [
      'Vuelve al problema',
      'Ahora juntamos las fracciones sobre ese denominador.',
      'Las fracciones se pueden sumar o restar cuando tienen el mismo denominador.',
    ],
    zh: ['回到原题', '现在用这个分母把分式合并。', '分母相同后，分式才能相加减。'],
    hi: [
      'प्रश्न पर लौटें',
      'अब हम भिन्नों को उसी हर पर मिलाते हैं।',
      'हर समान होने पर ही भिन्नों को जोड़ा या घटाया जा सकता है।',
    ],
  },
  undefinedAtValue: {
    en: [
      'Check the value',
      'When {assignments}, the fraction has no real value.',
      'A fraction is undefined when its denominator is 0.',
    ],
    es: [
      'Revisa el valor',
      'Cuando {assignments}, la fracción no tiene valor real.',
      'Una fracción no está definida cuando su denominador es 0.',
    ],
    zh: ['检查这个值', '当 {assignments} 时，分式没有意义。', '分母为 0 时，分式没有意义。'],
    hi: [
      'मान जाँचें',
      '{assignments} होने पर भिन्न का कोई वास्तविक मान नहीं है।',
      'हर 0 होने पर भिन्न अपरिभाषित होती है।',
    ],
  },
  excludeZeroFactors: {
    en: [
      'State the restrictions',
      'No factor of an original denominator may be 0, even one that cancels.',
      'Division by 0 is undefined, so these conditions also hold for the simplified form.',
    ],
    es: [
      'Indica las restricciones',
      'Ningún factor de un denominador original puede ser 0, aunque se cancele.',
      'La división entre 0 no está definida, así que estas condiciones también valen para la forma simplificada.',
    ],
    zh: [
      '写出限制条件',
      '原分母的每个因式都不能为 0，约去的因式也一样。',
      '除以 0 没有意义，所以化简后的式子也要满足这些条件。',
    ],
    hi: [
      'प्रतिबंध बताएँ',
      'मूल हर का कोई भी गुणनखंड 0 नहीं हो सकता, चाहे वह कट ही जाए।',
      '0 से भाग अपरिभाषित है, इसलिए ये शर्तें सरल रूप पर भी लागू होती हैं।',
    ],
  },
  noRestrictions: {
    en: [
      'Check for restrictions',
      'No real value makes a denominator 0, so there are no restrictions.',
      'A restriction is needed only where the expression would divide by 0.',
    ],
    es: [
      'Busca restricciones',
      'Ningún valor real hace 0 un denominador, así que no hay restricciones.',
      'Solo hace falta una restricción donde la expresión dividiría entre 0.',
    ],
    zh: [
      '检查限制条件',
      '没有实数能使分母为 0，所以没有限制条件。',
      '只有会出现除以 0 的地方才需要限制。',
    ],
    hi: [
      'प्रतिबंध जाँचें',
      'किसी भी वास्तविक मान से हर 0 नहीं होता, इसलिए कोई प्रतिबंध नहीं है।',
      'प्रतिबंध तभी चाहिए जब व्यंजक में 0 से भाग होता हो।',
    ],
  },
} satisfies Record<string, RuleText>;

export const RATIONAL_WORDS = {
  commonDenominator: {
    en: 'LCD',
    es: 'Mínimo común denominador',
    zh: '最简公分母',
    hi: 'लघुत्तम समान हर',
  },
  result: { en: 'Result', es: 'Resultado', zh: '结果', hi: 'परिणाम' },
  noRestrictions: {
    en: 'no restrictions',
    es: 'sin restricciones',
    zh: '无限制条件',
    hi: 'कोई प्रतिबंध नहीं',
  },
} satisfies Record<string, Localized>;
