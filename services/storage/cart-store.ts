import { z } from 'zod';

import {
  addCartLine,
  findLineIndex,
  getLineKey,
  removeCartLine,
  replaceCartLine,
  subtractCartLines,
} from '@/domain/cart';
import type { CartLimit } from '@/domain/cart';
import {
  fulfillmentModeSchema,
  namedCartLineSchema,
  TIP_PERCENTS,
  tipSchema,
} from '@/domain/schemas/cart';
import type { CartLine, FulfillmentMode, NamedCartLine, Tip } from '@/domain/schemas/cart';
import { dateSchema, makeOptional } from '@/domain/schemas/common';
import { restaurantSchema } from '@/domain/schemas/restaurant';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { logBackgroundError } from '@/services/errors';

import { readStoredValue, writeStoredValue } from './stored-values';

const STORAGE_KEY = 'cart';

/** `restaurant` and `lines` are copies with the tax rate, fee and prices that the diner last chose. */
const cartSchema = z.object({
  restaurant: restaurantSchema,
  lines: z.array(namedCartLineSchema).min(1),
  mode: fulfillmentModeSchema,
  tip: tipSchema,
  /** Absent for ASAP. An expired slot is kept, so that Checkout asks for another. */
  scheduledFor: makeOptional(dateSchema),
  /** A card's id or `GOOGLE_PAY_ID`. Absent until the diner chooses. */
  paymentId: makeOptional(z.string()),
});
export type Cart = z.infer<typeof cartSchema>;

const cartStateSchema = z.object({
  cart: cartSchema.nullable(),
  lastTipPercent: z.literal(TIP_PERCENTS),
  /** The diner who chose `lastTipPercent` and `paymentId`. Null for a guest. */
  dinerUid: z.string().nullable().default(null),
});
type CartState = z.infer<typeof cartStateSchema>;

export type CartStore = ReturnType<typeof createCartStore>;

/** Returns a store that starts from the stored cart and writes every change back. */
export async function loadCartStore(): Promise<CartStore> {
  const storedState = await readStoredValue(STORAGE_KEY, cartStateSchema);
  return createCartStore(storedState ?? { cart: null, lastTipPercent: 0, dinerUid: null });
}

function createCartStore(initialState: CartState) {
  let { cart, lastTipPercent, dinerUid } = initialState;
  const listeners = new Set<() => void>();

  function setCart(nextCart: Cart | null) {
    cart = nextCart && nextCart.lines.length > 0 ? nextCart : null;
    writeStoredValue(STORAGE_KEY, { cart, lastTipPercent, dinerUid }).catch(logBackgroundError);
    listeners.forEach((listener) => listener());
  }

  function createEmptyCart(restaurant: Restaurant): Cart {
    return {
      restaurant,
      lines: [],
      mode: 'pickup',
      tip: { kind: 'percent', percent: lastTipPercent },
    };
  }

  /** Does nothing once the cart holds another restaurant's lines. */
  function restoreLine(previousCart: Cart, lineIndex: number) {
    const line = previousCart.lines[lineIndex];
    const targetCart = cart ?? { ...previousCart, lines: [] };
    if (!line || targetCart.restaurant.id !== previousCart.restaurant.id) return;
    setCart({ ...targetCart, lines: addCartLine(targetCart.lines, line, lineIndex).lines });
  }

  const actions = {
    /** Discards a cart from another restaurant, so the caller asks the diner first. */
    addLine(restaurant: Restaurant, line: NamedCartLine): CartLimit | undefined {
      const targetCart = cart?.restaurant.id === restaurant.id ? cart : createEmptyCart(restaurant);
      const { lines, exceededLimit } = addCartLine(targetCart.lines, line);
      setCart({ ...targetCart, restaurant, lines });
      return exceededLimit;
    },

    replaceLine(line: NamedCartLine, newLine: NamedCartLine): CartLimit | undefined {
      if (!cart) return undefined;
      const { lines, exceededLimit } = replaceCartLine(cart.lines, line, newLine);
      setCart({ ...cart, lines });
      return exceededLimit;
    },

    /** Returns a function that undoes the removal, or undefined when the cart lacks `line`. */
    removeLine(line: NamedCartLine): (() => void) | undefined {
      const previousCart = cart;
      const lineIndex = findLineIndex(previousCart?.lines ?? [], line);
      if (!previousCart || lineIndex === -1) return undefined;
      setCart({ ...previousCart, lines: removeCartLine(previousCart.lines, line) });
      return () => restoreLine(previousCart, lineIndex);
    },

    /** Keeps the names and prices of `pastLines`, so that the menu check reports each change. */
    replaceCart(restaurant: Restaurant, pastLines: NamedCartLine[], mode: FulfillmentMode) {
      const lines = pastLines.reduce<NamedCartLine[]>(
        (mergedLines, line) => addCartLine(mergedLines, line).lines,
        [],
      );
      setCart({ ...createEmptyCart(restaurant), lines, mode });
    },

    /** Records that the diner accepted the prices of `pricedLines` and the rates of `restaurant`. */
    acceptPrices(restaurant: Restaurant, pricedLines: NamedCartLine[]) {
      if (cart?.restaurant.id !== restaurant.id) return;
      const pricedLinesByKey = new Map(pricedLines.map((line) => [getLineKey(line), line]));
      const lines = cart.lines.map((line) => pricedLinesByKey.get(getLineKey(line)) ?? line);
      setCart({ ...cart, restaurant, lines });
    },

    setMode(mode: FulfillmentMode) {
      if (cart) setCart({ ...cart, mode });
    },

    setScheduledFor(scheduledFor: Date | undefined) {
      if (cart) setCart({ ...cart, scheduledFor });
    },

    setTip(tip: Tip) {
      if (tip.kind === 'percent') lastTipPercent = tip.percent;
      if (cart) setCart({ ...cart, tip });
    },

    setPaymentId(paymentId: string) {
      if (cart) setCart({ ...cart, paymentId });
    },

    /** A sign-in keeps a guest's choices. A sign-out resets the default tip and the payment. */
    setDinerUid(uid: string | null) {
      if (uid === dinerUid) return;
      if (dinerUid !== null) lastTipPercent = 0;
      dinerUid = uid;
      setCart(cart && { ...cart, paymentId: undefined });
    },

    /** Keeps whatever the diner added after submitting `orderedLines`. */
    removeOrderedLines(restaurantId: string, orderedLines: CartLine[]) {
      if (cart?.restaurant.id !== restaurantId) return;
      setCart({ ...cart, lines: subtractCartLines(cart.lines, orderedLines) });
    },
  };

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { actions, subscribe, getCart: () => cart };
}
