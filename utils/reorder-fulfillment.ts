import type { Address } from '@/domain/schemas/address';
import type { FulfillmentMode } from '@/domain/schemas/cart';
import type { Order } from '@/domain/schemas/order';
import type { Restaurant } from '@/domain/schemas/restaurant';

export interface ReorderFulfillment {
  mode: FulfillmentMode;
  addressId?: string;
  /** Tells the diner how this differs from the past order. */
  notice?: string;
}

/** Returns the mode and address of `order`, as far as `restaurant` and `addresses` still have them. */
export function matchFulfillment(
  order: Order,
  restaurant: Restaurant,
  addresses: Address[],
): ReorderFulfillment {
  const { mode, addressId, deliveryAddress } = order;
  if (!restaurant[mode]) {
    return {
      mode: 'pickup',
      notice: `${restaurant.name} no longer offers ${mode}. This order is for pickup.`,
    };
  }
  if (!deliveryAddress) return { mode };

  const address = addresses.find(({ id }) => id === addressId);
  const isUnchanged =
    address?.line1 === deliveryAddress.line1 && address.zip === deliveryAddress.zip;
  return {
    mode,
    addressId: address?.id,
    notice: isUnchanged
      ? undefined
      : `${deliveryAddress.line1} is no longer saved. Check the delivery address.`,
  };
}
