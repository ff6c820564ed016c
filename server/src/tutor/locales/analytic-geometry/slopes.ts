import type { RuleText } from '../rule-text';

export const SLOPE_TEXT = {
  slopeFormula: {
    en: [
      'Use the slope formula',
      'Slope is rise over run: the change in y divided by the change in x.',
      'It tells how far the line goes up for each step to the right. Take the points in the same order on top and bottom.',
    ],
    es: [
      'Usa la fórmula de la pendiente',
      'La pendiente es el cambio en y dividido entre el cambio en x.',
      'Dice cuánto sube la recta por cada paso a la derecha. Toma los puntos en el mismo orden arriba y abajo.',
    ],
    zh: [
      '使用斜率公式',
      '斜率等于 y 的变化量除以 x 的变化量。',
      '它表示每向右一格，直线上升多少。分子、分母中两点的顺序要一致。',
    ],
    hi: [
      'ढाल का सूत्र लगाएँ',
      'ढाल, y के बदलाव को x के बदलाव से भाग देने पर मिलती है।',
      'यह बताती है कि दाईं ओर हर कदम पर रेखा कितनी चढ़ती है। ऊपर और नीचे बिंदुओं का क्रम एक ही रखें।',
    ],
  },
  verticalSlope: {
    en: [
      'Notice that the line is vertical',
      'x is {x} at every point, so the line is vertical and its slope is undefined.',
      'The change in x is 0, and we cannot divide by 0.',
    ],
    es: [
      'Observa que la recta es vertical',
      'x vale {x} en todos los puntos, así que la recta es vertical y su pendiente no está definida.',
      'El cambio en x es 0, y no se puede dividir entre 0.',
    ],
    zh: [
      '这是一条竖直的直线',
      '每个点的 x 都是 {x}，所以直线是竖直的，斜率不存在。',
      'x 的变化量是 0，而 0 不能作除数。',
    ],
    hi: [
      'देखें कि रेखा ऊर्ध्वाधर है',
      'हर बिंदु पर x का मान {x} है, इसलिए रेखा ऊर्ध्वाधर है और उसकी ढाल अपरिभाषित है।',
      'x का बदलाव 0 है, और 0 से भाग नहीं दे सकते।',
    ],
  },
  readSlope: {
    en: [
      'Read the slope',
      'The slope is the number that multiplies x, which is {slope}.',
      'When x grows by 1, y changes by exactly this number. With no x term, the slope is 0.',
    ],
    es: [
      'Lee la pendiente',
      'La pendiente es el número que multiplica a x, es decir, {slope}.',
      'Cuando x aumenta en 1, y cambia justo ese número. Sin término con x, la pendiente es 0.',
    ],
    zh: [
      '读出斜率',
      '斜率就是 x 的系数，也就是 {slope}。',
      'x 每增加 1，y 就变化这么多。没有含 x 的项时，斜率是 0。',
    ],
    hi: [
      'ढाल पढ़ें',
      'ढाल x का गुणांक है, यानी {slope}।',
      'x के 1 बढ़ने पर y ठीक इतना बदलता है। x का पद न हो, तो ढाल 0 है।',
    ],
  },
  parallelSlope: {
    en: [
      'Use the same slope',
      'Parallel lines have the same slope, so ours is {slope} too.',
      'Lines that rise at the same rate never meet.',
    ],
    es: [
      'Usa la misma pendiente',
      'Las rectas paralelas tienen la misma pendiente, así que la nuestra también es {slope}.',
      'Las rectas que suben al mismo ritmo nunca se cortan.',
    ],
    zh: [
      '取相同的斜率',
      '平行线的斜率相等，所以所求直线的斜率也是 {slope}。',
      '上升快慢相同的直线永不相交。',
    ],
    hi: [
      'वही ढाल लें',
      'समांतर रेखाओं की ढाल समान होती है, इसलिए हमारी ढाल भी {slope} है।',
      'एक ही दर से चढ़ने वाली रेखाएँ कभी नहीं मिलतीं।',
    ],
  },
  perpendicularSlope: {
    en: [
      'Take the negative reciprocal',
      'Slopes of perpendicular lines multiply to −1, so ours is {slope}.',
      'A quarter turn swaps rise and run, and changes one sign.',
    ],
    es: [
      'Toma el recíproco negativo',
      'Las pendientes de rectas perpendiculares se multiplican para dar −1, así que la nuestra es {slope}.',
      'Un cuarto de vuelta intercambia subida y avance, y cambia un signo.',
    ],
    zh: [
      '取负倒数',
      '互相垂直的直线，斜率之积是 −1，所以所求斜率是 {slope}。',
      '转过直角后，横向和纵向的变化互换，并且变一个符号。',
    ],
    hi: [
      'ऋणात्मक व्युत्क्रम लें',
      'लंब रेखाओं की ढालों का गुणनफल −1 होता है, इसलिए हमारी ढाल {slope} है।',
      'चौथाई घुमाव से चढ़ाव और फैलाव आपस में बदल जाते हैं, और एक चिह्न पलट जाता है।',
    ],
  },
  compareSlopes: {
    en: [
      'Compare the slopes',
      'The slopes are {first} and {second}. So the lines are: {result}.',
      'Different lines with equal slopes are parallel. Slopes that multiply to −1 make a right angle, and so do a vertical and a horizontal line.',
    ],
    es: [
      'Compara las pendientes',
      'Las pendientes son {first} y {second}. Así que las rectas son: {result}.',
      'Rectas distintas con igual pendiente son paralelas. Si el producto de las pendientes es −1, o una es vertical y otra horizontal, son perpendiculares.',
    ],
    zh: [
      '比较斜率',
      '两个斜率是 {first} 和 {second}，所以两条直线：{result}。',
      '斜率相等的不同直线互相平行。斜率之积为 −1，或一条竖直一条水平时，互相垂直。',
    ],
    hi: [
      'ढालों की तुलना करें',
      'ढालें {first} और {second} हैं। इसलिए रेखाएँ हैं: {result}।',
      'समान ढाल वाली अलग रेखाएँ समांतर होती हैं। ढालों का गुणनफल −1 हो, या एक खड़ी और एक आड़ी हो, तो वे लंब होती हैं।',
    ],
  },
  riseOverRun: {
    en: [
      'Divide the rise by the run',
      'The rise is {rise} and the run is {run}.',
      'Slope tells how far a line goes up for each unit that it goes to the right.',
    ],
    es: [
      'Divide la elevación entre el avance',
      'La elevación es {rise} y el avance es {run}.',
      'La pendiente dice cuánto sube una recta por cada unidad que avanza a la derecha.',
    ],
    zh: [
      '竖直变化除以水平变化',
      '竖直变化是 {rise}，水平变化是 {run}。',
      '斜率表示直线每向右一个单位上升多少。',
    ],
    hi: [
      'ऊँचाई के बदलाव को क्षैतिज बदलाव से भाग दें',
      'ऊँचाई में बदलाव {rise} है और क्षैतिज बदलाव {run} है।',
      'ढाल बताती है कि दाईं ओर एक इकाई चलने पर रेखा कितनी ऊपर जाती है।',
    ],
  },
  readDirection: {
    en: [
      'Read the direction',
      'The slope is {slope}, so the line is: {result}.',
      'From left to right, a positive slope goes up and a negative slope goes down. A slope of 0 is horizontal, and an undefined slope is vertical.',
    ],
    es: [
      'Lee la dirección',
      'La pendiente es {slope}, así que la recta es: {result}.',
      'De izquierda a derecha, una pendiente positiva sube y una negativa baja. Con pendiente 0 es horizontal, y con pendiente no definida, vertical.',
    ],
    zh: [
      '判断方向',
      '斜率是 {slope}，所以直线的方向是：{result}。',
      '从左往右看，斜率为正时上升，为负时下降。斜率为 0 时水平，斜率不存在时竖直。',
    ],
    hi: [
      'दिशा देखें',
      'ढाल {slope} है, इसलिए रेखा है: {result}।',
      'बाएँ से दाएँ, धनात्मक ढाल ऊपर जाती है और ऋणात्मक नीचे। ढाल 0 हो तो रेखा क्षैतिज है, और अपरिभाषित हो तो ऊर्ध्वाधर।',
    ],
  },
  testCollinearity: {
    en: [
      'Compare the slopes',
      'The slopes are {first} and {second}.',
      'Three points are on one line exactly when both slopes from the first point are the same.',
    ],
    es: [
      'Compara las pendientes',
      'Las pendientes son {first} y {second}.',
      'Tres puntos están en una recta justo cuando las dos pendientes desde el primero son iguales.',
    ],
    zh: [
      '比较斜率',
      '两个斜率分别是 {first} 和 {second}。',
      '从第一个点出发的两个斜率相同，三点才在同一条直线上。',
    ],
    hi: [
      'ढालों की तुलना करें',
      'ढालें {first} और {second} हैं।',
      'तीन बिंदु तभी एक रेखा पर होते हैं जब पहले बिंदु से दोनों ढालें बराबर हों।',
    ],
  },
} satisfies Record<string, RuleText>;
