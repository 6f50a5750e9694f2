import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { dateSchema } from '@/domain/schemas/common';
import { orderSchema } from '@/domain/schemas/order';

import { parseOptionalSnapshot } from '../optional-snapshot';
import { pendingOperationSchema } from './operation-queue';

/** An order document, including the fields that only the server reads. */
export const storedOrderSchema = orderSchema.extend({
  pendingOperations: z.array(pendingOperationSchema).default([]),
  /** The `sentAt` of the last applied status message. */
  lastMessageSentAt: dateSchema.optional(),
});
export type StoredOrder = z.infer<typeof storedOrderSchema>;

export function getOrderReference(firestore: Firestore, orderId: string) {
  return firestore.doc(`orders/${orderId}`);
}

export function parseOrder(snapshot: DocumentSnapshot | undefined): StoredOrder | undefined {
  return parseOptionalSnapshot(storedOrderSchema, snapshot);
}
