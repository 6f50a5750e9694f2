import { configureFonts, DefaultTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from './tokens';
import type { Colors } from './tokens';

type Theme = MD3Theme & { colors: Colors };

const fonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/**
 * Both themes extend `DefaultTheme`. Paper's Babel plugin has no path for `MD3LightTheme` or
 * `MD3DarkTheme`, so importing either one bundles every Paper component.
 */
function createTheme(colors: Colors): Theme {
  return {
    ...DefaultTheme,
    fonts,
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primaryText,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.fill,
      onSecondaryContainer: colors.text,
      tertiary: colors.successText,
      onTertiary: colors.surface,
      tertiaryContainer: colors.successTint,
      onTertiaryContainer: colors.successText,
      error: colors.errorText,
      onError: colors.surface,
      errorContainer: colors.errorTint,
      onErrorContainer: colors.errorText,
      background: colors.canvas,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.textSecondary,
      outlineVariant: colors.divider,
      inverseOnSurface: colors.inverseText,
      backdrop: colors.scrim,
      elevation: {
        level0: colors.transparent,
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS);
export const DARK_THEME: Theme = { ...createTheme(DARK_COLORS), dark: true };
