import { describe, expect, it } from 'vitest';

import { assembleProblems } from '../../../src/tutor/ocr/problems/assemble-problems';
import { joinIntoBlocks } from '../../../src/tutor/ocr/problems/blocks';
import { findSegments, parseLabel, type LinePart } from '../../../src/tutor/ocr/problems/segments';

const CHARACTER_WIDTH = 20;
const DIGIT_HEIGHT = 28;
const ROW_HEIGHT = 50;

/** Lays `rows` out in a fixed-width font. Four spaces end a line, as a gap between columns does. */
function createLines(rows: string[]): LinePart[] {
  return rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: {1,3}\S+)*/g)].map((line) => ({
      digitHeight: DIGIT_HEIGHT,
      isLegible: true,
      tokens: [...line[0].matchAll(/\S+/g)].map(({ 0: text, index }) => ({
        text,
        kind: /\p{L}{2}/u.test(text) ? 'prose' : 'run',
        hasSpaceBefore: true,
        left: (line.index + index) * CHARACTER_WIDTH,
        right: (line.index + index + text.length) * CHARACTER_WIDTH,
        top: rowIndex * ROW_HEIGHT,
        bottom: rowIndex * ROW_HEIGHT + DIGIT_HEIGHT,
      })),
    })),
  );
}

function findProblems(...rows: string[]) {
  const problems = assembleProblems(joinIntoBlocks(findSegments(createLines(rows))));
  return problems.map(({ label, text }) => `[${label}] ${text}`);
}

describe('parseLabel', () => {
  it.each([
    ['13.', 13, null],
    ['4)', 4, null],
    ['(7)', 7, null],
    ['Q2.', 2, null],
    ['7、', 7, null],
    ['2a)', 2, 'a'],
    ['(b)', null, 'b'],
  ])('reads %s', (text, number, letter) => {
    expect(parseLabel(text)).toEqual({ number, letter });
  });

  it.each(['13', '1.5', '(x)', '.'])('rejects %s', (text) => {
    expect(parseLabel(text)).toBeNull();
  });
});

describe('labels', () => {
  it("uses the page's own numbers, in their order", () => {
    expect(findProblems('13. 1 + 2      15. 5 + 6', '14. 3 + 4')).toEqual([
      '[13] 1 + 2',
      '[14] 3 + 4',
      '[15] 5 + 6',
    ]);
  });

  it('numbers an unnumbered grid row by row', () => {
    expect(findProblems('1 + 2      3 + 4', '5 + 6')).toEqual([
      '[1] 1 + 2',
      '[2] 3 + 4',
      '[3] 5 + 6',
    ]);
  });

  it('joins a label to the problem across a wide gap', () => {
    expect(findProblems('8.      1 + 2')).toEqual(['[8] 1 + 2']);
  });

  it('keeps the whole part of a mixed number out of the label', () => {
    expect(findProblems('No. 8 2 1/8 + 5')).toEqual(['[8] 2 1/8 + 5']);
  });

  it('restores the period of an instruction that was read as a comma', () => {
    expect(findProblems('Solve each equation,', '1. x + 2 = 5')).toEqual([
      '[1] Solve each equation. x + 2 = 5',
    ]);
  });

  it('keeps a known instruction that was read with low confidence', () => {
    const [instruction, problem] = createLines(['Calculate.', '1. 3 + 4']);
    const segments = findSegments([{ ...instruction, isLegible: false }, problem]);
    expect(assembleProblems(joinIntoBlocks(segments))[0].text).toBe('Calculate. 3 + 4');
  });

  it('splits close columns at a label', () => {
    expect(findProblems('1. 3 + 4 = _ 2. 5 + 6 = _')).toEqual(['[1] 3 + 4 = _', '[2] 5 + 6 = _']);
  });

  it('takes numbers without punctuation as labels when they count up', () => {
    expect(findProblems('4  1 + 2', '5  3 + 4', '6  5 + 6')).toEqual([
      '[4] 1 + 2',
      '[5] 3 + 4',
      '[6] 5 + 6',
    ]);
  });

  it('repairs a misread label from its neighbours', () => {
    expect(findProblems('4. 1 + 2', '8. 3 + 4', '6. 5 + 6')[1]).toBe('[5] 3 + 4');
  });

  it('recovers a problem whose label was lost', () => {
    expect(findProblems('4. 1 + 2', '   3 + 4', '6. 5 + 6')[1]).toBe('[5] 3 + 4');
  });

  it('gives lettered parts the number and the stem above them', () => {
    expect(findProblems('2. Expand.', '   a) 3(x + 2)      b) 4(y - 1)')).toEqual([
      '[2a] Expand. 3(x + 2)',
      '[2b] Expand. 4(y - 1)',
    ]);
  });

  it('does not take a bracketed operand for a label', () => {
    expect(findProblems('(3) + 4')).toEqual(['[1] (3) + 4']);
  });
});

