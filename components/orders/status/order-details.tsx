import { ReorderButton } from '@/components/orders/reorder-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { isOrderActive } from '@/domain/order-status';
import type { Order } from '@/domain/schemas/order';
import { useNotificationPermissionPrompt } from '@/hooks/use-notifications';
import { useNow } from '@/hooks/use-now';
import { useOrderSync } from '@/hooks/use-orders';

import { ArrivalBar } from './arrival-bar';
import { HandoffBlock } from './handoff-block';
import { OrderHeader } from './order-header';
import { OrderPlacedBlock } from './order-placed-block';
import { ReceiptBlock } from './receipt-block';
import { RestaurantBlock } from './restaurant-block';
import { StatusBlock } from './status-block';

interface OrderDetailsProps {
  order: Order;
  isJustPlaced: boolean;
}

export function OrderDetails({ order, isJustPlaced }: OrderDetailsProps) {
  const now = useNow();
  const { isInterrupted } = useOrderSync(order);
  const isActive = isOrderActive(order, now);

  useNotificationPermissionPrompt(isJustPlaced && isActive);

  return (
    <>
      <OrderHeader orderId={order.id} isInterrupted={isInterrupted} />
      <ScreenScrollView>
        {isJustPlaced && order.status === 'placed' && (
          <OrderPlacedBlock email={order.diner.email} />
        )}
        <StatusBlock order={order} now={now} />
        <HandoffBlock order={order} />
        <RestaurantBlock order={order} />
        <ReceiptBlock order={order} now={now} />
      </ScreenScrollView>
      {isActive && order.mode === 'curbside' && order.status !== 'arrived' && (
        <ArrivalBar order={order} />
      )}
      {!isActive && (
        <BottomBar>
          <ReorderButton order={order} placement="bar" />
        </BottomBar>
      )}
    </>
  );
}
