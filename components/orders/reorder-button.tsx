import refreshIcon from '@iconify-icons/mdi/refresh';

import { ReplaceCartSheet } from '@/components/cart/replace-cart-sheet';
import { Button } from '@/components/ui/button';
import type { Order } from '@/domain/schemas/order';
import { useIsOnline } from '@/hooks/use-is-online';
import { useReorder } from '@/hooks/use-reorder';

interface ReorderButtonProps {
  order: Order;
  /** Renders the screen's main button in place of a row's small one. */
  isMainAction?: boolean;
}

export function ReorderButton({ order, isMainAction = false }: ReorderButtonProps) {
  const isOnline = useIsOnline();
  const reorder = useReorder(order);

  return (
    <>
      <Button
        label="Reorder"
        aria-label={`Reorder from ${order.restaurant.name}`}
        icon={refreshIcon}
        variant={isMainAction ? 'primary' : 'secondary'}
        size={isMainAction ? 'large' : 'small'}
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
