import { AREAS } from '../solver/areas';
import type { Area } from '../solver/core/method';
import { createRandom } from '../solver/core/random';
import { getProblemMarkup } from '../solver/problem-markup';
import { solveText } from '../solver/solve-text';
import type { TopicId } from '../topics/topic-catalog';
import type { PracticeProblem, PracticeRequest } from '../tutor-engine';

const MAX_HINT_COUNT = 3;

/** As with methods, the earlier area wins. */
const GENERATORS: Area['generators'] = Object.assign(
  {},
  ...AREAS.map((area) => area.generators).reverse(),
);

export function hasGenerator(topicId: TopicId): boolean {
  return topicId in GENERATORS;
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
  const { steps, answer } = result.solution;
  return {
    source: 'solver',
    topicId,
    text,
    markup: getProblemMarkup({ text, language, grade }),
    hints: steps.slice(0, MAX_HINT_COUNT).map((step) => step.title),
    answerValues: answer.values,
  };
}
