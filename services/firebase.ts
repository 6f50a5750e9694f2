import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import type { Auth, Persistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, initializeFirestore } from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { Functions } from 'firebase/functions';

/** The first parameter of every service function that uses Firebase. */
export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** `persistence` stores the session, and defaults to the device's AsyncStorage. */
export function connectFirebase(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseConnection {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, 'us-central1'),
  };
}

/** Restarts Firestore's streams without their backoff. A read that starts later waits for it. */
export async function reconnectFirestore({ firestore }: FirebaseConnection): Promise<void> {
  // The SDK runs its calls in order, so no read can run between these two.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
