import { collection, limit, onSnapshot, orderBy, query } from 'firebase/firestore';
import type { QuerySnapshot } from 'firebase/firestore';
import { z } from 'zod';

import { notificationSchema } from '@/domain/schemas/notification';
import type { DinerNotification } from '@/domain/schemas/notification';
import { parseQuerySnapshot } from '@/domain/snapshot';
import type { DeviceNotifications } from '@/types/device-notifications';

import { logBackgroundError } from './errors';
import type { FirebaseConnection } from './firebase';
import { listenWithRetry } from './listener';
import { getDinerStorageKey, readStoredValue, writeStoredValue } from './storage/stored-values';

const RECENT_NOTIFICATION_COUNT = 10;
const PERMISSION_STORAGE_KEY = 'notification-permission-requested';

function parseNotifications(snapshot: QuerySnapshot): DinerNotification[] {
  return parseQuerySnapshot(notificationSchema, snapshot);
}

/** Keeps the newest of each kind for each order. `notifications` is sorted newest first. */
function omitSupersededNotifications(notifications: DinerNotification[]): DinerNotification[] {
  return notifications.filter(
    ({ kind, orderId }, index) =>
      index ===
      notifications.findIndex((other) => other.kind === kind && other.orderId === orderId),
  );
}

/**
 * Reports each notification once per device, across restarts. Those that exist at the first
 * snapshot after sign-in are history, and are not reported.
 */
export function subscribeToNewNotifications(
  { firestore }: FirebaseConnection,
  uid: string,
  onNotification: (notification: DinerNotification) => void,
): () => void {
  const storageKey = getDinerStorageKey(uid, 'seen-notification-ids');
  const recentQuery = query(
    collection(firestore, 'users', uid, 'notifications'),
    orderBy('createdAt', 'desc'),
    limit(RECENT_NOTIFICATION_COUNT),
  );
  let seenIdsPromise = readStoredValue(storageKey, z.array(z.string()));

  async function reportUnseenNotifications(notifications: DinerNotification[]) {
    const ids = notifications.map(({ id }) => id);
    const previousIdsPromise = seenIdsPromise;
    seenIdsPromise = previousIdsPromise.then(() => ids);

    const seenIds = (await previousIdsPromise) ?? ids;
    omitSupersededNotifications(notifications)
      .filter(({ id }) => !seenIds.includes(id))
      .forEach(onNotification);
    await writeStoredValue(storageKey, ids);
  }

  return listenWithRetry(
    (options, observer) => onSnapshot(recentQuery, options, observer),
    parseNotifications,
    {
      onData: (notifications) =>
        void reportUnseenNotifications(notifications).catch(logBackgroundError),
    },
  );
}

/** Prompts at most once per installation. Returns whether this call prompted. */
export async function requestPermissionOnce(notifications: DeviceNotifications): Promise<boolean> {
  if (await readStoredValue(PERMISSION_STORAGE_KEY, z.boolean())) return false;
  await notifications.requestPermission();
  await writeStoredValue(PERMISSION_STORAGE_KEY, true);
  return true;
}
