import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { StackHeader } from '@/components/ui/stack-header';
import { SPACING } from '@/constants/tokens';
import type { Order } from '@/domain/schemas/order';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useChatMessages } from '@/hooks/use-chat-messages';
import { useChatOutbox } from '@/hooks/use-chat-outbox';
import { useIsOnline } from '@/hooks/use-is-online';
import { buildChatRows } from '@/utils/chat-rows';
import type { ChatRow } from '@/utils/chat-rows';

import { ChatComposer } from './chat-composer';
import { ChatIntroduction } from './chat-introduction';
import { ChatSkeleton } from './chat-skeleton';
import { MessageList } from './message-list';

export function Conversation({ order }: { order: Order }) {
  const listRef = useRef<FlatList<ChatRow>>(null);
  const isOnline = useIsOnline();
  const chat = useChatMessages(order);
  const outbox = useChatOutbox(order, chat.messages);
  const rows = buildChatRows(chat.messages, outbox.messages);
  const isEmpty = rows.length === 0 && !chat.isLoading;
  // The open keyboard covers the safe-area inset in the composer's bottom padding.
  const keyboardOffset = Math.min(0, SPACING.sm - useBottomInset());

  const lastMessage = chat.messages.at(-1);
  useAnnouncement(
    lastMessage?.authorRole === 'support' ? `Support: ${lastMessage.text}` : undefined,
  );

  function handleSend(text: string) {
    outbox.submitMessage(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const earlierMessagesButton = (
    <Button
      label="Show earlier messages"
      variant="secondary"
      size="small"
      isLoading={chat.isLoadingEarlierMessages}
      onPress={chat.loadEarlierMessages}
      style={styles.earlierMessagesButton}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.container}
    >
      <StackHeader title={`Order ${order.number}`}>
        {!isOnline && <OfflineBanner message="Reconnect to chat." />}
        {isOnline && chat.isInterrupted && (
          <Banner title="Reconnecting…" message="Some messages may be missing." />
        )}
      </StackHeader>
      {isEmpty && <ChatIntroduction restaurantName={order.restaurant.name} />}
      {rows.length === 0 && chat.isLoading && <ChatSkeleton />}
      {rows.length > 0 && (
        <MessageList
          ref={listRef}
          rows={rows}
          timezone={order.restaurant.timezone}
          header={chat.hasEarlierMessages && isOnline ? earlierMessagesButton : null}
          onRetry={({ id, text }) => outbox.submitMessage(text, id)}
          onDelete={({ id }) => outbox.removeMessage(id)}
        />
      )}
      <ChatComposer order={order} isFirstMessage={isEmpty} onSend={handleSend} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  earlierMessagesButton: { alignSelf: 'center' },
});
