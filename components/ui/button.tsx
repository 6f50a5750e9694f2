import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconSource } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  danger: { background: 'errorText', foreground: 'onPrimary' },
} as const;

const DISABLED_COLORS = { background: 'divider', foreground: 'textSecondary' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconSource;
  /** A formatted price, shown at the right edge. */
  amount?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`, followed by a comma and `amount` when there is one. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  amount,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const textVariant = size === 'large' ? 'bodyStrong' : 'smallStrong';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? (amount ? `${label}, ${amount}` : label)}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        amount !== undefined && styles.withAmount,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View style={[styles.labelGroup, amount !== undefined && styles.leadingLabelGroup]}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isLoading && <Icon icon={icon} size={20} color={foreground} />}
        <Text
          variant={textVariant}
          color={foreground}
          align={amount ? 'left' : 'center'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {amount !== undefined && (
        <Text variant={textVariant} color={foreground} isTabular>
          {amount}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  large: { minHeight: SIZES.button, paddingHorizontal: 20 },
  small: { minHeight: SIZES.touchTarget, paddingHorizontal: 14 },
  labelGroup: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  // A long label wraps at this width, which keeps the amount beside it.
  leadingLabelGroup: { maxWidth: '70%' },
  withAmount: { justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
