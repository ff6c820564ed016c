import { Converter } from 'opencc-js/t2cn';

/** Reduces every run of one letter to a single letter, so "kiiill", "kill" and "kil" agree. */
function collapseRepeatedLetters(word: string): string {
  return word.replace(/([a-z])\1+/g, '$1');
}

/** Words that would merge with an unrelated word: "of", "nose", "raped", "fel" (feel). */
const UNFOLDED_ENGLISH_WORDS = new Set(['off', 'noose', 'rapped', 'fell']);

export function foldEnglishWord(word: string): string {
  if (UNFOLDED_ENGLISH_WORDS.has(word)) return word;
  return collapseRepeatedLetters(word).replace(/(?<=..)ing$/, 'in');
}

const MAX_SHORT_STEM_LENGTH = 4;
const ENGLISH_ENDINGS = ['e', 's', 'es', 'ed', 'ing', 'en', 'ful'];

/**
 * Returns the folded regular forms of a short folded `stem`, or null for a longer one. As a prefix,
 * a short stem would match unrelated words: "kil" (kill) begins "kilometer".
 */
export function inflectEnglishStem(stem: string): string[] | null {
  if (stem.length > MAX_SHORT_STEM_LENGTH) return null;
  return [stem, ...ENGLISH_ENDINGS.map((ending) => foldEnglishWord(stem + ending))];
}

/** Merges the letters that sound alike in Spanish, so "kiero aserme" reads as "quiero hacerme". */
export function foldSpanishWord(word: string): string {
  return collapseRepeatedLetters(
    word
      .replace(/(?<!c)h/g, '')
      .replace(/c(?=[ei])|z/g, 's')
      .replace(/qu?|c(?!h)/g, 'k')
      .replace(/g(?=[ei])/g, 'j')
      .replace(/gu(?=[ei])/g, 'g')
      .replaceAll('v', 'b')
      .replaceAll('ll', 'y'),
  );
}

function createLetterMap(letters: string, romanizations: string): Map<string, string | undefined> {
  const values = romanizations.split(' ');
  return new Map(Array.from(letters, (letter, index) => [letter, values[index]]));
}

const DEVANAGARI_LETTERS = new Map([
  ...createLetterMap('कखगघङचछजझञटठडढण', 'k kh g gh n ch ch j jh n t th d dh n'),
  ...createLetterMap('तथदधनपफबभमयरलवशषसह', 't th d dh n p f b bh m y r l v sh sh s h'),
  ...createLetterMap('अआइईउऊऋएऐओऔऑ', 'a a i i u u ri e ai o au o'),
  ...createLetterMap('ािीुूृेैोौॉॅंँः', 'a i i u u ri e ai o au o e n n h'),
]);

function romanizeDevanagari(word: string): string {
  // A consonant carries the inherent "a" unless a vowel sign, the virama or the word's end follows.
  const voweledWord = word.replace(/[क-ह](?=[अ-ह]|\u0901|\u0902)/g, '$&a');
  return voweledWord.replace(/[\u0900-\u0963]/g, (letter) => DEVANAGARI_LETTERS.get(letter) ?? '');
}

/**
 * Reduces Devanagari and romanized Hindi to one phonetic skeleton: "चाहती", "chaahtee" and "chahti"
 * all become "chti". Medial "a" is dropped because writers disagree on it most.
 */
export function foldHindiWord(word: string): string {
  // The postposition "in" would otherwise merge with "main" (I).
  if (word === 'में' || word === 'mein') return 'mein';
  // "nai" (not) would otherwise merge with the subject marker "ne".
  if (word === 'nai') return word;
  const skeleton = romanizeDevanagari(word)
    .replace(/e{2,}/g, 'i')
    .replace(/o{2,}/g, 'u')
    .replace(/a{2,}/g, 'a')
    .replaceAll('ph', 'f')
    .replaceAll('w', 'v')
    .replaceAll('z', 'j')
    .replace(/q|ck/g, 'k')
    .replace(/(?<=[bcdgjst])h+/g, '')
    .replace(/(?<=[aeiou])y(?=[ei])/g, '')
    .replace(/[ae]i/g, 'e')
    .replace(/[ao]u/g, 'o')
    .replace(/(?<=.)eh/g, 'h')
    .replace(/(?<=[eiou])n$/, '');
  return collapseRepeatedLetters(skeleton).replace(/(?<=.)a(?=.)/g, '');
}

// The Taiwan converter would turn the simplified 么 into 幺, but the traditional 麼 into 么.
const simplifyChinese = Converter({ from: 't', to: 'cn' });

export function foldChineseWord(word: string): string {
  return /\p{Script=Han}/u.test(word) ? simplifyChinese(word) : word;
}
