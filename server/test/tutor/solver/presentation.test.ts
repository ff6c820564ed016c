import { beforeAll, describe, expect, test } from 'vitest';
import { renderSolution } from '../../../src/tutor/engine/render-solution';
import { convertToSpokenText } from '../../../src/tutor/speech/spoken-text';
import { generateSolutions, GENERATED_TOPICS } from './generated-solutions';

const SEED_COUNT = 4;

/** Any character other than a letter, a digit, a space or sentence punctuation. */
const RAW_SYMBOL = /[^\p{L}\p{M}\p{Nd}\s.,;:?!¿¡'’"“”«»()।，。；：？！、-]/u;

describe.each(GENERATED_TOPICS)('generated $id solutions', (topic) => {
  let solutions;
  beforeAll(() => {
    solutions = generateSolutions(topic, SEED_COUNT);
  });

  test('render their notation and diagrams', () => {
    for (const { text, language, ...solution } of solutions) {
      expect(() => renderSolution(solution, language), text).not.toThrow();
    }
  });

  test('are spoken without raw symbols', () => {
    const spokenTexts = solutions.flatMap(({ steps, language }) =>
      steps
        .flatMap(({ narration, explanation }) => [narration, explanation])
        .map((text) => convertToSpokenText(text, language)),
    );
    expect(spokenTexts.filter((text) => RAW_SYMBOL.test(text))).toEqual([]);
  });
});
