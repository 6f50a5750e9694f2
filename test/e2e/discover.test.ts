import { openApp } from './support/open-app';
import { enterZip, pressButton } from './support/steps';

test('finds a restaurant on the map and opens it from its preview', async () => {
  const { page, consoleErrors } = await openApp();
  await enterZip(page);
  await page.getByRole('checkbox', { name: 'Thai' }).click();
  await pressButton(page, 'Map');

  await page.mouse.move(60, 600);
  await page.mouse.down();
  await page.mouse.move(120, 560, { steps: 5 });
  await page.mouse.up();
  await pressButton(page, 'Search this area');
  await pressButton(page, 'Recenter map');
  await pressButton(page, 'Basil & Lime');
  expect(await page.getByRole('button', { name: 'Ember Street Pizza' }).count()).toBe(0);
  await pressButton(page, /^Basil & Lime, /);

  await page.getByRole('button', { name: 'Add Pad Thai' }).waitFor();
  expect(consoleErrors).toEqual([]);
});

test('shows a visited menu read-only after an offline start, and recovers', async () => {
  const { page } = await openApp();
  const findAddButton = (disabled: boolean) =>
    page.getByRole('button', { name: 'Add Pad Thai', disabled });
  await enterZip(page);
  await pressButton(page, /^Basil & Lime, /);
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('/menu/')));

  // A browser needs the network to load the app itself, so only Firestore is blocked at first.
  await page.route(/google\.firestore/, (route) => route.abort());
  await page.goto('/');
  await page.getByRole('heading', { name: 'Near you' }).waitFor();
  await page.context().setOffline(true);
  await page.getByText('These are your last results.').waitFor();
  await pressButton(page, /^Basil & Lime, /);
  await findAddButton(true).waitFor();

  await page.unrouteAll();
  await page.context().setOffline(false);

  await findAddButton(false).waitFor();
  expect(await page.getByText('You’re offline.').count()).toBe(0);
});
