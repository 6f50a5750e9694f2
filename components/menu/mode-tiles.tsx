import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { FULFILLMENT_MODES } from '@/constants/fulfillment-modes';
import { RADII, SPACING } from '@/constants/tokens';
import { listOfferedModes } from '@/domain/fulfillment';
import type { FulfillmentMode } from '@/domain/schemas/cart';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatMoney } from '@/utils/format-number';

/** At a font scale of 1, three tiles fit one row of a 320-point screen. */
const MIN_TILE_WIDTH = 88;

interface ModeTilesProps {
  restaurant: Restaurant;
  isAsapAvailable: boolean;
}

/** The offered modes with their prep time, then the delivery fee and the minimum order. */
export function ModeTiles({ restaurant, isAsapAvailable }: ModeTilesProps) {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const terms = listOrderTerms(restaurant);

  function formatPrepTime(mode: FulfillmentMode): string {
    const duration = `${restaurant.prepMinutes} min`;
    if (!isAsapAvailable) return `${duration} prep`;
    return mode === 'delivery' ? `Leaves in ${duration}` : `Ready in ${duration}`;
  }

  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {listOfferedModes(restaurant).map((mode) => (
          <View key={mode} accessible style={[styles.tile, { flexBasis }]}>
            <Text variant="smallStrong" align="center">
              {FULFILLMENT_MODES[mode].label}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {formatPrepTime(mode)}
            </Text>
          </View>
        ))}
      </View>
      {terms.length > 0 && (
        <Text variant="small" color="textSecondary" align="center">
          {terms.join(' · ')}
        </Text>
      )}
    </View>
  );
}

function listOrderTerms(restaurant: Restaurant): string[] {
  const { delivery, deliveryFeeCents, deliveryRadiusMi, minOrderCents } = restaurant;
  const terms: string[] = [];
  if (delivery) {
    const fee = deliveryFeeCents ? `${formatMoney(deliveryFeeCents)} delivery` : 'Free delivery';
    terms.push(deliveryRadiusMi ? `${fee} within ${deliveryRadiusMi} mi` : fee);
  }
  if (minOrderCents > 0) terms.push(`${formatMoney(minOrderCents)} minimum`);
  return terms;
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
}));
