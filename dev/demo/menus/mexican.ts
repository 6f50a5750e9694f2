import { defineItem } from '../demo-menu';

const FILLING = {
  name: 'Filling',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: {
    'Pollo asado': 0,
    Carnitas: 0,
    'Carne asada': 150,
    'Grilled vegetables': -100,
  },
};
const SALSA = {
  name: 'Salsa',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { 'Pico de gallo': 0, 'Salsa verde': 0, 'Chile de árbol': 0 },
};
const EXTRAS = {
  name: 'Extras',
  minPick: 0,
  maxPick: 3,
  priceDeltaCents: { Guacamole: 200, Crema: 75, 'Queso fresco': 100, 'Pickled jalapeños': 50 },
};

export const MEXICAN_MENU = {
  Tacos: [
    defineItem('Beef Tacos', 725, 'beef-tacos', {
      description: 'Two corn tortillas with carne asada, onion, cilantro and radish.',
      optionGroups: [SALSA, EXTRAS],
    }),
    defineItem('Tacos al Pastor', 700, 'tacos-al-pastor', {
      description: 'Two tacos of achiote pork from the spit, with pineapple.',
      optionGroups: [SALSA, EXTRAS],
    }),
    defineItem('Shrimp Tacos', 875, 'shrimp-tacos', {
      description: 'Two tacos with grilled shrimp, red cabbage and chipotle crema.',
      optionGroups: [SALSA, EXTRAS],
    }),
  ],
  'Burritos and plates': [
    defineItem('Burrito', 1250, 'burrito', {
      description: 'Rice, pinto beans, cheese and salsa in a griddled flour tortilla.',
      optionGroups: [FILLING, SALSA, EXTRAS],
    }),
    defineItem('Burrito Bowl', 1300, 'burrito-bowl', {
      description: 'Cilantro rice, black beans, charred corn and romaine.',
      optionGroups: [FILLING, SALSA, EXTRAS],
    }),
    defineItem('Quesadilla', 1050, 'quesadilla', {
      description: 'Melted Oaxaca cheese, with lime and salsa on the side.',
      optionGroups: [FILLING],
    }),
    defineItem('Chicken Fajitas', 1700, 'chicken-fajitas', {
      description: 'Seared with peppers and onions, with warm tortillas.',
    }),
  ],
  'To share': [
    defineItem('Guacamole and Chips', 800, 'guacamole-and-chips', {
      description: 'Mashed to order with serrano and lime.',
    }),
    defineItem('Loaded Nachos', 1150, 'loaded-nachos', {
      description: 'Beans, queso, pico de gallo and crema.',
      optionGroups: [EXTRAS],
    }),
  ],
  'Sweets and drinks': [
    defineItem('Churros', 550, 'churros', {
      description: 'Rolled in cinnamon sugar, with cajeta for dipping.',
    }),
    defineItem('Mexican Hot Chocolate', 450, 'hot-chocolate', {
      description: 'Stone-ground chocolate whisked with cinnamon.',
    }),
  ],
};
