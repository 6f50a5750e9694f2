import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { RADII } from '@/constants/tokens';
import { parseCodeInput } from '@/domain/account-input';
import { SIGN_IN_CODE_LENGTH } from '@/domain/schemas/sign-in';
import { createThemedStyles } from '@/hooks/use-theme';

const CELL_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_value, index) => index);

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over the digit cells, so that paste, autofill and backspace are native. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isFocused && index === code.length && styles.focusedCell,
              hasError && styles.invalidCell,
            ]}
          >
            <Text variant="title" isTabular>
              {code[index] ?? ' '}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        selection={{ start: code.length, end: code.length }}
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 62,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  focusedCell: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  invalidCell: { backgroundColor: colors.errorTint },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
}));
