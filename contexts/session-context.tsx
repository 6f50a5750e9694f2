import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import type { PropsWithChildren } from 'react';

import { logBackgroundError } from '@/services/errors';
import { getDinerQueryKey } from '@/services/query-client';
import { subscribeToSession } from '@/services/session';
import type { Session } from '@/services/session';
import { removeOtherDinerValues } from '@/services/storage/stored-values';

import { useDependencies } from './dependencies-context';
import { useRequiredContext } from './required-context';

const SessionContext = createContext<Session | null>(null);

/** Renders `children` while restoring, because Firebase Auth waits for the network to restore. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { connection } = useDependencies();
  const [session, setSession] = useState<Session>({ status: 'restoring', uid: null });

  useEffect(() => subscribeToSession(connection, setSession), [connection]);
  useSignOutCleanup(session);

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

function useSignOutCleanup({ status, uid }: Session) {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (uid === null) return;
    return () => {
      queryClient.removeQueries({ queryKey: getDinerQueryKey(uid) });
      queryClient.getMutationCache().clear();
    };
  }, [queryClient, uid]);

  // Also runs after restoring, because a session can be revoked while the app is closed.
  useEffect(() => {
    if (status !== 'restoring') removeOtherDinerValues(uid).catch(logBackgroundError);
  }, [status, uid]);
}
