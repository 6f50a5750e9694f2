import chevronDownIcon from '@iconify-icons/mdi/chevron-down';
import chevronUpIcon from '@iconify-icons/mdi/chevron-up';
import pencilIcon from '@iconify-icons/mdi/pencil-outline';
import storefrontIcon from '@iconify-icons/mdi/storefront-outline';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { LineSummary } from '@/components/cart/line-summary';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { TextButton } from '@/components/ui/text-button';
import { DURATIONS_MS, SPACING } from '@/constants/tokens';
import { useLocation } from '@/contexts/location-context';
import { countItems, getLineKey } from '@/domain/cart';
import { calculateDistanceMi } from '@/domain/distance';
import { useOpenTab } from '@/hooks/use-open-tab';
import type { Cart } from '@/services/storage/cart-store';
import { formatStreet } from '@/utils/format-address';
import { formatCount, formatDistance } from '@/utils/format-number';

export function OrderSummary({ cart: { restaurant, lines } }: { cart: Cart }) {
  const openTab = useOpenTab();
  const { location } = useLocation();
  const [isExpanded, setIsExpanded] = useState(false);
  const street = formatStreet(restaurant.address);
  const distance = location && formatDistance(calculateDistanceMi(location, restaurant));

  return (
    <>
      <ListRow
        icon={storefrontIcon}
        title={restaurant.name}
        subtitle={distance ? `${street} · ${distance}` : street}
        trailing={
          <TextButton
            label={formatCount(countItems(lines), 'item')}
            trailingIcon={isExpanded ? chevronUpIcon : chevronDownIcon}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(DURATIONS_MS.medium)} style={styles.lines}>
          <Divider spacing={0} />
          {lines.map((line) => (
            <LineSummary key={getLineKey(line)} line={line} />
          ))}
          <TextButton
            label="Edit cart"
            icon={pencilIcon}
            onPress={() => openTab('Cart')}
            style={styles.editButton}
          />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md },
  editButton: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
});
