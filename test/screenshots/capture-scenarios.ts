import path from 'node:path';

import type { Browser } from 'playwright-core';

import { PROJECT_ROOT } from '@/dev/paths';
import { launchBrowser } from '@/test/e2e/support/browser';

import { runScenario } from './support/scenario';
import type { NamedScenario } from './support/scenario';
import { forEachVariant } from './support/variants';
import type { Variant } from './support/variants';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const CONCURRENT_PAGE_COUNT = 3;

function captureScenario(browser: Browser, [name, scenario]: NamedScenario, variants: Variant[]) {
  return runScenario(browser, scenario, (page, stateName) =>
    forEachVariant(page, variants, async (variant) => {
      const fileName = `${name}--${stateName}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant.name, fileName) });
    }),
  );
}

/** Writes `screenshots/VARIANT/SCENARIO--STATE.png`, and returns the number of failed scenarios. */
export async function captureScenarios(scenarios: NamedScenario[], variants: Variant[]) {
  const browser = await launchBrowser();
  const queue = scenarios.values();
  let failureCount = 0;

  async function consumeQueue() {
    for (const entry of queue) {
      try {
        await captureScenario(browser, entry, variants);
        console.log(`Captured ${entry[0]}`);
      } catch (error) {
        failureCount += 1;
        console.error(`Failed ${entry[0]}: ${error}`);
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, consumeQueue));
  await browser.close();
  console.log(
    `${scenarios.length - failureCount} of ${scenarios.length} scenarios are in ${OUTPUT_DIRECTORY}`,
  );
  return failureCount;
}
