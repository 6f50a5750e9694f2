import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Sheet } from '@/components/ui/sheet/sheet';
import { useOrderHistory } from '@/hooks/use-orders';

import { HelpOrderRow } from './help-order-row';

interface OrderPickerSheetProps {
  isOpen: boolean;
  selectedOrderId: string;
  onSelect: (orderId: string) => void;
  onClose: () => void;
}

export function OrderPickerSheet({
  selectedOrderId,
  onSelect,
  ...sheetProps
}: OrderPickerSheetProps) {
  const history = useOrderHistory();

  return (
    <Sheet {...sheetProps} title="Which order?">
      <View role="radiogroup" aria-label="Your orders">
        {history.data?.map((order) => (
          <HelpOrderRow
            key={order.id}
            order={order}
            role="radio"
            aria-checked={order.id === selectedOrderId}
            trailing={<SelectionMark type="radio" isSelected={order.id === selectedOrderId} />}
            onPress={() => onSelect(order.id)}
          />
        ))}
      </View>
      {(history.isError || history.isPaused) && (
        <Banner
          message="We couldn’t load more orders."
          action={{ label: 'Try again', onPress: () => void history.fetchNextPage() }}
        />
      )}
      {history.hasNextPage && !history.isError && !history.isPaused && (
        <Button
          label="Show older orders"
          variant="secondary"
          size="small"
          isLoading={history.isFetchingNextPage}
          onPress={() => void history.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
