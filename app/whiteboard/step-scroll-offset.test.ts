import { getStepScrollOffset } from './step-scroll-offset';

const LAYOUT = { currentStepTop: 104, earlierStepHeights: [44, 60] };

test('a board on which everything fits does not scroll', () => {
  expect(getStepScrollOffset({ ...LAYOUT, overflow: 0 })).toBe(0);
});

test('an earlier step scrolls out whole', () => {
  expect(getStepScrollOffset({ ...LAYOUT, overflow: 20 })).toBe(44);
});

test('a current step that is taller than the board shows its top', () => {
  expect(getStepScrollOffset({ ...LAYOUT, overflow: 300 })).toBe(104);
});
