import { formatPhone, getPhoneError, parsePhone } from './phone';

test.each([
  '(503) 555-0142',
  '503.555.0142',
  '+1 503 555 0142',
  '1-503-555-0142',
  ' 5035550142 ',
  '\u202a+1 (503) 555\u20110142\u202c',
])('parses %j to E.164', (text) => {
  expect(parsePhone(text)).toBe('+15035550142');
});

test.each([
  ['', 'Enter all 10 digits, with the area code'],
  ['555-0142', 'Enter all 10 digits, with the area code'],
  ['+1 503 555 014', 'Enter all 10 digits, with the area code'],
  ['503 555 01422', 'That’s too many digits. A US number has 10'],
  ['+65 6555 0142', 'Enter a US phone number'],
  ['555-0142 ext 503', 'Enter digits only, with no letters or extension'],
  ['053 555 0142', 'An area code can’t start with 0 or 1'],
])('refuses %j and names the cause', (text, expectedError) => {
  expect(parsePhone(text)).toBeNull();
  expect(getPhoneError(text)).toBe(expectedError);
});

test.each([
  ['+15035550142', '(503) 555-0142'],
  ['503.555.0142', '(503) 555-0142'],
  ['503-555-0142 ext 7', '503-555-0142 ext 7'],
])('formats %j as %j', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});
