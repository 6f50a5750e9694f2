import chevronDownIcon from '@iconify-icons/mdi/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import type { DinerLocation } from '@/services/storage/location-storage';

import { LocationSheet } from './location-sheet';

/** Shows `location`, and opens the sheet that changes it. */
export function LocationButton({ location }: { location: DinerLocation }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = location.source === 'device' ? 'Current location' : location.label;

  return (
    <>
      <Touchable
        aria-label={`Takeout near ${label}. Change location`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Text variant="caption" color="textSecondary">
          Takeout near
        </Text>
        <View style={styles.row}>
          <Text variant="heading" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Icon icon={chevronDownIcon} color="primary" />
        </View>
      </Touchable>
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.thumbnail,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flexShrink: 1 },
});
