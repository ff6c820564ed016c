import type { Language, Learner } from '../../../learner';
import { Lexicon } from '../../core/lexicon';
import type { Problem } from '../../core/method';
import { GENERAL_WORDS } from './general-words';
import { readDefinitions, readOperands, splitMathRun } from './operands';
import { prepareText } from './prepare-text';
import { ProseRequest, type ProseToken } from './prose-request';

const MAX_TEXT_LENGTH = 900;
/** A learner of any language may copy an exercise from an English book. */
const ENGLISH_WORD = /\b(?:the|find|solve|of|is|and|with|when)\b/i;
const LETTER_RUN = /^[a-zñ]+/i;
const FOLLOWS_OPERATOR =
  /(?:[-+=*/^<>≤≥·×÷√] ?|[\d)_]|\b(?:sin|cos|tan|sec|csc|cot|log|ln)(?:\^\d)? )$/;
const PRECEDES_OPERATOR = /^(?: ?[+=*/^<>≤≥≠·×÷]| - |[-(_\d])/;
/** "A" is an article before any word but these, which follow a variable. */
const AFTER_ARTICLE =
  /^ (?:\d )?(?!(?:the|when|if|in|and|or|using|given(?! (?:equation|inequality|system|formula))|is|are|will|does|where|varies|by|from|then|at|on|to|so|that|such|for|with|sin|cos|tan|log|ln)\b)[a-z][-a-z]/i;

/** Tests whether a short word, such as "by" in "ax + by = c", is a product of variables. */
function isOperand(word: string, before: string, after: string, language: Language): boolean {
  if (/\d$/.test(word) && /^(?:[\w(^/]|\.\d| ?[-+*=<>≤≥])/.test(after)) return true;
  if (/^\d/.test(word)) return FOLLOWS_OPERATOR.test(before) || /\.$/.test(before);
  if (!/^[a-z]{1,2}$/i.test(word)) return word === 'root' && after.startsWith('(');
  if (FOLLOWS_OPERATOR.test(before) || PRECEDES_OPERATOR.test(after)) return true;
  if (word.length === 2) return false;
  if (language === 'en') return !(/a/i.test(word) && AFTER_ARTICLE.test(after));
  return (
    language !== 'es' || !/^ \S/.test(after) || /(?:^|para |despeja |de |halla )$/i.test(before)
  );
}

/** Splits `text` into the tags of its phrases and the fragments of math between them. */
function scanText<Tag extends string>(
  text: string,
  lexicon: Lexicon<Tag>,
  language: Language,
): ({ tag: Tag } | string)[] {
  const items: ({ tag: Tag } | string)[] = [];
  let runStart = 0;
  for (let index = 0; index < text.length;) {
    const phrase = lexicon.readPhrase(text, index);
    const before = text.slice(Math.max(0, index - 9), index);
    if (
      !phrase ||
      isOperand(text.slice(index, phrase.end), before, text.slice(phrase.end), language)
    ) {
      index += LETTER_RUN.exec(text.slice(index))?.[0].length ?? 1;
      continue;
    }
    items.push(
      ...splitMathRun(text.slice(runStart, index)),
      ...phrase.tags.map((tag) => ({ tag })),
    );
    index = phrase.end;
    runStart = index;
  }
  return [...items, ...splitMathRun(text.slice(runStart))];
}

/**
 * Creates a reader for requests whose words and math come in any order. `phrasesByTag` has the
 * syntax of a `Lexicon`, and its `filler` adds to `GENERAL_WORDS`. The reader returns null when the
 * text has any other word, even after `shortenText`, and reads a problem only once.
 */
export function createTokenReader<Tag extends string>(
  phrasesByTag: Record<Tag | 'filler', string>,
  shortenText: (text: string) => string = (text) => text,
): (problem: Problem) => ProseRequest<Tag> | null {
  const lexicon = new Lexicon({
    ...phrasesByTag,
    filler: `${GENERAL_WORDS}, ${phrasesByTag.filler}`,
  });
  const requests = new WeakMap<Problem, ProseRequest<Tag> | null>();

  function readText(text: string, learner: Learner): ProseRequest<Tag> | null {
    const items = scanText(text, lexicon, ENGLISH_WORD.test(text) ? 'en' : learner.language);
    const definitions = readDefinitions(items.filter((item) => typeof item === 'string'));
    const tokens: ProseToken<Tag>[] = [];
    for (const item of items) {
      if (typeof item === 'string') {
        const operands = readOperands(item, definitions);
        if (!operands) return null;
        tokens.push(...operands);
      } else if (item.tag !== 'filler') tokens.push({ kind: 'keyword', tag: item.tag as Tag });
    }
    return new ProseRequest(tokens);
  }

  function readRequest({ sourceText, learner }: Problem): ProseRequest<Tag> | null {
    if (sourceText.length > MAX_TEXT_LENGTH) return null;
    const text = prepareText(sourceText);
    const request = readText(text, learner);
    if (request) return request;
    const shortText = shortenText(text);
    return shortText === text ? null : readText(shortText, learner);
  }

  return (problem) => {
    if (!requests.has(problem)) requests.set(problem, readRequest(problem));
    return requests.get(problem) ?? null;
  };
}
