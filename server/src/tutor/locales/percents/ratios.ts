import type { RuleText } from '../rule-text';

export const RATIO_TEXT = {
  writePartOverWhole: {
    en: [
      'Write the part over the whole',
      'The part goes on top and the whole goes below.',
      'The fraction then says how much of the whole the part is.',
    ],
    es: [
      'Escribe la parte sobre el total',
      'La parte va arriba y el total va abajo.',
      'Así la fracción dice qué porción del total es la parte.',
    ],
    zh: ['写成部分比整体', '部分作分子，整体作分母。', '这个分数表示部分占整体的多少。'],
    hi: [
      'भाग को पूरे के ऊपर लिखें',
      'भाग ऊपर और पूरा नीचे लिखते हैं।',
      'तब भिन्न बताती है कि भाग पूरे का कितना हिस्सा है।',
    ],
  },
  writeFraction: {
    en: [
      'Write the ratio as a fraction',
      'The first number goes on top and the second goes below.',
      'A ratio compares two amounts by division, so the order matters.',
    ],
    es: [
      'Escribe la razón como fracción',
      'El primer número va arriba y el segundo abajo.',
      'Una razón compara dos cantidades dividiendo, así que el orden importa.',
    ],
    zh: ['把比写成分数', '前项作分子，后项作分母。', '比表示两个数相除，顺序不能颠倒。'],
    hi: [
      'अनुपात को भिन्न में लिखें',
      'पहली संख्या ऊपर और दूसरी नीचे आती है।',
      'अनुपात भाग से तुलना करता है, इसलिए क्रम ज़रूरी है।',
    ],
  },
  clearFractions: {
    en: [
      'Make every term a whole number',
      'We multiply every term by {factor} and get {ratio}.',
      'Multiplying all terms by the same number does not change a ratio.',
    ],
    es: [
      'Convierte los términos en enteros',
      'Multiplicamos cada término por {factor} y queda {ratio}.',
      'Multiplicar todos por el mismo número no cambia la razón.',
    ],
    zh: ['化成整数比', '每一项都乘 {factor}，得到 {ratio}。', '各项同乘一个不为 0 的数，比不变。'],
    hi: [
      'हर पद को पूर्ण संख्या बनाएँ',
      'हर पद को {factor} से गुणा करने पर {ratio} मिलता है।',
      'सभी पदों को एक ही संख्या से गुणा करने पर अनुपात नहीं बदलता।',
    ],
  },
  divideTerms: {
    en: [
      'Divide by the greatest common factor',
      'The greatest common factor is {factor}. Dividing every term by it gives {ratio}.',
      'Dividing all terms by the same number does not change a ratio.',
    ],
    es: [
      'Divide entre el máximo común divisor',
      'El máximo común divisor es {factor}. Al dividir cada término queda {ratio}.',
      'Dividir todos entre el mismo número no cambia la razón.',
    ],
    zh: [
      '除以最大公因数',
      '最大公因数是 {factor}，各项都除以它，得到 {ratio}。',
      '各项同除以一个不为 0 的数，比不变。',
    ],
    hi: [
      'महत्तम समापवर्तक से भाग दें',
      'महत्तम समापवर्तक {factor} है। हर पद को इससे भाग देने पर {ratio} मिलता है।',
      'सभी पदों को एक ही संख्या से भाग देने पर अनुपात नहीं बदलता।',
    ],
  },
  confirmSimplest: {
    en: [
      'Look for a common factor',
      'Only 1 divides every term, so {ratio} is in simplest form.',
      'A ratio is in simplest form when its terms are whole numbers with no common factor but 1.',
    ],
    es: [
      'Busca un divisor común',
      'Solo el 1 divide a todos, así que {ratio} ya está simplificada.',
      'Una razón está simplificada si sus términos son enteros sin más divisor común que 1.',
    ],
    zh: [
      '找公因数',
      '各项的公因数只有 1，{ratio} 已是最简比。',
      '各项是整数且公因数只有 1，就是最简整数比。',
    ],
    hi: [
      'सार्व गुणनखंड ढूँढें',
      'सभी पदों को केवल 1 बाँटता है, इसलिए {ratio} सरलतम रूप में है।',
      'पद पूर्ण संख्याएँ हों और सार्व गुणनखंड केवल 1 हो, तो अनुपात सरलतम है।',
    ],
  },
  divideTerm: {
    en: [
      'Divide a term by {divisor}',
      '{fact}.',
      'Dividing both terms by the same number keeps the ratio, and makes one of them 1.',
    ],
    es: [
      'Divide un término entre {divisor}',
      '{fact}.',
      'Dividir ambos términos entre el mismo número conserva la razón y convierte uno de ellos en 1.',
    ],
    zh: ['把一项除以 {divisor}', '{fact}。', '前项和后项同除以一个数，比值不变，其中一项变成 1。'],
    hi: [
      'एक पद को {divisor} से भाग दें',
      '{fact}।',
      'दोनों पदों को एक ही संख्या से भाग देने पर अनुपात नहीं बदलता, और एक पद 1 बन जाता है।',
    ],
  },
  countParts: {
    en: [
      'Count the parts',
      'We add the terms of the ratio to count the equal parts: {fact}.',
      'Think of cutting the total into that many equal pieces.',
    ],
    es: [
      'Cuenta las partes',
      'Sumamos los términos para contar las partes iguales: {fact}.',
      'Imagina que cortas el total en esos trozos iguales.',
    ],
    zh: ['求总份数', '把比的各项相加：{fact}。', '相当于把总量平均分成这么多份。'],
    hi: [
      'हिस्से गिनें',
      'बराबर हिस्से गिनने के लिए पद जोड़ते हैं: {fact}।',
      'सोचो कि कुल को इतने बराबर टुकड़ों में काटा है।',
    ],
  },
  findPartSize: {
    en: [
      'Find one part',
      'We divide the total by the number of parts: {fact}.',
      'Every part has the same size.',
    ],
    es: [
      'Halla una parte',
      'Dividimos el total entre el número de partes: {fact}.',
      'Todas las partes son iguales.',
    ],
    zh: ['求每份是多少', '用总量除以总份数：{fact}。', '每一份都一样多。'],
    hi: ['एक हिस्सा निकालें', 'कुल को हिस्सों की संख्या से भाग देते हैं: {fact}।', 'हर हिस्सा बराबर है।'],
  },
  findShare: {
    en: [
      'Find a share',
      'We multiply its number of parts by the size of one part: {fact}.',
      'Together the shares add up to the total.',
    ],
    es: [
      'Halla una porción',
      'Multiplicamos sus partes por el valor de una: {fact}.',
      'Todas las porciones suman el total.',
    ],
    zh: ['求各部分', '用份数乘每份的量：{fact}。', '各部分加起来等于总量。'],
    hi: [
      'एक भाग निकालें',
      'उसके हिस्सों को एक हिस्से के मान से गुणा करते हैं: {fact}।',
      'सारे भाग मिलकर कुल बनाते हैं।',
    ],
  },
  crossMultiply: {
    en: [
      'Multiply the outer and the inner terms',
      'In a proportion, the product of the outer terms equals the product of the inner terms.',
      'This is cross-multiplying, with each ratio written as a fraction.',
    ],
    es: [
      'Multiplica extremos y medios',
      'En una proporción, el producto de los extremos es igual al de los medios.',
      'Es multiplicar en cruz, con cada razón escrita como fracción.',
    ],
    zh: [
      '内项积等于外项积',
      '在比例里，两个外项的积等于两个内项的积。',
      '把比写成分数，就是交叉相乘。',
    ],
    hi: [
      'बाहरी और मध्य पदों को गुणा करें',
      'समानुपात में बाहरी पदों का गुणनफल मध्य पदों के गुणनफल के बराबर होता है।',
      'अनुपातों को भिन्न में लिखें तो यही वज्र गुणन है।',
    ],
  },
  divideForRate: {
    en: [
      'Divide to find the amount for one',
      'We share {top} equally over {bottom} to see how much goes with just one.',
      'A unit rate has 1 as its second amount, which makes rates easy to compare.',
    ],
    es: [
      'Divide para hallar el valor de uno',
      'Repartimos {top} entre {bottom} para ver cuánto corresponde a uno.',
      'En una tasa unitaria la segunda cantidad es 1, y así es fácil comparar.',
    ],
    zh: [
      '求一份的量',
      '把 {top} 平均分成 {bottom} 份，看一份是多少。',
      '都化成一份的量，就便于比较。',
    ],
    hi: [
      'एक का मान निकालें',
      '{top} को {bottom} में बराबर बाँटकर देखते हैं कि एक के लिए कितना है।',
      'इकाई दर में दूसरी मात्रा 1 होती है, जिससे तुलना आसान होती है।',
    ],
  },
  findCrossProduct: {
    en: [
      'Multiply across the equals sign',
      'We multiply one numerator by the other denominator: {fact}.',
      'Two ratios are equal exactly when their two cross products are equal.',
    ],
    es: [
      'Multiplica en cruz',
      'Multiplicamos un numerador por el otro denominador: {fact}.',
      'Dos razones son iguales solo cuando sus dos productos cruzados son iguales.',
    ],
    zh: ['交叉相乘', '用一个分子乘另一个分母：{fact}。', '两个比相等，当且仅当交叉相乘的积相等。'],
    hi: [
      'वज्र-गुणा करें',
      'एक अंश को दूसरे हर से गुणा करते हैं: {fact}।',
      'दो अनुपात तभी बराबर होते हैं जब उनके दोनों वज्र-गुणनफल बराबर हों।',
    ],
  },
  acceptProportion: {
    en: [
      'Compare the cross products',
      'The cross products are equal, so the two fractions are equal.',
      'Equal fractions are called equivalent, and they form a proportion.',
    ],
    es: [
      'Compara los productos cruzados',
      'Los productos cruzados son iguales, así que las dos fracciones son iguales.',
      'Las fracciones iguales se llaman equivalentes y forman una proporción.',
    ],
    zh: ['比较两个积', '两个积相等，所以这两个分数相等。', '两个相等的比可以组成比例。'],
    hi: [
      'वज्र-गुणनफलों की तुलना करें',
      'वज्र-गुणनफल बराबर हैं, इसलिए दोनों भिन्नें बराबर हैं।',
      'बराबर भिन्नें तुल्य कहलाती हैं और समानुपात बनाती हैं।',
    ],
  },
  rejectProportion: {
    en: [
      'Compare the cross products',
      'The cross products differ, so the two fractions are not equal.',
      'Fractions that are not equal are not equivalent, and they do not form a proportion.',
    ],
    es: [
      'Compara los productos cruzados',
      'Los productos cruzados son distintos, así que las dos fracciones no son iguales.',
      'Las fracciones distintas no son equivalentes ni forman una proporción.',
    ],
    zh: ['比较两个积', '两个积不相等，所以这两个分数不相等。', '两个不相等的比不能组成比例。'],
    hi: [
      'वज्र-गुणनफलों की तुलना करें',
      'वज्र-गुणनफल अलग हैं, इसलिए दोनों भिन्नें बराबर नहीं हैं।',
      'जो भिन्नें बराबर नहीं, वे तुल्य नहीं होतीं और समानुपात नहीं बनातीं।',
    ],
  },
  takePositiveRoot: {
    en: [
      'Take the positive square root',
      'The number x is the positive square root of the product.',
      'A negative number has the same square, but the geometric mean of two positive numbers is positive.',
    ],
    es: [
      'Toma la raíz cuadrada positiva',
      'El número x es la raíz cuadrada positiva del producto.',
      'Un número negativo tiene el mismo cuadrado, pero la media geométrica de dos números positivos es positiva.',
    ],
    zh: [
      '取算术平方根',
      'x 是这个积的算术平方根。',
      '它的相反数也有同样的平方，但两个正数的几何平均数取正值。',
    ],
    hi: [
      'धनात्मक वर्गमूल लें',
      'संख्या x इस गुणनफल का धनात्मक वर्गमूल है।',
      'एक ऋणात्मक संख्या का वर्ग भी यही है, पर दो धनात्मक संख्याओं का गुणोत्तर माध्य धनात्मक होता है।',
    ],
  },
  writeProportion: {
    en: [
      'Write the proportion',
      'Each ratio becomes a fraction, and the two fractions are equal.',
      'Keep the same order in both ratios: the first number of each goes on top.',
    ],
    es: [
      'Escribe la proporción',
      'Cada razón se escribe como fracción, y las dos fracciones son iguales.',
      'Mantén el mismo orden en ambas razones: el primer número de cada una va arriba.',
    ],
    zh: [
      '写出比例',
      '把每个比写成分数，这两个分数相等。',
      '两个比的顺序要一致：前项都写在分子上。',
    ],
    hi: [
      'समानुपात लिखें',
      'हर अनुपात को भिन्न के रूप में लिखते हैं, और दोनों भिन्नें बराबर हैं।',
      'दोनों अनुपातों में क्रम एक-सा रखो: हर अनुपात की पहली संख्या ऊपर जाती है।',
    ],
  },
  pickBetterBuy: {
    en: [
      'Compare the unit prices',
      'The lower price for one unit is {price}, so that is the better buy.',
      'Packages of different sizes can be compared fairly only by what one unit costs.',
    ],
    es: [
      'Compara los precios unitarios',
      'El menor precio por unidad es {price}, así que esa es la mejor compra.',
      'Los paquetes de distinto tamaño solo se comparan bien por lo que cuesta una unidad.',
    ],
    zh: [
      '比较单价',
      '较低的单价是 {price}，所以这种更合算。',
      '大小不同的包装，只有比较单价才公平。',
    ],
    hi: [
      'इकाई मूल्यों की तुलना करें',
      'एक इकाई का कम मूल्य {price} है, इसलिए वही बेहतर खरीद है।',
      'अलग आकार के पैकेटों की सही तुलना एक इकाई के मूल्य से ही होती है।',
    ],
  },
  scaleTerms: {
    en: [
      'Multiply every term by {factor}',
      'We multiply every term by {factor} and get {ratio}.',
      'A ratio stays the same when all of its terms are multiplied by one number.',
    ],
    es: [
      'Multiplica cada término por {factor}',
      'Multiplicamos cada término por {factor} y obtenemos {ratio}.',
      'Una razón no cambia si todos sus términos se multiplican por el mismo número.',
    ],
    zh: [
      '每一项都乘 {factor}',
      '每一项都乘 {factor}，得到 {ratio}。',
      '比的各项同时乘一个相同的数，比值不变。',
    ],
    hi: [
      'हर पद को {factor} से गुणा करें',
      'हर पद को {factor} से गुणा करने पर {ratio} मिलता है।',
      'सभी पदों को एक ही संख्या से गुणा करने पर अनुपात नहीं बदलता।',
    ],
  },
} satisfies Record<string, RuleText>;
