import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/constants/tokens';
import type { MenuCategory } from '@/domain/schemas/menu';
import { playHaptic } from '@/services/haptics';
import { findActiveCategoryIndex, OFFSET_TOLERANCE } from '@/utils/active-category';
import { listMenuRows } from '@/utils/menu-rows';
import type { MenuRow } from '@/utils/menu-rows';

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface MenuScrollLayout {
  /** The height of the header over the list, with its category bar. */
  pinnedHeight: number;
  /** The scroll offset at which the header covers the photo. */
  collapseOffset: number;
  /** The scroll offset at which the category bar reaches the header. */
  pinOffset: number;
}

/** Keeps the header and the active category in step with the menu's scroll offset. */
export function useMenuScroll(categories: MenuCategory[], layout: MenuScrollLayout) {
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const selectionRef = useRef({ index: -1, isScrolling: false });
  const scrollOffset = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  const [activeIndex, setActiveIndex] = useState(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isBarPinned, setIsBarPinned] = useState(false);

  const rows = listMenuRows(categories);
  const headerRowIndexes = rows.flatMap(({ type }, index) => (type === 'header' ? [index] : []));

  function applyScroll({ offset, viewportHeight, contentHeight }: ScrollMetrics) {
    setIsCollapsed(offset >= layout.collapseOffset);
    setIsBarPinned(offset >= layout.pinOffset - OFFSET_TOLERANCE);

    const list = listRef.current;
    if (!list || selectionRef.current.isScrolling) return;
    const categoryOffsets = headerRowIndexes.map(
      (rowIndex) =>
        (list.getLayout(rowIndex)?.y ?? Infinity) + list.getFirstItemOffset() - layout.pinnedHeight,
    );
    setActiveIndex(
      findActiveCategoryIndex({
        categoryOffsets,
        offset,
        maxOffset: contentHeight - viewportHeight,
        visibleHeight: viewportHeight - layout.pinnedHeight,
        selectedIndex: selectionRef.current.index,
      }),
    );
  }

  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.y);
    scheduleOnRN(applyScroll, {
      offset: event.contentOffset.y,
      viewportHeight: event.layoutMeasurement.height,
      contentHeight: event.contentSize.height,
    });
  });

  async function scrollToCategory(index: number) {
    const selection = { index, isScrolling: true };
    selectionRef.current = selection;
    playHaptic('selection');
    setActiveIndex(index);
    await listRef.current?.scrollToIndex({
      index: headerRowIndexes[index] ?? 0,
      viewOffset: -layout.pinnedHeight - (index === 0 ? 0 : SPACING.sm),
      animated: !isMotionReduced,
    });
    selection.isScrolling = false;
  }

  return {
    listRef,
    rows,
    scrollOffset,
    activeIndex,
    isCollapsed,
    isBarPinned,
    handleScroll,
    scrollToCategory,
  };
}
