import { MathError } from './math-error';

/** Spellings of functions and constants, including those used in Spanish textbooks. */
const CANONICAL_NAMES: Record<string, string> = {
  arcsinh: 'arcsinh',
  arccosh: 'arccosh',
  arctanh: 'arctanh',
  arcsec: 'arcsec',
  arccsc: 'arccsc',
  arccot: 'arccot',
  sech: 'sech',
  csch: 'csch',
  coth: 'coth',
  arcsin: 'arcsin',
  arcsen: 'arcsin',
  arccos: 'arccos',
  arctan: 'arctan',
  asin: 'arcsin',
  acos: 'arccos',
  atan: 'arctan',
  cosec: 'csc',
  theta: 'θ',
  sqrt: '√',
  cbrt: '∛',
  root: 'root',
  sinh: 'sinh',
  cosh: 'cosh',
  tanh: 'tanh',
  sin: 'sin',
  sen: 'sin',
  cos: 'cos',
  tan: 'tan',
  sec: 'sec',
  csc: 'csc',
  cot: 'cot',
  abs: 'abs',
  exp: 'exp',
  log: 'log',
  lim: 'lim',
  ln: 'ln',
  pi: 'π',
};

const NAME_PATTERN = new RegExp(`(${Object.keys(CANONICAL_NAMES).join('|')})`, 'i');

/** Units and short words that would otherwise read as a product of variables. */
const NON_VARIABLE_RUNS = new Set(
  `cm mm km dm nm kg lb lbs oz ft yd mi ml mph hr hrs min in pm am of is to it on or an if as no we he
   me my up do go be so us hi ok el la le lo de en es un su se al ka ki ke ko th nd rd fly try
   why dry cry sky gym act ago any art boy buy cry did fix for got guy him his hot how its joy lot
   not now`.split(/\s+/),
);

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const MAX_VARIABLE_RUN_LENGTH = 4;

function isVariableRun(letters: string): boolean {
  const lowercase = letters.toLowerCase();
  if (letters.length > MAX_VARIABLE_RUN_LENGTH || NON_VARIABLE_RUNS.has(lowercase)) return false;
  if (letters.length <= 2 || ALPHABET.includes(letters)) return true;
  // Longer products are alphabetical ("abc") or have no vowel ("mgh"); words are rarely either.
  return (
    !/[aeiou]/.test(lowercase) ||
    (/^(?:a?b?c?d?|a?b?[m-z]+)$/.test(lowercase) && isSorted(lowercase))
  );
}

function isSorted(letters: string): boolean {
  return [...new Set(letters)].sort().join('') === letters;
}

/**
 * Splits a run of Latin letters into canonical names and single letters: "xsinx" gives x, sin, x.
 * Returns null when the run is a word.
 */
export function trySplitLetterRun(letters: string): string[] | null {
  const parts = letters.split(NAME_PATTERN).filter(Boolean);
  const names: string[] = [];
  for (const part of parts) {
    const name = CANONICAL_NAMES[part.toLowerCase()];
    if (typeof name === 'string') {
      names.push(name);
      continue;
    }
    const isVariables =
      parts.length === 1 ? isVariableRun(part) : /^(?:[a-dhknrtuw-z]|xy|e)$/i.test(part);
    if (!isVariables) return null;
    names.push(...part);
  }
  return names;
}

/** Throws `MathError` when `letters` is a word, so that prose is never solved as algebra. */
export function splitLetterRun(letters: string): string[] {
  const names = trySplitLetterRun(letters);
  if (!names) throw new MathError('unsupported', 'The text contains a word');
  return names;
}

/**
 * Tests whether the two `letters` at `index` are a term's variables although they spell a word or a
 * unit. In "2am + 8m + 5an" each of them also occurs in a term that is spelled differently.
 */
export function isProductOfKnownVariables(letters: string, index: number, text: string): boolean {
  if (!NON_VARIABLE_RUNS.has(letters) || letters.length !== 2 || letters[0] === letters[1]) {
    return false;
  }
  if (!/(?:^|\d|[-+] ?)$/.test(text.slice(Math.max(0, index - 2), index))) return false;
  const otherRuns = text.match(/(?<![a-z])[a-z]{1,2}(?![a-z])/g)?.filter((run) => run !== letters);
  return [...letters].every((letter) => otherRuns?.some((run) => run.includes(letter)));
}

/** Tests for a term such as "4acy": three or more letters in alphabetical order after a coefficient. */
export function isAlphabeticalTerm(letters: string, index: number, text: string): boolean {
  return (
    /^[a-z]{3,6}$/.test(letters) &&
    /\d/.test(text.charAt(index - 1)) &&
    isSorted(letters) &&
    !NAME_PATTERN.test(letters) &&
    !NON_VARIABLE_RUNS.has(letters)
  );
}
