import { serverTimestamp } from 'firebase/firestore';
import type { DocumentData } from 'firebase/firestore';

export const OWNER_ID = 'owner';
export const PROFILE_PATH = `users/${OWNER_ID}`;
export const ADDRESS_PATH = `${PROFILE_PATH}/addresses/address-1`;
export const ORDER_PATH = 'orders/order-1';
export const MESSAGES_PATH = `${ORDER_PATH}/messages`;

function omitUndefinedFields(fields: DocumentData): DocumentData {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** Returns a valid address document. An `undefined` override removes that field. */
export function buildAddressDocument(overrides: DocumentData = {}): DocumentData {
  return omitUndefinedFields({
    userId: OWNER_ID,
    label: 'Home',
    line1: '910 SW Park Ave',
    city: 'Portland',
    state: 'OR',
    zip: '97205',
    lat: 45.52,
    lng: -122.68,
    ...overrides,
  });
}

/** Returns a valid message from the order's owner. An `undefined` override removes that field. */
export function buildMessageDocument(overrides: DocumentData = {}): DocumentData {
  return omitUndefinedFields({
    authorId: OWNER_ID,
    authorRole: 'diner',
    text: 'Where is my order?',
    createdAt: serverTimestamp(),
    ...overrides,
  });
}
