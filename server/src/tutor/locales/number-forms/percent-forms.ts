import type { RuleText } from '../rule-text';

export const PERCENT_FORM_TEXT = {
  takePoints: {
    en: [
      'Take the number before the sign',
      'The answer is still a percent, so we only rewrite this number.',
      'We do not divide by 100, because the percent sign stays.',
    ],
    es: [
      'Toma el número sin el signo',
      'La respuesta sigue siendo un porcentaje, así que solo reescribimos este número.',
      'No dividimos entre 100, porque el signo de porcentaje se queda.',
    ],
    zh: [
      '先看百分号前的数',
      '结果仍是百分数，所以只改写这个数。',
      '百分号还保留着，所以不用除以 100。',
    ],
    hi: [
      'चिह्न से पहले की संख्या लें',
      'उत्तर प्रतिशत ही रहेगा, इसलिए केवल इस संख्या का रूप बदलते हैं।',
      'प्रतिशत चिह्न बना रहता है, इसलिए 100 से भाग नहीं देते।',
    ],
  },
  multiplyByHundred: {
    en: [
      'Multiply by 100',
      'Percent means out of 100, so we multiply by 100 to count the hundredths.',
      'One whole is 100 percent.',
    ],
    es: [
      'Multiplica por 100',
      'Por ciento es de cada 100, así que multiplicamos por 100 para contar las centésimas.',
      'Un entero es el 100 por ciento.',
    ],
    zh: ['乘 100', '百分数表示百分之几，所以先乘 100。', '整体 1 就是百分之一百。'],
    hi: ['100 से गुणा करें', 'प्रतिशत यानी सौ में से, इसलिए 100 से गुणा करते हैं।', 'एक पूरा 100 प्रतिशत होता है।'],
  },
  appendPercentSign: {
    en: [
      'Write the percent sign',
      'With the percent sign, we have {percent}.',
      'The number counts hundredths, and the sign says so.',
    ],
    es: [
      'Escribe el signo de porcentaje',
      'Con el signo de porcentaje, queda {percent}.',
      'El número cuenta centésimas, y el signo lo indica.',
    ],
    zh: ['添上百分号', '添上百分号，得到 {percent}。', '这个数表示有多少个百分之一。'],
    hi: [
      'प्रतिशत चिह्न लगाएँ',
      'प्रतिशत चिह्न लगाने पर {percent} मिलता है।',
      'यह संख्या सौवें भाग गिनती है, और चिह्न यही बताता है।',
    ],
  },
} satisfies Record<string, RuleText>;
