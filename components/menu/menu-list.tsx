import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/tokens';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { createThemedStyles } from '@/hooks/use-theme';
import type { MenuRow } from '@/utils/menu-rows';

import { MenuItemRow } from './menu-item-row';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList<MenuRow>);

interface MenuListProps extends Omit<FlashListProps<MenuRow>, 'renderItem'> {
  ref?: Ref<FlashListRef<MenuRow>>;
  /** The list's header draws the top corners of the first category's block. */
  isHeaderAttached?: boolean;
}

/** A virtualized list that draws each category as one block. */
export function MenuList({ isHeaderAttached = false, ...listProps }: MenuListProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();

  function renderRow({ item: row, index }: { item: MenuRow; index: number }) {
    if (row.type === 'item') {
      return (
        <View style={[styles.surface, row.isLastInCategory && styles.blockEnd]}>
          <MenuItemRow item={row.item} />
          <View style={styles.inset}>{!row.isLastInCategory && <Divider spacing={0} />}</View>
        </View>
      );
    }
    return (
      <View
        style={[
          styles.surface,
          styles.inset,
          (index > 0 || !isHeaderAttached) && styles.blockStart,
        ]}
      >
        <Text role="heading" variant="title">
          {row.categoryName}
        </Text>
      </View>
    );
  }

  return (
    <AnimatedFlashList
      {...listProps}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.surface },
  inset: { paddingHorizontal: SPACING.lg },
  blockStart: {
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.block,
    borderTopRightRadius: RADII.block,
  },
  blockEnd: {
    overflow: 'hidden',
    marginBottom: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: RADII.block,
    borderBottomRightRadius: RADII.block,
  },
}));
