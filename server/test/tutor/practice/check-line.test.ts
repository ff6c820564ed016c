import { expect, test } from 'vitest';
import { GRADES } from '../../../src/tutor/learner';
import { checkLine } from '../../../src/tutor/practice/check-line';
import { generateSolverPractice } from '../../../src/tutor/practice/generate-practice';
import { GENERATED_TOPICS } from '../solver/generated-solutions';
import { getSolution } from '../solver/solver-helpers';

test.each([
  ['2x + 6 = 14', '2x = 8', 'follows'],
  ['2x + 6 = 14', 'X + 3 = 7.', 'follows'],
  ['2x + 6 = 14', '4', 'follows'],
  ['3/4 + 1/6', '= 9/12 + 2/12', 'follows'],
  ['3 + 4', '3 + 4 = 7', 'follows'],
  ['2x + 6 = 14', '2x = 20', 'does_not_follow'],
  ['3/4 + 1/6', '4/10', 'does_not_follow'],
  ['2x + 6 = 14', '2x+6=14', 'unchanged'],
  ['2x + 6 = 14', '2x + 1', 'unchecked'],
  ['2x + 6 = 14', 'take away six', 'unreadable'],
])('after %s, "%s" is %s', (previousText, lineText, verdict) => {
  expect(checkLine({ previousText, laterTexts: [], lineText, language: 'en', grade: '7' })).toBe(
    verdict,
  );
});

test.each([
  ['A = l · w', ['A = 8 · 5', 'A = 40'], 'A = 8 × 5', 'follows'],
  ['A = l · w', ['A = 8 · 5', 'A = 40'], '40', 'follows'],
  ['A = l · w', ['A = 8 · 5', 'A = 40'], 'A = 8 + 5', 'does_not_follow'],
  ['√(x + 2) = x', ['x + 2 = x²'], 'x^2 = x + 2', 'follows'],
  ['162/18.015', ['8.993'], '8.99', 'follows'],
  ['162/18.015', ['8.993'], '8.98', 'does_not_follow'],
  ['7/2 + 1/3', ['21/6 + 2/6', '23/6'], '4', 'does_not_follow'],
  ['x + 4 = 0 or x − 7 = 0', ['x + 4 = 0', 'x = −4', 'x − 7 = 0'], 'x = -4', 'follows'],
  ['x + 4 = 0 or x − 7 = 0', ['x + 4 = 0', 'x = −4', 'x − 7 = 0'], 'x = 7', 'unchecked'],
  ['x + 4 = 0 or x − 7 = 0', ['x + 4 = 0', 'x = −4', 'x − 7 = 0'], 'x = 4', 'does_not_follow'],
])('after %s and before %j, "%s" is %s', (previousText, laterTexts, lineText, verdict) => {
  expect(checkLine({ previousText, laterTexts, lineText, language: 'en', grade: '7' })).toBe(
    verdict,
  );
});

test.each(GENERATED_TOPICS)(
  'no line of a lesson on $id is judged wrong',
  ({ id: topicId, gradeBand }) => {
    const learner = { language: 'en', grade: GRADES[gradeBand.max] } as const;
    const { text } = generateSolverPractice({ topicId, seed: 1, ...learner });
    const texts = getSolution(text, learner).steps.flatMap(({ boardText }) => boardText ?? []);
    const verdicts = texts.slice(1).map((lineText, index) =>
      checkLine({
        previousText: texts[index],
        laterTexts: texts.slice(index + 1),
        lineText,
        ...learner,
      }),
    );
    expect(verdicts).not.toContain('does_not_follow');
  },
);
