import type { RuleText } from '../rule-text';

export const TRIGONOMETRIC_TEXT = {
  halfAngleIdentity: {
    en: [
      'Lower the power',
      'We trade each square for a cosine of twice the angle.',
      'sin²x = (1 − cos 2x)/2 and cos²x = (1 + cos 2x)/2.',
    ],
    es: [
      'Baja el exponente',
      'Cambiamos cada cuadrado por un coseno del ángulo doble.',
      'Usamos sin²x = (1 − cos 2x)/2 y cos²x = (1 + cos 2x)/2.',
    ],
    zh: [
      '降幂',
      '把每个平方换成二倍角的余弦。',
      '降幂公式：sin²x = (1 − cos 2x)/2，cos²x = (1 + cos 2x)/2。',
    ],
    hi: [
      'घात कम करें',
      'हर वर्ग को दुगुने कोण के cos में बदलते हैं।',
      'sin²x = (1 − cos 2x)/2 और cos²x = (1 + cos 2x)/2।',
    ],
  },
  productToSum: {
    en: [
      'Turn the product into a sum',
      'The angles differ, so we use a product-to-sum identity.',
      'For example, 2 sin A cos B = sin(A + B) + sin(A − B). A sum can be integrated term by term.',
    ],
    es: [
      'Convierte el producto en suma',
      'Los ángulos son distintos, así que pasamos de producto a suma.',
      'Por ejemplo, 2 sin A cos B = sin(A + B) + sin(A − B). Una suma se integra término a término.',
    ],
    zh: [
      '积化和差',
      '两个角不同，所以用积化和差公式。',
      '例如 2 sin A cos B = sin(A + B) + sin(A − B)，化成和就能逐项积分。',
    ],
    hi: [
      'गुणनफल को योग बनाएँ',
      'कोण अलग हैं, इसलिए गुणनफल को योग में बदलते हैं।',
      'जैसे 2 sin A cos B = sin(A + B) + sin(A − B)। योग का समाकलन पद-दर-पद हो जाता है।',
    ],
  },
  useSineAndCosine: {
    en: [
      'Use only sine and cosine',
      'We write the other functions with sine and cosine, and simplify.',
      'Tangent is sine over cosine. Secant, cosecant and cotangent are the reciprocals of cosine, sine and tangent.',
    ],
    es: [
      'Usa solo seno y coseno',
      'Escribimos las demás funciones con seno y coseno, y simplificamos.',
      'La tangente es seno entre coseno. Secante, cosecante y cotangente son las recíprocas de coseno, seno y tangente.',
    ],
    zh: [
      '化成正弦和余弦',
      '把其他三角函数都用正弦、余弦表示，再化简。',
      '正切是正弦比余弦。正割、余割、余切分别是余弦、正弦、正切的倒数。',
    ],
    hi: [
      'केवल sin और cos में लिखें',
      'बाकी फलनों को sin और cos में लिखकर सरल करते हैं।',
      'tan, sin बटा cos है। sec, csc और cot क्रमशः cos, sin और tan के व्युत्क्रम हैं।',
    ],
  },
  pythagoreanIdentity: {
    en: [
      'Use a Pythagorean identity',
      'We use {identity}, to get something we can integrate.',
      'The identity trades a square for the square of its partner function. A factor that we keep aside can serve as the derivative in a substitution.',
    ],
    es: [
      'Usa una identidad pitagórica',
      'Usamos {identity} para obtener algo que sepamos integrar.',
      'La identidad cambia un cuadrado por el de la función compañera. Un factor que dejamos aparte puede servir de derivada en una sustitución.',
    ],
    zh: [
      '利用平方关系',
      '利用 {identity}，把式子化成能积分的形式。',
      '平方关系把一个函数的平方换成另一个函数的平方。留出的因式可以在换元时充当导数。',
    ],
    hi: [
      'वर्ग सर्वसमिका लगाएँ',
      'हम {identity} का उपयोग करते हैं, ताकि समाकलन हो सके।',
      'यह सर्वसमिका एक वर्ग को साथी फलन के वर्ग में बदलती है। अलग रखा गुणनखंड प्रतिस्थापन में अवकलज का काम करता है।',
    ],
  },
  doubleAngleIdentity: {
    en: [
      'Use a double-angle identity',
      'We rewrite the double angle, so that the functions have the same angle.',
      'sin 2x = 2 sin x cos x and cos 2x = 2cos²x − 1.',
    ],
    es: [
      'Usa el ángulo doble',
      'Reescribimos el ángulo doble para que las funciones tengan el mismo ángulo.',
      'sin 2x = 2 sin x cos x y cos 2x = 2cos²x − 1.',
    ],
    zh: [
      '利用二倍角公式',
      '把二倍角展开，使各个函数的角相同。',
      '二倍角公式是 sin 2x = 2 sin x cos x 和 cos 2x = 2cos²x − 1。',
    ],
    hi: [
      'द्विकोण सूत्र लगाएँ',
      'हम दुगुने कोण को खोलते हैं, ताकि फलनों का कोण एक ही हो।',
      'sin 2x = 2 sin x cos x और cos 2x = 2cos²x − 1।',
    ],
  },
  simplifyRatios: {
    en: [
      'Simplify the ratios',
      'We use the reciprocal and quotient identities to get a form that we can integrate.',
      'Tangent is sine over cosine. Secant, cosecant and cotangent are the reciprocals of cosine, sine and tangent.',
    ],
    es: [
      'Simplifica las razones',
      'Usamos las identidades recíprocas y de cociente para obtener una forma que sepamos integrar.',
      'La tangente es seno entre coseno. Secante, cosecante y cotangente son los recíprocos de coseno, seno y tangente.',
    ],
    zh: [
      '化简三角函数',
      '利用倒数关系和商数关系，化成能积分的形式。',
      '正切等于正弦除以余弦。正割、余割、余切分别是余弦、正弦、正切的倒数。',
    ],
    hi: [
      'अनुपातों को सरल करें',
      'व्युत्क्रम और भागफल सर्वसमिकाओं से हम ऐसा रूप पाते हैं जिसका समाकलन हो सके।',
      'tan, sin और cos का भागफल है। sec, csc और cot क्रमशः cos, sin और tan के व्युत्क्रम हैं।',
    ],
  },
  multiplyByConjugate: {
    en: [
      'Multiply by the conjugate',
      'We multiply the top and the bottom by {conjugate}. By a Pythagorean identity, the bottom becomes {denominator}.',
      'With a single term in the denominator, the fraction splits into terms that we can integrate.',
    ],
    es: [
      'Multiplica por el conjugado',
      'Multiplicamos arriba y abajo por {conjugate}. Por una identidad pitagórica, el denominador queda {denominator}.',
      'Con un solo término en el denominador, la fracción se separa en términos que sabemos integrar.',
    ],
    zh: [
      '乘以共轭式',
      '分子分母同乘 {conjugate}。由平方关系，分母变成 {denominator}。',
      '分母只剩一项后，分式就能拆成可以积分的几项。',
    ],
    hi: [
      'संयुग्मी से गुणा करें',
      'अंश और हर को {conjugate} से गुणा करते हैं। वर्ग सर्वसमिका से हर {denominator} बन जाता है।',
      'हर में एक ही पद हो तो भिन्न ऐसे पदों में बँट जाती है जिनका समाकलन हो सकता है।',
    ],
  },
  reductionFormula: {
    en: [
      'Use the reduction formula',
      'The reduction formula lowers the power in the integral from {power} to {lowered}.',
      'The formula comes from integrating by parts, using a Pythagorean identity, and solving for the integral that comes back.',
    ],
    es: [
      'Usa la fórmula de reducción',
      'La fórmula de reducción baja la potencia de la integral de {power} a {lowered}.',
      'La fórmula sale de integrar por partes, usar una identidad pitagórica y despejar la integral que reaparece.',
    ],
    zh: [
      '利用递推公式',
      '递推公式把积分中的次数从 {power} 降到 {lowered}。',
      '先分部积分，再用平方关系，解出重新出现的积分，就得到这个公式。',
    ],
    hi: [
      'लघुकरण सूत्र लगाएँ',
      'लघुकरण सूत्र समाकल में घात को {power} से घटाकर {lowered} कर देता है।',
      'खंडशः समाकलन करके, वर्ग सर्वसमिका लगाकर और लौटे हुए समाकल के लिए हल करके यह सूत्र मिलता है।',
    ],
  },
  useExponentials: {
    en: [
      'Write it with exponentials',
      'We replace each hyperbolic function with its definition.',
      'cosh x is half the sum of e^x and e^(−x), and sinh x is half their difference.',
    ],
    es: [
      'Escríbelo con exponenciales',
      'Cambiamos cada función hiperbólica por su definición.',
      'cosh x es la mitad de la suma de e^x y e^(−x), y sinh x es la mitad de su diferencia.',
    ],
    zh: [
      '化成指数函数',
      '把每个双曲函数换成它的定义式。',
      'cosh x 是 e^x 与 e^(−x) 之和的一半，sinh x 是它们之差的一半。',
    ],
    hi: [
      'चरघातांकी रूप में लिखें',
      'हर अतिपरवलयिक फलन की जगह उसकी परिभाषा रखते हैं।',
      'e^x और e^(−x) के योग का आधा cosh x है, और उनके अंतर का आधा sinh x है।',
    ],
  },
  chooseTrigonometricSubstitution: {
    en: [
      'Choose a trigonometric substitution',
      'Let {variable} = {value}. By a Pythagorean identity, {radical} becomes {root}.',
      'Use a sine for a² − u², a tangent for a² + u² and a secant for u² − a². We take a as positive, and the angle in a range where the root is too.',
    ],
    es: [
      'Elige una sustitución trigonométrica',
      'Sea {variable} = {value}. Por una identidad pitagórica, {radical} se convierte en {root}.',
      'Usa seno para a² − u², tangente para a² + u² y secante para u² − a². Tomamos a positivo, y el ángulo donde la raíz también lo es.',
    ],
    zh: [
      '选择三角代换',
      '令 {variable} = {value}。由平方关系，{radical} 变成 {root}。',
      'a² − u² 用正弦，a² + u² 用正切，u² − a² 用正割。取 a 为正，角的范围也要使根式为正。',
    ],
    hi: [
      'त्रिकोणमितीय प्रतिस्थापन चुनें',
      'मान लें {variable} = {value}। वर्ग सर्वसमिका से {radical} बदलकर {root} हो जाता है।',
      'a² − u² के लिए sin, a² + u² के लिए tan और u² − a² के लिए sec लें। हम a को धनात्मक लेते हैं, और कोण ऐसा कि मूल भी धनात्मक रहे।',
    ],
  },
  readTriangle: {
    en: [
      'Go back to {variable}',
      'The substitution gives the angle {name} the sine {sine} and the cosine {cosine}. We use them to write everything in {variable}.',
      'Draw a right triangle with two sides from the substitution, and the root as the third. For a double angle, use sin 2x = 2 sin x cos x first. A constant factor inside a logarithm only changes the constant of integration.',
    ],
    es: [
      'Vuelve a {variable}',
      'Por la sustitución, el ángulo {name} tiene seno {sine} y coseno {cosine}. Con ellos escribimos todo en {variable}.',
      'Dibuja un triángulo rectángulo con dos lados de la sustitución y la raíz como tercero. Para un ángulo doble, usa antes sin 2x = 2 sin x cos x. Un factor constante dentro de un logaritmo solo cambia la constante de integración.',
    ],
    zh: [
      '换回 {variable}',
      '由代换可知，角 {name} 的正弦是 {sine}，余弦是 {cosine}。用它们把结果写成 {variable} 的式子。',
      '画一个直角三角形，两条边来自代换，第三条边是根式。遇到二倍角，先用 sin 2x = 2 sin x cos x。对数里的常数因子可以并入积分常数。',
    ],
    hi: [
      '{variable} पर लौटें',
      'प्रतिस्थापन से कोण {name} की ज्या {sine} और कोज्या {cosine} है। इनसे हम सब कुछ {variable} में लिखते हैं।',
      'समकोण त्रिभुज बनाएँ जिसकी दो भुजाएँ प्रतिस्थापन से मिलें और तीसरी मूल हो। दुगुने कोण के लिए पहले sin 2x = 2 sin x cos x लगाएँ। लघुगणक के भीतर का अचर गुणक केवल समाकलन अचर को बदलता है।',
    ],
  },
  chooseTangent: {
    en: [
      'Substitute a tangent',
      'Let {name} = {inner}. Then the sine is {sine} and the cosine is {cosine}.',
      'This substitution turns the fraction of sines and cosines into a fraction of polynomials.',
    ],
    es: [
      'Sustituye una tangente',
      'Sea {name} = {inner}. Entonces el seno es {sine} y el coseno es {cosine}.',
      'Esta sustitución convierte la fracción de senos y cosenos en una fracción de polinomios.',
    ],
    zh: [
      '用正切换元',
      '令 {name} = {inner}，则正弦是 {sine}，余弦是 {cosine}。',
      '这个代换能把正弦、余弦组成的分式化成有理函数。',
    ],
    hi: [
      'स्पर्शज्या का प्रतिस्थापन करें',
      'मान लें {name} = {inner}। तब ज्या {sine} और कोज्या {cosine} है।',
      'यह प्रतिस्थापन sin और cos की इस भिन्न को बहुपदों की भिन्न में बदल देता है।',
    ],
  },
  mergeSineAndCosine: {
    en: [
      'Join the sine and the cosine',
      'A sine times the cosine of the same angle is half the sine of twice that angle.',
      'This is the identity sin 2x = 2 sin x cos x, read backwards.',
    ],
    es: [
      'Une el seno y el coseno',
      'Un seno por el coseno del mismo ángulo es la mitad del seno del ángulo doble.',
      'Es la identidad sin 2x = 2 sin x cos x, leída al revés.',
    ],
    zh: [
      '合并正弦和余弦',
      '同一个角的正弦乘余弦，等于二倍角正弦的一半。',
      '这是把 sin 2x = 2 sin x cos x 反过来用。',
    ],
    hi: [
      'ज्या और कोज्या को मिलाएँ',
      'एक ही कोण की ज्या और कोज्या का गुणनफल, दुगुने कोण की ज्या का आधा होता है।',
      'यह सर्वसमिका sin 2x = 2 sin x cos x का उलटा प्रयोग है।',
    ],
  },
  collapseSum: {
    en: [
      'Simplify with an identity',
      'With the Pythagorean identity, the integrand cancels down to a single term.',
      'In sines and cosines, the squares of one angle add up to 1.',
    ],
    es: [
      'Simplifica con una identidad',
      'Con la identidad pitagórica, el integrando se reduce a un solo término.',
      'En senos y cosenos, los cuadrados de un mismo ángulo suman 1.',
    ],
    zh: [
      '用恒等式化简',
      '利用平方关系，被积函数可以化简为一项。',
      '化为正弦和余弦后，同一个角的这两个平方之和是 1。',
    ],
    hi: [
      'सर्वसमिका से सरल करें',
      'पाइथागोरस सर्वसमिका से समाकल्य घटकर एक ही पद रह जाता है।',
      'ज्या और कोज्या में लिखने पर एक ही कोण के वर्गों का योग 1 होता है।',
    ],
  },
} satisfies Record<string, RuleText>;
