import type { CatalogInput } from '@/scripts/catalog/catalog-schema';
import { parseCatalog } from '@/scripts/catalog/parse-catalog';
import { setRestaurantWebhook } from '@/scripts/catalog/restaurant-webhook';
import { writeCatalog } from '@/scripts/catalog/write-catalog';
import { connectAdmin } from '@/test/support/admin-connection';
import {
  buildLargeCategoryInput,
  buildMenuInput,
  buildOptionGroupInput,
  buildRestaurantInput,
} from '@/test/support/catalog-input-builders';

let admin: ReturnType<typeof connectAdmin>;

beforeEach(() => {
  admin = connectAdmin();
});
afterEach(() => admin.disconnect());

function importRestaurants(...restaurants: CatalogInput['restaurants']) {
  return writeCatalog(admin.firestore, parseCatalog({ restaurants }));
}

const readRestaurant = () => admin.firestore.doc('restaurants/sol').get();

async function readCategories() {
  return (await admin.firestore.collection('restaurants/sol/menuCategories').get()).docs;
}

async function readUpdateTimes() {
  return [await readRestaurant(), ...(await readCategories())].map(({ updateTime }) => updateTime);
}

async function readItem() {
  return (await readCategories())[0]?.get('items')[0];
}

function buildUnavailableRestaurant() {
  const options = [{ id: 'shrimp', name: 'Camarón', available: false }];
  const optionGroups = [buildOptionGroupInput({ options })];
  const menu = buildMenuInput({ available: false, optionGroups });
  return buildRestaurantInput({ acceptingOrders: false, menu });
}

describe('writeCatalog', () => {
  test('creates a restaurant that accepts orders, with every item available', async () => {
    await importRestaurants(buildRestaurantInput());

    expect((await readRestaurant()).data()).toMatchObject({ id: 'sol', acceptingOrders: true });
    expect(await readItem()).toMatchObject({ name: 'Street Tacos', available: true });
  });

  test('writes nothing when it runs again', async () => {
    await importRestaurants(buildRestaurantInput({ photoUrl: null }));
    const updateTimes = await readUpdateTimes();

    const counts = await importRestaurants(buildRestaurantInput({ photoUrl: null }));

    expect(counts).toEqual({ created: 0, updated: 0, unchanged: 1 });
    expect(await readUpdateTimes()).toEqual(updateTimes);
  });

  test('replaces the restaurant and its menu in one commit', async () => {
    await importRestaurants(buildRestaurantInput());
    const menu = [buildLargeCategoryInput('drinks', 1), buildLargeCategoryInput('sides', 1)];

    await importRestaurants(buildRestaurantInput({ prepMinutes: 30, menu }));

    const [commitTime, ...categoryTimes] = await readUpdateTimes();
    expect((await readCategories()).map(({ id }) => id)).toEqual(['drinks', 'sides']);
    expect(categoryTimes).toEqual([commitTime, commitTime]);
  });

  test('keeps the pause and the sold-out flags that the file omits', async () => {
    await importRestaurants(buildUnavailableRestaurant());

    await importRestaurants(buildRestaurantInput({ menu: buildMenuInput({ priceCents: 1100 }) }));

    expect((await readRestaurant()).get('acceptingOrders')).toBe(false);
    expect(await readItem()).toMatchObject({
      priceCents: 1100,
      available: false,
      optionGroups: [{ options: [{ available: true }, { id: 'shrimp', available: false }] }],
    });
  });

  test('applies the flags that the file states', async () => {
    await importRestaurants(buildUnavailableRestaurant());
    const menu = buildMenuInput({ available: true });

    await importRestaurants(buildRestaurantInput({ acceptingOrders: true, menu }));

    expect((await readRestaurant()).get('acceptingOrders')).toBe(true);
    expect(await readItem()).toMatchObject({ available: true });
  });

  test('keeps a restaurant that the file does not list', async () => {
    await importRestaurants(buildRestaurantInput());

    await importRestaurants(buildRestaurantInput({ id: 'luna' }));

    expect((await readRestaurant()).exists).toBe(true);
  });

  test('stores a category that is just under the size limit', async () => {
    await importRestaurants(buildRestaurantInput({ menu: [buildLargeCategoryInput('a', 930)] }));

    expect((await readCategories())[0]?.get('items')).toHaveLength(930);
  });
});

describe('setRestaurantWebhook', () => {
  const setWebhookUrl = (url: string, restaurantId = 'sol') =>
    setRestaurantWebhook(admin.firestore, { restaurantId, url });

  beforeEach(() => importRestaurants(buildRestaurantInput()));

  test('keeps the generated secret when the URL changes', async () => {
    const { secret } = await setWebhookUrl('https://old.example.com');

    await setWebhookUrl('https://new.example.com');

    const webhook = await admin.firestore.doc('restaurantWebhooks/sol').get();
    expect(secret).toMatch(/^[0-9a-f]{64}$/);
    expect(webhook.data()).toEqual({ url: 'https://new.example.com', secret });
  });

  test.each(['http://pos.example.com', 'pos.example.com'])('rejects the URL %s', async (url) => {
    await expect(setWebhookUrl(url)).rejects.toThrow('url must be an HTTPS URL');
  });

  test('rejects an unknown restaurant', async () => {
    await expect(setWebhookUrl('https://pos.example.com', 'luna')).rejects.toThrow('"luna"');
  });
});
