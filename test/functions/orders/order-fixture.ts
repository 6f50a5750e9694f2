import type { MenuItem } from '@/domain/schemas/menu';
import type { OrderStatus } from '@/domain/schemas/order';
import type { PlaceOrderRequest } from '@/domain/schemas/order-request';
import type { Restaurant } from '@/domain/schemas/restaurant';
import type { StatusMessageBody } from '@/domain/schemas/restaurant-message';
import { markArrived } from '@/functions/src/orders/mark-arrived';
import { deriveOrderId } from '@/functions/src/orders/order-identifiers';
import { handleOrderWrite } from '@/functions/src/orders/pending-operations';
import { placeOrder } from '@/functions/src/orders/place-order';
import { reconcileOrders } from '@/functions/src/orders/reconcile-orders';
import { resolveOrderRequest } from '@/functions/src/orders/resolve-order-request';
import { getOrderReference } from '@/functions/src/orders/stored-order';
import { buildCallerRequest, createAccount } from '@/test/support/accounts';
import { buildCartLine, buildDailyHours } from '@/test/support/catalog-builders';
import { buildOrderRequest, TEST_DELIVERY_ADDRESS } from '@/test/support/order-builders';
import { createOrderingContext } from '@/test/support/ordering-context';

import { CURRY, PAD_THAI } from './menu-fixture';

const RESTAURANT_FIELDS: Partial<Restaurant> = {
  id: 'test-kitchen',
  hours: buildDailyHours('11:00', '21:00'),
  curbside: true,
  delivery: true,
  deliveryRadiusMi: 3,
  deliveryFeeCents: 399,
};

/**
 * Returns an ordering context at 12:00 local time, with one diner and one restaurant that has 9%
 * tax and a 20-minute prep time. The default request is two Pad Thai on a saved card: $21.80.
 */
export async function createOrderFixture() {
  const context = await createOrderingContext();
  const { dependencies } = context;
  const [restaurant, diner] = await Promise.all([
    context.createRestaurant([PAD_THAI, CURRY], RESTAURANT_FIELDS),
    createAccount(dependencies, { phone: '+15035550111' }),
  ]);
  const payment = await context.saveCard(diner.id);

  function buildRequest(overrides: Partial<PlaceOrderRequest> = {}) {
    const lines = [buildCartLine(PAD_THAI, { optionIds: ['tofu'], qty: 2 })];
    return buildOrderRequest(restaurant, { lines, payment, ...overrides });
  }

  const callPlaceOrder = (request: unknown, callDependencies = dependencies) =>
    placeOrder(callDependencies, buildCallerRequest(diner.id, request));

  return {
    ...context,
    restaurant,
    diner,
    buildRequest,
    placeOrder: callPlaceOrder,
    getOrderId: ({ clientRequestId }: PlaceOrderRequest) =>
      deriveOrderId(diner.id, clientRequestId),

    /** Returns the id of a new order whose pending operations have not run. */
    async createPlacedOrder(overrides: Partial<PlaceOrderRequest> = {}) {
      const result = await callPlaceOrder(buildRequest(overrides));
      if (result.outcome === 'placed') return result.orderId;
      throw new Error(`Expected outcome "placed", received ${JSON.stringify(result)}`);
    },

    resolveRequest: ({ clientRequestId }: PlaceOrderRequest) =>
      resolveOrderRequest(dependencies, buildCallerRequest(diner.id, { clientRequestId })),

    markArrived: (orderId: string, userId = diner.id) =>
      markArrived(dependencies, buildCallerRequest(userId, { orderId })),

    sendStatus: (orderId: string, status: OrderStatus, fields: Partial<StatusMessageBody> = {}) =>
      context.restaurantClient.sendStatus(restaurant.id, { orderId, status, ...fields }),

    async runTrigger(orderId: string, triggerDependencies = dependencies) {
      const snapshot = await getOrderReference(dependencies.firestore, orderId).get();
      await handleOrderWrite(triggerDependencies, snapshot);
    },

    reconcileOrders: () => reconcileOrders(dependencies),

    /** Changes the stored catalog. `buildRequest` keeps the original prices. */
    updateCatalog: (overrides: Partial<Restaurant>, items: MenuItem[] = [PAD_THAI, CURRY]) =>
      context.createRestaurant(items, { ...restaurant, ...overrides }),

    /** Writes the diner's one address, with the restaurant's coordinates, and returns its id. */
    async saveAddress(overrides: object = {}) {
      const { lat, lng } = restaurant;
      const reference = dependencies.firestore.doc(`users/${diner.id}/addresses/home`);
      await reference.set({ ...TEST_DELIVERY_ADDRESS, label: 'Home', lat, lng, ...overrides });
      return reference.id;
    },

    listEventTypes: (orderId?: string) =>
      context.restaurantServer.listDeliveries(orderId).map(({ type }) => type),

    listChargeStatuses: () => context.gateway.listCharges().map(({ status }) => status),

    listPushTitles: () => context.sentPushes.map(({ title }) => title),
  };
}

export type OrderFixture = Awaited<ReturnType<typeof createOrderFixture>>;

/** Returns the ISO 8601 time of `localTime` (HH:mm) at the restaurant, on the fixture's date. */
export function getIsoTime(localTime: string): string {
  return new Date(`2027-01-08T${localTime}-08:00`).toISOString();
}
