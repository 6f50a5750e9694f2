import { View } from 'react-native';

import { Illustration } from '@/components/ui/illustration';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/tokens';
import { countItems } from '@/domain/cart';
import type { Order } from '@/domain/schemas/order';
import { useScaledWindowSize } from '@/hooks/use-scaled-window-size';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatCount } from '@/utils/format-number';
import { formatShortName } from '@/utils/format-order';

/** On a narrower screen, or with larger text, the number needs the illustration's room. */
const MIN_ILLUSTRATED_WIDTH = 350;

export function OrderNumberCard({ order }: { order: Order }) {
  const styles = useStyles();
  const { width } = useScaledWindowSize();
  const details = [
    formatShortName(order.diner.name),
    formatCount(countItems(order.lines), 'item'),
    'Paid',
  ];

  return (
    <View style={styles.card}>
      <View style={styles.labels}>
        <Text variant="smallStrong" color="primaryText">
          {order.mode === 'pickup' ? 'Skip the line. Show this number.' : 'Your order number'}
        </Text>
        <Text
          aria-label={`Order number ${[...order.number].join(' ')}`}
          role="heading"
          variant="display"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.number}
        >
          {order.number}
        </Text>
        <Text variant="small" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {width >= MIN_ILLUSTRATED_WIDTH && <Illustration name="takeout-box" size={64} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.photo,
    backgroundColor: colors.primaryTint,
  },
  labels: { flex: 1 },
  number: { letterSpacing: 4 },
}));
