import type { Persistence } from 'firebase/auth';

import { createCardTokenizer } from './card-tokenizer';
import type { AppConfig } from './config';
import { connectFirebase } from './firebase';
import { createQueryClient } from './query-client';

/** Returns the dependencies that differ between entry points only by `config`. */
export function createServices(config: AppConfig, persistence?: Persistence) {
  return {
    config,
    connection: connectFirebase(config.firebase, persistence),
    queryClient: createQueryClient(),
    cardTokenizer: createCardTokenizer(config.gatewayUrl),
    getNow: () => new Date(),
    positionTimeoutMs: 6_000,
  };
}
