import type { Address } from '@/domain/schemas/address';
import type { FulfillmentMode } from '@/domain/schemas/cart';
import type { MenuItem } from '@/domain/schemas/menu';
import { orderSchema } from '@/domain/schemas/order';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { parseQuerySnapshot } from '@/domain/snapshot';
import { startFakeRestaurant } from '@/test/fakes/fake-restaurant';
import type { FakeRestaurant } from '@/test/fakes/fake-restaurant';
import { storeCart } from '@/test/screens/support/menu';
import { createAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import {
  buildCartLine,
  buildMenuCategory,
  buildMenuItem,
  buildRestaurant,
} from '@/test/support/catalog-builders';
import { writeRestaurant, writeWebhook } from '@/test/support/catalog-writer';
import { devConsole } from '@/test/support/dev-servers';
import { saveTestAddress } from '@/test/support/saved-addresses';
import { saveTestCard } from '@/test/support/saved-cards';
import type { TestCard } from '@/test/support/saved-cards';

const { firestore } = backend;

/** Near ZIP 83702 in Boise, outside the results of any Discover test. */
const COORDINATES = { lat: 43.63, lng: -116.2 };

const IN_RANGE_ADDRESS = {
  label: 'Home',
  line1: '910 W Main St',
  city: 'Boise',
  state: 'ID',
  zip: '83702',
  phone: '+12085550177',
  ...COORDINATES,
};

export const DELIVERY_FIELDS = { delivery: true, deliveryRadiusMi: 8, deliveryFeeCents: 399 };

interface ScenarioOptions {
  restaurant?: Partial<Restaurant>;
  cards?: TestCard[];
  addresses?: Partial<Address>[];
  mode?: FulfillmentMode;
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

let fakeRestaurant: FakeRestaurant;

beforeAll(async () => {
  fakeRestaurant = await startFakeRestaurant();
});

afterAll(() => fakeRestaurant.close());

/** Returns a zone where it is now the noon hour, so that the server's clock always has slots. */
function getMiddayTimezone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Creates a diner, an open restaurant and a stored cart of two $10.00 dishes: $21.80 with tax. */
export async function createScenario(options: ScenarioOptions = {}) {
  const { cards = [{}], addresses = [], mode = 'pickup' } = options;
  const item = buildMenuItem();
  const category = buildMenuCategory({ items: [item] });
  const restaurant = buildRestaurant({
    ...COORDINATES,
    timezone: getMiddayTimezone(),
    ...options.restaurant,
  });
  const account = await createAccount(backend);

  async function fillCart() {
    const lines = [buildCartLine(item, { qty: 2, note: 'No peanuts' })];
    await storeCart(restaurant, lines, mode);
  }

  function writeAddress(overrides: Partial<Address>) {
    return saveTestAddress(firestore, account.id, { ...IN_RANGE_ADDRESS, ...overrides });
  }

  async function listOrders() {
    const snapshot = await firestore.collection('orders').where('userId', '==', account.id).get();
    return parseQuerySnapshot(orderSchema, snapshot);
  }

  /** Returns the amounts of the diner's approved charges in the gateway's ledger. */
  async function listChargedCents() {
    const orderIds = (await listOrders()).map(({ id }) => id);
    return (await devConsole.listCharges())
      .filter((charge) => charge.status === 'approved' && orderIds.includes(charge.idempotencyKey))
      .map((charge) => charge.amountCents);
  }

  await Promise.all([
    writeRestaurant(firestore, restaurant, [category]),
    writeWebhook(firestore, restaurant.id, fakeRestaurant.getWebhook(restaurant.id)),
    fillCart(),
    ...cards.map((card) => saveTestCard(firestore, account.id, card)),
    ...addresses.map(writeAddress),
  ]);

  return {
    account,
    cardsReference: firestore.collection(`users/${account.id}/paymentMethods`),
    fillCart,
    listOrders,
    listChargedCents,
    listEvents: () =>
      fakeRestaurant.listEvents().filter((event) => event.restaurantId === restaurant.id),
    updateRestaurant: (changes: Partial<Restaurant>) =>
      writeRestaurant(firestore, { ...restaurant, ...changes }),
    updateItem: (changes: Partial<MenuItem>) =>
      writeRestaurant(firestore, restaurant, [{ ...category, items: [{ ...item, ...changes }] }]),
  };
}
