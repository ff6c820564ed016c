import { AREAS } from '../solver/areas';
import type { Area } from '../solver/core/method';
import { createRandom } from '../solver/core/random';
import { getProblemMarkup } from '../solver/problem-markup';
import { solveText } from '../solver/solve-text';
import type { TopicId } from '../topics/topic-catalog';
import type { PracticeProblem, PracticeRequest } from '../tutor-engine';
import { selectHints } from './select-hints';

/** As with methods, the earlier area wins. */
const GENERATORS: Area['generators'] = Object.assign(
  {},
  ...AREAS.map((area) => area.generators).reverse(),
);

export function listGeneratorTopicIds(): TopicId[] {
  return Object.keys(GENERATORS) as TopicId[];
}

export function generateSolverPractice({
  topicId,
  seed,
  language,
  grade,
}: PracticeRequest): Omit<PracticeProblem, 'svg'> & { markup: string | null } {
  const text = GENERATORS[topicId]?.(createRandom(seed), { language, grade });
  if (!text) throw new Error(`Topic "${topicId}" has no generator`);
  const result = solveText({ text, language, grade });
  if (result.status !== 'solved')
    throw new Error(`Generated problem "${text}" is ${result.status}`);
  return {
    source: 'solver',
    topicId,
    text,
    markup: getProblemMarkup({ text, language, grade }),
    hints: selectHints(text, result.solution),
    answerValues: result.solution.answer.values,
  };
}
