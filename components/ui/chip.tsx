import type { AccessibilityProps, ViewProps } from 'react-native';

import type { IllustrationName } from '@/constants/illustrations';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconSource } from './icon';
import { Illustration } from './illustration';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps extends AccessibilityProps, Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  /** `checkbox` for a filter, `tab` for a category, `button` for an action. */
  role?: 'button' | 'checkbox' | 'tab';
  isSelected?: boolean;
  /** Gives the chip a shadow, for use over a map. */
  isFloating?: boolean;
  icon?: IconSource;
  illustration?: IllustrationName;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  isFloating = false,
  icon,
  illustration,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const foreground = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      hitSlop={(SIZES.touchTarget - SIZES.chip) / 2}
      {...touchableProps}
      style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={18} color={foreground} />}
      {illustration && <Illustration name={illustration} size={20} />}
      <Text variant="smallStrong" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  floating: { backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  selected: { backgroundColor: colors.primary },
}));
