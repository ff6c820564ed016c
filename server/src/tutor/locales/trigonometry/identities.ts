import type { RuleText } from '../rule-text';

export const IDENTITY_TEXT = {
  expandSum: {
    en: [
      'Use the angle sum formula',
      'The angle is made of {first} and {second}, so we write {name} with the values at these two angles.',
      'sin(A ± B) = sin A cos B ± cos A sin B, and cos(A ± B) = cos A cos B ∓ sin A sin B.',
    ],
    es: [
      'Usa la fórmula de la suma de ángulos',
      'El ángulo se compone de {first} y {second}, así que escribimos {name} con los valores en esos dos ángulos.',
      'sen(A ± B) = sen A cos B ± cos A sen B, y cos(A ± B) = cos A cos B ∓ sen A sen B.',
    ],
    zh: [
      '用两角和差公式',
      '这个角由 {first} 和 {second} 组成，所以用这两个角的函数值表示 {name}。',
      '公式是 sin(A ± B) = sin A cos B ± cos A sin B，cos(A ± B) = cos A cos B ∓ sin A sin B。',
    ],
    hi: [
      'कोणों के योग का सूत्र लगाएँ',
      'यह कोण {first} और {second} से बना है, इसलिए {name} को इन दोनों के मानों से लिखते हैं।',
      'सूत्र हैं sin(A ± B) = sin A cos B ± cos A sin B और cos(A ± B) = cos A cos B ∓ sin A sin B।',
    ],
  },
  expandDouble: {
    en: [
      'Use the double-angle formula',
      'The angle is twice {angle}.',
      'sin 2A = 2 sin A cos A, and cos 2A = cos²A − sin²A.',
    ],
    es: [
      'Usa la fórmula del ángulo doble',
      'El ángulo es el doble de {angle}.',
      'sen 2A = 2 sen A cos A, y cos 2A = cos²A − sen²A.',
    ],
    zh: [
      '用二倍角公式',
      '这个角是 {angle} 的 2 倍。',
      '公式是 sin 2A = 2 sin A cos A，cos 2A = cos²A − sin²A。',
    ],
    hi: [
      'दुगुने कोण का सूत्र लगाएँ',
      'यह कोण {angle} का दुगुना है।',
      'सूत्र हैं sin 2A = 2 sin A cos A और cos 2A = cos²A − sin²A।',
    ],
  },
  expandHalf: {
    en: [
      'Use the half-angle formula',
      'The angle {half} lies in quadrant {quadrant}, so the root takes the {sign} sign.',
      'sin(A/2) = ±√((1 − cos A)/2), and cos(A/2) = ±√((1 + cos A)/2).',
    ],
    es: [
      'Usa la fórmula del ángulo mitad',
      'El ángulo {half} está en el cuadrante {quadrant}, así que la raíz lleva el signo {sign}.',
      'sen(A/2) = ±√((1 − cos A)/2), y cos(A/2) = ±√((1 + cos A)/2).',
    ],
    zh: [
      '用半角公式',
      '角 {half} 在第 {quadrant} 象限，所以根号前取 {sign} 号。',
      '公式是 sin(A/2) = ±√((1 − cos A)/2)，cos(A/2) = ±√((1 + cos A)/2)。',
    ],
    hi: [
      'आधे कोण का सूत्र लगाएँ',
      'कोण {half} चतुर्थांश {quadrant} में है, इसलिए मूल का चिह्न {sign} है।',
      'सूत्र हैं sin(A/2) = ±√((1 − cos A)/2) और cos(A/2) = ±√((1 + cos A)/2)।',
    ],
  },
  expandHalfOnAxis: {
    en: [
      'Use the half-angle formula',
      'The angle {half} lies on an axis, so the root takes the {sign} sign.',
      'sin(A/2) = ±√((1 − cos A)/2), and cos(A/2) = ±√((1 + cos A)/2).',
    ],
    es: [
      'Usa la fórmula del ángulo mitad',
      'El ángulo {half} está sobre un eje, así que la raíz lleva el signo {sign}.',
      'sen(A/2) = ±√((1 − cos A)/2), y cos(A/2) = ±√((1 + cos A)/2).',
    ],
    zh: [
      '用半角公式',
      '角 {half} 的终边在坐标轴上，所以根号前取 {sign} 号。',
      '公式是 sin(A/2) = ±√((1 − cos A)/2)，cos(A/2) = ±√((1 + cos A)/2)。',
    ],
    hi: [
      'आधे कोण का सूत्र लगाएँ',
      'कोण {half} एक अक्ष पर है, इसलिए मूल का चिह्न {sign} है।',
      'सूत्र हैं sin(A/2) = ±√((1 − cos A)/2) और cos(A/2) = ±√((1 + cos A)/2)।',
    ],
  },
  reflectAngle: {
    en: [
      'Use the symmetry',
      '{call} is {result}.',
      'Cosine and secant are even functions. The other four are odd, so a minus sign in the angle moves out.',
    ],
    es: [
      'Usa la simetría',
      '{call} es {result}.',
      'El coseno y la secante son pares. Las otras cuatro son impares, así que el signo del ángulo sale fuera.',
    ],
    zh: [
      '用奇偶性',
      '{call} 等于 {result}。',
      '余弦和正割是偶函数，其余四个是奇函数，角的负号可以移到前面。',
    ],
    hi: [
      'सममिति का उपयोग करें',
      '{call} बराबर {result} है।',
      'cos और sec सम फलन हैं। बाकी चार विषम हैं, इसलिए कोण का ऋण चिह्न बाहर आ जाता है।',
    ],
  },
  useSineAndCosine: {
    en: [
      'Write it with sine and cosine',
      'We replace every other function with its definition.',
      'tan is sin over cos, cot is cos over sin, sec is 1 over cos, and csc is 1 over sin.',
    ],
    es: [
      'Escríbelo con seno y coseno',
      'Cambiamos las demás funciones por su definición.',
      'La tangente es sen entre cos, la cotangente es cos entre sen, la secante es 1 entre cos y la cosecante es 1 entre sen.',
    ],
    zh: [
      '化成正弦和余弦',
      '把其他函数都换成它们的定义。',
      'tan 是 sin 除以 cos，cot 是 cos 除以 sin，sec 是 cos 的倒数，csc 是 sin 的倒数。',
    ],
    hi: [
      'ज्या और कोज्या में लिखें',
      'बाकी हर फलन की जगह उसकी परिभाषा रखते हैं।',
      'tan यानी sin बटा cos, cot यानी cos बटा sin, sec यानी 1 बटा cos, और csc यानी 1 बटा sin।',
    ],
  },
  combineFraction: {
    en: [
      'Combine and cancel',
      'We multiply out, use a common denominator and cancel common factors.',
      'Sine and cosine behave like two letters in ordinary algebra.',
    ],
    es: [
      'Combina y simplifica',
      'Multiplicamos, usamos un denominador común y cancelamos factores comunes.',
      'El seno y el coseno se manejan como dos letras en el álgebra de siempre.',
    ],
    zh: ['通分并约分', '展开、通分，再约去公因式。', '正弦和余弦可以像两个字母一样做代数运算。'],
    hi: [
      'मिलाएँ और काटें',
      'गुणा करते हैं, समान हर लेते हैं और उभयनिष्ठ गुणनखंड काटते हैं।',
      'ज्या और कोज्या साधारण बीजगणित के दो अक्षरों की तरह चलते हैं।',
    ],
  },
  usePythagoreanIdentity: {
    en: [
      'Use the Pythagorean identity',
      'The squares of the sine and the cosine add up to 1, so one can replace the other.',
      'This is the Pythagorean theorem in the unit circle.',
    ],
    es: [
      'Usa la identidad pitagórica',
      'Los cuadrados del seno y del coseno suman 1, así que uno puede sustituir al otro.',
      'Es el teorema de Pitágoras en la circunferencia unidad.',
    ],
    zh: [
      '用平方关系',
      '正弦和余弦的平方和等于 1，所以可以互相代换。',
      '这就是单位圆中的勾股定理。',
    ],
    hi: [
      'पाइथागोरस सर्वसमिका लगाएँ',
      'ज्या और कोज्या के वर्गों का योग 1 है, इसलिए एक को दूसरे से बदल सकते हैं।',
      'यह इकाई वृत्त में पाइथागोरस प्रमेय है।',
    ],
  },
  cancelFactors: {
    en: [
      'Cancel the common factor',
      'The top and bottom now share a factor, so it divides out.',
      'A factor divided by itself is 1.',
    ],
    es: [
      'Cancela el factor común',
      'Arriba y abajo hay ahora un factor común, que se cancela.',
      'Un factor dividido entre sí mismo es 1.',
    ],
    zh: ['约去公因式', '现在分子分母有公因式，把它约去。', '一个因式除以它本身等于 1。'],
    hi: [
      'उभयनिष्ठ गुणनखंड काटें',
      'अब अंश और हर में एक गुणनखंड उभयनिष्ठ है, जो कट जाता है।',
      'किसी गुणनखंड को उसी से भाग देने पर 1 मिलता है।',
    ],
  },
  nameRatio: {
    en: [
      'Name the ratio',
      'This is {result}.',
      'tan is sin over cos, cot is cos over sin, sec is 1 over cos, and csc is 1 over sin.',
    ],
    es: [
      'Nombra la razón',
      'Esto es {result}.',
      'La tangente es sen entre cos, la cotangente es cos entre sen, la secante es 1 entre cos y la cosecante es 1 entre sen.',
    ],
    zh: [
      '写成对应的函数',
      '它就是 {result}。',
      'tan 是 sin 除以 cos，cot 是 cos 除以 sin，sec 是 cos 的倒数，csc 是 sin 的倒数。',
    ],
    hi: [
      'अनुपात का नाम लिखें',
      'यह {result} है।',
      'tan यानी sin बटा cos, cot यानी cos बटा sin, sec यानी 1 बटा cos, और csc यानी 1 बटा sin।',
    ],
  },
  contract: {
    en: [
      'Recognize a formula',
      'This is the expanded side of a sum, difference or double-angle formula. The other side gives {result}.',
      'Each formula can be read in both directions.',
    ],
    es: [
      'Reconoce una fórmula',
      'Es el lado desarrollado de una fórmula de suma, diferencia o ángulo doble. El otro lado da {result}.',
      'Cada fórmula se puede leer en los dos sentidos.',
    ],
    zh: [
      '逆用公式',
      '这是和角、差角或二倍角公式展开的一边，另一边是 {result}。',
      '每个公式都可以正用，也可以逆用。',
    ],
    hi: [
      'सूत्र पहचानें',
      'यह योग, अंतर या दुगुने कोण के सूत्र का फैला हुआ पक्ष है। दूसरा पक्ष {result} देता है।',
      'हर सूत्र दोनों दिशाओं में पढ़ा जा सकता है।',
    ],
  },
  productToSum: {
    en: [
      'Use the product-to-sum formula',
      'The product becomes half of two terms, at the sum and at the difference of {first} and {second}.',
      'The formula comes from adding or subtracting the formulas for A + B and A − B.',
    ],
    es: [
      'Transforma el producto en suma',
      'El producto es la mitad de dos términos, en la suma y en la diferencia de {first} y {second}.',
      'La fórmula sale de sumar o restar las fórmulas de A + B y A − B.',
    ],
    zh: [
      '积化和差',
      '这个积等于两项的一半，两项的角分别是 {first} 与 {second} 的和与差。',
      '把 A + B 和 A − B 的公式相加或相减，就得到这个公式。',
    ],
    hi: [
      'गुणनफल को योग में बदलें',
      'गुणनफल दो पदों का आधा है, जिनके कोण {first} और {second} का योग और अंतर हैं।',
      'यह सूत्र A + B और A − B के सूत्रों को जोड़ने या घटाने से मिलता है।',
    ],
  },
  sumToProduct: {
    en: [
      'Use the sum-to-product formula',
      'The two terms become twice a product, at half the sum and half the difference of {first} and {second}.',
      'The formula is the product-to-sum formula read from right to left.',
    ],
    es: [
      'Transforma la suma en producto',
      'Los dos términos son el doble de un producto, en la semisuma y la semidiferencia de {first} y {second}.',
      'Es la fórmula de producto a suma leída de derecha a izquierda.',
    ],
    zh: [
      '和差化积',
      '这两项等于一个积的 2 倍，两个角分别是 {first} 与 {second} 的和的一半和差的一半。',
      '这是把积化和差公式反过来用。',
    ],
    hi: [
      'योग को गुणनफल में बदलें',
      'दोनों पद एक गुणनफल का दुगुना बनते हैं, जिसके कोण {first} और {second} के योग और अंतर के आधे हैं।',
      'यह गुणनफल से योग वाला सूत्र दाएँ से बाएँ पढ़ा गया है।',
    ],
  },
  simplifyAngles: {
    en: [
      'Work out the angles',
      'We do the arithmetic in each angle.',
      'The functions stay as they are.',
    ],
    es: [
      'Calcula los ángulos',
      'Hacemos las operaciones de cada ángulo.',
      'Las funciones no cambian.',
    ],
    zh: ['算出各个角', '把每个角算出来。', '函数本身不变。'],
    hi: ['कोण निकालें', 'हर कोण की गणना करते हैं।', 'फलन वैसे ही रहते हैं।'],
  },
  useReciprocalInverse: {
    en: [
      'Use the reciprocal',
      '{call} is the same angle as {result}.',
      'Secant, cosecant and cotangent are the reciprocals of cosine, sine and tangent. We take arcsec and arccot from 0 to π, and arccsc from −π/2 to π/2.',
    ],
    es: [
      'Usa el recíproco',
      '{call} es el mismo ángulo que {result}.',
      'La secante, la cosecante y la cotangente son los recíprocos del coseno, el seno y la tangente. Tomamos arcsec y arccot de 0 a π, y arccsc de −π/2 a π/2.',
    ],
    zh: [
      '用倒数关系',
      '{call} 和 {result} 是同一个角。',
      '正割、余割、余切分别是余弦、正弦、正切的倒数。arcsec 和 arccot 取 0 到 π，arccsc 取 −π/2 到 π/2。',
    ],
    hi: [
      'व्युत्क्रम का उपयोग करें',
      '{call} वही कोण है जो {result} है।',
      'sec, csc और cot क्रमशः cos, sin और tan के व्युत्क्रम हैं। हम arcsec और arccot को 0 से π तक और arccsc को −π/2 से π/2 तक लेते हैं।',
    ],
  },
  findSides: {
    en: [
      'Find the missing side',
      'The given ratio, the Pythagorean theorem and the quadrant put the point ({x}, {y}) on the terminal side of {angle}. Its distance from the origin is {r}.',
      'The ratio fixes two sides of a right triangle, and the theorem gives the third. The quadrant gives the signs of the coordinates.',
    ],
    es: [
      'Halla el lado que falta',
      'La razón dada, el teorema de Pitágoras y el cuadrante sitúan el punto ({x}, {y}) en el lado terminal de {angle}. Su distancia al origen es {r}.',
      'La razón fija dos lados de un triángulo rectángulo y el teorema da el tercero. El cuadrante da los signos de las coordenadas.',
    ],
    zh: [
      '求出第三边',
      '由已知的比值、勾股定理和象限，点 ({x}, {y}) 在 {angle} 的终边上，它到原点的距离是 {r}。',
      '比值确定直角三角形的两条边，勾股定理给出第三条边，象限决定坐标的符号。',
    ],
    hi: [
      'तीसरी भुजा निकालें',
      'दिए अनुपात, पाइथागोरस प्रमेय और चतुर्थांश से बिंदु ({x}, {y}) कोण {angle} की अंतिम भुजा पर है। मूल बिंदु से इसकी दूरी {r} है।',
      'अनुपात समकोण त्रिभुज की दो भुजाएँ तय करता है और प्रमेय तीसरी देता है। निर्देशांकों के चिह्न चतुर्थांश से मिलते हैं।',
    ],
  },
  findRadius: {
    en: [
      'Find the distance from the origin',
      'With x = {x} and y = {y}, the equation x² + y² = r² gives r = {r}.',
      'The point, the origin and the x-axis make a right triangle whose hypotenuse is r.',
    ],
    es: [
      'Halla la distancia al origen',
      'Con x = {x} e y = {y}, la ecuación x² + y² = r² da r = {r}.',
      'El punto, el origen y el eje x forman un triángulo rectángulo de hipotenusa r.',
    ],
    zh: [
      '求点到原点的距离',
      'x = {x}，y = {y}，由 x² + y² = r² 得 r = {r}。',
      '这个点、原点和 x 轴构成直角三角形，斜边是 r。',
    ],
    hi: [
      'मूल बिंदु से दूरी निकालें',
      'x = {x} और y = {y} से समीकरण x² + y² = r² देता है r = {r}।',
      'बिंदु, मूल बिंदु और x-अक्ष एक समकोण त्रिभुज बनाते हैं जिसका कर्ण r है।',
    ],
  },
  startTarget: {
    en: ['Find {target}', 'Now we work out {target}.', 'Each value comes from the same angle.'],
    es: ['Halla {target}', 'Ahora calculamos {target}.', 'Cada valor sale del mismo ángulo.'],
    zh: ['求 {target}', '现在求 {target}。', '每个值都来自同一个角。'],
    hi: ['{target} निकालें', 'अब {target} निकालते हैं।', 'हर मान उसी कोण से मिलता है।'],
  },
  useSides: {
    en: [
      'Put in the sides',
      'We replace each function with its ratio of the sides.',
      'For a point (x, y) at the distance r, sin is y/r, cos is x/r and tan is y/x. csc, sec and cot are their reciprocals.',
    ],
    es: [
      'Sustituye los lados',
      'Cambiamos cada función por su razón entre los lados.',
      'Para un punto (x, y) a distancia r, el seno es y/r, el coseno es x/r y la tangente es y/x. Las otras tres son sus recíprocos.',
    ],
    zh: [
      '代入各边',
      '把每个函数换成对应边的比。',
      '对到原点距离为 r 的点 (x, y)，sin 是 y/r，cos 是 x/r，tan 是 y/x，其余三个是它们的倒数。',
    ],
    hi: [
      'भुजाएँ रखें',
      'हर फलन की जगह भुजाओं का अनुपात रखते हैं।',
      'दूरी r वाले बिंदु (x, y) के लिए sin यानी y/r, cos यानी x/r और tan यानी y/x। बाकी तीन इनके व्युत्क्रम हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
