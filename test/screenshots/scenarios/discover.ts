import type { Page } from 'playwright-core';

import { fillFields, pressButton } from '@/test/e2e/support/steps';
import { launchApp, openLink } from '@/test/screenshots/support/device';
import {
  createDiner,
  createOrder,
  createPastOrders,
} from '@/test/screenshots/support/diner-fixtures';
import {
  getFunctionPattern,
  reportOffline,
  stallRequests,
} from '@/test/screenshots/support/network';
import { waitForContent } from '@/test/screenshots/support/scenario';
import type { ScenarioTable } from '@/test/screenshots/support/scenario';

const BASIL_CARD_NAME = /^Basil & Lime, /;

async function dragMap({ mouse }: Page) {
  await mouse.move(370, 460);
  await mouse.down();
  await mouse.move(20, 280, { steps: 5 });
  await mouse.up();
}

export const DISCOVER_SCENARIOS: ScenarioTable = {
  'location-gate': async (page, captureState) => {
    await launchApp(page, '/', { coordinates: null });
    await captureState('default', 'No hidden fees');
    await pressButton(page, 'Continue');
    await captureState('denied', 'Use current location');
    await fillFields(page, { 'Address or ZIP': '00000' });
    await pressButton(page, 'Find restaurants');
    await captureState('not-found', 'Address not found');
    await fillFields(page, { 'Address or ZIP': 'Portland' });
    await pressButton(page, 'Find restaurants');
    await captureState('several-matches', 'Which one?');

    const failLookup = await stallRequests(page, getFunctionPattern('geocodeAddress'));
    await fillFields(page, { 'Address or ZIP': '97201' });
    await pressButton(page, 'Find restaurants');
    await captureState('submitting', 'Find restaurants');
    await failLookup();
    await captureState('error', 'We couldn’t look that up');
  },

  discover: async (page, captureState) => {
    await launchApp(page, '/');
    await captureState('list', BASIL_CARD_NAME);
    await pressButton(page, /Change location$/);
    await captureState('location-sheet', 'Use current location');
    await pressButton(page, 'Close');
    await page.getByRole('checkbox', { name: 'Thai' }).click();
    await captureState('filtered', '2 restaurants');
    await fillFields(page, { 'Search restaurants': 'Fondue' });
    await captureState('no-matches', 'Nothing matches');
    await pressButton(page, 'Clear filters');
    await pressButton(page, 'Map');
    await captureState('map', 'Recenter map');
    await page.getByRole('checkbox', { name: 'Thai' }).click();
    await pressButton(page, 'Basil & Lime');
    await captureState('map-preview', BASIL_CARD_NAME);
    await dragMap(page);
    await captureState('map-moved', 'Search this area');
    await reportOffline(page);
    await captureState('map-offline', 'You’re offline');
    await pressButton(page, 'List');
    await captureState('offline', 'You’re offline');
  },

  'discover-returning': async (page, captureState) => {
    const account = await createDiner();
    await createPastOrders(account);
    await createOrder(account);
    await launchApp(page, '/', { account });
    await waitForContent(page, 'Ready about');
    await captureState('active-order', 'Order again');
  },

  'discover-empty': async (page, captureState) => {
    await launchApp(page, '/', { coordinates: { lat: 43.5, lng: -118.5 } });
    await captureState('default', 'No restaurants near you yet');
    await openLink(page, '/no-such-page');
    await captureState('link-not-found', 'We can’t find that page');
  },
};
