import restaurantIcon from '@iconify-icons/mdi/silverware-fork-knife';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII, SHADOWS, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';
import type { MapMarker } from '@/types/map-view';

export function MapPin({ marker: { restaurantCount, isSelected } }: { marker: MapMarker }) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      {restaurantCount > 1 ? (
        <View style={[styles.circle, styles.cluster]}>
          <Text variant="smallStrong" color="onPrimary" allowFontScaling={false}>
            {restaurantCount}
          </Text>
        </View>
      ) : (
        <View style={[styles.circle, isSelected && styles.selected]}>
          <Icon icon={restaurantIcon} size={isSelected ? 22 : 16} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

export function OriginDot() {
  const styles = useStyles();

  return (
    <View style={[styles.frame, styles.halo]}>
      <View style={[styles.circle, styles.origin]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Android draws a marker into a bitmap of its own size, so the padding holds the shadow.
  frame: { padding: SPACING.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    height: 36,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  cluster: { minWidth: 42, height: 42, paddingHorizontal: SPACING.xs },
  selected: { minWidth: 52, height: 52, backgroundColor: colors.inverseSurface },
  halo: { borderRadius: RADII.pill, backgroundColor: colors.pressed },
  origin: { minWidth: 18, height: 18, backgroundColor: colors.inverseSurface },
}));
