import Fraction from 'fraction.js';
import type { Language, Localized } from '../learner';
import { createRational } from '../math/builders';
import type { Line } from '../math/expression';
import { formatText } from '../math/format-text';

/** What the tutor writes and says for one rule. `{name}` stands for a step parameter. */
export type RuleText = Localized<readonly [title: string, narration: string, explanation: string]>;

export type TextParameter = Line | Fraction | bigint | number | string | Localized;
export type TextParameters = Record<string, TextParameter>;

export function formatParameter(parameter: TextParameter, language: Language): string {
  if (typeof parameter === 'string') return parameter;
  if (typeof parameter !== 'object') return String(parameter).replace('-', '−');
  if (parameter instanceof Fraction) return formatText(createRational(parameter));
  return 'kind' in parameter ? formatText(parameter, language) : parameter[language];
}

export function fillPlaceholders(
  template: string,
  parameters: TextParameters,
  language: Language,
): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => {
    const parameter = parameters[name];
    if (parameter === undefined)
      throw new Error(`Parameter "${name}" is missing for "${template}"`);
    return formatParameter(parameter, language);
  });
}
