import type { RuleText } from '../rule-text';

export const LINE_TEXT = {
  slopeInterceptForm: {
    en: [
      'Write it as y = mx + b',
      'We put the x term first and the constant last.',
      'In this form, m is the slope and b is where the line crosses the y-axis.',
    ],
    es: [
      'Escríbela como y = mx + b',
      'Ponemos primero el término con x y al final la constante.',
      'En esta forma, m es la pendiente y b es donde la recta corta el eje y.',
    ],
    zh: [
      '写成 y = mx + b 的形式',
      '把含 x 的项写在前面，常数项写在后面。',
      '在这种形式中，m 是斜率，b 是直线与 y 轴交点的纵坐标。',
    ],
    hi: [
      'इसे y = mx + b रूप में लिखें',
      'x वाला पद पहले और अचर अंत में रखते हैं।',
      'इस रूप में m ढाल है और b वह जगह है जहाँ रेखा y-अक्ष को काटती है।',
    ],
  },
  standardForm: {
    en: [
      'Write it in standard form',
      'We bring x and y to the left and make every number whole.',
      'Standard form is Ax + By = C, with a positive first coefficient.',
    ],
    es: [
      'Escríbela en forma estándar',
      'Llevamos x e y a la izquierda y dejamos todos los números enteros.',
      'La forma estándar es Ax + By = C, con el primer coeficiente positivo.',
    ],
    zh: [
      '写成标准形式',
      '把 x 和 y 移到左边，并把系数化为整数。',
      '标准形式是 Ax + By = C，第一个系数为正。',
    ],
    hi: [
      'इसे मानक रूप में लिखें',
      'x और y को बाईं ओर लाकर सब संख्याएँ पूर्णांक बनाते हैं।',
      'मानक रूप Ax + By = C है, जिसमें पहला गुणांक धनात्मक होता है।',
    ],
  },
  verticalLine: {
    en: [
      'Write the vertical line',
      'Our line must be vertical, so x is the same at every point as at {point}.',
      'A vertical line has no slope. A line at right angles to a horizontal line is vertical.',
    ],
    es: [
      'Escribe la recta vertical',
      'Nuestra recta debe ser vertical, así que x vale en todos los puntos lo mismo que en {point}.',
      'Una recta vertical no tiene pendiente. La perpendicular a una horizontal es vertical.',
    ],
    zh: [
      '写出竖直的直线',
      '所求直线是竖直的，所以每个点的 x 都和 {point} 相同。',
      '竖直的直线没有斜率。与水平线垂直的直线是竖直的。',
    ],
    hi: [
      'ऊर्ध्वाधर रेखा लिखें',
      'हमारी रेखा ऊर्ध्वाधर होगी, इसलिए हर बिंदु पर x वही है जो {point} पर है।',
      'ऊर्ध्वाधर रेखा की ढाल नहीं होती। क्षैतिज रेखा पर लंब रेखा ऊर्ध्वाधर होती है।',
    ],
  },
  horizontalLine: {
    en: [
      'Write the horizontal line',
      'Our line must be horizontal, so y is the same at every point as at {point}.',
      'A horizontal line has slope 0. A line at right angles to a vertical line is horizontal.',
    ],
    es: [
      'Escribe la recta horizontal',
      'Nuestra recta debe ser horizontal, así que y vale en todos los puntos lo mismo que en {point}.',
      'Una recta horizontal tiene pendiente 0. La perpendicular a una vertical es horizontal.',
    ],
    zh: [
      '写出水平的直线',
      '所求直线是水平的，所以每个点的 y 都和 {point} 相同。',
      '水平线的斜率是 0。与竖直线垂直的直线是水平的。',
    ],
    hi: [
      'क्षैतिज रेखा लिखें',
      'हमारी रेखा क्षैतिज होगी, इसलिए हर बिंदु पर y वही है जो {point} पर है।',
      'क्षैतिज रेखा की ढाल 0 होती है। ऊर्ध्वाधर रेखा पर लंब रेखा क्षैतिज होती है।',
    ],
  },
  pointSlopeForm: {
    en: [
      'Use the point-slope form',
      'We put the slope {slope} and the point {point} into y − y₁ = m(x − x₁).',
      'It says that the slope from our point to any other point of the line is always m.',
    ],
    es: [
      'Usa la forma punto-pendiente',
      'Sustituimos la pendiente {slope} y el punto {point} en y − y₁ = m(x − x₁).',
      'Dice que la pendiente desde nuestro punto a cualquier otro de la recta siempre es m.',
    ],
    zh: [
      '使用点斜式',
      '把斜率 {slope} 和点 {point} 代入 y − y₁ = m(x − x₁)。',
      '它表示从这个点到直线上任何一点，斜率都是 m。',
    ],
    hi: [
      'बिंदु-ढाल रूप लगाएँ',
      'ढाल {slope} और बिंदु {point} को y − y₁ = m(x − x₁) में रखते हैं।',
      'इसका अर्थ है कि हमारे बिंदु से रेखा के किसी भी बिंदु तक ढाल हमेशा m है।',
    ],
  },
  fillSlopeIntercept: {
    en: [
      'Use the slope-intercept form',
      'We put the slope {slope} and the y-intercept {intercept} into y = mx + b.',
      'The line starts at b on the y-axis and changes by m with each step to the right.',
    ],
    es: [
      'Usa la forma pendiente-ordenada',
      'Sustituimos la pendiente {slope} y la ordenada al origen {intercept} en y = mx + b.',
      'La recta parte de b en el eje y y cambia m con cada paso a la derecha.',
    ],
    zh: [
      '使用斜截式',
      '把斜率 {slope} 和截距 {intercept} 代入 y = mx + b。',
      '直线从 y 轴上的 b 出发，每向右一格变化 m。',
    ],
    hi: [
      'ढाल-अंतःखंड रूप लगाएँ',
      'ढाल {slope} और y-अंतःखंड {intercept} को y = mx + b में रखते हैं।',
      'रेखा y-अक्ष पर b से शुरू होकर दाईं ओर हर कदम पर m बदलती है।',
    ],
  },
  checkPoint: {
    en: [
      'Check the point {point}',
      'Its coordinates make the equation true, so the line goes through it.',
      "A point is on a line exactly when it fits the line's equation.",
    ],
    es: [
      'Comprueba el punto {point}',
      'Sus coordenadas cumplen la ecuación, así que la recta pasa por él.',
      'Un punto está en una recta justo cuando cumple su ecuación.',
    ],
    zh: [
      '检验点 {point}',
      '它的坐标满足方程，所以直线经过这个点。',
      '点在直线上，就是它的坐标满足直线的方程。',
    ],
    hi: [
      'बिंदु {point} जाँचें',
      'इसके निर्देशांक समीकरण को सही करते हैं, इसलिए रेखा इससे गुज़रती है।',
      'बिंदु रेखा पर तभी होता है जब वह उसके समीकरण को संतुष्ट करे।',
    ],
  },
  simplifySigns: {
    en: [
      'Simplify the signs',
      'Subtracting a negative number is the same as adding its opposite.',
      'The equation is still in point-slope form.',
    ],
    es: [
      'Simplifica los signos',
      'Restar un número negativo es lo mismo que sumar su opuesto.',
      'La ecuación sigue en forma punto-pendiente.',
    ],
    zh: ['化简符号', '减去一个负数，等于加上它的相反数。', '方程仍然是点斜式。'],
    hi: [
      'चिह्न सरल करें',
      'ऋणात्मक संख्या घटाना उसका उलटा जोड़ने के बराबर है।',
      'समीकरण अब भी बिंदु-ढाल रूप में है।',
    ],
  },
  generalForm: {
    en: [
      'Write the general form',
      'We clear any fractions and bring every term to the left side.',
      'The general form of a line is Ax + By + C = 0.',
    ],
    es: [
      'Escribe la forma general',
      'Quitamos las fracciones y pasamos todos los términos a la izquierda.',
      'La forma general de una recta es Ax + By + C = 0.',
    ],
    zh: ['写成一般式', '去掉分母，把所有项移到左边。', '直线的一般式是 Ax + By + C = 0。'],
    hi: ['व्यापक रूप लिखें', 'भिन्न हटाकर सभी पद बाईं ओर लाते हैं।', 'रेखा का व्यापक रूप Ax + By + C = 0 है।'],
  },
  choosePointOnLine: {
    en: [
      'Choose a point on one line',
      'The lines are parallel, so we can measure from any point of one of them, such as {point}.',
      'Parallel lines are the same distance apart everywhere.',
    ],
    es: [
      'Elige un punto de una recta',
      'Las rectas son paralelas, así que podemos medir desde cualquier punto de una, como {point}.',
      'Dos rectas paralelas están a la misma distancia en todas partes.',
    ],
    zh: [
      '在一条直线上取一点',
      '两直线平行，所以可以从其中一条上的任意一点量起，比如 {point}。',
      '平行线间的距离处处相等。',
    ],
    hi: [
      'एक रेखा पर बिंदु चुनें',
      'रेखाएँ समांतर हैं, इसलिए किसी एक के किसी भी बिंदु, जैसे {point}, से नाप सकते हैं।',
      'समांतर रेखाओं के बीच की दूरी हर जगह बराबर होती है।',
    ],
  },
  pointDistanceFormula: {
    en: [
      'Recall the formula',
      'This formula gives the distance from a point to a line in general form.',
      'The distance is measured along the perpendicular from the point to the line.',
    ],
    es: [
      'Recuerda la fórmula',
      'Esta fórmula da la distancia de un punto a una recta en forma general.',
      'La distancia se mide sobre la perpendicular del punto a la recta.',
    ],
    zh: ['回忆公式', '这个公式给出点到一般式直线的距离。', '距离是从点到直线的垂线段的长度。'],
    hi: [
      'सूत्र याद करें',
      'यह सूत्र किसी बिंदु से व्यापक रूप वाली रेखा की दूरी देता है।',
      'दूरी बिंदु से रेखा पर डाले गए लंब के अनुदिश नापी जाती है।',
    ],
  },
} satisfies Record<string, RuleText>;
