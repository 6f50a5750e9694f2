import { skipToken, useQuery } from '@tanstack/react-query';

import { EmptyState } from '@/dev/console/page/empty-state';
import { MasterDetail } from '@/dev/console/page/master-detail';

import { connectAsAgent, fetchInbox } from './agent-client';
import { SupportChat } from './support-chat';

export function SupportPanel() {
  const { data: firestore, error: signInError } = useQuery({
    queryKey: ['agent-connection'],
    queryFn: connectAsAgent,
    staleTime: 'static',
    gcTime: Infinity,
    refetchInterval: false,
  });
  const { data: inbox, error: inboxError } = useQuery({
    queryKey: ['support-inbox'],
    queryFn: firestore ? () => fetchInbox(firestore) : skipToken,
  });

  const error = signInError ?? inboxError;
  if (error && !inbox) {
    return (
      <EmptyState illustration="warning" title="The inbox did not load" message={error.message} />
    );
  }
  if (!firestore || !inbox) return null;
  if (inbox.length === 0) {
    return (
      <EmptyState
        illustration="bell"
        title="No chats yet"
        message="In the app, open an order, then Help, then “Chat with us”."
      />
    );
  }
  return (
    <MasterDetail
      entries={inbox}
      describeEntry={({ number, diner, lastMessage }) => ({
        title: `Order ${number}`,
        subtitle: `${diner.name} · ${lastMessage.authorRole === 'diner' ? 'Needs a reply' : 'Answered'}`,
      })}
      renderDetail={(order) => <SupportChat firestore={firestore} order={order} />}
    />
  );
}
