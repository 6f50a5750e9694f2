import { millisecondsInDay } from 'date-fns/constants';

import type { FulfillmentMode } from './schemas/cart';
import type { Order, OrderStatus } from './schemas/order';

export type OrderActor = 'restaurant' | 'diner' | 'system';

interface Transition {
  fromStatus: OrderStatus;
  toStatus: OrderStatus;
  actor: OrderActor;
}

const COMMON_TRANSITIONS: Transition[] = [
  { fromStatus: 'placed', toStatus: 'accepted', actor: 'restaurant' },
  { fromStatus: 'placed', toStatus: 'cancelled', actor: 'restaurant' },
  { fromStatus: 'placed', toStatus: 'cancelled', actor: 'system' },
  { fromStatus: 'accepted', toStatus: 'cancelled', actor: 'restaurant' },
];

const PICKUP_TRANSITIONS: Transition[] = [
  ...COMMON_TRANSITIONS,
  { fromStatus: 'accepted', toStatus: 'ready', actor: 'restaurant' },
  { fromStatus: 'ready', toStatus: 'completed', actor: 'restaurant' },
];

const TRANSITIONS: Record<FulfillmentMode, Transition[]> = {
  pickup: PICKUP_TRANSITIONS,
  curbside: [
    ...PICKUP_TRANSITIONS,
    { fromStatus: 'accepted', toStatus: 'arrived', actor: 'diner' },
    { fromStatus: 'ready', toStatus: 'arrived', actor: 'diner' },
    { fromStatus: 'arrived', toStatus: 'completed', actor: 'restaurant' },
  ],
  delivery: [
    ...COMMON_TRANSITIONS,
    { fromStatus: 'accepted', toStatus: 'out_for_delivery', actor: 'restaurant' },
    { fromStatus: 'out_for_delivery', toStatus: 'completed', actor: 'restaurant' },
  ],
};

/** The statuses of a successful order, in timeline order. */
export const ORDER_STEPS: Record<FulfillmentMode, readonly OrderStatus[]> = {
  pickup: ['placed', 'accepted', 'ready', 'completed'],
  curbside: ['placed', 'accepted', 'ready', 'arrived', 'completed'],
  delivery: ['placed', 'accepted', 'out_for_delivery', 'completed'],
};

export const ACTIVE_ORDER_STATUSES: readonly OrderStatus[] = [
  'placed',
  'accepted',
  'ready',
  'arrived',
  'out_for_delivery',
];

export function isTransitionAllowed(request: Transition & { mode: FulfillmentMode }): boolean {
  return TRANSITIONS[request.mode].some(
    ({ fromStatus, toStatus, actor }) =>
      fromStatus === request.fromStatus && toStatus === request.toStatus && actor === request.actor,
  );
}

/** An order with an active status counts as past from 24 hours after `estReadyAt`. */
export function isOrderActive(order: Pick<Order, 'status' | 'estReadyAt'>, now: Date): boolean {
  return (
    ACTIVE_ORDER_STATUSES.includes(order.status) &&
    now.getTime() < order.estReadyAt.getTime() + millisecondsInDay
  );
}
