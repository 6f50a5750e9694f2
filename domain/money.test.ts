import { parseDollarAmount } from './money';

test.each([
  ['5', 500],
  ['5.', 500],
  ['5.0', 500],
  ['$5.00', 500],
  ['$ 5', 500],
  ['5$', 500],
  [' 5 ', 500],
  ['5,00', 500],
  ['５', 500],
  ['.5', 50],
  ['0.07', 7],
  ['19.99', 1999],
  ['1,234.56', 123_456],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseDollarAmount(text)).toBe(expectedCents);
});

test.each(['', '$', '.', '-5', '5.001', '5.0.0', '5 5', 'abc', '1e3', '0x10', '9'.repeat(20)])(
  'rejects %j',
  (text) => {
    expect(parseDollarAmount(text)).toBeNull();
  },
);
