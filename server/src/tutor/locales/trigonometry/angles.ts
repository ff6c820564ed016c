import type { RuleText } from '../rule-text';

export const ANGLE_TEXT = {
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
  addAndSubtractTurn: {
    en: [
      'Add and subtract a full turn',
      'From {angle}, full turns lead to {positive} and to {negative}.',
      'Angles that differ by full turns end in the same position.',
    ],
    es: [
      'Suma y resta una vuelta',
      'Desde {angle}, con vueltas completas se llega a {positive} y a {negative}.',
      'Los ángulos que difieren en vueltas completas terminan en la misma posición.',
    ],
    zh: [
      '加减整周角',
      '{angle} 加减整周角，得到 {positive} 和 {negative}。',
      '相差整周的角，终边相同。',
    ],
    hi: [
      'पूरा चक्कर जोड़ें और घटाएँ',
      '{angle} से पूरे चक्कर लगाकर {positive} और {negative} मिलते हैं।',
      'जिन कोणों में पूरे चक्करों का अंतर हो, वे एक ही स्थान पर समाप्त होते हैं।',
    ],
  },
  joinMinutes: {
    en: [
      'Write minutes and seconds as degrees',
      'A minute is 1/60 of a degree, and a second is 1/3600 of a degree.',
      'Adding the three parts gives the angle in degrees alone.',
    ],
    es: [
      'Escribe minutos y segundos como grados',
      'Un minuto es 1/60 de grado, y un segundo es 1/3600 de grado.',
      'Al sumar las tres partes queda el ángulo solo en grados.',
    ],
    zh: ['把分和秒化成度', '1 分是 1/60 度，1 秒是 1/3600 度。', '三部分相加，就是用度表示的角。'],
    hi: [
      'मिनट और सेकंड को डिग्री में लिखें',
      'एक मिनट 1/60 डिग्री और एक सेकंड 1/3600 डिग्री होता है।',
      'तीनों भाग जोड़ने पर कोण केवल डिग्री में मिलता है।',
    ],
  },
  splitMinutes: {
    en: [
      'Turn the rest of a degree into minutes',
      'The whole degrees are {whole}. The rest, {rest}, times 60 is {result} minutes.',
      'One degree has 60 minutes.',
    ],
    es: [
      'Pasa el resto de grado a minutos',
      'Los grados enteros son {whole}. El resto, {rest}, por 60 da {result} minutos.',
      'Un grado tiene 60 minutos.',
    ],
    zh: [
      '把不足 1 度的部分化成分',
      '整数部分是 {whole} 度，剩下的 {rest} 乘 60 是 {result} 分。',
      '1 度等于 60 分。',
    ],
    hi: [
      'बची डिग्री को मिनट में बदलें',
      'पूरी डिग्री {whole} हैं। बचे {rest} को 60 से गुणा करने पर {result} मिनट मिलते हैं।',
      'एक डिग्री में 60 मिनट होते हैं।',
    ],
  },
  splitSeconds: {
    en: [
      'Turn the rest of a minute into seconds',
      'The whole minutes are {whole}. The rest, {rest}, times 60 is {result} seconds.',
      'One minute has 60 seconds.',
    ],
    es: [
      'Pasa el resto de minuto a segundos',
      'Los minutos enteros son {whole}. El resto, {rest}, por 60 da {result} segundos.',
      'Un minuto tiene 60 segundos.',
    ],
    zh: [
      '把不足 1 分的部分化成秒',
      '整数部分是 {whole} 分，剩下的 {rest} 乘 60 是 {result} 秒。',
      '1 分等于 60 秒。',
    ],
    hi: [
      'बचे मिनट को सेकंड में बदलें',
      'पूरे मिनट {whole} हैं। बचे {rest} को 60 से गुणा करने पर {result} सेकंड मिलते हैं।',
      'एक मिनट में 60 सेकंड होते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
