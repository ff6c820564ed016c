import type { RuleText } from '../rule-text';

export const ANGLE_SUM_TEXT = {
  triangleAngles: {
    en: [
      'Use the angle sum of a triangle',
      'The three angles of a triangle add up to 180°. We call the missing one x.',
      'Tear off the corners of any triangle, and they fit together in a straight line. A right angle is 90°.',
    ],
    es: [
      'Usa la suma de ángulos del triángulo',
      'Los tres ángulos de un triángulo suman 180°. Llamamos x al que falta.',
      'Si recortas las esquinas de un triángulo, juntas forman una línea recta. Un ángulo recto mide 90°.',
    ],
    zh: [
      '利用三角形内角和',
      '三角形的三个内角加起来是 180°。设未知的角为 x。',
      '把三角形的三个角撕下来，正好拼成一个平角。直角是 90°。',
    ],
    hi: [
      'त्रिभुज के कोणों का योग लगाएँ',
      'त्रिभुज के तीनों कोणों का योग 180° होता है। अज्ञात कोण को x मानते हैं।',
      'किसी भी त्रिभुज के कोने फाड़कर जोड़ो, तो सीधी रेखा बनती है। समकोण 90° का होता है।',
    ],
  },
  quadrilateralAngles: {
    en: [
      'Use the angle sum of a quadrilateral',
      'The four angles add up to 360°. We call the missing one x.',
      'A diagonal cuts a quadrilateral into two triangles, with 180° each.',
    ],
    es: [
      'Usa la suma de ángulos del cuadrilátero',
      'Los cuatro ángulos suman 360°. Llamamos x al que falta.',
      'Una diagonal divide el cuadrilátero en dos triángulos de 180° cada uno.',
    ],
    zh: [
      '利用四边形内角和',
      '四个内角加起来是 360°。设未知的角为 x。',
      '一条对角线把四边形分成两个三角形，每个是 180°。',
    ],
    hi: [
      'चतुर्भुज के कोणों का योग लगाएँ',
      'चारों कोणों का योग 360° होता है। अज्ञात कोण को x मानते हैं।',
      'विकर्ण चतुर्भुज को दो त्रिभुजों में बाँटता है, हर एक में 180°।',
    ],
  },
  complement: {
    en: [
      'Use the meaning of complement',
      'An angle and its complement add up to 90°. We call the complement x.',
      'Side by side, complementary angles make a square corner.',
    ],
    es: [
      'Usa el significado de complemento',
      'Un ángulo y su complemento suman 90°. Llamamos x al complemento.',
      'Juntos, los ángulos complementarios forman una esquina recta.',
    ],
    zh: [
      '利用余角的定义',
      '一个角与它的余角加起来是 90°。设余角为 x。',
      '互余的两个角拼在一起是直角。',
    ],
    hi: [
      'पूरक कोण का अर्थ लगाएँ',
      'कोण और उसके पूरक का योग 90° होता है। पूरक को x मानते हैं।',
      'पूरक कोण साथ रखने पर समकोण बनाते हैं।',
    ],
  },
  supplement: {
    en: [
      'Use the meaning of supplement',
      'An angle and its supplement add up to 180°. We call the supplement x.',
      'Side by side, supplementary angles make a straight line.',
    ],
    es: [
      'Usa el significado de suplemento',
      'Un ángulo y su suplemento suman 180°. Llamamos x al suplemento.',
      'Juntos, los ángulos suplementarios forman una línea recta.',
    ],
    zh: [
      '利用补角的定义',
      '一个角与它的补角加起来是 180°。设补角为 x。',
      '互补的两个角拼在一起是平角。',
    ],
    hi: [
      'संपूरक कोण का अर्थ लगाएँ',
      'कोण और उसके संपूरक का योग 180° होता है। संपूरक को x मानते हैं।',
      'संपूरक कोण साथ रखने पर सीधी रेखा बनाते हैं।',
    ],
  },
  interiorSum: {
    en: [
      'Split the polygon into triangles',
      'A polygon with {sideCount} sides splits into {sideCount} − 2 triangles, and each has 180°.',
      'Draw every diagonal from one corner. The angles of the triangles together make the angles of the polygon.',
    ],
    es: [
      'Divide el polígono en triángulos',
      'Un polígono de {sideCount} lados se divide en {sideCount} − 2 triángulos de 180° cada uno.',
      'Traza todas las diagonales desde un vértice. Los ángulos de los triángulos forman los del polígono.',
    ],
    zh: [
      '把多边形分成三角形',
      '{sideCount} 边形可以分成 {sideCount} − 2 个三角形，每个的内角和是 180°。',
      '从一个顶点画出所有对角线，各三角形的内角合起来就是多边形的内角。',
    ],
    hi: [
      'बहुभुज को त्रिभुजों में बाँटें',
      '{sideCount} भुजाओं वाला बहुभुज {sideCount} − 2 त्रिभुजों में बँटता है, और हर एक में 180° होते हैं।',
      'एक शीर्ष से सारे विकर्ण खींचो। त्रिभुजों के कोण मिलकर बहुभुज के कोण बनाते हैं।',
    ],
  },
  shareInterior: {
    en: [
      'Share the sum equally',
      'A regular polygon has equal angles, so we divide the sum by {sideCount}.',
      'A polygon has as many angles as sides.',
    ],
    es: [
      'Reparte la suma',
      'Un polígono regular tiene ángulos iguales, así que dividimos la suma entre {sideCount}.',
      'Un polígono tiene tantos ángulos como lados.',
    ],
    zh: [
      '平均分内角和',
      '正多边形的各角相等，所以用内角和除以 {sideCount}。',
      '多边形的角和边一样多。',
    ],
    hi: [
      'योग को बराबर बाँटें',
      'सम बहुभुज के कोण बराबर होते हैं, इसलिए योग को {sideCount} से भाग देते हैं।',
      'बहुभुज में जितनी भुजाएँ, उतने ही कोण होते हैं।',
    ],
  },
  shareExterior: {
    en: [
      'Share one full turn',
      'The exterior angles add up to 360°, and all {sideCount} of them are equal.',
      'Walking once around a polygon, you turn through each exterior angle and end up facing the same way.',
    ],
    es: [
      'Reparte una vuelta completa',
      'Los ángulos exteriores suman 360°, y los {sideCount} son iguales.',
      'Al rodear un polígono giras cada ángulo exterior y terminas mirando hacia el mismo lado.',
    ],
    zh: [
      '平均分一个周角',
      '外角和是 360°，这 {sideCount} 个外角都相等。',
      '沿多边形走一圈，依次转过每个外角，最后方向不变。',
    ],
    hi: [
      'एक पूरा चक्कर बाँटें',
      'बाह्य कोणों का योग 360° है, और सभी {sideCount} कोण बराबर हैं।',
      'बहुभुज का एक चक्कर लगाने में हर बाह्य कोण जितना मुड़ते हो और अंत में दिशा वही रहती है।',
    ],
  },
} satisfies Record<string, RuleText>;
