import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { DURATIONS_MS } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

interface PhotoProps {
  url: string;
  onError?: () => void;
  /** Sets the size and the radius. */
  style: StyleProp<ViewStyle>;
}

/** A decorative photo that fades in. `usePhoto` supplies `url` and `onError`. */
export function Photo({ url, onError, style }: PhotoProps) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={url}
        recyclingKey={url}
        cachePolicy="memory-disk"
        transition={DURATIONS_MS.medium}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.fill },
}));
