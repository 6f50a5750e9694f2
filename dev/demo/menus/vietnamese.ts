import { defineItem } from '../demo-menu';

const BOWL_SIZE = {
  name: 'Size',
  minPick: 1,
  maxPick: 1,
  priceDeltaCents: { Regular: 0, Large: 250 },
};
const BEEF_CUTS = {
  name: 'Beef cuts',
  minPick: 1,
  maxPick: 3,
  priceDeltaCents: { 'Rare steak': 0, Brisket: 0, Meatballs: 0, Tendon: 100 },
};
const BANH_MI_EXTRAS = {
  name: 'Extras',
  minPick: 0,
  maxPick: 2,
  priceDeltaCents: { 'Fried egg': 150, 'Extra pâté': 100, 'Extra jalapeño': 0 },
};

export const VIETNAMESE_MENU = {
  'Noodles and rice': [
    defineItem('Phở Bò', 1500, 'beef-pho', {
      description: 'Beef bone broth with star anise, rice noodles and fresh herbs.',
      optionGroups: [BOWL_SIZE, BEEF_CUTS],
    }),
    defineItem('Lemongrass Beef Bún', 1550, 'beef-noodle-bowl', {
      description: 'Cool vermicelli, seared beef, herbs and nước chấm.',
    }),
    defineItem('Cơm Tấm', 1600, 'broken-rice-pork-chop', {
      description: 'A grilled pork chop and fried egg over broken rice.',
    }),
  ],
  'Bánh mì': [
    defineItem('Grilled Pork Bánh Mì', 1050, 'banh-mi', {
      description: 'Pickled carrot, daikon and cilantro on a crackly baguette.',
      optionGroups: [BANH_MI_EXTRAS],
    }),
    defineItem('Bánh Mì Đặc Biệt', 1100, 'cold-cut-banh-mi', {
      description: 'House ham, pork roll and pâté with cucumber and chile.',
      optionGroups: [BANH_MI_EXTRAS],
    }),
  ],
  Starters: [
    defineItem('Summer Rolls', 750, 'summer-rolls', {
      description: 'Shrimp, mint and vermicelli in rice paper, with peanut sauce.',
    }),
    defineItem('Chả Giò', 700, 'vegetable-spring-rolls', {
      description: 'Fried rolls of taro, carrot and wood ear mushroom.',
    }),
  ],
  Drinks: [
    defineItem('Cà Phê Sữa Đá', 525, 'cold-brew-coffee', {
      description: 'Slow-dripped coffee with condensed milk, over ice.',
    }),
    defineItem('Soda Chanh', 450, 'mint-lemonade', {
      description: 'Sparkling limeade with mint.',
    }),
  ],
};
