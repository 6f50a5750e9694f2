import { createPaymentGateway } from '@/functions/src/payments/payment-gateway';
import {
  DECLINED_CARD_NUMBER,
  DECLINED_GOOGLE_PAY_TOKEN,
  TIMEOUT_CARD_NUMBER,
} from '@/test/fakes/test-cards';

import { startSuspendedOrder } from './breakpoint';
import { createOrderFixture } from './order-fixture';
import type { OrderFixture } from './order-fixture';

jest.mock('firebase-functions/logger');

let fixture: OrderFixture;
beforeEach(async () => {
  fixture = await createOrderFixture();
});
afterEach(() => fixture.close());

async function buildCardRequest(cardNumber: string) {
  return fixture.buildRequest({
    payment: await fixture.saveCard(fixture.diner.id, { cardNumber }),
  });
}

describe('a decline', () => {
  test('sets payment_failed and sends nothing to the restaurant (acceptance check 8)', async () => {
    const request = await buildCardRequest(DECLINED_CARD_NUMBER);
    const orderId = fixture.getOrderId(request);

    const result = await fixture.placeOrder(request);
    await fixture.reconcileOrders();

    expect(result).toEqual({ outcome: 'payment_failed', orderId, failureReason: 'declined' });
    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'payment_failed' });
    expect(fixture.listChargeStatuses()).toEqual(['declined']);
    expect(fixture.listEventTypes()).toEqual([]);
    expect(fixture.sentEmails).toEqual([]);
  });

  test('of a Google Pay token sets payment_failed', async () => {
    const payment = { method: 'google_pay', token: DECLINED_GOOGLE_PAY_TOKEN } as const;

    const result = await fixture.placeOrder(fixture.buildRequest({ payment }));

    expect(result).toMatchObject({ outcome: 'payment_failed', failureReason: 'declined' });
  });

  test('followed by another card ends with one placed order', async () => {
    await fixture.placeOrder(await buildCardRequest(DECLINED_CARD_NUMBER));

    const orderId = await fixture.createPlacedOrder();
    await fixture.reconcileOrders();

    expect(fixture.listChargeStatuses()).toEqual(['declined', 'approved']);
    expect(fixture.restaurantServer.listEvents()).toMatchObject([{ orderId }]);
  });

  test('is final for its request id', async () => {
    const request = await buildCardRequest(DECLINED_CARD_NUMBER);
    const result = await fixture.placeOrder(request);

    const approvableRequest = fixture.buildRequest({ clientRequestId: request.clientRequestId });

    expect(await fixture.placeOrder(approvableRequest)).toEqual(result);
    expect(fixture.listChargeStatuses()).toEqual(['declined']);
  });
});

describe('a gateway error', () => {
  const FAILED_RESULT = { outcome: 'payment_failed', failureReason: 'gateway_error' };

  async function expectReversedCharge() {
    await fixture.reconcileOrders();
    expect(await fixture.listOrders()).toMatchObject([
      { status: 'payment_failed', refundStatus: 'refunded' },
    ]);
    expect(fixture.listChargeStatuses()).toEqual(['reversed']);
    expect(fixture.listEventTypes()).toEqual([]);
    expect(fixture.sentPushes).toMatchObject([
      { body: expect.stringContaining('Any charge will be reversed') },
    ]);
  }

  test('reverses a charge to which the gateway never responds', async () => {
    const paymentGateway = createPaymentGateway({ ...fixture.gateway, timeoutMs: 2_000 });
    const request = await buildCardRequest(TIMEOUT_CARD_NUMBER);

    const result = await fixture.placeOrder(request, { ...fixture.dependencies, paymentGateway });

    expect(result).toMatchObject(FAILED_RESULT);
    await expectReversedCharge();
  });

  test('reverses a charge to which the gateway responds 500', async () => {
    fixture.gateway.setFault('createCharge', 'error_after_commit');

    expect(await fixture.placeOrder(fixture.buildRequest())).toMatchObject(FAILED_RESULT);
    await expectReversedCharge();
  });

  test('in a retry reverses the charge that was approved for the first call', async () => {
    const request = fixture.buildRequest();
    const { resumeCall } = await startSuspendedOrder(fixture, request, 'after_charge');
    fixture.gateway.setFault('createCharge', 'error');

    expect(await fixture.placeOrder(request)).toMatchObject(FAILED_RESULT);
    expect(await resumeCall()).toMatchObject(FAILED_RESULT);
    await expectReversedCharge();
  });
});
