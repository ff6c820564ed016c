import type { Learner } from '../../learner';
import { describeAudience } from './audience';

export function createPracticePrompt(learner: Learner): string {
  return String.raw`Write one practice problem on the "topic" that the user message names. Use "variation" as a random seed: each value should lead to a different setting and different numbers.
${describeAudience(learner)}

The problem must suit a child, need no picture, state everything needed to solve it, and have one short answer that can be typed on a phone: a number, an expression or a few words. If the answer is a quantity, name its unit and any rounding in the problem.

Reply with one JSON object:
- problem: the problem. Code may be on lines of its own.
- calculation: when the answer is calculated, one true TeX equation without units that has the answer on its right, such as 12 \times 3 = 36. Otherwise "".
- answer: the answer alone. Write a number or an expression in ASCII, without units.
- hints: three hints, each stronger than the last. None may contain the answer.`;
}
