import type { RuleText } from '../rule-text';

export const SCIENTIFIC_TEXT = {
  groupParts: {
    en: [
      'Group the numbers and the powers',
      'We put the plain numbers together and the powers of ten together.',
      'Factors can be rearranged without changing the value.',
    ],
    es: [
      'Agrupa números y potencias',
      'Juntamos los números por un lado y las potencias de diez por otro.',
      'Reordenar los factores no cambia el valor.',
    ],
    zh: ['把系数和幂分开', '系数放在一起，10 的幂放在一起。', '交换因数的位置，值不变。'],
    hi: [
      'संख्याएँ और घातें अलग करें',
      'संख्याओं को एक साथ और दस की घातों को एक साथ रखते हैं।',
      'गुणनखंडों का क्रम बदलने से मान नहीं बदलता।',
    ],
  },
  combineNumbers: {
    en: [
      'Work out the numbers in front',
      '{operation} is {result}.',
      'The powers of ten are not affected by this step.',
    ],
    es: [
      'Opera los coeficientes',
      '{operation} es {result}.',
      'Este paso no afecta a las potencias de diez.',
    ],
    zh: ['计算系数', '{operation} 得 {result}。', '这一步不影响 10 的幂。'],
    hi: ['आगे की संख्याएँ हल करें', '{operation} बराबर {result} है।', 'इस चरण में दस की घातें नहीं बदलतीं।'],
  },
  addExponents: {
    en: [
      'Add the exponents',
      'To multiply powers of ten, we add the exponents: {exponents} is {exponent}.',
      'Each exponent counts factors of ten, so the counts add up.',
    ],
    es: [
      'Suma los exponentes',
      'Para multiplicar potencias de diez se suman los exponentes: {exponents} es {exponent}.',
      'Cada exponente cuenta factores de diez.',
    ],
    zh: [
      '指数相加',
      '同底数幂相乘，指数相加：{exponents} 得 {exponent}。',
      '指数表示有几个 10 相乘。',
    ],
    hi: [
      'घातांक जोड़ें',
      'दस की घातों के गुणा में घातांक जुड़ते हैं: {exponents} बराबर {exponent}।',
      'हर घातांक दस के गुणनखंड गिनता है।',
    ],
  },
  subtractExponents: {
    en: [
      'Subtract the exponents',
      'To divide powers of ten, we subtract the exponents: {exponents} is {exponent}.',
      'Each ten below the bar cancels one above it.',
    ],
    es: [
      'Resta los exponentes',
      'Para dividir potencias de diez se restan los exponentes: {exponents} es {exponent}.',
      'Cada diez de abajo cancela uno de arriba.',
    ],
    zh: [
      '指数相减',
      '同底数幂相除，指数相减：{exponents} 得 {exponent}。',
      '分母的每个 10 约去分子的一个 10。',
    ],
    hi: [
      'घातांक घटाएँ',
      'दस की घातों के भाग में घातांक घटते हैं: {exponents} बराबर {exponent}।',
      'नीचे का हर दस ऊपर के एक दस को काटता है।',
    ],
  },
  matchExponents: {
    en: [
      'Use the same power of ten',
      'We write both numbers with {power}, moving a decimal point to match.',
      'Only numbers with the same power of ten can be added or subtracted directly.',
    ],
    es: [
      'Usa la misma potencia de diez',
      'Escribimos ambos con {power}, moviendo el punto decimal.',
      'Solo se suman o restan directamente si tienen la misma potencia.',
    ],
    zh: [
      '统一 10 的幂',
      '移动小数点，把两个数都写成含 {power} 的形式。',
      '10 的幂相同才能直接加减。',
    ],
    hi: [
      'दस की एक ही घात लें',
      'बिंदु खिसकाकर दोनों संख्याओं को {power} के साथ लिखते हैं।',
      'घात समान हो तभी सीधे जोड़ या घटा सकते हैं।',
    ],
  },
  movePointRight: {
    en: [
      'Move the point to the right',
      'The exponent tells us how many places to move the point right: {placeCount}. We get {result}.',
      'Each place multiplies by ten. Fill empty places with zeros.',
    ],
    es: [
      'Mueve el punto a la derecha',
      'El exponente dice cuántos lugares moverlo a la derecha: {placeCount}. Queda {result}.',
      'Cada lugar multiplica por diez. Rellena con ceros.',
    ],
    zh: [
      '小数点向右移',
      '按指数把小数点向右移 {placeCount} 位，得到 {result}。',
      '每移一位扩大 10 倍，位数不够用 0 补。',
    ],
    hi: [
      'बिंदु दाएँ खिसकाएँ',
      'घातांक के अनुसार बिंदु {placeCount} स्थान दाएँ खिसकाते हैं। इससे {result} मिलता है।',
      'हर स्थान दस गुना करता है। खाली स्थान में शून्य लिखो।',
    ],
  },
  movePointLeft: {
    en: [
      'Move the point to the left',
      'The negative exponent tells us how many places to move the point left: {placeCount}. We get {result}.',
      'Each place divides by ten. Fill empty places with zeros.',
    ],
    es: [
      'Mueve el punto a la izquierda',
      'El exponente negativo dice cuántos lugares moverlo a la izquierda: {placeCount}. Queda {result}.',
      'Cada lugar divide entre diez. Rellena con ceros.',
    ],
    zh: [
      '小数点向左移',
      '指数是负的，小数点向左移 {placeCount} 位，得到 {result}。',
      '每移一位缩小到十分之一，位数不够用 0 补。',
    ],
    hi: [
      'बिंदु बाएँ खिसकाएँ',
      'घातांक ऋणात्मक है, इसलिए बिंदु {placeCount} स्थान बाएँ खिसकाते हैं। इससे {result} मिलता है।',
      'हर स्थान दस से भाग देता है। खाली स्थान में शून्य लिखो।',
    ],
  },
  findCoefficient: {
    en: [
      'Put the point after the first digit',
      'We move the point to just after the first digit that is not zero. That gives {coefficient}.',
      'In scientific notation, the number in front is at least 1 and less than 10 in size.',
    ],
    es: [
      'Pon el punto tras la primera cifra',
      'Llevamos el punto justo tras la primera cifra distinta de cero. Queda {coefficient}.',
      'En notación científica, el coeficiente vale al menos 1 y menos de 10, sin contar el signo.',
    ],
    zh: [
      '确定系数',
      '把小数点移到第一个非零数字后面，得到 {coefficient}。',
      '系数的绝对值要大于或等于 1 且小于 10。',
    ],
    hi: [
      'बिंदु पहले अंक के बाद रखें',
      'बिंदु को पहले अशून्य अंक के ठीक बाद ले जाते हैं। इससे {coefficient} मिलता है।',
      'आगे की संख्या का परिमाण कम से कम 1 और 10 से कम होता है।',
    ],
  },
  writePositivePower: {
    en: [
      'Count the places',
      'We count the places that the point moved left: {placeCount}. That is the exponent, so we have {result}.',
      'Moving the point left made the number smaller, and the power of ten makes up for it.',
    ],
    es: [
      'Cuenta los lugares',
      'Contamos los lugares que el punto se movió a la izquierda: {placeCount}. Ese es el exponente: {result}.',
      'Mover el punto a la izquierda achicó el número, y la potencia lo compensa.',
    ],
    zh: [
      '数移动的位数',
      '小数点向左移了 {placeCount} 位，这就是指数：{result}。',
      '向左移使数变小，要乘 10 的幂补回来。',
    ],
    hi: [
      'स्थान गिनें',
      'बिंदु {placeCount} स्थान बाएँ खिसका। यही घातांक है: {result}।',
      'बाएँ खिसकाने से संख्या छोटी हुई, दस की घात उसकी भरपाई करती है।',
    ],
  },
  writeNegativePower: {
    en: [
      'Count the places',
      'We count the places that the point moved right: {placeCount}. So the exponent is {exponent}, and we have {result}.',
      'Moving the point right made the number bigger, and a negative exponent makes up for it.',
    ],
    es: [
      'Cuenta los lugares',
      'Contamos los lugares que el punto se movió a la derecha: {placeCount}. El exponente es {exponent}: {result}.',
      'Mover el punto a la derecha agrandó el número, y el exponente negativo lo compensa.',
    ],
    zh: [
      '数移动的位数',
      '小数点向右移了 {placeCount} 位，所以指数是 {exponent}：{result}。',
      '向右移使数变大，要用负指数缩回去。',
    ],
    hi: [
      'स्थान गिनें',
      'बिंदु {placeCount} स्थान दाएँ खिसका, इसलिए घातांक {exponent} है: {result}।',
      'दाएँ खिसकाने से संख्या बड़ी हुई, ऋणात्मक घातांक उसकी भरपाई करता है।',
    ],
  },
  adjustCoefficient: {
    en: [
      'Adjust the number in front',
      'It needs one digit before the point, so it becomes {coefficient}. To keep the value, the exponent becomes {exponent}.',
      'Each place to the left adds 1 to the exponent, and each place to the right takes 1 away.',
    ],
    es: [
      'Ajusta el coeficiente',
      'Debe tener una cifra antes del punto, así que pasa a {coefficient}. Para conservar el valor, el exponente pasa a {exponent}.',
      'Cada lugar a la izquierda suma 1 al exponente, y a la derecha resta 1.',
    ],
    zh: [
      '调整系数',
      '小数点前只能有一位，系数变成 {coefficient}，指数相应变成 {exponent}。',
      '小数点左移一位指数加 1，右移一位指数减 1。',
    ],
    hi: [
      'आगे की संख्या ठीक करें',
      'बिंदु से पहले एक अंक चाहिए, इसलिए यह {coefficient} बनती है और घातांक {exponent} हो जाता है।',
      'हर स्थान बाएँ जाने पर घातांक 1 बढ़ता है और दाएँ जाने पर 1 घटता है।',
    ],
  },
  roundCoefficient: {
    en: [
      'Round the first factor',
      'We round the first factor and keep the power of ten. That gives {result}.',
      'In scientific notation, the first factor holds the digits and the power of ten holds the size.',
    ],
    es: [
      'Redondea el primer factor',
      'Redondeamos el primer factor y conservamos la potencia de diez. Obtenemos {result}.',
      'En notación científica, el primer factor lleva las cifras y la potencia de diez indica el tamaño.',
    ],
    zh: [
      '给第一个因数取近似值',
      '把第一个因数四舍五入，10 的幂不变，得到 {result}。',
      '科学记数法中，第一个因数表示有效数字，10 的幂表示大小。',
    ],
    hi: [
      'पहले गुणक का सन्निकटन करें',
      'पहले गुणक का सन्निकटन करते हैं और दस की घात वही रखते हैं। इससे {result} मिलता है।',
      'वैज्ञानिक संकेतन में पहला गुणक अंक बताता है और दस की घात आकार।',
    ],
  },
} satisfies Record<string, RuleText>;
