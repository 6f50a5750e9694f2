import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

/** The surface under the status bar, with rounded bottom corners. */
export function HeaderBlock({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const paddingTop = Math.max(useSafeAreaInsets().top + SPACING.xs, SPACING.md);

  return <View {...viewProps} style={[styles.header, { paddingTop }, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADII.block,
    borderBottomRightRadius: RADII.block,
    backgroundColor: colors.surface,
  },
}));
