import { Router } from 'express';
import { z } from 'zod';

import type { SmtpServer } from '@/dev/backend/smtp-server';
import { notificationSchema } from '@/domain/schemas/notification';
import type { PushMessage } from '@/functions/src/messaging/push-sender';

export interface RecordedPush extends PushMessage {
  /** ISO 8601. */
  receivedAt: string;
}

const emailQuerySchema = z.object({ to: z.string().optional() });
const pushMessageSchema = notificationSchema
  .omit({ createdAt: true })
  .extend({ userId: z.string() });

export function createMessageRouter(smtpServer: SmtpServer): Router {
  const pushes: RecordedPush[] = [];

  return Router()
    .get('/emails', ({ query }, response) =>
      response.json(smtpServer.listEmails(emailQuerySchema.parse(query).to)),
    )
    .get('/pushes', ({ query: { userId } }, response) =>
      response.json(pushes.filter((push) => !userId || push.userId === userId)),
    )
    .post('/pushes', ({ body }, response) => {
      pushes.push({ ...pushMessageSchema.parse(body), receivedAt: new Date().toISOString() });
      response.json({});
    });
}
