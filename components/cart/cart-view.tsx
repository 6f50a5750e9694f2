import { Block } from '@/components/ui/block';
import { BottomBar } from '@/components/ui/bottom-bar';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TabHeader } from '@/components/ui/tab-header';
import { FULFILLMENT_MODES } from '@/constants/fulfillment-modes';
import { isSlotAvailable } from '@/domain/slots';
import { useCartCheckOnFocus, useCheckedCart } from '@/hooks/use-checked-cart';
import { useNow } from '@/hooks/use-now';
import type { Cart } from '@/services/storage/cart-store';
import { describeOpenStatus } from '@/utils/format-open-status';
import { formatTime } from '@/utils/format-time';
import { CartLines } from './cart-lines';
import { CheckoutButton } from './checkout-button';
import { TipPicker } from './tip-picker';
import { TotalsSummary } from './totals-summary';

export function CartView({ cart }: { cart: Cart }) {
  const checkedCart = useCheckedCart(cart);
  const now = useNow();
  const { restaurant, totals, blocker, refresh } = checkedCart;
  const isOffline = blocker?.reason === 'offline';

  useCartCheckOnFocus(checkedCart);

  return (
    <>
      <TabHeader
        title="Your cart"
        subtitle={`${restaurant.name} · ${formatTiming(checkedCart, now)}`}
      >
        {isOffline && <OfflineBanner message="Your cart is saved. Reconnect to check out." />}
      </TabHeader>
      <ScreenScrollView refreshControl={<PullToRefresh onRefresh={refresh} />}>
        <CartLines storedLines={cart.lines} checkedCart={checkedCart} />
        <TipPicker subtotalCents={totals.subtotalCents} />
        <Block>
          <TotalsSummary totals={totals} />
        </Block>
      </ScreenScrollView>
      <BottomBar reason={isOffline ? undefined : blocker?.message}>
        <CheckoutButton checkedCart={checkedCart} />
      </BottomBar>
    </>
  );
}

function formatTiming({ restaurant, mode, scheduledFor }: Cart, now: Date): string {
  const modeLabel = FULFILLMENT_MODES[mode].label;
  if (scheduledFor && isSlotAvailable(restaurant, scheduledFor, now)) {
    return `${modeLabel} for ${formatTime(scheduledFor, restaurant.timezone)}`;
  }

  const { ordering, label } = describeOpenStatus(restaurant, now);
  if (ordering !== 'asap') return label;
  // `prepMinutes` excludes the drive, so it is no estimate for a delivery.
  const hasEstimate = !scheduledFor && mode !== 'delivery';
  return hasEstimate ? `${modeLabel} in ${restaurant.prepMinutes} min` : modeLabel;
}
