import carIcon from '@iconify-icons/mdi/car-outline';
import clockIcon from '@iconify-icons/mdi/clock-outline';
import mopedIcon from '@iconify-icons/mdi/moped-outline';
import potIcon from '@iconify-icons/mdi/pot-steam-outline';
import shoppingIcon from '@iconify-icons/mdi/shopping-outline';
import { useNavigation } from '@react-navigation/native';

import { Block } from '@/components/ui/block';
import type { IconSource } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { OrderStatus } from '@/domain/schemas/order';
import { useNow } from '@/hooks/use-now';
import { useOrdersInProgress } from '@/hooks/use-order-lists';
import { getStatusTag } from '@/utils/format-order';
import { describeOrderStatus } from '@/utils/format-order-status';

const STATUS_ICONS: Partial<Record<OrderStatus, IconSource>> = {
  accepted: potIcon,
  ready: shoppingIcon,
  arrived: carIcon,
  out_for_delivery: mopedIcon,
};

/** A block with one row per order in progress. It renders nothing when there is none. */
export function ActiveOrderCard() {
  const navigation = useNavigation();
  const now = useNow();
  const orders = useOrdersInProgress();
  if (orders.length === 0) return null;

  return (
    <Block hasRows>
      {orders.map((order) => (
        <ListRow
          key={order.id}
          icon={STATUS_ICONS[order.status] ?? clockIcon}
          iconTone={getStatusTag(order.status, order.mode).tone}
          title={describeOrderStatus(order, now).summary}
          subtitle={`${order.restaurant.name} · ${order.number}`}
          onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
        />
      ))}
    </Block>
  );
}
