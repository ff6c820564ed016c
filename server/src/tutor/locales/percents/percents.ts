import type { RuleText } from '../rule-text';

export const PERCENT_TEXT = {
  setUpProportion: {
    en: [
      'Write the percent proportion',
      'The part is to the whole as the percent is to 100. We call the unknown n.',
      'The whole is the number after "of". Percent means out of 100.',
    ],
    es: [
      'Escribe la proporción del porcentaje',
      'La parte es al total como el porcentaje es a 100. Llamamos n a la incógnita.',
      'El total es el número que sigue a «de». Por ciento significa de cada 100.',
    ],
    zh: [
      '列出百分数的比例式',
      '部分比整体，等于百分号前的数比 100。设未知数为 n。',
      '百分数表示每 100 份中占多少份。',
    ],
    hi: [
      'प्रतिशत का समानुपात लिखें',
      'भाग और पूर्ण का अनुपात वही है जो प्रतिशत और 100 का। अज्ञात को n मानते हैं।',
      'प्रतिशत का अर्थ है हर 100 में से।',
    ],
  },
  solveProportion: {
    en: [
      'Cross-multiply and divide',
      'The cross products are equal, so n is {expression}.',
      'Multiply the two known numbers that lie diagonally opposite, then divide by the number opposite n.',
    ],
    es: [
      'Multiplica en cruz y divide',
      'Los productos cruzados son iguales, así que n es {expression}.',
      'Multiplica los dos números conocidos que están en diagonal y divide entre el número opuesto a n.',
    ],
    zh: [
      '交叉相乘再相除',
      '交叉相乘的积相等，所以 n 是 {expression}。',
      '把对角上的两个已知数相乘，再除以 n 对角上的数。',
    ],
    hi: [
      'वज्र-गुणा करके भाग दें',
      'वज्र-गुणनफल बराबर होते हैं, इसलिए n का मान {expression} है।',
      'तिरछे आमने-सामने की दोनों ज्ञात संख्याओं को गुणा करें, फिर n के सामने वाली संख्या से भाग दें।',
    ],
  },
  setUpPart: {
    en: [
      'Multiply the percent by the whole',
      'The whole is {whole}, and we want {percent} of it. "Of" means multiply.',
      'The full bar is 100%. The part equals the percent times the whole.',
    ],
    es: [
      'Multiplica el porcentaje por el total',
      'El total es {whole} y queremos el {percent}. «De» significa multiplicar.',
      'La barra entera es el 100%. La parte es el porcentaje por el total.',
    ],
    zh: [
      '用总量乘百分数',
      '总量是 {whole}，求它的 {percent}，用乘法。',
      '整条是 100%。部分等于总量乘百分数。',
    ],
    hi: [
      'प्रतिशत को कुल से गुणा करें',
      'कुल {whole} है और हमें इसका {percent} चाहिए। "का" यानी गुणा।',
      'पूरी पट्टी 100% है। हिस्सा बराबर प्रतिशत गुणा कुल।',
    ],
  },
  setUpPercent: {
    en: [
      'Divide the part by the whole',
      'We compare {part} with {whole}, which stands for 100%. So {whole} goes on the bottom.',
      'The fraction tells what share of the whole we have. Then we write that share out of 100.',
    ],
    es: [
      'Divide la parte entre el total',
      'Comparamos {part} con {whole}, que es el 100%. Por eso {whole} va abajo.',
      'La fracción dice qué parte del total tenemos. Luego la escribimos sobre 100.',
    ],
    zh: [
      '用部分除以总量',
      '把 {part} 和 {whole} 比，{whole} 是 100%，作分母。',
      '先求占几分之几，再化成百分数。',
    ],
    hi: [
      'हिस्से को कुल से भाग दें',
      '{part} की तुलना {whole} से करते हैं, जो 100% है। इसलिए {whole} नीचे आता है।',
      'भिन्न बताती है कि कुल का कितना हिस्सा है। फिर उसे सौ में से लिखते हैं।',
    ],
  },
  setUpWhole: {
    en: [
      'Divide the part by the percent',
      '{percent} times the whole makes {part}. To undo the multiplying, we divide {part} by {percent}.',
      'We know the shaded part of the bar, and we want the full bar.',
    ],
    es: [
      'Divide la parte entre el porcentaje',
      'El {percent} del total es {part}. Para deshacer el producto, dividimos {part} entre {percent}.',
      'Conocemos la parte sombreada y buscamos la barra entera.',
    ],
    zh: [
      '用部分除以百分数',
      '总量的 {percent} 是 {part}，所以用 {part} 除以 {percent}。',
      '已知涂色部分，求整条是多少。',
    ],
    hi: [
      'हिस्से को प्रतिशत से भाग दें',
      'कुल का {percent} बराबर {part} है। इसलिए {part} को {percent} से भाग देते हैं।',
      'रंगा हिस्सा पता है और पूरी पट्टी चाहिए।',
    ],
  },
  addChange: {
    en: [
      'Add the increase',
      'The amount goes up by {change}, so we add that to {whole}.',
      'The new amount is the original amount plus the increase.',
    ],
    es: [
      'Suma el aumento',
      'La cantidad sube {change}, así que lo sumamos a {whole}.',
      'La cantidad nueva es la original más el aumento.',
    ],
    zh: [
      '加上增加的部分',
      '增加了 {change}，把它加到 {whole} 上。',
      '现在的量等于原来的量加增加的量。',
    ],
    hi: [
      'वृद्धि जोड़ें',
      'मात्रा {change} बढ़ती है, इसलिए इसे {whole} में जोड़ते हैं।',
      'नई मात्रा बराबर मूल मात्रा जमा वृद्धि।',
    ],
  },
  subtractChange: {
    en: [
      'Subtract the decrease',
      'The amount goes down by {change}, so we take that from {whole}.',
      'The new amount is the original amount minus the decrease.',
    ],
    es: [
      'Resta la disminución',
      'La cantidad baja {change}, así que lo restamos de {whole}.',
      'La cantidad nueva es la original menos la disminución.',
    ],
    zh: [
      '减去减少的部分',
      '减少了 {change}，从 {whole} 里减去它。',
      '现在的量等于原来的量减减少的量。',
    ],
    hi: [
      'कमी घटाएँ',
      'मात्रा {change} घटती है, इसलिए इसे {whole} में से घटाते हैं।',
      'नई मात्रा बराबर मूल मात्रा घटा कमी।',
    ],
  },
  findChange: {
    en: [
      'Find the amount of change',
      'The amount went from {original} to {final}. We subtract to see how much it changed.',
      'A percent change always compares the change with the original amount.',
    ],
    es: [
      'Halla cuánto cambió',
      'La cantidad pasó de {original} a {final}. Restamos para ver el cambio.',
      'El cambio porcentual siempre se compara con la cantidad original.',
    ],
    zh: [
      '求变化量',
      '从 {original} 变成 {final}，先用减法求变化了多少。',
      '变化的百分比总是和原来的量比。',
    ],
    hi: [
      'बदलाव निकालें',
      'मात्रा {original} से {final} हुई। घटाकर देखते हैं कि कितना बदला।',
      'प्रतिशत परिवर्तन की तुलना हमेशा मूल मात्रा से होती है।',
    ],
  },
  findFinalPercent: {
    en: [
      'Find the percent after the change',
      'The original is 100%. We apply the change to that: {fact}.',
      'The percent of change always refers to the original amount.',
    ],
    es: [
      'Halla el porcentaje tras el cambio',
      'La cantidad original es el 100%. Le aplicamos el cambio: {fact}.',
      'El porcentaje de cambio siempre se refiere a la cantidad original.',
    ],
    zh: [
      '求变化后的百分数',
      '原来的数是 100%，算上变化：{fact}。',
      '增加或减少的百分数总是以原来的数为单位“1”。',
    ],
    hi: [
      'बदलाव के बाद का प्रतिशत निकालें',
      'मूल राशि 100% है। उस पर बदलाव लगाते हैं: {fact}।',
      'बदलाव का प्रतिशत हमेशा मूल राशि पर होता है।',
    ],
  },
} satisfies Record<string, RuleText>;
