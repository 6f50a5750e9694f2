import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useRef, useState } from 'react';
import type { PropsWithChildren } from 'react';

import { logBackgroundError } from '@/services/errors';
import { getDinerQueryKey } from '@/services/query-client';
import { subscribeToSession } from '@/services/session';
import type { Session } from '@/services/session';
import { removeDinerValues } from '@/services/storage';

import { useDependencies } from './dependencies-context';
import { useRequiredContext } from './required-context';

const SessionContext = createContext<Session | null>(null);

/** Renders `children` while restoring, because Firebase Auth waits for the network to restore. */
export function SessionProvider({ children }: PropsWithChildren) {
  const { connection } = useDependencies();
  const [session, setSession] = useState<Session>({ status: 'restoring', uid: null });

  useEffect(() => subscribeToSession(connection, setSession), [connection]);
  useSignOutCleanup(session.uid);

  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** Removes the previous diner's queries and stored values when `uid` changes. */
function useSignOutCleanup(uid: string | null) {
  const queryClient = useQueryClient();
  const previousUidRef = useRef(uid);

  useEffect(() => {
    const previousUid = previousUidRef.current;
    previousUidRef.current = uid;
    if (previousUid === null || previousUid === uid) return;

    queryClient.removeQueries({ queryKey: getDinerQueryKey(previousUid) });
    removeDinerValues(previousUid).catch(logBackgroundError);
  }, [queryClient, uid]);
}
