import { addEmailBreaks } from './add-email-breaks';

test('an address can wrap before each separator', () => {
  const segments = addEmailBreaks('sam_lee+school@example.com').split('\u200B');

  expect(segments).toEqual(['sam', '_lee', '+school', '@example', '.com']);
});
