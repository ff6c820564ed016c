import { enclosePhrases, type Phrases } from '../phrase-lists';
import { markPhrases } from './marks';
import { ALGEBRA_NOUNS, COLLEGE_NOUNS, GEOMETRY_NOUNS } from './math-nouns';
import { NUMBER_NOUNS } from './number-nouns';

/** These precede their noun in both languages. */
const MODIFIERS: Phrases = {
  the: 'उस, उन, वह, वे, इस, इन, यह, ये, ऐसा, ऐसे, ऐसी',
  following:
    'निम्न[लिखित|ांकित], निम्न लिखित, नीचे (दिए|दी|दिया|लिखे|लिखी)[ गए| गई| गया| हुए], (दिए|दी|दिया) (गए|गई|गया|हुए|हुई), प्रदत, इन्हें, इनको, अधोलिखित',
  a: 'एक, किसी, कोई',
  each: 'प्रत्येक, हर एक',
  all: 'सभी, सब, सारे, समस्त',
  its: '(इस|उस)(का|की|के)',
  their: '(इन|उन)(का|की|के)',
  it: 'इसे, इसको, उसे',
  first: 'प्रथम, पहले, पहला, पहली',
  next: 'अगले, अगली, अगला',
  third: 'तीसरा, तीसरी, तीसरे, तृतीय',
  fourth: 'चौथा, चौथी, चौथे',
  other: 'अन्य',
  prime: 'अभाज्य, रूढ',
  composite: 'भाज्य, संयुक्त',
  even: 'सम',
  odd: 'विषम',
  common: 'सार्व, उभयनिष्ठ',
  equivalent: 'तुल्य, समतुल्य',
  natural: 'प्राकृत, प्राकृतिक',
  rational: 'परिमेय',
  irrational: 'अपरिमेय',
  real: 'वास्तविक',
  complex: 'सम्मिश्र',
  consecutive: 'क्रमागत, लगातार',
  positive: 'धनात्मक',
  negative: 'ऋणात्मक',
  'perfect square': 'पूर्ण[ ]वर्ग',
  'perfect cube': 'पूर्ण[ ]घन',
  equal: 'बराबर, समान',
  linear: 'रैखिक, एकघातीय',
  quadratic: 'द्विघात, द्विघाती[य]',
  cubic: 'त्रिघात, त्रिघाती[य]',
  algebraic: 'बीजीय, बीजगणितीय',
  trigonometric: 'त्रिकोणमितीय',
  maximum: 'अधिकतम, उच्चतम',
  minimum: 'न्यूनतम, निम्नतम',
  greatest: '(सबसे|बडी से|बडे से) (बडा|बडी|बडे)',
  smallest: '(सबसे|छोटी से|छोटे से) (छोटा|छोटी|छोटे)',
  greater: 'बडा, बडी',
  smaller: 'छोटा, छोटी',
  right: 'समकोण',
  equilateral: 'समबाहु',
  isosceles: 'समद्विबाहु',
  regular: 'नियमित',
  acute: 'न्यून',
  interior: 'अंतः, आंतरिक',
  exterior: 'बाह्य, बहिष',
  parallel: 'समांतर, समानांतर',
  solid: 'ठोस',
  definite: 'निश्चित',
  indefinite: 'अनिश्चित',
  missing: 'लुप्त, अज्ञात, (छूटी|छूटे|छूटा) (हुई|हुए|हुआ)',
  local: 'स्थानीय',
  sample: 'प्रतिदर्श',
  scalene: 'विषमबाहु',
  simple: 'सरल',
  proper: 'उचित',
  mixed: 'मिश्रित, मिश्र',
  collinear: 'संरेख, संरेखी, संरेखीय',
  coprime: 'सह[ ]अभाज्य',
};

/** An abbreviation has no plural. */
const ABBREVIATIONS: Phrases = {
  HCF: 'hcf, h.c.f[.], gcd, म[.|0|॰][ ]स[.|0|॰][प|प.|प0|प॰| प.], महतम (समापवर्तक|सार्व गुणनखंड|उभयनिष्ठ गुणनखंड)',
  LCM: 'lcm, l.c.m[.], ल[.|0|॰][ ]स[.|0|॰][प|प.|प0|प॰| प.], लघुतम (समापवर्त्य|समापवर्तक|सार्व गुणज)',
};

const PLURAL_ENDING = '(ों|ें|एं|ओं|यों|यां)';
const IRREGULAR_PLURALS: Phrases = {
  matrix: 'matrices',
  vertex: 'vertices',
  focus: 'foci',
  inequality: 'inequalities',
  data: 'data',
};

function getPlural(noun: string): string {
  return (
    IRREGULAR_PLURALS[noun] ?? (noun.endsWith('s') || noun.includes(' of ') ? noun : `${noun}s`)
  );
}

function addPlurals(nouns: Phrases): Phrases {
  const forms = { ...nouns };
  for (const [english, hindi] of Object.entries(nouns)) {
    const plural = getPlural(english);
    forms[plural] = [forms[plural], enclosePhrases('', hindi, PLURAL_ENDING)]
      .filter(Boolean)
      .join(', ');
  }
  return forms;
}

export const NOUN_PHRASES = markPhrases(
  {
    ...addPlurals({ ...NUMBER_NOUNS, ...ALGEBRA_NOUNS, ...GEOMETRY_NOUNS, ...COLLEGE_NOUNS }),
    ...ABBREVIATIONS,
    ...MODIFIERS,
  },
  'noun',
);
