import { z } from 'zod';

import { dateSchema, idSchema } from './common';

/** A document of `users/{uid}/notifications`, which the app presents on the device. */
export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(['order_status', 'support_reply']),
  orderId: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: dateSchema,
});
export type DinerNotification = z.infer<typeof notificationSchema>;
