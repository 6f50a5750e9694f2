import { buildOrder } from '@/test/support/order-builders';

import { buildOrderNotice } from './order-notice';

test.each([
  ['pickup', 'Test Kitchen expects it to be ready around 12:20 PM PST.'],
  ['delivery', 'Test Kitchen expects it to leave the kitchen around 12:20 PM PST.'],
] as const)('states what the estimate of an accepted %s order means', (mode, expectedBody) => {
  const order = buildOrder({ mode, estReadyAt: new Date('2027-01-08T12:20:00-08:00') });

  expect(buildOrderNotice(order, 'accepted').body).toBe(expectedBody);
});
