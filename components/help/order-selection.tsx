import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Divider } from '@/components/ui/divider';
import { RowSkeleton } from '@/components/ui/row-skeleton';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/tokens';
import type { Order } from '@/domain/schemas/order';
import { useOrderHistory } from '@/hooks/use-orders';

import { HelpOrderRow } from './help-order-row';
import { OrderPickerSheet } from './order-picker-sheet';

interface OrderSelectionProps {
  order: Order | undefined;
  onSelect: (orderId: string) => void;
}

/** Shows the order that the diner is asking about. It is empty for a diner with no orders. */
export function OrderSelection({ order, onSelect }: OrderSelectionProps) {
  const history = useOrderHistory();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (!order && history.isLoading) return <OrderRowSkeleton />;
  if (!order && history.isError) {
    return (
      <Banner
        message="We couldn’t load your orders. You can still call or e-mail us."
        action={{ label: 'Try again', onPress: () => void history.refetch() }}
        style={styles.banner}
      />
    );
  }
  if (!order) return null;

  function handleSelect(orderId: string) {
    onSelect(orderId);
    setIsPickerOpen(false);
  }

  const changeButton = history.data?.some(({ id }) => id !== order.id) && (
    <TextButton label="Change" aria-label="Change order" onPress={() => setIsPickerOpen(true)} />
  );

  return (
    <>
      <Divider spacing={SPACING.sm} />
      <HelpOrderRow order={order} trailing={changeButton} />
      <OrderPickerSheet
        isOpen={isPickerOpen}
        selectedOrderId={order.id}
        onSelect={handleSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function OrderRowSkeleton() {
  return (
    <>
      <Divider spacing={SPACING.sm} />
      <View accessible role="progressbar" aria-label="Loading your orders">
        <RowSkeleton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: SPACING.sm },
});
