import { z } from 'zod';

import { MAX_PLATE_LENGTH, MAX_VEHICLE_FIELD_LENGTH } from '../limits';
import { deliveryAddressSchema } from './address';
import { fulfillmentModeSchema, namedCartLineSchema, totalsSchema } from './cart';
import { dateSchema, idSchema, makeOptional } from './common';
import { cardDetailsSchema } from './payment-method';
import { restaurantSchema } from './restaurant';
import { userSchema } from './user';

export const orderStatusSchema = z.enum([
  'placed',
  'accepted',
  'ready',
  'arrived',
  'out_for_delivery',
  'completed',
  'cancelled',
  'payment_failed',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

const vehicleFieldSchema = z.string().trim().min(1).max(MAX_VEHICLE_FIELD_LENGTH);

export const vehicleSchema = z.object({
  make: vehicleFieldSchema,
  colour: vehicleFieldSchema,
  plate: makeOptional(z.string().trim().max(MAX_PLATE_LENGTH)),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

const paymentFailureReasonSchema = z.enum(['declined', 'gateway_error']);
export type PaymentFailureReason = z.infer<typeof paymentFailureReasonSchema>;

/** The fields of `orders/{id}` that the app reads. */
export const orderSchema = z.object({
  id: idSchema,
  number: z.string().length(6),
  userId: idSchema,
  restaurantId: idSchema,
  restaurant: restaurantSchema.pick({
    name: true,
    cuisines: true,
    address: true,
    lat: true,
    lng: true,
    phone: true,
    timezone: true,
    photoUrl: true,
  }),
  diner: userSchema.pick({ name: true, email: true, phone: true }),
  mode: fulfillmentModeSchema,
  scheduledFor: makeOptional(dateSchema),
  vehicle: makeOptional(vehicleSchema),
  addressId: makeOptional(idSchema),
  deliveryAddress: makeOptional(deliveryAddressSchema),
  lines: z.array(namedCartLineSchema),
  ...totalsSchema.shape,
  paymentMethod: z.enum(['google_pay', 'card']),
  paymentRef: z.string(),
  card: makeOptional(cardDetailsSchema.pick({ brand: true, last4: true })),
  status: orderStatusSchema,
  /** When each status was reached. `ready` is also set while the status stays `arrived`. */
  statusTimes: z.partialRecord(orderStatusSchema, dateSchema),
  estReadyAt: dateSchema,
  /** The system cancels an order that is still `placed` at this time. */
  acceptanceDeadline: dateSchema,
  cancellation: makeOptional(
    z.object({ actor: z.enum(['restaurant', 'system']), reason: z.string() }),
  ),
  failureReason: makeOptional(paymentFailureReasonSchema),
  /** Set for `cancelled` and `payment_failed`; `pending` until the gateway reverses the charge. */
  refundStatus: makeOptional(z.enum(['pending', 'refunded'])),
  createdAt: dateSchema,
});
export type Order = z.infer<typeof orderSchema>;
