import { isDeepStrictEqual } from 'node:util';

import type { Firestore } from 'firebase-admin/firestore';

import { menuCategorySchema } from '@/domain/schemas/menu';
import { processConcurrently } from '@/functions/src/concurrency';

import { buildDocuments } from './build-documents';
import type { Catalog, CatalogRestaurant } from './catalog-schema';

const CONCURRENT_TRANSACTION_COUNT = 25;

type WriteOutcome = 'created' | 'updated' | 'unchanged';

/** Replaces one restaurant and its menu in a transaction that writes only changed documents. */
function writeRestaurant(firestore: Firestore, entry: CatalogRestaurant): Promise<WriteOutcome> {
  const restaurantReference = firestore.collection('restaurants').doc(entry.id);
  const menuReference = restaurantReference.collection('menuCategories');

  return firestore.runTransaction(async (transaction) => {
    const storedRestaurant = await transaction.get(restaurantReference);
    // The restaurant's lock excludes other imports, so this list stays current. A query in the
    // transaction would lock every restaurant's categories in the emulator.
    const references = await menuReference.listDocuments();
    const storedMenu = references.length > 0 ? await transaction.getAll(...references) : [];
    const storedCategories = new Map(storedMenu.map((stored) => [stored.id, stored.data()]));
    const { restaurant, categories } = buildDocuments(entry, {
      isPaused: storedRestaurant.get('acceptingOrders') === false,
      // A malformed stored category has no flags to keep, and the import replaces it.
      categories: storedMenu.flatMap(
        (stored) => menuCategorySchema.safeParse(stored.data()).data ?? [],
      ),
    });

    const isRestaurantChanged = !isDeepStrictEqual(storedRestaurant.data(), restaurant);
    const changedCategories = categories.filter(
      (category) => !isDeepStrictEqual(storedCategories.get(category.id), category),
    );
    const categoryIds = new Set(categories.map((category) => category.id));
    const removedCategories = storedMenu.filter((stored) => !categoryIds.has(stored.id));
    if (!isRestaurantChanged && changedCategories.length + removedCategories.length === 0) {
      return 'unchanged';
    }

    transaction.set(restaurantReference, restaurant);
    changedCategories.forEach((category) =>
      transaction.set(menuReference.doc(category.id), category),
    );
    removedCategories.forEach((stored) => transaction.delete(stored.ref));
    return storedRestaurant.exists ? 'updated' : 'created';
  });
}

/** Returns the restaurant count per outcome. Restaurants absent from `catalog` are not changed. */
export async function writeCatalog(
  firestore: Firestore,
  { restaurants }: Catalog,
): Promise<Record<WriteOutcome, number>> {
  const outcomeCounts = { created: 0, updated: 0, unchanged: 0 };
  await processConcurrently(restaurants, CONCURRENT_TRANSACTION_COUNT, async (entry) => {
    const outcome = await writeRestaurant(firestore, entry);
    outcomeCounts[outcome] += 1;
  });
  return outcomeCounts;
}
