import { fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import type { MenuItem } from '@/domain/schemas/menu';
import type { Order } from '@/domain/schemas/order';
import * as catalogModule from '@/services/catalog';
import { fetchOrderPage, ORDER_PAGE_SIZE } from '@/services/orders';
import { loadCartStore } from '@/services/storage/cart-store';
import { createAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import {
  buildCartLine,
  buildMenuCategory,
  buildMenuItem,
  buildOptionGroup,
  buildRestaurant,
} from '@/test/support/catalog-builders';
import { writeRestaurant } from '@/test/support/catalog-writer';
import { createDinerWithOrder, updateOrder } from '@/test/support/diner-orders';
import { buildOrder, writeOrder } from '@/test/support/order-builders';
import { saveTestAddress } from '@/test/support/saved-addresses';

import { pressButton, pressControl } from './support/controls';
import { SATAY, writeMenu } from './support/menu';
import { renderApp, setOnline } from './support/render-app';

const REMOTE_COORDINATES = { lat: 20, lng: -130 };
const REORDER_LABEL = 'Reorder from Test Kitchen';

/** Creates a diner with one completed order a day, from "Kitchen 0" (the newest) onwards. */
async function createDinerWithHistory(orderCount: number) {
  const account = await createAccount(backend);
  const orders = Array.from({ length: orderCount }, (_, index) =>
    buildOrder(
      { userId: account.id, status: 'completed', createdAt: subDays(new Date(), index) },
      buildRestaurant({ name: `Kitchen ${index}` }),
    ),
  );
  await Promise.all(orders.map((order) => writeOrder(backend.firestore, order)));
  return account;
}

/** Opens Orders with one past order of Pad Thai, whose menu item has since had `itemChanges`. */
async function openPastOrder(itemChanges: Partial<MenuItem> = {}, overrides: Partial<Order> = {}) {
  const restaurant = buildRestaurant({
    ...REMOTE_COORDINATES,
    delivery: true,
    deliveryRadiusMi: 5,
  });
  const item = buildMenuItem();
  const menu = [buildMenuCategory({ items: [{ ...item, ...itemChanges }] })];
  await writeRestaurant(backend.firestore, restaurant, menu);

  const lines = [buildCartLine(item, { qty: 2, note: 'Extra lime' })];
  const { account, order } = await createDinerWithOrder(
    { status: 'completed', lines, ...overrides },
    restaurant,
  );
  await renderApp({ account, path: 'orders' });
  return order;
}

/** Until the profile has loaded, Reorder reaches Checkout through Sign-in. */
async function waitForProfile() {
  await pressControl('tab', 'Account');
  await screen.findByText('Ana Ito');
  await pressControl('tab', 'Orders');
}

async function saveOtherCart() {
  const line = buildCartLine(buildMenuItem({ name: 'Margherita' }));
  (await loadCartStore()).actions.replaceCart(buildRestaurant(), [line], 'pickup');
  return [line];
}

/** Saves an address whose id is its label. */
function writeAddress(uid: string, label: string) {
  return saveTestAddress(backend.firestore, uid, { ...REMOTE_COORDINATES, id: label, label });
}

const readCart = async () => (await loadCartStore()).getCart();

describe('Orders', () => {
  test('asks a guest to sign in', async () => {
    await renderApp({ path: 'orders' });

    await pressButton('Sign in');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  test('leads a diner with no orders to Discover', async () => {
    await renderApp({ account: await createAccount(backend), path: 'orders' });

    await pressButton('Browse');

    expect(await screen.findByRole('tab', { name: 'Discover', selected: true })).toBeOnTheScreen();
  });

  test('moves an order to the past orders when it completes', async () => {
    const { account, order } = await createDinerWithOrder({ status: 'ready' });
    await renderApp({ account, path: 'orders' });
    await screen.findByRole('heading', { name: 'In progress' });

    await updateOrder(order, { status: 'completed' });

    expect(await screen.findByRole('button', { name: /\$10\.90, Picked up$/ })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'In progress' })).not.toBeOnTheScreen();
  });

  test('lists an order as past when it is still active a day after its estimate', async () => {
    const { account } = await createDinerWithOrder({
      status: 'accepted',
      createdAt: subDays(new Date(), 2),
    });

    await renderApp({ account, path: 'orders' });

    expect(await screen.findByRole('heading', { name: 'Past orders' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'In progress' })).not.toBeOnTheScreen();
  });

  test('updates a pending refund without a refresh', async () => {
    const order = await openPastOrder({}, { status: 'cancelled', refundStatus: 'pending' });
    await screen.findByText(/refund pending$/);

    await updateOrder(order, { refundStatus: 'refunded' });

    expect(await screen.findByText(/refunded$/)).toBeOnTheScreen();
  });

  test('opens the receipt of a past order', async () => {
    await openPastOrder();

    await pressButton(/^Test Kitchen, /);

    expect(await screen.findByLabelText('Total, $21.80')).toBeOnTheScreen();
  });

  test('reads only the newest page of a longer history', async () => {
    const account = await createDinerWithHistory(ORDER_PAGE_SIZE + 1);
    const { connection } = await renderApp({ account });

    const { orders } = await fetchOrderPage(connection, account.id);

    expect(orders).toHaveLength(ORDER_PAGE_SIZE);
    expect(orders[0]?.restaurant.name).toBe('Kitchen 0');
  });

  test('loads older orders at the end of the list', async () => {
    await renderApp({ account: await createDinerWithHistory(ORDER_PAGE_SIZE + 1), path: 'orders' });

    fireEvent.scroll(await screen.findByText('Kitchen 0'), {
      nativeEvent: { contentOffset: { x: 0, y: 1_000 } },
    });

    expect(await screen.findByText(`Kitchen ${ORDER_PAGE_SIZE}`)).toBeOnTheScreen();
  });
});

describe('Reorder', () => {
  test('opens Checkout with the same lines and notes', async () => {
    const order = await openPastOrder();

    await pressButton(REORDER_LABEL);

    await screen.findByRole('heading', { name: 'Checkout' });
    expect((await readCart())?.lines).toEqual(order.lines);
  });

  test('fetches the menu once', async () => {
    await openPastOrder();
    await waitForProfile();
    const fetchMenuSpy = jest.spyOn(catalogModule, 'fetchMenu');

    await pressButton(REORDER_LABEL);

    await screen.findByRole('button', { name: 'Add a card to pay' });
    expect(fetchMenuSpy).toHaveBeenCalledTimes(1);
  });

  test.each<[string, Partial<MenuItem>, RegExp]>([
    ['a new price', { priceCents: 1100 }, /\$10\.00.*\$11\.00/],
    ['a sold-out item', { available: false }, /sold out/i],
    ['a new required option', { optionGroups: [buildOptionGroup()] }, /protein/i],
  ])('reports %s and keeps the line', async (_change, itemChanges, expectedText) => {
    const order = await openPastOrder(itemChanges);

    await pressButton(REORDER_LABEL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect((await readCart())?.lines).toEqual(order.lines);
  });

  test('says when the restaurant no longer offers the mode of the order', async () => {
    await openPastOrder({}, { mode: 'curbside' });

    await pressButton(REORDER_LABEL);

    expect(await screen.findByText(/no longer offers curbside/)).toBeOnTheScreen();
  });

  test('delivers to the address of the order, not to the first saved one', async () => {
    const order = await openPastOrder({}, { mode: 'delivery', addressId: 'Work' });
    await Promise.all(['Home', 'Work'].map((label) => writeAddress(order.userId, label)));

    await pressButton(REORDER_LABEL);

    expect(await screen.findByText('Work')).toBeOnTheScreen();
    expect(screen.queryByText('Home')).not.toBeOnTheScreen();
  });

  test('keeps the slot and the tip of a cart whose payment failed', async () => {
    const restaurant = await writeMenu([SATAY]);
    const lines = [buildCartLine(SATAY)];
    const scheduledFor = new Date('2027-01-08T21:15:00Z');
    const tip = { kind: 'custom', amountCents: 500 } as const;
    const { actions } = await loadCartStore();
    actions.replaceCart(restaurant, lines, 'pickup');
    actions.setScheduledFor(scheduledFor);
    actions.setTip(tip);
    const { account } = await createDinerWithOrder({ status: 'payment_failed', lines }, restaurant);
    await renderApp({ account, path: 'orders' });

    await pressButton(REORDER_LABEL);

    await screen.findByRole('heading', { name: 'Checkout' });
    expect(await readCart()).toMatchObject({ scheduledFor, tip });
  });

  test('fills in the vehicle of a curbside order from another device', async () => {
    const restaurant = await writeMenu([SATAY], { curbside: true });
    const { account } = await createDinerWithOrder(
      { status: 'completed', mode: 'curbside', lines: [buildCartLine(SATAY)] },
      restaurant,
    );
    await renderApp({ account, path: 'orders' });

    await pressButton(REORDER_LABEL);

    expect(await screen.findByLabelText('Make')).toHaveDisplayValue('Subaru');
  });

  test('leaves the cart alone when the restaurant is gone', async () => {
    const otherLines = await saveOtherCart();
    await openPastOrder({}, { restaurantId: 'deleted-restaurant' });

    await pressButton(REORDER_LABEL);

    await screen.findByText('Test Kitchen is no longer on Takewell.');
    expect((await readCart())?.lines).toEqual(otherLines);
  });

  test('replaces another cart only after the diner confirms', async () => {
    const otherLines = await saveOtherCart();
    const order = await openPastOrder();
    await pressButton(REORDER_LABEL);
    await screen.findByRole('heading', { name: 'Replace your cart?' });
    expect((await readCart())?.lines).toEqual(otherLines);

    await pressButton('Replace cart');

    expect((await readCart())?.lines).toEqual(order.lines);
  });

  test('is disabled offline', async () => {
    await openPastOrder();
    await screen.findByRole('button', { name: REORDER_LABEL });

    await setOnline(false);

    expect(screen.getByRole('button', { name: REORDER_LABEL })).toBeDisabled();
  });
});
