import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

/** A full-width rounded surface. Blocks lie `SPACING.sm` apart on the canvas. */
export function Block({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.block, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  block: { padding: SPACING.lg, borderRadius: RADII.block, backgroundColor: colors.surface },
}));
