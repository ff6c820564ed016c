import { isNumber, type Token } from './tokenize';

export type GroupKind =
  'required' | 'optional' | 'negativeLookahead' | 'negativeLookbehind' | 'near' | 'notNear';

export type PatternElement =
  | { kind: 'word' | 'prefix'; word: string }
  | { kind: 'number' | 'clauseBoundary' }
  | { kind: 'gap'; maxTokenCount: number; crossesSentences: boolean }
  | { kind: GroupKind; pattern: Pattern };

export type Sequence = readonly PatternElement[];

/** Alternative sequences, indexed by the start keys of the tokens that can begin them. */
export interface Pattern {
  sequencesByStartKey: ReadonlyMap<string, readonly Sequence[]>;
}

/** A token with the keys under which a `Pattern` indexes the sequences that it can begin. */
export interface KeyedToken extends Token {
  startKeys: readonly string[];
}

export const MIN_PREFIX_LENGTH = 2;
const NUMBER_KEY = '#';
const ANY_KEY = '';
const END_OF_TEXT_KEYS = [ANY_KEY];
const NEAR_TOKEN_COUNT = 24;
const MAX_LOOKBEHIND_TOKEN_COUNT = 4;

function getPrefixKey(word: string): string {
  return `${word.slice(0, MIN_PREFIX_LENGTH)}*`;
}

export function addStartKeys({ word, endsClause, endsSentence }: Token): KeyedToken {
  const startKeys = [word, isNumber(word) ? NUMBER_KEY : getPrefixKey(word), ANY_KEY];
  return { word, endsClause, endsSentence, startKeys };
}

function getStartKeys(sequence: Sequence): string[] {
  const keys: string[] = [];
  for (const element of sequence) {
    if (element.kind === 'word') return [...keys, element.word];
    if (element.kind === 'prefix') return [...keys, getPrefixKey(element.word)];
    if (element.kind === 'number') return [...keys, NUMBER_KEY];
    if (element.kind === 'gap') break;
    if (element.kind === 'required' || element.kind === 'optional') {
      keys.push(...element.pattern.sequencesByStartKey.keys());
      if (element.kind === 'required') return keys;
    }
  }
  return [ANY_KEY];
}

export function createPattern(sequences: readonly Sequence[]): Pattern {
  const sequencesByStartKey = new Map<string, Sequence[]>();
  for (const sequence of sequences) {
    for (const key of new Set(getStartKeys(sequence))) {
      const indexedSequences = sequencesByStartKey.get(key);
      if (indexedSequences) indexedSequences.push(sequence);
      else sequencesByStartKey.set(key, [sequence]);
    }
  }
  return { sequencesByStartKey };
}

function isPrecededBy(pattern: Pattern, tokens: readonly KeyedToken[], index: number): boolean {
  for (let start = Math.max(0, index - MAX_LOOKBEHIND_TOKEN_COUNT); start < index; start++) {
    if (matchPattern(pattern, tokens, start).includes(index)) return true;
  }
  return false;
}

function isNear(pattern: Pattern, tokens: readonly KeyedToken[], index: number): boolean {
  const end = Math.min(tokens.length, index + NEAR_TOKEN_COUNT);
  for (let start = Math.max(0, index - NEAR_TOKEN_COUNT); start < end; start++) {
    if (matchPattern(pattern, tokens, start).length > 0) return true;
  }
  return false;
}

/** Returns the exclusive end index of every match of `element` that begins at `index`. */
function matchElement(
  element: PatternElement,
  tokens: readonly KeyedToken[],
  index: number,
): number[] {
  const word = tokens[index]?.word ?? '';
  const isAtBoundary = index === 0 || tokens[index - 1]?.endsClause === true;
  switch (element.kind) {
    case 'word':
      return word === element.word ? [index + 1] : [];
    case 'prefix':
      return word.startsWith(element.word) ? [index + 1] : [];
    case 'number':
      return isNumber(word) ? [index + 1] : [];
    case 'clauseBoundary':
      return isAtBoundary ? [index] : [];
    case 'gap': {
      const ends: number[] = [];
      for (let end = index; end <= Math.min(index + element.maxTokenCount, tokens.length); end++) {
        if (!element.crossesSentences && tokens[end - 1]?.endsSentence) break;
        ends.push(end);
      }
      return ends;
    }
    case 'required':
      return matchPattern(element.pattern, tokens, index);
    case 'optional':
      return [index, ...matchPattern(element.pattern, tokens, index)];
    case 'negativeLookahead':
      return isAtBoundary || matchPattern(element.pattern, tokens, index).length === 0
        ? [index]
        : [];
    case 'negativeLookbehind':
      return isAtBoundary || !isPrecededBy(element.pattern, tokens, index) ? [index] : [];
    case 'near':
      return isNear(element.pattern, tokens, index) ? [index] : [];
    case 'notNear':
      return isNear(element.pattern, tokens, index) ? [] : [index];
  }
}

function matchSequence(sequence: Sequence, tokens: readonly KeyedToken[], start: number): number[] {
  let indexes = [start];
  for (const element of sequence) {
    const ends: number[] = [];
    for (const index of indexes) {
      for (const end of matchElement(element, tokens, index)) {
        if (!ends.includes(end)) ends.push(end);
      }
    }
    if (ends.length === 0) return ends;
    indexes = ends;
  }
  return indexes;
}

/**
 * Returns the exclusive end index of every match that begins at `start`. No element repeats without
 * a bound, so the cost does not depend on the length of `tokens`.
 */
export function matchPattern(
  pattern: Pattern,
  tokens: readonly KeyedToken[],
  start: number,
): number[] {
  const ends: number[] = [];
  for (const key of tokens[start]?.startKeys ?? END_OF_TEXT_KEYS) {
    const sequences = pattern.sequencesByStartKey.get(key);
    if (sequences === undefined) continue;
    for (const sequence of sequences) ends.push(...matchSequence(sequence, tokens, start));
  }
  return ends;
}

export function containsPattern(pattern: Pattern, tokens: readonly KeyedToken[]): boolean {
  return tokens.some((_, start) => matchPattern(pattern, tokens, start).length > 0);
}
