import { expandGroups } from '../core/lexicon';

/** Each regular ending, with the text that replaces it in the base form. */
const INFLECTIONS: [ending: RegExp, replacement: string][] = [
  [/(?<=...)s$|'s$|s'$/, ''],
  [/(?<=[sxh])es$/, ''],
  [/ie[sd]$|ily$/, 'y'],
  [/(?<=..)(?:ed|ing)$/, 'e'],
  [/(?<=..)(?:ed|ing)$|(?<=....)ly$/, ''],
  [/(.)\1(?:ed|ing)$/, '$1'],
];
/** The last character of every ending in `INFLECTIONS`. */
const INFLECTED_END = /[sdgy']$/;

/**
 * Lists `word` and the base forms that it may be an inflection of. A stemmer would also merge
 * derived words, such as "position" and "positive", of which only one is harmless.
 */
function listBaseForms(word: string): string[] {
  if (!INFLECTED_END.test(word)) return [word];
  const inflections = INFLECTIONS.filter(([ending]) => ending.test(word));
  return [word, ...inflections.map(([ending, replacement]) => word.replace(ending, replacement))];
}

export interface IndexedPhrase<Tag> {
  tag: Tag;
  words: string[];
}

/** Finds English phrases in any inflection. The phrase syntax is that of `Lexicon`. */
export class PhraseIndex<Tag extends string> {
  private readonly phrasesByFirstWord = new Map<string, IndexedPhrase<Tag>[]>();

  constructor(phrasesByTag: Record<Tag, string>) {
    for (const tag of Object.keys(phrasesByTag) as Tag[]) {
      for (const phrase of phrasesByTag[tag].split(',').flatMap(expandGroups)) {
        const words = phrase.trim().split(/\s+/);
        const key = words[0] ?? '';
        const phrases = this.phrasesByFirstWord.get(key) ?? [];
        this.phrasesByFirstWord.set(key, [...phrases, { tag, words }]);
      }
    }
  }

  /** Returns the longest phrase that starts at `words[start]`. An uninflected match wins a tie. */
  findPhrase(words: readonly string[], start: number): IndexedPhrase<Tag> | null {
    const formsByOffset: string[][] = [];
    const getForms = (offset: number): string[] =>
      (formsByOffset[offset] ??= listBaseForms(words[start + offset] ?? ''));
    const matches = getForms(0)
      .flatMap((form) => this.phrasesByFirstWord.get(form) ?? [])
      .filter((phrase) => phrase.words.every((word, offset) => getForms(offset).includes(word)));
    return matches.sort((first, second) => second.words.length - first.words.length)[0] ?? null;
  }
}
