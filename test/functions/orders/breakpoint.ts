import type { PlaceOrderRequest } from '@/domain/schemas/order-request';
import type { ChargeRequest } from '@/functions/src/payments/payment-gateway';
import { waitUntil } from '@/test/support/wait-until';

import type { OrderFixture } from './order-fixture';

/** Suspends the callers of `suspendCall` until `resumeCalls`. Never resuming simulates a crash. */
export function createBreakpoint() {
  const resolvers: (() => void)[] = [];
  return {
    suspendCall: () => new Promise<void>((resolve) => resolvers.push(resolve)),
    waitUntilReached: () => waitUntil(() => resolvers.length > 0),
    resumeCalls: () => resolvers.forEach((resolve) => resolve()),
  };
}

/** Calls `placeOrder`, and resolves once the call is suspended at `position`. */
export async function startSuspendedOrder(
  { dependencies, placeOrder }: Pick<OrderFixture, 'dependencies' | 'placeOrder'>,
  orderRequest: PlaceOrderRequest,
  position: 'before_charge' | 'after_charge',
) {
  const breakpoint = createBreakpoint();
  const { paymentGateway } = dependencies;

  async function createCharge(request: ChargeRequest) {
    if (position === 'before_charge') await breakpoint.suspendCall();
    const charge = await paymentGateway.createCharge(request);
    if (position === 'after_charge') await breakpoint.suspendCall();
    return charge;
  }

  const result = placeOrder(orderRequest, {
    ...dependencies,
    paymentGateway: { ...paymentGateway, createCharge },
  });
  await breakpoint.waitUntilReached();

  return {
    resumeCall() {
      breakpoint.resumeCalls();
      return result;
    },
  };
}
