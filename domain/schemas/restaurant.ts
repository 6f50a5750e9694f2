import { z } from 'zod';

import { centsSchema, coordinatesSchema, idSchema, makeOptional } from './common';

const localTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm, from 00:00 to 23:59');

/** `day` 0 is Sunday. An interval with `close <= open` ends on the next day. */
const hoursIntervalSchema = z.object({
  day: z.int().min(0).max(6),
  open: localTimeSchema,
  close: localTimeSchema,
});
export type HoursInterval = z.infer<typeof hoursIntervalSchema>;

export const restaurantSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  cuisines: z.array(z.string().min(1)),
  ...coordinatesSchema.shape,
  address: z.string().min(1),
  timezone: z.string().min(1),
  hours: z.array(hoursIntervalSchema),
  pickup: z.literal(true),
  curbside: z.boolean(),
  delivery: z.boolean(),
  deliveryRadiusMi: makeOptional(z.number().positive()),
  deliveryFeeCents: makeOptional(centsSchema),
  minOrderCents: centsSchema,
  prepMinutes: z.int().nonnegative(),
  taxRate: z.number().min(0).lt(1, 'must be a fraction below 1, such as 0.09 for 9%'),
  phone: z.string().min(1),
  photoUrl: makeOptional(z.string()),
  acceptingOrders: z.boolean(),
});
export type Restaurant = z.infer<typeof restaurantSchema>;
