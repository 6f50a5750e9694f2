import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { logBackgroundError } from './errors';

const STALE_TIME_MS = 60_000;

/** Returns a client that refetches stale data on reconnection and on return to the foreground. */
export function createQueryClient(): QueryClient {
  // The reachability probe contacts a third-party host, and fails on networks that block it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports no network change that happened while the app was in the background.
      if (state === 'active') NetInfo.refresh().catch(logBackgroundError);
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, retry: 1 },
      // The default mode pauses an offline mutation and sends it on reconnection.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Returns a query key whose data is removed when the diner `uid` signs out. */
export function getDinerQueryKey(uid: string | null, ...segments: string[]) {
  return ['diner', uid, ...segments];
}
