import type { RuleText } from '../rule-text';

export const FRACTION_TEXT = {
  divideFraction: {
    en: [
      'Divide {numerator} by {denominator}',
      'The fraction bar means divide. {numerator} ÷ {denominator} is {result}.',
      'The top number divides evenly by the bottom number, so this fraction is really a whole number.',
    ],
    es: [
      'Divide {numerator} entre {denominator}',
      'La raya de fracción significa dividir. {numerator} ÷ {denominator} es {result}.',
      'El número de arriba se divide exactamente entre el de abajo, así que esta fracción es un número entero.',
    ],
    zh: [
      '计算 {numerator} 除以 {denominator}',
      '分数线表示除法，{numerator} ÷ {denominator} 得 {result}。',
      '分子能被分母整除，所以这个分数其实是一个整数。',
    ],
    hi: [
      '{numerator} को {denominator} से भाग दें',
      'भिन्न की रेखा का मतलब भाग है। {numerator} ÷ {denominator} होता है {result}।',
      'अंश में हर का भाग पूरा जाता है, इसलिए यह भिन्न असल में पूर्ण संख्या है।',
    ],
  },
  divideByCommonFactor: {
    en: [
      'Divide top and bottom by {factor}',
      '{factor} is the biggest number that goes into both {numerator} and {denominator}, so we divide both by it.',
      'Dividing the top and bottom by the same number groups small pieces into bigger ones. The amount stays the same.',
    ],
    es: [
      'Divide arriba y abajo entre {factor}',
      '{factor} es el mayor número que divide a {numerator} y a {denominator}, así que dividimos los dos entre él.',
      'Dividir arriba y abajo entre el mismo número junta partes pequeñas en partes más grandes. La cantidad no cambia.',
    ],
    zh: [
      '分子分母同除以 {factor}',
      '{numerator} 和 {denominator} 的最大公因数是 {factor}，所以都除以它。',
      '分子和分母同时除以同一个数，就是把小份合成大份，分数的大小不变。',
    ],
    hi: [
      'अंश और हर को {factor} से भाग दें',
      '{numerator} और {denominator} दोनों को बाँटने वाली सबसे बड़ी संख्या {factor} है, इसलिए दोनों को इससे भाग देते हैं।',
      'अंश और हर को एक ही संख्या से भाग देने पर छोटे टुकड़े मिलकर बड़े बनते हैं। मात्रा वही रहती है।',
    ],
  },
  writeLowestTerms: {
    en: [
      'Write it in lowest terms',
      'The top becomes {top} and the bottom becomes {bottom}. So we have {result}.',
      '{top} and {bottom} share no factor except 1, so the fraction cannot be made any simpler.',
    ],
    es: [
      'Escríbela en su mínima expresión',
      'Arriba queda {top} y abajo queda {bottom}. Así tenemos {result}.',
      '{top} y {bottom} no tienen más factor común que 1, así que la fracción ya no se puede simplificar.',
    ],
    zh: [
      '写成最简分数',
      '分子变成 {top}，分母变成 {bottom}，得到 {result}。',
      '{top} 和 {bottom} 只有公因数 1，所以不能再约分了。',
    ],
    hi: [
      'सरलतम रूप में लिखें',
      'अंश {top} और हर {bottom} हो जाता है। इस तरह {result} मिलता है।',
      '{top} और {bottom} में 1 के सिवा कोई साझा गुणनखंड नहीं है, इसलिए भिन्न और सरल नहीं हो सकती।',
    ],
  },
  confirmLowestTerms: {
    en: [
      'Already in lowest terms',
      'Only 1 goes into both {numerator} and {denominator}, so this fraction is as simple as it can be.',
      'We simplify by dividing the top and bottom by a factor they share. Here there is none to divide by.',
    ],
    es: [
      'Ya está simplificada',
      'Solo el 1 divide a {numerator} y a {denominator}, así que la fracción ya está en su mínima expresión.',
      'Para simplificar dividimos arriba y abajo entre un factor común. Aquí no hay ninguno.',
    ],
    zh: [
      '已经是最简分数',
      '{numerator} 和 {denominator} 只有公因数 1，所以它已经是最简分数。',
      '约分要用分子和分母的公因数去除，这里没有可用的公因数。',
    ],
    hi: [
      'पहले से सरलतम रूप में है',
      '{numerator} और {denominator} दोनों को केवल 1 बाँटता है, इसलिए यह भिन्न सरलतम रूप में है।',
      'सरल करने के लिए अंश और हर को साझा गुणनखंड से भाग देते हैं। यहाँ ऐसा कोई नहीं है।',
    ],
  },
  splitWholes: {
    en: [
      'Cut the wholes into parts',
      "Let's make {mixed} one fraction. Each whole has {denominator} parts, so we take {whole} × {denominator} parts and {numerator} more.",
      'A mixed number is wholes plus a fraction. When everything is counted in parts of the same size, it is easier to calculate with.',
    ],
    es: [
      'Parte los enteros',
      'Escribamos {mixed} como una sola fracción. Cada entero tiene {denominator} partes: tomamos {whole} × {denominator} partes y {numerator} más.',
      'Un número mixto son enteros más una fracción. Si contamos todo en partes del mismo tamaño, es más fácil calcular.',
    ],
    zh: [
      '把整数部分分成小份',
      '把 {mixed} 化成假分数。每个 1 有 {denominator} 份，所以是 {whole} × {denominator} 份再加 {numerator} 份。',
      '带分数是整数加上分数。全部用同样大小的份来数，计算就方便了。',
    ],
    hi: [
      'पूर्णों को हिस्सों में बाँटें',
      '{mixed} को एक भिन्न बनाते हैं। हर पूर्ण में {denominator} हिस्से हैं, इसलिए {whole} × {denominator} हिस्से और {numerator} और लेते हैं।',
      'मिश्रित संख्या में पूर्ण और एक भिन्न होती है। सब कुछ बराबर हिस्सों में गिनने से हिसाब आसान होता है।',
    ],
  },
  countParts: {
    en: [
      'Count the parts',
      '{partCount} parts and {numerator} more make {total}. So {mixed} is {result}.',
      'The bottom number stays {denominator}, because the size of each part has not changed.',
    ],
    es: [
      'Cuenta las partes',
      '{partCount} partes y {numerator} más son {total}. Así que {mixed} es {result}.',
      'Abajo sigue el {denominator}, porque el tamaño de cada parte no ha cambiado.',
    ],
    zh: [
      '数一数有几份',
      '{partCount} 份再加 {numerator} 份是 {total} 份，所以 {mixed} 就是 {result}。',
      '分母还是 {denominator}，因为每一份的大小没有变。',
    ],
    hi: [
      'हिस्से गिनें',
      '{partCount} और {numerator} मिलकर {total} हिस्से हुए। इसलिए {mixed} बराबर {result} है।',
      'हर {denominator} ही रहता है, क्योंकि हिस्सों का आकार नहीं बदला।',
    ],
  },
  writeMixedNumber: {
    en: [
      'Write it as a mixed number',
      '{numerator} ÷ {denominator} is {whole} with {remainder} left over. So we have {result}.',
      'Every {denominator} parts make one whole. The parts left over stay as a fraction.',
    ],
    es: [
      'Escríbelo como número mixto',
      '{numerator} ÷ {denominator} es {whole} y el resto es {remainder}. Así tenemos {result}.',
      'Cada {denominator} partes forman un entero. Las partes que sobran quedan como fracción.',
    ],
    zh: [
      '化成带分数',
      '{numerator} ÷ {denominator} 商 {whole} 余 {remainder}，所以是 {result}。',
      '每 {denominator} 份合成一个 1，剩下的份数写成分数。',
    ],
    hi: [
      'मिश्रित संख्या में लिखें',
      '{numerator} ÷ {denominator} में भागफल {whole} और शेष {remainder} है। इसलिए {result} मिलता है।',
      'हर {denominator} हिस्सों से एक पूर्ण बनता है। बचे हिस्से भिन्न में रहते हैं।',
    ],
  },
  convertDecimal: {
    en: [
      'Write {decimal} as a fraction',
      'The last digit of {decimal} counts parts out of {denominator}, so it is {result}.',
      'One digit after the point means tenths, two mean hundredths, and so on. The digits go on top, without the point.',
    ],
    es: [
      'Escribe {decimal} como fracción',
      'La última cifra de {decimal} cuenta partes de {denominator}, así que es {result}.',
      'Una cifra después del punto son décimas, dos son centésimas, y así sigue. Las cifras van arriba, sin el punto.',
    ],
    zh: [
      '把 {decimal} 化成分数',
      '{decimal} 的最后一位表示把 1 分成 {denominator} 份，所以它是 {result}。',
      '一位小数是十分之几，两位小数是百分之几。去掉小数点后的数就是分子。',
    ],
    hi: [
      '{decimal} को भिन्न में लिखें',
      '{decimal} का आख़िरी अंक {denominator} में से हिस्से गिनता है, इसलिए यह {result} है।',
      'बिंदु के बाद एक अंक यानी दशांश, दो अंक यानी शतांश। बिंदु हटाकर अंकों को ऊपर लिखते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
