import { foldAccents } from './phrases';

const SPLIT_WORD = /^(?:[a-zñ]{2}|[\u0900-\u0963]{2})$/i;
const SEPARATOR = /[\s,.:;?!"()-]/;
const GROUP = /[([]([^()[\]]*)[)\]]/;

export interface Phrase<Tag> {
  tags: readonly Tag[];
  /** The index after the phrase's last character. */
  end: number;
}

/** Lists the phrases that `pattern` stands for. */
export function expandGroups(pattern: string): string[] {
  const group = GROUP.exec(pattern);
  if (!group) return [pattern];
  const choices = [...(group[1] ?? '').split('|'), ...(group[0].startsWith('[') ? [''] : [])];
  return choices.flatMap((choice) => expandGroups(pattern.replace(GROUP, choice)));
}

/** An allowlist of phrases in any language, each with the tags that say what it can mean. */
export class Lexicon<Tag extends string> {
  private readonly tagsByPhrase = new Map<string, Tag[]>();
  private readonly prefixes = new Set<string>();

  /** Phrases are comma-separated. "(a|b)" is a choice, and "[a|b]" is an optional one. */
  constructor(phrasesByTag: Record<Tag, string>) {
    for (const tag of Object.keys(phrasesByTag) as Tag[]) {
      const patterns = foldAccents(phrasesByTag[tag]).toLowerCase().split(',');
      for (const phrase of patterns.flatMap((pattern) => expandGroups(pattern.trim()))) {
        this.tagsByPhrase.set(phrase, [...(this.tagsByPhrase.get(phrase) ?? []), tag]);
        this.addPrefixes(phrase);
      }
    }
  }

  /** Stops at the first known prefix, whose own prefixes are already in the set. */
  private addPrefixes(phrase: string): void {
    for (let end = phrase.length; end > 0 && !this.prefixes.has(phrase.slice(0, end)); end -= 1) {
      this.prefixes.add(phrase.slice(0, end));
    }
  }

  /** Returns the longest phrase that begins at `start` and does not end inside a word. */
  readPhrase(text: string, start: number): Phrase<Tag> | null {
    let phrase: Phrase<Tag> | null = null;
    for (let end = start + 1; end <= text.length; end += 1) {
      const candidate = text.slice(start, end).toLowerCase();
      if (!this.prefixes.has(candidate)) break;
      const tags = this.tagsByPhrase.get(candidate);
      if (tags && !SPLIT_WORD.test(text.slice(end - 1, end + 1))) phrase = { tags, end };
    }
    return phrase;
  }

  /** Returns the tags of the phrases of `text` in order, or null when any word is not listed. */
  readTags(text: string): Tag[] | null {
    const tags: Tag[] = [];
    for (let index = 0; index < text.length;) {
      const phrase = this.readPhrase(text, index);
      if (!phrase && !SEPARATOR.test(text.charAt(index))) return null;
      tags.push(...(phrase?.tags ?? []));
      index = phrase?.end ?? index + 1;
    }
    return tags;
  }
}

/** Function words and requests that carry no meaning of their own, for use in a `Lexicon`. */
export const FUNCTION_WORDS = `a, an, the, of, is, are, be, will, would, it, its, their, this, that, which,
  has, have, having, with, and, for, in, on, what, what's, find, calculate, compute, determine, give, show,
  write, work out, please, following, given, if, when, do, does,
  el, la, los, las, un, una, de, del, es, son, su, sus, que, se, tiene[n], con, y, para, en, cual[es],
  halla[r], calcula[r], determina, encuentra, escribe, siguiente, si, por favor,
  的, 是, 为, 和, 与, 有, 它, 它们, 其, 一个, 求, 求出, 请, 计算, 写出, 下列, 已知, 多少, 多大, 什么,
  का, की, के, को, है, हैं, और, तथा, एक, में, इसका, इसकी, उनका, क्या, कितना, कितनी, होगा, होगी, ज्ञात, कीजिए,
  करें, करो, निकालिए, बताइए, लिखिए, के लिए, यदि, तो`;
