import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, TONES } from '@/constants/tokens';
import type { Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconSource } from './icon';

interface IconCircleProps {
  icon: IconSource;
  tone?: Tone;
}

export function IconCircle({ icon, tone = 'neutral' }: IconCircleProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={tone === 'neutral' ? 'text' : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
  },
});
