import { NAMED_METHOD_TEXT } from '../../locales/named-method';
import type { RuleText } from '../../locales/rule-text';
import { formatTex } from '../../math/format-tex';
import type { Derivation } from './derivation';

/** Adds a note when no step has one of `methodTexts`, the steps of the method that the problem names. */
export function noteUnusedMethod(derivation: Derivation, methodTexts: readonly RuleText[]): void {
  if (methodTexts.length === 0 || derivation.steps.some(({ text }) => methodTexts.includes(text)))
    return;
  derivation.addStep({
    text: NAMED_METHOD_TEXT.noteOtherMethod,
    markup: formatTex(derivation.line),
  });
}
