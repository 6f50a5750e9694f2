import clockIcon from '@iconify-icons/mdi/clock-outline';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpenStatusText } from '@/components/discover/open-status-text';
import { Banner } from '@/components/ui/banner';
import { Block } from '@/components/ui/block';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/tokens';
import { useLocation } from '@/contexts/location-context';
import { calculateDistanceMi } from '@/domain/distance';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { useNow } from '@/hooks/use-now';
import { formatStreet } from '@/utils/format-address';
import { formatDistance } from '@/utils/format-number';
import { describeOpenStatus } from '@/utils/format-open-status';

import { ModeTiles } from './mode-tiles';
import { RestaurantInfoSheet } from './restaurant-info-sheet';

/** A longer name uses the smaller heading size. */
const MAX_DISPLAY_NAME_LENGTH = 24;

export function RestaurantSummary({ restaurant }: { restaurant: Restaurant }) {
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const { location } = useLocation();
  const now = useNow();
  const openStatus = describeOpenStatus(restaurant, now);
  const street = formatStreet(restaurant.address);
  const distance = location && formatDistance(calculateDistanceMi(location, restaurant));

  return (
    <Block>
      <Text
        role="heading"
        variant={restaurant.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
      >
        {restaurant.name}
      </Text>
      <Text variant="small" color="textSecondary">
        {[...restaurant.cuisines, street, distance].filter(Boolean).join(' · ')}
      </Text>
      <View style={styles.statusRow}>
        <OpenStatusText status={openStatus} />
        <TextButton label="Hours and info" onPress={() => setIsInfoOpen(true)} />
      </View>
      {openStatus.detail !== undefined && (
        <Banner icon={clockIcon} message={`${openStatus.detail}.`} style={styles.banner} />
      )}
      <ModeTiles restaurant={restaurant} isAsapAvailable={openStatus.ordering === 'asap'} />
      {isInfoOpen && (
        <RestaurantInfoSheet
          restaurant={restaurant}
          now={now}
          onClose={() => setIsInfoOpen(false)}
        />
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  banner: { marginBottom: SPACING.sm },
});
