import { defineItem } from '../demo-menu';

const PROTEIN = {
  name: 'Protein',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Tofu: 0, Chicken: 100, Shrimp: 300, 'Crispy duck': 500 },
  soldOutOptionName: 'Crispy duck',
};
const PAD_THAI_EXTRAS = {
  name: 'Extras',
  minPick: 0,
  maxPick: 3,
  priceDeltaCents: { 'Extra peanuts': 50, 'Fried egg': 200, 'Extra noodles': 250 },
};
const THAI_SPICE_LEVEL = {
  name: 'Spice level',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Mild: 0, Medium: 0, 'Thai hot': 0 },
};
const RICE = {
  name: 'Rice',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { 'Sticky rice': 0, 'Jasmine rice': 0, 'No rice': -150 },
};

export const THAI_MENU = {
  Mains: [
    defineItem('Pad Thai', 1450, 'pad-thai', {
      description: 'Rice noodles, tamarind, egg, bean sprouts and crushed peanuts.',
      optionGroups: [PROTEIN, THAI_SPICE_LEVEL, PAD_THAI_EXTRAS],
    }),
    defineItem('Green Curry', 1575, 'green-curry', {
      description: 'Coconut milk, Thai eggplant, bamboo and sweet basil.',
      optionGroups: [PROTEIN],
    }),
    defineItem('Massaman Curry', 1650, 'massaman-curry', {
      description: 'Slow-cooked with potato, carrot and roasted cashews.',
      isSoldOut: true,
    }),
    defineItem('Pad Kra Pao', 1400, 'pad-kra-pao', {
      description: 'Minced pork, holy basil and a fried egg over jasmine rice.',
    }),
    defineItem('Red Curry', 1575, 'red-curry', {
      description: 'Red chile paste, coconut milk, baby corn and makrut lime.',
      optionGroups: [PROTEIN, THAI_SPICE_LEVEL],
    }),
    defineItem('Cashew Fried Rice', 1350, 'fried-rice', {
      description: 'Jasmine rice from the wok with pineapple, egg and curry powder.',
      optionGroups: [PROTEIN],
    }),
  ],
  Starters: [
    defineItem('Chicken Satay', 1000, 'satay-skewers', {
      description: 'Turmeric-marinated skewers with peanut sauce and cucumber relish.',
    }),
    defineItem('Crispy Spring Rolls', 750, 'vegetable-spring-rolls', {
      description: 'Cabbage, carrot and glass noodles, with sweet chile sauce.',
    }),
    defineItem('Green Papaya Salad', 1100, 'green-papaya-salad', {
      description: 'Pounded to order with lime, tomato, long beans and peanuts.',
      optionGroups: [THAI_SPICE_LEVEL],
    }),
  ],
  Soups: [
    defineItem('Tom Yum', 1250, 'tom-yum-soup', {
      description: 'Hot and sour broth with lemongrass, galangal and mushrooms.',
      optionGroups: [PROTEIN, THAI_SPICE_LEVEL],
    }),
    defineItem('Wonton Soup', 950, 'wonton-soup', {
      description: 'Pork and shrimp wontons in clear broth with fried garlic.',
    }),
  ],
  Desserts: [
    defineItem('Mango Sticky Rice', 850, 'mango-sticky-rice', {
      description: 'Ripe mango, warm sticky rice and salted coconut cream.',
    }),
  ],
  Drinks: [
    defineItem('Thai Iced Tea', 500, 'thai-iced-tea', {
      description: 'Strong black tea with condensed milk, over ice.',
    }),
    defineItem('Mint Limeade', 450, 'mint-lemonade', {
      description: 'Fresh lime, palm sugar and a handful of mint.',
    }),
  ],
};

export const THAI_GRILL_MENU = {
  'From the grill': [
    defineItem('Moo Ping', 1300, 'satay-skewers', {
      description: 'Pork skewers glazed with coconut cream and grilled over charcoal.',
      optionGroups: [RICE],
    }),
    defineItem('Fish Sauce Wings', 1450, 'chicken-wings', {
      description: 'Six wings in caramelized fish sauce and garlic.',
      optionGroups: [THAI_SPICE_LEVEL],
    }),
  ],
  'From the wok': [
    defineItem('Beef Kra Pao', 1600, 'pad-kra-pao', {
      description: 'Hand-chopped beef, bird’s eye chiles and a crisp-edged egg.',
      optionGroups: [THAI_SPICE_LEVEL, RICE],
    }),
    defineItem('Prawn Pad Thai', 1850, 'pad-thai', {
      description: 'Thin rice noodles with prawns, garlic chives and pickled radish.',
      optionGroups: [THAI_SPICE_LEVEL],
    }),
    defineItem('Short Rib Massaman', 2100, 'massaman-curry', {
      description: 'Braised for four hours with cardamom, tamarind and sweet potato.',
      optionGroups: [RICE],
    }),
  ],
  Salads: [
    defineItem('Som Tum', 1150, 'green-papaya-salad', {
      description: 'Green papaya with dried shrimp, lime and palm sugar.',
      optionGroups: [THAI_SPICE_LEVEL],
    }),
    defineItem('Herb Rolls', 800, 'summer-rolls', {
      description: 'Rice paper, tofu and Thai basil, with tamarind dip.',
    }),
  ],
  'Sweets and drinks': [
    defineItem('Mango and Coconut Rice', 900, 'mango-sticky-rice', {
      description: 'Pandan sticky rice with toasted mung beans.',
    }),
    defineItem('Cha Yen', 475, 'thai-iced-tea', {
      description: 'Spiced iced tea with evaporated milk.',
    }),
  ],
};
