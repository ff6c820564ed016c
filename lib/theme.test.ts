import { type ColorToken, PROFILE_COLORS, THEME_COLORS, TONE_COLORS } from './theme';

const MINIMUM_CONTRAST = 4.5;

const TEXT_TOKENS: ColorToken[] = [
  'foreground',
  'muted',
  'highlight',
  ...Object.values(TONE_COLORS).map((tone) => tone.text),
];

const TEXT_ON_FILL: [ColorToken, ColorToken][] = [
  ...(['background', 'surface', 'primaryTint'] as const).flatMap((fill) =>
    TEXT_TOKENS.map((text): [ColorToken, ColorToken] => [text, fill]),
  ),
  ...Object.values(TONE_COLORS).flatMap(({ text, fill }): [ColorToken, ColorToken][] => [
    [text, fill],
    ['muted', fill],
    ['foreground', fill],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'heroStart'],
  ['onPrimary', 'heroEnd'],
  ['background', 'success'],
  ['onAccent', 'accent'],
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast of black on white is 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each(Object.entries(THEME_COLORS))('text reaches 4.5:1 in the %s theme', (_name, colors) => {
  const failingPairs = TEXT_ON_FILL.filter(
    ([text, fill]) => getContrast(colors[text], colors[fill]) < MINIMUM_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});

test.each(PROFILE_COLORS)('an initial reaches 4.5:1 on the profile colour %s', (color) => {
  expect(getContrast(THEME_COLORS.light.onPrimary, color)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
});
