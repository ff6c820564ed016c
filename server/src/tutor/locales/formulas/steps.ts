import type { RuleText } from '../rule-text';

export const FORMULA_STEP_TEXT = {
  listGivens: {
    en: [
      'List what we know',
      'We know {givens}. We are looking for the {name}, written {symbol}.',
      'Writing each quantity with its symbol and unit shows which formula will connect them.',
    ],
    es: [
      'Anota los datos',
      'Sabemos que {givens}. La incógnita es {symbol}: {name}.',
      'Escribir cada magnitud con su símbolo y su unidad muestra qué fórmula las une.',
    ],
    zh: [
      '列出已知量',
      '已知 {givens}。要求的是{name} {symbol}。',
      '把每个量连同符号和单位写下来，就能看出该用哪个公式。',
    ],
    hi: [
      'दी गई राशियाँ लिखें',
      'दिया है: {givens}। हमें {name}, यानी {symbol}, निकालना है।',
      'हर राशि को उसके प्रतीक और मात्रक के साथ लिखने से सही सूत्र दिख जाता है।',
    ],
  },
  nameUnknown: {
    en: [
      'Name what we need',
      'We are looking for the {name}, written {symbol}.',
      'The words of the problem tell us the other values.',
    ],
    es: [
      'Nombra la incógnita',
      'La incógnita es {symbol}: {name}.',
      'Las palabras del problema nos dan los demás valores.',
    ],
    zh: ['明确所求量', '要求的是{name} {symbol}。', '其他的量可以从题目的文字中得到。'],
    hi: [
      'अज्ञात राशि पहचानें',
      'हमें {name}, यानी {symbol}, निकालना है।',
      'बाकी मान प्रश्न के शब्दों से मिलते हैं।',
    ],
  },
  recallValue: {
    en: [
      'Recall a known value: {name}',
      'The problem gives no number for it, so we use the standard value: {fact}.',
      'If your book uses a different value, add it to the problem and we will use yours.',
    ],
    es: [
      'Anota un valor conocido: {name}',
      'El problema no da este número, así que usamos el valor habitual: {fact}.',
      'Si tu libro usa otro valor, añádelo al problema y usaremos el tuyo.',
    ],
    zh: [
      '写出{name}',
      '题目没有给出这个数，我们用通常的取值：{fact}。',
      '如果课本用的是别的值，把它写进题目，我们就用你的值。',
    ],
    hi: [
      '{name} का मान लिखें',
      'प्रश्न में यह संख्या नहीं दी है, इसलिए मानक मान लेते हैं: {fact}।',
      'आपकी किताब में मान अलग हो, तो उसे प्रश्न में लिख दें। हम वही लेंगे।',
    ],
  },
  startFromRest: {
    en: [
      'Use the start from rest',
      'It starts from rest, so {fact}.',
      '“At rest” means not moving, so the speed at the start is zero.',
    ],
    es: [
      'Usa que parte del reposo',
      'Parte del reposo, así que {fact}.',
      '«En reposo» significa sin moverse: la velocidad inicial es cero.',
    ],
    zh: ['利用从静止开始', '物体从静止开始运动，所以 {fact}。', '“静止”就是不动，初速度为零。'],
    hi: [
      'विराम से शुरुआत का उपयोग करें',
      'वस्तु विराम से चलती है, इसलिए {fact}।',
      'विराम का अर्थ है रुका होना, इसलिए शुरू की चाल शून्य है।',
    ],
  },
  endAtRest: {
    en: [
      'Use the stop',
      'It comes to a stop, so {fact}.',
      'A stopped object is not moving, so the speed at the end is zero.',
    ],
    es: [
      'Usa que se detiene',
      'Al final se detiene, así que {fact}.',
      'Un objeto detenido no se mueve: la velocidad final es cero.',
    ],
    zh: ['利用最后停止', '物体最后停下，所以 {fact}。', '停下就是不动，末速度为零。'],
    hi: [
      'रुकने का उपयोग करें',
      'वस्तु अंत में रुक जाती है, इसलिए {fact}।',
      'रुकी हुई वस्तु चलती नहीं, इसलिए अंत की चाल शून्य है।',
    ],
  },
  negateAcceleration: {
    en: [
      'Give the acceleration its sign',
      'It is slowing down, so the acceleration is negative: {fact}.',
      'We count the direction of travel as positive. Slowing down is an acceleration the other way.',
    ],
    es: [
      'Pon el signo a la aceleración',
      'Está frenando, así que la aceleración es negativa: {fact}.',
      'Tomamos como positivo el sentido del movimiento. Frenar es acelerar en sentido contrario.',
    ],
    zh: [
      '确定加速度的符号',
      '物体在减速，所以加速度为负：{fact}。',
      '取运动方向为正方向，减速时加速度方向与之相反。',
    ],
    hi: [
      'त्वरण का चिह्न लगाएँ',
      'वस्तु धीमी हो रही है, इसलिए त्वरण ऋणात्मक है: {fact}।',
      'चलने की दिशा को धनात्मक मानते हैं। धीमा होना उलटी दिशा का त्वरण है।',
    ],
  },
  chooseFormula: {
    en: [
      'Choose the formula',
      '{name} So we write {formula}.',
      'This formula has the unknown, and we know everything else in it. {legend}.',
    ],
    es: [
      'Elige la fórmula',
      '{name} Por eso escribimos {formula}.',
      'Esta fórmula contiene la incógnita y conocemos todo lo demás. {legend}.',
    ],
    zh: [
      '选择公式',
      '{name}所以写出 {formula}。',
      '这个公式里只有一个未知量，其余都已知。{legend}。',
    ],
    hi: [
      'सूत्र चुनें',
      '{name} इसलिए लिखते हैं: {formula}।',
      'इस सूत्र में एक ही अज्ञात है, बाकी सब हमें पता है। {legend}।',
    ],
  },
  takeMagnitude: {
    en: [
      'State the size',
      'The minus sign only shows that it is slowing down. The size is {fact}.',
      'A deceleration is given as a positive number, because the word already tells the direction.',
    ],
    es: [
      'Da el valor sin signo',
      'El signo menos solo indica que frena. El valor es {fact}.',
      'Una desaceleración se da como número positivo, porque la palabra ya indica el sentido.',
    ],
    zh: [
      '写出大小',
      '负号只表示物体在减速，大小是 {fact}。',
      '问大小时只写正数，不带表示方向的符号。',
    ],
    hi: [
      'परिमाण लिखें',
      'ऋण चिह्न केवल धीमा होना बताता है। परिमाण है {fact}।',
      'मंदन धनात्मक संख्या में लिखते हैं, क्योंकि शब्द ही दिशा बता देता है।',
    ],
  },
  roundConverted: {
    en: [
      'Round the result',
      'Rounding once, from the unrounded value, gives {fact}.',
      'Digits beyond those we can trust say nothing, so we leave them out.',
    ],
    es: [
      'Redondea el resultado',
      'Al redondear una sola vez, desde el valor sin redondear, queda {fact}.',
      'Las cifras que no son fiables no dicen nada, así que las quitamos.',
    ],
    zh: [
      '对结果取近似值',
      '用未经舍入的值只取一次近似，得 {fact}。',
      '不可靠的数位没有意义，所以舍去。',
    ],
    hi: [
      'परिणाम को सन्निकट करें',
      'बिना सन्निकट किए मान से एक ही बार सन्निकट करने पर {fact} मिलता है।',
      'जिन अंकों पर भरोसा नहीं, उन्हें छोड़ देते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
