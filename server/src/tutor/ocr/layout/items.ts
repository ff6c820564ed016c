import { getUnion, sortByLeft, type Box } from '../box';
import type { Component } from '../image/components';

export interface Ink extends Box {
  components: Component[];
}

/** Ink that Tesseract must read: usually one character. */
export interface Glyph extends Ink {
  kind: 'glyph';
}

/** Ink that its shape identifies, such as "+" or "=". */
export interface Sign extends Ink {
  kind: 'sign';
  text: string;
}

/**
 * Two-dimensional notation. `rows` holds the numerator and denominator of a fraction, the radicand
 * and optional index of a radical, the dividend and divisor of a long division, or the rows of
 * vertical arithmetic.
 */
export interface Structure extends Ink {
  kind: 'fraction' | 'radical' | 'longDivision' | 'verticalArithmetic';
  rows: Item[][];
  /** The y coordinate that lines up with the middle of the text beside the structure. */
  axisY: number;
}

export type Item = Glyph | Sign | Structure;

export function mergeInk(parts: readonly Ink[]): Ink {
  return { ...getUnion(parts), components: parts.flatMap((part) => part.components) };
}

export function createSign(text: string, parts: readonly Ink[]): Sign {
  return { kind: 'sign', text, ...mergeInk(parts) };
}

export function createStructure(
  kind: Structure['kind'],
  mark: Item,
  rows: Item[][],
  axisY: number,
): Structure {
  return { kind, rows: rows.map(sortByLeft), axisY, ...mergeInk([mark, ...rows.flat()]) };
}

export function isSign(item: { kind: string; text?: string } | undefined, texts: string): boolean {
  return item?.kind === 'sign' && texts.includes(item.text ?? '');
}

export function isStructure(item: Item): item is Structure {
  return 'rows' in item;
}

/** Puts `replacement` in the place of `parts`. */
export function replaceItems(items: Set<Item>, parts: readonly Item[], replacement: Item): void {
  for (const part of parts) items.delete(part);
  items.add(replacement);
}
