import type { RuleText } from '../rule-text';

export const LOGARITHM_TEXT = {
  writeAsPower: {
    en: [
      'Write the argument as a power of the base',
      'Which power of {base} gives {argument}? It is {power}.',
      'A logarithm asks for an exponent. A reciprocal needs a negative exponent, and a root needs a fraction.',
    ],
    es: [
      'Escribe el argumento como potencia de la base',
      '¿Qué potencia de {base} da {argument}? Es {power}.',
      'Un logaritmo pide un exponente. Un recíproco necesita exponente negativo, y una raíz, uno fraccionario.',
    ],
    zh: [
      '把真数写成底数的幂',
      '{base} 的几次方等于 {argument}？是 {power}。',
      '对数求的是指数。倒数对应负指数，方根对应分数指数。',
    ],
    hi: [
      'राशि को आधार की घात में लिखें',
      '{base} की कौन-सी घात {argument} देती है? वह {power} है।',
      'लघुगणक घातांक पूछता है। व्युत्क्रम के लिए घातांक ऋणात्मक और मूल के लिए भिन्न होता है।',
    ],
  },
  readExponent: {
    en: [
      'Read off the exponent',
      'The logarithm is the exponent on {base}, which is {exponent}.',
      'Taking a logarithm undoes raising the same base to a power.',
    ],
    es: [
      'Lee el exponente',
      'El logaritmo es el exponente de {base}, que es {exponent}.',
      'El logaritmo deshace la potencia de la misma base.',
    ],
    zh: [
      '读出指数',
      '对数就是 {base} 的指数，也就是 {exponent}。',
      '取对数和同底的乘方互为逆运算。',
    ],
    hi: [
      'घातांक पढ़ें',
      'लघुगणक {base} का घातांक है, यानी {exponent}।',
      'लघुगणक उसी आधार की घात को उलट देता है।',
    ],
  },
  undoLogarithm: {
    en: [
      'Use the inverse property',
      'The power and the logarithm both have the base {base}, so they undo each other and leave {result}.',
      'The logarithm is exactly the exponent that turns the base into its argument.',
    ],
    es: [
      'Usa la propiedad inversa',
      'La potencia y el logaritmo tienen base {base}, así que se deshacen y queda {result}.',
      'El logaritmo es justo el exponente que convierte la base en el argumento.',
    ],
    zh: [
      '运用对数恒等式',
      '幂和对数的底数都是 {base}，互相抵消，得到 {result}。',
      '对数正是使底数变成真数的那个指数。',
    ],
    hi: [
      'प्रतिलोम गुण लगाएँ',
      'घात और लघुगणक दोनों का आधार {base} है, इसलिए वे कटकर {result} छोड़ते हैं।',
      'लघुगणक ठीक वही घातांक है जो आधार से वह राशि बनाता है।',
    ],
  },
  splitQuotient: {
    en: [
      'Use the quotient rule',
      'The logarithm of a quotient is the logarithm of the top minus the logarithm of the bottom.',
      'Logarithms are exponents, and dividing powers subtracts their exponents.',
    ],
    es: [
      'Usa la regla del cociente',
      'El logaritmo de un cociente es el del numerador menos el del denominador.',
      'Los logaritmos son exponentes, y al dividir potencias los exponentes se restan.',
    ],
    zh: [
      '运用商的对数法则',
      '商的对数等于分子的对数减去分母的对数。',
      '对数就是指数，而幂相除时指数相减。',
    ],
    hi: [
      'भागफल का नियम लगाएँ',
      'भागफल का लघुगणक, अंश का लघुगणक घटा हर का लघुगणक है।',
      'लघुगणक घातांक हैं, और घातों के भाग में घातांक घटते हैं।',
    ],
  },
  splitProduct: {
    en: [
      'Use the product rule',
      'The logarithm of a product is the sum of the logarithms of its factors.',
      'Logarithms are exponents, and multiplying powers adds their exponents. Each factor is taken to be positive.',
    ],
    es: [
      'Usa la regla del producto',
      'El logaritmo de un producto es la suma de los logaritmos de sus factores.',
      'Los logaritmos son exponentes, y al multiplicar potencias se suman. Suponemos que cada factor es positivo.',
    ],
    zh: [
      '运用积的对数法则',
      '积的对数等于各因式的对数之和。',
      '对数就是指数，而幂相乘时指数相加。这里各因式都取正值。',
    ],
    hi: [
      'गुणनफल का नियम लगाएँ',
      'गुणनफल का लघुगणक, गुणनखंडों के लघुगणकों का योग है।',
      'लघुगणक घातांक हैं, और घातों के गुणा में घातांक जुड़ते हैं। हर गुणनखंड को धनात्मक मानते हैं।',
    ],
  },
  writeRootAsPower: {
    en: [
      'Write the root as a power',
      'This root is the same as the exponent {exponent}.',
      'The index of a root becomes the denominator of the exponent.',
    ],
    es: [
      'Escribe la raíz como potencia',
      'Esta raíz equivale al exponente {exponent}.',
      'El índice de la raíz pasa a ser el denominador del exponente.',
    ],
    zh: ['把根式写成幂', '这个方根就是 {exponent} 次幂。', '根指数成为指数的分母。'],
    hi: [
      'मूल को घात में लिखें',
      'यह मूल घातांक {exponent} के बराबर है।',
      'करणी घात, घातांक का हर बन जाती है।',
    ],
  },
  moveExponentDown: {
    en: [
      'Use the power rule',
      'The exponent {exponent} comes down in front as a multiplier.',
      'Logarithms are exponents, and a power of a power multiplies exponents. The base of the power is taken to be positive.',
    ],
    es: [
      'Usa la regla de la potencia',
      'El exponente {exponent} baja al frente multiplicando.',
      'Los logaritmos son exponentes, y en una potencia de potencia se multiplican. Suponemos positiva la base de la potencia.',
    ],
    zh: [
      '运用幂的对数法则',
      '把指数 {exponent} 移到前面作系数。',
      '对数就是指数，而幂的乘方指数相乘。这里幂的底数取正值。',
    ],
    hi: [
      'घात का नियम लगाएँ',
      'घातांक {exponent} आगे आकर गुणक बन जाता है।',
      'लघुगणक घातांक हैं, और घात की घात में घातांक गुणा होते हैं। घात के आधार को धनात्मक मानते हैं।',
    ],
  },
  moveCoefficientUp: {
    en: [
      'Move the multiplier into the logarithm',
      'By the power rule, the multiplier {exponent} becomes an exponent inside.',
      'Logarithms can only be joined when nothing multiplies them. A fractional exponent is a root, and −1 is a reciprocal.',
    ],
    es: [
      'Mete el coeficiente en el logaritmo',
      'Por la regla de la potencia, el coeficiente {exponent} pasa a ser exponente.',
      'Los logaritmos solo se unen si nada los multiplica. Un exponente fraccionario es una raíz, y −1 es un recíproco.',
    ],
    zh: [
      '把系数移到对数里',
      '根据幂的对数法则，系数 {exponent} 变成真数的指数。',
      '对数前没有系数时才能合并。分数指数就是方根，−1 次幂就是倒数。',
    ],
    hi: [
      'गुणक को लघुगणक के अंदर ले जाएँ',
      'घात के नियम से गुणक {exponent} अंदर घातांक बन जाता है।',
      'लघुगणक तभी मिलते हैं जब आगे कोई गुणक न हो। भिन्न घातांक मूल है और −1 व्युत्क्रम।',
    ],
  },
  joinSum: {
    en: [
      'Use the product rule',
      'Adding logarithms with the same base multiplies their arguments.',
      'Logarithms are exponents, and adding exponents multiplies the powers.',
    ],
    es: [
      'Usa la regla del producto',
      'Al sumar logaritmos de igual base se multiplican sus argumentos.',
      'Los logaritmos son exponentes, y sumar exponentes multiplica las potencias.',
    ],
    zh: ['运用积的对数法则', '同底的对数相加，真数相乘。', '对数就是指数，指数相加对应幂相乘。'],
    hi: [
      'गुणनफल का नियम लगाएँ',
      'समान आधार के लघुगणक जोड़ने पर उनकी राशियाँ गुणा होती हैं।',
      'लघुगणक घातांक हैं, और घातांक जोड़ने से घातें गुणा होती हैं।',
    ],
  },
  joinDifference: {
    en: [
      'Use the quotient rule',
      'Subtracting logarithms with the same base divides their arguments.',
      'Logarithms are exponents, and subtracting exponents divides the powers.',
    ],
    es: [
      'Usa la regla del cociente',
      'Al restar logaritmos de igual base se dividen sus argumentos.',
      'Los logaritmos son exponentes, y restar exponentes divide las potencias.',
    ],
    zh: ['运用商的对数法则', '同底的对数相减，真数相除。', '对数就是指数，指数相减对应幂相除。'],
    hi: [
      'भागफल का नियम लगाएँ',
      'समान आधार के लघुगणक घटाने पर उनकी राशियों का भाग होता है।',
      'लघुगणक घातांक हैं, और घातांक घटाने से घातों का भाग होता है।',
    ],
  },
  changeBase: {
    en: [
      'Change the base',
      'We divide the logarithm of the argument by the logarithm of the old base, both to base {base}.',
      'Calculators have keys for base 10 and base e. The change of base formula works with either.',
    ],
    es: [
      'Cambia de base',
      'Dividimos el logaritmo del argumento entre el logaritmo de la base anterior, ambos en base {base}.',
      'Las calculadoras tienen base 10 y base e. La fórmula del cambio de base sirve con ambas.',
    ],
    zh: [
      '运用换底公式',
      '都以 {base} 为底，用真数的对数除以原底数的对数。',
      '计算器上有以 10 和 e 为底的对数，换底公式用哪个都可以。',
    ],
    hi: [
      'आधार बदलें',
      'आधार {base} लेकर, संख्या के लघुगणक को पुराने आधार के लघुगणक से भाग देते हैं।',
      'कैलकुलेटर में आधार 10 और e होते हैं। आधार परिवर्तन का सूत्र दोनों से चलता है।',
    ],
  },
  approximate: {
    en: [
      'Find a decimal value',
      'A calculator gives about {rounded}.',
      'The form with logarithms is exact. The decimal is rounded, and shows how large the value is.',
    ],
    es: [
      'Halla un valor decimal',
      'La calculadora da aproximadamente {rounded}.',
      'La forma con logaritmos es exacta. El decimal está redondeado y muestra el tamaño del valor.',
    ],
    zh: [
      '求近似值',
      '用计算器算得约为 {rounded}。',
      '含对数的式子是准确值，小数是四舍五入后的近似值。',
    ],
    hi: [
      'दशमलव मान निकालें',
      'कैलकुलेटर से लगभग {rounded} मिलता है।',
      'लघुगणक वाला रूप सटीक है। दशमलव सन्निकट है और मान का आकार बताता है।',
    ],
  },
  convertForm: {
    en: [
      'Name the base, the exponent and the result',
      'The base is {base}, the exponent is {exponent}, and the result is {power}.',
      'A logarithm is an exponent, so both forms say the same thing about the same three quantities.',
    ],
    es: [
      'Identifica la base, el exponente y el resultado',
      'La base es {base}, el exponente es {exponent} y el resultado es {power}.',
      'Un logaritmo es un exponente, así que las dos formas dicen lo mismo.',
    ],
    zh: [
      '找出底数、指数和幂',
      '底数是 {base}，指数是 {exponent}，幂是 {power}。',
      '对数就是指数，两种写法表示同一个关系。',
    ],
    hi: [
      'आधार, घातांक और परिणाम पहचानें',
      'आधार {base}, घातांक {exponent} और परिणाम {power} है।',
      'लघुगणक एक घातांक है, इसलिए दोनों रूप एक ही बात कहते हैं।',
    ],
  },
  joinQuotient: {
    en: [
      'Undo the change of base',
      'A quotient of two logarithms with the same base is one logarithm whose base is {base}.',
      'This is the change-of-base formula read from right to left.',
    ],
    es: [
      'Deshaz el cambio de base',
      'Un cociente de dos logaritmos de igual base es un solo logaritmo de base {base}.',
      'Es la fórmula del cambio de base leída de derecha a izquierda.',
    ],
    zh: [
      '逆用换底公式',
      '两个同底对数的商，是以 {base} 为底的一个对数。',
      '这是把换底公式反过来用。',
    ],
    hi: [
      'आधार परिवर्तन को पलटें',
      'समान आधार के दो लघुगणकों का भागफल आधार {base} वाला एक लघुगणक है।',
      'यह आधार परिवर्तन का सूत्र दाएँ से बाएँ पढ़ा गया है।',
    ],
  },
  splitArgument: {
    en: [
      'Write the number with the known ones',
      'We write {argument} as {product}, whose logarithms are known.',
      'The product, quotient and power rules then split the logarithm into those that are given.',
    ],
    es: [
      'Escribe el número con los conocidos',
      'Escribimos {argument} como {product}, cuyos logaritmos conocemos.',
      'Las reglas del producto, del cociente y de la potencia lo separan en los logaritmos dados.',
    ],
    zh: [
      '用已知的数表示真数',
      '把 {argument} 写成 {product}，这些数的对数是已知的。',
      '再用积、商、幂的对数法则拆成已知的对数。',
    ],
    hi: [
      'संख्या को ज्ञात संख्याओं से लिखें',
      '{argument} को {product} लिखते हैं, जिनके लघुगणक ज्ञात हैं।',
      'फिर गुणन, भाग और घात के नियम इसे दिए गए लघुगणकों में बाँट देते हैं।',
    ],
  },
  useGivenValues: {
    en: [
      'Use the given logarithms',
      'We replace each logarithm with its given value.',
      'What is left has no logarithm to work out.',
    ],
    es: [
      'Usa los logaritmos dados',
      'Cambiamos cada logaritmo por su valor dado.',
      'En lo que queda no hay ningún logaritmo por calcular.',
    ],
    zh: ['代入已知的对数', '把每个对数换成已知的值。', '剩下的式子里不再有对数。'],
    hi: [
      'दिए गए लघुगणक रखें',
      'हर लघुगणक की जगह उसका दिया हुआ मान रखते हैं।',
      'जो बचता है, उसमें कोई लघुगणक नहीं निकालना है।',
    ],
  },
  findNearestPowers: {
    en: [
      'Find the nearest powers of the base',
      '{argument} lies between {below} and {above}.',
      'These are consecutive whole powers of the base.',
    ],
    es: [
      'Busca las potencias más cercanas de la base',
      '{argument} está entre {below} y {above}.',
      'Son potencias enteras consecutivas de la base.',
    ],
    zh: [
      '找出最接近的两个幂',
      '{argument} 在 {below} 和 {above} 之间。',
      '它们是底数的两个相邻的整数次幂。',
    ],
    hi: [
      'आधार की निकटतम घातें खोजें',
      '{argument} का मान {below} और {above} के बीच है।',
      'ये आधार की क्रमागत पूर्ण घातें हैं।',
    ],
  },
  readExponentBounds: {
    en: [
      'Read the exponents',
      'So {logarithm} lies between {lower} and {upper}.',
      'With a base above 1, a larger number has a larger logarithm.',
    ],
    es: [
      'Lee los exponentes',
      'Entonces {logarithm} está entre {lower} y {upper}.',
      'Con base mayor que 1, un número mayor tiene un logaritmo mayor.',
    ],
    zh: [
      '读出指数',
      '所以 {logarithm} 在 {lower} 和 {upper} 之间。',
      '底数大于 1 时，真数越大，对数越大。',
    ],
    hi: [
      'घातांक पढ़ें',
      'इसलिए {logarithm} का मान {lower} और {upper} के बीच है।',
      '1 से बड़े आधार में बड़ी संख्या का लघुगणक बड़ा होता है।',
    ],
  },
  splitExponentSum: {
    en: [
      'Split the exponent',
      'A sum in an exponent is a product of powers with the same base.',
      'This is the product rule for exponents, read backwards.',
    ],
    es: [
      'Separa el exponente',
      'Una suma en el exponente es un producto de potencias de la misma base.',
      'Es la regla del producto de potencias, leída al revés.',
    ],
    zh: ['拆开指数', '指数相加，就是同底数幂相乘。', '这是同底数幂乘法法则的逆用。'],
    hi: [
      'घातांक को अलग करें',
      'घातांक में योग का अर्थ है समान आधार की घातों का गुणनफल।',
      'यह घातांकों के गुणन नियम का उलटा है।',
    ],
  },
  writeConstantAsLogarithm: {
    en: [
      'Write the number as a logarithm',
      '{constant} equals {logarithm}, which can join the other logarithm.',
      'The logarithm of a power of the base is its exponent.',
    ],
    es: [
      'Escribe el número como logaritmo',
      '{constant} es igual a {logarithm}, que se puede unir al otro logaritmo.',
      'El logaritmo de una potencia de la base es su exponente.',
    ],
    zh: [
      '把常数写成对数',
      '{constant} 等于 {logarithm}，这样就能和另一个对数合并。',
      '底数的幂的对数就是它的指数。',
    ],
    hi: [
      'संख्या को लघुगणक के रूप में लिखें',
      '{constant} का मान {logarithm} है, जिसे दूसरे लघुगणक से मिला सकते हैं।',
      'आधार की किसी घात का लघुगणक उसका घातांक होता है।',
    ],
  },
  takeCommonLogarithm: {
    en: [
      'Take the logarithm',
      'We first find the common logarithm of the whole expression.',
      'Logarithms turn products into sums, quotients into differences and powers into products.',
    ],
    es: [
      'Toma el logaritmo',
      'Primero hallamos el logaritmo decimal de toda la expresión.',
      'Los logaritmos convierten productos en sumas, cocientes en restas y potencias en productos.',
    ],
    zh: ['取对数', '先求整个式子的常用对数。', '对数把乘法变成加法，除法变成减法，乘方变成乘法。'],
    hi: [
      'लघुगणक लें',
      'पहले पूरे व्यंजक का साधारण लघुगणक निकालते हैं।',
      'लघुगणक गुणा को जोड़ में, भाग को घटाव में और घात को गुणा में बदल देता है।',
    ],
  },
  takeAntilogarithm: {
    en: [
      'Take the antilogarithm',
      'The number whose logarithm is {exponent} is about {rounded}.',
      'Raising 10 to the logarithm gives the number back.',
    ],
    es: [
      'Toma el antilogaritmo',
      'El número cuyo logaritmo es {exponent} es aproximadamente {rounded}.',
      'Elevar 10 al logaritmo devuelve el número.',
    ],
    zh: [
      '求真数',
      '对数为 {exponent} 的数约是 {rounded}。',
      '以 10 为底、以这个对数为指数，就得到原来的数。',
    ],
    hi: [
      'प्रतिलघुगणक लें',
      'जिस संख्या का लघुगणक {exponent} है, वह लगभग {rounded} है।',
      '10 पर लघुगणक की घात लगाने से संख्या वापस मिलती है।',
    ],
  },
  matchPowerBase: {
    en: [
      'Use the base of the logarithm',
      'We write {original} as {power}, so that the power and the logarithm have the same base.',
      'A power undoes a logarithm only when their bases match.',
    ],
    es: [
      'Usa la base del logaritmo',
      'Escribimos {original} como {power}, para que la potencia y el logaritmo tengan la misma base.',
      'Una potencia deshace un logaritmo solo si sus bases coinciden.',
    ],
    zh: [
      '化成与对数同底',
      '把 {original} 写成 {power}，使幂与对数的底数相同。',
      '底数相同时，幂才能与对数抵消。',
    ],
    hi: [
      'लघुगणक का आधार लें',
      'हम {original} को {power} लिखते हैं, ताकि घात और लघुगणक का आधार एक हो।',
      'आधार समान होने पर ही घात लघुगणक को हटाती है।',
    ],
  },
  multiplyOuterExponent: {
    en: [
      'Multiply the exponents',
      'This is a power of a power, so we multiply the outer exponent by {exponent}.',
      'Raising a power to another power multiplies the two exponents.',
    ],
    es: [
      'Multiplica los exponentes',
      'Es una potencia de una potencia, así que multiplicamos el exponente exterior por {exponent}.',
      'Al elevar una potencia a otra, los exponentes se multiplican.',
    ],
    zh: ['指数相乘', '这是幂的乘方，把外层指数乘以 {exponent}。', '幂的乘方，底数不变，指数相乘。'],
    hi: [
      'घातांकों का गुणा करें',
      'यह घात की घात है, इसलिए बाहरी घातांक को {exponent} से गुणा करते हैं।',
      'घात की घात में दोनों घातांकों का गुणा होता है।',
    ],
  },
} satisfies Record<string, RuleText>;
