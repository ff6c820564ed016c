import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

export const RELATION_TEXT = {
  listInputs: {
    en: [
      'List the inputs',
      'The domain is the first number of each pair, each listed once.',
      'In a pair (x, y), x is the input and y is the output.',
    ],
    es: [
      'Enumera las entradas',
      'El dominio es el primer elemento de cada par, sin repetir.',
      'En un par (x, y), x es la entrada e y es la salida.',
    ],
    zh: [
      '列出第一个坐标',
      '定义域是每个数对的第一个数，重复的只写一次。',
      '在数对 (x, y) 中，x 是自变量，y 是对应的值。',
    ],
    hi: [
      'निवेश लिखें',
      'प्रांत हर युग्म की पहली संख्या है, हर एक को एक बार लिखकर।',
      'युग्म (x, y) में x निवेश है और y निर्गम।',
    ],
  },
  listOutputs: {
    en: [
      'List the outputs',
      'The range is the second number of each pair, each listed once.',
      'In a pair (x, y), x is the input and y is the output.',
    ],
    es: [
      'Enumera las salidas',
      'El rango es el segundo elemento de cada par, sin repetir.',
      'En un par (x, y), x es la entrada e y es la salida.',
    ],
    zh: [
      '列出第二个坐标',
      '值域是每个数对的第二个数，重复的只写一次。',
      '在数对 (x, y) 中，x 是自变量，y 是对应的值。',
    ],
    hi: [
      'निर्गम लिखें',
      'परिसर हर युग्म की दूसरी संख्या है, हर एक को एक बार लिखकर।',
      'युग्म (x, y) में x निवेश है और y निर्गम।',
    ],
  },
  swapPairs: {
    en: [
      'Swap each pair',
      'The inverse has the same pairs with input and output swapped.',
      'The inverse takes each output back to its input.',
    ],
    es: [
      'Intercambia cada par',
      'La inversa tiene los mismos pares, con la entrada y la salida intercambiadas.',
      'La inversa lleva cada salida a su entrada.',
    ],
    zh: ['交换每个数对', '把每个数对的两个数交换，就得到反函数。', '反函数把函数值变回自变量。'],
    hi: [
      'हर युग्म को पलटें',
      'प्रतिलोम में वही युग्म हैं, पर निवेश और निर्गम बदले हुए।',
      'प्रतिलोम हर निर्गम को उसके निवेश पर लौटाता है।',
    ],
  },
  isFunction: {
    en: [
      'Compare the inputs',
      'No input has two different outputs, so this is a function.',
      'A function gives exactly one output for each input.',
    ],
    es: [
      'Compara las entradas',
      'Ninguna entrada tiene dos salidas distintas, así que es una función.',
      'Una función da una sola salida para cada entrada.',
    ],
    zh: [
      '比较第一个坐标',
      '没有哪个自变量对应两个不同的值，所以它是函数。',
      '函数的每个自变量只对应一个值。',
    ],
    hi: [
      'निवेशों की तुलना करें',
      'किसी निवेश के दो अलग निर्गम नहीं हैं, इसलिए यह फलन है।',
      'फलन हर निवेश के लिए ठीक एक निर्गम देता है।',
    ],
  },
  isNotFunction: {
    en: [
      'Compare the inputs',
      'The input {value} has two different outputs, so this is not a function.',
      'A function gives exactly one output for each input.',
    ],
    es: [
      'Compara las entradas',
      'La entrada {value} tiene dos salidas distintas, así que no es una función.',
      'Una función da una sola salida para cada entrada.',
    ],
    zh: [
      '比较第一个坐标',
      '{value} 对应两个不同的值，所以它不是函数。',
      '函数的每个自变量只对应一个值。',
    ],
    hi: [
      'निवेशों की तुलना करें',
      'निवेश {value} के दो अलग निर्गम हैं, इसलिए यह फलन नहीं है।',
      'फलन हर निवेश के लिए ठीक एक निर्गम देता है।',
    ],
  },
  isOneToOne: {
    en: [
      'Compare the outputs',
      'No output comes from two different inputs, so the function is one-to-one.',
      'In a one-to-one function each output leads back to one input.',
    ],
    es: [
      'Compara las salidas',
      'Ninguna salida viene de dos entradas distintas, así que la función es inyectiva.',
      'En una función inyectiva cada salida corresponde a una sola entrada.',
    ],
    zh: [
      '比较第二个坐标',
      '没有哪个值来自两个不同的自变量，所以它是一一对应的。',
      '一一对应时，每个函数值只对应一个自变量。',
    ],
    hi: [
      'निर्गमों की तुलना करें',
      'कोई निर्गम दो अलग निवेशों से नहीं आता, इसलिए फलन एकैकी है।',
      'एकैकी फलन में हर निर्गम एक ही निवेश से आता है।',
    ],
  },
  isNotOneToOne: {
    en: [
      'Look for a repeat',
      '{value} is paired with two different values, so this is not a one-to-one function.',
      'In a one-to-one function each input has one output and each output has one input.',
    ],
    es: [
      'Busca una repetición',
      '{value} se empareja con dos valores distintos, así que no es una función inyectiva.',
      'En una función inyectiva cada entrada tiene una salida y cada salida una entrada.',
    ],
    zh: [
      '找重复的值',
      '{value} 和两个不同的值配对，所以它不是一一对应的函数。',
      '一一对应时，每个自变量对应一个值，每个值也只对应一个自变量。',
    ],
    hi: [
      'दोहराव खोजें',
      '{value} दो अलग मानों के साथ है, इसलिए यह एकैकी फलन नहीं है।',
      'एकैकी फलन में हर निवेश का एक निर्गम और हर निर्गम का एक निवेश होता है।',
    ],
  },
} satisfies Record<string, RuleText>;

export const RELATION_WORDS = {
  isFunction: { en: 'Function', es: 'Función', zh: '是否为函数', hi: 'फलन' },
  isOneToOne: { en: 'One-to-one', es: 'Inyectiva', zh: '是否一一对应', hi: 'एकैकी' },
  inverseDomain: {
    en: 'Domain of the inverse',
    es: 'Dominio de la inversa',
    zh: '反函数的定义域',
    hi: 'प्रतिलोम का प्रांत',
  },
  inverseRange: {
    en: 'Range of the inverse',
    es: 'Rango de la inversa',
    zh: '反函数的值域',
    hi: 'प्रतिलोम का परिसर',
  },
} satisfies Record<string, Localized>;
