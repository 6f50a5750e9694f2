import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { getCuisineArtwork } from '@/constants/illustrations';
import { RADII } from '@/constants/tokens';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { usePhoto } from '@/hooks/use-photo';
import { useTheme } from '@/hooks/use-theme';

import { Illustration } from './illustration';
import { Photo } from './photo';

const LARGE_ILLUSTRATION_SIZE = 96;
const THUMBNAIL_ILLUSTRATION_RATIO = 0.64;

interface RestaurantPhotoProps {
  restaurant: Pick<Restaurant, 'photoUrl' | 'cuisines'>;
  /** The side of a square thumbnail. Without it, `style` sets the size and the radius. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The restaurant's photo, or its cuisine's illustration when the photo is absent or fails. */
export function RestaurantPhoto({ restaurant, size, style }: RestaurantPhotoProps) {
  const { colors } = useTheme();
  const photo = usePhoto(restaurant.photoUrl);
  const frameStyle = [
    size !== undefined && { width: size, height: size, borderRadius: RADII.thumbnail },
    style,
  ];

  if (photo) return <Photo {...photo} style={frameStyle} />;

  const { illustration, tint } = getCuisineArtwork(restaurant.cuisines);
  return (
    <View style={[styles.fallback, { backgroundColor: colors[tint] }, frameStyle]}>
      <Illustration
        name={illustration}
        size={size ? size * THUMBNAIL_ILLUSTRATION_RATIO : LARGE_ILLUSTRATION_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
