import { z } from 'zod';

import { makeBoundedArray } from './bounded-array';
import { idSchema, isoDateTimeSchema, makeOptional } from './common';
import { orderStatusSchema } from './order';

const MAX_REASON_LENGTH = 500;
const MAX_AVAILABILITY_CHANGE_COUNT = 1_000;

const dateTimeSchema = isoDateTimeSchema
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date('2000-01-01')).max(new Date('3000-01-01')));

export const statusMessageSchema = z
  .object({
    orderId: idSchema,
    status: orderStatusSchema,
    estReadyAt: makeOptional(dateTimeSchema),
    reason: makeOptional(z.string().trim().max(MAX_REASON_LENGTH)),
    sentAt: dateTimeSchema,
  })
  .refine((message) => message.status !== 'cancelled' || Boolean(message.reason), {
    path: ['reason'],
    error: 'is required when status is "cancelled"',
  });
export type StatusMessage = z.output<typeof statusMessageSchema>;
export type StatusMessageBody = z.input<typeof statusMessageSchema>;

const availabilityChangesSchema = makeBoundedArray(
  z.strictObject({ id: idSchema, available: z.boolean() }),
  { maxLength: MAX_AVAILABILITY_CHANGE_COUNT },
).default([]);

// Strict, because ignoring a misspelled field would leave a sold-out item on sale.
export const availabilityMessageSchema = z.strictObject({
  restaurantId: idSchema,
  acceptingOrders: z.boolean().optional(),
  items: availabilityChangesSchema,
  options: availabilityChangesSchema,
});
export type AvailabilityMessage = z.output<typeof availabilityMessageSchema>;
export type AvailabilityMessageBody = z.input<typeof availabilityMessageSchema>;
