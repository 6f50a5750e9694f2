import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/tokens';

const PEAK_SCALE = 1.25;
const TIMING = { duration: DURATIONS_MS.medium / 2 };

/** `startPulse` scales a view with `pulseStyle` up and back once. */
export function usePulse() {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function startPulse() {
    scale.set(withSequence(withTiming(PEAK_SCALE, TIMING), withTiming(1, TIMING)));
  }

  return { pulseStyle, startPulse };
}
