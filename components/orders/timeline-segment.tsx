import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { DURATIONS_MS, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

/** The width of the longest word in a label, at the default text size. */
const MIN_WIDTH = 57;

interface TimelineSegmentProps {
  index: number;
  label: string;
  time: string | undefined;
  isReached: boolean;
}

export function TimelineSegment({ index, label, time, isReached }: TimelineSegmentProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  useEffect(() => {
    const animation = withTiming(isReached ? 1 : 0, { duration: DURATIONS_MS.slow });
    progress.set(withDelay(index * DURATIONS_MS.fast, animation));
  }, [index, isReached, progress]);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${isReached ? (time ?? 'done') : 'not yet'}`}
      style={[styles.segment, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <Text
        variant="captionStrong"
        color={isReached ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      {time !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {time}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flexGrow: 1 },
  label: { letterSpacing: -0.25 },
  track: {
    height: 6,
    marginRight: 6,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
