import { distance } from 'fastest-levenshtein';

/** Long words of a request. No other word of a STEM question is one edit away from any of them. */
const KEYWORDS = `antiderivative approximate calculate circumference denominator derivative
  determinant determine differentiate division equation evaluate expression following hypotenuse
  inequality integral integrate logarithm missing numerator percentage perimeter polynomial possible quadratic
  quotient rectangle simplify subtract triangle`.split(/\s+/);

const LONG_WORD = /(?<![a-z])[a-z]{7,}(?![a-z])/gi;
const INFLECTION = /(?:s|d|r)$/;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function isMisspelling(word: string, keyword: string): boolean {
  if (word[0] !== keyword[0] || word.replace(INFLECTION, '') === keyword) return false;
  const editCount = distance(word, keyword);
  const isTransposition = editCount === 2 && sortLetters(word) === sortLetters(keyword);
  return editCount === 1 || isTransposition;
}

/** Corrects one wrong, missing, extra or swapped letter in a word such as "derivative". */
export function correctSpelling(text: string): string {
  return text.replace(
    LONG_WORD,
    (word) => KEYWORDS.find((keyword) => isMisspelling(word.toLowerCase(), keyword)) ?? word,
  );
}
