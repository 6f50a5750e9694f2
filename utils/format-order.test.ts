import { addMinutes } from 'date-fns/addMinutes';

import type { Order, OrderStatus } from '@/domain/schemas/order';
import { buildOrder } from '@/test/support/order-builders';

import { formatDateAndTotal, formatShortName, listTimelineSteps } from './format-order';

const CREATED_AT = new Date('2027-01-03T20:00:00Z');

const listLabels = (order: Order) => listTimelineSteps(order).map(({ label }) => label);

function buildCurbsideOrder(reachedStatuses: OrderStatus[]): Order {
  const entries = reachedStatuses.map((status, index) => [status, addMinutes(CREATED_AT, index)]);
  return buildOrder({
    mode: 'curbside',
    status: reachedStatuses.at(-1),
    statusTimes: Object.fromEntries(entries),
  });
}

describe('listTimelineSteps', () => {
  test.each([
    ['pickup', ['Placed', 'Accepted', 'Ready', 'Picked up']],
    ['curbside', ['Placed', 'Accepted', 'Ready', 'Arrived', 'Done']],
    ['delivery', ['Placed', 'Accepted', 'On the way', 'Delivered']],
  ] as const)('names the steps of a %s order', (mode, expectedLabels) => {
    expect(listLabels(buildOrder({ mode }))).toEqual(expectedLabels);
  });

  test('puts an early arrival before Ready', () => {
    const order = buildCurbsideOrder(['placed', 'accepted', 'arrived']);

    expect(listLabels(order)).toEqual(['Placed', 'Accepted', 'Arrived', 'Ready', 'Done']);
  });

  test('omits Arrived when the diner walked in', () => {
    const order = buildCurbsideOrder(['placed', 'accepted', 'ready', 'completed']);

    expect(listLabels(order)).toEqual(['Placed', 'Accepted', 'Ready', 'Done']);
  });

  test.each(['cancelled', 'payment_failed'] as const)('is empty for a %s order', (status) => {
    expect(listLabels(buildOrder({ status }))).toEqual([]);
  });
});

test.each<[Partial<Order>, string]>([
  [{ status: 'completed' }, 'Jan 3 · $10.90'],
  [{ status: 'payment_failed' }, 'Jan 3 · $10.90'],
  [{ status: 'cancelled', refundStatus: 'refunded' }, 'Jan 3 · $10.90 refunded'],
  [{ status: 'cancelled', refundStatus: 'pending' }, 'Jan 3 · $10.90 refund pending'],
])('formatDateAndTotal formats %j as "%s"', (overrides, expectedText) => {
  const order = buildOrder({ createdAt: CREATED_AT, ...overrides });

  expect(formatDateAndTotal(order, new Date('2027-01-08T20:00:00Z'))).toBe(expectedText);
});

test.each([
  ['Sam Rivera', 'Sam R.'],
  [' Ana  María Ito ', 'Ana I.'],
  ['Noor', 'Noor'],
  ['Kei 𠮷田', 'Kei 𠮷.'],
  ['', ''],
])('formatShortName formats "%s" as "%s"', (name, expectedText) => {
  expect(formatShortName(name)).toBe(expectedText);
});
