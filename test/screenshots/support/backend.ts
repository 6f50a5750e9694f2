import { DEV_PROJECT_ID } from '@/dev/ports';
import { connectAdmin } from '@/test/support/admin-connection';

/** It also runs outside Jest, so the caller of the scenarios disconnects it. */
export const backend = connectAdmin(DEV_PROJECT_ID);
