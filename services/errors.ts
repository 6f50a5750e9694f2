import { FirebaseError } from 'firebase/app';

/** Returns a Firebase error's code, such as `auth/invalid-credential` or `permission-denied`. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof FirebaseError ? error.code : undefined;
}

/** Logs the failure of background work that no screen waits for. */
export function logBackgroundError(error: unknown): void {
  console.warn('Background operation failed', error);
}
