import type { RuleText } from '../rule-text';

export const DEFINITE_TEXT = {
  startWithAntiderivative: {
    en: [
      'Find an antiderivative first',
      'We set the bounds aside for now and find an antiderivative.',
      'By the fundamental theorem of calculus, a definite integral is the change in an antiderivative between the bounds.',
    ],
    es: [
      'Halla primero una primitiva',
      'Dejamos los límites para después y buscamos una primitiva.',
      'Por el teorema fundamental del cálculo, la integral definida es el cambio de una primitiva entre los límites.',
    ],
    zh: [
      '先求原函数',
      '先不管上下限，求出一个原函数。',
      '由微积分基本定理，定积分等于原函数在上、下限处的值之差。',
    ],
    hi: [
      'पहले प्रतिअवकलज निकालें',
      'सीमाओं को अभी छोड़कर एक प्रतिअवकलज निकालते हैं।',
      'कलन की आधारभूत प्रमेय से निश्चित समाकल, सीमाओं के बीच प्रतिअवकलज का बदलाव है।',
    ],
  },
  subtractAtBounds: {
    en: [
      'Put in the bounds',
      'We take the antiderivative at {upper} and subtract its value at {lower}.',
      'From left to right, the result is the area between the curve and the axis, with parts below the axis counted as negative. A constant C would cancel, so we leave it out.',
    ],
    es: [
      'Sustituye los límites',
      'Tomamos la primitiva en {upper} y restamos su valor en {lower}.',
      'De izquierda a derecha, el resultado es el área entre la curva y el eje, con signo negativo por debajo. La constante C se cancelaría, así que se omite.',
    ],
    zh: [
      '代入上下限',
      '用原函数在 {upper} 处的值减去在 {lower} 处的值。',
      '从左向右积分时，结果是曲线与坐标轴之间的面积，轴下方的部分算负值。常数 C 会抵消，不必写。',
    ],
    hi: [
      'सीमाएँ रखें',
      '{upper} पर प्रतिअवकलज के मान में से {lower} पर का मान घटाते हैं।',
      'बाएँ से दाएँ समाकलन में नतीजा वक्र और अक्ष के बीच का क्षेत्रफल है, जिसमें अक्ष के नीचे का भाग ऋणात्मक गिना जाता है। अचर C कट जाता, इसलिए नहीं लिखते।',
    ],
  },
  subtractAtInfiniteBound: {
    en: [
      'Put in the bounds',
      'At the infinite bound we use the limit we found. Then we subtract the lower value from the upper one.',
      'From left to right, the result is the area between the curve and the axis, with parts below the axis counted as negative. A constant C would cancel, so we leave it out.',
    ],
    es: [
      'Sustituye los límites',
      'En el extremo infinito usamos el límite que hallamos. Luego restamos el valor inferior del superior.',
      'De izquierda a derecha, el resultado es el área entre la curva y el eje, con signo negativo por debajo. La constante C se cancelaría, así que se omite.',
    ],
    zh: [
      '代入上下限',
      '在无穷的一端用刚求出的极限，再用上限处的值减去下限处的值。',
      '从左向右积分时，结果是曲线与坐标轴之间的面积，轴下方的部分算负值。常数 C 会抵消，不必写。',
    ],
    hi: [
      'सीमाएँ रखें',
      'अनंत वाले सिरे पर अभी निकाली सीमा लेते हैं। फिर ऊपरी मान में से निचला मान घटाते हैं।',
      'बाएँ से दाएँ समाकलन में नतीजा वक्र और अक्ष के बीच का क्षेत्रफल है, जिसमें अक्ष के नीचे का भाग ऋणात्मक गिना जाता है। अचर C कट जाता, इसलिए नहीं लिखते।',
    ],
  },
  takeLimitAtBound: {
    en: [
      'Use a limit at the bound',
      'We cannot simply put in {bound}, so we find the limit of the antiderivative there.',
      'This is an improper integral. It converges only if that limit is a finite number.',
    ],
    es: [
      'Usa un límite en el extremo',
      'No podemos sustituir {bound} sin más, así que hallamos ahí el límite de la primitiva.',
      'Es una integral impropia. Converge solo si ese límite es finito.',
    ],
    zh: [
      '在端点取极限',
      '不能直接代入 {bound}，所以求原函数在那里的极限。',
      '这是反常积分，这个极限有限时才收敛。',
    ],
    hi: [
      'सिरे पर सीमा लें',
      '{bound} सीधे नहीं रख सकते, इसलिए वहाँ प्रतिअवकलज की सीमा निकालते हैं।',
      'यह अनंत समाकल है। सीमा परिमित हो तभी यह अभिसारी होता है।',
    ],
  },
  diverge: {
    en: [
      'Decide whether it converges',
      'The limit is not a finite number, so the area has no finite value. The integral diverges.',
      'An improper integral has a value only when the limit at each bound and at each break is finite.',
    ],
    es: [
      'Decide si converge',
      'El límite no es un número finito, así que el área no tiene un valor finito. La integral diverge.',
      'Una integral impropia solo tiene valor si el límite en cada extremo y en cada discontinuidad es finito.',
    ],
    zh: [
      '判断是否收敛',
      '极限不是有限数，面积没有有限值，所以积分发散。',
      '只有每个端点和间断点处的极限都有限，反常积分才有值。',
    ],
    hi: [
      'अभिसरण तय करें',
      'सीमा परिमित संख्या नहीं है, इसलिए क्षेत्रफल का कोई परिमित मान नहीं है। समाकल अपसारी है।',
      'अनंत समाकल का मान तभी होता है जब हर सिरे और हर असांतत्य पर सीमा परिमित हो।',
    ],
  },
  splitAtSingularities: {
    en: [
      'Split at the break',
      'The function or its antiderivative is undefined at {positions}, between the bounds, so we split the integral there.',
      'We cannot subtract values of the antiderivative across a break. The integral converges only if every part does.',
    ],
    es: [
      'Separa en la discontinuidad',
      'La función o su primitiva no está definida en {positions}, entre los extremos, así que separamos la integral ahí.',
      'No podemos restar valores de la primitiva a través de una discontinuidad. La integral converge solo si convergen todas las partes.',
    ],
    zh: [
      '在间断点处拆开',
      '函数或它的原函数在区间内的 {positions} 处没有定义，所以在那里把积分拆开。',
      '不能跨过间断点直接用原函数相减。每一段都收敛，积分才收敛。',
    ],
    hi: [
      'असांतत्य पर बाँटें',
      'फलन या उसका प्रतिअवकलज सीमाओं के बीच {positions} पर अपरिभाषित है, इसलिए समाकल को वहाँ बाँटते हैं।',
      'असांतत्य के आर-पार प्रतिअवकलज के मान नहीं घटा सकते। हर भाग अभिसारी हो, तभी समाकल अभिसारी है।',
    ],
  },
  splitAtCorners: {
    en: [
      'Split where the inside is 0',
      'The inside of the bars is 0 at {positions}. We split the integral there, and write each part without bars.',
      'Where the inside is positive the bars do nothing. Where it is negative they put a minus sign in front of it.',
    ],
    es: [
      'Separa donde el interior vale 0',
      'El interior de las barras vale 0 en {positions}. Separamos la integral ahí y escribimos cada parte sin barras.',
      'Donde el interior es positivo, las barras no hacen nada. Donde es negativo, le ponen un signo menos delante.',
    ],
    zh: [
      '在零点处拆开',
      '绝对值里的式子在 {positions} 处等于 0。在那里拆开积分，每一段去掉绝对值。',
      '里面为正时直接去掉绝对值，为负时要添上负号。',
    ],
    hi: [
      'शून्य पर बाँटें',
      'मापांक के भीतर का व्यंजक {positions} पर 0 है। समाकल को वहाँ बाँटकर हर भाग को बिना मापांक के लिखते हैं।',
      'भीतर धनात्मक हो तो मापांक कुछ नहीं बदलता। ऋणात्मक हो तो आगे ऋण चिह्न लगता है।',
    ],
  },
  removeBars: {
    en: [
      'Remove the absolute value',
      'Between the bounds, the inside of the bars keeps one sign, so we can write it without them.',
      'Where the inside is positive the bars do nothing. Where it is negative they put a minus sign in front of it.',
    ],
    es: [
      'Quita el valor absoluto',
      'Entre los extremos, el interior de las barras no cambia de signo, así que podemos escribirlo sin ellas.',
      'Donde el interior es positivo, las barras no hacen nada. Donde es negativo, le ponen un signo menos delante.',
    ],
    zh: [
      '去掉绝对值',
      '在积分区间上，绝对值里的式子不变号，可以去掉绝对值。',
      '里面为正时直接去掉绝对值，为负时要添上负号。',
    ],
    hi: [
      'मापांक हटाएँ',
      'सीमाओं के बीच मापांक के भीतर का चिह्न नहीं बदलता, इसलिए उसे बिना मापांक के लिख सकते हैं।',
      'भीतर धनात्मक हो तो मापांक कुछ नहीं बदलता। ऋणात्मक हो तो आगे ऋण चिह्न लगता है।',
    ],
  },
  rootOfSquare: {
    en: [
      'Take the root of a square',
      'The expression under the root is a square or has one as a factor, so we take the root of that square.',
      'The square root of u² is |u|, which differs from u wherever u is negative.',
    ],
    es: [
      'Saca la raíz de un cuadrado',
      'Lo que está bajo la raíz es un cuadrado o tiene uno como factor, así que sacamos la raíz de ese cuadrado.',
      'La raíz cuadrada de u² es |u|, que no coincide con u donde u es negativo.',
    ],
    zh: [
      '对平方开方',
      '根号里是一个平方，或含有平方因式，把它开出来。',
      'u² 的算术平方根是 |u|，u 为负时它不等于 u。',
    ],
    hi: [
      'वर्ग का मूल निकालें',
      'मूल के भीतर का व्यंजक एक वर्ग है या उसमें वर्ग गुणनखंड है, इसलिए उस वर्ग का मूल निकालते हैं।',
      'u² का वर्गमूल |u| है, जो u के ऋणात्मक होने पर u से अलग होता है।',
    ],
  },
  takePiece: {
    en: [
      'Take part {number}',
      'This part runs from {lower} to {upper}.',
      'The integral over a whole interval is the sum of the integrals over its parts.',
    ],
    es: [
      'Toma la parte {number}',
      'Esta parte va de {lower} a {upper}.',
      'La integral en todo un intervalo es la suma de las integrales en sus partes.',
    ],
    zh: [
      '计算第 {number} 段',
      '这一段从 {lower} 到 {upper}。',
      '整个区间上的积分等于各段上积分的和。',
    ],
    hi: [
      'भाग {number} लें',
      'यह भाग {lower} से {upper} तक है।',
      'पूरे अंतराल का समाकल उसके भागों के समाकलों का योग है।',
    ],
  },
  addPieces: {
    en: [
      'Add the parts',
      'The whole integral is the sum of the values of its parts.',
      'The parts cover the interval without overlapping, so their signed areas add up.',
    ],
    es: [
      'Suma las partes',
      'La integral completa es la suma de los valores de sus partes.',
      'Las partes cubren el intervalo sin solaparse, así que sus áreas con signo se suman.',
    ],
    zh: [
      '把各段相加',
      '整个积分等于各段的值之和。',
      '各段合起来正好是整个区间，带符号的面积可以相加。',
    ],
    hi: [
      'भागों को जोड़ें',
      'पूरा समाकल उसके भागों के मानों का योग है।',
      'भाग बिना दोहराव के पूरे अंतराल को ढकते हैं, इसलिए उनके चिह्न सहित क्षेत्रफल जुड़ जाते हैं।',
    ],
  },
  equalBounds: {
    en: [
      'Compare the bounds',
      'The two bounds are equal, so the integral is 0.',
      'A region with no width has no area, whatever the function is.',
    ],
    es: [
      'Compara los extremos',
      'Los dos extremos son iguales, así que la integral vale 0.',
      'Una región sin anchura no tiene área, sea cual sea la función.',
    ],
    zh: ['比较上下限', '上下限相等，所以积分是 0。', '不论是什么函数，宽度为 0 的区域都没有面积。'],
    hi: [
      'सीमाओं की तुलना करें',
      'दोनों सीमाएँ बराबर हैं, इसलिए समाकल 0 है।',
      'फलन कोई भी हो, बिना चौड़ाई के क्षेत्र का क्षेत्रफल नहीं होता।',
    ],
  },
  showOdd: {
    en: [
      'Test for symmetry',
      'Changing the sign of {variable} changes the sign of the function, so the function is odd.',
      'The graph of an odd function looks the same after a half turn about the origin.',
    ],
    es: [
      'Comprueba la simetría',
      'Al cambiar el signo de {variable} cambia el signo de la función, así que es impar.',
      'La gráfica de una función impar queda igual tras media vuelta alrededor del origen.',
    ],
    zh: [
      '判断对称性',
      '把 {variable} 换成相反数，函数值也变成相反数，所以它是奇函数。',
      '奇函数的图像关于原点对称。',
    ],
    hi: [
      'सममिति जाँचें',
      '{variable} का चिह्न बदलने पर फलन का चिह्न बदल जाता है, इसलिए फलन विषम है।',
      'विषम फलन का ग्राफ़ मूल बिंदु के चारों ओर आधा घुमाने पर वैसा ही दिखता है।',
    ],
  },
  cancelHalves: {
    en: [
      'Use the symmetry',
      'The bounds are opposites, so the two halves cancel and the integral is 0.',
      'Each area above the axis on one side matches an equal area below it on the other side.',
    ],
    es: [
      'Usa la simetría',
      'Los extremos son opuestos, así que las dos mitades se cancelan y la integral vale 0.',
      'Cada área sobre el eje en un lado corresponde a un área igual bajo el eje en el otro.',
    ],
    zh: [
      '利用对称性',
      '上下限互为相反数，两半互相抵消，积分是 0。',
      '一侧在轴上方的面积，与另一侧在轴下方的面积相等。',
    ],
    hi: [
      'सममिति का उपयोग करें',
      'सीमाएँ विपरीत संख्याएँ हैं, इसलिए दोनों आधे भाग कट जाते हैं और समाकल 0 है।',
      'एक ओर अक्ष के ऊपर जितना क्षेत्रफल है, दूसरी ओर उतना ही अक्ष के नीचे है।',
    ],
  },
  defineAverage: {
    en: [
      'Write the average value',
      'The average value is the integral of the function divided by the width of the interval.',
      'It is the height of the rectangle that has the same width and the same signed area.',
    ],
    es: [
      'Escribe el valor medio',
      'El valor medio es la integral de la función dividida entre la anchura del intervalo.',
      'Es la altura del rectángulo que tiene la misma anchura y la misma área con signo.',
    ],
    zh: [
      '写出平均值',
      '平均值等于函数的积分除以区间的长度。',
      '它是宽度相同、带符号面积也相同的矩形的高。',
    ],
    hi: [
      'औसत मान लिखें',
      'औसत मान फलन के समाकल को अंतराल की चौड़ाई से भाग देने पर मिलता है।',
      'यह उस आयत की ऊँचाई है जिसकी चौड़ाई और चिह्न सहित क्षेत्रफल वही हों।',
    ],
  },
  divideByWidth: {
    en: [
      'Divide by the width',
      'We divide the integral by the width of the interval, {width}.',
      'The integral adds up the values of the function, and dividing spreads that total evenly.',
    ],
    es: [
      'Divide entre la anchura',
      'Dividimos la integral entre la anchura del intervalo, {width}.',
      'La integral acumula los valores de la función, y al dividir repartimos ese total por igual.',
    ],
    zh: [
      '除以区间长度',
      '用积分除以区间的长度 {width}。',
      '积分把函数值累加起来，再除以长度就是把总量平均分配。',
    ],
    hi: [
      'चौड़ाई से भाग दें',
      'समाकल को अंतराल की चौड़ाई {width} से भाग देते हैं।',
      'समाकल फलन के मानों को जोड़ता है, और भाग देने से वह योग बराबर बँट जाता है।',
    ],
  },
  assumeContinuity: {
    en: [
      'Note the condition',
      'The integral contains a letter, so the result holds only where the integrand is continuous between the bounds.',
      'The fundamental theorem does not apply across a point where the integrand has no value.',
    ],
    es: [
      'Observa la condición',
      'La integral contiene una letra, así que el resultado solo vale si el integrando es continuo entre los límites.',
      'El teorema fundamental no se aplica a través de un punto donde el integrando no está definido.',
    ],
    zh: [
      '注意条件',
      '积分中含有字母，所以结果只在被积函数于上下限之间连续时成立。',
      '区间内若有被积函数无定义的点，就不能直接用微积分基本定理。',
    ],
    hi: [
      'शर्त पर ध्यान दें',
      'समाकल में एक अक्षर है, इसलिए परिणाम तभी सही है जब समाकल्य सीमाओं के बीच संतत हो।',
      'जहाँ समाकल्य परिभाषित नहीं है, उस बिंदु के आर-पार मूल प्रमेय लागू नहीं होता।',
    ],
  },
} satisfies Record<string, RuleText>;
