import { MutationCache, QueryClient } from '@tanstack/react-query';

import { createConsoleClient } from '@/dev/console/console-client';

const POLL_INTERVAL_MS = 1_000;

export const consoleClient = createConsoleClient(window.location.origin);

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: POLL_INTERVAL_MS, retry: false, networkMode: 'always' },
    // With gcTime 0, leaving a tab also removes its error toast.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
});
