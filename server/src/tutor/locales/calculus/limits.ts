import type { RuleText } from '../rule-text';

export const LIMIT_TEXT = {
  substitute: {
    en: [
      'Substitute the value',
      'The expression is continuous at {target}, so we can put in {variable} = {target}.',
      'A continuous function has no hole or jump, so its limit is simply its value there.',
    ],
    es: [
      'Sustituye el valor',
      'La expresión es continua en {target}, así que podemos poner {variable} = {target}.',
      'Una función continua no tiene huecos ni saltos, así que su límite es su valor en ese punto.',
    ],
    zh: [
      '直接代入',
      '这个式子在 {target} 处连续，可以直接代入 {variable} = {target}。',
      '连续函数没有空点或跳跃，极限就等于函数值。',
    ],
    hi: [
      'मान रखें',
      'व्यंजक {target} पर संतत है, इसलिए {variable} = {target} रख सकते हैं।',
      'संतत फलन में छेद या छलाँग नहीं होती, इसलिए सीमा वहाँ का मान ही है।',
    ],
  },
  takeLimitsOfParts: {
    en: [
      'Take the limit of each part',
      'As {variable} approaches {target}, we replace each part with the value it settles to.',
      'The limit laws let us work part by part. A fixed number divided by something that grows without bound shrinks to 0.',
    ],
    es: [
      'Toma el límite de cada parte',
      'Cuando {variable} tiende a {target}, cambiamos cada parte por el valor al que tiende.',
      'Las propiedades de los límites permiten ir por partes. Un número fijo entre algo que crece sin límite tiende a 0.',
    ],
    zh: [
      '各部分分别取极限',
      '{variable} 趋于 {target} 时，把每一部分换成它的极限。',
      '由极限的运算法则可以逐项计算。常数除以无穷大量趋于 0。',
    ],
    hi: [
      'हर भाग की सीमा लें',
      '{variable} के {target} की ओर जाने पर हर भाग की जगह उसकी सीमा रखते हैं।',
      'सीमा के नियमों से हर भाग अलग ले सकते हैं। किसी अचर को असीम बढ़ती राशि से भाग दें तो वह 0 की ओर जाता है।',
    ],
  },
  squeeze: {
    en: [
      'Use the squeeze theorem',
      'Sine and cosine stay between −1 and 1. Scaled by something that shrinks to 0, they are squeezed to 0.',
      'A function trapped between two others with the same limit must have that limit too.',
    ],
    es: [
      'Usa el teorema del sándwich',
      'El seno y el coseno están entre −1 y 1. Multiplicados por algo que tiende a 0, tienden a 0.',
      'Una función atrapada entre otras dos con el mismo límite tiene también ese límite.',
    ],
    zh: [
      '夹逼定理',
      '正弦和余弦总在 −1 与 1 之间，乘一个趋于 0 的量，就趋于 0。',
      '夹在两个极限相同的函数之间的函数，极限也相同。',
    ],
    hi: [
      'सैंडविच प्रमेय लगाएँ',
      'sin और cos, −1 और 1 के बीच रहते हैं। 0 की ओर जाती राशि से गुणा होकर वे 0 की ओर जाते हैं।',
      'समान सीमा वाले दो फलनों के बीच फँसे फलन की सीमा भी वही होती है।',
    ],
  },
  divideByVanishing: {
    en: [
      'Check the signs',
      'The bottom shrinks to 0 but the top does not, so the fraction grows without bound. Their signs give {result}.',
      'Try a value very close to {target}. If top and bottom have the same sign the limit is ∞, and otherwise it is −∞.',
    ],
    es: [
      'Mira los signos',
      'El denominador tiende a 0 y el numerador no, así que la fracción crece sin límite. Los signos dan {result}.',
      'Prueba un valor muy cercano a {target}. Con signos iguales el límite es ∞, y con signos distintos, −∞.',
    ],
    zh: [
      '判断符号',
      '分母趋于 0 而分子不趋于 0，分式的绝对值无限增大，由符号得 {result}。',
      '取一个很接近 {target} 的值试试：分子分母同号是 ∞，异号是 −∞。',
    ],
    hi: [
      'चिह्न जाँचें',
      'हर 0 की ओर जाता है पर अंश नहीं, इसलिए भिन्न असीम बढ़ती है। चिह्नों से {result} मिलता है।',
      '{target} के बहुत पास का मान आज़माओ। चिह्न समान हों तो सीमा ∞ है, वरना −∞।',
    ],
  },
  growWithoutBound: {
    en: [
      'See which way it grows',
      'As {variable} approaches {target}, the size of the expression passes every bound, so the limit is {result}.',
      'Infinity is not a number. It describes values that keep growing, and its sign tells the direction.',
    ],
    es: [
      'Mira hacia dónde crece',
      'Cuando {variable} tiende a {target}, la expresión supera cualquier cota, así que el límite es {result}.',
      'El infinito no es un número. Describe valores que no dejan de crecer, y su signo indica el sentido.',
    ],
    zh: [
      '看变化趋势',
      '{variable} 趋于 {target} 时，式子的绝对值无限增大，极限是 {result}。',
      '无穷不是一个数，它表示数值无限增大，符号表示方向。',
    ],
    hi: [
      'बढ़ने की दिशा देखें',
      '{variable} के {target} की ओर जाने पर व्यंजक का परिमाण असीम बढ़ता है, इसलिए सीमा {result} है।',
      'अनंत कोई संख्या नहीं है। वह लगातार बढ़ते मान बताता है और उसका चिह्न दिशा।',
    ],
  },
  approachFromLeft: {
    en: [
      'Approach from the left',
      'The two sides may behave differently, so we start with {variable} just below {target}.',
      'A limit exists only when the limits from the left and from the right agree.',
    ],
    es: [
      'Acércate por la izquierda',
      'Los dos lados pueden comportarse distinto, así que empezamos con {variable} justo por debajo de {target}.',
      'El límite existe solo si coinciden los límites por la izquierda y por la derecha.',
    ],
    zh: [
      '求左极限',
      '两侧的情况可能不同，先看 {variable} 略小于 {target} 时。',
      '左、右极限相等时，极限才存在。',
    ],
    hi: [
      'बाईं ओर से जाएँ',
      'दोनों ओर व्यवहार अलग हो सकता है, इसलिए पहले {variable} को {target} से थोड़ा कम लेते हैं।',
      'सीमा तभी होती है जब बाईं और दाईं सीमाएँ बराबर हों।',
    ],
  },
  approachFromRight: {
    en: [
      'Approach from the right',
      'Now we take {variable} just above {target}.',
      'The small plus sign means that we use only values greater than the target.',
    ],
    es: [
      'Acércate por la derecha',
      'Ahora tomamos {variable} justo por encima de {target}.',
      'El pequeño signo más indica que solo usamos valores mayores.',
    ],
    zh: ['求右极限', '再看 {variable} 略大于 {target} 时。', '右上角的加号表示只取比它大的值。'],
    hi: [
      'दाईं ओर से जाएँ',
      'अब {variable} को {target} से थोड़ा ज़्यादा लेते हैं।',
      'छोटे धन चिह्न का मतलब है कि केवल बड़े मान लिए जाते हैं।',
    ],
  },
  sidesAgree: {
    en: [
      'Compare the two sides',
      'Both sides give {result}, so that is the limit.',
      'A two-sided limit is the common value of the two one-sided limits.',
    ],
    es: [
      'Compara los dos lados',
      'Los dos lados dan {result}, así que ese es el límite.',
      'El límite es el valor común de los dos límites laterales.',
    ],
    zh: ['比较左右极限', '两侧都是 {result}，这就是极限。', '极限就是左、右极限的公共值。'],
    hi: [
      'दोनों ओर की तुलना करें',
      'दोनों ओर से {result} मिलता है, इसलिए यही सीमा है।',
      'सीमा दोनों एकपक्षीय सीमाओं का साझा मान है।',
    ],
  },
  sidesDiffer: {
    en: [
      'Compare the two sides',
      'From the left we get {left}, and from the right {right}. They differ, so the limit does not exist.',
      'The function does not head for one single value, although each side has its own limit.',
    ],
    es: [
      'Compara los dos lados',
      'Por la izquierda da {left} y por la derecha {right}. Son distintos, así que el límite no existe.',
      'La función no tiende a un único valor, aunque cada lado tenga su límite.',
    ],
    zh: [
      '比较左右极限',
      '左极限是 {left}，右极限是 {right}，两者不同，所以极限不存在。',
      '虽然两侧各有趋势，但函数不趋于同一个值。',
    ],
    hi: [
      'दोनों ओर की तुलना करें',
      'बाईं ओर से {left} और दाईं ओर से {right} मिलता है। ये अलग हैं, इसलिए सीमा नहीं है।',
      'हर ओर की अपनी सीमा है, पर फलन किसी एक मान की ओर नहीं जाता।',
    ],
  },
  oscillate: {
    en: [
      'Look at the angle',
      'The angle grows without bound, so the function keeps swinging between −1 and 1. The limit does not exist.',
      'A limit needs the values to settle near one number. These never do.',
    ],
    es: [
      'Mira el ángulo',
      'El ángulo crece sin límite y la función oscila entre −1 y 1. El límite no existe.',
      'Para que haya límite, los valores deben acercarse a un solo número. Estos nunca lo hacen.',
    ],
    zh: [
      '观察角的变化',
      '角无限增大，函数在 −1 与 1 之间不停振荡，极限不存在。',
      '有极限要求函数值趋于一个数，而这里不是。',
    ],
    hi: [
      'कोण को देखें',
      'कोण असीम बढ़ता है, इसलिए फलन −1 और 1 के बीच झूलता रहता है। सीमा नहीं है।',
      'सीमा के लिए मानों को एक संख्या के पास ठहरना चाहिए। ये नहीं ठहरते।',
    ],
  },
  findInnerLimit: {
    en: [
      'Take one part first',
      'We first find the limit of {inner}.',
      'The rest of the expression depends continuously on this part, so we can put its limit in afterwards.',
    ],
    es: [
      'Empieza por una parte',
      'Primero hallamos el límite de {inner}.',
      'El resto depende de esta parte de forma continua, así que luego podemos sustituir su límite.',
    ],
    zh: ['先求一部分的极限', '先求 {inner} 的极限。', '其余部分随它连续变化，求出后再代回去即可。'],
    hi: [
      'पहले एक भाग लें',
      'पहले {inner} की सीमा निकालते हैं।',
      'बाकी व्यंजक इस भाग पर संतत रूप से निर्भर है, इसलिए इसकी सीमा बाद में रख सकते हैं।',
    ],
  },
  useInnerLimit: {
    en: [
      'Put the parts together',
      'Using the limits of the parts in the whole expression gives {result}.',
      'The limit of a continuous function of something is that function of its limit.',
    ],
    es: [
      'Junta las partes',
      'Al usar los límites de las partes en la expresión completa queda {result}.',
      'El límite de una función continua de algo es esa función aplicada a su límite.',
    ],
    zh: [
      '合并各部分',
      '把各部分的极限代回整个式子，得到 {result}。',
      '连续函数与极限可以交换次序。',
    ],
    hi: [
      'भागों को मिलाएँ',
      'भागों की सीमाओं को पूरे व्यंजक में रखने पर {result} मिलता है।',
      'संतत फलन की सीमा, अंदर की सीमा पर उस फलन का मान होती है।',
    ],
  },
  tabulate: {
    en: [
      'Make a table of values',
      'We try values of {variable} closer and closer to {target} and watch the results. Then we confirm the pattern by algebra.',
      'A table suggests the limit but cannot prove it, because it shows only a few values.',
    ],
    es: [
      'Haz una tabla de valores',
      'Probamos valores de {variable} cada vez más cerca de {target} y observamos los resultados. Luego lo confirmamos con álgebra.',
      'Una tabla sugiere el límite, pero no lo demuestra, porque solo muestra unos pocos valores.',
    ],
    zh: [
      '列表观察',
      '让 {variable} 越来越接近 {target}，观察函数值的变化，再用代数方法确认。',
      '表格只列出几个值，能帮助猜测极限，但不能证明。',
    ],
    hi: [
      'मानों की सारणी बनाएँ',
      'हम {variable} के मान {target} के और पास लेकर परिणाम देखते हैं। फिर बीजगणित से पुष्टि करते हैं।',
      'सारणी सीमा का संकेत देती है, पर उसे सिद्ध नहीं करती, क्योंकि उसमें कुछ ही मान होते हैं।',
    ],
  },
  oscillateWithoutBound: {
    en: [
      'See the growing swings',
      'The factor {wave} keeps changing sign while the rest grows, so the values swing ever wider.',
      'Values that are large and positive, then large and negative, approach no number and neither infinity.',
    ],
    es: [
      'Observa las oscilaciones crecientes',
      'El factor {wave} cambia de signo sin parar mientras el resto crece, así que los valores oscilan cada vez más.',
      'Unos valores muy positivos y luego muy negativos no tienden a ningún número ni a ningún infinito.',
    ],
    zh: [
      '观察越来越大的振荡',
      '因子 {wave} 不断变号，而其余部分无限增大，所以函数值的摆动越来越大。',
      '函数值时而是很大的正数，时而是很大的负数，既不趋于某个数，也不趋于正无穷或负无穷。',
    ],
    hi: [
      'बढ़ते दोलन देखें',
      'गुणनखंड {wave} का चिह्न बदलता रहता है और बाकी भाग बढ़ता जाता है, इसलिए मान लगातार अधिक झूलते हैं।',
      'जो मान कभी बहुत धनात्मक और कभी बहुत ऋणात्मक हों, वे न किसी संख्या की ओर जाते हैं, न किसी अनंत की ओर।',
    ],
  },
} satisfies Record<string, RuleText>;
