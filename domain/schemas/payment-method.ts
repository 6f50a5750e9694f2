import { z } from 'zod';

import { MAX_PAYMENT_TOKEN_LENGTH } from '../limits';
import { idSchema } from './common';

export const paymentTokenSchema = z.string().min(1).max(MAX_PAYMENT_TOKEN_LENGTH);

export const cardDetailsSchema = z.object({
  /** The display name, such as "Visa". */
  brand: z.string(),
  last4: z.string().length(4),
  expMonth: z.int().min(1).max(12),
  /** Four digits. */
  expYear: z.int(),
});
export type CardDetails = z.infer<typeof cardDetailsSchema>;

export const paymentMethodSchema = cardDetailsSchema.extend({
  id: idSchema,
  gatewayToken: paymentTokenSchema,
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const addCardRequestSchema = z.object({ gatewayToken: paymentTokenSchema });
export type AddCardRequest = z.infer<typeof addCardRequestSchema>;

export const cardReferenceSchema = z.object({ paymentMethodId: idSchema });
export type CardReference = z.infer<typeof cardReferenceSchema>;
