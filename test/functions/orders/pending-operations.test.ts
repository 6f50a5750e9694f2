import { deleteAccount } from '@/functions/src/account/delete-account';
import type { EmailSender } from '@/functions/src/messaging/email-sender';
import { buildCallerRequest } from '@/test/support/accounts';
import { buildCartLine } from '@/test/support/catalog-builders';

import { createBreakpoint } from './breakpoint';
import { PAD_THAI } from './menu-fixture';
import { createOrderFixture, getIsoTime } from './order-fixture';
import type { OrderFixture } from './order-fixture';

jest.mock('firebase-functions/logger');

const PICKUP_STATUSES = ['accepted', 'ready', 'completed'] as const;
const PICKUP_PUSH_TITLES = [
  'Order placed',
  'Order confirmed',
  'Your order is ready',
  'Enjoy your meal',
];

let fixture: OrderFixture;
beforeEach(async () => {
  fixture = await createOrderFixture();
});
afterEach(() => fixture.close());

const replaceEmailSender = (sendEmail: EmailSender['sendEmail']) => ({
  ...fixture.dependencies,
  emailSender: { sendEmail },
});

const rejectEmail = () => Promise.reject(new Error('The SMTP server is unavailable'));

async function createCancelledOrder() {
  const orderId = await fixture.createPlacedOrder();
  await fixture.runTrigger(orderId);
  await fixture.sendStatus(orderId, 'cancelled', { reason: 'We ran out of noodles.' });
  return orderId;
}

describe('notifications', () => {
  test('are sent once per status change, although triggers run concurrently', async () => {
    const orderId = await fixture.createPlacedOrder();
    await Promise.all([
      fixture.runTrigger(orderId),
      fixture.runTrigger(orderId),
      fixture.reconcileOrders(),
    ]);
    for (const status of PICKUP_STATUSES) {
      await fixture.sendStatus(orderId, status);
      await fixture.runTrigger(orderId);
      await fixture.sendStatus(orderId, status);
      await fixture.runTrigger(orderId);
    }

    expect(fixture.listPushTitles()).toEqual(PICKUP_PUSH_TITLES);
    const { number } = await fixture.readOrder(orderId);
    expect(fixture.sentEmails).toMatchObject([
      { to: fixture.diner.email, subject: `Your receipt: Test Kitchen, order ${number}` },
      { to: fixture.diner.email, subject: `Your order is ready: Test Kitchen, order ${number}` },
    ]);
    expect(fixture.listEventTypes()).toEqual(['order.placed']);
  });

  test('are sent in order when one trigger finds several', async () => {
    const orderId = await fixture.createPlacedOrder();
    for (const status of PICKUP_STATUSES) await fixture.sendStatus(orderId, status);

    await fixture.runTrigger(orderId);

    expect(fixture.listPushTitles()).toEqual(PICKUP_PUSH_TITLES);
  });

  test('include a receipt with the time, lines, totals and card', async () => {
    const orderId = await fixture.createPlacedOrder({
      lines: [buildCartLine(PAD_THAI, { optionIds: ['tofu'], qty: 2, note: '<b>Mild</b> 🌶️' })],
      tip: { kind: 'percent', percent: 15 },
      scheduledFor: getIsoTime('14:45'),
    });

    await fixture.runTrigger(orderId);

    const [receipt] = fixture.sentEmails;
    expect(receipt?.text.split('\n\n').slice(3, -1)).toEqual([
      'Pickup: 2:45 PM PST\n1820 SW Park Ave, Portland, OR 97201',
      '2 × Pad Thai: $20.00\nTofu · “<b>Mild</b> 🌶️”',
      'Subtotal: $20.00',
      'Tax: $1.80',
      'Tip: $3.00',
      'Total: $24.80',
      'Paid with: Visa ···· 4242',
    ]);
    expect(receipt?.html).not.toContain('<b>');
  });

  test('are not sent to a deleted account', async () => {
    const orderId = await fixture.createPlacedOrder();
    for (const status of PICKUP_STATUSES) await fixture.sendStatus(orderId, status);
    await deleteAccount(fixture.dependencies, buildCallerRequest(fixture.diner.id, {}));

    await fixture.runTrigger(orderId);

    expect([...fixture.sentPushes, ...fixture.sentEmails]).toEqual([]);
    expect(await fixture.readOrder(orderId)).toMatchObject({ pendingOperations: [] });
  });
});

