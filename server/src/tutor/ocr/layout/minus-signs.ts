import { getCenterY, getHeight, getWidth } from '../box';
import { createComponent } from '../image/components';
import type { Item } from './items';
import { classifyComponent } from './shapes';

/** In text heights. The arm of a plus sign and the crossbar of a 4 are shorter. */
const MIN_SIGN_LENGTH = 0.5;
const MAX_SIGN_THICKNESS = 0.18;
const MIN_OPERAND_WIDTH = 0.2;

/** Splits a minus sign from the character after it. Tesseract would read only the character. */
export function detachMinusSign(item: Item, textHeight: number): Item[] {
  const [component] = item.components;
  if (!component || item.kind !== 'glyph') return [item];
  const height = getHeight(component);
  const firstSpan = component.spans.find(({ left }) => left === component.left);
  if (!firstSpan || height < 0.5 * textHeight || height > 1.15 * textHeight) return [item];
  const operandLeft = Math.min(
    ...component.spans
      .filter(({ y }) => Math.abs(y - firstSpan.y) > MAX_SIGN_THICKNESS * textHeight)
      .map(({ left }) => left),
  );
  const operandWidth = component.right - operandLeft;
  if (operandWidth < MIN_OPERAND_WIDTH * textHeight) return [item];

  const sign = createComponent(
    component.spans
      .filter(({ left }) => left < operandLeft - 1)
      .map((span) => ({ ...span, right: Math.min(span.right, operandLeft - 1) })),
  );
  const operand = createComponent(
    component.spans
      .filter(({ right }) => right > operandLeft)
      .map((span) => ({ ...span, left: Math.max(span.left, operandLeft) })),
  );
  const isMinusSign =
    getWidth(sign) >= MIN_SIGN_LENGTH * textHeight &&
    getHeight(sign) <= MAX_SIGN_THICKNESS * textHeight &&
    Math.abs(getCenterY(sign) - getCenterY(operand)) < 0.25 * height;
  return isMinusSign ? [sign, operand].map((part) => classifyComponent(part, textHeight)) : [item];
}
