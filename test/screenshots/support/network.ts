import type { Page, Route } from 'playwright-core';

import { getPorts } from '@/dev/ports';

export const FIRESTORE_REQUESTS = new RegExp(`:${getPorts().firestore}/`);

export const getFunctionPattern = (functionName: string) => `**/us-central1/${functionName}`;

/** Leaves the matching requests without a response. The returned function fails them. */
export async function stallRequests(page: Page, urlPattern: string | RegExp) {
  const stalledRoutes: Route[] = [];
  await page.route(urlPattern, (route) => void stalledRoutes.push(route));

  return async function failStalledRequests() {
    await failRequests(page, urlPattern);
    await Promise.all(stalledRoutes.map((route) => route.abort()));
  };
}

export async function failRequests(page: Page, urlPattern: string | RegExp) {
  await page.route(urlPattern, (route) => route.abort());
}

export async function stubFunction(page: Page, functionName: string, result: object) {
  await page.route(getFunctionPattern(functionName), (route) =>
    route.fulfill({ json: { result } }),
  );
}

/** Playwright's offline mode would also block the images and fonts, which a phone has bundled. */
export function reportOffline(page: Page): Promise<void> {
  return page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    const { connection } = navigator as Navigator & { connection: EventTarget };
    connection.dispatchEvent(new Event('change'));
  });
}
