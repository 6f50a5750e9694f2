import { addMinutes } from 'date-fns/addMinutes';

import { orderSchema } from '@/domain/schemas/order';
import type { PlaceOrderRequest } from '@/domain/schemas/order-request';
import type { User } from '@/domain/schemas/user';
import { getAcceptanceDeadline } from '@/domain/slots';

import { generateOrderNumber } from './order-identifiers';
import type { OrderRecords } from './order-records';
import type { OrderDraft } from './payment-attempt';
import type { ValidOrder } from './validate-order';

interface DraftInput {
  orderId: string;
  diner: User;
  request: PlaceOrderRequest;
  records: OrderRecords;
  createdAt: Date;
}

/** Copies everything that the receipt and the restaurant need, so later edits cannot change it. */
export function buildOrderDraft(
  { restaurant, scheduledFor, lines, totals }: ValidOrder,
  { orderId, diner, request, records: { deliveryAddress, card }, createdAt }: DraftInput,
): OrderDraft {
  return {
    id: orderId,
    number: generateOrderNumber(),
    userId: diner.id,
    restaurantId: restaurant.id,
    restaurant: orderSchema.shape.restaurant.parse(restaurant),
    diner: { name: diner.name, email: diner.email, phone: diner.phone },
    mode: request.mode,
    scheduledFor,
    vehicle: request.mode === 'curbside' ? request.vehicle : undefined,
    addressId: deliveryAddress && request.addressId,
    deliveryAddress,
    lines,
    ...totals,
    paymentMethod: request.payment.method,
    card: card && { brand: card.brand, last4: card.last4 },
    estReadyAt: scheduledFor ?? addMinutes(createdAt, restaurant.prepMinutes),
    acceptanceDeadline: getAcceptanceDeadline(restaurant, { createdAt, scheduledFor }),
    createdAt,
  };
}
