import type { Firestore } from 'firebase-admin/firestore';

import { deliveryAddressSchema } from '@/domain/schemas/address';
import { menuCategorySchema } from '@/domain/schemas/menu';
import type { PlaceOrderRequest } from '@/domain/schemas/order-request';
import { paymentMethodSchema } from '@/domain/schemas/payment-method';
import { restaurantSchema } from '@/domain/schemas/restaurant';
import { parseQuerySnapshot } from '@/domain/snapshot';

import { parseOptionalSnapshot } from '../optional-snapshot';

/** Reads the menu and the other documents that the request refers to, in two parallel calls. */
export async function readOrderRecords(
  firestore: Firestore,
  userId: string,
  { restaurantId, mode, addressId, payment }: PlaceOrderRequest,
) {
  const restaurantPath = `restaurants/${restaurantId}`;
  const addressPath = mode === 'delivery' && addressId && `users/${userId}/addresses/${addressId}`;
  const cardPath =
    payment.method === 'card' && `users/${userId}/paymentMethods/${payment.paymentMethodId}`;
  const paths = [restaurantPath, addressPath, cardPath];

  const [snapshots, menu] = await Promise.all([
    firestore.getAll(...paths.flatMap((path) => (path ? firestore.doc(path) : []))),
    firestore.collection(`${restaurantPath}/menuCategories`).get(),
  ]);
  const [restaurant, address, card] = paths.map((path) =>
    snapshots.find(({ ref }) => ref.path === path),
  );

  return {
    restaurant: parseOptionalSnapshot(restaurantSchema, restaurant),
    menu: parseQuerySnapshot(menuCategorySchema, menu),
    deliveryAddress: parseOptionalSnapshot(deliveryAddressSchema, address),
    card: parseOptionalSnapshot(paymentMethodSchema, card),
  };
}

export type OrderRecords = Awaited<ReturnType<typeof readOrderRecords>>;
