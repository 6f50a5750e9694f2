import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '../support/controls';
import { dropResponse, interceptCalls, listRequests, restoreCalls } from '../support/network';
import { createScenario } from './scenario';
import type { Scenario } from './scenario';
import { findOrderStatus, openCheckout } from './steps';

const EXPIRY_YEAR = new Date().getFullYear() + 3;
const MASTERCARD_FIELDS = {
  'Card number': '5555-5555-5555-4444',
  'Expiry date': `08/${EXPIRY_YEAR}`,
  'Security code': '123',
};
const MASTERCARD_NUMBER_PATTERN = /5555.?5555.?5555.?4444/;

async function listSavedCards(scenario: Scenario) {
  return (await scenario.cardsReference.get()).docs.map((document) => document.data());
}

async function openAddCardSheet() {
  const scenario = await createScenario({ cards: [] });
  await openCheckout(scenario);
  await pressButton('Add a card to pay');
  return scenario;
}

describe('a new card', () => {
  test.each([`8/${EXPIRY_YEAR % 100}`, `08/${EXPIRY_YEAR}`, `08${EXPIRY_YEAR % 100}`])(
    'is saved and selected with the expiry typed as %s',
    async (expiry) => {
      const scenario = await openAddCardSheet();

      await fillFields({ ...MASTERCARD_FIELDS, 'Expiry date': '' });
      await userEvent.type(screen.getByLabelText('Expiry date'), expiry);
      await pressButton('Save card');

      expect(await screen.findByText('Mastercard ···· 4444')).toBeOnTheScreen();
      expect(await listSavedCards(scenario)).toMatchObject([{ expMonth: 8, expYear: EXPIRY_YEAR }]);
    },
  );

  test('shows the brand and groups the digits as that brand does', async () => {
    await openAddCardSheet();

    await fillFields({ 'Card number': '378282246310005' });

    expect(screen.getByText('Amex')).toBeOnTheScreen();
    expect(screen.getByLabelText('Card number')).toHaveDisplayValue('3782 822463 10005');
  });

  test('shows each error beside its field and sends nothing', async () => {
    await openAddCardSheet();

    await fillFields({ 'Card number': '4242424242424241', 'Expiry date': '01/20' });
    await pressButton('Save card');

    expect(await screen.findByText('Enter the 3-digit code')).toBeOnTheScreen();
    expect(screen.getByText(/Check the card number/)).toBeOnTheScreen();
    expect(screen.getByText('This card has expired')).toBeOnTheScreen();
    expect(listRequests('tokens')).toEqual([]);
  });

  test('is saved once when the save is retried after a lost response', async () => {
    const scenario = await openAddCardSheet();
    await fillFields(MASTERCARD_FIELDS);
    interceptCalls('addCard', dropResponse);
    await pressButton('Save card');
    await screen.findByText(/We couldn’t save this card/);

    restoreCalls('addCard');
    await pressButton('Save card');

    await waitFor(() => expect(screen.queryByLabelText('Card number')).not.toBeOnTheScreen());
    expect(await listSavedCards(scenario)).toHaveLength(1);
  });

  test('is tokenized again when the save is retried after its token was refused', async () => {
    await openAddCardSheet();
    await fillFields(MASTERCARD_FIELDS);
    interceptCalls('addCard', async () => new Response('{}', { status: 400 }));
    await pressButton('Save card');
    await screen.findByText(/This card wasn’t accepted/);

    restoreCalls('addCard');
    await pressButton('Save card');

    await screen.findByText('Mastercard ···· 4444');
    expect(listRequests('tokens')).toHaveLength(2);
  });

  test('replaces an earlier entry of the same card, and inherits its default flag', async () => {
    const scenario = await createScenario({
      cards: [
        { id: 'earlier-entry', cardNumber: MASTERCARD_FIELDS['Card number'], expYear: EXPIRY_YEAR },
        { isDefault: false },
      ],
    });
    await openCheckout(scenario);
    await pressButton('Change payment method');
    await pressButton('Add a new card');

    await fillFields(MASTERCARD_FIELDS);
    await pressButton('Save card');

    await waitFor(() => expect(screen.queryByLabelText('Card number')).not.toBeOnTheScreen());
    const mastercards = (await listSavedCards(scenario)).filter(({ last4 }) => last4 === '4444');
    expect(mastercards).toMatchObject([{ isDefault: true }]);
    expect((await scenario.cardsReference.doc('earlier-entry').get()).exists).toBe(false);
  });

  test('has its number sent to the gateway, and to no function, document, log or storage', async () => {
    const logSpies = (['log', 'info', 'warn', 'debug'] as const).map((level) =>
      jest.spyOn(console, level),
    );
    const scenario = await openAddCardSheet();

    await fillFields(MASTERCARD_FIELDS);
    await pressButton('Save card');
    await pressButton(/^Place order/);
    await findOrderStatus();

    const containsNumber = (value: unknown) =>
      MASTERCARD_NUMBER_PATTERN.test(JSON.stringify(value));
    expect(listRequests().filter(containsNumber)).toMatchObject([
      { url: expect.stringMatching(/\/tokens$/) },
    ]);
    const retainedData = [
      await listSavedCards(scenario),
      await scenario.listOrders(),
      jest.mocked(AsyncStorage.setItem).mock.calls,
      ...logSpies.map((spy) => spy.mock.calls),
    ];
    expect(retainedData.filter(containsNumber)).toEqual([]);
  });
});
