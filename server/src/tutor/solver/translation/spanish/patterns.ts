import { foldAccents } from '../../core/phrases';
import type { Rewrite } from '../glossary';

/**
 * Builds a regular-expression group from lists of sources and from space-separated words. Each
 * occurs once, since a repeated group with two equal alternatives backtracks exponentially.
 */
export function joinAlternatives(...lists: (string | string[])[]): string {
  const sources = lists.flatMap((list) => (Array.isArray(list) ? list : list.trim().split(/\s+/)));
  return `(?:${[...new Set(sources.map(foldAccents))].join('|')})`;
}

const WORD_START = String.raw`(?<![a-z])(?!(?<=[\d.])[\d.])`;
const WORD_END = '(?:(?<= )|(?![a-z]))';

/** A pattern of whole English words, and the replacement of each of its matches. */
export type Rewording = readonly [source: string, replacement: string];

export function compileRewording([source, replacement]: Rewording): Rewrite {
  return [new RegExp(`${WORD_START}(?:${source})${WORD_END}`, 'gi'), replacement];
}
