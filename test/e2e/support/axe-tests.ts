import axe from 'axe-core';
import type { Browser, Page } from 'playwright-core';

import { backend } from '@/test/screenshots/support/backend';
import { runScenario } from '@/test/screenshots/support/scenario';
import type { ScenarioTable } from '@/test/screenshots/support/scenario';
import { forEachVariant, selectVariants } from '@/test/screenshots/support/variants';
import type { Variant } from '@/test/screenshots/support/variants';

import { launchBrowser } from './browser';

const THEMES = selectVariants(['light', 'dark']);
const SCENARIO_TIMEOUT_MS = 300_000;

let browser: Browser;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => Promise.all([browser.close(), backend.disconnect()]));

/** Returns one line for each element with a serious or critical violation. */
async function listViolations(page: Page, { colorScheme }: Variant): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const options: axe.RunOptions = {
    resultTypes: ['violations'],
    // The themes differ only in colour.
    runOnly: colorScheme === 'dark' ? ['color-contrast'] : undefined,
  };
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(${JSON.stringify(options)}).then((results) => results.violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Defines one test for each of `scenarios`. Several files call it, so that they run in parallel. */
export function defineAxeTests(scenarios: ScenarioTable) {
  test.each(Object.entries(scenarios))(
    'axe finds no serious violation in any state of %s',
    async (_name, scenario) => {
      const violations: string[] = [];

      await runScenario(browser, scenario, (page, stateName) =>
        forEachVariant(page, THEMES, async (variant) => {
          const lines = await listViolations(page, variant);
          violations.push(...lines.map((line) => `${stateName} (${variant.name}) ${line}`));
        }),
      );

      expect(violations).toEqual([]);
    },
    SCENARIO_TIMEOUT_MS,
  );
}
