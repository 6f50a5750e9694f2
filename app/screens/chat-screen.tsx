import { ChatSkeleton } from '@/components/help/chat/chat-skeleton';
import { Conversation } from '@/components/help/chat/conversation';
import { OrderFallback } from '@/components/orders/order-fallback';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import { useOrder } from '@/hooks/use-orders';
import type { RootScreenProps } from '@/types/routes';

export function ChatScreen({ route }: RootScreenProps<'Chat'>) {
  const orderQuery = useOrder(route.params.orderId);

  return (
    <Screen>
      {orderQuery.data ? (
        <Conversation order={orderQuery.data} />
      ) : (
        <>
          <StackHeader title="Chat" />
          <ScreenScrollView>
            <OrderFallback query={orderQuery} skeleton={<ChatSkeleton />} />
          </ScreenScrollView>
        </>
      )}
    </Screen>
  );
}
