import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const EXPRESSION_TEXT = {
  substituteValues: {
    en: [
      'Substitute the values',
      'We replace each letter with its value: {assignments}.',
      "A letter stands for a number. Parentheses keep each value's sign with it, and then the order of operations takes over.",
    ],
    es: [
      'Sustituye los valores',
      'Cambiamos cada letra por su valor: {assignments}.',
      'Una letra representa un número. Los paréntesis conservan su signo, y luego seguimos el orden de las operaciones.',
    ],
    zh: [
      '代入数值',
      '把每个字母换成它的值：{assignments}。',
      '字母表示数。代入负数时要加括号，然后按运算顺序计算。',
    ],
    hi: [
      'मान रखें',
      'हर अक्षर की जगह उसका मान रखते हैं: {assignments}।',
      'अक्षर किसी संख्या की जगह होता है। कोष्ठक मान का चिह्न साथ रखते हैं, फिर संक्रियाओं के क्रम से हल करते हैं।',
    ],
  },
  applyFunction: {
    en: [
      'Substitute into {name}',
      'In the rule for {name}, we replace every {parameter} with {argument}.',
      'A function is a rule for an input. Whatever is in its parentheses takes the place of {parameter}.',
    ],
    es: [
      'Sustituye en {name}',
      'En la regla de {name}, cambiamos cada {parameter} por {argument}.',
      'Una función es una regla para una entrada. Lo que hay en su paréntesis ocupa el lugar de {parameter}.',
    ],
    zh: [
      '代入 {name}',
      '把 {name} 的表达式里的每个 {parameter} 都换成 {argument}。',
      '函数是一个对应法则。括号里是什么，就用什么代替 {parameter}。',
    ],
    hi: [
      '{name} में मान रखें',
      '{name} के नियम में हर {parameter} की जगह {argument} रखते हैं।',
      'फलन एक नियम है। उसके कोष्ठक में जो हो, वही {parameter} की जगह लेता है।',
    ],
  },
  combineFunctionValues: {
    en: [
      'Put the function values together',
      'We replace each function with its value.',
      'Each value goes in as a whole, so a minus sign or a multiplier applies to all of it.',
    ],
    es: [
      'Junta los valores de las funciones',
      'Cambiamos cada función por su valor.',
      'Cada valor entra completo, así que un menos o un factor le afecta entero.',
    ],
    zh: [
      '把函数值合起来',
      '把每个函数换成它的值。',
      '每个值都要整体代入，前面的负号或系数作用于整个式子。',
    ],
    hi: [
      'फलनों के मान एक साथ रखें',
      'हर फलन की जगह उसका मान रखते हैं।',
      'हर मान पूरा रखा जाता है, इसलिए ऋण चिह्न या गुणक पूरे मान पर लगता है।',
    ],
  },
  removeAbsoluteValue: {
    en: [
      'Use the assumption',
      'We may assume that {operand} is not negative, so it equals its absolute value.',
      'Absolute value bars change only a negative value.',
    ],
    es: [
      'Usa la suposición',
      'Podemos suponer que {operand} no es negativo, así que es igual a su valor absoluto.',
      'El valor absoluto solo cambia un valor negativo.',
    ],
    zh: ['利用假设', '根据假设，{operand} 不是负数，所以它等于它的绝对值。', '绝对值只改变负数。'],
    hi: [
      'दी गई शर्त का उपयोग करें',
      'हम मान सकते हैं कि {operand} ऋणात्मक नहीं है, इसलिए यह अपने निरपेक्ष मान के बराबर है।',
      'निरपेक्ष मान केवल ऋणात्मक मान को बदलता है।',
    ],
  },
  alreadySimplest: {
    en: [
      'Check for anything to simplify',
      'There are no like terms to combine and no factors to cancel or take out of a root. This is already in simplest form.',
      'Terms combine only when their letters, exponents and radicals match exactly.',
    ],
    es: [
      'Revisa si se puede simplificar',
      'No hay términos semejantes ni factores que cancelar o sacar de una raíz. Ya está en su forma más simple.',
      'Los términos solo se reducen si sus letras, exponentes y radicales coinciden.',
    ],
    zh: [
      '看看能否化简',
      '没有同类项可以合并，也没有因式可以约去或开方，它已经是最简形式。',
      '只有字母、指数和根式完全相同的项才能合并。',
    ],
    hi: [
      'देखें कि कुछ सरल होता है या नहीं',
      'न समान पद हैं, न कटने या मूल से बाहर आने वाले गुणनखंड। यह पहले से सरलतम रूप में है।',
      'पद तभी जुड़ते हैं जब उनके अक्षर, घातांक और करणी बिल्कुल समान हों।',
    ],
  },
  notReal: {
    en: [
      'Check the sign under the root',
      '{radicand} is negative, but a real number raised to an even power is never negative. So this is not a real number.',
      'A positive or a negative number multiplied by itself an even number of times is positive. Roots like this need imaginary numbers.',
    ],
    es: [
      'Mira el signo del radicando',
      '{radicand} es negativo, pero un número real elevado a un exponente par nunca es negativo. Así que esto no es un número real.',
      'Un número positivo o negativo elevado a un exponente par es positivo. Estas raíces necesitan números imaginarios.',
    ],
    zh: [
      '看被开方数的符号',
      '{radicand} 是负数，而实数的偶次幂不会是负数，所以它不是实数。',
      '正数和负数的偶次幂都是正数。这样的方根要用虚数才能表示。',
    ],
    hi: [
      'मूल के अंदर का चिह्न देखें',
      '{radicand} ऋणात्मक है, और किसी वास्तविक संख्या की सम घात ऋणात्मक नहीं होती। इसलिए यह वास्तविक संख्या नहीं है।',
      'धनात्मक हो या ऋणात्मक, सम घात धनात्मक होती है। ऐसे मूलों के लिए काल्पनिक संख्याएँ चाहिए।',
    ],
  },
  setDenominatorToZero: {
    en: [
      'Set the denominator equal to 0',
      'A fraction is undefined exactly when its denominator is 0.',
      'We can never divide by 0. The numerator does not matter here.',
    ],
    es: [
      'Iguala el denominador a 0',
      'Una fracción no está definida cuando su denominador es 0.',
      'No se puede dividir entre 0. Aquí el numerador no importa.',
    ],
    zh: ['令分母等于 0', '分母为 0 时，分式没有意义。', '除数不能为 0，这里与分子无关。'],
    hi: [
      'हर को 0 के बराबर रखें',
      'हर 0 होने पर ही भिन्न अपरिभाषित होती है।',
      '0 से भाग नहीं दे सकते। यहाँ अंश से फ़र्क नहीं पड़ता।',
    ],
  },
  solveEachFactor: {
    en: [
      'Find where each factor is 0',
      'These values make the denominator 0, so the expression is undefined there.',
      'A product is 0 only when one of its factors is 0.',
    ],
    es: [
      'Halla dónde vale 0 cada factor',
      'Estos valores anulan el denominador, así que ahí la expresión no está definida.',
      'Un producto solo es 0 si uno de sus factores es 0.',
    ],
    zh: [
      '求使各因式为 0 的值',
      '这些值使分母等于 0，此时分式没有意义。',
      '只有某个因式为 0 时，积才为 0。',
    ],
    hi: [
      'देखें कि हर गुणनखंड कब 0 है',
      'इन मानों से हर 0 होता है, इसलिए यहाँ व्यंजक अपरिभाषित है।',
      'गुणनफल तभी 0 होता है जब कोई गुणनखंड 0 हो।',
    ],
  },
  findNearestPowers: {
    en: [
      'Find the nearest perfect powers',
      '{radicand} lies between {below} and {above}, whose roots are whole numbers.',
      'List the powers of 1, 2, 3 and so on, until one passes the number under the root.',
    ],
    es: [
      'Busca las potencias exactas más cercanas',
      '{radicand} está entre {below} y {above}, que tienen raíz exacta.',
      'Escribe las potencias de 1, 2, 3 y así hasta pasar el radicando.',
    ],
    zh: [
      '找出最接近的两个能开得尽的数',
      '{radicand} 在 {below} 和 {above} 之间，这两个数的方根都是整数。',
      '依次算出 1、2、3 等的幂，直到超过被开方数。',
    ],
    hi: [
      'सबसे पास की पूर्ण घातें खोजें',
      '{radicand}, {below} और {above} के बीच है, जिनके मूल पूर्ण संख्याएँ हैं।',
      '1, 2, 3 आदि की घातें तब तक लिखो जब तक मूल के अंदर की संख्या पार न हो जाए।',
    ],
  },
  takeRootsOfBounds: {
    en: [
      'Take the roots',
      'So {root} lies between {lower} and {upper}.',
      'A larger number has a larger root, so the order stays the same.',
    ],
    es: [
      'Saca las raíces',
      'Así que {root} está entre {lower} y {upper}.',
      'Un número mayor tiene una raíz mayor, así que el orden se mantiene.',
    ],
    zh: [
      '分别开方',
      '所以 {root} 在 {lower} 和 {upper} 之间。',
      '被开方数越大，方根越大，所以大小顺序不变。',
    ],
    hi: [
      'मूल लें',
      'इसलिए {root}, {lower} और {upper} के बीच है।',
      'बड़ी संख्या का मूल बड़ा होता है, इसलिए क्रम वही रहता है।',
    ],
  },
  raiseDenominator: {
    en: [
      'Move the powers up',
      'Each power leaves the denominator, and its exponent changes sign.',
      'Dividing by a power is the same as multiplying by the power with the opposite exponent.',
    ],
    es: [
      'Sube las potencias',
      'Cada potencia sale del denominador, y su exponente cambia de signo.',
      'Dividir entre una potencia es multiplicar por la potencia de exponente opuesto.',
    ],
    zh: ['把幂移到分子', '分母中的幂移到上面，指数变号。', '除以一个幂，等于乘指数相反的幂。'],
    hi: [
      'घातों को ऊपर ले जाएँ',
      'प्रत्येक घात हर से निकलती है और उसके घातांक का चिह्न बदल जाता है।',
      'किसी घात से भाग देना, विपरीत घातांक वाली घात से गुणा करने के बराबर है।',
    ],
  },
  bothSquareRoots: {
    en: [
      'Take both signs',
      '{root} and its opposite both have the square {radicand}.',
      'Every positive number has one positive and one negative square root.',
    ],
    es: [
      'Toma los dos signos',
      '{root} y su opuesto tienen por cuadrado {radicand}.',
      'Todo número positivo tiene una raíz cuadrada positiva y otra negativa.',
    ],
    zh: [
      '取正负两个值',
      '{root} 和它的相反数，平方都是 {radicand}。',
      '每个正数都有一正一负两个平方根。',
    ],
    hi: [
      'दोनों चिह्न लें',
      '{root} और उसके ऋणात्मक, दोनों का वर्ग {radicand} है।',
      'हर धनात्मक संख्या का एक धनात्मक और एक ऋणात्मक वर्गमूल होता है।',
    ],
  },
  keepPositiveOperand: {
    en: [
      'Use the condition',
      'Since {condition}, {operand} is not negative, so it equals its absolute value.',
      'Absolute value bars change only a negative value.',
    ],
    es: [
      'Usa la condición',
      'Como {condition}, {operand} no es negativo, así que es igual a su valor absoluto.',
      'El valor absoluto solo cambia un valor negativo.',
    ],
    zh: [
      '利用条件',
      '因为 {condition}，{operand} 不是负数，所以它的绝对值是它本身。',
      '绝对值只改变负数。',
    ],
    hi: [
      'शर्त का उपयोग करें',
      'क्योंकि {condition}, {operand} ऋणात्मक नहीं है, इसलिए यह अपने निरपेक्ष मान के बराबर है।',
      'निरपेक्ष मान केवल ऋणात्मक मान को बदलता है।',
    ],
  },
  negateOperand: {
    en: [
      'Use the condition',
      'Since {condition}, {operand} is not positive, so its absolute value is its opposite.',
      'The opposite of a negative value is positive, as an absolute value must be.',
    ],
    es: [
      'Usa la condición',
      'Como {condition}, {operand} no es positivo, así que su valor absoluto es su opuesto.',
      'El opuesto de un valor negativo es positivo, como debe serlo un valor absoluto.',
    ],
    zh: [
      '利用条件',
      '因为 {condition}，{operand} 不是正数，所以它的绝对值是它的相反数。',
      '负数的相反数是正数，绝对值不会是负数。',
    ],
    hi: [
      'शर्त का उपयोग करें',
      'क्योंकि {condition}, {operand} धनात्मक नहीं है, इसलिए इसका निरपेक्ष मान इसका विपरीत है।',
      'ऋणात्मक मान का विपरीत धनात्मक होता है, जैसा निरपेक्ष मान को होना चाहिए।',
    ],
  },
  takeNextExpression: {
    en: [
      'Take one expression',
      'We look at {expression} and simplify it if we can.',
      'Two expressions are easy to compare once both are in simplest form.',
    ],
    es: [
      'Toma una expresión',
      'Miramos {expression} y la simplificamos si se puede.',
      'Es fácil comparar dos expresiones cuando ambas están simplificadas.',
    ],
    zh: ['先看一个式子', '看 {expression}，能化简就化简。', '两个式子都化成最简形式后就容易比较。'],
    hi: [
      'एक व्यंजक लें',
      'हम {expression} को लेते हैं और हो सके तो सरल करते हैं।',
      'दोनों व्यंजक सरलतम रूप में हों तो उनकी तुलना आसान होती है।',
    ],
  },
  haveSameTerms: {
    en: [
      'Compare the results',
      '{left} and {right} have the same terms, so the expressions are equivalent.',
      'Equivalent expressions have the same value for every value of their letters.',
    ],
    es: [
      'Compara los resultados',
      '{left} y {right} tienen los mismos términos, así que las expresiones son equivalentes.',
      'Dos expresiones equivalentes valen lo mismo para cualquier valor de sus letras.',
    ],
    zh: [
      '比较结果',
      '{left} 和 {right} 的各项相同，所以两个式子恒等。',
      '恒等的式子，字母取任何值时结果都相同。',
    ],
    hi: [
      'परिणामों की तुलना करें',
      '{left} और {right} के पद एक जैसे हैं, इसलिए व्यंजक तुल्य हैं।',
      'तुल्य व्यंजकों का मान चरों के हर मान के लिए बराबर होता है।',
    ],
  },
  haveDifferentTerms: {
    en: [
      'Compare the results',
      '{left} and {right} differ in at least one term, so the expressions are not equivalent.',
      'They may agree for some values of their letters, but not for all.',
    ],
    es: [
      'Compara los resultados',
      '{left} y {right} difieren en al menos un término, así que las expresiones no son equivalentes.',
      'Pueden coincidir para algunos valores de sus letras, pero no para todos.',
    ],
    zh: [
      '比较结果',
      '{left} 和 {right} 至少有一项不同，所以两个式子不恒等。',
      '字母取某些值时它们可能相等，但不是对所有值都相等。',
    ],
    hi: [
      'परिणामों की तुलना करें',
      '{left} और {right} में कम से कम एक पद अलग है, इसलिए व्यंजक तुल्य नहीं हैं।',
      'चरों के कुछ मानों पर वे बराबर हो सकते हैं, पर सभी पर नहीं।',
    ],
  },
} satisfies Record<string, RuleText>;

export const NOT_REAL_ANSWERS = {
  real: {
    en: 'Not a real number',
    es: 'No es un número real',
    zh: '不是实数',
    hi: 'वास्तविक संख्या नहीं है',
  },
  realWithNote: {
    en: 'Not a real number (as a complex number, {value})',
    es: 'No es un número real (como número complejo, {value})',
    zh: '不是实数（在复数范围内是 {value}）',
    hi: 'वास्तविक संख्या नहीं (सम्मिश्र संख्या के रूप में {value})',
  },
  complex: {
    en: '{value} (not a real number)',
    es: '{value} (no es un número real)',
    zh: '{value}（不是实数）',
    hi: '{value} (वास्तविक संख्या नहीं)',
  },
} satisfies Record<string, Localized>;
