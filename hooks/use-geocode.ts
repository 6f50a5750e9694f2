import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/dependencies-context';
import { callFunction } from '@/services/call-function';

export function useGeocodeAddress() {
  const { connection } = useDependencies();

  return useMutation({
    mutationFn: async (query: string) =>
      (await callFunction(connection, 'geocodeAddress', { query })).matches,
  });
}
