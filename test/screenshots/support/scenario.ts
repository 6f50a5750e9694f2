import type { Browser, Page } from 'playwright-core';

import { createPhonePage } from '@/test/e2e/support/browser';

/** Waits for a visible text or label that contains `expectedText`, then inspects the page. */
type CaptureState = (stateName: string, expectedText: string | RegExp) => Promise<void>;

/** Launches the app once, and calls `captureState` in each state that it reaches. */
type Scenario = (page: Page, captureState: CaptureState) => Promise<void>;

export type ScenarioTable = Record<string, Scenario>;
export type NamedScenario = [name: string, scenario: Scenario];

export function waitForContent(page: Page, expectedText: string | RegExp): Promise<void> {
  const matches = page.getByText(expectedText).or(page.getByLabel(expectedText));
  return matches.filter({ visible: true }).first().waitFor();
}

export async function runScenario(
  browser: Browser,
  scenario: Scenario,
  inspectState: (page: Page, stateName: string) => Promise<void>,
): Promise<void> {
  // Chromium applies text-size-adjust only under mobile emulation.
  const { page } = await createPhonePage(browser, { isMobile: true, reducedMotion: 'reduce' });
  try {
    await scenario(page, async (stateName, expectedText) => {
      await waitForContent(page, expectedText);
      // A pointer left over a control would show its hover state.
      await page.mouse.move(0, 0);
      await inspectState(page, stateName);
    });
  } finally {
    await page.context().close();
  }
}
