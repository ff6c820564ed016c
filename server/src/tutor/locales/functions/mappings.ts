import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const MAPPING_TEXT = {
  showOneOutput: {
    en: [
      'Count the outputs',
      'Solving for y gives at most one y for each x, so y is a function of x.',
      'A function gives each input exactly one output.',
    ],
    es: [
      'Cuenta las salidas',
      'Al despejar y sale como mucho una y para cada x, así que y es función de x.',
      'Una función da a cada entrada exactamente una salida.',
    ],
    zh: [
      '数一数输出',
      '解出 y 后，每个 x 最多对应一个 y，所以 y 是 x 的函数。',
      '函数的每个输入恰好对应一个输出。',
    ],
    hi: [
      'निर्गत गिनें',
      'y के लिए हल करने पर हर x के लिए अधिकतम एक y मिलता है, इसलिए y, x का फलन है।',
      'फलन हर निवेश को ठीक एक निर्गत देता है।',
    ],
  },
  showTwoOutputs: {
    en: [
      'Find two outputs',
      'When x is {input}, y can be {first} or {second}, so y is not a function of x.',
      'A function gives each input exactly one output.',
    ],
    es: [
      'Busca dos salidas',
      'Cuando x es {input}, y puede ser {first} o {second}, así que y no es función de x.',
      'Una función da a cada entrada exactamente una salida.',
    ],
    zh: [
      '找出两个输出',
      '当 x 是 {input} 时，y 可以是 {first} 或 {second}，所以 y 不是 x 的函数。',
      '函数的每个输入恰好对应一个输出。',
    ],
    hi: [
      'दो निर्गत खोजें',
      'जब x का मान {input} है, तब y का मान {first} या {second} हो सकता है, इसलिए y, x का फलन नहीं है।',
      'फलन हर निवेश को ठीक एक निर्गत देता है।',
    ],
  },
  showOppositeOutputs: {
    en: [
      'Find two outputs',
      'y has only even powers, so y and its opposite fit the same x. So y is not a function of x.',
      'A function gives each input exactly one output.',
    ],
    es: [
      'Busca dos salidas',
      'y solo tiene potencias pares, así que y y su opuesto sirven para la misma x. Por eso y no es función de x.',
      'Una función da a cada entrada exactamente una salida.',
    ],
    zh: [
      '找出两个输出',
      'y 只有偶次幂，所以 y 和它的相反数对应同一个 x。因此 y 不是 x 的函数。',
      '函数的每个输入恰好对应一个输出。',
    ],
    hi: [
      'दो निर्गत खोजें',
      'y की केवल सम घातें हैं, इसलिए y और उसका विपरीत एक ही x के लिए सही हैं। इसलिए y, x का फलन नहीं है।',
      'फलन हर निवेश को ठीक एक निर्गत देता है।',
    ],
  },
  showEqualOutputs: {
    en: [
      'Find a repeated output',
      'The inputs {first} and {second} give the same output, so the function is not one-to-one.',
      'A horizontal line meets its graph twice.',
    ],
    es: [
      'Busca una salida repetida',
      'Las entradas {first} y {second} dan la misma salida, así que la función no es inyectiva.',
      'Una recta horizontal corta su gráfica dos veces.',
    ],
    zh: [
      '找出重复的输出',
      '输入 {first} 和 {second} 得到相同的输出，所以这个函数不是一一对应的。',
      '有一条水平线与图象相交两次。',
    ],
    hi: [
      'दोहराया गया निर्गत खोजें',
      'निवेश {first} और {second} से एक ही निर्गत मिलता है, इसलिए फलन एकैकी नहीं है।',
      'एक क्षैतिज रेखा इसके आलेख को दो बार काटती है।',
    ],
  },
  showOneInput: {
    en: [
      'Count the inputs',
      'Each output leads back to one input, so the function is one-to-one.',
      'A function has an inverse exactly when it is one-to-one.',
    ],
    es: [
      'Cuenta las entradas',
      'Cada salida viene de una sola entrada, así que la función es inyectiva.',
      'Una función tiene inversa justo cuando es inyectiva.',
    ],
    zh: [
      '数一数输入',
      '每个输出只来自一个输入，所以这个函数是一一对应的。',
      '函数有反函数，当且仅当它是一一对应的。',
    ],
    hi: [
      'निवेश गिनें',
      'हर निर्गत एक ही निवेश से आता है, इसलिए फलन एकैकी है।',
      'फलन का प्रतिलोम तभी होता है जब वह एकैकी हो।',
    ],
  },
  pickInnerFunction: {
    en: [
      'Choose the inner function',
      '{inner} is worked out first, so we call it g(x).',
      'Other choices can work too.',
    ],
    es: [
      'Elige la función interior',
      '{inner} se calcula primero, así que la llamamos g(x).',
      'También pueden servir otras elecciones.',
    ],
    zh: ['选内层函数', '先算的是 {inner}，所以把它叫作 g(x)。', '其他选法也可能成立。'],
    hi: [
      'भीतरी फलन चुनें',
      '{inner} पहले निकाला जाता है, इसलिए इसे g(x) कहते हैं।',
      'दूसरे चुनाव भी सही हो सकते हैं।',
    ],
  },
  writeOuterFunction: {
    en: [
      'Write the outer function',
      'Putting x in place of {inner} leaves f(x).',
      'To check, put g(x) back into f.',
    ],
    es: [
      'Escribe la función exterior',
      'Al poner x en lugar de {inner} queda f(x).',
      'Para comprobarlo, sustituye g(x) en f.',
    ],
    zh: ['写出外层函数', '把 {inner} 换成 x，就得到 f(x)。', '把 g(x) 代回 f 就可以验证。'],
    hi: ['बाहरी फलन लिखें', '{inner} की जगह x रखने पर f(x) मिलता है।', 'जाँचने के लिए g(x) को f में रखें।'],
  },
  increasing: {
    en: [
      'Read the slope',
      'The slope {slope} is positive, so the function is increasing.',
      'The output grows when the input grows.',
    ],
    es: [
      'Mira la pendiente',
      'La pendiente {slope} es positiva, así que la función es creciente.',
      'La salida crece cuando crece la entrada.',
    ],
    zh: ['看斜率', '斜率 {slope} 是正数，所以函数递增。', '输入增大时，输出也增大。'],
    hi: ['ढाल देखें', 'ढाल {slope} धनात्मक है, इसलिए फलन वर्धमान है।', 'निवेश बढ़ने पर निर्गत भी बढ़ता है।'],
  },
  decreasing: {
    en: [
      'Read the slope',
      'The slope {slope} is negative, so the function is decreasing.',
      'The output falls when the input grows.',
    ],
    es: [
      'Mira la pendiente',
      'La pendiente {slope} es negativa, así que la función es decreciente.',
      'La salida baja cuando crece la entrada.',
    ],
    zh: ['看斜率', '斜率 {slope} 是负数，所以函数递减。', '输入增大时，输出减小。'],
    hi: ['ढाल देखें', 'ढाल {slope} ऋणात्मक है, इसलिए फलन ह्रासमान है।', 'निवेश बढ़ने पर निर्गत घटता है।'],
  },
  showSignChange: {
    en: [
      'Compare the signs',
      '{first} and {second} have opposite signs, so there is a zero between {start} and {end}.',
      'The graph of a polynomial has no breaks, so it must cross the x-axis.',
    ],
    es: [
      'Compara los signos',
      '{first} y {second} tienen signos opuestos, así que hay un cero entre {start} y {end}.',
      'La gráfica de un polinomio no tiene saltos, así que debe cruzar el eje x.',
    ],
    zh: [
      '比较符号',
      '{first} 和 {second} 异号，所以在 {start} 和 {end} 之间有零点。',
      '多项式的图象是连续的，所以一定穿过 x 轴。',
    ],
    hi: [
      'चिह्नों की तुलना करें',
      '{first} और {second} के चिह्न विपरीत हैं, इसलिए {start} और {end} के बीच एक शून्यक है।',
      'बहुपद का आलेख कहीं टूटता नहीं, इसलिए वह x-अक्ष को अवश्य काटता है।',
    ],
  },
} satisfies Record<string, RuleText>;

export const MAPPING_WORDS = {
  direction: { en: 'Direction', es: 'Monotonía', zh: '单调性', hi: 'दिशा' },
  increasing: { en: 'Increasing', es: 'Creciente', zh: '递增', hi: 'वर्धमान' },
  decreasing: { en: 'Decreasing', es: 'Decreciente', zh: '递减', hi: 'ह्रासमान' },
  signChange: {
    en: 'The sign changes, so there is a zero between them',
    es: 'El signo cambia, así que hay un cero entre ellos',
    zh: '符号改变，所以两者之间有零点',
    hi: 'चिह्न बदलता है, इसलिए इनके बीच एक शून्यक है',
  },
} satisfies Record<string, Localized>;
