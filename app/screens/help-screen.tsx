import loginIcon from '@iconify-icons/mdi/login';
import storefrontIcon from '@iconify-icons/mdi/storefront-outline';

import { ContactOptions } from '@/components/help/contact-options';
import { HelpHeading } from '@/components/help/help-heading';
import { OrderSelection } from '@/components/help/order-selection';
import { Block } from '@/components/ui/block';
import { ListRow } from '@/components/ui/list-row';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import { useSession } from '@/contexts/session-context';
import { isOrderActive } from '@/domain/order-status';
import { useContactActions } from '@/hooks/use-contact-actions';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { useOrdersInProgress } from '@/hooks/use-order-lists';
import { useOrder, useOrderHistory } from '@/hooks/use-orders';
import type { RootScreenProps } from '@/types/routes';

export function HelpScreen({ route, navigation }: RootScreenProps<'Help'>) {
  const now = useNow();
  const session = useSession();
  const isOnline = useIsOnline();
  const { callPhone } = useContactActions();
  const selectedOrder = useOrder(route.params?.orderId);
  const [activeOrder] = useOrdersInProgress();
  const newestOrder = useOrderHistory().data?.[0];
  const defaultOrder = selectedOrder.isLoading ? undefined : (activeOrder ?? newestOrder);
  const order = selectedOrder.data ?? defaultOrder;

  return (
    <Screen>
      <StackHeader title="Help">
        {!isOnline && <OfflineBanner message="You can still call us." />}
      </StackHeader>
      <ScreenScrollView>
        <Block hasRows>
          <HelpHeading />
          <OrderSelection order={order} onSelect={(orderId) => navigation.setParams({ orderId })} />
        </Block>
        <Block hasRows>
          <ContactOptions order={order} />
        </Block>
        {order && isOrderActive(order, now) && (
          <Block hasRows>
            <ListRow
              icon={storefrontIcon}
              title="Need to change or cancel?"
              subtitle="Call the restaurant"
              onPress={() => callPhone(order.restaurant.phone)}
            />
          </Block>
        )}
        {session.status === 'guest' && (
          <Block hasRows>
            <ListRow
              icon={loginIcon}
              title="Asking about an order?"
              subtitle="Sign in to find it"
              onPress={() => navigation.navigate('SignIn')}
            />
          </Block>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
