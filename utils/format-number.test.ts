import { formatCount, formatDistance, formatMoney, formatPriceDelta } from './format-number';

test.each([
  [0, '$0.00'],
  [2480, '$24.80'],
  [123_456_705, '$1,234,567.05'],
])('formats %i cents as %s', (amountCents, expected) => {
  expect(formatMoney(amountCents)).toBe(expected);
});

test.each([
  [300, '+$3.00'],
  [-50, '−$0.50'],
])('formats a delta of %i cents as %s', (deltaCents, expected) => {
  expect(formatPriceDelta(deltaCents)).toBe(expected);
});

test.each([
  [0, '0.1 mi'],
  [14.94, '14.9 mi'],
])('formats %d miles as %s', (distanceMi, expected) => {
  expect(formatDistance(distanceMi)).toBe(expected);
});

test.each([
  [1, '1 item'],
  [1000, '1,000 items'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});
