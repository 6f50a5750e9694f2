import { defineItem } from '../demo-menu';

const CUP_SIZE = {
  name: 'Size',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { '8 oz': 0, '12 oz': 75, '16 oz': 125 },
};
const MILK = {
  name: 'Milk',
  minPick: 0,
  maxPick: 1,
  priceDeltaCents: { 'Oat milk': 75, 'Almond milk': 75, 'Nonfat milk': 0 },
};
const SLICING = {
  name: 'Slicing',
  minPick: 0,
  maxPick: 1,
  priceDeltaCents: { 'Thin slices': 0, 'Thick slices': 0 },
};

export const BAKERY_MENU = {
  Pastries: [
    defineItem('Butter Croissant', 425, 'croissants', {
      description: 'Laminated over three days with cultured butter.',
    }),
    defineItem('Pain au Chocolat', 475, 'pain-au-chocolat', {
      description: 'Two batons of dark chocolate in croissant dough.',
    }),
    defineItem('Cardamom Bun', 500, 'cardamom-bun', {
      description: 'Knotted by hand with freshly ground cardamom.',
    }),
    defineItem('Blueberry Muffin', 400, 'blueberry-muffins', {
      description: 'Sour cream batter and a crackly sugar top.',
    }),
  ],
  'Bread and sweets': [
    defineItem('Country Sourdough', 950, 'sourdough-loaf', {
      description: 'Stone-milled wheat with a dark, blistered crust.',
      optionGroups: [SLICING],
    }),
    defineItem('Chocolate Chip Cookie', 350, 'chocolate-chip-cookies', {
      description: 'Rye flour, dark chocolate and sea salt.',
    }),
    defineItem('Fudge Brownie', 425, 'brownies', {
      description: 'Dense in the middle, with a paper-thin crust.',
    }),
  ],
  Coffee: [
    defineItem('Cappuccino', 450, 'cappuccino', {
      description: 'A double shot of our house espresso.',
      optionGroups: [CUP_SIZE, MILK],
    }),
    defineItem('Cold Brew', 475, 'cold-brew-coffee', {
      description: 'Steeped overnight, with notes of cocoa and cherry.',
      optionGroups: [CUP_SIZE, MILK],
    }),
    defineItem('Hot Chocolate', 425, 'hot-chocolate', {
      description: 'Melted ganache and steamed milk.',
      optionGroups: [CUP_SIZE, MILK],
    }),
  ],
};
