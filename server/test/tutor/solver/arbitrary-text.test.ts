import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { MAX_TEXT_LENGTH } from '../../../src/modules/request-schemas';
import { LANGUAGES } from '../../../src/tutor/learner';
import { getAnswerValues, getSolveResult } from './solver-helpers';

const MATH_FRAGMENTS = ['x', '2', '3/4', '2x + 1 = 7', 'f(x) = x^2', '5 cm', '=', '_', '√'];
const PUNCTUATION_FRAGMENTS = ['.', ',', ';', ':', '?', '(', ')', '[', '$', '(a)', '(b)', '(1)'];
const WORD_FRAGMENTS = [
  'hi|please|thanks|find|solve|let|if|and|then|the|of|it|round to the nearest tenth|for example',
  'calcula|halla|el valor de|y|por favor',
  '已知|求|的值|计算|，|与',
  'यदि|तो|का मान|ज्ञात कीजिए|और',
].flatMap((words) => words.split('|'));

const fragment = fc.constantFrom(...MATH_FRAGMENTS, ...PUNCTUATION_FRAGMENTS, ...WORD_FRAGMENTS);

describe('solveText on arbitrary text', () => {
  it('throws for no mix of fragments', () => {
    fc.assert(
      fc.property(
        fc.array(fragment, { maxLength: 16 }),
        fc.constantFrom(...LANGUAGES),
        (fragments, language) => {
          expect(() => getSolveResult(fragments.join(' '), { language })).not.toThrow();
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });

  it.each(['the ', '1. ', '1 ', 'x, ', '(', '(a) 1 + ', 'what is 2 and ', '的', 'और 2 '])(
    'does not solve "%s" repeated to MAX_TEXT_LENGTH',
    (repeatedText) => {
      const text = 'Find '.padEnd(MAX_TEXT_LENGTH, repeatedText);
      expect(getSolveResult(text).status).not.toBe('solved');
    },
  );

  it('solves an equation after remarks with as many words as a story', () => {
    const remarks = 'Can you please help me with my homework? '.repeat(8);
    expect(getAnswerValues(`${remarks}Solve 2x + 3 = 7`)).toEqual(['2']);
  });
});
