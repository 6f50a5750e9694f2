import { fireEvent, screen, within } from '@testing-library/react-native';

import type { NamedCartLine } from '@/domain/schemas/cart';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { buildCartLine } from '@/test/support/catalog-builders';

import { pressButton, pressControl } from './support/controls';
import { PAD_THAI, PROTEIN, SATAY, SHRIMP, storeCart, TOFU, writeMenu } from './support/menu';
import { renderApp, setOnline } from './support/render-app';

const SATAY_LINE = buildCartLine(SATAY, { qty: 2 });
const PAD_THAI_LINE = buildCartLine(PAD_THAI, { optionIds: [SHRIMP.id], note: 'No nuts' });

async function openCart(restaurant: Restaurant, lines: NamedCartLine[]) {
  await storeCart(restaurant, lines);
  await renderApp({ path: 'cart' });
}

const getCheckoutButton = () => screen.getByRole('button', { name: /^Checkout, / });

describe('totals', () => {
  test('$20.00 with 9% tax and a 15% tip is $24.80, with no fee row (acceptance check 4)', async () => {
    await openCart(await writeMenu([SATAY], { delivery: true, deliveryFeeCents: 399 }), [
      SATAY_LINE,
    ]);

    await pressControl('radio', '15%, $3.00');

    expect(screen.getByLabelText('Total, $24.80')).toBeVisible();
    expect(getCheckoutButton()).toHaveAccessibleName('Checkout, $24.80');
    expect(screen.queryByText('Delivery fee')).toBeNull();
  });

  test('a delivery cart shows its fee', async () => {
    await storeCart(
      await writeMenu([SATAY], { delivery: true, deliveryFeeCents: 399 }),
      [SATAY_LINE],
      'delivery',
    );

    await renderApp({ path: 'cart' });

    expect(screen.getByLabelText('Delivery fee, $3.99')).toBeVisible();
    expect(screen.getByLabelText('Total, $25.79')).toBeVisible();
  });

  test('a custom tip over the limit is refused until it is corrected', async () => {
    await openCart(await writeMenu([SATAY]), [SATAY_LINE]);
    await pressControl('radio', 'Other, Custom');

    fireEvent.changeText(screen.getByLabelText('Tip amount'), '500.01');
    await pressButton('Set tip');
    expect(await screen.findByText('The largest tip is $500.00.')).toBeVisible();

    fireEvent.changeText(screen.getByLabelText('Tip amount'), '5,00');
    await pressButton('Set tip');
    expect(await screen.findByLabelText('Tip, $5.00')).toBeVisible();
  });

  test('checkout is disabled until the subtotal reaches the minimum', async () => {
    await openCart(await writeMenu([SATAY], { minOrderCents: 2450 }), [SATAY_LINE]);
    expect(screen.getByText('Add $4.50 to reach the $24.50 minimum')).toBeVisible();
    expect(getCheckoutButton()).toBeDisabled();

    await pressButton('Increase quantity of Satay');

    expect(getCheckoutButton()).toBeEnabled();
  });

  test('the lines and the tip survive a restart with no connection', async () => {
    await openCart(await writeMenu([SATAY]), [SATAY_LINE]);
    await pressControl('radio', '15%, $3.00');

    await setOnline(false);
    await renderApp({ path: 'cart' });

    expect(screen.getByText('You’re offline.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Checkout, $24.80' })).toBeDisabled();
  });
});

describe('editing', () => {
  test("updates a line's options, note and quantity", async () => {
    await openCart(await writeMenu([PAD_THAI]), [PAD_THAI_LINE]);
    await pressButton('1 Pad Thai, Shrimp, No nuts, Edit');

    await pressControl('radio', 'Tofu');
    fireEvent.changeText(screen.getByLabelText('Special instructions'), 'Extra 🌶️');
    const sheet = within(screen.getByLabelText('Pad Thai'));
    fireEvent.press(sheet.getByRole('button', { name: 'Increase quantity of Pad Thai' }));
    await pressButton('Update, $29.00');

    expect(screen.getByRole('button', { name: /, Edit$/ })).toHaveAccessibleName(
      '2 Pad Thai, Tofu, Extra 🌶️, Edit',
    );
  });

  test('Undo restores a removed line with its note', async () => {
    await openCart(await writeMenu([PAD_THAI]), [PAD_THAI_LINE]);
    await pressButton('Remove Pad Thai');
    expect(screen.getByText('Your cart is empty')).toBeVisible();

    await pressButton('Undo');

    expect(screen.getByText('“No nuts”')).toBeVisible();
  });

  test('a guest who presses Checkout is asked to sign in', async () => {
    await openCart(await writeMenu([SATAY]), [SATAY_LINE]);

    fireEvent.press(getCheckoutButton());

    expect(await screen.findByLabelText('E-mail')).toBeVisible();
  });
});

describe('after the menu changed', () => {
  test('a repriced line shows both prices, and the total uses the new one', async () => {
    await openCart(await writeMenu([{ ...SATAY, priceCents: 1100 }]), [SATAY_LINE]);

    expect(await screen.findByText('Satay went up from $10.00 to $11.00.')).toBeVisible();
    expect(screen.getByLabelText('Subtotal, $22.00')).toBeVisible();
  });

  test('a sold-out line blocks checkout until it is removed', async () => {
    await openCart(await writeMenu([PAD_THAI, { ...SATAY, available: false }]), [
      PAD_THAI_LINE,
      SATAY_LINE,
    ]);
    expect(await screen.findByText('Satay is sold out.')).toBeVisible();
    expect(getCheckoutButton()).toBeDisabled();

    await pressButton('Remove Satay');

    expect(getCheckoutButton()).toBeEnabled();
  });

  test('a sold-out option blocks checkout until another is chosen', async () => {
    const protein = { ...PROTEIN, options: [TOFU, { ...SHRIMP, available: false }] };
    await openCart(await writeMenu([{ ...PAD_THAI, optionGroups: [protein] }]), [PAD_THAI_LINE]);
    expect(await screen.findByText('Pad Thai is no longer available with Shrimp.')).toBeVisible();
    expect(getCheckoutButton()).toBeDisabled();

    await pressButton('Edit Pad Thai');
    await pressControl('radio', 'Tofu');
    await pressButton('Update, $14.50');

    expect(getCheckoutButton()).toBeEnabled();
  });
});
