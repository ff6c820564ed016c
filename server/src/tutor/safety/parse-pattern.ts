import {
  createPattern,
  MIN_PREFIX_LENGTH,
  type GroupKind,
  type Pattern,
  type PatternElement,
} from './pattern';
import { normalizeCharacters, WORD_PATTERN } from './tokenize';

export interface PatternVocabulary {
  /** Returns the canonical words for one written word. */
  canonicalizeWord(word: string): readonly string[];
  /** Returns the words that `stem*` matches, or null if it matches every word with that prefix. */
  inflectStem?(stem: string): readonly string[] | null;
  getWordClass(name: string): Pattern;
}

const LEXEME_PATTERN = new RegExp(
  `@[a-z_]+|~\\d+|\\.{3}|(?:<!|!&|!|&)\\(|(?:${WORD_PATTERN.source})\\*?|\\S`,
  'gu',
);
const DISTANT_GAP_TOKEN_COUNT = 16;
const GROUPS: Record<string, [kind: GroupKind, closingBracket: string]> = {
  '(': ['required', ')'],
  '[': ['optional', ']'],
  '!(': ['negativeLookahead', ')'],
  '&(': ['near', ')'],
  '!&(': ['notNear', ')'],
  '<!(': ['negativeLookbehind', ')'],
};
const SYMBOLS: Record<string, PatternElement> = {
  '#': { kind: 'number' },
  '<': { kind: 'clauseBoundary' },
  '>': { kind: 'clauseBoundary' },
  '...': { kind: 'gap', maxTokenCount: DISTANT_GAP_TOKEN_COUNT, crossesSentences: true },
};

/** Parses the pattern syntax described in docs/safety.md. */
export function parsePattern(source: string, vocabulary: PatternVocabulary): Pattern {
  const lexemes = (normalizeCharacters(source).match(LEXEME_PATTERN) ?? []).reverse();

  function parseStem(writtenStem: string): PatternElement {
    const stem = vocabulary.canonicalizeWord(writtenStem).join('');
    if (stem.length < MIN_PREFIX_LENGTH) {
      throw new Error(
        `Prefix "${writtenStem}*" is shorter than ${MIN_PREFIX_LENGTH} characters in pattern: ${source}`,
      );
    }
    const words = vocabulary.inflectStem?.(stem);
    if (!words) return { kind: 'prefix', word: stem };
    return {
      kind: 'required',
      pattern: createPattern(words.map((word) => [{ kind: 'word', word }])),
    };
  }

  function parseElements(lexeme: string): PatternElement[] {
    const group = GROUPS[lexeme];
    if (group) return [{ kind: group[0], pattern: parseAlternatives(group[1]) }];
    const symbol = SYMBOLS[lexeme];
    if (symbol) return [symbol];
    if (lexeme.startsWith('@')) {
      return [{ kind: 'required', pattern: vocabulary.getWordClass(lexeme.slice(1)) }];
    }
    if (lexeme.startsWith('~')) {
      return [{ kind: 'gap', maxTokenCount: Number(lexeme.slice(1)), crossesSentences: false }];
    }
    if (!WORD_PATTERN.test(lexeme)) throw new Error(`Unexpected "${lexeme}" in pattern: ${source}`);
    if (lexeme.endsWith('*')) return [parseStem(lexeme.slice(0, -1))];
    return vocabulary.canonicalizeWord(lexeme).map((word) => ({ kind: 'word', word }));
  }

  function parseAlternatives(closingBracket: string | undefined): Pattern {
    const sequences: PatternElement[][] = [[]];
    for (let lexeme = lexemes.pop(); lexeme !== closingBracket; lexeme = lexemes.pop()) {
      if (lexeme === undefined) {
        throw new Error(`Missing "${closingBracket}" in pattern: ${source}`);
      }
      if (lexeme === '|') sequences.push([]);
      else sequences.at(-1)?.push(...parseElements(lexeme));
    }
    if (sequences.some((sequence) => sequence.length === 0)) {
      throw new Error(`Empty alternative in pattern: ${source}`);
    }
    return createPattern(sequences);
  }

  return parseAlternatives(undefined);
}
