import { defineItem } from '../demo-menu';

const NOODLE_FIRMNESS = {
  name: 'Noodle firmness',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Soft: 0, Regular: 0, Firm: 0 },
};
const RAMEN_TOPPINGS = {
  name: 'Toppings',
  minPick: 0,
  maxPick: 4,
  priceDeltaCents: {
    'Marinated egg': 200,
    'Extra chashu': 400,
    'Bamboo shoots': 150,
    'Sweet corn': 100,
    Nori: 100,
    'Black garlic oil': 100,
  },
};
const CONDIMENTS = {
  name: 'Condiments',
  minPick: 0,
  maxPick: 3,
  priceDeltaCents: { 'Fresh wasabi': 300, 'Extra ginger': 0, 'Gluten-free tamari': 0 },
};

export const RAMEN_MENU = {
  Ramen: [
    defineItem('Tonkotsu Ramen', 1800, 'tonkotsu-ramen', {
      description: 'Pork broth simmered for 18 hours, with chashu, greens and egg.',
      optionGroups: [NOODLE_FIRMNESS, RAMEN_TOPPINGS],
    }),
    defineItem('Shoyu Chashu Ramen', 1750, 'chashu-ramen', {
      description: 'Clear chicken and soy broth with torched pork belly and nori.',
      optionGroups: [NOODLE_FIRMNESS, RAMEN_TOPPINGS],
    }),
  ],
  'Rice and noodles': [
    defineItem('Chicken Katsu Don', 1550, 'chicken-katsu-bowl', {
      description: 'A panko cutlet simmered with egg and onion, over rice.',
    }),
    defineItem('Gyudon', 1500, 'bulgogi-rice-bowl', {
      description: 'Thin-sliced beef in sweet dashi with pickled ginger.',
    }),
    defineItem('Yakisoba', 1400, 'chow-mein', {
      description: 'Griddled noodles with cabbage, scallion and tangy sauce.',
    }),
  ],
  'Small plates': [
    defineItem('Pork Gyoza', 850, 'gyoza', {
      description: 'Five pan-fried dumplings with black vinegar.',
    }),
    defineItem('Edamame', 500, 'edamame', {
      description: 'Steamed and tossed with flaky salt.',
    }),
    defineItem('Spicy Karaage', 950, 'korean-fried-chicken', {
      description: 'Twice-fried chicken thigh in a chile and soy glaze.',
    }),
  ],
  Drinks: [
    defineItem('Yuzu Lemonade', 475, 'mint-lemonade', {
      description: 'Sparkling, with yuzu juice and shiso.',
    }),
  ],
};

export const SUSHI_MENU = {
  Sets: [
    defineItem('Chef’s Nigiri', 2900, 'nigiri-assortment', {
      description: 'Nine pieces chosen from the morning’s delivery.',
      optionGroups: [CONDIMENTS],
    }),
    defineItem('Platter for Two', 4800, 'sushi-platter', {
      description: 'Salmon sashimi, six nigiri and three rolls.',
      optionGroups: [CONDIMENTS],
    }),
    defineItem('Salmon Chirashi', 2100, 'salmon-poke-bowl', {
      description: 'Diced salmon, avocado and sesame over seasoned rice.',
      optionGroups: [CONDIMENTS],
    }),
  ],
  'Nigiri and rolls': [
    defineItem('Salmon Nigiri', 700, 'salmon-nigiri', {
      description: 'Two pieces of king salmon, brushed with soy.',
      optionGroups: [CONDIMENTS],
    }),
    defineItem('California Roll', 950, 'california-roll', {
      description: 'Dungeness crab, avocado and cucumber, rolled in tobiko.',
      optionGroups: [CONDIMENTS],
    }),
  ],
  Starters: [
    defineItem('Miso Soup', 400, 'miso-soup', {
      description: 'White miso with silken tofu and wakame.',
    }),
    defineItem('Garlic Edamame', 600, 'edamame', {
      description: 'Tossed in the pan with garlic and sesame oil.',
    }),
    defineItem('Shrimp Gyoza', 900, 'gyoza', {
      description: 'Five dumplings with ponzu.',
    }),
  ],
};
