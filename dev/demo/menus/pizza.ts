import { defineItem } from '../demo-menu';

const PIZZA_SIZE = {
  name: 'Size',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { '12 inch': 0, '16 inch': 600 },
};
const TOPPINGS = {
  name: 'Extra toppings',
  minPick: 0,
  maxPick: 4,
  priceDeltaCents: {
    Mushrooms: 150,
    'Castelvetrano olives': 150,
    'Calabrian chiles': 100,
    'Fennel sausage': 250,
    'Fresh mozzarella': 250,
    'Hot honey': 100,
  },
};
const CRUST = {
  name: 'Crust',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Thin: 0, Sicilian: 300, 'Gluten-free': 400 },
};

export const WOOD_FIRED_PIZZA_MENU = {
  Pizzas: [
    defineItem('Margherita Pizza', 1500, 'margherita-pizza', {
      description: 'San Marzano tomato, fresh mozzarella, basil and olive oil.',
      optionGroups: [PIZZA_SIZE, TOPPINGS],
    }),
    defineItem('Pepperoni Pizza', 1650, 'pepperoni-pizza', {
      description: 'Tomato, aged mozzarella and pepperoni that crisps in the fire.',
      optionGroups: [PIZZA_SIZE, TOPPINGS],
    }),
    defineItem('BBQ Chicken Pizza', 1750, 'bbq-chicken-pizza', {
      description: 'Smoked chicken, red onion, smoked gouda and cilantro.',
      optionGroups: [PIZZA_SIZE, TOPPINGS],
    }),
    defineItem('Four Cheese Pizza', 1700, 'four-cheese-pizza', {
      description: 'Mozzarella, fontina, gorgonzola and spoonfuls of ricotta.',
      optionGroups: [PIZZA_SIZE, TOPPINGS],
    }),
    defineItem('Prosciutto and Arugula Pizza', 1900, 'prosciutto-arugula-pizza', {
      description: 'Finished out of the oven with shaved parmesan and lemon.',
      optionGroups: [PIZZA_SIZE, TOPPINGS],
    }),
  ],
  Starters: [
    defineItem('Burrata and Tomatoes', 1300, 'burrata-tomato-salad', {
      description: 'Marinated cherry tomatoes, basil and grilled bread.',
    }),
    defineItem('Wood-Fired Wings', 1250, 'chicken-wings', {
      description: 'Six wings with Calabrian chile butter and gorgonzola dip.',
    }),
    defineItem('Chicken Caesar', 1200, 'chicken-caesar-salad', {
      description: 'Romaine, roast chicken, parmesan and pizza-crust croutons.',
    }),
  ],
  Desserts: [
    defineItem('Tiramisu', 750, 'tiramisu', {
      description: 'Espresso-soaked ladyfingers under mascarpone and cocoa.',
    }),
    defineItem('Sea Salt Brownie', 450, 'brownies', {
      description: 'Dark chocolate, baked as the oven cools.',
    }),
  ],
  Drinks: [
    defineItem('Mint Lemonade', 400, 'mint-lemonade', {
      description: 'Squeezed every morning.',
    }),
  ],
};

export const NEW_YORK_PIZZA_MENU = {
  'Whole pies': [
    defineItem('Classic Pepperoni', 2400, 'pepperoni-pizza', {
      description: 'An 18-inch pie with whole-milk mozzarella. Feeds three.',
      optionGroups: [CRUST, TOPPINGS],
    }),
    defineItem('Grandma Pie', 2300, 'margherita-pizza', {
      description: 'Crushed tomato, garlic, fresh mozzarella and torn basil.',
      optionGroups: [CRUST, TOPPINGS],
    }),
    defineItem('Ricotta Pie', 2500, 'four-cheese-pizza', {
      description: 'Ricotta, provolone, mozzarella and pecorino.',
      optionGroups: [CRUST, TOPPINGS],
    }),
    defineItem('Salad Pie', 2700, 'prosciutto-arugula-pizza', {
      description: 'A cheese pie piled with dressed arugula and prosciutto.',
      optionGroups: [CRUST],
    }),
  ],
  Sides: [
    defineItem('Buffalo Wings', 1300, 'chicken-wings', {
      description: 'Eight wings with celery and blue cheese.',
    }),
    defineItem('Tomato Garlic Bread', 700, 'bruschetta', {
      description: 'Toasted semolina loaf with chopped tomato and oregano.',
    }),
    defineItem('House Salad', 900, 'greek-salad', {
      description: 'Greens, olives, tomato and feta in red wine vinaigrette.',
    }),
  ],
  Desserts: [
    defineItem('New York Cheesecake', 800, 'berry-cheesecake', {
      description: 'A tall slice with berry compote.',
    }),
  ],
};
