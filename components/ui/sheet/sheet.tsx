import closeIcon from '@iconify-icons/mdi/close';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Subtitle } from '@/components/ui/subtitle';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';

import { ConfirmSheet } from './confirm-sheet';
import { SheetFrame } from './sheet-frame';
import type { SheetContentProps } from './sheet-frame';
import { CLOSE_BUTTON_AREA_SIZE, SheetTitleBar } from './sheet-title-bar';

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Must set `isOpen` to false or unmount the sheet. */
  onClose: () => void;
  subtitle?: string;
  /** Omits the title row: `children` draw their own header, under a floating close button. */
  hasCustomHeader?: boolean;
  /** The height of a custom header's photo. The close button floats until it scrolls away. */
  coverHeight?: number;
  /** Asks before closing, and turns off the swipe. */
  hasUnsavedInput?: boolean;
  /** Blocks every way of closing, for the duration of a request. */
  isBusy?: boolean;
}

/** Content renders in a portal, so it sees only the contexts provided above `UiProvider`. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  subtitle,
  hasCustomHeader = false,
  coverHeight = 0,
  hasUnsavedInput = false,
  isBusy = false,
  ...contentProps
}: Omit<SheetProps, 'isOpen'>) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [hasTitleBar, setHasTitleBar] = useState(false);
  const titleBarScrollOffset = Math.max(coverHeight - CLOSE_BUTTON_AREA_SIZE, SPACING.sm);

  function requestClose() {
    if (isBusy) return;
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  const closeButton = (
    <IconButton
      icon={closeIcon}
      aria-label="Close"
      variant={coverHeight > 0 && !hasTitleBar ? 'floating' : 'fill'}
      isDisabled={isBusy}
      onPress={requestClose}
      style={hasCustomHeader && styles.floatingCloseButton}
    />
  );

  const header = (
    <View style={styles.header}>
      <View style={styles.labels}>
        <Text role="heading" variant="title">
          {contentProps.title}
        </Text>
        <Subtitle text={subtitle} />
      </View>
      {closeButton}
    </View>
  );

  return (
    <>
      <SheetFrame
        {...contentProps}
        header={!hasCustomHeader && header}
        overlay={
          hasCustomHeader && (
            <>
              {hasTitleBar && <SheetTitleBar title={contentProps.title} />}
              {closeButton}
            </>
          )
        }
        isSwipeEnabled={!isBusy && !hasUnsavedInput}
        onRequestClose={requestClose}
        onScroll={({ nativeEvent }) =>
          setHasTitleBar(nativeEvent.contentOffset.y > titleBarScrollOffset)
        }
      />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title="Discard your changes?"
        message="What you entered here won’t be saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: 28,
  },
  labels: { flex: 1 },
  floatingCloseButton: { position: 'absolute', top: 14, right: 14 },
});
