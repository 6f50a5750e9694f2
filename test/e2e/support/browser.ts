import { chromium } from 'playwright-core';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import which from 'which';

const ACTION_TIMEOUT_MS = 40_000;

/** Launches `CHROMIUM_PATH`, or the `chromium` on the PATH. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    // Firestore probes a public host when it is offline. Tests stay on loopback.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  });
}

/** Opens a page with a phone's size and safe areas, and with `APP_URL` as its base URL. */
export async function createPhonePage(browser: Browser, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({
    baseURL: process.env.APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // A development bundle connects to Metro for reloads, and the exported build has no Metro.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 24 } });

  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });

  return { page, consoleErrors };
}
