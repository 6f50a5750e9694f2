import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/dependencies-context';
import type { User } from '@/domain/schemas/user';
import type { FirebaseConnection } from '@/services/firebase';
import { requestSignInCode, signInWithCode, signInWithPassword } from '@/services/sign-in';

import { getProfileQueryKey } from './use-profile';

const SIGN_IN_MUTATION_KEY = ['signIn'];

export function useRequestSignInCode() {
  const { connection } = useDependencies();
  return useMutation({ mutationFn: (email: string) => requestSignInCode(connection, email) });
}

export function useSignInWithCode() {
  return useSignIn(signInWithCode);
}

export function useSignInWithPassword() {
  return useSignIn(signInWithPassword);
}

/** Stays true after the session starts, until the profile has loaded. */
export function useIsSigningIn(): boolean {
  return useIsMutating({ mutationKey: SIGN_IN_MUTATION_KEY }) > 0;
}

function useSignIn<Credentials>(
  signIn: (connection: FirebaseConnection, credentials: Credentials) => Promise<User>,
) {
  const { connection } = useDependencies();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: SIGN_IN_MUTATION_KEY,
    mutationFn: (credentials: Credentials) => signIn(connection, credentials),
    onSuccess: (profile) => queryClient.setQueryData(getProfileQueryKey(profile.id), profile),
    // The mutation cache retains `credentials` until garbage collection.
    gcTime: 0,
  });
}
