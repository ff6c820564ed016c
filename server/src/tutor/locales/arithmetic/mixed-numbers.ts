import type { RuleText } from '../rule-text';

export const MIXED_NUMBER_TEXT = {
  renameFractions: {
    en: [
      'Use a common denominator',
      'We write both fractions with the denominator {denominator}.',
      'Only parts of the same size can be added or subtracted.',
    ],
    es: [
      'Usa un denominador común',
      'Escribimos las dos fracciones con denominador {denominator}.',
      'Solo se pueden sumar o restar partes del mismo tamaño.',
    ],
    zh: ['通分', '把两个分数都化成分母是 {denominator} 的分数。', '只有分数单位相同，才能相加减。'],
    hi: [
      'समान हर बनाएँ',
      'दोनों भिन्नों को हर {denominator} के साथ लिखते हैं।',
      'केवल बराबर आकार के भाग ही जोड़े या घटाए जा सकते हैं।',
    ],
  },
  borrowWhole: {
    en: [
      'Borrow one whole',
      'The first fraction is too small, so we trade 1 whole for {denominator} parts.',
      'One whole is {denominator}/{denominator}, so the value stays the same.',
    ],
    es: [
      'Toma prestado un entero',
      'La primera fracción es muy pequeña, así que cambiamos 1 entero por {denominator} partes.',
      'Un entero es {denominator}/{denominator}, así que el valor no cambia.',
    ],
    zh: [
      '从整数部分借 1',
      '第一个分数不够减，所以把 1 化成 {denominator} 份。',
      '1 等于 {denominator}/{denominator}，所以大小不变。',
    ],
    hi: [
      'एक पूर्ण उधार लें',
      'पहली भिन्न छोटी है, इसलिए 1 पूर्ण के बदले {denominator} भाग लेते हैं।',
      'एक पूर्ण {denominator}/{denominator} होता है, इसलिए मान नहीं बदलता।',
    ],
  },
  combineFractions: {
    en: [
      'Work out the fractions',
      'First the fractions: {fact}.',
      'The denominator stays, and only the numerators are added or subtracted.',
    ],
    es: [
      'Opera con las fracciones',
      'Primero las fracciones: {fact}.',
      'El denominador se conserva y solo se suman o restan los numeradores.',
    ],
    zh: ['先算分数部分', '先算分数部分：{fact}。', '分母不变，只把分子相加减。'],
    hi: ['भिन्नें हल करें', 'पहले भिन्नें: {fact}।', 'हर वही रहता है, केवल अंश जोड़े या घटाए जाते हैं।'],
  },
  combineWholes: {
    en: [
      'Work out the whole numbers',
      'Then the whole numbers: {fact}.',
      'Wholes go with wholes, just as parts go with parts.',
    ],
    es: [
      'Opera con los enteros',
      'Después los enteros: {fact}.',
      'Los enteros van con los enteros, igual que las partes con las partes.',
    ],
    zh: ['再算整数部分', '再算整数部分：{fact}。', '整数和整数算，分数和分数算。'],
    hi: ['पूर्ण संख्याएँ हल करें', 'फिर पूर्ण संख्याएँ: {fact}।', 'पूर्ण के साथ पूर्ण और भाग के साथ भाग लेते हैं।'],
  },
  joinParts: {
    en: [
      'Put the parts together',
      'Together they make {result}.',
      'A mixed number is its whole part plus its fraction.',
    ],
    es: [
      'Junta las partes',
      'Juntas forman {result}.',
      'Un número mixto es su parte entera más su fracción.',
    ],
    zh: ['把两部分合起来', '合起来是 {result}。', '带分数是整数部分与分数部分的和。'],
    hi: [
      'भागों को मिलाएँ',
      'मिलाकर {result} बनता है।',
      'मिश्रित भिन्न अपने पूर्ण भाग और भिन्न का योग होती है।',
    ],
  },
  carryWhole: {
    en: [
      'Carry one whole',
      'The fraction is at least 1, so {denominator} of its parts become 1 more whole.',
      'In a finished mixed number, the fraction is less than 1.',
    ],
    es: [
      'Lleva un entero',
      'La fracción vale al menos 1, así que {denominator} de sus partes forman 1 entero más.',
      'En un número mixto terminado, la fracción es menor que 1.',
    ],
    zh: [
      '向整数部分进 1',
      '分数部分不小于 1，所以其中 {denominator} 份化成整数 1。',
      '带分数的分数部分要小于 1。',
    ],
    hi: [
      'एक पूर्ण आगे ले जाएँ',
      'भिन्न कम से कम 1 है, इसलिए उसके {denominator} भागों से 1 और पूर्ण बनता है।',
      'पूरी तरह सरल मिश्रित भिन्न में भिन्न 1 से छोटी होती है।',
    ],
  },
  reduceFraction: {
    en: [
      'Simplify the fraction',
      'In lowest terms, that is {result}.',
      'Divide the top and the bottom by their greatest common factor.',
    ],
    es: [
      'Simplifica la fracción',
      'En su mínima expresión es {result}.',
      'Divide arriba y abajo entre su máximo común divisor.',
    ],
    zh: ['约分', '化成最简形式是 {result}。', '分子和分母同时除以它们的最大公因数。'],
    hi: ['भिन्न को सरल करें', 'सरलतम रूप में यह {result} है।', 'अंश और हर को उनके महत्तम समापवर्तक से भाग दो।'],
  },
} satisfies Record<string, RuleText>;
