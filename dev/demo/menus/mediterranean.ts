import { defineItem } from '../demo-menu';

const SAUCES = {
  name: 'Sauces',
  minPick: 1,
  maxPick: 2,
  priceDeltaCents: { 'Garlic toum': 0, Tahini: 0, 'Hot shatta': 0 },
};
const BREAD = {
  name: 'Bread',
  minPick: 0,
  maxPick: 2,
  priceDeltaCents: { 'Extra pita': 150, 'Gluten-free flatbread': 250 },
};
const MEAT = {
  name: 'Meat',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Pork: 0, Chicken: 0, Lamb: 300 },
};

export const LEBANESE_MENU = {
  'Wraps and bowls': [
    defineItem('Chicken Shawarma', 1250, 'shawarma-wrap', {
      description: 'Carved from the spit and rolled with pickles and tomato.',
      optionGroups: [SAUCES],
    }),
    defineItem('Falafel Bowl', 1400, 'falafel-bowl', {
      description: 'Herb falafel with hummus, tomato and seasonal vegetables.',
      optionGroups: [SAUCES],
    }),
    defineItem('Mixed Grill', 2100, 'mixed-grill-pita', {
      description: 'Kafta, lamb and chicken skewers on warm flatbread.',
      optionGroups: [SAUCES],
    }),
  ],
  Mezze: [
    defineItem('Hummus', 800, 'hummus', {
      description: 'Whipped with tahini and topped with warm chickpeas.',
      optionGroups: [BREAD],
    }),
    defineItem('Tabbouleh', 850, 'tabbouleh', {
      description: 'Parsley, mint, tomato and a little bulgur, with lemon.',
    }),
    defineItem('Labneh', 750, 'yogurt-dip', {
      description: 'Strained yogurt with mint, sumac and olive oil.',
      optionGroups: [BREAD],
    }),
  ],
  'Sweets and drinks': [
    defineItem('Baklava', 500, 'baklava', {
      description: 'Two pieces with pistachio and orange blossom syrup.',
    }),
    defineItem('Mint Lemonade', 450, 'mint-lemonade', {
      description: 'With a drop of rose water.',
    }),
  ],
};

export const GREEK_MENU = {
  'From the grill': [
    defineItem('Souvlaki Plate', 1900, 'souvlaki-plate', {
      description: 'Three charcoal skewers with fries, tomato and onion.',
      optionGroups: [MEAT, BREAD],
    }),
    defineItem('Gyro', 1300, 'mixed-grill-pita', {
      description: 'In grilled pita with tzatziki and red onion.',
      optionGroups: [MEAT],
    }),
    defineItem('Grilled Salmon Salad', 2000, 'salmon-salad', {
      description: 'Over greens with lemon and oregano dressing.',
    }),
  ],
  'Small plates': [
    defineItem('Village Salad', 1200, 'greek-salad', {
      description: 'Tomato, cucumber, Kalamata olives and barrel-aged feta.',
    }),
    defineItem('Tzatziki', 700, 'yogurt-dip', {
      description: 'Sheep’s milk yogurt, cucumber and garlic, with pita.',
      optionGroups: [BREAD],
    }),
    defineItem('Chickpea Fritters', 950, 'falafel-bowl', {
      description: 'Fried with dill and mint, as on Sifnos.',
    }),
    defineItem('Oregano Fries', 600, 'french-fries', {
      description: 'Fried in olive oil and dusted with mizithra.',
    }),
  ],
  Desserts: [
    defineItem('Walnut Baklava', 600, 'baklava', {
      description: 'Layers of filo with cinnamon and thyme honey.',
    }),
  ],
};
