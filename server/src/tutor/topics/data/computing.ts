import type { TopicRow } from '../topic-row';

// prettier-ignore
export const COMPUTING_TOPICS = [
  ['number-bases', 6, 13, ['place-value', 'exponents'],
    { en: 'Binary and number bases', es: 'Binario y bases numéricas', zh: '二进制与进制转换', hi: 'बाइनरी और संख्या पद्धतियाँ' }],
  ['boolean-logic', 8, 13, [],
    { en: 'Boolean logic', es: 'Lógica booleana', zh: '布尔逻辑', hi: 'बूलियन तर्क' }],
  ['python', 5, 13, [],
    { en: 'Python', es: 'Python', zh: 'Python', hi: 'Python' }],
  ['java', 8, 13, [],
    { en: 'Java', es: 'Java', zh: 'Java', hi: 'Java' }],
  ['matlab', 11, 13, [],
    { en: 'MATLAB', es: 'MATLAB', zh: 'MATLAB', hi: 'MATLAB' }],
  ['algorithms', 9, 13, [],
    { en: 'Algorithms and data structures', es: 'Algoritmos y estructuras de datos', zh: '算法与数据结构', hi: 'एल्गोरिदम और डेटा संरचनाएँ' }],
  ['ap-computer-science', 9, 12, ['java'],
    { en: 'AP Computer Science', es: 'Informática AP', zh: 'AP 计算机科学', hi: 'AP कंप्यूटर विज्ञान' }],
  ['general-cs', 0, 14, [],
    { en: 'Computer science', es: 'Informática', zh: '计算机科学', hi: 'कंप्यूटर विज्ञान' }],
] as const satisfies readonly TopicRow[];
