import { formatTex } from '../../math/format-tex';
import { tryParseLine } from '../../math/parse';
import { assertDefined } from '../core/assert-defined';
import type { LineMethod, TextMethod } from '../core/method';
import { restrictReading } from '../core/read-problem';
import { runUnlessUnsupported } from '../core/template';
import { DESCRIPTIVE_WORDS } from './descriptive-words';
import { removeAssumptions } from './read-assumptions';
import { createProseReader, getProseText, type Prose } from './read-prose';

/** The name in "Factor p(x) = x² - 4" and in "the cosine of θ = π/3". */
const EXPRESSION_NAME = /^(?:[a-z]\([a-z]\)|θ) ?= ?/i;
const LOGARITHM_OR_POWER_FORM = /logarithm|exponential/i;

/** Returns the only fragment that is not a restriction such as "x ≠ 0". */
export function getOnlyFragment({ fragments }: Prose): string | null {
  const [fragment, ...others] = fragments.filter((text) => !text.includes('≠'));
  return fragment && others.length === 0 ? fragment : null;
}

/**
 * Offers `methods` a problem that the line reader refuses: one with descriptive words or
 * assumptions, in any position around one line of math.
 */
export function createProseMethod(methods: readonly LineMethod[]): TextMethod {
  const readProse = createProseReader(methods.flatMap(({ instructions }) => instructions));
  return (problem) => {
    const text = getProseText(problem);
    const prose = readProse(removeAssumptions(text));
    const fragment = prose.phrases.length > 0 ? getOnlyFragment(prose) : null;
    const line =
      fragment &&
      tryParseLine(
        LOGARITHM_OR_POWER_FORM.test(text) ? fragment : fragment.replace(EXPRESSION_NAME, ''),
      );
    if (!line) return null;
    const reading = {
      problem: { ...problem, line, targetVariable: null, hasInstruction: prose.hasInstruction },
      requiredPhrases: prose.phrases,
    };
    for (const method of methods) {
      const lineProblem = restrictReading(reading, [...method.instructions, DESCRIPTIVE_WORDS]);
      if (!lineProblem) continue;
      assertDefined(line);
      const result = runUnlessUnsupported(() => method.solveLine(lineProblem));
      if (result && (result.derivation.steps.length > 0 || problem.decimalPlaces !== null)) {
        return { problemMarkup: formatTex(line, [], problem.learner.language), ...result };
      }
    }
    return null;
  };
}
