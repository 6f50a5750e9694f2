import { createContext, useEffect, useState, useSyncExternalStore } from 'react';
import type { PropsWithChildren } from 'react';

import { countItems } from '@/domain/cart';
import { loadCartStore } from '@/services/cart-store';
import type { Cart, CartStore } from '@/services/cart-store';

import { useRequiredContext } from './required-context';

const CartContext = createContext<CartStore | null>(null);

/** Renders `children` once the stored cart is read, so that no change can precede the read. */
export function CartProvider({ children }: PropsWithChildren) {
  const [store, setStore] = useState<CartStore | null>(null);

  useEffect(() => {
    void loadCartStore().then(setStore);
  }, []);

  return store && <CartContext value={store}>{children}</CartContext>;
}

function useCartStore(): CartStore {
  return useRequiredContext(CartContext, 'CartProvider');
}

/** Returns null while the cart has no lines. */
export function useCart(): Cart | null {
  const { subscribe, getCart } = useCartStore();
  return useSyncExternalStore(subscribe, getCart);
}

/** The actions are referentially stable, and a cart change does not re-render the caller. */
export function useCartActions(): CartStore['actions'] {
  return useCartStore().actions;
}

/** Returns an item's quantity over all lines, and re-renders the caller only when that changes. */
export function useItemQuantity(restaurantId: string, itemId: string): number {
  const { subscribe, getCart } = useCartStore();
  return useSyncExternalStore(subscribe, () => {
    const cart = getCart();
    if (cart?.restaurant.id !== restaurantId) return 0;
    return countItems(cart.lines.filter((line) => line.itemId === itemId));
  });
}
