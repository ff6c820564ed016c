import { THEME_COLORS } from '@/lib/theme';

import { applySvgColors, getFittedScale, getSvgSize } from './svg-markup';

it('reads the size of the root element, not of a stroke or a child', () => {
  const svg = '<svg stroke-width="2" width="120.5" height="30"><rect width="4" height="4"/></svg>';
  expect(getSvgSize(svg)).toEqual({ width: 120.5, height: 30 });
});

it("replaces colour tokens with the theme's values", () => {
  expect(applySvgColors('<g fill="var(--highlight)"/>', THEME_COLORS.dark)).toBe(
    `<g fill="${THEME_COLORS.dark.highlight}"/>`,
  );
});

it.each([
  { contentWidth: 100, expected: 1 },
  { contentWidth: 400, expected: 0.75 },
  { contentWidth: 3000, expected: 0.5 },
])('scales $contentWidth points by $expected in 300 points', ({ contentWidth, expected }) => {
  expect(getFittedScale(contentWidth, 300, { minimum: 0.5, maximum: 1 })).toBe(expected);
});
