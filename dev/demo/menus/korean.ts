import { defineItem } from '../demo-menu';

const PROTEIN = {
  name: 'Protein',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Tofu: 0, 'Spicy pork': 150, Bulgogi: 250 },
};
const GLAZE = {
  name: 'Glaze',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { 'Soy garlic': 0, 'Sweet gochujang': 0, 'Half and half': 100 },
};
const PORTION = {
  name: 'Portion',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { '8 pieces': 0, '16 pieces': 1200 },
};
const EXTRAS = {
  name: 'Extras',
  minPick: 0,
  maxPick: 3,
  priceDeltaCents: { 'Fried egg': 150, 'Melted cheese': 200, 'Side of kimchi': 250 },
};

export const KOREAN_MENU = {
  'Rice bowls': [
    defineItem('Bibimbap', 1500, 'bibimbap', {
      description: 'Seasoned vegetables, a fried egg and gochujang over rice.',
      optionGroups: [PROTEIN, EXTRAS],
    }),
    defineItem('Bulgogi Bowl', 1700, 'bulgogi-rice-bowl', {
      description: 'Ribeye marinated in pear and soy, with scallion salad.',
      optionGroups: [EXTRAS],
    }),
    defineItem('Kimchi Fried Rice', 1400, 'kimchi-fried-rice', {
      description: 'Aged kimchi, bacon and seaweed under a runny egg.',
      optionGroups: [EXTRAS],
    }),
  ],
  'House favorites': [
    defineItem('Korean Fried Chicken', 1600, 'korean-fried-chicken', {
      description: 'Fried twice so that it stays crisp, with pickled radish.',
      optionGroups: [PORTION, GLAZE],
    }),
    defineItem('Soft Tofu Stew', 1550, 'tofu-stew', {
      description: 'Silken tofu in a chile and anchovy broth, with rice.',
      optionGroups: [PROTEIN],
    }),
    defineItem('Japchae', 1450, 'japchae', {
      description: 'Sweet potato noodles with spinach, mushrooms and sesame.',
      optionGroups: [PROTEIN],
    }),
  ],
  Snacks: [
    defineItem('Tteokbokki', 1100, 'tteokbokki', {
      description: 'Chewy rice cakes and fish cake in sweet, hot sauce.',
      optionGroups: [EXTRAS],
    }),
    defineItem('Mandu', 850, 'gyoza', {
      description: 'Five pork and chive dumplings, folded by hand.',
    }),
  ],
};
