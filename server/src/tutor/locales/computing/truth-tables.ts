import type { Localized } from '../../learner';
import type { RuleText } from '../rule-text';

// prettier-ignore
export const OPERATOR_RULES = {
  not: { en: 'NOT turns 0 into 1 and 1 into 0.', es: 'NOT cambia 0 por 1 y 1 por 0.', zh: '“非”把 0 变成 1，把 1 变成 0。', hi: 'NOT, 0 को 1 और 1 को 0 बनाता है।' },
  and: { en: 'AND is 1 only when both sides are 1.', es: 'AND vale 1 solo si ambos lados son 1.', zh: '两边都是 1 时，“与”才是 1。', hi: 'AND तभी 1 है जब दोनों ओर 1 हो।' },
  or: { en: 'OR is 1 when at least one side is 1.', es: 'OR vale 1 si al menos un lado es 1.', zh: '至少一边是 1 时，“或”就是 1。', hi: 'OR तब 1 है जब कम से कम एक ओर 1 हो।' },
  xor: { en: 'XOR is 1 when the two sides differ.', es: 'XOR vale 1 si los dos lados son distintos.', zh: '两边不同时，“异或”是 1。', hi: 'XOR तब 1 है जब दोनों ओर अलग मान हों।' },
  nand: { en: 'NAND is 0 only when both sides are 1.', es: 'NAND vale 0 solo si ambos lados son 1.', zh: '两边都是 1 时，“与非”才是 0。', hi: 'NAND तभी 0 है जब दोनों ओर 1 हो।' },
  nor: { en: 'NOR is 1 only when both sides are 0.', es: 'NOR vale 1 solo si ambos lados son 0.', zh: '两边都是 0 时，“或非”才是 1。', hi: 'NOR तभी 1 है जब दोनों ओर 0 हो।' },
  implies: { en: 'An implication is 0 only when the left is 1 and the right is 0.', es: 'Una implicación vale 0 solo si la izquierda es 1 y la derecha es 0.', zh: '只有左边是 1、右边是 0 时，蕴含式才是 0。', hi: 'निहितार्थ तभी 0 है जब बाईं ओर 1 और दाईं ओर 0 हो।' },
  iff: { en: 'This is 1 when the two sides are equal.', es: 'Vale 1 si los dos lados son iguales.', zh: '两边相同时结果是 1。', hi: 'यह तब 1 है जब दोनों ओर बराबर मान हों।' },
} satisfies Record<string, Localized>;

export const TRUTH_TABLE_TEXT = {
  listInputs: {
    en: [
      'List every combination of inputs',
      'Each input is 0 for false or 1 for true, which makes {rowCount} rows.',
      'Counting up in binary lists every combination exactly once.',
    ],
    es: [
      'Anota todas las combinaciones',
      'Cada entrada es 0 si es falsa o 1 si es verdadera: salen {rowCount} filas.',
      'Contar en binario da cada combinación exactamente una vez.',
    ],
    zh: [
      '列出所有输入组合',
      '每个输入取 0 或 1，分别表示假和真，共 {rowCount} 行。',
      '按二进制从小到大数，每种组合正好出现一次。',
    ],
    hi: [
      'इनपुट के सभी मेल लिखें',
      'हर इनपुट असत्य के लिए 0 या सत्य के लिए 1 है, इसलिए {rowCount} पंक्तियाँ बनती हैं।',
      'बाइनरी में गिनने से हर मेल ठीक एक बार आता है।',
    ],
  },
  fillColumn: {
    en: [
      'Fill in {part}',
      '{rule}',
      'We work from the inside out, one operation in each column. The last column is the answer.',
    ],
    es: [
      'Completa {part}',
      '{rule}',
      'Vamos de dentro hacia fuera, con una operación por columna. La última columna es la respuesta.',
    ],
    zh: ['填写 {part}', '{rule}', '由内向外，每列只做一种运算。最后一列就是结果。'],
    hi: ['{part} भरें', '{rule}', 'अंदर से बाहर चलते हैं, हर स्तंभ में एक संक्रिया। आखिरी स्तंभ ही उत्तर है।'],
  },
} satisfies Record<string, RuleText>;
