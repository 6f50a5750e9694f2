import { addMinutes } from 'date-fns/addMinutes';

import type { Order } from '@/domain/schemas/order';
import { buildOrder } from '@/test/support/order-builders';

import { describeOrderStatus } from './format-order-status';

/** 9:00:30 AM at the restaurant, whose prep time is 20 minutes. */
const CREATED_AT = new Date('2027-01-08T17:00:30Z');
const LUNCH_SLOT = new Date('2027-01-08T20:15:00Z');

function describeAfterMinutes(elapsedMinutes: number, overrides: Partial<Order>) {
  const order = buildOrder({ createdAt: CREATED_AT, ...overrides });
  return describeOrderStatus(order, addMinutes(CREATED_AT, elapsedMinutes));
}

test.each([
  [0, 'in 3 hr 15 min'],
  [15, 'in 3 hr'],
  [194, 'in 1 min'],
  [195, 'any minute'],
])('%i minutes after a 9:00 order for 12:15, the countdown is "%s"', (minutes, expectedText) => {
  const { countdown } = describeAfterMinutes(minutes, {
    status: 'accepted',
    scheduledFor: LUNCH_SLOT,
  });

  expect(countdown).toBe(expectedText);
});

test.each<[string, Partial<Order>]>([
  ['Ready about 9:20 AM', { status: 'accepted' }],
  ['Leaves the kitchen about 9:20 AM', { status: 'accepted', mode: 'delivery' }],
  ['Scheduled for 12:15 PM', { scheduledFor: LUNCH_SLOT }],
  ['Ready about 12:25 PM', { scheduledFor: LUNCH_SLOT, estReadyAt: addMinutes(LUNCH_SLOT, 10) }],
  ['Your food is ready', { status: 'ready' }],
  ['On its way', { status: 'out_for_delivery', mode: 'delivery' }],
  ['Picked up', { status: 'completed' }],
  ['Delivered', { status: 'completed', mode: 'delivery' }],
])('the summary is "%s" for %j', (expectedText, overrides) => {
  expect(describeAfterMinutes(5, overrides).summary).toContain(expectedText);
});

test('an accepted order is running late one minute after its estimate', () => {
  expect(describeAfterMinutes(21, { status: 'accepted' }).headline).toBe('Running late');
});

test('an order that the kitchen has not confirmed is never called late', () => {
  expect(describeAfterMinutes(21, { status: 'placed' }).headline).toBe('Not confirmed yet');
});

test('an unconfirmed order states its acceptance deadline', () => {
  expect(describeAfterMinutes(1, { status: 'placed' }).footnote).toMatch(
    /by 9:15 AM.*refund you in full/,
  );
});

test('an unconfirmed scheduled order says that it waits for the restaurant to open', () => {
  expect(describeAfterMinutes(1, { scheduledFor: LUNCH_SLOT }).message).toContain(
    'If it isn’t open yet, your order waits',
  );
});

test('an order still active 24 hours after its estimate no longer says that it is ready', () => {
  expect(describeAfterMinutes(20 + 24 * 60, { status: 'ready' }).headline).toBe(
    'No recent updates',
  );
});

test('a system cancellation is not quoted as the words of the restaurant', () => {
  const cancellation = { actor: 'system', reason: 'It was not confirmed in time.' } as const;

  expect(describeAfterMinutes(16, { status: 'cancelled', cancellation }).message).toBe(
    cancellation.reason,
  );
});
