import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const VECTOR_GEOMETRY_TEXT = {
  subtractPoints: {
    en: [
      'Subtract the start from the end',
      'Each component is a coordinate of the terminal point minus that of the initial point.',
      'The components say how far to move along each axis to get from the start to the end.',
    ],
    es: [
      'Resta el origen al extremo',
      'Cada componente es una coordenada del extremo menos la del origen.',
      'Las componentes indican cuánto hay que avanzar en cada eje para ir del origen al extremo.',
    ],
    zh: [
      '终点减起点',
      '每个分量等于终点的坐标减去起点的坐标。',
      '分量表示从起点到终点沿各坐标轴移动了多少。',
    ],
    hi: [
      'अंत में से आरंभ घटाएँ',
      'हर घटक अंतिम बिंदु के निर्देशांक में से प्रारंभिक बिंदु का निर्देशांक घटाने से मिलता है।',
      'घटक बताते हैं कि आरंभ से अंत तक हर अक्ष पर कितना चलना है।',
    ],
  },
  findCosine: {
    en: [
      'Find the cosine of the angle',
      'The cosine is the dot product divided by the product of the magnitudes.',
      'The dot product equals the two magnitudes times the cosine of the angle between the vectors.',
    ],
    es: [
      'Halla el coseno del ángulo',
      'El coseno es el producto escalar dividido entre el producto de los módulos.',
      'El producto escalar es igual a los dos módulos por el coseno del ángulo entre los vectores.',
    ],
    zh: [
      '求夹角的余弦',
      '余弦等于数量积除以两个模的积。',
      '数量积等于两个向量的模的积再乘夹角的余弦。',
    ],
    hi: [
      'कोण की कोज्या निकालें',
      'कोज्या के लिए अदिश गुणनफल को परिमाणों के गुणनफल से भाग देते हैं।',
      'अदिश गुणनफल, दोनों परिमाणों और सदिशों के बीच के कोण की कोज्या के गुणनफल के बराबर होता है।',
    ],
  },
  invertCosine: {
    en: [
      'Find the angle',
      'The inverse cosine gives the angle: {angle}.',
      'The angle between two vectors is always from 0° to 180°.',
    ],
    es: [
      'Halla el ángulo',
      'El arcocoseno da el ángulo: {angle}.',
      'El ángulo entre dos vectores siempre está entre 0° y 180°.',
    ],
    zh: ['求出夹角', '由反余弦得到夹角：{angle}。', '两个向量的夹角总在 0° 到 180° 之间。'],
    hi: [
      'कोण निकालें',
      'प्रतिलोम कोज्या से कोण मिलता है: {angle}।',
      'दो सदिशों के बीच का कोण हमेशा 0° से 180° तक होता है।',
    ],
  },
  writeTangent: {
    en: [
      'Find the tangent of the direction',
      'The tangent of the direction angle is the second component divided by the first.',
      'The vector is the hypotenuse of a right triangle whose legs are its components.',
    ],
    es: [
      'Halla la tangente de la dirección',
      'La tangente del ángulo es la segunda componente dividida entre la primera.',
      'El vector es la hipotenusa de un triángulo rectángulo cuyos catetos son sus componentes.',
    ],
    zh: [
      '求方向角的正切',
      '方向角的正切等于第二个分量除以第一个分量。',
      '向量是以两个分量为直角边的直角三角形的斜边。',
    ],
    hi: [
      'दिशा की स्पर्शज्या निकालें',
      'दिशा कोण की स्पर्शज्या के लिए दूसरे घटक को पहले से भाग देते हैं।',
      'सदिश उस समकोण त्रिभुज का कर्ण है जिसकी भुजाएँ उसके घटक हैं।',
    ],
  },
  findDirection: {
    en: [
      'Find the direction angle',
      'The signs of the components show which way the vector points, so the angle is {angle}.',
      'The direction is measured counterclockwise from the positive x-axis.',
    ],
    es: [
      'Halla el ángulo de dirección',
      'Los signos de las componentes indican hacia dónde apunta el vector, así que el ángulo es {angle}.',
      'La dirección se mide en sentido antihorario desde el semieje x positivo.',
    ],
    zh: [
      '求方向角',
      '由分量的符号可知向量的指向，所以方向角是 {angle}。',
      '方向角从 x 轴正方向起按逆时针度量。',
    ],
    hi: [
      'दिशा कोण निकालें',
      'घटकों के चिह्न बताते हैं कि सदिश किस ओर है, इसलिए कोण {angle} है।',
      'दिशा धनात्मक x-अक्ष से वामावर्त मापी जाती है।',
    ],
  },
  divideDotProducts: {
    en: [
      'Divide the dot products',
      'The projection is a multiple of the second vector, and this quotient is the multiplier.',
      'The projection of u onto v is (u · v)/(v · v) times v.',
    ],
    es: [
      'Divide los productos escalares',
      'La proyección es un múltiplo del segundo vector, y este cociente es el multiplicador.',
      'La proyección de u sobre v es (u · v)/(v · v) por v.',
    ],
    zh: [
      '两个数量积相除',
      '投影向量是第二个向量的倍数，这个商就是倍数。',
      'u 在 v 上的投影向量是 (u · v)/(v · v) 乘 v。',
    ],
    hi: [
      'अदिश गुणनफलों का भाग करें',
      'प्रक्षेप दूसरे सदिश का गुणज है, और यह भागफल उसका गुणक है।',
      'v पर u का प्रक्षेप (u · v)/(v · v) गुणा v होता है।',
    ],
  },
  divideByMagnitude: {
    en: [
      'Divide by the magnitude',
      'The scalar projection is the dot product divided by the magnitude of the second vector.',
      'It is the signed length of the shadow that the first vector casts on the second.',
    ],
    es: [
      'Divide entre el módulo',
      'La proyección escalar es el producto escalar dividido entre el módulo del segundo vector.',
      'Es la longitud, con signo, de la sombra del primer vector sobre el segundo.',
    ],
    zh: [
      '除以模',
      '数量投影等于数量积除以第二个向量的模。',
      '它是第一个向量在第二个向量上的影子的长度，带有正负号。',
    ],
    hi: [
      'परिमाण से भाग दें',
      'अदिश प्रक्षेप के लिए अदिश गुणनफल को दूसरे सदिश के परिमाण से भाग देते हैं।',
      'यह दूसरे सदिश पर पहले की छाया की चिह्न सहित लंबाई है।',
    ],
  },
  testOrthogonal: {
    en: [
      'Compare with zero',
      'The dot product is {product}. Two vectors are orthogonal exactly when it is 0.',
      'Orthogonal means perpendicular, and the cosine of a right angle is 0.',
    ],
    es: [
      'Compara con cero',
      'El producto escalar es {product}. Dos vectores son ortogonales solo si vale 0.',
      'Ortogonal significa perpendicular, y el coseno de un ángulo recto es 0.',
    ],
    zh: [
      '与 0 比较',
      '数量积是 {product}。两个向量垂直，当且仅当数量积为 0。',
      '直角的余弦等于 0。',
    ],
    hi: [
      'शून्य से तुलना करें',
      'अदिश गुणनफल {product} है। दो सदिश तभी लंबवत होते हैं जब यह 0 हो।',
      'समकोण की कोज्या 0 होती है।',
    ],
  },
  acceptParallel: {
    en: [
      'Look for a common multiplier',
      'Each component of the first vector is {multiplier} times that of the second, so they are parallel.',
      'Parallel vectors are multiples of each other.',
    ],
    es: [
      'Busca un multiplicador común',
      'Cada componente del primer vector es {multiplier} por la del segundo, así que son paralelos.',
      'Los vectores paralelos son múltiplos uno del otro.',
    ],
    zh: [
      '找共同的倍数',
      '第一个向量的每个分量都是第二个向量对应分量的 {multiplier} 倍，所以它们平行。',
      '平行的向量互为倍数。',
    ],
    hi: [
      'साझा गुणक खोजें',
      'पहले सदिश का हर घटक दूसरे के घटक का {multiplier} गुना है, इसलिए वे समांतर हैं।',
      'समांतर सदिश एक-दूसरे के गुणज होते हैं।',
    ],
  },
  rejectParallel: {
    en: [
      'Look for a common multiplier',
      'No single number turns every component of one vector into that of the other, so they are not parallel.',
      'Parallel vectors are multiples of each other.',
    ],
    es: [
      'Busca un multiplicador común',
      'Ningún número convierte todas las componentes de un vector en las del otro, así que no son paralelos.',
      'Los vectores paralelos son múltiplos uno del otro.',
    ],
    zh: [
      '找共同的倍数',
      '没有一个数能把一个向量的各分量都变成另一个的，所以它们不平行。',
      '平行的向量互为倍数。',
    ],
    hi: [
      'साझा गुणक खोजें',
      'कोई एक संख्या एक सदिश के सभी घटकों को दूसरे के घटकों में नहीं बदलती, इसलिए वे समांतर नहीं हैं।',
      'समांतर सदिश एक-दूसरे के गुणज होते हैं।',
    ],
  },
  halveParallelogram: {
    en: [
      'Take half',
      'The magnitude of the cross product is the area of the parallelogram. The triangle is half of it.',
      'A diagonal cuts a parallelogram into two equal triangles.',
    ],
    es: [
      'Toma la mitad',
      'El módulo del producto vectorial es el área del paralelogramo. El triángulo es la mitad.',
      'Una diagonal divide el paralelogramo en dos triángulos iguales.',
    ],
    zh: [
      '取一半',
      '向量积的模是平行四边形的面积，三角形是它的一半。',
      '对角线把平行四边形分成两个全等的三角形。',
    ],
    hi: [
      'आधा करें',
      'सदिश गुणनफल का परिमाण समांतर चतुर्भुज का क्षेत्रफल है। त्रिभुज उसका आधा है।',
      'विकर्ण समांतर चतुर्भुज को दो बराबर त्रिभुजों में बाँटता है।',
    ],
  },
  takeAbsoluteValue: {
    en: [
      'Take the absolute value',
      'The volume is the absolute value of the determinant whose rows are the three vectors.',
      'The sign of the determinant only depends on the order of the vectors.',
    ],
    es: [
      'Toma el valor absoluto',
      'El volumen es el valor absoluto del determinante cuyas filas son los tres vectores.',
      'El signo del determinante solo depende del orden de los vectores.',
    ],
    zh: [
      '取绝对值',
      '体积等于以三个向量为行的行列式的绝对值。',
      '行列式的符号只与向量的顺序有关。',
    ],
    hi: [
      'निरपेक्ष मान लें',
      'आयतन उस सारणिक का निरपेक्ष मान है जिसकी पंक्तियाँ तीनों सदिश हैं।',
      'सारणिक का चिह्न केवल सदिशों के क्रम पर निर्भर है।',
    ],
  },
  resolveComponents: {
    en: [
      'Use cosine and sine',
      'The first component is the magnitude times the cosine of the angle. The second uses the sine.',
      'The angle is measured counterclockwise from the positive x-axis.',
    ],
    es: [
      'Usa el coseno y el seno',
      'La primera componente es el módulo por el coseno del ángulo. La segunda usa el seno.',
      'El ángulo se mide en sentido antihorario desde el semieje x positivo.',
    ],
    zh: [
      '用余弦和正弦',
      '第一个分量等于模乘角的余弦，第二个分量用正弦。',
      '角从 x 轴正方向起按逆时针度量。',
    ],
    hi: [
      'कोज्या और ज्या लगाएँ',
      'पहला घटक परिमाण और कोण की कोज्या का गुणनफल है। दूसरे में ज्या आती है।',
      'कोण धनात्मक x-अक्ष से वामावर्त मापा जाता है।',
    ],
  },
} satisfies Record<string, RuleText>;

export const VECTOR_RELATION_NAMES = {
  orthogonal: { en: 'Orthogonal', es: 'Ortogonales', zh: '垂直', hi: 'लंबवत' },
  parallel: { en: 'Parallel', es: 'Paralelos', zh: '平行', hi: 'समांतर' },
  neither: {
    en: 'Neither',
    es: 'Ni ortogonales ni paralelos',
    zh: '既不垂直也不平行',
    hi: 'न लंबवत, न समांतर',
  },
} satisfies Record<string, Localized>;
