import { defineItem } from '../demo-menu';

const PASTA = {
  name: 'Pasta',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { 'House-made': 0, 'Gluten-free': 200 },
};
const ADDITIONS = {
  name: 'Additions',
  minPick: 0,
  maxPick: 2,
  priceDeltaCents: { 'Roast chicken': 450, Burrata: 500, 'Extra parmesan': 100 },
};

export const ITALIAN_MENU = {
  Pasta: [
    defineItem('Spaghetti Carbonara', 1900, 'spaghetti-carbonara', {
      description: 'Guanciale, egg yolk, pecorino and black pepper.',
      optionGroups: [PASTA],
    }),
    defineItem('Linguine al Pesto', 1800, 'pesto-pasta', {
      description: 'Basil, pine nuts and Ligurian olive oil.',
      optionGroups: [PASTA, ADDITIONS],
    }),
    defineItem('Lasagna', 2100, 'lasagna', {
      description: 'Seven layers with slow beef ragù and béchamel.',
    }),
  ],
  Antipasti: [
    defineItem('Bruschetta', 900, 'bruschetta', {
      description: 'Grilled bread rubbed with garlic, under ripe tomatoes.',
    }),
    defineItem('Burrata', 1450, 'burrata-tomato-salad', {
      description: 'With cherry tomatoes, basil and aged balsamic.',
    }),
    defineItem('Country Bread', 500, 'sourdough-loaf', {
      description: 'Half a loaf, with olive oil for dipping.',
    }),
  ],
  Dolci: [
    defineItem('Tiramisù', 900, 'tiramisu', {
      description: 'Mascarpone, espresso and a little Marsala.',
    }),
    defineItem('Torta al Cioccolato', 900, 'chocolate-cake', {
      description: 'Flourless chocolate and hazelnut cake.',
    }),
  ],
};
