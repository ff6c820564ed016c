import type { Localized } from '../../learner';

// prettier-ignore
export const STATICS_PROMPTS = {
  resultant: { en: 'Find the resultant of perpendicular forces of {first} N and {second} N.', es: 'Halla la resultante de fuerzas perpendiculares de {first} N y {second} N.', zh: '求互相垂直的 {first} N 和 {second} N 的合力。', hi: '{first} N और {second} N के लंबवत बलों का परिणामी ज्ञात कीजिए।' },
  beam: { en: 'A simply supported beam of length {span} m has a {load} kN load {distance} m from the left end. Find the reactions.', es: 'Una viga simplemente apoyada de {span} m soporta una carga de {load} kN a {distance} m del extremo izquierdo. Halla las reacciones.', zh: '简支梁长 {span} m，在距左端 {distance} m 处受 {load} kN 的荷载，求支座反力。', hi: '{span} m लंबी सरल आलंबित बीम पर बाएँ सिरे से {distance} m पर {load} kN का भार है। प्रतिक्रियाएँ ज्ञात कीजिए।' },
} satisfies Record<string, Localized>;
