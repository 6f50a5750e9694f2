import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildCartLine,
  buildDailyHours,
  buildMenuOption,
  buildOptionGroup,
} from '@/test/support/catalog-builders';

import { pressButton, pressControl } from './support/controls';
import { pressHardwareBack, setDeviceTime } from './support/device';
import { openRestaurant, PAD_THAI, SATAY, storeCart, writeMenu } from './support/menu';
import { renderApp, setOnline } from './support/render-app';

describe('summary', () => {
  test('shows the delivery fee and the minimum before anything is added', async () => {
    const terms = {
      delivery: true,
      deliveryRadiusMi: 4,
      deliveryFeeCents: 399,
      minOrderCents: 1500,
    };

    await openRestaurant(await writeMenu([SATAY], terms));

    expect(screen.getByText(/\$3\.99 delivery within 4 mi/)).toBeVisible();
    expect(screen.getByText(/\$15\.00 minimum/)).toBeVisible();
  });

  test('offers ordering ahead before opening time', async () => {
    setDeviceTime('2027-01-08T09:00-08:00');

    await openRestaurant(await writeMenu([SATAY], { hours: buildDailyHours('11:00', '21:00') }));

    expect(screen.getByText(/^Opens 11:00 AM/)).toBeVisible();
    expect(screen.getByText('Order ahead for later today.')).toBeVisible();
  });

  test('opens the weekly hours', async () => {
    await openRestaurant(
      await writeMenu([SATAY], { hours: [{ day: 5, open: '11:00', close: '21:00' }] }),
    );

    await pressButton('Hours and info');

    expect(screen.getByText('11:00 AM – 9:00 PM')).toBeVisible();
    expect(screen.getAllByText('Closed')).toHaveLength(6);
  });

  test('a link to an unknown restaurant says that it was not found', async () => {
    await renderApp({ path: 'restaurant/unknown' });

    expect(await screen.findByText('Restaurant not found')).toBeVisible();
  });
});

describe('menu', () => {
  test('the plus button adds an item without options in one tap', async () => {
    await openRestaurant(await writeMenu([SATAY]));

    await pressButton('Add Satay');

    expect(screen.getByRole('button', { name: 'Add Satay, 1 in cart' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Checkout, $10.90' })).toBeEnabled();
  });

  test('a sold-out item cannot be opened or added', async () => {
    await openRestaurant(await writeMenu([{ ...SATAY, available: false }]));

    expect(screen.getByRole('button', { name: /^Satay, .*Sold out$/ })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Add Satay' })).toBeNull();
  });

  test('search matches descriptions without their accents', async () => {
    await openRestaurant(await writeMenu([PAD_THAI, SATAY]));

    await pressButton('Search the menu');
    fireEvent.changeText(screen.getByRole('searchbox'), 'JALAPENO');

    expect(screen.getByText('Satay')).toBeVisible();
    expect(screen.queryByText('Pad Thai')).toBeNull();
  });

  test('going back from search returns to the full menu', async () => {
    await openRestaurant(await writeMenu([SATAY]));
    await pressButton('Search the menu');
    fireEvent.changeText(screen.getByRole('searchbox'), 'pizza');
    expect(screen.getByText('No dishes match')).toBeVisible();

    if (Platform.OS === 'android') pressHardwareBack();
    else await pressButton('Close search');

    expect(screen.getByText('Satay')).toBeVisible();
  });

  test('a 21st unit is refused with a message', async () => {
    const restaurant = await writeMenu([SATAY]);
    await storeCart(restaurant, [buildCartLine(SATAY, { qty: 20 })]);
    await openRestaurant(restaurant);

    await pressButton('Add Satay, 20 in cart');

    expect(screen.getByText(/has 20 of these/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cart, 20 items' })).toBeOnTheScreen();
  });
});

describe('item', () => {
  test('Add is disabled until the required group has a pick (acceptance check 3)', async () => {
    await openRestaurant(await writeMenu([PAD_THAI]));
    await pressButton('Add Pad Thai');

    fireEvent.press(screen.getByRole('button', { name: 'Add, $14.50' }));
    expect(screen.getByRole('button', { name: 'Add, $14.50' })).toBeDisabled();
    expect(screen.getByText('Protein: choose 1 to continue')).toBeVisible();

    await pressControl('radio', 'Shrimp, +$3.00');
    await pressButton('Add, $17.50');
    await pressButton('Cart, 1 item');
    expect(await screen.findByLabelText('Subtotal, $17.50')).toBeVisible();
  });

  test('a pick past the maximum is refused with a message', async () => {
    const options = ['Egg', 'Lime', 'Basil'].map((name) => buildMenuOption({ name }));
    const extras = buildOptionGroup({ name: 'Extras', minPick: 0, maxPick: 2, options });
    await openRestaurant(await writeMenu([{ ...SATAY, optionGroups: [extras] }]));
    await pressButton('Add Satay');

    for (const { name } of options) await pressControl('checkbox', name);

    expect(screen.getByRole('checkbox', { name: 'Basil' })).not.toBeChecked();
    expect(screen.getByText('Extras: you can choose up to 2')).toBeVisible();
  });

  test('closing with a typed note asks first and keeps the note', async () => {
    await openRestaurant(await writeMenu([PAD_THAI]));
    await pressButton('Add Pad Thai');
    fireEvent.changeText(screen.getByLabelText('Special instructions'), 'No nuts');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Special instructions')).toHaveDisplayValue('No nuts');
    expect(screen.getByText('7/200')).toBeVisible();
  });
});

describe('with a cart from another restaurant', () => {
  beforeEach(async () => {
    await storeCart(await writeMenu([SATAY]), [buildCartLine(SATAY)]);
    await openRestaurant(await writeMenu([PAD_THAI]));
    await pressButton('Add Pad Thai');
    await pressControl('radio', 'Tofu');
    await pressButton('Add, $14.50');
  });

  test('confirming the prompt leaves only the new item (acceptance check 5)', async () => {
    await pressButton('Replace cart');
    await pressButton('Cart, 1 item');

    expect(await screen.findByRole('button', { name: '1 Pad Thai, Tofu, Edit' })).toBeVisible();
    expect(screen.queryByText('Satay')).toBeNull();
  });

  test('declining the prompt keeps the cart', async () => {
    await pressButton('Keep my cart');
    await renderApp({ path: 'cart' });

    expect(await screen.findByText('Satay')).toBeVisible();
    expect(screen.queryByText('Pad Thai')).toBeNull();
  });
});

describe('offline', () => {
  test('a banner shows, and adding and Checkout are disabled (acceptance check 10)', async () => {
    await openRestaurant(await writeMenu([SATAY]));
    await pressButton('Add Satay');

    await setOnline(false);

    expect(screen.getByText('You’re offline.')).toBeVisible();
    expect(screen.getByRole('button', { name: /^Add Satay/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Checkout, $10.90' })).toBeDisabled();
  });

  test('a visited menu shows after a cold start', async () => {
    const restaurant = await writeMenu([SATAY]);
    await openRestaurant(restaurant);

    await setOnline(false);
    await openRestaurant(restaurant);

    expect(screen.getByText('Satay')).toBeVisible();
  });

  test('a menu never visited says so, and loads on reconnection', async () => {
    const restaurant = await writeMenu([SATAY]);
    await setOnline(false);

    await renderApp({ path: `restaurant/${restaurant.id}` });
    expect(await screen.findByText('This menu isn’t saved')).toBeVisible();

    await setOnline(true);
    expect(await screen.findByRole('button', { name: 'Add Satay' })).toBeEnabled();
  });
});
