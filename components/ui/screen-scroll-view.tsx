import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { ComponentProps } from 'react';

import { SIZES, SPACING } from '@/constants/tokens';
import { useBottomInset } from '@/hooks/use-bottom-inset';

/** Leaves room for a field's error and one button between the focused field and the keyboard. */
const KEYBOARD_OFFSET = SIZES.button + 2 * SPACING.xxl;

/** The scrolling column of blocks under a header. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  const paddingBottom = useBottomInset() + SPACING.sm;

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingTop: SPACING.sm },
});
