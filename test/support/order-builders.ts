import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import type { Firestore } from 'firebase-admin/firestore';

import { ORDER_STEPS } from '@/domain/order-status';
import type { DeliveryAddress } from '@/domain/schemas/address';
import type { FulfillmentMode, Tip } from '@/domain/schemas/cart';
import { orderSchema } from '@/domain/schemas/order';
import type { Order, OrderStatus, Vehicle } from '@/domain/schemas/order';
import type { PlaceOrderRequest } from '@/domain/schemas/order-request';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { getAcceptanceDeadline } from '@/domain/slots';
import { calculateTotals } from '@/domain/totals';
import { generateOrderNumber } from '@/functions/src/orders/order-identifiers';
import { APPROVED_GOOGLE_PAY_TOKEN } from '@/test/fakes/test-cards';

import { buildCartLine, buildRestaurant } from './catalog-builders';

export const TEST_VEHICLE: Vehicle = { make: 'Subaru', colour: 'Green', plate: '123 ABC' };

export const TEST_DELIVERY_ADDRESS: DeliveryAddress = {
  line1: '1500 SW 5th Ave',
  line2: 'Apt 4B',
  city: 'Portland',
  state: 'OR',
  zip: '97201',
  phone: '+15035550177',
};

const STATUS_DEFAULTS: Partial<Record<OrderStatus, Partial<Order>>> = {
  cancelled: {
    cancellation: { actor: 'restaurant', reason: 'We ran out of noodles.' },
    refundStatus: 'refunded',
  },
  payment_failed: { failureReason: 'declined', refundStatus: 'refunded' },
};

function listReachedStatuses(mode: FulfillmentMode, status: OrderStatus): OrderStatus[] {
  if (status === 'cancelled') return ['placed', status];
  const stepIndex = ORDER_STEPS[mode].indexOf(status);
  return stepIndex < 0 ? [status] : ORDER_STEPS[mode].slice(0, stepIndex + 1);
}

/**
 * Returns a placed pickup order from `restaurant`. Fields that `overrides` omits follow from the
 * others: totals from `lines` and `tipCents`, and status times, a minute apart, from `createdAt`.
 */
export function buildOrder(overrides: Partial<Order> = {}, restaurant = buildRestaurant()): Order {
  const { mode = 'pickup', status = 'placed', lines = [buildCartLine()] } = overrides;
  const { id = randomUUID(), createdAt = new Date(), scheduledFor, tipCents = 0 } = overrides;
  const tip: Tip = { kind: 'custom', amountCents: tipCents };
  const statusTimes = listReachedStatuses(mode, status).map((reachedStatus, index) => [
    reachedStatus,
    addMinutes(createdAt, index),
  ]);

  return orderSchema.parse({
    id,
    number: generateOrderNumber(),
    userId: randomUUID(),
    restaurantId: restaurant.id,
    restaurant,
    diner: { name: 'Ana Ito', email: 'ana@example.com' },
    mode,
    vehicle: mode === 'curbside' ? TEST_VEHICLE : undefined,
    deliveryAddress: mode === 'delivery' ? TEST_DELIVERY_ADDRESS : undefined,
    lines,
    ...calculateTotals({ ...restaurant, lines, tip, mode }),
    paymentMethod: 'card',
    paymentRef: `ch_${id}`,
    card: overrides.paymentMethod === 'google_pay' ? undefined : { brand: 'Visa', last4: '4242' },
    status,
    statusTimes: Object.fromEntries(statusTimes),
    estReadyAt: scheduledFor ?? addMinutes(createdAt, restaurant.prepMinutes),
    acceptanceDeadline: getAcceptanceDeadline(restaurant, { createdAt, scheduledFor }),
    createdAt,
    ...STATUS_DEFAULTS[status],
    ...overrides,
  });
}

/** Creates or overwrites the order's document. It has no pending operations, so nothing is sent. */
export async function writeOrder(firestore: Firestore, order: Order): Promise<Order> {
  await firestore.doc(`orders/${order.id}`).set(order);
  return order;
}

/** Returns an ASAP pickup request with no tip, the correct total and an approved Google Pay token. */
export function buildOrderRequest(
  restaurant: Restaurant,
  overrides: Partial<PlaceOrderRequest> & Pick<PlaceOrderRequest, 'lines'>,
): PlaceOrderRequest {
  const { lines, mode = 'pickup', tip = { kind: 'percent', percent: 0 } } = overrides;
  return {
    clientRequestId: randomUUID(),
    restaurantId: restaurant.id,
    mode,
    tip,
    expectedTotalCents: calculateTotals({ ...restaurant, lines, tip, mode }).totalCents,
    payment: { method: 'google_pay', token: APPROVED_GOOGLE_PAY_TOKEN },
    ...overrides,
  };
}
