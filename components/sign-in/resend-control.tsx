import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SIZES, SPACING } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCountdown } from '@/hooks/use-countdown';
import { useTheme } from '@/hooks/use-theme';

interface ResendControlProps {
  delaySeconds: number;
  /** Replaces the timer and the button while a request is in flight. */
  progressMessage?: string;
  onResend: () => void;
}

export function ResendControl({ delaySeconds, progressMessage, onResend }: ResendControlProps) {
  const remainingSeconds = useCountdown(delaySeconds);
  const { colors } = useTheme();

  useAnnouncement(progressMessage);

  if (!progressMessage && remainingSeconds === 0) {
    return <TextButton label="Send a new code" onPress={onResend} />;
  }
  return (
    <View style={styles.status}>
      {progressMessage && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Text variant="small" color="textSecondary" isTabular style={styles.message}>
        {progressMessage ?? `Send a new code in ${formatCountdown(remainingSeconds)}`}
      </Text>
    </View>
  );
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  message: { flexShrink: 1 },
});
