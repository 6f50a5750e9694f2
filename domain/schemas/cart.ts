import { z } from 'zod';

import {
  MAX_LINE_OPTION_COUNT,
  MAX_LINE_QUANTITY,
  MAX_NOTE_LENGTH,
  MAX_TIP_CENTS,
} from '../limits';
import { makeBoundedArray } from './bounded-array';
import { centsSchema, idSchema } from './common';

export const fulfillmentModeSchema = z.enum(['pickup', 'curbside', 'delivery']);
export type FulfillmentMode = z.infer<typeof fulfillmentModeSchema>;

export const cartLineSchema = z.object({
  itemId: idSchema,
  optionIds: makeBoundedArray(idSchema, { maxLength: MAX_LINE_OPTION_COUNT }),
  qty: z.int().min(1).max(MAX_LINE_QUANTITY),
  note: z.string().max(MAX_NOTE_LENGTH),
  unitCents: centsSchema,
});
export type CartLine = z.infer<typeof cartLineSchema>;

/** A line with copies of its names, so that it stays readable after the menu changes. */
export const namedCartLineSchema = cartLineSchema.extend({
  itemName: z.string(),
  /** In the same order as `optionIds`. */
  optionNames: z.array(z.string()),
});
export type NamedCartLine = z.infer<typeof namedCartLineSchema>;

export const TIP_PERCENTS = [0, 10, 15, 20] as const;

export const tipSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('percent'), percent: z.literal(TIP_PERCENTS) }),
  z.object({ kind: z.literal('custom'), amountCents: centsSchema.max(MAX_TIP_CENTS) }),
]);
export type Tip = z.infer<typeof tipSchema>;

export const totalsSchema = z.object({
  subtotalCents: centsSchema,
  taxCents: centsSchema,
  tipCents: centsSchema,
  deliveryFeeCents: centsSchema,
  totalCents: centsSchema,
});
export type Totals = z.infer<typeof totalsSchema>;
