import type { RuleText } from '../rule-text';

export const NUMBER_PROBLEM_TEXT = {
  nameConsecutive: {
    en: [
      'Name the numbers',
      'We call the first number n, so the numbers are {numbers}.',
      'Consecutive integers are 1 apart. Consecutive even or odd integers are 2 apart.',
    ],
    es: [
      'Nombra los números',
      'Llamamos n al primer número, así que los números son {numbers}.',
      'Los enteros consecutivos se diferencian en 1. Los pares o impares consecutivos, en 2.',
    ],
    zh: [
      '设未知数',
      '设第一个数为 n，这些数就是 {numbers}。',
      '连续整数相差 1，连续偶数或奇数相差 2。',
    ],
    hi: [
      'संख्याओं को नाम दें',
      'पहली संख्या को n मानें, तो संख्याएँ {numbers} हैं।',
      'क्रमागत पूर्णांकों में 1 का अंतर होता है, और क्रमागत सम या विषम पूर्णांकों में 2 का।',
    ],
  },
  listConsecutive: {
    en: [
      'List the numbers',
      'Counting on from n, the numbers are {numbers}.',
      'The equation gave the first number. The problem asks for all of them.',
    ],
    es: [
      'Escribe los números',
      'Contando desde n, los números son {numbers}.',
      'La ecuación dio el primer número. El problema los pide todos.',
    ],
    zh: [
      '写出这些数',
      '从 n 往后数，这些数是 {numbers}。',
      '方程求出的是第一个数，题目要的是全部。',
    ],
    hi: [
      'संख्याएँ लिखें',
      'n से आगे गिनने पर संख्याएँ {numbers} हैं।',
      'समीकरण से पहली संख्या मिली। सवाल में सभी पूछी गई हैं।',
    ],
  },
  translatePair: {
    en: [
      'Write an equation for each fact',
      'We call the numbers x and y.',
      'Two unknown numbers need two equations.',
    ],
    es: [
      'Escribe una ecuación por cada dato',
      'Llamamos x e y a los números.',
      'Dos números desconocidos necesitan dos ecuaciones.',
    ],
    zh: ['根据每个条件列方程', '设这两个数为 x 和 y。', '两个未知数需要两个方程。'],
    hi: [
      'हर तथ्य का समीकरण लिखें',
      'संख्याओं को x और y मानते हैं।',
      'दो अज्ञात संख्याओं के लिए दो समीकरण चाहिए।',
    ],
  },
} satisfies Record<string, RuleText>;
