import type { AppConfig } from '@/services/config';
import type { FirebaseConnection } from '@/services/firebase';

/** The services and adapters that an entry point passes to the root. */
export interface AppDependencies {
  config: AppConfig;
  connection: FirebaseConnection;
  getNow(): Date;
}
