import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RestaurantPhoto } from '@/components/ui/restaurant-photo';
import { SheetBackground } from '@/components/ui/sheet/sheet-background';
import { SheetHandle } from '@/components/ui/sheet/sheet-handle';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { FULFILLMENT_MODES } from '@/constants/fulfillment-modes';
import { DURATIONS_MS, RADII, SHADOWS, SPACING } from '@/constants/tokens';
import type { DiscoverResult } from '@/domain/discover-filters';
import { listOfferedModes } from '@/domain/fulfillment';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNow } from '@/hooks/use-now';
import { formatDistance } from '@/utils/format-number';
import { describeOpenStatus } from '@/utils/format-open-status';

import { OpenStatusText } from '../open-status-text';
import { RestaurantLink } from '../restaurant-link';

const PHOTO_SIZE = 104;
const ANIMATION_CONFIG = { duration: DURATIONS_MS.medium };

interface RestaurantPreviewProps extends Pick<ViewProps, 'onLayout'> {
  result: DiscoverResult;
  onClose: () => void;
}

/** A sheet that is not modal, so that the map stays usable above it. */
export function RestaurantPreview({ result, onLayout, onClose }: RestaurantPreviewProps) {
  const { restaurant, distanceMi } = result;
  const status = describeOpenStatus(restaurant, useNow());
  const modeLabels = listOfferedModes(restaurant).map((mode) => FULFILLMENT_MODES[mode].label);

  useAndroidBack(onClose);
  useAnnouncement(`${restaurant.name} selected`);

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={null}
      enablePanDownToClose
      onClose={onClose}
    >
      <BottomSheetView onLayout={onLayout}>
        <SheetHandle />
        <RestaurantLink
          restaurant={restaurant}
          detailTexts={[
            ...restaurant.cuisines,
            formatDistance(distanceMi),
            status.label,
            ...modeLabels,
            status.detail,
          ]}
          style={styles.card}
        >
          <RestaurantPhoto restaurant={restaurant} size={PHOTO_SIZE} style={styles.photo} />
          <View style={styles.details}>
            <Text variant="heading" numberOfLines={2}>
              {restaurant.name}
            </Text>
            <Text variant="small" color="textSecondary">
              {[...restaurant.cuisines, formatDistance(distanceMi)].join(' · ')}
            </Text>
            <OpenStatusText status={status} />
            <View style={styles.tags}>
              {modeLabels.map((label) => (
                <Tag key={label} label={label} />
              ))}
            </View>
          </View>
          <Icon icon={chevronRightIcon} color="textSecondary" />
        </RestaurantLink>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { boxShadow: SHADOWS.bar },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  photo: { borderRadius: RADII.control },
  details: { flex: 1, gap: 2, marginLeft: SPACING.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
