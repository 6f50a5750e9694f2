import checkIcon from '@iconify-icons/mdi/check-bold';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Block } from '@/components/ui/block';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { DURATIONS_MS, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

const BADGE_SIZE = 68;
const CONFETTI_RADIUS = 29;
const PARTICLE_COUNT = 12;

/** Confirms a new order with a check mark that pops in and a ring of confetti. */
export function OrderPlacedBlock({ email }: { email: string }) {
  const styles = useStyles();
  const checkScale = useSharedValue(0);
  const confettiScale = useSharedValue(0);
  const checkStyle = useAnimatedStyle(() => ({ transform: [{ scale: checkScale.get() }] }));
  const confettiStyle = useAnimatedStyle(() => ({ transform: [{ scale: confettiScale.get() }] }));

  useEffect(() => {
    const timing = { duration: DURATIONS_MS.slow, easing: Easing.out(Easing.back(2.5)) };
    // The first delay lets the screen transition finish.
    checkScale.set(withDelay(DURATIONS_MS.slow, withTiming(1, timing)));
    confettiScale.set(withDelay(DURATIONS_MS.slow + DURATIONS_MS.fast, withTiming(1, timing)));
  }, [checkScale, confettiScale]);

  return (
    <Block hasRows style={styles.block}>
      <View style={styles.badge}>
        <Animated.View style={[styles.confetti, confettiStyle]}>
          <Confetti />
        </Animated.View>
        <Animated.View style={[styles.check, checkStyle]}>
          <Icon icon={checkIcon} color="surface" />
        </Animated.View>
      </View>
      <View style={styles.labels}>
        <Text role="heading" variant="heading">
          Order placed!
        </Text>
        <Text variant="small" color="textSecondary">
          {`Your receipt is on its way to ${email}.`}
        </Text>
      </View>
    </Block>
  );
}

function Confetti() {
  const styles = useStyles();

  return Array.from({ length: PARTICLE_COUNT }, (_, index) => (
    <View
      key={index}
      style={[
        styles.particle,
        index % 2 === 1 && styles.smallParticle,
        {
          transform: [
            { rotate: `${(360 * index) / PARTICLE_COUNT}deg` },
            { translateY: -CONFETTI_RADIUS },
          ],
        },
      ]}
    />
  ));
}

const useStyles = createThemedStyles((colors) => ({
  block: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  badge: { alignItems: 'center', justifyContent: 'center', width: BADGE_SIZE, height: BADGE_SIZE },
  check: { padding: 10, borderRadius: RADII.pill, backgroundColor: colors.successText },
  confetti: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  particle: {
    position: 'absolute',
    width: 4,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.brand,
  },
  smallParticle: { height: 4, backgroundColor: colors.successText },
  labels: { flex: 1 },
}));
