import type { RuleText } from '../rule-text';

export const UNIT_TEXT = {
  multiplyByFactor: {
    en: [
      'Multiply by a conversion factor',
      'We know that {fact}. We write that as a fraction, placed so that {removed} will cancel and {added} will take its place.',
      'The top and bottom of the fraction are the same amount, so the fraction equals 1. Multiplying by it changes the unit, not the amount.',
    ],
    es: [
      'Multiplica por un factor de conversión',
      'Sabemos que {fact}. Lo escribimos como fracción, de modo que {removed} se cancele y quede {added}.',
      'Arriba y abajo hay la misma cantidad, así que la fracción vale 1. Al multiplicar cambia la unidad, no la cantidad.',
    ],
    zh: [
      '乘换算因子',
      '我们知道 {fact}。把它写成分数，让 {removed} 能约去，换成 {added}。',
      '分子和分母表示同样的量，所以这个分数等于 1。乘它只改变单位，不改变大小。',
    ],
    hi: [
      'रूपांतरण गुणक से गुणा करें',
      'हम जानते हैं कि {fact}। इसे भिन्न के रूप में ऐसे लिखते हैं कि {removed} कट जाए और {added} बचे।',
      'ऊपर और नीचे एक ही मात्रा है, इसलिए यह भिन्न 1 के बराबर है। गुणा करने से इकाई बदलती है, मात्रा नहीं।',
    ],
  },
  raiseFactor: {
    en: [
      'Multiply by a power of the conversion factor',
      'We know that {fact}. Here {removed} has the exponent {power}, so the fraction needs the exponent {power} too.',
      'A squared unit holds the unit twice and a cubed unit holds it three times. Each one has to be converted.',
    ],
    es: [
      'Multiplica por una potencia del factor',
      'Sabemos que {fact}. Aquí {removed} tiene exponente {power}, así que la fracción también lleva exponente {power}.',
      'Una unidad al cuadrado contiene la unidad dos veces, y al cubo, tres. Hay que convertir cada una.',
    ],
    zh: [
      '乘换算因子的幂',
      '我们知道 {fact}。这里 {removed} 的指数是 {power}，所以分数的指数也要是 {power}。',
      '平方单位含有两个这样的单位，立方单位含有三个，每一个都要换算。',
    ],
    hi: [
      'गुणक की घात से गुणा करें',
      'हम जानते हैं कि {fact}। यहाँ {removed} की घात {power} है, इसलिए भिन्न की घात भी {power} होगी।',
      'वर्ग इकाई में इकाई दो बार और घन इकाई में तीन बार आती है। हर एक को बदलना होता है।',
    ],
  },
  cancelUnits: {
    en: [
      'Cancel the units',
      'We cross out what appears both above and below the bar: {removed}. That leaves {target}, the unit we want.',
      'Units cancel just like common factors in a fraction. If the wrong unit is left, a factor is upside down.',
    ],
    es: [
      'Cancela las unidades',
      'Tachamos lo que aparece arriba y abajo: {removed}. Solo queda {target}, la unidad que buscamos.',
      'Las unidades se cancelan como los factores comunes. Si queda otra unidad, algún factor está al revés.',
    ],
    zh: [
      '约去单位',
      '把分子和分母都有的 {removed} 约去，只剩下我们要的单位 {target}。',
      '单位可以像公因数一样约去。如果剩下的单位不对，说明有因子写倒了。',
    ],
    hi: [
      'इकाइयाँ काटें',
      'जो ऊपर और नीचे दोनों जगह है उसे काटते हैं: {removed}। केवल {target} बचता है, जो हमें चाहिए।',
      'इकाइयाँ सार्व गुणनखंडों की तरह कटती हैं। गलत इकाई बचे तो कोई गुणक उलटा लिखा है।',
    ],
  },
  computeProduct: {
    en: [
      'Work out the numbers',
      'We multiply by the numbers on top and divide by the numbers below. So {statement}.',
      'A smaller unit gives a bigger number, and a bigger unit gives a smaller number. That is a quick way to check.',
    ],
    es: [
      'Opera con los números',
      'Multiplicamos por los números de arriba y dividimos entre los de abajo. Así, {statement}.',
      'Una unidad menor da un número mayor, y al revés. Sirve para comprobar rápido.',
    ],
    zh: [
      '算出数值',
      '乘分子上的数，除以分母上的数，得到 {statement}。',
      '单位变小，数就变大；单位变大，数就变小。可以这样快速检查。',
    ],
    hi: [
      'संख्याओं की गणना करें',
      'ऊपर की संख्याओं से गुणा और नीचे की संख्याओं से भाग करते हैं। तो {statement}।',
      'छोटी इकाई में संख्या बड़ी और बड़ी इकाई में छोटी होती है। इससे जल्दी जाँच हो जाती है।',
    ],
  },
  combineAmounts: {
    en: [
      'Combine the amounts',
      'Now every amount has the same unit, so we can work with just the numbers.',
      'Amounts can be added or subtracted only when they are counted in the same unit.',
    ],
    es: [
      'Junta las cantidades',
      'Ahora todas las cantidades tienen la misma unidad, así que operamos solo con los números.',
      'Solo se pueden sumar o restar cantidades que tienen la misma unidad.',
    ],
    zh: ['合并各量', '现在各个量的单位相同，可以只算数字。', '单位相同的量才能相加减。'],
    hi: [
      'मात्राएँ मिलाएँ',
      'अब हर मात्रा की इकाई एक ही है, इसलिए केवल संख्याओं से हिसाब कर सकते हैं।',
      'मात्राएँ तभी जोड़ी या घटाई जा सकती हैं जब उनकी इकाई एक हो।',
    ],
  },
  regroup: {
    en: [
      'Make whole {largeUnits}',
      '{large} is {size}. So {amount} makes {count}, with {rest} left over.',
      'Divide by the size of the larger unit. The quotient counts the larger units, and the remainder stays in the smaller one.',
    ],
    es: [
      'Agrupa en {largeUnits}',
      '{large} equivale a {size}. Así que {amount} son {count} y sobran {rest}.',
      'Divide entre el tamaño de la unidad mayor. El cociente cuenta las unidades mayores y el resto queda en la menor.',
    ],
    zh: [
      '化成 {largeUnits}',
      '{large} 是 {size}，所以 {amount} 是 {count}，还余 {rest}。',
      '除以进率，商是较大单位的数，余数仍用较小的单位。',
    ],
    hi: [
      'पूरे {largeUnits} बनाएँ',
      '{large} में {size} होते हैं। इसलिए {amount} से {count} बनते हैं और {rest} बचते हैं।',
      'बड़ी इकाई के मान से भाग दो। भागफल बड़ी इकाइयाँ गिनता है और शेषफल छोटी इकाई में रहता है।',
    ],
  },
  operateOnAmounts: {
    en: [
      'Work with the numbers',
      'Every amount has the same unit, {target}, so we work out {expression}.',
      'Amounts in one unit are handled like plain numbers, and the result keeps that unit.',
    ],
    es: [
      'Opera con los números',
      'Todas las cantidades están en {target}, así que calculamos {expression}.',
      'Las cantidades en una misma unidad se operan como números, y el resultado conserva esa unidad.',
    ],
    zh: [
      '计算数值',
      '单位都是 {target}，所以计算 {expression}。',
      '单位相同的量可以像数一样计算，结果的单位不变。',
    ],
    hi: [
      'संख्याओं पर संक्रिया करें',
      'सभी मात्राएँ {target} में हैं, इसलिए {expression} हल करते हैं।',
      'एक ही इकाई की मात्राओं पर संख्याओं की तरह संक्रिया होती है, और उत्तर की इकाई वही रहती है।',
    ],
  },
  combineUnits: {
    en: [
      'Work with the numbers',
      'We work out {expression}, and do the same operation with the units.',
      'A unit times itself is a square unit, a unit divided by itself cancels, and two different units make a rate.',
    ],
    es: [
      'Opera con los números',
      'Calculamos {expression} y hacemos la misma operación con las unidades.',
      'Una unidad por sí misma da una unidad cuadrada, una unidad entre sí misma se cancela y dos unidades distintas forman una tasa.',
    ],
    zh: [
      '先算数',
      '计算 {expression}，单位也做同样的运算。',
      '相同单位相乘得平方单位，相除就约去，不同单位相除得到比率。',
    ],
    hi: [
      'संख्याओं की गणना करें',
      'हम {expression} निकालते हैं और इकाइयों पर भी वही संक्रिया करते हैं।',
      'समान इकाइयों के गुणा से वर्ग इकाई बनती है, भाग में वे कट जाती हैं, और अलग इकाइयों से दर बनती है।',
    ],
  },
} satisfies Record<string, RuleText>;
