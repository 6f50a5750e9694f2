import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '@/constants/tokens';
import type { Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconSource } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tag,
  },
  label: { flexShrink: 1 },
});
