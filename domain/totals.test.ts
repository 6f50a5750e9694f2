import fc from 'fast-check';

import { MAX_CART_LINE_COUNT, MAX_LINE_QUANTITY, MAX_TIP_CENTS } from './limits';
import { fulfillmentModeSchema, TIP_PERCENTS } from './schemas/cart';
import { calculateTotals, getMinimumShortfallCents } from './totals';

fc.configureGlobal({ seed: 97201, numRuns: 500 });

const percentTipArbitrary = fc.record({
  kind: fc.constant('percent'),
  percent: fc.constantFrom(...TIP_PERCENTS),
});

const inputArbitrary = fc.record({
  lines: fc.array(
    fc.record({ unitCents: fc.nat(100_000), qty: fc.integer({ min: 1, max: MAX_LINE_QUANTITY }) }),
    { maxLength: MAX_CART_LINE_COUNT },
  ),
  taxRate: fc.nat(200_000).map((millionths) => millionths / 1_000_000),
  tip: fc.oneof(
    percentTipArbitrary,
    fc.record({ kind: fc.constant('custom'), amountCents: fc.nat(MAX_TIP_CENTS) }),
  ),
  mode: fc.constantFrom(...fulfillmentModeSchema.options),
  deliveryFeeCents: fc.nat(2_000),
});

/** The reference result, in BigInt arithmetic on the decimal digits of `rate`. */
function multiplyExactly(amountCents: number, rate: number): number {
  const product = BigInt(amountCents) * BigInt(rate.toFixed(6).replace('.', ''));
  const roundsUp = product % 1_000_000n >= 500_000n;
  return Number(product / 1_000_000n) + (roundsUp ? 1 : 0);
}

test('tax is the exact product of subtotal and rate, rounded half up', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { subtotalCents, taxCents } = calculateTotals(input);
      expect(taxCents).toBe(multiplyExactly(subtotalCents, input.taxRate));
    }),
  );
});

test('a percent tip is the exact share of the subtotal, rounded half up', () => {
  fc.assert(
    fc.property(inputArbitrary, percentTipArbitrary, (input, tip) => {
      const { subtotalCents, tipCents } = calculateTotals({ ...input, tip });
      expect(tipCents).toBe(multiplyExactly(subtotalCents, tip.percent / 100));
    }),
  );
});

test('the total is the sum of the displayed amounts', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { totalCents, ...amounts } = calculateTotals(input);
      expect(totalCents).toBe(Object.values(amounts).reduce((sum, cents) => sum + cents));
    }),
  );
});

test('splitting lines into single units changes no amount', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const lines = input.lines.flatMap(({ unitCents, qty }) =>
        Array.from({ length: qty }, () => ({ unitCents, qty: 1 })),
      );
      expect(calculateTotals({ ...input, lines })).toEqual(calculateTotals(input));
    }),
  );
});

test.each([
  [1050, 450],
  [1500, 0],
  [2000, 0],
])('a subtotal of %i cents is %i short of a $15.00 minimum', (subtotalCents, expectedCents) => {
  expect(getMinimumShortfallCents(subtotalCents, 1500)).toBe(expectedCents);
});
