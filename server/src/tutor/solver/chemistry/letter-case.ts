/** The elements of school formulas. Rarer ones would make "co2" and "hno3" ambiguous. */
const COMMON_ELEMENTS = 'H C N O F P S K I Li Na Mg Al Cl Ca Mn Fe Cu Zn Br Ag Ba Pb Cr'.split(' ');
const MAX_WORD_LENGTH = 20;

function listSpellings(text: string): string[] {
  const [punctuation] = /^[\d()]+/.exec(text) ?? [];
  if (!text) return [''];
  const parts = punctuation
    ? [punctuation]
    : COMMON_ELEMENTS.filter((element) => text.startsWith(element.toLowerCase()));
  return parts.flatMap((part) => listSpellings(text.slice(part.length)).map((rest) => part + rest));
}

/**
 * Capitalizes a formula typed in lowercase, such as "h2o" or "nacl". Returns `word` unchanged when
 * it may be an ordinary word ("soap") or another element ("co", "sn"), or has no single reading.
 */
export function restoreLetterCase(word: string): string {
  const [spelling, ...otherSpellings] = word.length <= MAX_WORD_LENGTH ? listSpellings(word) : [];
  if (!spelling || otherSpellings.length > 0) return word;
  const isFormula = /\d/.test(word) || /Na|Cl|Mg|Br|OH$/.test(spelling);
  // "si", "sn" and "co" at the start may be silicon, tin and cobalt.
  return isFormula && !/^(?:si|sn|ni|cs|co(?!2$))/.test(word) ? spelling : word;
}
