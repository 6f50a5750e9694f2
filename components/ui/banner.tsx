import alertCircleIcon from '@iconify-icons/mdi/alert-circle-outline';
import checkCircleIcon from '@iconify-icons/mdi/check-circle-outline';
import informationIcon from '@iconify-icons/mdi/information-outline';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII, SPACING, TONES } from '@/constants/tokens';
import type { Tone } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconSource } from './icon';
import { MessageRow } from './message-row';
import { Text } from './text';

const DEFAULT_ICONS: Record<Tone, IconSource> = {
  neutral: informationIcon,
  primary: informationIcon,
  success: checkCircleIcon,
  warning: alertCircleIcon,
  error: alertCircleIcon,
};

interface BannerProps {
  /** A bold sentence before `message`, on the same line. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ title, message, tone = 'warning', icon, action, style }: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];

  useAnnouncement(title ? `${title} ${message}` : message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <MessageRow action={action} actionColor={foreground}>
        <Text role="alert" variant="small" color={foreground}>
          {title !== undefined && (
            <Text variant="smallStrong" color={foreground}>{`${title} `}</Text>
          )}
          {message}
        </Text>
      </MessageRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
});
