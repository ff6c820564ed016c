import type { RuleText } from './rule-text';

export const NAMED_METHOD_TEXT = {
  noteOtherMethod: {
    en: [
      'Note the method',
      'We found no easier way with the method that the problem names, so these steps use other rules.',
      'Every valid method gives an equivalent result. Your teacher may still want to see the named one.',
    ],
    es: [
      'Fíjate en el método',
      'No encontramos un camino más fácil con el método que pide el problema, así que estos pasos usan otras reglas.',
      'Todo método válido da un resultado equivalente. Aun así, puede que en clase te pidan el indicado.',
    ],
    zh: [
      '注意所用的方法',
      '用题目指定的方法没有找到更简便的解法，所以这些步骤用了其他法则。',
      '正确的方法都会得到等价的结果，但老师可能仍要求用指定的方法。',
    ],
    hi: [
      'विधि पर ध्यान दें',
      'प्रश्न में बताई विधि से कोई आसान रास्ता नहीं मिला, इसलिए इन चरणों में दूसरे नियम लगे हैं।',
      'हर सही विधि से तुल्य परिणाम मिलता है। फिर भी शिक्षक बताई गई विधि ही माँग सकते हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
