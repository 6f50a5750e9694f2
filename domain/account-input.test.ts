import {
  getEmailError,
  getNameError,
  getNewPasswordError,
  parseCodeInput,
  parseEmail,
} from './account-input';

test.each([
  [' Ana@Example.COM ', 'ana@example.com'],
  ["o'neil+lunch@mail.example.co", "o'neil+lunch@mail.example.co"],
])('parses the e-mail "%s"', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  [' ', 'Enter your e-mail'],
  ['ana.example.com', 'Add the @'],
  ['ana@', 'Add the domain'],
  ['ana@example', 'Add the domain'],
  ['ana ito@example.com', 'spaces or typos'],
])('names the cause for the invalid e-mail "%s"', (text, expected) => {
  expect(getEmailError(text)).toContain(expected);
});

test.each([
  ['李 小龙 🍜', undefined],
  ['  ', 'Enter your name'],
  ['a'.repeat(101), 'Use at most 100 characters'],
])('validates name %#', (text, expected) => {
  expect(getNameError(text)).toBe(expected);
});

test.each([
  [7, 'Use at least 8 characters'],
  [8, undefined],
  [128, undefined],
  [129, 'Use at most 128 characters'],
])('validates a password of %i characters', (length, expected) => {
  expect(getNewPasswordError('a'.repeat(length))).toBe(expected);
});

test.each([
  ['12', '123', '123'],
  ['123', '12', '12'],
  ['12', '12a', '12'],
  ['12345', '123456', '123456'],
  ['123456', '1234567', '123456'],
  ['', ' 012 345 ', '012345'],
  ['', 'Valid for 10 minutes: 123-456', '123456'],
  ['99', '99123456', '123456'],
  ['12', '123456', '123456'],
])('reads the code edit from "%s" to "%s" as "%s"', (previousCode, text, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
