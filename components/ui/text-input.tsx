import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useImperativeHandle, useRef } from 'react';
import type { ComponentType, Ref } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/accessibility';
import { SIZES, TYPOGRAPHY } from '@/constants/tokens';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

/** Null outside a sheet. */
export const SheetPhaseContext = createContext<'opening' | 'open' | null>(null);

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The themed input without a frame. Inside a sheet, it lifts the sheet above the keyboard. */
export function TextInput({ ref, autoFocus, style, ...inputProps }: TextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const sheetPhase = use(SheetPhaseContext);
  const inputRef = useRef<NativeTextInput>(null);
  const Input = (
    sheetPhase ? BottomSheetTextInput : NativeTextInput
  ) as ComponentType<TextInputProps>;

  useImperativeHandle(ref, () => inputRef.current as NativeTextInput, []);

  // Focusing during the opening animation would move the sheet before it reaches its position.
  useEffect(() => {
    if (autoFocus && sheetPhase === 'open') inputRef.current?.focus();
  }, [autoFocus, sheetPhase]);

  return (
    <Input
      ref={inputRef}
      autoFocus={autoFocus && !sheetPhase}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
