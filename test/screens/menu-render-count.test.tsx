import { fireEvent, screen } from '@testing-library/react-native';

import * as touchableModule from '@/components/ui/touchable';
import {
  buildCartLine,
  buildMenuItem,
  buildMenuOption,
  buildOptionGroup,
} from '@/test/support/catalog-builders';

import { pressButton, pressControl } from './support/controls';
import { openRestaurant, storeCart, writeMenu } from './support/menu';
import { renderApp } from './support/render-app';

// Every menu, option and cart row renders a Touchable.
const touchableSpy = jest.spyOn(touchableModule, 'Touchable');

/** Returns the number of rows with a label matching `labelPattern` that `interact` renders. */
async function countRowRenders(labelPattern: RegExp, interact: () => unknown) {
  touchableSpy.mockClear();
  await interact();
  return touchableSpy.mock.calls.filter(([props]) => labelPattern.test(props['aria-label'] ?? ''))
    .length;
}

function buildItems(itemCount: number) {
  return Array.from({ length: itemCount }, (_value, index) =>
    buildMenuItem({ name: `Dish ${index}`, description: index % 2 === 0 ? 'Curry' : 'Soup' }),
  );
}

async function countSearchRenders(itemCount: number) {
  await openRestaurant(await writeMenu(buildItems(itemCount)));
  await pressButton('Search the menu');
  return countRowRenders(/^Dish/, () =>
    fireEvent.changeText(screen.getByRole('searchbox'), 'curry'),
  );
}

test('typing in search renders as many rows for 400 items as for 40', async () => {
  const smallMenuRenderCount = await countSearchRenders(40);

  expect(smallMenuRenderCount).toBeGreaterThan(0);
  expect(await countSearchRenders(400)).toBe(smallMenuRenderCount);
});

test('adding one of 400 items renders one row', async () => {
  await openRestaurant(await writeMenu(buildItems(400)));

  expect(await countRowRenders(/^Add Dish/, () => pressButton('Add Dish 0'))).toBe(1);
});

test('picking one of 40 options renders one row', async () => {
  const options = Array.from({ length: 40 }, (_value, index) =>
    buildMenuOption({ name: `Option ${index}` }),
  );
  await openRestaurant(
    await writeMenu([buildMenuItem({ optionGroups: [buildOptionGroup({ options })] })]),
  );
  await pressButton('Add Pad Thai');

  expect(await countRowRenders(/^Option/, () => pressControl('radio', 'Option 7'))).toBe(1);
});

test('changing the quantity of one of 20 cart lines renders one row', async () => {
  const items = buildItems(400);
  await storeCart(
    await writeMenu(items),
    items.slice(0, 20).map((item) => buildCartLine(item)),
  );
  await renderApp({ path: 'cart' });
  await screen.findAllByText('Edit');

  expect(await countRowRenders(/Edit$/, () => pressButton('Increase quantity of Dish 0'))).toBe(1);
});
