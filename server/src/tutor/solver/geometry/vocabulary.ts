import { CONNECTIVES, NEUTRAL_INSTRUCTIONS } from '../core/instructions';
import { createInstruction, isInsideWord } from '../core/phrases';

const SEPARATOR = /[\s,.;:?!()。।ⓐ-ⓓ]/;

/** Articles, prepositions and linking verbs, which carry no information in a list of measures. */
const LINKING_WORDS = createInstruction(
  `a, an, its, has, have, having, whose, that, which, are, was, in, on, for, to, at, be, measures, measure, measuring,
   what, how, when, where, also, =, un, una, su, sus, es, son, y, e, con, que, cuyo, cuya, cuyos, cuyas, tiene, tienen,
   mide, miden, cuál, cuánto, en, por, al, 一个, 的, 是, 为, 和, 与, 分别, 它, 其, 这个, 该, 则, 那么, 多少, एक, हैं, हो, उसका,
   उसकी, इसका, इसकी, जिसकी, जिसका, जिसके, वाले, वाला, वाली, तथा, में, किसी, क्या, क्रमशः`,
);

/** Decides whether a word that is not listed may be skipped, given the number of tags before it. */
type WordTest = (word: string, precedingTagCount: number) => boolean;

/** Creates a function that lists the tags of a text's phrases, or returns null when it has any other word. */
export function createPhraseScanner<Tag extends string>(
  phrasesByTag: Record<Tag, string>,
  ignoredPhrases: string,
): (text: string, isTolerated?: WordTest) => Tag[] | null {
  const tags = new Map<string, Tag | null>();
  for (const phrase of [
    ...NEUTRAL_INSTRUCTIONS.flat(),
    ...CONNECTIVES,
    ...LINKING_WORDS,
    ...createInstruction(ignoredPhrases),
  ])
    tags.set(phrase, null);
  for (const tag of Object.keys(phrasesByTag) as Tag[]) {
    for (const phrase of createInstruction(phrasesByTag[tag])) tags.set(phrase, tag);
  }
  const lengths = [...new Set([...tags.keys()].map(({ length }) => length))].sort(
    (first, second) => second - first,
  );

  return (sourceText, isTolerated) => {
    const text = sourceText.toLowerCase().replace(/\s+|-(?=shaped)/g, ' ');
    const found: Tag[] = [];
    for (let index = 0; index < text.length;) {
      const phrase = lengths
        .map((length) => text.slice(index, index + length))
        .find(
          (candidate) =>
            tags.has(candidate) && !isInsideWord(candidate.at(-1), text[index + candidate.length]),
        );
      if (!phrase && !SEPARATOR.test(text.charAt(index))) {
        const word = /^[a-z]{2}[a-z'’-]*/.exec(text.slice(index))?.[0];
        if (!word || !isTolerated?.(word, found.length)) return null;
        index += word.length;
        continue;
      }
      const tag = phrase && tags.get(phrase);
      if (tag) found.push(tag);
      index += phrase?.length ?? 1;
    }
    return found;
  };
}
