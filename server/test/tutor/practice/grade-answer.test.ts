import { beforeAll, describe, expect, test } from 'vitest';
import { GRADES, LANGUAGES } from '../../../src/tutor/learner';
import { generateSolverPractice } from '../../../src/tutor/practice/generate-practice';
import { gradeAnswer } from '../../../src/tutor/practice/grade-answer';
import { type Topic } from '../../../src/tutor/topics/topic-catalog';
import { GENERATED_TOPICS } from '../solver/generated-solutions';
import { getSolution } from '../solver/solver-helpers';

const SEED_COUNT = 8;
const BEAM_TEXT =
  'A simply supported beam of length 6 m has a 18 kN load 1 m from the left support. Find the reactions.';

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
  ['division', '17 ÷ 5', '3 R 2', 'correct'],
  ['division', '17 ÷ 5', '2 r 7', 'unreadable'],
  ['place-value', 'What is the value of the 1 in 18?', '10', 'correct'],
  ['factors-and-primes', 'List all the factors of 10', '1, 10, 2 and 5', 'correct'],
  ['factors-and-primes', 'List all the factors of 10', '2, 5', 'incorrect'],
  ['converting-numbers', 'Write 4/5 as a decimal', '.8', 'correct'],
  ['converting-numbers', 'Write 4/5 as a decimal', '8/10', 'wrong_form'],
  ['converting-numbers', 'Write 0.375 as a percent', '37.5 %', 'correct'],
  ['ratios-and-rates', 'Find the unit price: $90 for 9 kg', '$10', 'correct'],
  ['scientific-notation', 'Write 0.000091 in scientific notation', '9.1 x 10^-5', 'correct'],
  ['scientific-notation', 'Write 0.000091 in scientific notation', '91 × 10^-6', 'wrong_form'],
  ['unit-conversion', 'Convert 7 km to m', '7,000m', 'correct'],
  ['unit-conversion', 'Convert 7 km to m', '7000 meters', 'correct'],
  ['unit-conversion', 'Convert 7 km to m', '7000 cm', 'incorrect'],
  ['like-terms', 'Simplify: 6x + 9 + 7x + 5', '14 + 13x', 'correct'],
  ['like-terms', 'Simplify: 6x + 9 + 7x + 5', '13x + 9 + 5', 'wrong_form'],
  ['distributive-property', 'Expand: 6(9x - 1)', '(9x - 1)6', 'unreadable'],
  ['distributive-property', 'Expand: 6(9x - 1)', '3(18x - 2)', 'wrong_form'],
  ['inequalities', '2x + 8 < 16', '4 > x', 'correct'],
  ['inequalities', '2x + 8 < 16', 'x <= 4', 'incorrect'],
  ['inequalities', '2x + 8 < 16', '2x < 8', 'wrong_form'],
  ['quadratic-equations', 'x² − 3x − 28 = 0', '7, -4', 'correct'],
  ['quadratic-equations', 'x² − 3x − 28 = 0', 'x=7 or x=-4', 'correct'],
  ['quadratic-equations', 'x² − 3x − 28 = 0', '7', 'incorrect'],
  ['quadratic-equations', 'x² = 9', '±3', 'correct'],
  ['systems-of-equations', '4x + 2y = -4; 3x − y = 7', '(1, -4)', 'correct'],
  ['systems-of-equations', '4x + 2y = -4; 3x − y = 7', 'y = -4, x = 1', 'correct'],
  ['systems-of-equations', '4x + 2y = -4; 3x − y = 7', 'Y = -4, x = 1', 'correct'],
  ['systems-of-equations', '4x + 2y = -4; 3x − y = 7', 'x=1 y=-4', 'correct'],
  ['systems-of-equations', '4x + 2y = -4; 3x − y = 7', 'Y = 1, x = -4', 'incorrect'],
  ['systems-of-equations', '4x + 2y = -4; 3x − y = 7', 'y = 1, z = -4', 'unreadable'],
  ['moments-and-beams', BEAM_TEXT, 'RB = 3, RA = 15', 'correct'],
  ['moments-and-beams', BEAM_TEXT, 'RB = 15, RA = 3', 'incorrect'],
  ['factors-and-primes', 'List all the factors of 10', '1 2 5 10', 'correct'],
  ['boolean-logic', 'Write the truth table for A OR NOT B', 'T, F, true, T', 'correct'],
  ['boolean-logic', 'Write the truth table for A OR NOT B', 'T, T, F, T', 'incorrect'],
  ['systems-of-equations', '4x + 2y = -4; 3x − y = 7', '(-4, 1)', 'incorrect'],
  ['factoring', 'Factor: x² + 6x − 7', '(x-1)(7+x)', 'correct'],
  ['factoring', 'Factor: 2x^3 - 18x', '2x(x^2 - 9)', 'wrong_form'],
  ['radical-expressions', 'Simplify: √72', '2√18', 'wrong_form'],
  ['radical-expressions', 'Simplify: √72', '6 sqrt(2)', 'correct'],
  ['area', 'Area of a circle with radius 5 cm', '78.5 cm^2', 'correct'],
  ['area', 'Area of a circle with radius 5 cm', '25pi', 'correct'],
  [
    'angles',
    'Two angles of a triangle are 50° and 55°. Find the third angle.',
    '75 degrees',
    'correct',
  ],
  ['trigonometry', 'sin 135°', '1/√2', 'correct'],
  ['derivatives', 'd/dx (3x^3 - 4x + 7)', "f'(x) = -4 + 9x^2", 'correct'],
  ['integrals', '∫ 2x dx', 'x^2 + 5 + c', 'correct'],
  ['integrals', '∫ 2x dx', '2x^2 + C', 'incorrect'],
  ['matrices', '[[2, -1], [1, 5]] - [[1, -4], [5, -1]]', '[[1,3],[-4,6]]', 'correct'],
  ['vectors', '⟨4, -2, 2⟩ + ⟨5, -3, 2⟩', '<9, -5, 4>', 'correct'],
  ['mean-median-mode', 'Find the mean of 30, 22, 36, 28', '29', 'correct'],
  ['motion', 'A train travels 330 km in 3 hours. What is its speed?', '110 km/h', 'correct'],
  ['motion', 'A train travels 330 km in 3 hours. What is its speed?', '110 m/s', 'incorrect'],
  [
    'quantum-physics',
    'Find the energy of a photon with wavelength 600 nm.',
    '3.3e-19 J',
    'correct',
  ],
  ['stress-and-strain', 'F = 800 N, A = 2 cm². Find the stress.', '4 MPa', 'correct'],
  ['balancing-equations', 'Balance Al + Cl₂ → AlCl₃', '2Al + 3Cl2 -> 2AlCl3', 'correct'],
  [
    'dna-and-proteins',
    'Transcribe the DNA template strand ATCATTTTC into mRNA.',
    'uaguaaaag',
    'correct',
  ],
  ['genetics', 'In the cross Aa × Aa, what is the probability of AA?', '25%', 'correct'],
  ['boolean-logic', 'Write the truth table for A OR NOT B', '1011', 'correct'],
  ['boolean-logic', 'Write the truth table for A OR NOT B', '1 1 0 1', 'incorrect'],
  [
    'dna-and-proteins',
    'Transcribe the DNA template strand ATCATT into mRNA.',
    'UAG-UAA',
    'correct',
  ],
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

describe.each(GENERATED_TOPICS)('generated $id problems', (topic) => {
  let problems;
  beforeAll(() => {
    problems = generateProblems(topic);
  });
  const findProblemTexts = (predicate) => problems.filter(predicate).map(({ text }) => text);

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
