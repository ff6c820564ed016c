import { describe, expect, test } from 'vitest';
import { GRADES, LANGUAGES } from '../../../src/tutor/learner';
import {
  generateSolverPractice,
  hasGenerator,
} from '../../../src/tutor/practice/generate-practice';
import { gradeAnswer } from '../../../src/tutor/practice/grade-answer';
import { TOPICS, type Topic } from '../../../src/tutor/topics/topic-catalog';
import { getSolution } from '../solver/solver-helpers';

const SEED_COUNT = 12;

function gradeTypedAnswer(topicId, text, answerText, learner = { language: 'en', grade: '9' }) {
  const { values } = getSolution(text, learner).answer;
  return gradeAnswer({
    problem: { source: 'solver', topicId, text, answerValues: values },
    answerText,
    ...learner,
  });
}

test.each([
  ['linear-equations', '2x = 21', '10.5', 'correct'],
  ['linear-equations', '2x = 21', '10 1/2', 'correct'],
  ['linear-equations', '2x = 21', 'X = 21/2.', 'correct'],
  ['linear-equations', '2x = 21', '１０．５', 'correct'],
  ['linear-equations', '2x = 21', '10', 'incorrect'],
  ['linear-equations', '2x = 21', '2x = 21', 'wrong_form'],
  ['linear-equations', '2x = 21', 'no idea', 'unreadable'],
  ['linear-equations', '2x = 21', '10.5, 11', 'incorrect'],
  ['addition', '3 + 4', 'seven', 'correct'],
  ['addition', '3 + 4', '3 + 4 = 7', 'correct'],
  ['addition', '3 + 4', '3 + 4', 'wrong_form'],
  ['addition', '3 + 4', '4 + 3', 'wrong_form'],
  ['mixed-numbers', '1 1/4 + 1/2', '13/4', 'incorrect'],
  ['adding-fractions', '1/4 + 1/4', '2/4', 'correct'],
  ['simplifying-fractions', 'Simplify 12/18', '2/3', 'correct'],
  ['simplifying-fractions', 'Simplify 12/18', '4/6', 'wrong_form'],
  ['simplifying-fractions', 'Simplify 12/18', '12/18', 'wrong_form'],
])('%s: for "%s", "%s" is %s', (topicId, text, answerText, expected) => {
  expect(gradeTypedAnswer(topicId, text, answerText)).toBe(expected);
});

function generateProblems({ id: topicId, gradeBand }: Topic) {
  return Array.from({ length: SEED_COUNT }, (_item, seed) => {
    const learner = { language: LANGUAGES[seed % LANGUAGES.length], grade: GRADES[gradeBand.min] };
    const problem = generateSolverPractice({ topicId, seed, ...learner });
    const grade = (answerText: string) => gradeAnswer({ problem, answerText, ...learner });
    return { ...problem, answer: getSolution(problem.text, learner).answer, grade };
  });
}

describe.each(TOPICS.filter(({ id }) => hasGenerator(id)))('generated $id problems', (topic) => {
  const findProblemTexts = (predicate) =>
    generateProblems(topic)
      .filter(predicate)
      .map(({ text }) => text);

  test("accept the solver's answer", () => {
    expect(findProblemTexts(({ grade, answer }) => grade(answer.text) !== 'correct')).toEqual([]);
  });

  test('reject the retyped question', () => {
    expect(findProblemTexts(({ grade, text }) => grade(text) === 'correct')).toEqual([]);
  });

  test('reject an unrelated number', () => {
    expect(findProblemTexts(({ grade }) => grade('987654') === 'correct')).toEqual([]);
  });

  test('have a hint', () => {
    expect(findProblemTexts(({ hints }) => hints.length === 0)).toEqual([]);
  });
});
