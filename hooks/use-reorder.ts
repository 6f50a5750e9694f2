import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useCart, useCartActions } from '@/contexts/cart-context';
import { useToast } from '@/contexts/toast-context';
import { getLineKey } from '@/domain/cart';
import type { CartLine } from '@/domain/schemas/cart';
import type { Order } from '@/domain/schemas/order';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { playHaptic } from '@/services/haptics';

import { useFetchCurrentMenu } from './use-menu';
import { useOpenCheckout } from './use-open-checkout';

const MUTATION_KEY = ['reorder'];

function serializeLines(lines: CartLine[]): string {
  return JSON.stringify(lines.map((line) => [getLineKey(line), line.qty]));
}

/**
 * Copies every line of `order` into the cart and opens Checkout, where the cart check reports what
 * changed on the menu. Replacing a cart with other contents waits for `confirmReplacement`.
 */
export function useReorder(order: Order) {
  const cart = useCart();
  const { replaceCart } = useCartActions();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const fetchCurrentMenu = useFetchCurrentMenu();
  const openCheckout = useOpenCheckout();
  const isAnyReorderPending = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const [pendingRestaurant, setPendingRestaurant] = useState<Restaurant>();
  const menuMutation = useMutation({ mutationKey: MUTATION_KEY, mutationFn: fetchCurrentMenu });

  function checkOut(restaurant: Restaurant) {
    const isModeOffered = restaurant[order.mode];
    if (!isModeOffered) {
      showToast({
        message: `${restaurant.name} no longer offers ${order.mode}. This order is for pickup.`,
      });
    }
    setPendingRestaurant(undefined);
    replaceCart(restaurant, order.lines, isModeOffered ? order.mode : 'pickup');
    playHaptic('impact');
    openCheckout();
  }

  function handleRestaurant(restaurant: Restaurant | null) {
    if (!navigation.isFocused()) return;
    if (!restaurant) {
      showToast({ message: `${order.restaurant.name} is no longer on Takewell.`, tone: 'error' });
      return;
    }
    const hasOtherCart =
      cart !== null &&
      (cart.restaurant.id !== restaurant.id ||
        serializeLines(cart.lines) !== serializeLines(order.lines));
    if (hasOtherCart) setPendingRestaurant(restaurant);
    else checkOut(restaurant);
  }

  function startReorder() {
    if (isAnyReorderPending) return;
    menuMutation.mutate(order.restaurantId, {
      onSuccess: ({ restaurant }) => handleRestaurant(restaurant),
      onError: () =>
        showToast({
          message: 'We couldn’t check today’s menu. Check your connection and try again.',
          tone: 'error',
        }),
    });
  }

  return {
    startReorder,
    isLoading: menuMutation.isPending,
    isConfirmingReplacement: pendingRestaurant !== undefined,
    confirmReplacement: () => pendingRestaurant && checkOut(pendingRestaurant),
    cancelReplacement: () => setPendingRestaurant(undefined),
  };
}
