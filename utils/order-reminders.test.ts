import { buildOrder } from '@/test/support/order-builders';

import { listReadyReminders } from './order-reminders';

const NOW = new Date('2027-01-08T20:00:00Z');

test('reminds five minutes before the estimate, and words it as an estimate', () => {
  const order = buildOrder({ estReadyAt: new Date('2027-01-08T20:20:00Z') });

  expect(listReadyReminders([order], NOW)).toMatchObject([
    {
      orderId: order.id,
      triggerAt: new Date('2027-01-08T20:15:00Z'),
      title: 'Your order should be ready soon',
      body: expect.stringContaining('The last estimate from Test Kitchen was 12:20 PM'),
    },
  ]);
});

test('omits a reminder whose time has come', () => {
  const order = buildOrder({ estReadyAt: new Date('2027-01-08T20:05:00Z') });

  expect(listReadyReminders([order], NOW)).toEqual([]);
});

test('omits an order that is ready before its estimate', () => {
  const order = buildOrder({ status: 'ready', createdAt: NOW });

  expect(listReadyReminders([order], NOW)).toEqual([]);
});
