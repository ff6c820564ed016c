import { RATIONAL_WORDS } from '../../locales/rational-expressions/fractions';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult } from '../core/method';
import { containsRoot } from '../radicals/radicand';
import { findRestrictions } from './excluded-values';

/** Answers with the simplified line and the conditions under which `expression` is defined. */
export function stateRestrictions(
  expression: Expression,
  result: MethodResult,
): MethodResult | null {
  const { derivation } = result;
  const { language } = derivation.learner;
  const restrictions = containsRoot(expression) ? null : findRestrictions(expression);
  if (!restrictions) return null;
  derivation.addStep(restrictions.step);
  const { values, text, markup } = createLineAnswer(derivation.line, language);
  if (restrictions.conditions.kind === 'truth') {
    return {
      ...result,
      answer: { values, text: `${text}; ${RATIONAL_WORDS.noRestrictions[language]}`, markup: null },
    };
  }
  return {
    ...result,
    answer: {
      values,
      text: `${text}; ${formatText(restrictions.conditions, language)}`,
      markup: `${markup},\\quad ${restrictions.step.markup}`,
    },
  };
}
