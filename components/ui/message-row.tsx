import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { ColorName } from '@/constants/tokens';

import { TextButton } from './text-button';

/** The message's minimum share of the row, at the default text size. */
const MIN_MESSAGE_WIDTH_PERCENT = 55;

interface MessageRowProps {
  children: ReactNode;
  action?: { label: string; onPress: () => void };
  actionColor: ColorName;
}

/** The body of a banner or a toast. `action` wraps under a message that it would crowd. */
export function MessageRow({ children, action, actionColor }: MessageRowProps) {
  const widthPercent = Math.min(MIN_MESSAGE_WIDTH_PERCENT * useWindowDimensions().fontScale, 100);

  return (
    <View style={styles.row}>
      <View style={[styles.message, { flexBasis: `${widthPercent}%` }]}>{children}</View>
      {action && <TextButton {...action} color={actionColor} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  // The touch target extends into the padding, so it adds no height.
  action: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
});
