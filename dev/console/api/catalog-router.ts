import { Router } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { centsSchema, idSchema } from '@/domain/schemas/common';
import { menuCategorySchema } from '@/domain/schemas/menu';
import { restaurantSchema } from '@/domain/schemas/restaurant';
import { parseQuerySnapshot, parseSnapshot } from '@/domain/snapshot';

const itemPriceUpdateSchema = z.object({
  restaurantId: idSchema,
  itemId: idSchema,
  priceCents: centsSchema,
});
export type ItemPriceUpdate = z.infer<typeof itemPriceUpdateSchema>;

function getMenuQuery(firestore: Firestore, restaurantId: string) {
  return firestore.collection(`restaurants/${restaurantId}/menuCategories`).orderBy('sort');
}

/** Returns false if the restaurant's menu has no item `itemId`. */
async function setItemPrice(firestore: Firestore, change: ItemPriceUpdate): Promise<boolean> {
  const { restaurantId, itemId, priceCents } = change;
  const { docs } = await getMenuQuery(firestore, restaurantId).get();
  const reference = docs.find((snapshot) =>
    parseSnapshot(menuCategorySchema, snapshot).items.some((item) => item.id === itemId),
  )?.ref;
  if (!reference) return false;

  await firestore.runTransaction(async (transaction) => {
    const { items } = parseSnapshot(menuCategorySchema, await transaction.get(reference));
    transaction.update(reference, {
      items: items.map((item) => (item.id === itemId ? { ...item, priceCents } : item)),
    });
  });
  return true;
}

export function createCatalogRouter(firestore: Firestore): Router {
  return Router()
    .get('/restaurants', async (_request, response) => {
      const snapshot = await firestore.collection('restaurants').orderBy('name').get();
      response.json(parseQuerySnapshot(restaurantSchema, snapshot));
    })
    .get('/restaurants/:restaurantId/menu', async ({ params }, response) => {
      const snapshot = await getMenuQuery(firestore, idSchema.parse(params.restaurantId)).get();
      response.json(parseQuerySnapshot(menuCategorySchema, snapshot));
    })
    .post('/prices', async ({ body }, response) => {
      const change = itemPriceUpdateSchema.parse(body);
      if (await setItemPrice(firestore, change)) response.json({});
      else response.status(404).json({ error: `Item ${change.itemId} is not on the menu` });
    });
}
