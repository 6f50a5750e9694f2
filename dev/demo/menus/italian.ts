import { defineDish } from '../demo-menu';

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
    defineDish('Spaghetti Carbonara', 1900, 'spaghetti-carbonara', {
      description: 'Guanciale, egg yolk, pecorino and black pepper.',
      optionGroups: [PASTA],
    }),
    defineDish('Linguine al Pesto', 1800, 'pesto-pasta', {
      description: 'Basil, pine nuts and Ligurian olive oil.',
      optionGroups: [PASTA, ADDITIONS],
    }),
    defineDish('Lasagna', 2100, 'lasagna', {
      description: 'Seven layers with slow beef ragù and béchamel.',
    }),
  ],
  Antipasti: [
    defineDish('Bruschetta', 900, 'bruschetta', {
      description: 'Grilled bread rubbed with garlic, under ripe tomatoes.',
    }),
    defineDish('Burrata', 1450, 'burrata-tomato-salad', {
      description: 'With cherry tomatoes, basil and aged balsamic.',
    }),
    defineDish('Country Bread', 500, 'sourdough-loaf', {
      description: 'Half a loaf, with olive oil for dipping.',
    }),
  ],
  Dolci: [
    defineDish('Tiramisù', 900, 'tiramisu', {
      description: 'Mascarpone, espresso and a little Marsala.',
    }),
    defineDish('Torta al Cioccolato', 900, 'chocolate-cake', {
      description: 'Flourless chocolate and hazelnut cake.',
    }),
  ],
};
