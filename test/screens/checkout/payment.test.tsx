import { screen, userEvent, within } from '@testing-library/react-native';

import { googlePayStandIn } from '@/dev/stand-ins/google-pay';
import { DECLINED_CARD_NUMBER, TIMEOUT_CARD_NUMBER } from '@/test/fakes/test-cards';
import { createAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import { saveTestCard } from '@/test/support/saved-cards';
import { waitUntil } from '@/test/support/wait-until';

import { fillFields, pressButton } from '../support/controls';
import { createScenario } from './scenario';
import type { Scenario } from './scenario';
import { findOrderStatus, openCheckout, reopenCheckout, selectRadio } from './steps';

function waitForReversal({ listOrders }: Scenario) {
  return waitUntil(async () =>
    (await listOrders()).find((order) => order.refundStatus === 'refunded'),
  );
}

describe('saved cards', () => {
  test('charges the default card the shown total with one tap', async () => {
    const scenario = await createScenario({
      cards: [{ cardNumber: DECLINED_CARD_NUMBER, isDefault: false }, {}],
    });
    await openCheckout(scenario);

    await pressButton('Place order, $21.80');

    await findOrderStatus();
    expect(await scenario.listChargedCents()).toEqual([2180]);
  });

  test('shows a toast and sends nothing to the restaurant on a decline (acceptance check 8)', async () => {
    const scenario = await createScenario({ cards: [{ cardNumber: DECLINED_CARD_NUMBER }] });
    await openCheckout(scenario);

    await pressButton(/^Place order/);

    expect(await screen.findByText(/Your card was declined/)).toBeOnTheScreen();
    expect(await waitForReversal(scenario)).toMatchObject({ status: 'payment_failed' });
    expect(scenario.listEvents()).toEqual([]);
  });

  test('keeps every choice after a decline, and places one order with another card', async () => {
    const scenario = await createScenario({
      restaurant: { curbside: true },
      cards: [{ cardNumber: DECLINED_CARD_NUMBER }, { isDefault: false }],
    });
    await openCheckout(scenario);
    await selectRadio(/^Curbside/);
    await fillFields({ Make: 'Subaru', Color: 'Blue' });
    await selectRadio(/^Order ahead/);
    await selectRadio(/^6:15 PM/);
    await pressButton(/^Pick up at 6:15 PM/);
    await selectRadio(/^15%/);
    await pressButton(/^Place order/);
    await screen.findByText(/Your card was declined/);

    await pressButton('Change payment method');
    await selectRadio(/4242/);
    await pressButton('Place order, $24.80');

    const { order } = await waitUntil(() => scenario.listEvents()[0]);
    expect(order).toMatchObject({
      vehicle: { make: 'Subaru', colour: 'Blue' },
      scheduledFor: expect.stringContaining(':15:00'),
      tipCents: 300,
    });
    expect(await scenario.listChargedCents()).toEqual([2480]);
  });

  test('says that any charge will be reversed when the gateway never responds', async () => {
    const scenario = await createScenario({ cards: [{ cardNumber: TIMEOUT_CARD_NUMBER }] });
    await openCheckout(scenario);

    await pressButton(/^Place order/);

    expect(await screen.findByText(/Any charge will be reversed/)).toBeOnTheScreen();
    await waitForReversal(scenario);
    expect(await scenario.listChargedCents()).toEqual([]);
  });

  test('does not offer an expired card', async () => {
    await openCheckout(await createScenario({ cards: [{ expYear: 2020 }] }));

    await pressButton('Choose how to pay');

    expect(await screen.findByRole('radio', { name: /Expired 08\/20/ })).toBeDisabled();
  });

  test('does not substitute another card for a chosen card that was removed', async () => {
    const scenario = await createScenario({
      cards: [{}, { id: 'second-card', cardNumber: DECLINED_CARD_NUMBER, isDefault: false }],
    });
    await openCheckout(scenario);
    await pressButton('Change payment method');
    await selectRadio(/0002/);
    await scenario.cardsReference.doc('second-card').delete();

    await pressButton(/^Place order/);

    expect(await screen.findByText(/no longer on your account/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Choose how to pay' })).toBeEnabled();
  });
});

describe('a chosen card that is not the default', () => {
  beforeEach(async () => {
    await openCheckout(await createScenario({ cards: [{}, { last4: '4444', isDefault: false }] }));
    await pressButton('Change payment method');
    await selectRadio(/4444/);
  });

  test('is kept when Checkout is reopened', async () => {
    await reopenCheckout();

    expect(await screen.findByText(/^Visa/)).toHaveTextContent(/4444$/);
  });

  test('is not the choice of the next diner on the device', async () => {
    const account = await createAccount(backend);
    await saveTestCard(backend.firestore, account.id, { last4: '1881' });

    await openCheckout({ account });

    expect(await screen.findByText(/^Visa/)).toHaveTextContent(/1881$/);
  });
});

describe('Google Pay', () => {
  async function openGooglePayCheckout() {
    const scenario = await createScenario({ cards: [] });
    await openCheckout(scenario, { googlePay: googlePayStandIn });
    return scenario;
  }

  test('is not offered on a device that cannot pay', async () => {
    await openCheckout(await createScenario());

    await pressButton('Change payment method');

    expect(await screen.findByRole('radio', { name: /4242/ })).toBeChecked();
    expect(screen.queryByText('Google Pay')).not.toBeOnTheScreen();
  });

  test('charges the total that its sheet shows', async () => {
    const scenario = await openGooglePayCheckout();

    await pressButton('Order with Google Pay');
    await screen.findByText('Pay Takewell $21.80');
    await pressButton('Test card that is approved');

    await findOrderStatus();
    expect(await scenario.listChargedCents()).toEqual([2180]);
  });

  test('opens its sheet again with the new total after a price change', async () => {
    const scenario = await openGooglePayCheckout();
    await scenario.updateItem({ priceCents: 1100 });
    await pressButton('Order with Google Pay');
    await pressButton('Test card that is approved');

    const priceSheet = within(await screen.findByLabelText('A price has changed'));
    await userEvent.press(await priceSheet.findByRole('button', { name: 'Order with Google Pay' }));
    await screen.findByText('Pay Takewell $23.98');
    await pressButton('Test card that is approved');

    await findOrderStatus();
    expect(await scenario.listChargedCents()).toEqual([2398]);
  });
});
