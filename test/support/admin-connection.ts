import './environment';

import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createAdminClients } from '@/functions/src/admin';

/** Connects the Admin SDK to the emulators. The default `projectId` is a new, empty project. */
export function connectAdmin(projectId = `demo-${randomUUID().slice(0, 18)}`) {
  const app = initializeApp(
    { projectId, serviceAccountId: `test@${projectId}.iam.gserviceaccount.com` },
    randomUUID(),
  );
  const { firestore, auth } = createAdminClients(app);

  async function disconnect() {
    await firestore.terminate();
    await deleteApp(app);
  }

  return { projectId, firestore, auth, disconnect };
}
