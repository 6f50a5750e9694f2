import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import type { Order } from '@/domain/schemas/order';
import { pressButton } from '@/test/e2e/support/steps';
import { DELIVERY_CART, THAI_CART } from '@/test/screenshots/support/catalog-fixtures';
import { launchApp, openLink, scrollContent } from '@/test/screenshots/support/device';
import { DEVICE_TIME } from '@/test/screenshots/support/device-time';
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
import type { ScenarioTable } from '@/test/screenshots/support/scenario';

const SCHEDULED_TIME = addMinutes(DEVICE_TIME, 88);

const STATUS_VARIANTS: Record<string, Partial<Order>> = {
  'not-confirmed': { status: 'placed' },
  accepted: { status: 'accepted' },
  'running-late': { createdAt: addMinutes(DEVICE_TIME, -30) },
  'scheduled-not-confirmed': { status: 'placed', scheduledFor: SCHEDULED_TIME },
  scheduled: { scheduledFor: SCHEDULED_TIME },
  ready: { status: 'ready' },
  completed: { status: 'completed' },
  'no-recent-updates': { createdAt: addDays(DEVICE_TIME, -3) },
  'curbside-disabled': { mode: 'curbside', status: 'placed' },
  'curbside-ready': { mode: 'curbside', status: 'ready' },
  'curbside-arrived': { mode: 'curbside', status: 'arrived' },
  'curbside-arrived-early': {
    mode: 'curbside',
    status: 'arrived',
    statusTimes: {
      placed: addMinutes(DEVICE_TIME, -4),
      accepted: addMinutes(DEVICE_TIME, -3),
      arrived: DEVICE_TIME,
    },
  },
  'delivery-accepted': { mode: 'delivery' },
  'out-for-delivery': { mode: 'delivery', status: 'out_for_delivery' },
  cancelled: { status: 'cancelled' },
  'refund-pending': { status: 'cancelled', refundStatus: 'pending' },
  'payment-declined': { status: 'payment_failed' },
  'payment-error': {
    status: 'payment_failed',
    failureReason: 'gateway_error',
    refundStatus: 'pending',
  },
};

export const ORDER_SCENARIOS: ScenarioTable = {
  'order-status': async (page, captureState) => {
    const account = await createDiner();
    await launchApp(page, '/order/missing', { account });
    await captureState('not-found', 'We can’t find that order');

    for (const [stateName, fields] of Object.entries(STATUS_VARIANTS)) {
      const { restaurant, lines } = fields.mode === 'delivery' ? DELIVERY_CART : THAI_CART;
      const order = await createOrder(account, { ...fields, lines }, restaurant);
      await openLink(page, `/order/${order.id}`);
      await captureState(stateName, order.number);
    }
  },

  'order-placed': async (page, captureState) => {
    const account = await createDiner();
    const order = await createOrder(account, { mode: 'curbside', status: 'placed' });
    await launchApp(page, `/order/${order.id}?isJustPlaced=true`, { account });
    await captureState('default', order.number);
    await scrollContent(page, 2000);
    await captureState('receipt', 'Subtotal');
    await scrollContent(page, -2000);

    await createOrder(account, { id: order.id, number: order.number, mode: 'curbside' });
    const failArrival = await stallRequests(page, getFunctionPattern('markArrived'));
    await pressButton(page, 'I’m here');
    await captureState('arrival-submitting', 'I’m here');
    await failArrival();
    await captureState('arrival-error', 'couldn’t');
    // The rules end a listener whose document changes its owner.
    await createOrder(account, { id: order.id, userId: 'another-diner' });
    await captureState('reconnecting', 'Reconnecting');
    await reportOffline(page);
    await captureState('offline', 'You’re offline');
  },

  orders: async (page, captureState) => {
    const account = await createDiner();
    await launchApp(page, '/orders', { account, cart: DELIVERY_CART });
    await captureState('empty', 'No orders yet');
    await createPastOrders(account);
    await createOrder(account);
    await captureState('default', 'Past orders');
    await pressButton(page, 'Reorder from Basil & Lime');
    await captureState('reorder-replaces-cart', 'Replace your cart?');
    await pressButton(page, 'Keep my cart');
    await reportOffline(page);
    await captureState('offline', 'You’re offline');
  },
};
