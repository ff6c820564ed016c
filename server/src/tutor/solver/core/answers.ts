import type { Language, Localized } from '../../learner';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { countDecimalPlaces } from '../../math/rational';
import { isStatement } from '../../math/tree';
import type { Derivation } from './derivation';
import { createLineAnswer } from './draft-solution';
import type { MethodResult, Problem } from './method';
import { roundExpression, roundLine } from './round-line';

export type Answer = NonNullable<MethodResult['answer']>;

export function getCurrentExpression({ line }: Derivation): Expression {
  if (isStatement(line)) throw new MathError('unsupported', 'The line is not an expression');
  return line;
}

/**
 * Answers with the current line: rounded when the problem asks for that, and otherwise exact, with
 * an approximation to `shownPlaces` beside a value that is not a terminating decimal.
 */
export function createDecimalAnswer(
  derivation: Derivation,
  { decimalPlaces, learner }: Problem,
  unit?: string,
  shownPlaces = 2,
): Answer {
  if (decimalPlaces !== null) roundLine(derivation, decimalPlaces);
  const line = getCurrentExpression(derivation);
  const answer = { ...createLineAnswer(line, learner.language, unit), isRounded: true };
  const value = getExactValue(line);
  if (value && countDecimalPlaces(value) !== null) return answer;
  const rounded = createLineAnswer(roundExpression(line, shownPlaces), learner.language, unit);
  return {
    ...answer,
    text: `${formatText(line)} ≈ ${rounded.text}`,
    markup: `${formatTex(line)} \\approx ${rounded.markup}`,
  };
}

/** Puts "≈" before a rounded `answer` that has markup. */
export function markApproximate({ values, text, markup }: Answer): Answer {
  return { values, text: `≈ ${text}`, markup: `\\approx ${markup}`, isRounded: true };
}

export function createListAnswer(items: Expression[], language: Language): Answer {
  return {
    values: items.flatMap((item) => createLineAnswer(item, language).values),
    text: items.map((item) => formatText(item)).join(', '),
    markup: formatListTex(items),
  };
}

export function formatListTex(items: Expression[], changedNodes: Expression[] = []): string {
  return items.map((item) => formatTex(item, changedNodes)).join(',\\allowbreak\\ ');
}

const VERDICTS: Record<'true' | 'false', Localized> = {
  true: { en: 'Yes', es: 'Sí', zh: '是', hi: 'हाँ' },
  false: { en: 'No', es: 'No', zh: '不是', hi: 'नहीं' },
};

export function createYesNoAnswer(isTrue: boolean, language: Language): Answer {
  return { values: [String(isTrue)], text: VERDICTS[`${isTrue}`][language], markup: null };
}
