import sendIcon from '@iconify-icons/mdi/send';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/bottom-bar';
import { FramedInput } from '@/components/ui/framed-input';
import { IconButton } from '@/components/ui/icon-button';
import { SIZES, SPACING } from '@/constants/tokens';
import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import type { Order } from '@/domain/schemas/order';
import { useChatDraft } from '@/hooks/use-chat-draft';
import { formatCount } from '@/utils/format-number';

const MAX_INPUT_HEIGHT = 132;

interface ChatComposerProps {
  order: Order;
  /** Prefills the field with the order number. */
  isFirstMessage: boolean;
  onSend: (text: string) => void;
}

export function ChatComposer({ order, isFirstMessage, onSend }: ChatComposerProps) {
  const { draft, updateDraft } = useChatDraft(order);
  const value = draft ?? (isFirstMessage ? `Hi, I need help with order ${order.number}. ` : '');
  const text = value.trim();
  // The input has no maxLength, because that would silently truncate pasted text.
  const excessLength = text.length - MAX_CHAT_MESSAGE_LENGTH;
  const lengthError =
    excessLength > 0
      ? `Shorten your message by ${formatCount(excessLength, 'character')}`
      : undefined;

  function handleSend() {
    onSend(text);
    updateDraft('');
  }

  return (
    <BottomBar reason={lengthError}>
      <View style={styles.row}>
        <FramedInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={value}
          onChangeText={updateDraft}
          hasError={lengthError !== undefined}
          style={styles.frame}
          inputStyle={styles.input}
        />
        <IconButton
          icon={sendIcon}
          aria-label="Send"
          variant="primary"
          size={SIZES.field}
          isDisabled={text === '' || lengthError !== undefined}
          onPress={handleSend}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  frame: { flex: 1 },
  input: { maxHeight: MAX_INPUT_HEIGHT },
});
