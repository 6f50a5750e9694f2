import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

interface BlockProps extends ViewProps {
  /** Reduces the vertical padding, for `ListRow`s, which have their own. */
  hasRows?: boolean;
}

/** A full-width rounded surface. Blocks lie `SPACING.sm` apart on the canvas. */
export function Block({ hasRows = false, style, ...viewProps }: BlockProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.block, hasRows && styles.rowBlock, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  block: { padding: SPACING.lg, borderRadius: RADII.block, backgroundColor: colors.surface },
  rowBlock: { paddingVertical: 10 },
}));
