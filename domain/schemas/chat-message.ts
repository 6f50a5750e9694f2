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

/** A message on the diner's device that the chat's listener has not delivered yet. */
export interface OutgoingMessage extends Pick<ChatMessage, 'id' | 'text'> {
  status: 'sending' | 'sent' | 'failed';
}
