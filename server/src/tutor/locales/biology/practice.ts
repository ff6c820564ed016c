import type { Localized } from '../../learner';

// prettier-ignore
export const BIOLOGY_PROMPTS = {
  cross: { en: 'In the cross {first} × {second}, what is the probability of {offspring}?', es: 'En el cruce {first} × {second}, ¿cuál es la probabilidad de {offspring}?', zh: '{first} × {second} 杂交，后代是 {offspring} 的概率是多少？', hi: '{first} × {second} संकरण में {offspring} की प्रायिकता क्या है?' },
  transcription: { en: 'Transcribe the DNA template strand {bases} into mRNA.', es: 'Transcribe la cadena molde de ADN {bases} a ARNm.', zh: '把 DNA 模板链 {bases} 转录成 mRNA。', hi: 'DNA टेम्पलेट रज्जुक {bases} का mRNA लिखिए।' },
} satisfies Record<string, Localized>;
