import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

// prettier-ignore
export const BASE_LABELS = {
  digit: { en: 'Digit', es: 'Cifra', zh: '数字', hi: 'अंक' },
  placeValue: { en: 'Place value', es: 'Valor', zh: '位权', hi: 'स्थानीय मान' },
  division: { en: 'Divide', es: 'División', zh: '除法', hi: 'भाग' },
  quotient: { en: 'Quotient', es: 'Cociente', zh: '商', hi: 'भागफल' },
  remainder: { en: 'Remainder', es: 'Resto', zh: '余数', hi: 'शेषफल' },
  base: { en: 'Base', es: 'Base', zh: '基数', hi: 'आधार' },
} satisfies Record<string, Localized>;

export const BASE_TEXT = {
  listPlaceValues: {
    en: [
      'Write the place values',
      'The last digit is worth 1, and each place to the left is worth {base} times more.',
      'Decimal has ones, tens and hundreds. Base {base} works the same way, with powers of {base}.',
    ],
    es: [
      'Escribe el valor de cada posición',
      'La última cifra vale 1, y cada posición a la izquierda vale {base} veces más.',
      'En decimal hay unidades, decenas y centenas. La base {base} funciona igual, con potencias de {base}.',
    ],
    zh: [
      '写出各位的位权',
      '最右一位的位权是 1，每向左一位就乘 {base}。',
      '十进制有个位、十位、百位。{base} 进制也一样，只是用 {base} 的幂。',
    ],
    hi: [
      'स्थानीय मान लिखें',
      'आखिरी अंक का स्थानीय मान 1 है, और बाईं ओर हर स्थान {base} गुना है।',
      'दशमलव में इकाई, दहाई और सैकड़ा होते हैं। आधार {base} में वैसे ही {base} की घातें होती हैं।',
    ],
  },
  listHexadecimalPlaces: {
    en: [
      'Write the place values',
      'The last digit is worth 1, and each place to the left 16 times more. The letters A to F stand for 10 to 15.',
      'Base 16 needs sixteen digits, so it borrows six letters.',
    ],
    es: [
      'Escribe el valor de cada posición',
      'La última cifra vale 1, y cada posición a la izquierda, 16 veces más. Las letras de A a F valen de 10 a 15.',
      'La base 16 necesita dieciséis cifras, así que toma seis letras.',
    ],
    zh: [
      '写出各位的位权',
      '最右一位的位权是 1，每向左一位就乘 16。字母 A 到 F 表示 10 到 15。',
      '十六进制需要十六个数字，所以借用了六个字母。',
    ],
    hi: [
      'स्थानीय मान लिखें',
      'आखिरी अंक का स्थानीय मान 1 है, और बाईं ओर हर स्थान 16 गुना। अक्षर A से F का अर्थ 10 से 15 है।',
      'आधार 16 में सोलह अंक चाहिए, इसलिए छह अक्षर लिए जाते हैं।',
    ],
  },
  expandDigits: {
    en: [
      'Pair each digit with its place value',
      'The number is the sum of each digit times its place value.',
      'A zero adds nothing, so we leave it out.',
    ],
    es: [
      'Une cada cifra con su valor',
      'El número es la suma de cada cifra por el valor de su posición.',
      'Un cero no aporta nada, así que lo omitimos.',
    ],
    zh: ['按位权展开', '这个数等于每位数字乘位权再相加。', '数字 0 不增加数值，可以略去。'],
    hi: [
      'हर अंक को स्थानीय मान के साथ लिखें',
      'संख्या, हर अंक और उसके स्थानीय मान के गुणनफलों का योग है।',
      'शून्य कुछ नहीं जोड़ता, इसलिए उसे छोड़ देते हैं।',
    ],
  },
  multiplyDigits: {
    en: ['Multiply', 'We work out what each digit is worth.', 'Multiplying comes before adding.'],
    es: ['Multiplica', 'Calculamos cuánto vale cada cifra.', 'Multiplicar va antes que sumar.'],
    zh: ['相乘', '算出每一位表示的数值。', '先乘后加。'],
    hi: ['गुणा करें', 'हर अंक का मान निकालते हैं।', 'गुणा, जोड़ से पहले करते हैं।'],
  },
  addProducts: {
    en: ['Add', 'Together they make {total}.', 'This is the same number, written in decimal.'],
    es: ['Suma', 'Juntos dan {total}.', 'Es el mismo número, escrito en decimal.'],
    zh: ['相加', '合起来是 {total}。', '这就是同一个数的十进制写法。'],
    hi: ['जोड़ें', 'सब मिलकर {total} होते हैं।', 'यह वही संख्या है, दशमलव में लिखी हुई।'],
  },
  divideByBase: {
    en: [
      'Divide {dividend} by {base}',
      'That gives {quotient}, remainder {remainder}. We note the digit {digit}.',
      'Each remainder is one digit, starting from the right. We go on with the quotient until it is 0.',
    ],
    es: [
      'Divide {dividend} entre {base}',
      'Da {quotient} con resto {remainder}. Anotamos la cifra {digit}.',
      'Cada resto es una cifra, empezando por la derecha. Seguimos con el cociente hasta que sea 0.',
    ],
    zh: [
      '用 {dividend} 除以 {base}',
      '商是 {quotient}，余数是 {remainder}，记下数字 {digit}。',
      '每个余数是一位数字，从最右边开始。继续用商去除，直到商为 0。',
    ],
    hi: [
      '{dividend} को {base} से भाग दें',
      'भागफल {quotient} और शेषफल {remainder} है। अंक {digit} लिख लेते हैं।',
      'हर शेषफल एक अंक है, दाईं ओर से। भागफल 0 होने तक भाग देते रहते हैं।',
    ],
  },
  readRemainders: {
    en: [
      'Read the remainders upwards',
      'The quotient is 0, so we write the remainders from last to first.',
      'The first remainder is the ones digit, so it goes on the right.',
    ],
    es: [
      'Lee los restos de abajo arriba',
      'El cociente es 0, así que escribimos los restos del último al primero.',
      'El primer resto es la cifra de las unidades, por eso va a la derecha.',
    ],
    zh: [
      '把余数倒着写',
      '商已经是 0，把余数从后往前写出来。',
      '第一个余数是最低位，所以写在最右边。',
    ],
    hi: [
      'शेषफल नीचे से ऊपर पढ़ें',
      'भागफल 0 है, इसलिए शेषफलों को आखिरी से पहले तक लिखते हैं।',
      'पहला शेषफल इकाई का अंक है, इसलिए वह दाईं ओर आता है।',
    ],
  },
  groupBits: {
    en: [
      'Group the bits',
      'From the right, we make groups of {bitCount} bits, and fill the first with zeros if needed.',
      '{bitCount} bits have {base} patterns, exactly one for each digit of base {base}.',
    ],
    es: [
      'Agrupa los bits',
      'Desde la derecha hacemos grupos de {bitCount} bits y completamos el primero con ceros si hace falta.',
      '{bitCount} bits tienen {base} combinaciones, una por cada cifra de la base {base}.',
    ],
    zh: [
      '把二进制位分组',
      '从右往左每 {bitCount} 位一组，最左一组不够就补 0。',
      '{bitCount} 位二进制有 {base} 种组合，正好对应 {base} 进制的每个数字。',
    ],
    hi: [
      'बिटों के समूह बनाएँ',
      'दाईं ओर से {bitCount} बिट के समूह बनाते हैं, और ज़रूरत हो तो पहले में शून्य भरते हैं।',
      '{bitCount} बिट के {base} रूप होते हैं, आधार {base} के हर अंक के लिए एक।',
    ],
  },
  separateDigits: {
    en: [
      'Take one digit at a time',
      'Each digit of base {base} becomes {bitCount} bits.',
      '{bitCount} bits have {base} patterns, exactly one for each digit of base {base}.',
    ],
    es: [
      'Toma cada cifra por separado',
      'Cada cifra en base {base} se convierte en {bitCount} bits.',
      '{bitCount} bits tienen {base} combinaciones, una por cada cifra de la base {base}.',
    ],
    zh: [
      '逐位处理',
      '{base} 进制的每一位对应 {bitCount} 位二进制。',
      '{bitCount} 位二进制有 {base} 种组合，正好对应 {base} 进制的每个数字。',
    ],
    hi: [
      'एक-एक अंक लें',
      'आधार {base} का हर अंक {bitCount} बिट बनता है।',
      '{bitCount} बिट के {base} रूप होते हैं, आधार {base} के हर अंक के लिए एक।',
    ],
  },
  convertGroups: {
    en: [
      'Convert each group',
      'From the right, the bits of a group are worth 1, 2, 4 and 8.',
      'Add the values of the bits that are 1. The values 10 to 15 are written A to F.',
    ],
    es: [
      'Convierte cada grupo',
      'Desde la derecha, los bits de un grupo valen 1, 2, 4 y 8.',
      'Suma los valores de los bits que son 1. Del 10 al 15 se escriben de A a F.',
    ],
    zh: [
      '逐组转换',
      '每组从右往左各位的位权是 1、2、4、8。',
      '把数字为 1 的位权相加。10 到 15 写成 A 到 F。',
    ],
    hi: [
      'हर समूह बदलें',
      'दाईं ओर से समूह के बिटों का मान 1, 2, 4 और 8 है।',
      'जो बिट 1 हैं, उनके मान जोड़ें। 10 से 15 को A से F लिखते हैं।',
    ],
  },
  joinGroups: {
    en: [
      'Join the groups',
      'We write them together, in the same order.',
      'Zeros at the front do not change a number, so we drop them.',
    ],
    es: [
      'Une los grupos',
      'Los escribimos juntos, en el mismo orden.',
      'Los ceros a la izquierda no cambian el número, así que los quitamos.',
    ],
    zh: ['把各组连起来', '按原来的顺序连在一起写。', '最前面的 0 不改变数值，可以去掉。'],
    hi: [
      'समूहों को मिलाएँ',
      'उन्हें उसी क्रम में साथ लिखते हैं।',
      'आगे के शून्य संख्या नहीं बदलते, इसलिए उन्हें हटा देते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
