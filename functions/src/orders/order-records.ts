import type { Firestore } from 'firebase-admin/firestore';

import { deliveryAddressSchema } from '@/domain/schemas/address';
import { menuCategorySchema } from '@/domain/schemas/menu';
import type { PlaceOrderRequest } from '@/domain/schemas/order-request';
import { paymentMethodSchema } from '@/domain/schemas/payment-method';
import { restaurantSchema } from '@/domain/schemas/restaurant';
import { parseSnapshot } from '@/domain/snapshot';

import { parseOptionalSnapshot } from '../optional-snapshot';

/** Reads, in parallel, the documents that `request` refers to. */
export async function readOrderRecords(
  firestore: Firestore,
  userId: string,
  { restaurantId, mode, addressId, payment }: PlaceOrderRequest,
) {
  const [restaurant, menu, address, card] = await Promise.all([
    firestore.doc(`restaurants/${restaurantId}`).get(),
    firestore.collection(`restaurants/${restaurantId}/menuCategories`).get(),
    mode === 'delivery' && addressId
      ? firestore.doc(`users/${userId}/addresses/${addressId}`).get()
      : undefined,
    payment.method === 'card'
      ? firestore.doc(`users/${userId}/paymentMethods/${payment.paymentMethodId}`).get()
      : undefined,
  ]);

  return {
    restaurant: parseOptionalSnapshot(restaurantSchema, restaurant),
    menu: menu.docs.map((category) => parseSnapshot(menuCategorySchema, category)),
    deliveryAddress: parseOptionalSnapshot(deliveryAddressSchema, address),
    card: parseOptionalSnapshot(paymentMethodSchema, card),
  };
}

export type OrderRecords = Awaited<ReturnType<typeof readOrderRecords>>;
