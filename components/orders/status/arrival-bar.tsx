import carIcon from '@iconify-icons/mdi/car-outline';

import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { useToast } from '@/contexts/toast-context';
import { isTransitionAllowed } from '@/domain/order-status';
import type { Order } from '@/domain/schemas/order';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMarkArrived } from '@/hooks/use-orders';
import { playHaptic } from '@/services/haptics';

function getDisabledReason({ mode, status }: Order, isOnline: boolean): string | undefined {
  if (!isOnline) return 'Reconnect, or call to say you’re here';
  return isTransitionAllowed({ mode, fromStatus: status, toStatus: 'arrived', actor: 'diner' })
    ? undefined
    : 'Available once your order is confirmed';
}

export function ArrivalBar({ order }: { order: Order }) {
  const { showToast } = useToast();
  const arrival = useMarkArrived(order.id);
  const disabledReason = getDisabledReason(order, useIsOnline());

  function showFailure() {
    showToast({
      message: `We couldn’t tell ${order.restaurant.name} you’re here. Try again, or call them.`,
      tone: 'error',
    });
  }

  function markArrived() {
    playHaptic('impact');
    arrival.mutate(undefined, { onError: showFailure });
  }

  return (
    <BottomBar reason={disabledReason}>
      <Button
        label="I’m here"
        icon={carIcon}
        isLoading={arrival.isPending}
        isDisabled={disabledReason !== undefined}
        onPress={markArrived}
      />
    </BottomBar>
  );
}
