import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import type { ChatMessage, OutgoingMessage } from '@/domain/schemas/chat-message';
import type { Order } from '@/domain/schemas/order';
import { sendMessage } from '@/services/chat';
import { logBackgroundError } from '@/services/errors';
import { getDinerQueryKey } from '@/services/query-client';
import { readOutbox, saveOutbox } from '@/services/storage/chat-storage';

/**
 * Holds each message until it appears in `deliveredMessages`. The outbox is in the query cache and
 * in storage, so an unsent message survives leaving the screen and a restart.
 */
export function useChatOutbox({ id: orderId, userId }: Order, deliveredMessages: ChatMessage[]) {
  const { connection } = useDependencies();
  const queryClient = useQueryClient();
  const queryKey = getDinerQueryKey(userId, 'chatOutbox', orderId);
  const { data: messages = [] } = useQuery({
    queryKey,
    queryFn: () => readOutbox(userId, orderId),
    staleTime: Infinity,
    networkMode: 'always',
  });

  function updateOutbox(update: (outbox: OutgoingMessage[]) => OutgoingMessage[]) {
    // The data is undefined after a sign-out, when nothing may be stored for the diner.
    const outbox = queryClient.setQueryData<OutgoingMessage[]>(
      queryKey,
      (data) => data && update(data),
    );
    if (outbox) saveOutbox(userId, orderId, outbox).catch(logBackgroundError);
  }

  function setStatus(id: string, status: OutgoingMessage['status']) {
    updateOutbox((outbox) =>
      outbox.map((entry) => (entry.id === id ? { ...entry, status } : entry)),
    );
  }

  function removeMessage(id: string) {
    updateOutbox((outbox) => outbox.filter((entry) => entry.id !== id));
  }

  const { mutate } = useMutation({
    mutationFn: ({ id, text }: OutgoingMessage) =>
      sendMessage(connection, orderId, { id, text, authorId: userId, authorRole: 'diner' }),
    // Mutations of one scope run in series, so the server's order is the order of sending.
    scope: { id: `chat-${orderId}` },
    onSuccess: (_result, { id }) => setStatus(id, 'sent'),
    onError: (_error, { id }) => setStatus(id, 'failed'),
  });

  /** A retry passes the failed message's `id`. */
  function submitMessage(text: string, id: string = randomUUID()) {
    const message: OutgoingMessage = { id, text, status: 'sending' };
    updateOutbox((outbox) => [...outbox.filter((entry) => entry.id !== id), message]);
    mutate(message);
  }

  const deliveredId = messages.find(({ id }) =>
    deliveredMessages.some((message) => message.id === id),
  )?.id;
  const removeDeliveredMessage = useEffectEvent(removeMessage);
  useEffect(() => {
    if (deliveredId) removeDeliveredMessage(deliveredId);
  }, [deliveredId]);

  return { messages, submitMessage, removeMessage };
}
