import eyeOffIcon from '@iconify-icons/mdi/eye-off-outline';
import eyeIcon from '@iconify-icons/mdi/eye-outline';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';
import type { Mask } from 'react-native-mask-input';

import { SPACING } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';

import { FramedInput } from './framed-input';
import type { FramedInputProps } from './framed-input';
import { Text } from './text';

export interface TextFieldProps extends Omit<FramedInputProps, 'action' | 'hasError'> {
  label: string;
  value: string;
  /** Must set `value` to `text`, which is already masked when there is a `mask`. */
  onChangeText: (text: string) => void;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
  mask?: Mask;
  /** Hides the text and adds a button that reveals it. */
  isSecure?: boolean;
}

export function TextField({
  label,
  value,
  onChangeText,
  error,
  hint,
  hasCounter = false,
  mask,
  isSecure = false,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  // A sheet's portal delivers `value` one commit late. The native input would be reset to the old
  // text meanwhile, which moves the cursor and breaks autocorrection.
  const [pendingText, setPendingText] = useState<string>();
  if (pendingText === value) setPendingText(undefined);
  const message = error || hint;
  const applyMask = (text: string) => (mask ? formatWithMask({ text, mask }).masked : text);
  const revealAction = {
    icon: isRevealed ? eyeOffIcon : eyeIcon,
    label: isRevealed ? 'Hide password' : 'Show password',
    onPress: () => setIsRevealed(!isRevealed),
  };

  useAnnouncement(error);

  function handleChangeText(text: string) {
    const maskedText = applyMask(text);
    setPendingText(maskedText);
    onChangeText(maskedText);
  }

  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="smallStrong">
        {label}
      </Text>
      <FramedInput
        aria-label={label}
        accessibilityHint={message}
        value={pendingText ?? applyMask(value)}
        onChangeText={handleChangeText}
        secureTextEntry={isSecure && !isRevealed}
        action={isSecure ? revealAction : undefined}
        hasError={Boolean(error)}
        inputStyle={inputProps.multiline && styles.multilineInput}
        {...inputProps}
      />
      {(Boolean(message) || hasCounter) && (
        <View style={styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            variant="small"
            color={error ? 'errorText' : 'textSecondary'}
            style={styles.message}
          >
            {message}
          </Text>
          {hasCounter && (
            <Text variant="small" color="textSecondary" isTabular>
              {`${value.length}/${inputProps.maxLength}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  multilineInput: { minHeight: 76, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: SPACING.md },
  message: { flex: 1 },
});
