import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this function only from its React Native build, whose types it omits.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
