import { defineItem } from '../demo-menu';

const BUN = {
  name: 'Bun',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { 'Sesame brioche': 0, 'Gluten-free bun': 200, 'Lettuce wrap': -50 },
};
const BURGER_EXTRAS = {
  name: 'Extras',
  minPick: 0,
  maxPick: 3,
  priceDeltaCents: { 'Second patty': 350, Avocado: 175, 'Grilled onions': 75, 'Fried egg': 150 },
};
const DIPS = {
  name: 'Dips',
  minPick: 0,
  maxPick: 2,
  priceDeltaCents: { 'Fry sauce': 0, 'Buttermilk ranch': 50, 'Smoked chile mayo': 50 },
};
const DONENESS = {
  name: 'Temperature',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { 'Medium rare': 0, Medium: 0, 'Well done': 0 },
};
const BREAKFAST_SIDES = {
  name: 'Sides',
  minPick: 0,
  maxPick: 3,
  priceDeltaCents: { 'Two eggs': 350, Bacon: 400, 'Hash browns': 350 },
};

export const BURGER_MENU = {
  Burgers: [
    defineItem('Cheeseburger', 1100, 'cheeseburger', {
      description: 'Grass-fed beef, cheddar, lettuce, pickles and house sauce.',
      optionGroups: [BUN, BURGER_EXTRAS],
    }),
    defineItem('Bacon Cheeseburger', 1350, 'bacon-cheeseburger', {
      description: 'Thick applewood bacon, cheddar and tomato.',
      optionGroups: [BUN, BURGER_EXTRAS],
    }),
    defineItem('Fried Chicken Sandwich', 1300, 'fried-chicken-sandwich', {
      description: 'Buttermilk thigh with lettuce, cheese and pepper mayo.',
      optionGroups: [BUN],
    }),
    defineItem('Black Bean Burger', 1200, 'veggie-burger', {
      description: 'A patty of black beans and roasted mushrooms, made here.',
      optionGroups: [BUN, BURGER_EXTRAS],
    }),
  ],
  Sides: [
    defineItem('Fries', 450, 'french-fries', {
      description: 'Russets, cut by hand and fried twice.',
      optionGroups: [DIPS],
    }),
    defineItem('Onion Rings', 600, 'onion-rings', {
      description: 'Sweet onions in a crunchy crumb.',
      optionGroups: [DIPS],
    }),
  ],
  'Shakes and sweets': [
    defineItem('Strawberry Shake', 700, 'strawberry-milkshake', {
      description: 'Vanilla custard spun with ripe strawberries.',
    }),
    defineItem('Chocolate Chip Cookie', 300, 'chocolate-chip-cookies', {
      description: 'Brown butter and dark chocolate.',
    }),
  ],
};

export const DINER_MENU = {
  'Breakfast all day': [
    defineItem('Buttermilk Pancakes', 1150, 'pancakes', {
      description: 'A tall stack with strawberries and maple syrup.',
      optionGroups: [BREAKFAST_SIDES],
    }),
    defineItem('Griddled Muffin', 425, 'blueberry-muffins', {
      description: 'A blueberry muffin, split and toasted in butter.',
    }),
  ],
  Plates: [
    defineItem('Steak and Fries', 2400, 'steak-and-fries', {
      description: 'An 8-ounce hanger steak with herb butter.',
      optionGroups: [DONENESS],
    }),
    defineItem('Diner Burger', 1300, 'cheeseburger', {
      description: 'Two thin patties with American cheese.',
      optionGroups: [BUN, BURGER_EXTRAS],
    }),
    defineItem('Chicken Caesar Salad', 1350, 'chicken-caesar-salad', {
      description: 'Grilled chicken, romaine and garlic croutons.',
    }),
  ],
  'From the case': [
    defineItem('Chocolate Layer Cake', 750, 'chocolate-cake', {
      description: 'Devil’s food with fudge frosting.',
    }),
    defineItem('Berry Cheesecake', 775, 'berry-cheesecake', {
      description: 'Graham crust and a spoonful of mixed berries.',
    }),
  ],
  Drinks: [
    defineItem('Orange Juice', 450, 'orange-juice', {
      description: 'Squeezed to order.',
    }),
    defineItem('Hot Chocolate', 425, 'hot-chocolate', {
      description: 'With plenty of whipped cream.',
    }),
  ],
};
