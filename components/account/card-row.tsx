import creditCardIcon from '@iconify-icons/mdi/credit-card-outline';
import dotsIcon from '@iconify-icons/mdi/dots-vertical';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/tokens';
import { isCardExpired } from '@/domain/card';
import type { PaymentMethod } from '@/domain/schemas/payment-method';
import { formatCardExpiry, formatCardName } from '@/utils/format-card';

interface CardRowProps {
  card: PaymentMethod;
  now: Date;
  onPress: () => void;
}

export function CardRow({ card, now, onPress }: CardRowProps) {
  const title = formatCardName(card);
  const subtitle = formatCardExpiry(card, now);
  const isExpired = isCardExpired(card, now);
  const hasDefaultTag = card.isDefault && !isExpired;

  return (
    <ListRow
      icon={creditCardIcon}
      title={title}
      subtitle={subtitle}
      aria-label={`${title}, ${subtitle}${hasDefaultTag ? ', Default' : ''}`}
      onPress={onPress}
      trailing={
        <View style={styles.trailing}>
          {isExpired && <Tag label="Expired" tone="error" />}
          {hasDefaultTag && <Tag label="Default" tone="success" />}
          <Icon icon={dotsIcon} color="textSecondary" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
