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
import { listMenuRows } from '@/utils/menu-rows';
import type { MenuRow } from '@/utils/menu-rows';

/** A category becomes active when its heading is within this distance of the pinned header. */
const ACTIVATION_DISTANCE = 48;

/** Scroll offsets are rounded to pixels. */
const OFFSET_TOLERANCE = 1;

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

  function findTopCategoryIndex(list: FlashListRef<MenuRow>, offset: number): number {
    const threshold =
      offset + layout.pinnedHeight + ACTIVATION_DISTANCE - list.getFirstItemOffset();
    const nextIndex = headerRowIndexes.findIndex(
      (rowIndex) => (list.getLayout(rowIndex)?.y ?? Infinity) > threshold,
    );
    return nextIndex === -1 ? categories.length - 1 : Math.max(nextIndex - 1, 0);
  }

  function applyOffset(offset: number, isAtEnd: boolean) {
    setIsCollapsed(offset >= layout.collapseOffset);
    setIsBarPinned(offset >= layout.pinOffset - OFFSET_TOLERANCE);

    const selection = selectionRef.current;
    if (!listRef.current || selection.isScrolling) return;
    const topIndex = findTopCategoryIndex(listRef.current, offset);
    // The last categories can be too short to reach the header.
    const endIndex = selection.index >= topIndex ? selection.index : categories.length - 1;
    setActiveIndex(isAtEnd ? endIndex : topIndex);
  }

  const handleScroll = useAnimatedScrollHandler(
    ({ contentOffset, contentSize, layoutMeasurement }) => {
      const maxOffset = contentSize.height - layoutMeasurement.height;
      scrollOffset.set(contentOffset.y);
      scheduleOnRN(
        applyOffset,
        contentOffset.y,
        maxOffset > 0 && contentOffset.y >= maxOffset - OFFSET_TOLERANCE,
      );
    },
  );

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
