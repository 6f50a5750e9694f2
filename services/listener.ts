import type { FirestoreError, SnapshotMetadata, Unsubscribe } from 'firebase/firestore';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const FIRST_SNAPSHOT_TIMEOUT_MS = 10_000;

export interface Listener<Data> {
  /** Receives only data that the server confirmed. */
  onData(data: Data): void;
  /** Called when the server is unreachable or the listener fails. The next `onData` ends it. */
  onInterrupt?(): void;
}

interface SnapshotObserver<Snapshot> {
  next(snapshot: Snapshot): void;
  error(error: FirestoreError): void;
}

/**
 * Keeps a Firestore listener running. An error ends a listener, so `subscribe` is called again
 * with exponential backoff. `subscribe` passes both of its arguments to `onSnapshot`.
 */
export function listenWithRetry<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  subscribe: (
    options: { includeMetadataChanges: true },
    observer: SnapshotObserver<Snapshot>,
  ) => Unsubscribe,
  parseData: (snapshot: Snapshot) => Data,
  { onData, onInterrupt }: Listener<Data>,
): Unsubscribe {
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasServerData = false;
  // The SDK reports no error for a listener that starts while the server is unreachable.
  const firstSnapshotTimer = setTimeout(() => onInterrupt?.(), FIRST_SNAPSHOT_TIMEOUT_MS);

  const observer: SnapshotObserver<Snapshot> = {
    next(snapshot) {
      if (snapshot.metadata.fromCache) {
        // A listener's first snapshot can come from the cache while the connection is healthy.
        if (hasServerData) onInterrupt?.();
        return;
      }
      hasServerData = true;
      clearTimeout(firstSnapshotTimer);
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      onData(parseData(snapshot));
    },
    error() {
      onInterrupt?.();
      retryTimer = setTimeout(() => (unsubscribe = startListener()), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    },
  };

  const startListener = () => subscribe({ includeMetadataChanges: true }, observer);
  let unsubscribe = startListener();

  return () => {
    clearTimeout(firstSnapshotTimer);
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
