import { HistorySkeleton } from '@/components/orders/list/history-skeleton';
import { OrderList } from '@/components/orders/list/order-list';
import { SignInPrompt } from '@/components/orders/sign-in-prompt';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { TabHeader } from '@/components/ui/tab-header';
import { useSession } from '@/contexts/session-context';
import { useIsOnline } from '@/hooks/use-is-online';

export function OrdersScreen() {
  const { status } = useSession();
  const isOnline = useIsOnline();

  return (
    <Screen>
      <TabHeader title="Orders">
        {!isOnline && <OfflineBanner message="Reconnect to see updates and to reorder." />}
      </TabHeader>
      {status === 'signed_in' ? (
        <OrderList />
      ) : (
        <ScreenScrollView>
          {status === 'guest' ? <SignInPrompt /> : <HistorySkeleton />}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
