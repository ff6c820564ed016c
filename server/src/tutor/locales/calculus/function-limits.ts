import type { RuleText } from '../rule-text';

export const FUNCTION_LIMIT_TEXT = {
  usePiece: {
    en: [
      'Choose the formula',
      'As {variable} approaches {target}, the function is {formula}.',
      'A limit depends on the values near the target, and not on the value at the target itself.',
    ],
    es: [
      'Elige la fórmula',
      'Cuando {variable} tiende a {target}, la función es {formula}.',
      'Un límite depende de los valores cercanos al punto, no del valor en el punto mismo.',
    ],
    zh: [
      '选择解析式',
      '当 {variable} 趋近于 {target} 时，函数是 {formula}。',
      '极限只与附近的函数值有关，与该点的函数值无关。',
    ],
    hi: [
      'सूत्र चुनें',
      'जब {variable}, {target} की ओर जाता है, तब फलन {formula} है।',
      'सीमा पास के मानों पर निर्भर करती है, उस बिंदु के मान पर नहीं।',
    ],
  },
  useLeftPiece: {
    en: [
      'Approach from the left',
      'For {variable} just below {target}, the function is {formula}.',
      'A limit depends on the values near the target, and not on the value at the target itself.',
    ],
    es: [
      'Acércate por la izquierda',
      'Para {variable} un poco menor que {target}, la función es {formula}.',
      'Un límite depende de los valores cercanos al punto, no del valor en el punto mismo.',
    ],
    zh: [
      '从左侧趋近',
      '当 {variable} 略小于 {target} 时，函数是 {formula}。',
      '极限只与附近的函数值有关，与该点的函数值无关。',
    ],
    hi: [
      'बाईं ओर से पास जाएँ',
      '{variable} के {target} से थोड़ा कम होने पर फलन {formula} है।',
      'सीमा पास के मानों पर निर्भर करती है, उस बिंदु के मान पर नहीं।',
    ],
  },
  useRightPiece: {
    en: [
      'Approach from the right',
      'For {variable} just above {target}, the function is {formula}.',
      'A limit depends on the values near the target, and not on the value at the target itself.',
    ],
    es: [
      'Acércate por la derecha',
      'Para {variable} un poco mayor que {target}, la función es {formula}.',
      'Un límite depende de los valores cercanos al punto, no del valor en el punto mismo.',
    ],
    zh: [
      '从右侧趋近',
      '当 {variable} 略大于 {target} 时，函数是 {formula}。',
      '极限只与附近的函数值有关，与该点的函数值无关。',
    ],
    hi: [
      'दाईं ओर से पास जाएँ',
      '{variable} के {target} से थोड़ा अधिक होने पर फलन {formula} है।',
      'सीमा पास के मानों पर निर्भर करती है, उस बिंदु के मान पर नहीं।',
    ],
  },
  useGivenLimits: {
    en: [
      'Use the limit laws',
      'By the limit laws, we can replace each part with its own limit.',
      'The limit of a sum, product, power or quotient is that of the limits, as long as no denominator tends to 0.',
    ],
    es: [
      'Usa las leyes de los límites',
      'Por las leyes de los límites, podemos cambiar cada parte por su propio límite.',
      'El límite de una suma, producto, potencia o cociente se obtiene con los límites de las partes, si ningún denominador tiende a 0.',
    ],
    zh: [
      '利用极限运算法则',
      '由极限的运算法则，可以把每一部分换成它的极限。',
      '只要分母的极限不是 0，和、积、幂、商的极限就等于极限的和、积、幂、商。',
    ],
    hi: [
      'सीमा के नियम लगाएँ',
      'सीमा के नियमों से हम हर भाग की जगह उसकी सीमा रख सकते हैं।',
      'योग, गुणनफल, घात या भागफल की सीमा भागों की सीमाओं से मिलती है, बशर्ते कोई हर 0 की ओर न जाए।',
    ],
  },
  takeBound: {
    en: [
      'Take the limit of one bound',
      'The function lies between two others. We find the limit of {bound}.',
      'We have no formula for the function itself, but we can follow its two bounds.',
    ],
    es: [
      'Halla el límite de una cota',
      'La función está entre otras dos. Hallamos el límite de {bound}.',
      'No tenemos una fórmula de la función, pero podemos seguir sus dos cotas.',
    ],
    zh: [
      '求一侧函数的极限',
      '这个函数夹在另外两个函数之间。先求 {bound} 的极限。',
      '虽然不知道函数的解析式，但可以研究夹住它的两个函数。',
    ],
    hi: [
      'एक परिबंध की सीमा लें',
      'फलन दो अन्य फलनों के बीच है। हम {bound} की सीमा निकालते हैं।',
      'फलन का अपना सूत्र हमारे पास नहीं है, पर हम उसके दोनों परिबंधों को देख सकते हैं।',
    ],
  },
  squeezeBetween: {
    en: [
      'Use the squeeze theorem',
      'Both bounds approach {result}, so the function between them does too.',
      'A function trapped between two others with the same limit must have that limit too.',
    ],
    es: [
      'Usa el teorema del sándwich',
      'Las dos cotas tienden a {result}, así que la función que está entre ellas también.',
      'Una función atrapada entre otras dos con el mismo límite tiene ese mismo límite.',
    ],
    zh: [
      '利用夹逼定理',
      '两侧的函数都趋近于 {result}，所以夹在中间的函数也是。',
      '夹在两个极限相同的函数之间的函数，极限也与它们相同。',
    ],
    hi: [
      'सैंडविच प्रमेय लगाएँ',
      'दोनों परिबंध {result} की ओर जाते हैं, इसलिए उनके बीच का फलन भी।',
      'समान सीमा वाले दो फलनों के बीच फँसे फलन की सीमा भी वही होती है।',
    ],
  },
} satisfies Record<string, RuleText>;
