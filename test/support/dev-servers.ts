import { createConsoleClient } from '@/dev/console/console-client';
import { getPorts } from '@/dev/ports';
import { getUrls } from '@/dev/urls';
import type { Order } from '@/domain/schemas/order';
import { waitUntil } from './wait-until';

/** The servers that the Functions emulator uses. */
export const DEV_URLS = getUrls(getPorts());

export const devConsole = createConsoleClient(DEV_URLS.console);

export function waitForKitchenOrder(isMatch: (order: Order) => boolean): Promise<Order> {
  return waitUntil(async () => (await devConsole.listKitchenOrders()).find(isMatch));
}
