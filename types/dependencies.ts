import type { QueryClient } from '@tanstack/react-query';

import type { CardTokenizer } from '@/services/card-tokenizer';
import type { AppConfig } from '@/services/config';
import type { FirebaseConnection } from '@/services/firebase';

import type { GooglePay } from './google-pay';

/** The services and adapters that an entry point passes to the root. */
export interface AppDependencies {
  config: AppConfig;
  connection: FirebaseConnection;
  queryClient: QueryClient;
  getNow(): Date;
  cardTokenizer: CardTokenizer;
  googlePay: GooglePay;
}
