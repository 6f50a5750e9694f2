import { defineItem } from '../demo-menu';

const SPICE_LEVEL = {
  name: 'Spice level',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Mild: 0, Medium: 0, Hot: 0 },
};
const SIDES = {
  name: 'Sides',
  minPick: 0,
  maxPick: 3,
  priceDeltaCents: { 'Basmati rice': 300, Raita: 200, 'Mango chutney': 150 },
};
const NAAN_STYLE = {
  name: 'Style',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Butter: 0, Garlic: 50, 'Chile and cheese': 150 },
};

export const INDIAN_MENU = {
  Curries: [
    defineItem('Butter Chicken', 1750, 'butter-chicken', {
      description: 'Tandoori chicken in tomato, cream and fenugreek.',
      optionGroups: [SPICE_LEVEL, SIDES],
    }),
    defineItem('Paneer Tikka Masala', 1650, 'paneer-tikka-masala', {
      description: 'Charred paneer and peppers in a rich onion gravy.',
      optionGroups: [SPICE_LEVEL, SIDES],
    }),
    defineItem('Palak Paneer', 1600, 'palak-paneer', {
      description: 'Fresh cheese in spinach with ginger and cumin.',
      optionGroups: [SPICE_LEVEL, SIDES],
    }),
    defineItem('Chana Masala', 1400, 'chana-masala', {
      description: 'Chickpeas stewed with tomato and dried mango.',
      optionGroups: [SPICE_LEVEL, SIDES],
    }),
    defineItem('Dal Tadka', 1300, 'dal-tadka', {
      description: 'Yellow lentils finished with sizzling ghee, garlic and chile.',
      optionGroups: [SIDES],
    }),
  ],
  'House specialties': [
    defineItem('Lamb Biryani', 1950, 'biryani', {
      description: 'Saffron basmati layered with lamb and fried onions.',
      optionGroups: [SPICE_LEVEL],
    }),
    defineItem('Chicken Tikka', 1600, 'chicken-tikka', {
      description: 'Marinated overnight in yogurt, with mint chutney.',
    }),
    defineItem('Masala Dosa', 1350, 'masala-dosa', {
      description: 'A crisp crêpe around spiced potato, with sambar and chutneys.',
    }),
  ],
  'Snacks and breads': [
    defineItem('Samosas', 650, 'samosas', {
      description: 'Two pastries of potato and peas, with tamarind chutney.',
    }),
    defineItem('Naan', 375, 'naan', {
      description: 'Baked to order on the wall of the tandoor.',
      optionGroups: [NAAN_STYLE],
    }),
  ],
};
