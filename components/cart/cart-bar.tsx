import shoppingIcon from '@iconify-icons/mdi/shopping-outline';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { DURATIONS_MS, SPACING } from '@/constants/tokens';
import { useCart } from '@/contexts/cart-context';
import { countItems } from '@/domain/cart';
import { useCheckedCart } from '@/hooks/use-checked-cart';
import { useOpenTab } from '@/hooks/use-open-tab';
import type { Cart } from '@/services/storage/cart-store';
import { formatCount } from '@/utils/format-number';

import { CheckoutButton } from './checkout-button';

/** On a narrower screen, the two buttons fit one row only without the icon. */
const MIN_WIDTH_FOR_ICON = 360;

/** Renders nothing unless the cart holds lines from `restaurantId`. */
export function CartBar({ restaurantId }: { restaurantId: string }) {
  const cart = useCart();
  return cart?.restaurant.id === restaurantId ? <VisibleCartBar cart={cart} /> : null;
}

function VisibleCartBar({ cart }: { cart: Cart }) {
  const openTab = useOpenTab();
  const checkedCart = useCheckedCart(cart);
  const hasIcon = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON;
  const itemCount = countItems(cart.lines);

  return (
    <Animated.View entering={FadeInDown.duration(DURATIONS_MS.medium)}>
      <BottomBar reason={checkedCart.blocker?.message}>
        <View style={styles.buttons}>
          <Button
            label={`Cart · ${itemCount}`}
            aria-label={`Cart, ${formatCount(itemCount, 'item')}`}
            icon={hasIcon ? shoppingIcon : undefined}
            variant="secondary"
            onPress={() => openTab('Cart')}
            style={styles.cartButton}
          />
          <CheckoutButton checkedCart={checkedCart} style={styles.checkoutButton} />
        </View>
      </BottomBar>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // The Cart button grows noticeably only when it wraps onto its own row.
  cartButton: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  checkoutButton: { flexGrow: 12, flexShrink: 1 },
});
