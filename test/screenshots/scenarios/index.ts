import type { NamedScenario } from '@/test/screenshots/support/scenario';

import { ACCOUNT_SCENARIOS } from './account';
import { APP_WIDE_SCENARIOS } from './app-wide';
import { CART_SCENARIOS } from './cart';
import { CHECKOUT_SCENARIOS } from './checkout';
import { DISCOVER_SCENARIOS } from './discover';
import { HELP_SCENARIOS } from './help';
import { ORDER_SCENARIOS } from './orders';
import { RESTAURANT_SCENARIOS } from './restaurant';
import { SIGN_IN_SCENARIOS } from './sign-in';

/** Each group has a file in test/e2e/accessibility. */
export const SCENARIO_GROUPS = {
  browsing: { ...DISCOVER_SCENARIOS, ...RESTAURANT_SCENARIOS },
  checkout: { ...CART_SCENARIOS, ...CHECKOUT_SCENARIOS },
  orders: { ...ORDER_SCENARIOS, ...HELP_SCENARIOS },
  account: { ...SIGN_IN_SCENARIOS, ...ACCOUNT_SCENARIOS },
  appWide: APP_WIDE_SCENARIOS,
};

const SCENARIOS = Object.values(SCENARIO_GROUPS).flatMap((table) => Object.entries(table));

/** Returns the scenarios whose name contains one of `filters`, or all of them without a filter. */
export function selectScenarios(filters: string[]): NamedScenario[] {
  const names = SCENARIOS.map(([name]) => name);
  const unmatchedFilter = filters.find((filter) => !names.some((name) => name.includes(filter)));
  if (unmatchedFilter !== undefined) {
    throw new Error(`No scenario name contains "${unmatchedFilter}". Names: ${names.join(', ')}`);
  }
  return SCENARIOS.filter(
    ([name]) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
}
