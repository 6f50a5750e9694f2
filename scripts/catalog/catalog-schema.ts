import { z } from 'zod';

import { parsePhone } from '@/domain/phone';
import { makeOptional } from '@/domain/schemas/common';
import { restaurantSchema } from '@/domain/schemas/restaurant';

import {
  nameSchema,
  photoUrlSchema,
  priceSchema,
  reportDuplicateIds,
  textSchema,
} from './field-schemas';
import { menuSchema } from './menu-schema';

const MAX_CUISINE_COUNT = 10;
const MAX_ADDRESS_LENGTH = 200;
const MAX_HOURS_INTERVAL_COUNT = 42;
const MAX_PREP_MINUTES = 24 * 60;
const TAX_RATE_DECIMAL_COUNT = 6;

/** Rejects abbreviations such as "EST", which `Intl` accepts but which ignore daylight saving. */
function isIanaTimezone(timezone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone: timezone });
    return timezone.includes('/') || timezone === 'UTC';
  } catch {
    return false;
  }
}

const catalogRestaurantSchema = z
  .strictObject({
    ...restaurantSchema.shape,
    name: nameSchema,
    cuisines: z.array(nameSchema).min(1, 'must have at least one cuisine').max(MAX_CUISINE_COUNT),
    address: textSchema.min(1, 'must not be empty').max(MAX_ADDRESS_LENGTH),
    timezone: textSchema.refine(
      isIanaTimezone,
      'must be an IANA zone name, such as "America/Los_Angeles"',
    ),
    hours: restaurantSchema.shape.hours.max(MAX_HOURS_INTERVAL_COUNT),
    pickup: restaurantSchema.shape.pickup.default(true),
    curbside: z.boolean().default(false),
    delivery: z.boolean().default(false),
    deliveryFeeCents: makeOptional(priceSchema),
    minOrderCents: priceSchema.default(0),
    prepMinutes: restaurantSchema.shape.prepMinutes.max(MAX_PREP_MINUTES),
    taxRate: restaurantSchema.shape.taxRate.refine(
      (taxRate) => Number(taxRate.toFixed(TAX_RATE_DECIMAL_COUNT)) === taxRate,
      `must have at most ${TAX_RATE_DECIMAL_COUNT} decimals`,
    ),
    phone: textSchema
      .refine(parsePhone, 'must be a US phone number with its area code')
      .overwrite((phone) => parsePhone(phone) ?? phone),
    photoUrl: photoUrlSchema,
    acceptingOrders: z.boolean().optional(),
    menu: menuSchema,
  })
  .superRefine(({ delivery, deliveryRadiusMi }, context) => {
    if (delivery && deliveryRadiusMi === undefined) {
      const message = 'requires deliveryRadiusMi';
      context.addIssue({ code: 'custom', path: ['delivery'], message, input: delivery });
    }
  });

export const catalogSchema = z.strictObject({
  restaurants: z
    .array(catalogRestaurantSchema)
    .min(1, 'must have at least one restaurant')
    .superRefine((restaurants, context) => {
      const references = restaurants.map(({ id }, index) => ({ id, path: [index] }));
      reportDuplicateIds(context, 'restaurant', references);
    }),
});

/** The JSON format of a catalog file. */
export type CatalogInput = z.input<typeof catalogSchema>;
export type Catalog = z.output<typeof catalogSchema>;
export type CatalogRestaurant = Catalog['restaurants'][number];
