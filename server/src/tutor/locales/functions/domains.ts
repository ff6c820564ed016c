import type { RuleText } from '../rule-text';

export const DOMAIN_TEXT = {
  noRestriction: {
    en: [
      'Look for restrictions',
      'No denominator here can be 0, and no even root or logarithm has a variable inside, so every real number is allowed.',
      'The domain is every input for which the expression has a real value.',
    ],
    es: [
      'Busca restricciones',
      'Ningún denominador puede ser 0 y no hay variables dentro de raíces pares ni de logaritmos, así que sirve cualquier número real.',
      'El dominio son todas las entradas para las que la expresión tiene un valor real.',
    ],
    zh: [
      '看有没有限制',
      '这里没有可能为 0 的分母，也没有含字母的偶次根式或对数，所以可以取任何实数。',
      '定义域是使式子有实数值的所有自变量。',
    ],
    hi: [
      'प्रतिबंध खोजें',
      'यहाँ कोई हर 0 नहीं हो सकता और किसी सम मूल या लघुगणक के अंदर चर नहीं है, इसलिए हर वास्तविक संख्या चलेगी।',
      'प्रांत वे सभी निवेश हैं जिनके लिए व्यंजक का वास्तविक मान होता है।',
    ],
  },
  divisor: {
    en: [
      'Find where a denominator is 0',
      'We cannot divide by 0, so we find the values that make {part} equal to 0.',
      'Each solution must be left out of the domain.',
    ],
    es: [
      'Busca dónde se anula un denominador',
      'No se puede dividir entre 0, así que buscamos los valores que anulan {part}.',
      'Cada solución queda fuera del dominio.',
    ],
    zh: [
      '找出使分母为 0 的值',
      '分母不能为 0，所以先求出使 {part} 等于 0 的值。',
      '每个解都要从定义域中去掉。',
    ],
    hi: [
      'देखें कि हर कहाँ 0 है',
      '0 से भाग नहीं दे सकते, इसलिए वे मान खोजते हैं जिनसे {part} शून्य होता है।',
      'हर हल को प्रांत से बाहर रखना होगा।',
    ],
  },
  radicand: {
    en: [
      'Restrict the radicand',
      'An even root is real only when {part} is not negative.',
      'No real number raised to an even power is negative.',
    ],
    es: [
      'Restringe el radicando',
      'Una raíz par solo es real si {part} no es negativo.',
      'Ningún número real elevado a una potencia par es negativo.',
    ],
    zh: [
      '限制被开方数',
      '只有 {part} 不是负数时，偶次方根才是实数。',
      '实数的偶次方不可能是负数。',
    ],
    hi: [
      'करणीगत पर शर्त लगाएँ',
      'सम मूल तभी वास्तविक है जब {part} ऋणात्मक न हो।',
      'किसी वास्तविक संख्या की सम घात ऋणात्मक नहीं होती।',
    ],
  },
  dividingRadicand: {
    en: [
      'Restrict the radicand',
      'We divide by an even root of {part}, so it must be positive.',
      'A negative radicand has no real even root, and 0 would make the denominator 0.',
    ],
    es: [
      'Restringe el radicando',
      'Dividimos entre una raíz par de {part}, así que debe ser positivo.',
      'Un radicando negativo no tiene raíz par real, y con 0 el denominador sería 0.',
    ],
    zh: [
      '限制被开方数',
      '{part} 的偶次方根在分母上，所以它必须是正数。',
      '负数没有实数偶次方根，等于 0 又会使分母为 0。',
    ],
    hi: [
      'करणीगत पर शर्त लगाएँ',
      'हम {part} के सम मूल से भाग देते हैं, इसलिए इसे धनात्मक होना चाहिए।',
      'ऋणात्मक संख्या का सम मूल वास्तविक नहीं होता, और 0 से हर शून्य हो जाएगा।',
    ],
  },
  logarithm: {
    en: [
      'Restrict the argument',
      'A logarithm exists only when {part} is positive.',
      'A positive base raised to any power is positive.',
    ],
    es: [
      'Restringe el argumento',
      'Un logaritmo solo existe si {part} es positivo.',
      'Una base positiva elevada a cualquier potencia es positiva.',
    ],
    zh: ['限制真数', '只有 {part} 是正数时，对数才有意义。', '正数的任何次幂都是正数。'],
    hi: [
      'लघुगणक की संख्या पर शर्त लगाएँ',
      'लघुगणक तभी होता है जब {part} धनात्मक हो।',
      'धनात्मक आधार की कोई भी घात धनात्मक होती है।',
    ],
  },
  inverseSine: {
    en: [
      'Restrict the argument',
      'A sine or cosine lies from −1 to 1, so {part} must too.',
      'The inverse function starts from a value of the sine or cosine.',
    ],
    es: [
      'Restringe el argumento',
      'Un seno o un coseno va de −1 a 1, así que {part} también.',
      'La función inversa parte de un valor del seno o del coseno.',
    ],
    zh: [
      '限制自变量',
      '正弦和余弦的值在 −1 到 1 之间，所以 {part} 也必须如此。',
      '反三角函数的自变量是正弦或余弦的值。',
    ],
    hi: [
      'निवेश पर शर्त लगाएँ',
      'ज्या और कोज्या −1 से 1 तक होती हैं, इसलिए {part} भी इसी में होना चाहिए।',
      'प्रतिलोम फलन का निवेश ज्या या कोज्या का मान होता है।',
    ],
  },
  joinPieces: {
    en: [
      'Join the conditions',
      'The function is defined wherever one of its conditions holds.',
      'Each rule covers some inputs, and the domain is all of them together.',
    ],
    es: [
      'Une las condiciones',
      'La función está definida donde se cumple alguna de sus condiciones.',
      'Cada regla cubre algunas entradas, y el dominio son todas juntas.',
    ],
    zh: [
      '合并各个条件',
      '只要满足其中一个条件，函数就有定义。',
      '每个式子管一部分自变量，合起来就是定义域。',
    ],
    hi: [
      'शर्तों को मिलाएँ',
      'जहाँ भी कोई एक शर्त पूरी हो, वहाँ फलन परिभाषित है।',
      'हर नियम कुछ निवेशों के लिए है, और वे सब मिलकर प्रांत बनाते हैं।',
    ],
  },
  writeDomain: {
    en: [
      'Write the domain',
      'The inputs that meet every condition make up {intervals}.',
      'A square bracket includes its end, and a parenthesis leaves it out.',
    ],
    es: [
      'Escribe el dominio',
      'Las entradas que cumplen todas las condiciones forman {intervals}.',
      'Un corchete incluye su extremo y un paréntesis lo excluye.',
    ],
    zh: [
      '写出定义域',
      '满足所有条件的自变量组成 {intervals}。',
      '方括号包含端点，圆括号不包含端点。',
    ],
    hi: [
      'प्रांत लिखें',
      'सभी शर्तें पूरी करने वाले निवेश {intervals} बनाते हैं।',
      'बड़ा कोष्ठक सिरे को शामिल करता है और छोटा कोष्ठक उसे छोड़ देता है।',
    ],
  },
  followValues: {
    en: [
      'Follow the values outward',
      'Over the domain, {part} takes the values {intervals}.',
      'Each operation moves, stretches or folds the values that reach it. The last operation gives the range.',
    ],
    es: [
      'Sigue los valores hacia fuera',
      'En el dominio, {part} toma los valores {intervals}.',
      'Cada operación desplaza, estira o pliega los valores que recibe. La última da el rango.',
    ],
    zh: [
      '由内向外看取值',
      '在定义域内，{part} 的取值范围是 {intervals}。',
      '每一步运算都会平移、伸缩或翻折前一步的取值，最后一步得到值域。',
    ],
    hi: [
      'मानों को भीतर से बाहर देखें',
      'प्रांत में {part} के मान {intervals} होते हैं।',
      'हर संक्रिया पिछले मानों को खिसकाती, खींचती या मोड़ती है। अंतिम संक्रिया परिसर देती है।',
    ],
  },
  oddDegreeRange: {
    en: [
      'Look at the ends of the graph',
      'The degree {degree} is odd, so the graph goes down without limit at one end and up at the other.',
      'A polynomial has no gaps, so it takes every value in between.',
    ],
    es: [
      'Mira los extremos de la gráfica',
      'El grado {degree} es impar, así que la gráfica baja sin límite por un extremo y sube por el otro.',
      'Un polinomio no tiene saltos, así que toma todos los valores intermedios.',
    ],
    zh: [
      '看图象的两端',
      '次数 {degree} 是奇数，图象一端无限向下，另一端无限向上。',
      '多项式的图象是连续的，所以能取到中间的每个值。',
    ],
    hi: [
      'आलेख के सिरे देखें',
      'घात {degree} विषम है, इसलिए आलेख एक सिरे पर असीमित नीचे और दूसरे पर ऊपर जाता है।',
      'बहुपद का आलेख टूटता नहीं, इसलिए वह बीच का हर मान लेता है।',
    ],
  },
  completeSquare: {
    en: [
      'Complete the square',
      'We write the quadratic with one square, so that {variable} appears only once.',
      'In the form a(x − h)² + k, the vertex is (h, k).',
    ],
    es: [
      'Completa el cuadrado',
      'Escribimos la cuadrática con un solo cuadrado, para que {variable} aparezca una sola vez.',
      'En la forma a(x − h)² + k, el vértice es (h, k).',
    ],
    zh: [
      '配方',
      '把二次式配成完全平方，让 {variable} 只出现一次。',
      '在 a(x − h)² + k 的形式中，顶点是 (h, k)。',
    ],
    hi: [
      'वर्ग पूरा करें',
      'द्विघात को एक वर्ग के साथ लिखते हैं, ताकि {variable} केवल एक बार आए।',
      'a(x − h)² + k के रूप में शीर्ष (h, k) होता है।',
    ],
  },
  divideOnce: {
    en: [
      'Divide',
      'We write the fraction as a quotient and a remainder, so that {variable} appears only once.',
      'The remainder over the divisor is never 0, so the function never equals the quotient.',
    ],
    es: [
      'Divide',
      'Escribimos la fracción como cociente y resto, para que {variable} aparezca una sola vez.',
      'El resto entre el divisor nunca es 0, así que la función nunca vale el cociente.',
    ],
    zh: [
      '分离常数',
      '把分式写成商加余式的形式，让 {variable} 只出现一次。',
      '余式除以除式不可能是 0，所以函数值不会等于这个商。',
    ],
    hi: [
      'भाग दें',
      'भिन्न को भागफल और शेषफल के रूप में लिखते हैं, ताकि {variable} केवल एक बार आए।',
      'शेषफल बटा भाजक कभी 0 नहीं होता, इसलिए फलन कभी भागफल के बराबर नहीं होता।',
    ],
  },
} satisfies Record<string, RuleText>;
