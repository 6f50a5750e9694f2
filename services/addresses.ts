import { collection, doc, getDocsFromServer } from 'firebase/firestore';

import { addressSchema } from '@/domain/schemas/address';
import type { Address } from '@/domain/schemas/address';
import { parseQuerySnapshot } from '@/domain/snapshot';

import type { FirebaseConnection } from './firebase';
import { runOnlineWrite } from './online-write';

function getAddressCollection({ firestore }: FirebaseConnection, uid: string) {
  return collection(firestore, 'users', uid, 'addresses');
}

export async function fetchAddresses(
  connection: FirebaseConnection,
  uid: string,
): Promise<Address[]> {
  const snapshot = await getDocsFromServer(getAddressCollection(connection, uid));
  return parseQuerySnapshot(addressSchema, snapshot);
}

/** Creates or replaces the document with `address.id`. */
export function saveAddress(connection: FirebaseConnection, uid: string, address: Address) {
  const reference = doc(getAddressCollection(connection, uid), address.id);
  return runOnlineWrite(connection, (transaction) =>
    transaction.set(reference, { ...address, userId: uid }),
  );
}

export function deleteAddress(connection: FirebaseConnection, uid: string, addressId: string) {
  const reference = doc(getAddressCollection(connection, uid), addressId);
  return runOnlineWrite(connection, (transaction) => transaction.delete(reference));
}
