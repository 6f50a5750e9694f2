import { fireEvent, screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '../support/controls';
import { closeApp } from '../support/render-app';
import { createScenario, DELIVERY_FIELDS } from './scenario';
import { findOrderStatus, openCheckout, reopenCheckout, selectRadio } from './steps';

const OUT_OF_RANGE_ADDRESS = { label: 'Cabin', line1: '7 Lake Rd', zip: '83638', lat: 44.9 };

test('lists the lines with their notes in the order summary', async () => {
  await openCheckout(await createScenario());

  await pressButton('2 items');

  expect(screen.getByText('2 × Pad Thai')).toBeOnTheScreen();
  expect(screen.getByText('“No peanuts”')).toBeOnTheScreen();
});

test('does not switch to pickup silently when the chosen mode is withdrawn', async () => {
  const scenario = await createScenario({ restaurant: DELIVERY_FIELDS, mode: 'delivery' });
  await scenario.updateRestaurant({ delivery: false });

  await openCheckout(scenario);

  expect(screen.getByText('Test Kitchen no longer offers delivery.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Place order/ })).toBeDisabled();
});

describe('curbside', () => {
  const createCurbsideScenario = () =>
    createScenario({ restaurant: { curbside: true }, mode: 'curbside' });

  async function placeCurbsideOrder() {
    const scenario = await createCurbsideScenario();
    await openCheckout(scenario);
    await fillFields({ Make: 'Subaru', Color: 'Blue', 'License plate': '#482 KLM' });
    await pressButton(/^Place order/);
    await findOrderStatus();
    await closeApp();
    return scenario;
  }

  test('requires the make and the color', async () => {
    await openCheckout(await createCurbsideScenario());

    await fillFields({ Make: 'Subaru', Color: '  ' });
    fireEvent(screen.getByLabelText('Color'), 'blur');

    expect(await screen.findByText('Enter the color')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Place order/ })).toBeDisabled();
  });

  test('keeps a typed vehicle when Checkout is reopened', async () => {
    await openCheckout(await createCurbsideScenario());
    await fillFields({ Make: 'Subaru' });

    await reopenCheckout();

    expect(await screen.findByLabelText('Make')).toHaveDisplayValue('Subaru');
  });

  test('remembers the vehicle for the next order', async () => {
    const scenario = await placeCurbsideOrder();

    await scenario.fillCart();
    await openCheckout(scenario);

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Subaru');
    expect(screen.getByLabelText('License plate')).toHaveDisplayValue('482 KLM');
  });

  test('does not show the vehicle to another diner', async () => {
    await placeCurbsideOrder();

    await openCheckout(await createCurbsideScenario());

    expect(screen.getByLabelText('Make')).toHaveDisplayValue('');
  });
});

describe('delivery', () => {
  const findUnavailableOption = () =>
    screen.findByRole('radio', { name: 'Delivery, Pickup only here' });

  test('reads "Pickup only here" at a restaurant without it (acceptance check 6)', async () => {
    await openCheckout(await createScenario());

    expect(await findUnavailableOption()).toBeDisabled();
  });

  test('adds the fee and uses the saved address that is in range', async () => {
    const scenario = await createScenario({
      restaurant: DELIVERY_FIELDS,
      addresses: [OUT_OF_RANGE_ADDRESS, {}],
    });
    await openCheckout(scenario);

    await selectRadio('Delivery, $3.99 fee');
    await screen.findByLabelText('Delivery fee, $3.99');
    await pressButton('Place order, $25.79');

    await findOrderStatus();
    expect(await scenario.listOrders()).toMatchObject([
      { totalCents: 2579, deliveryAddress: { line1: '910 W Main St' } },
    ]);
  });

  test('keeps the chosen address when Checkout is reopened', async () => {
    const addresses = [{}, { label: 'Work' }];
    await openCheckout(
      await createScenario({ restaurant: DELIVERY_FIELDS, mode: 'delivery', addresses }),
    );
    await pressButton('Change address');
    await selectRadio(/^Work/);

    await reopenCheckout();

    expect(await screen.findByText('Work')).toBeOnTheScreen();
    expect(screen.queryByText('Home')).not.toBeOnTheScreen();
  });

  test('says why it is unavailable for an address out of range', async () => {
    await openCheckout(
      await createScenario({ restaurant: DELIVERY_FIELDS, addresses: [OUT_OF_RANGE_ADDRESS] }),
    );

    expect(await findUnavailableOption()).toBeDisabled();
    expect(
      screen.getByText(/within 8.0 mi, and 7 Lake Rd is about 87.7 mi away/),
    ).toBeOnTheScreen();
  });

  test('is selected when the diner adds an address in range', async () => {
    await openCheckout(
      await createScenario({ restaurant: DELIVERY_FIELDS, addresses: [OUT_OF_RANGE_ADDRESS] }),
    );

    await pressButton('Try another address');
    await pressButton('Add a new address');
    await fillFields({ 'Street address': '5 N 8th St', 'ZIP code': '83702', Phone: '2085550177' });
    await pressButton('Save address');

    expect(await screen.findByRole('radio', { name: /^Delivery/, checked: true })).toBeEnabled();
  });

  test('asks for a phone number when the saved address has none', async () => {
    await openCheckout(
      await createScenario({
        restaurant: DELIVERY_FIELDS,
        mode: 'delivery',
        addresses: [{ phone: undefined }],
      }),
    );

    await pressButton('Add a phone number for the driver');
    await fillFields({ Phone: '208.555.0199' });
    await pressButton('Save address');

    expect(await screen.findByRole('button', { name: 'Place order, $25.79' })).toBeEnabled();
  });
});
