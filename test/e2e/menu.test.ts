import type { Page } from 'playwright-core';

import { waitUntil } from '@/test/support/wait-until';

import { openApp } from './support/open-app';
import { enterZip, pressButton, selectRadio } from './support/steps';

/** The top safe area, the toolbar and the category bar. */
const PINNED_HEADER_HEIGHT = 157;

async function openDemoMenu() {
  const { page } = await openApp();
  await enterZip(page);
  await pressButton(page, /^Basil & Lime, /);
  await page.getByRole('heading', { name: 'Mains' }).hover();
  return page;
}

const getCategoryTab = (page: Page, name: string, selected?: boolean) =>
  page.getByRole('tab', { name, selected });

test('the category bar stays pinned and follows the scroll', async () => {
  const page = await openDemoMenu();

  await page.mouse.wheel(0, 1_400);

  const activeTabBox = await getCategoryTab(page, 'Starters', true).boundingBox();
  expect(activeTabBox?.y).toBeGreaterThan(0);
});

test('tapping a category scrolls its heading to just under the bar', async () => {
  const page = await openDemoMenu();

  await getCategoryTab(page, 'Starters').click();

  const headingTop = await waitUntil(async () => {
    const headingBox = await page.getByRole('heading', { name: 'Starters' }).boundingBox();
    return headingBox !== null && headingBox.y < PINNED_HEADER_HEIGHT + 30 && headingBox.y;
  });
  expect(headingTop).toBeGreaterThan(PINNED_HEADER_HEIGHT);
});

test('a double tap on Add adds the dish once', async () => {
  const page = await openDemoMenu();
  await pressButton(page, 'Add Green Curry');
  await selectRadio(page, 'Tofu');

  await page.getByRole('button', { name: /^Add, / }).dblclick();

  await page.goto('/cart');
  expect(await page.getByLabel(/^Subtotal, /).innerText()).toContain('$15.75');
});
