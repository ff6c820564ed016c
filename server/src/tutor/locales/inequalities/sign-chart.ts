import type { RuleText } from '../rule-text';

export const SIGN_CHART_TEXT = {
  combineFractions: {
    en: [
      'Write the left side as one fraction',
      'We use a common denominator and combine the numerators.',
      'We do not multiply by the denominator: it might be negative, and that would flip the sign.',
    ],
    es: [
      'Escribe el lado izquierdo como una fracción',
      'Usamos un común denominador y juntamos los numeradores.',
      'No multiplicamos por el denominador: podría ser negativo e invertiría el signo.',
    ],
    zh: [
      '把左边合成一个分式',
      '先通分，再合并分子。',
      '不能直接乘分母：它可能是负数，会改变不等号的方向。',
    ],
    hi: [
      'बाएँ पक्ष को एक भिन्न बनाएँ',
      'समान हर लेकर अंशों को मिलाते हैं।',
      'हर से गुणा नहीं करते: वह ऋणात्मक हो सकता है, जिससे चिह्न पलट जाएगा।',
    ],
  },
  factorFraction: {
    en: [
      'Factor the top and the bottom',
      'The factors show where the fraction is 0 or undefined.',
      'The sign of the whole fraction follows from the signs of its factors.',
    ],
    es: [
      'Factoriza arriba y abajo',
      'Los factores muestran dónde la fracción vale 0 o no está definida.',
      'El signo de toda la fracción depende de los signos de sus factores.',
    ],
    zh: [
      '分子、分母分解因式',
      '从因式可以看出分式在哪里等于 0 或没有意义。',
      '整个分式的符号由各因式的符号决定。',
    ],
    hi: [
      'अंश और हर के गुणनखंड करें',
      'गुणनखंडों से दिखता है कि भिन्न कहाँ 0 या अपरिभाषित है।',
      'पूरी भिन्न का चिह्न उसके गुणनखंडों के चिह्नों से तय होता है।',
    ],
  },
  findCriticalPoints: {
    en: [
      'Find where the sign can change',
      'The left side is 0 or undefined at {values}. These points cut the number line into intervals.',
      'Between two of these points, the expression keeps the same sign. For a quadratic that does not factor, the quadratic formula gives them.',
    ],
    es: [
      'Halla dónde puede cambiar el signo',
      'El lado izquierdo vale 0 o no está definido en {values}. Estos puntos dividen la recta en intervalos.',
      'Entre dos de estos puntos, la expresión conserva el signo. Si una cuadrática no se factoriza, los da la fórmula cuadrática.',
    ],
    zh: [
      '找出可能变号的点',
      '左边在 {values} 处等于 0 或没有意义。这些点把数轴分成几段。',
      '在相邻两点之间，式子的符号不变。不能分解的二次式用求根公式求这些点。',
    ],
    hi: [
      'चिह्न बदलने के बिंदु खोजें',
      '{values} पर बायाँ पक्ष 0 या अपरिभाषित है। ये बिंदु संख्या रेखा को अंतरालों में बाँटते हैं।',
      'ऐसे दो बिंदुओं के बीच व्यंजक का चिह्न नहीं बदलता। गुणनखंड न होने पर ये बिंदु द्विघात सूत्र से मिलते हैं।',
    ],
  },
  testIntervals: {
    en: [
      'Test a number in each interval',
      'We try one number from each interval and note the sign of the left side.',
      'The sign is the same across a whole interval, so one test is enough for it.',
    ],
    es: [
      'Prueba un número en cada intervalo',
      'Probamos un número de cada intervalo y anotamos el signo del lado izquierdo.',
      'El signo es el mismo en todo el intervalo, así que basta una prueba.',
    ],
    zh: [
      '在每一段取一个数试一试',
      '在每一段里取一个数，记下左边的符号。',
      '同一段内符号相同，所以试一个数就够了。',
    ],
    hi: [
      'हर अंतराल में एक संख्या जाँचें',
      'हर अंतराल से एक संख्या लेकर बाएँ पक्ष का चिह्न लिखते हैं।',
      'पूरे अंतराल में चिह्न एक ही रहता है, इसलिए एक जाँच काफ़ी है।',
    ],
  },
  testAnyNumber: {
    en: [
      'Test one number',
      'The left side is never 0, so its sign never changes. One test tells us the sign everywhere.',
      'A quadratic with a negative discriminant has no real root, so its graph stays on one side of the x-axis.',
    ],
    es: [
      'Prueba un número',
      'El lado izquierdo nunca vale 0, así que su signo no cambia. Una prueba nos da el signo en todas partes.',
      'Una cuadrática con discriminante negativo no tiene raíces reales, y su gráfica queda a un lado del eje x.',
    ],
    zh: [
      '取一个数试一试',
      '左边永远不等于 0，所以符号不会变。试一个数就知道了。',
      '判别式为负的二次式没有实数根，图象始终在 x 轴的同一侧。',
    ],
    hi: [
      'एक संख्या जाँचें',
      'बायाँ पक्ष कभी 0 नहीं होता, इसलिए उसका चिह्न नहीं बदलता। एक जाँच से हर जगह का चिह्न पता चल जाता है।',
      'ऋणात्मक विविक्तकर वाले द्विघात का कोई वास्तविक मूल नहीं होता, इसलिए उसका आलेख x-अक्ष के एक ही ओर रहता है।',
    ],
  },
  selectIntervals: {
    en: [
      'Keep the intervals with the right sign',
      'The sign that we need gives: {result}.',
      'A point where the expression is 0 counts only with "or equal to". A point where it is undefined never counts.',
    ],
    es: [
      'Elige los intervalos con el signo pedido',
      'El signo que buscamos da: {result}.',
      'Un punto donde la expresión vale 0 solo cuenta con "o igual". Un punto donde no está definida nunca cuenta.',
    ],
    zh: [
      '选出符号符合的区间',
      '符号符合要求的是：{result}。',
      '式子等于 0 的点，只有带等号时才取；没有意义的点一律不取。',
    ],
    hi: [
      'सही चिह्न वाले अंतराल चुनें',
      'ज़रूरी चिह्न से मिलता है: {result}।',
      'जहाँ व्यंजक 0 है, वह बिंदु केवल "या बराबर" होने पर गिना जाता है। अपरिभाषित बिंदु कभी नहीं गिना जाता।',
    ],
  },
} satisfies Record<string, RuleText>;
