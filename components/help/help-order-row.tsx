import type { ComponentProps } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RestaurantPhoto } from '@/components/ui/restaurant-photo';
import { SIZES } from '@/constants/tokens';
import type { Order } from '@/domain/schemas/order';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/utils/format-time';

interface HelpOrderRowProps extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  order: Order;
}

export function HelpOrderRow({ order, ...rowProps }: HelpOrderRowProps) {
  const { restaurant } = order;
  const date = formatDate(order.createdAt, restaurant.timezone, useNow());

  return (
    <ListRow
      {...rowProps}
      title={`Order ${order.number}`}
      subtitle={`${restaurant.name} · ${date}`}
      leading={<RestaurantPhoto restaurant={restaurant} size={SIZES.field} />}
    />
  );
}
