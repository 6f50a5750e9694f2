import minusIcon from '@iconify-icons/mdi/minus';
import plusIcon from '@iconify-icons/mdi/plus';
import trashIcon from '@iconify-icons/mdi/trash-can-outline';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { usePulse } from '@/hooks/use-pulse';
import { createThemedStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_VALUE = 1;

interface StepperProps {
  value: number;
  max: number;
  onChange: (value: number) => void;
  /** Completes the labels: "Increase quantity of Pad Thai", "Remove Pad Thai". */
  itemName: string;
  /** Replaces the minus button at a value of 1. */
  onRemove?: () => void;
  size?: 'small' | 'large';
}

export function Stepper({
  value,
  max,
  onChange,
  itemName,
  onRemove,
  size = 'small',
}: StepperProps) {
  const styles = useStyles();
  const { pulseStyle, startPulse } = usePulse();
  const iconSize = size === 'large' ? 22 : 18;
  const isRemovable = onRemove !== undefined && value <= MIN_VALUE;
  const canDecrease = isRemovable || value > MIN_VALUE;
  const canIncrease = value < max;

  function changeValue(nextValue: number) {
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(`Quantity ${nextValue}`);
    startPulse();
    onChange(nextValue);
  }

  return (
    <View style={[styles.stepper, size === 'large' && styles.largeStepper]}>
      {size === 'small' && <View style={styles.smallBackground} />}
      <Touchable
        aria-label={isRemovable ? `Remove ${itemName}` : `Decrease quantity of ${itemName}`}
        isDisabled={!canDecrease}
        onPress={isRemovable ? onRemove : () => changeValue(value - 1)}
        style={styles.button}
      >
        <Icon
          icon={isRemovable ? trashIcon : minusIcon}
          size={iconSize}
          color={canDecrease ? 'text' : 'outline'}
        />
      </Touchable>
      <Animated.View style={[styles.value, size === 'small' && styles.smallValue, pulseStyle]}>
        <Text variant="bodyStrong" align="center" isTabular>
          {value}
        </Text>
      </Animated.View>
      <Touchable
        aria-label={`Increase quantity of ${itemName}`}
        isDisabled={!canIncrease}
        onPress={() => changeValue(value + 1)}
        style={styles.button}
      >
        <Icon icon={plusIcon} size={iconSize} color={canIncrease ? 'text' : 'outline'} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  largeStepper: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  // The pill is drawn shorter than the buttons, which keep their full touch target.
  smallBackground: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
  },
  value: { minWidth: 20, pointerEvents: 'none' },
  smallValue: { marginHorizontal: -6 },
}));
