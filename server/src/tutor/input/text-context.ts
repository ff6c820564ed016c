/** Rules inspect this many characters around a match, which keeps normalization linear. */
const CONTEXT_LENGTH = 48;

export function getTextBefore(text: string, index: number): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

export function getTextAfter(text: string, index: number): string {
  return text.slice(index, index + CONTEXT_LENGTH);
}

/** Trims `text` and reduces each run of spaces to one. Line breaks are kept. */
export function collapseSpaces(text: string): string {
  return text.replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ').trim();
}

/** Lowercases a word and removes the marks that writers often omit: acute accents and the nukta. */
export function foldWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/\u0301|\u093c/g, '')
    .replace(/\u0901/g, '\u0902');
}
