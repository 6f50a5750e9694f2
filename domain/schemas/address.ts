import { z } from 'zod';

import { MAX_ADDRESS_FIELD_LENGTH } from '../limits';
import { coordinatesSchema, idSchema, makeOptional, phoneSchema } from './common';

const addressFieldSchema = z.string().min(1).max(MAX_ADDRESS_FIELD_LENGTH);

/** The fields that an order copies. `line2` is the apartment, suite or floor. */
export const deliveryAddressSchema = z.object({
  line1: addressFieldSchema,
  line2: makeOptional(addressFieldSchema),
  city: addressFieldSchema,
  state: z.string().regex(/^[A-Z]{2}$/),
  zip: z.string().regex(/^\d{5}$/),
  phone: makeOptional(phoneSchema),
});
export type DeliveryAddress = z.infer<typeof deliveryAddressSchema>;

export const addressSchema = deliveryAddressSchema.extend({
  id: idSchema,
  label: addressFieldSchema,
  ...coordinatesSchema.shape,
});
export type Address = z.infer<typeof addressSchema>;
