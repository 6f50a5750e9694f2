import type { MenuCategory } from '@/domain/schemas/menu';
import type { Restaurant } from '@/domain/schemas/restaurant';

import type { CatalogRestaurant } from './catalog-schema';

/** The flags that a restaurant's own system changes between imports. */
interface StoredAvailability {
  isPaused: boolean;
  categories: MenuCategory[];
}

function getSoldOutIds(entities: { id: string; available: boolean }[]): Set<string> {
  return new Set(entities.filter((entity) => !entity.available).map((entity) => entity.id));
}

/** Firestore rejects `undefined`, which is what a `null` optional field parses to. */
function omitUndefinedFields<Document>(document: Document): Document {
  return JSON.parse(JSON.stringify(document));
}

/** An `acceptingOrders` or `available` flag that the catalog omits keeps its stored value. */
export function buildDocuments(
  { menu, ...fields }: CatalogRestaurant,
  stored: StoredAvailability,
): { restaurant: Restaurant; categories: MenuCategory[] } {
  const storedItems = stored.categories.flatMap((category) => category.items);
  const soldOutItemIds = getSoldOutIds(storedItems);
  const soldOutOptionIds = getSoldOutIds(
    storedItems.flatMap((item) => item.optionGroups).flatMap((group) => group.options),
  );

  const restaurant = { ...fields, acceptingOrders: fields.acceptingOrders ?? !stored.isPaused };
  const categories = menu.map((category, index) => ({
    ...category,
    sort: category.sort ?? index,
    items: category.items.map((item) => ({
      ...item,
      available: item.available ?? !soldOutItemIds.has(item.id),
      optionGroups: item.optionGroups.map((group) => ({
        ...group,
        options: group.options.map((option) => ({
          ...option,
          available: option.available ?? !soldOutOptionIds.has(option.id),
        })),
      })),
    })),
  }));
  return omitUndefinedFields({ restaurant, categories });
}
