import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import { dateSchema, idSchema, makeOptional } from './common';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the diner completes sign-up. */
  name: z.string().max(MAX_NAME_LENGTH),
  phone: makeOptional(z.string()),
  createdAt: dateSchema,
});
export type User = z.infer<typeof userSchema>;
