import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { DURATIONS_MS, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

interface TimelineSegmentProps {
  index: number;
  label: string;
  time: string | undefined;
  isReached: boolean;
  /** Renders the step as one row of a vertical timeline. */
  isVertical: boolean;
}

export function TimelineSegment({
  index,
  label,
  time,
  isReached,
  isVertical,
}: TimelineSegmentProps) {
  const styles = useStyles();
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
      style={isVertical ? styles.row : styles.column}
    >
      <View style={[styles.track, isVertical ? styles.rowTrack : styles.columnTrack]}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <Text
        variant="captionStrong"
        color={isReached ? 'text' : 'textSecondary'}
        style={isVertical ? styles.rowLabel : styles.label}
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
  column: { flex: 1 },
  columnTrack: { marginRight: 6, marginBottom: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  rowTrack: { width: SPACING.xl },
  rowLabel: { flexGrow: 1 },
  label: { letterSpacing: -0.25 },
  track: {
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
