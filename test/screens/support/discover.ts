import { fireEvent, screen } from '@testing-library/react-native';

import type { Restaurant } from '@/domain/schemas/restaurant';
import type { DinerLocation } from '@/services/storage/location-storage';
import { backend } from '@/test/support/backend';
import { buildMenuCategory, buildRestaurant } from '@/test/support/catalog-builders';
import { writeRestaurant } from '@/test/support/catalog-writer';
import { createIsolatedCoordinates, offsetCoordinates } from '@/test/support/location-builders';

import { fillFields, pressButton } from './controls';

export function createIsolatedLocation(): DinerLocation {
  return { source: 'address', label: 'Testville', ...createIsolatedCoordinates() };
}

/** Writes a restaurant `distanceMi` north of `location`. Its menu has a Pad Thai. */
export async function createRestaurantNear(
  location: DinerLocation,
  distanceMi: number,
  overrides: Partial<Restaurant>,
) {
  const restaurant = buildRestaurant({ ...offsetCoordinates(location, distanceMi), ...overrides });
  await writeRestaurant(backend.firestore, restaurant, [buildMenuCategory()]);
  return restaurant;
}

/** Returns the accessibility labels of the rendered restaurant cards. */
export function listCardLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /, [\d.]+ mi, / })
    .map((card) => card.props.accessibilityLabel);
}

/** Sorted by name, because FlashList reorders its recycled rows. */
export function listCardNames() {
  return listCardLabels()
    .map((label) => label.split(', ')[0])
    .sort();
}

export function typeSearchText(searchText: string) {
  fireEvent.changeText(screen.getByLabelText('Search restaurants'), searchText);
}

export async function submitAddress(query: string) {
  await fillFields({ 'Address or ZIP': query });
  await pressButton('Find restaurants');
}
