import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/domain/limits';
import { centsSchema, makeOptional } from '@/domain/schemas/common';

/** $100,000, which keeps every product in the totals calculation a safe integer. */
export const MAX_PRICE_CENTS = 10_000_000;
const MAX_URL_LENGTH = 1_000;

/** One line of text: tabs, line breaks and no-break spaces become single spaces. */
export const textSchema = z
  .string()
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .trim()
  .normalize('NFC')
  .regex(/^\P{Cc}*$/u, 'must not contain control characters');

export const nameSchema = textSchema.min(1, 'must not be empty').max(MAX_NAME_LENGTH);

export const priceSchema = centsSchema.max(MAX_PRICE_CENTS);

export const photoUrlSchema = makeOptional(
  z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' }).max(MAX_URL_LENGTH),
);

interface EntityReference {
  id: string;
  path: PropertyKey[];
}

/** Adds an issue for each entity whose `id` an earlier entity has. */
export function reportDuplicateIds(
  context: z.RefinementCtx,
  entityType: string,
  entities: EntityReference[],
): void {
  const seenIds = new Set<string>();
  for (const { id, path } of entities) {
    if (seenIds.has(id)) {
      const message = `is a duplicate ${entityType} id`;
      context.addIssue({ code: 'custom', path: [...path, 'id'], message, input: id });
    }
    seenIds.add(id);
  }
}
