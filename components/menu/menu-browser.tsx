import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { RADII, SPACING } from '@/constants/tokens';
import type { MenuCategory } from '@/domain/schemas/menu';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { useLayoutHeight } from '@/hooks/use-layout-height';
import { createThemedStyles } from '@/hooks/use-theme';

import { CategoryBar } from './category-bar';
import { CoverPhoto } from './cover-photo';
import { MenuList } from './menu-list';
import { RestaurantHeader } from './restaurant-header';
import { RestaurantSummary } from './restaurant-summary';
import { useMenuScroll } from './use-menu-scroll';

/** The photo's height below the toolbar, as a share of the screen's height. */
const COVER_HEIGHT_RATIO = 0.165;
const BAR_TOP_PADDING = SPACING.md;

interface MenuBrowserProps {
  restaurant: Restaurant;
  categories: MenuCategory[];
  /** Shown while `categories` is empty. */
  placeholder: ReactElement;
  /** True while the search overlay covers this view. */
  isCovered: boolean;
  onSearch: () => void;
  onRefresh: () => Promise<unknown>;
}

/** The photo, the summary and the full menu, under a header that collapses as they scroll. */
export function MenuBrowser({
  restaurant,
  categories,
  placeholder,
  isCovered,
  onSearch,
  onRefresh,
}: MenuBrowserProps) {
  const styles = useStyles();
  const [toolbarHeight, handleToolbarLayout] = useLayoutHeight();
  const [summaryHeight, handleSummaryLayout] = useLayoutHeight();
  const [barHeight, handleBarLayout] = useLayoutHeight();
  const collapseOffset = Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
  const {
    listRef,
    rows,
    scrollOffset,
    activeIndex,
    isCollapsed,
    isBarPinned,
    handleScroll,
    scrollToCategory,
  } = useMenuScroll(categories, {
    collapseOffset,
    pinOffset: collapseOffset + summaryHeight + BAR_TOP_PADDING,
    pinnedHeight: toolbarHeight + barHeight,
  });

  const hasMenu = categories.length > 0;
  const categoryBar = hasMenu && (
    <CategoryBar categories={categories} activeIndex={activeIndex} onSelect={scrollToCategory} />
  );

  const listHeader = (
    <>
      <CoverPhoto
        restaurant={restaurant}
        height={toolbarHeight + collapseOffset}
        scrollOffset={scrollOffset}
        isUnderStatusBar={!isCollapsed && !isCovered}
      />
      <View onLayout={handleSummaryLayout} style={styles.summary}>
        <RestaurantSummary restaurant={restaurant} />
      </View>
      {hasMenu && (
        <View style={styles.barBlock}>
          <View onLayout={handleBarLayout} style={isBarPinned && { height: barHeight }}>
            {!isBarPinned && categoryBar}
          </View>
        </View>
      )}
    </>
  );

  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.container}>
      <RestaurantHeader
        title={restaurant.name}
        scrollOffset={scrollOffset}
        collapseOffset={collapseOffset}
        isCollapsed={isCollapsed}
        categoryBar={isBarPinned && categoryBar}
        onSearch={hasMenu ? onSearch : undefined}
        onLayout={handleToolbarLayout}
      />
      <MenuList
        ref={listRef}
        data={rows}
        isHeaderAttached
        ListHeaderComponent={listHeader}
        ListEmptyComponent={placeholder}
        refreshControl={
          <PullToRefresh
            onRefresh={onRefresh}
            progressViewOffset={toolbarHeight}
            style={styles.refreshControl}
          />
        }
        onScroll={handleScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  // iOS draws the spinner behind the content, where the stretched photo would cover it.
  refreshControl: { zIndex: 1 },
  summary: { paddingBottom: SPACING.sm },
  barBlock: {
    paddingTop: BAR_TOP_PADDING,
    borderTopLeftRadius: RADII.block,
    borderTopRightRadius: RADII.block,
    backgroundColor: colors.surface,
  },
}));
