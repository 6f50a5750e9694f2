import { z } from 'zod';

import { centsSchema, idSchema, makeOptional } from './common';

const menuOptionSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  priceDeltaCents: z.int(),
  available: z.boolean(),
});
export type MenuOption = z.infer<typeof menuOptionSchema>;

const optionGroupSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  minPick: z.int().nonnegative(),
  maxPick: z.int().positive(),
  options: z.array(menuOptionSchema),
});
export type OptionGroup = z.infer<typeof optionGroupSchema>;

const menuItemSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  description: z.string(),
  priceCents: centsSchema,
  photoUrl: makeOptional(z.string()),
  available: z.boolean(),
  optionGroups: z.array(optionGroupSchema),
});
export type MenuItem = z.infer<typeof menuItemSchema>;

/** One Firestore document. Its path and the embedding identify each entity's parent. */
export const menuCategorySchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  sort: z.int(),
  items: z.array(menuItemSchema),
});
export type MenuCategory = z.infer<typeof menuCategorySchema>;
