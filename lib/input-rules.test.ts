import { isValidEmail, isValidFirstName, isValidPin, normalizePin } from './input-rules';

test.each([
  'sam@example.com',
  ' Sam.Lee+kids@Example.CO.UK ',
  'ｓａｍ＠example.com',
  "o'neil@a.ie",
])('accepts the email %j', (email) => expect(isValidEmail(email)).toBe(true));

test.each([
  '',
  'sam',
  'sam@example',
  'sam@example,com',
  'sam lee@example.com',
  'a@b@c.com',
  'sam..lee@example.com',
  'sam.@example.com',
  `${'a'.repeat(250)}@a.ie`,
])('refuses the email %j', (email) => expect(isValidEmail(email)).toBe(false));

test.each([
  'José',
  'Jose\u0301',
  '小明',
  'प्रिया',
  'Mary-Jane',
  ' Mary  Jane ',
  'D’Arcy',
  'a'.repeat(30),
])('accepts the first name %j', (name) => expect(isValidFirstName(name)).toBe(true));

test.each(['', ' ', 'Mia2', '-Mia', 'Mia-', 'Mia 😀', '<b>', 'a'.repeat(31)])(
  'refuses the first name %j',
  (name) => expect(isValidFirstName(name)).toBe(false),
);

test.each(['0129', '０１２９', '०१२९'])('reads the PIN %s as 0129', (pin) => {
  expect(isValidPin(pin)).toBe(true);
  expect(normalizePin(pin)).toBe('0129');
});

test.each(['123', '12345', '12a4', '12 4'])('refuses the PIN %j', (pin) => {
  expect(isValidPin(pin)).toBe(false);
});
