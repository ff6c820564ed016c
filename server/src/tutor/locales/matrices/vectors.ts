import type { RuleText } from '../rule-text';

export const VECTOR_TEXT = {
  dotProduct: {
    en: [
      'Multiply matching components',
      'We multiply the components in pairs and add the products.',
      'The dot product is a number, not a vector. It is 0 when the vectors are perpendicular.',
    ],
    es: [
      'Multiplica las componentes correspondientes',
      'Multiplicamos las componentes por parejas y sumamos los productos.',
      'El producto escalar es un número, no un vector. Vale 0 si los vectores son perpendiculares.',
    ],
    zh: [
      '对应分量相乘',
      '把对应的分量相乘，再把积相加。',
      '数量积是一个数，不是向量。两向量垂直时它等于 0。',
    ],
    hi: [
      'संगत घटकों का गुणा करें',
      'घटकों का जोड़ी में गुणा करके गुणनफल जोड़ते हैं।',
      'अदिश गुणनफल एक संख्या है, सदिश नहीं। सदिश लंबवत हों तो यह 0 होता है।',
    ],
  },
  crossProduct: {
    en: [
      'Cross-multiply the components',
      'For each component, we cover that position and cross-multiply the other two.',
      'The components of a × b are a₂b₃ − a₃b₂, then a₃b₁ − a₁b₃, then a₁b₂ − a₂b₁.',
    ],
    es: [
      'Multiplica las componentes en cruz',
      'Para cada componente, tapamos esa posición y multiplicamos en cruz las otras dos.',
      'Las componentes de a × b son a₂b₃ − a₃b₂, luego a₃b₁ − a₁b₃ y luego a₁b₂ − a₂b₁.',
    ],
    zh: [
      '分量交叉相乘',
      '求每个分量时，遮住这个位置，把另外两个位置交叉相乘再相减。',
      'a × b 的分量依次是 a₂b₃ − a₃b₂、a₃b₁ − a₁b₃、a₁b₂ − a₂b₁。',
    ],
    hi: [
      'घटकों का तिरछा गुणा करें',
      'हर घटक के लिए वह स्थान ढककर बाकी दो का तिरछा गुणा करते हैं।',
      'a × b के घटक क्रम से a₂b₃ − a₃b₂, a₃b₁ − a₁b₃ और a₁b₂ − a₂b₁ हैं।',
    ],
  },
  checkCrossProduct: {
    en: [
      'Check with dot products',
      "The result's dot product with each vector is 0, as it should be.",
      'A cross product is perpendicular to both vectors, and perpendicular vectors have a dot product of 0.',
    ],
    es: [
      'Comprueba con productos escalares',
      'El producto escalar del resultado con cada vector es 0, como debe ser.',
      'El producto vectorial es perpendicular a los dos vectores, y entonces su producto escalar es 0.',
    ],
    zh: [
      '用数量积检验',
      '结果与两个向量的数量积都是 0，符合要求。',
      '向量积与两个向量都垂直，而垂直向量的数量积为 0。',
    ],
    hi: [
      'अदिश गुणनफल से जाँचें',
      'नतीजे का दोनों सदिशों से अदिश गुणनफल 0 है, जैसा होना चाहिए।',
      'सदिश गुणनफल दोनों सदिशों पर लंब होता है, और लंबवत सदिशों का अदिश गुणनफल 0 होता है।',
    ],
  },
  magnitude: {
    en: [
      'Use the length formula',
      'The length is the square root of the sum of the squared components.',
      'This is the Pythagorean theorem, with the components as the legs.',
    ],
    es: [
      'Usa la fórmula del módulo',
      'El módulo es la raíz cuadrada de la suma de los cuadrados de las componentes.',
      'Es el teorema de Pitágoras, con las componentes como catetos.',
    ],
    zh: ['用模长公式', '模等于各分量平方和的算术平方根。', '这就是勾股定理，各分量是直角边。'],
    hi: [
      'परिमाण का सूत्र लगाएँ',
      'परिमाण घटकों के वर्गों के योग का वर्गमूल है।',
      'यह पाइथागोरस प्रमेय है, जिसमें घटक भुजाएँ हैं।',
    ],
  },
  addSquares: {
    en: [
      'Add the squares',
      'The squares add up to {total}.',
      'A square is never negative, even when the component is.',
    ],
    es: [
      'Suma los cuadrados',
      'Los cuadrados suman {total}.',
      'Un cuadrado nunca es negativo, aunque la componente lo sea.',
    ],
    zh: ['求平方和', '平方和是 {total}。', '即使分量是负数，它的平方也不是负数。'],
    hi: ['वर्ग जोड़ें', 'वर्गों का योग {total} है।', 'घटक ऋणात्मक हो तब भी उसका वर्ग ऋणात्मक नहीं होता।'],
  },
  unitVector: {
    en: [
      'Divide by the length',
      'We divide each component by {magnitude}, so that the length becomes 1.',
      'Dividing by a positive number keeps the direction and changes only the length.',
    ],
    es: [
      'Divide entre el módulo',
      'Dividimos cada componente entre {magnitude} para que el módulo sea 1.',
      'Dividir entre un número positivo conserva la dirección y solo cambia la longitud.',
    ],
    zh: ['除以模', '每个分量都除以 {magnitude}，模就变成 1。', '除以正数不改变方向，只改变长度。'],
    hi: [
      'परिमाण से भाग दें',
      'हर घटक को {magnitude} से भाग देते हैं, ताकि परिमाण 1 हो जाए।',
      'धनात्मक संख्या से भाग देने पर दिशा वही रहती है, केवल लंबाई बदलती है।',
    ],
  },
} satisfies Record<string, RuleText>;
