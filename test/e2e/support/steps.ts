import type { Page } from 'playwright-core';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

/** Starts on the location gate and ends on Discover. */
export async function enterZip(page: Page, zip = '97201') {
  await pressButton(page, 'Enter an address or ZIP');
  await fillFields(page, { 'Address or ZIP': zip });
  await pressButton(page, 'Find restaurants');
}

/** Starts on the first step of Sign-in. */
export async function signInWithPassword(page: Page, account: { email: string; password: string }) {
  await fillFields(page, { 'E-mail': account.email });
  await pressButton(page, 'Use a password instead');
  await fillFields(page, { Password: account.password });
  await pressButton(page, 'Sign in');
}

/** Starts on Discover and ends on the restaurant, with the dish in the cart. */
export async function addDish(
  page: Page,
  restaurantName: string,
  dishName: string,
  requiredOptionName?: string,
) {
  await pressButton(page, new RegExp(`^${restaurantName}, `));
  await pressButton(page, `Add ${dishName}`);
  if (!requiredOptionName) return;
  await selectRadio(page, new RegExp(`^${requiredOptionName}`));
  await pressButton(page, /^Add, \$/);
}

/** Returns a function that reports the number of taps on `page` since this call. */
export async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerup', () => state.tapCount++, { capture: true });
    return state;
  });
  return async () => (await counter.jsonValue()).tapCount;
}
