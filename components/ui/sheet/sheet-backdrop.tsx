import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/hooks/use-theme';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Unlike the library's backdrop, it only reports a press, so the owner can refuse to close. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
    // A keyboard event can cancel the closing animation, which leaves the backdrop mounted.
    pointerEvents: animatedIndex.get() > -1 ? 'auto' : 'none',
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.scrim} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
