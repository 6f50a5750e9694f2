import { MutationCache, QueryClient } from '@tanstack/react-query';

import { createConsoleClient } from '@/dev/console/console-client';

const POLL_INTERVAL_MS = 1_000;

export const consoleClient = createConsoleClient(window.location.origin);

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: POLL_INTERVAL_MS, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
});
