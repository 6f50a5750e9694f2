import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/dependencies-context';
import { useSession } from '@/contexts/session-context';
import { deleteAccount, endSession, hasPassword, savePassword } from '@/services/account';
import { getDinerQueryKey } from '@/services/query-client';

const getHasPasswordQueryKey = (uid: string | null) => getDinerQueryKey(uid, 'hasPassword');

export function useRefreshAccount(): () => Promise<void> {
  const { uid } = useSession();
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: getDinerQueryKey(uid) });
}

export function useHasPassword(): boolean {
  const { connection } = useDependencies();
  const { uid } = useSession();
  const readHasPassword = () => hasPassword(connection);

  return useQuery({
    queryKey: getHasPasswordQueryKey(uid),
    queryFn: readHasPassword,
    initialData: readHasPassword,
  }).data;
}

export function useSavePassword() {
  const { connection } = useDependencies();
  const { uid } = useSession();
  const queryClient = useQueryClient();

  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn: (password: string) => savePassword(connection, password),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getHasPasswordQueryKey(uid) }),
    gcTime: 0,
  });

  /** Calls `onSaved`, or sets `challenge` if the diner must first enter an e-mailed code. */
  function submitPassword(password: string, onSaved: () => void) {
    if (isPending) return;
    mutate(password, {
      onSuccess: (challenge) => {
        if (!challenge) onSaved();
      },
    });
  }

  return { submitPassword, error, isPending, challenge: data, discardChallenge: reset };
}

export type PasswordSave = ReturnType<typeof useSavePassword>;

export function useSignOut() {
  const { connection } = useDependencies();
  return useMutation({ mutationFn: () => endSession(connection) });
}

export function useDeleteAccount() {
  const { connection } = useDependencies();
  return useMutation({ mutationFn: () => deleteAccount(connection) });
}
