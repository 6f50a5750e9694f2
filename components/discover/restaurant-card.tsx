import calendarIcon from '@iconify-icons/mdi/calendar-clock-outline';
import clockIcon from '@iconify-icons/mdi/clock-outline';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RestaurantPhoto } from '@/components/ui/restaurant-photo';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { FULFILLMENT_MODES } from '@/constants/fulfillment-modes';
import { RADII, SPACING } from '@/constants/tokens';
import type { DiscoverResult } from '@/domain/discover-filters';
import { listOfferedModes } from '@/domain/fulfillment';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDistance } from '@/utils/format-number';
import { describeOpenStatus } from '@/utils/format-open-status';

import { OpenStatusText } from './open-status-text';
import { RestaurantLink } from './restaurant-link';

export const PHOTO_ASPECT_RATIO = 2.04;

export function RestaurantCard({ result, now }: { result: DiscoverResult; now: Date }) {
  const styles = useStyles();
  const { restaurant, distanceMi } = result;
  const status = describeOpenStatus(restaurant, now);
  const isAsap = status.ordering === 'asap';
  const timing = isAsap ? `Ready in ${restaurant.prepMinutes} min` : status.detail;
  const modes = listOfferedModes(restaurant);
  const detailTexts = [
    formatDistance(distanceMi),
    status.label,
    ...restaurant.cuisines,
    ...modes.map((mode) => FULFILLMENT_MODES[mode].label),
    timing,
  ];

  return (
    <View>
      <RestaurantLink restaurant={restaurant} detailTexts={detailTexts} style={styles.card}>
        <RestaurantPhoto
          restaurant={restaurant}
          style={[styles.photo, status.ordering === 'none' && styles.dimmed]}
        />
        <View style={styles.row}>
          <Text variant="heading" style={styles.name}>
            {restaurant.name}
          </Text>
          <Text variant="small" color="textSecondary">
            {formatDistance(distanceMi)}
          </Text>
        </View>
        <View style={styles.row}>
          <OpenStatusText status={status} />
          <View style={styles.tags}>
            {restaurant.cuisines.map((cuisine, index) => (
              <Tag key={index} label={cuisine} />
            ))}
          </View>
        </View>
        <View style={styles.modes}>
          {modes.map((mode) => (
            <View key={mode} style={styles.iconLabel}>
              <Icon icon={FULFILLMENT_MODES[mode].icon} size={16} color="textSecondary" />
              <Text variant="small" color="textSecondary">
                {FULFILLMENT_MODES[mode].label}
              </Text>
            </View>
          ))}
        </View>
      </RestaurantLink>
      {timing !== undefined && (
        <View aria-hidden style={styles.photoOverlay}>
          <View style={[styles.iconLabel, styles.timing]}>
            <Icon icon={isAsap ? clockIcon : calendarIcon} size={16} />
            <Text variant="smallStrong" style={styles.shrinkable}>
              {timing}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
  // Outside the link, so that the link's visible text and its label both start with the name.
  photoOverlay: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.lg,
    right: SPACING.lg,
    aspectRatio: PHOTO_ASPECT_RATIO,
    pointerEvents: 'none',
  },
  photo: { aspectRatio: PHOTO_ASPECT_RATIO, marginBottom: SPACING.xs, borderRadius: RADII.photo },
  dimmed: { opacity: 0.45 },
  timing: {
    position: 'absolute',
    bottom: 10,
    left: 10,
    maxWidth: '92%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: 6,
  },
  name: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', gap: SPACING.xs },
  modes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: 5 },
}));
