import type { RuleText } from '../rule-text';

export const PART_TEXT = {
  startPart: {
    en: [
      'Part {label}',
      'Now we work on part {label}.',
      'This problem has {partCount} parts. Each is a question of its own, so we solve one at a time. The final answer lists them all.',
    ],
    es: [
      'Apartado {label}',
      'Ahora hacemos el apartado {label}.',
      'Este problema tiene {partCount} apartados. Cada uno es una pregunta distinta, así que los resolvemos uno por uno. La respuesta final los reúne todos.',
    ],
    zh: [
      '第 {label} 小题',
      '现在做第 {label} 小题。',
      '这道题有 {partCount} 个小题，每个都是独立的问题，所以逐个解答，最后把答案列在一起。',
    ],
    hi: [
      'भाग {label}',
      'अब हम भाग {label} हल करते हैं।',
      'इस प्रश्न के {partCount} भाग हैं। हर भाग अपने आप में एक सवाल है, इसलिए उन्हें एक-एक करके हल करते हैं। अंतिम उत्तर में सब साथ दिए हैं।',
    ],
  },
} satisfies Record<string, RuleText>;
