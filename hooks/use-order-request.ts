import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  queryOptions,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useCartActions } from '@/contexts/cart-context';
import { useDependencies } from '@/contexts/dependencies-context';
import { useSession } from '@/contexts/session-context';
import { useToast } from '@/contexts/toast-context';
import type { OrderInput } from '@/domain/order-input';
import type { ResolveOrderResult } from '@/domain/schemas/order-request';
import { callFunction } from '@/services/call-function';
import { playHaptic } from '@/services/haptics';
import {
  readStoredRequest,
  removeStoredRequest,
  sendOrderRequest,
} from '@/services/order-requests';
import { getDinerQueryKey } from '@/services/query-client';
import { formatOrderFailure } from '@/utils/format-order-failure';

const PLACE_ORDER_MUTATION_KEY = ['placeOrder'];
const MAX_RESOLVE_DELAY_MS = 8_000;

/**
 * The data is the request whose outcome is unknown, or null. Storage is read once per session, so
 * a request that is still in flight is not resolved.
 */
function getUnknownRequestQueryOptions(uid: string | null) {
  return queryOptions({
    queryKey: getDinerQueryKey(uid, 'unknownOrderRequest'),
    queryFn: uid ? () => readStoredRequest(uid) : skipToken,
    staleTime: 'static',
    networkMode: 'always',
  });
}

/** Returns a function that removes the ordered lines from the cart and opens the order. */
function useOpenPlacedOrder() {
  const navigation = useNavigation();
  const { removeOrderedLines } = useCartActions();

  return (orderId: string, { restaurantId, lines }: Pick<OrderInput, 'restaurantId' | 'lines'>) => {
    const params = { orderId, isJustPlaced: true };
    if (navigation.getState()?.routes.some(({ name }) => name === 'Checkout')) {
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'OrderStatus', params }] });
    } else {
      navigation.navigate('OrderStatus', params);
    }
    removeOrderedLines(restaurantId, lines);
    playHaptic('success');
  };
}

export function usePlaceOrder(uid: string) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { connection } = useDependencies();
  const queryClient = useQueryClient();
  const openPlacedOrder = useOpenPlacedOrder();
  const unknownRequestQuery = getUnknownRequestQueryOptions(uid);
  const { data: unknownRequest } = useQuery(unknownRequestQuery);

  const mutation = useMutation({
    mutationKey: PLACE_ORDER_MUTATION_KEY,
    mutationFn: (input: OrderInput) => sendOrderRequest(connection, uid, input),
    onSuccess: async (result, input) => {
      if (result.outcome === 'unknown') {
        queryClient.setQueryData(unknownRequestQuery.queryKey, result.request);
        return;
      }
      if (result.outcome === 'placed') openPlacedOrder(result.orderId, input);
      await removeStoredRequest(uid);
    },
  });

  // Only `openPlacedOrder` may close the screen meanwhile, so that the diner sees the outcome.
  usePreventRemove(mutation.isPending, ({ data: { action } }) => {
    if (action.type === 'RESET') navigation.dispatch(action);
    else showToast({ message: 'One moment, we’re placing your order.' });
  });

  /** Sends nothing and returns undefined while an earlier request has no final outcome. */
  async function placeOrder(input: OrderInput) {
    // Read from the client, because a second tap can precede the next render.
    const isSending = queryClient.isMutating({ mutationKey: PLACE_ORDER_MUTATION_KEY }) > 0;
    const isResolved = queryClient.getQueryData(unknownRequestQuery.queryKey) === null;
    return isResolved && !isSending ? mutation.mutateAsync(input) : undefined;
  }

  return { placeOrder, isSending: mutation.isPending, isOutcomeUnknown: Boolean(unknownRequest) };
}

/**
 * Asks the server for the outcome of a request whose response was lost, in this launch or an
 * earlier one, until it answers. It never sends the order again.
 */
export function useOrderRequestRecovery(): void {
  const { connection } = useDependencies();
  const { uid } = useSession();
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const openPlacedOrder = useOpenPlacedOrder();
  const unknownRequestQuery = getUnknownRequestQueryOptions(uid);
  const { data: request } = useQuery(unknownRequestQuery);
  const clientRequestId = request?.clientRequestId;

  const { data: resolvedResult } = useQuery({
    queryKey: [...getDinerQueryKey(uid, 'orderRequestResult'), clientRequestId],
    queryFn: clientRequestId
      ? () => callFunction(connection, 'resolveOrderRequest', { clientRequestId })
      : skipToken,
    retry: true,
    retryDelay: (failureCount) => Math.min(1_000 * 2 ** failureCount, MAX_RESOLVE_DELAY_MS),
  });

  const applyResult = useEffectEvent(async (result: ResolveOrderResult) => {
    if (!request) return;
    if (result.outcome === 'placed') openPlacedOrder(result.orderId, request);
    else showToast({ message: formatOrderFailure(result), tone: 'error' });
    await removeStoredRequest(request.uid);
    queryClient.setQueryData(unknownRequestQuery.queryKey, null);
  });

  useEffect(() => {
    if (resolvedResult) void applyResult(resolvedResult);
  }, [resolvedResult]);
}
