import refreshIcon from '@iconify-icons/mdi/refresh';

import { ReplaceCartSheet } from '@/components/cart/replace-cart-sheet';
import { Button } from '@/components/ui/button';
import type { Order } from '@/domain/schemas/order';
import { useIsOnline } from '@/hooks/use-is-online';
import { useReorder } from '@/hooks/use-reorder';

const BUTTON_PROPS = {
  bar: { variant: 'primary', size: 'large', icon: refreshIcon },
  row: { variant: 'secondary', size: 'small', icon: refreshIcon },
  card: { variant: 'secondary', size: 'small' },
} as const;

interface ReorderButtonProps {
  order: Order;
  placement: keyof typeof BUTTON_PROPS;
}

export function ReorderButton({ order, placement }: ReorderButtonProps) {
  const isOnline = useIsOnline();
  const reorder = useReorder(order);

  return (
    <>
      <Button
        label="Reorder"
        aria-label={`Reorder from ${order.restaurant.name}`}
        {...BUTTON_PROPS[placement]}
        isLoading={reorder.isLoading}
        isDisabled={!isOnline}
        onPress={reorder.startReorder}
      />
      <ReplaceCartSheet
        isOpen={reorder.isConfirmingReplacement}
        restaurantName={order.restaurant.name}
        onConfirm={reorder.confirmReplacement}
        onClose={reorder.cancelReplacement}
      />
    </>
  );
}
