import { useQuery } from '@tanstack/react-query';

import { consoleClient } from './api';

export function useKitchenOrders() {
  return useQuery({ queryKey: ['kitchenOrders'], queryFn: consoleClient.listKitchenOrders }).data;
}
