import checkDecagramIcon from '@iconify-icons/mdi/check-decagram';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import type { Totals } from '@/domain/schemas/cart';
import { formatMoney } from '@/utils/format-number';

export function TotalsSummary({ totals }: { totals: Totals }) {
  return (
    <View style={styles.summary}>
      <AmountRow label="Subtotal" amountCents={totals.subtotalCents} />
      <AmountRow label="Tax" amountCents={totals.taxCents} />
      {totals.deliveryFeeCents > 0 && (
        <AmountRow label="Delivery fee" amountCents={totals.deliveryFeeCents} />
      )}
      <AmountRow label="Tip" amountCents={totals.tipCents} />
      <AmountRow label="Total" amountCents={totals.totalCents} isTotal />
      <View style={styles.feeNotice}>
        <Icon icon={checkDecagramIcon} size={16} color="successText" />
        <Text variant="smallStrong" color="successText" style={styles.label}>
          No service fees. No commission.
        </Text>
      </View>
    </View>
  );
}

interface AmountRowProps {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

function AmountRow({ label, amountCents, isTotal = false }: AmountRowProps) {
  const variant = isTotal ? 'heading' : 'small';
  const amount = formatMoney(amountCents);

  return (
    <View accessible role="group" aria-label={`${label}, ${amount}`} style={styles.row}>
      <Text variant={variant} color={isTotal ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} isTabular>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  feeNotice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
