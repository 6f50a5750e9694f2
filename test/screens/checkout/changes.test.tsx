import { screen } from '@testing-library/react-native';

import type { Restaurant } from '@/domain/schemas/restaurant';
import { buildDailyHours, buildOptionGroup } from '@/test/support/catalog-builders';
import { formatMoney } from '@/utils/format-number';

import { pressButton } from '../support/controls';
import { returnToForeground, setDeviceTime } from '../support/device';
import { listRequests } from '../support/network';
import { createScenario, DELIVERY_FIELDS } from './scenario';
import type { Scenario } from './scenario';
import { findOrderStatus, openCheckout, reopenCheckout, selectRadio } from './steps';

type CatalogChange = (scenario: Scenario) => Promise<void>;

describe('a change after Checkout opened', () => {
  test.each<[string, CatalogChange, number]>([
    ['a higher price', ({ updateItem }) => updateItem({ priceCents: 1100 }), 2797],
    ['a lower price', ({ updateItem }) => updateItem({ priceCents: 900 }), 2361],
    ['a higher tax rate', ({ updateRestaurant }) => updateRestaurant({ taxRate: 0.1 }), 2599],
    ['a lower fee', ({ updateRestaurant }) => updateRestaurant({ deliveryFeeCents: 0 }), 2180],
  ])('to %s is charged only after a confirmation', async (_title, applyChange, expectedCents) => {
    const expectedTotal = formatMoney(expectedCents);
    const scenario = await createScenario({
      restaurant: DELIVERY_FIELDS,
      mode: 'delivery',
      addresses: [{}],
    });
    await openCheckout(scenario);
    await applyChange(scenario);

    await pressButton('Place order, $25.79');
    await screen.findByLabelText(`New total, ${expectedTotal}, was $25.79`);
    expect(await scenario.listOrders()).toEqual([]);

    await pressButton(`Confirm and place order, ${expectedTotal}`);
    await findOrderStatus();
    expect(await scenario.listChargedCents()).toEqual([expectedCents]);
  });

  test('to a price that is being confirmed needs another confirmation', async () => {
    const scenario = await createScenario();
    await scenario.updateItem({ priceCents: 1100 });
    await openCheckout(scenario);
    await pressButton(/^Place order/);
    await scenario.updateItem({ priceCents: 1200 });

    await pressButton('Confirm and place order, $23.98');

    expect(await screen.findByLabelText('New total, $26.16, was $23.98')).toBeOnTheScreen();
    expect(await scenario.listOrders()).toEqual([]);
  });

  test.each<[string, CatalogChange, RegExp]>([
    [
      'a sold-out dish',
      ({ updateItem }) => updateItem({ available: false }),
      /Remove Pad Thai to check out/,
    ],
    [
      'a new required option',
      ({ updateItem }) => updateItem({ optionGroups: [buildOptionGroup()] }),
      /Edit or remove Pad Thai/,
    ],
    [
      'a higher minimum',
      ({ updateRestaurant }) => updateRestaurant({ minOrderCents: 2500 }),
      /Add \$5.00 to reach the \$25.00 minimum/,
    ],
    [
      'paused orders',
      ({ updateRestaurant }) => updateRestaurant({ acceptingOrders: false }),
      /You can still order ahead/,
    ],
  ])('to %s is rejected with the next step', async (_title, applyChange, expectedText) => {
    const scenario = await createScenario();
    await openCheckout(scenario);
    await applyChange(scenario);

    await pressButton(/^Place order/);

    expect(await screen.findByText(/You haven’t been charged/)).toBeOnTheScreen();
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('asks to confirm a price that changed before Checkout opened, and sends nothing', async () => {
  const scenario = await createScenario();
  await scenario.updateItem({ priceCents: 1100 });
  await openCheckout(scenario);

  await pressButton(/^Place order/);

  expect(await screen.findByLabelText('Pad Thai, $22.00, was $20.00')).toBeOnTheScreen();
  expect(listRequests('placeOrder')).toEqual([]);
});

describe('a restaurant that is open from 11:00 to 21:00', () => {
  const setLocalTime = (localTime: string) => setDeviceTime(`2026-01-09T${localTime}-08:00`);

  async function openCheckoutAt(localTime: string, overrides: Partial<Restaurant> = {}) {
    setLocalTime(localTime);
    const schedule = { timezone: 'America/Los_Angeles', hours: buildDailyHours('11:00', '21:00') };
    await openCheckout(await createScenario({ restaurant: { ...schedule, ...overrides } }));
  }

  async function chooseFirstSlot() {
    await selectRadio(/^Order ahead/);
    await pressButton(/^Pick up at/);
  }

  test('hides ASAP and offers only future slots before opening (acceptance check 12)', async () => {
    await openCheckoutAt('09:00');

    await pressButton('Choose a time');

    const slots = await screen.findAllByRole('radio', { name: /^\d+:\d\d [AP]M/ });
    expect(slots[0]).toHaveTextContent(/^11:00 AM/);
    expect(slots.at(-1)).toHaveTextContent(/^9:00 PM/);
    expect(screen.queryByText('ASAP')).not.toBeOnTheScreen();
  });

  test('shows "Closed for today" and the next opening after closing (acceptance check 12)', async () => {
    await openCheckoutAt('21:01');

    expect(screen.getByText('Closed for today')).toBeOnTheScreen();
    expect(screen.getByText(/^Opens tomorrow 11:00 AM/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Place order/ })).toBeDisabled();
  });

  test('offers only ASAP just before closing, and says that it is ready after closing', async () => {
    await openCheckoutAt('20:50');

    expect(screen.getByRole('radio', { name: /^ASAP, Ready about 9:10 PM/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /No more times today/ })).toBeDisabled();
    expect(screen.getByText(/Ready after closing at 9:00 PM/)).toBeOnTheScreen();
  });

  test('says "Not taking orders right now" when it is paused with no slot left', async () => {
    await openCheckoutAt('20:50', { acceptingOrders: false });

    expect(screen.getByText('Not taking orders right now')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Place order/ })).toBeDisabled();
  });

  test('is closed when the app returns to the foreground after closing', async () => {
    await openCheckoutAt('20:00');

    setLocalTime('21:00');
    returnToForeground();

    expect(await screen.findByText('Closed for today')).toBeOnTheScreen();
  });

  test('is closed from the closing minute while Checkout stays in the foreground', async () => {
    await openCheckoutAt('20:59:59');
    expect(screen.getByRole('radio', { name: /^ASAP/ })).toBeChecked();

    setLocalTime('21:00');

    expect(await screen.findByText('Closed for today')).toBeOnTheScreen();
  });

  test('keeps the chosen slot when the diner leaves Checkout and returns', async () => {
    await openCheckoutAt('14:20');
    await chooseFirstSlot();

    await reopenCheckout();

    expect(await screen.findByRole('radio', { name: /^2:45 PM/ })).toBeChecked();
  });

  test('asks for a new time instead of moving a slot that has passed', async () => {
    await openCheckoutAt('14:20');
    await chooseFirstSlot();

    setLocalTime('14:26');
    returnToForeground();

    expect(await screen.findByText(/^2:45 PM.* is no longer available/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^ASAP/ })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Choose a time' })).toBeEnabled();
  });

  test('asks for a new time when the server rejects a slot that the device accepts', async () => {
    await openCheckoutAt('14:20');
    await chooseFirstSlot();

    await pressButton(/^Place order/);

    expect(await screen.findByText(/That time is no longer available/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Choose a time' })).toBeEnabled();
  });

  test('does not replace a rejected slot with ASAP when Checkout is reopened', async () => {
    await openCheckoutAt('14:20');
    await chooseFirstSlot();
    await pressButton(/^Place order/);
    await screen.findByRole('button', { name: 'Choose a time' });

    await reopenCheckout();

    expect(await screen.findByRole('radio', { name: /^ASAP/ })).not.toBeChecked();
  });
});
