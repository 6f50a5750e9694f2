import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII, SHADOWS, SIZES } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconSource } from './icon';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  fill: { background: 'fill', foreground: 'text' },
  floating: { background: 'surface', foreground: 'text' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  plain: { background: 'transparent', foreground: 'textSecondary' },
} as const;

interface IconButtonProps {
  icon: IconSource;
  'aria-label': string;
  onPress: () => void;
  /** `floating` lies over a photo or a map. */
  variant?: keyof typeof VARIANT_COLORS;
  /** The diameter. The touch target is never smaller than `SIZES.touchTarget`. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'fill',
  size = SIZES.touchTarget,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const { isDisabled } = touchableProps;
  const { background, foreground } =
    VARIANT_COLORS[isDisabled && variant === 'primary' ? 'fill' : variant];

  return (
    <Touchable
      {...touchableProps}
      hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
      style={[
        styles.button,
        variant === 'floating' && styles.floating,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} color={isDisabled ? 'outline' : foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  floating: { boxShadow: SHADOWS.floating },
});
