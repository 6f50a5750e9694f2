import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MESSAGE_PAGE_SIZE } from '@/constants/chat';
import { useDependencies } from '@/contexts/dependencies-context';
import type { ChatMessage } from '@/domain/schemas/chat-message';
import type { Order } from '@/domain/schemas/order';
import { fetchMessages, subscribeToMessages } from '@/services/chat';
import { getDinerQueryKey } from '@/services/query-client';

const getMessagesQueryKey = (uid: string, orderId: string) =>
  getDinerQueryKey(uid, 'chat', orderId);

function createHistory(messages: ChatMessage[], maxCount: number) {
  return { messages, maxCount, hasEarlierMessages: messages.length === maxCount };
}

/** Listens to the newest page of the order's messages. `loadEarlierMessages` adds a page. */
export function useChatMessages({ id: orderId, userId }: Order) {
  const { connection } = useDependencies();
  const queryClient = useQueryClient();
  const [maxCount, setMaxCount] = useState(MESSAGE_PAGE_SIZE);
  const [isInterrupted, setIsInterrupted] = useState(false);

  const { data, isLoading, isError } = useQuery({
    queryKey: getMessagesQueryKey(userId, orderId),
    queryFn: async () =>
      createHistory(await fetchMessages(connection, { orderId, maxCount }), maxCount),
    // The listener updates the data. The first fetch only reports an unreachable server.
    staleTime: Infinity,
  });

  useEffect(() => {
    const range = { orderId, maxCount };
    return subscribeToMessages(connection, range, {
      onData(messages) {
        queryClient.setQueryData(
          getMessagesQueryKey(userId, orderId),
          createHistory(messages, maxCount),
        );
        setIsInterrupted(false);
      },
      onInterrupt: () => setIsInterrupted(true),
    });
  }, [connection, maxCount, orderId, queryClient, userId]);

  return {
    messages: data?.messages ?? [],
    isLoading,
    isInterrupted: isInterrupted || isError,
    hasEarlierMessages: data?.hasEarlierMessages ?? false,
    isLoadingEarlierMessages: data !== undefined && data.maxCount < maxCount,
    loadEarlierMessages: () => setMaxCount(maxCount + MESSAGE_PAGE_SIZE),
  };
}
