import { defineItem } from '../demo-menu';

const BASE = {
  name: 'Base',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { 'Sushi rice': 0, 'Brown rice': 0, 'Mixed greens': 0, Quinoa: 100 },
};
const DRESSING = {
  name: 'Dressing',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { 'Sesame shoyu': 0, 'Lemon tahini': 0, 'Spicy mayo': 0 },
};
const TOPPINGS = {
  name: 'Toppings',
  minPick: 0,
  maxPick: 4,
  priceDeltaCents: {
    Avocado: 200,
    'Seaweed salad': 150,
    'Soft egg': 150,
    'Macadamia nuts': 125,
    'Crispy shallots': 50,
  },
};

export const BOWL_MENU = {
  Bowls: [
    defineItem('Salmon Poke Bowl', 1700, 'salmon-poke-bowl', {
      description: 'Raw salmon with mango, avocado and black sesame.',
      optionGroups: [BASE, DRESSING, TOPPINGS],
    }),
    defineItem('Chickpea Avocado Bowl', 1400, 'chickpea-avocado-bowl', {
      description: 'Roasted squash, chickpeas and crunchy vegetables.',
      optionGroups: [BASE, DRESSING, TOPPINGS],
    }),
    defineItem('Chicken Katsu Bowl', 1550, 'chicken-katsu-bowl', {
      description: 'A crisp cutlet with nori and katsu sauce.',
      optionGroups: [BASE, TOPPINGS],
    }),
  ],
  Salads: [
    defineItem('Seared Salmon Salad', 1800, 'salmon-salad', {
      description: 'Little gems, cherry tomatoes and lemon.',
      optionGroups: [DRESSING],
    }),
    defineItem('Feta and Tomato Salad', 1200, 'greek-salad', {
      description: 'Baby spinach, olives and cucumber.',
      optionGroups: [DRESSING, TOPPINGS],
    }),
  ],
  'Sides and drinks': [
    defineItem('Edamame', 450, 'edamame', {
      description: 'Chilled, with red sea salt.',
    }),
    defineItem('Miso Soup', 375, 'miso-soup', {
      description: 'With tofu and wakame.',
    }),
    defineItem('Fresh Orange Juice', 550, 'orange-juice', {
      description: 'Four oranges and nothing else.',
    }),
  ],
};
