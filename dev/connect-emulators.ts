import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseConnection } from '@/services/firebase';

import type { Ports } from './ports';

export function connectEmulators(connection: FirebaseConnection, host: string, ports: Ports): void {
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, ports.firestore);
  connectFunctionsEmulator(connection.functions, host, ports.functions);
}
