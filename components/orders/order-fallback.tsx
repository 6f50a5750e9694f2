import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { useSession } from '@/contexts/session-context';
import type { Order } from '@/domain/schemas/order';
import { useOpenTab } from '@/hooks/use-open-tab';

import { SignInPrompt } from './sign-in-prompt';

interface OrderFallbackProps {
  query: UseQueryResult<Order | null>;
  skeleton: ReactNode;
}

/** The guest, not-found, error or loading state of an order query that has no order. */
export function OrderFallback({ query, skeleton }: OrderFallbackProps) {
  const openTab = useOpenTab();
  const session = useSession();

  if (session.status === 'guest') return <SignInPrompt />;
  if (query.data === null) {
    return (
      <EmptyState
        illustration="receipt"
        title="We can’t find that order"
        message="It may belong to another account."
        action={{ label: 'See your orders', onPress: () => openTab('Orders') }}
      />
    );
  }
  if (query.isError || query.isPaused) {
    return <ErrorState title="We couldn’t load your order" onRetry={query.refetch} />;
  }
  return skeleton;
}
