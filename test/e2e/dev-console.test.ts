import type { Browser } from 'playwright-core';

import { placeDemoOrder, waitForStatus } from '@/test/dev/demo-backend';
import { DEV_URLS } from '@/test/support/dev-servers';

import { launchBrowser } from './support/browser';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function openOrderCard(orderNumber: string) {
  const page = await browser.newPage();
  await page.goto(DEV_URLS.console);
  return page.getByRole('article', { name: `Order ${orderNumber}` });
}

test('a developer takes an order to completed with the kitchen’s buttons', async () => {
  const order = await placeDemoOrder();
  const card = await openOrderCard(order.number);

  for (const name of ['Accept', 'Mark ready', 'Complete']) {
    // A key press cannot miss when another test's order shifts the grid.
    await card.getByRole('button', { name, disabled: false }).press('Enter');
  }

  const { statusTimes } = await waitForStatus(order.id, 'completed');
  expect(Object.keys(statusTimes).sort()).toEqual(['accepted', 'completed', 'placed', 'ready']);
});

test('a note with markup stays text in the kitchen', async () => {
  const note = '<b>No peanuts</b> & extra 🌶️';
  const order = await placeDemoOrder({ note });

  const card = await openOrderCard(order.number);

  expect(await card.textContent()).toContain(note);
});
