import type { ReactNode } from 'react';
import type { AccessibilityProps, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '@/hooks/use-theme';

interface TouchableProps extends AccessibilityProps, Pick<PressableProps, 'hitSlop' | 'onLayout'> {
  children: ReactNode;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to its radius. */
export function Touchable({
  children,
  onPress,
  isDisabled = false,
  role = 'button',
  ...pressableProps
}: TouchableProps) {
  const { colors } = useTheme();

  return (
    <TouchableRipple
      {...pressableProps}
      borderless
      role={role}
      disabled={isDisabled}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={() => onPress()}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
