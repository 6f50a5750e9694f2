import { hashKey, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** A connection can fail while the device reports that it is online, so errors are polled. */
const ERROR_REFETCH_INTERVAL_MS = 10_000;

/** Runs a query, and provides the result of `readSavedData` until a fetch succeeds. */
export function useSavedQuery<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
  readSavedData: () => Promise<Data | undefined>,
) {
  const queryClient = useQueryClient();
  const queryKey: QueryKey = options.queryKey;
  const queryHash = hashKey(queryKey);

  const restoreSavedData = useEffectEvent(async () => {
    const hasData = () => queryClient.getQueryData(queryKey) !== undefined;
    if (hasData()) return;

    const savedData = await readSavedData();
    // `updatedAt: 0` keeps the saved data stale, whatever its age.
    if (!hasData()) queryClient.setQueryData(queryKey, savedData, { updatedAt: 0 });
  });
  useEffect(() => void restoreSavedData(), [queryHash]);

  return useQuery({
    ...options,
    refetchInterval: ({ state }) => state.status === 'error' && ERROR_REFETCH_INTERVAL_MS,
  });
}
