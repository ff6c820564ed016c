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
  rejectFirstNumber: {
    en: [
      'Reject a value',
      '{value} is not the kind of number that the problem asks for, so we reject it.',
      'The equation allows any number. The problem also says whether the numbers are whole, even, odd or positive.',
    ],
    es: [
      'Descarta un valor',
      '{value} no es del tipo de número que pide el problema, así que lo descartamos.',
      'La ecuación admite cualquier número. El problema dice además si son enteros, pares, impares o positivos.',
    ],
    zh: [
      '舍去不合题意的值',
      '{value} 不是题目要求的那类数，所以舍去。',
      '方程允许任何数，而题目还规定了它们是整数、偶数、奇数或正数。',
    ],
    hi: [
      'एक मान छोड़ें',
      '{value} उस तरह की संख्या नहीं है जो सवाल में माँगी गई है, इसलिए इसे छोड़ते हैं।',
      'समीकरण में कोई भी संख्या आ सकती है। सवाल यह भी बताता है कि संख्याएँ पूर्णांक, सम, विषम या धनात्मक हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
