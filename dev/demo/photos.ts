/** The demo photos, grouped by the illustration that replaces them when their files are absent. */
const PHOTO_NAMES_BY_ILLUSTRATION = {
  avocado: ['guacamole-and-chips', 'chickpea-avocado-bowl'],
  baguette: ['banh-mi', 'cold-cut-banh-mi'],
  bento: ['chicken-katsu-bowl', 'salmon-poke-bowl'],
  bread: ['sourdough-loaf'],
  'bubble-tea': ['thai-iced-tea'],
  burger: ['bacon-cheeseburger', 'cheeseburger', 'veggie-burger'],
  burrito: ['burrito', 'shawarma-wrap', 'summer-rolls', 'vegetable-spring-rolls'],
  cake: ['berry-cheesecake', 'chocolate-cake', 'tiramisu'],
  chicken: ['chicken-tikka', 'chicken-wings', 'korean-fried-chicken'],
  'chocolate-bar': ['brownies'],
  coffee: ['cappuccino', 'cold-brew-coffee', 'hot-chocolate'],
  cookie: ['chocolate-chip-cookies'],
  croissant: ['cardamom-bun', 'croissants', 'pain-au-chocolat'],
  'cup-with-straw': ['strawberry-milkshake'],
  cupcake: ['blueberry-muffins'],
  curry: [
    'butter-chicken',
    'green-curry',
    'massaman-curry',
    'palak-paneer',
    'paneer-tikka-masala',
    'red-curry',
  ],
  doughnut: ['churros'],
  dumpling: ['gyoza', 'har-gow', 'samosas', 'soup-dumplings', 'wonton-soup'],
  falafel: ['falafel-bowl'],
  flatbread: ['hummus', 'masala-dosa', 'naan', 'quesadilla', 'yogurt-dip'],
  fries: ['french-fries'],
  'honey-pot': ['baklava'],
  'hot-pepper': ['loaded-nachos', 'mapo-tofu', 'tteokbokki'],
  mango: ['mango-sticky-rice'],
  noodles: [
    'beef-noodle-bowl',
    'beef-pho',
    'chashu-ramen',
    'japchae',
    'pad-thai',
    'tonkotsu-ramen',
  ],
  oden: ['satay-skewers'],
  onion: ['onion-rings'],
  paella: ['bibimbap', 'biryani', 'chicken-fajitas', 'fried-rice', 'lasagna'],
  pancakes: ['pancakes'],
  'pea-pod': ['edamame'],
  pita: ['mixed-grill-pita', 'souvlaki-plate'],
  pizza: [
    'bbq-chicken-pizza',
    'four-cheese-pizza',
    'margherita-pizza',
    'pepperoni-pizza',
    'prosciutto-arugula-pizza',
  ],
  rice: [
    'broken-rice-pork-chop',
    'bulgogi-rice-bowl',
    'burrito-bowl',
    'kimchi-fried-rice',
    'pad-kra-pao',
  ],
  salad: ['chicken-caesar-salad', 'greek-salad', 'green-papaya-salad', 'salmon-salad', 'tabbouleh'],
  sandwich: ['fried-chicken-sandwich'],
  spaghetti: ['pesto-pasta', 'spaghetti-carbonara'],
  steak: ['steak-and-fries'],
  stew: ['chana-masala', 'dal-tadka', 'miso-soup', 'tofu-stew', 'tom-yum-soup'],
  sushi: ['california-roll', 'nigiri-assortment', 'salmon-nigiri', 'sushi-platter'],
  taco: ['beef-tacos', 'shrimp-tacos', 'tacos-al-pastor'],
  'takeout-box': ['chow-mein', 'general-tso-chicken', 'sweet-and-sour-pork'],
  tangerine: ['orange-juice'],
  tomato: ['bruschetta', 'burrata-tomato-salad'],
  'tropical-drink': ['mint-lemonade'],
} as const;

export const DEMO_PHOTOS = Object.entries(PHOTO_NAMES_BY_ILLUSTRATION).flatMap(
  ([illustrationName, photoNames]) => photoNames.map((name) => ({ name, illustrationName })),
);

export type PhotoName = (typeof DEMO_PHOTOS)[number]['name'];

export function getPhotoUrl(consoleUrl: string, photoName: PhotoName): string {
  return `${consoleUrl}/assets/photos/${photoName}.jpg`;
}
