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
    if (row.type === 'item') return <MenuItemRow item={row.item} />;
    if (row.type === 'footer') return <View style={styles.footer} />;
    return (
      <View style={[styles.surface, !(isHeaderAttached && index === 0) && styles.header]}>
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
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

function RowSeparator({
  leadingItem,
  trailingItem,
}: Record<'leadingItem' | 'trailingItem', MenuRow>) {
  const styles = useStyles();
  if (leadingItem.type !== 'item' || trailingItem.type !== 'item') return null;
  return (
    <View style={styles.surface}>
      <Divider spacing={0} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  header: {
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.block,
    borderTopRightRadius: RADII.block,
  },
  // A corner radius needs its full height, so the footer overlaps the last row's padding.
  footer: {
    height: RADII.block,
    marginTop: -SPACING.md,
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.block,
    borderBottomRightRadius: RADII.block,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
