import type { Token } from './tokenize';

export type GroupKind = 'required' | 'optional' | 'notBefore' | 'notAfter' | 'near' | 'notNear';

export type PatternElement =
  | { kind: 'word' | 'prefix'; word: string }
  | { kind: 'number' | 'clauseStart' | 'clauseEnd' }
  | { kind: 'gap'; maxTokenCount: number; crossesSentences: boolean }
  | { kind: GroupKind; pattern: Pattern };

export type Sequence = readonly PatternElement[];

/** Alternative sequences, indexed by the start keys of the words that can begin them. */
export interface Pattern {
  sequencesByStartKey: ReadonlyMap<string, readonly Sequence[]>;
}

const NUMBER_KEY = '#';
const ANY_KEY = '';
const NEAR_TOKEN_COUNT = 24;
const MAX_LOOKBEHIND_TOKEN_COUNT = 4;

function getStartKey(word: string): string {
  return /^\d/.test(word) ? NUMBER_KEY : word.slice(0, 2);
}

function getStartKeys(sequence: Sequence): string[] {
  const keys: string[] = [];
  for (const element of sequence) {
    if ('word' in element) return [...keys, getStartKey(element.word)];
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
      sequencesByStartKey.set(key, [...(sequencesByStartKey.get(key) ?? []), sequence]);
    }
  }
  return { sequencesByStartKey };
}

function isPrecededBy(pattern: Pattern, tokens: readonly Token[], index: number): boolean {
  if (tokens[index - 1]?.endsClause) return false;
  for (let start = Math.max(0, index - MAX_LOOKBEHIND_TOKEN_COUNT); start < index; start++) {
    if (matchPattern(pattern, tokens, start).includes(index)) return true;
  }
  return false;
}

function isNear(pattern: Pattern, tokens: readonly Token[], index: number): boolean {
  const end = Math.min(tokens.length, index + NEAR_TOKEN_COUNT);
  for (let start = Math.max(0, index - NEAR_TOKEN_COUNT); start < end; start++) {
    if (matchPattern(pattern, tokens, start).length > 0) return true;
  }
  return false;
}

function matchElement(element: PatternElement, tokens: readonly Token[], index: number): number[] {
  const word = tokens[index]?.word ?? '';
  const isAtBoundary = tokens[index - 1]?.endsClause ?? true;
  switch (element.kind) {
    case 'word':
      return word === element.word ? [index + 1] : [];
    case 'prefix':
      return word.startsWith(element.word) ? [index + 1] : [];
    case 'number':
      return getStartKey(word) === NUMBER_KEY ? [index + 1] : [];
    case 'clauseStart':
    case 'clauseEnd':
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
    case 'notBefore':
      return !isAtBoundary && matchPattern(element.pattern, tokens, index).length > 0
        ? []
        : [index];
    case 'near':
      return isNear(element.pattern, tokens, index) ? [index] : [];
    case 'notNear':
      return isNear(element.pattern, tokens, index) ? [] : [index];
    case 'notAfter':
      return isPrecededBy(element.pattern, tokens, index) ? [] : [index];
  }
}

function matchSequence(sequence: Sequence, tokens: readonly Token[], start: number): number[] {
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
export function matchPattern(pattern: Pattern, tokens: readonly Token[], start: number): number[] {
  const ends: number[] = [];
  const token = tokens[start];
  for (const key of token ? [getStartKey(token.word), ANY_KEY] : [ANY_KEY]) {
    for (const sequence of pattern.sequencesByStartKey.get(key) ?? []) {
      ends.push(...matchSequence(sequence, tokens, start));
    }
  }
  return ends;
}

export function containsPattern(pattern: Pattern, tokens: readonly Token[]): boolean {
  return tokens.some((_, start) => matchPattern(pattern, tokens, start).length > 0);
}
