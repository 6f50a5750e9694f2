import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { logBackgroundError } from '@/services/errors';
import { reconnectFirestore } from '@/services/firebase';
import type { FirebaseConnection } from '@/services/firebase';

/**
 * Reconnects Firestore when the network returns. The SDK detects that only in a browser. On a phone
 * it waits out a backoff of about a minute, and rejects every server read meanwhile.
 */
export function useFirestoreReconnection(connection: FirebaseConnection): void {
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) reconnectFirestore(connection).catch(logBackgroundError);
      }),
    [connection],
  );
}
