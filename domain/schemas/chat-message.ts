import { z } from 'zod';

import { dateSchema } from './common';

/** A document in `orders/{orderId}/messages`. firestore.rules validates it on creation. */
export const chatMessageSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  authorRole: z.enum(['diner', 'support']),
  text: z.string(),
  /** Server time. */
  createdAt: dateSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
