import { OrderFallback } from '@/components/orders/order-fallback';
import { OrderDetails } from '@/components/orders/status/order-details';
import { OrderSkeleton } from '@/components/orders/status/order-skeleton';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import { useOrder } from '@/hooks/use-orders';
import type { RootScreenProps } from '@/types/routes';

export function OrderStatusScreen({ route }: RootScreenProps<'OrderStatus'>) {
  const { orderId, isJustPlaced = false } = route.params;
  const orderQuery = useOrder(orderId);

  return (
    <Screen>
      {orderQuery.data ? (
        <OrderDetails order={orderQuery.data} isJustPlaced={isJustPlaced} />
      ) : (
        <>
          <StackHeader title="Your order" />
          <ScreenScrollView>
            <OrderFallback query={orderQuery} skeleton={<OrderSkeleton />} />
          </ScreenScrollView>
        </>
      )}
    </Screen>
  );
}
