import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

interface ChoiceGroupProps {
  'aria-label': string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A row of equally wide `ChoiceTile`s. Tiles with a `flexBasis` wrap into a grid. */
export function ChoiceGroup({ style, ...viewProps }: ChoiceGroupProps) {
  return <View role="radiogroup" {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
