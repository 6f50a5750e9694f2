import { buildMenuItem, buildMenuOption, buildOptionGroup } from '@/test/support/catalog-builders';

/** Costs $10.00 and requires exactly one protein. */
export const PAD_THAI = buildMenuItem({
  id: 'pad-thai',
  optionGroups: [
    buildOptionGroup({
      options: [
        buildMenuOption({ id: 'tofu', name: 'Tofu' }),
        buildMenuOption({ id: 'shrimp', name: 'Shrimp', priceDeltaCents: 300 }),
        buildMenuOption({ id: 'sold-out-duck', name: 'Duck', available: false }),
      ],
    }),
  ],
});

export const CURRY = buildMenuItem({
  id: 'curry',
  name: 'Green Curry',
  priceCents: 1250,
  optionGroups: [
    buildOptionGroup({
      name: 'Side',
      minPick: 0,
      options: [buildMenuOption({ id: 'roti', name: 'Roti', priceDeltaCents: 200 })],
    }),
  ],
});
