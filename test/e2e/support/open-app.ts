import type { Browser, BrowserContextOptions } from 'playwright-core';

import { createPhonePage, launchBrowser } from './browser';

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

/** Opens `path` as a fresh install. The page closes when the test ends. */
export async function openApp(path = '/', options: BrowserContextOptions = {}) {
  const phonePage = await createPhonePage(browser, options);
  await phonePage.page.goto(path);
  return phonePage;
}
