import { StyleSheet } from 'react-native';
import { useTheme as usePaperTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/tokens';
import type { Colors } from '@/constants/tokens';

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = usePaperTheme().dark;
  return { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark };
}

/**
 * Builds a style sheet for each theme and returns a hook that selects the current one:
 * `const useStyles = createThemedStyles((colors) => ({ card: { backgroundColor: colors.fill } }))`.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
