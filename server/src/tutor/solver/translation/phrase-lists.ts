/** Comma-separated `Lexicon` phrases by their English words. */
export type Phrases = Record<string, string>;

export function splitPhrases(list: string): string[] {
  return list.split(',').map((phrase) => phrase.trim());
}

/** Puts `prefix` and `suffix` around each phrase of a comma-separated `list`. */
export function enclosePhrases(prefix: string, list: string, suffix: string): string {
  return splitPhrases(list)
    .map((phrase) => `${prefix}${phrase}${suffix}`)
    .join(', ');
}

export function mapEnglishWords(phrases: Phrases, format: (english: string) => string): Phrases {
  return Object.fromEntries(
    Object.entries(phrases).map(([english, list]) => [format(english), list]),
  );
}

export function mapPhraseLists(phrases: Phrases, format: (list: string) => string): Phrases {
  return Object.fromEntries(
    Object.entries(phrases).map(([english, list]) => [english, format(list)]),
  );
}
