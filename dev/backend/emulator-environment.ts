import type { Ports } from '@/dev/ports';
import { LOOPBACK_HOST } from '@/dev/urls';

/** Sets the variables by which the Admin SDK uses the emulators and no cloud endpoint. */
export function selectEmulators(ports: Ports): void {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
}
