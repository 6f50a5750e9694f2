import type { ColorName } from './tokens';

export const ILLUSTRATIONS = {
  avocado: require('../assets/illustrations/avocado.webp'),
  baguette: require('../assets/illustrations/baguette.webp'),
  bell: require('../assets/illustrations/bell.webp'),
  bento: require('../assets/illustrations/bento.webp'),
  burger: require('../assets/illustrations/burger.webp'),
  cake: require('../assets/illustrations/cake.webp'),
  chicken: require('../assets/illustrations/chicken.webp'),
  coffee: require('../assets/illustrations/coffee.webp'),
  croissant: require('../assets/illustrations/croissant.webp'),
  curry: require('../assets/illustrations/curry.webp'),
  dumpling: require('../assets/illustrations/dumpling.webp'),
  falafel: require('../assets/illustrations/falafel.webp'),
  flatbread: require('../assets/illustrations/flatbread.webp'),
  fries: require('../assets/illustrations/fries.webp'),
  key: require('../assets/illustrations/key.webp'),
  mailbox: require('../assets/illustrations/mailbox.webp'),
  map: require('../assets/illustrations/map.webp'),
  noodles: require('../assets/illustrations/noodles.webp'),
  olive: require('../assets/illustrations/olive.webp'),
  pancakes: require('../assets/illustrations/pancakes.webp'),
  pineapple: require('../assets/illustrations/pineapple.webp'),
  pita: require('../assets/illustrations/pita.webp'),
  pizza: require('../assets/illustrations/pizza.webp'),
  plate: require('../assets/illustrations/plate.webp'),
  receipt: require('../assets/illustrations/receipt.webp'),
  salad: require('../assets/illustrations/salad.webp'),
  sandwich: require('../assets/illustrations/sandwich.webp'),
  'shopping-bags': require('../assets/illustrations/shopping-bags.webp'),
  spaghetti: require('../assets/illustrations/spaghetti.webp'),
  stew: require('../assets/illustrations/stew.webp'),
  sushi: require('../assets/illustrations/sushi.webp'),
  taco: require('../assets/illustrations/taco.webp'),
  'takeout-box': require('../assets/illustrations/takeout-box.webp'),
  warning: require('../assets/illustrations/warning.webp'),
  'waving-hand': require('../assets/illustrations/waving-hand.webp'),
} satisfies Record<string, number>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface CuisineArtwork {
  illustration: IllustrationName;
  tint: ColorName;
}

const DEFAULT_ARTWORK: CuisineArtwork = { illustration: 'takeout-box', tint: 'peachTint' };

const ARTWORK_BY_CUISINE = new Map<string, CuisineArtwork>([
  ['american', { illustration: 'fries', tint: 'yellowTint' }],
  ['bakery', { illustration: 'croissant', tint: 'blueTint' }],
  ['breakfast', { illustration: 'pancakes', tint: 'blueTint' }],
  ['burgers', { illustration: 'burger', tint: 'blueTint' }],
  ['chicken', { illustration: 'chicken', tint: 'yellowTint' }],
  ['chinese', { illustration: 'dumpling', tint: 'pinkTint' }],
  ['coffee', { illustration: 'coffee', tint: 'peachTint' }],
  ['desserts', { illustration: 'cake', tint: 'mintTint' }],
  ['greek', { illustration: 'pita', tint: 'blueTint' }],
  ['hawaiian', { illustration: 'pineapple', tint: 'blueTint' }],
  ['indian', { illustration: 'flatbread', tint: 'mintTint' }],
  ['italian', { illustration: 'spaghetti', tint: 'mintTint' }],
  ['japanese', { illustration: 'bento', tint: 'pinkTint' }],
  ['korean', { illustration: 'stew', tint: 'peachTint' }],
  ['mediterranean', { illustration: 'olive', tint: 'yellowTint' }],
  ['mexican', { illustration: 'taco', tint: 'peachTint' }],
  ['middle eastern', { illustration: 'falafel', tint: 'yellowTint' }],
  ['noodles', { illustration: 'noodles', tint: 'yellowTint' }],
  ['pizza', { illustration: 'pizza', tint: 'yellowTint' }],
  ['ramen', { illustration: 'noodles', tint: 'mintTint' }],
  ['salads', { illustration: 'salad', tint: 'mintTint' }],
  ['sandwiches', { illustration: 'sandwich', tint: 'blueTint' }],
  ['sushi', { illustration: 'sushi', tint: 'pinkTint' }],
  ['thai', { illustration: 'curry', tint: 'mintTint' }],
  ['vegan', { illustration: 'avocado', tint: 'yellowTint' }],
  ['vietnamese', { illustration: 'baguette', tint: 'mintTint' }],
]);

/** Returns the artwork of the first entry in `cuisines` that has one, or the default. */
export function getCuisineArtwork(cuisines: string[]): CuisineArtwork {
  const matches = cuisines.map((cuisine) => ARTWORK_BY_CUISINE.get(cuisine.toLowerCase()));
  return matches.find((artwork) => artwork !== undefined) ?? DEFAULT_ARTWORK;
}
