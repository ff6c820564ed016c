import { COMBINATION_TEXT } from '../../locales/statistics/combinations';
import { getVariables, replaceNodes } from '../../math/tree';
import { assertDefined } from '../core/assert-defined';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { parseCapture } from '../core/template';
import { addSelectionSteps, evaluateFactorials, MAX_ITEM_COUNT } from './combinatorics';

const MAX_SELECTION_COUNT = 4;
const SELECTION = /(?<![a-z])([CP]) ?\((\d+), ?(\d+)\)|(?<![\w.])(\d+) ?([CP]) ?_?(\d+)/g;

/** Works out expressions with several combinations or permutations, such as C(5, 2) · C(4, 1). */
export function evaluateSelections({ text, learner }: Problem): MethodResult | null {
  const matches = /\d/.test(text) && /[CP] ?[(_\d]/.test(text) ? [...text.matchAll(SELECTION)] : [];
  if (matches.length === 0 || matches.length > MAX_SELECTION_COUNT) return null;
  let index = 0;
  const expressions = text
    .replace(SELECTION, () => `(s_${index++})`)
    .split(/,? and |[,;] /)
    .map(parseCapture);
  if (!expressions.flatMap(getVariables).every((name) => /^s_\d$/.test(name))) return null;

  const derivation = new Derivation(learner);
  const values = matches.map((match) => {
    const letter = match[1] ?? match[5];
    const [itemCount, chosenCount] = [Number(match[2] ?? match[4]), Number(match[3] ?? match[6])];
    assertSupported(
      chosenCount <= itemCount && itemCount <= MAX_ITEM_COUNT,
      `0 ≤ k ≤ n ≤ ${MAX_ITEM_COUNT}`,
    );
    return addSelectionSteps(derivation, itemCount, chosenCount, letter === 'P');
  });
  const answers = expressions.map((expression) => {
    const line = replaceNodes(expression, (node) =>
      node.kind === 'variable' ? (values[Number(node.name.slice(2))] ?? null) : null,
    );
    if (readNumeral(line)?.form === 'integer') return createLineAnswer(line, learner.language);
    assertDefined(line);
    derivation.addStep({
      line,
      relation: 'start',
      text: COMBINATION_TEXT.substituteCounts,
      parameters: { expression: line },
    });
    evaluateFactorials(derivation);
    return createLineAnswer(derivation.line, learner.language);
  });
  return {
    derivation,
    topicIds: ['combinations'],
    answer: expressions.length > 1 ? joinAnswers(answers) : undefined,
  };
}
