import { foldAccents, type PhraseTrimmer } from './phrases';
import type { Captures } from './template';

const GAP = '¦';

/** Compiles case-insensitive alternatives that match whole Latin words, with or without accents. */
export function compileClause(...alternatives: string[]): RegExp {
  const boundary = '(?:(?<![a-z])|(?![a-z]))';
  return new RegExp(`${boundary}(?:${foldAccents(alternatives.join('|'))})${boundary}`, 'i');
}

/**
 * A request whose clauses come in any order. A reader takes out the clauses that it knows, and must
 * then account for every fragment that is left.
 */
export class RequestText {
  constructor(private text: string) {}

  /** Removes the first match of `pattern` and returns its named groups. */
  takeClause(pattern: RegExp): Captures | null {
    const match = pattern.exec(this.text);
    if (!match) return null;
    this.text =
      this.text.slice(0, match.index) + GAP + this.text.slice(match.index + match[0].length);
    return { ...match.groups };
  }

  /** Removes every match of `pattern` and returns the named groups of each. */
  takeAllClauses(pattern: RegExp): Captures[] {
    const clause = this.takeClause(pattern);
    return clause ? [clause, ...this.takeAllClauses(pattern)] : [];
  }

  /** Removes every match of `pattern`, and returns whether there was one. */
  takeClauses(pattern: RegExp): boolean {
    return this.takeAllClauses(pattern).length > 0;
  }

  /**
   * Removes every match of the global `pattern` in a few scans, where `takeClauses` needs one scan
   * for each match. A gap can complete another match, so the scans repeat until none is left.
   */
  removeAll(pattern: RegExp): void {
    const previousText = this.text;
    this.text = previousText.replace(pattern, GAP);
    if (this.text !== previousText) this.removeAll(pattern);
  }

  /** Returns the text between the removed clauses, without the phrases that `trimmer` knows. */
  getFragments(trimmer: PhraseTrimmer): string[] {
    return this.text
      .split(GAP)
      .map((fragment) => trimmer.trimPhrases(fragment).remainder)
      .filter((fragment) => !/^[.?!]?$/.test(fragment));
  }
}
