import type { RuleText } from '../rule-text';

export const DISTRIBUTION_TEXT = {
  stateZScore: {
    en: [
      'Write the z-score formula',
      'A z-score is the value minus the mean, divided by the standard deviation.',
      'It counts standard deviations from the mean: positive above it and negative below.',
    ],
    es: [
      'Escribe la fórmula de z',
      'La puntuación z es el valor menos la media, dividido entre la desviación estándar.',
      'Cuenta desviaciones desde la media: positiva por encima y negativa por debajo.',
    ],
    zh: [
      '写出 z 分数公式',
      'z 分数等于数值减平均数，再除以标准差。',
      '它表示离平均数有几个标准差，高于为正，低于为负。',
    ],
    hi: [
      'z-स्कोर का सूत्र लिखें',
      'z-स्कोर यानी मान घटा माध्य, भाग मानक विचलन।',
      'यह माध्य से दूरी मानक विचलनों में बताता है: ऊपर धनात्मक, नीचे ऋणात्मक।',
    ],
  },
  substituteZScore: {
    en: [
      'Put in the numbers',
      'The value is {value}, the mean is {mean} and the standard deviation is {deviation}.',
      'Work out the top first, then divide.',
    ],
    es: [
      'Sustituye los números',
      'El valor es {value}, la media es {mean} y la desviación es {deviation}.',
      'Primero resuelve arriba y luego divide.',
    ],
    zh: [
      '代入数值',
      '数值是 {value}，平均数是 {mean}，标准差是 {deviation}。',
      '先算分子，再做除法。',
    ],
    hi: [
      'संख्याएँ रखें',
      'मान {value}, माध्य {mean} और मानक विचलन {deviation} है।',
      'पहले ऊपर का हल करो, फिर भाग दो।',
    ],
  },
  findBinomialMean: {
    en: [
      'Multiply n by p',
      'The mean of a binomial distribution is n times p: {fact}.',
      'On average each trial adds p successes, and there are n trials.',
    ],
    es: [
      'Multiplica n por p',
      'La media de una distribución binomial es n por p: {fact}.',
      'En promedio cada ensayo aporta p éxitos, y hay n ensayos.',
    ],
    zh: ['n 乘 p', '二项分布的均值是 n 乘 p：{fact}。', '平均每次试验成功 p 次，一共有 n 次试验。'],
    hi: [
      'n को p से गुणा करें',
      'द्विपद बंटन का माध्य n गुणा p होता है: {fact}।',
      'औसतन हर परीक्षण से p सफलताएँ मिलती हैं, और परीक्षण n हैं।',
    ],
  },
  findBinomialVariance: {
    en: [
      'Find the variance',
      'The variance is n times p times 1 − p: {fact}.',
      'One trial has the variance p times 1 − p, and the variances of independent trials add up.',
    ],
    es: [
      'Halla la varianza',
      'La varianza es n por p por 1 − p: {fact}.',
      'Un ensayo tiene varianza p por 1 − p, y las varianzas de ensayos independientes se suman.',
    ],
    zh: [
      '求方差',
      '方差是 n 乘 p 再乘 1 − p：{fact}。',
      '一次试验的方差是 p 乘 1 − p，独立试验的方差可以相加。',
    ],
    hi: [
      'प्रसरण निकालें',
      'प्रसरण n गुणा p गुणा 1 − p होता है: {fact}।',
      'एक परीक्षण का प्रसरण p गुणा 1 − p है, और स्वतंत्र परीक्षणों के प्रसरण जुड़ते हैं।',
    ],
  },
  stateBinomial: {
    en: [
      'Write the binomial formula',
      'Here n is {trialCount} and p is {probability}. We need the formula for k = {counts}.',
      'It multiplies the number of ways to place k successes by the probability of any one such sequence.',
    ],
    es: [
      'Escribe la fórmula binomial',
      'Aquí n es {trialCount} y p es {probability}. Necesitamos la fórmula para k = {counts}.',
      'Multiplica las formas de colocar k éxitos por la probabilidad de cada secuencia.',
    ],
    zh: [
      '写出二项分布公式',
      '这里 n 是 {trialCount}，p 是 {probability}，要算 k = {counts}。',
      '用 k 次成功的排法数，乘每一种排法的概率。',
    ],
    hi: [
      'द्विपद सूत्र लिखें',
      'यहाँ n = {trialCount} और p = {probability} है। सूत्र k = {counts} के लिए चाहिए।',
      'k सफलताओं के तरीकों को किसी एक क्रम की प्रायिकता से गुणा करते हैं।',
    ],
  },
  planComplement: {
    en: [
      'Work with the opposite event',
      'Here n is {trialCount} and p is {probability}. The opposite event is shorter: only k = {counts}. We find that first.',
      'An event and its opposite have probabilities that add up to 1.',
    ],
    es: [
      'Usa el suceso contrario',
      'Aquí n es {trialCount} y p es {probability}. El contrario es más corto: solo k = {counts}. Lo hallamos primero.',
      'Las probabilidades de un suceso y su contrario suman 1.',
    ],
    zh: [
      '先求对立事件',
      '这里 n 是 {trialCount}，p 是 {probability}。对立事件只有 k = {counts}，先算它。',
      '一个事件与其对立事件的概率之和是 1。',
    ],
    hi: [
      'पूरक घटना लें',
      'यहाँ n = {trialCount} और p = {probability} है। पूरक घटना छोटी है: केवल k = {counts}। पहले वही निकालते हैं।',
      'घटना और उसकी पूरक की प्रायिकताओं का योग 1 होता है।',
    ],
  },
  computeTerm: {
    en: [
      'Find the probability for k = {successCount}',
      'Successes: {successCount}. Failures: {failureCount}. Ways to order them: {wayCount}. So {fact}.',
      'The trials are independent, so we multiply p once for each success and 1 − p once for each failure.',
    ],
    es: [
      'Halla la probabilidad para k = {successCount}',
      'Éxitos: {successCount}. Fracasos: {failureCount}. Formas de ordenarlos: {wayCount}. Así, {fact}.',
      'Los ensayos son independientes: multiplicamos p por cada éxito y 1 − p por cada fracaso.',
    ],
    zh: [
      '求 k = {successCount} 的概率',
      '成功 {successCount} 次，失败 {failureCount} 次，有 {wayCount} 种排法，所以 {fact}。',
      '各次试验独立，每次成功乘 p，每次失败乘 1 − p。',
    ],
    hi: [
      'k = {successCount} की प्रायिकता निकालें',
      'सफलताएँ: {successCount}। असफलताएँ: {failureCount}। क्रम के तरीके: {wayCount}। तो {fact}।',
      'परीक्षण स्वतंत्र हैं, इसलिए हर सफलता पर p और हर असफलता पर 1 − p से गुणा करते हैं।',
    ],
  },
  addTerms: {
    en: [
      'Add the probabilities',
      'These cases cannot happen together, so we add their probabilities.',
      'We add the unrounded values, so the last digit may differ from the sum of those shown.',
    ],
    es: [
      'Suma las probabilidades',
      'Estos casos no pueden ocurrir a la vez, así que sumamos.',
      'Sumamos sin redondear, por eso la última cifra puede variar.',
    ],
    zh: [
      '把概率相加',
      '这些情况互斥，所以概率相加。',
      '相加时用的是未取近似的值，末位可能略有不同。',
    ],
    hi: [
      'प्रायिकताएँ जोड़ें',
      'ये स्थितियाँ एक साथ नहीं हो सकतीं, इसलिए प्रायिकताएँ जोड़ते हैं।',
      'हम पूरे मान जोड़ते हैं, इसलिए आख़िरी अंक थोड़ा अलग हो सकता है।',
    ],
  },
  subtractFromOne: {
    en: [
      'Subtract from 1',
      'That was the opposite event, so we take its probability from 1.',
      'All the possible outcomes together have probability 1.',
    ],
    es: [
      'Resta de 1',
      'Ese era el suceso contrario, así que restamos su probabilidad de 1.',
      'Todos los resultados juntos tienen probabilidad 1.',
    ],
    zh: ['用 1 去减', '刚才算的是对立事件，用 1 减去它的概率。', '所有可能结果的概率之和是 1。'],
    hi: [
      '1 में से घटाएँ',
      'वह पूरक घटना थी, इसलिए उसकी प्रायिकता 1 में से घटाते हैं।',
      'सभी संभव परिणामों की कुल प्रायिकता 1 है।',
    ],
  },
  rearrangeZScore: {
    en: [
      'Rearrange the z-score formula',
      'The z-score is the value minus the mean, divided by the standard deviation. We solve that for the unknown.',
      'A z-score counts how many standard deviations a value lies above or below the mean.',
    ],
    es: [
      'Despeja en la fórmula de z',
      'La puntuación z es el valor menos la media, dividido entre la desviación estándar. Despejamos la incógnita.',
      'La puntuación z cuenta a cuántas desviaciones estándar de la media está un valor.',
    ],
    zh: [
      '把 z 分数公式变形',
      'z 分数等于数值减平均数，再除以标准差。由此解出未知量。',
      'z 分数表示一个数值比平均数高或低几个标准差。',
    ],
    hi: [
      'z-स्कोर के सूत्र को बदलें',
      'मान में से माध्य घटाकर मानक विचलन से भाग देने पर z-स्कोर मिलता है। इसे अज्ञात के लिए हल करते हैं।',
      'z-स्कोर बताता है कि मान माध्य से कितने मानक विचलन ऊपर या नीचे है।',
    ],
  },
  substituteGivens: {
    en: [
      'Put in the numbers',
      'With the given values, we work out {expression}.',
      'A negative z-score stands for a value below the mean.',
    ],
    es: [
      'Sustituye los números',
      'Con los valores dados, calculamos {expression}.',
      'Una puntuación z negativa indica un valor por debajo de la media.',
    ],
    zh: ['代入数值', '代入已知数，计算 {expression}。', 'z 分数为负，表示数值低于平均数。'],
    hi: [
      'संख्याएँ रखें',
      'दिए गए मान रखकर {expression} निकालते हैं।',
      'ऋणात्मक z-स्कोर का अर्थ है कि मान माध्य से कम है।',
    ],
  },
} satisfies Record<string, RuleText>;
