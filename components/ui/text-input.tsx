import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use } from 'react';
import type { ComponentType, Ref } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';

import { SIZES, TYPOGRAPHY } from '@/constants/tokens';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

export const IsInsideSheetContext = createContext(false);

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The themed input without a frame. Inside a sheet, it lifts the sheet above the keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const Input = (
    use(IsInsideSheetContext) ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: it shifts the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
