import { buildDemoRestaurants } from '@/dev/demo/demo-catalog';
import { findByName } from '@/dev/demo/find-by-name';
import { createDevFunctionDependencies } from '@/dev/functions/dependencies';
import type { AutoAdvanceRequest } from '@/dev/kitchen/auto-advance';
import { getPorts } from '@/dev/ports';
import type { OrderStatus } from '@/domain/schemas/order';
import { placeOrder } from '@/functions/src/orders/place-order';
import { buildCallerRequest, createAccount } from '@/test/support/accounts';
import { buildCartLine } from '@/test/support/catalog-builders';
import { DEV_URLS, devConsole, waitForKitchenOrder } from '@/test/support/dev-servers';
import { buildOrderRequest } from '@/test/support/order-builders';

export const dependencies = createDevFunctionDependencies(getPorts());

afterAll(() => dependencies.firestore.terminate());

export function waitForStatus(orderId: string, status: OrderStatus) {
  return waitForKitchenOrder((order) => order.id === orderId && order.status === status);
}

interface DemoOrderOptions {
  /** Applies only to this order's diner. Defaults to disabled. */
  autoAdvance?: AutoAdvanceRequest;
  note?: string;
}

/** Orders from Basil & Lime as a new diner, and returns the order once the kitchen has it. */
export async function placeDemoOrder({ autoAdvance, note = '' }: DemoOrderOptions = {}) {
  const account = await createAccount(dependencies);
  await devConsole.setAutoAdvance({ isEnabled: false, ...autoAdvance, userId: account.id });

  const restaurant = findByName(buildDemoRestaurants(DEV_URLS.console, new Date()), 'Basil & Lime');
  const items = restaurant.menu.flatMap((category) => category.items);
  const lines = [buildCartLine(findByName(items, 'Chicken Satay'), { note })];
  const request = buildCallerRequest(account.id, buildOrderRequest(restaurant, { lines }));
  await placeOrder(dependencies, request);

  return waitForKitchenOrder((order) => order.userId === account.id);
}
