import { DEV_PROJECT_ID } from '@/dev/ports';
import { connectAdmin } from './admin-connection';

/** The Admin SDK on the project that the app and the Functions emulator use. */
export const backend = connectAdmin(DEV_PROJECT_ID);

afterAll(backend.disconnect);
