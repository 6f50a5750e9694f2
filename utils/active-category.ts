/** A category becomes active when its heading is within this distance of the pinned header. */
const ACTIVATION_DISTANCE = 48;

/** Scroll offsets are rounded to pixels. */
export const OFFSET_TOLERANCE = 1;

interface MenuScrollState {
  /** For each category, the scroll offset that puts its heading under the pinned header. */
  categoryOffsets: number[];
  offset: number;
  maxOffset: number;
  /** The list's height below the pinned header. */
  visibleHeight: number;
  /** The category that the diner last tapped, or -1. */
  selectedIndex: number;
}

/**
 * Returns the category under the pinned header. The last categories can be too short to reach it,
 * so one of those is active while it is selected and visible, or last at the end of the list.
 */
export function findActiveCategoryIndex(state: MenuScrollState): number {
  const { categoryOffsets, offset, maxOffset, visibleHeight, selectedIndex } = state;

  function findIndexAt(targetOffset: number): number {
    const nextIndex = categoryOffsets.findIndex((categoryOffset) => categoryOffset > targetOffset);
    return nextIndex === -1 ? categoryOffsets.length - 1 : Math.max(nextIndex - 1, 0);
  }

  const lastReachableIndex = findIndexAt(maxOffset + ACTIVATION_DISTANCE);
  const lastVisibleIndex = findIndexAt(offset + visibleHeight);
  if (selectedIndex > lastReachableIndex && selectedIndex <= lastVisibleIndex) return selectedIndex;

  const topIndex = findIndexAt(offset + ACTIVATION_DISTANCE);
  const isAtEnd = maxOffset > 0 && offset >= maxOffset - OFFSET_TOLERANCE;
  return isAtEnd && selectedIndex !== topIndex ? lastVisibleIndex : topIndex;
}
