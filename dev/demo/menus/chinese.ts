import { defineItem } from '../demo-menu';

const RICE = {
  name: 'Rice',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { 'Steamed rice': 0, 'Brown rice': 100, 'Egg fried rice': 300 },
};
const PROTEIN = {
  name: 'Protein',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Vegetables: 0, Chicken: 150, 'Barbecue pork': 200, Shrimp: 300 },
};
const SAUCES = {
  name: 'Sauces',
  minPick: 0,
  maxPick: 2,
  priceDeltaCents: { 'Black vinegar and ginger': 0, 'Chile crisp': 75, 'Hot mustard': 0 },
};

export const CHINESE_MENU = {
  Dumplings: [
    defineItem('Soup Dumplings', 1300, 'soup-dumplings', {
      description: 'Eight pork xiao long bao, pleated and steamed to order.',
      optionGroups: [SAUCES],
    }),
    defineItem('Har Gow', 900, 'har-gow', {
      description: 'Shrimp and bamboo shoot in a translucent wrapper.',
      optionGroups: [SAUCES],
    }),
    defineItem('Potstickers', 950, 'gyoza', {
      description: 'Chicken and napa cabbage, crisp on one side.',
      optionGroups: [SAUCES],
    }),
    defineItem('Wonton Soup', 1050, 'wonton-soup', {
      description: 'Pork wontons in chicken broth with white pepper.',
    }),
  ],
  Mains: [
    defineItem('Mapo Tofu', 1500, 'mapo-tofu', {
      description: 'Soft tofu and minced beef with Sichuan peppercorn.',
      optionGroups: [RICE],
    }),
    defineItem('General Tso’s Chicken', 1650, 'general-tso-chicken', {
      description: 'Crisp thigh meat with dried chiles and sesame.',
      optionGroups: [RICE],
    }),
    defineItem('Sweet and Sour Pork', 1600, 'sweet-and-sour-pork', {
      description: 'With fresh pineapple, peppers and hawthorn sauce.',
      optionGroups: [RICE],
    }),
  ],
  'Noodles and rice': [
    defineItem('Chow Mein', 1300, 'chow-mein', {
      description: 'Egg noodles, bean sprouts and scallion from a very hot wok.',
      optionGroups: [PROTEIN],
    }),
    defineItem('House Fried Rice', 1250, 'fried-rice', {
      description: 'Egg, cashews and aged soy sauce.',
      optionGroups: [PROTEIN],
    }),
  ],
};
