import type { RuleText } from '../rule-text';

export const STATISTIC_TEXT = {
  sort: {
    en: [
      'Put the values in order',
      'We write all {count} values from least to greatest.',
      'Keep every repeated value. Count them afterwards to be sure that none is lost.',
    ],
    es: [
      'Ordena los datos',
      'Escribimos los {count} datos de menor a mayor.',
      'Conserva los repetidos y cuéntalos al final para no perder ninguno.',
    ],
    zh: ['把数据排序', '把 {count} 个数据从小到大排列。', '重复的数据也要写，排完再数一遍个数。'],
    hi: [
      'मानों को क्रम में रखें',
      'सभी {count} मानों को छोटे से बड़े क्रम में लिखते हैं।',
      'दोहराए गए मान भी रखो और बाद में गिन लो कि कोई छूटा तो नहीं।',
    ],
  },
  writeMeanEquation: {
    en: [
      'Write an equation for the mean',
      'The sum of the {count} values, divided by {count}, must be the mean.',
      'The unknown value counts like any other.',
    ],
    es: [
      'Escribe una ecuación para la media',
      'La suma de los {count} valores, dividida entre {count}, debe ser la media.',
      'El valor desconocido cuenta como cualquier otro.',
    ],
    zh: ['按平均数列方程', '{count} 个数的和除以 {count} 就是平均数。', '未知的数也算其中的一个。'],
    hi: [
      'माध्य का समीकरण लिखें',
      '{count} मानों के योग को {count} से भाग देने पर माध्य मिलना चाहिए।',
      'अज्ञात मान भी बाकी मानों की तरह गिना जाता है।',
    ],
  },
  addValues: {
    en: [
      'Add the values',
      'To find the mean, we first add all the values. The total is {sum}.',
      'The mean is what each value would be if the total were shared equally.',
    ],
    es: [
      'Suma los datos',
      'Para hallar la media, primero sumamos todos los datos. El total es {sum}.',
      'La media es lo que tocaría a cada uno si el total se repartiera por igual.',
    ],
    zh: [
      '求总和',
      '求平均数，先把所有数据相加，总和是 {sum}。',
      '平均数就是把总数平均分后每份的大小。',
    ],
    hi: [
      'मान जोड़ें',
      'माध्य के लिए पहले सारे मान जोड़ते हैं। योग {sum} है।',
      'कुल को बराबर बाँटने पर हर एक को जो मिले, वही माध्य है।',
    ],
  },
  divideByCount: {
    en: [
      'Divide by the number of values',
      'There are {count} values, so we divide the total by {count}. The mean is {mean}.',
      'The mean is the balance point of the dot plot.',
    ],
    es: [
      'Divide entre el número de datos',
      'Hay {count} datos, así que dividimos el total entre {count}. La media es {mean}.',
      'La media es el punto de equilibrio del diagrama.',
    ],
    zh: [
      '除以数据的个数',
      '共有 {count} 个数据，用总和除以 {count}，平均数是 {mean}。',
      '平均数是点图的平衡点。',
    ],
    hi: [
      'मानों की संख्या से भाग दें',
      '{count} मान हैं, इसलिए योग को {count} से भाग देते हैं। माध्य {mean} है।',
      'माध्य बिंदु आलेख का संतुलन बिंदु है।',
    ],
  },
  findMiddle: {
    en: [
      'Find the middle',
      'The median is in the middle of the list. Counting in from both ends, we reach {middles}.',
      'Cross off one value from each end, again and again, until one or two are left.',
    ],
    es: [
      'Busca el centro',
      'La mediana está en el centro de la lista. Contando desde los dos extremos llegamos a {middles}.',
      'Tacha un dato de cada extremo hasta que queden uno o dos.',
    ],
    zh: [
      '找中间的数',
      '中位数在正中间。从两头往中间数，数到 {middles}。',
      '每次从两头各划去一个，直到剩下一个或两个。',
    ],
    hi: [
      'बीच का मान ढूँढें',
      'माध्यिका सूची के बीच में होती है। दोनों सिरों से गिनने पर हम {middles} पर पहुँचते हैं।',
      'दोनों सिरों से एक-एक मान काटते जाओ, जब तक एक या दो न बचें।',
    ],
  },
  averageMiddles: {
    en: [
      'Go halfway between the two',
      'Two values share the middle, so we add them and divide by 2. That gives {result}.',
      'With an even number of values, the middle falls between two of them.',
    ],
    es: [
      'Toma el punto medio',
      'Hay dos datos centrales, así que los sumamos y dividimos entre 2. Da {result}.',
      'Con un número par de datos, el centro cae entre dos.',
    ],
    zh: [
      '取两个数的平均数',
      '中间有两个数，相加再除以 2，得到 {result}。',
      '数据个数是偶数时，正中间在两个数之间。',
    ],
    hi: [
      'दोनों का औसत लें',
      'बीच में दो मान हैं, इसलिए उन्हें जोड़कर 2 से भाग देते हैं। इससे {result} मिलता है।',
      'मानों की संख्या सम हो तो मध्य दो मानों के बीच पड़ता है।',
    ],
  },
  findMode: {
    en: [
      'Find the most frequent value',
      'We count each value. The highest count is {count}, for {modes}.',
      'The mode is the tallest stack in the dot plot. A tie gives more than one mode.',
    ],
    es: [
      'Busca el dato más frecuente',
      'Contamos cada dato. La mayor frecuencia es {count}, la de {modes}.',
      'La moda es la columna más alta. Si hay empate, hay varias modas.',
    ],
    zh: [
      '找出现次数最多的数',
      '数一数，{modes} 出现得最多，有 {count} 次。',
      '众数是点图中最高的一列，可以不止一个。',
    ],
    hi: [
      'सबसे ज़्यादा आने वाला मान ढूँढें',
      'हर मान गिनते हैं। सबसे ज़्यादा, {count} बार, {modes} आता है।',
      'बहुलक आलेख का सबसे ऊँचा ढेर है। बराबरी पर एक से ज़्यादा बहुलक होते हैं।',
    ],
  },
  findNoMode: {
    en: [
      'Find the most frequent value',
      'Every value appears just once, so there is no mode.',
      'A mode has to appear more often than some other value.',
    ],
    es: [
      'Busca el dato más frecuente',
      'Cada dato aparece una sola vez, así que no hay moda.',
      'La moda debe repetirse más que otros datos.',
    ],
    zh: ['找出现次数最多的数', '每个数都只出现一次，所以没有众数。', '众数要比别的数出现得多。'],
    hi: [
      'सबसे ज़्यादा आने वाला मान ढूँढें',
      'हर मान एक ही बार आता है, इसलिए कोई बहुलक नहीं है।',
      'बहुलक को दूसरे मानों से ज़्यादा बार आना चाहिए।',
    ],
  },
  weighValues: {
    en: [
      'Multiply each value by its weight',
      'We multiply each value by its weight and add the products: {sum}.',
      'A value with the weight 3 counts as if it were listed three times.',
    ],
    es: [
      'Multiplica cada valor por su peso',
      'Multiplicamos cada valor por su peso y sumamos los productos: {sum}.',
      'Un valor con peso 3 cuenta como si apareciera tres veces.',
    ],
    zh: [
      '每个值乘它的权',
      '把每个值乘它的权，再把积相加：{sum}。',
      '权为 3 的值，相当于出现了三次。',
    ],
    hi: [
      'हर मान को उसके भार से गुणा करें',
      'हर मान को उसके भार से गुणा करके गुणनफल जोड़ते हैं: {sum}।',
      'भार 3 वाला मान ऐसे गिना जाता है जैसे वह तीन बार आया हो।',
    ],
  },
  addWeights: {
    en: [
      'Add the weights',
      'The weights add up to {sum}.',
      'The total weight takes the place of the number of values.',
    ],
    es: [
      'Suma los pesos',
      'Los pesos suman {sum}.',
      'El peso total hace el papel del número de valores.',
    ],
    zh: ['把权相加', '权的和是 {sum}。', '权的和相当于数据的个数。'],
    hi: ['भार जोड़ें', 'भारों का योग {sum} है।', 'कुल भार मानों की संख्या की जगह लेता है।'],
  },
  divideByWeight: {
    en: [
      'Divide by the total weight',
      'We divide the weighted sum by the total weight.',
      'The result lies closest to the values with the largest weights.',
    ],
    es: [
      'Divide entre el peso total',
      'Dividimos la suma ponderada entre el peso total.',
      'El resultado queda más cerca de los valores con más peso.',
    ],
    zh: ['除以权的和', '用加权的和除以权的和。', '结果会偏向权较大的值。'],
    hi: [
      'कुल भार से भाग दें',
      'भारित योग को कुल भार से भाग देते हैं।',
      'परिणाम अधिक भार वाले मानों के पास रहता है।',
    ],
  },
} satisfies Record<string, RuleText>;
