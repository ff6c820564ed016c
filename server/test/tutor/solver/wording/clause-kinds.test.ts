import { describe, expect, test } from 'vitest';
import { isBackground } from '../../../../src/tutor/solver/wording/background';
import { isRemark, isRemarkOrGuidance } from '../../../../src/tutor/solver/wording/clause-kinds';
import { removeClauses } from '../../../../src/tutor/solver/wording/remove-clauses';

describe('isRemark', () => {
  test.each([
    ['chat', 'My cousin and I are completely stumped. Solve 2x = 6', 'Solve 2x = 6'],
    ['a heading', 'Lesson 4 Review: Solve 2x = 6', 'Solve 2x = 6'],
    ['an opening', 'Our teacher wants us to solve 2x = 6', 'solve 2x = 6'],
    ['an explanation', 'Solve 2x = 6 and justify every step.', 'Solve 2x = 6.'],
    ['a check', 'Divide. Multiply to verify your answer. 8 ÷ 2', 'Divide. 8 ÷ 2'],
    [
      'a graph that serves a check',
      'Find the derivative and graph it to check your answer. x^2',
      'Find the derivative. x^2',
    ],
    ['a parenthesis', 'Add (no calculators allowed). 8 + 2', 'Add. 8 + 2'],
    ['a fallback answer', 'Factor, or state that it is prime. x^2 - 4', 'Factor. x^2 - 4'],
    ['a label for the result', 'Differentiate x^2. Label the derivative.', 'Differentiate x^2.'],
  ])('%s is removed', (_name, text, expected) => {
    expect(removeClauses(text, isRemark)).toBe(expected);
  });

  test('guidance is kept for the methods to read', () => {
    const text = 'Simplify. Use the laws of exponents. x^2 x^3';
    expect(removeClauses(text, isRemark)).toBe(text);
  });
});

describe('isRemarkOrGuidance', () => {
  test.each([
    ['a routine step', 'Add. Regroup if you need to. 57 + 36', 'Add. 57 + 36'],
    ['an aid', 'Use mental math to add 25 + 17', 'add 25 + 17'],
    ['a law', 'Simplify using the relevant exponent laws. x^2 x^3', 'Simplify. x^2 x^3'],
    ['a preparation', 'Expand the brackets and solve 2(x + 1) = 6', 'solve 2(x + 1) = 6'],
    ['a closing step', 'Add by first finding a common denominator. 1/2 + 1/3', 'Add. 1/2 + 1/3'],
    ['a means', 'Add the values and divide to find the mean: 1, 5', 'find the mean: 1, 5'],
  ])('%s is removed', (_name, text, expected) => {
    expect(removeClauses(text, isRemarkOrGuidance)).toBe(expected);
  });

  test.each([
    ['an unknown word', 'Solve 2x = 6. Invent a story.'],
    ['a prohibition', 'Add. Do not simplify. 1/6 + 1/3'],
    ['a named method', 'Solve by graphing. 2x = 6'],
    ['a named rule of calculus', 'Use the product rule to differentiate x^2'],
    ['the only request', 'Find a common denominator. 1/2 + 1/3'],
    ['a request for an aid', 'Write the fact family. 3 + 4'],
    ['a question about the method', 'What is the best method to solve x^2 = 4'],
    ['a second result', 'Solve x^2 = 4. I also need the vertex.'],
    ['a second noun', 'Find the slope and the equation. (1, 2), (3, 4)'],
    ['a form of the answer', 'Add 1/2 + 1/4. The answer should be a percent.'],
    ['a wish for a form', 'Simplify 6/8. My teacher prefers decimals.'],
    ['a convention', 'The angles are in radians. Find sin(2)'],
    ['a restriction', 'We are only after lengths. Solve x^2 = 9'],
    ['an attempt', 'Solve 2x = 6. I got x = 4.'],
    ['a label of data', 'Find the mean. Values: 6, 9'],
    ['a choice among the answers', 'Solve x^2 = 4. Give the best solution.'],
    ['a corrected operation', 'Evaluate 5 - 3. We are doing addition.'],
    ['a means that changes the math', 'Change the sign to evaluate 3 - 5'],
    ['advice that would become a command', 'It is a good idea to estimate. Multiply. 4.2 × 3.1'],
    ['a rewriting that is its own part', 'Rewrite the sum as a product. Then evaluate 6 + 9'],
    ['a first step', 'Find the sum. Estimate first to see if it is reasonable. 34 + 28'],
    ['a request to stop early', 'Simplify 2(3 + 4) without finishing.'],
  ])('a text with %s is unchanged', (_name, text) => {
    expect(removeClauses(text, isRemarkOrGuidance)).toBe(text);
  });
});

describe('isBackground', () => {
  test.each([
    ['an example', 'For example, 2^3 = 8. Evaluate 3^4'],
    ['a known fact', 'Recall that 2^0 = 1. Evaluate 3^4'],
    ['a general statement', 'To evaluate a power, use repeated multiplication. Evaluate 3^4'],
  ])('%s is removed', (_name, text) => {
    expect(removeClauses(text, isBackground)).toBe('Evaluate 3^4');
  });

  test.each([
    ['a false example', 'For example, 2 + 3 = 10. Find 7 + 2'],
    ['an example that the request refers to', 'For example, 6 = 2 × 3. Write 10 the same way'],
    ['a restriction of sign', 'Note that a root is positive. Solve x^2 = 4'],
    ['a given value', 'Note that x = 3. Evaluate 2x'],
  ])('%s is kept', (_name, text) => {
    expect(removeClauses(text, isBackground)).toBe(text);
  });
});
