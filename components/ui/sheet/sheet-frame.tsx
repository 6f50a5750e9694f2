import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScrollViewProps, StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/ui/bottom-bar';
import { RADII, SPACING } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayoutHeight } from '@/hooks/use-layout-height';

import { SheetHandle } from './sheet-handle';
import { SheetModal } from './sheet-modal';
import { CoverableView, useSheetStack } from './sheet-provider';
import { useFocusedInputScroll } from './use-focused-input-scroll';

/** The height that a sheet starts to open to, until its content is measured. */
const INITIAL_CONTENT_HEIGHT = 200;

export interface SheetContentProps {
  /** Also the dialog's accessibility label. */
  title: string;
  children?: ReactNode;
  /** Pinned under the scrolling content, in a `BottomBar`. */
  footer?: ReactNode;
  /** Why the footer's action is disabled. */
  footerReason?: string;
  /** Overrides the content's default horizontal padding and gap. */
  contentStyle?: StyleProp<ViewStyle>;
}

interface SheetFrameProps extends SheetContentProps {
  header?: ReactNode;
  /** Absolutely positioned over the content. */
  overlay?: ReactNode;
  isSwipeEnabled: boolean;
  onRequestClose: () => void;
  onScroll?: ScrollViewProps['onScroll'];
}

/** Lays out a pinned header, scrolling content and a pinned footer, and sizes the sheet to them. */
export function SheetFrame({
  title,
  header,
  overlay,
  children,
  footer,
  footerReason,
  contentStyle,
  onScroll,
  ...modalProps
}: SheetFrameProps) {
  const insets = useSafeAreaInsets();
  const topInset = Math.max(insets.top + SPACING.sm, SPACING.xl);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  const [contentHeight, setContentHeight] = useState(INITIAL_CONTENT_HEIGHT);
  const { scrollViewRef, contentRef, handleScrollViewLayout } = useFocusedInputScroll();
  const { isCovered } = useSheetStack();
  const preferredHeight = Math.ceil(headerHeight + contentHeight + footerHeight);
  // One point less than the container: after a window resize, the library ignores position 0.
  const maxHeight = useWindowDimensions().height - topInset - 1;
  const height = Math.min(preferredHeight, maxHeight);
  const isOverflowing = preferredHeight > maxHeight;
  const paddingBottom = footer ? SPACING.xs : insets.bottom + SPACING.lg;

  useAnnouncement(title);

  return (
    <SheetModal {...modalProps} height={height} topInset={topInset}>
      <CoverableView
        role="dialog"
        aria-label={title}
        isCovered={isCovered}
        onAccessibilityEscape={modalProps.onRequestClose}
        style={styles.dialog}
      >
        <View onLayout={handleHeaderLayout}>{header}</View>
        <BottomSheetScrollView
          ref={scrollViewRef}
          onLayout={handleScrollViewLayout}
          onScroll={onScroll}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          onContentSizeChange={(_width: number, nextHeight: number) => setContentHeight(nextHeight)}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { paddingBottom }, contentStyle]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        <View onLayout={handleFooterLayout}>
          {Boolean(footer) && (
            <BottomBar reason={footerReason} hasShadow={isOverflowing}>
              {footer}
            </BottomBar>
          )}
        </View>
        {overlay}
        <SheetHandle />
      </CoverableView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.block,
    borderTopRightRadius: RADII.block,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
