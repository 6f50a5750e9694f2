import accountIcon from '@iconify-icons/mdi/account-outline';
import receiptIcon from '@iconify-icons/mdi/receipt-text-outline';
import shoppingIcon from '@iconify-icons/mdi/shopping-outline';
import silverwareIcon from '@iconify-icons/mdi/silverware-fork-knife';
import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconSource } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TAB_LIST_PROPS } from '@/constants/accessibility';
import { MAX_TAB_LABEL_SCALE, RADII, SIZES, SPACING } from '@/constants/tokens';
import { useCart } from '@/contexts/cart-context';
import { countItems } from '@/domain/cart';
import { createThemedStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';
import type { TabParamList } from '@/types/routes';
import { formatCount } from '@/utils/format-number';

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Discover: silverwareIcon,
  Orders: receiptIcon,
  Cart: shoppingIcon,
  Account: accountIcon,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const cartItemCount = countItems(useCart()?.lines ?? []);

  return (
    <View
      {...TAB_LIST_PROPS}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabParamList}
          itemCount={name === 'Cart' ? cartItemCount : 0}
          isSelected={index === state.index}
          onPress={() => {
            playHaptic('selection');
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  itemCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, itemCount, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={itemCount > 0 ? `${name}, ${formatCount(itemCount, 'item')}` : name}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={TAB_ICONS[name]} size={26} color={isSelected ? 'primary' : 'textSecondary'} />
      <Text
        variant="captionStrong"
        color={isSelected ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_TAB_LABEL_SCALE}
      >
        {name}
      </Text>
      {itemCount > 0 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
            {itemCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: SIZES.button,
    paddingTop: SPACING.xs,
    borderRadius: RADII.control,
  },
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: '54%',
    alignItems: 'center',
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
