import { Children } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { MAX_FONT_SCALE } from '@/constants/accessibility';
import { TYPOGRAPHY } from '@/constants/tokens';
import type { ColorName } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { insertNoBreakSpaces } from '@/utils/no-break-spaces';

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for prices and counters. */
  isTabular?: boolean;
}

export function Text({
  children,
  variant = 'body',
  color = 'text',
  align = 'left',
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();

  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? insertNoBreakSpaces(child) : child,
      )}
    </PaperText>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
