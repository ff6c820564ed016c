import type { Localized } from '../../learner';

// prettier-ignore
export const NETWORK_PROMPTS = {
  series: { en: 'Find the equivalent resistance of {first} Ω and {second} Ω in series.', es: 'Halla la resistencia equivalente de {first} Ω y {second} Ω en serie.', zh: '求 {first} Ω 和 {second} Ω 串联的等效电阻。', hi: 'श्रेणी क्रम में {first} Ω और {second} Ω का तुल्य प्रतिरोध ज्ञात कीजिए।' },
  parallel: { en: 'Find the equivalent resistance of {first} Ω and {second} Ω in parallel.', es: 'Halla la resistencia equivalente de {first} Ω y {second} Ω en paralelo.', zh: '求 {first} Ω 和 {second} Ω 并联的等效电阻。', hi: 'समांतर क्रम में {first} Ω और {second} Ω का तुल्य प्रतिरोध ज्ञात कीजिए।' },
} satisfies Record<string, Localized>;
