import { addDoc, collection, deleteField, doc, setDoc, updateDoc } from 'firebase/firestore';
import type { DocumentData } from 'firebase/firestore';

import {
  MAX_ADDRESS_FIELD_LENGTH,
  MAX_CHAT_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
} from '@/domain/limits';

import {
  ADDRESS_PATH,
  buildAddressDocument,
  buildMessageDocument,
  MESSAGES_PATH,
  OWNER_ID,
  PROFILE_PATH,
} from './documents';
import { AGENT_ID, isAllowed, OTHER_DINER_ID, setUpRulesEnvironment } from './rules-environment';
import type { Actor } from './rules-environment';

type FieldCase = [description: string, fields: DocumentData];

const { getClient, writeAsServer, deleteAsServer } = setUpRulesEnvironment();

function buildInvalidTextCases(field: string, maxLength: number): FieldCase[] {
  return [
    [`an empty ${field}`, { [field]: '' }],
    [`a blank ${field}`, { [field]: ' \n ' }],
    [`an oversized ${field}`, { [field]: 'a'.repeat(maxLength + 1) }],
    [`a numeric ${field}`, { [field]: 42 }],
    [`a list as ${field}`, { [field]: ['a'] }],
    [`a null ${field}`, { [field]: null }],
  ];
}

function buildMissingFieldCases(validFields: DocumentData): FieldCase[] {
  return Object.keys(validFields).map((field) => [`a missing ${field}`, { [field]: undefined }]);
}

const INVALID_PHONE_CASES: FieldCase[] = [
  ['a phone that is not E.164', { phone: '(503) 555-0142' }],
  ['an oversized phone', { phone: `+1${'5'.repeat(1000)}` }],
  ['a numeric phone', { phone: 15035550142 }],
];

describe('profile update', () => {
  const updateProfile = (fields: DocumentData) =>
    updateDoc(doc(getClient('owner'), PROFILE_PATH), fields);

  test.each<FieldCase>([
    ['a name and a phone', { name: 'Ana Rivera', phone: '+15035550142' }],
    ['a name in any script', { name: '李 Zoë 🌮' }],
    ['a name of the maximum length', { name: '李'.repeat(MAX_NAME_LENGTH) }],
  ])('accepts %s', async (_description, fields) => {
    expect(await isAllowed(updateProfile(fields))).toBe(true);
  });

  test('accepts the removal of the phone', async () => {
    await writeAsServer(PROFILE_PATH, { name: 'Ana Ito', phone: '+15035550142' });

    expect(await isAllowed(updateProfile({ phone: deleteField() }))).toBe(true);
  });

  test.each<FieldCase>([
    ['a role', { role: 'support' }],
    ['a role beside a valid name', { name: 'Ana Rivera', role: 'support' }],
    ['a new email', { email: 'other@example.com' }],
    ['a new createdAt', { createdAt: new Date(0) }],
    ['the removal of email', { email: deleteField() }],
    ['the removal of name', { name: deleteField() }],
    ...buildInvalidTextCases('name', MAX_NAME_LENGTH),
    ...INVALID_PHONE_CASES,
  ])('denies %s', async (_description, fields) => {
    expect(await isAllowed(updateProfile(fields))).toBe(false);
  });
});

describe.each([
  ['address create', () => deleteAsServer(ADDRESS_PATH)],
  ['address update', () => writeAsServer(ADDRESS_PATH, buildAddressDocument())],
])('%s', (_title, prepareDocument) => {
  const writeAddress = (fields: DocumentData) =>
    setDoc(doc(getClient('owner'), ADDRESS_PATH), buildAddressDocument(fields));

  beforeEach(prepareDocument);

  test.each<FieldCase>([
    ['the required fields alone', {}],
    ['an id that equals the document id', { id: 'address-1' }],
    ['an apartment and a phone', { line2: 'Apt 4B', phone: '+15035550142' }],
    ['integer coordinates', { lat: 45, lng: -122 }],
    ['a line1 of the maximum length', { line1: 'a'.repeat(MAX_ADDRESS_FIELD_LENGTH) }],
  ])('accepts %s', async (_description, fields) => {
    expect(await isAllowed(writeAddress(fields))).toBe(true);
  });

  test.each<FieldCase>([
    ['an extra field', { isInRange: true }],
    ['the userId of another diner', { userId: OTHER_DINER_ID }],
    ['an id that differs from the document id', { id: 'address-2' }],
    ['a state name', { state: 'Oregon' }],
    ['a lowercase state', { state: 'or' }],
    ['a four-digit zip', { zip: '9720' }],
    ['a ZIP+4', { zip: '97205-1234' }],
    ['a numeric zip', { zip: 97205 }],
    ['a string lat', { lat: '45.52' }],
    ['a lat of NaN', { lat: NaN }],
    ['a lat above 90', { lat: 90.1 }],
    ['a lng below -180', { lng: -180.1 }],
    ...buildMissingFieldCases(buildAddressDocument()),
    ...['label', 'line1', 'line2', 'city'].flatMap((field) =>
      buildInvalidTextCases(field, MAX_ADDRESS_FIELD_LENGTH),
    ),
    ...INVALID_PHONE_CASES,
  ])('denies %s', async (_description, fields) => {
    expect(await isAllowed(writeAddress(fields))).toBe(false);
  });
});

describe('message create', () => {
  const AGENT_FIELDS = { authorId: AGENT_ID, authorRole: 'support' };
  const postMessage = (actor: Actor, fields: DocumentData, path = MESSAGES_PATH) =>
    addDoc(collection(getClient(actor), path), buildMessageDocument(fields));

  describe.each<[Actor, DocumentData]>([
    ['owner', {}],
    ['support', AGENT_FIELDS],
  ])('by %s', (actor, authorFields) => {
    test.each<FieldCase>([
      ['several lines with emoji', { text: 'No peanuts 🥜\nThanks' }],
      ['a text of the maximum length', { text: '李'.repeat(MAX_CHAT_MESSAGE_LENGTH) }],
    ])('accepts %s', async (_description, fields) => {
      expect(await isAllowed(postMessage(actor, { ...authorFields, ...fields }))).toBe(true);
    });

    test.each<FieldCase>([
      ['an extra field', { isRead: true }],
      ['a createdAt from the client clock', { createdAt: new Date(0) }],
      ['the authorId of another account', { authorId: OTHER_DINER_ID }],
      ['an unknown authorRole', { authorRole: 'restaurant' }],
      ...buildMissingFieldCases(buildMessageDocument()),
      ...buildInvalidTextCases('text', MAX_CHAT_MESSAGE_LENGTH),
    ])('denies %s', async (_description, fields) => {
      expect(await isAllowed(postMessage(actor, { ...authorFields, ...fields }))).toBe(false);
    });
  });

  test('denies a diner who posts as support', async () => {
    expect(await isAllowed(postMessage('owner', { authorRole: 'support' }))).toBe(false);
  });

  test.each([AGENT_ID, OWNER_ID])('denies an agent who posts as diner %s', async (authorId) => {
    expect(await isAllowed(postMessage('support', { authorId, authorRole: 'diner' }))).toBe(false);
  });

  test('denies a reply to an order that does not exist', async () => {
    const request = postMessage('support', AGENT_FIELDS, 'orders/missing/messages');

    expect(await isAllowed(request)).toBe(false);
  });
});
