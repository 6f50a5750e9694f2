import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useCart, useCartActions } from '@/contexts/cart-context';
import { useDependencies } from '@/contexts/dependencies-context';
import { useToast } from '@/contexts/toast-context';
import { getLineKey } from '@/domain/cart';
import type { CartLine } from '@/domain/schemas/cart';
import type { Order } from '@/domain/schemas/order';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { fetchAddresses } from '@/services/addresses';
import { logBackgroundError } from '@/services/errors';
import { playHaptic } from '@/services/haptics';
import type { Cart } from '@/services/storage/cart-store';
import {
  readCheckoutPreferences,
  saveCheckoutPreferences,
} from '@/services/storage/checkout-preferences';
import type { CheckoutPreferences } from '@/services/storage/checkout-preferences';
import { matchFulfillment } from '@/utils/reorder-fulfillment';
import type { ReorderFulfillment } from '@/utils/reorder-fulfillment';

import { useFetchCurrentMenu } from './use-menu';
import { useOpenCheckout } from './use-open-checkout';

const MUTATION_KEY = ['reorder'];

interface ReorderPlan extends ReorderFulfillment {
  restaurant: Restaurant;
  preferences: CheckoutPreferences;
}

function serializeLines(lines: CartLine[]): string {
  return JSON.stringify(lines.map((line) => [getLineKey(line), line.qty]));
}

function hasSameContents(cart: Cart, order: Order): boolean {
  return (
    cart.restaurant.id === order.restaurantId &&
    serializeLines(cart.lines) === serializeLines(order.lines)
  );
}

/** A vehicle that the device remembers takes precedence, because it is the more recent one. */
function mergePreferences(
  preferences: CheckoutPreferences,
  { addressId, vehicle }: Pick<Order, 'addressId' | 'vehicle'>,
): CheckoutPreferences {
  const { make, colour, plate = '' } = vehicle && !preferences.make ? vehicle : preferences;
  return { make, colour, plate, addressId: addressId ?? preferences.addressId };
}

/**
 * Copies every line of `order` into the cart and opens Checkout, where the cart check reports what
 * changed on the menu. Replacing a cart with other contents waits for `confirmReplacement`.
 */
export function useReorder(order: Order) {
  const { connection } = useDependencies();
  const cart = useCart();
  const { replaceCart, setMode } = useCartActions();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const fetchCurrentMenu = useFetchCurrentMenu();
  const openCheckout = useOpenCheckout();
  const isAnyReorderPending = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const [pendingPlan, setPendingPlan] = useState<ReorderPlan>();
  const planMutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async () => {
      const [{ restaurant }, addresses, preferences] = await Promise.all([
        fetchCurrentMenu(order.restaurantId),
        order.mode === 'delivery' ? fetchAddresses(connection, order.userId) : [],
        readCheckoutPreferences(order.userId),
      ]);
      return (
        restaurant && { restaurant, preferences, ...matchFulfillment(order, restaurant, addresses) }
      );
    },
  });

  async function checkOut(plan: ReorderPlan, { isMenuCurrent = false } = {}) {
    const { restaurant, preferences, mode, addressId, notice } = plan;
    setPendingPlan(undefined);
    // A cart that already has these lines, as after a failed payment, keeps its slot and tip.
    if (cart && hasSameContents(cart, order)) setMode(mode);
    else replaceCart(restaurant, order.lines, mode);
    await saveCheckoutPreferences(
      order.userId,
      mergePreferences(preferences, { addressId, vehicle: order.vehicle }),
    ).catch(logBackgroundError);
    if (notice) showToast({ message: notice, tone: 'error' });
    playHaptic('impact');
    openCheckout({ isMenuCurrent });
  }

  function handlePlan(plan: ReorderPlan | null) {
    if (!navigation.isFocused()) return;
    if (!plan) {
      showToast({ message: `${order.restaurant.name} is no longer on Takewell.`, tone: 'error' });
    } else if (cart && !hasSameContents(cart, order)) {
      setPendingPlan(plan);
    } else {
      void checkOut(plan, { isMenuCurrent: true });
    }
  }

  function startReorder() {
    if (isAnyReorderPending) return;
    planMutation.mutate(undefined, {
      onSuccess: handlePlan,
      onError: () =>
        showToast({
          message: 'We couldn’t check today’s menu. Check your connection and try again.',
          tone: 'error',
        }),
    });
  }

  return {
    startReorder,
    isLoading: planMutation.isPending,
    isConfirmingReplacement: pendingPlan !== undefined,
    confirmReplacement: () => pendingPlan && checkOut(pendingPlan),
    cancelReplacement: () => setPendingPlan(undefined),
  };
}
