import { addDays } from 'date-fns/addDays';
import type { Firestore } from 'firebase-admin/firestore';
import { FieldValue } from 'firebase-admin/firestore';

import type { DinerNotification } from '@/domain/schemas/notification';

const RETENTION_DAYS = 30;

export interface PushMessage extends Omit<DinerNotification, 'createdAt'> {
  userId: string;
}

export interface PushSender {
  /** Delivers `message` once per `message.id`, so a retry is safe. */
  sendPush(message: PushMessage): Promise<void>;
}

/** Returns a sender that writes to `users/{userId}/notifications`, unless the user is deleted. */
export function createPushSender(firestore: Firestore, getNow: () => Date): PushSender {
  return {
    async sendPush({ id, userId, ...content }) {
      const userReference = firestore.doc(`users/${userId}`);
      const notificationReference = userReference.collection('notifications').doc(id);

      await firestore.runTransaction(async (transaction) => {
        const [user, notification] = await transaction.getAll(userReference, notificationReference);
        if (!user?.exists || notification?.exists) return;
        transaction.create(notificationReference, {
          ...content,
          createdAt: FieldValue.serverTimestamp(),
          expiresAt: addDays(getNow(), RETENTION_DAYS),
        });
      });
    },
  };
}
