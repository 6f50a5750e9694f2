import tagIcon from '@iconify-icons/mdi/tag-outline';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Sheet } from '@/components/ui/sheet/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import { listRepricedLines } from '@/domain/price-change';
import type { PriceChange } from '@/domain/price-change';
import type { Checkout } from '@/hooks/use-checkout';
import { useOpenTab } from '@/hooks/use-open-tab';

import { PayButton } from './pay-button';
import { PriceChangeRows } from './price-change-rows';

const TITLE = 'A price has changed';

interface PriceChangeSheetProps {
  checkout: Checkout;
  change: PriceChange;
}

export function PriceChangeSheet({ checkout, change }: PriceChangeSheetProps) {
  const openTab = useOpenTab();
  const { blocker, cart, isSending, closePriceChange } = checkout;
  const subject = listRepricedLines(change).length > 0 ? 'menu' : 'charges';

  return (
    <Sheet
      isOpen
      title={TITLE}
      hasCustomHeader
      isBusy={isSending}
      onClose={closePriceChange}
      contentStyle={styles.content}
      footerReason={blocker?.action ? `${blocker.action.label} first` : blocker?.message}
      footer={
        <View style={styles.buttons}>
          <PayButton checkout={checkout} label="Confirm and place order" quote={change.current} />
          <Button
            label="Back to cart"
            variant="secondary"
            isDisabled={isSending}
            onPress={() => openTab('Cart')}
          />
        </View>
      }
    >
      <IconCircle icon={tagIcon} tone="primary" />
      <View style={styles.labels}>
        <Text role="heading" variant="title">
          {TITLE}
        </Text>
        <Text color="textSecondary">
          {`${cart.restaurant.name} updated its ${subject}. You haven’t been charged.`}
        </Text>
      </View>
      <PriceChangeRows change={change} checkedLines={cart.checkedLines} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 28 },
  labels: { gap: SPACING.xs },
  buttons: { gap: SPACING.md },
});
