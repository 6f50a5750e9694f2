import { Children } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { SPACING } from '@/constants/tokens';

/** Fits a two-word label on one line, at the default text size. */
const MIN_FIELD_WIDTH = 110;

interface FieldRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Lays out fields in equal columns, which stack at a large text size. */
export function FieldRow({ children, style }: FieldRowProps) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (field) => (
        <View style={[styles.column, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
