import { View } from 'react-native';

import { ReorderButton } from '@/components/orders/reorder-button';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import type { Order } from '@/domain/schemas/order';
import { useOrderSync } from '@/hooks/use-orders';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDateAndTotal, formatItemList } from '@/utils/format-order';

import { OrderRow } from './order-row';

interface PastOrderRowProps {
  order: Order;
  now: Date;
  hasDivider: boolean;
}

export function PastOrderRow({ order, now, hasDivider }: PastOrderRowProps) {
  const styles = useStyles();

  return (
    <View style={[styles.row, hasDivider && styles.dividedRow]}>
      {hasDivider && <Divider spacing={0} />}
      <OrderRow order={order} subtitle={formatDateAndTotal(order, now)} />
      <View style={styles.footer}>
        <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.items}>
          {formatItemList(order)}
        </Text>
        {/* The key discards a reorder in progress when the list recycles this row. */}
        <ReorderButton key={order.id} order={order} placement="row" />
      </View>
      {order.refundStatus === 'pending' && <OrderListener order={order} />}
    </View>
  );
}

function OrderListener({ order }: { order: Order }) {
  useOrderSync(order);
  return null;
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 6, paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  dividedRow: { paddingTop: SPACING.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  items: { flexGrow: 1, flexBasis: '50%' },
}));
