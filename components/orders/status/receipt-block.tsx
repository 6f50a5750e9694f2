import { StyleSheet, View } from 'react-native';

import { LineDetails } from '@/components/cart/line-details';
import { TotalsSummary } from '@/components/cart/totals-summary';
import { Block } from '@/components/ui/block';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import type { Order } from '@/domain/schemas/order';
import { calculateLineCents } from '@/domain/totals';
import { formatMoney } from '@/utils/format-number';
import { formatPaymentMethod } from '@/utils/format-order';
import { formatDateTime } from '@/utils/format-time';

interface ReceiptBlockProps {
  order: Order;
  now: Date;
}

export function ReceiptBlock({ order, now }: ReceiptBlockProps) {
  const { name, address, timezone } = order.restaurant;
  const details = [
    `Order ${order.number} · ${formatDateTime(order.createdAt, timezone, now)}`,
    formatPaymentMethod(order),
    `${name}, ${address}`,
  ];

  return (
    <Block style={styles.block}>
      <Text role="heading" variant="heading">
        {order.status === 'payment_failed' ? 'Order summary' : 'Receipt'}
      </Text>
      {order.lines.map((line, index) => (
        <View key={index} style={styles.line}>
          <View style={styles.lineLabels}>
            <Text variant="smallStrong">{`${line.qty} × ${line.itemName}`}</Text>
            <LineDetails line={line} />
          </View>
          <Text variant="small" isTabular>
            {formatMoney(calculateLineCents(line))}
          </Text>
        </View>
      ))}
      <Divider spacing={0} />
      <TotalsSummary totals={order} />
      <Divider spacing={0} />
      <Text selectable variant="small" color="textSecondary">
        {details.join('\n')}
      </Text>
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md },
  line: { flexDirection: 'row', gap: SPACING.md },
  lineLabels: { flex: 1 },
});
