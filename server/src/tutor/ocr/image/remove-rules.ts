import { getHeight, getWidth } from '../box';
import { findComponents, type Component } from './components';

/** In text heights. No fraction bar or answer blank is this long. */
const MIN_RULE_LENGTH = 22;
/** In text heights. No character or bracket is this tall. */
const MIN_FRAME_HEIGHT = 4.5;
const MIN_SPECK_AREA = 0.006;

function isRuleOrFrame(component: Component, textHeight: number): boolean {
  return (
    getHeight(component) > MIN_FRAME_HEIGHT * textHeight ||
    getWidth(component) > MIN_RULE_LENGTH * textHeight
  );
}

/** Returns the characters that touch a rule, such as the words of an underlined heading. */
function detachCharacters(rule: Component, textHeight: number): Component[] {
  const shortSpans = rule.spans.filter(({ left, right }) => right - left < 1.5 * textHeight);
  return findComponents(shortSpans).filter(
    (part) =>
      getHeight(part) > 0.5 * textHeight &&
      getHeight(part) < 1.5 * textHeight &&
      getWidth(part) > 0.3 * textHeight,
  );
}

/** Removes rules, frames, table grids, large pictures and specks. */
export function removeRules(components: readonly Component[], textHeight: number): Component[] {
  return components
    .flatMap((component) =>
      isRuleOrFrame(component, textHeight) ? detachCharacters(component, textHeight) : component,
    )
    .filter(({ area }) => area >= MIN_SPECK_AREA * textHeight ** 2);
}
