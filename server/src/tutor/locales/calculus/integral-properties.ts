import type { RuleText } from '../rule-text';

export const INTEGRAL_PROPERTY_TEXT = {
  takeIntegral: {
    en: [
      'Take one integral',
      'We work out this integral on its own.',
      'A definite integral has a single value, which we can put into the whole expression afterwards.',
    ],
    es: [
      'Toma una integral',
      'Calculamos esta integral por separado.',
      'Una integral definida tiene un solo valor, que después ponemos en la expresión completa.',
    ],
    zh: ['先算一个积分', '单独计算这个积分。', '定积分是一个确定的值，算出后再代回整个式子。'],
    hi: [
      'एक समाकल लें',
      'इस समाकल का मान अलग से निकालते हैं।',
      'निश्चित समाकल का एक ही मान होता है, जिसे बाद में पूरे व्यंजक में रख सकते हैं।',
    ],
  },
  useValues: {
    en: [
      'Put in the values',
      'We replace each integral with its value.',
      'What is left is ordinary arithmetic.',
    ],
    es: [
      'Sustituye los valores',
      'Cambiamos cada integral por su valor.',
      'Lo que queda es aritmética corriente.',
    ],
    zh: ['代入积分的值', '把每个积分换成它的值。', '剩下的只是普通的运算。'],
    hi: ['मान रखें', 'हर समाकल की जगह उसका मान रखते हैं।', 'अब केवल साधारण अंकगणित बचता है।'],
  },
  useLinearity: {
    en: [
      'Split the integral',
      'We integrate term by term and move constant factors in front.',
      'That leaves integrals of the single functions, whose values we can get from the given ones.',
    ],
    es: [
      'Separa la integral',
      'Integramos término a término y sacamos los factores constantes.',
      'Quedan integrales de cada función, cuyos valores salen de los datos.',
    ],
    zh: [
      '拆开积分',
      '逐项积分，并把常数因子提到前面。',
      '这样只剩各个函数的积分，可以由已知的值求出。',
    ],
    hi: [
      'समाकल को बाँटें',
      'हम पद-दर-पद समाकलन करते हैं और अचर गुणकों को आगे लाते हैं।',
      'इससे अलग-अलग फलनों के समाकल बचते हैं, जिनके मान दिए गए मानों से मिलते हैं।',
    ],
  },
  joinIntervals: {
    en: [
      'Use the given intervals',
      'We build this interval from the given ones, which gives the value {value}.',
      'Integrals over adjoining intervals add up, and swapping the bounds changes the sign.',
    ],
    es: [
      'Usa los intervalos dados',
      'Formamos este intervalo con los dados, y obtenemos el valor {value}.',
      'Las integrales en intervalos contiguos se suman, y al intercambiar los extremos cambia el signo.',
    ],
    zh: [
      '利用已知的区间',
      '用已知的区间拼出这个区间，得到的值是 {value}。',
      '相邻区间上的积分可以相加，交换上下限则要变号。',
    ],
    hi: [
      'दिए गए अंतराल लें',
      'इस अंतराल को दिए गए अंतरालों से बनाने पर मान {value} मिलता है।',
      'सटे हुए अंतरालों के समाकल जुड़ जाते हैं, और सीमाएँ उलटने पर चिह्न बदलता है।',
    ],
  },
  splitIntoPieces: {
    en: [
      'Use each formula on its own interval',
      'We write one integral for each formula that applies between the bounds.',
      'The value at a single point, where two formulas meet, does not change an integral.',
    ],
    es: [
      'Usa cada fórmula en su intervalo',
      'Escribimos una integral por cada fórmula que se aplica entre los extremos.',
      'El valor en un solo punto, donde se juntan dos fórmulas, no cambia una integral.',
    ],
    zh: [
      '分段积分',
      '在积分区间内，每一段解析式各写一个积分。',
      '分界点处单独一点的函数值不影响积分。',
    ],
    hi: [
      'हर सूत्र को उसके अंतराल पर लें',
      'सीमाओं के बीच लागू हर सूत्र के लिए एक समाकल लिखते हैं।',
      'जहाँ दो सूत्र मिलते हैं, उस अकेले बिंदु का मान समाकल को नहीं बदलता।',
    ],
  },
  findIntersections: {
    en: [
      'Find where the graphs meet',
      'We set the two heights equal, to find the edges of the region.',
      'At a point that lies on both graphs, the two formulas have the same value.',
    ],
    es: [
      'Halla dónde se cortan las gráficas',
      'Igualamos las dos alturas para hallar los bordes de la región.',
      'En un punto que está en las dos gráficas, las dos fórmulas valen lo mismo.',
    ],
    zh: [
      '求交点',
      '令两个函数值相等，求出区域的边界。',
      '在两个图像的公共点处，两个解析式的值相同。',
    ],
    hi: [
      'ग्राफ़ कहाँ मिलते हैं, ज्ञात करें',
      'क्षेत्र के किनारे पाने के लिए दोनों ऊँचाइयों को बराबर रखते हैं।',
      'दोनों ग्राफ़ों पर स्थित बिंदु पर दोनों सूत्रों का मान समान होता है।',
    ],
  },
  writeArea: {
    en: [
      'Write the area as an integral',
      'From {lower} to {upper}, we integrate the upper edge of the region minus its lower edge.',
      'Each thin vertical strip has that difference as its height. The x-axis has the height 0.',
    ],
    es: [
      'Escribe el área como integral',
      'De {lower} a {upper}, integramos el borde superior de la región menos el inferior.',
      'Cada franja vertical tiene esa diferencia como altura. El eje x tiene altura 0.',
    ],
    zh: [
      '把面积写成积分',
      '从 {lower} 到 {upper}，对区域的上边界减下边界积分。',
      '每个细长竖条的高就是这个差。x 轴的高度是 0。',
    ],
    hi: [
      'क्षेत्रफल को समाकल के रूप में लिखें',
      '{lower} से {upper} तक, क्षेत्र के ऊपरी किनारे में से निचला किनारा घटाकर समाकलन करते हैं।',
      'हर पतली खड़ी पट्टी की ऊँचाई यही अंतर है। x-अक्ष की ऊँचाई 0 है।',
    ],
  },
  writeCrossingArea: {
    en: [
      'Write the area as integrals',
      'The graphs meet between {lower} and {upper}, so we split there. Each part integrates the upper edge minus the lower one.',
      'With a single integral, the parts where the order of the graphs is reversed would count as negative.',
    ],
    es: [
      'Escribe el área como integrales',
      'Las gráficas se encuentran entre {lower} y {upper}, así que separamos ahí. En cada parte integramos el borde superior menos el inferior.',
      'Con una sola integral, las partes donde se invierte el orden de las gráficas contarían como negativas.',
    ],
    zh: [
      '把面积写成几个积分',
      '图像在 {lower} 和 {upper} 之间相遇，所以在那里拆开，每一段都用上边界减下边界。',
      '如果只用一个积分，上下位置对调的部分会被算成负的。',
    ],
    hi: [
      'क्षेत्रफल को समाकलों के रूप में लिखें',
      'ग्राफ़ {lower} और {upper} के बीच मिलते हैं, इसलिए वहाँ बाँटते हैं। हर भाग में ऊपरी किनारे में से निचला घटाते हैं।',
      'एक ही समाकल लेने पर वे भाग ऋणात्मक गिने जाते जहाँ ग्राफ़ों का क्रम उलटा है।',
    ],
  },
} satisfies Record<string, RuleText>;
