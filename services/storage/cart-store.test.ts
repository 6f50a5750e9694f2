import { buildCartLine, buildRestaurant } from '@/test/support/catalog-builders';

import { loadCartStore } from './cart-store';

const restaurant = buildRestaurant();
const firstLine = buildCartLine();
const secondLine = buildCartLine();

async function loadStoreWithLine() {
  const store = await loadCartStore();
  store.actions.addLine(restaurant, firstLine);
  return store;
}

test('the first cart has no tip', async () => {
  const { getCart } = await loadStoreWithLine();

  expect(getCart()?.tip).toEqual({ kind: 'percent', percent: 0 });
});

test('after a restart, a new cart starts with the last percent and not a custom tip', async () => {
  const { actions } = await loadStoreWithLine();
  actions.setTip({ kind: 'percent', percent: 15 });
  actions.setTip({ kind: 'custom', amountCents: 5000 });
  actions.removeOrderedLines(restaurant.id, [firstLine]);

  const { getCart } = await loadStoreWithLine();

  expect(getCart()?.tip).toEqual({ kind: 'percent', percent: 15 });
});

test("another restaurant's cart starts as pickup", async () => {
  const { actions, getCart } = await loadStoreWithLine();
  actions.setMode('delivery');

  actions.addLine(buildRestaurant(), secondLine);

  expect(getCart()?.mode).toBe('pickup');
});

test('undoing a removal restores the line at its index', async () => {
  const { actions, getCart } = await loadStoreWithLine();
  actions.addLine(restaurant, secondLine);
  const undoRemoval = actions.removeLine(firstLine);

  undoRemoval?.();

  expect(getCart()?.lines).toEqual([firstLine, secondLine]);
});

test("undoing a removal does not change another restaurant's cart", async () => {
  const { actions, getCart } = await loadStoreWithLine();
  const undoRemoval = actions.removeLine(firstLine);
  actions.addLine(buildRestaurant(), secondLine);

  undoRemoval?.();

  expect(getCart()?.lines).toEqual([secondLine]);
});

test('the chosen slot survives a restart', async () => {
  const slot = new Date('2027-01-08T21:15:00Z');
  (await loadStoreWithLine()).actions.setScheduledFor(slot);

  const { getCart } = await loadCartStore();

  expect(getCart()?.scheduledFor).toEqual(slot);
});

test.each([
  ['a guest signs in', null, 'ana', 15],
  ['the same diner returns', 'ana', 'ana', 15],
  ['the diner signs out', 'ana', null, 0],
  ['another diner signs in', 'ana', 'sam', 0],
])('sets the default tip after %s', async (_title, previousUid, uid, expectedPercent) => {
  const previousStore = await loadCartStore();
  previousStore.actions.setDinerUid(previousUid);
  previousStore.actions.addLine(buildRestaurant(), firstLine);
  previousStore.actions.setTip({ kind: 'percent', percent: 15 });
  const { actions, getCart } = await loadCartStore();

  actions.setDinerUid(uid);
  actions.addLine(restaurant, firstLine);

  expect(getCart()?.tip).toEqual({ kind: 'percent', percent: expectedPercent });
});
