import type { RuleText } from '../rule-text';

export const FORCE_TEXT = {
  drawForces: {
    en: [
      'Draw the forces',
      'Each force is an arrow. We measure angles counterclockwise from the x-axis, which points right, or east.',
      'When only the angle between two forces is given, we lay the first one along the x-axis.',
    ],
    es: [
      'Dibuja las fuerzas',
      'Cada fuerza es una flecha. Medimos los ángulos en sentido antihorario desde el eje x, que apunta a la derecha o al este.',
      'Si solo se da el ángulo entre dos fuerzas, ponemos la primera sobre el eje x.',
    ],
    zh: [
      '画出力',
      '每个力画成一个箭头。角度从向右（向东）的 x 轴起逆时针量。',
      '如果只给出两个力的夹角，就让第一个力沿 x 轴。',
    ],
    hi: [
      'बल बनाएँ',
      'हर बल एक तीर है। कोण x-अक्ष से वामावर्त मापते हैं, जो दाईं ओर यानी पूर्व में है।',
      'केवल दो बलों के बीच का कोण दिया हो, तो पहला बल x-अक्ष पर रखते हैं।',
    ],
  },
  findHorizontal: {
    en: [
      'Find the horizontal component',
      'It is the force times the cosine of the angle.',
      'The force is the hypotenuse of a right triangle, and this side lies next to the angle.',
    ],
    es: [
      'Halla la componente horizontal',
      'Es la fuerza por el coseno del ángulo.',
      'La fuerza es la hipotenusa de un triángulo rectángulo, y este lado es el adyacente al ángulo.',
    ],
    zh: ['求水平分力', '它等于力乘角的余弦。', '力是直角三角形的斜边，水平分力是角的邻边。'],
    hi: [
      'क्षैतिज घटक निकालें',
      'यह बल और कोण के कोसाइन का गुणनफल है।',
      'बल समकोण त्रिभुज का कर्ण है, और यह भुजा कोण से लगी है।',
    ],
  },
  findVertical: {
    en: [
      'Find the vertical component',
      'It is the force times the sine of the angle.',
      'The force is the hypotenuse of a right triangle, and this side lies opposite the angle.',
    ],
    es: [
      'Halla la componente vertical',
      'Es la fuerza por el seno del ángulo.',
      'La fuerza es la hipotenusa de un triángulo rectángulo, y este lado es el opuesto al ángulo.',
    ],
    zh: ['求竖直分力', '它等于力乘角的正弦。', '力是直角三角形的斜边，竖直分力是角的对边。'],
    hi: [
      'ऊर्ध्वाधर घटक निकालें',
      'यह बल और कोण के साइन का गुणनफल है।',
      'बल समकोण त्रिभुज का कर्ण है, और यह भुजा कोण के सामने है।',
    ],
  },
  sumHorizontal: {
    en: [
      'Add the x components',
      'We add the part of each force along the x-axis. Left counts as negative.',
      'That part is the force times the cosine of its angle. A force along the y-axis has none.',
    ],
    es: [
      'Suma las componentes x',
      'Sumamos la parte de cada fuerza sobre el eje x. Hacia la izquierda es negativa.',
      'Esa parte es la fuerza por el coseno de su ángulo. Una fuerza sobre el eje y no aporta nada.',
    ],
    zh: [
      '把 x 方向的分力相加',
      '把每个力沿 x 轴的分力相加，向左为负。',
      '这个分力等于力乘角的余弦。沿 y 轴的力没有这个分力。',
    ],
    hi: [
      'x घटक जोड़ें',
      'हर बल का x-अक्ष वाला भाग जोड़ते हैं। बाईं ओर ऋणात्मक है।',
      'यह भाग बल और उसके कोण के कोसाइन का गुणनफल है। y-अक्ष वाले बल का यह भाग शून्य है।',
    ],
  },
  sumVertical: {
    en: [
      'Add the y components',
      'We add the part of each force along the y-axis. Down counts as negative.',
      'That part is the force times the sine of its angle. A force along the x-axis has none.',
    ],
    es: [
      'Suma las componentes y',
      'Sumamos la parte de cada fuerza sobre el eje y. Hacia abajo es negativa.',
      'Esa parte es la fuerza por el seno de su ángulo. Una fuerza sobre el eje x no aporta nada.',
    ],
    zh: [
      '把 y 方向的分力相加',
      '把每个力沿 y 轴的分力相加，向下为负。',
      '这个分力等于力乘角的正弦。沿 x 轴的力没有这个分力。',
    ],
    hi: [
      'y घटक जोड़ें',
      'हर बल का y-अक्ष वाला भाग जोड़ते हैं। नीचे की ओर ऋणात्मक है।',
      'यह भाग बल और उसके कोण के साइन का गुणनफल है। x-अक्ष वाले बल का यह भाग शून्य है।',
    ],
  },
  findMagnitude: {
    en: [
      'Combine the components',
      'The two totals are at right angles, so the Pythagorean theorem gives the resultant.',
      'The resultant is the one force that has the same effect as all the forces together.',
    ],
    es: [
      'Combina las componentes',
      'Los dos totales son perpendiculares, así que el teorema de Pitágoras da la resultante.',
      'La resultante es la única fuerza que tiene el mismo efecto que todas juntas.',
    ],
    zh: [
      '合成两个分力',
      '两个方向的分力互相垂直，用勾股定理求合力。',
      '合力的作用效果与所有力共同作用的效果相同。',
    ],
    hi: [
      'घटकों को मिलाएँ',
      'दोनों योग समकोण पर हैं, इसलिए पाइथागोरस प्रमेय से परिणामी मिलता है।',
      'परिणामी वह एक बल है जिसका असर सभी बलों के मिले असर के बराबर है।',
    ],
  },
  findDirection: {
    en: [
      'Find the direction',
      'The resultant points about {angle}° counterclockwise from the x-axis.',
      'The tangent of the angle is the y total over the x total. Their signs tell the quadrant.',
    ],
    es: [
      'Halla la dirección',
      'La resultante apunta a unos {angle}° del eje x, en sentido antihorario.',
      'La tangente del ángulo es el total en y entre el total en x. Sus signos indican el cuadrante.',
    ],
    zh: [
      '求方向',
      '合力的方向约为从 x 轴起逆时针 {angle}°。',
      '角的正切等于 y 分力除以 x 分力，它们的符号决定象限。',
    ],
    hi: [
      'दिशा निकालें',
      'परिणामी x-अक्ष से लगभग {angle}° वामावर्त दिशा में है।',
      'कोण का टैन, y योग बटा x योग है। उनके चिह्न चतुर्थांश बताते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
