import { skipToken, useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import { useSession } from '@/contexts/session-context';
import type { Order } from '@/domain/schemas/order';
import { callFunction } from '@/services/call-function';
import { logBackgroundError } from '@/services/errors';
import {
  fetchActiveOrders,
  fetchOrder,
  fetchOrderPage,
  subscribeToActiveOrders,
  subscribeToOrder,
} from '@/services/orders';
import type { OrderPage } from '@/services/orders';
import { getDinerQueryKey } from '@/services/query-client';
import { readSavedActiveOrders, saveActiveOrders } from '@/services/storage/order-storage';

import { useSavedQuery } from './use-saved-query';

const getOrderQueryKey = (uid: string | null, orderId = '') =>
  getDinerQueryKey(uid, 'order', orderId);
const getActiveOrdersQueryKey = (uid: string | null) => getDinerQueryKey(uid, 'activeOrders');
const getHistoryQueryKey = (uid: string | null) => getDinerQueryKey(uid, 'orderHistory');

/** Returns the orders with an active status, newest first. `useActiveOrdersSync` keeps it live. */
export function useActiveOrders() {
  const { connection } = useDependencies();
  const { uid } = useSession();

  return useSavedQuery<Order[], ReturnType<typeof getActiveOrdersQueryKey>>(
    {
      queryKey: getActiveOrdersQueryKey(uid),
      queryFn: uid ? () => fetchActiveOrders(connection, uid) : skipToken,
    },
    async () => (uid ? readSavedActiveOrders(uid) : undefined),
  );
}

/**
 * Listens to the active orders. Refetches the history when an order starts or ends, and when the
 * server responds again after the history failed to load.
 */
export function useActiveOrdersSync(): void {
  const { connection } = useDependencies();
  const { uid } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!uid) return;
    let previousIds: string | undefined;

    return subscribeToActiveOrders(connection, uid, {
      onData(orders) {
        queryClient.setQueryData(getActiveOrdersQueryKey(uid), orders);
        orders.forEach((order) => queryClient.setQueryData(getOrderQueryKey(uid, order.id), order));
        saveActiveOrders(uid, orders).catch(logBackgroundError);

        const ids = orders.map((order) => order.id).join();
        const hasChanged = previousIds !== undefined && ids !== previousIds;
        const hasHistoryFailed =
          queryClient.getQueryState(getHistoryQueryKey(uid))?.status === 'error';
        if (hasChanged || hasHistoryFailed) {
          void queryClient.invalidateQueries({ queryKey: getHistoryQueryKey(uid) });
        }
        previousIds = ids;
      },
    });
  }, [connection, queryClient, uid]);
}

/** Returns the loaded pages of all orders, active ones included, as one list, newest first. */
export function useOrderHistory() {
  const { connection } = useDependencies();
  const { uid } = useSession();
  const queryClient = useQueryClient();

  async function loadPage(dinerUid: string, cursor: OrderPage['nextCursor']) {
    const page = await fetchOrderPage(connection, dinerUid, cursor);
    page.orders.forEach((order) =>
      queryClient.setQueryData(getOrderQueryKey(uid, order.id), order),
    );
    return page;
  }

  return useInfiniteQuery({
    queryKey: getHistoryQueryKey(uid),
    queryFn: uid ? ({ pageParam }) => loadPage(uid, pageParam) : skipToken,
    initialPageParam: undefined as OrderPage['nextCursor'],
    getNextPageParam: (page: OrderPage) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.orders),
  });
}

export type OrderHistory = ReturnType<typeof useOrderHistory>;

/** `data` is null when the diner has no order with this id. */
export function useOrder(orderId: string | undefined) {
  const { connection } = useDependencies();
  const { uid } = useSession();

  return useSavedQuery<Order | null, ReturnType<typeof getOrderQueryKey>>(
    {
      queryKey: getOrderQueryKey(uid, orderId),
      queryFn: uid && orderId ? () => fetchOrder(connection, orderId) : skipToken,
    },
    async () => {
      const savedOrders = uid ? await readSavedActiveOrders(uid) : undefined;
      return savedOrders?.find((order) => order.id === orderId);
    },
  );
}

function replaceOrder(history: InfiniteData<OrderPage>, newOrder: Order): InfiniteData<OrderPage> {
  const pages = history.pages.map((page) => ({
    ...page,
    orders: page.orders.map((order) => (order.id === newOrder.id ? newOrder : order)),
  }));
  return { ...history, pages };
}

/** Keeps the cached copies of an order live. While `isInterrupted`, they are its last known state. */
export function useOrderSync({ id, userId }: Order): { isInterrupted: boolean } {
  const { connection } = useDependencies();
  const queryClient = useQueryClient();
  const [isInterrupted, setIsInterrupted] = useState(false);

  useEffect(
    () =>
      subscribeToOrder(connection, id, {
        onData(order) {
          queryClient.setQueryData(getOrderQueryKey(userId, id), order);
          queryClient.setQueryData<InfiniteData<OrderPage>>(
            getHistoryQueryKey(userId),
            (history) => (history && order ? replaceOrder(history, order) : undefined),
          );
          setIsInterrupted(false);
        },
        onInterrupt: () => setIsInterrupted(true),
      }),
    [connection, id, queryClient, userId],
  );

  return { isInterrupted };
}

export function useMarkArrived(orderId: string) {
  const { connection } = useDependencies();
  return useMutation({ mutationFn: () => callFunction(connection, 'markArrived', { orderId }) });
}
