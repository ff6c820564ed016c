import type { RuleText } from '../rule-text';

export const MEASURE_TEXT = {
  perimeter: {
    en: [
      'Use the perimeter formula',
      'The perimeter is the distance all the way around. Here, {legend}.',
      'Imagine walking along the edge until you are back at the start, and adding up the distance.',
    ],
    es: [
      'Usa la fórmula del perímetro',
      'El perímetro es la distancia alrededor de toda la figura. Aquí, {legend}.',
      'Imagina que caminas por el borde hasta volver al inicio y sumas la distancia.',
    ],
    zh: [
      '使用周长公式',
      '周长是绕图形一周的长度。这里，{legend}。',
      '想象沿着边走一圈回到起点，把走过的长度加起来。',
    ],
    hi: [
      'परिमाप का सूत्र लगाएँ',
      'परिमाप चारों ओर की कुल दूरी है। यहाँ {legend}।',
      'सोचो कि किनारे-किनारे चलकर शुरुआत पर लौटते हो और सारी दूरी जोड़ते हो।',
    ],
  },
  circumference: {
    en: [
      'Use the circumference formula',
      'The circumference is the distance around a circle. Here, {legend}.',
      'Every circle is π times as long around as it is across, and π is about 3.14.',
    ],
    es: [
      'Usa la fórmula de la circunferencia',
      'La circunferencia es la distancia alrededor del círculo. Aquí, {legend}.',
      'El contorno de todo círculo mide π veces su diámetro, y π es aproximadamente 3.14.',
    ],
    zh: [
      '使用圆的周长公式',
      '圆的周长是绕圆一周的长度。这里，{legend}。',
      '任何圆的周长都是直径的 π 倍，π 约等于 3.14。',
    ],
    hi: [
      'परिधि का सूत्र लगाएँ',
      'परिधि वृत्त के चारों ओर की दूरी है। यहाँ {legend}।',
      'हर वृत्त की परिधि उसके व्यास की π गुनी होती है, और π लगभग 3.14 है।',
    ],
  },
  area: {
    en: [
      'Use the area formula',
      'The area is how much surface the shape covers. Here, {legend}.',
      'Area counts the unit squares that fit inside, so it is measured in square units.',
    ],
    es: [
      'Usa la fórmula del área',
      'El área es la superficie que cubre la figura. Aquí, {legend}.',
      'El área cuenta los cuadrados unidad que caben dentro, por eso se mide en unidades cuadradas.',
    ],
    zh: [
      '使用面积公式',
      '面积是图形所占平面的大小。这里，{legend}。',
      '面积就是能铺下多少个单位正方形，所以用平方单位。',
    ],
    hi: [
      'क्षेत्रफल का सूत्र लगाएँ',
      'क्षेत्रफल बताता है कि आकृति कितनी जगह घेरती है। यहाँ {legend}।',
      'क्षेत्रफल अंदर आने वाले इकाई वर्गों की गिनती है, इसलिए यह वर्ग इकाइयों में होता है।',
    ],
  },
  surfaceArea: {
    en: [
      'Use the surface area formula',
      'We need the area of the outside of the solid. Here, {legend}.',
      'Imagine unfolding the outside and laying it flat, then adding up the areas of the pieces.',
    ],
    es: [
      'Usa la fórmula de la superficie',
      'Necesitamos el área del exterior del cuerpo. Aquí, {legend}.',
      'Imagina que despliegas el exterior sobre la mesa y sumas las áreas de las piezas.',
    ],
    zh: [
      '使用表面积公式',
      '要用到立体图形外表面的面积。这里，{legend}。',
      '想象把外表面展开铺平，再把各部分的面积加起来。',
    ],
    hi: [
      'पृष्ठीय क्षेत्रफल का सूत्र लगाएँ',
      'हमें ठोस की बाहरी सतह का क्षेत्रफल चाहिए। यहाँ {legend}।',
      'सोचो कि बाहरी सतह को खोलकर बिछा दिया, फिर टुकड़ों के क्षेत्रफल जोड़ दिए।',
    ],
  },
  volume: {
    en: [
      'Use the volume formula',
      'The volume is how much space the solid fills. Here, {legend}.',
      'Volume counts the unit cubes that fit inside, so it is measured in cubic units.',
    ],
    es: [
      'Usa la fórmula del volumen',
      'El volumen es el espacio que ocupa el cuerpo. Aquí, {legend}.',
      'El volumen cuenta los cubos unidad que caben dentro, por eso se mide en unidades cúbicas.',
    ],
    zh: [
      '使用体积公式',
      '体积是立体图形所占空间的大小。这里，{legend}。',
      '体积就是能装下多少个单位正方体，所以用立方单位。',
    ],
    hi: [
      'आयतन का सूत्र लगाएँ',
      'आयतन बताता है कि ठोस कितना स्थान घेरता है। यहाँ {legend}।',
      'आयतन अंदर आने वाले इकाई घनों की गिनती है, इसलिए यह घन इकाइयों में होता है।',
    ],
  },
  diameter: {
    en: [
      'Link the radius and the diameter',
      'The radius is half of the diameter. Here, {legend}.',
      'A diameter goes right across through the center, and a radius goes from the center to the edge.',
    ],
    es: [
      'Relaciona el radio y el diámetro',
      'El radio es la mitad del diámetro. Aquí, {legend}.',
      'El diámetro cruza de lado a lado por el centro, y el radio va del centro al borde.',
    ],
    zh: [
      '半径与直径的关系',
      '半径是直径的一半。这里，{legend}。',
      '直径经过圆心，连接两端；半径从圆心到边上。',
    ],
    hi: [
      'त्रिज्या और व्यास का संबंध लिखें',
      'त्रिज्या व्यास की आधी होती है। यहाँ {legend}।',
      'व्यास केंद्र से होकर आर-पार जाता है, और त्रिज्या केंद्र से किनारे तक।',
    ],
  },
  semiperimeter: {
    en: [
      'Find half the perimeter',
      "Heron's formula for the area starts from s, which is half the perimeter.",
      'With three known sides, this formula gives the area without a height.',
    ],
    es: [
      'Halla la mitad del perímetro',
      'La fórmula de Herón para el área parte de s, la mitad del perímetro.',
      'Con los tres lados conocidos, esta fórmula da el área sin usar la altura.',
    ],
    zh: [
      '求半周长',
      '用海伦公式求面积，先要算出半周长 s。',
      '知道三条边，不用高也能用这个公式求面积。',
    ],
    hi: [
      'अर्ध-परिमाप निकालें',
      'क्षेत्रफल का हीरोन सूत्र s से शुरू होता है, जो परिमाप का आधा है।',
      'तीनों भुजाएँ पता हों, तो यह सूत्र बिना ऊँचाई के क्षेत्रफल देता है।',
    ],
  },
  halfBase: {
    en: [
      'Use the Pythagorean theorem',
      'The height cuts the base in half at a right angle, so each equal side is a hypotenuse. Here, {legend}.',
      'The height splits the triangle into two equal right triangles.',
    ],
    es: [
      'Usa el teorema de Pitágoras',
      'La altura corta la base por la mitad en ángulo recto, así que cada lado igual es una hipotenusa. Aquí, {legend}.',
      'La altura divide el triángulo en dos triángulos rectángulos iguales.',
    ],
    zh: [
      '用勾股定理',
      '高垂直平分底边，所以每条腰都是直角三角形的斜边。这里，{legend}。',
      '高把三角形分成两个全等的直角三角形。',
    ],
    hi: [
      'पाइथागोरस प्रमेय लगाएँ',
      'ऊँचाई आधार को समकोण पर आधा करती है, इसलिए हर बराबर भुजा एक कर्ण है। यहाँ, {legend}।',
      'ऊँचाई त्रिभुज को दो बराबर समकोण त्रिभुजों में बाँटती है।',
    ],
  },
  spaceDiagonal: {
    en: [
      'Use the Pythagorean theorem in space',
      'The square of the diagonal is the sum of the squares of three edges that meet at a corner. Here, {legend}.',
      'The theorem is used twice: once across the base, and once up to the opposite corner.',
    ],
    es: [
      'Usa el teorema de Pitágoras en el espacio',
      'El cuadrado de la diagonal es la suma de los cuadrados de las tres aristas de un vértice. Aquí, {legend}.',
      'El teorema se usa dos veces: una en la base y otra hasta el vértice opuesto.',
    ],
    zh: [
      '在空间中用勾股定理',
      '体对角线的平方等于同一顶点处三条棱的平方和。这里，{legend}。',
      '勾股定理用了两次：一次在底面上，一次连到相对的顶点。',
    ],
    hi: [
      'त्रिविम में पाइथागोरस प्रमेय लगाएँ',
      'विकर्ण का वर्ग एक कोने पर मिलने वाले तीन किनारों के वर्गों का योग है। यहाँ, {legend}।',
      'प्रमेय दो बार लगती है: एक बार आधार पर और एक बार सामने के कोने तक।',
    ],
  },
  halfDiagonals: {
    en: [
      'Use the Pythagorean theorem',
      'The diagonals of a rhombus cut each other in half at right angles, so a side is the hypotenuse over two halves. Here, {legend}.',
      'The diagonals split the rhombus into four equal right triangles.',
    ],
    es: [
      'Usa el teorema de Pitágoras',
      'Las diagonales de un rombo se cortan por la mitad en ángulo recto, así que un lado es la hipotenusa de dos mitades. Aquí, {legend}.',
      'Las diagonales dividen el rombo en cuatro triángulos rectángulos iguales.',
    ],
    zh: [
      '用勾股定理',
      '菱形的对角线互相垂直平分，所以边是两条半对角线所成直角三角形的斜边。这里，{legend}。',
      '两条对角线把菱形分成四个全等的直角三角形。',
    ],
    hi: [
      'पाइथागोरस प्रमेय लगाएँ',
      'समचतुर्भुज के विकर्ण एक-दूसरे को समकोण पर आधा काटते हैं, इसलिए भुजा दो आधे विकर्णों पर बना कर्ण है। यहाँ, {legend}।',
      'विकर्ण समचतुर्भुज को चार बराबर समकोण त्रिभुजों में बाँटते हैं।',
    ],
  },
  pythagoras: {
    en: [
      'Use the Pythagorean theorem',
      'In a right triangle, the squares of the two shorter sides add up to the square of the longest. Here, {legend}.',
      'The longest side, the hypotenuse, is opposite the right angle. Lengths are positive, so we only need the positive root.',
    ],
    es: [
      'Usa el teorema de Pitágoras',
      'En un triángulo rectángulo, los cuadrados de los dos lados cortos suman el cuadrado del más largo. Aquí, {legend}.',
      'El lado más largo, la hipotenusa, está frente al ángulo recto. Las longitudes son positivas, así que basta la raíz positiva.',
    ],
    zh: [
      '使用勾股定理',
      '直角三角形中，两条直角边的平方和等于斜边的平方。这里，{legend}。',
      '斜边最长，正对着直角。长度是正数，所以只取正的平方根。',
    ],
    hi: [
      'पाइथागोरस प्रमेय लगाएँ',
      'समकोण त्रिभुज में दो छोटी भुजाओं के वर्गों का योग सबसे लंबी भुजा के वर्ग के बराबर होता है। यहाँ {legend}।',
      'सबसे लंबी भुजा, कर्ण, समकोण के सामने होती है। लंबाई धनात्मक होती है, इसलिए केवल धनात्मक मूल लेते हैं।',
    ],
  },
  arcLength: {
    en: [
      'Use the arc length formula',
      'An arc is the part of the circumference that its central angle cuts off. Here, {legend}.',
      'The arc is the same fraction of the circle as its angle is of a full turn, which is 360° or 2π radians.',
    ],
    es: [
      'Usa la fórmula de la longitud de arco',
      'Un arco es la parte de la circunferencia que abarca su ángulo central. Aquí, {legend}.',
      'El arco es a la circunferencia lo que su ángulo es a una vuelta completa, de 360° o 2π radianes.',
    ],
    zh: [
      '使用弧长公式',
      '弧是圆周上圆心角所对的部分。这里，{legend}。',
      '弧占圆周的几分之几，圆心角就占周角（360° 或 2π 弧度）的几分之几。',
    ],
    hi: [
      'चाप की लंबाई का सूत्र लगाएँ',
      'चाप परिधि का वह भाग है जिसे उसका केंद्रीय कोण काटता है। यहाँ {legend}।',
      'चाप वृत्त का उतना ही भाग है जितना उसका कोण पूरे चक्कर, यानी 360° या 2π रेडियन, का है।',
    ],
  },
} satisfies Record<string, RuleText>;
