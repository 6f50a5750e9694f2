import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import type { DocumentData, FirestoreError } from 'firebase/firestore';

import { connectAdmin } from '@/test/support/admin-connection';

import { ORDER_PATH, OWNER_ID } from './documents';

export const AGENT_ID = 'agent';
export const OTHER_DINER_ID = 'other-diner';

/** The unverified account has the owner's uid, so `email_verified` is the only difference. */
const ID_TOKENS = {
  guest: undefined,
  unverified: { uid: OWNER_ID, claims: { email_verified: false } },
  owner: { uid: OWNER_ID, claims: { email_verified: true } },
  otherDiner: { uid: OTHER_DINER_ID, claims: { email_verified: true } },
  support: { uid: AGENT_ID, claims: { email_verified: true, role: 'support' } },
  unverifiedSupport: { uid: AGENT_ID, claims: { email_verified: false, role: 'support' } },
  deletedSupport: { uid: 'deleted-agent', claims: { email_verified: true, role: 'support' } },
};

export type Actor = keyof typeof ID_TOKENS;
export const ACTORS = Object.keys(ID_TOKENS) as Actor[];

export function getActorId(actor: Actor): string | undefined {
  return ID_TOKENS[actor]?.uid;
}

/** Resolves to whether the rules allowed `request`, and rejects on any other failure. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Loads firestore.rules into a new emulator project. Before each test, it restores the profiles
 * of the three accounts and the owner's order.
 */
export function setUpRulesEnvironment() {
  const admin = connectAdmin();
  const contexts = new Map<Actor, ReturnType<typeof createContext>>();
  let environment: RulesTestEnvironment;

  function createContext(actor: Actor) {
    const token = ID_TOKENS[actor];
    return token
      ? environment.authenticatedContext(token.uid, token.claims)
      : environment.unauthenticatedContext();
  }

  function getClient(actor: Actor) {
    const context = contexts.get(actor) ?? createContext(actor);
    contexts.set(actor, context);
    return context.firestore();
  }

  async function writeAsServer(path: string, fields: DocumentData) {
    await admin.firestore.doc(path).set(fields);
  }

  async function deleteAsServer(path: string) {
    await admin.firestore.doc(path).delete();
  }

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('silent');
    const rules = readFileSync(join(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: admin.projectId,
      firestore: { rules },
    });
  });

  beforeEach(async () => {
    const profileWrites = [OWNER_ID, OTHER_DINER_ID, AGENT_ID].map((uid) =>
      writeAsServer(`users/${uid}`, { email: `${uid}@example.com`, name: 'Ana Ito' }),
    );
    await Promise.all([...profileWrites, writeAsServer(ORDER_PATH, { userId: OWNER_ID })]);
  });

  afterAll(() => Promise.all([environment.cleanup(), admin.disconnect()]));

  return { getClient, writeAsServer, deleteAsServer };
}
