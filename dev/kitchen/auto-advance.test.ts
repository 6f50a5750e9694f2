import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';

import type { Order } from '@/domain/schemas/order';
import { buildOrder } from '@/test/support/order-builders';

import { getDueStatus } from './auto-advance';

const SETTING = { isEnabled: true, stepSeconds: 8 };
const createdAt = new Date('2027-01-08T20:00:00Z');
const now = addHours(createdAt, 1);

test.each<[string, Partial<Order>, string | null]>([
  ['accepts a new order', { status: 'placed' }, 'accepted'],
  ['marks a pickup order ready', { status: 'accepted' }, 'ready'],
  ['completes a ready pickup order', { status: 'ready' }, 'completed'],
  ['sends out a delivery order', { mode: 'delivery', status: 'accepted' }, 'out_for_delivery'],
  ['waits for a curbside diner', { mode: 'curbside', status: 'ready' }, null],
  ['completes a ready order on arrival', { mode: 'curbside', status: 'arrived' }, 'completed'],
  [
    'marks the food ready after an early arrival',
    { mode: 'curbside', status: 'arrived', statusTimes: { arrived: createdAt } },
    'ready',
  ],
  ['accepts a scheduled order before its slot', { scheduledFor: addHours(now, 1) }, 'accepted'],
  ['waits for the slot', { status: 'accepted', scheduledFor: addHours(now, 1) }, null],
  ['marks a scheduled order ready at its slot', { status: 'accepted', scheduledFor: now }, 'ready'],
  ['ignores a cancelled order', { status: 'cancelled' }, null],
])('%s', (_title, overrides, expectedStatus) => {
  expect(getDueStatus(buildOrder({ createdAt, ...overrides }), SETTING, now)).toBe(expectedStatus);
});

test('waits stepSeconds after the last change', () => {
  expect(getDueStatus(buildOrder({ createdAt }), SETTING, addSeconds(createdAt, 7))).toBeNull();
});

test('sends nothing while disabled', () => {
  expect(getDueStatus(buildOrder({ createdAt }), { ...SETTING, isEnabled: false }, now)).toBeNull();
});
