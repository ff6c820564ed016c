import type { RuleText } from '../rule-text';

export const FUNCTION_VALUE_TEXT = {
  choosePiece: {
    en: [
      'Choose the rule',
      'The input {argument} fits the condition {condition}, so {name} uses the rule {body}.',
      'This function has a different rule for different inputs. Only the rule whose condition holds is used.',
    ],
    es: [
      'Elige la regla',
      'La entrada {argument} cumple la condición {condition}, así que {name} usa la regla {body}.',
      'Esta función tiene reglas distintas según la entrada. Solo se usa la regla cuya condición se cumple.',
    ],
    zh: [
      '选择对应的式子',
      '{argument} 满足条件 {condition}，所以 {name} 用式子 {body}。',
      '这个函数对不同的自变量有不同的式子，只用条件成立的那一个。',
    ],
    hi: [
      'नियम चुनें',
      '{argument} शर्त {condition} पूरी करता है, इसलिए {name} का नियम {body} लगेगा।',
      'इस फलन में अलग-अलग निवेश के लिए अलग नियम हैं। केवल वही नियम लगता है जिसकी शर्त पूरी हो।',
    ],
  },
  chooseRemainingPiece: {
    en: [
      'Choose the rule',
      'The input {argument} fits none of the conditions, so {name} uses the remaining rule {body}.',
      'The last rule covers every input that the other rules leave out.',
    ],
    es: [
      'Elige la regla',
      'La entrada {argument} no cumple ninguna condición, así que {name} usa la regla restante, {body}.',
      'La última regla cubre todas las entradas que las demás dejan fuera.',
    ],
    zh: [
      '选择对应的式子',
      '{argument} 不满足前面的条件，所以 {name} 用剩下的式子 {body}。',
      '最后一个式子适用于其余所有的自变量。',
    ],
    hi: [
      'नियम चुनें',
      '{argument} कोई शर्त पूरी नहीं करता, इसलिए {name} का बचा हुआ नियम {body} लगेगा।',
      'अंतिम नियम उन सभी निवेशों के लिए है जो बाकी नियमों से छूट जाते हैं।',
    ],
  },
  undefinedValue: {
    en: [
      'Check that the value exists',
      '{target} has no value, because it needs an input outside a domain or a division by 0.',
      'A function gives an output only for the inputs in its domain.',
    ],
    es: [
      'Comprueba si el valor existe',
      '{target} no tiene valor, porque requiere una entrada fuera de un dominio o una división entre 0.',
      'Una función solo da un resultado para las entradas de su dominio.',
    ],
    zh: [
      '判断函数值是否存在',
      '{target} 没有意义，因为自变量不在定义域内，或者要除以 0。',
      '只有定义域内的自变量才有函数值。',
    ],
    hi: [
      'देखें कि मान है या नहीं',
      '{target} का कोई मान नहीं है, क्योंकि इसमें प्रांत से बाहर का निवेश या 0 से भाग आता है।',
      'फलन केवल अपने प्रांत के निवेशों के लिए मान देता है।',
    ],
  },
  writeDifferenceQuotient: {
    en: [
      'Write the difference quotient',
      'We need {name} at both inputs. Then we subtract the values and divide by the change in the input.',
      'The quotient is the slope of the line through two points of the graph.',
    ],
    es: [
      'Escribe el cociente de diferencias',
      'Necesitamos {name} en las dos entradas. Luego restamos los valores y dividimos entre el cambio de la entrada.',
      'El cociente es la pendiente de la recta que pasa por dos puntos de la gráfica.',
    ],
    zh: [
      '写出差商',
      '先求 {name} 在两处的值，再用它们的差除以自变量的改变量。',
      '这个商就是图象上两点连线的斜率。',
    ],
    hi: [
      'अंतर भागफल लिखें',
      'दोनों निवेशों पर {name} का मान चाहिए। फिर मानों के अंतर को निवेश के बदलाव से भाग देते हैं।',
      'यह भागफल आलेख के दो बिंदुओं से जाने वाली रेखा की ढाल है।',
    ],
  },
  writeAverageRate: {
    en: [
      'Write the average rate of change',
      'It is the change in {name} divided by the change in the input, from {start} to {end}.',
      'This is the slope of the line through the two points of the graph.',
    ],
    es: [
      'Escribe la tasa de cambio media',
      'Es el cambio de {name} dividido entre el cambio de la entrada, de {start} a {end}.',
      'Es la pendiente de la recta que pasa por los dos puntos de la gráfica.',
    ],
    zh: [
      '写出平均变化率',
      '从 {start} 到 {end}，用 {name} 的改变量除以自变量的改变量。',
      '它就是图象上这两点连线的斜率。',
    ],
    hi: [
      'परिवर्तन की औसत दर लिखें',
      'यह {start} से {end} तक {name} के बदलाव को निवेश के बदलाव से भाग देने पर मिलती है।',
      'यह आलेख के इन दो बिंदुओं से जाने वाली रेखा की ढाल है।',
    ],
  },
} satisfies Record<string, RuleText>;
