import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { DocumentData, QueryConstraint } from 'firebase/firestore';

import {
  ADDRESS_PATH,
  buildAddressDocument,
  buildMessageDocument,
  MESSAGES_PATH,
  ORDER_PATH,
  OWNER_ID,
  PROFILE_PATH,
} from './documents';
import { ACTORS, getActorId, isAllowed, setUpRulesEnvironment } from './rules-environment';
import type { Actor } from './rules-environment';

type Operation = 'get' | 'list' | 'update' | 'delete' | 'create';

interface PathCase {
  path: string;
  fields: DocumentData;
  update: DocumentData;
  /** Defaults to `fields`. */
  buildCreatedFields?(actor: Actor): DocumentData;
  listFilters?: QueryConstraint[];
  /** An actor that is absent is denied every operation. */
  allowed: Partial<Record<Actor, Operation[]>>;
}

const READ: Operation[] = ['get', 'list'];
const PUBLIC_READ = Object.fromEntries(ACTORS.map((actor) => [actor, READ]));
const SERVER_ONLY_PATHS = [
  'paymentAttempts/order-1',
  'signInCodes/challenge-1',
  'rateLimits/limit-1',
  'restaurantWebhooks/restaurant-1',
  `unlisted/${OWNER_ID}`,
  `${PROFILE_PATH}/unlisted/document-1`,
  `${ORDER_PATH}/unlisted/document-1`,
  'restaurants/restaurant-1/unlisted/document-1',
];

const PATH_CASES: PathCase[] = [
  {
    path: 'restaurants/restaurant-1',
    fields: { name: 'Basil & Lime', taxRate: 0.09 },
    update: { taxRate: 0 },
    allowed: PUBLIC_READ,
  },
  {
    path: 'restaurants/restaurant-1/menuCategories/category-1',
    fields: { items: [{ priceCents: 1000 }] },
    update: { items: [{ priceCents: 1 }] },
    allowed: PUBLIC_READ,
  },
  {
    path: PROFILE_PATH,
    fields: { name: 'Ana Ito' },
    update: { name: 'Ana Rivera' },
    allowed: { owner: ['get', 'update'] },
  },
  {
    path: ADDRESS_PATH,
    fields: buildAddressDocument(),
    update: { label: 'Work' },
    allowed: { owner: [...READ, 'update', 'delete', 'create'] },
  },
  {
    path: `${PROFILE_PATH}/paymentMethods/card-1`,
    fields: { userId: OWNER_ID, gatewayToken: 'token-1', isDefault: false },
    update: { isDefault: true },
    allowed: { owner: READ },
  },
  {
    path: `${PROFILE_PATH}/notifications/notification-1`,
    fields: { title: 'Order accepted' },
    update: { title: 'Order ready' },
    allowed: { owner: READ },
  },
  {
    path: ORDER_PATH,
    fields: { userId: OWNER_ID, status: 'accepted', totalCents: 2480 },
    update: { status: 'arrived' },
    listFilters: [where('userId', '==', OWNER_ID)],
    allowed: { owner: READ, support: READ },
  },
  {
    path: `${MESSAGES_PATH}/message-1`,
    fields: buildMessageDocument({ createdAt: new Date() }),
    update: buildMessageDocument({ text: 'Edited' }),
    buildCreatedFields: (actor) =>
      buildMessageDocument({
        authorId: getActorId(actor) ?? OWNER_ID,
        authorRole: /support/i.test(actor) ? 'support' : 'diner',
      }),
    allowed: { owner: [...READ, 'create'], support: [...READ, 'create'] },
  },
  ...SERVER_ONLY_PATHS.map((path) => ({
    path,
    fields: { userId: OWNER_ID },
    update: { role: 'support' },
    listFilters: [where('userId', '==', OWNER_ID)],
    allowed: {},
  })),
];

const { getClient, writeAsServer, deleteAsServer } = setUpRulesEnvironment();

/** Attempts every operation on the case's path with valid data. */
async function listAllowedOperations(actor: Actor, pathCase: PathCase): Promise<string[]> {
  const { path, fields, update, buildCreatedFields, listFilters = [] } = pathCase;
  const reference = doc(getClient(actor), path);
  const createDocument = () => setDoc(reference, buildCreatedFields?.(actor) ?? fields);
  await writeAsServer(path, fields);

  const results: Record<Operation, boolean> = {
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(query(reference.parent, ...listFilters))),
    update: await isAllowed(updateDoc(reference, update)),
    delete: await isAllowed(deleteDoc(reference)),
    create: await isAllowed(deleteAsServer(path).then(createDocument)),
  };
  return Object.entries(results).flatMap(([operation, allowed]) => (allowed ? [operation] : []));
}

describe.each(PATH_CASES)('$path', (pathCase) => {
  const actorCases = ACTORS.map((actor) => [actor, pathCase.allowed[actor] ?? []] as const);

  test.each(actorCases)('allows %s exactly %j', async (actor, expectedOperations) => {
    expect(await listAllowedOperations(actor, pathCase)).toEqual(expectedOperations);
  });
});

describe('queries across accounts', () => {
  test.each(ACTORS)('allows %s to list every order only with the support role', async (actor) => {
    const request = getDocs(collection(getClient(actor), 'orders'));

    expect(await isAllowed(request)).toBe(actor === 'support');
  });

  test.each(ACTORS)('allows %s to list every chat only with the support role', async (actor) => {
    const request = getDocs(collectionGroup(getClient(actor), 'messages'));

    expect(await isAllowed(request)).toBe(actor === 'support');
  });

  describe.each(['addresses', 'paymentMethods', 'notifications'])('%s group', (collectionId) => {
    test.each(ACTORS)('denies %s', async (actor) => {
      const request = getDocs(collectionGroup(getClient(actor), collectionId));

      expect(await isAllowed(request)).toBe(false);
    });
  });
});

describe('the remaining token of a deleted account', () => {
  const getOwnerReference = (path: string) => doc(getClient('owner'), path);
  const writes: [string, () => Promise<void>][] = [
    ['recreate its profile', () => setDoc(getOwnerReference(PROFILE_PATH), { name: 'Ana Ito' })],
    ['write an address', () => setDoc(getOwnerReference(ADDRESS_PATH), buildAddressDocument())],
    ['delete an address', () => deleteDoc(getOwnerReference(ADDRESS_PATH))],
    [
      'post a message',
      () => setDoc(getOwnerReference(`${MESSAGES_PATH}/message-2`), buildMessageDocument()),
    ],
  ];

  test.each(writes)('cannot %s', async (_description, sendWrite) => {
    await deleteAsServer(PROFILE_PATH);

    expect(await isAllowed(sendWrite())).toBe(false);
  });
});
