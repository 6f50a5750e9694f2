import { View } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SPACING } from '@/constants/tokens';
import { useScaledWindowSize } from '@/hooks/use-scaled-window-size';
import { createThemedStyles } from '@/hooks/use-theme';

import { Block } from './block';
import { Button } from './button';
import { Illustration } from './illustration';
import { Text } from './text';

/** Below this scaled window height the illustration shrinks, so that the action stays in view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 640;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** A block that grows to fill its parent, usually a `ScreenScrollView`. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  const isCompact = useScaledWindowSize().height < MIN_FULL_SIZE_WINDOW_HEIGHT;

  return (
    <Block style={[styles.block, isCompact && styles.compactBlock]}>
      <View style={[styles.circle, isCompact && styles.compactCircle]}>
        <Illustration name={illustration} size={isCompact ? 40 : 88} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Block>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  circle: { padding: 28, borderRadius: RADII.pill, backgroundColor: colors.primaryTint },
  compactBlock: { gap: SPACING.xs, padding: SPACING.lg },
  compactCircle: { padding: SPACING.md },
  message: { maxWidth: 320 },
  action: { minWidth: 130, marginTop: SPACING.sm },
}));
