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
  solveBoundaryEquation: {
    en: [
      'Find where the sides are equal',
      'First we solve the equation with the same two sides.',
      'The inequality can change between true and false where its sides are equal, or where one of them stops being defined.',
    ],
    es: [
      'Halla dónde los lados son iguales',
      'Primero resolvemos la ecuación con los mismos dos lados.',
      'La desigualdad puede pasar de verdadera a falsa donde sus lados son iguales o donde uno deja de estar definido.',
    ],
    zh: [
      '求两边相等的点',
      '先解两边相等时的方程。',
      '只有在两边相等或式子开始没有意义的地方，不等式才可能由成立变为不成立。',
    ],
    hi: [
      'देखें दोनों पक्ष कहाँ बराबर हैं',
      'पहले इन्हीं दो पक्षों वाला समीकरण हल करते हैं।',
      'असमिका सत्य से असत्य वहीं हो सकती है जहाँ दोनों पक्ष बराबर हों या कोई पक्ष परिभाषित न रहे।',
    ],
  },
  listBoundaries: {
    en: [
      'Mark the boundary points',
      'The boundary points are {values}.',
      'These are the true solutions of the equation, and the points where a denominator, an even root or a logarithm reaches its limit.',
    ],
    es: [
      'Marca los puntos frontera',
      'Los puntos frontera son {values}.',
      'Son las soluciones verdaderas de la ecuación y los puntos donde un denominador, una raíz par o un logaritmo llega al borde de su dominio.',
    ],
    zh: [
      '标出分界点',
      '分界点是 {values}。',
      '分界点包括方程真正的解，以及分母、偶次根式或对数的定义域的端点。',
    ],
    hi: [
      'सीमा बिंदु लिखें',
      'सीमा बिंदु {values} हैं।',
      'ये समीकरण के सही हल हैं, और वे बिंदु जहाँ किसी हर, सम मूल या लघुगणक का प्रांत समाप्त होता है।',
    ],
  },
  testInequality: {
    en: [
      'Test each interval',
      'We put one number from each interval into the inequality.',
      'If it works for that number, it works for the whole interval. A number that makes a side undefined does not work.',
    ],
    es: [
      'Prueba cada intervalo',
      'Sustituimos un número de cada intervalo en la desigualdad.',
      'Si se cumple para ese número, se cumple en todo el intervalo. Un número que deja un lado sin definir no sirve.',
    ],
    zh: [
      '检验每个区间',
      '在每个区间里取一个数代入不等式。',
      '这个数使不等式成立，整个区间就都成立。使式子没有意义的数不是解。',
    ],
    hi: [
      'हर अंतराल जाँचें',
      'हर अंतराल की एक संख्या असमिका में रखते हैं।',
      'वह संख्या सही बैठे तो पूरा अंतराल सही है। जिस संख्या पर कोई पक्ष अपरिभाषित हो, वह हल नहीं है।',
    ],
  },
  keepTrueIntervals: {
    en: [
      'Keep the intervals that work',
      'The solution is: {result}.',
      'A boundary point belongs to the solution only when the inequality is true at that point.',
    ],
    es: [
      'Conserva los intervalos que cumplen',
      'La solución es: {result}.',
      'Un punto frontera pertenece a la solución solo si la desigualdad se cumple en él.',
    ],
    zh: ['保留成立的区间', '解集是：{result}。', '分界点只有使不等式成立时才属于解集。'],
    hi: ['सही अंतराल रखें', 'हल है: {result}।', 'सीमा बिंदु तभी हल में आता है जब उस पर असमिका सत्य हो।'],
  },
} satisfies Record<string, RuleText>;
