import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import { useSession } from '@/contexts/session-context';
import type { RawCard } from '@/domain/card';
import { callFunction } from '@/services/call-function';
import { logBackgroundError } from '@/services/errors';
import { addCard, fetchPaymentMethods, removeDuplicateCards } from '@/services/payment-methods';
import { getDinerQueryKey } from '@/services/query-client';

const getCardsQueryKey = (uid: string | null) => getDinerQueryKey(uid, 'paymentMethods');

export function usePaymentMethods() {
  const { connection } = useDependencies();
  const { uid } = useSession();
  return useQuery({
    queryKey: getCardsQueryKey(uid),
    queryFn: uid ? () => fetchPaymentMethods(connection, uid) : skipToken,
  });
}

/** False until the device confirms that it can pay, and when that check fails. */
export function useIsGooglePayAvailable(): boolean {
  const { googlePay } = useDependencies();
  return useQuery({ queryKey: ['googlePay'], queryFn: () => googlePay.canPay() }).data ?? false;
}

/** Stays pending until the list is refetched. A failed call may also have changed the list. */
function useCardMutation<Variables, Result>(mutationFn: (variables: Variables) => Promise<Result>) {
  const queryClient = useQueryClient();
  const { uid } = useSession();
  return useMutation({
    mutationFn,
    // The variables can hold a card number, which must not outlive its form.
    gcTime: 0,
    onSettled: () => queryClient.invalidateQueries({ queryKey: getCardsQueryKey(uid) }),
  });
}

/** The mutation resolves to the `paymentMethodId`, or to null when the gateway refuses the card. */
export function useAddCard() {
  const { connection, cardTokenizer } = useDependencies();
  const { uid } = useSession();
  // `addCard` is idempotent per token, so a retry after a lost response saves no duplicate.
  const [tokensByCard] = useState(() => new Map<string, string>());

  return useCardMutation(async (card: RawCard) => {
    const cardKey = JSON.stringify(card);
    const gatewayToken = tokensByCard.get(cardKey) ?? (await cardTokenizer.createToken(card));
    if (!gatewayToken) return null;
    tokensByCard.set(cardKey, gatewayToken);
    const paymentMethodId = await addCard(connection, gatewayToken);
    if (!paymentMethodId) {
      tokensByCard.delete(cardKey);
      return null;
    }
    if (uid) await removeDuplicateCards(connection, uid, paymentMethodId).catch(logBackgroundError);
    return paymentMethodId;
  });
}

export function useRemoveCard() {
  const { connection } = useDependencies();
  return useCardMutation((paymentMethodId: string) =>
    callFunction(connection, 'removeCard', { paymentMethodId }),
  );
}

export function useSetDefaultCard() {
  const { connection } = useDependencies();
  return useCardMutation((paymentMethodId: string) =>
    callFunction(connection, 'setDefaultCard', { paymentMethodId }),
  );
}
