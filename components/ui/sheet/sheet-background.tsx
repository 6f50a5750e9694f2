import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';

import { Block } from '@/components/ui/block';

/** Replaces the library's background, which a screen reader announces as a slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <Block style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  background: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
