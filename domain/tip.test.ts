import { parseCustomTip } from './tip';

test.each([
  ['0', 0],
  ['$5.00', 500],
  ['500', 50_000],
])('accepts the tip %j as %i cents', (text, amountCents) => {
  expect(parseCustomTip(text)).toEqual({ amountCents });
});

test.each([
  [' ', 'empty'],
  ['-1', 'negative'],
  ['$-1', 'negative'],
  ['500.01', 'over_limit'],
  ['1,000', 'over_limit'],
  ['5.001', 'too_many_decimals'],
  ['0,500', 'too_many_decimals'],
  ['five', 'not_a_number'],
  ['1e2', 'not_a_number'],
])('rejects the tip %j as %s', (text, error) => {
  expect(parseCustomTip(text)).toEqual({ error });
});
