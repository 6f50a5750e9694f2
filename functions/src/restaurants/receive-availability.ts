import { menuCategorySchema } from '@/domain/schemas/menu';
import type { MenuCategory } from '@/domain/schemas/menu';
import { availabilityMessageSchema } from '@/domain/schemas/restaurant-message';
import type { AvailabilityMessage } from '@/domain/schemas/restaurant-message';

import type { Dependencies } from '../dependencies';
import { parseOptionalSnapshot } from '../optional-snapshot';
import {
  buildMalformedResponse,
  isSignedByRestaurant,
  parseMessage,
  UNAUTHORIZED_RESPONSE,
} from './inbound-message';
import type { MessageResponse } from './inbound-message';
import type { SignedRequest } from './signature';

const ENTRY_KINDS = ['items', 'options'] as const;

/** Applies all of the message's changes, or none when one of its ids is not on the menu. */
export async function receiveAvailability(
  dependencies: Dependencies,
  request: SignedRequest,
): Promise<MessageResponse> {
  const parsed = parseMessage(availabilityMessageSchema, request);
  if ('error' in parsed) return buildMalformedResponse(parsed.error);
  const { message } = parsed;
  if (!(await isSignedByRestaurant(dependencies, request, message.restaurantId))) {
    return UNAUTHORIZED_RESPONSE;
  }

  const { firestore } = dependencies;
  const restaurantReference = firestore.doc(`restaurants/${message.restaurantId}`);
  const menuReference = restaurantReference.collection('menuCategories');
  const categoryReferences = await menuReference.listDocuments();
  return firestore.runTransaction(async (transaction) => {
    const [, ...snapshots] = await transaction.getAll(restaurantReference, ...categoryReferences);
    const menu = snapshots.flatMap(
      (snapshot) => parseOptionalSnapshot(menuCategorySchema, snapshot) ?? [],
    );
    const error = describeUnknownId(menu, message);
    if (error) return buildMalformedResponse(error);

    for (const category of menu) {
      const hasChanged = applyAvailability(category, message);
      if (hasChanged) transaction.update(menuReference.doc(category.id), { items: category.items });
    }
    const { acceptingOrders } = message;
    if (acceptingOrders !== undefined) transaction.update(restaurantReference, { acceptingOrders });
    return { status: 200, body: { result: 'applied' } };
  });
}

function listEntries({ items }: MenuCategory, kind: (typeof ENTRY_KINDS)[number]) {
  if (kind === 'items') return items;
  return items.flatMap((item) => item.optionGroups).flatMap((group) => group.options);
}

function describeUnknownId(menu: MenuCategory[], message: AvailabilityMessage): string | undefined {
  for (const kind of ENTRY_KINDS) {
    const ids = new Set(
      menu.flatMap((category) => listEntries(category, kind).map(({ id }) => id)),
    );
    const unknownChange = message[kind].find(({ id }) => !ids.has(id));
    if (unknownChange) return `${kind}: id "${unknownChange.id}" is not on the menu`;
  }
  return undefined;
}

/** Mutates `category`, and returns whether any `available` value changed. */
function applyAvailability(category: MenuCategory, message: AvailabilityMessage): boolean {
  let hasChanged = false;
  for (const kind of ENTRY_KINDS) {
    const availabilityById = new Map(message[kind].map(({ id, available }) => [id, available]));
    for (const entry of listEntries(category, kind)) {
      const available = availabilityById.get(entry.id) ?? entry.available;
      hasChanged ||= available !== entry.available;
      entry.available = available;
    }
  }
  return hasChanged;
}
