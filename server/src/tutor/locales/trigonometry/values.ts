import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const TRIGONOMETRY_TEXT = {
  assumeDegrees: {
    en: [
      'Read the angle in degrees',
      'The angle has no unit, so we read it as degrees. If you meant radians, add the word "radians".',
      'A plain number such as 30 usually means degrees in school. Angles in radians are usually written with π.',
    ],
    es: [
      'Lee el ángulo en grados',
      'El ángulo no tiene unidad, así que lo leemos en grados. Si eran radianes, añade la palabra «radianes».',
      'En la escuela, un número como 30 suele indicar grados. Los ángulos en radianes suelen llevar π.',
    ],
    zh: [
      '把角看作角度',
      '这个角没有写单位，我们按角度来算。如果是弧度，请加上“弧度”。',
      '像 30 这样的数通常表示角度，弧度一般带有 π。',
    ],
    hi: [
      'कोण को डिग्री में पढ़ें',
      'कोण की इकाई नहीं लिखी है, इसलिए हम उसे डिग्री मानते हैं। रेडियन हो तो "रेडियन" लिख दो।',
      'स्कूल में 30 जैसी संख्या का मतलब आम तौर पर डिग्री होता है। रेडियन वाले कोण अक्सर π के साथ लिखे जाते हैं।',
    ],
  },
  assumeRadians: {
    en: [
      'Read the angle in radians',
      'The angle has no degree sign, so we read it as radians. If you meant degrees, add the degree sign.',
      'One radian is about 57°. A half turn is π radians, or 180°.',
    ],
    es: [
      'Lee el ángulo en radianes',
      'El ángulo no lleva el signo de grados, así que lo leemos en radianes. Si eran grados, añade ese signo.',
      'Un radián mide unos 57°. Media vuelta son π radianes, o 180°.',
    ],
    zh: [
      '把角看作弧度',
      '这个角没有度的符号，我们按弧度来算。如果是角度，请加上度的符号。',
      '1 弧度约为 57°，半圈是 π 弧度，也就是 180°。',
    ],
    hi: [
      'कोण को रेडियन में पढ़ें',
      'कोण पर डिग्री का चिह्न नहीं है, इसलिए हम उसे रेडियन मानते हैं। डिग्री हो तो यह चिह्न लगा दो।',
      'एक रेडियन लगभग 57° होता है। आधा चक्कर π रेडियन यानी 180° है।',
    ],
  },
  combineAngle: {
    en: [
      'Work out the angle',
      'First we combine what is inside the brackets. The angle is {angle}.',
      'The function acts on the whole angle. The sine of a sum is not the sum of the sines.',
    ],
    es: [
      'Calcula el ángulo',
      'Primero operamos dentro del paréntesis. El ángulo es {angle}.',
      'La función actúa sobre el ángulo completo. El seno de una suma no es la suma de los senos.',
    ],
    zh: [
      '先算出角',
      '先算括号里面，这个角是 {angle}。',
      '函数作用于整个角，和的正弦不等于正弦的和。',
    ],
    hi: [
      'कोण निकालें',
      'पहले कोष्ठक के अंदर हल करते हैं। कोण {angle} है।',
      'फलन पूरे कोण पर लगता है। योग का sin, sin के योग के बराबर नहीं होता।',
    ],
  },
  removeFullTurns: {
    en: [
      'Add or remove full turns',
      'A full turn brings us back to the same spot, so {angle} ends where {coterminal} does.',
      'A full turn is 360°, or 2π radians. Angles that differ by full turns have the same trigonometric values.',
    ],
    es: [
      'Suma o quita vueltas completas',
      'Una vuelta completa nos deja en el mismo lugar, así que {angle} termina donde {coterminal}.',
      'Una vuelta son 360°, o 2π radianes. Los ángulos que difieren en vueltas completas tienen los mismos valores trigonométricos.',
    ],
    zh: [
      '加减整圈',
      '转一整圈回到原位，所以 {angle} 与 {coterminal} 终边相同。',
      '一圈是 360°，即 2π 弧度。终边相同的角，三角函数值相同。',
    ],
    hi: [
      'पूरे चक्कर जोड़ें या हटाएँ',
      'पूरा चक्कर हमें वहीं लौटा देता है, इसलिए {angle} वहीं पहुँचता है जहाँ {coterminal}।',
      'पूरा चक्कर 360° या 2π रेडियन है। पूरे चक्करों के अंतर वाले कोणों के त्रिकोणमितीय मान समान होते हैं।',
    ],
  },
  findReferenceAngle: {
    en: [
      'Find the reference angle',
      '{angle} is in quadrant {quadrant}. The acute angle it makes with the x-axis is {reference}.',
      'Measure from the terminal side to the nearest half of the x-axis. An angle and its reference angle have the same values, apart from the sign.',
    ],
    es: [
      'Halla el ángulo de referencia',
      '{angle} está en el cuadrante {quadrant}. El ángulo agudo que forma con el eje x es {reference}.',
      'Mide desde el lado terminal hasta el semieje x más cercano. Un ángulo y su ángulo de referencia tienen los mismos valores, salvo el signo.',
    ],
    zh: [
      '求参考角',
      '{angle} 在第 {quadrant} 象限，它的终边与 x 轴所成的锐角是 {reference}。',
      '从终边量到最近的 x 轴。一个角与它的参考角的三角函数值至多相差一个符号。',
    ],
    hi: [
      'संदर्भ कोण निकालें',
      '{angle} चतुर्थांश {quadrant} में है। x-अक्ष से इसका न्यून कोण {reference} है।',
      'अंतिम भुजा से सबसे पास के x-अक्ष तक नापो। कोण और उसके संदर्भ कोण के मानों में केवल चिह्न का अंतर हो सकता है।',
    ],
  },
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
  joinAngles: {
    en: [
      'Use a sum or difference formula',
      'This is a sum or difference formula read backwards, so it equals {result}.',
      'sin A cos B ± cos A sin B = sin(A ± B), and cos A cos B + sin A sin B = cos(A − B).',
    ],
    es: [
      'Usa la fórmula de suma o resta',
      'Es una fórmula de suma o resta leída al revés, así que equivale a {result}.',
      'sin A cos B ± cos A sin B = sin(A ± B), y cos A cos B + sin A sin B = cos(A − B).',
    ],
    zh: [
      '逆用和差角公式',
      '这正是和差角公式的展开式，所以它等于 {result}。',
      '和差角公式：sin A cos B ± cos A sin B = sin(A ± B)，cos A cos B + sin A sin B = cos(A − B)。',
    ],
    hi: [
      'योग या अंतर का सूत्र लगाएँ',
      'यह योग या अंतर का सूत्र उलटा लिखा है, इसलिए यह {result} के बराबर है।',
      'sin A cos B ± cos A sin B = sin(A ± B), और cos A cos B + sin A sin B = cos(A − B)।',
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
  convertToRadians: {
    en: [
      'Multiply by π/180',
      'A half turn is 180°, and also π radians. So each degree is π/180 radians.',
      'The factor π/180 compares the same angle in two units, so multiplying by it changes only the unit.',
    ],
    es: [
      'Multiplica por π/180',
      'Media vuelta son 180°, y también π radianes. Así, cada grado es π/180 radianes.',
      'El factor π/180 compara el mismo ángulo en dos unidades, así que solo cambia la unidad.',
    ],
    zh: [
      '乘 π/180',
      '半圈是 180°，也是 π 弧度，所以 1 度是 π/180 弧度。',
      'π/180 是同一个角在两种单位下的比，乘它只改变单位。',
    ],
    hi: [
      'π/180 से गुणा करें',
      'आधा चक्कर 180° है और π रेडियन भी। इसलिए हर डिग्री π/180 रेडियन है।',
      'π/180 एक ही कोण की दो इकाइयों का अनुपात है, इसलिए इससे केवल इकाई बदलती है।',
    ],
  },
  convertToDegrees: {
    en: [
      'Multiply by 180/π',
      'A half turn is π radians, and also 180°. So each radian is 180/π degrees.',
      'The factor 180/π compares the same angle in two units, so multiplying by it changes only the unit.',
    ],
    es: [
      'Multiplica por 180/π',
      'Media vuelta son π radianes, y también 180°. Así, cada radián es 180/π grados.',
      'El factor 180/π compara el mismo ángulo en dos unidades, así que solo cambia la unidad.',
    ],
    zh: [
      '乘 180/π',
      '半圈是 π 弧度，也是 180°，所以 1 弧度是 180/π 度。',
      '180/π 是同一个角在两种单位下的比，乘它只改变单位。',
    ],
    hi: [
      '180/π से गुणा करें',
      'आधा चक्कर π रेडियन है और 180° भी। इसलिए हर रेडियन 180/π डिग्री है।',
      '180/π एक ही कोण की दो इकाइयों का अनुपात है, इसलिए इससे केवल इकाई बदलती है।',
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
