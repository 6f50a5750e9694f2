import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';

interface ScreenProps {
  children: ReactNode;
  background?: 'canvas' | 'surface';
}

/** A screen's root. Its header applies the top inset, and its last child the bottom inset. */
export function Screen({ children, background = 'canvas' }: ScreenProps) {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors[background], paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
