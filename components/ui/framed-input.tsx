import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconSource } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';
import type { TextInputProps } from './text-input';

export interface FramedInputProps extends Omit<TextInputProps, 'style'> {
  icon?: IconSource;
  /** Shown at the right edge, such as a card brand. */
  trailing?: ReactNode;
  /** An icon button at the right edge. */
  action?: { icon: IconSource; label: string; onPress: () => void };
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
}

/** An input on a filled frame whose border shows focus and errors. */
export function FramedInput({
  icon,
  trailing,
  action,
  hasError = false,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: FramedInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <Icon icon={icon} color="textSecondary" />}
      <TextInput
        {...inputProps}
        style={inputStyle}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
      {action && (
        <IconButton
          variant="plain"
          icon={action.icon}
          aria-label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.errorText },
  action: { marginRight: -SPACING.md },
}));
