import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import type { Address } from '@/domain/schemas/address';
import { TEST_DELIVERY_ADDRESS } from './order-builders';

const HOME_ADDRESS = { ...TEST_DELIVERY_ADDRESS, label: 'Home', lat: 45.5079, lng: -122.6908 };

/** Saves an address of the diner: by default, "Home" in ZIP 97201. */
export async function saveTestAddress(
  firestore: Firestore,
  userId: string,
  { id = randomUUID(), ...overrides }: Partial<Address> = {},
): Promise<void> {
  await firestore
    .doc(`users/${userId}/addresses/${id}`)
    .create({ ...HOME_ADDRESS, ...overrides, userId });
}
