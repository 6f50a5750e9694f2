import { buildMenuItem, buildMenuOption, buildOptionGroup } from '@/test/support/catalog-builders';

import { calculateUnitCents, isItemAvailable, isSelectionValid, toggleOption } from './options';

const protein = buildOptionGroup({
  options: [
    buildMenuOption({ id: 'tofu', priceDeltaCents: -100 }),
    buildMenuOption({ id: 'shrimp', priceDeltaCents: 300 }),
    buildMenuOption({ id: 'duck', available: false }),
  ],
});
const extras = buildOptionGroup({
  minPick: 0,
  maxPick: 2,
  options: ['egg', 'lime', 'basil'].map((id) => buildMenuOption({ id, priceDeltaCents: 25 })),
});
const item = buildMenuItem({ optionGroups: [protein, extras] });

describe('isSelectionValid', () => {
  test('accepts picks within every limit, in any order', () => {
    expect(isSelectionValid(item, ['lime', 'tofu', 'egg'])).toBe(true);
  });

  test.each([
    ['a missing required pick', ['egg']],
    ['two picks where maxPick is 1', ['tofu', 'shrimp']],
    ['three picks where maxPick is 2', ['tofu', 'egg', 'lime', 'basil']],
    ['a repeated option', ['tofu', 'egg', 'egg']],
    ['a sold-out option', ['duck']],
    ["another item's option", ['tofu', 'pepperoni']],
  ])('rejects %s', (_name, optionIds) => {
    expect(isSelectionValid(item, optionIds)).toBe(false);
  });
});

describe('toggleOption', () => {
  test.each([
    ['replaces a single pick', protein, ['egg', 'tofu'], 'shrimp', ['egg', 'shrimp']],
    ['keeps a required single pick', protein, ['tofu'], 'tofu', ['tofu']],
    ['clears an optional single pick', { ...protein, minPick: 0 }, ['tofu'], 'tofu', []],
    ['adds a pick below maxPick', extras, ['egg'], 'lime', ['egg', 'lime']],
    ['ignores a pick at maxPick', extras, ['egg', 'lime'], 'basil', ['egg', 'lime']],
    ['removes one of several picks', extras, ['egg', 'lime'], 'egg', ['lime']],
  ])('%s', (_name, group, optionIds, optionId, expectedIds) => {
    expect(toggleOption(group, optionIds, optionId)).toEqual(expectedIds);
  });
});

test('the unit price adds positive and negative deltas', () => {
  expect(calculateUnitCents(item, ['tofu', 'egg'])).toBe(925);
});

test.each([
  [2, true],
  [3, false],
])('with two available options and minPick %i, item availability is %s', (minPick, expected) => {
  const optionGroups = [{ ...protein, minPick, maxPick: 3 }];

  expect(isItemAvailable(buildMenuItem({ optionGroups }))).toBe(expected);
});
