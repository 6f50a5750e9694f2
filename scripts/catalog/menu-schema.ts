import { z } from 'zod';

import { idSchema } from '@/domain/schemas/common';

import {
  MAX_PRICE_CENTS,
  nameSchema,
  photoUrlSchema,
  priceSchema,
  reportDuplicateIds,
  textSchema,
} from './field-schemas';

/** Measured as JSON, with a margin for Firestore's own encoding: a document holds 1 MiB. */
const MAX_CATEGORY_BYTES = 600_000;
/** Measured as JSON. A menu is written in one commit, which holds 10 MiB. */
const MAX_MENU_BYTES = 4_000_000;

const getJsonByteCount = (value: unknown) => Buffer.byteLength(JSON.stringify(value));

const optionSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  priceDeltaCents: z.int().min(-MAX_PRICE_CENTS).max(MAX_PRICE_CENTS).default(0),
  available: z.boolean().optional(),
});

const optionGroupSchema = z
  .strictObject({
    id: idSchema,
    name: nameSchema,
    minPick: z.int().nonnegative(),
    maxPick: z.int().positive(),
    options: z.array(optionSchema).min(1, 'must have at least one option'),
  })
  .superRefine(({ minPick, maxPick, options }, context) => {
    if (minPick > Math.min(maxPick, options.length)) {
      const message = `must not exceed maxPick (${maxPick}) or the option count (${options.length})`;
      context.addIssue({ code: 'custom', path: ['minPick'], message, input: minPick });
    }
  });

/** Returns the price deltas of the cheapest selection, sold-out options included. */
function listCheapestDeltaCents({ minPick, maxPick, options }: z.output<typeof optionGroupSchema>) {
  return options
    .map((option) => option.priceDeltaCents)
    .sort((first, second) => first - second)
    .slice(0, maxPick)
    .filter((deltaCents, index) => index < minPick || deltaCents < 0);
}

const itemSchema = z
  .strictObject({
    id: idSchema,
    name: nameSchema,
    description: textSchema.default(''),
    priceCents: priceSchema,
    photoUrl: photoUrlSchema,
    available: z.boolean().optional(),
    optionGroups: z.array(optionGroupSchema).default([]),
  })
  .superRefine(({ priceCents, optionGroups }, context) => {
    const lowestUnitCents = optionGroups
      .flatMap(listCheapestDeltaCents)
      .reduce((sumCents, deltaCents) => sumCents + deltaCents, priceCents);
    if (priceCents >= 0 && lowestUnitCents < 0) {
      const message = `must cover the negative option prices, which bring it to ${lowestUnitCents}`;
      context.addIssue({ code: 'custom', path: ['priceCents'], message, input: priceCents });
    }
  });

const categorySchema = z
  .strictObject({
    id: idSchema,
    name: nameSchema,
    sort: z.int().optional(),
    items: z.array(itemSchema),
  })
  .superRefine((category, context) => {
    const byteCount = getJsonByteCount(category);
    if (byteCount > MAX_CATEGORY_BYTES) {
      const message = `category "${category.name}" is too large for one document: split it into categories of at most ${MAX_CATEGORY_BYTES} bytes`;
      context.addIssue({ code: 'custom', path: ['items'], message, input: byteCount });
    }
  });

const attachPaths = <Entity>(entities: Entity[], parentPath: PropertyKey[]) =>
  entities.map((entity, index) => ({ ...entity, path: [...parentPath, index] }));

export const menuSchema = z.array(categorySchema).superRefine((menu, context) => {
  const categories = attachPaths(menu, []);
  const items = categories.flatMap(({ items, path }) => attachPaths(items, [...path, 'items']));
  const groups = items.flatMap(({ optionGroups, path }) =>
    attachPaths(optionGroups, [...path, 'optionGroups']),
  );
  const options = groups.flatMap(({ options, path }) => attachPaths(options, [...path, 'options']));
  reportDuplicateIds(context, 'category', categories);
  reportDuplicateIds(context, 'item', items);
  reportDuplicateIds(context, 'option group', groups);
  reportDuplicateIds(context, 'option', options);

  const byteCount = getJsonByteCount(menu);
  if (byteCount > MAX_MENU_BYTES) {
    const message = `is too large for one commit: the limit is ${MAX_MENU_BYTES} bytes`;
    context.addIssue({ code: 'custom', message, input: byteCount });
  }
});
