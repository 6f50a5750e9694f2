import plusIcon from '@iconify-icons/mdi/plus';
import { useEffect, useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/tokens';
import type { MenuItem } from '@/domain/schemas/menu';
import { usePulse } from '@/hooks/use-pulse';
import { createThemedStyles } from '@/hooks/use-theme';

const BADGE_SIZE = 32;

interface AddButtonProps {
  item: MenuItem;
  /** Replaces the plus sign when above zero. */
  quantityInCart: number;
  isOverPhoto: boolean;
  isDisabled: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function AddButton({
  item,
  quantityInCart,
  isOverPhoto,
  isDisabled,
  onPress,
  style,
}: AddButtonProps) {
  const styles = useStyles();
  const pulseStyle = useQuantityPulse(item.id, quantityInCart);
  const isInCart = quantityInCart > 0;

  return (
    <Touchable
      aria-label={isInCart ? `Add ${item.name}, ${quantityInCart} in cart` : `Add ${item.name}`}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Animated.View
        style={[
          styles.badge,
          isOverPhoto && styles.overPhoto,
          isInCart && styles.inCart,
          isDisabled && styles.disabled,
          pulseStyle,
        ]}
      >
        {isInCart ? (
          <Text
            variant="smallStrong"
            color={isDisabled ? 'textSecondary' : 'onPrimary'}
            maxFontSizeMultiplier={1.4}
            isTabular
          >
            {quantityInCart}
          </Text>
        ) : (
          <Icon icon={plusIcon} color={isDisabled ? 'outline' : 'text'} />
        )}
      </Animated.View>
    </Touchable>
  );
}

/** Pulses when `quantity` increases, but not when a recycled row receives another `itemId`. */
function useQuantityPulse(itemId: string, quantity: number) {
  const { pulseStyle, startPulse } = usePulse();
  const previousRef = useRef({ itemId, quantity });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { itemId, quantity };
    if (previous.itemId === itemId && previous.quantity < quantity) startPulse();
  }, [itemId, quantity, startPulse]);

  return pulseStyle;
}

const useStyles = createThemedStyles((colors) => ({
  // Larger than the badge's shadow, which the touchable would otherwise clip.
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: RADII.pill,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  overPhoto: { backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  inCart: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.divider },
}));
