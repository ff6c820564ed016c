import type { RuleText } from '../rule-text';

export const TRIGONOMETRIC_EQUATION_TEXT = {
  outsideRange: {
    en: [
      'No angle has this value',
      '{expression} can never be {value}, so this equation has no solution.',
      'Sine and cosine stay between −1 and 1, and their reciprocals are never 0.',
    ],
    es: [
      'Ningún ángulo tiene este valor',
      '{expression} nunca puede ser {value}, así que esta ecuación no tiene solución.',
      'El seno y el coseno están entre −1 y 1, y sus recíprocos nunca son 0.',
    ],
    zh: [
      '没有这样的角',
      '{expression} 不可能等于 {value}，所以这个方程无解。',
      '正弦和余弦的值都在 −1 到 1 之间，它们的倒数不会是 0。',
    ],
    hi: [
      'ऐसा कोई कोण नहीं है',
      '{expression} कभी {value} नहीं हो सकता, इसलिए इस समीकरण का कोई हल नहीं है।',
      'ज्या और कोज्या −1 और 1 के बीच रहते हैं, और उनके व्युत्क्रम कभी 0 नहीं होते।',
    ],
  },
  findReferenceAngle: {
    en: [
      'Find the reference angle',
      '{name} equals {magnitude} at the reference angle {reference}.',
      'The reference angle is from 0 to a right angle, and ignores the sign of the value.',
    ],
    es: [
      'Halla el ángulo de referencia',
      '{name} vale {magnitude} en el ángulo de referencia {reference}.',
      'El ángulo de referencia va de 0 a un ángulo recto y no tiene en cuenta el signo del valor.',
    ],
    zh: [
      '求参考角',
      '参考角是 {reference} 时，{name} 的值是 {magnitude}。',
      '参考角在 0 到直角之间，先不考虑函数值的符号。',
    ],
    hi: [
      'संदर्भ कोण निकालें',
      'संदर्भ कोण {reference} पर {name} का मान {magnitude} है।',
      'संदर्भ कोण 0 से समकोण तक होता है, और इसमें मान का चिह्न नहीं देखते।',
    ],
  },
  listAngles: {
    en: [
      'Use the unit circle',
      'These are all the angles where {name} is {value}. Here {counter} is any integer.',
      'The sign of the value tells the quadrants. The values repeat, so we add any whole number of periods.',
    ],
    es: [
      'Usa la circunferencia unitaria',
      'Estos son todos los ángulos donde {name} vale {value}. Aquí {counter} es cualquier entero.',
      'El signo del valor indica los cuadrantes. Los valores se repiten, así que sumamos un número entero de periodos.',
    ],
    zh: [
      '用单位圆找角',
      '这些就是使 {name} 等于 {value} 的所有角，其中 {counter} 是任意整数。',
      '函数值的符号决定角所在的象限。函数值会重复出现，所以要加上周期的整数倍。',
    ],
    hi: [
      'इकाई वृत्त का उपयोग करें',
      'इन्हीं सब कोणों पर {name} का मान {value} है। यहाँ {counter} कोई भी पूर्णांक है।',
      'मान के चिह्न से चतुर्थांश पता चलते हैं। मान दोहराते हैं, इसलिए आवर्तकाल के पूर्णांक गुणज जोड़ते हैं।',
    ],
  },
  solveArgument: {
    en: [
      'Solve for {variable}',
      'We undo the operations inside the angle to get {variable} alone.',
      'When we multiply or divide, the period changes too.',
    ],
    es: [
      'Despeja {variable}',
      'Deshacemos las operaciones del ángulo para dejar {variable} sola.',
      'Al multiplicar o dividir, el periodo también cambia.',
    ],
    zh: [
      '解出 {variable}',
      '把角里面的运算逐个还原，求出 {variable}。',
      '乘或除的时候，周期也要跟着变。',
    ],
    hi: [
      '{variable} निकालें',
      'कोण के अंदर की संक्रियाएँ उलटकर {variable} को अकेला करते हैं।',
      'गुणा या भाग करने पर आवर्तकाल भी बदलता है।',
    ],
  },
  useReciprocal: {
    en: [
      'Use the reciprocal function',
      'We take the reciprocal of both sides.',
      'Secant, cosecant and cotangent are the reciprocals of cosine, sine and tangent.',
    ],
    es: [
      'Usa la función recíproca',
      'Tomamos el recíproco de ambos lados.',
      'La secante, la cosecante y la cotangente son los recíprocos del coseno, el seno y la tangente.',
    ],
    zh: ['用倒数关系', '两边同时取倒数。', '正割、余割、余切分别是余弦、正弦、正切的倒数。'],
    hi: [
      'व्युत्क्रम फलन लें',
      'दोनों पक्षों का व्युत्क्रम लेते हैं।',
      'sec, csc और cot क्रमशः cos, sin और tan के व्युत्क्रम हैं।',
    ],
  },
  zeroCotangent: {
    en: [
      'Look at the numerator',
      'Cotangent is 0 exactly where cosine is 0.',
      'Cotangent is cosine divided by sine.',
    ],
    es: [
      'Mira el numerador',
      'La cotangente es 0 justo donde el coseno es 0.',
      'La cotangente es el coseno dividido entre el seno.',
    ],
    zh: ['看分子', '余弦为 0 时，余切才是 0。', '余切等于余弦除以正弦。'],
    hi: ['अंश देखें', 'cot वहीं 0 होता है जहाँ cos 0 है।', 'cos को sin से भाग देने पर cot मिलता है।'],
  },
  keepInterval: {
    en: [
      'Keep the angles in the interval',
      'Trying each integer, the solutions in the interval are {result}.',
      'We leave out angles outside the interval, and any at which the original equation is undefined.',
    ],
    es: [
      'Conserva los ángulos del intervalo',
      'Al probar cada entero, las soluciones en el intervalo son {result}.',
      'Descartamos los ángulos fuera del intervalo y aquellos donde la ecuación original no está definida.',
    ],
    zh: [
      '保留区间内的角',
      '依次取整数，区间内的解是 {result}。',
      '区间以外的角，以及使原方程没有意义的角，都要舍去。',
    ],
    hi: [
      'अंतराल के कोण रखें',
      'हर पूर्णांक रखने पर अंतराल में हल {result} हैं।',
      'अंतराल के बाहर के कोण, और जिन पर मूल समीकरण अपरिभाषित है, उन्हें छोड़ देते हैं।',
    ],
  },
  removeNegativeAngle: {
    en: [
      'Remove the negative angle',
      'We move the minus sign out of the angle.',
      'Cosine and secant keep their value at the opposite angle. The other four functions change sign.',
    ],
    es: [
      'Quita el ángulo negativo',
      'Sacamos el signo menos del ángulo.',
      'El coseno y la secante conservan su valor en el ángulo opuesto. Las otras cuatro funciones cambian de signo.',
    ],
    zh: ['去掉负角', '把角里的负号去掉。', '余弦和正割是偶函数，其余四个是奇函数。'],
    hi: [
      'ऋण कोण हटाएँ',
      'कोण में से ऋण चिह्न बाहर निकालते हैं।',
      'उलटे कोण पर cos और sec का मान वही रहता है। बाकी चार फलनों का चिह्न बदलता है।',
    ],
  },
  expandDoubleAngle: {
    en: [
      'Use a double-angle identity',
      'We write the double angle in terms of the single one.',
      'An equation is easier to solve when every function has the same angle.',
    ],
    es: [
      'Usa una identidad de ángulo doble',
      'Escribimos el ángulo doble en función del simple.',
      'Una ecuación es más fácil cuando todas las funciones tienen el mismo ángulo.',
    ],
    zh: ['用二倍角公式', '把二倍角化成单角。', '各个函数的角相同，方程就容易解。'],
    hi: [
      'द्विकोण सर्वसमिका लगाएँ',
      'दुगुने कोण को एकल कोण में लिखते हैं।',
      'सभी फलनों का कोण एक हो तो समीकरण हल करना आसान होता है।',
    ],
  },
  replaceSquare: {
    en: [
      'Use a Pythagorean identity',
      'We replace a square, so that fewer different functions remain.',
      'Sine squared plus cosine squared is 1. Tangent and secant, and cotangent and cosecant, are linked the same way.',
    ],
    es: [
      'Usa una identidad pitagórica',
      'Sustituimos un cuadrado para que queden menos funciones distintas.',
      'Seno al cuadrado más coseno al cuadrado es 1. Hay relaciones parecidas entre tangente y secante, y entre cotangente y cosecante.',
    ],
    zh: [
      '用平方关系',
      '替换平方项，减少函数的种类。',
      '正弦的平方加余弦的平方等于 1。正切与正割、余切与余割也有类似的关系。',
    ],
    hi: [
      'पाइथागोरस सर्वसमिका लगाएँ',
      'एक वर्ग को बदलते हैं, ताकि अलग-अलग फलन कम रहें।',
      'sin का वर्ग और cos का वर्ग जोड़ने पर 1 मिलता है। tan और sec, तथा cot और csc में भी ऐसा संबंध है।',
    ],
  },
  useSineAndCosine: {
    en: [
      'Write with sine and cosine',
      'We write every function with sine and cosine.',
      'The other four functions are quotients of sine, cosine and 1.',
    ],
    es: [
      'Escribe con seno y coseno',
      'Escribimos cada función con seno y coseno.',
      'Las otras cuatro funciones son cocientes de seno, coseno y 1.',
    ],
    zh: [
      '化成正弦和余弦',
      '把每个函数都用正弦和余弦表示。',
      '其余四个函数都是正弦、余弦和 1 之间的商。',
    ],
    hi: [
      'sin और cos में लिखें',
      'हर फलन को sin और cos में लिखते हैं।',
      'बाकी चारों फलन sin, cos और 1 के भागफल हैं।',
    ],
  },
  divideByCosine: {
    en: [
      'Divide by the cosine',
      'Sine divided by cosine is tangent.',
      'No solution is lost: where the cosine is 0, the sine is not, so the equation is false there.',
    ],
    es: [
      'Divide entre el coseno',
      'Seno entre coseno es tangente.',
      'No se pierde ninguna solución: donde el coseno es 0, el seno no lo es y la ecuación es falsa.',
    ],
    zh: [
      '两边除以余弦',
      '正弦除以余弦就是正切。',
      '这样不会丢根：余弦为 0 时正弦不为 0，方程不成立。',
    ],
    hi: [
      'cos से भाग दें',
      'sin को cos से भाग देने पर tan मिलता है।',
      'कोई हल नहीं छूटता: जहाँ cos 0 है वहाँ sin 0 नहीं है, इसलिए समीकरण वहाँ असत्य है।',
    ],
  },
  combineSineAndCosine: {
    en: [
      'Combine into one sine',
      'A sine and a cosine of the same angle add up to one shifted sine.',
      'The amplitude is the square root of the sum of the squared coefficients. The sum formula for sine gives the shift.',
    ],
    es: [
      'Combina en un solo seno',
      'Un seno y un coseno del mismo ángulo suman un seno desplazado.',
      'La amplitud es la raíz de la suma de los cuadrados de los coeficientes. La fórmula del seno de una suma da el desplazamiento.',
    ],
    zh: [
      '用辅助角公式',
      '同一个角的正弦和余弦可以合成一个正弦。',
      '振幅是两个系数平方和的算术平方根，辅助角由两角和的正弦公式确定。',
    ],
    hi: [
      'एक ही sin में मिलाएँ',
      'एक ही कोण के sin और cos मिलकर एक खिसका हुआ sin बनते हैं।',
      'आयाम गुणांकों के वर्गों के योग का वर्गमूल है। खिसकाव sin के योग सूत्र से मिलता है।',
    ],
  },
  convertSumToProduct: {
    en: [
      'Use a sum-to-product identity',
      'We write the two terms as one product.',
      'The new angles are half the sum and half the difference of the old ones.',
    ],
    es: [
      'Transforma la suma en producto',
      'Escribimos los dos términos como un producto.',
      'Los nuevos ángulos son la semisuma y la semidiferencia de los anteriores.',
    ],
    zh: ['和差化积', '把两项化成一个乘积。', '新的两个角分别是原来两角之和与差的一半。'],
    hi: [
      'योग को गुणनफल में बदलें',
      'दोनों पदों को एक गुणनफल के रूप में लिखते हैं।',
      'नए कोण पुराने कोणों के योग और अंतर के आधे हैं।',
    ],
  },
  assumeAcuteAngle: {
    en: [
      'Look for an acute angle',
      'No interval is given, so we look for the angle between 0° and 90°.',
      'That is the angle of a right triangle. To get every angle, ask for all solutions.',
    ],
    es: [
      'Busca un ángulo agudo',
      'No se da un intervalo, así que buscamos el ángulo entre 0° y 90°.',
      'Es el ángulo de un triángulo rectángulo. Para obtener todos los ángulos, pide todas las soluciones.',
    ],
    zh: [
      '求锐角',
      '题目没有给出范围，所以求 0° 到 90° 之间的角。',
      '这就是直角三角形里的角。如果要所有的角，请写明求所有解。',
    ],
    hi: [
      'न्यून कोण खोजें',
      'कोई अंतराल नहीं दिया है, इसलिए 0° और 90° के बीच का कोण खोजते हैं।',
      'यह समकोण त्रिभुज का कोण है। हर कोण चाहिए तो सभी हल पूछें।',
    ],
  },
  joinAngles: {
    en: [
      'Use a sum or difference identity',
      'The two products are the sine or cosine of one combined angle.',
      'We read the formula for a sum or a difference of angles from right to left.',
    ],
    es: [
      'Usa una identidad de suma o diferencia',
      'Los dos productos son el seno o el coseno de un solo ángulo.',
      'Leemos de derecha a izquierda la fórmula de la suma o la diferencia de ángulos.',
    ],
    zh: [
      '用两角和差公式',
      '这两个乘积可以合成一个角的正弦或余弦。',
      '把两角和或差的公式反过来用。',
    ],
    hi: [
      'योग या अंतर की सर्वसमिका लगाएँ',
      'दोनों गुणनफल मिलकर एक ही कोण का sin या cos बनते हैं।',
      'कोणों के योग या अंतर का सूत्र दाएँ से बाएँ पढ़ते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
