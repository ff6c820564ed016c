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
      'The result is the area between the curve and the axis, with parts below the axis counted as negative. A constant C would cancel, so we leave it out.',
    ],
    es: [
      'Sustituye los límites',
      'Tomamos la primitiva en {upper} y restamos su valor en {lower}.',
      'El resultado es el área entre la curva y el eje, con signo negativo por debajo. La constante C se cancelaría, así que se omite.',
    ],
    zh: [
      '代入上下限',
      '用原函数在 {upper} 处的值减去在 {lower} 处的值。',
      '结果是曲线与坐标轴之间的面积，轴下方的部分算负值。常数 C 会抵消，不必写。',
    ],
    hi: [
      'सीमाएँ रखें',
      '{upper} पर प्रतिअवकलज के मान में से {lower} पर का मान घटाते हैं।',
      'नतीजा वक्र और अक्ष के बीच का क्षेत्रफल है, जिसमें अक्ष के नीचे का भाग ऋणात्मक गिना जाता है। अचर C कट जाता, इसलिए नहीं लिखते।',
    ],
  },
  subtractAtInfiniteBound: {
    en: [
      'Put in the bounds',
      'At the infinite bound we use the limit we found. Then we subtract the lower value from the upper one.',
      'The result is the area between the curve and the axis, with parts below the axis counted as negative. A constant C would cancel, so we leave it out.',
    ],
    es: [
      'Sustituye los límites',
      'En el extremo infinito usamos el límite que hallamos. Luego restamos el valor inferior del superior.',
      'El resultado es el área entre la curva y el eje, con signo negativo por debajo. La constante C se cancelaría, así que se omite.',
    ],
    zh: [
      '代入上下限',
      '在无穷的一端用刚求出的极限，再用上限处的值减去下限处的值。',
      '结果是曲线与坐标轴之间的面积，轴下方的部分算负值。常数 C 会抵消，不必写。',
    ],
    hi: [
      'सीमाएँ रखें',
      'अनंत वाले सिरे पर अभी निकाली सीमा लेते हैं। फिर ऊपरी मान में से निचला मान घटाते हैं।',
      'नतीजा वक्र और अक्ष के बीच का क्षेत्रफल है, जिसमें अक्ष के नीचे का भाग ऋणात्मक गिना जाता है। अचर C कट जाता, इसलिए नहीं लिखते।',
    ],
  },
  splitAtSingularity: {
    en: [
      'Split at the break',
      'The function is undefined at {position}, between the bounds. We split the integral there and test the left part.',
      'We cannot subtract values of the antiderivative across a break. The integral converges only if both parts do.',
    ],
    es: [
      'Separa en la discontinuidad',
      'La función no está definida en {position}, entre los extremos. Separamos ahí la integral y probamos la parte izquierda.',
      'No podemos restar valores de la antiderivada a través de una discontinuidad. La integral converge solo si convergen las dos partes.',
    ],
    zh: [
      '在间断点处分段',
      '函数在上下限之间的 {position} 处没有定义。在这里把积分分段，先看左边一段。',
      '不能跨过间断点直接把原函数的值相减。两段都收敛，积分才收敛。',
    ],
    hi: [
      'असंतत बिंदु पर बाँटें',
      'फलन सिरों के बीच {position} पर परिभाषित नहीं है। समाकल को वहीं बाँटकर बायाँ भाग जाँचते हैं।',
      'असंतत बिंदु के आर-पार प्रतिअवकलज के मान नहीं घटा सकते। दोनों भाग अभिसारी हों तभी समाकल अभिसारी होता है।',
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
      'The limit is infinite, so the area has no finite value. The integral diverges.',
      'An improper integral has a value only when the limit at each bound is finite.',
    ],
    es: [
      'Decide si converge',
      'El límite es infinito, así que el área no es finita. La integral diverge.',
      'Una integral impropia tiene valor solo si el límite en cada extremo es finito.',
    ],
    zh: [
      '判断敛散性',
      '极限是无穷，面积不是有限值，积分发散。',
      '每个端点的极限都有限时，反常积分才有值。',
    ],
    hi: [
      'अभिसरण जाँचें',
      'सीमा अनंत है, इसलिए क्षेत्रफल परिमित नहीं है। समाकल अपसारी है।',
      'हर सिरे पर सीमा परिमित हो तभी ऐसे समाकल का मान होता है।',
    ],
  },
} satisfies Record<string, RuleText>;
