import { createContext, useEffect, useState, useSyncExternalStore } from 'react';
import type { PropsWithChildren } from 'react';

import { countItems } from '@/domain/cart';
import { loadCartStore } from '@/services/storage/cart-store';
import type { Cart, CartStore } from '@/services/storage/cart-store';

import { useRequiredContext } from './required-context';
import { useSession } from './session-context';

const CartContext = createContext<CartStore | null>(null);

/** Renders `children` once the stored cart is read, so that no change can precede the read. */
export function CartProvider({ children }: PropsWithChildren) {
  const { status, uid } = useSession();
  const [store, setStore] = useState<CartStore | null>(null);

  useEffect(() => {
    void loadCartStore().then(setStore);
  }, []);

  useEffect(() => {
    if (status !== 'restoring') store?.actions.setDinerUid(uid);
  }, [status, store, uid]);

  return store && <CartContext value={store}>{children}</CartContext>;
}

function useCartStore(): CartStore {
  return useRequiredContext(CartContext, 'CartProvider');
}

/** Re-renders the caller only when the result of `selectValue` changes. */
function useCartSelector<Value>(selectValue: (cart: Cart | null) => Value): Value {
  const { subscribe, getCart } = useCartStore();
  return useSyncExternalStore(subscribe, () => selectValue(getCart()));
}

/** Returns null while the cart has no lines. */
export function useCart(): Cart | null {
  return useCartSelector((cart) => cart);
}

/** The actions are referentially stable, and a cart change does not re-render the caller. */
export function useCartActions(): CartStore['actions'] {
  return useCartStore().actions;
}

/** Returns an item's quantity over all lines. */
export function useItemQuantity(restaurantId: string, itemId: string): number {
  return useCartSelector((cart) => {
    if (cart?.restaurant.id !== restaurantId) return 0;
    return countItems(cart.lines.filter((line) => line.itemId === itemId));
  });
}

/** True when the cart holds lines from a restaurant other than `restaurantId`. */
export function useHasOtherCart(restaurantId: string): boolean {
  return useCartSelector((cart) => cart !== null && cart.restaurant.id !== restaurantId);
}
