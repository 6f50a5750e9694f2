import { buildCartLine } from '@/test/support/catalog-builders';

import { hasPriceChanged } from './price-change';
import { calculateTotals } from './totals';

function buildQuote({ unitPrices = [1000, 500], taxRate = 0.1, deliveryFeeCents = 300 } = {}) {
  const lines = unitPrices.map((unitCents) => buildCartLine(undefined, { unitCents }));
  const tip = { kind: 'percent', percent: 15 } as const;
  return {
    lines,
    totals: calculateTotals({ lines, taxRate, tip, mode: 'delivery', deliveryFeeCents }),
  };
}

test('reports no change for equal quotes', () => {
  expect(hasPriceChanged({ previous: buildQuote(), current: buildQuote() })).toBe(false);
});

test.each([
  ['two prices', { unitPrices: [1100, 400] }],
  ['the tax and the fee', { taxRate: 0.2, deliveryFeeCents: 150 }],
])('reports changes to %s that leave the total the same', (_title, changes) => {
  const change = { previous: buildQuote(), current: buildQuote(changes) };

  expect(change.current.totals.totalCents).toBe(change.previous.totals.totalCents);
  expect(hasPriceChanged(change)).toBe(true);
});
