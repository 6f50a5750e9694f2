import { z } from 'zod';

import { MAX_CART_LINE_COUNT } from '../limits';
import { makeBoundedArray } from './bounded-array';
import { cartLineSchema, fulfillmentModeSchema, tipSchema } from './cart';
import type { NamedCartLine, Totals } from './cart';
import { centsSchema, idSchema, isoDateTimeSchema, makeOptional } from './common';
import { vehicleSchema } from './order';
import type { OrderStatus, PaymentFailureReason } from './order';
import { paymentTokenSchema } from './payment-method';

export const placeOrderRequestSchema = z.object({
  clientRequestId: idSchema,
  restaurantId: idSchema,
  mode: fulfillmentModeSchema,
  lines: makeBoundedArray(cartLineSchema, { minLength: 1, maxLength: MAX_CART_LINE_COUNT }),
  tip: tipSchema,
  expectedTotalCents: centsSchema,
  /** Absent for ASAP. */
  scheduledFor: makeOptional(isoDateTimeSchema),
  vehicle: makeOptional(vehicleSchema),
  addressId: makeOptional(idSchema),
  payment: z.discriminatedUnion('method', [
    z.object({ method: z.literal('card'), paymentMethodId: idSchema }),
    z.object({ method: z.literal('google_pay'), token: paymentTokenSchema }),
  ]),
});
export type PlaceOrderRequest = z.infer<typeof placeOrderRequestSchema>;

export type RejectionReason =
  | 'restaurant_not_found'
  | 'item_unavailable'
  | 'invalid_options'
  | 'below_minimum'
  | 'restaurant_closed'
  | 'not_accepting_orders'
  | 'slot_unavailable'
  | 'mode_unavailable'
  | 'vehicle_required'
  | 'address_not_found'
  | 'address_out_of_range'
  | 'card_not_found'
  | 'card_expired'
  | 'request_abandoned';

export type SettledOrderResult =
  | { outcome: 'placed'; orderId: string }
  | { outcome: 'payment_failed'; orderId: string; failureReason: PaymentFailureReason };

export type PlaceOrderResult =
  | SettledOrderResult
  | { outcome: 'price_changed'; lines: NamedCartLine[]; totals: Totals }
  | { outcome: 'rejected'; reason: RejectionReason; lineIndex?: number };

export const resolveOrderRequestSchema = z.object({ clientRequestId: idSchema });
export type ResolveOrderRequest = z.infer<typeof resolveOrderRequestSchema>;
export type ResolveOrderResult =
  SettledOrderResult | { outcome: 'rejected'; reason: 'request_abandoned' };

export const markArrivedRequestSchema = z.object({ orderId: idSchema });
export type MarkArrivedRequest = z.infer<typeof markArrivedRequestSchema>;
export type MarkArrivedResult =
  { outcome: 'arrived' } | { outcome: 'rejected'; status: OrderStatus };
