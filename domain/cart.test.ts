import { buildCartLine, buildMenuItem } from '@/test/support/catalog-builders';

import { addCartLine, createCartLine, replaceCartLine, subtractCartLines } from './cart';
import { MAX_CART_LINE_COUNT } from './limits';

const line = buildCartLine(buildMenuItem(), { optionIds: ['tofu', 'mild'], qty: 2 });
const fullCartLines = Array.from({ length: MAX_CART_LINE_COUNT }, (_value, index) => ({
  ...line,
  note: String(index),
}));

test('createCartLine trims the note', () => {
  const selection = { optionIds: [], qty: 1, note: ' No nuts 🥜\n' };

  expect(createCartLine(buildMenuItem(), selection).note).toBe('No nuts 🥜');
});

describe('addCartLine', () => {
  test('merges lines whose options differ only in order', () => {
    const { lines } = addCartLine([line], { ...line, optionIds: ['mild', 'tofu'], qty: 3 });

    expect(lines).toMatchObject([{ qty: 5 }]);
  });

  test.each([{ note: 'No nuts' }, { optionIds: ['tofu'] }, { itemId: 'other' }])(
    'keeps a line with %j separate',
    (difference) => {
      expect(addCartLine([line], { ...line, ...difference }).lines).toHaveLength(2);
    },
  );

  test('caps a merged quantity at 20 and reports it', () => {
    expect(addCartLine([line], { ...line, qty: 19 })).toMatchObject({
      lines: [{ qty: 20 }],
      exceededLimit: 'quantity',
    });
  });

  test('rejects the 101st line', () => {
    expect(addCartLine(fullCartLines, line)).toEqual({
      lines: fullCartLines,
      exceededLimit: 'line_count',
    });
  });

  test('merges into a cart of 100 lines', () => {
    expect(addCartLine(fullCartLines, { ...line, note: '0' }).lines[0]?.qty).toBe(4);
  });
});

describe('replaceCartLine', () => {
  const notedLine = { ...line, note: 'No nuts' };

  test('keeps the index of the line', () => {
    const newLine = { ...line, note: 'Extra lime' };

    expect(replaceCartLine([line, notedLine], line, newLine).lines).toEqual([newLine, notedLine]);
  });

  test('merges a line that becomes equal to another', () => {
    expect(replaceCartLine([line, notedLine], notedLine, line).lines).toEqual([
      { ...line, qty: 4 },
    ]);
  });

  test('does not restore a removed line', () => {
    expect(replaceCartLine([notedLine], line, { ...line, qty: 3 }).lines).toEqual([notedLine]);
  });
});

test('subtractCartLines keeps only the units that were not subtracted', () => {
  const notedLine = { ...line, note: 'No nuts' };

  expect(subtractCartLines([{ ...line, qty: 3 }, notedLine], [line, notedLine])).toEqual([
    { ...line, qty: 1 },
  ]);
});
