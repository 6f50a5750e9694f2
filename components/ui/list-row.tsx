import chevronRightIcon from '@iconify-icons/mdi/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AccessibilityProps } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import type { Tone } from '@/constants/tokens';
import { useScaledWindowSize } from '@/hooks/use-scaled-window-size';

import { Icon } from './icon';
import type { IconSource } from './icon';
import { IconCircle } from './icon-circle';
import { Subtitle } from './subtitle';
import { Text } from './text';
import { Touchable } from './touchable';

/** `trailing` wraps under labels that it would leave narrower than this, at the default text size. */
const MIN_LABEL_WIDTH = 116;

/** Below this scaled window width, `icon` is omitted to widen the labels. */
const MIN_WIDTH_FOR_ICON = 220;

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  iconTone?: Tone;
  /** A photo or an avatar in place of `icon`. */
  leading?: ReactNode;
  /** With `onPress`, it defaults to a chevron (`null` removes it) and must not hold a control. */
  trailing?: ReactNode;
  /** Replaces the chevron. Unlike `trailing`, it never wraps under the labels. */
  trailingIcon?: IconSource;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  trailingIcon,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps) {
  const flexBasis = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;
  const isIconVisible = useScaledWindowSize().width >= MIN_WIDTH_FOR_ICON;
  const defaultTrailingIcon = trailing === undefined ? chevronRightIcon : undefined;
  const accessoryIcon = trailingIcon ?? defaultTrailingIcon;
  const content = (
    <>
      {icon && isIconVisible ? <IconCircle icon={icon} tone={iconTone} /> : leading}
      <View style={styles.body}>
        <View style={[styles.labels, { flexBasis }]}>
          <Text variant="bodyStrong" color={isDisabled ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          <Subtitle text={subtitle} />
        </View>
        {trailing}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }

  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      {...accessibilityProps}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.row, styles.pressableRow]}
    >
      {content}
      {accessoryIcon && <Icon icon={accessoryIcon} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: 6,
  },
  pressableRow: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
});
