import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const TRIGONOMETRY_TEXT = {
  positiveSign: {
    en: [
      'Choose the sign',
      'In quadrant {quadrant}, {name} is positive, so we can use {reference} with no change of sign.',
      'Sine is positive above the x-axis, cosine to the right of the y-axis, and tangent in quadrants 1 and 3. Each reciprocal has the same sign.',
    ],
    es: [
      'Elige el signo',
      'En el cuadrante {quadrant}, {name} es positivo, así que usamos {reference} sin cambiar el signo.',
      'El seno es positivo sobre el eje x, el coseno a la derecha del eje y, y la tangente en los cuadrantes 1 y 3. Sus recíprocas tienen el mismo signo.',
    ],
    zh: [
      '确定符号',
      '在第 {quadrant} 象限，{name} 为正，所以换成 {reference} 后符号不变。',
      '正弦在 x 轴上方为正，余弦在 y 轴右侧为正，正切在第一、三象限为正。它们的倒数符号相同。',
    ],
    hi: [
      'चिह्न चुनें',
      'चतुर्थांश {quadrant} में {name} धनात्मक है, इसलिए {reference} लेने पर चिह्न नहीं बदलता।',
      'sin x-अक्ष के ऊपर, cos y-अक्ष के दाईं ओर और tan चतुर्थांश 1 और 3 में धनात्मक है। इनके व्युत्क्रमों का चिह्न भी वही है।',
    ],
  },
  negativeSign: {
    en: [
      'Choose the sign',
      'In quadrant {quadrant}, {name} is negative, so we use {reference} with a minus sign in front.',
      'Sine is negative below the x-axis, cosine to the left of the y-axis, and tangent in quadrants 2 and 4. Each reciprocal has the same sign.',
    ],
    es: [
      'Elige el signo',
      'En el cuadrante {quadrant}, {name} es negativo, así que usamos {reference} con un signo menos delante.',
      'El seno es negativo bajo el eje x, el coseno a la izquierda del eje y, y la tangente en los cuadrantes 2 y 4. Sus recíprocas tienen el mismo signo.',
    ],
    zh: [
      '确定符号',
      '在第 {quadrant} 象限，{name} 为负，所以换成 {reference} 后要加负号。',
      '正弦在 x 轴下方为负，余弦在 y 轴左侧为负，正切在第二、四象限为负。它们的倒数符号相同。',
    ],
    hi: [
      'चिह्न चुनें',
      'चतुर्थांश {quadrant} में {name} ऋणात्मक है, इसलिए {reference} के साथ ऋण चिह्न लगाते हैं।',
      'sin x-अक्ष के नीचे, cos y-अक्ष के बाईं ओर और tan चतुर्थांश 2 और 4 में ऋणात्मक है। इनके व्युत्क्रमों का चिह्न भी वही है।',
    ],
  },
  readUnitCircle: {
    en: [
      'Use the unit circle',
      'At {angle}, the point on the unit circle is ({cosine}, {sine}). So {name} is {result}.',
      'On a circle of radius 1, cosine is x, sine is y and tangent is y over x. Secant, cosecant and cotangent are their reciprocals.',
    ],
    es: [
      'Usa la circunferencia unitaria',
      'En {angle}, el punto de la circunferencia unitaria es ({cosine}, {sine}). Así, {name} vale {result}.',
      'En una circunferencia de radio 1, el coseno es x, el seno es y, y la tangente es y entre x. Secante, cosecante y cotangente son sus recíprocas.',
    ],
    zh: [
      '利用单位圆',
      '{angle} 的终边与单位圆交于 ({cosine}, {sine})，所以 {name} 是 {result}。',
      '在单位圆上，余弦是 x，正弦是 y，正切是 y 比 x。正割、余割、余切是它们的倒数。',
    ],
    hi: [
      'इकाई वृत्त देखें',
      '{angle} पर इकाई वृत्त का बिंदु ({cosine}, {sine}) है। इसलिए {name} का मान {result} है।',
      'त्रिज्या 1 के वृत्त पर cos, x है; sin, y है; और tan, y बटा x है। sec, csc और cot इनके व्युत्क्रम हैं।',
    ],
  },
  undefinedValue: {
    en: [
      'Use the unit circle',
      'At {angle}, the point on the unit circle is ({cosine}, {sine}). Then {name} would be {ratio}, and we cannot divide by 0.',
      'Tangent and secant divide by x, and cotangent and cosecant divide by y. Where that coordinate is 0, the function has no value.',
    ],
    es: [
      'Usa la circunferencia unitaria',
      'En {angle}, el punto es ({cosine}, {sine}). Entonces {name} sería {ratio}, y no se puede dividir entre 0.',
      'Tangente y secante dividen entre x; cotangente y cosecante, entre y. Donde esa coordenada es 0, la función no tiene valor.',
    ],
    zh: [
      '利用单位圆',
      '{angle} 对应的点是 ({cosine}, {sine})，{name} 要算 {ratio}，而 0 不能作除数。',
      '正切、正割要除以 x，余切、余割要除以 y。这个坐标为 0 时，函数没有定义。',
    ],
    hi: [
      'इकाई वृत्त देखें',
      '{angle} पर बिंदु ({cosine}, {sine}) है। तब {name} का मान {ratio} होता, पर 0 से भाग नहीं दे सकते।',
      'tan और sec में x से, और cot और csc में y से भाग होता है। जहाँ वह निर्देशांक 0 है, वहाँ फलन का मान नहीं होता।',
    ],
  },
  readSpecialTriangle: {
    en: [
      'Use a special triangle',
      'In the right triangle with the angle {angle}, we take {ratio}. That is {result}.',
      'Half of an equilateral triangle has sides 1, √3 and 2, with angles of 30° and 60°. Half of a square has sides 1, 1 and √2, with angles of 45°.',
    ],
    es: [
      'Usa un triángulo notable',
      'En el triángulo rectángulo con el ángulo {angle}, tomamos {ratio}. Es {result}.',
      'Medio triángulo equilátero tiene lados 1, √3 y 2, con ángulos de 30° y 60°. Medio cuadrado tiene lados 1, 1 y √2, con ángulos de 45°.',
    ],
    zh: [
      '利用特殊三角形',
      '在含 {angle} 角的直角三角形中，取{ratio}，得到 {result}。',
      '等边三角形的一半，三边是 1、√3、2，锐角是 30° 和 60°。正方形的一半，三边是 1、1、√2，锐角是 45°。',
    ],
    hi: [
      'विशेष त्रिभुज लें',
      '{angle} कोण वाले समकोण त्रिभुज में हम {ratio} लेते हैं। यह {result} है।',
      'आधे समबाहु त्रिभुज की भुजाएँ 1, √3, 2 और कोण 30°, 60° हैं। आधे वर्ग की भुजाएँ 1, 1, √2 और कोण 45° हैं।',
    ],
  },
  splitAngle: {
    en: [
      'Use a sum or difference formula',
      '{angle} is {parts}, and we know the values at both of those angles.',
      'sin(A ± B) = sin A cos B ± cos A sin B. For cosine the sign flips: cos(A + B) = cos A cos B − sin A sin B.',
    ],
    es: [
      'Usa la fórmula de suma o resta',
      '{angle} es {parts}, y conocemos los valores de esos dos ángulos.',
      'sin(A ± B) = sin A cos B ± cos A sin B. En el coseno el signo se invierte: cos(A + B) = cos A cos B − sin A sin B.',
    ],
    zh: [
      '用和差角公式',
      '{angle} 就是 {parts}，这两个角的三角函数值我们都知道。',
      'sin(A ± B) = sin A cos B ± cos A sin B。余弦的符号相反：cos(A + B) = cos A cos B − sin A sin B。',
    ],
    hi: [
      'योग या अंतर का सूत्र लगाएँ',
      '{angle} यानी {parts}, और इन दोनों कोणों के मान हमें पता हैं।',
      'sin(A ± B) = sin A cos B ± cos A sin B। cos में चिह्न उलट जाता है: cos(A + B) = cos A cos B − sin A sin B।',
    ],
  },
  halveAngle: {
    en: [
      'Use a half-angle formula',
      '{angle} is half of {double}, an angle whose values we know.',
      'For an acute angle A, sin A = √((1 − cos 2A)/2), cos A = √((1 + cos 2A)/2) and tan A = (1 − cos 2A)/sin 2A.',
    ],
    es: [
      'Usa la fórmula del ángulo mitad',
      '{angle} es la mitad de {double}, un ángulo cuyos valores conocemos.',
      'Para un ángulo agudo A, sin A = √((1 − cos 2A)/2), cos A = √((1 + cos 2A)/2) y tan A = (1 − cos 2A)/sin 2A.',
    ],
    zh: [
      '用半角公式',
      '{angle} 是特殊角 {double} 的一半。',
      '对锐角 A，sin A = √((1 − cos 2A)/2)，cos A = √((1 + cos 2A)/2)，tan A = (1 − cos 2A)/sin 2A。',
    ],
    hi: [
      'अर्ध कोण का सूत्र लगाएँ',
      '{angle}, {double} का आधा है, जिसके मान हमें पता हैं।',
      'न्यून कोण A के लिए sin A = √((1 − cos 2A)/2), cos A = √((1 + cos 2A)/2) और tan A = (1 − cos 2A)/sin 2A।',
    ],
  },
  useReciprocal: {
    en: [
      'Use the reciprocal',
      'Here {name} is 1 divided by {reciprocal}.',
      'Secant is the reciprocal of cosine, and cosecant is the reciprocal of sine.',
    ],
    es: [
      'Usa la recíproca',
      'Aquí {name} es 1 entre {reciprocal}.',
      'La secante es la recíproca del coseno, y la cosecante, la del seno.',
    ],
    zh: [
      '利用倒数关系',
      '这里的 {name} 等于 1 除以 {reciprocal}。',
      '正割是余弦的倒数，余割是正弦的倒数。',
    ],
    hi: ['व्युत्क्रम लें', 'यहाँ {name}, 1 बटा {reciprocal} है।', 'sec, cos का व्युत्क्रम है और csc, sin का।'],
  },
  evaluateComposition: {
    en: [
      'Find the sine and cosine of the inner angle',
      'The angle {angle} has sine {sine} and cosine {cosine}, by the Pythagorean theorem.',
      'Draw a right triangle with the given ratio and find its third side. The range of the inverse function fixes the signs.',
    ],
    es: [
      'Halla el seno y el coseno del ángulo interior',
      'Por el teorema de Pitágoras, el ángulo {angle} tiene seno {sine} y coseno {cosine}.',
      'Dibuja un triángulo rectángulo con la razón dada y halla el tercer lado. El rango de la función inversa fija los signos.',
    ],
    zh: [
      '求里面那个角的正弦和余弦',
      '由勾股定理，角 {angle} 的正弦是 {sine}，余弦是 {cosine}。',
      '按已知的比画直角三角形，求出第三边。符号由反三角函数的值域决定。',
    ],
    hi: [
      'अंदर के कोण का sin और cos निकालें',
      'पाइथागोरस प्रमेय से कोण {angle} का sin {sine} और cos {cosine} है।',
      'दिए अनुपात का समकोण त्रिभुज बनाकर तीसरी भुजा निकालो। चिह्न प्रतिलोम फलन के परिसर से तय होते हैं।',
    ],
  },
  evaluateInverse: {
    en: [
      'Find the angle',
      'We need the angle in [{range}] whose {name} is {value}. That angle is {result}.',
      'Many angles share the same value, so an inverse function always answers with the one in its principal range.',
    ],
    es: [
      'Halla el ángulo',
      'Buscamos el ángulo de [{range}] cuyo {name} es {value}. Ese ángulo es {result}.',
      'Muchos ángulos comparten el mismo valor, así que la función inversa siempre da el de su rango principal.',
    ],
    zh: [
      '求这个角',
      '要在 [{range}] 中找 {name} 等于 {value} 的角，它是 {result}。',
      '函数值相同的角有很多，反三角函数只取主值区间内的那一个。',
    ],
    hi: [
      'कोण खोजें',
      'हमें [{range}] में वह कोण चाहिए जिसका {name}, {value} है। वह कोण {result} है।',
      'कई कोणों का मान एक जैसा होता है, इसलिए प्रतिलोम फलन मुख्य परिसर वाला कोण ही देता है।',
    ],
  },
  useCalculator: {
    en: [
      'Use a calculator',
      'This is not one of the special values, so we use a calculator and round. It is about {result}.',
      'Set the calculator to degrees for an angle with a degree sign, and to radians otherwise. Round only at the very end.',
    ],
    es: [
      'Usa la calculadora',
      'No es uno de los valores notables, así que usamos la calculadora y redondeamos. Es aproximadamente {result}.',
      'Pon la calculadora en grados si el ángulo lleva el signo de grados, y en radianes si no. Redondea solo al final.',
    ],
    zh: [
      '用计算器',
      '这不是特殊值，用计算器算出并四舍五入，约是 {result}。',
      '带度的符号的角用角度模式，否则用弧度模式。最后一步才取近似值。',
    ],
    hi: [
      'कैलकुलेटर लें',
      'यह विशेष मानों में से नहीं है, इसलिए कैलकुलेटर से निकालकर पूर्णांकित करते हैं। यह लगभग {result} है।',
      'डिग्री के चिह्न वाले कोण के लिए डिग्री मोड रखो, वरना रेडियन मोड। सन्निकटन सबसे अंत में करो।',
    ],
  },
} satisfies Record<string, RuleText>;

