/** Joins components that form one sign: = ÷ ≤ ≥ ± and the long division bracket. */
import { getCenterX, getHeight, getOverlapX, getOverlapY, getWidth } from '../box';
import { createSign, isSign, mergeInk, replaceItems, type Item } from './items';

function findDivisionDots(bar: Item, items: readonly Item[]): Item[] | null {
  const width = getWidth(bar);
  const dots = items.filter(
    (item) =>
      isSign(item, '.') &&
      Math.abs(getCenterX(item) - getCenterX(bar)) < 0.2 * width &&
      -getOverlapY(item, bar) < 0.55 * width,
  );
  const above = dots.find((dot) => dot.top < bar.top);
  const below = dots.find((dot) => dot.bottom > bar.bottom);
  return above && below ? [above, below] : null;
}

/** Returns the item of the same width directly above `bar`. */
function findUpperPart(bar: Item, items: readonly Item[], texts: string): Item | undefined {
  return items.find(
    (item) =>
      isSign(item, texts) &&
      item.top < bar.top &&
      bar.top - item.bottom < 0.55 * getWidth(bar) &&
      getOverlapX(item, bar) > 0.75 * Math.max(getWidth(item), getWidth(bar)),
  );
}

/** A long division is often typed as a parenthesis and an overline that do not touch. */
function isVinculumOf(bar: Item, bracket: Item, textHeight: number): boolean {
  return (
    isSign(bar, '-') &&
    Math.abs(bar.top - bracket.top) < 0.3 * textHeight &&
    Math.abs(bar.left - bracket.left) < 0.5 * textHeight &&
    getWidth(bar) > textHeight
  );
}

const SIGNS_WITH_BAR_BELOW: Record<string, string> = { '-': '=', '<': '≤', '>': '≥', '+': '±' };

export function joinCompoundSigns(sourceItems: readonly Item[], textHeight: number): Item[] {
  const items = new Set(sourceItems);
  const signs = sourceItems.filter((item) => item.kind === 'sign');
  const shortBars = signs.filter((sign) => isSign(sign, '-') && getWidth(sign) < 2 * textHeight);
  for (const bar of shortBars) {
    if (!items.has(bar)) continue;
    const candidates = signs.filter((sign) => items.has(sign) && getHeight(sign) < 2 * textHeight);
    const dots = findDivisionDots(bar, candidates);
    const upperPart = findUpperPart(bar, candidates, '-<>+');
    if (dots) {
      replaceItems(items, [bar, ...dots], createSign('÷', [bar, ...dots]));
    } else if (upperPart?.kind === 'sign') {
      const text = SIGNS_WITH_BAR_BELOW[upperPart.text] ?? '=';
      replaceItems(items, [bar, upperPart], createSign(text, [bar, upperPart]));
    }
  }
  for (const bracket of signs.filter((sign) => isSign(sign, ')'))) {
    const vinculum = signs.find(
      (sign) => items.has(sign) && isVinculumOf(sign, bracket, textHeight),
    );
    if (vinculum)
      replaceItems(items, [bracket, vinculum], { kind: 'glyph', ...mergeInk([bracket, vinculum]) });
  }
  return [...items];
}
