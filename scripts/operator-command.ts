import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import type { App } from 'firebase-admin/app';

/**
 * Connects to the project in `GCLOUD_PROJECT` with Application Default Credentials, or to the
 * emulators when `FIRESTORE_EMULATOR_HOST` and `FIREBASE_AUTH_EMULATOR_HOST` are set.
 */
export function connectToProject(): App {
  const projectId = process.env.GCLOUD_PROJECT ?? process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) {
    throw new Error('GCLOUD_PROJECT must be set to the Firebase project id');
  }
  // An operator's workstation has no metadata server, and the probe for one delays every command.
  process.env.METADATA_SERVER_DETECTION ??= 'none';
  return initializeApp({ projectId });
}

/** Prints the text that `execute` returns, or prints its error message and sets exit code 1. */
export async function runOperatorCommand(execute: () => Promise<string>): Promise<void> {
  try {
    console.log(await execute());
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    await Promise.all(getApps().map(deleteApp));
  }
}
