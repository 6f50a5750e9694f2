import { onlineManager } from '@tanstack/react-query';

import { returnToForeground, setNetworkState } from '@/test/screens/support/device';

import { createQueryClient } from './query-client';

test('detects a reconnection that happened in the background', () => {
  setNetworkState(false);
  createQueryClient();
  setNetworkState(true);
  expect(onlineManager.isOnline()).toBe(false);

  returnToForeground();

  expect(onlineManager.isOnline()).toBe(true);
});
