import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import type { Page } from 'playwright-core';

import { getPorts } from '@/dev/ports';
import { LOOPBACK_HOST } from '@/dev/urls';
import type { Coordinates } from '@/domain/schemas/common';
import type { Cart } from '@/services/storage/cart-store';
import type { DinerLocation } from '@/services/storage/location-storage';
import type { TestAccount } from '@/test/support/accounts';

import { DEVICE_TIME } from './device-time';

const API_KEY = 'demo-api-key';
const PORTLAND: Coordinates = { lat: 45.5079, lng: -122.6908 };

export interface LaunchOptions {
  account?: TestAccount;
  cart?: Cart;
  /** Null is a first launch, which shows the location gate. */
  coordinates?: Coordinates | null;
}

/** Returns the session in the form that Firebase Auth keeps in local storage. */
async function createSession({ email, password }: TestAccount): Promise<object> {
  const auth = initializeAuth(initializeApp({ apiKey: API_KEY }, randomUUID()));
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${getPorts().auth}`, {
    disableWarnings: true,
  });
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  await deleteApp(auth.app);
  return user.toJSON();
}

/** Starts the app at `path`, with the session, cart and location already in device storage. */
export async function launchApp(page: Page, path: string, options: LaunchOptions = {}) {
  const { account, cart, coordinates = PORTLAND } = options;
  const location: DinerLocation | null = coordinates && {
    source: 'address',
    label: 'Portland, OR 97201',
    ...coordinates,
  };
  const storedValues: Record<string, unknown> = {
    [`firebase:authUser:${API_KEY}:[DEFAULT]`]: account && (await createSession(account)),
    'takewell/v1/cart': cart && { cart, lastTipPercent: 0 },
    'takewell/v1/location': location,
  };

  await page.addInitScript((values) => {
    Object.keys(values).forEach((key) => {
      if (values[key]) localStorage.setItem(key, JSON.stringify(values[key]));
    });
  }, storedValues);
  await page.clock.setSystemTime(DEVICE_TIME);
  await page.goto(path);
}

/** Follows a link in the running app, which is much faster than a new launch. */
export function openLink(page: Page, path: string): Promise<void> {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Scrolls the list or sheet under the centre of the screen. */
export async function scrollContent(page: Page, distance: number) {
  await page.mouse.move(195, 480);
  await page.mouse.wheel(0, distance);
}
