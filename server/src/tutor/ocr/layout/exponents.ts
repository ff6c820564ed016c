import { getHeight, getWidth } from '../box';
import { createComponent } from '../image/components';
import type { Item } from './items';
import { classifyComponent } from './shapes';

/** Splits an exponent from the short letter that it touches, as an italic x often does. */
export function detachExponent(item: Item, textHeight: number): Item[] {
  const [component] = item.components;
  if (!component || item.kind !== 'glyph' || getHeight(item) < 1.1 * textHeight) return [item];
  const { spans } = component;
  // Only the exponent reaches the top rows and the rightmost columns.
  const exponentLeft = createComponent(
    spans.filter(({ y }) => y < item.top + 0.3 * textHeight),
  ).left;
  const exponentBottom = createComponent(
    spans.filter(({ right }) => right > item.right - 0.2 * textHeight),
  ).bottom;
  const exponent = createComponent(
    spans
      .filter(({ y, right }) => y < exponentBottom && right > exponentLeft)
      .map((span) => ({ ...span, left: Math.max(span.left, exponentLeft) })),
  );
  const base = createComponent(
    spans
      .map((span) =>
        span.y < exponentBottom ? { ...span, right: Math.min(span.right, exponentLeft) } : span,
      )
      .filter(({ left, right }) => left < right),
  );
  const isWithin = (length: number, minimum: number, maximum: number): boolean =>
    length > minimum * textHeight && length < maximum * textHeight;
  const isPower =
    isWithin(getHeight(exponent), 0.55, 0.85) &&
    isWithin(getWidth(exponent), 0.3, 0.65) &&
    isWithin(exponent.left - base.left, 0.5, 1.2) &&
    isWithin(base.bottom - exponent.bottom, 0.35, 1);
  return isPower ? [base, exponent].map((part) => classifyComponent(part, textHeight)) : [item];
}
