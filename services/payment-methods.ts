import { collection, getDocsFromServer } from 'firebase/firestore';

import { paymentMethodSchema } from '@/domain/schemas/payment-method';
import type { PaymentMethod } from '@/domain/schemas/payment-method';
import { parseSnapshot } from '@/domain/snapshot';

import type { FirebaseConnection } from './firebase';

/** Returns the diner's cards, with the default first. */
export async function listPaymentMethods(
  { firestore }: FirebaseConnection,
  uid: string,
): Promise<PaymentMethod[]> {
  const snapshot = await getDocsFromServer(collection(firestore, 'users', uid, 'paymentMethods'));
  return snapshot.docs
    .map((document) => parseSnapshot(paymentMethodSchema, document))
    .sort((first, second) => Number(second.isDefault) - Number(first.isDefault));
}
