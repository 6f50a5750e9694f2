import { addMinutes } from 'date-fns/addMinutes';

import { createCartLine } from '@/domain/cart';
import type { NamedCartLine } from '@/domain/schemas/cart';
import type { Order } from '@/domain/schemas/order';
import { convertLocalTime, getLocalDay, getLocalDayAt } from '@/domain/timezone';
import { calculateSubtotalCents, calculateTipCents } from '@/domain/totals';
import { buildOrder } from '@/test/support/order-builders';

import type { DemoRestaurant } from './demo-catalog';
import { getDemoId } from './demo-id';
import { findByName } from './find-by-name';
import { TEST_LOGINS } from './test-logins';

interface PastLine {
  itemName: string;
  optionNames?: string[];
  qty?: number;
  note?: string;
}

interface PastOrder {
  restaurantName: string;
  ageDays: number;
  localTime: string;
  lines: PastLine[];
  cancellationReason?: string;
}

const PAST_ORDERS: PastOrder[] = [
  {
    restaurantName: 'Basil & Lime',
    ageDays: 2,
    localTime: '18:02',
    lines: [
      { itemName: 'Pad Thai', optionNames: ['Shrimp', 'Medium', 'Extra peanuts'] },
      { itemName: 'Thai Iced Tea', qty: 2, note: 'Light ice, please' },
    ],
  },
  {
    restaurantName: 'Ember Street Pizza',
    ageDays: 5,
    localTime: '19:14',
    lines: [{ itemName: 'BBQ Chicken Pizza', optionNames: ['12 inch'] }, { itemName: 'Tiramisu' }],
  },
  {
    restaurantName: 'Taquería Alondra',
    ageDays: 10,
    localTime: '12:08',
    lines: [
      { itemName: 'Beef Tacos', optionNames: ['Salsa verde'], qty: 2 },
      { itemName: 'Churros' },
    ],
  },
  {
    restaurantName: 'Kumo Ramen',
    ageDays: 19,
    localTime: '20:41',
    lines: [{ itemName: 'Tonkotsu Ramen', optionNames: ['Firm'] }],
    cancellationReason: 'We’ve run out of tonkotsu broth for tonight. Sorry!',
  },
];

export function buildLine({ menu }: DemoRestaurant, line: PastLine): NamedCartLine {
  const { itemName, optionNames = [], qty = 1, note = '' } = line;
  const items = menu.flatMap((category) => category.items);
  const item = findByName(items, itemName);
  const options = item.optionGroups.flatMap((group) => group.options);
  const optionIds = optionNames.map((name) => findByName(options, name).id);
  return createCartLine(item, { optionIds, qty, note });
}

function buildCompletion(createdAt: Date, prepMinutes: number): Partial<Order> {
  return {
    status: 'completed',
    statusTimes: {
      placed: createdAt,
      accepted: addMinutes(createdAt, 1),
      ready: addMinutes(createdAt, prepMinutes - 2),
      completed: addMinutes(createdAt, prepMinutes + 3),
    },
  };
}

function buildPastOrder(pastOrder: PastOrder, restaurant: DemoRestaurant, now: Date): Order {
  const { ageDays, localTime, cancellationReason: reason } = pastOrder;
  const { timezone, prepMinutes } = restaurant;
  const diner = TEST_LOGINS.returningDiner;
  const day = getLocalDay(getLocalDayAt(now, timezone).epochDay - ageDays, timezone);
  const createdAt = new Date(convertLocalTime(day, localTime));
  const lines = pastOrder.lines.map((line) => buildLine(restaurant, line));
  const outcome: Partial<Order> = reason
    ? { status: 'cancelled', cancellation: { actor: 'restaurant', reason } }
    : buildCompletion(createdAt, prepMinutes);

  return buildOrder(
    {
      id: getDemoId(diner.email, restaurant.name),
      userId: diner.uid,
      diner,
      createdAt,
      lines,
      tipCents: calculateTipCents(calculateSubtotalCents(lines), { kind: 'percent', percent: 15 }),
      ...outcome,
    },
    restaurant,
  );
}

/** Returns the returning diner's order history, newest first. */
export function buildPastOrders(restaurants: DemoRestaurant[], now: Date): Order[] {
  return PAST_ORDERS.map((pastOrder) =>
    buildPastOrder(pastOrder, findByName(restaurants, pastOrder.restaurantName), now),
  );
}
