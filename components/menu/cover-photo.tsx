import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Photo } from '@/components/ui/photo';
import { RestaurantPhoto } from '@/components/ui/restaurant-photo';
import { RADII } from '@/constants/tokens';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { usePhoto } from '@/hooks/use-photo';
import { useTheme } from '@/hooks/use-theme';

const PARALLAX_RATIO = 0.4;

interface CoverPhotoProps {
  restaurant: Restaurant;
  /** The visible height. The photo continues under the corners of the next block. */
  height: number;
  scrollOffset: SharedValue<number>;
  isUnderStatusBar: boolean;
}

/** Scrolls more slowly than the list, and stretches when the list is pulled down. */
export function CoverPhoto({
  restaurant,
  height,
  scrollOffset,
  isUnderStatusBar,
}: CoverPhotoProps) {
  const { colors } = useTheme();
  const photo = usePhoto(restaurant.photoUrl);
  const isFocused = useIsFocused();
  const scrimHeight = 2 * useSafeAreaInsets().top;
  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;
  const photoHeight = height + RADII.block;

  const transformStyle = useAnimatedStyle(() => {
    const offset = Math.min(scrollOffset.get(), height);
    const translateY = offset < 0 ? offset / 2 : offset * parallaxRatio;
    return { transform: [{ translateY }, { scale: 1 + Math.max(-offset, 0) / photoHeight }] };
  });

  return (
    <View style={{ height }}>
      <Animated.View style={[{ height: photoHeight }, transformStyle]}>
        {photo ? (
          <>
            <Photo {...photo} style={StyleSheet.absoluteFill} />
            <LinearGradient
              colors={[colors.scrim, colors.transparent]}
              style={{ height: scrimHeight }}
            />
            {isFocused && isUnderStatusBar && <StatusBar style="light" />}
          </>
        ) : (
          <RestaurantPhoto
            restaurant={{ cuisines: restaurant.cuisines }}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
    </View>
  );
}
