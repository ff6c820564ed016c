import { describe, expect, it } from 'vitest';
import { renderSolution } from '../../../src/tutor/engine/render-solution';
import { LANGUAGES, type Learner } from '../../../src/tutor/learner';
import { convertToSpokenText } from '../../../src/tutor/speech/spoken-text';
import { getSolution } from './solver-helpers';

/** Any character other than a letter, a digit, a space or sentence punctuation. */
const RAW_SYMBOL = /[^\p{L}\p{M}\p{Nd}\s.,;:?!¿¡'’"“”«»()।，。；：？！、-]/u;

/** Declares tests that the solution of each of `problems` can be drawn and spoken. */
export function testPresentation(problems: string[], grade: Learner['grade']) {
  describe.each(problems)('%s', (text) => {
    it('renders its notation and diagrams', () => {
      expect(() => renderSolution(getSolution(text, { grade }), 'en')).not.toThrow();
    });

    it('is spoken without raw symbols in every language', () => {
      const spokenTexts = LANGUAGES.flatMap((language) =>
        getSolution(text, { grade, language })
          .steps.flatMap(({ narration, explanation }) => [narration, explanation])
          .map((sentence) => convertToSpokenText(sentence, language)),
      );
      expect(spokenTexts.filter((sentence) => RAW_SYMBOL.test(sentence))).toEqual([]);
    });
  });
}
