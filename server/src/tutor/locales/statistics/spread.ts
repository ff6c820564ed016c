import type { RuleText } from '../rule-text';

export const SPREAD_TEXT = {
  findExtremes: {
    en: [
      'Find the least and the greatest',
      'The least value is {min} and the greatest is {max}.',
      'In a sorted list they are at the two ends.',
    ],
    es: [
      'Busca el mínimo y el máximo',
      'El menor dato es {min} y el mayor es {max}.',
      'En la lista ordenada están en los extremos.',
    ],
    zh: ['找最小值和最大值', '最小值是 {min}，最大值是 {max}。', '排好序后它们在两端。'],
    hi: [
      'सबसे छोटा और बड़ा मान ढूँढें',
      'सबसे छोटा मान {min} और सबसे बड़ा {max} है।',
      'क्रम वाली सूची में ये दोनों सिरों पर होते हैं।',
    ],
  },
  subtractExtremes: {
    en: [
      'Subtract the least from the greatest',
      'The range is {result}.',
      'The range tells how far the data stretches.',
    ],
    es: [
      'Resta el mínimo al máximo',
      'El rango es {result}.',
      'El rango dice cuánto se extienden los datos.',
    ],
    zh: ['最大值减最小值', '极差是 {result}。', '极差表示数据的变化范围。'],
    hi: ['बड़े में से छोटा घटाएँ', 'परास {result} है।', 'परास बताता है कि आँकड़े कितने फैले हैं।'],
  },
  findLowerQuartile: {
    en: [
      'Find the middle of the lower half',
      'Q1 is the median of the lower half, leaving out a middle value if there is one. Its middle is at {middles}.',
      'A quarter of the data lies below Q1. Some books keep the median in both halves and get a slightly different result.',
    ],
    es: [
      'Busca el centro de la mitad inferior',
      'Q1 es la mediana de la mitad inferior, sin el dato central si lo hay. Su centro está en {middles}.',
      'Un cuarto de los datos queda bajo Q1. Algunos libros usan otra regla y obtienen un valor algo distinto.',
    ],
    zh: [
      '找前一半的中位数',
      'Q1 是前一半数据的中位数（不含正中间的那个数），中间是 {middles}。',
      '约四分之一的数据小于 Q1。有的教材规则不同，结果会略有差别。',
    ],
    hi: [
      'निचले आधे का मध्य ढूँढें',
      'Q1 निचले आधे की माध्यिका है, जिसमें बीच वाला मान शामिल नहीं होता। इसके बीच में {middles} है।',
      'एक चौथाई आँकड़े Q1 से नीचे हैं। कुछ किताबें अलग नियम से थोड़ा अलग मान पाती हैं।',
    ],
  },
  findUpperQuartile: {
    en: [
      'Find the middle of the upper half',
      'Q3 is the median of the upper half, leaving out a middle value if there is one. Its middle is at {middles}.',
      'A quarter of the data lies above Q3. Some books keep the median in both halves and get a slightly different result.',
    ],
    es: [
      'Busca el centro de la mitad superior',
      'Q3 es la mediana de la mitad superior, sin el dato central si lo hay. Su centro está en {middles}.',
      'Un cuarto de los datos queda sobre Q3. Algunos libros usan otra regla y obtienen un valor algo distinto.',
    ],
    zh: [
      '找后一半的中位数',
      'Q3 是后一半数据的中位数（不含正中间的那个数），中间是 {middles}。',
      '约四分之一的数据大于 Q3。有的教材规则不同，结果会略有差别。',
    ],
    hi: [
      'ऊपरी आधे का मध्य ढूँढें',
      'Q3 ऊपरी आधे की माध्यिका है, जिसमें बीच वाला मान शामिल नहीं होता। इसके बीच में {middles} है।',
      'एक चौथाई आँकड़े Q3 से ऊपर हैं। कुछ किताबें अलग नियम से थोड़ा अलग मान पाती हैं।',
    ],
  },
  subtractQuartiles: {
    en: [
      'Subtract Q1 from Q3',
      'The interquartile range is {result}.',
      'It is the width of the middle half of the data, so extreme values do not affect it.',
    ],
    es: [
      'Resta Q1 a Q3',
      'El rango intercuartílico es {result}.',
      'Es el ancho de la mitad central de los datos; los extremos no le afectan.',
    ],
    zh: ['Q3 减 Q1', '四分位距是 {result}。', '它是中间一半数据的范围，不受极端值影响。'],
    hi: [
      'Q3 में से Q1 घटाएँ',
      'अंतरचतुर्थक परास {result} है।',
      'यह बीच के आधे आँकड़ों की चौड़ाई है, इस पर चरम मानों का असर नहीं होता।',
    ],
  },
  subtractMean: {
    en: [
      'Subtract the mean from each value',
      'Taking {mean} from each value shows how far it is from the mean.',
      'These are the deviations. They always add up to 0, which is a handy check.',
    ],
    es: [
      'Resta la media a cada dato',
      'Al restar {mean} a cada dato vemos cuánto se aleja de la media.',
      'Son las desviaciones. Siempre suman 0, y eso sirve para comprobar.',
    ],
    zh: [
      '每个数据减去平均数',
      '每个数据减去 {mean}，得到它与平均数的差。',
      '这些差叫离差，它们的和总是 0。',
    ],
    hi: [
      'हर मान से माध्य घटाएँ',
      'हर मान से {mean} घटाने पर माध्य से उसकी दूरी मिलती है।',
      'ये विचलन हैं। इनका योग हमेशा 0 होता है।',
    ],
  },
  squareDeviations: {
    en: [
      'Square each deviation',
      'We multiply each deviation by itself.',
      'Squares are never negative, so values above and below the mean cannot cancel out.',
    ],
    es: [
      'Eleva cada desviación al cuadrado',
      'Multiplicamos cada desviación por sí misma.',
      'Los cuadrados no son negativos, así que no se cancelan.',
    ],
    zh: ['把每个差平方', '每个差自己乘自己。', '平方不会是负数，正负就不会抵消。'],
    hi: [
      'हर विचलन का वर्ग करें',
      'हर विचलन को उसी से गुणा करते हैं।',
      'वर्ग कभी ऋणात्मक नहीं होते, इसलिए वे आपस में नहीं कटते।',
    ],
  },
  dropSigns: {
    en: [
      'Take each distance',
      'We drop the minus signs, because only the distance matters.',
      'This is the absolute value of each deviation.',
    ],
    es: [
      'Toma cada distancia',
      'Quitamos los signos, porque solo importa la distancia.',
      'Es el valor absoluto de cada desviación.',
    ],
    zh: ['取绝对值', '只看距离，所以去掉负号。', '这就是每个差的绝对值。'],
    hi: ['हर दूरी लें', 'केवल दूरी चाहिए, इसलिए ऋण चिह्न हटा देते हैं।', 'यह हर विचलन का निरपेक्ष मान है।'],
  },
  addDeviations: {
    en: [
      'Add them up',
      'Their total is {result}.',
      'The more spread out the data is, the bigger this total gets.',
    ],
    es: ['Súmalos', 'El total es {result}.', 'Cuanto más dispersos los datos, mayor es el total.'],
    zh: ['把它们相加', '总和是 {result}。', '数据越分散，这个和越大。'],
    hi: ['सबको जोड़ें', 'इनका योग {result} है।', 'आँकड़े जितने फैले हों, यह योग उतना बड़ा होता है।'],
  },
  averageDistances: {
    en: [
      'Divide by the number of values',
      'The mean absolute deviation is {result}.',
      'It is the average distance between a value and the mean.',
    ],
    es: [
      'Divide entre el número de datos',
      'La desviación media es {result}.',
      'Es la distancia promedio entre un dato y la media.',
    ],
    zh: ['除以数据的个数', '平均绝对偏差是 {result}。', '它是各数据到平均数的平均距离。'],
    hi: ['मानों की संख्या से भाग दें', 'माध्य विचलन {result} है।', 'यह मानों की माध्य से औसत दूरी है।'],
  },
  divideForSample: {
    en: [
      'Divide by n − 1',
      'For a sample, we divide by one less than the number of values. The variance is {result}.',
      'A sample tends to look less spread out than its population, and n − 1 corrects for that.',
    ],
    es: [
      'Divide entre n − 1',
      'En una muestra dividimos entre el número de datos menos uno. La varianza es {result}.',
      'Una muestra suele parecer menos dispersa que la población, y n − 1 lo corrige.',
    ],
    zh: [
      '除以 n − 1',
      '样本要除以数据个数减 1，方差是 {result}。',
      '样本往往显得比总体集中，用 n − 1 来修正。',
    ],
    hi: [
      'n − 1 से भाग दें',
      'प्रतिदर्श में मानों की संख्या से एक कम से भाग देते हैं। प्रसरण {result} है।',
      'प्रतिदर्श समष्टि से कम फैला दिखता है, n − 1 इसे सुधारता है।',
    ],
  },
  divideForPopulation: {
    en: [
      'Divide by n',
      'We treat the data as a whole population, so we divide by the number of values. The variance is {result}.',
      'If the data is only a sample, we divide by n − 1 instead. Add the word "sample" to the problem for that.',
    ],
    es: [
      'Divide entre n',
      'Tomamos los datos como toda la población y dividimos entre su número. La varianza es {result}.',
      'Si son solo una muestra, se divide entre n − 1. Para eso escribe «muestral» en el problema.',
    ],
    zh: [
      '除以 n',
      '把这组数据看作总体，除以数据的个数，方差是 {result}。',
      '如果是用样本估计总体，要除以 n − 1，请在题目里写上“样本”。',
    ],
    hi: [
      'n से भाग दें',
      'आँकड़ों को पूरी समष्टि मानकर मानों की संख्या से भाग देते हैं। प्रसरण {result} है।',
      'आँकड़े केवल प्रतिदर्श हों तो n − 1 से भाग देते हैं। उसके लिए सवाल में "प्रतिदर्श" लिखो।',
    ],
  },
  takeRoot: {
    en: [
      'Take the square root',
      'The standard deviation is the square root of the variance: {result}.',
      'The root undoes the squaring, so the result has the same unit as the data.',
    ],
    es: [
      'Saca la raíz cuadrada',
      'La desviación estándar es la raíz cuadrada de la varianza: {result}.',
      'La raíz deshace el cuadrado y devuelve la unidad de los datos.',
    ],
    zh: ['开平方', '标准差是方差的算术平方根：{result}。', '开方后，单位就和原数据一样了。'],
    hi: [
      'वर्गमूल लें',
      'मानक विचलन प्रसरण का वर्गमूल है: {result}।',
      'वर्गमूल से इकाई फिर आँकड़ों जैसी हो जाती है।',
    ],
  },
  averageExtremes: {
    en: [
      'Average the two ends',
      'The midrange is halfway between the least and the greatest value: {result}.',
      'It uses only the two ends of the data.',
    ],
    es: [
      'Promedia los extremos',
      'El rango medio está a mitad de camino entre el menor y el mayor valor: {result}.',
      'Solo usa los dos extremos de los datos.',
    ],
    zh: ['求两端的平均数', '中列数是最小值和最大值的平均数：{result}。', '它只用到数据两端的值。'],
    hi: [
      'दोनों सिरों का औसत लें',
      'मध्य-परास सबसे छोटे और सबसे बड़े मान के ठीक बीच है: {result}।',
      'इसमें आँकड़ों के केवल दोनों सिरे काम आते हैं।',
    ],
  },
  squareDeviation: {
    en: [
      'Square the standard deviation',
      'The variance is the square of the standard deviation: {fact}.',
      'Squaring undoes the square root that gave the standard deviation.',
    ],
    es: [
      'Eleva al cuadrado la desviación estándar',
      'La varianza es el cuadrado de la desviación estándar: {fact}.',
      'Elevar al cuadrado deshace la raíz que dio la desviación estándar.',
    ],
    zh: [
      '把标准差平方',
      '方差是标准差的平方：{fact}。',
      '标准差是方差的算术平方根，平方后就得到方差。',
    ],
    hi: [
      'मानक विचलन का वर्ग करें',
      'प्रसरण मानक विचलन का वर्ग होता है: {fact}।',
      'वर्ग करने से वह वर्गमूल उलट जाता है जिससे मानक विचलन मिला था।',
    ],
  },
} satisfies Record<string, RuleText>;