export const RATIO_NAMES = {
  sin: {
    en: 'the opposite side over the hypotenuse',
    es: 'el cateto opuesto entre la hipotenusa',
    zh: '对边比斜边',
    hi: 'लंब बटा कर्ण',
  },
  cos: {
    en: 'the adjacent side over the hypotenuse',
    es: 'el cateto adyacente entre la hipotenusa',
    zh: '邻边比斜边',
    hi: 'आधार बटा कर्ण',
  },
  tan: {
    en: 'the opposite side over the adjacent side',
    es: 'el cateto opuesto entre el adyacente',
    zh: '对边比邻边',
    hi: 'लंब बटा आधार',
  },
  sec: {
    en: 'the hypotenuse over the adjacent side',
    es: 'la hipotenusa entre el cateto adyacente',
    zh: '斜边比邻边',
    hi: 'कर्ण बटा आधार',
  },
  csc: {
    en: 'the hypotenuse over the opposite side',
    es: 'la hipotenusa entre el cateto opuesto',
    zh: '斜边比对边',
    hi: 'कर्ण बटा लंब',
  },
  cot: {
    en: 'the adjacent side over the opposite side',
    es: 'el cateto adyacente entre el opuesto',
    zh: '邻边比对边',
    hi: 'आधार बटा लंब',
  },
} satisfies Record<string, Localized>;

export const UNDEFINED_ANSWER: Localized = {
  en: 'Undefined',
  es: 'No está definido',
  zh: '没有定义',
  hi: 'अपरिभाषित',
};