describe('a restaurant’s cancellation', () => {
  test('refunds the diner in full and tells them the reason', async () => {
    const orderId = await createCancelledOrder();

    await fixture.runTrigger(orderId);

    expect(await fixture.readOrder(orderId)).toMatchObject({
      status: 'cancelled',
      cancellation: { actor: 'restaurant', reason: 'We ran out of noodles.' },
      refundStatus: 'refunded',
    });
    expect(fixture.listChargeStatuses()).toEqual(['reversed']);
    expect(fixture.listEventTypes()).toEqual(['order.placed', 'order.cancelled']);
    expect(fixture.sentEmails[1]?.text).toMatch(/refund of \$21\.80.*We ran out of noodles/);
  });

  test('keeps the refund pending until a retry succeeds, however long that takes', async () => {
    const orderId = await createCancelledOrder();
    fixture.gateway.setFault('reverseCharge', 'error');
    await fixture.runTrigger(orderId);
    fixture.advanceClock({ hours: 72 });
    await fixture.reconcileOrders();
    expect(await fixture.readOrder(orderId)).toMatchObject({ refundStatus: 'pending' });

    fixture.gateway.clearFaults();
    fixture.advanceClock({ minutes: 1 });
    await fixture.reconcileOrders();

    expect(await fixture.readOrder(orderId)).toMatchObject({ refundStatus: 'refunded' });
    expect(fixture.listChargeStatuses()).toEqual(['reversed']);
  });
});

describe('a failed operation', () => {
  test('is retried without repeating the operations that succeeded', async () => {
    await fixture.runTrigger(await fixture.createPlacedOrder(), replaceEmailSender(rejectEmail));

    await fixture.reconcileOrders();

    expect(fixture.sentEmails).toHaveLength(1);
    expect(fixture.sentPushes).toHaveLength(1);
    expect(fixture.listEventTypes()).toEqual(['order.placed']);
  });

  test('is not retried by the trigger of its own write', async () => {
    const sendEmail = jest.fn(rejectEmail);
    const orderId = await fixture.createPlacedOrder();

    await fixture.runTrigger(orderId, replaceEmailSender(sendEmail));
    await fixture.runTrigger(orderId, replaceEmailSender(sendEmail));

    expect(sendEmail).toHaveBeenCalledTimes(1);
  });

  test('is retried with exponential backoff', async () => {
    const attemptMinutes: number[] = [];
    jest.spyOn(fixture.dependencies.emailSender, 'sendEmail').mockImplementation(() => {
      attemptMinutes.push(fixture.dependencies.getNow().getUTCMinutes());
      return rejectEmail();
    });
    await fixture.createPlacedOrder();

    for (let runCount = 0; runCount < 14; runCount += 1) {
      await fixture.reconcileOrders();
      fixture.advanceClock({ minutes: 1 });
    }

    expect(attemptMinutes).toEqual([0, 1, 2, 5, 12]);
  });

  test('is discarded after 3 days if it is a message', async () => {
    const orderId = await fixture.createPlacedOrder();
    await fixture.sendStatus(orderId, 'accepted');
    fixture.advanceClock({ hours: 72 });

    await fixture.runTrigger(orderId, replaceEmailSender(rejectEmail));

    expect(await fixture.readOrder(orderId)).toMatchObject({ pendingOperations: [] });
  });
});

test('the operations of a crashed trigger are retried when their lease expires', async () => {
  const breakpoint = createBreakpoint();
  const orderId = await fixture.createPlacedOrder();
  void fixture.runTrigger(orderId, replaceEmailSender(breakpoint.suspendCall));
  await breakpoint.waitUntilReached();

  await fixture.reconcileOrders();
  expect(fixture.sentEmails).toHaveLength(0);

  fixture.advanceClock({ minutes: 2 });
  await fixture.reconcileOrders();
  expect(fixture.sentEmails).toHaveLength(1);
  expect(fixture.restaurantServer.listEvents()).toHaveLength(1);
});
