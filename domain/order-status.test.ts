import { isOrderActive } from './order-status';

const estReadyAt = new Date('2027-01-08T20:00:00Z');

test.each(['completed', 'cancelled', 'payment_failed'] as const)('a %s order is past', (status) => {
  expect(isOrderActive({ status, estReadyAt }, estReadyAt)).toBe(false);
});

test('an unfinished order becomes past 24 hours after estReadyAt', () => {
  const order = { status: 'ready', estReadyAt } as const;

  expect(isOrderActive(order, new Date('2027-01-09T19:59:59Z'))).toBe(true);
  expect(isOrderActive(order, new Date('2027-01-09T20:00:00Z'))).toBe(false);
});
