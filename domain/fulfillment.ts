import { fulfillmentModeSchema } from './schemas/cart';
import type { FulfillmentMode } from './schemas/cart';
import type { Restaurant } from './schemas/restaurant';

export function listOfferedModes(restaurant: Pick<Restaurant, FulfillmentMode>): FulfillmentMode[] {
  return fulfillmentModeSchema.options.filter((mode) => restaurant[mode]);
}
