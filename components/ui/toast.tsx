import alertIcon from '@iconify-icons/mdi/alert-circle';
import checkIcon from '@iconify-icons/mdi/check-circle';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { DURATIONS_MS, RADII, SHADOWS, SPACING } from '@/constants/tokens';
import type { ToastOptions } from '@/contexts/toast-context';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { MessageRow } from './message-row';
import { Text } from './text';

const TONE_ICONS = { success: checkIcon, error: alertIcon };

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({ message, tone, action, onDismiss }: ToastProps) {
  const styles = useStyles();

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(DURATIONS_MS.medium)}
      style={[styles.toast, !action && styles.passive]}
    >
      {tone && (
        <Icon icon={TONE_ICONS[tone]} color={tone === 'error' ? 'inversePrimary' : 'inverseText'} />
      )}
      <MessageRow
        action={action && { label: action.label, onPress: handleActionPress }}
        actionColor="inversePrimary"
      >
        <Text role="alert" variant="smallStrong" color="inverseText">
          {message}
        </Text>
      </MessageRow>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  passive: { pointerEvents: 'none' },
}));
