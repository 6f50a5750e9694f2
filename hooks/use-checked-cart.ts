import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { checkCartLines, isLineOrderable } from '@/domain/cart-check';
import type { CheckedLine } from '@/domain/cart-check';
import type { Totals } from '@/domain/schemas/cart';
import { calculateTotals, getMinimumShortfallCents } from '@/domain/totals';
import type { Cart } from '@/services/storage/cart-store';
import { formatMoney } from '@/utils/format-number';

import { useIsOnline } from './use-is-online';
import { useMenu } from './use-menu';
import { useRestaurant } from './use-restaurants';

interface CartBlocker {
  reason: 'offline' | 'restaurant_not_found' | 'line_changed' | 'below_minimum';
  message: string;
}

/** A cart with the current restaurant and prices, or the stored ones until those load. */
export interface CheckedCart extends Cart {
  /** One per line, or none until the menu loads. */
  checkedLines: CheckedLine[];
  totals: Totals;
  /** The totals at the prices, tax rate and fee that the diner last accepted. */
  acceptedTotals: Totals;
  blocker: CartBlocker | undefined;
  /** Refetches the restaurant and its menu. It never rejects. */
  refresh: () => Promise<void>;
}

export function useCheckedCart(cart: Cart): CheckedCart {
  const restaurantQuery = useRestaurant(cart.restaurant.id);
  const menuQuery = useMenu(cart.restaurant.id);
  const isOnline = useIsOnline();

  const restaurant = restaurantQuery.data ?? cart.restaurant;
  const checkedLines = menuQuery.data ? checkCartLines(cart.lines, menuQuery.data) : [];
  const lines = menuQuery.data ? checkedLines.map(({ line }) => line) : cart.lines;
  const mode = restaurant[cart.mode] ? cart.mode : 'pickup';
  const currentCart = { ...cart, restaurant, lines, mode };
  const totals = calculateCartTotals(currentCart);

  function findBlocker(): CartBlocker | undefined {
    if (!isOnline) return { reason: 'offline', message: 'Reconnect to check out' };
    if (restaurantQuery.data === null) {
      return {
        reason: 'restaurant_not_found',
        message: `${restaurant.name} is no longer on Takewell`,
      };
    }
    const changedLine = checkedLines.find((checkedLine) => !isLineOrderable(checkedLine));
    if (changedLine) {
      const action = changedLine.status === 'invalid_options' ? 'Edit or remove' : 'Remove';
      return {
        reason: 'line_changed',
        message: `${action} ${changedLine.line.itemName} to check out`,
      };
    }
    return findMinimumBlocker(totals.subtotalCents, restaurant.minOrderCents);
  }

  async function refresh() {
    await Promise.all([restaurantQuery.refetch(), menuQuery.refetch()]);
  }

  return {
    ...currentCart,
    checkedLines,
    totals,
    acceptedTotals: calculateCartTotals(cart),
    blocker: findBlocker(),
    refresh,
  };
}

/**
 * Refetches the cart's restaurant and menu each time the screen gains focus. `isMenuCurrent` skips
 * the refetch on mount.
 */
export function useCartCheckOnFocus({ refresh }: CheckedCart, isMenuCurrent = false): void {
  const isFocused = useIsFocused();
  const refreshCart = useEffectEvent(refresh);
  const isMenuCurrentRef = useRef(isMenuCurrent);

  useEffect(() => {
    if (isFocused && !isMenuCurrentRef.current) void refreshCart();
    isMenuCurrentRef.current = false;
  }, [isFocused]);
}

function calculateCartTotals({ restaurant, lines, tip, mode }: Cart): Totals {
  const { taxRate, deliveryFeeCents } = restaurant;
  return calculateTotals({ lines, taxRate, tip, mode, deliveryFeeCents });
}

function findMinimumBlocker(subtotalCents: number, minOrderCents: number): CartBlocker | undefined {
  const shortfallCents = getMinimumShortfallCents(subtotalCents, minOrderCents);
  if (shortfallCents === 0) return undefined;
  return {
    reason: 'below_minimum',
    message: `Add ${formatMoney(shortfallCents)} to reach the ${formatMoney(minOrderCents)} minimum`,
  };
}
