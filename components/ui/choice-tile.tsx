import { useWindowDimensions } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { Text } from './text';
import { Touchable } from './touchable';

/** Above this text scale, tiles take the width of their text and wrap onto more rows. */
const MAX_EQUAL_WIDTH_FONT_SCALE = 1.15;

interface ChoiceTileProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A radio button inside a `ChoiceGroup`, labelled "title, subtitle". */
export function ChoiceTile({
  title,
  subtitle,
  isSelected,
  isDisabled = false,
  onPress,
  style,
}: ChoiceTileProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.tile,
        fontScale > MAX_EQUAL_WIDTH_FONT_SCALE ? styles.textWidth : styles.equalWidth,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Text variant="smallStrong" color={isDisabled ? 'textSecondary' : 'text'} align="center">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {subtitle}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZES.field,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.fill,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  equalWidth: { flexBasis: 0 },
  textWidth: { maxWidth: '100%', paddingHorizontal: SPACING.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { borderStyle: 'dashed', borderColor: colors.divider, backgroundColor: colors.surface },
}));
