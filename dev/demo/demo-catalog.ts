import type { MenuCategory } from '@/domain/schemas/menu';
import type { Restaurant } from '@/domain/schemas/restaurant';

import { buildHours } from './demo-hours';
import type { DemoSchedule } from './demo-hours';
import { getDemoId } from './demo-id';
import { buildMenu } from './demo-menu';
import type { DemoMenu } from './demo-menu';
import { getPhotoUrl } from './photos';
import type { PhotoName } from './photos';
import { AUSTIN } from './restaurants/austin';
import { HONOLULU } from './restaurants/honolulu';
import { NEW_YORK } from './restaurants/new-york';
import { PORTLAND } from './restaurants/portland';

type FulfillmentField = 'curbside' | 'deliveryRadiusMi' | 'deliveryFeeCents' | 'minOrderCents';

interface RestaurantDefinition extends Pick<Restaurant, 'name' | 'cuisines' | 'phone'> {
  location: Pick<Restaurant, 'address' | 'lat' | 'lng'>;
  photoName: PhotoName;
  menu: DemoMenu;
  schedule: DemoSchedule;
  /** A restaurant delivers if it has a `deliveryRadiusMi`. */
  fulfillment: Pick<Restaurant, 'prepMinutes'> & Partial<Pick<Restaurant, FulfillmentField>>;
}

export interface DemoCity extends Pick<Restaurant, 'timezone' | 'taxRate'> {
  restaurants: RestaurantDefinition[];
}

export interface DemoRestaurant extends Restaurant {
  menu: MenuCategory[];
}

/** Returns every demo restaurant, with its hours at `now` and its photos served by `consoleUrl`. */
export function buildDemoRestaurants(consoleUrl: string, now: Date): DemoRestaurant[] {
  return [PORTLAND, NEW_YORK, AUSTIN, HONOLULU].flatMap(({ timezone, taxRate, restaurants }) =>
    restaurants.map(({ location, photoName, menu, schedule, fulfillment, ...fields }) => ({
      id: getDemoId(fields.name),
      ...fields,
      ...location,
      timezone,
      taxRate,
      hours: buildHours(schedule, timezone, now),
      acceptingOrders: true,
      pickup: true,
      curbside: false,
      delivery: fulfillment.deliveryRadiusMi !== undefined,
      minOrderCents: 0,
      ...fulfillment,
      photoUrl: getPhotoUrl(consoleUrl, photoName),
      menu: buildMenu(fields.name, menu, consoleUrl),
    })),
  );
}
