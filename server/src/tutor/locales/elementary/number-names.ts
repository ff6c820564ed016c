import type { RuleText } from '../rule-text';

export const NUMBER_NAME_TEXT = {
  splitPeriods: {
    en: [
      'Split the number into groups',
      'We split the digits into groups, starting from the ones place.',
      'Each group is read like a small number, followed by the name of the group.',
    ],
    es: [
      'Separa el número en grupos',
      'Separamos las cifras en grupos, empezando por las unidades.',
      'Cada grupo se lee como un número pequeño, seguido del nombre del grupo.',
    ],
    zh: ['给数分级', '从个位起，把各位数字分级。', '每一级都像小的数那样读，再加上这一级的名称。'],
    hi: [
      'संख्या को समूहों में बाँटें',
      'इकाई के स्थान से शुरू करके अंकों को समूहों में बाँटते हैं।',
      'हर समूह को छोटी संख्या की तरह पढ़कर उस समूह का नाम बोलते हैं।',
    ],
  },
  namePart: {
    en: [
      'Read {part}',
      'We read {part} as "{name}".',
      'Read from left to right. A zero only holds a place.',
    ],
    es: [
      'Lee {part}',
      '{part} se lee «{name}».',
      'Se lee de izquierda a derecha. Un cero solo ocupa un lugar.',
    ],
    zh: ['读出 {part}', '{part} 读作“{name}”。', '从左往右读。0 只起占位的作用。'],
    hi: ['{part} पढ़ें', '{part} को "{name}" पढ़ते हैं।', 'बाएँ से दाएँ पढ़ो। शून्य केवल स्थान भरता है।'],
  },
  findLastPlace: {
    en: [
      'Find the last decimal place',
      'The last digit is in the {place} place.',
      'The place of the last digit tells how small the parts after the point are.',
    ],
    es: [
      'Busca la última posición decimal',
      'La última cifra está en el lugar de las {place}.',
      'La posición de la última cifra indica el tamaño de las partes que siguen al punto.',
    ],
    zh: [
      '找出最后一个小数位',
      '最后一个数字在{place}。',
      '最后一个数字所在的数位，表示小数部分的计数单位。',
    ],
    hi: [
      'अंतिम दशमलव स्थान देखें',
      'अंतिम अंक {place} के स्थान पर है।',
      'अंतिम अंक का स्थान बताता है कि दशमलव के बाद के भाग कितने छोटे हैं।',
    ],
  },
  identifyParts: {
    en: [
      'Look at the top and the bottom',
      'The numerator, on top, is {numerator}. The denominator, below, is {denominator}.',
      'The denominator says how many equal parts make a whole. The numerator counts those parts.',
    ],
    es: [
      'Mira arriba y abajo',
      'El numerador, arriba, es {numerator}. El denominador, abajo, es {denominator}.',
      'El denominador indica cuántas partes iguales forman un entero. El numerador cuenta esas partes.',
    ],
    zh: [
      '看分子和分母',
      '上面的分子是 {numerator}，下面的分母是 {denominator}。',
      '分母表示把整体平均分成几份，分子表示有这样的几份。',
    ],
    hi: [
      'ऊपर और नीचे देखें',
      'ऊपर अंश {numerator} है और नीचे हर {denominator} है।',
      'हर बताता है कि पूरे के कितने बराबर भाग हैं। अंश उन भागों को गिनता है।',
    ],
  },
  writeName: {
    en: [
      'Write the name',
      'In words, the number is "{name}".',
      'Say the parts in order, and write down what you say.',
    ],
    es: [
      'Escribe el nombre',
      'Con letras, el número es «{name}».',
      'Di las partes en orden y escribe lo que dices.',
    ],
    zh: ['写出读法', '这个数读作“{name}”。', '按顺序读出各部分，再把读的写下来。'],
    hi: ['नाम लिखें', 'शब्दों में यह संख्या "{name}" है।', 'भागों को क्रम से बोलो और जो बोलो वही लिखो।'],
  },
  writeDigits: {
    en: [
      'Write the digits',
      'In digits, that is {result}.',
      'Each word tells the digit of one place. A place that is not named gets a 0.',
    ],
    es: [
      'Escribe las cifras',
      'Con cifras, es {result}.',
      'Cada palabra da la cifra de una posición. En una posición que no se nombra va un 0.',
    ],
    zh: ['写出数字', '写作 {result}。', '从高位写起，哪个数位上一个单位也没有，就写 0。'],
    hi: [
      'अंक लिखें',
      'अंकों में यह {result} है।',
      'हर शब्द एक स्थान का अंक बताता है। जिस स्थान का नाम नहीं आता, वहाँ 0 लिखते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
