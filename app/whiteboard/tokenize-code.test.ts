import { tokenizeCode } from './tokenize-code';

it.each([
  ['python', 'for n in range(3):'],
  ['java', 'for (int n = 0; n < 3; n++) {'],
  ['matlab', 'for n = 1:3'],
])('marks a keyword in %s', (language, source) => {
  expect(tokenizeCode(source, language)[0]?.[0]).toEqual({ text: 'for', type: 'keyword' });
});

it('splits a multi-line token into its lines', () => {
  expect(tokenizeCode('/* a\r\nb */', 'java')).toEqual([
    [{ text: '/* a', type: 'comment' }],
    [{ text: 'b */', type: 'comment' }],
  ]);
});

it('keeps blank lines and indentation', () => {
  const lines = tokenizeCode('if x:\n\n    y = "<b>"', 'python');
  expect(lines.map((tokens) => tokens.map(({ text }) => text).join(''))).toEqual([
    'if x:',
    '',
    '    y = "<b>"',
  ]);
});
