import { calculateDistanceMi, isWithinDeliveryRange } from '@/domain/distance';
import type { Address } from '@/domain/schemas/address';
import type { FulfillmentMode } from '@/domain/schemas/cart';
import type { Restaurant } from '@/domain/schemas/restaurant';

import { formatDistance, formatMoney } from './format-number';

/** Returns the prep time, the delivery fee, or why `mode` cannot be selected. */
export function formatModeDetail(
  { prepMinutes, deliveryFeeCents }: Restaurant,
  mode: FulfillmentMode,
  isAvailable: boolean,
): string {
  if (mode !== 'delivery') return isAvailable ? `${prepMinutes} min` : 'Not offered';
  if (!isAvailable) return 'Pickup only here';
  return deliveryFeeCents ? `${formatMoney(deliveryFeeCents)} fee` : 'No fee';
}

/** Returns undefined unless `restaurant` delivers and `address` is outside its radius. */
export function formatRangeNotice(restaurant: Restaurant, address: Address): string | undefined {
  const { name, delivery, deliveryRadiusMi } = restaurant;
  if (!delivery || !deliveryRadiusMi || isWithinDeliveryRange(restaurant, address))
    return undefined;
  const distance = formatDistance(calculateDistanceMi(restaurant, address));
  return `${name} delivers within ${formatDistance(deliveryRadiusMi)}, and ${address.line1} is about ${distance} away.`;
}
