import { isRestaurantOpen } from './hours';
import { memoizeFunction } from './memoize';
import { sortByDistance } from './nearby';
import type { Coordinates } from './schemas/common';
import type { Restaurant } from './schemas/restaurant';
import { createSearchMatcher, normalizeSearchText } from './search';

export interface DiscoverFilters {
  searchText: string;
  /** A restaurant matches when it has at least one of these. */
  cuisines: string[];
  isOpenNow: boolean;
}

export const EMPTY_FILTERS: DiscoverFilters = { searchText: '', cuisines: [], isOpenNow: false };

/** A restaurant with precomputed fields, so that filtering does no date or Unicode work. */
export interface DiscoverResult {
  restaurant: Restaurant;
  distanceMi: number;
  isOpen: boolean;
  normalizedName: string;
  cuisineKeys: string[];
}

/** Spellings such as "Thai" and "thai" share one key. */
const getCuisineKey = memoizeFunction(normalizeSearchText);

/** Returns the results nearest to `origin` first. */
export function buildResults(
  restaurants: Restaurant[],
  origin: Coordinates,
  now: Date,
): DiscoverResult[] {
  return sortByDistance(restaurants, origin).map(({ restaurant, distanceMi }) => ({
    restaurant,
    distanceMi,
    isOpen: isRestaurantOpen(restaurant, now),
    normalizedName: normalizeSearchText(restaurant.name),
    cuisineKeys: restaurant.cuisines.map((cuisine) => getCuisineKey(cuisine)),
  }));
}

export function hasActiveFilter({ searchText, cuisines, isOpenNow }: DiscoverFilters): boolean {
  return searchText.trim() !== '' || cuisines.length > 0 || isOpenNow;
}

export function filterResults(results: DiscoverResult[], filters: DiscoverFilters) {
  const matchesSearch = createSearchMatcher(filters.searchText);
  const selectedKeys = filters.cuisines.map((cuisine) => getCuisineKey(cuisine));
  return results.filter(
    ({ isOpen, cuisineKeys, normalizedName }) =>
      (isOpen || !filters.isOpenNow) &&
      (selectedKeys.length === 0 || selectedKeys.some((key) => cuisineKeys.includes(key))) &&
      matchesSearch(normalizedName),
  );
}

export function toggleCuisine(filters: DiscoverFilters, cuisine: string): DiscoverFilters {
  const cuisines = filters.cuisines.includes(cuisine)
    ? filters.cuisines.filter((selectedCuisine) => selectedCuisine !== cuisine)
    : [...filters.cuisines, cuisine];
  return { ...filters, cuisines };
}

/** Returns each cuisine of `restaurants` once, most frequent first. */
export function listCuisines(restaurants: Restaurant[]): string[] {
  const entriesByKey = new Map<string, { cuisine: string; count: number }>();
  for (const cuisine of restaurants.flatMap((restaurant) => restaurant.cuisines)) {
    const entry = entriesByKey.get(getCuisineKey(cuisine)) ?? { cuisine, count: 0 };
    entriesByKey.set(getCuisineKey(cuisine), { ...entry, count: entry.count + 1 });
  }
  return [...entriesByKey.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ cuisine }) => cuisine);
}

/** Puts the `selectedCuisines` that `cuisines` lacks first, so that they can be deselected. */
export function includeSelectedCuisines(cuisines: string[], selectedCuisines: string[]): string[] {
  const findSpelling = (spellings: string[], cuisine: string) =>
    spellings.find((spelling) => getCuisineKey(spelling) === getCuisineKey(cuisine));
  return [
    ...selectedCuisines.filter((cuisine) => !findSpelling(cuisines, cuisine)),
    ...cuisines.map((cuisine) => findSpelling(selectedCuisines, cuisine) ?? cuisine),
  ];
}
