import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { SHADOWS, SPACING } from '@/constants/tokens';
import { useToastOffset } from '@/contexts/toast-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useLayoutHeight } from '@/hooks/use-layout-height';
import { createThemedStyles } from '@/hooks/use-theme';

import { Text } from './text';

interface BottomBarProps {
  children: ReactNode;
  /** Why the action is disabled, shown above it. */
  reason?: string;
  hasShadow?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The last child of a `Screen`, under its scroll view. Toasts appear above it. */
export function BottomBar({ children, reason, hasShadow = true, style }: BottomBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset() + SPACING.xs, SPACING.md);
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [height, handleLayout] = useLayoutHeight();
  const isFocused = useIsFocused();

  useToastOffset(isFocused ? height + tabBarHeight : 0);
  useAnnouncement(isFocused ? reason : undefined);

  return (
    <View
      onLayout={handleLayout}
      style={[styles.bar, hasShadow && styles.shadow, { paddingBottom }, style]}
    >
      {reason !== undefined && (
        <Text variant="smallStrong" color="primary" align="center">
          {reason}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
  },
  // The line marks the edge in the dark theme, where the shadow is invisible.
  shadow: { boxShadow: `0 -1px 0 ${colors.fill}, ${SHADOWS.bar}` },
}));
