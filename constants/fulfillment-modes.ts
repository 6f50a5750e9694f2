import carIcon from '@iconify-icons/mdi/car-outline';
import mopedIcon from '@iconify-icons/mdi/moped-outline';
import shoppingIcon from '@iconify-icons/mdi/shopping-outline';

import type { FulfillmentMode } from '@/domain/schemas/cart';

export const FULFILLMENT_MODES = {
  pickup: { label: 'Pickup', icon: shoppingIcon },
  curbside: { label: 'Curbside', icon: carIcon },
  delivery: { label: 'Delivery', icon: mopedIcon },
} satisfies Record<FulfillmentMode, unknown>;
