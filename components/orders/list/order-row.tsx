import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/list-row';
import { RestaurantPhoto } from '@/components/ui/restaurant-photo';
import { Tag } from '@/components/ui/tag';
import type { Order } from '@/domain/schemas/order';
import { getStatusTag } from '@/utils/format-order';

interface OrderRowProps {
  order: Order;
  subtitle: string;
}

/** Opens the order's status and receipt. */
export function OrderRow({ order, subtitle }: OrderRowProps) {
  const navigation = useNavigation();
  const tag = getStatusTag(order.status, order.mode);

  return (
    <ListRow
      aria-label={`${order.restaurant.name}, ${subtitle}, ${tag.label}`}
      leading={<RestaurantPhoto restaurant={order.restaurant} size={56} />}
      title={order.restaurant.name}
      subtitle={subtitle}
      trailing={<Tag {...tag} />}
      onPress={() => navigation.navigate('OrderStatus', { orderId: order.id })}
    />
  );
}