describe('instructions', () => {
  it('carries each instruction to the problems under it', () => {
    expect(findProblems('Factor:', '1. x^2 - 9', '', 'Solve', '2. 2x = 8')).toEqual([
      '[1] Factor: x^2 - 9',
      '[2] Solve: 2x = 8',
    ]);
  });

  it('carries an instruction past a column break', () => {
    expect(findProblems('Add.', '1. 1 + 2      3. x^2 - 4', '', 'Factor:', '2. x^2 - 9')[2]).toBe(
      '[3] Factor: x^2 - 4',
    );
  });

  it('leaves out sentences about presentation', () => {
    expect(findProblems('Directions: Simplify. Show your work.', '1. 2/4')).toEqual([
      '[1] Simplify. 2/4',
    ]);
  });

  it('does not add an instruction to a problem that has its own', () => {
    expect(findProblems('Solve.', '1. Factor x^2 - 9')).toEqual(['[1] Factor x^2 - 9']);
  });

  it.each(['Resuelve cada ecuación.', '解方程。', 'हल कीजिए:'])('recognizes %s', (instruction) => {
    expect(findProblems(instruction, '1. 2x = 8')).toEqual([`[1] ${instruction} 2x = 8`]);
  });
});

describe('blocks', () => {
  it('keeps the lines of a word problem together', () => {
    expect(
      findProblems('1. Ana has 5 pens. She buys', '   3 more. How many now?', '2. 4 + 4'),
    ).toEqual(['[1] Ana has 5 pens. She buys 3 more. How many now?', '[2] 4 + 4']);
  });

  it('finds an unnumbered word problem that ends with an instruction', () => {
    expect(findProblems('A square is 4 cm wide. Find its area.')).toEqual([
      '[1] A square is 4 cm wide. Find its area.',
    ]);
  });

  it('joins centered notation to the stem above it', () => {
    expect(findProblems('1. Simplify:', '                    2x + 3x')).toEqual([
      '[1] Simplify: 2x + 3x',
    ]);
  });

  it('joins the equations of a system', () => {
    expect(findProblems('1. x + y = 7', '   x - y = 1')).toEqual(['[1] x + y = 7, x - y = 1']);
  });

  it('ignores titles, name lines, marks and footers', () => {
    expect(
      findProblems(
        'Name: _      Date: 3/14',
        'Solving Equations',
        '',
        '1. 2x = 8 (2 marks)',
        '',
        'Page 1/2',
      ),
    ).toEqual(['[1] 2x = 8']);
  });

  it('ignores a worked example on a numbered page', () => {
    expect(findProblems('9 + 9 = 18', '', '1. 1 + 2', '2. 3 + 4')).toEqual([
      '[1] 1 + 2',
      '[2] 3 + 4',
    ]);
  });

  it('finds no problem in a letter', () => {
    expect(findProblems('Dear parents,', 'Our class visits the museum on May 3.')).toEqual([]);
  });
});
