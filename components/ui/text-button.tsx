import { StyleSheet } from 'react-native';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import type { ColorName } from '@/constants/tokens';

import { Icon } from './icon';
import type { IconSource } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TextButtonProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  trailingIcon?: IconSource;
  /** The default has 4.5:1 contrast on `surface` only; use `primaryText` on other backgrounds. */
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  icon,
  trailingIcon,
  color = 'primary',
  style,
  ...touchableProps
}: TextButtonProps) {
  const foreground = touchableProps.isDisabled ? 'textSecondary' : color;

  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      {icon && <Icon icon={icon} size={18} color={foreground} />}
      <Text variant="smallStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    // The margin cancels the padding, so that the label aligns with the surrounding content.
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.thumbnail,
  },
  label: { flexShrink: 1 },
});
