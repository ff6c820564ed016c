import { Lexicon } from '../core/lexicon';
import { foldAccents, isInsideWord } from '../core/phrases';

/** A global pattern and its replacement. */
export type Rewrite = readonly [pattern: RegExp, replacement: string];

export interface Glossary {
  /** Matches a text that has words of the language. */
  evidence: RegExp;
  /** Rewrites for words whose meaning depends on their position. They run before the lookup. */
  preparations: readonly Rewrite[];
  /** `Lexicon` phrases by their English words. Those under '' never change a request. */
  phrases: Record<string, string>;
  /** Rewrites that put the translated words in English order. */
  reorderings: readonly Rewrite[];
}

/** Returns the English request, or null for a text in another language. */
export type Translator = (text: string) => string | null;

function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => tidySpaces(result.replace(pattern, replacement)),
    tidySpaces(text),
  );
}

function tidySpaces(text: string): string {
  return text.replace(/ +(?= |[.,:;](?!\d))/g, '').trim();
}

function replacePhrases(text: string, lexicon: Lexicon<string>): string {
  let result = '';
  for (let index = 0; index < text.length;) {
    const phrase = isInsideWord(text[index - 1], text[index])
      ? null
      : lexicon.readPhrase(text, index);
    result += phrase ? ` ${phrase.tags[0]} ` : text.charAt(index);
    index = phrase?.end ?? index + 1;
  }
  return result;
}

/** A word outside `glossary` stays as it is, so that no English reader accepts the request. */
export function createTranslator(glossary: Glossary): Translator {
  const lexicon = new Lexicon(glossary.phrases);
  return (text) => {
    if (!glossary.evidence.test(text)) return null;
    const preparedText = applyRewrites(foldAccents(text), glossary.preparations);
    return applyRewrites(replacePhrases(preparedText, lexicon), glossary.reorderings);
  };
}
