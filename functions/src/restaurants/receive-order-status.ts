import { addMinutes } from 'date-fns/addMinutes';

import { statusMessageSchema } from '@/domain/schemas/restaurant-message';

import type { Dependencies } from '../dependencies';
import { getOrderReference, parseOrder } from '../orders/stored-order';
import {
  buildMalformedResponse,
  isSignedByRestaurant,
  parseMessage,
  UNAUTHORIZED_RESPONSE,
} from './inbound-message';
import type { MessageResponse } from './inbound-message';
import type { SignedRequest } from './signature';
import { evaluateStatusMessage } from './status-message';

const MAX_CLOCK_SKEW_MINUTES = 5;

export async function receiveOrderStatus(
  dependencies: Dependencies,
  request: SignedRequest,
): Promise<MessageResponse> {
  const { firestore, getNow } = dependencies;
  const parsed = parseMessage(statusMessageSchema, request);
  if ('error' in parsed) return buildMalformedResponse(parsed.error);
  const { message } = parsed;
  if (message.sentAt > addMinutes(getNow(), MAX_CLOCK_SKEW_MINUTES)) {
    return buildMalformedResponse(
      `sentAt: must be at most ${MAX_CLOCK_SKEW_MINUTES} minutes after ${getNow().toISOString()}`,
    );
  }

  const reference = getOrderReference(firestore, message.orderId);
  return firestore.runTransaction(async (transaction) => {
    const order = parseOrder(await transaction.get(reference));
    if (!order || !(await isSignedByRestaurant(dependencies, request, order.restaurantId))) {
      return UNAUTHORIZED_RESPONSE;
    }

    const { result, update } = evaluateStatusMessage(order, message, getNow());
    if (update) transaction.update(reference, update);

    const body = { result, status: update?.status ?? order.status };
    if (result !== 'rejected') return { status: 200, body };
    const error = `A restaurant cannot change a ${order.mode} order from "${order.status}" to "${message.status}"`;
    return { status: 409, body: { ...body, error } };
  });
}
