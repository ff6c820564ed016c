import { addEmailBreaks } from './add-email-breaks';

test('an address can wrap before each separator except the last dot', () => {
  const segments = addEmailBreaks('sam.lee+school@mail.example.com').split('\u200B');

  expect(segments).toEqual(['sam', '.lee', '+school', '@mail', '.example.com']);
});

test('text without an address is unchanged', () => {
  expect(addEmailBreaks('One. Two + three.')).toBe('One. Two + three.');
});
