import { foldAccents } from '../../core/phrases';
import type { Rewording, Rewrite } from '../glossary';

/**
 * Builds a regular-expression group from lists of sources and from space-separated words. Each
 * occurs once, since a repeated group with two equal alternatives backtracks exponentially.
 */
export function joinAlternatives(...lists: (string | string[])[]): string {
  const sources = lists.flatMap((list) => (Array.isArray(list) ? list : list.trim().split(/\s+/)));
  return `(?:${[...new Set(sources.map(foldAccents))].join('|')})`;
}

/** Pattern parts for a request that is translated word by word. */
export const NUMBER = String.raw`-?\d+(?:\.\d+)?(?:/\d+)?`;
export const FIND = '(?:find|calculate|write|what is|what are)';
export const THE = '(?:the|each)(?: following)?';

const WORD_START = String.raw`(?<![a-z])(?!(?<=[\d.])[\d.])`;
const WORD_END = '(?:(?<= )|(?![a-z]))';

/** The pattern matches whole English words only. */
export function compileRewording([source, replacement]: Rewording): Rewrite {
  return [new RegExp(`${WORD_START}(?:${source})${WORD_END}`, 'gi'), replacement];
}
