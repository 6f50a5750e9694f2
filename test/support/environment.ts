import { getPorts } from '@/dev/ports';

// Imported for this side effect: the Admin SDK selects the emulators by these variables.
const ports = getPorts();
process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';
